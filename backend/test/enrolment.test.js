import assert from "node:assert/strict";
import { test } from "node:test";
import { startSchool } from "./support/school.js";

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
