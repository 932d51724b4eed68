// A `viewer` is {studentId} for a family's view of one student, or {staffId}.

import { buildTeacherSubjectCondition } from "../access.queries.js";
import { buildOverlapCondition } from "../enrolments.queries.js";

const IS_IN_BATCHES = "assignments.batch_id IN (SELECT value FROM json_each(:batchIds))";
const IS_OWN_SUBJECT = buildTeacherSubjectCondition({
  teacherId: ":staffId",
  batchId: "assignments.batch_id",
  subject: "assignments.subject",
});

function buildEnrolledCondition(time) {
  return `EXISTS (
    SELECT 1 FROM enrolments WHERE enrolments.batch_id = assignments.batch_id AND enrolments.student_id = :studentId
      AND ${buildOverlapCondition(time)})`;
}

// Work is expected from those who are enrolled when it is due or, if it is backdated, when it is created.
// A later member may still submit it.
const ROSTER_AT = "max(assignments.due_at, assignments.created_at)";
const IS_EXPECTED = buildEnrolledCondition(ROSTER_AT);
const CAN_SUBMIT = "assignments.batch_id IN (SELECT batch_id FROM batch_students WHERE student_id = :studentId)";
const HAS_SUBMISSION =
  "EXISTS (SELECT 1 FROM submissions WHERE student_id = :studentId AND assignment_id = assignments.id)";
const IS_VISIBLE = `(:studentId IS NULL OR ${CAN_SUBMIT} OR ${HAS_SUBMISSION} OR ${IS_EXPECTED})`;
// The submission of a deleted student has no files.
const AWAITS_GRADE =
  "state = 'submitted' AND EXISTS (SELECT 1 FROM submission_files WHERE submission_id = submissions.id)";

const FILTER_CONDITIONS = {
  all: IS_VISIBLE,
  pending: `${CAN_SUBMIT} AND NOT ${HAS_SUBMISSION} AND ${buildEnrolledCondition("assignments.due_at")}`,
  ungraded: `EXISTS (SELECT 1 FROM submissions WHERE assignment_id = assignments.id AND ${AWAITS_GRADE})`,
};

const SELECT_ASSIGNMENTS = `
  SELECT assignments.id, assignments.batch_id AS batchId, batches.name AS batchName, assignments.subject,
    assignments.title, assignments.brief, assignments.due_at AS dueAt, assignments.version,
    assignments.max_marks_hundredths AS maxMarksHundredths, ${ROSTER_AT} AS rosterAt,
    ${IS_EXPECTED} AS isExpected, ${CAN_SUBMIT} AS canSubmit,
    :staffId IS NOT NULL AND batches.archived_at IS NULL AND ${IS_OWN_SUBJECT} AS canEdit
  FROM assignments JOIN batches ON batches.id = assignments.batch_id`;

export function insertAssignment(database, assignment) {
  database.runStatement(
    `INSERT INTO assignments (id, batch_id, subject, title, brief, due_at, max_marks_hundredths, created_at)
     VALUES (:id, :batchId, :subject, :title, :brief, :dueAt, :maxMarksHundredths, :createdAt)`,
    assignment,
  );
}

export function updateAssignmentRow(database, assignment) {
  database.runStatement(
    `UPDATE assignments SET subject = :subject, title = :title, brief = :brief, due_at = :dueAt,
       max_marks_hundredths = :maxMarksHundredths
     WHERE id = :id`,
    assignment,
  );
}

export function deleteAssignmentRow(database, assignmentId) {
  database.runStatement("DELETE FROM assignments WHERE id = ?", assignmentId);
}

export function findAssignment(database, { studentId, staffId }, assignmentId) {
  return database.getRow(`${SELECT_ASSIGNMENTS} WHERE assignments.id = :assignmentId AND ${IS_VISIBLE}`, {
    studentId,
    staffId,
    assignmentId,
  });
}

/** The whole list has the latest due date first; a filtered list has the most urgent first. */
export function selectAssignmentPage(database, { studentId, staffId }, { batchIds, subjects, filter, cursor, limit }) {
  const [comparison, direction] = filter === "all" ? ["<", "DESC"] : [">", "ASC"];
  const order = `ORDER BY due_at ${direction}, assignments.id ${direction}`;
  return database.getRows(
    `${SELECT_ASSIGNMENTS}
     WHERE assignments.rowid IN (
       SELECT rowid FROM assignments
       WHERE ${IS_IN_BATCHES} AND ${FILTER_CONDITIONS[filter]}
         ${staffId && subjects === "own" ? `AND ${IS_OWN_SUBJECT}` : ""}
         ${cursor ? `AND (due_at, id) ${comparison} (:sortValue, :id)` : ""}
       ${order} LIMIT :limit + 1)
     ${order}`,
    { batchIds: JSON.stringify(batchIds), studentId, staffId, limit, ...cursor },
  );
}

export function selectPendingAssignmentCount(database, studentId) {
  return database.getValue(`SELECT count(*) FROM assignments WHERE ${FILTER_CONDITIONS.pending}`, { studentId });
}

export function selectUngradedSubmissionCount(database, { staffId, batchIds }) {
  return database.getValue(
    `SELECT count(*) FROM assignments JOIN submissions ON assignment_id = assignments.id
     WHERE ${IS_IN_BATCHES} AND ${IS_OWN_SUBJECT} AND ${AWAITS_GRADE}`,
    { staffId, batchIds: JSON.stringify(batchIds) },
  );
}

export function selectStudentAssignmentFigures(database, { studentId, minDueAt }) {
  return database.getRow(
    `SELECT count(*) AS assignedCount, count(submissions.id) AS submittedCount,
       count(*) FILTER (WHERE submitted_at > due_at) AS lateCount, count(marks_hundredths) AS gradedCount,
       round(avg(1000.0 * marks_hundredths / max_marks_hundredths)) / 10 AS averagePercent
     FROM assignments LEFT JOIN submissions ON assignment_id = assignments.id AND student_id = :studentId
     WHERE batch_id IN (SELECT batch_id FROM enrolments WHERE student_id = :studentId) AND due_at >= :minDueAt
       AND (submissions.id IS NOT NULL OR ${IS_EXPECTED})`,
    { studentId, minDueAt },
  );
}
