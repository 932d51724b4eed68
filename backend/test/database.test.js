import assert from "node:assert/strict";
import { test } from "node:test";
import pino from "pino";
import { openDatabase } from "../src/db/openDatabase.js";

function openTestDatabase(testContext) {
  const database = openDatabase(":memory:", pino());
  testContext.after(() => database.close());
  database.runStatement("CREATE TABLE numbers (value INTEGER)");
  return database;
}

function insertNumber(database, value) {
  database.runStatement("INSERT INTO numbers VALUES (?)", value);
}

test("a failed write in a group commit rolls back only itself", async (testContext) => {
  const database = openTestDatabase(testContext);

  await Promise.allSettled([
    database.runInGroupCommit(() => insertNumber(database, 1)),
    database.runInGroupCommit(() => {
      insertNumber(database, 2);
      throw new Error("write failed");
    }),
    database.runInGroupCommit(() => insertNumber(database, 3)),
  ]);

  assert.deepEqual(database.getValues("SELECT value FROM numbers"), [1, 3]);
});

test("an after-commit callback waits for the outermost transaction", (testContext) => {
  const database = openTestDatabase(testContext);
  const events = [];

  database.runInTransaction(() => {
    database.runInTransaction(() => database.runAfterCommit(() => events.push("callback")));
    events.push("outer transaction");
  });

  assert.deepEqual(events, ["outer transaction", "callback"]);
});

test("a rollback discards its after-commit callbacks", async (testContext) => {
  const database = openTestDatabase(testContext);
  const callback = testContext.mock.fn();

  await assert.rejects(
    database.runInGroupCommit(() => {
      database.runAfterCommit(callback);
      throw new Error("write failed");
    }),
  );

  assert.equal(callback.mock.callCount(), 0);
});

test("a boolean parameter is bound as 0 or 1", (testContext) => {
  const database = openTestDatabase(testContext);

  assert.deepEqual(database.getRow("SELECT ? AS positional, :isNamed AS named", true, { isNamed: false }), {
    positional: 1,
    named: 0,
  });
});

test("a column with a boolean's name is read as a boolean", (testContext) => {
  const database = openTestDatabase(testContext);

  assert.deepEqual(database.getRows("SELECT 1 AS isRead, 0 AS canSend, 1 AS issueCount"), [
    { isRead: true, canSend: false, issueCount: 1 },
  ]);
});
