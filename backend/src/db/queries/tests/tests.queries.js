import { buildTeacherSubjectCondition } from "../access.queries.js";
import { buildOverlapCondition } from "../enrolments.queries.js";

/** For a row of `tests`, a JSON array of its questions' subjects in order. A test without questions has its own. */
export const TEST_SUBJECTS_SQL = `(
  SELECT iif(count(*) = 0, json_array(tests.subject), json_group_array(name ORDER BY first_index))
  FROM (
    SELECT coalesce(questions.subject, tests.subject) AS name, min(question_index) AS first_index
    FROM questions WHERE questions.test_id = tests.id GROUP BY name))`;

const SELECT_TESTS = `
  SELECT tests.id, tests.version, tests.batch_id AS batchId, tests.title, tests.subject,
    tests.opens_at AS opensAt, tests.closes_at AS closesAt, tests.duration_min AS durationMin, tests.published,
    tests.is_shuffled AS isShuffled, tests.default_marks_hundredths AS defaultMarksHundredths,
    tests.default_negative_hundredths AS defaultNegativeHundredths, tests.question_count AS questionCount,
    tests.total_marks_hundredths AS totalMarksHundredths, tests.ranked_at AS rankedAt, ${TEST_SUBJECTS_SQL} AS subjects,
    tests.has_unrendered_formulas AS hasUnrenderedFormulas,
    (SELECT json_group_array(json_object('id', id, 'name', name) ORDER BY id <> tests.batch_id, id)
     FROM test_batches JOIN batches ON batches.id = test_batches.batch_id WHERE test_id = tests.id) AS batches
  FROM tests`;

const IS_CURRENT = "tests.published = 1 AND tests.closes_at > :currentTime";
const PERIOD_CONDITIONS = {
  all: "TRUE",
  current: IS_CURRENT,
  closed: "tests.published = 1 AND tests.closes_at <= :currentTime",
  draft: "tests.published = 0",
};

const buildSubjectCondition = (subject) =>
  buildTeacherSubjectCondition({ teacherId: ":teacherId", batchId: "test_batches.batch_id", subject });

// The batches of a row of `tests` in which :teacherId teaches its subject, or that of one of its questions.
const SELECT_TAUGHT_BATCH_IDS = `
  SELECT test_batches.batch_id FROM test_batches JOIN batch_teachers USING (batch_id)
  WHERE test_batches.test_id = tests.id AND batch_teachers.teacher_id = :teacherId
    AND (${buildSubjectCondition("tests.subject")} OR EXISTS (
      SELECT 1 FROM questions WHERE questions.test_id = tests.id AND questions.subject IS NOT NULL
        AND ${buildSubjectCondition("questions.subject")}))`;

// A student sees every test of a current batch, and those of a former batch that closed or were started meanwhile.
const IS_VISIBLE_TO_STUDENTS = `tests.published = 1 AND EXISTS (
  SELECT 1 FROM json_each(:studentIds) AS students
  WHERE EXISTS (
      SELECT 1 FROM enrolments JOIN test_batches USING (batch_id)
      WHERE test_id = tests.id AND student_id = students.value
        AND (enrolments.left_at IS NULL OR ${buildOverlapCondition("tests.closes_at")}))
    OR EXISTS (SELECT 1 FROM attempts WHERE test_id = tests.id AND student_id = students.value))`;

const SCOPE_CONDITIONS = {
  school: "TRUE",
  batches: `(tests.published = 1 OR EXISTS (${SELECT_TAUGHT_BATCH_IDS}))`,
  subjects: `EXISTS (${SELECT_TAUGHT_BATCH_IDS})`,
  students: IS_VISIBLE_TO_STUDENTS,
};

/** `batches` and `batchIds` start with the main batch. */
function parseTestRow(row) {
  const batches = JSON.parse(row.batches);
  return {
    ...row,
    subjects: JSON.parse(row.subjects),
    batches,
    batchIds: batches.map((batch) => batch.id),
    batchName: batches[0].name,
  };
}

function replaceTestBatches(database, { id, batchIds }) {
  database.runStatement("DELETE FROM test_batches WHERE test_id = ?", id);
  database.runStatement(
    "INSERT INTO test_batches (test_id, batch_id) SELECT ?, value FROM json_each(?)",
    id,
    JSON.stringify(batchIds),
  );
}

/** Inserts an unpublished test with no questions. */
export function insertTest(database, test) {
  database.runStatement(
    `INSERT INTO tests (id, batch_id, title, subject, opens_at, closes_at, duration_min, is_shuffled,
       default_marks_hundredths, default_negative_hundredths, created_at)
     VALUES (:id, :batchId, :title, :subject, :opensAt, :closesAt, :durationMin, :isShuffled,
       :defaultMarksHundredths, :defaultNegativeHundredths, :createdAt)`,
    test,
  );
  replaceTestBatches(database, test);
}

export function updateTestSettings(database, test) {
  database.runStatement(
    `UPDATE tests SET batch_id = :batchId, title = :title, subject = :subject, opens_at = :opensAt,
       closes_at = :closesAt, duration_min = :durationMin, is_shuffled = :isShuffled,
       default_marks_hundredths = :defaultMarksHundredths, default_negative_hundredths = :defaultNegativeHundredths
     WHERE id = :id`,
    test,
  );
  replaceTestBatches(database, test);
}

export function updateTestTotals(database, testId) {
  database.runStatement(
    `UPDATE tests SET (question_count, total_marks_hundredths) =
       (SELECT count(*), coalesce(sum(marks_hundredths), 0) FROM questions WHERE test_id = :testId)
     WHERE id = :testId`,
    { testId },
  );
}

export function markTestPublished(database, testId) {
  database.runStatement("UPDATE tests SET published = 1 WHERE id = ?", testId);
}

export function deleteTestRow(database, testId) {
  database.runStatement("DELETE FROM tests WHERE id = ?", testId);
}

export function findTest(database, testId) {
  const row = database.getRow(`${SELECT_TESTS} WHERE tests.id = ?`, testId);
  return row && parseTestRow(row);
}

/** Returns the test's batches in which the teacher teaches one of its subjects. */
export function selectTaughtBatchIds(database, testId, teacherId) {
  return database.getValues(
    `SELECT candidates.batch_id FROM tests JOIN test_batches AS candidates ON candidates.test_id = tests.id
     WHERE tests.id = :testId AND candidates.batch_id IN (${SELECT_TAUGHT_BATCH_IDS})`,
    { testId, teacherId },
  );
}

export function isTestVisibleToStudents(database, testId, studentIds) {
  return database.hasRow(`SELECT 1 FROM tests WHERE id = :testId AND ${IS_VISIBLE_TO_STUDENTS}`, {
    testId,
    studentIds: JSON.stringify(studentIds),
  });
}

/** Returns the batch through which the student sits the test today, or undefined. The main batch is preferred. */
export function findStudentBatchId(database, testId, studentId) {
  return database.getValue(
    `SELECT batch_id FROM test_batches JOIN batch_students USING (batch_id)
     WHERE test_id = :testId AND student_id = :studentId
     ORDER BY batch_id <> (SELECT tests.batch_id FROM tests WHERE id = :testId), batch_id`,
    { testId, studentId },
  );
}

/**
 * Current tests come with the earliest closesAt first; the other periods come with the latest first.
 * `scope` is a key of SCOPE_CONDITIONS, and takes `teacherId` or `studentIds`.
 */
export function selectTestPage(database, { batchIds, studentIds, period, scope, cursor, ...parameters }) {
  const [comparison, direction] = period === "current" ? [">", "ASC"] : ["<", "DESC"];
  const order = `ORDER BY tests.closes_at ${direction}, tests.id ${direction}`;
  const rows = database.getRows(
    `${SELECT_TESTS} WHERE tests.id IN (
       SELECT tests.id FROM tests
       WHERE tests.id IN (SELECT test_id FROM test_batches WHERE batch_id IN (SELECT value FROM json_each(:batchIds)))
         AND ${PERIOD_CONDITIONS[period]} AND ${SCOPE_CONDITIONS[scope]}
         ${cursor ? `AND (tests.closes_at, tests.id) ${comparison} (:sortValue, :id)` : ""}
       ${order} LIMIT :limit + 1)
     ${order}`,
    { ...parameters, batchIds: JSON.stringify(batchIds), studentIds: JSON.stringify(studentIds), ...cursor },
  );
  return rows.map(parseTestRow);
}

/** Returns the tests that the student has not submitted: the open ones that end first, then the upcoming ones. */
export function selectPendingTests(database, { studentId, currentTime }) {
  const rows = database.getRows(
    `${SELECT_TESTS} LEFT JOIN attempts ON attempts.test_id = tests.id AND attempts.student_id = :studentId
     WHERE tests.id IN (
         SELECT test_id FROM test_batches JOIN batch_students USING (batch_id) WHERE student_id = :studentId)
       AND ${IS_CURRENT} AND (attempts.id IS NULL OR (submitted_at IS NULL AND deadline_at > :currentTime))
     ORDER BY max(tests.opens_at, :currentTime), coalesce(deadline_at, tests.closes_at), tests.id`,
    { studentId, currentTime },
  );
  return rows.map(parseTestRow);
}

export function hasTestAttempts(database, testId) {
  return database.hasRow("SELECT 1 FROM attempts WHERE test_id = ?", testId);
}

/** Returns the {id, name} of the other current batches of the same course as `batchId`, and of `ownBatchIds`. */
export function selectShareableBatches(database, batchId, ownBatchIds) {
  return database.getRows(
    `SELECT id, name FROM batches
     WHERE id <> :batchId AND archived_at IS NULL AND (
       course_id = (SELECT course_id FROM batches WHERE id = :batchId)
       OR id IN (SELECT value FROM json_each(:ownBatchIds)))
     ORDER BY name, id`,
    { batchId, ownBatchIds: JSON.stringify(ownBatchIds) },
  );
}
