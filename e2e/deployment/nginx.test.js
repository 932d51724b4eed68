// Runs deploy/nginx.conf in nginx on loopback, with a self-signed certificate, in front of the real backend.

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import https from "node:https";
import path from "node:path";
import { test } from "node:test";
import { LIMITS } from "@frontbench/shared/limits.js";
import supertest from "supertest";
import { startSchool } from "../../backend/test/support/school.js";
import { createTemporaryDirectory } from "../../backend/test/support/temporaryDirectory.js";
import { connectTestSocket } from "../../backend/test/support/testSocket.js";
import { startLoopbackServer } from "../../dev/loopbackServer.js";

const SITE_TEXT = fs.readFileSync(path.join(import.meta.dirname, "../../deploy/nginx.conf"), "utf8");
const OPENSSL_ARGUMENTS =
  "req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem";

/** Changes only the site's addresses and file paths. */
function createConfiguration({ directory, proxyHost, backendHost }) {
  const site = SITE_TEXT.replace("listen 443", `listen ${proxyHost}`)
    .replace("127.0.0.1:4000", backendHost)
    .replaceAll(/\/etc\/letsencrypt\/live\/school.example|\/var\/log\/nginx/g, directory);
  const temporaryPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (name) => `${name}_temp_path ${name};`,
  );
  return `pid nginx.pid; error_log error.log; events {} http { access_log off; ${temporaryPaths.join(" ")} ${site} }`;
}

async function findFreeHost() {
  const { httpServer, url } = await startLoopbackServer();
  await once(httpServer.close(), "close");
  return new URL(url).host;
}

async function startProxiedSchool(testContext) {
  const school = await startSchool(testContext);
  const runProgram = (program, programArguments) =>
    execFileSync(program, programArguments, { cwd: directory, stdio: "pipe" });
  const runNginx = (...flags) =>
    runProgram("nginx", ["-p", directory, "-c", "nginx.conf", "-e", "error.log", ...flags]);
  // Registered first, because stopping needs the PID file in the directory.
  testContext.after(() => runNginx("-s", "stop"));
  const directory = createTemporaryDirectory(testContext);
  const proxyHost = await findFreeHost();
  const backendHost = new URL(school.server.url).host;
  fs.writeFileSync(path.join(directory, "nginx.conf"), createConfiguration({ directory, proxyHost, backendHost }));
  runProgram("openssl", OPENSSL_ARGUMENTS.split(" "));
  runNginx();

  const readFile = (fileName) => fs.readFileSync(path.join(directory, fileName), "utf8");
  const url = `https://${proxyHost}`;
  const ca = readFile("fullchain.pem");
  const adminClient = supertest.agent(url).ca(ca).auth(school.admin.token, { type: "bearer" });
  return { ...school, url, ca, adminClient, readFile };
}

test("a WebSocket frame is answered through TLS", async (testContext) => {
  const { url, ca, student } = await startProxiedSchool(testContext);
  const client = await connectTestSocket(url, student.token, { ca });

  const reply = await client.sendRequest("session:join", { sessionId: "missing" });

  assert.equal(reply.payload.code, "NOT_FOUND");
});

test("an upload just under the limit passes", async (testContext) => {
  const { adminClient } = await startProxiedSchool(testContext);
  const fileBytes = Buffer.alloc(LIMITS.uploadBytes - 1, "%PDF-1.4\n");

  await adminClient.post("/uploads").attach("file", fileBytes, "notes.pdf").expect(201);
});

for (const urlPath of ["/media/authorize", "/Media/Authorize/"]) {
  test(`the media hook is closed at ${urlPath}`, async (testContext) => {
    const { adminClient } = await startProxiedSchool(testContext);

    await adminClient.post(urlPath).send({}).expect(404, /nginx/);
  });
}

test("a failed sign-in counts against the client's own address, whatever X-Forwarded-For says", async (testContext) => {
  const { server, url, ca } = await startProxiedSchool(testContext);
  const headers = { "Content-Type": "application/json", "X-Forwarded-For": "127.0.0.9" };
  const request = https.request(`${url}/auth/login`, {
    method: "POST",
    headers,
    ca,
    localAddress: "127.0.0.2",
    agent: false,
  });

  await once(request.end(JSON.stringify({ email: "nobody@example.com", password: "wrong" })), "response");

  assert.deepEqual(server.database.getValues("SELECT limit_key FROM sign_in_failures"), ["address|127.0.0.2"]);
});

test("the access log has neither a query string nor a stream token", async (testContext) => {
  const { adminClient, readFile } = await startProxiedSchool(testContext);

  await adminClient.get("/live/session/stream-token/index.m3u8");
  await adminClient.get("/users?search=9876543210").expect(200);
  // nginx logs a request after its response, and so before it answers the next one.
  await adminClient.get("/health").expect(200);

  const logText = readFile("frontbench.access.log");
  assert.match(logText, /"path":"\/users"/);
  assert.doesNotMatch(logText, /9876543210|stream-token/);
});
