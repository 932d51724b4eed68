// A closed test's solutions are the answer key of its copy, so they are withheld from the students who sit the copy.

// `tests` is a published copy that has not closed, and `related` a test with which it still shares a question.
const FROM_WITHHELD_TESTS = `
  FROM tests
  CROSS JOIN test_origins AS origins ON origins.test_id = tests.id
  CROSS JOIN test_origins AS related ON related.origin_id = origins.origin_id AND related.test_id <> tests.id
  WHERE published = 1 AND ranked_at IS NULL
    AND EXISTS (SELECT 1 FROM scores WHERE test_id = related.test_id AND student_id = :studentId)
    AND EXISTS (
      SELECT 1 FROM test_batches JOIN batch_students USING (batch_id) WHERE test_id = tests.id AND student_id = :studentId)
    AND EXISTS (
      SELECT text, image_file_name FROM questions WHERE test_id = tests.id
      INTERSECT SELECT text, image_file_name FROM questions WHERE test_id = related.test_id)`;

/** A condition on a row of `scores` of :studentId. */
export const IS_WITHHELD = `scores.test_id IN (SELECT related.test_id ${FROM_WITHHELD_TESTS})`;

export function insertTestCopy(database, sourceTestId, copyId) {
  database.runStatement(
    "INSERT INTO test_origins (test_id, origin_id) VALUES (:sourceTestId, :sourceTestId) ON CONFLICT DO NOTHING",
    { sourceTestId },
  );
  database.runStatement(
    "INSERT INTO test_origins (test_id, origin_id) SELECT ?, origin_id FROM test_origins WHERE test_id = ?",
    copyId,
    sourceTestId,
  );
}

/** Returns null when nothing is withheld. A null `testId` means any of the student's tests. */
export function findWithheldUntil(database, studentId, testId = null) {
  const sql = `SELECT max(closes_at) ${FROM_WITHHELD_TESTS} AND (:testId IS NULL OR related.test_id = :testId)`;
  return database.getValue(sql, { studentId, testId });
}
