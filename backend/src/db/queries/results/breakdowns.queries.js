// Writes a closed test's figures by subject, topic and answer. Each statement covers a few attempts, and counts the
// outcomes that are stored with their answers. CROSS JOIN fixes the loop order, so answers are read as they are stored.

const QUESTION_SUBJECT = "coalesce(questions.subject, tests.subject)";
const TEST_QUESTIONS = "tests JOIN questions ON questions.test_id = tests.id WHERE tests.id = :testId";
const SELECT_TOPICS = `
  SELECT ${QUESTION_SUBJECT} AS subject, topic, min(question_index) AS topic_index,
    json_group_array(questions.id) FILTER (WHERE NOT is_awarded_to_all) AS question_ids
  FROM ${TEST_QUESTIONS} GROUP BY 1, 2`;

/** Returns the test's subjects as {subject, subjectIndex}. */
export function replaceTestSubjects(database, testId) {
  database.runStatement("DELETE FROM test_subjects WHERE test_id = ?", testId);
  return database.getRows(
    `INSERT INTO test_subjects (test_id, subject, subject_index, total_marks_hundredths)
     SELECT :testId, ${QUESTION_SUBJECT}, min(question_index), sum(marks_hundredths) FROM ${TEST_QUESTIONS} GROUP BY 2
     RETURNING subject, subject_index AS subjectIndex`,
    { testId },
  );
}

export function replaceTestTopics(database, testId) {
  database.runStatement("DELETE FROM test_topics WHERE test_id = ?", testId);
  database.runStatement(
    `INSERT INTO test_topics (test_id, topic_index, subject, topic, question_count)
     SELECT :testId, topic_index, subject, topic, json_array_length(question_ids) FROM (${SELECT_TOPICS})`,
    { testId },
  );
}

export function replaceTopicScores(database, testId, attemptIds) {
  database.runStatement(
    `WITH topics AS MATERIALIZED (${SELECT_TOPICS})
     REPLACE INTO topic_scores (test_id, student_id, topic_index, right_count)
     SELECT :testId, student_id, topic_index,
       (SELECT count(*) FROM json_each(question_ids) AS question CROSS JOIN answers
        WHERE attempt_id = attempts.id AND question_id = question.value AND outcome = 'right')
     FROM attempts CROSS JOIN topics WHERE attempts.id IN (SELECT value FROM json_each(:attemptIds))`,
    { testId, attemptIds: JSON.stringify(attemptIds) },
  );
}

export function replaceSubjectScore(database, subjectScore) {
  database.runStatement(
    `REPLACE INTO subject_scores (test_id, student_id, subject_index, score_hundredths)
     VALUES (:testId, :studentId, :subjectIndex, :scoreHundredths)`,
    subjectScore,
  );
}

export function replaceSubjectSummaries(database, testId, subjectIndex) {
  database.runStatement(
    `REPLACE INTO subject_summaries (test_id, batch_id, subject_index, score_sum_hundredths, top_score_hundredths)
     SELECT test_id, batch_id, subject_index, sum(subject_scores.score_hundredths), max(subject_scores.score_hundredths)
     FROM subject_scores JOIN scores USING (test_id, student_id)
     WHERE test_id = ? AND subject_index = ? GROUP BY batch_id`,
    testId,
    subjectIndex,
  );
}

export function deleteSelectionCounts(database, testId, questionId) {
  database.runStatement("DELETE FROM selection_counts WHERE test_id = ? AND question_id = ?", testId, questionId);
}

/** Adds the answers of `attemptIds`, which are all in one batch and one third of the ranking. */
export function addSelectionCounts(database, testId, attemptIds, { batchId, isStrong, isWeak }) {
  database.runStatement(
    `INSERT INTO selection_counts
       (test_id, question_id, batch_id, selected, outcome, attempt_count, strong_count, weak_count, time_spent_ms)
     SELECT :testId, question_id, :batchId, selected, outcome, count(*), count(*) * :isStrong, count(*) * :isWeak,
       sum(time_spent_ms)
     FROM answers WHERE attempt_id IN (SELECT value FROM json_each(:attemptIds))
     GROUP BY question_id || selected -- SQLite sorts one key faster than two
     ON CONFLICT DO UPDATE SET attempt_count = attempt_count + excluded.attempt_count,
       strong_count = strong_count + excluded.strong_count, weak_count = weak_count + excluded.weak_count,
       time_spent_ms = time_spent_ms + excluded.time_spent_ms`,
    { testId, attemptIds: JSON.stringify(attemptIds), batchId, isStrong, isWeak },
  );
}
