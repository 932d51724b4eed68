import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import sharp from "sharp";
import { parseFileUrl } from "../../src/storage/signedUrls.js";
import { getTemporaryDirectory, getUploadDirectory } from "../../src/storage/uploadedFiles.js";
import { createImage, uploadFile, uploadImage } from "../support/files.js";
import { startSchool } from "../support/school.js";

function createPdfBytes(byteCount) {
  return Buffer.concat([Buffer.from("%PDF-1.4\n")], byteCount);
}

async function readStoredMetadata({ server, student }, imageBytes) {
  const { body } = await uploadFile(student, imageBytes, "photo.jpg").expect(201);
  return sharp((await server.api.get(body.url).expect(200)).body).metadata();
}

test("a stored photo has no location metadata", async (testContext) => {
  const school = await startSchool(testContext);
  const photo = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "28/1 36/1 0/1" } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  assert.equal((await readStoredMetadata(school, photo)).exif, undefined);
});

test("a stored photo has its EXIF orientation applied", async (testContext) => {
  const school = await startSchool(testContext);
  const photo = await createImage({ width: 40, height: 30 }).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height } = await readStoredMetadata(school, photo);

  assert.deepEqual({ width, height }, { width: 30, height: 40 });
});

test("HTML named .png gets 415", async (testContext) => {
  const { student } = await startSchool(testContext);

  assert.equal((await uploadFile(student, Buffer.from("<html><p>text</p></html>"), "photo.png")).status, 415);
});

test("a file of exactly 20 MB is accepted", async (testContext) => {
  const { student } = await startSchool(testContext);

  assert.equal((await uploadFile(student, createPdfBytes(20 * 1024 * 1024), "notes.pdf")).status, 201);
});

test("a file above 20 MB gets 413 and leaves no partial file", async (testContext) => {
  const { server, student } = await startSchool(testContext);

  await uploadFile(student, createPdfBytes(20 * 1024 * 1024 + 1), "notes.pdf").expect(413);

  assert.deepEqual(await fs.readdir(getTemporaryDirectory(server.config)), []);
});

test("an image above 50 megapixels gets 413", async (testContext) => {
  const { student } = await startSchool(testContext);
  const image = await createImage({ width: 10_000, height: 5001 }).jpeg({ optimiseCoding: false }).toBuffer();

  assert.equal((await uploadFile(student, image, "photo.jpg").expect(413)).body.code, "IMAGE_TOO_LARGE");
});

test("a request without a file part gets 400", async (testContext) => {
  const { student } = await startSchool(testContext);

  assert.equal((await student.api.post("/uploads", {})).status, 400);
});

test("one file's signature does not open another file", async (testContext) => {
  const { server, student } = await startSchool(testContext);
  const [firstPath] = (await uploadImage(student)).split("?");
  const [, secondQuery] = (await uploadImage(student)).split("?");

  assert.equal((await server.api.get(`${firstPath}?${secondQuery}`)).status, 403);
});

test("a file URL expires within a day", async (testContext) => {
  const { server, student } = await startSchool(testContext);
  const url = await uploadImage(student);
  await server.api.get(url).expect(200);

  server.clock.advanceTime(DAY_MS);

  assert.equal((await server.api.get(url)).body.code, "URL_EXPIRED");
});

test("after 30 days only the uploads that a row refers to remain", async (testContext) => {
  const { server, student } = await startSchool(testContext);
  await uploadImage(student);
  const referencedFileName = parseFileUrl(await uploadImage(student));
  server.database.runStatement("UPDATE users SET photo_file_name = ? WHERE id = ?", referencedFileName, student.id);

  server.clock.advanceTime(30 * DAY_MS);
  await server.runJobs();

  assert.deepEqual(await fs.readdir(getUploadDirectory(server.config)), [referencedFileName]);
});
