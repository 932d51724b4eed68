import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import {
  completeFeePayment,
  createStudentFee,
  createSurplusPayment,
  fetchFeeDue,
  startFeePayment,
} from "../support/fees.js";
import { startSchool } from "../support/school.js";

async function startPendingPayment(testContext) {
  const school = await startSchool(testContext);
  const feeDue = await createStudentFee(school);
  return {
    school,
    feeDue,
    payment: await startFeePayment(school.student, feeDue),
    gateway: school.server.paymentGateway,
  };
}

async function runJobsAfter({ server }, durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJobs();
}

async function fetchSurplusPayments({ admin }) {
  return (await admin.api.get("/surplus-payments")).body.items;
}

test("a due is pending until its payment is verified", async (testContext) => {
  const { school, feeDue } = await startPendingPayment(testContext);

  assert.equal((await fetchFeeDue(school, feeDue)).status, "pending");
});

test("a verified payment marks the due paid with a receipt", async (testContext) => {
  const { school, feeDue, payment } = await startPendingPayment(testContext);

  const { gatewayPaymentId } = await completeFeePayment(school, payment);

  const { status, receipt } = await fetchFeeDue(school, feeDue);
  assert.equal(status, "paid");
  assert.deepEqual(receipt, {
    number: 1,
    paidAt: "2027-01-11T04:30:00.000Z",
    method: "online",
    gatewayPaymentId,
    schoolName: "Frontbench",
    studentName: "Aarav Sharma",
    admissionNumber: null,
    batchName: "Class 10 A",
    cancelledAt: null,
    cancellationReason: null,
  });
});

test("an amount sent by the client is ignored", async (testContext) => {
  const school = await startSchool(testContext);
  const feeDue = await createStudentFee(school, { amountPaise: 500_000 });

  const { body } = await school.student.api.post(`/fee-dues/${feeDue.id}/payments`, { amountPaise: 1 });

  assert.equal(body.amountPaise, 500_000);
});

test("a forged signature does not mark the due paid", async (testContext) => {
  const { school, feeDue, payment } = await startPendingPayment(testContext);

  await school.student.api
    .post(`/payments/${payment.id}/verify`, { gatewayPaymentId: "pay_1", signature: "0".repeat(64) })
    .expect(400);

  assert.equal((await fetchFeeDue(school, feeDue)).status, "pending");
});

test("a valid signature for another order does not mark the due paid", async (testContext) => {
  const { school, feeDue, payment, gateway } = await startPendingPayment(testContext);
  const smallPayment = await startFeePayment(school.student, await createStudentFee(school, { amountPaise: 100 }));

  await school.student.api
    .post(`/payments/${payment.id}/verify`, gateway.payOrder(smallPayment.gatewayOrderId))
    .expect(400);

  assert.equal((await fetchFeeDue(school, feeDue)).status, "pending");
});

test("a student who pays while the parent's order is being created shares one payment with the parent", async (testContext) => {
  const school = await startSchool(testContext);
  const feeDue = await createStudentFee(school);
  let studentPayment;
  const createSlowOrder = async () => {
    studentPayment = await startFeePayment(school.student, feeDue);
    return { orderId: "order_slow" };
  };
  testContext.mock.method(school.server.paymentGateway, "createOrder", createSlowOrder, { times: 1 });

  const parentPayment = await startFeePayment(school.parent, feeDue);

  assert.equal(parentPayment.id, studentPayment.id);
});

test("a repeated verification records one capture", async (testContext) => {
  const { school, payment, gateway } = await startPendingPayment(testContext);
  const verification = gateway.payOrder(payment.gatewayOrderId);

  await school.student.api.post(`/payments/${payment.id}/verify`, verification).expect(200);
  await school.parent.api.post(`/payments/${payment.id}/verify`, verification).expect(200);

  assert.deepEqual(school.server.database.getValues("SELECT status FROM payments"), ["captured"]);
});

test("a paid due cannot be paid again", async (testContext) => {
  const { school, feeDue, payment } = await startPendingPayment(testContext);
  await completeFeePayment(school, payment);

  const response = await school.parent.api.post(`/fee-dues/${feeDue.id}/payments`);

  assert.deepEqual([response.status, response.body.code], [409, "FEE_ALREADY_PAID"]);
});

test("a cancelled payment returns the due to due", async (testContext) => {
  const { school, feeDue, payment } = await startPendingPayment(testContext);

  await school.student.api.post(`/payments/${payment.id}/cancel`).expect(200);

  assert.equal((await fetchFeeDue(school, feeDue)).status, "due");
});

test("cancelling an order that the gateway has captured marks the due paid", async (testContext) => {
  const { school, feeDue, payment, gateway } = await startPendingPayment(testContext);
  gateway.payOrder(payment.gatewayOrderId);

  await school.student.api.post(`/payments/${payment.id}/cancel`).expect(200);

  assert.equal((await fetchFeeDue(school, feeDue)).status, "paid");
});

test("a payment that succeeds after the app was killed ends as paid", async (testContext) => {
  const { school, feeDue, payment, gateway } = await startPendingPayment(testContext);

  gateway.payOrder(payment.gatewayOrderId);
  await runJobsAfter(school, MINUTE_MS);

  assert.equal((await fetchFeeDue(school, feeDue)).status, "paid");
});

test("a payment that succeeds after a cancel ends as paid", async (testContext) => {
  const { school, feeDue, payment, gateway } = await startPendingPayment(testContext);
  await school.student.api.post(`/payments/${payment.id}/cancel`).expect(200);

  gateway.payOrder(payment.gatewayOrderId);
  await runJobsAfter(school, 90 * MINUTE_MS);

  assert.equal((await fetchFeeDue(school, feeDue)).status, "paid");
});

test("a due stops being pending after 30 minutes although the gateway does not answer", async (testContext) => {
  const { school, feeDue, gateway } = await startPendingPayment(testContext);
  gateway.getOrderStatus = () => Promise.reject(new Error("timeout"));

  await runJobsAfter(school, 30 * MINUTE_MS);

  assert.equal((await fetchFeeDue(school, feeDue)).status, "due");
});

test("a capture after an office payment is flagged to the admin", async (testContext) => {
  const school = await startSchool(testContext);

  const payment = await createSurplusPayment(school);

  assert.deepEqual(
    (await fetchSurplusPayments(school)).map(({ id }) => id),
    [payment.id],
  );
});

test("a second capture of one order is flagged to the admin", async (testContext) => {
  const { school, payment } = await startPendingPayment(testContext);

  await completeFeePayment(school, payment);
  await completeFeePayment(school, payment);

  assert.deepEqual(
    (await fetchSurplusPayments(school)).map(({ amountPaise }) => amountPaise),
    [500_000],
  );
});

test("a recorded refund clears the flag", async (testContext) => {
  const school = await startSchool(testContext);
  const payment = await createSurplusPayment(school);

  await school.admin.api.post(`/surplus-payments/${payment.id}/refund`).expect(200);

  assert.deepEqual(await fetchSurplusPayments(school), []);
});

test("paying with no gateway configured answers 503", async (testContext) => {
  const school = await startSchool(testContext, { paymentGateway: null });
  const feeDue = await createStudentFee(school);

  const response = await school.student.api.post(`/fee-dues/${feeDue.id}/payments`);

  assert.deepEqual([response.status, response.body.code], [503, "PAYMENTS_NOT_CONFIGURED"]);
});
