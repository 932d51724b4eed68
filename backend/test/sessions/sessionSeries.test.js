import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { getInboxItems } from "../support/messaging.js";
import { enrolSubjectTeacher, scheduleSession, startSchool } from "../support/school.js";

// Monday 11, Wednesday 13 and Monday 18 January. 16:30 in India is 11:00 UTC.
const SERIES_FIELDS = {
  title: "Physics",
  weekdays: [1, 3],
  startTime: "16:30",
  durationMin: 45,
  firstDate: "2027-01-11",
  lastDate: "2027-01-18",
};

function postSeries({ teacher, batch }, fields) {
  return teacher.api.post("/session-series", { batchId: batch.id, ...SERIES_FIELDS, ...fields });
}

async function getSessionValues({ student }, fieldName) {
  return (await student.api.get("/sessions")).body.items.map((session) => session[fieldName]);
}

async function startSeries(testContext) {
  const school = await startSchool(testContext);
  await postSeries(school).expect(201);
  return { ...school, sessionIds: await getSessionValues(school, "id") };
}

function countNotifications({ server, student }, type) {
  return server.database.getValue(
    "SELECT count(*) FROM notifications WHERE user_id = ? AND type = ?",
    student.id,
    type,
  );
}

async function getNotificationBodies(user, type) {
  return (await getInboxItems(user, type)).map((item) => item.body.replace(/\s/g, " "));
}

test("a series generates a session on each weekday at the school's local time", async (testContext) => {
  const school = await startSeries(testContext);

  assert.deepEqual(await getSessionValues(school, "startAt"), [
    "2027-01-11T11:00:00.000Z",
    "2027-01-13T11:00:00.000Z",
    "2027-01-18T11:00:00.000Z",
  ]);
});

test("a series keeps its local time across a daylight-saving change", async (testContext) => {
  const school = await startSchool(testContext, { environment: { SCHOOL_TIME_ZONE: "Europe/London" } });

  await postSeries(school, { weekdays: [1], firstDate: "2027-03-22", lastDate: "2027-03-29" }).expect(201);

  assert.deepEqual(await getSessionValues(school, "startAt"), ["2027-03-22T16:30:00.000Z", "2027-03-29T15:30:00.000Z"]);
});

test("a series generates no session in the past", async (testContext) => {
  const school = await startSchool(testContext);

  assert.equal((await postSeries(school, { firstDate: "2027-01-01" })).body.sessionCount, 3);
});

test("creating a series again adds no session and keeps a cancelled one cancelled", async (testContext) => {
  const school = await startSeries(testContext);
  await school.teacher.api.post(`/sessions/${school.sessionIds[1]}/cancel`).expect(200);

  await postSeries(school).expect(201);

  assert.deepEqual(await getSessionValues(school, "status"), ["scheduled", "cancelled", "scheduled"]);
});

test("creating a series again reports that no session was added", async (testContext) => {
  const school = await startSeries(testContext);

  assert.equal((await postSeries(school)).body.addedCount, 0);
});

for (const [description, fields, expectedCode] of [
  ["ends before it starts", { lastDate: "2027-01-10" }, "VALIDATION_FAILED"],
  ["spans 367 days", { lastDate: "2028-01-12" }, "VALIDATION_FAILED"],
  ["contains none of its weekdays", { weekdays: [5], lastDate: "2027-01-12" }, "SERIES_EMPTY"],
]) {
  test(`a series that ${description} is refused`, async (testContext) => {
    const school = await startSchool(testContext);

    assert.equal((await postSeries(school, fields)).body.code, expectedCode);
  });
}

for (const [scope, expectedLastStartAt] of [
  ["single", "2027-01-18T11:00:00.000Z"],
  ["following", "2027-01-19T12:00:00.000Z"],
]) {
  test(`a move with scope ${scope} changes only the sessions in that scope`, async (testContext) => {
    const school = await startSeries(testContext);

    await school.admin.api.patch(`/sessions/${school.sessionIds[1]}`, { startAt: "2027-01-14T12:00:00.000Z", scope });

    assert.deepEqual(await getSessionValues(school, "startAt"), [
      "2027-01-11T11:00:00.000Z",
      "2027-01-14T12:00:00.000Z",
      expectedLastStartAt,
    ]);
  });
}

test("a session cannot be moved into the past", async (testContext) => {
  const { teacher, sessionIds } = await startSeries(testContext);

  const response = await teacher.api.patch(`/sessions/${sessionIds[0]}`, { startAt: "2027-01-10T11:00:00.000Z" });

  assert.equal(response.body.code, "START_IN_PAST");
});

test("cancelling with scope following keeps the earlier sessions", async (testContext) => {
  const school = await startSeries(testContext);

  await school.teacher.api.post(`/sessions/${school.sessionIds[1]}/cancel`, { scope: "following" });

  assert.deepEqual(await getSessionValues(school, "status"), ["scheduled", "cancelled", "cancelled"]);
});

test("cancelling three sessions together notifies a student once", async (testContext) => {
  const school = await startSeries(testContext);

  await school.teacher.api.post(`/sessions/${school.sessionIds[0]}/cancel`, { scope: "following" });

  assert.equal(countNotifications(school, "session_cancelled"), 1);
});

test("cancelling later classes tells a family all the dates", async (testContext) => {
  const { teacher, parent, sessionIds } = await startSeries(testContext);

  await teacher.api.post(`/sessions/${sessionIds[0]}/cancel`, { scope: "following" });

  assert.deepEqual(await getNotificationBodies(parent, "session_cancelled"), [
    "Physics · all 3 classes from Mon, 11 Jan, 4:30 pm to Mon, 18 Jan, 4:30 pm",
  ]);
});

for (const [scope, expectedBody] of [
  ["single", "Physics is now on Wed, 13 Jan, 5:30 pm. It was on Wed, 13 Jan, 4:30 pm."],
  [
    "following",
    "Physics is now on Wed, 13 Jan, 5:30 pm. It was on Wed, 13 Jan, 4:30 pm. " +
      "This applies to all 2 classes up to Mon, 18 Jan, 5:30 pm.",
  ],
]) {
  test(`a move with scope ${scope} tells a family the old time and the classes moved`, async (testContext) => {
    const { teacher, parent, sessionIds } = await startSeries(testContext);

    await teacher.api.patch(`/sessions/${sessionIds[1]}`, { startAt: "2027-01-13T12:00:00.000Z", scope });

    assert.deepEqual(await getNotificationBodies(parent, "session_moved"), [expectedBody]);
  });
}

test("a new length is told to a family", async (testContext) => {
  const { teacher, parent, sessionIds } = await startSeries(testContext);

  await teacher.api.patch(`/sessions/${sessionIds[0]}`, { durationMin: 90 });

  assert.deepEqual(await getNotificationBodies(parent, "session_length_changed"), [
    "Physics · Mon, 11 Jan, 4:30 pm. It now lasts 90 minutes.",
  ]);
});

test("a cancellation is told to the batch's teachers, except the one who cancelled", async (testContext) => {
  const school = await startSeries(testContext);
  const colleague = await enrolSubjectTeacher(school, ["Mathematics"]);

  await school.teacher.api.post(`/sessions/${school.sessionIds[0]}/cancel`);

  const inboxes = await Promise.all(
    [school.teacher, colleague].map((user) => getInboxItems(user, "session_cancelled")),
  );
  assert.deepEqual(
    inboxes.map((items) => items.length),
    [0, 1],
  );
});

test("a student is reminded once, 10 minutes before the start", async (testContext) => {
  const school = await startSchool(testContext);
  await scheduleSession(school, { startAt: school.server.clock.getTimestamp(HOUR_MS) });
  const reminderCounts = [];

  for (const elapsedMin of [49, 1, 1]) {
    school.server.clock.advanceTime(elapsedMin * MINUTE_MS);
    await school.server.runJobs();
    reminderCounts.push(countNotifications(school, "session_starting"));
  }

  assert.deepEqual(reminderCounts, [0, 1, 1]);
});
