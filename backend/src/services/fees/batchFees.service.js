// A batch fee is the dues that were added for a batch in one step.

import { randomUUID } from "node:crypto";
import { selectBatchStudentIds } from "../../db/queries/access.queries.js";
import { countStudentsWithSimilarFee, selectBatchFeeDues } from "../../db/queries/fees/fees.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { assertBatchIsCurrent, assertCanManageBatch } from "../access.service.js";
import { addFeeDues, voidUnpaidDues } from "./fees.service.js";

// Less than a month, so that a monthly fee with one name is not a duplicate.
const DUPLICATE_PERIOD_DAY_COUNT = 20;

function assertFeeIsNew({ database }, batchId, { label, dueAt }) {
  const parameters = { batchId, label, dueDate: dueAt, dayCount: DUPLICATE_PERIOD_DAY_COUNT };
  const studentCount = countStudentsWithSimilarFee(database, parameters);
  if (studentCount > 0) {
    const message = `${studentCount} students have a fee with this label due within ${DUPLICATE_PERIOD_DAY_COUNT} days of dueAt`;
    throw new ApiError(409, "FEE_DUPLICATE", message, { studentCount });
  }
}

export function createBatchFee(context, admin, batchId, { rejectsDuplicate, ...fee }) {
  assertCanManageBatch(context, admin, batchId);
  assertBatchIsCurrent(context, batchId);
  if (rejectsDuplicate) {
    assertFeeIsNew(context, batchId, fee);
  }
  const batchFeeId = randomUUID();
  const feeDues = addFeeDues(context, selectBatchStudentIds(context.database, [batchId]), { ...fee, batchFeeId });
  return { createdCount: feeDues.length, batchFeeId };
}

/** A due that is paid, or has a payment in progress, stays. */
export function voidBatchFee(context, batchFeeId) {
  const feeDues = selectBatchFeeDues(context.database, batchFeeId);
  if (feeDues.length === 0) {
    throw createNotFoundError("batch fee", batchFeeId);
  }
  const listDuesWith = (status) => feeDues.filter((feeDue) => feeDue.status === status);
  voidUnpaidDues(context, listDuesWith("due"));
  return {
    voidedCount: listDuesWith("due").length,
    pendingCount: listDuesWith("pending").length,
    paidCount: listDuesWith("paid").length,
  };
}
