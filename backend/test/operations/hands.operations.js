import { raiseHand } from "../../src/services/hands/hands.service.js";
import { startPoll } from "../../src/services/hands/polls.service.js";
import { unmuteHand } from "../../src/services/hands/speaker.service.js";
import { startLiveSession } from "../support/school.js";

/** Starts a session in which the hand of `school.student` is invited. */
async function createInvitedHand(school) {
  const sessionId = (await startLiveSession(school)).id;
  const studentConnection = { user: school.student, sendText() {}, sendFrame() {} };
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

function definePollEvent(type, userKey, fields) {
  return {
    name: `socket ${type}`,
    allowedUsers: [userKey],
    async buildRequest(school) {
      const poll = { sessionId: (await startLiveSession(school)).id, options: ["Yes", "No"] };
      return { body: { ...startPoll(school.server.context, { user: school.teacher }, poll), ...fields } };
    },
  };
}

async function createUnansweredHand(school) {
  const { sessionId, handRaiseId } = await createInvitedHand(school);
  await school.teacher.api.post(`/sessions/${sessionId}/end`).expect(200);
  return { sessionId, handRaiseId };
}

async function buildUnansweredRequest(school, fields) {
  return { body: { handRaiseIds: [(await createUnansweredHand(school)).handRaiseId], ...fields } };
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
    buildRequest: async (school) => ({ parameters: { sessionId: (await createUnansweredHand(school)).sessionId } }),
  },
  {
    name: "GET /sessions/:sessionId/participants",
    allowedUsers: ["teacher"],
    buildRequest: (school) => buildLiveRequest(school),
  },
  {
    name: "PUT /sessions/:sessionId/hands/:handRaiseId",
    allowedUsers: ["student"],
    ignoresIdempotencyKey: true,
    buildRequest: async (school) => ({ parameters: await createInvitedHand(school), body: { questionText: "How?" } }),
  },
  {
    name: "GET /hands",
    allowedUsers: ["teacher"],
    buildRequest: async (school) => ({ query: { ids: (await createInvitedHand(school)).handRaiseId } }),
  },
  {
    name: "POST /hand-replies",
    allowedUsers: ["teacher"],
    buildRequest: (school) => buildUnansweredRequest(school, { text: "See page 4." }),
  },
  {
    name: "GET /unanswered-hands",
    allowedUsers: ["teacher", "otherTeacher"],
    async buildRequest(school) {
      await createUnansweredHand(school);
      return { query: { subjects: "own", limit: 50 }, privateText: school.student.id };
    },
  },
  {
    name: "POST /unanswered-hands/clear",
    allowedUsers: ["teacher"],
    buildRequest: (school) => buildUnansweredRequest(school),
  },

  defineSessionEvent("session:join", ["student", "teacher"]),
  defineSessionEvent("session:leave", ["student", "teacher"]),
  defineSessionEvent("hand:raise", ["student"], { questionText: "What is inertia?" }),
  defineSessionEvent("hand:dismissAll", ["teacher"]),
  defineSessionEvent("hand:pause", ["teacher"], { isPaused: true }),
  defineSessionEvent("problem:report", ["student"], { kind: "audio" }),
  defineSessionEvent("problem:clear", ["teacher"]),
  defineSessionEvent("poll:start", ["teacher"], { options: ["Yes", "No"], questionText: "Is it clear?" }),
  definePollEvent("poll:vote", "student", { optionIndex: 1 }),
  definePollEvent("poll:close", "teacher"),
  defineHandEvent("hand:hold", "student", { isHeld: true }),
  defineHandEvent("hand:edit", "student", { questionText: "What is inertia?" }),
  ...["hand:lower", "hand:accept", "hand:decline"].map((type) => defineHandEvent(type, "student")),
  ...["hand:unmute", "hand:mute", "hand:answer", "hand:dismiss"].map((type) => defineHandEvent(type, "teacher")),
  {
    name: "socket hand:invite",
    allowedUsers: ["teacher"],
    buildRequest: async (school) => ({
      body: { sessionId: (await createInvitedHand(school)).sessionId, studentId: school.student.id },
    }),
  },
  {
    name: "socket hand:next",
    allowedUsers: ["teacher"],
    async buildRequest(school) {
      const { sessionId, handRaiseId } = await createInvitedHand(school);
      return { body: { sessionId, speakerHandRaiseId: handRaiseId } };
    },
  },
];
