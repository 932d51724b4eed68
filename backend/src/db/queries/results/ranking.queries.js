// Writes the tables that are derived from a closed test's attempts.
// Selections and answer keys are stored as ascending JSON arrays, so equal sets are equal text.
// CROSS JOIN fixes the loop order, so that answers are read one attempt at a time, as they are stored.

export function selectUnrankedClosedTestIds(database, currentTime) {
  return database.getValues(
    "SELECT id FROM tests WHERE published = 1 AND ranked_at IS NULL AND closes_at <= ? ORDER BY closes_at",
    currentTime,
  );
}

export function markTestRanked(database, testId, rankedAt) {
  database.runStatement("UPDATE tests SET ranked_at = ? WHERE id = ?", rankedAt, testId);
}

/** Records the active students who were in the batch before closesAt and made no attempt. */
export function insertAbsentees(database, { id, batchId, closesAt }) {
  database.runStatement(
    `INSERT INTO test_results (test_id, student_id, closes_at)
     SELECT :id, users.id, :closesAt
     FROM batch_students JOIN users ON users.id = batch_students.student_id
     WHERE batch_id = :batchId AND joined_at < :closesAt AND users.deactivated_at IS NULL
       AND NOT EXISTS (SELECT 1 FROM attempts WHERE test_id = :id AND student_id = users.id)`,
    { id, batchId, closesAt },
  );
}

export function upsertRanks(database, { id, closesAt }) {
  database.runStatement(
    `INSERT INTO test_results (test_id, student_id, closes_at, rank)
     SELECT test_id, student_id, :closesAt, dense_rank() OVER (ORDER BY score_hundredths DESC, submitted_at)
     FROM attempts WHERE test_id = :id
     ON CONFLICT DO UPDATE SET rank = excluded.rank`,
    { id, closesAt },
  );
}

export function replaceTestSummary(database, testId) {
  database.runStatement(
    `REPLACE INTO test_summaries (test_id, attempt_count, score_sum_hundredths, top_score_hundredths)
     SELECT :testId, count(*), coalesce(sum(score_hundredths), 0), max(score_hundredths)
     FROM attempts WHERE test_id = :testId`,
    { testId },
  );
}

/** Rewrites the rows of the test's `topics`, an array of names. */
export function replaceTopicResults(database, { id, subject }, topics) {
  const parameters = { id, subject, topics: JSON.stringify(topics) };
  const isAffected = "test_id = :id AND topic IN (SELECT value FROM json_each(:topics))";
  database.runStatement(`DELETE FROM topic_results WHERE ${isAffected}`, parameters);
  database.runStatement(
    `WITH topics AS MATERIALIZED (
       SELECT coalesce(subject, :subject) AS topic_subject, topic, count(*) AS question_count,
         json_group_object(id, correct) AS answer_keys
       FROM questions WHERE ${isAffected} AND is_awarded_to_all = 0 GROUP BY topic_subject, topic)
     INSERT INTO topic_results (test_id, student_id, subject, topic, question_count, right_count)
     SELECT :id, student_id, topic_subject, topic, question_count,
       (SELECT count(*) FROM json_each(answer_keys) AS answer_key CROSS JOIN answers
        WHERE attempt_id = attempts.id AND question_id = answer_key.key AND selected = answer_key.value)
     FROM attempts CROSS JOIN topics WHERE attempts.test_id = :id`,
    parameters,
  );
}

/** The first `groupSize` attempts of the ranking count as strong, and the last `groupSize` as weak. */
export function replaceSelectionCounts(database, testId, groupSize) {
  database.runStatement("DELETE FROM selection_counts WHERE test_id = ?", testId);
  database.runStatement(
    `WITH ranked_attempts AS MATERIALIZED (
       SELECT id, row_number() OVER ranking <= :groupSize AS is_strong,
         row_number() OVER ranking > count(*) OVER () - :groupSize AS is_weak
       FROM attempts WHERE test_id = :testId
       WINDOW ranking AS (ORDER BY score_hundredths DESC, submitted_at, id))
     INSERT INTO selection_counts
       (test_id, question_id, selected, attempt_count, strong_count, weak_count, time_spent_ms)
     SELECT :testId, question_id, selected, count(*), sum(is_strong), sum(is_weak), sum(time_spent_ms)
     FROM ranked_attempts CROSS JOIN answers ON answers.attempt_id = ranked_attempts.id
     GROUP BY question_id || selected -- SQLite sorts one key faster than two`,
    { testId, groupSize },
  );
}

export function selectTestAttempts(database, testId) {
  return database.getRows("SELECT id AS attemptId, student_id AS studentId FROM attempts WHERE test_id = ?", testId);
}
