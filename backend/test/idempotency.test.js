import assert from "node:assert/strict";
import { test } from "node:test";
import { OPERATIONS } from "./operations/index.js";
import { prepareCall } from "./operations/prepareCall.js";
import { startSchool } from "./support/school.js";

function postSession({ teacher, batch }, title) {
  const session = { batchId: batch.id, title, startAt: "2027-01-12T04:30:00.000Z", durationMin: 45 };
  return teacher.api.post("/sessions", session).set("Idempotency-Key", "key-1");
}

test("a repeated Idempotency-Key returns the first result after a restart", async (testContext) => {
  const school = await startSchool(testContext);
  const firstResponse = await postSession(school, "Optics").expect(201);
  await school.server.restartServer();

  const secondResponse = await postSession(school, "Optics").expect(201);

  assert.deepEqual(secondResponse.body, firstResponse.body);
});

test("the same Idempotency-Key with another body gets 409", async (testContext) => {
  const school = await startSchool(testContext);
  await postSession(school, "Optics").expect(201);

  assert.equal((await postSession(school, "Magnetism")).status, 409);
});

test("two users can use the same Idempotency-Key", async (testContext) => {
  const school = await startSchool(testContext);
  await postSession(school, "Optics").expect(201);

  const response = await postSession({ teacher: school.otherTeacher, batch: school.otherBatch }, "Cells");

  assert.equal(response.body.title, "Cells");
});

test("resolving the key of an applied write returns its result", async (testContext) => {
  const school = await startSchool(testContext);
  const { body: session } = await postSession(school, "Optics").expect(201);

  const response = await school.teacher.api.post("/idempotency-keys/key-1/resolve").expect(200);

  assert.deepEqual(response.body, { isApplied: true, result: session });
});

test("a write that arrives after its key was resolved as not applied is refused", async (testContext) => {
  const school = await startSchool(testContext);
  await school.teacher.api.post("/idempotency-keys/key-1/resolve").expect(200, { isApplied: false, result: null });

  await postSession(school, "Optics").expect(409);

  assert.deepEqual((await school.teacher.api.get("/sessions")).body.items, []);
});

const RECORDED_OPERATIONS = OPERATIONS.filter(
  ({ name, isPublic, ignoresIdempotencyKey }) =>
    !/^(GET|socket) |\/preview$/.test(name) && !isPublic && !ignoresIdempotencyKey,
);

for (const operation of RECORDED_OPERATIONS) {
  test(`${operation.name} records its Idempotency-Key`, async (testContext) => {
    const school = await startSchool(testContext, operation.createOverrides?.());
    const user = school[operation.allowedUsers[0]];
    const { request, sendRequest } = await prepareCall(school, operation, user);

    await sendRequest({ ...request, headers: { ...request.headers, "Idempotency-Key": "key-1" } });

    const api = school.server.createApiClient(request.token ?? user.token);
    assert.equal((await api.post("/idempotency-keys/key-1/resolve")).body.isApplied, true);
  });
}
