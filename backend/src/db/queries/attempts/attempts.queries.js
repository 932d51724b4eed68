const SELECT_ATTEMPTS = `
  SELECT id, test_id AS testId, student_id AS studentId, started_at AS startedAt, deadline_at AS deadlineAt,
    submitted_at AS submittedAt, is_auto_submitted AS isAutoSubmitted, score_hundredths AS scoreHundredths,
    batch_id AS batchId, paused_ms AS pausedMs
  FROM attempts`;

export function insertAttempt(database, attempt) {
  database.runStatement(
    `INSERT INTO attempts (id, test_id, student_id, batch_id, started_at, deadline_at)
     VALUES (:id, :testId, :studentId, :batchId, :startedAt, :deadlineAt)`,
    attempt,
  );
}

export function findAttempt(database, attemptId) {
  return database.getRow(`${SELECT_ATTEMPTS} WHERE id = ?`, attemptId);
}

export function findStudentAttempt(database, testId, studentId) {
  return database.getRow(`${SELECT_ATTEMPTS} WHERE test_id = ? AND student_id = ?`, testId, studentId);
}

export function selectAttemptsInProgress(database, testId) {
  return database.getRows(`${SELECT_ATTEMPTS} WHERE test_id = ? AND submitted_at IS NULL`, testId);
}

export function selectOverdueAttempts(database, { currentTime, limit }) {
  const sql = `${SELECT_ATTEMPTS} WHERE submitted_at IS NULL AND deadline_at <= ? LIMIT ?`;
  return database.getRows(sql, currentTime, limit);
}

export function markAttemptSubmitted(database, { attemptId, submittedAt, isAutoSubmitted, scoreHundredths }) {
  database.runStatement(
    "UPDATE attempts SET submitted_at = ?, is_auto_submitted = ?, score_hundredths = ? WHERE id = ?",
    submittedAt,
    isAutoSubmitted,
    scoreHundredths,
    attemptId,
  );
}

export function updateScore(database, attemptId, scoreHundredths) {
  database.runStatement("UPDATE attempts SET score_hundredths = ? WHERE id = ?", scoreHundredths, attemptId);
}

/** Also clears a submission, so that the attempt is in progress until `deadlineAt`. */
export function openAttemptUntil(database, { attemptId, deadlineAt, pausedMs }) {
  database.runStatement(
    `UPDATE attempts SET deadline_at = :deadlineAt, paused_ms = :pausedMs, submitted_at = NULL, is_auto_submitted = 0,
       score_hundredths = NULL
     WHERE id = :attemptId`,
    { attemptId, deadlineAt, pausedMs },
  );
}

export function findExtraTimeMin(database, testId, studentId) {
  const sql = "SELECT extra_time_min FROM extra_time_grants WHERE test_id = ? AND student_id = ?";
  return database.getValue(sql, testId, studentId) ?? 0;
}

/** Returns the student's total extra time in minutes. */
export function addExtraTime(database, grant) {
  return database.getValue(
    `INSERT INTO extra_time_grants (test_id, student_id, extra_time_min) VALUES (:testId, :studentId, :durationMin)
     ON CONFLICT DO UPDATE SET extra_time_min = extra_time_min + excluded.extra_time_min
     RETURNING extra_time_min`,
    grant,
  );
}
