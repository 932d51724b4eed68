import assert from "node:assert/strict";
import { test } from "node:test";
import { removeBatchMember } from "../../src/services/school/batches.service.js";
import { completeAttempt, saveSelections, startSchoolWithAttempt } from "../support/attempts.js";
import { getInboxItems } from "../support/messaging.js";
import {
  advanceToClosesAt,
  assertFields,
  createClosedTest,
  enrolBatchStudents,
  fetchPerformance,
  fetchRankedList,
  fetchResult,
  regradeQuestion,
  submitAnswerLetters,
} from "../support/results.js";
import { startSchool } from "../support/school.js";
import { buildQuestion, createOpenTest } from "../support/tests.js";

test("until closesAt a result has the score, and no peer figure or review", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school);
  const attempt = submitAnswerLetters(school, school.student, schoolTest, "AB-");
  school.server.clock.setTime(Date.parse(schoolTest.closesAt) - 1);
  await school.server.runJobs();

  for (const user of [school.student, school.parent]) {
    assertFields(await fetchResult(user, attempt), {
      score: 3,
      totalMarks: 12,
      percent: 25,
      rank: null,
      attemptCount: null,
      batchAverage: null,
      batchAveragePercent: null,
      topScore: null,
      review: null,
    });
  }
});

test("at closesAt a result has the rank, average and top score, before any job runs", async (testContext) => {
  const school = await startSchool(testContext);
  const { attempts } = await createClosedTest(school, ["AAB", "AAA", "AB-"]);

  assertFields(await fetchResult(school.student, attempts[0]), {
    rank: 2,
    attemptCount: 3,
    batchAverage: 7.33,
    topScore: 12,
  });
});

test("an attempt in progress has no result", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);

  const { body } = await student.api.get(`/attempts/${attempt.id}/result`).expect(409);

  assert.equal(body.code, "ATTEMPT_IN_PROGRESS");
});

test("an attempt that was never submitted is ranked on its saved answers", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  await saveSelections(school.student, school.attempt, [[0], [0]]).expect(200);
  advanceToClosesAt(school, school.schoolTest);

  assertFields(await fetchResult(school.student, school.attempt), { score: 8, rank: 1, isAutoSubmitted: true });
});

test("of two equal scores, the earlier submission ranks higher", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AA-", "AA-", "AAA"]);

  const { items } = await fetchRankedList(school, schoolTest);

  assert.deepEqual(
    items.map(({ rank, studentName }) => `${rank} ${studentName}`),
    ["1 Kabir Khan", "2 Aarav Sharma", "3 Diya Patel"],
  );
});

test("equal scores submitted at the same time share a rank, and the next rank follows it", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school);
  await completeAttempt(school.students[0], schoolTest, [[0]]);
  await completeAttempt(school.students[1], schoolTest, [[0]]);
  await completeAttempt(school.students[2], schoolTest, [[1]]);
  advanceToClosesAt(school, schoolTest);

  const { items } = await fetchRankedList(school, schoolTest);

  assert.deepEqual(
    items.map(({ rank }) => rank),
    [1, 1, 2],
  );
});

test("the review gives the own answer, the key, the explanation, the marks and the time", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext, { questions: [buildQuestion({ explanation: "F = ma" })] });
  const timeSpentMs = { [school.attempt.questions[0].id]: 42_000 };
  await saveSelections(school.student, school.attempt, [[2]], { timeSpentMs }).expect(200);
  advanceToClosesAt(school, school.schoolTest);

  const { review } = await fetchResult(school.student, school.attempt);

  assertFields(review.questions[0], {
    selected: [2],
    correct: [0],
    explanation: "F = ma",
    outcome: "wrong",
    score: -1,
    timeSpentMs: 42_000,
  });
});

test("the review totals marks by subject and topic", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = [{ topic: "Optics" }, { topic: "Optics" }, { subject: "Mathematics" }].map(buildQuestion);
  const { attempts } = await createClosedTest(school, ["AB-"], { questions });

  const { review } = await fetchResult(school.student, attempts[0]);

  const opticsTotals = { questionCount: 2, rightCount: 1, score: 3, totalMarks: 8 };
  assertFields(review, {
    rightCount: 1,
    wrongCount: 1,
    skippedCount: 1,
    negativeMarks: 1,
    subjects: [
      { subject: "Physics", ...opticsTotals, topics: [{ topic: "Optics", ...opticsTotals }] },
      { subject: "Mathematics", questionCount: 1, rightCount: 0, score: 0, totalMarks: 4, topics: [] },
    ],
  });
});

test("percentChange skips other subjects and missed tests", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AB-"]);
  await createClosedTest(school, ["AAA"], { subject: "Mathematics" });
  await createClosedTest(school, [null, "AAA"]);
  const { attempts } = await createClosedTest(school, ["AA-"]);

  assertFields(await fetchResult(school.student, attempts[0]), { percent: 66.7, percentChange: 41.7 });
});

test("Home has the last submitted attempt, or null", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA"]);
  await createClosedTest(school, ["AB-"], { title: "Optics" });

  assertFields((await school.student.api.get("/home")).body.latestResult, { title: "Optics", percentChange: -75 });
  assert.equal((await school.students[1].api.get("/home")).body.latestResult, null);
});

test("closing a test notifies the parent once", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA"]);

  await school.server.runJobs();
  await school.server.runJobs();

  assert.equal((await getInboxItems(school.parent, "rank_available")).length, 1);
});

test("a student who leaves the batch keeps the result, and no rank changes", async (testContext) => {
  const school = await startSchool(testContext);
  const { attempts } = await createClosedTest(school, ["AAA", "AA-"]);

  removeBatchMember(school.server.context, school.batch.id, school.student.id);

  assertFields((await fetchPerformance(school.student, school.student)).results[0], { rank: 1, attemptCount: 2 });
  assertFields(await fetchResult(school.students[1], attempts[1]), { rank: 2, attemptCount: 2 });
});

test("a student who joins after a test closed is not absent from it", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AAA", "AA-"]);

  await enrolBatchStudents(school, ["Zoya Sheikh"]);

  const { items } = await fetchRankedList(school, schoolTest, { status: "absent" });
  assert.deepEqual(
    items.map(({ studentName }) => studentName),
    ["Kabir Khan"],
  );
});

test("no response to a student or parent holds another student's name or id", async (testContext) => {
  const school = await startSchool(testContext);
  const { student, parent, students } = school;
  const questions = Array(3).fill(buildQuestion({ topic: "Optics" }));
  const schoolTest = await createClosedTest(school, ["BBB", "AAA", null], { questions });
  await regradeQuestion(school, schoolTest, 0, { correct: [1] }).expect(200);
  const paths = [
    `/attempts/${schoolTest.attempts[0].id}`,
    `/attempts/${schoolTest.attempts[0].id}/result`,
    `/students/${student.id}/performance`,
    `/students/${student.id}/missed-questions?topicSubject=Physics&topic=Optics`,
    `/tests?studentId=${student.id}`,
    `/tests/${schoolTest.id}?studentId=${student.id}`,
    `/home?studentId=${student.id}`,
    "/notifications",
  ];
  const peerPattern = new RegExp(
    students
      .slice(1)
      .flatMap(({ id, name }) => [id, name])
      .join("|"),
  );

  assert.match(JSON.stringify(await fetchRankedList(school, schoolTest)), peerPattern);
  for (const path of paths) {
    assert.doesNotMatch((await student.api.get(path).expect(200)).text, peerPattern);
    assert.doesNotMatch((await parent.api.get(path).expect(200)).text, peerPattern);
  }
});

test("a classmate, another parent and another teacher cannot read a student's results", async (testContext) => {
  const school = await startSchool(testContext);
  const { attempts } = await createClosedTest(school, ["AAA"]);

  for (const path of [`/attempts/${attempts[0].id}/result`, `/students/${school.student.id}/performance`]) {
    await school.teacher.api.get(path).expect(200);
    for (const user of [school.students[1], school.otherParent, school.otherTeacher]) {
      await user.api.get(path).expect(404);
    }
  }
});
