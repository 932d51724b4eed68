import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import {
  completeAttempt,
  fetchAttempt,
  fetchSelections,
  reportLateSelections,
  saveSelections,
  startSchoolWithAttempt,
  startTestAttempt,
} from "../support/attempts.js";
import { getInboxItems } from "../support/messaging.js";
import { fetchResult } from "../support/results.js";

// The default test lasts 30 minutes and starts at 04:30 UTC, so this window ends with the attempt.
const TIGHT_WINDOW = { closesAt: "2027-01-11T05:00:00.000Z" };

/** Reports two right answers, 1 second after the deadline. */
async function reportAfterDeadline({ server, student, attempt }) {
  server.clock.setTime(Date.parse(attempt.deadlineAt) + SECOND_MS);
  await reportLateSelections(student, attempt, [[0], [0]]).expect(201);
}

async function startSchoolWithReport(testContext, testFields = TIGHT_WINDOW) {
  const school = await startSchoolWithAttempt(testContext, testFields);
  await reportAfterDeadline(school);
  return school;
}

function acceptReport({ teacher, attempt }) {
  return teacher.api.post(`/attempts/${attempt.id}/late-answers/accept`);
}

function declineReport({ teacher, schoolTest, attempt }) {
  return teacher.api.post(`/tests/${schoolTest.id}/late-answers/decide`, {
    attemptIds: [attempt.id],
    state: "declined",
  });
}

async function fetchFirstReport({ teacher, schoolTest }) {
  return (await teacher.api.get(`/tests/${schoolTest.id}/late-answers`).expect(200)).body.items[0];
}

test("a report does not change the score", async (testContext) => {
  const { student, attempt } = await startSchoolWithReport(testContext);

  assert.equal((await fetchAttempt(student, attempt)).score, 0);
});

test("the teacher sees a report's delay, and that the answer key was out", async (testContext) => {
  const { answerCount, delayMs, wasKeyPublished } = await fetchFirstReport(await startSchoolWithReport(testContext));

  assert.deepEqual({ answerCount, delayMs, wasKeyPublished }, { answerCount: 2, delayMs: 1000, wasKeyPublished: true });
});

test("a report before closesAt shows that the answer key was not out", async (testContext) => {
  assert.equal((await fetchFirstReport(await startSchoolWithReport(testContext, {}))).wasKeyPublished, false);
});

test("two pending reports give the teacher one notification", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  const classmate = school.students[1];
  const classmateAttempt = await startTestAttempt(classmate, school.schoolTest);

  await reportAfterDeadline(school);
  await reportAfterDeadline({ ...school, student: classmate, attempt: classmateAttempt });

  assert.equal((await getInboxItems(school.teacher, "late_answers_reported")).length, 1);
});

test("accepted answers change the score and keep submittedAt", async (testContext) => {
  const school = await startSchoolWithReport(testContext);

  await acceptReport(school).expect(200);

  const { score, submittedAt } = await fetchAttempt(school.student, school.attempt);
  assert.deepEqual([score, submittedAt], [8, "2027-01-11T05:00:00.000Z"]);
});

test("accepted answers change the ranks of a closed test", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext, TIGHT_WINDOW);
  const classmate = school.students[1];
  const classmateAttempt = await completeAttempt(classmate, school.schoolTest, [[0]]);
  await reportAfterDeadline(school);
  assert.equal((await fetchResult(classmate, classmateAttempt)).rank, 1);

  await acceptReport(school).expect(200);

  assert.equal((await fetchResult(classmate, classmateAttempt)).rank, 2);
});

test("an accepted answer does not replace a later one that was saved in time", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  await saveSelections(school.student, school.attempt, [[3]], { revision: 9 }).expect(200);
  await reportAfterDeadline(school);

  await acceptReport(school).expect(200);

  assert.deepEqual(await fetchSelections(school.student, school.attempt), [[3], [0], []]);
});

test("a decision records its teacher and the previous score", async (testContext) => {
  const school = await startSchoolWithReport(testContext);

  await acceptReport(school).expect(200);

  const { state, deciderName, previousScore } = await fetchFirstReport(school);
  assert.deepEqual([state, deciderName, previousScore], ["accepted", "Meera Iyer", 0]);
});

test("a repeated acceptance notifies the parent once", async (testContext) => {
  const school = await startSchoolWithReport(testContext);

  await acceptReport(school).expect(200);
  await acceptReport(school).expect(200);

  assert.equal((await getInboxItems(school.parent, "late_answers_accepted")).length, 1);
});

test("declined answers do not count", async (testContext) => {
  const school = await startSchoolWithReport(testContext);

  await declineReport(school).expect(200);

  const { score, lateAnswers } = await fetchAttempt(school.student, school.attempt);
  assert.deepEqual([score, lateAnswers.state], [0, "declined"]);
});

test("an accepted report cannot be declined", async (testContext) => {
  const school = await startSchoolWithReport(testContext);
  await acceptReport(school).expect(200);

  assert.equal((await declineReport(school).expect(409)).body.code, "LATE_ANSWERS_NOT_PENDING");
});

test("a second report gets 409", async (testContext) => {
  const { student, attempt } = await startSchoolWithReport(testContext);

  assert.equal((await reportLateSelections(student, attempt, [[0], [0], [0]])).status, 409);
});

for (const [description, elapsedMs] of [
  ["before the deadline", 29 * MINUTE_MS],
  ["more than 24 hours after the deadline", 30 * MINUTE_MS + DAY_MS + 1],
]) {
  test(`a report ${description} gets 409`, async (testContext) => {
    const { server, student, attempt } = await startSchoolWithAttempt(testContext);
    server.clock.advanceTime(elapsedMs);

    assert.equal((await reportLateSelections(student, attempt, [[0]])).status, 409);
  });
}

test("a report after the student's own submission gets 409", async (testContext) => {
  const { server, student, attempt } = await startSchoolWithAttempt(testContext);
  await student.api.post(`/attempts/${attempt.id}/submit`).expect(200);
  server.clock.advanceTime(31 * MINUTE_MS);

  assert.equal((await reportLateSelections(student, attempt, [[0]])).status, 409);
});

test("an invalid report does not use up the only one", async (testContext) => {
  const { server, student, attempt } = await startSchoolWithAttempt(testContext);
  server.clock.advanceTime(31 * MINUTE_MS);
  await reportLateSelections(student, attempt, [[7]]).expect(400);

  assert.equal((await reportLateSelections(student, attempt, [[0]])).status, 201);
});

test("extra time reopens the attempt with its reported answers", async (testContext) => {
  const { teacher, student, schoolTest, attempt } = await startSchoolWithReport(testContext, {});

  await teacher.api.post(`/tests/${schoolTest.id}/extra-time`, { studentId: student.id, durationMin: 5 }).expect(200);

  assert.deepEqual(await fetchSelections(student, attempt), [[0], [0], []]);
});
