import fs from "node:fs";
import path from "node:path";
import SqliteConnection from "better-sqlite3";
import { Database } from "./Database.js";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "migrations");

/** Applies each NNN_name.sql above PRAGMA user_version, one transaction per file. */
function applyMigrations(connection) {
  const migrations = fs
    .readdirSync(MIGRATIONS_DIRECTORY)
    .sort()
    .map((fileName) => ({ fileName, version: Number.parseInt(fileName, 10) }));
  const storedVersion = connection.pragma("user_version", { simple: true });
  const latestVersion = migrations.at(-1).version;
  if (storedVersion > latestVersion) {
    throw new Error(`database schema version ${storedVersion} is newer than the supported version ${latestVersion}`);
  }
  for (const { fileName, version } of migrations.filter((migration) => migration.version > storedVersion)) {
    connection.transaction(() => {
      connection.exec(fs.readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), "utf8"));
      connection.pragma(`user_version = ${version}`);
    })();
  }
}

export function getDatabasePath(dataDirectory) {
  return path.join(dataDirectory, "frontbench.sqlite");
}

/** Opens and migrates the database at `filePath`, which may be ":memory:". */
export function openDatabase(filePath, logger) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true, mode: 0o700 });
  const connection = new SqliteConnection(filePath);
  connection.pragma("journal_mode = WAL");
  // FULL syncs the WAL on every commit, so an acknowledged write survives a power failure.
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  // Overwrites deleted content, so that erased personal data does not remain in free pages.
  connection.pragma("secure_delete = ON");
  // Keeps savepoint journals and sorts off the disk.
  connection.pragma("temp_store = MEMORY");
  applyMigrations(connection);
  return new Database(connection, logger);
}
