// The sort key orders by rank and then by name, with absent students last.
const RANKED_STUDENTS = `
  SELECT users.id, users.name, rank, format('%010d', coalesce(rank, 1e9)) || users.name AS sortKey
  FROM test_results JOIN users ON users.id = test_results.student_id WHERE test_id = :testId`;

/** A null `limit` returns every row. */
export function selectRankedStudents(database, testId, { isAbsentOnly = false, cursor, limit = null } = {}) {
  return database.getRows(
    `SELECT page.*, attempts.id AS attemptId, attempts.score_hundredths AS scoreHundredths,
       attempts.started_at AS startedAt, attempts.submitted_at AS submittedAt
     FROM (
       SELECT * FROM (${RANKED_STUDENTS})
       WHERE ${isAbsentOnly ? "rank IS NULL" : "TRUE"} ${cursor ? "AND (sortKey, id) > (:sortValue, :id)" : ""}
       ORDER BY sortKey, id LIMIT coalesce(:limit + 1, -1)
     ) AS page
     LEFT JOIN attempts ON attempts.test_id = :testId AND attempts.student_id = page.id
     ORDER BY page.sortKey, page.id`,
    { testId, limit, ...cursor },
  );
}

export function countAbsentees(database, testId) {
  return database.getValue("SELECT count(*) FROM test_results WHERE test_id = ? AND rank IS NULL", testId);
}

/** Returns the median in hundredths, which may end in .5, or null when the test has no attempt. */
export function findMedianScore(database, testId) {
  return database.getValue("SELECT median(score_hundredths) FROM attempts WHERE test_id = ?", testId);
}

export function selectScoreCounts(database, testId) {
  return database.getRows(
    `SELECT score_hundredths AS scoreHundredths, count(*) AS attemptCount
     FROM attempts WHERE test_id = ? GROUP BY score_hundredths`,
    testId,
  );
}

export function selectSelectionCounts(database, testId, questionId) {
  const rows = database.getRows(
    `SELECT selected, attempt_count AS attemptCount, strong_count AS strongCount, weak_count AS weakCount,
       time_spent_ms AS timeSpentMs
     FROM selection_counts WHERE test_id = ? AND question_id = ?`,
    testId,
    questionId,
  );
  return rows.map((row) => ({ ...row, selected: JSON.parse(row.selected) }));
}
