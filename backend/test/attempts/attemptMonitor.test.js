import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { completeAttempt, saveSelections, startSchoolWithAttempt } from "../support/attempts.js";

/** Aarav is writing, Diya has submitted and Kabir has not started. */
async function startMonitoredTest(testContext) {
  const school = await startSchoolWithAttempt(testContext, { durationMin: 30 });
  await saveSelections(school.student, school.attempt, [[0], []]).expect(200);
  await completeAttempt(school.students[1], school.schoolTest, [[0], [1], [2]]);
  return { ...school, monitorPath: `/tests/${school.schoolTest.id}/monitor` };
}

test("the monitor lists each student's state and answered count by name", async (testContext) => {
  const { teacher, monitorPath } = await startMonitoredTest(testContext);

  const { items } = (await teacher.api.get(monitorPath)).body;

  assert.deepEqual(
    items.map(({ name, state, answeredCount }) => [name, state, answeredCount]),
    [
      ["Aarav Sharma", "writing", 1],
      ["Diya Patel", "submitted", 3],
      ["Kabir Khan", "not_started", 0],
    ],
  );
});

test("a state filter narrows the list and not the counts", async (testContext) => {
  const { teacher, monitorPath } = await startMonitoredTest(testContext);

  const { items, countsByState } = (await teacher.api.get(`${monitorPath}?state=writing`)).body;

  assert.deepEqual([items.length, countsByState], [1, { not_started: 1, writing: 1, submitted: 1 }]);
});

test("the second page continues after the first", async (testContext) => {
  const { teacher, monitorPath } = await startMonitoredTest(testContext);
  const { nextCursor } = (await teacher.api.get(`${monitorPath}?limit=2`)).body;

  const { items } = (await teacher.api.get(`${monitorPath}?limit=2&cursor=${nextCursor}`)).body;

  assert.deepEqual([items.length, items[0].name], [1, "Kabir Khan"]);
});

test("a student past the deadline counts as submitted", async (testContext) => {
  const { server, teacher, monitorPath } = await startMonitoredTest(testContext);
  server.clock.advanceTime(30 * MINUTE_MS);

  const { countsByState } = (await teacher.api.get(monitorPath)).body;

  assert.deepEqual(countsByState, { not_started: 1, writing: 0, submitted: 2 });
});

for (const [userName, expectedStatus] of [
  ["student", 403],
  ["otherTeacher", 404],
]) {
  test(`${userName} gets ${expectedStatus} for the monitor`, async (testContext) => {
    const school = await startMonitoredTest(testContext);
    await school.teacher.api.get(school.monitorPath).expect(200);

    assert.equal((await school[userName].api.get(school.monitorPath)).status, expectedStatus);
  });
}

test("the monitor shows an overdue attempt as submitted while the database refuses writes", async (testContext) => {
  const { server, teacher, attempt, monitorPath } = await startMonitoredTest(testContext);
  server.clock.advanceTime(30 * MINUTE_MS);
  server.database.connection.pragma("query_only = ON");

  const [{ state, submittedAt, isAutoSubmitted }] = (await teacher.api.get(monitorPath).expect(200)).body.items;

  assert.deepEqual([state, submittedAt, isAutoSubmitted], ["submitted", attempt.deadlineAt, true]);
});

test("the student's list shows an overdue attempt as submitted before the job has run", async (testContext) => {
  const { server, student, attempt } = await startMonitoredTest(testContext);
  server.clock.advanceTime(30 * MINUTE_MS);

  const { items } = (await student.api.get("/tests").expect(200)).body;

  assert.equal(items[0].attempt.submittedAt, attempt.deadlineAt);
});
