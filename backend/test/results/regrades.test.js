import assert from "node:assert/strict";
import { test } from "node:test";
import { completeAttempt } from "../support/attempts.js";
import { getInboxItems } from "../support/messaging.js";
import {
  advanceToClosesAt,
  assertFields,
  createClosedTest,
  fetchAnalysis,
  fetchResult,
  regradeQuestion,
} from "../support/results.js";
import { enrolSubjectTeacher, startSchool } from "../support/school.js";
import { buildNumericQuestion, buildQuestion, createOpenTest } from "../support/tests.js";

test("a corrected key changes the score, the rank and the average together", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["BA-", "AA-", "C--"]);

  await regradeQuestion(school, schoolTest, 0, { correct: [1] }).expect(200, { changedAttemptCount: 2 });

  assertFields(await fetchResult(school.student, schoolTest.attempts[0]), { score: 8, rank: 1, batchAverage: 3.67 });
});

test("full marks also go to a student who skipped the question", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["---"]);

  await regradeQuestion(school, schoolTest, 0, { awardFullMarks: true }).expect(200);

  assertFields(await fetchResult(school.student, schoolTest.attempts[0]), { score: 4 });
});

test("a preview counts the changes and applies none", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["BA-", "AA-", "BAA"]);
  const change = { questionId: schoolTest.questions[0].id, correct: [1] };

  const { body } = await school.teacher.api.post(`/tests/${schoolTest.id}/regrade/preview`, change).expect(200);

  assert.deepEqual(body, { changedAttemptCount: 3, increasedCount: 2, decreasedCount: 1 });
  assertFields(await fetchResult(school.student, schoolTest.attempts[0]), { score: 3 });
});

test("a student sees the reason and the effect on the own score", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AB-"]);

  await regradeQuestion(school, schoolTest, 1, { correct: [1], reason: "B is right." }).expect(200);

  const { review } = await fetchResult(school.student, schoolTest.attempts[0]);
  assertFields(review.regrades[0], { questionNumber: 2, reason: "B is right.", scoreChange: 5 });
});

test("only students whose score changed are notified", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["BA-", "-A-"]);

  await regradeQuestion(school, schoolTest, 0, { correct: [1] }).expect(200);

  assert.equal((await getInboxItems(school.students[0], "test_regraded")).length, 1);
  assert.equal((await getInboxItems(school.students[1], "test_regraded")).length, 0);
});

test("a repeated regrade is recorded once", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["BA-"]);
  await regradeQuestion(school, schoolTest, 0, { correct: [1] }).expect(200);

  await regradeQuestion(school, schoolTest, 0, { correct: [1] }).expect(200, { changedAttemptCount: 0 });

  assert.equal((await fetchAnalysis(school, schoolTest)).regrades.length, 1);
});

test("an open test cannot be regraded", async (testContext) => {
  const school = await startSchool(testContext);

  const { body } = await regradeQuestion(school, await createOpenTest(school), 0, { correct: [1] }).expect(409);

  assert.equal(body.code, "TEST_NOT_CLOSED");
});

test("an invalid regrade names the field at fault", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AAA"]);
  const cases = [
    [{}, "correct"],
    [{ correct: [] }, "correct"],
    [{ correct: [4] }, "correct"],
    [{ correct: [0, 1] }, "correct"],
    [{ correct: [1], awardFullMarks: true }, "correct"],
    [{ correctRange: { min: 1, max: 1 } }, "correct"],
    [{ correct: [1], reason: " " }, "reason"],
    [{ correct: [1], reason: undefined }, "reason"],
    [{ correct: [1], questionId: "unknown" }, "questionId"],
  ];

  for (const [change, expectedPath] of cases) {
    const { body } = await regradeQuestion(school, schoolTest, 0, change).expect(400);
    assert.equal(body.details[0].path, expectedPath);
  }
});

test("a regrade reports a changed rank, also when the own score stayed", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["-A-", "BA-"]);

  await regradeQuestion(school, schoolTest, 0, { correct: [1] }).expect(200);

  const { review } = await fetchResult(school.student, schoolTest.attempts[0]);
  assertFields(review.regrades[0], { scoreChange: 0, previousRank: 1, rank: 2 });
});

test("a regrade that withdraws full marks records that they were awarded", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["---"]);
  await regradeQuestion(school, schoolTest, 0, { awardFullMarks: true }).expect(200);

  await regradeQuestion(school, schoolTest, 0, { correct: [0] }).expect(200);

  const { review } = await fetchResult(school.student, schoolTest.attempts[0]);
  assertFields(review.regrades[1], { wasAwardedToAll: true, isAwardedToAll: false, scoreChange: -4 });
});

test("a question that is awarded to everyone counts in no topic of the result", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = ["Optics", "Sound"].map((topic) => buildQuestion({ topic }));
  const schoolTest = await createClosedTest(school, ["BA"], { questions });

  await regradeQuestion(school, schoolTest, 0, { awardFullMarks: true }).expect(200);

  const { review } = await fetchResult(school.student, schoolTest.attempts[0]);
  assert.deepEqual(
    review.subjects[0].topics.map(({ topic }) => topic),
    ["Sound"],
  );
});

test("a regrade keeps the explanation unless it sends one", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = [1, 2].map(() => buildQuestion({ explanation: "A is right." }));
  const schoolTest = await createClosedTest(school, ["BB"], { questions });

  await regradeQuestion(school, schoolTest, 0, { correct: [1] }).expect(200);
  await regradeQuestion(school, schoolTest, 1, { correct: [1], explanation: "B is right." }).expect(200);

  const { review } = await fetchResult(school.student, schoolTest.attempts[0]);
  assert.deepEqual(
    review.questions.map(({ explanation }) => explanation),
    ["A is right.", "B is right."],
  );
});

test("an explanation can be edited alone, with a formula, and is no regrade", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AAA"]);

  await regradeQuestion(school, schoolTest, 0, { explanation: "\\(F = ma\\)", reason: undefined }).expect(200);

  const { review } = await fetchResult(school.student, schoolTest.attempts[0]);
  assert.deepEqual([review.formulas.items[0].tex, review.regrades], ["F = ma", []]);
});

test("a wider range regrades a numerical answer", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = [buildNumericQuestion({ correctRange: { min: 2.5, max: 2.5 }, marks: 4 })];
  const schoolTest = await createOpenTest(school, { questions });
  const attempt = await completeAttempt(school.student, schoolTest, [[2.45]]);
  advanceToClosesAt(school, schoolTest);

  await regradeQuestion(school, schoolTest, 0, { correctRange: { min: 2.4, max: 2.6 } }).expect(200);

  assertFields(await fetchResult(school.student, attempt), { score: 4 });
});

test("another subject's teacher reads the analysis, and cannot regrade", async (testContext) => {
  const school = await startSchool(testContext);
  const teacher = await enrolSubjectTeacher(school, ["Mathematics"]);
  const schoolTest = await createClosedTest(school, ["AAA"]);

  assertFields(await fetchAnalysis({ teacher }, schoolTest), { attemptCount: 1, canEdit: false });
  await regradeQuestion({ teacher }, schoolTest, 0, { correct: [1] }).expect(403);
});
