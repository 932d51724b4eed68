import assert from "node:assert/strict";
import { test } from "node:test";
import { startSchool } from "../support/school.js";

test("an admin enrols a user, whose phone number is stored in E.164", async (testContext) => {
  const { admin } = await startSchool(testContext);

  const response = await admin.api
    .post("/users", { role: "student", name: "Riya Das", phone: "98765 43210" })
    .expect(201);

  assert.equal(response.body.phone, "+919876543210");
});

test("a student cannot take the number of a teacher who has no email", async (testContext) => {
  const { admin, teacher } = await startSchool(testContext);

  const response = await admin.api
    .post("/users", { role: "student", name: "Riya Iyer", phone: teacher.phone })
    .expect(409);

  assert.equal(response.body.code, "STAFF_EMAIL_REQUIRED");
});

test("a batch refuses a student in teacherIds", async (testContext) => {
  const { admin, course, student } = await startSchool(testContext);

  const response = await admin.api.post("/batches", {
    name: "Class 10 B",
    courseId: course.id,
    teacherIds: [student.id],
    studentIds: [],
  });

  assert.equal(response.status, 400);
});

test("a linked child appears in the parent's profile", async (testContext) => {
  const { admin, parent, otherStudent } = await startSchool(testContext);

  await admin.api.post("/parent-links", { parentId: parent.id, studentId: otherStudent.id }).expect(201);

  const childNames = (await parent.api.get("/me")).body.children.map((child) => child.name);
  assert.deepEqual(childNames, ["Aarav Sharma", "Ishita Bose"]);
});

test("an unlinked parent no longer reads the child's data", async (testContext) => {
  const { admin, parent, student } = await startSchool(testContext);
  await parent.api.get(`/batches?studentId=${student.id}`).expect(200);

  await admin.api.delete(`/parent-links/${parent.id}/${student.id}`).expect(204);

  await parent.api.get(`/batches?studentId=${student.id}`).expect(404);
});

test("a repeated enrolment with one Idempotency-Key creates one user", async (testContext) => {
  const { admin } = await startSchool(testContext);
  const enrolStudent = () => admin.api.post("/users", { role: "student", name: "Riya" }).set("Idempotency-Key", "k1");

  const [firstResponse, secondResponse] = await Promise.all([enrolStudent().expect(201), enrolStudent().expect(201)]);

  assert.equal(secondResponse.body.id, firstResponse.body.id);
});

test("an admission number belongs to one student, whatever its letter case", async (testContext) => {
  const { admin, student, otherStudent } = await startSchool(testContext);
  await admin.api.patch(`/users/${student.id}`, { admissionNumber: "A-007" }).expect(200);

  const response = await admin.api.patch(`/users/${otherStudent.id}`, { admissionNumber: "a-007" }).expect(409);

  assert.equal(response.body.code, "ADMISSION_NUMBER_IN_USE");
});

test("a change of name keeps the user's token and other fields", async (testContext) => {
  const { admin, student } = await startSchool(testContext);

  await admin.api.patch(`/users/${student.id}`, { name: "Aarav K Sharma" }).expect(200);

  const { name, phone } = (await student.api.get("/me").expect(200)).body;
  assert.deepEqual({ name, phone }, { name: "Aarav K Sharma", phone: student.phone });
});

for (const changes of [
  { phone: "98765 43210" },
  { email: "a@example.com" },
  { password: "new-password" },
  { isActive: false },
]) {
  test(`a change of ${Object.keys(changes)[0]} revokes the user's tokens`, async (testContext) => {
    const { admin, student } = await startSchool(testContext);
    await student.api.get("/me").expect(200);

    await admin.api.patch(`/users/${student.id}`, changes).expect(200);

    await student.api.get("/me").expect(401);
  });
}

test("deactivation closes the user's socket", async (testContext) => {
  const { server, admin, student } = await startSchool(testContext);
  const socket = await server.connectSocket(student);

  await admin.api.patch(`/users/${student.id}`, { isActive: false }).expect(200);

  assert.equal(await socket.waitForClose(), 4401);
});

test("a reactivated user can request a sign-in code again", async (testContext) => {
  const { server, admin, student } = await startSchool(testContext);
  await admin.api.patch(`/users/${student.id}`, { isActive: false });
  await server.api.post("/auth/otp/request", { phone: student.phone }).expect(403);

  await admin.api.patch(`/users/${student.id}`, { isActive: true }).expect(200);

  await server.api.post("/auth/otp/request", { phone: student.phone }).expect(204);
});

test("the last admin cannot be deactivated", async (testContext) => {
  const { admin } = await startSchool(testContext);

  const response = await admin.api.patch(`/users/${admin.id}`, { isActive: false }).expect(409);

  assert.equal(response.body.code, "LAST_ADMIN");
  await admin.api.get("/me").expect(200);
});

test("the last admin cannot lose both phone and email", async (testContext) => {
  const { admin } = await startSchool(testContext);

  const response = await admin.api.patch(`/users/${admin.id}`, { phone: null, email: null }).expect(409);

  assert.equal(response.body.code, "LAST_ADMIN");
});

test("an admin can be deactivated while another remains", async (testContext) => {
  const { admin } = await startSchool(testContext);
  await admin.api.post("/users", { role: "admin", name: "Vikram Rao", email: "vikram@example.com" });

  await admin.api.patch(`/users/${admin.id}`, { isActive: false }).expect(200);
});

test("a teacher who shares a number with a student cannot lose the email", async (testContext) => {
  const { admin, teacher, student } = await startSchool(testContext);
  await admin.api.patch(`/users/${teacher.id}`, { email: "meera@example.com", phone: student.phone }).expect(200);

  const response = await admin.api.patch(`/users/${teacher.id}`, { email: null }).expect(409);

  assert.equal(response.body.code, "STAFF_EMAIL_REQUIRED");
});
