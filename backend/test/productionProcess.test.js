// Runs the commands of docs/deployment.md as separate processes.

import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import supertest from "supertest";
import { createImage } from "./support/files.js";
import { startMockHttpServer } from "./support/mockHttpServer.js";
import { ADMIN_CREDENTIALS, runScript, startBackendOn, startNewSchool } from "./support/newSchool.js";
import { createTemporaryDirectory } from "./support/temporaryDirectory.js";

async function signInAsAdmin({ url }) {
  const { token, user } = (await supertest(url).post("/auth/login").send(ADMIN_CREDENTIALS).expect(200)).body;
  return { token, user, client: supertest.agent(url).auth(token, { type: "bearer" }) };
}

test("the admin signs in to a restored backup of a running server and gets their photo", async (testContext) => {
  const server = await startNewSchool(testContext);
  const { client } = await signInAsAdmin(server);
  const upload = await client.post("/uploads").attach("file", await createImage().jpeg().toBuffer(), "photo.jpg");
  await client.patch("/me").send({ photoUrl: upload.body.url }).expect(200);
  const dataDirectory = createTemporaryDirectory(testContext);

  const backupDirectory = runScript("backup.js", ["--output", createTemporaryDirectory(testContext)], server);
  runScript("restore.js", ["--from", backupDirectory], { dataDirectory });

  const admin = await signInAsAdmin(await startBackendOn(testContext, dataDirectory));
  await admin.client.get(admin.user.photoUrl).expect(200).expect("Content-Type", "image/jpeg");
});

test("SIGTERM lets a request in progress finish before the server exits with code 0", async (testContext) => {
  const server = await startBackendOn(testContext, createTemporaryDirectory(testContext));
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const request = http.request(`${server.url}/auth/login`, { method: "POST", headers, agent: false });
  await once(request, "continue");

  const exited = server.stopProcess("SIGTERM");
  while (!server.logEntries.some((entry) => entry.msg === "server stopping")) {
    await once(server.childProcess.stdout, "data");
  }
  const [response] = await once(request.end(JSON.stringify(ADMIN_CREDENTIALS)), "response");
  const [exitCode] = await exited;

  assert.deepEqual([response.statusCode, exitCode], [403, 0]);
});

test("the debug log holds no token, code, password, phone number or email address", async (testContext) => {
  const smsGateway = await startMockHttpServer(testContext, (response, request) =>
    response.writeHead(500).end(request.body),
  );
  const server = await startNewSchool(testContext, { LOG_LEVEL: "debug", SMS_GATEWAY_URL: smsGateway.url });
  const { client, token } = await signInAsAdmin(server);
  const parent = { role: "parent", name: "Arun Das", phone: "9876543210", email: "arun@example.com" };
  await client.post("/users").send(parent).expect(201);

  await client.post("/users").send(parent).expect(409);
  await client.get(`/users?search=${parent.phone}&limit=0`).expect(400);
  await client.post("/auth/otp/request").send({ phone: parent.phone }).expect(502);
  await server.stopProcess("SIGTERM");

  const [code] = JSON.parse(smsGateway.requests[0].body).text.match(/\d{6}/);
  const logText = JSON.stringify(server.logEntries.map(({ time, pid, hostname, ...fields }) => fields));
  const secrets = [token, code, parent.phone, parent.email, ...Object.values(ADMIN_CREDENTIALS)];
  assert.match(logText, /one-time code delivery failed/);
  assert.deepEqual(
    secrets.filter((secret) => logText.includes(secret)),
    [],
  );
});
