import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { createSmsGateway } from "../../src/adapters/smsGateway.js";
import { createSmtpMailer } from "../../src/adapters/smtpMailer.js";
import { startMockHttpServer } from "../support/mockHttpServer.js";

const sms = { to: "+919000000001", text: "123456 is your code" };

test("the SMS adapter posts the recipient and text with its token", async (testContext) => {
  const { url, requests } = await startMockHttpServer(testContext);

  await createSmsGateway({ url, token: "gateway-token" }).sendSms(sms);

  assert.deepEqual(JSON.parse(requests[0].body), sms);
  assert.equal(requests[0].headers.authorization, "Bearer gateway-token");
});

test("the SMS adapter rejects on a status other than 2xx", async (testContext) => {
  const { url } = await startMockHttpServer(testContext, (response) => response.writeHead(500).end());

  await assert.rejects(createSmsGateway({ url }).sendSms(sms), /status 500/);
});

test("the SMS adapter rejects when the gateway does not answer", async (testContext) => {
  const { url } = await startMockHttpServer(testContext, () => {});

  await assert.rejects(createSmsGateway({ url, timeoutMs: 50 }).sendSms(sms), /TimeoutError/);
});

test("the mail adapter delivers over SMTP", async (testContext) => {
  let receivedMessage;
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      receivedMessage = await text(stream);
      callback();
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  testContext.after(() => smtpServer.close());
  const mailer = createSmtpMailer({
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    from: "office@example.com",
  });

  await mailer.sendMail({ to: "meera@example.com", subject: "Reset", text: "Code 12345678" });

  assert.match(receivedMessage, /To: meera@example\.com[^]*Code 12345678/);
});
