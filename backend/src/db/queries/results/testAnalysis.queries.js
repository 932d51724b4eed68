// A `scope` is {testId, batchIds}.

const IS_IN_SCOPE = "test_id = :testId AND batch_id IN (SELECT value FROM json_each(:batchIds))";

function buildParameters({ testId, batchIds }) {
  return { testId, batchIds: JSON.stringify(batchIds) };
}

// The sort key orders by rank and then by name, with absent students last.
const RANKED_STUDENTS = `
  SELECT users.id, users.name, admission_number AS admissionNumber, batch_id AS batchId, rank,
    combined_rank AS combinedRank, score_hundredths AS scoreHundredths,
    format('%010d', coalesce(combined_rank, 1e9)) || users.name AS sortKey
  FROM scores JOIN users ON users.id = student_id WHERE ${IS_IN_SCOPE}`;

/** A null `limit` returns every row. */
export function selectRankedStudents(database, scope, { isAbsentOnly = false, cursor, limit = null } = {}) {
  return database.getRows(
    `SELECT page.*, batches.name AS batchName, attempts.id AS attemptId, submitted_at AS submittedAt,
       submitted_at - started_at - paused_ms AS durationMs
     FROM (
       SELECT * FROM (${RANKED_STUDENTS})
       WHERE ${isAbsentOnly ? "rank IS NULL" : "TRUE"} ${cursor ? "AND (sortKey, id) > (:sortValue, :id)" : ""}
       ORDER BY sortKey, id LIMIT coalesce(:limit + 1, -1)
     ) AS page
     JOIN batches ON batches.id = page.batchId
     LEFT JOIN attempts ON attempts.test_id = :testId AND attempts.student_id = page.id
     ORDER BY page.sortKey, page.id`,
    { ...buildParameters(scope), limit, ...cursor },
  );
}

/** `medianHundredths` may end in .5, and is null when nobody took the test. */
export function selectScoreStatistics(database, scope) {
  return database.getRow(
    `SELECT count(score_hundredths) AS attemptCount, count(*) - count(score_hundredths) AS absentCount,
       total(score_hundredths) AS scoreSumHundredths, max(score_hundredths) AS topScoreHundredths,
       median(score_hundredths) AS medianHundredths
     FROM scores WHERE ${IS_IN_SCOPE}`,
    buildParameters(scope),
  );
}

export function selectScoreCounts(database, scope) {
  return database.getRows(
    `SELECT score_hundredths AS scoreHundredths, count(*) AS attemptCount
     FROM scores WHERE ${IS_IN_SCOPE} AND rank IS NOT NULL GROUP BY score_hundredths`,
    buildParameters(scope),
  );
}

/** Returns one row for each distinct answer to the question, the most frequent first. */
export function selectSelectionCounts(database, scope, questionId) {
  const rows = database.getRows(
    `SELECT selected, sum(attempt_count) AS attemptCount, sum(strong_count) AS strongCount,
       sum(weak_count) AS weakCount, sum(time_spent_ms) AS timeSpentMs
     FROM selection_counts WHERE ${IS_IN_SCOPE} AND question_id = :questionId
     GROUP BY selected ORDER BY attemptCount DESC, selected`,
    { ...buildParameters(scope), questionId },
  );
  return rows.map((row) => ({ ...row, selected: JSON.parse(row.selected) }));
}
