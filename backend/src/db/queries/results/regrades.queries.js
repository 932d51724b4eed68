/** Returns each attempt of the test with its selection for one question. */
export function selectQuestionAnswers(database, testId, questionId) {
  const rows = database.getRows(
    `SELECT attempts.id AS attemptId, student_id AS studentId, score_hundredths AS scoreHundredths,
       coalesce(selected, '[]') AS selected
     FROM attempts LEFT JOIN answers ON answers.attempt_id = attempts.id AND answers.question_id = :questionId
     WHERE test_id = :testId`,
    { testId, questionId },
  );
  return rows.map((row) => ({ ...row, selected: JSON.parse(row.selected) }));
}

export function updateAnswerKey(database, { id, correct, isAwardedToAll }) {
  database.runStatement(
    "UPDATE questions SET correct = ?, is_awarded_to_all = ? WHERE id = ?",
    JSON.stringify(correct),
    isAwardedToAll,
    id,
  );
}

/** Returns the id of the new row. */
export function insertRegrade(database, regrade) {
  return database.getValue(
    `INSERT INTO regrades (test_id, question_id, author_id, previous_correct, correct, is_awarded_to_all, reason,
       changed_attempt_count, created_at)
     VALUES (:testId, :questionId, :authorId, :previousCorrect, :correct, :isAwardedToAll, :reason,
       :changedAttemptCount, :createdAt)
     RETURNING id`,
    {
      ...regrade,
      previousCorrect: JSON.stringify(regrade.previousCorrect),
      correct: JSON.stringify(regrade.correct),
    },
  );
}

export function applyScoreChange(database, regradeId, { attemptId, changeHundredths }) {
  database.runStatement(
    "UPDATE attempts SET score_hundredths = score_hundredths + ? WHERE id = ?",
    changeHundredths,
    attemptId,
  );
  database.runStatement(
    "INSERT INTO regrade_score_changes (regrade_id, attempt_id, change_hundredths) VALUES (?, ?, ?)",
    regradeId,
    attemptId,
    changeHundredths,
  );
}

/** Returns the test's regrades, oldest first. `changeHundredths` is each one's effect on the optional `attemptId`. */
export function selectRegrades(database, testId, attemptId = null) {
  const rows = database.getRows(
    `SELECT regrades.id, questions.question_index AS questionIndex, users.name AS authorName,
       previous_correct AS previousCorrect, regrades.correct, regrades.is_awarded_to_all AS isAwardedToAll, reason,
       changed_attempt_count AS changedAttemptCount, regrades.created_at AS createdAt,
       coalesce(change_hundredths, 0) AS changeHundredths
     FROM regrades
     JOIN questions ON questions.id = regrades.question_id
     JOIN users ON users.id = regrades.author_id
     LEFT JOIN regrade_score_changes ON regrade_id = regrades.id AND attempt_id = :attemptId
     WHERE regrades.test_id = :testId ORDER BY regrades.id`,
    { testId, attemptId },
  );
  return rows.map((row) => ({
    ...row,
    previousCorrect: JSON.parse(row.previousCorrect),
    correct: JSON.parse(row.correct),
  }));
}
