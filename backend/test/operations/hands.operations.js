import { raiseHand } from "../../src/services/hands/hands.service.js";
import { unmuteHand } from "../../src/services/hands/speaker.service.js";
import { startLiveSession } from "../support/school.js";

/** Starts a session in which the hand of `school.student` is invited. */
async function createInvitedHand(school) {
  const sessionId = (await startLiveSession(school)).id;
  const studentConnection = { user: school.student, sendText() {} };
  const { handRaiseId } = raiseHand(school.server.context, studentConnection, { sessionId, questionText: "Why?" });
  unmuteHand(school.server.context, { user: school.teacher }, { handRaiseId });
  return { sessionId, handRaiseId };
}

async function buildLiveRequest(school, query) {
  return { parameters: { sessionId: (await createInvitedHand(school)).sessionId }, query };
}

function defineSessionEvent(type, allowedUsers, fields) {
  return {
    name: `socket ${type}`,
    allowedUsers,
    buildRequest: async (school) => ({ body: { sessionId: (await createInvitedHand(school)).sessionId, ...fields } }),
  };
}

function defineHandEvent(type, userKey, fields) {
  return {
    name: `socket ${type}`,
    allowedUsers: [userKey],
    buildRequest: async (school) => ({
      body: { handRaiseId: (await createInvitedHand(school)).handRaiseId, ...fields },
    }),
  };
}

export const OPERATIONS = [
  {
    name: "GET /sessions/:sessionId/hands",
    allowedUsers: ["student", "teacher"],
    buildRequest: (school) => buildLiveRequest(school, { state: "raised" }),
  },
  {
    name: "GET /sessions/:sessionId/summary",
    allowedUsers: ["teacher"],
    async buildRequest(school) {
      const request = await buildLiveRequest(school);
      await school.teacher.api.post(`/sessions/${request.parameters.sessionId}/end`).expect(200);
      return request;
    },
  },

  defineSessionEvent("session:join", ["student", "teacher"]),
  defineSessionEvent("session:leave", ["student", "teacher"]),
  defineSessionEvent("hand:raise", ["student"], { questionText: "What is inertia?" }),
  defineSessionEvent("hand:dismissAll", ["teacher"]),
  defineSessionEvent("hand:pause", ["teacher"], { isPaused: true }),
  defineHandEvent("hand:edit", "student", { questionText: "What is inertia?" }),
  ...["hand:lower", "hand:accept", "hand:decline"].map((type) => defineHandEvent(type, "student")),
  ...["hand:unmute", "hand:mute", "hand:answer", "hand:dismiss"].map((type) => defineHandEvent(type, "teacher")),
  {
    name: "socket hand:next",
    allowedUsers: ["teacher"],
    async buildRequest(school) {
      const { sessionId, handRaiseId } = await createInvitedHand(school);
      return { body: { sessionId, speakerHandRaiseId: handRaiseId } };
    },
  },
];
