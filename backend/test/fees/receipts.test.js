import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { DAY_MS } from "@frontbench/shared/time.js";
import SqliteConnection from "better-sqlite3";
import { initializeDatabase } from "../../src/db/openDatabase.js";
import { createOfficeReceipt, createStudentFee, deleteStudent, fetchFeeDue } from "../support/fees.js";
import { startSchool } from "../support/school.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

test("a receipt does not change with the student's name, admission number or batch, or the school's name", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, admin, student, batch, otherBatch } = school;
  const feeDue = await createOfficeReceipt(school);
  server.clock.advanceTime(DAY_MS);

  await admin.api.patch(`/users/${student.id}`, { name: "Aarav Verma", admissionNumber: "B-2" }).expect(200);
  await admin.api.post(`/students/${student.id}/move`, { fromBatchId: batch.id, toBatchId: otherBatch.id }).expect(204);
  server.config.schoolName = "Another School";

  assert.deepEqual(await fetchFeeDue(school, feeDue), feeDue);
});

test("a deletion removes only the name from a receipt", async (testContext) => {
  const school = await startSchool(testContext);
  const feeDue = await createOfficeReceipt(school);

  await deleteStudent(school);

  assert.deepEqual((await fetchFeeDue(school, feeDue)).receipt, { ...feeDue.receipt, studentName: "Deleted user" });
});

test("a parent keeps a deleted child's receipts, and not the unpaid dues", async (testContext) => {
  const school = await startSchool(testContext);
  const paidDue = await createOfficeReceipt(school);
  await createStudentFee(school);

  await deleteStudent(school);

  const { items } = (await school.parent.api.get("/retained-fee-dues")).body;
  assert.deepEqual(
    items.map(({ id }) => id),
    [paidDue.id],
  );
});

test("another parent cannot open a deleted child's receipt", async (testContext) => {
  const school = await startSchool(testContext);
  const feeDue = await createOfficeReceipt(school);
  await deleteStudent(school);
  await school.parent.api.get(`/fee-dues/${feeDue.id}`).expect(200);

  assert.equal((await school.otherParent.api.get(`/fee-dues/${feeDue.id}`)).status, 404);
});

function openReleasedDatabase(testContext) {
  const filePath = path.join(createTemporaryDirectory(testContext), "released.sqlite");
  fs.writeFileSync(
    filePath,
    gunzipSync(fs.readFileSync(path.join(import.meta.dirname, "../fixtures/schema-13.sqlite.gz"))),
  );
  return new SqliteConnection(filePath);
}

test("the migration gives each paid due a receipt with its number and its student's name", (testContext) => {
  const connection = openReleasedDatabase(testContext);
  const expectedReceipts = connection
    .prepare(
      "SELECT receipt_number AS number, name FROM fee_dues JOIN users ON users.id = student_id WHERE status = 'paid' ORDER BY 1",
    )
    .all();

  const database = initializeDatabase(connection, console);

  assert.notEqual(expectedReceipts.length, 0);
  assert.deepEqual(database.getRows("SELECT number, student_name AS name FROM receipts ORDER BY 1"), expectedReceipts);
});

test("the migration groups equal dues that were stored together into batch fees", (testContext) => {
  const connection = openReleasedDatabase(testContext);
  connection.exec(`
    INSERT INTO fee_dues (id, student_id, label, amount_paise, due_date, created_at)
    SELECT 'due-' || key, (SELECT min(id) FROM users), 'Picnic', 100, '2027-01-31', value
    FROM json_each('[1000, 1001, 9000, 9002, 20000]')`);

  const database = initializeDatabase(connection, console);

  const batchFeeIds = database.getValues("SELECT batch_fee_id FROM fee_dues WHERE label = 'Picnic' ORDER BY id");
  assert.deepEqual(batchFeeIds, ["due-0", "due-0", "due-2", "due-2", null]);
});
