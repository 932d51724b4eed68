import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { createStudentFee, fetchFeeDue, startFeePayment } from "../support/fees.js";
import { startSessionPaymentProvider, startSignedPaymentProvider } from "../support/mockProviders.js";
import { startSchoolWithPaymentAdapter } from "../support/paymentAdapter.js";

async function startCheckout(testContext, startProvider) {
  const provider = await startProvider(testContext);
  const school = await startSchoolWithPaymentAdapter(testContext, provider.environment);
  const feeDue = await createStudentFee(school, { amountPaise: 125_010 });
  const payment = await startFeePayment(school.parent, feeDue);
  return { school, provider, feeDue, payment, pagePath: payment.checkoutUrl.replace("https://school.example", "") };
}

/** Returns the query of the app's URL in a return page. */
function readReturnQuery({ text }) {
  const url = /href="(.+?)"/.exec(text)[1].replaceAll("&#38;", "&");
  return Object.fromEntries(new URL(url).searchParams);
}

async function settlePayment({ school, payment }) {
  return (await school.parent.api.post(`/payments/${payment.id}/settle`).expect(200)).body;
}

test("the checkout page has the order and the return URL, and may load the provider's script", async (testContext) => {
  const { school, pagePath } = await startCheckout(testContext, startSignedPaymentProvider);

  const response = await school.server.api.get(pagePath).expect(200);

  assert.match(response.text, /order_id: "order_1"[^]*callback_url: "https:\/\/school.example\/checkout\/return"/);
  assert.equal(response.headers["content-security-policy"], undefined);
});

test("the checkout page needs its signature", async (testContext) => {
  const { school, payment } = await startCheckout(testContext, startSignedPaymentProvider);

  assert.equal((await school.server.api.get(`/checkout/${payment.id}`)).status, 403);
});

test("a signed POST return gives the app a payment that verifies", async (testContext) => {
  const { school, provider, payment } = await startCheckout(testContext, startSignedPaymentProvider);
  const form = new URLSearchParams(provider.addAttempt("paid")).toString();
  const { paymentId, signature } = readReturnQuery(await school.server.api.post("/checkout/return", form));

  const { body } = await school.parent.api.post(`/payments/${payment.id}/verify`, {
    gatewayPaymentId: paymentId,
    signature,
  });

  assert.equal(body.status, "captured");
});

test("a session provider gets the amount in rupees", async (testContext) => {
  const { provider } = await startCheckout(testContext, startSessionPaymentProvider);

  assert.equal(provider.orders[0].order_amount, 1250.1);
});

test("the checkout page has the provider's session id", async (testContext) => {
  const { school, pagePath } = await startCheckout(testContext, startSessionPaymentProvider);

  assert.match((await school.server.api.get(pagePath)).text, /paymentSessionId: "session_1"/);
});

test("an unsigned return that claims to be paid has an unknown outcome", async (testContext) => {
  const { school } = await startCheckout(testContext, startSessionPaymentProvider);

  assert.deepEqual(readReturnQuery(await school.server.api.get("/checkout/return?status=paid")), { status: "unknown" });
});

for (const [formatName, startProvider] of [
  ["signed", startSignedPaymentProvider],
  ["session", startSessionPaymentProvider],
]) {
  for (const [outcome, expectedStatus] of [
    ["paid", "captured"],
    ["processing", "created"],
    ["failed", "failed"],
  ]) {
    test(`a ${outcome} attempt at a ${formatName} provider settles as ${expectedStatus}`, async (testContext) => {
      const checkout = await startCheckout(testContext, startProvider);

      checkout.provider.addAttempt(outcome);

      assert.equal((await settlePayment(checkout)).status, expectedStatus);
    });
  }

  test(`reconciliation with a ${formatName} provider finds the paid attempt after a failed one`, async (testContext) => {
    const { school, provider, feeDue } = await startCheckout(testContext, startProvider);
    ["failed", "paid"].forEach(provider.addAttempt);

    school.server.clock.advanceTime(MINUTE_MS);
    await school.server.runJobs();

    assert.equal((await fetchFeeDue(school, feeDue)).receipt.gatewayPaymentId, "pay_2");
  });
}
