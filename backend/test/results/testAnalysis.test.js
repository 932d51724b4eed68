import assert from "node:assert/strict";
import { test } from "node:test";
import { completeAttempt } from "../support/attempts.js";
import {
  advanceToClosesAt,
  assertFields,
  createClosedTest,
  enrolBatchStudents,
  fetchAnalysis,
  fetchRankedList,
} from "../support/results.js";
import { startSchool } from "../support/school.js";
import { buildNumericQuestion, createOpenTest } from "../support/tests.js";

test("the analysis gives the average, median, top score and histogram", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, ["Zoya Sheikh", "Dev Das"]);

  const analysis = await fetchAnalysis(school, await createClosedTest(school, ["AAA", "A--", "AB-", "BBB"]));

  assertFields(analysis, { attemptCount: 4, absentCount: 1, batchAverage: 4.75, medianScore: 3.5, topScore: 12 });
  assert.deepEqual(
    analysis.histogram.map((bin) => bin.attemptCount),
    [1, 2, 0, 0, 1],
  );
});

test("a test that nobody took has no average", async (testContext) => {
  const school = await startSchool(testContext);

  const analysis = await fetchAnalysis(school, await createClosedTest(school, []));

  assertFields(analysis, { attemptCount: 0, absentCount: 3, batchAverage: null, medianScore: null, topScore: null });
});

test("an open test has no analysis", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school);

  const { body } = await school.teacher.api.get(`/tests/${schoolTest.id}/analysis`).expect(409);

  assert.equal(body.code, "TEST_NOT_CLOSED");
});

test("a question has its percent correct and a count for each option", async (testContext) => {
  const school = await startSchool(testContext);

  const { questions } = await fetchAnalysis(school, await createClosedTest(school, ["A--", "C--", "---"]));

  assertFields(questions[0], { rightPercent: 33.3, optionCounts: [1, 0, 1, 0], skippedCount: 1 });
});

test("a question is flagged when strong students missed it more often than weak ones", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, ["Zoya Sheikh", "Dev Das", "Riya Gupta"]);
  const schoolTest = await createClosedTest(school, ["AAB", "AAB", "AAB", "A--", "BBA", "BBA"]);

  const { questions } = await fetchAnalysis(school, schoolTest);

  assert.deepEqual(
    questions.map((question) => question.isFlagged),
    [false, false, true],
  );
});

test("the ranked list continues across pages, with absent students last", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, [null, null, "AAA"]);

  const firstPage = await fetchRankedList(school, schoolTest, { limit: 2 });
  const secondPage = await fetchRankedList(school, schoolTest, { limit: 2, cursor: firstPage.nextCursor });

  const studentNames = [...firstPage.items, ...secondPage.items].map(({ studentName }) => studentName);
  assert.deepEqual(studentNames, ["Kabir Khan", "Aarav Sharma", "Diya Patel"]);
});

test("a question is flagged when everyone chose the same wrong answer", async (testContext) => {
  const school = await startSchool(testContext);

  const { questions } = await fetchAnalysis(school, await createClosedTest(school, ["BBB", "BCB", "BDA"]));

  assert.deepEqual(
    questions.map((question) => question.isFlagged),
    [true, false, false],
  );
});

test("a numerical question lists its most common answers", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = [buildNumericQuestion({ correctRange: { min: 2.4, max: 2.6 } })];
  const schoolTest = await createOpenTest(school, { questions });
  for (const [index, value] of [-3, 2.5, -3].entries()) {
    await completeAttempt(school.students[index], schoolTest, [[value]]);
  }
  advanceToClosesAt(school, schoolTest);

  const analysis = await fetchAnalysis(school, schoolTest);

  assertFields(analysis.questions[0], {
    rightPercent: 33.3,
    commonAnswers: [
      { answer: [-3], attemptCount: 2, isRight: false },
      { answer: [2.5], attemptCount: 1, isRight: true },
    ],
  });
});
