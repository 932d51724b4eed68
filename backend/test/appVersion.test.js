import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "./support/testServer.js";

const CASES = [
  { headers: { "X-App-Version": "0.9.5" }, expectedStatus: 426 },
  { headers: { "X-App-Version": "0.10.0" }, expectedStatus: 200 },
  { headers: {}, expectedStatus: 200 },
];

for (const { headers, expectedStatus } of CASES) {
  test(`with MIN_APP_VERSION 0.10.0, headers ${JSON.stringify(headers)} get ${expectedStatus}`, async (testContext) => {
    const server = await startTestServer(testContext, { environment: { MIN_APP_VERSION: "0.10.0" } });

    const response = await server.api.get("/health").set(headers);

    assert.equal(response.status, expectedStatus);
  });
}
