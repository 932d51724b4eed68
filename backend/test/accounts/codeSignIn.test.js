import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import pino from "pino";
import { enrolUser } from "../support/school.js";
import { startTestServer } from "../support/testServer.js";

const phone = "+919876543210";

async function startWithStudent(testContext, overrides) {
  const server = await startTestServer(testContext, overrides);
  const student = await enrolUser(server, { role: "student", name: "Aarav Sharma", phone });
  return { server, student };
}

async function requestCode(server) {
  await server.api.post("/auth/otp/request", { phone }).expect(204);
  return server.smsGateway.getLatestCode();
}

function verifyCode(server, code, userId) {
  return server.api.post("/auth/otp/verify", { phone, code, userId });
}

test("a verified code returns a token that authenticates the user", async (testContext) => {
  const { server, student } = await startWithStudent(testContext);

  const { body } = await verifyCode(server, await requestCode(server)).expect(200);

  assert.equal(body.role, "student");
  assert.equal((await server.createApiClient(body.token).get("/me")).body.id, student.id);
});

for (const typedPhone of ["98765 43210", "09876543210", "+91-98765-43210", "919876543210"]) {
  test(`the phone number ${typedPhone} is normalized to E.164`, async (testContext) => {
    const { server } = await startWithStudent(testContext);

    await server.api.post("/auth/otp/request", { phone: typedPhone }).expect(204);

    assert.equal(server.smsGateway.messages[0].to, "+919876543210");
  });
}

test("an unknown phone number gets 403 NOT_ENROLLED", async (testContext) => {
  const { server } = await startWithStudent(testContext);

  const response = await server.api.post("/auth/otp/request", { phone: "9000000999" }).expect(403);

  assert.equal(response.body.code, "NOT_ENROLLED");
});

test("a code works once", async (testContext) => {
  const { server } = await startWithStudent(testContext);
  const code = await requestCode(server);
  await verifyCode(server, code).expect(200);

  assert.equal((await verifyCode(server, code)).status, 401);
});

test("a code expires after 5 minutes", async (testContext) => {
  const { server } = await startWithStudent(testContext);
  const code = await requestCode(server);

  server.clock.advanceTime(5 * MINUTE_MS);

  assert.equal((await verifyCode(server, code)).body.code, "CODE_EXPIRED");
});

test("the correct code is refused after 5 incorrect ones", async (testContext) => {
  const { server } = await startWithStudent(testContext);
  const code = await requestCode(server);

  for (let failureCount = 0; failureCount < 5; failureCount += 1) {
    await verifyCode(server, "1").expect(401);
  }

  assert.equal((await verifyCode(server, code)).status, 401);
});

test("the sixth code in 15 minutes gets 429", async (testContext) => {
  const { server } = await startWithStudent(testContext);

  for (let codeCount = 0; codeCount < 5; codeCount += 1) {
    await requestCode(server);
  }

  assert.equal((await server.api.post("/auth/otp/request", { phone })).status, 429);
});

test("a shared number lists its accounts", async (testContext) => {
  const { server, student } = await startWithStudent(testContext);
  const parent = await enrolUser(server, { role: "parent", name: "Sunita Sharma", phone });

  const { body } = await verifyCode(server, await requestCode(server));

  assert.deepEqual(body, {
    accounts: [
      { id: student.id, name: "Aarav Sharma", role: "student" },
      { id: parent.id, name: "Sunita Sharma", role: "parent" },
    ],
    hasStaffAccount: false,
  });
});

test("the code stays valid until an account of a shared number is selected", async (testContext) => {
  const { server } = await startWithStudent(testContext);
  const parent = await enrolUser(server, { role: "parent", phone });
  const code = await requestCode(server);
  await verifyCode(server, code).expect(200);

  assert.equal((await verifyCode(server, code, parent.id)).body.role, "parent");
});

test("a teacher account cannot be opened by code on a number that a student shares", async (testContext) => {
  const { server } = await startWithStudent(testContext);
  const teacher = await enrolUser(server, { role: "teacher", phone, email: "meera@example.com" });

  assert.equal((await verifyCode(server, await requestCode(server), teacher.id)).status, 403);
});

test("a code request gets 503 when no SMS gateway is configured", async (testContext) => {
  const { server } = await startWithStudent(testContext, { smsGateway: null });

  const response = await server.api.post("/auth/otp/request", { phone }).expect(503);

  assert.equal(response.body.code, "SMS_NOT_CONFIGURED");
});

test("a failed delivery leaves the previous code valid", async (testContext) => {
  const { server } = await startWithStudent(testContext, { logger: pino({ level: "silent" }) });
  const code = await requestCode(server);
  server.smsGateway.sendSms = () => Promise.reject(new Error("SMS gateway answered with status 500"));

  await server.api.post("/auth/otp/request", { phone }).expect(502);

  assert.equal((await verifyCode(server, code)).status, 200);
});

test("the first of two codes is valid", async (testContext) => {
  const { server } = await startWithStudent(testContext);
  const firstCode = await requestCode(server);
  await requestCode(server);

  assert.equal((await verifyCode(server, firstCode)).status, 200);
});

test("the first of three codes is not valid", async (testContext) => {
  const { server } = await startWithStudent(testContext);
  const firstCode = await requestCode(server);
  await requestCode(server);
  await requestCode(server);

  assert.equal((await verifyCode(server, firstCode)).status, 401);
});

test("a verification that is repeated under its Idempotency-Key signs in again", async (testContext) => {
  const { server } = await startWithStudent(testContext);
  const code = await requestCode(server);
  await verifyCode(server, code).set("Idempotency-Key", "key-1").expect(200);

  assert.equal((await verifyCode(server, code).set("Idempotency-Key", "key-1")).status, 200);
});

test("a used code does not open another account under the same Idempotency-Key", async (testContext) => {
  const { server, student } = await startWithStudent(testContext);
  const parent = await enrolUser(server, { role: "parent", phone });
  const code = await requestCode(server);
  await verifyCode(server, code, student.id).set("Idempotency-Key", "key-1").expect(200);

  assert.equal((await verifyCode(server, code, parent.id).set("Idempotency-Key", "key-1")).status, 401);
});

test("a number that a teacher shares with one student lists the student and does not sign in", async (testContext) => {
  const { server, student } = await startWithStudent(testContext);
  await enrolUser(server, { role: "teacher", phone, email: "meera@example.com" });

  const { body } = await verifyCode(server, await requestCode(server));

  assert.deepEqual(body, {
    accounts: [{ id: student.id, name: "Aarav Sharma", role: "student" }],
    hasStaffAccount: true,
  });
});

test("a number that a teacher shares with a deactivated student gets no code", async (testContext) => {
  const { server, student } = await startWithStudent(testContext);
  await enrolUser(server, { role: "teacher", phone, email: "meera@example.com" });
  const admin = await enrolUser(server, { role: "admin" });
  await admin.api.patch(`/users/${student.id}`, { isActive: false }).expect(200);

  const response = await server.api.post("/auth/otp/request", { phone });

  assert.deepEqual([response.status, response.body.code], [403, "STAFF_PASSWORD_REQUIRED"]);
});
