import assert from "node:assert/strict";
import { test } from "node:test";
import { startSchool } from "./support/school.js";

async function connectStudent(testContext, options) {
  const { server, student } = await startSchool(testContext);
  return { server, student, client: await server.connectSocket(student, options) };
}

test("a handshake with an invalid token gets 401", async (testContext) => {
  const { server } = await startSchool(testContext);

  await assert.rejects(server.connectSocket({ token: "invalid" }), /401/);
});

test("a frame that is not JSON gets a MALFORMED_JSON error", async (testContext) => {
  const { client } = await connectStudent(testContext);

  client.socket.send("{");

  assert.equal((await client.waitForEvent("error")).code, "MALFORMED_JSON");
});

test("an unknown frame type gets an error under its requestId", async (testContext) => {
  const { client } = await connectStudent(testContext);

  const reply = await client.sendRequest("constructor", {});

  assert.equal(reply.payload.code, "UNKNOWN_EVENT");
});

test("a student's 21st frame in one second gets RATE_LIMITED", async (testContext) => {
  const { client } = await connectStudent(testContext);

  const replies = await Promise.all(Array.from({ length: 21 }, () => client.sendRequest("connection:ping")));

  assert.deepEqual([replies[19].type, replies[20].payload.code], ["ack", "RATE_LIMITED"]);
});

test("a frame above 32 KB closes the socket with code 1009", async (testContext) => {
  const { client } = await connectStudent(testContext);

  client.socket.send("x".repeat(32 * 1024 + 1));

  assert.equal(await client.waitForClose(), 1009);
});

test("signing out closes the socket with code 4401", async (testContext) => {
  const { student, client } = await connectStudent(testContext);

  await student.api.post("/auth/logout").expect(204);

  assert.equal(await client.waitForClose(), 4401);
});

test("a socket that leaves a ping unanswered for 15 seconds is terminated", async (testContext) => {
  const { server, client } = await connectStudent(testContext, { autoPong: false });
  server.clock.advanceTime(15_000);
  await server.runJobs();

  server.clock.advanceTime(15_000);
  await server.runJobs();

  assert.equal(await client.waitForClose(), 1006);
});

test("a user's sixth socket closes the oldest with code 4409", async (testContext) => {
  const { server, student, client } = await connectStudent(testContext);

  await Promise.all(Array.from({ length: 5 }, () => server.connectSocket(student)));

  assert.equal(server.context.connections.getUserConnections(student.id).filter(({ isOpen }) => isOpen).length, 5);
  assert.equal(await client.waitForClose(), 4409);
});

test("a new socket does not reset the user's frame limit", async (testContext) => {
  const { server, student, client } = await connectStudent(testContext);
  await Promise.all(Array.from({ length: 20 }, () => client.sendRequest("connection:ping")));
  await client.closeSocket();

  const reply = await (await server.connectSocket(student)).sendRequest("connection:ping");

  assert.equal(reply.payload.code, "RATE_LIMITED");
});
