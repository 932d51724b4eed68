/** Keeps the stored answer unless `revision` is higher than its revision. */
export function upsertAnswer(database, { attemptId, questionId, answer, outcome, revision }) {
  database.runStatement(
    `INSERT INTO answers (attempt_id, question_id, selected, outcome, revision) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET selected = excluded.selected, outcome = excluded.outcome, revision = excluded.revision
     WHERE excluded.revision > revision`,
    attemptId,
    questionId,
    JSON.stringify(answer),
    outcome,
    revision,
  );
}

/** Returns the {attemptId, answer, outcome} of each stored answer to one question. */
export function selectQuestionOutcomes(database, attemptIds, questionId) {
  const rows = database.getRows(
    `SELECT attempt_id AS attemptId, selected, outcome
     FROM answers WHERE attempt_id IN (SELECT value FROM json_each(?)) AND question_id = ?`,
    JSON.stringify(attemptIds),
    questionId,
  );
  return rows.map(({ attemptId, selected, outcome }) => ({ attemptId, answer: JSON.parse(selected), outcome }));
}

export function updateOutcome(database, answer) {
  database.runStatement(
    "UPDATE answers SET outcome = :outcome WHERE attempt_id = :attemptId AND question_id = :questionId",
    answer,
  );
}

/** `timeSpentMs` is a running total, so the highest value wins and a repeated request adds nothing. */
export function upsertTimeSpent(database, { attemptId, questionId, timeSpentMs }) {
  database.runStatement(
    `INSERT INTO answers (attempt_id, question_id, time_spent_ms, outcome) VALUES (?, ?, ?, 'skipped')
     ON CONFLICT DO UPDATE SET time_spent_ms = excluded.time_spent_ms WHERE excluded.time_spent_ms > time_spent_ms`,
    attemptId,
    questionId,
    timeSpentMs,
  );
}

export function findHighestRevision(database, attemptId) {
  return database.getValue("SELECT coalesce(max(revision), 0) FROM answers WHERE attempt_id = ?", attemptId);
}

/** Returns an object that maps each question id to its answer. */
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
