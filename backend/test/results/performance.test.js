import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import {
  advanceToClosesAt,
  assertFields,
  createClosedTest,
  fetchPerformance,
  fetchResult,
  fetchStudentResult,
  submitAnswerLetters,
} from "../support/results.js";
import { startSchool } from "../support/school.js";
import { buildQuestion, createOpenTest } from "../support/tests.js";

function buildTopicQuestions(topics) {
  return topics.map((topic) => buildQuestion({ topic }));
}

async function fetchMissedOpticsQuestions({ student }, query) {
  const request = student.api.get(`/students/${student.id}/missed-questions`);
  return (await request.query({ topicSubject: "Physics", topic: "Optics", ...query }).expect(200)).body;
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
    weakestTopics: [
      {
        subject: "Physics",
        topic: "Optics",
        questionCount: 4,
        rightCount: 1,
        percent: 25,
        mistakeCount: 3,
        correctedCount: 0,
        dueCount: 3,
      },
    ],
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

test("a student's new teacher reads the results of the former batch", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AAA"]);
  await school.server.runJobs();
  const move = { fromBatchId: school.batch.id, toBatchId: school.otherBatch.id };

  await school.admin.api.post(`/students/${school.student.id}/move`, move).expect(204);

  assert.equal((await fetchPerformance(school.otherTeacher, school.student)).results.length, 1);
  assertFields(await fetchStudentResult(school.otherTeacher, school.student, schoolTest), { score: 12, rank: 1 });
});

test("the missed questions of one test are in question order, across pages", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["BBBBBB"], { questions: buildTopicQuestions(Array(6).fill("Optics")) });

  const firstPage = await fetchMissedOpticsQuestions(school, { limit: 4 });
  const secondPage = await fetchMissedOpticsQuestions(school, { limit: 4, cursor: firstPage.nextCursor });

  const questionNumbers = [...firstPage.items, ...secondPage.items].map((question) => question.number);
  assert.deepEqual(questionNumbers, [1, 2, 3, 4, 5, 6]);
});

test("topics that differ in letter case are one topic", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AB"], { questions: buildTopicQuestions(["Light", "light"]) });
  await createClosedTest(school, ["B"], { questions: buildTopicQuestions([" light "]) });

  const { weakestTopics } = await fetchPerformance(school.student, school.student);

  assertFields(weakestTopics[0], { topic: "Light", questionCount: 3, rightCount: 1 });
});

test("results are ordered by submission, not by when the tests close", async (testContext) => {
  const school = await startSchool(testContext);
  const weekLongTest = await createOpenTest(school, { closesAt: school.server.clock.getTimestamp(7 * DAY_MS) });
  submitAnswerLetters(school, school.student, weekLongTest, "A--");
  await createClosedTest(school, ["AAA"]);
  advanceToClosesAt(school, weekLongTest);

  const { trend } = await fetchPerformance(school.student, school.student);

  assertFields(trend, { direction: "up", change: 66.7 });
});

const MIXED_QUESTIONS = [
  ["Physics", "Optics"],
  ["Chemistry", "Acids"],
  ["Mathematics", "Algebra"],
].flatMap(([subject, topic]) => Array(3).fill(buildQuestion({ subject, topic })));

test("under a subject filter, a mixed test counts with that subject's questions", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA------", "A--AAAAAA"], { questions: MIXED_QUESTIONS });

  const performance = await fetchPerformance(school.student, school.student, { subject: "Physics" });

  assertFields(performance, { averagePercent: 100, weakestTopics: [] });
  assertFields(performance.results[0], { score: 12, totalMarks: 12, batchAverage: 8, topScore: 12 });
});

test("every subject of a mixed test is offered as a filter", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA------"], { questions: MIXED_QUESTIONS });

  const { subjects } = await fetchPerformance(school.student, school.student);

  assert.deepEqual(subjects, ["Chemistry", "Mathematics", "Physics"]);
});

test("an open mixed test discloses no score by subject", async (testContext) => {
  const school = await startSchool(testContext);
  submitAnswerLetters(school, school.student, await createOpenTest(school, { questions: MIXED_QUESTIONS }), "AAA");

  assertFields(await fetchPerformance(school.student, school.student), { takenCount: 1, subjectSummaries: [] });
  assertFields(await fetchPerformance(school.student, school.student, { subject: "Physics" }), { results: [] });
});

test("a mixed test is compared with the previous mixed test", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA------"], { questions: MIXED_QUESTIONS });
  await createClosedTest(school, ["AAA"]);
  const { attempts } = await createClosedTest(school, ["AAAAAA---"], { questions: MIXED_QUESTIONS });

  assertFields(await fetchResult(school.student, attempts[0]), { percentChange: 33.4 });
});
