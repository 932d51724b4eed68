import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import path from "node:path";
import { test } from "node:test";
import { replacePushToken } from "../../src/db/queries/messaging/push.queries.js";
import { authenticateBearer } from "../../src/services/accounts/tokens.service.js";
import { startMockHttpServer } from "../support/mockHttpServer.js";
import { startMockMailServer, startQuerySmsProvider, startSessionPaymentProvider } from "../support/mockProviders.js";
import { enrolUser } from "../support/school.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";
import { startTestServer } from "../support/testServer.js";

const SCRIPT_PATH = path.join(import.meta.dirname, "../../scripts/checkProviders.js");
const email = "office@school.example";

function runCheckCommand(environment) {
  const scriptArguments = [SCRIPT_PATH, "--phone", "90000 00001", "--email", email];
  const options = { env: { SIGNING_SECRET: "s".repeat(32), ...environment } };
  return new Promise((resolve) => {
    execFile(process.execPath, scriptArguments, options, (error, output) =>
      resolve({ exitCode: error?.code ?? 0, output }),
    );
  });
}

test("the check command sends an SMS, a mail and a push, and creates an order", async (testContext) => {
  const smsProvider = await startQuerySmsProvider(testContext);
  const mailServer = await startMockMailServer(testContext);
  const pushRelay = await startMockHttpServer(testContext, (response) => response.end('{"counts":1,"logs":[]}'));
  const paymentProvider = await startSessionPaymentProvider(testContext);
  const server = await startTestServer(testContext, { usesFileDatabase: true });
  const admin = await enrolUser(server, { role: "admin", email });
  const authTokenHash = authenticateBearer(server.context, `Bearer ${admin.token}`).tokenHash;
  replacePushToken(server.database, { platform: "android", deviceToken: "device-1", userId: admin.id, authTokenHash });

  const { exitCode, output } = await runCheckCommand({
    DATA_DIRECTORY: server.config.dataDirectory,
    SMTP_URL: mailServer.url,
    MAIL_FROM: email,
    PUSH_RELAY_URL: pushRelay.url,
    ...smsProvider.environment,
    ...paymentProvider.environment,
  });

  const receivedItems = [smsProvider.messages, mailServer.messages, pushRelay.requests, paymentProvider.orders];
  assert.equal(exitCode, 0, output);
  assert.deepEqual(
    receivedItems.map((items) => items.length),
    [1, 1, 1, 1],
  );
});

test("the check command shows a provider's refusal and exits with code 1", async (testContext) => {
  const { environment } = await startQuerySmsProvider(testContext);

  const { exitCode, output } = await runCheckCommand({
    ...environment,
    SMS_GATEWAY_TOKEN: "incorrect",
    DATA_DIRECTORY: createTemporaryDirectory(testContext),
  });

  assert.match(output, /^SMS: failed: .*\n {2}response: error \| 102 \| Authentication failure\nMail: skipped/);
  assert.equal(exitCode, 1);
});
