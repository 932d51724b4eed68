import fs from "node:fs";
import path from "node:path";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "migrations");

/** Returns {version, sql} for each NNN_name.sql, oldest first. */
export function readMigrations() {
  return fs
    .readdirSync(MIGRATIONS_DIRECTORY)
    .sort()
    .map((fileName) => ({
      version: Number.parseInt(fileName, 10),
      sql: fs.readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), "utf8"),
    }));
}

function applyMigration(connection, { version, sql }) {
  connection.exec(sql);
  const violation = connection.prepare("PRAGMA foreign_key_check").get();
  if (violation) {
    throw new Error(`migration ${version} leaves a row of ${violation.table} without its row in ${violation.parent}`);
  }
  connection.pragma(`user_version = ${version}`);
}

/**
 * Applies each migration above PRAGMA user_version, one transaction each, and leaves foreign keys on.
 * They are off meanwhile, so that a table can be rebuilt: https://sqlite.org/lang_altertable.html#otheralter
 */
export function applyMigrations(connection, migrations = readMigrations()) {
  const storedVersion = connection.pragma("user_version", { simple: true });
  const latestVersion = migrations.at(-1).version;
  if (storedVersion > latestVersion) {
    throw new Error(`database schema version ${storedVersion} is newer than the supported version ${latestVersion}`);
  }
  connection.pragma("foreign_keys = OFF");
  try {
    for (const migration of migrations.filter(({ version }) => version > storedVersion)) {
      connection.transaction(applyMigration)(connection, migration);
    }
  } finally {
    connection.pragma("foreign_keys = ON");
  }
}
