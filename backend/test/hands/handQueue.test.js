import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { joinSession, startLiveClass } from "../support/liveClass.js";
import { scheduleSession, startLiveSession, startSchool } from "../support/school.js";

test("a raised hand reaches the teacher with the name and the question", async (testContext) => {
  const { teacherClient, studentClient } = await startLiveClass(testContext);

  await studentClient.raiseHand("Why is friction not zero?");

  const [hand] = (await teacherClient.waitForQueue((queue) => queue.handCount === 1)).hands;
  assert.deepEqual([hand.studentName, hand.questionText], ["Aarav Sharma", "Why is friction not zero?"]);
});

test("a student's position drops when an earlier hand closes", async (testContext) => {
  const { teacherClient, studentClients, raiseAllHands } = await startLiveClass(testContext);
  const [firstHand] = await raiseAllHands();

  await teacherClient.sendEvent("hand:answer", firstHand);

  assert.equal((await studentClients[2].waitForHand((hand) => hand.queuePosition !== 3)).queuePosition, 2);
});

test("a new raise replaces the earlier hand and goes last", async (testContext) => {
  const { studentClient, raiseAllHands, getQueueNames } = await startLiveClass(testContext);
  await raiseAllHands();

  await studentClient.raiseHand();

  assert.deepEqual(await getQueueNames(), ["Diya Patel", "Kabir Khan", "Aarav Sharma"]);
});

test("editing the question keeps the position", async (testContext) => {
  const { studentClient, raiseAllHands } = await startLiveClass(testContext);
  const [firstHand] = await raiseAllHands();

  await studentClient.sendEvent("hand:edit", { ...firstHand, questionText: "What is inertia?" });

  assert.equal((await studentClient.waitForHand((hand) => hand.questionText === "What is inertia?")).queuePosition, 1);
});

for (const [clientName, type, expectedOutcome] of [
  ["teacherClient", "hand:answer", ["answered", null]],
  ["teacherClient", "hand:dismiss", ["dismissed", "teacher"]],
  ["studentClient", "hand:lower", ["dismissed", "student"]],
  ["studentClient", "session:leave", ["dismissed", "left"]],
]) {
  test(`${type} sends the student the outcome of the hand`, async (testContext) => {
    const liveClass = await startLiveClass(testContext);
    const raisedHand = await liveClass.studentClient.raiseHand();

    await liveClass[clientName].sendEvent(type, raisedHand);

    const hand = await liveClass.studentClient.waitForHand(({ state }) => state !== "raised");
    assert.deepEqual([hand.state, hand.dismissalReason], expectedOutcome);
  });
}

test("Dismiss all resets the hand of every student", async (testContext) => {
  const { teacherClient, studentClients, raiseAllHands } = await startLiveClass(testContext);
  await raiseAllHands();

  await teacherClient.sendEvent("hand:dismissAll");

  const hands = await Promise.all(studentClients.map((client) => client.waitForHand(({ closedAt }) => closedAt)));
  assert.deepEqual(
    hands.map((hand) => hand.state),
    ["dismissed", "dismissed", "dismissed"],
  );
});

test("ending the session dismisses the raised hands", async (testContext) => {
  const { teacher, session, studentClient } = await startLiveClass(testContext);
  await studentClient.raiseHand();

  await teacher.api.post(`/sessions/${session.id}/end`).expect(200);

  assert.equal((await studentClient.waitForHand(({ closedAt }) => closedAt)).dismissalReason, "session_ended");
});

test("dismissing a closed hand leaves the student's newer hand raised", async (testContext) => {
  const { teacherClient, studentClient, getQueueNames } = await startLiveClass(testContext);
  const replacedHand = await studentClient.raiseHand();
  await studentClient.raiseHand();

  assert.equal(await teacherClient.getErrorCode("hand:dismiss", replacedHand), "HAND_NOT_RAISED");
  assert.deepEqual(await getQueueNames(), ["Aarav Sharma"]);
});

test("a pause refuses new hands and keeps the raised ones", async (testContext) => {
  const { teacherClient, studentClients, getQueueNames } = await startLiveClass(testContext);
  await studentClients[0].raiseHand();

  await teacherClient.sendEvent("hand:pause", { isPaused: true });

  assert.equal(await studentClients[1].getErrorCode("hand:raise"), "HANDS_PAUSED");
  assert.deepEqual(await getQueueNames(), ["Aarav Sharma"]);
});

test("a hand cannot be raised before the session is live", async (testContext) => {
  const school = await startSchool(testContext);
  const client = await joinSession(school.server, school.student, await scheduleSession(school));

  assert.equal(await client.getErrorCode("hand:raise"), "SESSION_NOT_LIVE");
});

test("a question of 201 characters is refused", async (testContext) => {
  const { studentClient } = await startLiveClass(testContext);

  assert.equal(await studentClient.getErrorCode("hand:raise", { questionText: "x".repeat(201) }), "VALIDATION_FAILED");
});

for (const [elapsedDayCount, expectedCount] of [
  [30, 1],
  [31, 0],
]) {
  test(`calledOnCount is ${expectedCount} ${elapsedDayCount} days after an answered hand`, async (testContext) => {
    const liveClass = await startLiveClass(testContext);
    await liveClass.teacherClient.sendEvent("hand:answer", await liveClass.studentClient.raiseHand());
    liveClass.server.clock.advanceTime(elapsedDayCount * DAY_MS);
    const laterSession = await startLiveSession(liveClass);

    await liveClass.studentClient.sendEvent("hand:raise", { sessionId: laterSession.id });

    const response = await liveClass.teacher.api.get(`/sessions/${laterSession.id}/hands`);
    assert.equal(response.body.hands[0].calledOnCount, expectedCount);
  });
}

test("a student receives no other student's name, id or question", async (testContext) => {
  const { students, teacherClient, studentClients, getHands } = await startLiveClass(testContext);
  await teacherClient.sendEvent("hand:unmute", await studentClients[0].raiseHand("Private question"));
  await studentClients[1].raiseHand();
  await teacherClient.waitForQueue((queue) => queue.handCount === 2);

  const privatePattern = new RegExp(`Aarav|Private question|${students[0].id}`);
  assert.match(JSON.stringify(teacherClient.frames), privatePattern);
  assert.doesNotMatch(JSON.stringify([studentClients[1].frames, await getHands(students[1])]), privatePattern);
});

test("a student cannot dismiss a hand", async (testContext) => {
  const { studentClients } = await startLiveClass(testContext);
  const hand = await studentClients[0].raiseHand();

  assert.equal(await studentClients[1].getErrorCode("hand:dismiss", hand), "FORBIDDEN");
});

test("a student cannot lower a classmate's hand", async (testContext) => {
  const { studentClients } = await startLiveClass(testContext);
  const hand = await studentClients[0].raiseHand();

  assert.equal(await studentClients[1].getErrorCode("hand:lower", hand), "NOT_FOUND");
});

test("a student cannot raise a hand in another batch's class", async (testContext) => {
  const { server, session, otherStudent } = await startLiveClass(testContext);
  const client = await server.connectSocket(otherStudent);

  const reply = await client.sendRequest("hand:raise", { sessionId: session.id });

  assert.equal(reply.payload.code, "NOT_FOUND");
});
