import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import SqliteConnection from "better-sqlite3";
import { applyMigrations } from "../src/db/applyMigrations.js";
import { openDatabase } from "../src/db/openDatabase.js";
import { RELEASED_TABLE_SOURCES } from "./fixtures/releasedTables.js";

const FIXTURES_DIRECTORY = path.join(import.meta.dirname, "fixtures");
const FIXTURE_NAMES = fs.readdirSync(FIXTURES_DIRECTORY).filter((fileName) => fileName.endsWith(".sqlite.gz"));

function copyFixture(testContext, fixtureName) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "frontbench-migration-"));
  testContext.after(() => fs.rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, "stored.sqlite");
  fs.writeFileSync(filePath, gunzipSync(fs.readFileSync(path.join(FIXTURES_DIRECTORY, fixtureName))));
  return filePath;
}

function listTables(connection) {
  const tableNames = connection.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
  return tableNames.map((tableName) => ({
    tableName,
    columnNames: connection.pragma(`table_info(${tableName})`).map((column) => column.name),
  }));
}

function readRows(connection, { tableName, columnNames }, sourceSql = `SELECT * FROM ${tableName}`) {
  return connection.prepare(`SELECT ${columnNames.join()} FROM (${sourceSql}) ORDER BY ${columnNames.join()}`).all();
}

for (const fixtureName of FIXTURE_NAMES) {
  test(`${fixtureName} keeps every row through the migrations`, (testContext) => {
    const filePath = copyFixture(testContext, fixtureName);
    const storedConnection = new SqliteConnection(filePath);
    const tables = listTables(storedConnection);
    const expectedRows = tables.map((table) => readRows(storedConnection, table));
    storedConnection.close();

    const { connection } = openDatabase(filePath, console);

    assert.notEqual(expectedRows.flat().length, 0);
    tables.forEach((table, index) =>
      assert.deepEqual(readRows(connection, table, RELEASED_TABLE_SOURCES[table.tableName]), expectedRows[index]),
    );
  });

  test(`${fixtureName} ends with the schema of a new database`, (testContext) => {
    const schemaSql = "SELECT sql FROM sqlite_schema ORDER BY name";

    const database = openDatabase(copyFixture(testContext, fixtureName), console);

    assert.deepEqual(database.getValues(schemaSql), openDatabase(":memory:", console).getValues(schemaSql));
  });
}

test("a database from a newer release is refused", (testContext) => {
  const filePath = copyFixture(testContext, "schema-1.sqlite.gz");
  new SqliteConnection(filePath).exec("PRAGMA user_version = 999").close();

  assert.throws(() => openDatabase(filePath, console), /schema version 999 is newer/);
});

const PARENT_AND_CHILD_SQL = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`;

test("a migration that rebuilds a table keeps the rows that refer to it", () => {
  const connection = new SqliteConnection(":memory:");
  const rebuildSql = `
    CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT);
    INSERT INTO new_parents (id) SELECT id FROM parents;
    DROP TABLE parents;
    ALTER TABLE new_parents RENAME TO parents;`;

  applyMigrations(connection, [
    { version: 1, sql: PARENT_AND_CHILD_SQL },
    { version: 2, sql: rebuildSql },
  ]);

  assert.deepEqual(connection.prepare("SELECT parent_id FROM children").pluck().all(), [1]);
});

test("a migration that breaks a foreign key is rolled back", () => {
  const connection = new SqliteConnection(":memory:");
  const migrations = [
    { version: 1, sql: PARENT_AND_CHILD_SQL },
    { version: 2, sql: "DELETE FROM parents" },
  ];
  applyMigrations(connection, migrations.slice(0, 1));

  assert.throws(() => applyMigrations(connection, migrations), /schema version 2 leaves a row of children/);
  assert.deepEqual(connection.prepare("SELECT id FROM parents").pluck().all(), [1]);
});

test("foreign keys are enforced after the migrations", () => {
  assert.equal(openDatabase(":memory:", console).getValue("PRAGMA foreign_keys"), 1);
});
