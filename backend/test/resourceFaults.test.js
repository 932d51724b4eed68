import assert from "node:assert/strict";
import fs from "node:fs";
import { Writable } from "node:stream";
import { test } from "node:test";
import pino from "pino";
import { deliverDuePushes } from "../src/services/messaging/push.service.js";
import { createStudentFee } from "./support/fees.js";
import { createImage, uploadFile } from "./support/files.js";
import { openThread, sendTexts } from "./support/messaging.js";
import { startSchool } from "./support/school.js";
import { buildQuestion, buildTest } from "./support/tests.js";

// Longer than one database page, so storing it needs the file to grow.
const LONG_TEXT = "क".repeat(2000);

/** Makes SQLite fail with SQLITE_FULL, as it does on a full disk. Returns a function that frees the space. */
function fillDisk({ database: { connection } }) {
  connection.exec("VACUUM");
  connection.pragma("max_page_count = 1");
  return () => connection.pragma("max_page_count = 1000000");
}

/** Unlike fillDisk, also fails an update in place, as a write-ahead log that cannot grow does. */
function refuseWrites(testContext, { database }) {
  testContext.mock.method(database, "runStatement", () => {
    throw Object.assign(new Error("database or disk is full"), { code: "SQLITE_FULL" });
  });
}

function startSilentSchool(testContext) {
  return startSchool(testContext, { logger: pino({ level: "silent" }) });
}

test("a write to a full disk gets 507 and stores no part of itself", async (testContext) => {
  const school = await startSilentSchool(testContext);
  fillDisk(school.server);

  const response = await school.teacher.api.post(
    "/tests",
    buildTest(school, { questions: [buildQuestion(), buildQuestion({ text: LONG_TEXT })] }),
  );

  assert.deepEqual([response.status, response.body.code], [507, "STORAGE_FULL"]);
  assert.deepEqual((await school.teacher.api.get("/tests").expect(200)).body.items, []);
});

test("a socket write that a full disk refused succeeds once when it is repeated", async (testContext) => {
  const school = await startSilentSchool(testContext);
  const thread = await openThread(school);
  await sendTexts(school, school.parent, thread, ["Before"]);
  const client = await school.server.connectSocket(school.parent);
  const sendMessage = () => client.sendRequest("message:send", { threadId: thread.id, text: LONG_TEXT }, "request-1");
  const freeDisk = fillDisk(school.server);

  const refusal = await sendMessage();
  freeDisk();
  await sendMessage();

  assert.equal(refusal.payload.code, "STORAGE_FULL");
  assert.deepEqual(school.server.database.getValues("SELECT text FROM messages ORDER BY rowid"), ["Before", LONG_TEXT]);
});

test("an upload to a full disk gets 507", async (testContext) => {
  const { student } = await startSilentSchool(testContext);
  const failWrite = (_chunk, _encoding, callback) =>
    callback(Object.assign(new Error("no space left"), { code: "ENOSPC", syscall: "write" }));
  testContext.mock.method(fs, "createWriteStream", () => new Writable({ write: failWrite }));

  const response = await uploadFile(student, await createImage().jpeg().toBuffer(), "photo.jpg");

  assert.deepEqual([response.status, response.body.code], [507, "STORAGE_FULL"]);
});

test("a socket that stops reading is dropped before 32 MB has been sent to it", async (testContext) => {
  const { server, student } = await startSchool(testContext);
  const client = await server.connectSocket(student);
  testContext.after(() => client.socket.terminate());
  const [connection] = server.context.connections.getUserConnections(student.id);
  client.socket.pause();

  for (let frameIndex = 0; frameIndex < 1000; frameIndex += 1) {
    connection.sendFrame("message:new", { text: "x".repeat(32_000) });
  }

  assert.equal(connection.isOpen, false);
});

test("GET /me works when a full disk refuses the token's renewal", async (testContext) => {
  const { server, student } = await startSilentSchool(testContext);
  refuseWrites(testContext, server);

  assert.equal((await student.api.get("/me")).status, 200);
});

test("a push is not sent again and again while the disk is full", async (testContext) => {
  const school = await startSilentSchool(testContext);
  const { context, pushSender } = school.server;
  await createStudentFee(school);
  refuseWrites(testContext, school.server);

  await assert.rejects(deliverDuePushes(context));
  await assert.rejects(deliverDuePushes(context));

  assert.deepEqual(pushSender.pushes, []);
});
