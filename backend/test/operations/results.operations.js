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
  await rankClosedTests(context);
  return schoolTest;
}

/** `buildFields(schoolTest, school)` returns the request's query or body. */
function createOperation(name, allowedUsers, buildFields = () => ({})) {
  const parameterNames = Array.from(name.matchAll(/:(\w+)/g), (match) => match[1]);
  async function buildRequest(school) {
    const schoolTest = await createRankedTest(school);
    const ids = {
      testId: schoolTest.id,
      attemptId: schoolTest.attempts[0].id,
      studentId: school.student.id,
      batchId: school.batch.id,
      questionId: schoolTest.questions[0].id,
    };
    const parameters = Object.fromEntries(parameterNames.map((parameterName) => [parameterName, ids[parameterName]]));
    return { parameters, ...buildFields(schoolTest, school) };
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
    body: { ...buildKeyChange(schoolTest), reason: "The key was wrong.", explanation: "A joule is a unit of energy." },
  })),
  createOperation("GET /students/:studentId/results/:testId", BATCH_USER_KEYS),
  createOperation("GET /students/:studentId/report", BATCH_USER_KEYS, () => ({ query: { period: "year" } })),
  createOperation("PUT /students/:studentId/remark", STAFF_KEYS, () => ({ body: { text: "Works steadily." } })),
  createOperation("GET /batches/:batchId/reports", STAFF_KEYS, () => ({ query: { period: "year", limit: 3 } })),
  createOperation("GET /school-overview", ["admin"], () => ({ query: { period: "month" } })),
  createOperation("GET /students", [...STAFF_KEYS, "otherTeacher"], (_schoolTest, { student }) => ({
    query: { search: student.name, limit: 50 },
    privateText: student.id,
  })),
  createOperation("GET /practice-questions", ["student", "otherStudent"], (schoolTest) => ({
    query: { ...FILTER, topic: "Optics", testId: schoolTest.id, limit: 10 },
    privateText: schoolTest.questions[0].id,
  })),
  createOperation("POST /practice-questions/:questionId/answers", ["student"], () => ({ body: { answer: [0] } })),
];
