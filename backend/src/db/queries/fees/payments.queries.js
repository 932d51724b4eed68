const SELECT_PAYMENTS = `
  SELECT payments.id, payments.fee_due_id AS feeDueId, payments.gateway_order_id AS gatewayOrderId,
    payments.gateway_payment_id AS gatewayPaymentId, payments.amount_paise AS amountPaise, payments.status,
    payments.is_surplus AS isSurplus, payments.created_at AS createdAt, payments.paid_at AS paidAt,
    payments.refunded_at AS refundedAt, payments.checkout_token AS checkoutToken,
    fee_dues.label, fee_dues.student_id AS studentId, users.name AS studentName
  FROM payments
  JOIN fee_dues ON fee_dues.id = payments.fee_due_id
  JOIN users ON users.id = fee_dues.student_id`;

const NEEDS_REFUND = "payments.is_surplus = 1 AND payments.refunded_at IS NULL";

export function insertPayment(database, payment) {
  database.runStatement(
    `INSERT INTO payments (id, fee_due_id, gateway_order_id, checkout_token, amount_paise, created_at, next_check_at)
     SELECT :id, id, :gatewayOrderId, :checkoutToken, amount_paise, :createdAt, :nextCheckAt
     FROM fee_dues WHERE id = :feeDueId`,
    payment,
  );
}

export function findPayment(database, paymentId) {
  return database.getRow(`${SELECT_PAYMENTS} WHERE payments.id = ?`, paymentId);
}

export function findOpenPayment(database, feeDueId) {
  return database.getRow(`${SELECT_PAYMENTS} WHERE payments.fee_due_id = ? AND payments.status = 'created'`, feeDueId);
}

export function isCaptureRecorded(database, gatewayOrderId, gatewayPaymentId) {
  return database.hasRow(
    "SELECT 1 FROM payments WHERE gateway_order_id = ? AND gateway_payment_id = ?",
    gatewayOrderId,
    gatewayPaymentId,
  );
}

export function selectOpenPayments(database, createdUntil) {
  return database.getRows(
    `${SELECT_PAYMENTS} WHERE payments.status = 'created' AND payments.created_at <= ?`,
    createdUntil,
  );
}

export function selectPaymentsToCheck(database, currentTime, limit) {
  return database.getRows(
    `${SELECT_PAYMENTS} WHERE payments.next_check_at <= ? ORDER BY payments.next_check_at LIMIT ?`,
    currentTime,
    limit,
  );
}

export function selectSurplusPaymentPage(database, { cursor, limit }) {
  return database.getRows(
    `${SELECT_PAYMENTS} WHERE ${NEEDS_REFUND} ${cursor ? "AND (payments.paid_at, payments.id) > (:sortValue, :id)" : ""}
     ORDER BY payments.paid_at, payments.id LIMIT :limit + 1`,
    { limit, ...cursor },
  );
}

export function countSurplusPayments(database) {
  return database.getValue(`SELECT count(*) FROM payments WHERE ${NEEDS_REFUND}`);
}

export function markPaymentCaptured(database, { paymentId, gatewayPaymentId, isSurplus, paidAt }) {
  database.runStatement(
    `UPDATE payments SET status = 'captured', gateway_payment_id = :gatewayPaymentId, is_surplus = :isSurplus,
       paid_at = :paidAt, next_check_at = NULL
     WHERE id = :paymentId`,
    { paymentId, gatewayPaymentId, isSurplus, paidAt },
  );
}

/** Returns false when the payment was no longer open. */
export function markPaymentFailed(database, paymentId) {
  return (
    database.runStatement("UPDATE payments SET status = 'failed' WHERE id = ? AND status = 'created'", paymentId) === 1
  );
}

export function markPaymentRefunded(database, paymentId, refundedAt) {
  database.runStatement(`UPDATE payments SET refunded_at = ? WHERE id = ? AND ${NEEDS_REFUND}`, refundedAt, paymentId);
}

export function updateNextCheck(database, paymentId, nextCheckAt) {
  database.runStatement(
    "UPDATE payments SET next_check_at = ? WHERE id = ? AND status <> 'captured'",
    nextCheckAt,
    paymentId,
  );
}
