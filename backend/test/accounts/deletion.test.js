import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { completeAttempt } from "../support/attempts.js";
import { addAssignment, submitPhoto } from "../support/coursework.js";
import { joinSession } from "../support/liveClass.js";
import { startLiveSession, startSchool } from "../support/school.js";
import { deleteOnRequest } from "../support/schoolChanges.js";
import { createOpenTest } from "../support/tests.js";

async function listRemainingDays(admin) {
  const { items } = (await admin.api.get("/deletion-requests").expect(200)).body;
  return items.map(({ name, remainingDayCount }) => [name, remainingDayCount]);
}

test("requests are listed oldest first with the days left of 30", async (testContext) => {
  const { server, admin, student, parent } = await startSchool(testContext);
  await parent.api.put("/me/deletion-request").expect(200);
  server.clock.advanceTime(32 * DAY_MS);

  await student.api.put("/me/deletion-request").expect(200);

  assert.deepEqual(await listRemainingDays(admin), [
    ["Sunita Sharma", -2],
    ["Aarav Sharma", 30],
  ]);
});

test("a repeated request keeps the first deadline", async (testContext) => {
  const { server, admin, student } = await startSchool(testContext);
  await student.api.put("/me/deletion-request").expect(200);
  server.clock.advanceTime(10 * DAY_MS);

  await student.api.put("/me/deletion-request").expect(200);

  assert.deepEqual(await listRemainingDays(admin), [["Aarav Sharma", 20]]);
});

test("a user who withdrew the request cannot be deleted", async (testContext) => {
  const { admin, student } = await startSchool(testContext);
  await student.api.put("/me/deletion-request").expect(200);
  await student.api.delete("/me/deletion-request").expect(200);

  const response = await admin.api.delete(`/users/${student.id}`).expect(409);

  assert.equal(response.body.code, "DELETION_NOT_REQUESTED");
});

test("the last admin cannot be deleted", async (testContext) => {
  const { admin } = await startSchool(testContext);
  await admin.api.put("/me/deletion-request").expect(200);

  await admin.api.delete(`/users/${admin.id}`).expect(409);

  assert.equal((await admin.api.get("/me").expect(200)).body.name, "Lata Menon");
});

test("deletion closes the user's socket", async (testContext) => {
  const school = await startSchool(testContext);
  const socket = await school.server.connectSocket(school.student);

  await deleteOnRequest(school, school.student);

  assert.equal(await socket.waitForClose(), 4401);
});

test("a parent still signs in on the number that a deleted child shared", async (testContext) => {
  const { server, admin, student, parent } = await startSchool(testContext);
  await admin.api.patch(`/users/${student.id}`, { phone: parent.phone, isActive: false }).expect(200);

  await admin.api.delete(`/users/${student.id}`).expect(204);

  await server.api.post("/auth/otp/request", { phone: parent.phone }).expect(204);
});

test("deleting the top student does not change another student's rank", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, students } = school;
  const schoolTest = await createOpenTest(school);
  await completeAttempt(students[0], schoolTest, [schoolTest.questions[0].correct]);
  const attempt = await completeAttempt(students[1], schoolTest, []);
  server.clock.setTime(Date.parse(schoolTest.closesAt) + 1);
  await server.runJobs();

  await deleteOnRequest(school, students[0]);

  const { rank, attemptCount } = (await students[1].api.get(`/attempts/${attempt.id}/result`).expect(200)).body;
  assert.deepEqual({ rank, attemptCount }, { rank: 2, attemptCount: 2 });
});

test("a phone learns which of its accounts are deleted, and nothing about the others", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, student, parent } = school;
  await deleteOnRequest(school, student);

  const { body } = await server.api.get(`/deleted-users?userIds=${parent.id},${student.id},unknown`).expect(200);

  assert.deepEqual(body, { userIds: [student.id] });
});

/** Each creates a record of `school.student`, and resolves with its path. */
const RECORD_CREATORS = {
  async result(school) {
    const attempt = await completeAttempt(school.student, await createOpenTest(school), [[0]]);
    return `/attempts/${attempt.id}/result`;
  },
  async submission(school) {
    const submission = await submitPhoto(school.student, await addAssignment(school));
    return `/submissions/${submission.id}`;
  },
  async hand(school) {
    const client = await joinSession(school.server, school.student, await startLiveSession(school));
    return `/hands?ids=${(await client.raiseHand("Why?")).handRaiseId}`;
  },
};

for (const [recordName, createRecord] of Object.entries(RECORD_CREATORS)) {
  test(`a teacher opens a deleted student's ${recordName} without the name`, async (testContext) => {
    const school = await startSchool(testContext);
    const path = await createRecord(school);

    await deleteOnRequest(school, school.student);

    assert.match((await school.teacher.api.get(path).expect(200)).text, /"studentName":"Deleted user"/);
  });
}

test("a deleted user cannot be reactivated", async (testContext) => {
  const school = await startSchool(testContext);

  await deleteOnRequest(school, school.student);

  await school.admin.api.patch(`/users/${school.student.id}`, { isActive: true }).expect(404);
});

test("an admin cannot read a deleted student's performance", async (testContext) => {
  const school = await startSchool(testContext);

  await deleteOnRequest(school, school.student);

  await school.admin.api.get(`/students/${school.student.id}/performance`).expect(404);
});
