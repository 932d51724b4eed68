import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { runJobsAfter } from "../support/liveClass.js";
import { getInboxItems } from "../support/messaging.js";
import { scheduleSession, startLiveSession, startSchool } from "../support/school.js";

async function getStatusAfter({ server, student }, session, elapsedMin) {
  await runJobsAfter(server, elapsedMin * MINUTE_MS);
  return (await student.api.get(`/sessions/${session.id}`)).body.status;
}

for (const [elapsedMin, expectedStatus] of [
  [74, "live"],
  [75, "ended"],
]) {
  test(`a 45-minute session that nobody ends is ${expectedStatus} after ${elapsedMin} minutes`, async (testContext) => {
    const school = await startSchool(testContext);
    const session = await startLiveSession(school, { durationMin: 45 });

    assert.equal(await getStatusAfter(school, session, elapsedMin), expectedStatus);
  });

  test(`a 45-minute session started 73 minutes late is ${expectedStatus} after ${elapsedMin} more`, async (testContext) => {
    const school = await startSchool(testContext);
    const session = await startLiveSession(school, { startAt: school.server.clock.getTimestamp(-73 * MINUTE_MS) });

    assert.equal(await getStatusAfter(school, session, elapsedMin), expectedStatus);
  });
}

test("an early start keeps the planned end", async (testContext) => {
  const school = await startSchool(testContext);

  const session = await startLiveSession(school, { startAt: "2027-01-11T04:40:00.000Z" });

  assert.equal(session.plannedEndAt, "2027-01-11T05:25:00.000Z");
});

test("a session cannot be started 11 minutes early", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await scheduleSession(school, { startAt: school.server.clock.getTimestamp(11 * MINUTE_MS) });

  const response = await school.teacher.api.post(`/sessions/${session.id}/start`);

  assert.deepEqual([response.status, response.body.code], [409, "SESSION_NOT_JOINABLE"]);
});

test("the teacher is warned once, 5 minutes before the automatic end", async (testContext) => {
  const school = await startSchool(testContext);
  await startLiveSession(school, { durationMin: 45 });
  const warningCounts = [];

  for (const elapsedMin of [69, 1, 1]) {
    await runJobsAfter(school.server, elapsedMin * MINUTE_MS);
    warningCounts.push((await getInboxItems(school.teacher, "session_ending")).length);
  }

  assert.deepEqual(warningCounts, [0, 1, 1]);
});

for (const [elapsedMin, expectedStatus] of [
  [89, "live"],
  [90, "ended"],
]) {
  test(`an extended 45-minute session is ${expectedStatus} after ${elapsedMin} minutes`, async (testContext) => {
    const school = await startSchool(testContext);
    const session = await startLiveSession(school, { durationMin: 45 });

    await school.teacher.api.post(`/sessions/${session.id}/extend`).expect(200);

    assert.equal(await getStatusAfter(school, session, elapsedMin), expectedStatus);
  });
}

test("a session cannot be extended beyond 12 hours", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await startLiveSession(school, { durationMin: 710 });

  assert.equal((await school.teacher.api.post(`/sessions/${session.id}/extend`)).body.code, "SESSION_TOO_LONG");
});
