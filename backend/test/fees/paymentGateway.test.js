import assert from "node:assert/strict";
import { createHmac } from "node:crypto";
import { test } from "node:test";
import { createPaymentGateway } from "../../src/adapters/paymentGateway.js";
import { createStudentFee, fetchFeeDue, startFeePayment } from "../support/fees.js";
import { startMockHttpServer } from "../support/mockHttpServer.js";
import { startSchool } from "../support/school.js";

const SETTINGS = { checkoutUrl: "https://pay.example/checkout", keyId: "key", keySecret: "secret" };

/** Starts a school whose production adapter talks to a mock provider. */
async function startSchoolWithProvider(testContext, handleRequest, settings) {
  const provider = await startMockHttpServer(testContext, handleRequest);
  const school = await startSchool(testContext);
  const gateway = createPaymentGateway(
    { ...SETTINGS, ordersUrl: `${provider.url}/orders`, ...settings },
    school.server.database,
  );
  school.server.context.paymentGateway = gateway;
  return { school, provider, gateway, feeDue: await createStudentFee(school, { amountPaise: 500_000 }) };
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

test("getCheckoutUrl names the order, the key and the return address", () => {
  assert.equal(
    createPaymentGateway(SETTINGS).getCheckoutUrl("order_1"),
    "https://pay.example/checkout?orderId=order_1&keyId=key&returnUrl=frontbench%3A%2F%2Fpayment-return",
  );
});

test("verify accepts only the HMAC-SHA256 of orderId|paymentId", async () => {
  const gateway = createPaymentGateway(SETTINGS);
  const signature = createHmac("sha256", "secret").update("order_1|pay_1").digest("hex");

  assert.equal(await gateway.verify("order_1", "pay_1", signature), true);
  assert.equal(await gateway.verify("order_2", "pay_1", signature), false);
});

const FAULTY_PROVIDERS = {
  hangs: () => {},
  "answers with HTML": answerWith("<html>Maintenance</html>"),
  "answers with another amount": answerWith('{"id":"order_1","amount":1}'),
  "answers 500": (response) => response.writeHead(500).end(),
};

for (const [fault, handleRequest] of Object.entries(FAULTY_PROVIDERS)) {
  test(`a gateway that ${fault} gives 502 and leaves the due payable`, async (testContext) => {
    const { school, feeDue } = await startSchoolWithProvider(testContext, handleRequest, { timeoutMs: 200 });

    const response = await school.student.api.post(`/fee-dues/${feeDue.id}/payments`);

    assert.deepEqual([response.status, response.body.code], [502, "PAYMENT_GATEWAY_FAILED"]);
    assert.equal((await fetchFeeDue(school, feeDue)).status, "due");
  });
}
