import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { getDatabasePath, openDatabase } from "../src/db/openDatabase.js";
import { createBackup, restoreBackup } from "../src/storage/backups.js";
import { createTemporaryDirectory } from "./support/temporaryDirectory.js";

const RECORDING_PATH = "recordings/session.mp4";

function prepareDataDirectory(testContext) {
  const dataDirectory = createTemporaryDirectory(testContext);
  const outputDirectory = createTemporaryDirectory(testContext);
  openDatabase(getDatabasePath(dataDirectory), console).close();
  fs.mkdirSync(path.join(dataDirectory, "recordings"));
  fs.writeFileSync(path.join(dataDirectory, RECORDING_PATH), "video");
  const backUpOn = (date) =>
    createBackup({ dataDirectory, outputDirectory, keepCount: 2, currentTime: Date.parse(date) });
  return { dataDirectory, outputDirectory, backUpOn };
}

test("an unchanged recording is stored once across backups", (testContext) => {
  const { backUpOn } = prepareDataDirectory(testContext);
  backUpOn("2027-01-11");

  const backupDirectory = backUpOn("2027-01-12");

  assert.equal(fs.statSync(path.join(backupDirectory, RECORDING_PATH)).nlink, 2);
});

test("each backup has its own version of a changed recording", (testContext) => {
  const { dataDirectory, backUpOn } = prepareDataDirectory(testContext);
  const firstDirectory = backUpOn("2027-01-11");
  fs.writeFileSync(path.join(dataDirectory, RECORDING_PATH), "longer video");

  const secondDirectory = backUpOn("2027-01-12");

  const readRecording = (directory) => fs.readFileSync(path.join(directory, RECORDING_PATH), "utf8");
  assert.deepEqual([firstDirectory, secondDirectory].map(readRecording), ["video", "longer video"]);
});

test("retention deletes the oldest backup and no other directory", (testContext) => {
  const { outputDirectory, backUpOn } = prepareDataDirectory(testContext);
  fs.mkdirSync(path.join(outputDirectory, "accounts"));

  ["2027-01-11", "2027-01-12", "2027-01-13"].forEach(backUpOn);

  assert.deepEqual(fs.readdirSync(outputDirectory).sort(), [
    "accounts",
    "frontbench-2027-01-12T00-00-00-000Z",
    "frontbench-2027-01-13T00-00-00-000Z",
  ]);
});

test("a backup fails when the data directory has no database", (testContext) => {
  const { dataDirectory, backUpOn } = prepareDataDirectory(testContext);
  fs.rmSync(getDatabasePath(dataDirectory));

  assert.throws(() => backUpOn("2027-01-11"), /frontbench.sqlite does not exist/);
});

test("a restore refuses a data directory that is not empty", (testContext) => {
  const { dataDirectory, backUpOn } = prepareDataDirectory(testContext);
  const backupDirectory = backUpOn("2027-01-11");

  assert.throws(() => restoreBackup({ backupDirectory, dataDirectory }), /is not empty/);
});

test("a restore refuses a truncated database", (testContext) => {
  const backupDirectory = prepareDataDirectory(testContext).backUpOn("2027-01-11");
  fs.truncateSync(getDatabasePath(backupDirectory), 8192);

  assert.throws(
    () => restoreBackup({ backupDirectory, dataDirectory: createTemporaryDirectory(testContext) }),
    /malformed/,
  );
});
