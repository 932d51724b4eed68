import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { startCheckpointer } from "../../src/db/checkpointer.js";
import { getDatabasePath, openDatabase } from "../../src/db/openDatabase.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const BLOB_BYTES = 8 * 2 ** 20;

function openFileDatabase(testContext) {
  const databasePath = getDatabasePath(createTemporaryDirectory(testContext));
  return { database: openDatabase(databasePath, console), readFileSize: () => fs.statSync(databasePath).size };
}

test(
  "the thread, and not the commit, copies a large log into the database file",
  { timeout: 60_000 },
  async (testContext) => {
    const { database, readFileSize } = openFileDatabase(testContext);
    const stopCheckpointer = startCheckpointer(database, console);

    database.connection.exec(`CREATE TABLE blobs AS SELECT zeroblob(${BLOB_BYTES})`);
    const autoCheckpointPageCount = database.getValue("PRAGMA wal_autocheckpoint");
    while (readFileSize() < BLOB_BYTES && !testContext.signal.aborted) {
      await sleep(10);
    }
    await stopCheckpointer();

    assert.equal(autoCheckpointPageCount, 0);
    assert.ok(readFileSize() >= BLOB_BYTES);
  },
);

test("SQLite's own checkpoints resume when the thread ends", async (testContext) => {
  const { database } = openFileDatabase(testContext);

  await startCheckpointer(database, console)();

  assert.equal(database.getValue("PRAGMA wal_autocheckpoint"), 1000);
});
