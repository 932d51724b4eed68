const SELECT_FEE_DUES = `
  SELECT fee_dues.id, fee_dues.student_id AS studentId, users.name AS studentName,
    users.admission_number AS admissionNumber, fee_dues.label, fee_dues.amount_paise AS amountPaise,
    fee_dues.due_date AS dueDate, fee_dues.status, fee_dues.receipt_number AS receiptNumber,
    payments.paid_at AS paidAt, payments.gateway_payment_id AS gatewayPaymentId
  FROM fee_dues
  JOIN users ON users.id = fee_dues.student_id
  LEFT JOIN payments ON payments.fee_due_id = fee_dues.id AND payments.status = 'captured' AND payments.is_surplus = 0`;

const IS_UNPAID = "fee_dues.status IN ('due', 'pending')";
const LIST_CLAUSES_BY_FILTER = {
  all: {
    condition: "fee_dues.status <> 'void'",
    order: "fee_dues.due_date DESC, fee_dues.id DESC",
    afterCursor: "(fee_dues.due_date, fee_dues.id) < (:sortValue, :id)",
  },
  unpaid: {
    condition: IS_UNPAID,
    order: "fee_dues.due_date, fee_dues.id",
    afterCursor: "(fee_dues.due_date, fee_dues.id) > (:sortValue, :id)",
  },
  paid: {
    condition: "fee_dues.status = 'paid'",
    order: "fee_dues.receipt_number DESC",
    afterCursor: "fee_dues.receipt_number < :sortValue",
  },
};

export function insertFeeDue(database, feeDue) {
  database.runStatement(
    `INSERT INTO fee_dues (id, student_id, label, amount_paise, due_date, created_at)
     VALUES (:id, :studentId, :label, :amountPaise, :dueDate, :createdAt)`,
    feeDue,
  );
}

export function findFeeDue(database, feeDueId) {
  return database.getRow(`${SELECT_FEE_DUES} WHERE fee_dues.id = ?`, feeDueId);
}

export function selectFeeDuePage(database, { filter, studentId, batchId, cursor, limit }) {
  const { condition, order, afterCursor } = LIST_CLAUSES_BY_FILTER[filter];
  const conditions = [
    condition,
    studentId && "fee_dues.student_id = :studentId",
    batchId && "fee_dues.student_id IN (SELECT student_id FROM batch_students WHERE batch_id = :batchId)",
    cursor && afterCursor,
  ];
  return database.getRows(
    `${SELECT_FEE_DUES} WHERE ${conditions.filter(Boolean).join(" AND ")} ORDER BY ${order} LIMIT :limit + 1`,
    { studentId, batchId, limit, ...cursor },
  );
}

export function selectUnpaidFeeSummary(database, studentId) {
  return database.getRow(
    `SELECT coalesce(sum(amount_paise), 0) AS amountPaise, min(due_date) AS dueAt
     FROM fee_dues WHERE student_id = ? AND ${IS_UNPAID}`,
    studentId,
  );
}

/** Changes nothing unless the due has `fromStatus`. */
export function updateFeeDueStatus(database, feeDueId, { fromStatus, toStatus }) {
  database.runStatement("UPDATE fee_dues SET status = ? WHERE id = ? AND status = ?", toStatus, feeDueId, fromStatus);
}

/** Gives the due the next receipt number. Returns false when it was already paid or void. */
export function markFeeDuePaid(database, feeDueId) {
  const changedRowCount = database.runStatement(
    `UPDATE fee_dues SET status = 'paid', receipt_number = (SELECT coalesce(max(receipt_number), 0) + 1 FROM fee_dues)
     WHERE id = ? AND ${IS_UNPAID}`,
    feeDueId,
  );
  return changedRowCount === 1;
}
