// A report belongs to one deadline of its attempt. Extra time replaces the deadline, and the report stays as a record.

const SELECT_REPORTS = `
  SELECT reports.attempt_id AS attemptId, reports.deadline_at AS deadlineAt, reports.save,
    reports.answer_count AS answerCount, reports.reported_at AS reportedAt, reports.state,
    reports.decided_at AS decidedAt, deciders.name AS deciderName,
    reports.previous_score_hundredths AS previousScoreHundredths, attempts.score_hundredths AS scoreHundredths,
    attempts.batch_id AS batchId, students.id AS studentId, students.name AS studentName,
    reports.rowid AS id, format('%d%015d', reports.state <> 'pending', reports.reported_at) AS sortKey
  FROM late_answer_reports AS reports
  JOIN attempts ON attempts.id = reports.attempt_id
  JOIN users AS students ON students.id = attempts.student_id
  LEFT JOIN users AS deciders ON deciders.id = reports.decided_by`;

const IS_IN_BATCHES = "attempts.batch_id IN (SELECT value FROM json_each(:batchIds))";

export function insertReport(database, report) {
  database.runStatement(
    `INSERT INTO late_answer_reports (attempt_id, deadline_at, test_id, save, answer_count, reported_at)
     VALUES (:attemptId, :deadlineAt, :testId, :save, :answerCount, :reportedAt)`,
    { ...report, save: JSON.stringify(report.save) },
  );
}

/** Returns the report for the attempt's current deadline, or undefined. */
export function findReport(database, { id, deadlineAt }) {
  const sql = `${SELECT_REPORTS} WHERE reports.attempt_id = ? AND reports.deadline_at = ?`;
  const row = database.getRow(sql, id, deadlineAt);
  return row && { ...row, save: JSON.parse(row.save) };
}

export function markReportDecided(database, decision) {
  database.runStatement(
    `UPDATE late_answer_reports SET state = :state, decided_by = :deciderId, decided_at = :decidedAt,
       previous_score_hundredths = :previousScoreHundredths
     WHERE attempt_id = :attemptId AND deadline_at = :deadlineAt`,
    decision,
  );
}

/** Returns {reportCount, pendingCount} for the test's attempts in `batchIds`. */
export function countReports(database, testId, batchIds) {
  return database.getRow(
    `SELECT count(*) AS reportCount, count(*) FILTER (WHERE state = 'pending') AS pendingCount
     FROM late_answer_reports AS reports CROSS JOIN attempts ON attempts.id = reports.attempt_id
     WHERE reports.test_id = :testId AND ${IS_IN_BATCHES}`,
    { testId, batchIds: JSON.stringify(batchIds) },
  );
}

/** Pending reports come first, each group in order of arrival. */
export function selectReportPage(database, { testId, batchIds, cursor, limit }) {
  return database.getRows(
    `${SELECT_REPORTS}
     WHERE reports.test_id = :testId AND ${IS_IN_BATCHES}
       ${cursor ? "AND (sortKey, reports.rowid) > (:sortValue, :id)" : ""}
     ORDER BY sortKey, reports.rowid LIMIT :limit + 1`,
    { testId, batchIds: JSON.stringify(batchIds), limit, ...cursor },
  );
}
