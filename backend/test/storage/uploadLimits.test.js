import assert from "node:assert/strict";
import fs from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { DAY_MS } from "@frontbench/shared/time.js";
import { insertUpload, selectFileReferences } from "../../src/db/queries/uploads.queries.js";
import { admitUpload } from "../../src/services/uploads.service.js";
import { getTemporaryDirectory, getUploadDirectory, storeUploadedFile } from "../../src/storage/uploadedFiles.js";
import { createImage, uploadFile } from "../support/files.js";
import { startSchool } from "../support/school.js";

const MEGABYTE = 2 ** 20;

function uploadMegabyte(user) {
  return uploadFile(user, Buffer.concat([Buffer.from("%PDF-1.4\n")], MEGABYTE), "notes.pdf");
}

function recordUpload({ database, clock }, user, fields) {
  insertUpload(database, {
    fileName: "earlier.pdf",
    kind: "pdf",
    ownerId: user.id,
    createdAt: clock.getTime(),
    ...fields,
  });
}

async function waitUntil(isMet) {
  while (!isMet()) {
    await setTimeout(5);
  }
}

for (const [userKey, quotaMegabytes] of [
  ["student", 300],
  ["teacher", 5120],
]) {
  test(`a ${userKey}'s upload above ${quotaMegabytes} MB a day gets 429`, async (testContext) => {
    const { server, [userKey]: user } = await startSchool(testContext);
    recordUpload(server, user, { quotaBytes: (quotaMegabytes - 1) * MEGABYTE });
    await uploadMegabyte(user).expect(201);

    const { body } = await uploadMegabyte(user).expect(429);

    assert.equal(body.message, `the limit is ${quotaMegabytes} MB of uploads a day`);
  });
}

test("a file that only partly fits in the quota is not kept", async (testContext) => {
  const { server, student } = await startSchool(testContext);
  recordUpload(server, student, { quotaBytes: 299.5 * MEGABYTE });

  await uploadMegabyte(student).expect(429);

  assert.deepEqual(await fs.readdir(getUploadDirectory(server.config)), []);
});

test("the quota is free again after a day", async (testContext) => {
  const { server, student } = await startSchool(testContext);
  recordUpload(server, student, { quotaBytes: 300 * MEGABYTE });

  server.clock.advanceTime(DAY_MS);

  assert.equal((await uploadMegabyte(student)).status, 201);
});

test("uploads in progress count against the quota", async (testContext) => {
  const { server, student } = await startSchool(testContext);

  Array.from({ length: 15 }, () => admitUpload(server.context, student, 20 * MEGABYTE));

  assert.equal((await uploadMegabyte(student)).status, 429);
});

test("an aborted upload stops counting and leaves no file", { timeout: 30_000 }, async (testContext) => {
  const { server, student } = await startSchool(testContext);
  const headers = { Authorization: `Bearer ${student.token}`, "Content-Type": "multipart/form-data; boundary=b" };
  const request = http.request(`${server.url}/uploads`, { method: "POST", headers }).on("error", () => {});
  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4');
  await waitUntil(() => server.context.uploads.pendingBytes > 0);

  request.destroy();
  await waitUntil(() => server.context.uploads.pendingBytes === 0);

  assert.deepEqual(await fs.readdir(getTemporaryDirectory(server.config)), []);
});

test("an upload may not use the reserve of free space, and the database may", async (testContext) => {
  const { server, student } = await startSchool(testContext);

  server.config.diskReserveBytes = Infinity;

  assert.equal((await uploadMegabyte(student)).status, 507);
  assert.equal((await student.api.patch("/me", { language: "hi" })).status, 200);
});

test("a photo does not wait for another user's large photos", async (testContext) => {
  const { config } = (await startSchool(testContext)).server;
  const largePhoto = await createImage({ width: 3000, height: 3000 }).png().toBuffer();
  const photos = [largePhoto, largePhoto, largePhoto, await createImage().png().toBuffer()];
  const getPath = (index) => path.join(getTemporaryDirectory(config), String(index));
  await Promise.all(photos.map((photo, index) => fs.writeFile(getPath(index), photo)));
  const finishedOwnerIds = [];
  const storePhoto = (index, ownerId) =>
    storeUploadedFile(config, getPath(index), ownerId).then(() => finishedOwnerIds.push(ownerId));
  const largeUploads = [0, 1, 2].map((index) => storePhoto(index, "large"));

  await Promise.race(largeUploads);
  await Promise.all([storePhoto(3, "small"), ...largeUploads]);

  assert.equal(finishedOwnerIds.at(-1), "large");
});

test("one clean-up step examines 50 uploads, and the next one continues", async (testContext) => {
  const { server, student } = await startSchool(testContext);
  Array.from({ length: 60 }, (_, index) => recordUpload(server, student, { fileName: `${index}.pdf` }));
  server.clock.advanceTime(30 * DAY_MS);
  const countUploads = () => server.database.getValue("SELECT count(*) FROM uploads");

  await server.runJobs();
  const countAfterFirstStep = countUploads();
  await server.runJobs();

  assert.deepEqual([countAfterFirstStep, countUploads()], [10, 0]);
});

test("every column that refers to an upload has an index", async (testContext) => {
  const { database } = (await startSchool(testContext)).server;

  const scannedColumns = selectFileReferences(database).filter(({ tableName, columnName }) =>
    database
      .getRow(`EXPLAIN QUERY PLAN SELECT 1 FROM ${tableName} WHERE ${columnName} = 'a'`)
      .detail.startsWith("SCAN"),
  );

  assert.deepEqual(scannedColumns, []);
});
