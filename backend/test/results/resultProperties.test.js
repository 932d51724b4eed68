// Compares the API with a naive model that imports no production code. Marks are multiples of 0.25, which floats
// represent exactly.

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { saveAnswers, startAttempt, submitAttempt } from "../../src/services/attempts/attempts.service.js";
import { buildAnswers } from "../support/attempts.js";
import {
  advanceToClosesAt,
  assertFields,
  enrolBatchStudents,
  fetchAnalysis,
  fetchPerformance,
  fetchRankedList,
  regradeQuestion,
} from "../support/results.js";
import { startSchool } from "../support/school.js";
import { buildQuestion, createOpenTest } from "../support/tests.js";

const STUDENT_COUNT = 8;
const QUESTION_COUNT = 4;
const DEADLINE_SECOND = 60;

const createArrayArbitrary = (arbitrary, length) => fc.array(arbitrary, { minLength: length, maxLength: length });
const keyArbitrary = fc.shuffledSubarray([0, 1], { minLength: 1 });
const questionArbitrary = fc.record({
  correct: keyArbitrary,
  marks: fc.constantFrom(1, 2.5, 4),
  negative: fc.constantFrom(0, 0.25, 1, 4),
});
const attemptArbitrary = fc.record({
  selections: createArrayArbitrary(fc.shuffledSubarray([0, 1]), QUESTION_COUNT),
  submissionSecond: fc.constantFrom(1, 2, DEADLINE_SECOND),
});
// A null attempt is an absent student, and a regrade with a null key awards full marks.
const scenarioArbitrary = fc.record({
  questions: createArrayArbitrary(questionArbitrary, QUESTION_COUNT),
  attempts: createArrayArbitrary(fc.option(attemptArbitrary), STUDENT_COUNT).filter((attempts) => attempts[0] !== null),
  regrades: fc.array(
    fc.record({ questionIndex: fc.nat(QUESTION_COUNT - 1), correct: fc.option(keyArbitrary, { freq: 3 }) }),
    { maxLength: 3 },
  ),
});

function isRight(question, selection) {
  return Boolean(question.isAwarded) || String(selection.toSorted()) === String(question.correct.toSorted());
}

function calculateExpectedScore(questions, selections) {
  let score = 0;
  questions.forEach((question, index) => {
    if (isRight(question, selections[index])) {
      score += question.marks;
    } else if (selections[index].length > 0) {
      score -= question.negative;
    }
  });
  return Math.max(0, score);
}

function calculateExpectedRank(attempts, { score, submissionSecond }) {
  const betterAttempts = attempts.filter(
    (other) => other.score > score || (other.score === score && other.submissionSecond < submissionSecond),
  );
  return new Set(betterAttempts.map((other) => `${other.score}:${other.submissionSecond}`)).size + 1;
}

function runAttempt({ server }, student, schoolTest, { selections, submissionSecond }) {
  server.clock.setTime(Date.parse(schoolTest.opensAt));
  const attempt = startAttempt(server.context, student, schoolTest.id);
  saveAnswers(server.context, student, attempt.id, { answers: buildAnswers(attempt, selections), revision: 1 });
  if (submissionSecond < DEADLINE_SECOND) {
    server.clock.advanceTime(submissionSecond * 1000);
    submitAttempt(server.context, student, attempt.id);
  }
}

async function assertMatchesModel(school, schoolTest, questions, attempts) {
  const scoredAttempts = attempts.map(
    (attempt) => attempt && { ...attempt, score: calculateExpectedScore(questions, attempt.selections) },
  );
  const presentAttempts = scoredAttempts.filter(Boolean);
  const totalMarks = questions.reduce((sum, { marks }) => sum + marks, 0);
  const expectedResults = scoredAttempts.map((attempt) => ({
    score: attempt && attempt.score,
    percent: attempt && Math.round((attempt.score * 1000) / totalMarks) / 10,
    rank: attempt && calculateExpectedRank(presentAttempts, attempt),
  }));
  const scores = presentAttempts.map(({ score }) => score).sort((left, right) => left - right);
  const expectedSummary = {
    attemptCount: scores.length,
    batchAverage: Math.round((scores.reduce((sum, score) => sum + score) * 100) / scores.length) / 100,
    topScore: scores.at(-1),
  };
  const middleIndex = (scores.length - 1) / 2;
  const medianScore = Math.round((scores[Math.floor(middleIndex)] + scores[Math.ceil(middleIndex)]) * 50) / 100;
  const topicOutcomes = questions.flatMap((question, index) =>
    question.isAwarded ? [] : [isRight(question, attempts[0].selections[index])],
  );

  const { items } = await fetchRankedList(school, schoolTest);
  school.students.forEach(({ id }, index) =>
    assertFields(
      items.find(({ studentId }) => studentId === id),
      expectedResults[index],
    ),
  );
  assertFields(await fetchAnalysis(school, schoolTest), { ...expectedSummary, medianScore });
  const performance = await fetchPerformance(school.student, school.student, { subject: schoolTest.subject });
  assertFields(performance.results[0], { ...expectedResults[0], ...expectedSummary });
  assert.deepEqual(
    [...performance.strongestTopics, ...performance.weakestTopics].map(({ rightCount }) => rightCount),
    topicOutcomes.length < 3 ? [] : [topicOutcomes.filter(Boolean).length],
  );
}

test("scores, ranks and averages equal a naive calculation, with ties, absentees and regrades", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, Array(STUDENT_COUNT - school.students.length).fill("Dev Das"));
  let runCount = 0;

  const property = fc.asyncProperty(scenarioArbitrary, async ({ questions, attempts, regrades }) => {
    runCount += 1;
    const schoolTest = await createOpenTest(school, {
      subject: `Subject ${runCount}`,
      durationMin: DEADLINE_SECOND / 60,
      questions: questions.map((question) => buildQuestion({ ...question, isMultiSelect: true, topic: "Optics" })),
    });
    attempts.forEach((attempt, index) => attempt && runAttempt(school, school.students[index], schoolTest, attempt));
    advanceToClosesAt(school, schoolTest);
    await assertMatchesModel(school, schoolTest, questions, attempts);

    const regradedQuestions = [...questions];
    for (const { questionIndex, correct } of regrades) {
      await regradeQuestion(school, schoolTest, questionIndex, correct ? { correct } : { awardFullMarks: true }).expect(
        200,
      );
      regradedQuestions[questionIndex] = { ...questions[questionIndex], correct, isAwarded: correct === null };
      await assertMatchesModel(school, schoolTest, regradedQuestions, attempts);
    }
  });

  await fc.assert(property, { seed: 6, numRuns: 40 });
});
