import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import SqliteConnection from "better-sqlite3";
import { openDatabase } from "../../src/db/openDatabase.js";
import { getFormulas } from "../../src/services/tests/formulas.service.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";
import { startTestServer } from "../support/testServer.js";

const FIXTURE_PATH = path.join(import.meta.dirname, "../fixtures/schema-13.sqlite.gz");

test("a job renders the valid TeX that release 0.1.0 stored", async (testContext) => {
  const options = [String.raw`\(\frac{1}{\)`, String.raw`\(\pi\)`];
  const filePath = path.join(createTemporaryDirectory(testContext), "stored.sqlite");
  fs.writeFileSync(filePath, gunzipSync(fs.readFileSync(FIXTURE_PATH)));
  const connection = new SqliteConnection(filePath);
  connection.prepare("UPDATE questions SET options = ? WHERE rowid = 1").run(JSON.stringify(options));
  connection.close();
  const server = await startTestServer(testContext, { database: openDatabase(filePath, console) });

  await server.runJobs();

  assert.deepEqual(
    getFormulas(server.context, [{ text: "", options }]).items.map((formula) => formula.label),
    ["π"],
  );
});
