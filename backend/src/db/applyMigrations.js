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

function runMigrations(connection, migrations) {
  migrations.forEach(({ sql }) => connection.exec(sql));
  const { version } = migrations.at(-1);
  const violation = connection.prepare("PRAGMA foreign_key_check").get();
  if (violation) {
    throw new Error(
      `schema version ${version} leaves a row of ${violation.table} without its row in ${violation.parent}`,
    );
  }
  connection.pragma(`user_version = ${version}`);
}

/**
 * Applies the migrations above PRAGMA user_version in one transaction, so that a failed upgrade changes nothing.
 * Foreign keys are off meanwhile, so that a table can be rebuilt: https://sqlite.org/lang_altertable.html#otheralter
 */
export function applyMigrations(connection, migrations = readMigrations()) {
  const storedVersion = connection.pragma("user_version", { simple: true });
  const latestVersion = migrations.at(-1).version;
  if (storedVersion > latestVersion) {
    throw new Error(`database schema version ${storedVersion} is newer than the supported version ${latestVersion}`);
  }
  const pendingMigrations = migrations.filter(({ version }) => version > storedVersion);
  connection.pragma("foreign_keys = OFF");
  try {
    if (pendingMigrations.length > 0) {
      connection.transaction(runMigrations)(connection, pendingMigrations);
    }
  } finally {
    connection.pragma("foreign_keys = ON");
  }
}
