import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import SqliteConnection from "better-sqlite3";
import { createContext } from "../../src/createContext.js";
import { initializeDatabase } from "../../src/db/openDatabase.js";
import { rankTestNow } from "../../src/services/results/ranking.service.js";

const DERIVED_TABLE_NAMES = ["test_subjects", "test_topics", "topic_scores", "subject_scores", "subject_summaries"];

/** The released sample school has neither mixed tests nor questions without a topic, so this adds both. */
function openReleasedDatabase() {
  const bytes = gunzipSync(fs.readFileSync(path.join(import.meta.dirname, "../fixtures/schema-13.sqlite.gz")));
  const connection = new SqliteConnection(bytes);
  connection.exec(`UPDATE questions SET subject = 'Chemistry' WHERE question_index IN (3, 4, 8);
    UPDATE questions SET topic = NULL WHERE question_index IN (0, 4)`);
  return initializeDatabase(connection, console);
}

test("the migration stores the same subject and topic figures as ranking each test again", () => {
  const database = openReleasedDatabase();
  const readTables = () => DERIVED_TABLE_NAMES.map((tableName) => database.getRows(`SELECT * FROM ${tableName}`));
  const migratedTables = readTables();
  const context = createContext({ database, logger: console, clock: { getTime: () => 0 } });

  database.getValues("SELECT id FROM tests WHERE ranked_at IS NOT NULL").forEach((id) => rankTestNow(context, id));

  assert.ok(migratedTables.every((rows) => rows.length > 0));
  assert.deepEqual(migratedTables, readTables());
});
