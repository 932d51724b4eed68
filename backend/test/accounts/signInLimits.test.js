import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { requestSignInCode, signInWithCode } from "../../src/services/accounts/auth.service.js";
import { enrolUser } from "../support/school.js";
import { startTestServer } from "../support/testServer.js";

const phone = "+919876543210";
const OWN_ADDRESS = "192.0.2.1";
const OTHER_ADDRESS = "198.51.100.1";

/** `clientAddress` is only the value of the header that the reverse proxy sets. */
function createClient(server, clientAddress) {
  const postJson = (urlPath, body) => server.api.post(urlPath, body).set("X-Forwarded-For", clientAddress);
  return {
    postJson,
    requestCode: () => postJson("/auth/otp/request", { phone }),
    verifyCode: (code = server.smsGateway.getLatestCode()) => postJson("/auth/otp/verify", { phone, code }),
  };
}

async function startWithClients(testContext, overrides) {
  const server = await startTestServer(testContext, overrides);
  await enrolUser(server, { role: "student", phone });
  return { server, ownClient: createClient(server, OWN_ADDRESS), otherClient: createClient(server, OTHER_ADDRESS) };
}

async function repeatCall(callCount, call) {
  const results = [];
  for (let index = 0; index < callCount; index += 1) {
    results.push(await call(index));
  }
  return results;
}

/** Enrols students who each request a code from OWN_ADDRESS, and returns their inputs for signInWithCode. */
function requestStudentCodes(server, studentCount) {
  return repeatCall(studentCount, async () => {
    const input = { phone: (await enrolUser(server, { role: "student" })).phone, clientAddress: OWN_ADDRESS };
    await requestSignInCode(server.context, input);
    return { ...input, code: server.smsGateway.getLatestCode() };
  });
}

async function sendFiveWrongCodes(client) {
  await client.requestCode();
  await repeatCall(5, () => client.verifyCode("1"));
}

test("another address cannot use up a number's codes", async (testContext) => {
  const { ownClient, otherClient } = await startWithClients(testContext);

  await repeatCall(25, otherClient.requestCode);

  assert.equal((await ownClient.requestCode()).status, 204);
});

test("codes that another address requests do not replace the owner's code", async (testContext) => {
  const { server, ownClient, otherClient } = await startWithClients(testContext);
  await ownClient.requestCode();
  const code = server.smsGateway.getLatestCode();

  await repeatCall(3, otherClient.requestCode);

  assert.equal((await ownClient.verifyCode(code)).status, 200);
});

test("a code works after the phone has changed its address", async (testContext) => {
  const { ownClient, otherClient } = await startWithClients(testContext);

  await ownClient.requestCode();

  assert.equal((await otherClient.verifyCode()).status, 200);
});

test("another address cannot use up a code's tries", async (testContext) => {
  const { ownClient, otherClient } = await startWithClients(testContext);
  await ownClient.requestCode();

  await repeatCall(6, () => otherClient.verifyCode("1"));

  assert.equal((await ownClient.verifyCode()).status, 200);
});

test("another address cannot use up a number's daily tries", async (testContext) => {
  const { server, ownClient, otherClient } = await startWithClients(testContext);
  await repeatCall(10, async () => {
    await sendFiveWrongCodes(otherClient);
    server.clock.advanceTime(HOUR_MS);
  });

  await ownClient.requestCode();

  assert.equal((await ownClient.verifyCode()).status, 200);
});

test("a number allows 50 wrong codes a day over all addresses", async (testContext) => {
  const { server, ownClient } = await startWithClients(testContext);
  await repeatCall(10, (index) => sendFiveWrongCodes(createClient(server, `203.0.113.${index}`)));

  await ownClient.requestCode();

  assert.equal((await ownClient.verifyCode()).status, 429);
});

test("the addresses of one IPv6 network share their limits", async (testContext) => {
  const { server } = await startWithClients(testContext);

  const responses = await repeatCall(6, (index) => createClient(server, `2001:db8::${index}`).requestCode());

  assert.equal(responses.at(-1).status, 429);
});

test("another address cannot use up an account's password attempts", async (testContext) => {
  const { server, ownClient, otherClient } = await startWithClients(testContext);
  const credentials = { email: "meera@example.com", password: "original password" };
  await enrolUser(server, { role: "teacher", ...credentials });

  await repeatCall(11, () => otherClient.postJson("/auth/login", { ...credentials, password: "incorrect" }));

  assert.equal((await ownClient.postJson("/auth/login", credentials)).status, 200);
});

function requestUnenrolledCode({ context }, index) {
  return assert.rejects(requestSignInCode(context, { phone: `+91${9000000000 + index}`, clientAddress: OWN_ADDRESS }));
}

test("500 requests for one unenrolled number do not lock out their address", async (testContext) => {
  const { server, ownClient } = await startWithClients(testContext);

  await repeatCall(500, () => requestUnenrolledCode(server, 0));

  assert.equal((await ownClient.requestCode()).status, 204);
});

test("an address that tries 500 unenrolled numbers gets 429", async (testContext) => {
  const { server, ownClient } = await startWithClients(testContext);

  await repeatCall(500, (index) => requestUnenrolledCode(server, index));

  assert.equal((await ownClient.requestCode()).status, 429);
});

test("only the address whose 200 codes expired unused gets no more", async (testContext) => {
  const { server, ownClient, otherClient } = await startWithClients(testContext);
  await requestStudentCodes(server, 200);

  server.clock.advanceTime(5 * MINUTE_MS);

  assert.deepEqual([(await ownClient.requestCode()).status, (await otherClient.requestCode()).status], [429, 204]);
});

test("1,000 students behind one address sign in together", async (testContext) => {
  const { server } = await startWithClients(testContext);
  const inputs = await requestStudentCodes(server, 1000);

  const signIns = inputs.map((input) => signInWithCode(server.context, input));

  assert.equal(signIns.filter(({ token }) => token).length, 1000);
});

test("no SMS is sent above SMS_DAILY_LIMIT until a day has passed", async (testContext) => {
  const { server, ownClient } = await startWithClients(testContext, { environment: { SMS_DAILY_LIMIT: "2" } });
  await requestStudentCodes(server, 2);

  const refusal = await ownClient.requestCode();
  server.clock.advanceTime(DAY_MS);

  assert.deepEqual([refusal.body.code, (await ownClient.requestCode()).status], ["SMS_LIMIT_REACHED", 204]);
});

test("a limit that is reached is logged with the address", async (testContext) => {
  const { server, ownClient } = await startWithClients(testContext);
  const { mock } = testContext.mock.method(server.logger, "warn");

  await repeatCall(6, ownClient.requestCode);

  assert.deepEqual(mock.calls[0].arguments, [
    { limitName: "codesPerRecipientAndAddress", clientAddress: OWN_ADDRESS },
    "sign-in limit reached",
  ]);
});
