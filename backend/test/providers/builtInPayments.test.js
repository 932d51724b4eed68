import assert from "node:assert/strict";
import { createHmac } from "node:crypto";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { createStudentFee, fetchFeeDue, startFeePayment } from "../support/fees.js";
import { startMockHttpServer } from "../support/mockHttpServer.js";
import { startSchoolWithPaymentAdapter } from "../support/paymentAdapter.js";

async function startSchoolWithProvider(testContext, handleRequest, timeoutMs) {
  const provider = await startMockHttpServer(testContext, handleRequest);
  const environment = {
    PAYMENT_ORDERS_URL: `${provider.url}/orders`,
    PAYMENT_CHECKOUT_URL: "https://pay.example/checkout",
    PAYMENT_KEY_ID: "key",
    PAYMENT_KEY_SECRET: "secret",
  };
  const school = await startSchoolWithPaymentAdapter(testContext, environment, timeoutMs);
  const feeDue = await createStudentFee(school, { amountPaise: 500_000 });
  return { school, provider, feeDue, gateway: school.server.context.paymentGateway };
}

const answerWith = (text) => (response) => response.end(text);

test("createOrder posts the due's amount with basic authentication", async (testContext) => {
  const { school, provider, feeDue } = await startSchoolWithProvider(
    testContext,
    answerWith('{"id":"order_1","amount":500000}'),
  );

  await startFeePayment(school.student, feeDue);

  const [request] = provider.requests;
  assert.equal(request.headers.authorization, "Basic a2V5OnNlY3JldA==");
  assert.deepEqual(JSON.parse(request.body), { amount: 500_000, currency: "INR", receipt: feeDue.id });
});

test("getOrderStatus reads the order's status and payment id", async (testContext) => {
  const { gateway, provider } = await startSchoolWithProvider(
    testContext,
    answerWith('{"status":"paid","paymentId":"pay_1"}'),
  );

  assert.deepEqual(await gateway.getOrderStatus("order_1"), { status: "paid", paymentId: "pay_1" });
  assert.equal(provider.requests[0].url, "/orders/order_1");
});

test("getCheckoutUrl names the order, the key and the return address", async (testContext) => {
  const { gateway } = await startSchoolWithProvider(testContext);

  assert.equal(
    gateway.getCheckoutUrl({ orderId: "order_1" }),
    "https://pay.example/checkout?orderId=order_1&keyId=key&returnUrl=frontbench%3A%2F%2Fpayment-return",
  );
});

test("verify accepts only the HMAC-SHA256 of orderId|paymentId", async (testContext) => {
  const { gateway } = await startSchoolWithProvider(testContext);
  const signature = createHmac("sha256", "secret").update("order_1|pay_1").digest("hex");

  assert.equal(await gateway.verify("order_1", "pay_1", signature), true);
  assert.equal(await gateway.verify("order_2", "pay_1", signature), false);
});

test("an attempted order stays pending and is no gateway failure", async (testContext) => {
  const response = answerWith('{"id":"order_1","amount":500000,"status":"attempted"}');
  const { school, feeDue } = await startSchoolWithProvider(testContext, response);
  await startFeePayment(school.student, feeDue);

  school.server.clock.advanceTime(MINUTE_MS);
  await school.server.runJobs();

  assert.equal((await fetchFeeDue(school, feeDue)).status, "pending");
  assert.equal(school.server.context.gatewayHealth.isFailing("payments"), false);
});

const FAULTY_PROVIDERS = {
  hangs: () => {},
  "answers with HTML": answerWith("<html>Maintenance</html>"),
  "answers with another amount": answerWith('{"id":"order_1","amount":1}'),
  "answers 500": (response) => response.writeHead(500).end(),
};

for (const [fault, handleRequest] of Object.entries(FAULTY_PROVIDERS)) {
  test(`a gateway that ${fault} gives 502 and leaves the due payable`, async (testContext) => {
    const { school, feeDue } = await startSchoolWithProvider(testContext, handleRequest, 200);

    const response = await school.student.api.post(`/fee-dues/${feeDue.id}/payments`);

    assert.deepEqual([response.status, response.body.code], [502, "PAYMENT_GATEWAY_FAILED"]);
    assert.equal((await fetchFeeDue(school, feeDue)).status, "due");
  });
}
