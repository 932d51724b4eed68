/** Returns what validates an answer to one question, or undefined when the test has no such question. */
export function findAnswerConstraints(database, testId, questionId) {
  return database.getRow(
    `SELECT json_array_length(options) AS optionCount, is_multi_select AS isMultiSelect
     FROM questions WHERE id = ? AND test_id = ?`,
    questionId,
    testId,
  );
}

/** Keeps the stored selection unless `revision` is higher than its revision. */
export function upsertSelection(database, { attemptId, questionId, selectedOptionIndexes, revision }) {
  database.runStatement(
    `INSERT INTO answers (attempt_id, question_id, selected, revision) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET selected = excluded.selected, revision = excluded.revision
     WHERE excluded.revision > revision`,
    attemptId,
    questionId,
    JSON.stringify(selectedOptionIndexes),
    revision,
  );
}

/** `timeSpentMs` is a running total, so the highest value wins and a repeated request adds nothing. */
export function upsertTimeSpent(database, { attemptId, questionId, timeSpentMs }) {
  database.runStatement(
    `INSERT INTO answers (attempt_id, question_id, time_spent_ms) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET time_spent_ms = excluded.time_spent_ms WHERE excluded.time_spent_ms > time_spent_ms`,
    attemptId,
    questionId,
    timeSpentMs,
  );
}

export function findHighestRevision(database, attemptId) {
  return database.getValue("SELECT coalesce(max(revision), 0) FROM answers WHERE attempt_id = ?", attemptId);
}

/** Returns an object that maps each question id to its selected option indexes. */
export function findSelections(database, attemptId) {
  const sql = "SELECT json_group_object(question_id, json(selected)) FROM answers WHERE attempt_id = ?";
  return JSON.parse(database.getValue(sql, attemptId));
}

/** Returns three objects keyed by question id. `answers` omits unanswered questions. */
export function findAnswerMaps(database, attemptId) {
  const json = database.getValue(
    `SELECT json_object(
       'answers', json_group_object(question_id, json(selected)) FILTER (WHERE selected <> '[]'),
       'revisions', json_group_object(question_id, revision),
       'timeSpentMs', json_group_object(question_id, time_spent_ms))
     FROM answers WHERE attempt_id = ?`,
    attemptId,
  );
  return JSON.parse(json);
}
