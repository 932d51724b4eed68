import assert from "node:assert/strict";
import { test } from "node:test";
import { notifyUsers } from "../../src/services/notifications.service.js";
import { getInboxItems, getPushes, postAnnouncement } from "../support/messaging.js";
import { enrolSubjectTeacher, startSchool } from "../support/school.js";

async function startSchoolWithAnnouncement(testContext) {
  const school = await startSchool(testContext);
  const announcement = await postAnnouncement(school, { title: "Exam on 1 March" });
  return { ...school, announcement, path: `/announcements/${announcement.id}` };
}

test("an edit keeps the fields that it omits, and sets version and editedAt", async (testContext) => {
  const { server, teacher, announcement, path } = await startSchoolWithAnnouncement(testContext);

  const { body } = await teacher.api.patch(path, { kind: "event" }).expect(200);

  assert.deepEqual(body, { ...announcement, kind: "event", version: 2, editedAt: server.clock.getTimestamp() });
});

test("an edit with an outdated expectedVersion names the other editor", async (testContext) => {
  const { admin, teacher, path } = await startSchoolWithAnnouncement(testContext);
  await admin.api.patch(path, { title: "Exam on 2 March", expectedVersion: 1 }).expect(200);

  const { body } = await teacher.api.patch(path, { title: "Exam on 3 March", expectedVersion: 1 }).expect(409);

  assert.deepEqual([body.code, body.details[0].editorName], ["EDIT_CONFLICT", "Lata Menon"]);
});

test("an edit replaces the family's inbox item", async (testContext) => {
  const { teacher, parent, path } = await startSchoolWithAnnouncement(testContext);

  await teacher.api.patch(path, { title: "Exam on 3 March" }).expect(200);

  assert.deepEqual(await getInboxItems(parent, "announcement_posted"), []);
  assert.equal((await getInboxItems(parent, "announcement_updated"))[0].body, "Exam on 3 March");
});

test("an edit that changes nothing notifies nobody", async (testContext) => {
  const { teacher, parent, path } = await startSchoolWithAnnouncement(testContext);

  await teacher.api.patch(path, { title: "Exam on 1 March" }).expect(200);

  assert.deepEqual(await getInboxItems(parent, "announcement_updated"), []);
});

test("an edit makes a read announcement unread", async (testContext) => {
  const { teacher, student, path } = await startSchoolWithAnnouncement(testContext);
  await student.api.post(`${path}/read`).expect(204);

  await teacher.api.patch(path, { title: "Exam on 3 March" }).expect(200);

  assert.equal((await student.api.get(path)).body.isRead, false);
});

test("a read receipt for the version before an edit leaves the announcement unread", async (testContext) => {
  const { teacher, student, path } = await startSchoolWithAnnouncement(testContext);
  await teacher.api.patch(path, { title: "Exam on 3 March" }).expect(200);

  await student.api.post(`${path}/read`, { version: 1 }).expect(204);

  assert.equal((await student.api.get(path)).body.isRead, false);
});

for (const method of ["patch", "delete"]) {
  test(`another teacher of the batch gets 403 for ${method.toUpperCase()}`, async (testContext) => {
    const school = await startSchoolWithAnnouncement(testContext);
    const colleague = await enrolSubjectTeacher(school, null);
    await colleague.api.get(school.path).expect(200);

    await colleague.api[method](school.path, {}).expect(403);
  });
}

test("a withdrawn announcement leaves the list and the inbox", async (testContext) => {
  const { teacher, student, path } = await startSchoolWithAnnouncement(testContext);
  await student.api.post(`${path}/read`).expect(204);

  await teacher.api.delete(path).expect(204);

  assert.deepEqual((await student.api.get("/announcements")).body.items, []);
  assert.deepEqual(await getInboxItems(student, "announcement_posted"), []);
});

test("a withdrawal stops the pushes of recipients who are still queued", async (testContext) => {
  const school = await startSchoolWithAnnouncement(testContext);
  const notification = { type: "announcement_posted", entityId: school.announcement.id, isDeferred: true };
  notifyUsers(school.server.context, [school.student.id], notification);

  await school.teacher.api.delete(school.path).expect(204);
  await school.server.runJobs();

  assert.deepEqual(getPushes(school, school.student, "announcement_posted"), []);
});
