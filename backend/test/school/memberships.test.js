import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { addAssignment } from "../support/coursework.js";
import { enrolUser, startSchool } from "../support/school.js";
import { listBatchNames, moveToSecondSection, setUserActive, startNewYear } from "../support/schoolChanges.js";

function requestMove({ admin, student }, fromBatch, toBatch) {
  return admin.api.post(`/students/${student.id}/move`, { fromBatchId: fromBatch.id, toBatchId: toBatch.id });
}

test("a moved student is in the new batch only", async (testContext) => {
  const school = await startSchool(testContext);

  await moveToSecondSection(school);

  assert.deepEqual(await listBatchNames(school.student), ["Class 10 B"]);
});

test("a move from a batch that the student has already left is refused", async (testContext) => {
  const school = await startSchool(testContext);
  await moveToSecondSection(school);

  const response = await requestMove(school, school.batch, school.otherBatch).expect(409);

  assert.equal(response.body.code, "STUDENT_NOT_IN_BATCH");
});

test("a move to an archived batch leaves the student in the old one", async (testContext) => {
  const school = await startSchool(testContext);
  await startNewYear(school, [{ batchId: school.otherBatch.id, nextBatch: null }]).expect(201);

  await requestMove(school, school.batch, school.otherBatch).expect(409);

  assert.deepEqual(await listBatchNames(school.student), ["Class 10 A"]);
});

test("a removal tells the parent's phone that its data changed", async (testContext) => {
  const { server, admin, batch, student, parent } = await startSchool(testContext);
  const socket = await server.connectSocket(parent);

  await admin.api.delete(`/batches/${batch.id}/members/${student.id}`).expect(204);

  assert.ok((await socket.waitForEvent("data:changed")).resources.includes("sessions"));
});

test("a deactivated student is listed in the batch but not counted", async (testContext) => {
  const school = await startSchool(testContext);

  await setUserActive(school, school.student, false);

  const { studentIds, studentCount } = (await school.admin.api.get(`/batches/${school.batch.id}`)).body;
  assert.deepEqual([studentIds.length, studentCount], [3, 2]);
});

test("a reactivated teacher has the same subjects", async (testContext) => {
  const school = await startSchool(testContext);
  const { admin, batch, teacher } = school;
  await admin.api.put(`/batches/${batch.id}/teachers/${teacher.id}`, { subjects: ["Physics"] }).expect(204);
  await setUserActive(school, teacher, false);

  await setUserActive(school, teacher, true);

  const { teachers, teacherCount } = (await admin.api.get(`/batches/${batch.id}`)).body;
  assert.deepEqual([teacherCount, teachers.map(({ subjects }) => subjects)], [1, [["Physics"]]]);
});

test("a student removed while deactivated does not return with the reactivation", async (testContext) => {
  const school = await startSchool(testContext);
  const { admin, batch, student } = school;
  await setUserActive(school, student, false);
  await admin.api.delete(`/batches/${batch.id}/members/${student.id}`).expect(204);

  await setUserActive(school, student, true);

  assert.deepEqual((await admin.api.get(`/users/${student.id}`)).body.batches, []);
});

test("a batch whose only teacher is deactivated is not counted as staffed", async (testContext) => {
  const school = await startSchool(testContext);

  await setUserActive(school, school.teacher, false);

  const { batchCount, staffedBatchCount } = (await school.admin.api.get("/home")).body;
  assert.deepEqual({ batchCount, staffedBatchCount }, { batchCount: 2, staffedBatchCount: 1 });
});

test("Home's student count follows enrolment, deactivation, reactivation and deletion", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, admin, students } = school;
  await enrolUser(server, { role: "student" });
  await setUserActive(school, students[0], false);
  await setUserActive(school, students[1], false);
  await setUserActive(school, students[1], true);
  await students[2].api.put("/me/deletion-request").expect(200);
  await admin.api.delete(`/users/${students[2].id}`).expect(204);

  assert.equal((await admin.api.get("/home")).body.studentCount, 3);
});

async function deactivateStudentLater({ server, admin, student }) {
  server.clock.advanceTime(2 * DAY_MS);
  await admin.api.patch(`/users/${student.id}`, { isActive: false }).expect(200);
}

test("a teacher still reads the performance of a deactivated student", async (testContext) => {
  const school = await startSchool(testContext);
  await deactivateStudentLater(school);

  const response = await school.teacher.api.get(`/students/${school.student.id}/performance`);

  assert.equal(response.status, 200);
});

test("an admin still lists the assignments of a deactivated student", async (testContext) => {
  const school = await startSchool(testContext);
  await addAssignment(school, { title: "Ray diagrams" });
  await deactivateStudentLater(school);

  const { body } = await school.admin.api.get(`/assignments?studentId=${school.student.id}`).expect(200);

  assert.deepEqual(
    body.items.map((assignment) => assignment.title),
    ["Ray diagrams"],
  );
});
