// The thread of checkpointer.js. It posts a message each time it has copied the write-ahead log into the database.

import { parentPort, workerData } from "node:worker_threads";
import SqliteConnection from "better-sqlite3";

const POLL_INTERVAL_MS = 100;

const connection = new SqliteConnection(workerData.databasePath, { fileMustExist: true });
connection.pragma("synchronous = FULL");

function copyLog() {
  const [{ log: pageCount, checkpointed: copiedPageCount }] = connection.pragma("wal_checkpoint(NOOP)");
  if (pageCount - copiedPageCount >= workerData.minPageCount) {
    // The second pass copies what was committed during the first.
    connection.exec("PRAGMA wal_checkpoint(PASSIVE); PRAGMA wal_checkpoint(PASSIVE)");
    parentPort.postMessage("copied");
  }
}

const timer = setInterval(copyLog, POLL_INTERVAL_MS);
parentPort.once("message", () => {
  clearInterval(timer);
  connection.close();
});
