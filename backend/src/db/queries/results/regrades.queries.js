import { BATCH_RANK } from "./ranking.queries.js";

const JSON_FIELDS = ["previousCorrect", "correct", "previousCorrectRange", "correctRange"];

function convertJsonFields(regrade, convertValue) {
  return { ...regrade, ...Object.fromEntries(JSON_FIELDS.map((field) => [field, convertValue(regrade[field])])) };
}

/** Returns each attempt of the test with its answer to one question. */
export function selectQuestionAnswers(database, testId, questionId) {
  const rows = database.getRows(
    `SELECT attempts.id AS attemptId, score_hundredths AS scoreHundredths, coalesce(selected, '[]') AS selected
     FROM attempts LEFT JOIN answers ON answers.attempt_id = attempts.id AND answers.question_id = :questionId
     WHERE test_id = :testId`,
    { testId, questionId },
  );
  return rows.map((row) => ({ ...row, selected: JSON.parse(row.selected) }));
}

export function updateAnswerKey(database, { id, correct, correctRange, isAwardedToAll }) {
  database.runStatement(
    "UPDATE questions SET correct = ?, correct_min = ?, correct_max = ?, is_awarded_to_all = ? WHERE id = ?",
    JSON.stringify(correct),
    correctRange?.min ?? null,
    correctRange?.max ?? null,
    isAwardedToAll,
    id,
  );
}

export function updateExplanation(database, { id, explanation, explanationImageFileName }) {
  const sql = "UPDATE questions SET explanation = ?, explanation_image_file_name = ? WHERE id = ?";
  database.runStatement(sql, explanation, explanationImageFileName, id);
}

/** `scoreChanges` is [{attemptId, changeHundredths}]. */
export function insertRegrade(database, regrade, scoreChanges) {
  const regradeId = database.getValue(
    `INSERT INTO regrades (test_id, question_id, author_id, previous_correct, correct, previous_correct_range,
       correct_range, was_awarded_to_all, is_awarded_to_all, reason, changed_attempt_count, created_at, is_applied)
     VALUES (:testId, :questionId, :authorId, :previousCorrect, :correct, :previousCorrectRange,
       :correctRange, :wasAwardedToAll, :isAwardedToAll, :reason, :changedAttemptCount, :createdAt, 0)
     RETURNING id`,
    { ...convertJsonFields(regrade, JSON.stringify), changedAttemptCount: scoreChanges.length },
  );
  for (const { attemptId, changeHundredths } of scoreChanges) {
    database.runStatement(
      "INSERT INTO regrade_score_changes (regrade_id, attempt_id, change_hundredths) VALUES (?, ?, ?)",
      regradeId,
      attemptId,
      changeHundredths,
    );
  }
}

/** A test has at most one, because a regrade is refused while the ranks are outdated. */
export function findPendingRegrade(database, testId) {
  const sql = "SELECT id, question_id AS questionId FROM regrades WHERE test_id = ? AND NOT is_applied";
  return database.getRow(sql, testId);
}

export function markRegradeApplied(database, regradeId) {
  database.runStatement("UPDATE regrades SET is_applied = 1 WHERE id = ?", regradeId);
}

export function selectRegradedAttemptIds(database, regradeId) {
  return database.getValues("SELECT attempt_id FROM regrade_score_changes WHERE regrade_id = ?", regradeId);
}

/** Compares the stored ranks with those that the attempts now give, so call it before updateRanks. */
export function replaceRankChanges(database, regradeId, testId) {
  database.runStatement(
    `REPLACE INTO regrade_rank_changes (regrade_id, student_id, previous_rank, rank)
     SELECT :regradeId, student_id, rank, new_rank FROM (
       SELECT student_id, rank, ${BATCH_RANK} AS new_rank FROM (
         SELECT student_id, scores.batch_id, taken_at, rank, attempts.score_hundredths
         FROM scores JOIN attempts USING (test_id, student_id) WHERE test_id = :testId))
     WHERE rank <> new_rank`,
    { regradeId, testId },
  );
}

/** Returns the test's regrades, oldest first, with each one's effect on the optional `attempt`. */
export function selectRegrades(database, testId, { attemptId = null, studentId = null } = {}) {
  const rows = database.getRows(
    `SELECT regrades.id, question_index AS questionIndex, users.name AS authorName,
       previous_correct AS previousCorrect, regrades.correct, previous_correct_range AS previousCorrectRange,
       correct_range AS correctRange, was_awarded_to_all AS wasAwardedToAll,
       regrades.is_awarded_to_all AS isAwardedToAll, reason, changed_attempt_count AS changedAttemptCount,
       regrades.created_at AS createdAt, coalesce(change_hundredths, 0) AS changeHundredths,
       previous_rank AS previousRank, rank
     FROM regrades
     JOIN questions ON questions.id = regrades.question_id
     JOIN users ON users.id = regrades.author_id
     LEFT JOIN regrade_score_changes AS score_changes
       ON score_changes.regrade_id = regrades.id AND attempt_id = :attemptId
     LEFT JOIN regrade_rank_changes AS rank_changes ON rank_changes.regrade_id = regrades.id AND student_id = :studentId
     WHERE regrades.test_id = :testId AND is_applied ORDER BY regrades.id`,
    { testId, attemptId, studentId },
  );
  return rows.map((row) => convertJsonFields(row, JSON.parse));
}
