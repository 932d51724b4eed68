const RETURNING_REPORTERS = "RETURNING session_id AS sessionId, student_id AS studentId";

export function upsertProblemReport(database, report) {
  database.runStatement(
    `REPLACE INTO problem_reports (session_id, student_id, kind, reported_at)
     VALUES (:sessionId, :studentId, :kind, :reportedAt)`,
    report,
  );
}

export function deleteProblemReport(database, report) {
  database.runStatement(
    "DELETE FROM problem_reports WHERE session_id = :sessionId AND student_id = :studentId AND kind = :kind",
    report,
  );
}

/** Returns {sessionId, studentId} of each deleted report. */
export function deleteSessionProblemReports(database, sessionId) {
  return database.getRows(`DELETE FROM problem_reports WHERE session_id = ? ${RETURNING_REPORTERS}`, sessionId);
}

/** Returns {sessionId, studentId} of each deleted report. */
export function deleteProblemReportsBefore(database, cutoffTime) {
  return database.getRows(`DELETE FROM problem_reports WHERE reported_at <= ? ${RETURNING_REPORTERS}`, cutoffTime);
}

export function selectProblemCounts(database, sessionId) {
  return database.getRow(
    `SELECT count(DISTINCT student_id) AS studentCount, count(*) FILTER (WHERE kind = 'audio') AS audioCount,
       count(*) FILTER (WHERE kind = 'video') AS videoCount
     FROM problem_reports WHERE session_id = ?`,
    sessionId,
  );
}

export function selectReportedKinds(database, sessionId, studentId) {
  return database.getValues(
    "SELECT kind FROM problem_reports WHERE session_id = ? AND student_id = ?",
    sessionId,
    studentId,
  );
}
