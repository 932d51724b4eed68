import assert from "node:assert/strict";
import { test } from "node:test";
import { startLiveClass } from "../support/liveClass.js";

async function startPoll(testContext) {
  const liveClass = await startLiveClass(testContext);
  const question = { options: ["Yes", "No"], questionText: "Is it clear?" };
  const { pollId } = await liveClass.teacherClient.sendEvent("poll:start", question);
  return {
    ...liveClass,
    pollId,
    sendVote: (studentIndex, optionIndex, requestId) =>
      liveClass.studentClients[studentIndex].sendEvent("poll:vote", { pollId, optionIndex }, requestId),
    getTally: async () => (await liveClass.joinAs(liveClass.teacher)).getLatestEvent("poll:tally"),
  };
}

test("a new poll reaches the students", async (testContext) => {
  const { session, studentClient, pollId } = await startPoll(testContext);

  assert.deepEqual(await studentClient.waitForEvent("poll:state"), {
    sessionId: session.id,
    poll: { id: pollId, options: ["Yes", "No"], questionText: "Is it clear?", isOpen: true, ownOptionIndex: null },
  });
});

test("the teacher gets the tally and the names of those who have not voted", async (testContext) => {
  const { teacherClient, sendVote } = await startPoll(testContext);

  await Promise.all([sendVote(0, 1), sendVote(2, 1)]);

  const tally = await teacherClient.waitForEvent("poll:tally", ({ nonVoterCount }) => nonVoterCount === 1);
  assert.deepEqual([tally.voteCounts, tally.nonVoterNames], [[0, 2], ["Diya Patel"]]);
});

test("a student who leaves is no longer listed as not having voted", async (testContext) => {
  const { teacherClient, studentClient } = await startPoll(testContext);

  await studentClient.sendEvent("session:leave");

  const tally = await teacherClient.waitForEvent("poll:tally", ({ nonVoterCount }) => nonVoterCount === 2);
  assert.deepEqual(tally.nonVoterNames, ["Diya Patel", "Kabir Khan"]);
});

test("a later vote replaces an earlier one", async (testContext) => {
  const { sendVote, getTally } = await startPoll(testContext);
  await sendVote(0, 0);

  await sendVote(0, 1);

  assert.deepEqual((await getTally()).voteCounts, [0, 1]);
});

test("a late retry of an earlier vote does not replace the later one", async (testContext) => {
  const { sendVote, getTally } = await startPoll(testContext);
  await sendVote(0, 0, "request-1");
  await sendVote(0, 1);

  await sendVote(0, 0, "request-1");

  assert.deepEqual((await getTally()).voteCounts, [0, 1]);
});

test("a student who joins after a backend restart gets the own vote", async (testContext) => {
  const { server, student, sendVote, joinAs } = await startPoll(testContext);
  await sendVote(0, 1);

  await server.restartServer();

  assert.equal((await joinAs(student)).getLatestEvent("poll:state").poll.ownOptionIndex, 1);
});

for (const [type, payload] of [
  ["poll:close", {}],
  ["poll:start", { options: ["A", "B"] }],
]) {
  test(`a vote after ${type} is refused`, async (testContext) => {
    const { teacherClient, studentClient, pollId } = await startPoll(testContext);

    await teacherClient.sendEvent(type, { pollId, ...payload });

    assert.equal(await studentClient.getErrorCode("poll:vote", { pollId, optionIndex: 0 }), "POLL_CLOSED");
  });
}

test("a vote after the class has ended is refused", async (testContext) => {
  const { studentClient, pollId, endClass } = await startPoll(testContext);

  await endClass();

  assert.equal(await studentClient.getErrorCode("poll:vote", { pollId, optionIndex: 0 }), "POLL_CLOSED");
});

test("a vote for an option that the poll lacks is refused", async (testContext) => {
  const { studentClient, pollId } = await startPoll(testContext);

  assert.equal(await studentClient.getErrorCode("poll:vote", { pollId, optionIndex: 2 }), "VALIDATION_FAILED");
});

test("a student receives no tally and no classmate's vote", async (testContext) => {
  const { teacherClient, studentClients, pollId, sendVote } = await startPoll(testContext);
  await sendVote(0, 1);

  await teacherClient.sendEvent("poll:close", { pollId });

  const { poll } = await studentClients[1].waitForEvent("poll:state", (payload) => !payload.poll.isOpen);
  assert.deepEqual([poll.ownOptionIndex, studentClients[1].getLatestEvent("poll:tally")], [null, undefined]);
});

test("the class summary has the votes", async (testContext) => {
  const { sendVote, endClass, getSummary } = await startPoll(testContext);
  await Promise.all([sendVote(0, 0), sendVote(1, 0), sendVote(2, 1)]);

  await endClass();

  const [poll] = (await getSummary()).polls;
  assert.deepEqual([poll.questionText, poll.voteCounts], ["Is it clear?", [2, 1]]);
});
