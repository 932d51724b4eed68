import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import pino from "pino";
import { recordBackupOutcome } from "../src/storage/backupStatus.js";
import { createStudentFee } from "./support/fees.js";
import { startSchool } from "./support/school.js";

async function fetchWarnings(server) {
  return (await server.api.get("/health").expect(200)).body.warnings;
}

const rejectCall = () => Promise.reject(new Error("gateway answered with status 500"));

for (const [freeGigabytes, expectedWarnings] of [
  [5, []],
  [3, ["DISK_SPACE_LOW"]],
  [1, ["DISK_FULL"]],
]) {
  test(`${freeGigabytes} GB free of 100 GB gives the warnings [${expectedWarnings}]`, async (testContext) => {
    const { server } = await startSchool(testContext);

    testContext.mock.method(fs, "statfsSync", () => ({ bsize: 2 ** 30, bavail: freeGigabytes, blocks: 100 }));

    assert.deepEqual(await fetchWarnings(server), expectedWarnings);
  });
}

function startHealthySchool(testContext) {
  return startSchool(testContext, { logger: pino({ level: "silent" }), environment: { DISK_RESERVE_MB: "0" } });
}

test("the admin's Home reports that no backup has run in two days", async (testContext) => {
  const { server, admin } = await startHealthySchool(testContext);

  server.clock.advanceTime(2 * DAY_MS);

  assert.deepEqual((await admin.api.get("/home")).body.serverWarnings, ["BACKUP_MISSING"]);
});

for (const [isSuccess, expectedWarnings] of [
  [true, []],
  [false, ["BACKUP_FAILED"]],
]) {
  test(`a recent backup with isSuccess ${isSuccess} gives the warnings [${expectedWarnings}]`, async (testContext) => {
    const { server } = await startHealthySchool(testContext);
    server.clock.advanceTime(2 * DAY_MS);

    recordBackupOutcome(server.config, { isSuccess, time: server.clock.getTime() });

    assert.deepEqual(await fetchWarnings(server), expectedWarnings);
  });
}

test("a failing SMS gateway is reported until it works again", async (testContext) => {
  const { server, student } = await startHealthySchool(testContext);
  testContext.mock.method(server.smsGateway, "sendSms", rejectCall, { times: 1 });

  await server.api.post("/auth/otp/request", { phone: student.phone }).expect(502);
  const warningsAfterFailure = await fetchWarnings(server);
  await server.api.post("/auth/otp/request", { phone: student.phone }).expect(204);

  assert.deepEqual([warningsAfterFailure, await fetchWarnings(server)], [["SMS_FAILING"], []]);
});

test("a failing payment gateway is reported", async (testContext) => {
  const school = await startHealthySchool(testContext);
  school.server.paymentGateway.createOrder = rejectCall;

  await school.parent.api.post(`/fee-dues/${(await createStudentFee(school)).id}/payments`).expect(502);

  assert.deepEqual(await fetchWarnings(school.server), ["PAYMENTS_FAILING"]);
});

test("a failing push relay is reported", async (testContext) => {
  const school = await startHealthySchool(testContext);
  school.server.pushSender.send = rejectCall;

  await createStudentFee(school);
  await school.server.runJobs();

  assert.deepEqual(await fetchWarnings(school.server), ["PUSH_FAILING"]);
});
