import { buildOverlapCondition } from "../enrolments.queries.js";

const SELECT_SUBMISSIONS = `
  SELECT id, assignment_id AS assignmentId, student_id AS studentId, submitted_at AS submittedAt, state,
    marks_hundredths AS marksHundredths, comment
  FROM submissions`;

const MISSING_STUDENT_IDS = `
  SELECT student_id FROM enrolments WHERE batch_id = :batchId AND ${buildOverlapCondition(":rosterAt")}
  EXCEPT
  SELECT student_id FROM submissions WHERE assignment_id = :assignmentId`;

const ROSTER_STUDENT_IDS = `
  SELECT student_id FROM submissions WHERE assignment_id = :assignmentId AND (:state IS NULL OR state = :state)
  UNION ALL
  SELECT student_id FROM (${MISSING_STUDENT_IDS}) WHERE :state IS NULL OR :state = 'missing'`;

export function findSubmission(database, submissionId) {
  return database.getRow(`${SELECT_SUBMISSIONS} WHERE id = ?`, submissionId);
}

export function findStudentSubmission(database, assignmentId, studentId) {
  return database.getRow(`${SELECT_SUBMISSIONS} WHERE assignment_id = ? AND student_id = ?`, assignmentId, studentId);
}

export function upsertSubmission(database, submission) {
  database.runStatement(
    `INSERT INTO submissions (id, assignment_id, student_id, submitted_at)
     VALUES (:id, :assignmentId, :studentId, :submittedAt)
     ON CONFLICT DO UPDATE SET submitted_at = :submittedAt`,
    submission,
  );
}

export function replaceSubmissionFiles(database, submissionId, fileNames) {
  database.runStatement("DELETE FROM submission_files WHERE submission_id = ?", submissionId);
  database.runStatement(
    "INSERT INTO submission_files (submission_id, file_index, file_name) SELECT ?, key, value FROM json_each(?)",
    submissionId,
    JSON.stringify(fileNames),
  );
}

export function selectSubmissionFiles(database, submissionId) {
  return database.getRows(
    `SELECT file_name AS fileName, kind FROM submission_files JOIN uploads USING (file_name)
     WHERE submission_id = ? ORDER BY file_index`,
    submissionId,
  );
}

export function updateSubmissionGrade(database, grade) {
  database.runStatement(
    "UPDATE submissions SET state = 'graded', marks_hundredths = :marksHundredths, comment = :comment WHERE id = :submissionId",
    grade,
  );
}

/** Returns 0 when no submission is graded. */
export function selectHighestMarksHundredths(database, assignmentId) {
  const sql = "SELECT coalesce(max(marks_hundredths), 0) FROM submissions WHERE assignment_id = ?";
  return database.getValue(sql, assignmentId);
}

export function selectSubmissionCounts(database, { id: assignmentId, batchId, rosterAt }) {
  return database.getRow(
    `SELECT count(*) FILTER (WHERE state = 'submitted') AS ungradedCount,
       count(*) FILTER (WHERE state = 'graded') AS gradedCount,
       (SELECT count(*) FROM (${MISSING_STUDENT_IDS})) AS missingCount
     FROM submissions WHERE assignment_id = :assignmentId`,
    { assignmentId, batchId, rosterAt },
  );
}

/** Returns students by name. `state` is a submission's state, "missing", or null for every student. */
export function selectRosterPage(database, { id: assignmentId, batchId, rosterAt }, { state, cursor, limit }) {
  return database.getRows(
    `SELECT id, name FROM users
     WHERE id IN (${ROSTER_STUDENT_IDS}) ${cursor ? "AND (name COLLATE NOCASE, id) > (:sortValue, :id)" : ""}
     ORDER BY name COLLATE NOCASE, id LIMIT :limit + 1`,
    { assignmentId, batchId, rosterAt, state, limit, ...cursor },
  );
}
