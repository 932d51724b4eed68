export const SUMMARY_COLUMNS = `
  test_summaries.attempt_count AS attemptCount, test_summaries.score_sum_hundredths AS scoreSumHundredths,
  test_summaries.top_score_hundredths AS topScoreHundredths`;

export const TEST_COLUMNS = `
  tests.id AS testId, tests.title, tests.subject, tests.closes_at AS closesAt,
  tests.total_marks_hundredths AS totalMarksHundredths`;

/** A NULL `batchIds` matches every batch. */
export const IS_IN_BATCHES = "(:batchIds IS NULL OR tests.batch_id IN (SELECT value FROM json_each(:batchIds)))";

/** One student's result in each test. The attempt is NULL for a missed test, and the peer figures for an open one. */
export const SELECT_STUDENT_RESULTS = `
  SELECT ${TEST_COLUMNS}, ${SUMMARY_COLUMNS}, attempts.id AS attemptId, attempts.submitted_at AS submittedAt,
    attempts.score_hundredths AS scoreHundredths, test_results.rank
  FROM tests
  LEFT JOIN attempts ON attempts.test_id = tests.id AND attempts.student_id = :studentId
  LEFT JOIN test_results ON test_results.test_id = tests.id AND test_results.student_id = :studentId
  LEFT JOIN test_summaries ON test_summaries.test_id = tests.id`;

export function findStudentResult(database, studentId, testId) {
  return database.getRow(`${SELECT_STUDENT_RESULTS} WHERE tests.id = :testId`, { studentId, testId });
}

export function findTestSummary(database, testId) {
  return database.getRow(
    `SELECT ${TEST_COLUMNS}, ${SUMMARY_COLUMNS}
     FROM tests JOIN test_summaries ON test_summaries.test_id = tests.id WHERE tests.id = ?`,
    testId,
  );
}

export function findLastSubmittedTestId(database, studentId) {
  return database.getValue(
    "SELECT test_id FROM attempts WHERE student_id = ? AND submitted_at IS NOT NULL ORDER BY submitted_at DESC LIMIT 1",
    studentId,
  );
}

/** Returns the student's last score in a test of `subject` that closed before `closesAt`. */
export function findPreviousScore(database, { studentId, subject, closesAt, batchIds }) {
  return database.getRow(
    `SELECT ${TEST_COLUMNS}, attempts.score_hundredths AS scoreHundredths
     FROM test_results JOIN attempts USING (test_id, student_id) JOIN tests ON tests.id = test_results.test_id
     WHERE test_results.student_id = :studentId AND test_results.closes_at < :closesAt AND tests.subject = :subject
       AND ${IS_IN_BATCHES}
     ORDER BY test_results.closes_at DESC LIMIT 1`,
    { studentId, subject, closesAt, batchIds: batchIds && JSON.stringify(batchIds) },
  );
}
