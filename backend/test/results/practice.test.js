import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { reportLateSelections, startSchoolWithAttempt } from "../support/attempts.js";
import {
  advanceToClosesAt,
  assertFields,
  createClosedTest,
  fetchPerformance,
  fetchResult,
  regradeQuestion,
  submitAnswerLetters,
} from "../support/results.js";
import { startSchool } from "../support/school.js";
import { buildNumericQuestion, buildQuestion, createOpenTest } from "../support/tests.js";

async function fetchDueTexts({ student }, query = {}) {
  const { body } = await student.api.get("/practice-questions").query(query).expect(200);
  return body.items.map((question) => question.text);
}

/** Returns the supertest request. */
function sendTry({ student }, question, answer) {
  return student.api.post(`/practice-questions/${question.id}/answers`, { answer });
}

/** The student's one mistake is "Question 1". */
async function startSchoolWithMistake(testContext) {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["BAA", "AAA"]);
  return { ...school, schoolTest, question: schoolTest.questions[0] };
}

test("wrong and skipped questions are due as soon as the test closes", async (testContext) => {
  const school = await startSchool(testContext);

  await createClosedTest(school, ["AB-"]);

  assert.deepEqual(await fetchDueTexts(school), ["Question 2", "Question 3"]);
  assert.equal((await school.student.api.get("/home")).body.duePracticeCount, 2);
});

test("every question of a missed test is due", async (testContext) => {
  const school = await startSchool(testContext);

  await createClosedTest(school, [null, "AAA"]);

  assert.equal((await fetchDueTexts(school)).length, 3);
});

test("an open test has nothing to practise", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school);
  submitAnswerLetters(school, school.student, schoolTest, "BBB");

  assert.deepEqual(await fetchDueTexts(school), []);
  await sendTry(school, schoolTest.questions[0], [0]).expect(404);
});

test("the key and the explanation come only with an answer", async (testContext) => {
  const school = await startSchool(testContext);
  const { questions } = await createClosedTest(school, ["B"], {
    questions: [buildQuestion({ explanation: "F = ma" })],
  });

  assert.doesNotMatch((await school.student.api.get("/practice-questions")).text, /"correct|F = ma/);
  const { body } = await sendTry(school, questions[0], [2]).expect(200);
  assertFields(body, { isCorrect: false, correct: [0], explanation: "F = ma" });
});

test("a topic narrows the due questions, in any letter case", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = ["Light", "Sound", "light"].map((topic) => buildQuestion({ text: topic, topic }));
  await createClosedTest(school, ["BBB"], { questions });

  assert.deepEqual(await fetchDueTexts(school, { topic: "Light" }), ["Light", "light"]);
});

for (const [tryName, answer, delayDayCount] of [
  ["wrong", [1], 1],
  ["right", [0], 3],
]) {
  test(`a mistake is due again ${delayDayCount} days after a ${tryName} try`, async (testContext) => {
    const school = await startSchoolWithMistake(testContext);
    await sendTry(school, school.question, answer).expect(200);

    school.server.clock.advanceTime(delayDayCount * DAY_MS - 1);
    await sendTry(school, school.question, [0]).expect(404);
    school.server.clock.advanceTime(1);

    assert.deepEqual(await fetchDueTexts(school), ["Question 1"]);
  });
}

async function sendTries(school, answers) {
  for (const answer of answers) {
    await sendTry(school, school.question, answer).expect(200);
    school.server.clock.advanceTime(3 * DAY_MS);
  }
}

test("two right tries in a row correct a mistake", async (testContext) => {
  const school = await startSchoolWithMistake(testContext);

  await sendTries(school, [[0], [0]]);

  const { practice } = await fetchPerformance(school.parent, school.student);
  assert.deepEqual(practice, { mistakeCount: 1, correctedCount: 1 });
  assert.deepEqual(await fetchDueTexts(school), []);
});

test("a wrong try between two right ones leaves the mistake uncorrected", async (testContext) => {
  const school = await startSchoolWithMistake(testContext);

  await sendTries(school, [[0], [1], [0]]);

  assert.deepEqual(await fetchDueTexts(school), ["Question 1"]);
});

test("practice changes no score and no rank", async (testContext) => {
  const school = await startSchoolWithMistake(testContext);

  await sendTries(school, [[0], [0]]);

  assertFields(await fetchResult(school.student, school.schoolTest.attempts[0]), { score: 7, rank: 2 });
});

test("a regrade removes one student's mistake with its tries, and adds another's", async (testContext) => {
  const school = await startSchoolWithMistake(testContext);
  await sendTries(school, [[0], [0]]);

  await regradeQuestion(school, school.schoolTest, 0, { correct: [1] }).expect(200);

  const { practice } = await fetchPerformance(school.student, school.student);
  assert.deepEqual(practice, { mistakeCount: 0, correctedCount: 0 });
  assert.deepEqual(await fetchDueTexts({ student: school.students[1] }), ["Question 1"]);
});

test("accepted late answers remove the mistakes that they make right", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  advanceToClosesAt(school, school.schoolTest);
  await reportLateSelections(school.student, school.attempt, [[0], [0]]);
  await sendTry(school, school.schoolTest.questions[0], [0]).expect(200);

  await school.teacher.api.post(`/attempts/${school.attempt.id}/late-answers/accept`);

  assertFields(await fetchPerformance(school.student, school.student), { averagePercent: 66.7, duePracticeCount: 1 });
});

test("a numerical answer within the range is right", async (testContext) => {
  const school = await startSchool(testContext);
  const numericQuestion = buildNumericQuestion({ correctRange: { min: -2.6, max: -2.4 } });
  const { questions } = await createClosedTest(school, ["-"], { questions: [numericQuestion] });

  const { body } = await sendTry(school, questions[0], [-2.5]).expect(200);

  assert.equal(body.isCorrect, true);
});

test("an invalid answer uses up no try", async (testContext) => {
  const school = await startSchoolWithMistake(testContext);

  for (const answer of [[], [4], [0, 1], [0.5]]) {
    await sendTry(school, school.question, answer).expect(400);
  }

  assert.deepEqual(await fetchDueTexts(school), ["Question 1"]);
});
