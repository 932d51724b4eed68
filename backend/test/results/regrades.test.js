import assert from "node:assert/strict";
import { test } from "node:test";
import { getInboxItems } from "../support/messaging.js";
import { assertFields, createClosedTest, fetchAnalysis, fetchResult, regradeQuestion } from "../support/results.js";
import { startSchool } from "../support/school.js";
import { createOpenTest } from "../support/tests.js";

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
    [{ correct: [1], reason: " " }, "reason"],
    [{ correct: [1], questionId: "unknown" }, "questionId"],
  ];

  for (const [change, expectedPath] of cases) {
    const { body } = await regradeQuestion(school, schoolTest, 0, change).expect(400);
    assert.equal(body.details[0].path, expectedPath);
  }
});
