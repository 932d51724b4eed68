// Loopback mocks of the provider formats that the example files in deploy/providers/ describe.

import { createHmac } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";
import { startMockHttpServer } from "./mockHttpServer.js";
import { createTemporaryDirectory } from "./temporaryDirectory.js";

const EXAMPLES_DIRECTORY = path.join(import.meta.dirname, "../../../deploy/providers");

/** Starts a mock that answers `getResponse({url, headers, body})`, and copies the example files with its address. */
async function startMockProvider(testContext, exampleName, getResponse) {
  const mock = await startMockHttpServer(testContext, (response, request) => {
    const { status = 200, body } = getResponse({ ...request, url: new URL(request.url, mock.url) });
    response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  const directory = createTemporaryDirectory(testContext);
  for (const fileName of fs.readdirSync(EXAMPLES_DIRECTORY)) {
    const content = fs.readFileSync(path.join(EXAMPLES_DIRECTORY, fileName), "utf8");
    fs.writeFileSync(path.join(directory, fileName), content.replaceAll("https://provider.example", mock.url));
  }
  return path.join(directory, `${exampleName}.json`);
}

/** The provider holds the text, takes its variables as JSON, and reports an error inside a 200. */
export async function startJsonSmsProvider(testContext) {
  const messages = [];
  const filePath = await startMockProvider(testContext, "sms-json", ({ headers, body }) => {
    if (headers.authkey !== "secret" || headers["content-type"] !== "application/json") {
      return { body: { type: "error", message: "Authentication failure" } };
    }
    messages.push(...JSON.parse(body).recipients);
    return { body: { type: "success", message: "request-1" } };
  });
  return { messages, environment: { SMS_PROVIDER_FILE: filePath, SMS_GATEWAY_TOKEN: "secret" } };
}

/** The provider takes the whole text in a query string, and answers one line of text, always with 200. */
export async function startQuerySmsProvider(testContext) {
  const messages = [];
  const filePath = await startMockProvider(testContext, "sms-query", ({ url: { searchParams } }) => {
    if (searchParams.get("password") !== "se&cret") {
      return { body: "error | 102 | Authentication failure" };
    }
    messages.push({ to: searchParams.get("send_to"), text: searchParams.get("msg") });
    return { body: `success | ${searchParams.get("send_to")} | request-1` };
  });
  return { messages, environment: { SMS_PROVIDER_FILE: filePath, SMS_GATEWAY_TOKEN: "se&cret" } };
}

function buildPaymentEnvironment(filePath) {
  return {
    PAYMENT_PROVIDER_FILE: filePath,
    PAYMENT_KEY_ID: "key",
    PAYMENT_KEY_SECRET: "secret",
    PUBLIC_URL: "https://school.example",
  };
}

/** One order in paise, with Basic authentication. Its checkout posts a signed form back. */
export async function startSignedPaymentProvider(testContext) {
  const items = [];
  const orders = [];
  const filePath = await startMockProvider(testContext, "payments-signed", ({ url, headers, body }) => {
    if (headers.authorization !== `Basic ${btoa("key:secret")}`) {
      return { status: 401, body: { error: { description: "Authentication failure" } } };
    }
    if (url.pathname === "/v1/orders/order_1/payments") {
      return { body: { entity: "collection", count: items.length, items } };
    }
    orders.push(JSON.parse(body));
    return { body: { id: "order_1", entity: "order", status: "created", ...orders[0] } };
  });
  const statuses = { paid: "captured", processing: "authorized", failed: "failed" };
  return {
    orders,
    environment: buildPaymentEnvironment(filePath),
    /** Returns the fields that the checkout sends to the return URL. */
    addAttempt(outcome) {
      const id = `pay_${items.length + 1}`;
      items.push({ id, entity: "payment", status: statuses[outcome] });
      const signature = createHmac("sha256", "secret").update(`order_1|${id}`).digest("hex");
      return outcome === "paid"
        ? { provider_payment_id: id, provider_signature: signature }
        : { "error[code]": "BAD_REQUEST_ERROR" };
    },
  };
}

/** One order in rupees, with keys in headers and a session id. Its checkout returns with no outcome. */
export async function startSessionPaymentProvider(testContext) {
  const attempts = [];
  const orders = [];
  const filePath = await startMockProvider(testContext, "payments-session", ({ url, headers, body }) => {
    if (headers["x-client-id"] !== "key" || headers["x-client-secret"] !== "secret") {
      return { status: 401, body: { message: "Authentication failure" } };
    }
    if (url.pathname === "/pg/orders/order_1/payments") {
      return { body: attempts };
    }
    orders.push(JSON.parse(body));
    return { body: { order_id: "order_1", order_status: "ACTIVE", payment_session_id: "session_1", ...orders[0] } };
  });
  const statuses = { paid: "SUCCESS", processing: "PENDING", failed: "FAILED" };
  return {
    orders,
    environment: buildPaymentEnvironment(filePath),
    addAttempt(outcome) {
      attempts.push({ cf_payment_id: `pay_${attempts.length + 1}`, payment_status: statuses[outcome] });
      return { order_id: "order_1" };
    },
  };
}

export async function startMockMailServer(testContext) {
  const { SMTPServer } = await import("smtp-server");
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  testContext.after(() => smtpServer.close());
  return { messages, url: `smtp://127.0.0.1:${smtpServer.server.address().port}` };
}
