// Hands under retries, reconnects, several devices and restarts.

import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { runJobsAfter, startLiveClass } from "../support/liveClass.js";

test("a retry with the same requestId keeps the position", async (testContext) => {
  const { studentClients, getQueueNames } = await startLiveClass(testContext);
  await studentClients[0].raiseHand("Why?", "request-1");
  await studentClients[1].raiseHand();

  await studentClients[0].raiseHand("Why?", "request-1");

  assert.deepEqual(await getQueueNames(), ["Aarav Sharma", "Diya Patel"]);
});

test("a retry after a backend restart does not restore a dismissed hand", async (testContext) => {
  const { server, student, teacherClient, studentClient, joinAs, getQueueNames } = await startLiveClass(testContext);
  await teacherClient.sendEvent("hand:dismiss", await studentClient.raiseHand("Why?", "request-1"));
  await server.restartServer();

  await (await joinAs(student)).raiseHand("Why?", "request-1");

  assert.deepEqual(await getQueueNames(), []);
});

test("a student who reconnects gets the same hand at the same position", async (testContext) => {
  const { students, studentClients, joinAs, raiseAllHands } = await startLiveClass(testContext);
  const hands = await raiseAllHands();
  await studentClients[1].disconnectDevice();

  const { hand } = (await joinAs(students[1])).getLatestEvent("hand:state");

  assert.deepEqual([hand.id, hand.queuePosition], [hands[1].handRaiseId, 2]);
});

test("the queue survives a backend outage longer than the grace period", async (testContext) => {
  const { server, raiseAllHands, getQueueNames } = await startLiveClass(testContext);
  await raiseAllHands();
  await server.restartServer();
  await server.runJobs();
  server.clock.advanceTime(5 * MINUTE_MS);

  await server.restartServer();
  await server.runJobs();

  assert.deepEqual(await getQueueNames(), ["Aarav Sharma", "Diya Patel", "Kabir Khan"]);
});

test("a teacher who joins late gets the same queue as one who was there", async (testContext) => {
  const { teacher, teacherClient, joinAs, raiseAllHands } = await startLiveClass(testContext);
  await raiseAllHands();

  const lateClient = await joinAs(teacher);

  const expectedQueue = await teacherClient.waitForQueue((queue) => queue.handCount === 3);
  assert.deepEqual(lateClient.getLatestEvent("hand:queue"), expectedQueue);
});

test("the teacher sees a disconnected student as reconnecting", async (testContext) => {
  const { teacherClient, studentClient } = await startLiveClass(testContext);
  await studentClient.raiseHand();

  await studentClient.disconnectDevice();

  const queue = await teacherClient.waitForQueue(({ hands }) => hands[0]?.isReconnecting);
  assert.equal(queue.hands[0].studentName, "Aarav Sharma");
});

for (const [elapsedSeconds, expectedNames] of [
  [119, ["Aarav Sharma"]],
  [120, []],
]) {
  test(`the queue has ${expectedNames.length} hands ${elapsedSeconds} s after a disconnect`, async (testContext) => {
    const { server, studentClient, getQueueNames } = await startLiveClass(testContext);
    server.clock.advanceTime(10 * MINUTE_MS);
    await studentClient.raiseHand();
    await studentClient.disconnectDevice();

    await runJobsAfter(server, elapsedSeconds * SECOND_MS);

    assert.deepEqual(await getQueueNames(), expectedNames);
  });
}

test("a reconnect cancels the expiry of the hand", async (testContext) => {
  const { server, student, studentClient, joinAs, getQueueNames } = await startLiveClass(testContext);
  await studentClient.raiseHand();
  await studentClient.disconnectDevice();
  await joinAs(student);

  await runJobsAfter(server, 3 * MINUTE_MS);

  assert.deepEqual(await getQueueNames(), ["Aarav Sharma"]);
});

test("a student who was offline during Dismiss all is told on joining", async (testContext) => {
  const { student, teacherClient, studentClient, joinAs } = await startLiveClass(testContext);
  await studentClient.raiseHand();
  await studentClient.disconnectDevice();
  await teacherClient.sendEvent("hand:dismissAll");

  const { hand, closedHand } = (await joinAs(student)).getLatestEvent("hand:state");

  assert.deepEqual([hand, closedHand.dismissalReason], [null, "teacher"]);
});

test("a student who joins during a pause is told", async (testContext) => {
  const { student, teacherClient, joinAs } = await startLiveClass(testContext);
  await teacherClient.sendEvent("hand:pause", { isPaused: true });

  assert.equal((await joinAs(student)).getLatestEvent("hand:paused").isPaused, true);
});

test("a student on two devices is counted once", async (testContext) => {
  const { student, joinAs } = await startLiveClass(testContext);

  assert.equal((await joinAs(student)).getLatestEvent("session:participants").participantCount, 3);
});

test("a student who raises on two devices at once holds one hand", async (testContext) => {
  const { student, studentClient, joinAs, getQueueNames } = await startLiveClass(testContext);
  const secondClient = await joinAs(student);

  await Promise.all([studentClient.raiseHand(), secondClient.raiseHand()]);

  assert.deepEqual(await getQueueNames(), ["Aarav Sharma"]);
});

test("leaving on one of two devices keeps the hand connected", async (testContext) => {
  const { teacher, student, studentClient, joinAs, getHands } = await startLiveClass(testContext);
  await joinAs(student);
  await studentClient.raiseHand();

  await studentClient.sendEvent("session:leave");

  assert.equal((await getHands(teacher))[0].isReconnecting, false);
});
