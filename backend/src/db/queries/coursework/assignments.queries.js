const ASSIGNMENT_COLUMNS = `
  assignments.id, assignments.batch_id AS batchId, batches.name AS batchName, assignments.title,
  assignments.due_at AS dueAt, assignments.max_marks_hundredths AS maxMarksHundredths`;
const ASSIGNMENT_TABLES = "assignments JOIN batches ON batches.id = assignments.batch_id";
const IS_IN_BATCHES = "assignments.batch_id IN (SELECT value FROM json_each(:batchIds))";

const FILTER_CONDITIONS = {
  all: "TRUE",
  // Work that was due before the student joined the batch can be submitted, but is not pending.
  pending: `
    NOT EXISTS (SELECT 1 FROM submissions WHERE student_id = :studentId AND assignment_id = assignments.id)
    AND due_at >= (SELECT joined_at FROM batch_students WHERE batch_id = assignments.batch_id AND student_id = :studentId)`,
  ungraded: "EXISTS (SELECT 1 FROM submissions WHERE assignment_id = assignments.id AND state = 'submitted')",
};

export function insertAssignment(database, assignment) {
  database.runStatement(
    `INSERT INTO assignments (id, batch_id, title, brief, due_at, max_marks_hundredths)
     VALUES (:id, :batchId, :title, :brief, :dueAt, :maxMarksHundredths)`,
    assignment,
  );
}

export function deleteAssignmentRow(database, assignmentId) {
  database.runStatement("DELETE FROM assignments WHERE id = ?", assignmentId);
}

export function findAssignment(database, assignmentId) {
  return database.getRow(
    `SELECT ${ASSIGNMENT_COLUMNS}, brief FROM ${ASSIGNMENT_TABLES} WHERE assignments.id = ?`,
    assignmentId,
  );
}

/** The whole list has the latest due date first; a filtered list has the most urgent first. Rows omit the brief. */
export function selectAssignmentPage(database, { batchIds, studentId, filter, cursor, limit }) {
  const [comparison, direction] = filter === "all" ? ["<", "DESC"] : [">", "ASC"];
  return database.getRows(
    `SELECT ${ASSIGNMENT_COLUMNS} FROM ${ASSIGNMENT_TABLES}
     WHERE ${IS_IN_BATCHES} AND ${FILTER_CONDITIONS[filter]}
       ${cursor ? `AND (due_at, assignments.id) ${comparison} (:sortValue, :id)` : ""}
     ORDER BY due_at ${direction}, assignments.id ${direction} LIMIT :limit + 1`,
    { batchIds: JSON.stringify(batchIds), studentId, limit, ...cursor },
  );
}

export function selectPendingAssignmentCount(database, { batchIds, studentId }) {
  return database.getValue(`SELECT count(*) FROM assignments WHERE ${IS_IN_BATCHES} AND ${FILTER_CONDITIONS.pending}`, {
    batchIds: JSON.stringify(batchIds),
    studentId,
  });
}
