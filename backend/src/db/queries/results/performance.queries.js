// A `filter` is {subject, minClosesAt}, with a null `subject` for all subjects. A student's filter adds `studentId`
// and `batchIds`, which is null for all batches; a batch's filter adds `batchId`.

import { IS_IN_BATCHES, SELECT_STUDENT_RESULTS, SUMMARY_COLUMNS, TEST_COLUMNS } from "./results.queries.js";

const QUESTION_SUBJECT = "coalesce(questions.subject, tests.subject)";

/** A subject also matches its questions in a test of mixed subjects. */
function buildTopicCondition(subjectExpression) {
  return `tests.closes_at >= :minClosesAt AND (:subject IS NULL OR :subject IN (tests.subject, ${subjectExpression}))`;
}

function buildStudentParameters(filter) {
  return { ...filter, batchIds: filter.batchIds && JSON.stringify(filter.batchIds) };
}

/** Returns every submitted or missed test, oldest first. */
export function selectStudentResults(database, { studentId, batchIds }) {
  return database.getRows(
    `${SELECT_STUDENT_RESULTS}
     WHERE ${IS_IN_BATCHES} AND tests.id IN (
       SELECT test_id FROM test_results WHERE student_id = :studentId
       UNION ALL SELECT test_id FROM attempts WHERE student_id = :studentId AND submitted_at IS NOT NULL)
     ORDER BY tests.closes_at, attempts.submitted_at, tests.id`,
    buildStudentParameters({ studentId, batchIds }),
  );
}

export function selectStudentTopicTotals(database, filter) {
  return database.getRows(
    `SELECT topic_results.subject, topic, sum(topic_results.question_count) AS questionCount,
       sum(topic_results.question_count) AS answerCount, sum(right_count) AS rightCount
     FROM test_results JOIN topic_results USING (test_id, student_id) JOIN tests ON tests.id = test_results.test_id
     WHERE test_results.student_id = :studentId AND ${IS_IN_BATCHES}
       AND ${buildTopicCondition("topic_results.subject")}
     GROUP BY topic_results.subject, topic`,
    buildStudentParameters(filter),
  );
}

/** Returns the wrong and skipped questions of one topic in closed tests, latest test first. */
export function selectMissedQuestionPage(database, filter, { topicSubject, topic, cursor, limit }) {
  const rows = database.getRows(
    `SELECT questions.id, question_index AS questionIndex, text, image_file_name AS imageFileName, options, correct,
       is_multi_select AS isMultiSelect, marks_hundredths AS marksHundredths, negative_hundredths AS negativeHundredths,
       questions.subject, questions.topic, explanation,
       tests.title AS testTitle, tests.subject AS testSubject, tests.closes_at AS closesAt,
       coalesce(answers.selected, '[]') AS selected, coalesce(answers.time_spent_ms, 0) AS timeSpentMs
     FROM test_results
     JOIN topic_results USING (test_id, student_id)
     JOIN attempts USING (test_id, student_id)
     JOIN tests ON tests.id = test_results.test_id
     JOIN questions ON questions.test_id = tests.id AND questions.topic = :topic AND ${QUESTION_SUBJECT} = :topicSubject
     LEFT JOIN answers ON answers.attempt_id = attempts.id AND answers.question_id = questions.id
     WHERE test_results.student_id = :studentId AND ${IS_IN_BATCHES} AND ${buildTopicCondition(":topicSubject")}
       AND topic_results.subject = :topicSubject AND topic_results.topic = :topic
       AND questions.is_awarded_to_all = 0 AND answers.selected IS NOT questions.correct
       ${cursor ? "AND (test_results.closes_at, questions.id) < (:sortValue, :id)" : ""}
     ORDER BY test_results.closes_at DESC, questions.id DESC LIMIT :limit + 1`,
    { ...buildStudentParameters(filter), topicSubject, topic, limit, ...cursor },
  );
  return rows.map((row) => ({
    ...row,
    options: JSON.parse(row.options),
    correct: JSON.parse(row.correct),
    selected: JSON.parse(row.selected),
    isAwardedToAll: false,
  }));
}

/** Returns the batch's closed tests, oldest first. */
export function selectBatchTestSummaries(database, batchId) {
  return database.getRows(
    `SELECT ${TEST_COLUMNS}, ${SUMMARY_COLUMNS}
     FROM tests JOIN test_summaries ON test_summaries.test_id = tests.id
     WHERE tests.batch_id = ? ORDER BY tests.closes_at, tests.id`,
    batchId,
  );
}

export function selectBatchTopicTotals(database, filter) {
  return database.getRows(
    `SELECT ${QUESTION_SUBJECT} AS subject, topic, count(*) AS questionCount,
       sum(test_summaries.attempt_count) AS answerCount, coalesce(sum(selection_counts.attempt_count), 0) AS rightCount
     FROM tests
     JOIN test_summaries ON test_summaries.test_id = tests.id AND test_summaries.attempt_count > 0
     JOIN questions ON questions.test_id = tests.id AND topic IS NOT NULL AND is_awarded_to_all = 0
     LEFT JOIN selection_counts
       ON selection_counts.test_id = tests.id AND question_id = questions.id AND selected = questions.correct
     WHERE tests.batch_id = :batchId AND ${buildTopicCondition(QUESTION_SUBJECT)}
     GROUP BY ${QUESTION_SUBJECT}, topic`,
    filter,
  );
}

/** Returns the scores of the batch's current students in `testIds`, oldest test first. A missed test has no score. */
export function selectBatchStudentScores(database, batchId, testIds) {
  return database.getRows(
    `SELECT users.id AS studentId, users.name AS studentName, attempts.score_hundredths AS scoreHundredths,
       tests.total_marks_hundredths AS totalMarksHundredths
     FROM tests
     JOIN test_results ON test_results.test_id = tests.id
     JOIN batch_students ON batch_students.batch_id = :batchId AND batch_students.student_id = test_results.student_id
     JOIN users ON users.id = test_results.student_id AND users.deactivated_at IS NULL
     LEFT JOIN attempts ON attempts.test_id = tests.id AND attempts.student_id = users.id
     WHERE tests.id IN (SELECT value FROM json_each(:testIds))
     ORDER BY tests.closes_at, tests.id`,
    { batchId, testIds: JSON.stringify(testIds) },
  );
}
