import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { reportLateSelections, startSchoolWithAttempt } from "../support/attempts.js";
import { addAssignment, submitPhoto } from "../support/coursework.js";
import { startLiveClass } from "../support/liveClass.js";
import { createPaperExam } from "../support/results.js";
import { enrolSubjectTeacher, scheduleSession, startLiveSession, startSchool } from "../support/school.js";
import { createSecondSection, listBatchNames, setUserActive, startNewYear } from "../support/schoolChanges.js";
import { createOpenTest } from "../support/tests.js";

/** Class 10 A becomes Class 11 A, and Class 8 B takes the name Class 10 A. `fields` are added to the first entry. */
function buildEntries({ batch, otherBatch, course }, fields) {
  return [
    { batchId: batch.id, nextBatch: { name: "Class 11 A", courseId: course.id }, ...fields },
    { batchId: otherBatch.id, nextBatch: { name: "Class 10 A", courseId: course.id } },
  ];
}

async function listStudentBatches({ admin }) {
  const { items } = (await admin.api.get("/users?role=student")).body;
  return Object.fromEntries(items.map(({ name, batchName }) => [name, batchName]));
}

test("students move up, repeat or leave as chosen", async (testContext) => {
  const school = await startSchool(testContext);
  const [, diya, kabir] = school.students;
  const entries = buildEntries(school, { repeatingStudentIds: [diya.id], leavingStudentIds: [kabir.id] });

  await startNewYear(school, entries).expect(201);

  assert.deepEqual(await listStudentBatches(school), {
    "Aarav Sharma": "Class 11 A",
    "Diya Patel": "Class 10 A",
    "Ishita Bose": "Class 10 A",
    "Kabir Khan": null,
  });
});

test("the old batches are archived, and a name is used again", async (testContext) => {
  const school = await startSchool(testContext);

  await startNewYear(school, buildEntries(school)).expect(201);

  assert.deepEqual(await listBatchNames(school.admin), ["Class 10 A", "Class 11 A"]);
  assert.deepEqual(await listBatchNames(school.admin, { isArchived: true }), ["Class 10 A", "Class 8 B"]);
});

test("a new batch has the teachers and subjects of the batch whose name it takes", async (testContext) => {
  const school = await startSchool(testContext);
  const teacher = await enrolSubjectTeacher(school, ["Physics"]);

  await startNewYear(school, buildEntries(school)).expect(201);

  const [{ name, studentCount, ownSubjects }] = (await teacher.api.get("/batches")).body.items;
  assert.deepEqual([name, studentCount, ownSubjects], ["Class 10 A", 1, ["Physics"]]);
});

test("students join a batch that was prepared for them", async (testContext) => {
  const school = await startSchool(testContext);
  const { id, courseId } = createSecondSection(school);

  await startNewYear(school, [{ batchId: school.batch.id, nextBatch: { name: "class 10 b", courseId } }]).expect(201);

  assert.equal((await school.admin.api.get(`/batches/${id}`)).body.studentCount, 3);
});

test("a teacher lists only their own archived batches", async (testContext) => {
  const school = await startSchool(testContext);

  await startNewYear(school, buildEntries(school)).expect(201);

  assert.deepEqual(await listBatchNames(school.otherTeacher, { isArchived: true }), ["Class 8 B"]);
});

test("an archived batch lists the students that it had at the end", async (testContext) => {
  const school = await startSchool(testContext);
  await setUserActive(school, school.student, false);

  await startNewYear(school).expect(201);

  const { items } = (await school.admin.api.get(`/users?batchId=${school.batch.id}`)).body;
  assert.deepEqual(
    items.map(({ name }) => name),
    ["Diya Patel", "Kabir Khan"],
  );
});

test("an archived batch takes no new member", async (testContext) => {
  const school = await startSchool(testContext);
  const { admin, batch, otherStudent } = school;
  await startNewYear(school).expect(201);

  const { body } = await admin.api.post(`/batches/${batch.id}/members`, { studentIds: [otherStudent.id] }).expect(409);

  assert.equal(body.code, "BATCH_ARCHIVED");
});

test("a reactivated student does not return to an archived batch", async (testContext) => {
  const school = await startSchool(testContext);
  await setUserActive(school, school.student, false);
  await startNewYear(school, buildEntries(school)).expect(201);

  await setUserActive(school, school.student, true);

  assert.equal((await listStudentBatches(school))["Aarav Sharma"], null);
});

test("a second admin's confirmation of the same plan is refused", async (testContext) => {
  const school = await startSchool(testContext);
  await startNewYear(school, buildEntries(school)).expect(201);

  const { body } = await startNewYear(school, buildEntries(school)).expect(409);

  assert.equal(body.code, "BATCH_ARCHIVED");
});

test("a failure in the last batch leaves every student in place", async (testContext) => {
  const school = await startSchool(testContext);
  school.server.logger.level = "silent";
  school.server.database.connection.exec(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON batches WHEN NEW.name = 'Class 10 A'
     BEGIN SELECT raise(ABORT, 'injected failure'); END`,
  );
  const expectedBatches = await listStudentBatches(school);

  await startNewYear(school, buildEntries(school)).expect(500);

  assert.deepEqual(await listStudentBatches(school), expectedBatches);
});

test("an archived batch's scheduled classes are cancelled", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await scheduleSession(school, { startAt: school.server.clock.getTimestamp(DAY_MS) });

  await startNewYear(school).expect(201);

  assert.equal((await school.teacher.api.get(`/sessions/${id}`)).body.status, "cancelled");
});

test("the new year is refused during a live class", async (testContext) => {
  const school = await startSchool(testContext);
  await startLiveSession(school);

  assert.equal((await startNewYear(school).expect(409)).body.code, "BATCH_BUSY");
});

test("the new year is refused while a student takes a test", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);

  assert.equal((await startNewYear(school).expect(409)).body.code, "BATCH_BUSY");
});

test("a preview reports the outcome and the unfinished work", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, admin, course, students } = school;
  await scheduleSession(school, { startAt: server.clock.getTimestamp(DAY_MS) });
  await createOpenTest(school);
  await createPaperExam(school);
  await submitPhoto(students[0], await addAssignment(school));
  const batches = buildEntries(school, { repeatingStudentIds: [students[1].id], leavingStudentIds: [students[2].id] });

  const { body } = await admin.api.post("/promotions/preview", { batches }).expect(200);

  const commonFields = { courseId: course.id, courseTitle: "Class 10", existingStudentCount: 0 };
  assert.deepEqual(body, {
    archivedBatchCount: 2,
    promotedCount: 2,
    repeatingCount: 1,
    leavingCount: 1,
    nextBatches: [
      { ...commonFields, name: "Class 11 A", joiningStudentCount: 1, teacherCount: 0 },
      { ...commonFields, name: "Class 10 A", joiningStudentCount: 2, teacherCount: 1 },
    ],
    scheduledSessionCount: 1,
    openTestCount: 1,
    ungradedSubmissionCount: 1,
    unpublishedExamCount: 1,
    pendingLateReportCount: 0,
    unansweredHandCount: 0,
  });
});

test("a preview counts the late answers that await a decision", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  school.server.clock.setTime(Date.parse(school.attempt.deadlineAt));
  await reportLateSelections(school.student, school.attempt, [[0]]).expect(201);

  const { body } = await school.admin.api.post("/promotions/preview", { batches: buildEntries(school) }).expect(200);

  assert.equal(body.pendingLateReportCount, 1);
});

test("a preview counts the unanswered hands", async (testContext) => {
  const school = await startLiveClass(testContext);
  await school.studentClient.raiseHand("Why?");
  await school.endClass();

  const { body } = await school.admin.api.post("/promotions/preview", { batches: buildEntries(school) }).expect(200);

  assert.equal(body.unansweredHandCount, 1);
});
