import { BATCH_NAME_COLUMN } from "../accounts/users.queries.js";

const SELECT_FEE_DUES = `
  SELECT fee_dues.id, fee_dues.student_id AS studentId, users.name AS studentName,
    users.admission_number AS admissionNumber, ${BATCH_NAME_COLUMN}, fee_dues.label, fee_dues.amount_paise AS amountPaise,
    fee_dues.due_date AS dueDate, fee_dues.status, fee_dues.receipt_number AS receiptNumber,
    fee_dues.batch_fee_id AS batchFeeId
  FROM fee_dues JOIN users ON users.id = fee_dues.student_id`;

const IS_UNPAID = "fee_dues.status IN ('due', 'pending')";
const IS_IN_BATCH = "fee_dues.student_id IN (SELECT student_id FROM batch_students WHERE batch_id = :batchId)";
// A parent keeps the receipts of a child who was deleted.
const IS_RETAINED = `
  fee_dues.student_id IN (SELECT student_id FROM former_parent_links WHERE parent_id = :parentId)
  AND EXISTS (SELECT 1 FROM receipts WHERE fee_due_id = fee_dues.id)`;

const LATEST_DUE_DATE_FIRST = {
  order: "fee_dues.due_date DESC, fee_dues.id DESC",
  afterCursor: "(fee_dues.due_date, fee_dues.id) < (:sortValue, :id)",
};
const LIST_CLAUSES_BY_FILTER = {
  all: { condition: "fee_dues.status <> 'void'", ...LATEST_DUE_DATE_FIRST },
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
  reversed: {
    condition: "fee_dues.id IN (SELECT fee_due_id FROM receipts WHERE cancelled_at IS NOT NULL)",
    ...LATEST_DUE_DATE_FIRST,
  },
  retained: { condition: IS_RETAINED, ...LATEST_DUE_DATE_FIRST },
};

export function insertFeeDue(database, feeDue) {
  database.runStatement(
    `INSERT INTO fee_dues (id, student_id, label, amount_paise, due_date, batch_fee_id, created_at)
     VALUES (:id, :studentId, :label, :amountPaise, :dueDate, :batchFeeId, :createdAt)`,
    feeDue,
  );
}

export function findFeeDue(database, feeDueId) {
  return database.getRow(`${SELECT_FEE_DUES} WHERE fee_dues.id = ?`, feeDueId);
}

export function isFeeDueRetained(database, { feeDueId, parentId }) {
  return database.hasRow(`SELECT 1 FROM fee_dues WHERE id = :feeDueId AND ${IS_RETAINED}`, { feeDueId, parentId });
}

export function selectFeeDuePage(database, { filter, studentId, batchId, parentId, cursor, limit }) {
  const { condition, order, afterCursor } = LIST_CLAUSES_BY_FILTER[filter];
  const conditions = [
    condition,
    studentId && "fee_dues.student_id = :studentId",
    batchId && IS_IN_BATCH,
    cursor && afterCursor,
  ];
  return database.getRows(
    `${SELECT_FEE_DUES} WHERE ${conditions.filter(Boolean).join(" AND ")} ORDER BY ${order} LIMIT :limit + 1`,
    { studentId, batchId, parentId, limit, ...cursor },
  );
}

export function selectBatchFeeDues(database, batchFeeId) {
  return database.getRows(
    "SELECT id, student_id AS studentId, label, amount_paise AS amountPaise, status FROM fee_dues WHERE batch_fee_id = ?",
    batchFeeId,
  );
}

/** Counts the batch's students who have a fee named `label` that is due within `dayCount` days of `dueDate`. */
export function countStudentsWithSimilarFee(database, parameters) {
  return database.getValue(
    `SELECT count(DISTINCT student_id) FROM fee_dues
     WHERE ${IS_IN_BATCH} AND status <> 'void' AND label = :label COLLATE NOCASE
       AND abs(julianday(due_date) - julianday(:dueDate)) <= :dayCount`,
    parameters,
  );
}

export function selectUnpaidFeeSummary(database, studentId) {
  return database.getRow(
    `SELECT coalesce(sum(amount_paise), 0) AS amountPaise, min(due_date) AS dueAt
     FROM fee_dues WHERE student_id = ? AND ${IS_UNPAID}`,
    studentId,
  );
}

/** Returns the ids of the student, the parents and the admins. */
export function selectFeeReaderIds(database, studentId) {
  return database.getValues(
    `SELECT :studentId
     UNION ALL SELECT parent_id FROM parent_links WHERE student_id = :studentId
     UNION ALL SELECT id FROM users WHERE role = 'admin' AND deactivated_at IS NULL`,
    { studentId },
  );
}

/** Changes nothing unless the due has `fromStatus`. */
export function updateFeeDueStatus(database, feeDueId, { fromStatus, toStatus }) {
  database.runStatement("UPDATE fee_dues SET status = ? WHERE id = ? AND status = ?", toStatus, feeDueId, fromStatus);
}

/** Returns false when the due was already paid or void. */
export function markFeeDuePaid(database, feeDueId, receiptNumber) {
  const sql = `UPDATE fee_dues SET status = 'paid', receipt_number = ? WHERE id = ? AND ${IS_UNPAID}`;
  return database.runStatement(sql, receiptNumber, feeDueId) === 1;
}
