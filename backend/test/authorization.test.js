import assert from "node:assert/strict";
import { test } from "node:test";
import { SOCKET_EVENTS } from "../src/realtime/events.js";
import { OPERATIONS } from "./operations/index.js";
import { prepareCall, sendAndCompare } from "./operations/prepareCall.js";
import { OTHER_BATCH_USER_KEYS, USER_KEYS } from "./operations/users.js";
import { startSchool } from "./support/school.js";
import { startTestServer } from "./support/testServer.js";

const REFUSAL_CODES = ["FORBIDDEN", "NOT_FOUND"];

/** Returns "allowed", "refused", "unauthenticated", or a description of any other outcome. */
async function describeAccess(school, operation, userKey) {
  const call = await prepareCall(school, operation, school[userKey]);
  const { isSuccess, code, text, hasChangedData } = await sendAndCompare(school, call, call.request);
  const { privateText } = call.request;
  if (privateText && isSuccess && OTHER_BATCH_USER_KEYS.includes(userKey) && text.includes(privateText)) {
    return `leaked ${privateText}`;
  }
  if (privateText && userKey === operation.allowedUsers[0] && !text.includes(privateText)) {
    return `response lacks ${privateText}: ${text}`;
  }
  if (isSuccess) {
    return "allowed";
  }
  if (hasChangedData) {
    return `failed and changed the database: ${text}`;
  }
  if (code === "UNAUTHENTICATED") {
    return "unauthenticated";
  }
  return REFUSAL_CODES.includes(code) ? "refused" : text;
}

function getExpectedAccess({ name, isPublic, allowedUsers }) {
  if (isPublic) {
    return { anonymous: "allowed" };
  }
  const access = Object.fromEntries(USER_KEYS.map((key) => [key, allowedUsers.includes(key) ? "allowed" : "refused"]));
  // A socket without a token is refused at the handshake, which socket.test.js covers.
  return name.startsWith("socket ") ? access : { anonymous: "unauthenticated", ...access };
}

test("the catalog has one operation for each route and socket event", async (testContext) => {
  const { app } = await startTestServer(testContext);
  const routes = app.router.stack.filter((layer) => layer.route).map((layer) => layer.route);
  const routeNames = routes.flatMap((route) =>
    Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
  );
  const eventNames = Object.keys(SOCKET_EVENTS).map((type) => `socket ${type}`);

  assert.deepEqual(OPERATIONS.map((operation) => operation.name).sort(), [...routeNames, ...eventNames].sort());
});

for (const operation of OPERATIONS) {
  test(`${operation.name} admits only its allowed users`, async (testContext) => {
    const school = await startSchool(testContext, operation.createOverrides?.());
    const expectedAccess = getExpectedAccess(operation);

    const actualAccess = {};
    for (const userKey of Object.keys(expectedAccess)) {
      actualAccess[userKey] = await describeAccess(school, operation, userKey);
    }

    assert.deepEqual(actualAccess, expectedAccess);
  });
}
