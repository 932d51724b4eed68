import assert from "node:assert/strict";
import { test } from "node:test";
import pino from "pino";
import { saveAnswers } from "../../src/services/attempts/attempts.service.js";
import { generateRankingSteps } from "../../src/services/results/rankingSteps.js";
import { regradeTest } from "../../src/services/results/regrades.service.js";
import { buildAnswers, refuseAutocommits, startTestAttempt } from "../support/attempts.js";
import { getInboxItems } from "../support/messaging.js";
import {
  advanceToClosesAt,
  assertFields,
  createClosedTest,
  fetchAnalysis,
  fetchPerformance,
  fetchRankedList,
  fetchResult,
  fetchStudentResult,
  submitAnswerLetters,
} from "../support/results.js";
import { createTestBatch, startSchool } from "../support/school.js";
import { createOpenTest } from "../support/tests.js";

function startSilentSchool(testContext) {
  return startSchool(testContext, { logger: pino({ level: "silent" }) });
}

/** Commits every step before the one that publishes the ranks, as a crash at that point would. */
function interruptRanking({ server: { context, database } }, schoolTest) {
  const steps = generateRankingSteps(context, schoolTest.id);
  function runStep() {
    if (steps.next().done) {
      throw new Error("crash before the last commit");
    }
  }
  function commitSteps() {
    for (;;) {
      database.runInTransaction(runStep);
    }
  }
  assert.throws(commitSteps, /crash before the last commit/);
}

/** Aarav and Diya take it in Class 10 A, and Ishita in Class 10 B, which `otherTeacher` teaches. */
async function createSharedTest(school) {
  const { server, course, admin, otherTeacher, otherStudent, students } = school;
  const members = { teachers: [otherTeacher], students: [otherStudent, students[2]] };
  const secondBatch = createTestBatch(server, { name: "Class 10 B", course, ...members });
  const participants = { ...school, teacher: admin, students: [students[0], students[1], otherStudent] };
  return createClosedTest(participants, ["AA-", "A--", "AAA"], { additionalBatchIds: [secondBatch.id] });
}

test("students who run out of time together share the last rank", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school);
  const attempt = await startTestAttempt(school.students[0], schoolTest);
  await startTestAttempt(school.students[1], schoolTest);
  submitAnswerLetters(school, school.students[2], schoolTest, "AAA");
  advanceToClosesAt(school, schoolTest);

  const result = await fetchResult(school.student, attempt);

  assertFields(result, { rank: 2, distinctRankCount: 2, attemptCount: 3, combinedRank: null });
});

test("a shared test gives a rank in the batch and a combined rank", async (testContext) => {
  const school = await startSchool(testContext);
  const { attempts } = await createSharedTest(school);

  const result = await fetchResult(school.student, attempts[0]);

  assertFields(result, { rank: 1, distinctRankCount: 2, combinedRank: 2, combinedRankCount: 3, topScore: 8 });
});

test("a teacher sees a shared test's totals, and names only from the own batch", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createSharedTest(school);
  const teacher = school.otherTeacher;

  const { items } = await fetchRankedList({ teacher }, schoolTest);

  assert.deepEqual(
    items.map(({ studentName }) => studentName),
    ["Ishita Bose"],
  );
  assert.deepEqual((await fetchRankedList({ teacher }, schoolTest, { batchId: school.batch.id })).items, []);
  assertFields(await fetchAnalysis({ teacher }, schoolTest), { attemptCount: 3, batchAverage: 8 });
});

test("a shared test's results hold no name or id from another batch", async (testContext) => {
  const school = await startSchool(testContext);
  const { attempts } = await createSharedTest(school);
  const { student, otherStudent } = school;
  const peerPattern = new RegExp([otherStudent.name, otherStudent.id, attempts[2].id, "Class 10 B"].join("|"));
  const studentPaths = ["performance", "report", "missed-questions"].map((path) => `/students/${student.id}/${path}`);

  for (const path of [`/attempts/${attempts[0].id}/result`, "/practice-questions", ...studentPaths]) {
    assert.doesNotMatch((await student.api.get(path).expect(200)).text, peerPattern, path);
  }
});

test("a student in two of a test's batches is absent once", async (testContext) => {
  const school = await startSchool(testContext);

  assertFields(await fetchAnalysis(school, await createSharedTest(school)), { absentCount: 1 });
});

test("the analysis of one batch counts only its answers", async (testContext) => {
  const school = await startSchool(testContext);

  const analysis = await fetchAnalysis(school, await createSharedTest(school), { batchId: school.batch.id });

  assert.deepEqual(
    analysis.questions.map((question) => question.rightPercent),
    [100, 50, 0],
  );
});

test("an absent student reads the solutions only after the test closes", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school);
  await school.student.api.get(`/students/${school.student.id}/results/${schoolTest.id}`).expect(404);

  advanceToClosesAt(school, schoolTest);

  const { score, review } = await fetchStudentResult(school.student, school.student, schoolTest);
  assert.deepEqual([score, review.questions[0].correct], [null, [0]]);
});

test("a moved student's new teacher reads the former batch's rank before the job has run", async (testContext) => {
  const school = await startSchool(testContext);
  const { admin, student, batch, otherBatch, otherTeacher } = school;
  await createClosedTest(school, ["AAA"]);
  await admin.api.post(`/students/${student.id}/move`, { fromBatchId: batch.id, toBatchId: otherBatch.id }).expect(204);

  const { results } = await fetchPerformance(otherTeacher, student);

  assert.equal(results[0].rank, 1);
});

test("a ranking that is partly stored shows nothing", async (testContext) => {
  const school = await startSilentSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AB-", "AAA"]);
  interruptRanking(school, schoolTest);

  school.server.database.connection.pragma("query_only = ON");

  assertFields(await fetchResult(school.student, schoolTest.attempts[0]), { score: 3, rank: null, review: null });
  assertFields(await fetchPerformance(school.students[2], school.students[2]), { results: [], duePracticeCount: 0 });
});

test("a ranking that a crash interrupted counts each answer once and notifies once", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AB-", "AAA"]);
  interruptRanking(school, schoolTest);

  await school.server.restartServer();
  await school.server.runJobs();

  assert.deepEqual((await fetchAnalysis(school, schoolTest)).questions[0].optionCounts, [2, 0, 0, 0]);
  assert.equal((await getInboxItems(school.parent, "rank_available")).length, 1);
});

test("a regrade that a crash interrupted changes each score once", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["BA-", "AA-"]);
  await school.server.runJobs();
  const change = { questionId: schoolTest.questions[0].id, correct: [1], reason: "B is right." };
  regradeTest(school.server.context, school.teacher, schoolTest.id, change);
  interruptRanking(school, schoolTest);

  await school.server.restartServer();

  const result = await fetchResult(school.student, schoolTest.attempts[0]);
  assertFields(result, { score: 8, rank: 1 });
  assertFields(result.review.regrades[0], { scoreChange: 5, previousRank: 2, rank: 1 });
});

test("Home and old results are read while a closed test cannot be ranked", async (testContext) => {
  const school = await startSilentSchool(testContext);
  const { attempts } = await createClosedTest(school, ["AAA"]);
  await school.server.runJobs();
  await createClosedTest(school, ["AB-"]);

  school.server.database.connection.pragma("query_only = ON");

  assertFields((await school.student.api.get("/home").expect(200)).body.latestResult, { score: 3, rank: null });
  assertFields(await fetchResult(school.student, attempts[0]), { rank: 1 });
});

test("an overdue attempt has its result while a full disk refuses its submission", async (testContext) => {
  const school = await startSilentSchool(testContext);
  const { server, student } = school;
  const attempt = await startTestAttempt(student, await createOpenTest(school));
  saveAnswers(server.context, student, attempt.id, { answers: buildAnswers(attempt, [[0], [1]]), revision: 1 });
  server.clock.setTime(Date.parse(attempt.deadlineAt));

  refuseAutocommits(testContext, server);

  assertFields(await fetchResult(student, attempt), { score: 3, isAutoSubmitted: true });
  assert.equal(server.database.getValue("SELECT submitted_at FROM attempts"), null);
});

test("a test that fails to rank does not keep another test from its ranks", async (testContext) => {
  const school = await startSilentSchool(testContext);
  const failingTest = await createClosedTest(school, ["AAA"]);
  const { attempts } = await createClosedTest(school, ["AB-"]);
  school.server.database.connection.exec(`
    CREATE TRIGGER fail_ranking BEFORE INSERT ON scores WHEN NEW.test_id = '${failingTest.id}'
    BEGIN SELECT RAISE(ABORT, 'injected failure'); END`);

  await school.server.runJobs();

  assertFields(await fetchResult(school.student, attempts[0]), { rank: 1 });
  const { body } = await school.teacher.api.get(`/tests/${failingTest.id}/analysis`).expect(503);
  assert.equal(body.code, "RANKS_NOT_READY");
});

test("deleting a test that nobody took removes it from the absent students' results", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, []);
  assertFields(await fetchPerformance(school.student, school.student), { missedCount: 1 });

  await school.teacher.api.delete(`/tests/${schoolTest.id}`).expect(204);

  assertFields(await fetchPerformance(school.student, school.student), { results: [], duePracticeCount: 0 });
});
