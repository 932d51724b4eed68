import assert from "node:assert/strict";
import { test } from "node:test";
import { createSmsGateway } from "../../src/adapters/smsGateway.js";
import { createSmtpMailer } from "../../src/adapters/smtpMailer.js";
import { readConfig } from "../../src/config/readConfig.js";
import { startMockHttpServer } from "../support/mockHttpServer.js";
import { startJsonSmsProvider, startMockMailServer, startQuerySmsProvider } from "../support/mockProviders.js";

const SCHOOL_NAME = `St. Mary's "A&B" School #1`;

function sendSms(environment, timeoutMs) {
  const { sms } = readConfig({ SIGNING_SECRET: "s".repeat(32), SCHOOL_NAME, ...environment });
  return createSmsGateway({ ...sms, timeoutMs }).sendSms({
    to: "+919000000001",
    text: "123456 is your code",
    code: "123456",
  });
}

test("the built-in SMS format posts the recipient and text with its token", async (testContext) => {
  const { url, requests } = await startMockHttpServer(testContext);

  await sendSms({ SMS_GATEWAY_URL: url, SMS_GATEWAY_TOKEN: "gateway-token" });

  assert.deepEqual(JSON.parse(requests[0].body), { to: "+919000000001", text: "123456 is your code" });
  assert.equal(requests[0].headers.authorization, "Bearer gateway-token");
});

test("the SMS adapter rejects on a status other than 2xx", async (testContext) => {
  const { url } = await startMockHttpServer(testContext, (response) => response.writeHead(500).end());

  await assert.rejects(sendSms({ SMS_GATEWAY_URL: url }), /status 500/);
});

test("the SMS adapter rejects when the gateway does not answer", async (testContext) => {
  const { url } = await startMockHttpServer(testContext, () => {});

  await assert.rejects(sendSms({ SMS_GATEWAY_URL: url }, 50), /TimeoutError/);
});

test("a JSON provider gets the number, the code and the school's name", async (testContext) => {
  const { environment, messages } = await startJsonSmsProvider(testContext);

  await sendSms(environment);

  assert.deepEqual(messages, [{ mobiles: "919000000001", code: "123456", school: SCHOOL_NAME }]);
});

test("a query-string provider gets the registered text", async (testContext) => {
  const { environment, messages } = await startQuerySmsProvider(testContext);

  await sendSms(environment);

  assert.deepEqual(messages, [
    { to: "919000000001", text: `123456 is your sign-in code. It is valid for 5 minutes. - ${SCHOOL_NAME}` },
  ]);
});

for (const [formatName, startProvider] of [
  ["JSON", startJsonSmsProvider],
  ["query-string", startQuerySmsProvider],
]) {
  test(`an error inside a 200 from a ${formatName} provider is a failure`, async (testContext) => {
    const { environment } = await startProvider(testContext);

    await assert.rejects(sendSms({ ...environment, SMS_GATEWAY_TOKEN: "incorrect" }), /does not match successPattern/);
  });
}

test("the mail adapter delivers over SMTP", async (testContext) => {
  const { url, messages } = await startMockMailServer(testContext);
  const mailer = createSmtpMailer({ url, from: "office@example.com" });

  await mailer.sendMail({ to: "meera@example.com", subject: "Reset", text: "Code 12345678" });

  assert.match(messages[0], /To: meera@example\.com[^]*Code 12345678/);
});
