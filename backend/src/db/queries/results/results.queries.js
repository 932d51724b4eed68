// Reads tests and paper exams in one shape, with a batch's summary or a student's score.

import { TEST_SUBJECTS_SQL } from "../tests/tests.queries.js";

/** A student's scores that have been published. */
export const PUBLISHED_SCORES = "scores CROSS JOIN test_summaries USING (test_id, batch_id)";

const JOIN_EXAMS = `
  LEFT JOIN tests ON tests.id = test_summaries.test_id
  LEFT JOIN paper_exams ON paper_exams.id = test_summaries.test_id`;

const SUMMARY_COLUMNS = `
  test_summaries.test_id AS testId, test_summaries.batch_id AS batchId,
  coalesce(tests.title, paper_exams.title) AS title, coalesce(tests.subject, paper_exams.subject) AS subject,
  iif(tests.id IS NULL, json_array(paper_exams.subject),
    (SELECT json_group_array(subject) FROM test_subjects WHERE test_id = tests.id)) AS subjects,
  coalesce(tests.total_marks_hundredths, paper_exams.total_marks_hundredths) AS totalMarksHundredths,
  coalesce(tests.closes_at, test_summaries.taken_at) AS closesAt,
  coalesce(tests.created_at, paper_exams.created_at) AS createdAt, exam_date AS examDate,
  attempt_count AS attemptCount, score_sum_hundredths AS scoreSumHundredths, top_score_hundredths AS topScoreHundredths,
  rank_count AS distinctRankCount, combined_rank_count AS combinedRankCount`;

// `condition` uses the columns' aliases. The second part has the submitted attempts at tests that are not ranked yet.
function buildStudentResultsSql(condition) {
  return `
    SELECT ${SUMMARY_COLUMNS}, scores.taken_at AS takenAt, scores.score_hundredths AS scoreHundredths,
      (SELECT id FROM attempts WHERE test_id = scores.test_id AND student_id = :studentId) AS attemptId,
      rank, combined_rank AS combinedRank
    FROM ${PUBLISHED_SCORES} ${JOIN_EXAMS}
    WHERE student_id = :studentId AND ${condition}
    UNION ALL
    SELECT tests.id AS testId, attempts.batch_id, title, subject, ${TEST_SUBJECTS_SQL} AS subjects,
      total_marks_hundredths, closes_at, created_at AS createdAt, NULL, NULL, NULL, NULL, NULL, NULL,
      submitted_at AS takenAt, score_hundredths AS scoreHundredths, attempts.id, NULL, NULL
    FROM tests CROSS JOIN attempts ON test_id = tests.id AND student_id = :studentId
    WHERE published = 1 AND ranked_at IS NULL AND submitted_at IS NOT NULL AND ${condition}`;
}

function parseRow(row) {
  return row && Object.assign(row, { subjects: JSON.parse(row.subjects) });
}

/** Returns every test that the student took or missed, oldest first. */
export function selectStudentResults(database, studentId) {
  const sql = `${buildStudentResultsSql("TRUE")} ORDER BY takenAt, createdAt, testId`;
  return database.getRows(sql, { studentId }).map(parseRow);
}

export function findStudentResult(database, studentId, testId) {
  return parseRow(database.getRow(buildStudentResultsSql("testId = :testId"), { studentId, testId }));
}

function findLastTakenResult(database, condition, parameters) {
  const sql = `${buildStudentResultsSql(`scoreHundredths IS NOT NULL AND ${condition}`)}
    ORDER BY takenAt DESC, createdAt DESC, testId DESC LIMIT 1`;
  return parseRow(database.getRow(sql, parameters));
}

export function findLatestResult(database, studentId) {
  return findLastTakenResult(database, "TRUE", { studentId });
}

/** Returns the student's last score before `result` in the same subject, or for a mixed test in any mixed test. */
export function findPreviousResult(database, studentId, { testId, takenAt, createdAt, subjects }) {
  return findLastTakenResult(
    database,
    `takenAt <= :takenAt AND (takenAt, createdAt, testId) < (:takenAt, :createdAt, :testId)
     AND iif(json_array_length(subjects) > 1, NULL, subjects ->> 0) IS :subject COLLATE NOCASE`,
    { studentId, testId, takenAt, createdAt, subject: subjects.length > 1 ? null : subjects[0] },
  );
}

/** Returns one row for each batch of a ranked test or a published paper exam. */
export function selectTestSummaries(database, testId) {
  const sql = `SELECT ${SUMMARY_COLUMNS}, taken_at AS takenAt, batches.name AS batchName
    FROM test_summaries JOIN batches ON batches.id = test_summaries.batch_id ${JOIN_EXAMS}
    WHERE test_id = ? ORDER BY batches.name`;
  return database.getRows(sql, testId).map(parseRow);
}

/** Returns the batch's ranked tests and published paper exams, oldest first. */
export function selectBatchSummaries(database, batchId, minTakenAt = 0) {
  const sql = `SELECT ${SUMMARY_COLUMNS}, taken_at AS takenAt FROM test_summaries ${JOIN_EXAMS}
    WHERE test_summaries.batch_id = ? AND taken_at >= ? ORDER BY takenAt, createdAt, testId`;
  return database.getRows(sql, batchId, minTakenAt).map(parseRow);
}
