import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import SqliteConnection from "better-sqlite3";
import { openDatabase } from "../../src/db/openDatabase.js";
import { findSessionIdToCompact } from "../../src/db/queries/video/recordings.queries.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

test("a recording that release 0.1.0 assembled is queued for compaction", (testContext) => {
  const filePath = path.join(createTemporaryDirectory(testContext), "stored.sqlite");
  fs.writeFileSync(filePath, gunzipSync(fs.readFileSync(new URL("../fixtures/schema-13.sqlite.gz", import.meta.url))));
  const storedConnection = new SqliteConnection(filePath);
  const sessionId = storedConnection.prepare("SELECT id FROM sessions WHERE status = 'ended'").pluck().get();
  storedConnection.prepare("INSERT INTO recordings (session_id, timeline) VALUES (?, '[]')").run(sessionId);
  storedConnection.close();

  const database = openDatabase(filePath, console);

  assert.equal(findSessionIdToCompact(database, 0), sessionId);
});
