// Replaces one value of each operation's valid request. FUZZ_SEED and FUZZ_RUN_COUNT widen the search.

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { OPERATIONS } from "./operations/index.js";
import { prepareCall, sendAndCompare } from "./operations/prepareCall.js";
import { startSchool } from "./support/school.js";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 8);
const LIST_QUERY = { cursor: undefined, limit: undefined, studentId: undefined };

const boundaryValueArbitrary = fc.constantFrom(
  ...[undefined, null, true, [], {}, [null], [[]], { length: 1e9 }],
  ...[0, -1, 0.001, 2 ** 31, 2 ** 53, 1e308],
  ...["", " ", "\0", "__proto__", "constructor", "../..", "%", "' OR 1=1 --", "<b>", "क".repeat(1000)],
  ...["0000-01-01", "9999-12-31", "2027-02-30", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z"],
  Buffer.from('{"sortValue":"text","id":1e308}').toString("base64url"),
);
const mutationArbitrary = fc.record({
  pathIndex: fc.nat(),
  value: fc.oneof({ weight: 3, arbitrary: boundaryValueArbitrary }, fc.jsonValue({ maxDepth: 2 })),
});

/** Returns the key path of every value inside `value`. */
function listKeyPaths(value, parentPath) {
  if (typeof value !== "object" || value === null) {
    return [];
  }
  return Object.keys(value).flatMap((key) => [[...parentPath, key], ...listKeyPaths(value[key], [...parentPath, key])]);
}

function mutateRequest(operation, request, { pathIndex, value }) {
  const query = { ...(operation.name.startsWith("GET ") && LIST_QUERY), ...request.query };
  const input = structuredClone({ parameters: request.parameters, query, body: request.body });
  const keyPaths = Object.keys(input).flatMap((part) => listKeyPaths(input[part], [part]));
  const keyPath = keyPaths[pathIndex % (keyPaths.length + 1)];
  const text = typeof value === "string" ? value : JSON.stringify(value ?? null);
  if (!keyPath) {
    const file = request.file && {
      ...request.file,
      bytes: request.file.bytes.slice(0, pathIndex % request.file.bytes.length),
    };
    return file
      ? { ...request, file }
      : { ...request, body: text, headers: { "Content-Type": "application/json", ...request.headers } };
  }
  const parent = keyPath.slice(0, -1).reduce((node, key) => node[key], input);
  parent[keyPath.at(-1)] = keyPath[0] === "parameters" ? text : value;
  return { ...request, ...input };
}

for (const [operationIndex, operation] of OPERATIONS.entries()) {
  test(`${operation.name} answers malformed input without a server error or a partial write`, async (testContext) => {
    const school = await startSchool(testContext, operation.createOverrides?.());
    const user = operation.isPublic ? undefined : school[operation.allowedUsers[0]];

    const property = fc.asyncProperty(mutationArbitrary, async (mutation) => {
      const call = await prepareCall(school, operation, user);
      const request = mutateRequest(operation, call.request, mutation);

      const { isSuccess, code, text, hasChangedData } = await sendAndCompare(school, call, request);

      const description = `${JSON.stringify({ ...request, file: undefined })} got ${text}`;
      assert.notEqual(code, "INTERNAL_ERROR", description);
      assert.ok(isSuccess || !hasChangedData || operation.recordsFailures, description);
    });

    await fc.assert(property, {
      seed: SEED * 1000 + operationIndex,
      numRuns: RUN_COUNT,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  });
}
