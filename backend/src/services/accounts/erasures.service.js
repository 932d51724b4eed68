// Erases deleted users' data in short transactions, so that other requests run between them.

import fs from "node:fs";
import {
  deleteFinishedErasures,
  iterateErasureSteps,
  isClassOrExamInProgress,
  selectPendingErasures,
  truncateWriteAheadLog,
} from "../../db/queries/accounts/erasures.queries.js";
import { discardUnreferencedUploads } from "../../db/queries/uploads.queries.js";
import { runInSteps } from "../../steps.js";
import { deleteDiscardedFiles } from "../uploads.service.js";

const LARGE_LOG_BYTES = 32 * 2 ** 20;

async function erasePersonalData({ database }, erasure) {
  const steps = iterateErasureSteps(database, erasure);

  function runNextStep() {
    const { done, value: fileNames = [] } = steps.next();
    if (fileNames.length > 0) {
      discardUnreferencedUploads(database, fileNames);
    }
    return done;
  }

  await runInSteps(() => database.runInTransaction(runNextStep));
}

/** Freeing a log that grew during a backup blocks for over 100 ms, which a class or an exam must not wait for. */
function shouldPostponeTruncation(database) {
  const logBytes = fs.statSync(`${database.connection.name}-wal`, { throwIfNoEntry: false })?.size ?? 0;
  return logBytes > LARGE_LOG_BYTES && isClassOrExamInProgress(database);
}

/** A job runs this too, for an erasure that a crash interrupted or whose last step had to wait. */
export async function completePendingErasures(context) {
  const { database } = context;
  const erasures = selectPendingErasures(database);
  if (erasures.length === 0) {
    return;
  }
  for (const erasure of erasures.filter(({ name }) => name !== null)) {
    await erasePersonalData(context, erasure);
  }
  await deleteDiscardedFiles(context);
  // The write-ahead log holds earlier versions of the erased rows.
  if (!shouldPostponeTruncation(database) && truncateWriteAheadLog(database)) {
    deleteFinishedErasures(database);
  }
}
