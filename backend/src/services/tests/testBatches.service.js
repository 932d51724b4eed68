// The author of a test teaches its subject in one of its batches. Each other batch is of that course or the author's own.

import { selectShareableBatches } from "../../db/queries/tests/tests.queries.js";
import { createNotFoundError } from "../../errors.js";
import {
  assertCanEditSubject,
  assertCanManageBatch,
  canManageSubject,
  listVisibleBatchIds,
} from "../access.service.js";

/** Returns the {id, name} of each batch that `user` may add to a test of `batchId`. */
export function listShareableBatches(context, user, batchId) {
  assertCanManageBatch(context, user, batchId);
  return selectShareableBatches(context.database, batchId, listVisibleBatchIds(context, user));
}

/** `user` must teach one of `subjects`. A batch of `assignedBatchIds` already has the test, and needs no check. */
export function assertCanAssignTest(context, user, { subjects, batchIds, assignedBatchIds = [] }) {
  const pairs = batchIds.flatMap((batchId) => subjects.map((subject) => ({ batchId, subject })));
  const taughtPair = pairs.find(({ batchId, subject }) => canManageSubject(context, user, batchId, subject));
  const { batchId, subject } = taughtPair ?? pairs[0];
  assertCanEditSubject(context, user, batchId, subject);

  const shareableBatchIds = listShareableBatches(context, user, batchId).map((batch) => batch.id);
  const allowedBatchIds = [batchId, ...shareableBatchIds, ...assignedBatchIds];
  const refusedBatchId = batchIds.find((id) => !allowedBatchIds.includes(id));
  if (refusedBatchId) {
    throw createNotFoundError("batch", refusedBatchId);
  }
}
