// SQLite copies its write-ahead log into the database inside a commit. After a backup has held the log back, that
// blocks for hundreds of milliseconds, so a running server does it in another thread.

import { Worker } from "node:worker_threads";

const WORKER_URL = new URL("./checkpointWorker.js", import.meta.url);

/** Returns a function that stops the thread. Await it before closing `database`. */
export function startCheckpointer({ connection }, logger) {
  const minPageCount = connection.pragma("wal_autocheckpoint", { simple: true });
  const worker = new Worker(WORKER_URL, { execArgv: [], workerData: { databasePath: connection.name, minPageCount } });
  const logFailure = (error) => logger.error({ err: error }, "checkpoint failed");
  connection.pragma("wal_autocheckpoint = 0");

  // The log is reused only once all of it is copied, and only the writing thread can copy its last pages.
  worker.on("message", () => {
    try {
      connection.pragma("wal_checkpoint(PASSIVE)");
    } catch (error) {
      logFailure(error);
    }
  });
  worker.on("error", logFailure);
  // After a failure too, such as a full disk, SQLite's own checkpoints take over.
  const exited = new Promise((resolve) => worker.once("exit", resolve)).then(() =>
    connection.pragma(`wal_autocheckpoint = ${minPageCount}`),
  );

  return () => {
    worker.postMessage("stop");
    return exited;
  };
}
