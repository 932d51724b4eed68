const SELECT_TESTS = `
  SELECT tests.id, tests.batch_id AS batchId, batches.name AS batchName, tests.title, tests.subject,
    tests.opens_at AS opensAt, tests.closes_at AS closesAt, tests.duration_min AS durationMin, tests.published,
    tests.question_count AS questionCount, tests.total_marks_hundredths AS totalMarksHundredths,
    tests.ranked_at AS rankedAt
  FROM tests JOIN batches ON batches.id = tests.batch_id`;

const IS_CURRENT = "tests.published = 1 AND tests.closes_at > :currentTime";
const PERIOD_CONDITIONS = {
  all: "TRUE",
  current: IS_CURRENT,
  closed: "tests.published = 1 AND tests.closes_at <= :currentTime",
  draft: "tests.published = 0",
};

/** Inserts an unpublished test with no questions. */
export function insertTest(database, test) {
  database.runStatement(
    `INSERT INTO tests (id, batch_id, title, subject, opens_at, closes_at, duration_min, created_at)
     VALUES (:id, :batchId, :title, :subject, :opensAt, :closesAt, :durationMin, :createdAt)`,
    test,
  );
}

export function updateTestSettings(database, test) {
  database.runStatement(
    `UPDATE tests SET batch_id = :batchId, title = :title, subject = :subject, opens_at = :opensAt,
       closes_at = :closesAt, duration_min = :durationMin
     WHERE id = :id`,
    test,
  );
}

/** A null value keeps the stored one. */
export function updateDefaultMarks(database, testId, { marksHundredths, negativeHundredths }) {
  database.runStatement(
    `UPDATE tests SET default_marks_hundredths = coalesce(:marksHundredths, default_marks_hundredths),
       default_negative_hundredths = coalesce(:negativeHundredths, default_negative_hundredths)
     WHERE id = :testId`,
    { testId, marksHundredths, negativeHundredths },
  );
}

export function selectDefaultMarks(database, testId) {
  return database.getRow(
    `SELECT default_marks_hundredths AS marksHundredths, default_negative_hundredths AS negativeHundredths
     FROM tests WHERE id = ?`,
    testId,
  );
}

export function markTestPublished(database, testId) {
  database.runStatement("UPDATE tests SET published = 1 WHERE id = ?", testId);
}

export function deleteTestRow(database, testId) {
  database.runStatement("DELETE FROM tests WHERE id = ?", testId);
}

export function findTest(database, testId) {
  return database.getRow(`${SELECT_TESTS} WHERE tests.id = ?`, testId);
}

/** Current tests come with the earliest closesAt first; the other periods come with the latest first. */
export function selectTestPage(database, { batchIds, period, includeDrafts, currentTime, cursor, limit }) {
  const [comparison, direction] = period === "current" ? [">", "ASC"] : ["<", "DESC"];
  return database.getRows(
    `${SELECT_TESTS}
     WHERE tests.batch_id IN (SELECT value FROM json_each(:batchIds)) AND ${PERIOD_CONDITIONS[period]}
       ${includeDrafts ? "" : "AND tests.published = 1"}
       ${cursor ? `AND (tests.closes_at, tests.id) ${comparison} (:sortValue, :id)` : ""}
     ORDER BY tests.closes_at ${direction}, tests.id ${direction} LIMIT :limit + 1`,
    { batchIds: JSON.stringify(batchIds), currentTime, limit, ...cursor },
  );
}

/** Returns the upcoming and open tests that the student has not submitted, with the earliest opensAt first. */
export function selectPendingTests(database, { studentId, currentTime }) {
  return database.getRows(
    `${SELECT_TESTS}
     WHERE tests.batch_id IN (SELECT batch_id FROM batch_students WHERE student_id = :studentId) AND ${IS_CURRENT}
       AND NOT EXISTS (
         SELECT 1 FROM attempts WHERE test_id = tests.id AND student_id = :studentId
           AND (submitted_at IS NOT NULL OR deadline_at <= :currentTime))
     ORDER BY tests.opens_at, tests.closes_at, tests.id`,
    { studentId, currentTime },
  );
}

/** Replaces all of a test's questions, and updates its question count and total marks. */
export function replaceQuestions(database, testId, questions) {
  database.runStatement("DELETE FROM questions WHERE test_id = ?", testId);
  questions.forEach((question, questionIndex) => {
    database.runStatement(
      `INSERT INTO questions (id, test_id, question_index, text, image_file_name, options, correct, is_multi_select,
         marks_hundredths, negative_hundredths, subject, topic, explanation)
       VALUES (:id, :testId, :questionIndex, :text, :imageFileName, :options, :correct, :isMultiSelect,
         :marksHundredths, :negativeHundredths, :subject, :topic, :explanation)`,
      {
        ...question,
        testId,
        questionIndex,
        options: JSON.stringify(question.options),
        correct: JSON.stringify(question.correct),
      },
    );
  });
  database.runStatement(
    `UPDATE tests SET (question_count, total_marks_hundredths) =
       (SELECT count(*), coalesce(sum(marks_hundredths), 0) FROM questions WHERE test_id = :testId)
     WHERE id = :testId`,
    { testId },
  );
}

/** Returns a test's questions in order, in the shape that shared/scoring.js takes. They hold the answer key. */
export function selectQuestions(database, testId) {
  const rows = database.getRows(
    `SELECT id, text, image_file_name AS imageFileName, options, correct, is_multi_select AS isMultiSelect,
       marks_hundredths AS marksHundredths, negative_hundredths AS negativeHundredths,
       is_awarded_to_all AS isAwardedToAll, subject, topic, explanation
     FROM questions WHERE test_id = ? ORDER BY question_index`,
    testId,
  );
  return rows.map((row) => ({
    ...row,
    options: JSON.parse(row.options),
    correct: JSON.parse(row.correct),
  }));
}

/** Returns the ids of the batches that have a test whose questions show `fileName`. */
export function selectQuestionImageBatchIds(database, fileName) {
  return database.getValues(
    "SELECT DISTINCT batch_id FROM questions JOIN tests ON tests.id = questions.test_id WHERE image_file_name = ?",
    fileName,
  );
}

export function hasTestAttempts(database, testId) {
  return database.hasRow("SELECT 1 FROM attempts WHERE test_id = ?", testId);
}

export function selectParticipationCounts(database, { id, batchId }) {
  return database.getRow(
    `SELECT (SELECT count(*) FROM attempts WHERE test_id = :id) AS startedCount,
       (SELECT count(*) FROM batch_students WHERE batch_id = :batchId) AS studentCount`,
    { id, batchId },
  );
}

export function findAttemptSummary(database, testId, studentId) {
  return database.getRow(
    `SELECT id, started_at AS startedAt, deadline_at AS deadlineAt, submitted_at AS submittedAt,
       is_auto_submitted AS isAutoSubmitted, score_hundredths AS scoreHundredths
     FROM attempts WHERE test_id = ? AND student_id = ?`,
    testId,
    studentId,
  );
}

/** Groups a test's questions by marks, negative marks and kind of choice, in order of first appearance. */
export function selectMarkingScheme(database, testId) {
  return database.getRows(
    `SELECT marks_hundredths AS marksHundredths, negative_hundredths AS negativeHundredths,
       is_multi_select AS isMultiSelect, count(*) AS questionCount
     FROM questions WHERE test_id = ?
     GROUP BY marks_hundredths, negative_hundredths, is_multi_select ORDER BY min(question_index)`,
    testId,
  );
}
