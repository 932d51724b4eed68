import assert from "node:assert/strict";
import { test } from "node:test";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { reportSpeakerAudio } from "../../src/services/hands/speaker.service.js";
import { runJobsAfter, startLiveClass } from "../support/liveClass.js";
import { startVideoClass } from "../support/media.js";

async function inviteWithoutHand(testContext) {
  const liveClass = await startLiveClass(testContext);
  const hand = await liveClass.teacherClient.sendEvent("hand:invite", { studentId: liveClass.student.id });
  return { ...liveClass, hand };
}

test("a student with no raised hand is invited with the microphone closed", async (testContext) => {
  const { studentClient } = await inviteWithoutHand(testContext);

  assert.equal((await studentClient.waitForHand((hand) => hand.speakerState)).speakerState, "invited");
});

test("a student who raised no hand and declines does not enter the queue", async (testContext) => {
  const { studentClient, hand, getQueueNames } = await inviteWithoutHand(testContext);

  await studentClient.sendEvent("hand:decline", hand);

  assert.deepEqual(await getQueueNames(), []);
});

test("an invitation that nobody asked for is not a hand in the summary", async (testContext) => {
  const { endClass, getSummary } = await inviteWithoutHand(testContext);

  await endClass();

  const { handCount, unansweredHands } = await getSummary();
  assert.deepEqual([handCount, unansweredHands], [0, []]);
});

test("inviting a student who has a raised hand invites that hand", async (testContext) => {
  const { student, teacherClient, studentClient } = await startLiveClass(testContext);
  const hand = await studentClient.raiseHand("Why?");

  assert.deepEqual(await teacherClient.sendEvent("hand:invite", { studentId: student.id }), hand);
});

test("a student who is not in the class cannot be invited", async (testContext) => {
  const { student, teacherClient, studentClient } = await startLiveClass(testContext);
  await studentClient.sendEvent("session:leave");

  assert.equal(await teacherClient.getErrorCode("hand:invite", { studentId: student.id }), "STUDENT_NOT_PRESENT");
});

test("the participant list starts with those who have had no turn", async (testContext) => {
  const { teacher, session, teacherClient, studentClient, hand } = await inviteWithoutHand(testContext);
  await studentClient.sendEvent("hand:accept", hand);
  await teacherClient.sendEvent("hand:mute", hand);

  const { students } = (await teacher.api.get(`/sessions/${session.id}/participants`).expect(200)).body;

  assert.deepEqual(
    students.map((student) => student.name),
    ["Diya Patel", "Kabir Khan", "Aarav Sharma"],
  );
});

test("a student who did not respond is told of the missed invitation", async (testContext) => {
  const { server, student, teacherClient, studentClient, getHands } = await startLiveClass(testContext);
  await teacherClient.sendEvent("hand:unmute", await studentClient.raiseHand());

  await runJobsAfter(server, 30 * SECOND_MS);

  assert.equal((await getHands(student))[0].hasMissedInvitation, true);
});

test("a declined invitation is not a missed one", async (testContext) => {
  const { student, teacherClient, studentClient, getHands } = await startLiveClass(testContext);
  const hand = await studentClient.raiseHand();
  await teacherClient.sendEvent("hand:unmute", hand);

  await studentClient.sendEvent("hand:decline", hand);

  assert.equal((await getHands(student))[0].hasMissedInvitation, false);
});

test("a student who accepted has not spoken before audio reaches the media server", async (testContext) => {
  const { teacherClient, unmuteStudent } = await startVideoClass(testContext);

  await unmuteStudent();

  const { speaker } = await teacherClient.waitForQueue((queue) => queue.speaker?.speakerState === "speaking");
  assert.deepEqual([speaker.isAudioConnected, speaker.hasSpoken], [false, false]);
});

test("Next keeps the hand of a student whose audio never arrived, and charges no turn", async (testContext) => {
  const { teacher, teacherClient, unmuteStudent, getHands } = await startVideoClass(testContext);
  const { handRaiseId } = await unmuteStudent("Why?");

  await teacherClient.sendEvent("hand:next", { speakerHandRaiseId: handRaiseId });

  const hands = await getHands(teacher);
  assert.deepEqual(
    hands.map((hand) => [hand.questionText, hand.calledOnCount]),
    [["Why?", 0]],
  );
});

test("a student whose audio arrived and then stopped has spoken, and is no longer connected", async (testContext) => {
  const { server, session, student, unmuteStudent, getHands } = await startVideoClass(testContext);
  await unmuteStudent();

  reportSpeakerAudio(server.context, session.id, student.id);
  reportSpeakerAudio(server.context, session.id, null);

  const [hand] = await getHands(student);
  assert.deepEqual([hand.spokeAt, hand.isAudioConnected], [server.clock.getTimestamp(), false]);
});
