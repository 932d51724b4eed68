import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@frontbench/shared/time.js";
import { scheduleSession, startLiveSession, startSchool } from "../support/school.js";

function getTitles(response) {
  return response.body.items.map((session) => session.title);
}

test("the schedule is paged in start order", async (testContext) => {
  const school = await startSchool(testContext);
  for (const hourOffset of [3, 1, 2]) {
    await scheduleSession(school, {
      title: `Period ${hourOffset}`,
      startAt: school.server.clock.getTimestamp(hourOffset * HOUR_MS),
    });
  }

  const firstPage = await school.student.api.get("/sessions?limit=2");
  const secondPage = await school.student.api.get(`/sessions?limit=2&cursor=${firstPage.body.nextCursor}`);

  assert.deepEqual([getTitles(firstPage), getTitles(secondPage)], [["Period 1", "Period 2"], ["Period 3"]]);
});

test("a student of another batch cannot read a session", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await scheduleSession(school);
  await school.student.api.get(`/sessions/${session.id}`).expect(200);

  assert.equal((await school.otherStudent.api.get(`/sessions/${session.id}`)).status, 404);
});

test("a student cannot start a session", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await scheduleSession(school);

  assert.equal((await school.student.api.post(`/sessions/${session.id}/start`)).status, 403);
});

test("a live session cannot be cancelled", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await startLiveSession(school);

  assert.equal((await school.teacher.api.post(`/sessions/${session.id}/cancel`)).status, 409);
});

test("starting a session sends session:status to the batch", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await scheduleSession(school);
  const client = await school.server.connectSocket(school.student);

  await school.teacher.api.post(`/sessions/${session.id}/start`).expect(200);

  assert.deepEqual(await client.waitForEvent("session:status"), { sessionId: session.id, status: "live" });
});

test("an edit of an older version is refused, and names the other editor", async (testContext) => {
  const school = await startSchool(testContext);
  const { id, version } = await scheduleSession(school);
  await school.admin.api.patch(`/sessions/${id}`, { startAt: "2027-01-12T11:00:00.000Z" }).expect(200);

  const { body } = await school.teacher.api.patch(`/sessions/${id}`, { title: "Optics", expectedVersion: version });

  assert.deepEqual(
    [body.code, body.details[0].path, body.details[0].editorName],
    ["EDIT_CONFLICT", "startAt", "Lata Menon"],
  );
});
