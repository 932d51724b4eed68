import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { countUnreadNotifications } from "../../src/services/messaging/inbox.service.js";
import { notifyStudents, notifyUsers } from "../../src/services/notifications.service.js";
import { NOTIFICATION_TYPES } from "../../src/services/notificationTypes.js";
import { getInboxItems, postAnnouncement } from "../support/messaging.js";
import { enrolUser, scheduleSession, startSchool } from "../support/school.js";
import { startTestServer } from "../support/testServer.js";

test("each notification type has the same placeholders in English and Hindi", () => {
  const getPlaceholders = ([, body]) => (typeof body === "function" ? body({}) : body).match(/\{\w+\}/g)?.sort();

  for (const [type, { en, hi }] of Object.entries(NOTIFICATION_TYPES)) {
    assert.deepEqual(getPlaceholders(hi), getPlaceholders(en), type);
  }
});

test("a notification of an unknown type is rejected", async (testContext) => {
  const { context } = await startTestServer(testContext);

  assert.throws(() => notifyUsers(context, [], { type: "unknown", entityId: "1" }), /NOTIFICATION_TYPES/);
});

test("the inbox is paged newest first", async (testContext) => {
  const school = await startSchool(testContext);
  await postAnnouncement(school);

  const firstPage = (await school.student.api.get("/notifications?limit=1")).body;
  const secondPage = (await school.student.api.get(`/notifications?cursor=${firstPage.nextCursor}`)).body;

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map((item) => item.title),
    ["New announcement", "New course", "Added to a batch"],
  );
});

test("an inbox item names the child for the parent but not for the student", async (testContext) => {
  const school = await startSchool(testContext);

  await postAnnouncement(school);

  const [parentItem] = await getInboxItems(school.parent, "announcement_posted");
  const [studentItem] = await getInboxItems(school.student, "announcement_posted");
  assert.deepEqual([parentItem.studentName, studentItem.studentName], ["Aarav Sharma", null]);
});

test("the inbox is written in the requested language", async (testContext) => {
  const { student } = await startSchool(testContext);

  assert.equal((await student.api.get("/notifications?language=hi")).body.items[0].title, "नया कोर्स");
});

test("a class time is written in the school's time zone", async (testContext) => {
  const school = await startSchool(testContext);

  await scheduleSession(school, { title: "Optics", startAt: "2027-01-12T11:00:00.000Z" });

  assert.match((await getInboxItems(school.student, "session_added"))[0].body, /^Optics · Tue, 12 Jan, 4:30\spm$/);
});

for (const [amountPaise, expectedBody] of [
  [12_500_000, "Tuition · ₹1,25,000"],
  [9950, "Tuition · ₹99.50"],
]) {
  test(`a fee of ${amountPaise} paise reads "${expectedBody}"`, async (testContext) => {
    const { server, student } = await startSchool(testContext);

    notifyStudents(server.context, [student.id], {
      type: "fee_due",
      entityId: "1",
      parameters: { label: "Tuition", amountPaise },
    });

    assert.equal((await getInboxItems(student, "fee_due"))[0].body, expectedBody);
  });
}

test("marking one item as read leaves the others unread", async (testContext) => {
  const { student } = await startSchool(testContext);
  const [item] = await getInboxItems(student, "batch_joined");

  await student.api.post(`/notifications/${item.id}/read`).expect(204);

  const { items } = (await student.api.get("/notifications")).body;
  assert.deepEqual(
    items.map(({ type, readAt }) => [type, readAt]),
    [
      ["course_added", null],
      ["batch_joined", "2027-01-11T04:30:00.000Z"],
    ],
  );
});

test("a user cannot mark another user's item as read", async (testContext) => {
  const { student, parent } = await startSchool(testContext);
  const [item] = await getInboxItems(student, "batch_joined");

  assert.equal((await parent.api.post(`/notifications/${item.id}/read`)).status, 404);
});

test("marking all as read changes only the caller's inbox", async (testContext) => {
  const { server, students } = await startSchool(testContext);

  await students[0].api.post("/notifications/read").expect(204);

  assert.deepEqual(
    students.map((student) => countUnreadNotifications(server.context, student)),
    [0, 2, 2],
  );
});

test("unlinking a parent deletes their items about the child", async (testContext) => {
  const school = await startSchool(testContext);
  await postAnnouncement(school);

  await school.admin.api.delete(`/parent-links/${school.parent.id}/${school.student.id}`).expect(204);

  assert.deepEqual(await getInboxItems(school.parent, "announcement_posted"), []);
});

test("each of 300 recipients gets one item although the server restarts after the first chunk", async (testContext) => {
  const server = await startTestServer(testContext);
  const users = await Promise.all(Array.from({ length: 300 }, () => enrolUser(server, { role: "student" })));
  const countNotifiedUsers = () => users.filter((user) => countUnreadNotifications(server.context, user) === 1).length;
  notifyUsers(
    server.context,
    users.map((user) => user.id),
    { type: "course_added", entityId: "1", parameters: { title: "Class 9" } },
  );
  assert.equal(countNotifiedUsers(), 250);

  await server.restartServer();
  await server.runJobs();

  assert.equal(countNotifiedUsers(), 300);
});

for (const [ageInDays, expectedItemCount] of [
  [90, 1],
  [91, 0],
]) {
  test(`an inbox with one item holds ${expectedItemCount} after ${ageInDays} days`, async (testContext) => {
    const { server, teacher } = await startSchool(testContext);

    server.clock.advanceTime(ageInDays * DAY_MS);
    await server.runJobs();

    assert.equal((await getInboxItems(teacher, "batch_joined")).length, expectedItemCount);
  });
}
