// Writes scores, ranks and summaries. `testId` names a test, or where it says so a paper exam.

import { buildOverlapCondition } from "../enrolments.queries.js";

const RANK_ORDER = "ORDER BY score_hundredths DESC, taken_at";
export const BATCH_RANK = `dense_rank() OVER (PARTITION BY batch_id ${RANK_ORDER})`;

/** Returns the closed tests that have no ranks, or outdated ones. */
export function selectDueTestIds(database, currentTime) {
  return database.getValues(
    `SELECT id FROM tests WHERE published = 1 AND ranked_at IS NULL AND closes_at <= ?
     UNION ALL SELECT test_id FROM ranking_requests`,
    currentTime,
  );
}

export function upsertRankingRequest(database, testId, currentTime) {
  database.runStatement(
    `INSERT INTO ranking_requests (test_id, revision)
     SELECT id, 1 FROM tests WHERE id = ? AND published = 1 AND closes_at <= ?
     ON CONFLICT DO UPDATE SET revision = revision + 1`,
    testId,
    currentTime,
  );
}

/** Returns undefined when the test needs no ranking. */
export function findRankingRevision(database, testId) {
  return database.getValue(
    `SELECT coalesce(revision, 0) FROM tests LEFT JOIN ranking_requests ON test_id = id
     WHERE id = ? AND (ranked_at IS NULL OR revision IS NOT NULL)`,
    testId,
  );
}

export function markTestRanked(database, testId, rankedAt) {
  database.runStatement("UPDATE tests SET ranked_at = coalesce(ranked_at, ?) WHERE id = ?", rankedAt, testId);
  database.runStatement("DELETE FROM ranking_requests WHERE test_id = ?", testId);
}

/** Returns the test's attempts, best first. */
export function selectRankedAttempts(database, testId) {
  return database.getRows(
    `SELECT id AS attemptId, student_id AS studentId, batch_id AS batchId, submitted_at AS takenAt,
       score_hundredths AS scoreHundredths
     FROM attempts WHERE test_id = ? ORDER BY score_hundredths DESC, submitted_at, id`,
    testId,
  );
}

/** Returns the students who were enrolled in the test's last millisecond and made no attempt, each in one batch. */
export function selectAbsentees(database, { id, batchId, closesAt }) {
  return database.getRows(
    `SELECT student_id AS studentId, iif(max(batch_id = :batchId), :batchId, min(batch_id)) AS batchId,
       :closesAt AS takenAt, NULL AS scoreHundredths
     FROM test_batches JOIN enrolments USING (batch_id)
     WHERE test_id = :id AND ${buildOverlapCondition(":closesAt - 1")}
       AND NOT EXISTS (SELECT 1 FROM attempts WHERE test_id = :id AND student_id = enrolments.student_id)
     GROUP BY student_id`,
    { id, batchId, closesAt },
  );
}

/** A stored score stays as it is. */
export function insertScore(database, testId, { studentId, batchId, takenAt, scoreHundredths }) {
  database.runStatement(
    `INSERT INTO scores (test_id, student_id, batch_id, taken_at, score_hundredths) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    testId,
    studentId,
    batchId,
    takenAt,
    scoreHundredths,
  );
}

export function copyAttemptScores(database, testId) {
  database.runStatement(
    `UPDATE scores SET score_hundredths = attempts.score_hundredths FROM attempts
     WHERE scores.test_id = :testId AND attempts.test_id = :testId AND attempts.student_id = scores.student_id
       AND attempts.score_hundredths <> scores.score_hundredths`,
    { testId },
  );
}

/** Also ranks a paper exam, where everyone has the same taken_at, so that equal marks share a rank. */
export function updateRanks(database, testId) {
  database.runStatement(
    `UPDATE scores SET rank = ranks.rank, combined_rank = ranks.combined_rank
     FROM (
       SELECT student_id, iif(score_hundredths IS NULL, NULL, ${BATCH_RANK}) AS rank,
         iif(score_hundredths IS NULL, NULL, dense_rank() OVER (${RANK_ORDER})) AS combined_rank
       FROM scores WHERE test_id = :testId
     ) AS ranks
     WHERE test_id = :testId AND scores.student_id = ranks.student_id`,
    { testId },
  );
}

/** Makes the scores of a test or a paper exam visible. Call it after updateRanks. */
export function replaceTestSummaries(database, { id, batchIds, closesAt }) {
  database.runStatement(
    `REPLACE INTO test_summaries (test_id, batch_id, taken_at, attempt_count, score_sum_hundredths,
       top_score_hundredths, rank_count, combined_rank_count)
     SELECT :id, value, coalesce(taken_at, :closesAt), coalesce(attempt_count, 0), coalesce(score_sum, 0), top_score,
       coalesce(rank_count, 0), iif(count(*) OVER () > 1, max(combined_rank_count) OVER (), NULL)
     FROM json_each(:batchIds) LEFT JOIN (
       SELECT batch_id, round(avg(taken_at)) AS taken_at, count(*) AS attempt_count, sum(score_hundredths) AS score_sum,
         max(score_hundredths) AS top_score, max(rank) AS rank_count, max(combined_rank) AS combined_rank_count
       FROM scores WHERE test_id = :id AND rank IS NOT NULL GROUP BY batch_id
     ) ON batch_id = value`,
    { id, batchIds: JSON.stringify(batchIds), closesAt },
  );
}
