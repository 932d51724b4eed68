// A full disk refuses every write, and must not fail a read.

import assert from "node:assert/strict";
import { test } from "node:test";
import { OPERATIONS } from "./operations/index.js";
import { prepareCall } from "./operations/prepareCall.js";
import { startSchool } from "./support/school.js";

// GET /me tries to renew the token; resourceFaults.test.js covers its failure with SQLITE_FULL.
const READ_OPERATIONS = OPERATIONS.filter(({ name }) => name.startsWith("GET ") && name !== "GET /me");

for (const operation of READ_OPERATIONS) {
  test(`${operation.name} succeeds while the database refuses writes`, async (testContext) => {
    const school = await startSchool(testContext, operation.createOverrides?.());
    const { request, sendRequest } = await prepareCall(school, operation, school[operation.allowedUsers?.[0]]);
    await school.server.runJobs();
    school.server.database.connection.pragma("query_only = ON");

    const { isSuccess, text } = await sendRequest(request);

    school.server.database.connection.pragma("query_only = OFF");
    assert.ok(isSuccess, text);
  });
}
