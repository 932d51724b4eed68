import assert from "node:assert/strict";
import { test } from "node:test";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { startLiveClass } from "../support/liveClass.js";

/** Three hands are raised, and the first, Aarav's, is invited. */
async function startInvitation(testContext) {
  const liveClass = await startLiveClass(testContext);
  const hands = await liveClass.raiseAllHands();
  await liveClass.teacherClient.sendEvent("hand:unmute", hands[0]);

  /** Returns "invited", "speaking", "waiting" or "closed" for each student. */
  async function getStudentStates() {
    const ownHands = await Promise.all(liveClass.students.map((student) => liveClass.getHands(student)));
    return ownHands.map(([hand]) => (hand ? (hand.speakerState ?? "waiting") : "closed"));
  }

  return { ...liveClass, hands, getStudentStates };
}

async function startSpeaking(testContext) {
  const liveClass = await startInvitation(testContext);
  await liveClass.studentClient.sendEvent("hand:accept", liveClass.hands[0]);
  return liveClass;
}

test("Unmute invites the student without opening the microphone", async (testContext) => {
  const { getStudentStates } = await startInvitation(testContext);

  assert.deepEqual(await getStudentStates(), ["invited", "waiting", "waiting"]);
});

test("a student who accepts becomes the speaker in the teacher's queue", async (testContext) => {
  const { teacherClient } = await startSpeaking(testContext);

  const queue = await teacherClient.waitForQueue(({ speaker }) => speaker?.speakerState === "speaking");

  assert.equal(queue.speaker.studentName, "Aarav Sharma");
});

test("a student cannot speak without an invitation", async (testContext) => {
  const { studentClients, hands } = await startInvitation(testContext);

  assert.equal(await studentClients[1].getErrorCode("hand:accept", hands[1]), "HAND_NOT_INVITED");
});

test("a declined invitation leaves the hand in position", async (testContext) => {
  const { studentClient, hands } = await startInvitation(testContext);

  await studentClient.sendEvent("hand:decline", hands[0]);

  const { hand } = studentClient.getLatestEvent("hand:state");
  assert.deepEqual([hand.speakerState, hand.queuePosition], [null, 1]);
});

for (const [elapsedSeconds, expectedState] of [
  [29, "invited"],
  [30, "waiting"],
]) {
  test(`a student who does not respond for ${elapsedSeconds} s is ${expectedState}`, async (testContext) => {
    const { server, getStudentStates } = await startInvitation(testContext);

    server.clock.advanceTime(elapsedSeconds * SECOND_MS);
    await server.runJobs();

    assert.equal((await getStudentStates())[0], expectedState);
  });
}

test("Mute closes the microphone and keeps the hand", async (testContext) => {
  const { teacherClient, hands, getStudentStates } = await startSpeaking(testContext);

  await teacherClient.sendEvent("hand:mute", hands[0]);

  assert.deepEqual(await getStudentStates(), ["waiting", "waiting", "waiting"]);
});

test("a speaker who lowers the hand is answered", async (testContext) => {
  const { studentClient, hands } = await startSpeaking(testContext);

  await studentClient.sendEvent("hand:lower", hands[0]);

  assert.equal(studentClient.getLatestEvent("hand:state").hand.state, "answered");
});

test("unmuting another student finishes the speaker", async (testContext) => {
  const { teacherClient, hands, getStudentStates } = await startSpeaking(testContext);

  await teacherClient.sendEvent("hand:unmute", hands[2]);

  assert.deepEqual(await getStudentStates(), ["closed", "waiting", "invited"]);
});

test("unmuting the speaker again does not interrupt", async (testContext) => {
  const { teacherClient, hands, getStudentStates } = await startSpeaking(testContext);

  await teacherClient.sendEvent("hand:unmute", hands[0]);

  assert.deepEqual(await getStudentStates(), ["speaking", "waiting", "waiting"]);
});

test("Next finishes the speaker and invites the oldest hand", async (testContext) => {
  const { teacherClient, hands, getStudentStates } = await startSpeaking(testContext);

  await teacherClient.sendEvent("hand:next", { speakerHandRaiseId: hands[0].handRaiseId });

  assert.deepEqual(await getStudentStates(), ["closed", "invited", "waiting"]);
});

test("Next skips a student who is reconnecting", async (testContext) => {
  const { teacherClient, studentClients, hands, getStudentStates } = await startSpeaking(testContext);
  await studentClients[1].disconnectDevice();

  await teacherClient.sendEvent("hand:next", { speakerHandRaiseId: hands[0].handRaiseId });

  assert.deepEqual(await getStudentStates(), ["closed", "waiting", "invited"]);
});

test("Next prefers a student who was never invited to one who declined", async (testContext) => {
  const { teacherClient, studentClient, hands, getStudentStates } = await startInvitation(testContext);
  await studentClient.sendEvent("hand:decline", hands[0]);

  await teacherClient.sendEvent("hand:next", { speakerHandRaiseId: null });

  assert.deepEqual(await getStudentStates(), ["waiting", "invited", "waiting"]);
});

test("a second Next for the same speaker is refused", async (testContext) => {
  const { teacherClient, hands } = await startSpeaking(testContext);
  const payload = { speakerHandRaiseId: hands[0].handRaiseId };
  await teacherClient.sendEvent("hand:next", payload);

  assert.equal(await teacherClient.getErrorCode("hand:next", payload), "SPEAKER_CHANGED");
});

test("Next answers a student who was muted after speaking", async (testContext) => {
  const { teacherClient, studentClient, hands } = await startSpeaking(testContext);
  await teacherClient.sendEvent("hand:mute", hands[0]);

  await teacherClient.sendEvent("hand:next", { speakerHandRaiseId: null });

  assert.equal((await studentClient.waitForHand((hand) => hand.closedAt)).state, "answered");
});

test("Dismiss all does not interrupt the speaker", async (testContext) => {
  const { teacherClient, getStudentStates } = await startSpeaking(testContext);

  await teacherClient.sendEvent("hand:dismissAll");

  assert.deepEqual(await getStudentStates(), ["speaking", "closed", "closed"]);
});
