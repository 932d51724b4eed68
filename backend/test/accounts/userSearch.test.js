import assert from "node:assert/strict";
import { test } from "node:test";
import { enrolUser, startSchool } from "../support/school.js";

function getNames(users) {
  return users.map((user) => user.name);
}

for (const search of ["riya", "DAS", "98765 43210", "09876543210", "+91-98765", "RD@example", "adm/0042"]) {
  test(`the search "${search}" finds the user`, async (testContext) => {
    const { server, admin } = await startSchool(testContext);
    const contactDetails = { phone: "+919876543210", email: "rd@example.com", admissionNumber: "ADM/0042" };
    await enrolUser(server, { role: "student", name: "Riya Das", ...contactDetails });

    const response = await admin.api.get("/users").query({ search }).expect(200);

    assert.deepEqual(getNames(response.body.items), ["Riya Das"]);
  });
}

test("a search treats % as text", async (testContext) => {
  const { admin } = await startSchool(testContext);

  const response = await admin.api.get("/users").query({ search: "%" }).expect(200);

  assert.deepEqual(response.body.items, []);
});

test("pages of one role follow name order, ignoring letter case", async (testContext) => {
  const { server, admin } = await startSchool(testContext);
  await enrolUser(server, { role: "teacher", name: "neha Joshi" });

  const firstPage = (await admin.api.get("/users?role=teacher&limit=2")).body;
  const secondPage = (await admin.api.get(`/users?role=teacher&limit=2&cursor=${firstPage.nextCursor}`)).body;

  assert.deepEqual(getNames([...firstPage.items, ...secondPage.items]), ["Meera Iyer", "neha Joshi", "Rajesh Nair"]);
});

test("batchId narrows the list to the batch's students", async (testContext) => {
  const { admin, otherBatch } = await startSchool(testContext);

  const response = await admin.api.get(`/users?batchId=${otherBatch.id}`).expect(200);

  assert.deepEqual(getNames(response.body.items), ["Ishita Bose"]);
});

test("a student's record holds the parents and batches", async (testContext) => {
  const { admin, student } = await startSchool(testContext);

  const { parents, batches } = (await admin.api.get(`/users/${student.id}`).expect(200)).body;

  assert.deepEqual(getNames(parents), ["Sunita Sharma"]);
  assert.deepEqual(getNames(batches), ["Class 10 A"]);
});

test("a teacher cannot read contact details", async (testContext) => {
  const { admin, teacher, student } = await startSchool(testContext);
  await admin.api.get(`/users/${student.id}`).expect(200);

  await teacher.api.get(`/users/${student.id}`).expect(403);
  await teacher.api.get("/users").expect(403);
});
