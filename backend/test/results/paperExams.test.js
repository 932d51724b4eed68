import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { getInboxItems } from "../support/messaging.js";
import {
  assertFields,
  createClosedTest,
  createPaperExam,
  createPublishedExam,
  enrolBatchStudents,
  fetchAnalysis,
  fetchPerformance,
  fetchStudentResult,
  savePaperEntries,
} from "../support/results.js";
import { enrolSubjectTeacher, startSchool } from "../support/school.js";

async function fetchEntries({ teacher }, exam) {
  const { body } = await teacher.api.get(`/paper-exams/${exam.id}`).expect(200);
  return body.students.map((student) => student.marks);
}

/** Returns the supertest request. */
function publishExam({ teacher }, exam) {
  return teacher.api.post(`/paper-exams/${exam.id}/publish`);
}

test("a published exam gives a result in which equal marks share a rank", async (testContext) => {
  const school = await startSchool(testContext);

  const exam = await createPublishedExam(school, [23, 60.5, 23], { totalMarks: 80 });

  assertFields(await fetchStudentResult(school.parent, school.student, exam), {
    examMode: "paper",
    attemptId: null,
    percent: 28.8,
    rank: 2,
    distinctRankCount: 2,
    attemptCount: 3,
    batchAverage: 35.5,
    topScore: 60.5,
  });
});

test("saved marks reach no family before the exam is published", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPaperExam(school);

  await savePaperEntries(school, exam, [50, 60, 70]).expect(200);

  assertFields(await fetchPerformance(school.student, school.student), { results: [], subjects: [] });
  await school.student.api.get(`/students/${school.student.id}/results/${exam.id}`).expect(404);
});

test("publishing twice notifies the parent once", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPublishedExam(school, [50, 60, 70]);

  await publishExam(school, exam).expect(200);

  assert.equal((await getInboxItems(school.parent, "rank_available")).length, 1);
});

test("one invalid entry stores none of the request", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPaperExam(school);

  for (const invalidEntry of [100.5, -1, 1.234, "50"]) {
    await savePaperEntries(school, exam, [50, invalidEntry]).expect(400);
  }
  await savePaperEntries({ ...school, students: [school.student, school.otherStudent] }, exam, [50, 50]).expect(400);

  assert.deepEqual(await fetchEntries(school, exam), [null, null, null]);
});

test("a save keeps the entries of the students that it omits", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPaperExam(school);
  await savePaperEntries(school, exam, [50, 60]).expect(200);

  await savePaperEntries({ ...school, teacher: school.admin }, exam, [undefined, null, "absent"]).expect(200);

  assert.deepEqual(await fetchEntries(school, exam), [50, null, "absent"]);
});

test("an exam cannot be published while a student has no entry", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPaperExam(school);
  await savePaperEntries(school, exam, [50, "absent"]).expect(200);

  assert.equal((await publishExam(school, exam).expect(409)).body.code, "MARKS_INCOMPLETE");
});

test("a student who joined after the exam needs no entry and is not absent", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPaperExam(school);
  school.server.clock.advanceTime(2 * DAY_MS);
  await enrolBatchStudents(school, ["Zoya Sheikh"]);
  await savePaperEntries(school, exam, [50, 60, 70]).expect(200);

  await publishExam(school, exam).expect(200);

  assertFields(await fetchAnalysis(school, exam), { attemptCount: 3, absentCount: 0 });
});

test("a student who was deactivated on the exam's day needs no entry", async (testContext) => {
  const school = await startSchool(testContext);
  school.server.clock.advanceTime(SECOND_MS);
  await school.admin.api.patch(`/users/${school.students[2].id}`, { isActive: false }).expect(200);
  const exam = await createPaperExam(school);
  await savePaperEntries(school, exam, [50, 60]).expect(200);

  await publishExam(school, exam).expect(200);

  assertFields(await fetchAnalysis(school, exam), { attemptCount: 2, absentCount: 0 });
});

test("an exam from before the batch existed needs an entry for every current student", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPaperExam(school, { examDate: "2026-09-20" });

  await savePaperEntries(school, exam, [50, 60]).expect(200);

  await publishExam(school, exam).expect(409);
});

test("an exam takes its place in the trend by its date", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AAA"]);

  await createPublishedExam(school, [40, 50, 60], { examDate: "2026-12-15" });

  assertFields(await fetchStudentResult(school.student, school.student, schoolTest), { percentChange: 60 });
});

test("a correction changes the rank, and is recorded with its reason", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPublishedExam(school, ["absent", 60, 70]);

  await savePaperEntries(school, exam, [75], { reason: "The answer sheet was found." }).expect(200);

  const { rank, corrections } = await fetchStudentResult(school.student, school.student, exam);
  assert.equal(rank, 1);
  assertFields(corrections[0], { previousMarks: "absent", marks: 75, reason: "The answer sheet was found." });
});

test("a correction reaches only the family whose marks changed", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPublishedExam(school, [50, 60, 70]);

  await savePaperEntries(school, exam, [55, 60]).expect(200);

  assert.equal((await getInboxItems(school.parent, "test_regraded")).length, 1);
  assert.equal((await getInboxItems(school.students[1], "test_regraded")).length, 0);
  assert.deepEqual((await fetchStudentResult(school.students[1], school.students[1], exam)).corrections, []);
});

test("the total cannot go below entered marks", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPublishedExam(school, [50, 60, 85]);

  const { body } = await school.teacher.api.patch(`/paper-exams/${exam.id}`, { totalMarks: 80 }).expect(409);

  assert.equal(body.code, "TOTAL_BELOW_MARKS");
});

test("an edit from an outdated version is refused", async (testContext) => {
  const school = await startSchool(testContext);
  const path = `/paper-exams/${(await createPaperExam(school)).id}`;
  await school.admin.api.patch(path, { totalMarks: 80, expectedVersion: 1 }).expect(200);

  const { body } = await school.teacher.api.patch(path, { title: "Annual", expectedVersion: 1 }).expect(409);

  assertFields(body.details[0], { path: "totalMarks", editorName: "Lata Menon" });
});

test("a published exam cannot be deleted", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPublishedExam(school, [50, 60, 70]);

  const { body } = await school.teacher.api.delete(`/paper-exams/${exam.id}`).expect(409);

  assert.equal(body.code, "PAPER_EXAM_PUBLISHED");
});

test("another subject's teacher reads only a published exam, and changes none", async (testContext) => {
  const school = await startSchool(testContext);
  const teacher = await enrolSubjectTeacher(school, ["Mathematics"]);
  const draft = await createPaperExam(school);
  const exam = await createPublishedExam(school, [50, 60, 70]);

  const { items } = (await teacher.api.get("/paper-exams").expect(200)).body;

  assert.deepEqual(
    items.map(({ id, canEdit }) => [id, canEdit]),
    [[exam.id, false]],
  );
  await teacher.api.get(`/paper-exams/${draft.id}`).expect(404);
  await savePaperEntries({ ...school, teacher }, exam, [55]).expect(403);
});
