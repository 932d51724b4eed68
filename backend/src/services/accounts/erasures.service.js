// Erases deleted users' data in short transactions, so that other requests run between them.

import {
  deleteFinishedErasures,
  iterateErasureSteps,
  selectPendingErasures,
  truncateWriteAheadLog,
} from "../../db/queries/accounts/erasures.queries.js";
import { discardUnreferencedUploads } from "../../db/queries/uploads.queries.js";
import { runInSteps } from "../../steps.js";
import { deleteDiscardedFiles } from "../uploads.service.js";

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

/** A job runs this too, for an erasure that a crash interrupted or whose last step a backup blocked. */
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
  if (truncateWriteAheadLog(database)) {
    deleteFinishedErasures(database);
  }
}
