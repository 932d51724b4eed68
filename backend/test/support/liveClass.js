import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";
import { startLiveSession, startSchool } from "./school.js";

export async function runJobsAfter(server, durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJobs();
}

/** Connects a new device of `user` and joins the session. The result is a test socket with hand helpers. */
export async function joinSession(server, user, session) {
  const client = await server.connectSocket(user);

  /** Resolves with the payload of the `ack`, and fails on an `error`. */
  async function sendEvent(type, payload, requestId) {
    const reply = await client.sendRequest(type, { sessionId: session.id, ...payload }, requestId);
    assert.equal(reply.type, "ack", `${type} failed: ${reply.payload.message}`);
    return reply.payload;
  }

  await sendEvent("session:join");
  return {
    ...client,
    sendEvent,
    /** Resolves with {handRaiseId}, which is also the payload of the events that act on one hand. */
    raiseHand: (questionText, requestId) => sendEvent("hand:raise", { questionText }, requestId),
    /** Resolves with the error code of a refused event. */
    getErrorCode: async (type, payload) =>
      (await client.sendRequest(type, { sessionId: session.id, ...payload })).payload.code,
    waitForQueue: (isMatch) => client.waitForEvent("hand:queue", isMatch),
    waitForHand: async (isMatch) => (await client.waitForEvent("hand:state", ({ hand }) => hand && isMatch(hand))).hand,
    getLatestEvent: (type) => client.frames.findLast((frame) => frame.type === type)?.payload,
    /** Resolves once the server has handled the disconnect. */
    async disconnectDevice() {
      const { connections, database } = server.context;
      const connectionCount = connections.getUserConnections(user.id).length;
      await client.closeSocket();
      while (connections.getUserConnections(user.id).length === connectionCount) {
        await setImmediate();
      }
      await database.runInGroupCommit(() => {});
    },
  };
}

/** startSchool, plus a live session that the teacher and the three students have joined. */
export async function startLiveClass(testContext, overrides) {
  const school = await startSchool(testContext, overrides);
  const session = await startLiveSession(school);
  const joinAs = (user) => joinSession(school.server, user, session);
  const teacherClient = await joinAs(school.teacher);
  const studentClients = await Promise.all(school.students.map(joinAs));
  const getHands = async (user, state = "raised") =>
    (await user.api.get(`/sessions/${session.id}/hands?state=${state}`).expect(200)).body.hands;
  return {
    ...school,
    session,
    joinAs,
    teacherClient,
    studentClients,
    studentClient: studentClients[0],
    getHands,
    getQueueNames: async () => (await getHands(school.teacher)).map((hand) => hand.studentName),
    endClass: () => school.teacher.api.post(`/sessions/${session.id}/end`).expect(200),
    getSummary: async () => (await school.teacher.api.get(`/sessions/${session.id}/summary`).expect(200)).body,
    /** Raises the hands of Aarav, Diya and Kabir, in that order. */
    async raiseAllHands() {
      const hands = [];
      for (const client of studentClients) {
        hands.push(await client.raiseHand());
      }
      return hands;
    },
  };
}
