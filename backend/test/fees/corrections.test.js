import assert from "node:assert/strict";
import { test } from "node:test";
import {
  completeFeePayment,
  createOfficeReceipt,
  createStudentFee,
  fetchFeeDue,
  startFeePayment,
  TERM_FEE,
} from "../support/fees.js";
import { startSchool } from "../support/school.js";

function reversePayment({ admin }, feeDue, reason = "Wrong student") {
  return admin.api.post(`/fee-dues/${feeDue.id}/office-payment/reverse`, { reason });
}

function postBatchFee({ admin, batch }, fields) {
  return admin.api.post(`/batches/${batch.id}/fee-dues`, { ...TERM_FEE, ...fields });
}

async function listFeeDues(user, query = "") {
  return (await user.api.get(`/fee-dues?${query}`).expect(200)).body.items;
}

async function fetchLatestNotificationType(user) {
  return (await user.api.get("/notifications")).body.items[0].type;
}

test("a reversed payment is due again, and its receipt stays with the reason", async (testContext) => {
  const school = await startSchool(testContext);
  const feeDue = await createOfficeReceipt(school);

  const { body } = await reversePayment(school, feeDue, "Wrong student").expect(200);

  assert.deepEqual([body.status, body.receipt], ["due", null]);
  assert.deepEqual(body.cancelledReceipts, [
    { ...feeDue.receipt, cancelledAt: "2027-01-11T04:30:00.000Z", cancellationReason: "Wrong student" },
  ]);
});

test("the number of a cancelled receipt is not reused", async (testContext) => {
  const school = await startSchool(testContext);
  const feeDue = await createOfficeReceipt(school);
  await reversePayment(school, feeDue).expect(200);

  await completeFeePayment(school, await startFeePayment(school.student, feeDue));

  assert.equal((await fetchFeeDue(school, feeDue)).receipt.number, 2);
});

test("an online payment cannot be reversed", async (testContext) => {
  const school = await startSchool(testContext);
  const feeDue = await createStudentFee(school);
  await completeFeePayment(school, await startFeePayment(school.student, feeDue));

  assert.equal((await reversePayment(school, feeDue).expect(409)).body.code, "FEE_NOT_PAID_AT_OFFICE");
});

test("the parent is told of a reversal", async (testContext) => {
  const school = await startSchool(testContext);

  await reversePayment(school, await createOfficeReceipt(school)).expect(200);

  assert.equal(await fetchLatestNotificationType(school.parent), "fee_payment_reversed");
});

test("a cancelled receipt is listed after its due was voided", async (testContext) => {
  const school = await startSchool(testContext);
  const feeDue = await createOfficeReceipt(school);
  await reversePayment(school, feeDue).expect(200);

  await school.admin.api.post(`/fee-dues/${feeDue.id}/void`).expect(200);

  assert.equal((await listFeeDues(school.admin, "filter=reversed"))[0].cancelledReceipts[0].number, 1);
});

for (const [description, fields, expectedStatus] of [
  [
    "the same fee in another letter case, a day later",
    { label: "TERM 3 TUITION", dueAt: "2027-02-01", rejectsDuplicate: true },
    409,
  ],
  ["the same fee a month later", { dueAt: "2027-02-28", rejectsDuplicate: true }, 201],
  ["the same fee without rejectsDuplicate", {}, 201],
]) {
  test(`${description} gets ${expectedStatus}`, async (testContext) => {
    const school = await startSchool(testContext);
    await postBatchFee(school, { label: "Term 3 tuition", dueAt: "2027-01-31" }).expect(201);

    assert.equal((await postBatchFee(school, fields)).status, expectedStatus);
  });
}

test("voiding a batch fee that was added twice leaves the other copy", async (testContext) => {
  const school = await startSchool(testContext);
  await postBatchFee(school).expect(201);
  const { batchFeeId } = (await postBatchFee(school)).body;

  await school.admin.api.post(`/batch-fees/${batchFeeId}/void`).expect(200);

  assert.equal((await listFeeDues(school.admin, "filter=unpaid")).length, 3);
});

test("voiding a batch fee leaves paid and pending dues", async (testContext) => {
  const school = await startSchool(testContext);
  const [payingStudent, paidStudent] = school.students;
  const { batchFeeId } = (await postBatchFee(school)).body;
  await startFeePayment(payingStudent, (await listFeeDues(payingStudent))[0]);
  await school.admin.api.post(`/fee-dues/${(await listFeeDues(paidStudent))[0].id}/office-payment`);

  const { body } = await school.admin.api.post(`/batch-fees/${batchFeeId}/void`);

  assert.deepEqual(body, { voidedCount: 1, pendingCount: 1, paidCount: 1 });
  assert.deepEqual((await listFeeDues(school.admin)).map(({ status }) => status).sort(), ["paid", "pending"]);
});

test("the parent is told of a void", async (testContext) => {
  const school = await startSchool(testContext);

  await school.admin.api.post(`/fee-dues/${(await createStudentFee(school)).id}/void`).expect(200);

  assert.equal(await fetchLatestNotificationType(school.parent), "fee_voided");
});

test("a batch fee leaves out a deactivated student", async (testContext) => {
  const school = await startSchool(testContext);

  await school.admin.api.patch(`/users/${school.student.id}`, { isActive: false }).expect(200);

  assert.equal((await postBatchFee(school)).body.createdCount, 2);
});

test("a fee for one deactivated student gets 409", async (testContext) => {
  const { admin, student } = await startSchool(testContext);

  await admin.api.patch(`/users/${student.id}`, { isActive: false }).expect(200);

  assert.equal((await admin.api.post("/fee-dues", { ...TERM_FEE, studentId: student.id })).status, 409);
});
