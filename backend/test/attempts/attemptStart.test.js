import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { fetchAttempt, saveSelections, startSchoolWithAttempt, startTestAttempt } from "../support/attempts.js";
import { uploadImage } from "../support/files.js";
import { startSchool } from "../support/school.js";
import { buildQuestion, createOpenTest } from "../support/tests.js";

function requestStart(user, schoolTest) {
  return user.api.post(`/tests/${schoolTest.id}/attempts`);
}

test("the deadline is the start plus the duration", async (testContext) => {
  const { attempt } = await startSchoolWithAttempt(testContext, { durationMin: 30 });

  assert.deepEqual([attempt.serverTime, attempt.deadlineAt], ["2027-01-11T04:30:00.000Z", "2027-01-11T05:00:00.000Z"]);
});

test("a late start ends at closesAt", async (testContext) => {
  const { attempt } = await startSchoolWithAttempt(testContext, {
    durationMin: 30,
    closesAt: "2027-01-11T04:40:00.000Z",
  });

  assert.equal(attempt.deadlineAt, "2027-01-11T04:40:00.000Z");
});

test("a start repeated after a lost response resumes the attempt with its deadline", async (testContext) => {
  const { server, student, schoolTest, attempt } = await startSchoolWithAttempt(testContext, { durationMin: 30 });
  server.clock.advanceTime(5 * MINUTE_MS);

  const { body } = await requestStart(student, schoolTest).expect(200);

  assert.deepEqual([body.id, body.deadlineAt, body.questions.length], [attempt.id, "2027-01-11T05:00:00.000Z", 3]);
});

test("a resumed attempt holds the saved answers and the highest revision", async (testContext) => {
  const { student, schoolTest, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(student, attempt, [[2]], { revision: 7 }).expect(200);

  const { body } = await requestStart(student, schoolTest);

  assert.deepEqual([body.answers, body.revision], [{ [attempt.questions[0].id]: [2] }, 7]);
});

test("simultaneous starts create one attempt", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school);

  const responses = await Promise.all([1, 2, 3].map(() => requestStart(school.student, schoolTest)));

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 200, 201]);
});

test("a start after submission gets 409", async (testContext) => {
  const { student, schoolTest, attempt } = await startSchoolWithAttempt(testContext);
  await student.api.post(`/attempts/${attempt.id}/submit`).expect(200);

  assert.equal((await requestStart(student, schoolTest).expect(409)).body.code, "ATTEMPT_SUBMITTED");
});

for (const [moment, elapsedMs, expectedCode] of [
  ["before opensAt", HOUR_MS - 1, "TEST_NOT_OPEN"],
  ["at closesAt", 2 * HOUR_MS, "TEST_CLOSED"],
]) {
  test(`a start ${moment} gets 409 ${expectedCode}`, async (testContext) => {
    const school = await startSchool(testContext);
    const { clock } = school.server;
    const window = { opensAt: clock.getTimestamp(HOUR_MS), closesAt: clock.getTimestamp(2 * HOUR_MS) };
    const schoolTest = await createOpenTest(school, window);
    clock.advanceTime(elapsedMs);

    assert.equal((await requestStart(school.student, schoolTest).expect(409)).body.code, expectedCode);
  });
}

test("an unpublished test cannot be started", async (testContext) => {
  const school = await startSchool(testContext);
  const draft = await createOpenTest(school, { published: false });

  assert.equal((await requestStart(school.student, draft)).status, 404);
});

for (const [userName, expectedStatus] of [
  ["parent", 403],
  ["teacher", 403],
  ["otherStudent", 404],
]) {
  test(`a start by ${userName} gets ${expectedStatus}`, async (testContext) => {
    const school = await startSchoolWithAttempt(testContext);

    assert.equal((await requestStart(school[userName], school.schoolTest)).status, expectedStatus);
  });
}

test("a question's image can be downloaded from the attempt's URL", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = [buildQuestion({ imageUrl: await uploadImage(school.teacher) })];
  const attempt = await startTestAttempt(school.student, await createOpenTest(school, { questions }));

  assert.equal((await school.server.api.get(attempt.questions[0].imageUrl)).type, "image/jpeg");
});

test("only the student, the parent and the batch's staff can read an attempt", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  for (const user of [school.student, school.parent, school.teacher, school.admin]) {
    await fetchAttempt(user, school.attempt);
  }

  for (const user of [school.students[1], school.otherParent, school.otherTeacher]) {
    assert.equal((await user.api.get(`/attempts/${school.attempt.id}`)).status, 404);
  }
});
