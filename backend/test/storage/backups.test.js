import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { getDatabasePath, openDatabase } from "../../src/db/openDatabase.js";
import { writeDatabaseSnapshot } from "../../src/db/snapshots.js";
import { readBackupOutcome } from "../../src/storage/backupStatus.js";
import { createBackup, restoreBackup } from "../../src/storage/backups.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const RECORDING_PATH = "recordings/session.mp4";

function prepareDataDirectory(testContext) {
  const dataDirectory = createTemporaryDirectory(testContext);
  const outputDirectory = createTemporaryDirectory(testContext);
  openDatabase(getDatabasePath(dataDirectory), console).close();
  fs.mkdirSync(path.join(dataDirectory, "recordings"));
  fs.writeFileSync(path.join(dataDirectory, RECORDING_PATH), "video");
  const backUpOn = (date, diskReserveBytes = 0) =>
    createBackup({ dataDirectory, diskReserveBytes }, { outputDirectory, keepCount: 2, currentTime: Date.parse(date) });
  return { dataDirectory, outputDirectory, backUpOn };
}

test("an unchanged recording is stored once across backups", async (testContext) => {
  const { backUpOn } = prepareDataDirectory(testContext);
  await backUpOn("2027-01-11");

  const backupDirectory = await backUpOn("2027-01-12");

  assert.equal(fs.statSync(path.join(backupDirectory, RECORDING_PATH)).nlink, 2);
});

test("each backup has its own version of a changed recording", async (testContext) => {
  const { dataDirectory, backUpOn } = prepareDataDirectory(testContext);
  const firstDirectory = await backUpOn("2027-01-11");
  fs.writeFileSync(path.join(dataDirectory, RECORDING_PATH), "longer video");

  const secondDirectory = await backUpOn("2027-01-12");

  const readRecording = (directory) => fs.readFileSync(path.join(directory, RECORDING_PATH), "utf8");
  assert.deepEqual([firstDirectory, secondDirectory].map(readRecording), ["video", "longer video"]);
});

test("retention deletes the oldest backup and no other directory", async (testContext) => {
  const { outputDirectory, backUpOn } = prepareDataDirectory(testContext);
  fs.mkdirSync(path.join(outputDirectory, "accounts"));

  for (const date of ["2027-01-11", "2027-01-12", "2027-01-13"]) {
    await backUpOn(date);
  }

  assert.deepEqual(fs.readdirSync(outputDirectory).sort(), [
    "accounts",
    "frontbench-2027-01-12T00-00-00-000Z",
    "frontbench-2027-01-13T00-00-00-000Z",
  ]);
});

test("a backup fails when the data directory has no database", async (testContext) => {
  const { dataDirectory, backUpOn } = prepareDataDirectory(testContext);
  fs.rmSync(getDatabasePath(dataDirectory));

  await assert.rejects(backUpOn("2027-01-11"), /frontbench.sqlite does not exist/);
});

test("a restore refuses a data directory that is not empty", async (testContext) => {
  const { dataDirectory, backUpOn } = prepareDataDirectory(testContext);
  const backupDirectory = await backUpOn("2027-01-11");

  assert.throws(() => restoreBackup({ backupDirectory, dataDirectory }), /is not empty/);
});

test("a restore refuses a truncated database", async (testContext) => {
  const backupDirectory = await prepareDataDirectory(testContext).backUpOn("2027-01-11");
  fs.truncateSync(getDatabasePath(backupDirectory), 8192);

  assert.throws(
    () => restoreBackup({ backupDirectory, dataDirectory: createTemporaryDirectory(testContext) }),
    /malformed/,
  );
});

test("a backup that would use the reserve of free space leaves only the earlier backups", async (testContext) => {
  const { outputDirectory, backUpOn } = prepareDataDirectory(testContext);
  await backUpOn("2027-01-11");

  await assert.rejects(backUpOn("2027-01-12", Infinity), /reserved for the database/);

  assert.deepEqual(fs.readdirSync(outputDirectory), ["frontbench-2027-01-11T00-00-00-000Z"]);
});

test("a backup records its outcome for the server", async (testContext) => {
  const { dataDirectory, backUpOn } = prepareDataDirectory(testContext);

  await backUpOn("2027-01-11");
  const firstOutcome = readBackupOutcome({ dataDirectory });
  await assert.rejects(backUpOn("2027-01-12", Infinity));

  assert.deepEqual([firstOutcome.isSuccess, readBackupOutcome({ dataDirectory }).isSuccess], [true, false]);
});

test("a snapshot has the state at its start although the server commits during each step", async (testContext) => {
  const { dataDirectory, outputDirectory } = prepareDataDirectory(testContext);
  const database = openDatabase(getDatabasePath(dataDirectory), console);
  database.connection.exec("CREATE TABLE samples AS SELECT zeroblob(3000000) AS content");
  const insertSample = () => database.runStatement("INSERT INTO samples VALUES (NULL)");

  await writeDatabaseSnapshot(getDatabasePath(dataDirectory), getDatabasePath(outputDirectory), insertSample);

  assert.equal(openDatabase(getDatabasePath(outputDirectory), console).getValue("SELECT count(*) FROM samples"), 1);
});
