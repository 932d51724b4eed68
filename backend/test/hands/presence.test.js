import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { removeBatchMember } from "../../src/services/school/batches.service.js";
import { joinSession, runJobsAfter, startLiveClass } from "../support/liveClass.js";
import { startLiveSession, startSchool } from "../support/school.js";

function removeMember({ admin, batch }, user) {
  return admin.api.delete(`/batches/${batch.id}/members/${user.id}`).expect(204);
}

test("a half-open socket stops counting as present", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await startLiveSession(school);
  const halfOpenClient = await school.server.connectSocket(school.student, { autoPong: false });
  await halfOpenClient.sendRequest("session:join", { sessionId: session.id });

  await runJobsAfter(school.server, 15 * SECOND_MS);
  await runJobsAfter(school.server, 15 * SECOND_MS);

  const teacherClient = await joinSession(school.server, school.teacher, session);
  assert.equal(teacherClient.getLatestEvent("session:participants").participantCount, 0);
});

test("a student who signs out stops counting as present", async (testContext) => {
  const { teacher, student, joinAs } = await startLiveClass(testContext);
  const teacherClient = await joinAs(teacher);

  await student.api.post("/auth/logout").expect(204);

  const event = await teacherClient.waitForEvent("session:participants", (payload) => payload.participantCount !== 3);
  assert.equal(event.participantCount, 2);
});

test("students are told when the last teacher leaves", async (testContext) => {
  const { teacherClient, studentClient } = await startLiveClass(testContext);

  await teacherClient.sendEvent("session:leave");

  const event = await studentClient.waitForEvent("session:participants", (payload) => payload.teacherCount !== 1);
  assert.equal(event.teacherCount, 0);
});

test("a teacher who is removed from the batch stops receiving the queue at once", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  await removeMember(liveClass, liveClass.teacher);

  await liveClass.studentClient.raiseHand();

  await liveClass.teacherClient.sendEvent("connection:ping");
  assert.equal(liveClass.teacherClient.getLatestEvent("hand:queue").handCount, 0);
});

test("a student who is removed from the batch loses the hand at once", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  await liveClass.raiseAllHands();

  await removeMember(liveClass, liveClass.student);

  assert.deepEqual(await liveClass.getQueueNames(), ["Diya Patel", "Kabir Khan"]);
});

test("a dry run of a removal evicts nobody", async (testContext) => {
  const { server, batch, teacher, student, joinAs } = await startLiveClass(testContext);

  server.database.runAndRollBack(() => removeBatchMember(server.context, batch.id, student.id));

  assert.equal((await joinAs(teacher)).getLatestEvent("session:participants").participantCount, 3);
});

async function reportProblems(testContext) {
  const liveClass = await startLiveClass(testContext);
  const [firstClient, secondClient] = liveClass.studentClients;
  await firstClient.sendEvent("problem:report", { kind: "audio" });
  await firstClient.sendEvent("problem:report", { kind: "audio" });
  await firstClient.sendEvent("problem:report", { kind: "video" });
  await secondClient.sendEvent("problem:report", { kind: "audio" });

  async function getCounts() {
    const counts = (await liveClass.joinAs(liveClass.teacher)).getLatestEvent("problem:counts");
    return [counts.audioCount, counts.videoCount];
  }

  return { ...liveClass, getCounts };
}

test("the teacher gets one count of the students who cannot hear or see", async (testContext) => {
  const { teacherClient } = await reportProblems(testContext);

  const counts = await teacherClient.waitForEvent("problem:counts", ({ studentCount }) => studentCount === 2);

  assert.deepEqual([counts.audioCount, counts.videoCount], [2, 1]);
});

test("a problem report takes no position in the queue", async (testContext) => {
  assert.deepEqual(await (await reportProblems(testContext)).getQueueNames(), []);
});

test("a student withdraws a problem report", async (testContext) => {
  const { studentClient, getCounts } = await reportProblems(testContext);

  await studentClient.sendEvent("problem:report", { kind: "audio", isActive: false });

  assert.deepEqual(await getCounts(), [1, 1]);
});

test("a problem report expires after 2 minutes", async (testContext) => {
  const { server, getCounts } = await reportProblems(testContext);

  await runJobsAfter(server, 2 * MINUTE_MS);

  assert.deepEqual(await getCounts(), [0, 0]);
});

test("clearing the problem reports resets the students' buttons", async (testContext) => {
  const { teacherClient, studentClient } = await reportProblems(testContext);

  await teacherClient.sendEvent("problem:clear");

  await studentClient.sendEvent("connection:ping");
  assert.deepEqual(studentClient.getLatestEvent("problem:state").kinds, []);
});
