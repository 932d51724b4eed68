import { startTestAttempt } from "../support/attempts.js";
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
      body: { studentId: school.student.id, durationMin: 10 },
    }),
  },
];
