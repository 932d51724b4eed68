import assert from "node:assert/strict";
import { test } from "node:test";
import { createStudentFee, startFeePayment, TERM_FEE } from "../support/fees.js";
import { startSchool } from "../support/school.js";

test("a batch fee creates one due for each student of the batch", async (testContext) => {
  const { admin, batch } = await startSchool(testContext);

  await admin.api.post(`/batches/${batch.id}/fee-dues`, TERM_FEE).expect(201);

  const { body } = await admin.api.get("/fee-dues?filter=unpaid");
  assert.deepEqual(body.items.map((feeDue) => feeDue.studentName).sort(), ["Aarav Sharma", "Diya Patel", "Kabir Khan"]);
});

test("the batch filter leaves out other batches' dues", async (testContext) => {
  const school = await startSchool(testContext);
  await createStudentFee(school);
  await createStudentFee(school, { studentId: school.otherStudent.id });

  const { body } = await school.admin.api.get(`/fee-dues?batchId=${school.otherBatch.id}`);

  assert.deepEqual(
    body.items.map((feeDue) => feeDue.studentName),
    ["Ishita Bose"],
  );
});

test("an amount with a fraction of a paisa is refused", async (testContext) => {
  const { admin, student } = await startSchool(testContext);

  const response = await admin.api.post("/fee-dues", { ...TERM_FEE, studentId: student.id, amountPaise: 10.5 });

  assert.deepEqual([response.status, response.body.details[0].path], [400, "amountPaise"]);
});

test("receipts are numbered consecutively and paged newest first", async (testContext) => {
  const school = await startSchool(testContext);
  for (const label of ["Tuition", "Bus", "Library"]) {
    await school.admin.api
      .post(`/fee-dues/${(await createStudentFee(school, { label })).id}/office-payment`)
      .expect(200);
  }

  const firstPage = (await school.student.api.get("/fee-dues?filter=paid&limit=2")).body;
  const secondPage = (await school.student.api.get(`/fee-dues?filter=paid&cursor=${firstPage.nextCursor}`)).body;

  const receipts = [...firstPage.items, ...secondPage.items].map(({ label, receipt }) => `${receipt.number} ${label}`);
  assert.deepEqual(receipts, ["3 Library", "2 Bus", "1 Tuition"]);
});

test("a void due leaves the student's list", async (testContext) => {
  const school = await startSchool(testContext);
  const feeDue = await createStudentFee(school);

  await school.admin.api.post(`/fee-dues/${feeDue.id}/void`).expect(200);

  assert.deepEqual((await school.student.api.get("/fee-dues")).body.items, []);
});

for (const action of ["void", "office-payment"]) {
  test(`${action} is refused while a payment is pending`, async (testContext) => {
    const school = await startSchool(testContext);
    const feeDue = await createStudentFee(school);
    await startFeePayment(school.parent, feeDue);

    const response = await school.admin.api.post(`/fee-dues/${feeDue.id}/${action}`);

    assert.deepEqual([response.status, response.body.code], [409, "FEE_PAYMENT_PENDING"]);
  });
}
