// A `filter` is {subject, minTakenAt}, with a null `subject` for all subjects.

import { PUBLISHED_SCORES } from "./results.queries.js";
import { IS_WITHHELD } from "./testCopies.queries.js";

const SUBJECT_PART_COLUMNS = `
  test_id AS testId, subject, total_marks_hundredths AS totalMarksHundredths,
  subject_summaries.score_sum_hundredths AS scoreSumHundredths,
  subject_summaries.top_score_hundredths AS topScoreHundredths`;
const JOIN_SUBJECT_PARTS = `
  CROSS JOIN test_subjects USING (test_id) LEFT JOIN subject_summaries USING (test_id, batch_id, subject_index)`;
const IS_MIXED_TEST = `
  EXISTS (SELECT 1 FROM test_subjects WHERE test_id = test_summaries.test_id AND subject_index > 0)`;

export const QUESTION_SUBJECT = "coalesce(questions.subject, tests.subject)";

/** Returns one row for each subject of each mixed test. */
export function selectStudentSubjectParts(database, studentId) {
  return database.getRows(
    `SELECT ${SUBJECT_PART_COLUMNS}, subject_scores.score_hundredths AS scoreHundredths
     FROM ${PUBLISHED_SCORES} ${JOIN_SUBJECT_PARTS} LEFT JOIN subject_scores USING (test_id, student_id, subject_index)
     WHERE student_id = ? AND ${IS_MIXED_TEST}`,
    studentId,
  );
}

export function selectBatchSubjectParts(database, batchId, minTakenAt) {
  return database.getRows(
    `SELECT ${SUBJECT_PART_COLUMNS} FROM test_summaries ${JOIN_SUBJECT_PARTS}
     WHERE batch_id = ? AND taken_at >= ? AND ${IS_MIXED_TEST}`,
    batchId,
    minTakenAt,
  );
}

/** Like selectBatchSummaries with only what an average needs, for reading the tests of a whole school. */
export function selectBatchScoreSums(database, batchId, minTakenAt) {
  const rows = database.getRows(
    `SELECT test_id AS testId, attempt_count AS attemptCount, score_sum_hundredths AS scoreSumHundredths,
       sum(coalesce(test_subjects.total_marks_hundredths, paper_exams.total_marks_hundredths)) AS totalMarksHundredths,
       json_group_array(coalesce(test_subjects.subject, paper_exams.subject)) AS subjects
     FROM test_summaries LEFT JOIN test_subjects USING (test_id) LEFT JOIN paper_exams ON id = test_id
     WHERE test_summaries.batch_id = ? AND taken_at >= ? GROUP BY taken_at, test_id`,
    batchId,
    minTakenAt,
  );
  return rows.map((row) => Object.assign(row, { subjects: JSON.parse(row.subjects) }));
}

/** A missed test counts only in `mistakeCount`. A null `topic` stands for the questions that have none. */
export function selectStudentTopicTotals(database, studentId, filter) {
  return database.getRows(
    `SELECT min(subject) AS subject, min(topic) AS topic, coalesce(sum(right_count), 0) AS rightCount,
       total(question_count) FILTER (WHERE rank IS NOT NULL) AS questionCount,
       sum(question_count - coalesce(right_count, 0)) AS mistakeCount,
       total(question_count - coalesce(right_count, 0)) FILTER (WHERE ${IS_WITHHELD}) AS withheldCount
     FROM ${PUBLISHED_SCORES}
     CROSS JOIN test_topics USING (test_id) LEFT JOIN topic_scores USING (test_id, student_id, topic_index)
     WHERE student_id = :studentId AND scores.taken_at >= :minTakenAt
       AND (:subject IS NULL OR subject = :subject COLLATE NOCASE)
     GROUP BY subject COLLATE NOCASE, topic COLLATE NOCASE`,
    { studentId, ...filter },
  );
}

export function selectBatchTopicTotals(database, batchId, filter) {
  return database.getRows(
    `SELECT min(${QUESTION_SUBJECT}) AS subject, min(topic) AS topic, count(*) AS questionCount,
       sum(attempt_count) AS answerCount,
       sum((SELECT total(attempt_count) FROM selection_counts
            WHERE test_id = tests.id AND question_id = questions.id AND batch_id = :batchId AND outcome = 'right')
       ) AS rightCount
     FROM test_summaries
     CROSS JOIN tests ON tests.id = test_summaries.test_id
     CROSS JOIN questions ON questions.test_id = tests.id AND topic IS NOT NULL AND NOT is_awarded_to_all
     WHERE test_summaries.batch_id = :batchId AND attempt_count > 0 AND taken_at >= :minTakenAt
       AND (:subject IS NULL OR ${QUESTION_SUBJECT} = :subject COLLATE NOCASE)
     GROUP BY ${QUESTION_SUBJECT} COLLATE NOCASE, topic COLLATE NOCASE`,
    { batchId, ...filter },
  );
}

/**
 * Returns the scores of `studentIds` in the batch's `testIds`, in the order in which each student took them.
 * With a `subject`, a mixed test gives the score in that subject.
 */
export function selectRosterScores(database, { batchId, studentIds, testIds, subject }) {
  return database.getRows(
    `SELECT test_id AS testId, student_id AS studentId,
       coalesce(
         (SELECT score_hundredths FROM test_subjects JOIN subject_scores USING (test_id, subject_index)
          WHERE test_id = scores.test_id AND student_id = scores.student_id AND subject = :subject COLLATE NOCASE),
         score_hundredths) AS scoreHundredths
     FROM json_each(:testIds) CROSS JOIN scores ON test_id = value
     WHERE batch_id = :batchId AND student_id IN (SELECT value FROM json_each(:studentIds))
     ORDER BY taken_at, key`,
    { batchId, studentIds: JSON.stringify(studentIds), testIds: JSON.stringify(testIds), subject },
  );
}

export function selectCurrentBatches(database) {
  return database.getRows(
    `SELECT id, name, (SELECT count(*) FROM batch_students WHERE batch_id = batches.id) AS studentCount
     FROM batches WHERE archived_at IS NULL`,
  );
}
