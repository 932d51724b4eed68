import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { notifyUsers } from "../../src/services/notifications.service.js";
import { getInboxItems, getPushes, postAnnouncement } from "../support/messaging.js";
import { enrolUser, startSchool } from "../support/school.js";
import { startTestServer } from "../support/testServer.js";

/** Starts a server with one student, who has one undelivered notification of the "announcements" group. */
async function startWithQueuedPush(testContext) {
  const server = await startTestServer(testContext);
  const student = await enrolUser(server, { role: "student" });
  notifyUsers(server.context, [student.id], {
    type: "course_added",
    entityId: "course-1",
    parameters: { title: "Class 9" },
  });
  return { server, student };
}

function mockFailingSend(testContext, server, options) {
  return testContext.mock.method(server.pushSender, "send", () => Promise.reject(new Error("relay failed")), options)
    .mock;
}

async function runJobsEachMinute(server, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await server.runJobs();
    server.clock.advanceTime(MINUTE_MS);
  }
}

test("a notification is pushed once, with the ids that open its item", async (testContext) => {
  const { server, student } = await startWithQueuedPush(testContext);

  await runJobsEachMinute(server, 3);

  assert.deepEqual(server.pushSender.pushes, [
    {
      userId: student.id,
      title: "New course",
      body: "Class 9",
      data: { notificationId: 1, userId: student.id, type: "course_added", entityId: "course-1", studentId: null },
    },
  ]);
});

test("a request is answered before any push is sent", async (testContext) => {
  const school = await startSchool(testContext);

  await postAnnouncement(school);

  assert.deepEqual(school.server.pushSender.pushes, []);
});

test("each recipient gets the push in their own language", async (testContext) => {
  const school = await startSchool(testContext);
  await school.parent.api.patch("/me", { language: "hi" }).expect(200);
  await postAnnouncement(school);

  await school.server.runJobs();

  const titles = [school.student, school.parent].map((user) => getPushes(school, user, "announcement_posted")[0].title);
  assert.deepEqual(titles, ["New announcement", "नई घोषणा · Aarav Sharma"]);
});

test("a failing push is retried three times and then dropped", async (testContext) => {
  const { server } = await startWithQueuedPush(testContext);
  const sendMock = mockFailingSend(testContext, server);

  await runJobsEachMinute(server, 30);

  assert.equal(sendMock.callCount(), 4);
});

test("the inbox keeps an item whose push was dropped", async (testContext) => {
  const { server, student } = await startWithQueuedPush(testContext);
  mockFailingSend(testContext, server);

  await runJobsEachMinute(server, 30);

  assert.equal((await getInboxItems(student, "course_added")).length, 1);
});

test("a push that failed once is delivered after a restart", async (testContext) => {
  const { server } = await startWithQueuedPush(testContext);
  mockFailingSend(testContext, server, { times: 1 });
  await runJobsEachMinute(server, 1);

  await server.restartServer();
  await server.runJobs();

  assert.equal(server.pushSender.pushes.length, 1);
});

test("a notification older than an hour is not pushed", async (testContext) => {
  const { server } = await startWithQueuedPush(testContext);

  server.clock.advanceTime(61 * MINUTE_MS);
  await server.runJobs();

  assert.deepEqual(server.pushSender.pushes, []);
});

test("a notification that was already read is not pushed", async (testContext) => {
  const { server, student } = await startWithQueuedPush(testContext);
  await student.api.post("/notifications/read").expect(204);

  await server.runJobs();

  assert.deepEqual(server.pushSender.pushes, []);
});

for (const [mutedGroup, expectedPushCount] of [
  ["announcements", 0],
  ["fees", 1],
]) {
  test(`with the ${mutedGroup} group muted, the push count for a new course is ${expectedPushCount}`, async (testContext) => {
    const { server, student } = await startWithQueuedPush(testContext);
    await student.api.patch("/me/notification-settings", { [mutedGroup]: false }).expect(200);

    await server.runJobs();

    assert.equal(server.pushSender.pushes.length, expectedPushCount);
  });
}

test("enabling one group again leaves the other muted", async (testContext) => {
  const { teacher } = await startSchool(testContext);
  await teacher.api.patch("/me/notification-settings", { chat: false, doubts: false });

  const { body } = await teacher.api.patch("/me/notification-settings", { chat: true });

  assert.deepEqual(body, { classes: true, doubts: false, chat: true, announcements: true });
});

test("a group that the role does not receive is rejected", async (testContext) => {
  const { student } = await startSchool(testContext);

  assert.equal((await student.api.patch("/me/notification-settings", { chat: false })).status, 400);
});

test("registering a token answers 503 when no relay is configured", async (testContext) => {
  const { student } = await startSchool(testContext, { pushSender: null });

  const response = await student.api.put("/me/push-token", { platform: "android", deviceToken: "device-1" });

  assert.deepEqual([response.status, response.body.code], [503, "PUSH_NOT_CONFIGURED"]);
});
