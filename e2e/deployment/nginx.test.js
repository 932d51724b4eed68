// Runs deploy/nginx.conf in nginx on loopback, with a self-signed certificate, in front of the real backend.

import assert from "node:assert/strict";
import { once } from "node:events";
import https from "node:https";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import tls from "node:tls";
import { LIMITS } from "@frontbench/shared/limits.js";
import supertest from "supertest";
import { startStreamingClass } from "../../backend/test/support/media.js";
import { startLiveSession, startSchool } from "../../backend/test/support/school.js";
import { connectTestSocket } from "../../backend/test/support/testSocket.js";
import { startNginx } from "../support/nginx.js";

async function startProxiedSchool(testContext) {
  const school = await startSchool(testContext);
  const proxy = await startNginx(testContext, school.server.url);
  const adminClient = supertest.agent(proxy.url).ca(proxy.ca).auth(school.admin.token, { type: "bearer" });
  return { ...school, ...proxy, adminClient };
}

/** Resolves with a class whose first student has fetched segment 2 through nginx. */
async function startProxiedClass(testContext) {
  const videoClass = await startStreamingClass(testContext);
  const { url, ca } = await startNginx(testContext, videoClass.server.url);
  const player = supertest.agent(url).ca(ca).buffer();
  const { hlsUrl } = await videoClass.getMedia();
  const segmentUrl = hlsUrl.replace("index.m3u8", "2.ts");
  await player.get(segmentUrl).expect(200);
  return { ...videoClass, player, hlsUrl, segmentUrl };
}

test("a client that offers HTTP/2 gets HTTP/1.1", async (testContext) => {
  const { url, ca } = await startProxiedSchool(testContext);
  const { hostname: host, port } = new URL(url);
  const socket = tls.connect({ host, port, ca, ALPNProtocols: ["h2", "http/1.1"] });

  await once(socket, "secureConnect");

  assert.equal(socket.end().alpnProtocol, "http/1.1");
});

test("a second viewer gets a segment from the cache", async (testContext) => {
  const { server, session, students, player, getMedia } = await startProxiedClass(testContext);
  const { playlists } = server.context.streams.streamsBySessionId.get(session.id);
  const { mock: segmentReads } = testContext.mock.method(playlists.standard, "findSegmentBytes");

  await player.get((await getMedia(students[1])).hlsUrl.replace("index.m3u8", "2.ts")).expect(200);

  assert.equal(segmentReads.callCount(), 0);
});

test("a cached segment needs a valid token", async (testContext) => {
  const { session, player } = await startProxiedClass(testContext);

  await player.get(`/live/${session.id}/viewer.invalid.token/2.ts`).expect(403);
});

test("a cached segment is not served as the other rendition's", async (testContext) => {
  const { player, segmentUrl } = await startProxiedClass(testContext);

  await player.get(segmentUrl.replace("/2.ts", "/data-saver/2.ts")).expect(404);
});

test("a token that was approved for another class does not open a cached segment", async (testContext) => {
  const videoClass = await startProxiedClass(testContext);
  const { session, student, player } = videoClass;
  const otherSession = await startLiveSession(videoClass);
  const { hlsUrl } = (await student.api.get(`/sessions/${otherSession.id}/media`).expect(200)).body;
  await player.get(hlsUrl).expect(404);

  await player.get(hlsUrl.replace(otherSession.id, session.id).replace("index.m3u8", "2.ts")).expect(403);
});

for (const [cause, revokeToken] of [
  ["its viewer signs out", ({ student }) => student.api.post("/auth/logout").expect(204)],
  ["its class ends", ({ endClass }) => endClass()],
]) {
  test(`a cached segment is refused 4 s after ${cause}`, async (testContext) => {
    const videoClass = await startProxiedClass(testContext);

    await revokeToken(videoClass);
    await sleep(4000);

    await videoClass.player.get(videoClass.segmentUrl).expect(403);
  });
}

test("a cached playlist lists a new segment after 100 ms", async (testContext) => {
  const { player, hlsUrl, encodeSegments } = await startProxiedClass(testContext);
  await player.get(hlsUrl).expect(200);

  await encodeSegments(1);
  await sleep(110);

  assert.match((await player.get(hlsUrl).expect(200)).text, /3\.ts\n$/);
});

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

  assert.deepEqual(server.database.getValues("SELECT client_address FROM sign_in_failures"), ["127.0.0.2"]);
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
