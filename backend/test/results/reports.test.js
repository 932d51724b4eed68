import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { addAssignment, postDoubt } from "../support/coursework.js";
import { joinSession } from "../support/liveClass.js";
import {
  assertFields,
  createClosedTest,
  createPublishedExam,
  enrolBatchStudents,
  fetchAnalysis,
  fetchBatchPerformance,
  fetchReport,
  fetchStudentResult,
  regradeQuestion,
  savePaperEntries,
} from "../support/results.js";
import { scheduleSession, startLiveSession, startSchool } from "../support/school.js";
import { deactivateAndDelete, startNewYear } from "../support/schoolChanges.js";

/** Returns the supertest request. */
function saveRemark(user, student, body) {
  return user.api.put(`/students/${student.id}/remark`, body);
}

/** Holds a Physics class that only `school.student` attends. */
async function holdClass(school) {
  const session = await startLiveSession(school, { subject: "Physics" });
  await joinSession(school.server, school.student, session);
  school.server.clock.advanceTime(10 * MINUTE_MS);
  await school.teacher.api.post(`/sessions/${session.id}/end`).expect(200);
}

test("a report has the class, attendance, assignments and the teacher's remark", async (testContext) => {
  const school = await startSchool(testContext);
  await holdClass(school);
  await addAssignment(school);
  await saveRemark(school.teacher, school.student, { text: "Works steadily." }).expect(200);

  const report = await fetchReport(school.parent, school.student);

  assertFields(report, { schoolName: school.server.config.schoolName, batchNames: ["Class 10 A"] });
  assertFields(report.classes, { heldCount: 1, presentCount: 1, questionCount: 0 });
  assertFields(report.assignments, { assignedCount: 1, submittedCount: 0 });
  assertFields(report.remark, { text: "Works steadily.", authorName: "Meera Iyer" });
});

test("a report lists ten results, and online tests do not displace a paper exam", async (testContext) => {
  const school = await startSchool(testContext);
  await createPublishedExam(school, [50, 60, 70]);
  for (let testNumber = 1; testNumber <= 11; testNumber += 1) {
    await createClosedTest(school, ["AAA"], { title: `T${testNumber}` });
  }

  const { results } = await fetchReport(school.teacher, school.student);

  assert.equal(results.map(({ title }) => title).join(" "), "Half-yearly T3 T4 T5 T6 T7 T8 T9 T10 T11");
});

test("a remark does not overwrite one that its author has not seen", async (testContext) => {
  const { teacher, admin, student } = await startSchool(testContext);
  await saveRemark(admin, student, { text: "First", expectedVersion: 0 }).expect(200);

  const { body } = await saveRemark(teacher, student, { text: "Second", expectedVersion: 0 }).expect(409);

  assertFields(body.details[0], { path: "text", editorName: "Lata Menon" });
});

test("a batch's reports are paged by name", async (testContext) => {
  const { teacher, batch } = await startSchool(testContext);
  const fetchPage = async (query) => (await teacher.api.get(`/batches/${batch.id}/reports`).query(query)).body;

  const firstPage = await fetchPage({ limit: 2 });
  const secondPage = await fetchPage({ limit: 2, cursor: firstPage.nextCursor });

  const studentNames = [...firstPage.items, ...secondPage.items].map(({ studentName }) => studentName);
  assert.deepEqual(studentNames, ["Aarav Sharma", "Diya Patel", "Kabir Khan"]);
});

test("a search finds namesakes by words in any order, and tells them apart", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, ["Aarav Sharma"]);

  const { body } = await school.teacher.api.get("/students").query({ search: "sharma AAR" }).expect(200);

  assert.deepEqual(new Set(body.items.map(({ parentName }) => parentName)), new Set(["Sunita Sharma", null]));
});

test("the overview gives a subject's average, attendance, classes not held and oldest doubt", async (testContext) => {
  const school = await startSchool(testContext);
  const doubt = await postDoubt(school.student, { subject: "Physics" });
  const cancelledSession = await scheduleSession(school, { subject: "Physics" });
  await school.teacher.api.post(`/sessions/${cancelledSession.id}/cancel`).expect(200);
  await holdClass(school);
  await createPublishedExam(school, [50, 60, 70]);

  const { batches } = (await school.admin.api.get("/school-overview").expect(200)).body;

  assertFields(batches.find(({ batchId }) => batchId === school.batch.id).subjects[0], {
    subject: "Physics",
    averagePercent: 60,
    attendancePercent: 33.3,
    notHeldCount: 1,
    oldestOpenDoubtAt: doubt.createdAt,
  });
});

test("deleting the top student changes no classmate's result, also after a correction", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPublishedExam(school, [50, 60, 70]);
  await deactivateAndDelete(school, school.students[2]);

  await savePaperEntries(school, exam, [65]).expect(200);

  assertFields(await fetchStudentResult(school.student, school.student, exam), { rank: 2, topScore: 70 });
});

test("an archived batch's results stay readable, and cannot change", async (testContext) => {
  const school = await startSchool(testContext);
  const exam = await createPublishedExam(school, [50, 60, "absent"]);
  const schoolTest = await createClosedTest(school, ["AAA", "AAA"]);

  await startNewYear(school).expect((response) => assert.ok(response.ok));
  await school.server.runJobs();

  assertFields(await fetchAnalysis(school, schoolTest), { attemptCount: 2, canEdit: false });
  assert.equal((await fetchBatchPerformance(school)).studentsNeedingAttention[0].studentName, "Kabir Khan");
  await savePaperEntries(school, exam, [55]).expect(409);
  await regradeQuestion(school, schoolTest, 0, { correct: [1] }).expect(409);
});

test("an archived batch's reports are refused, not empty", async (testContext) => {
  const school = await startSchool(testContext);
  await startNewYear(school).expect((response) => assert.ok(response.ok));

  const { status, body } = await school.teacher.api.get(`/batches/${school.batch.id}/reports`);

  assert.deepEqual([status, body.code], [409, "BATCH_ARCHIVED"]);
});

test("a remark is hidden once the student is in no batch", async (testContext) => {
  const { server, admin, teacher, student, batch } = await startSchool(testContext);
  await saveRemark(teacher, student, { text: "Works steadily." }).expect(200);
  server.clock.advanceTime(MINUTE_MS);

  await admin.api.delete(`/batches/${batch.id}/members/${student.id}`).expect(204);

  assert.doesNotMatch(JSON.stringify(await fetchReport(student, student)), /Works steadily/);
});
