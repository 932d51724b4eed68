import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { fillHtml, fillRequest, fillUrl } from "../../src/adapters/templates.js";
import { readPaymentProvider, readSmsProvider } from "../../src/config/providerFiles.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const url = "https://provider.example/send";

test("a value in a URL is percent-encoded", () => {
  assert.equal(fillUrl({ url: `${url}/{{id}}?to={{id}}` }, { id: "+a/b&c" }), `${url}/%2Ba%2Fb%26c?to=%2Ba%2Fb%26c`);
});

test("a lone placeholder in JSON keeps its value's type", () => {
  const { json } = fillRequest({ url, json: { amount: "{{amount}}", note: "INR {{amount}}" } }, { amount: 99.5 });

  assert.deepEqual(json, { amount: 99.5, note: "INR 99.5" });
});

test("a placeholder inside a value is not filled", () => {
  const { json } = fillRequest({ url, json: { note: "{{label}}" } }, { label: "{{keySecret}}", keySecret: "secret" });

  assert.deepEqual(json, { note: "{{keySecret}}" });
});

test("a value is escaped as HTML outside a script, and as a string inside one", () => {
  const html = fillHtml('<script>a = "{{label}}"</script><p>{{label}}', { label: '"</script>' });

  assert.equal(html, '<script>a = "\\u0022\\u003c/script\\u003e"</script><p>&#34;&#60;/script&#62;');
});

const SMS_PROVIDER = { request: { method: "POST", url }, successPattern: "ok" };

for (const [fault, content, expectedMessage] of [
  [
    "an unknown placeholder",
    { ...SMS_PROVIDER, text: "{{otp}}" },
    /text has the placeholder \{\{otp\}\}, expected one of code/,
  ],
  ["no success test", { request: SMS_PROVIDER.request }, /successPattern/],
  ["a misspelled key", { ...SMS_PROVIDER, request: { method: "POST", url, header: {} } }, /request .*"header"/],
]) {
  test(`a provider file with ${fault} is refused`, (testContext) => {
    const filePath = path.join(createTemporaryDirectory(testContext), "sms.json");
    fs.writeFileSync(filePath, JSON.stringify(content));

    assert.throws(() => readSmsProvider(filePath), expectedMessage);
  });
}

test("a checkout page that names keySecret is refused", (testContext) => {
  const directory = createTemporaryDirectory(testContext);
  fs.cpSync(path.join(import.meta.dirname, "../../../deploy/providers"), directory, { recursive: true });
  fs.writeFileSync(path.join(directory, "payments-signed.html"), "{{keySecret}}");

  assert.throws(
    () => readPaymentProvider(path.join(directory, "payments-signed.json")),
    /placeholder \{\{keySecret\}\}/,
  );
});
