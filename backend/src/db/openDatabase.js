import fs from "node:fs";
import path from "node:path";
import SqliteConnection from "better-sqlite3";
import { applyMigrations } from "./applyMigrations.js";
import { Database } from "./Database.js";

export function getDatabasePath(dataDirectory) {
  return path.join(dataDirectory, "frontbench.sqlite");
}

/** Configures and migrates an open better-sqlite3 `connection`. */
export function initializeDatabase(connection, logger) {
  connection.pragma("journal_mode = WAL");
  // FULL syncs the WAL on every commit, so an acknowledged write survives a power failure.
  connection.pragma("synchronous = FULL");
  // Overwrites deleted content, so that erased personal data does not remain in free pages.
  connection.pragma("secure_delete = ON");
  applyMigrations(connection);
  // Keeps savepoint journals and sorts off the disk. It follows the migrations, whose sorts may not fit in memory.
  connection.pragma("temp_store = MEMORY");
  return new Database(connection, logger);
}

export function openDatabase(filePath, logger) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true, mode: 0o700 });
  return initializeDatabase(new SqliteConnection(filePath), logger);
}
