// Every column that holds a subject's name. A new one must be added here, or a rename would miss it.

import { buildOverlapCondition } from "../enrolments.queries.js";

const IN_BATCHES = "batch_id IN (SELECT value FROM json_each(:batchIds))";
const IN_TESTS_OF_BATCHES = `test_id IN (SELECT id FROM tests WHERE ${IN_BATCHES})`;
const HAS_PREVIOUS_NAME = "subject = :previousName COLLATE NOCASE AND subject <> :name COLLATE BINARY";

const BATCH_CONDITIONS_BY_TABLE = {
  tests: IN_BATCHES,
  questions: IN_TESTS_OF_BATCHES,
  test_subjects: IN_TESTS_OF_BATCHES,
  test_topics: IN_TESTS_OF_BATCHES,
  paper_exams: IN_BATCHES,
  sessions: IN_BATCHES,
  session_series: IN_BATCHES,
  assignments: IN_BATCHES,
  doubts: `id IN (
    SELECT doubts.id FROM enrolments JOIN doubts USING (student_id)
    WHERE enrolments.${IN_BATCHES} AND ${buildOverlapCondition("doubts.created_at")})`,
};

export function selectUsedSubjectNames(database, batchId) {
  const selections = Object.entries(BATCH_CONDITIONS_BY_TABLE).map(
    ([tableName, condition]) => `SELECT subject FROM ${tableName} WHERE ${condition} AND subject IS NOT NULL`,
  );
  return database.getValues(selections.join(" UNION "), { batchIds: JSON.stringify([batchId]) });
}

export function renameBatchSubjectUses(database, batchIds, { previousName, name }) {
  for (const [tableName, condition] of Object.entries(BATCH_CONDITIONS_BY_TABLE)) {
    const sql = `UPDATE ${tableName} SET subject = :name WHERE ${condition} AND ${HAS_PREVIOUS_NAME}`;
    database.runStatement(sql, { batchIds: JSON.stringify(batchIds), previousName, name });
  }
}

export function renameMaterialSubject(database, courseId, { previousName, name }) {
  const sql = `UPDATE materials SET subject = :name WHERE course_id = :courseId AND ${HAS_PREVIOUS_NAME}`;
  database.runStatement(sql, { courseId, previousName, name });
}

/** Returns the ranked tests whose results hold two subjects under one name. */
export function selectTestIdsWithRepeatedSubject(database, batchIds) {
  return database.getValues(
    `SELECT test_id FROM test_subjects WHERE ${IN_TESTS_OF_BATCHES} GROUP BY test_id, subject HAVING count(*) > 1`,
    { batchIds: JSON.stringify(batchIds) },
  );
}
