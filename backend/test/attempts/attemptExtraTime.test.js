import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { fetchAttempt, saveSelections, startSchoolWithAttempt, startTestAttempt } from "../support/attempts.js";

// The default test lasts 30 minutes, starts at 04:30 UTC and closes at 06:30 UTC.
function grantExtraTime({ teacher, student, schoolTest }, durationMin, fields) {
  return teacher.api.post(`/tests/${schoolTest.id}/extra-time`, { studentId: student.id, durationMin, ...fields });
}

async function fetchDeadline({ student, attempt }) {
  return (await fetchAttempt(student, attempt)).deadlineAt;
}

test("two grants add up", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);

  await grantExtraTime(school, 10).expect(200);
  await grantExtraTime(school, 5).expect(200);

  assert.equal(await fetchDeadline(school), "2027-01-11T05:15:00.000Z");
});

test("a grant repeated under its idempotency key counts once", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);

  await grantExtraTime(school, 10).set("Idempotency-Key", "grant-1").expect(200);
  await grantExtraTime(school, 10).set("Idempotency-Key", "grant-1").expect(200);

  assert.equal(await fetchDeadline(school), "2027-01-11T05:10:00.000Z");
});

test("extra time ends at closesAt", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);

  await grantExtraTime(school, 180).expect(200);

  assert.equal(await fetchDeadline(school), "2027-01-11T06:30:00.000Z");
});

test("a grant to an attempt that already ends at closesAt gets 409", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext, { durationMin: 120 });

  assert.equal((await grantExtraTime(school, 5).expect(409)).body.code, "DEADLINE_AT_TEST_CLOSE");
});

test("extra time granted before the start lengthens only that student's attempt", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  await grantExtraTime({ ...school, student: school.students[1] }, 15).expect(200);

  const { deadlineAt } = await startTestAttempt(school.students[1], school.schoolTest);

  assert.deepEqual([deadlineAt, await fetchDeadline(school)], ["2027-01-11T05:15:00.000Z", "2027-01-11T05:00:00.000Z"]);
});

test("extra time reopens an automatically submitted attempt for the answers that missed the deadline", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  const { server, student, attempt } = school;
  server.clock.advanceTime(50 * MINUTE_MS);
  await server.runJobs();
  await saveSelections(student, attempt, [[0], [0]]).expect(409);

  await grantExtraTime(school, 5).expect(200);
  await saveSelections(student, attempt, [[0], [0]]).expect(200);

  assert.equal((await student.api.post(`/attempts/${attempt.id}/submit`)).body.score, 8);
});

test("a reopened attempt gets the granted minutes from the time of the grant", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  school.server.clock.setTime(Date.parse("2027-01-11T05:20:00.000Z"));

  await grantExtraTime(school, 5).expect(200);

  assert.equal(await fetchDeadline(school), "2027-01-11T05:25:00.000Z");
});

test("extra time does not reopen an attempt that the student submitted", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  await school.student.api.post(`/attempts/${school.attempt.id}/submit`).expect(200);

  assert.equal((await grantExtraTime(school, 5).expect(409)).body.code, "ATTEMPT_SUBMITTED");
});

test("extra time cannot be granted after closesAt", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  school.server.clock.advanceTime(2 * HOUR_MS);

  assert.equal((await grantExtraTime(school, 5).expect(409)).body.code, "TEST_CLOSED");
});

test("a grant sends attempt:deadline to the student", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  const client = await school.server.connectSocket(school.student);

  await grantExtraTime(school, 10).expect(200);

  assert.deepEqual(await client.waitForEvent("attempt:deadline"), {
    attemptId: school.attempt.id,
    testId: school.schoolTest.id,
    deadlineAt: "2027-01-11T05:10:00.000Z",
  });
});

test("a teacher of another batch cannot grant extra time", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  await grantExtraTime(school, 5).expect(200);

  assert.equal((await grantExtraTime({ ...school, teacher: school.otherTeacher }, 5)).status, 404);
});

test("a student of another batch cannot receive extra time", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);

  assert.equal((await grantExtraTime({ ...school, student: school.otherStudent }, 5)).status, 404);
});

test("ten minutes granted an hour after the deadline count as ten", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  school.server.clock.advanceTime(90 * MINUTE_MS);

  assert.equal((await grantExtraTime(school, 10)).body.extraTimeMin, 10);
});

test("the time before a reopening is not time taken", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  const { server, student, attempt } = school;
  server.clock.advanceTime(90 * MINUTE_MS);
  await grantExtraTime(school, 10).expect(200);

  server.clock.advanceTime(10 * MINUTE_MS);

  assert.equal((await student.api.get(`/attempts/${attempt.id}/result`)).body.durationMs, 40 * MINUTE_MS);
});

test("a grant before the start that closesAt leaves no room for gets 409", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext, { durationMin: 120 });

  assert.equal((await grantExtraTime({ ...school, student: school.students[1] }, 10)).status, 409);
});

test("movesClose moves closesAt to the end of the extra time", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext, { durationMin: 120 });

  await grantExtraTime(school, 10, { movesClose: true }).expect(200);

  const { deadlineAt, closesAt } = await fetchAttempt(school.student, school.attempt);
  assert.deepEqual([deadlineAt, closesAt], ["2027-01-11T06:40:00.000Z", "2027-01-11T06:40:00.000Z"]);
});
