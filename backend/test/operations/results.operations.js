import { HOUR_MS } from "@frontbench/shared/time.js";
import { rankClosedTests } from "../../src/services/results/ranking.service.js";
import { createClosedTest } from "../support/results.js";
import { buildQuestion } from "../support/tests.js";
import { BATCH_USER_KEYS } from "./users.js";

const STAFF_KEYS = ["teacher", "admin"];
const FILTER = { subject: "Physics", period: "year" };

/** Creates the test in the past, so that the school's clock ends where it was. */
async function createRankedTest(school) {
  const { clock, context } = school.server;
  const currentTime = clock.getTime();
  clock.setTime(currentTime - HOUR_MS);
  const schoolTest = await createClosedTest(school, ["B", "A"], { questions: [buildQuestion({ topic: "Optics" })] });
  clock.setTime(currentTime);
  rankClosedTests(context);
  return schoolTest;
}

/** `buildFields(schoolTest)` returns the request's query or body. */
function createOperation(name, allowedUsers, buildFields = () => ({})) {
  const parameterName = /:(\w+)/.exec(name)[1];
  async function buildRequest(school) {
    const schoolTest = await createRankedTest(school);
    const ids = {
      testId: schoolTest.id,
      attemptId: schoolTest.attempts[0].id,
      studentId: school.student.id,
      batchId: school.batch.id,
    };
    return { parameters: { [parameterName]: ids[parameterName] }, ...buildFields(schoolTest) };
  }
  return { name, allowedUsers, buildRequest };
}

function buildKeyChange(schoolTest) {
  return { questionId: schoolTest.questions[0].id, correct: [1], awardFullMarks: false };
}

export const OPERATIONS = [
  createOperation("GET /attempts/:attemptId/result", BATCH_USER_KEYS),
  createOperation("GET /students/:studentId/performance", BATCH_USER_KEYS, () => ({ query: FILTER })),
  createOperation("GET /students/:studentId/missed-questions", BATCH_USER_KEYS, () => ({
    query: { ...FILTER, topicSubject: "Physics", topic: "Optics", limit: 50 },
  })),
  createOperation("GET /batches/:batchId/performance", STAFF_KEYS, () => ({ query: FILTER })),
  createOperation("GET /batches/:batchId/performance/export", STAFF_KEYS, () => ({ query: FILTER })),
  createOperation("GET /tests/:testId/results", STAFF_KEYS, () => ({ query: { status: "all", limit: 50 } })),
  createOperation("GET /tests/:testId/results/export", STAFF_KEYS),
  createOperation("GET /tests/:testId/analysis", STAFF_KEYS),
  createOperation("POST /tests/:testId/regrade/preview", STAFF_KEYS, (schoolTest) => ({
    body: buildKeyChange(schoolTest),
  })),
  createOperation("POST /tests/:testId/regrade", STAFF_KEYS, (schoolTest) => ({
    body: { ...buildKeyChange(schoolTest), reason: "The key was wrong." },
  })),
];
