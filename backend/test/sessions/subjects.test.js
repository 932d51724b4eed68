import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@frontbench/shared/time.js";
import { runJobsAfter } from "../support/liveClass.js";
import { getInboxItems } from "../support/messaging.js";
import { createTestBatch, enrolSubjectTeacher, scheduleSession, startSchool } from "../support/school.js";

/** A Physics class starts now, and `colleague` teaches only Mathematics. */
async function schedulePhysics(testContext, fields) {
  const school = await startSchool(testContext);
  const colleague = await enrolSubjectTeacher(school, ["Mathematics"]);
  return { ...school, colleague, session: await scheduleSession(school, { subject: "physics", ...fields }) };
}

test("a class stores its subject as the course spells it", async (testContext) => {
  assert.equal((await schedulePhysics(testContext)).session.subject, "Physics");
});

test("a teacher cannot schedule a class of another subject", async (testContext) => {
  const { colleague, session } = await schedulePhysics(testContext);

  assert.equal((await colleague.api.post("/sessions", session)).status, 403);
});

for (const [method, suffix] of [
  ["patch", ""],
  ["post", "/cancel"],
  ["post", "/start"],
]) {
  test(`${method} /sessions/:id${suffix} refuses a teacher of another subject`, async (testContext) => {
    const { colleague, session } = await schedulePhysics(testContext);

    assert.equal((await colleague.api[method](`/sessions/${session.id}${suffix}`, {})).status, 403);
  });
}

test("a teacher cannot give a class a subject that the teacher lacks", async (testContext) => {
  const { colleague, session } = await schedulePhysics(testContext, { subject: null });

  assert.equal((await colleague.api.patch(`/sessions/${session.id}`, { subject: "Physics" })).status, 403);
});

for (const [query, expectedCount] of [
  ["", 0],
  ["?subjects=all", 1],
]) {
  test(`GET /sessions${query} lists ${expectedCount} classes of another subject`, async (testContext) => {
    const { colleague } = await schedulePhysics(testContext);

    assert.equal((await colleague.api.get(`/sessions${query}`)).body.items.length, expectedCount);
  });
}

test("a teacher's Home leaves out classes of other subjects", async (testContext) => {
  const { colleague } = await schedulePhysics(testContext);

  const { todaySessions, nextSession } = (await colleague.api.get("/home")).body;

  assert.deepEqual([todaySessions, nextSession], [[], null]);
});

test("only the subject's teachers are reminded of a class", async (testContext) => {
  const { server, teacher, colleague } = await schedulePhysics(testContext, { startAt: "2027-01-11T05:30:00.000Z" });

  await runJobsAfter(server, HOUR_MS);

  const inboxes = await Promise.all([teacher, colleague].map((user) => getInboxItems(user, "session_starting")));
  assert.deepEqual(
    inboxes.map((items) => items.length),
    [1, 0],
  );
});

async function getClashes(user, fields) {
  const { clashes } = (await user.api.post("/session-clashes/preview", { durationMin: 45, ...fields }).expect(200))
    .body;
  return clashes.map(({ batchName, teacherName }) => [batchName, teacherName]);
}

for (const [startAt, expectedClashes] of [
  ["2027-01-11T05:14:00.000Z", [["Class 10 A", null]]],
  ["2027-01-11T05:15:00.000Z", []],
]) {
  test(`a class at ${startAt} has ${expectedClashes.length} clashes with one that ends at 05:15`, async (testContext) => {
    const { colleague, batch } = await schedulePhysics(testContext);

    assert.deepEqual(await getClashes(colleague, { batchId: batch.id, startAt }), expectedClashes);
  });
}

for (const [subject, expectedClashes] of [
  ["Mathematics", [["Class 10 A", "Vikram Rao"]]],
  ["Physics", []],
]) {
  test(`a ${subject} class gives the Mathematics teacher ${expectedClashes.length} clashes in another batch`, async (testContext) => {
    const { server, admin, course, colleague, session } = await schedulePhysics(testContext, { subject });
    const secondBatch = createTestBatch(server, { name: "Class 10 B", course, teachers: [colleague], students: [] });

    assert.deepEqual(await getClashes(admin, { batchId: secondBatch.id, startAt: session.startAt }), expectedClashes);
  });
}

test("a weekly series clashes on a later date", async (testContext) => {
  const { teacher, batch } = await schedulePhysics(testContext, { startAt: "2027-01-25T11:00:00.000Z" });
  const series = { weekdays: [1], startTime: "16:30", firstDate: "2027-01-11", lastDate: "2027-02-28" };

  assert.deepEqual(await getClashes(teacher, { batchId: batch.id, ...series }), [["Class 10 A", null]]);
});

test("a moved class does not clash with itself", async (testContext) => {
  const { teacher, session } = await schedulePhysics(testContext);

  assert.deepEqual(await getClashes(teacher, { sessionId: session.id, startAt: "2027-01-11T04:40:00.000Z" }), []);
});
