import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getUserByName,
  importLines,
  listCodes,
  listNames,
  searchUsers,
  sendRoster,
} from "../importers/support/rosterRequests.js";
import { startSchool } from "../support/school.js";

const HEADER = "Adm No,Name,Class,Section,Father,Father mobile";
const RIYA_ROW = "001,Riya Das,9,A,Arun Das,9876543210";
const SIBLING_ROW = "002,Om Das,9,B,ARUN DAS,98765 43210";

test("a preview lists the students of the rows without an error", async (testContext) => {
  const { admin } = await startSchool(testContext);

  const response = await sendRoster(admin, "/roster-imports/preview", [HEADER, RIYA_ROW, "003,,9,A,,"]).expect(200);

  assert.deepEqual(response.body.students, [
    {
      admissionNumber: "001",
      name: "Riya Das",
      phone: "+919876543210",
      email: null,
      batchName: "9 A",
      parents: [{ name: "Arun Das", phone: "+919876543210" }],
    },
  ]);
});

test("a preview stores nothing", async (testContext) => {
  const { admin } = await startSchool(testContext);

  await sendRoster(admin, "/roster-imports/preview", [HEADER, RIYA_ROW]).expect(200);

  assert.deepEqual(await searchUsers(admin, "Das"), []);
});

test("an imported parent signs in and sees both siblings", async (testContext) => {
  const { server, admin } = await startSchool(testContext);
  await importLines(admin, HEADER, RIYA_ROW, SIBLING_ROW);
  const { id: userId, phone } = await getUserByName(admin, "Arun Das");
  await server.api.post("/auth/otp/request", { phone }).expect(204);
  const code = server.smsGateway.getLatestCode();

  const response = await server.api.post("/auth/otp/verify", { phone, code, userId }).expect(200);

  assert.deepEqual(listNames(response.body.user.children), ["Om Das", "Riya Das"]);
});

for (const [description, lines] of Object.entries({
  "admission numbers": [HEADER, RIYA_ROW, SIBLING_ROW],
  "names and phones": [
    "Name,Batch,Mother,Mobile",
    "Riya Das,9 A,Mala Das,9876543210",
    "Om Das,9 A,Mala Das,9876543210",
  ],
  "names alone": ["Name,Batch", "Riya Das,9 A", "Riya Das,9 B"],
})) {
  test(`importing a file with ${description} again changes no row`, async (testContext) => {
    const { server, admin } = await startSchool(testContext);
    const countChanges = () => server.database.getValue("SELECT total_changes()");
    assert.equal((await importLines(admin, ...lines)).newStudentCount, 2);
    const changeCount = countChanges();

    await importLines(admin, ...lines);

    assert.equal(countChanges(), changeCount);
  });
}

test("a family whose names the office corrected is not enrolled again", async (testContext) => {
  const { admin } = await startSchool(testContext);
  await importLines(admin, HEADER, RIYA_ROW);
  for (const { id, name } of await searchUsers(admin, "Das")) {
    await admin.api.patch(`/users/${id}`, { name: `${name}gupta` }).expect(200);
  }

  const report = await importLines(admin, HEADER, RIYA_ROW);

  assert.deepEqual(report.errors, []);
  assert.deepEqual(listNames(await searchUsers(admin, "Das")), ["Arun Dasgupta", "Riya Dasgupta"]);
});

test("a second import fills a missing phone and adds the parent", async (testContext) => {
  const { admin } = await startSchool(testContext);
  await importLines(admin, HEADER, "001,Riya Das,9,A,Arun Das,");

  await importLines(admin, HEADER, RIYA_ROW);

  const student = await getUserByName(admin, "Riya Das");
  assert.deepEqual([student.phone, listNames(student.parents)], ["+919876543210", ["Arun Das"]]);
});

test("a second import keeps a stored phone and warns that it differs", async (testContext) => {
  const { admin } = await startSchool(testContext);
  await importLines(admin, HEADER, RIYA_ROW);

  const report = await importLines(admin, HEADER, "001,Riya Das,9,A,Arun Das,9876500000");

  assert.deepEqual(listCodes(report.warnings), [[2, "PHONE_KEPT"]]);
  assert.equal((await getUserByName(admin, "Arun Das")).phone, "+919876543210");
});

for (const [description, row, expectedCode] of [
  [
    "the admission number of another family's student",
    "001,Om Rao,9,A,Vijay Rao,9876500000",
    "ADMISSION_NUMBER_IN_USE",
  ],
  ["the number of a parent with another name", "003,Om Rao,9,A,Vijay Rao,9876543210", "PHONE_IN_USE"],
]) {
  test(`a row with ${description} is an error and enrols nobody`, async (testContext) => {
    const { admin } = await startSchool(testContext);
    await importLines(admin, HEADER, RIYA_ROW);

    const report = await importLines(admin, HEADER, row);

    assert.deepEqual(listCodes(report.errors), [[2, expectedCode]]);
    assert.deepEqual(await searchUsers(admin, "Rao"), []);
  });
}

test("a repeated student is an error on the later row", async (testContext) => {
  const { admin } = await startSchool(testContext);

  const report = await importLines(admin, HEADER, RIYA_ROW, RIYA_ROW);

  assert.deepEqual(listCodes(report.errors), [[3, "DUPLICATE_STUDENT"]]);
});

test("a student cannot take the number of a teacher who has no email", async (testContext) => {
  const { admin, teacher } = await startSchool(testContext);

  const report = await importLines(admin, "Name,Batch,Mobile", `Riya Iyer,9 A,${teacher.phone}`);

  assert.deepEqual(listCodes(report.errors), [[2, "STAFF_EMAIL_REQUIRED"]]);
});

test("a sibling with the same email is imported without it", async (testContext) => {
  const { admin } = await startSchool(testContext);

  const report = await importLines(
    admin,
    `${HEADER},Email`,
    `${RIYA_ROW},das@example.com`,
    `${SIBLING_ROW},das@example.com`,
  );

  assert.deepEqual(listCodes(report.warnings), [[3, "EMAIL_SKIPPED"]]);
  assert.equal((await getUserByName(admin, "Om Das")).email, null);
});

test('class "10th" and section "a" match the stored batch "Class 10 A"', async (testContext) => {
  const { admin } = await startSchool(testContext);

  await importLines(admin, "Name,Class,Section", "Riya Das,10th,a");

  assert.deepEqual(listNames((await getUserByName(admin, "Riya Das")).batches), ["Class 10 A"]);
});

test("the new sections of a class share one new course", async (testContext) => {
  const { admin } = await startSchool(testContext);

  await importLines(admin, HEADER, RIYA_ROW, SIBLING_ROW);

  const titles = (await admin.api.get("/courses")).body.items.map((course) => course.title);
  assert.deepEqual(titles, ["Class 10", "Class 8", "Class 9"]);
});

test("a row without a batch joins the batch that the admin picks", async (testContext) => {
  const { admin, otherBatch } = await startSchool(testContext);

  await sendRoster(admin, `/roster-imports?batchId=${otherBatch.id}`, ["Name", "Riya Das"]).expect(201);

  assert.deepEqual(listNames((await getUserByName(admin, "Riya Das")).batches), ["Class 8 B"]);
});

test("an import that lacks a required batchId stores none of its rows", async (testContext) => {
  const { admin } = await startSchool(testContext);

  await sendRoster(admin, "/roster-imports", ["Name,Batch", "Riya Das,9 A", "Om Das,"]).expect(400);

  assert.deepEqual(await searchUsers(admin, "Das"), []);
});

test("the value of an unknown column is not stored", async (testContext) => {
  const { server, admin } = await startSchool(testContext);

  await importLines(admin, `${HEADER},Aadhaar`, `${RIYA_ROW},4321 8765 2109`);

  const databaseBytes = server.database.connection.serialize();
  assert.deepEqual([databaseBytes.includes("Riya Das"), databaseBytes.includes("4321 8765 2109")], [true, false]);
});

test("a student who edited their own name gets no second account", async (testContext) => {
  const { admin, student } = await startSchool(testContext);
  await student.api.patch("/me", { name: "Cool Aarav" }).expect(200);

  const report = await importLines(admin, "Name,Batch,Student mobile", `Aarav Sharma,10 A,${student.phone}`);

  assert.deepEqual([report.students.length, report.newStudentCount], [1, 0]);
});

test("a UDISE+ list matches the students that the school's own list enrolled", async (testContext) => {
  const { admin } = await startSchool(testContext);
  await importLines(admin, HEADER, RIYA_ROW);

  const report = await importLines(admin, "Class,Section,Name,Student PEN", "IX,A,RIYA DAS,20000000001");

  assert.deepEqual([report.students.length, report.newStudentCount], [1, 0]);
});

test("Mr. and Mrs. Dev Rao are two parents, whom siblings share", async (testContext) => {
  const { admin } = await startSchool(testContext);
  const rows = ["Om Rao", "Ira Rao"].map((name) => `${name},9,Mr. Dev Rao,Mrs. Dev Rao,9876543210`);

  const report = await importLines(admin, "Name,Class,Father,Mother,Mobile", ...rows);

  assert.deepEqual([report.newStudentCount, report.newParentCount], [2, 2]);
});

test("a preview warns when an enrolled student would get a parent who is not linked now", async (testContext) => {
  const { admin, student } = await startSchool(testContext);
  const lines = [
    "Name,Batch,Student mobile,Father,Father mobile",
    `Aarav Sharma,10 A,${student.phone},Dev Sharma,9876543210`,
  ];

  const { body } = await sendRoster(admin, "/roster-imports/preview", lines);

  assert.deepEqual(listCodes(body.warnings), [[2, "PARENT_ADDED"]]);
});

test("an import whose response was lost resolves to its totals, which name nobody", async (testContext) => {
  const { admin } = await startSchool(testContext);
  await sendRoster(admin, "/roster-imports", [HEADER, RIYA_ROW]).set("Idempotency-Key", "roster-key-1").expect(201);

  const { body } = await admin.api.post("/idempotency-keys/roster-key-1/resolve");

  assert.deepEqual(body.result, {
    newStudentCount: 1,
    updatedStudentCount: 0,
    newParentCount: 1,
    newBatchNames: ["Class 9 A"],
  });
});

test("an idempotency key is refused for another file", async (testContext) => {
  const { admin } = await startSchool(testContext);
  await sendRoster(admin, "/roster-imports", [HEADER, RIYA_ROW]).set("Idempotency-Key", "roster-key-1").expect(201);

  const { body } = await sendRoster(admin, "/roster-imports", [HEADER, SIBLING_ROW]).set(
    "Idempotency-Key",
    "roster-key-1",
  );

  assert.equal(body.code, "IDEMPOTENCY_KEY_REUSED");
});

test("classmates of one name with different fathers are two students, also in a second import", async (testContext) => {
  const { admin } = await startSchool(testContext);
  const lines = ["Name,Class,Father", "Asha Kumari,6 A,Dev Rao", "Asha Kumari,6 A,Raj Pal"];
  await importLines(admin, ...lines);

  const { errors } = await importLines(admin, ...lines);

  assert.deepEqual([errors, (await searchUsers(admin, "Asha Kumari")).length], [[], 2]);
});
