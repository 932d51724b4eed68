import { MINUTE_MS } from "@frontbench/shared/time.js";
import { reportLateSelections, startTestAttempt } from "../support/attempts.js";
import { createOpenTest } from "../support/tests.js";
import { BATCH_USER_KEYS } from "./users.js";

const STAFF_USER_KEYS = ["teacher", "admin"];

async function startNewAttempt(school) {
  return startTestAttempt(school.student, await createOpenTest(school));
}

async function buildSaveRequest(school) {
  const attempt = await startNewAttempt(school);
  const questionId = attempt.questions[0].id;
  return {
    parameters: { attemptId: attempt.id },
    body: {
      answers: { [questionId]: [1] },
      revision: 2,
      revisions: { [questionId]: 1 },
      timeSpentMs: { [questionId]: 4000 },
    },
  };
}

async function buildLateSaveRequest(school) {
  const request = await buildSaveRequest(school);
  school.server.clock.advanceTime(30 * MINUTE_MS);
  return request;
}

async function createReportedAttempt(school) {
  const attempt = await startNewAttempt(school);
  school.server.clock.advanceTime(30 * MINUTE_MS);
  await reportLateSelections(school.student, attempt, [[0]]).expect(201);
  return attempt;
}

export const OPERATIONS = [
  {
    name: "POST /tests/:testId/attempts",
    allowedUsers: ["student"],
    ignoresIdempotencyKey: true,
    buildRequest: async (school) => ({ parameters: { testId: (await createOpenTest(school)).id } }),
  },
  {
    name: "GET /attempts/:attemptId",
    allowedUsers: BATCH_USER_KEYS,
    buildRequest: async (school) => ({ parameters: { attemptId: (await startNewAttempt(school)).id } }),
  },
  {
    name: "PUT /attempts/:attemptId/answers",
    allowedUsers: ["student"],
    ignoresIdempotencyKey: true,
    buildRequest: buildSaveRequest,
  },
  {
    name: "POST /attempts/:attemptId/submit",
    allowedUsers: ["student"],
    ignoresIdempotencyKey: true,
    buildRequest: buildSaveRequest,
  },
  {
    name: "GET /tests/:testId/monitor",
    allowedUsers: STAFF_USER_KEYS,
    buildRequest: async (school) => ({
      parameters: { testId: (await startNewAttempt(school)).testId },
      query: { state: "not_started", limit: 50 },
    }),
  },
  {
    name: "POST /tests/:testId/extra-time",
    allowedUsers: STAFF_USER_KEYS,
    buildRequest: async (school) => ({
      parameters: { testId: (await startNewAttempt(school)).testId },
      body: { studentId: school.student.id, durationMin: 10, movesClose: false },
    }),
  },
  { name: "POST /attempts/:attemptId/late-answers", allowedUsers: ["student"], buildRequest: buildLateSaveRequest },
  {
    name: "POST /attempts/:attemptId/late-answers/accept",
    allowedUsers: STAFF_USER_KEYS,
    buildRequest: async (school) => ({ parameters: { attemptId: (await createReportedAttempt(school)).id } }),
  },
  {
    name: "GET /tests/:testId/late-answers",
    allowedUsers: STAFF_USER_KEYS,
    buildRequest: async (school) => ({
      parameters: { testId: (await createReportedAttempt(school)).testId },
      query: { limit: 50 },
    }),
  },
  {
    name: "POST /tests/:testId/late-answers/decide",
    allowedUsers: STAFF_USER_KEYS,
    async buildRequest(school) {
      const attempt = await createReportedAttempt(school);
      return { parameters: { testId: attempt.testId }, body: { attemptIds: [attempt.id], state: "declined" } };
    },
  },
];
