// Runs random commands against the server and against a model of the queue, then compares what every client was sent.

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { SECOND_MS } from "@frontbench/shared/time.js";
import fc from "fast-check";
import { joinSession } from "../support/liveClass.js";
import { startLiveSession, startSchool } from "../support/school.js";

function removeHand(run, handRaiseId) {
  run.expectedHandIds = run.expectedHandIds.filter((id) => id !== handRaiseId);
}

/** Targets the student's latest hand, which may be closed; the server must then change nothing. */
async function sendHandEvent(client, type, { raises }) {
  const handRaiseId = raises.at(-1)?.handRaiseId ?? "unknown";
  await client.sendRequest(type, { handRaiseId, questionText: "Edited" });
  return handRaiseId;
}

async function raiseHand(run, student) {
  const requestId = randomUUID();
  const { handRaiseId } = await student.client.raiseHand(null, requestId);
  removeHand(run, student.raises.at(-1)?.handRaiseId);
  student.raises.push({ requestId, handRaiseId });
  run.expectedHandIds.push(handRaiseId);
}

const COMMANDS = {
  raiseHand,
  retryRaises: (_run, { client, raises }) =>
    Promise.all(raises.map(({ requestId }) => client.raiseHand(null, requestId))),
  updateHand: (_run, student) => sendHandEvent(student.client, "hand:edit", student),
  declineInvitation: (_run, student) => sendHandEvent(student.client, "hand:decline", student),
  lowerHand: async (run, student) => removeHand(run, await sendHandEvent(student.client, "hand:lower", student)),
  unmuteHand: (run, student) => sendHandEvent(run.teachers[0].client, "hand:unmute", student),
  answerHand: async (run, student) =>
    removeHand(run, await sendHandEvent(run.teachers[0].client, "hand:answer", student)),
  dismissHand: async (run, student) =>
    removeHand(run, await sendHandEvent(run.teachers[1].client, "hand:dismiss", student)),
  async dismissAllHands(run) {
    await run.teachers[1].client.sendEvent("hand:dismissAll");
    run.expectedHandIds = [];
  },
  reconnectStudent: (run, student) => run.connectDevice(student),
  reconnectTeacher: (run) => run.connectDevice(run.teachers[0]),
  async restartServer(run) {
    await run.server.restartServer();
    await Promise.all([...run.teachers, ...run.students].map(run.connectDevice));
  },
};

const commandArbitrary = fc.record({
  name: fc.oneof(fc.constant("raiseHand"), { weight: 2, arbitrary: fc.constantFrom(...Object.keys(COMMANDS)) }),
  studentIndex: fc.nat(2),
});

async function startRun(school) {
  const session = await startLiveSession(school);
  const run = {
    server: school.server,
    teachers: [{ user: school.teacher }, { user: school.teacher }],
    students: school.students.map((user) => ({ user, raises: [] })),
    expectedHandIds: [],
    async connectDevice(device) {
      device.client?.socket.terminate();
      device.client = await joinSession(school.server, device.user, session);
    },
  };
  await Promise.all([...run.teachers, ...run.students].map(run.connectDevice));
  return run;
}

/** Broadcasts are coalesced, so the latest frame may need a moment to become `expectedValue`. */
async function assertLatestEvent(client, type, selectValue, expectedValue) {
  const getValue = () => selectValue(client.getLatestEvent(type));
  await client
    .waitForFrame(() => isDeepStrictEqual(getValue(), expectedValue))
    .catch(() => assert.deepEqual(getValue(), expectedValue));
}

async function assertClientsMatchModel({ teachers, students, expectedHandIds }) {
  for (const { client } of teachers) {
    await assertLatestEvent(client, "hand:queue", ({ hands }) => hands.map((hand) => hand.id), expectedHandIds);
  }
  for (const { client, raises } of students) {
    const expectedPosition = expectedHandIds.indexOf(raises.at(-1)?.handRaiseId) + 1;
    await assertLatestEvent(client, "hand:state", ({ hand }) => hand?.queuePosition ?? 0, expectedPosition);
  }
}

test("random raises, retries, disconnects and teacher actions keep one hand per student and one order", async (testContext) => {
  const school = await startSchool(testContext);

  const property = fc.asyncProperty(fc.array(commandArbitrary, { minLength: 20, maxLength: 40 }), async (commands) => {
    const run = await startRun(school);
    for (const { name, studentIndex } of commands) {
      school.server.clock.advanceTime(SECOND_MS);
      await COMMANDS[name](run, run.students[studentIndex]);
      await assertClientsMatchModel(run);
    }
  });

  await fc.assert(property, { seed: 20270111, numRuns: 20, endOnFailure: true });
});
