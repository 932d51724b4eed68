import assert from "node:assert/strict";
import { test } from "node:test";
import { createPushSender } from "../../src/adapters/pushSender.js";
import { openDatabase } from "../../src/db/openDatabase.js";
import { issueToken } from "../../src/services/accounts/tokens.service.js";
import { startMockHttpServer } from "../support/mockHttpServer.js";
import { enrolUser } from "../support/school.js";
import { startTestServer } from "../support/testServer.js";

const DELIVERED_RESPONSE = JSON.stringify({ counts: 1, logs: [], success: "ok" });
const FAILED_RESPONSE = JSON.stringify({
  counts: 1,
  logs: [{ type: "failed-push", platform: "android", token: "*******", error: "InvalidRegistration" }],
  success: "ok",
});

/** Starts a server whose real push adapter talks to a mock relay. */
async function startWithRelay(testContext, handleRequest = (response) => response.end(DELIVERED_RESPONSE)) {
  const { url, requests } = await startMockHttpServer(testContext, handleRequest);
  const database = openDatabase(":memory:", console);
  const clock = { getTime: () => 1_800_000_000_000 };
  const pushSender = createPushSender({ url, iosTopic: "app.frontbench" }, { database, clock });
  const server = await startTestServer(testContext, { database, pushSender });
  const student = await enrolUser(server, { role: "student" });
  return {
    server,
    student,
    sendToStudent: () =>
      pushSender.send(student.id, "New test", "Optics", { type: "test_published" }, { expiresAt: 1_800_003_600_000 }),
    getRelayNotifications: () => requests.flatMap((request) => JSON.parse(request.body).notifications),
  };
}

function registerToken({ api }, platform, deviceToken) {
  return api.put("/me/push-token", { platform, deviceToken }).expect(204);
}

for (const [platform, expectedPlatformFields] of [
  ["android", { platform: 2, android: { priority: "high", ttl: "3600s" } }],
  ["ios", { platform: 1, topic: "app.frontbench", expiration: 1_800_003_600 }],
]) {
  test(`a push to ${platform} has gorush's request format`, async (testContext) => {
    const { student, sendToStudent, getRelayNotifications } = await startWithRelay(testContext);
    await registerToken(student, platform, "device-1");

    await sendToStudent();

    assert.deepEqual(getRelayNotifications(), [
      {
        ...expectedPlatformFields,
        tokens: ["device-1"],
        title: "New test",
        message: "Optics",
        priority: "high",
        sound: "default",
        data: { body: { type: "test_published" } },
      },
    ]);
  });
}

for (const [description, handleRequest] of [
  ["answers 500", (response) => response.writeHead(500).end()],
  ["logs a failed push", (response) => response.end(FAILED_RESPONSE)],
  ["has the platform disabled", (response) => response.end(JSON.stringify({ counts: 0, logs: [], success: "ok" }))],
]) {
  test(`send rejects when the relay ${description}`, async (testContext) => {
    const { student, sendToStudent } = await startWithRelay(testContext, handleRequest);
    await registerToken(student, "android", "device-1");

    await assert.rejects(sendToStudent(), /push relay/);
  });
}

test("send resolves when one of two devices receives the push", async (testContext) => {
  const { server, student, sendToStudent, getRelayNotifications } = await startWithRelay(
    testContext,
    (response, request) => response.end(request.body.includes("uninstalled") ? FAILED_RESPONSE : DELIVERED_RESPONSE),
  );
  await registerToken(student, "android", "uninstalled");
  await registerToken({ api: server.createApiClient(issueToken(server.context, student.id)) }, "android", "device-2");

  await sendToStudent();

  assert.equal(getRelayNotifications().length, 2);
});

test("a phone without the app is no failure of the relay", async (testContext) => {
  const { student, sendToStudent } = await startWithRelay(testContext, (response) =>
    response.end(FAILED_RESPONSE.replace("InvalidRegistration", "Unregistered")),
  );
  await registerToken(student, "ios", "device-1");

  assert.equal(await sendToStudent(), false);
});

test("a new device token replaces the sign-in's earlier one", async (testContext) => {
  const { student, sendToStudent, getRelayNotifications } = await startWithRelay(testContext);
  await registerToken(student, "android", "earlier");
  await registerToken(student, "android", "later");

  await sendToStudent();

  assert.deepEqual(
    getRelayNotifications().flatMap(({ tokens }) => tokens),
    ["later"],
  );
});

test("signing out removes the push token", async (testContext) => {
  const { student, sendToStudent, getRelayNotifications } = await startWithRelay(testContext);
  await registerToken(student, "android", "device-1");
  await student.api.post("/auth/logout").expect(204);

  await sendToStudent();

  assert.deepEqual(getRelayNotifications(), []);
});

test("a shared phone stops receiving pushes for the earlier account", async (testContext) => {
  const { server, student, sendToStudent, getRelayNotifications } = await startWithRelay(testContext);
  await registerToken(student, "android", "shared-device");
  await registerToken(await enrolUser(server, { role: "parent" }), "android", "shared-device");

  await sendToStudent();

  assert.deepEqual(getRelayNotifications(), []);
});
