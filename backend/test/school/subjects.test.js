import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { completeAttempt } from "../support/attempts.js";
import { addAssignment, addMaterial, postDoubt } from "../support/coursework.js";
import { enrolSubjectTeacher, scheduleSession, startSchool } from "../support/school.js";
import { buildQuestion, createOpenTest } from "../support/tests.js";

function renameSubject({ admin, course }, previousName, name) {
  return admin.api.patch(`/courses/${course.id}`, { renamedSubjects: [{ previousName, name }] });
}

async function holdTest(school, fields) {
  await completeAttempt(school.student, await createOpenTest(school, fields), [[0]]);
  school.server.clock.advanceTime(DAY_MS);
  await school.server.runJobs();
}

const fetchOwnBatch = async (user) => (await user.api.get("/batches").expect(200)).body.items[0];

async function listPerformanceSubjects({ student }) {
  return (await student.api.get(`/students/${student.id}/performance`).expect(200)).body.subjects;
}

/** Finds the columns in the schema, so that a new table is covered. */
function listTablesWithSubject({ database }, subject) {
  const tableNames = database.getValues(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'subject'`,
  );
  return tableNames.filter((tableName) => database.hasRow(`SELECT 1 FROM ${tableName} WHERE subject = ?`, subject));
}

test("a subject teacher's batch lists only that teacher's subjects as own", async (testContext) => {
  const teacher = await enrolSubjectTeacher(await startSchool(testContext), ["physics"]);

  const { ownSubjects, hasAllSubjects } = await fetchOwnBatch(teacher);

  assert.deepEqual({ ownSubjects, hasAllSubjects }, { ownSubjects: ["Physics"], hasAllSubjects: false });
});

test("a teacher with all subjects also gets one that the course adds", async (testContext) => {
  const { admin, course, teacher } = await startSchool(testContext);

  await admin.api.patch(`/courses/${course.id}`, { subjects: ["Physics", "Hindi"] }).expect(200);

  assert.deepEqual((await fetchOwnBatch(teacher)).ownSubjects, ["Physics", "Hindi"]);
});

test("a teacher whose only subject the course drops does not gain the others", async (testContext) => {
  const school = await startSchool(testContext);
  const teacher = await enrolSubjectTeacher(school, ["Physics"]);

  await school.admin.api.patch(`/courses/${school.course.id}`, { subjects: ["Mathematics"] }).expect(200);

  assert.deepEqual((await fetchOwnBatch(teacher)).ownSubjects, []);
});

test("a course keeps one of two subjects that differ in letter case", async (testContext) => {
  const { admin } = await startSchool(testContext);

  const { body } = await admin.api.post("/courses", { title: "Class 9", subjects: ["Maths", "maths"] }).expect(201);

  assert.deepEqual(body.subjects, ["Maths"]);
});

test("results from before and after a rename are under one subject", async (testContext) => {
  const school = await startSchool(testContext);
  await holdTest(school, { subject: "Mathematics" });

  await renameSubject(school, "Mathematics", "Maths").expect(200);

  await holdTest(school, { subject: "Maths" });
  assert.deepEqual(await listPerformanceSubjects(school), ["Maths"]);
});

test("a rename leaves the previous name in no table", async (testContext) => {
  const school = await startSchool(testContext);
  const subject = "Mathematics";
  await holdTest(school, { subject });
  await holdTest(school, { questions: [buildQuestion({ subject, topic: "Algebra" }), buildQuestion()] });
  await scheduleSession(school, { subject });
  await addAssignment(school, { subject });
  await addMaterial(school, { subject });
  await postDoubt(school.student, { subject });
  const tableNames = listTablesWithSubject(school.server, subject);

  await renameSubject(school, subject, "Maths").expect(200);

  assert.deepEqual(listTablesWithSubject(school.server, subject), []);
  assert.deepEqual(listTablesWithSubject(school.server, "Maths"), tableNames);
});

test("a job completes, in order, the renames that a failure interrupted", async (testContext) => {
  const school = await startSchool(testContext);
  const { server } = school;
  await addAssignment(school, { subject: "Mathematics" });
  server.logger.level = "silent";
  server.database.connection.exec(
    "CREATE TRIGGER fail_update BEFORE UPDATE ON assignments BEGIN SELECT raise(ABORT, 'injected failure'); END",
  );
  await renameSubject(school, "Mathematics", "Maths").expect(200);
  await renameSubject(school, "Maths", "Algebra").expect(200);
  server.database.connection.exec("DROP TRIGGER fail_update");

  await server.restartServer();
  await server.runJobs();

  assert.deepEqual(listTablesWithSubject(server, "Algebra"), ["assignments"]);
});

test("a rename and its reversal, sent together, leave every row with the original name", async (testContext) => {
  const school = await startSchool(testContext);
  await holdTest(school, { subject: "Mathematics" });
  await addMaterial(school, { subject: "Mathematics" });

  await Promise.all([
    renameSubject(school, "Mathematics", "Maths").expect(200),
    renameSubject(school, "Maths", "Mathematics").expect(200),
  ]);

  assert.deepEqual(listTablesWithSubject(school.server, "Maths"), []);
});

test("a rename does not reach another course", async (testContext) => {
  const school = await startSchool(testContext);
  const otherSchool = { ...school, batch: school.otherBatch, teacher: school.otherTeacher };
  const { id } = await createOpenTest(otherSchool, { subject: "Mathematics" });

  await renameSubject(school, "Mathematics", "Maths").expect(200);

  assert.equal((await school.otherTeacher.api.get(`/tests/${id}`)).body.subject, "Mathematics");
});

test("a change of letter case in the course's list renames the subject", async (testContext) => {
  const school = await startSchool(testContext);
  await holdTest(school, { subject: "Physics" });

  await school.admin.api.patch(`/courses/${school.course.id}`, { subjects: ["PHYSICS"] }).expect(200);

  assert.deepEqual(await listPerformanceSubjects(school), ["PHYSICS"]);
});

test("replacing a subject in the course's list does not rename its results", async (testContext) => {
  const school = await startSchool(testContext);
  await holdTest(school, { subject: "Mathematics" });

  await school.admin.api.patch(`/courses/${school.course.id}`, { subjects: ["Physics", "Hindi"] }).expect(200);

  assert.deepEqual(await listPerformanceSubjects(school), ["Mathematics"]);
});

test("a rename to an existing name gives that subject the teachers of both", async (testContext) => {
  const school = await startSchool(testContext);
  const teacher = await enrolSubjectTeacher(school, ["Maths"]);

  await renameSubject(school, "Maths", "Mathematics").expect(200);

  assert.deepEqual((await fetchOwnBatch(teacher)).ownSubjects, ["Mathematics"]);
});

test("after a merge, a test of both subjects counts in full under the one", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, student } = school;
  await holdTest(school, { questions: [buildQuestion(), buildQuestion({ subject: "Mathematics" })] });

  await renameSubject(school, "Mathematics", "Physics").expect(200);
  await server.runJobs();

  const [result] = (await student.api.get(`/students/${student.id}/performance?subject=Physics`)).body.results;
  assert.deepEqual([result.score, result.totalMarks], [4, 8]);
});

test("swapping two subjects' names is refused", async (testContext) => {
  const { admin, course } = await startSchool(testContext);
  const renamedSubjects = [
    { previousName: "Physics", name: "Mathematics" },
    { previousName: "Mathematics", name: "Physics" },
  ];

  const { body } = await admin.api.patch(`/courses/${course.id}`, { renamedSubjects }).expect(400);

  assert.equal(body.details[0].path, "renamedSubjects");
});

test("a teacher keeps a subject when the batch changes course", async (testContext) => {
  const school = await startSchool(testContext);
  const { admin, batch, otherCourse } = school;
  const teacher = await enrolSubjectTeacher(school, ["Physics"]);
  await admin.api.patch(`/courses/${otherCourse.id}`, { subjects: ["Science", "PHYSICS"] }).expect(200);

  await admin.api.patch(`/batches/${batch.id}`, { courseId: otherCourse.id }).expect(200);

  assert.deepEqual((await fetchOwnBatch(teacher)).ownSubjects, ["PHYSICS"]);
});
