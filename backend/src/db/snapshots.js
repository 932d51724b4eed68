import fs from "node:fs";
import SqliteConnection from "better-sqlite3";

// The copy is synced after each step. Otherwise the server's next commit could wait for gigabytes of buffered writes.
const PAGES_PER_STEP = 256;

/** Copies a database that the server is writing to. `beforeStep(remainingBytes)` can throw to abort the copy. */
export async function writeDatabaseSnapshot(databasePath, snapshotPath, beforeStep) {
  const source = new SqliteConnection(databasePath, { fileMustExist: true });
  const snapshotDescriptor = fs.openSync(snapshotPath, "w");
  try {
    // Outside a read transaction, SQLite would restart the copy at each of the server's writes.
    source.exec("BEGIN; SELECT count(*) FROM sqlite_schema");
    const pageBytes = source.pragma("page_size", { simple: true });
    await source.backup(snapshotPath, {
      progress({ remainingPages }) {
        fs.fdatasyncSync(snapshotDescriptor);
        beforeStep(remainingPages * pageBytes);
        return PAGES_PER_STEP;
      },
    });
  } finally {
    source.close();
    fs.closeSync(snapshotDescriptor);
  }
  // In WAL mode, even a reader would need to create files beside the snapshot.
  new SqliteConnection(snapshotPath).exec("PRAGMA journal_mode = DELETE").close();
}

export function assertDatabaseIntegrity(filePath) {
  const connection = new SqliteConnection(filePath, { readonly: true });
  try {
    const result = connection.pragma("integrity_check", { simple: true });
    if (result !== "ok") {
      throw new Error(`database ${filePath} failed its integrity check: ${result}`);
    }
  } finally {
    connection.close();
  }
}
