import assert from "node:assert/strict";
import { test } from "node:test";
import { scheduleSession, startSchool } from "../support/school.js";

function countNotifications({ database }, user, entityId) {
  return database.getValue("SELECT count(*) FROM notifications WHERE user_id = ? AND entity_id = ?", user.id, entityId);
}

test("a new course notifies students and parents", async (testContext) => {
  const { server, admin, student, parent, teacher } = await startSchool(testContext);

  const course = (await admin.api.post("/courses", { title: "Olympiad", subjects: ["Logic"] }).expect(201)).body;

  const counts = [student, parent, teacher].map((user) => countNotifications(server, user, course.id));
  assert.deepEqual(counts, [1, 1, 0]);
});

test("a student lists only the courses of their batches", async (testContext) => {
  const { student, course } = await startSchool(testContext);

  const response = await student.api.get("/courses").expect(200);

  assert.deepEqual(response.body.items, [
    { id: course.id, title: "Class 10", subjects: ["Physics", "Mathematics"], version: 1 },
  ]);
});

test("a course's new subjects appear on its batch", async (testContext) => {
  const { admin, teacher, course } = await startSchool(testContext);

  await admin.api.patch(`/courses/${course.id}`, { subjects: ["Physics", "Hindi", "Hindi"] }).expect(200);

  assert.deepEqual((await teacher.api.get("/batches")).body.items[0].subjects, ["Physics", "Hindi"]);
});

test("a course with a batch cannot be deleted", async (testContext) => {
  const { admin, course } = await startSchool(testContext);

  const response = await admin.api.delete(`/courses/${course.id}`).expect(409);

  assert.equal(response.body.code, "COURSE_IN_USE");
});

test("a course can be deleted once its batch has moved to another", async (testContext) => {
  const { admin, batch, course, otherCourse } = await startSchool(testContext);
  await admin.api.patch(`/batches/${batch.id}`, { courseId: otherCourse.id }).expect(200);

  await admin.api.delete(`/courses/${course.id}`).expect(204);

  await admin.api.get(`/courses/${course.id}`).expect(404);
});

test("adding a student to a batch twice notifies the student once", async (testContext) => {
  const { server, admin, batch, otherStudent } = await startSchool(testContext);

  await admin.api.post(`/batches/${batch.id}/members`, { studentIds: [otherStudent.id] }).expect(204);
  await admin.api.post(`/batches/${batch.id}/members`, { studentIds: [otherStudent.id] }).expect(204);

  assert.equal(countNotifications(server, otherStudent, batch.id), 1);
});

for (const role of ["teacher", "student"]) {
  test(`a ${role} removed from a batch no longer reads its sessions`, async (testContext) => {
    const school = await startSchool(testContext);
    const session = await scheduleSession(school);
    await school[role].api.get(`/sessions/${session.id}`).expect(200);

    await school.admin.api.delete(`/batches/${school.batch.id}/members/${school[role].id}`).expect(204);

    await school[role].api.get(`/sessions/${session.id}`).expect(404);
  });
}

test("a batch with a session cannot be deleted and keeps its students", async (testContext) => {
  const school = await startSchool(testContext);
  await scheduleSession(school);

  await school.admin.api.delete(`/batches/${school.batch.id}`).expect(409);

  assert.equal((await school.admin.api.get(`/batches/${school.batch.id}`)).body.studentCount, 3);
});

test("a batch with only members can be deleted", async (testContext) => {
  const { admin, batch, student } = await startSchool(testContext);

  await admin.api.delete(`/batches/${batch.id}`).expect(204);

  assert.deepEqual((await student.api.get("/batches")).body.items, []);
});

test("a second batch of a course cannot take a name in another letter case", async (testContext) => {
  const { admin, course } = await startSchool(testContext);

  const response = await admin.api.post("/batches", { name: "class 10 a", courseId: course.id }).expect(409);

  assert.equal(response.body.code, "BATCH_NAME_IN_USE");
});

test("a batch cannot move to a course that has a batch of its name", async (testContext) => {
  const { admin, batch, otherCourse } = await startSchool(testContext);
  await admin.api.post("/batches", { name: batch.name, courseId: otherCourse.id }).expect(201);

  const response = await admin.api.patch(`/batches/${batch.id}`, { courseId: otherCourse.id }).expect(409);

  assert.equal(response.body.code, "BATCH_NAME_IN_USE");
});

for (const [entityKey, collection, field] of [
  ["batch", "batches", "name"],
  ["course", "courses", "title"],
  ["student", "users", "name"],
]) {
  test(`an edit of an outdated ${entityKey} is refused, and names the first editor`, async (testContext) => {
    const school = await startSchool(testContext);
    const path = `/${collection}/${school[entityKey].id}`;
    await school.admin.api.patch(path, { [field]: "First", expectedVersion: 1 }).expect(200);

    const { body } = await school.admin.api.patch(path, { [field]: "Second", expectedVersion: 1 }).expect(409);

    assert.deepEqual([body.details[0].path, body.details[0].editorName], [field, "Lata Menon"]);
    assert.equal((await school.admin.api.get(path)).body[field], "First");
  });
}
