import SqliteConnection from "better-sqlite3";

function readDatabaseFile(filePath, read) {
  const connection = new SqliteConnection(filePath, { readonly: true });
  try {
    return read(connection);
  } finally {
    connection.close();
  }
}

/** VACUUM INTO copies within one read transaction. SQLite's backup API would restart at each of the server's writes. */
export function writeDatabaseSnapshot(databasePath, snapshotPath) {
  readDatabaseFile(databasePath, (connection) => connection.prepare("VACUUM INTO ?").run(snapshotPath));
}

export function assertDatabaseIntegrity(filePath) {
  const result = readDatabaseFile(filePath, (connection) => connection.pragma("integrity_check", { simple: true }));
  if (result !== "ok") {
    throw new Error(`database ${filePath} failed its integrity check: ${result}`);
  }
}
