import assert from "node:assert/strict";
import { test } from "node:test";
import { enrolUser } from "../support/school.js";
import { startTestServer } from "../support/testServer.js";

const email = "meera@example.com";
const password = "original password";

async function startWithTeacher(testContext) {
  const server = await startTestServer(testContext);
  return { server, teacher: await enrolUser(server, { role: "teacher", email, password }) };
}

async function resetPassword(server, newPassword) {
  await server.api.post("/auth/password-reset/request", { email }).expect(204);
  const code = server.mailer.getLatestCode();
  await server.api.post("/auth/password-reset/confirm", { email, code, password: newPassword }).expect(200);
}

test("email ignores letter case and outer spaces", async (testContext) => {
  const { server } = await startWithTeacher(testContext);

  const response = await server.api.post("/auth/login", { email: " Meera@Example.COM ", password });

  assert.equal(response.body.role, "teacher");
});

test("an incorrect password gets 401", async (testContext) => {
  const { server } = await startWithTeacher(testContext);

  assert.equal((await server.api.post("/auth/login", { email, password: "incorrect" })).status, 401);
});

test("an unknown email gets 403", async (testContext) => {
  const { server } = await startWithTeacher(testContext);

  assert.equal((await server.api.post("/auth/login", { email: "nobody@example.com", password })).status, 403);
});

test("parallel sign-ins cannot exceed 10 failures for one account", async (testContext) => {
  const { server } = await startWithTeacher(testContext);

  const responses = await Promise.all(
    Array.from({ length: 12 }, () => server.api.post("/auth/login", { email, password: "incorrect" })),
  );

  assert.equal(responses.filter((response) => response.status === 429).length, 2);
});

test("a mailed code sets a new password", async (testContext) => {
  const { server } = await startWithTeacher(testContext);

  await resetPassword(server, "replacement password");

  assert.equal((await server.api.post("/auth/login", { email, password: "replacement password" })).status, 200);
});

test("a password reset revokes existing tokens", async (testContext) => {
  const { server, teacher } = await startWithTeacher(testContext);
  await teacher.api.get("/me").expect(200);

  await resetPassword(server, "replacement password");

  assert.equal((await teacher.api.get("/me")).status, 401);
});

test("signing out revokes the token", async (testContext) => {
  const { teacher } = await startWithTeacher(testContext);

  await teacher.api.post("/auth/logout").expect(204);

  assert.equal((await teacher.api.get("/me")).status, 401);
});
