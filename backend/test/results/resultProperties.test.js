// Compares the API with naiveModel.js over random terms of online, mixed, shared, paper, missed and regraded tests.

import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import fc from "fast-check";
import {
  assertFields,
  downloadWorkbook,
  fetchAnalysis,
  fetchBatchPerformance,
  fetchPerformance,
  fetchRankedList,
  fetchReport,
  fetchStudentResult,
} from "../support/results.js";
import { createTestBatch, enrolUser, startSchool } from "../support/school.js";
import { readWorkbookCells } from "../support/workbooks.js";
import * as model from "./naiveModel.js";
import { holdExams, SUBJECTS, termArbitrary } from "./randomExams.js";

const SEED = Number(process.env.FUZZ_SEED ?? 6);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 12);
const SUBJECT_FILTERS = [undefined, ...SUBJECTS];

/** Gives one run its own teacher, students and batches. The first student is the one whose screens are compared. */
async function createRunSchool(school, runNumber) {
  const { server, course } = school;
  const teacher = await enrolUser(server, { role: "teacher" });
  const students = [];
  for (let index = 0; index < model.STUDENT_COUNT; index += 1) {
    students.push(await enrolUser(server, { role: "student", name: `Student ${"ABCDEFG"[index]}` }));
  }
  const [batch, secondBatch] = [students.slice(0, model.FIRST_BATCH_SIZE), students.slice(model.FIRST_BATCH_SIZE)].map(
    (members, index) =>
      createTestBatch(server, { name: `Batch ${runNumber}.${index}`, course, teachers: [teacher], students: members }),
  );
  return { server, teacher, students, student: students[0], batch, secondBatch };
}

function assertTopics(topics, expectedTopics, fields = ["rightCount", "questionCount", "percent"]) {
  const describeTopic = (topic) => [model.getTopicName(topic), ...fields.map((field) => topic[field])].join(" ");
  assert.deepEqual(topics.map(describeTopic).sort(), expectedTopics.map(describeTopic).sort());
}

function assertTopicLists({ strongestTopics, weakestTopics }, allTopics) {
  const listedTopics = allTopics.filter(({ questionCount }) => questionCount >= 3);
  const expectedStrongTopics = listedTopics.filter(({ percent }) => percent >= 70);
  const expectedWeakTopics = listedTopics.filter(({ percent }) => percent < 70);
  assertTopics(strongestTopics, expectedStrongTopics);
  assertTopics(weakestTopics, expectedWeakTopics);
}

/** The student corrects every second mistake. Returns their ids. */
async function correctMistakes({ server, student }, exams) {
  const mistakes = model.listMistakes(exams, 0).filter((_mistake, index) => index % 2 === 0);
  for (let tryNumber = 1; tryNumber <= 2; tryNumber += 1) {
    for (const { id, correct, correctRange } of mistakes) {
      const answer = correctRange ? [correctRange.max] : correct;
      await student.api.post(`/practice-questions/${id}/answers`, { answer }).expect(200);
    }
    server.clock.advanceTime(3 * DAY_MS);
  }
  return mistakes.map(({ id }) => id);
}

async function assertResult({ student }, exams, exam) {
  const result = await fetchStudentResult(student, student, exam);
  assertFields(result, {
    ...model.calculateResult(exam, 0),
    ...model.calculatePercentChange(exams, exam, 0),
  });
  if (exam.attempts?.[0]) {
    const { subjects } = result.review;
    const allTopics = subjects.flatMap(({ subject, topics }) => topics.map((topic) => ({ ...topic, subject })));
    assertFields(result.review, model.countAnswers(exam, 0));
    assertTopics(allTopics, model.calculateTopics([exam], [0]), ["rightCount", "questionCount"]);
    assert.deepEqual(
      subjects.map(({ score }) => score),
      model.calculateSubjectScores(exam, 0),
    );
  }
}

async function assertRankedList(school, exam) {
  const { items } = await fetchRankedList(school, exam);
  assert.equal(items.length, exam.studentIndexes.length);
  for (const index of exam.studentIndexes) {
    const { rank, combinedRank, score, percent } = model.calculateResult(exam, index);
    const item = items.find(({ studentId }) => studentId === school.students[index].id);
    assertFields(item, { rank, combinedRank, score, percent });
  }
  assertFields(await fetchAnalysis(school, exam), { medianScore: model.calculateMedianScore(exam) });
}

/** `performance` is the response of Performance or of the report. */
function assertPerformance(performance, { exams, correctedIds, subject }) {
  const mistakes = model.listMistakes(exams, 0, subject);
  const countCorrected = (questions) => questions.filter(({ id }) => correctedIds.includes(id)).length;
  const correctedCount = countCorrected(mistakes);
  assertFields(performance, {
    ...model.calculatePerformance(exams, 0, subject),
    subjectSummaries: model.calculateSubjectSummaries(exams, 0).filter((row) => !subject || row.subject === subject),
    practice: { mistakeCount: mistakes.length, correctedCount },
    duePracticeCount: mistakes.length - correctedCount,
  });
  const expectedResults = model.listResults(model.sortExams(exams, [0]), 0, subject);
  assert.equal(performance.results.length, expectedResults.length);
  expectedResults.forEach((result, index) => assertFields(performance.results[index], result));
  assertTopicLists(performance, model.calculateTopics(exams, [0], subject));
  for (const topic of performance.weakestTopics) {
    const topicMistakes = mistakes.filter((mistake) => model.getTopicName(mistake) === model.getTopicName(topic));
    assertFields(topic, { mistakeCount: topicMistakes.length, correctedCount: countCorrected(topicMistakes) });
  }
}

async function assertBatchPerformance(school, exams, subject) {
  const performance = await fetchBatchPerformance(school, { subject });
  const expectedStudents = school.students
    .slice(0, model.FIRST_BATCH_SIZE)
    .filter((_student, index) => model.needsAttention(exams, index, subject));
  assertFields(performance, model.calculateBatchPerformance(exams, subject));
  assertTopicLists(performance, model.calculateTopics(exams, model.FIRST_BATCH_INDEXES, subject));
  assert.deepEqual(
    performance.studentsNeedingAttention.map(({ studentName }) => studentName).sort(),
    expectedStudents.map(({ name }) => name),
  );
}

async function assertBatchWorkbook(school, exams, subject) {
  const path = `/batches/${school.batch.id}/performance/export${subject ? `?subject=${subject}` : ""}`;
  const { Students, Tests } = await readWorkbookCells((await downloadWorkbook(school, path)).body);
  const expectedStudentRows = school.students.slice(0, model.FIRST_BATCH_SIZE).map(({ name }, index) => {
    const scores = model.listResults(exams, index, subject).map(({ score }) => score ?? "Absent");
    return [name, null, model.calculatePerformance(exams, index, subject).averagePercent, ...scores];
  });
  const testFields = ["totalMarks", "attemptCount", "batchAverage", "batchAveragePercent", "topScore"];
  assert.deepEqual(Students.slice(1), expectedStudentRows);
  assert.deepEqual(
    Tests.slice(1).map((row) => row.slice(-testFields.length)),
    model.listResults(exams, 0, subject).map((result) => testFields.map((field) => result[field])),
  );
}

async function assertTestWorkbook(school, exam) {
  const { body } = await downloadWorkbook(school, `/tests/${exam.id}/results/export`);
  const { Ranks, Questions } = await readWorkbookCells(body);
  for (const index of exam.studentIndexes) {
    const { name } = school.students[index];
    const { rank, score, percent } = model.calculateResult(exam, index);
    assert.deepEqual(Ranks.find((row) => row[1] === name).slice(0, 4), [rank ?? "Absent", name, score, percent]);
  }
  if (exam.questions) {
    const [header, ...rows] = Questions;
    const columnIndexes = ["Correct %", "Chose A", "Chose B", "Skipped"].map((heading) => header.indexOf(heading));
    const figures = rows.map((row) => columnIndexes.map((columnIndex) => row[columnIndex]));
    assert.deepEqual(figures, model.calculateQuestionFigures(exam));
  }
}

test("every figure of Result, Performance, the report and the exports equals a naive calculation", async (testContext) => {
  const baseSchool = await startSchool(testContext);
  let runNumber = 0;

  const property = fc.asyncProperty(termArbitrary, async (plans) => {
    runNumber += 1;
    const school = await createRunSchool(baseSchool, runNumber);
    const exams = await holdExams(school, plans);
    const correctedIds = await correctMistakes(school, exams);

    for (const exam of exams) {
      await assertResult(school, exams, exam);
      await assertRankedList(school, exam);
      await assertTestWorkbook(school, exam);
    }
    for (const subject of SUBJECT_FILTERS) {
      const performance = await fetchPerformance(school.student, school.student, { subject });
      assertPerformance(performance, { exams, correctedIds, subject });
      await assertBatchPerformance(school, exams, subject);
      await assertBatchWorkbook(school, model.sortExams(exams, model.FIRST_BATCH_INDEXES), subject);
    }
    assertPerformance(await fetchReport(school.teacher, school.student), { exams, correctedIds });
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
