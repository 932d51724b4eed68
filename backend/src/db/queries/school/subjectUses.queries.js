// Every column that holds a subject's name. A new one must be added here, or a rename would miss it.

import { buildOverlapCondition } from "../enrolments.queries.js";

const ROWS_PER_STEP = 200;
const IN_BATCH = "batch_id = :batchId";
const IN_TESTS_OF_BATCH = `test_id IN (SELECT id FROM tests WHERE ${IN_BATCH})`;
const HAS_PREVIOUS_NAME = "subject = :previousName COLLATE NOCASE AND subject <> :name COLLATE BINARY";

const BATCH_CONDITIONS_BY_TABLE = {
  tests: IN_BATCH,
  questions: IN_TESTS_OF_BATCH,
  test_subjects: IN_TESTS_OF_BATCH,
  test_topics: IN_TESTS_OF_BATCH,
  paper_exams: IN_BATCH,
  sessions: IN_BATCH,
  session_series: IN_BATCH,
  assignments: IN_BATCH,
  doubts: `id IN (
    SELECT doubts.id FROM enrolments JOIN doubts USING (student_id)
    WHERE enrolments.${IN_BATCH} AND ${buildOverlapCondition("doubts.created_at")})`,
};

export function selectUsedSubjectNames(database, batchId) {
  const selections = Object.entries(BATCH_CONDITIONS_BY_TABLE).map(
    ([tableName, condition]) => `SELECT subject FROM ${tableName} WHERE ${condition} AND subject IS NOT NULL`,
  );
  return database.getValues(selections.join(" UNION "), { batchId });
}

function buildRenameSql(tableName, condition) {
  return `UPDATE ${tableName} SET subject = :name WHERE ${condition} AND ${HAS_PREVIOUS_NAME}`;
}

const BATCH_RENAME_STATEMENTS = Object.entries(BATCH_CONDITIONS_BY_TABLE).map((entry) => buildRenameSql(...entry));

export function renameBatchSubjectUses(database, batchId, { previousName, name }) {
  BATCH_RENAME_STATEMENTS.forEach((sql) => database.runStatement(sql, { batchId, previousName, name }));
}

function* renameRows(database, sql, parameters) {
  let rowCount;
  do {
    rowCount = database.runStatement(`${sql} LIMIT ${ROWS_PER_STEP}`, parameters);
    yield;
  } while (rowCount === ROWS_PER_STEP);
}

/** Each iteration renames a bounded number of rows. Starting again from the first step is harmless. */
export function* iterateRenameSteps(database, batchIds, rename) {
  for (const batchId of batchIds) {
    for (const sql of BATCH_RENAME_STATEMENTS) {
      yield* renameRows(database, sql, { ...rename, batchId });
    }
  }
  yield* renameRows(database, buildRenameSql("materials", "course_id = :courseId"), rename);
}

/** Returns the ranked tests whose results hold two subjects under one name. */
export function selectTestIdsWithRepeatedSubject(database, batchId) {
  return database.getValues(
    `SELECT test_id FROM test_subjects WHERE ${IN_TESTS_OF_BATCH} GROUP BY test_id, subject HAVING count(*) > 1`,
    { batchId },
  );
}

export function insertPendingRename(database, rename) {
  database.runStatement(
    "INSERT INTO pending_subject_renames (course_id, previous_name, name) VALUES (:courseId, :previousName, :name)",
    rename,
  );
}

export function findOldestPendingRename(database) {
  return database.getRow(
    "SELECT id, course_id AS courseId, previous_name AS previousName, name FROM pending_subject_renames ORDER BY id",
  );
}

export function deletePendingRename(database, renameId) {
  database.runStatement("DELETE FROM pending_subject_renames WHERE id = ?", renameId);
}
