import { BATCH_NAME_COLUMN } from "../accounts/users.queries.js";

/** No row is ever deleted, so a number is never reused. */
export function selectNextReceiptNumber(database) {
  return database.getValue("SELECT coalesce(max(number), 0) + 1 FROM receipts");
}

export function insertReceipt(database, receipt) {
  database.runStatement(
    `INSERT INTO receipts (number, fee_due_id, payment_id, school_name, student_name, admission_number, batch_name)
     SELECT :number, :feeDueId, :paymentId, :schoolName, name, admission_number, ${BATCH_NAME_COLUMN}
     FROM users WHERE id = :studentId`,
    receipt,
  );
}

export function selectReceipts(database, feeDueId) {
  return database.getRows(
    `SELECT number, school_name AS schoolName, student_name AS studentName, admission_number AS admissionNumber,
       batch_name AS batchName, cancelled_at AS cancelledAt, cancellation_reason AS cancellationReason,
       paid_at AS paidAt, gateway_payment_id AS gatewayPaymentId
     FROM receipts JOIN payments ON payments.id = payment_id
     WHERE receipts.fee_due_id = ? ORDER BY number`,
    feeDueId,
  );
}

/** Cancels the receipt, fails its payment and returns its due to `due`. Call it in a transaction. */
export function cancelReceipt(database, cancellation) {
  const paymentId = database.getValue(
    `UPDATE receipts SET cancelled_at = :cancelledAt, cancelled_by = :cancelledBy, cancellation_reason = :reason
     WHERE number = :number RETURNING payment_id`,
    cancellation,
  );
  database.runStatement("UPDATE payments SET status = 'failed' WHERE id = ?", paymentId);
  database.runStatement(
    "UPDATE fee_dues SET status = 'due', receipt_number = NULL WHERE receipt_number = ?",
    cancellation.number,
  );
}

export function updateMissingSchoolNames(database, schoolName) {
  database.runStatement("UPDATE receipts SET school_name = ? WHERE school_name IS NULL", schoolName);
}

export function eraseReceiptNames(database, studentId) {
  database.runStatement(
    `UPDATE receipts SET student_name = 'Deleted user', admission_number = NULL
     WHERE fee_due_id IN (SELECT id FROM fee_dues WHERE student_id = ?)`,
    studentId,
  );
}
