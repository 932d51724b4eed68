// An issued receipt never changes, except that it can be cancelled, and that a deletion removes the student's name.

import { toTimestamp } from "@frontbench/shared/time.js";
import { markFeeDuePaid } from "../../db/queries/fees/fees.queries.js";
import {
  eraseReceiptNames,
  insertReceipt,
  selectNextReceiptNumber,
  selectReceipts,
  updateMissingSchoolNames,
} from "../../db/queries/fees/receipts.queries.js";

/** Returns the due's receipts, cancelled ones included, oldest first. */
export function listReceipts({ database, config }, feeDueId) {
  return selectReceipts(database, feeDueId).map((receipt) => ({
    number: receipt.number,
    paidAt: toTimestamp(receipt.paidAt),
    method: receipt.gatewayPaymentId ? "online" : "office",
    gatewayPaymentId: receipt.gatewayPaymentId,
    schoolName: receipt.schoolName ?? config.schoolName,
    studentName: receipt.studentName,
    admissionNumber: receipt.admissionNumber,
    batchName: receipt.batchName,
    cancelledAt: toTimestamp(receipt.cancelledAt),
    cancellationReason: receipt.cancellationReason,
  }));
}

/** Marks the due paid with the next receipt. Returns false when it was already paid or void. Call it in a transaction. */
export function issueReceipt({ database, config }, { feeDueId, studentId, paymentId }) {
  const number = selectNextReceiptNumber(database);
  const isIssued = markFeeDuePaid(database, feeDueId, number);
  if (isIssued) {
    insertReceipt(database, { number, feeDueId, studentId, paymentId, schoolName: config.schoolName });
  }
  return isIssued;
}

/** A migration cannot read SCHOOL_NAME, so the receipts that it created get the name here. */
export function completeMigratedReceipts({ database, config }) {
  updateMissingSchoolNames(database, config.schoolName);
}

export function anonymizeFeeRecords({ database }, userId) {
  eraseReceiptNames(database, userId);
}
