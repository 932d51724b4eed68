import assert from "node:assert/strict";
import { test } from "node:test";
import { uploadImage } from "../support/files.js";
import { enrolUser, startSchool } from "../support/school.js";
import { startTestServer } from "../support/testServer.js";

const email = "meera@example.com";

async function startServerWithTeacher(testContext, { password }) {
  const server = await startTestServer(testContext);
  return { server, teacher: await enrolUser(server, { role: "teacher", email, password }) };
}

test("a user changes their name, and cannot change their role or phone", async (testContext) => {
  const { student } = await startSchool(testContext);

  const response = await student.api.patch("/me", { name: "Aarav S", role: "admin", phone: "9876543210" }).expect(200);

  const { name, role, phone } = response.body;
  assert.deepEqual({ name, role, phone }, { name: "Aarav S", role: "student", phone: student.phone });
});

test("a user's photo can be downloaded from photoUrl", async (testContext) => {
  const { server, student } = await startSchool(testContext);

  const response = await student.api.patch("/me", { photoUrl: await uploadImage(student) }).expect(200);

  await server.api.get(response.body.photoUrl).expect(200).expect("Content-Type", "image/jpeg");
});

test("a null photoUrl removes the photo", async (testContext) => {
  const { student } = await startSchool(testContext);
  await student.api.patch("/me", { photoUrl: await uploadImage(student) }).expect(200);

  const response = await student.api.patch("/me", { photoUrl: null }).expect(200);

  assert.equal(response.body.photoUrl, null);
});

test("another user's upload cannot become the photo", async (testContext) => {
  const { student, otherStudent } = await startSchool(testContext);

  const response = await student.api.patch("/me", { photoUrl: await uploadImage(otherStudent) }).expect(400);

  assert.equal(response.body.code, "UPLOAD_NOT_FOUND");
});

test("a password change replaces the old password", async (testContext) => {
  const { server, teacher } = await startServerWithTeacher(testContext, { password: "old-password" });

  await teacher.api.put("/me/password", { currentPassword: "old-password", newPassword: "new-password" }).expect(200);

  await server.api.post("/auth/login", { email, password: "old-password" }).expect(401);
  await server.api.post("/auth/login", { email, password: "new-password" }).expect(200);
});

test("a password change signs out every device but the caller's", async (testContext) => {
  const { server, teacher } = await startServerWithTeacher(testContext, { password: "old-password" });
  const { token } = (await server.api.post("/auth/login", { email, password: "old-password" }).expect(200)).body;

  await teacher.api.put("/me/password", { currentPassword: "old-password", newPassword: "new-password" }).expect(200);

  await server.createApiClient(token).get("/me").expect(401);
  await teacher.api.get("/me").expect(200);
});

test("a password change requires the current password", async (testContext) => {
  const { teacher } = await startServerWithTeacher(testContext, { password: "old-password" });

  const response = await teacher.api.put("/me/password", { newPassword: "new-password" }).expect(400);

  assert.equal(response.body.code, "CURRENT_PASSWORD_INCORRECT");
});

test("a first password needs no current password", async (testContext) => {
  const { server, teacher } = await startServerWithTeacher(testContext, { password: null });

  await teacher.api.put("/me/password", { newPassword: "new-password" }).expect(200);

  await server.api.post("/auth/login", { email, password: "new-password" }).expect(200);
});

test("a user's own name is shown to the admin beside the enrolled one", async (testContext) => {
  const { admin, student } = await startSchool(testContext);

  await student.api.patch("/me", { name: "Rocky" }).expect(200);

  const { name, preferredName } = (await admin.api.get(`/users/${student.id}`)).body;
  assert.deepEqual([name, preferredName], ["Aarav Sharma", "Rocky"]);
});

for (const search of ["aarav", "rocky"]) {
  test(`a search for "${search}" finds Aarav after he names himself Rocky`, async (testContext) => {
    const { admin, student } = await startSchool(testContext);

    await student.api.patch("/me", { name: "Rocky" }).expect(200);

    assert.equal((await admin.api.get("/users").query({ search })).body.items[0].id, student.id);
  });
}

test("typing the enrolled name again removes the user's own", async (testContext) => {
  const { student } = await startSchool(testContext);
  await student.api.patch("/me", { name: "Rocky" }).expect(200);

  const { body } = await student.api.patch("/me", { name: "Aarav Sharma" }).expect(200);

  assert.equal(body.preferredName, null);
});
