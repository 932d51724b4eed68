import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { addBatchMembers } from "../../src/services/school/batches.service.js";
import { assertFields, createClosedTest, fetchPerformance, submitAnswerLetters } from "../support/results.js";
import { startSchool } from "../support/school.js";
import { buildQuestion, createOpenTest } from "../support/tests.js";

function buildTopicQuestions(topics) {
  return topics.map((topic) => buildQuestion({ topic }));
}

async function fetchMissedOpticsQuestions({ student }, query) {
  const request = student.api.get(`/students/${student.id}/missed-questions`);
  return (await request.query({ topicSubject: "Physics", topic: "Optics", ...query }).expect(200)).body;
}

async function fetchBatchPerformance({ teacher, batch }) {
  return (await teacher.api.get(`/batches/${batch.id}/performance`).expect(200)).body;
}

test("a student with no tests has an empty performance", async (testContext) => {
  const { student } = await startSchool(testContext);

  assertFields(await fetchPerformance(student, student), {
    results: [],
    averagePercent: null,
    bestRank: null,
    trend: null,
  });
});

test("a missed test is listed with no score and left out of the average", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AB-", "AAA"]);
  await createClosedTest(school, [null, "AAA"]);
  await createClosedTest(school, ["AAA"]);

  const performance = await fetchPerformance(school.parent, school.student);

  assert.deepEqual(
    performance.results.map(({ score }) => score),
    [3, null, 12],
  );
  assertFields(performance, { averagePercent: 62.5, takenCount: 2, missedCount: 1, bestRank: 1 });
});

test("subject and period narrow the results", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA"], { title: "Old physics" });
  school.server.clock.advanceTime(31 * DAY_MS);
  await createClosedTest(school, ["AAA"], { title: "New physics" });
  await createClosedTest(school, ["AAA"], { subject: "Mathematics" });

  const { results } = await fetchPerformance(school.student, school.student, { subject: "Physics", period: "month" });

  assert.deepEqual(
    results.map(({ title }) => title),
    ["New physics"],
  );
});

test("topics add up across tests, and need three questions", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = buildTopicQuestions(["Optics", "Optics", "Sound", "Sound", "Heat"]);
  await createClosedTest(school, ["ABAAB"], { questions });
  await createClosedTest(school, ["B-AAB"], { questions });

  assertFields(await fetchPerformance(school.student, school.student), {
    strongestTopics: [{ subject: "Physics", topic: "Sound", questionCount: 4, rightCount: 4, percent: 100 }],
    weakestTopics: [{ subject: "Physics", topic: "Optics", questionCount: 4, rightCount: 1, percent: 25 }],
  });
});

test("a topic's wrong and skipped questions are paged, latest test first", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = buildTopicQuestions(["Optics", "Optics", "Sound"]);
  await createClosedTest(school, ["ABB"], { questions, title: "First" });
  await createClosedTest(school, ["-AB"], { questions, title: "Second" });

  const firstPage = await fetchMissedOpticsQuestions(school, { limit: 1 });
  const secondPage = await fetchMissedOpticsQuestions(school, { limit: 1, cursor: firstPage.nextCursor });

  assertFields(firstPage.items[0], { testTitle: "Second", number: 1, outcome: "skipped" });
  assertFields(secondPage.items[0], { testTitle: "First", number: 2, outcome: "wrong" });
  assert.equal(secondPage.nextCursor, null);
});

test("an open test adds its score, but no peer figure, topic or missed question", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school, { questions: buildTopicQuestions(["Optics", "Optics", "Optics"]) });
  submitAnswerLetters(school, school.student, schoolTest, "AB-");

  const { results, weakestTopics } = await fetchPerformance(school.student, school.student);

  assertFields(results[0], { percent: 25, rank: null, attemptCount: null, batchAverage: null, topScore: null });
  assert.deepEqual(weakestTopics, []);
  assert.deepEqual((await fetchMissedOpticsQuestions(school)).items, []);
});

test("a teacher does not see a student's results from another teacher's batch", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA"]);
  addBatchMembers(school.server.context, school.otherBatch.id, { studentIds: [school.student.id] });

  assert.equal((await fetchPerformance(school.teacher, school.student)).results.length, 1);
  assert.equal((await fetchPerformance(school.otherTeacher, school.student)).results.length, 0);
});

test("batch performance gives the average of each test and the weakest topics", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = buildTopicQuestions(["Optics", "Optics"]);
  await createClosedTest(school, ["A-", "--"], { questions });
  await createClosedTest(school, [], { questions });
  await createClosedTest(school, ["AA", "A-"], { questions });

  const performance = await fetchBatchPerformance(school);

  assert.deepEqual(
    performance.tests.map(({ batchAveragePercent }) => batchAveragePercent),
    [25, null, 75],
  );
  assertFields(performance.weakestTopics[0], { topic: "Optics", questionCount: 4, percent: 50 });
});

test("batch performance names the students with falling scores or missed tests", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA", "AAA", null]);
  await createClosedTest(school, ["AA-", "AAA", null]);

  const { studentsNeedingAttention } = await fetchBatchPerformance(school);

  assert.deepEqual(
    studentsNeedingAttention.map(({ studentName, reasons }) => [studentName, reasons]),
    [
      ["Kabir Khan", [{ type: "missed", missedCount: 2, testCount: 2 }]],
      ["Aarav Sharma", [{ type: "falling", change: -33.3, testCount: 1 }]],
    ],
  );
});
