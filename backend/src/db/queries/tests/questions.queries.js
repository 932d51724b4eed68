/** Convert a row of these columns with parseQuestionRow. */
export const QUESTION_COLUMNS = `
  questions.id, questions.question_index AS questionIndex, questions.kind, questions.text,
  questions.image_file_name AS imageFileName, questions.options, questions.correct,
  questions.correct_min AS correctMin, questions.correct_max AS correctMax, questions.is_multi_select AS isMultiSelect,
  questions.marks_hundredths AS marksHundredths, questions.negative_hundredths AS negativeHundredths,
  questions.is_awarded_to_all AS isAwardedToAll, questions.subject, questions.topic, questions.explanation,
  questions.explanation_image_file_name AS explanationImageFileName,
  (SELECT json_group_object(CAST(option_index AS TEXT), file_name) FROM question_option_images
   WHERE question_option_images.question_id = questions.id) AS optionImages`;

/** Returns the shape that shared/scoring.js takes. It holds the answer key. */
export function parseQuestionRow({ correctMin, correctMax, optionImages, ...question }) {
  const fileNamesByOptionIndex = JSON.parse(optionImages);
  question.options = JSON.parse(question.options);
  question.optionImageFileNames = question.options.map((_text, index) => fileNamesByOptionIndex[index] ?? null);
  question.correct = JSON.parse(question.correct);
  question.correctRange = correctMin === null ? null : { min: correctMin, max: correctMax };
  return question;
}

export function selectQuestions(database, testId) {
  const sql = `SELECT ${QUESTION_COLUMNS} FROM questions WHERE test_id = ? ORDER BY question_index`;
  return database.getRows(sql, testId).map(parseQuestionRow);
}

/** Returns what validates and grades one answer, or undefined when the test has no such question. */
export function findAnswerKey(database, testId, questionId) {
  const row = database.getRow(
    `SELECT kind, json_array_length(options) AS optionCount, is_multi_select AS isMultiSelect, correct,
       correct_min AS min, correct_max AS max, is_awarded_to_all AS isAwardedToAll
     FROM questions WHERE id = ? AND test_id = ?`,
    questionId,
    testId,
  );
  return row && { ...row, correct: JSON.parse(row.correct), correctRange: { min: row.min, max: row.max } };
}

export function isQuestionIdInUse(database, questionId) {
  return database.hasRow("SELECT 1 FROM questions WHERE id = ?", questionId);
}

export function deleteQuestions(database, testId) {
  database.runStatement("DELETE FROM questions WHERE test_id = ?", testId);
}

export function insertQuestion(database, testId, question) {
  database.runStatement(
    `INSERT INTO questions (id, test_id, question_index, kind, text, image_file_name, options, correct, correct_min,
       correct_max, is_multi_select, marks_hundredths, negative_hundredths, subject, topic, explanation,
       explanation_image_file_name)
     VALUES (:id, :testId, :questionIndex, :kind, :text, :imageFileName, :options, :correct, :correctMin,
       :correctMax, :isMultiSelect, :marksHundredths, :negativeHundredths, :subject, :topic, :explanation,
       :explanationImageFileName)`,
    {
      ...question,
      testId,
      options: JSON.stringify(question.options),
      correct: JSON.stringify(question.correct),
      correctMin: question.correctRange?.min ?? null,
      correctMax: question.correctRange?.max ?? null,
    },
  );
  database.runStatement(
    `INSERT INTO question_option_images (question_id, option_index, file_name)
     SELECT ?, key, value FROM json_each(?) WHERE value IS NOT NULL`,
    question.id,
    JSON.stringify(question.optionImageFileNames),
  );
}

/** Returns the ids of the tests that show `fileName` in a question, an option or an explanation. */
export function selectImageTestIds(database, fileName) {
  return database.getValues(
    `SELECT test_id FROM questions WHERE image_file_name = :fileName
     UNION SELECT test_id FROM questions WHERE explanation_image_file_name = :fileName
     UNION SELECT test_id FROM question_option_images JOIN questions ON id = question_id WHERE file_name = :fileName`,
    { fileName },
  );
}

/** Groups a test's questions by marks, negative marks and kind of answer, in order of first appearance. */
export function selectMarkingScheme(database, testId) {
  return database.getRows(
    `SELECT marks_hundredths AS marksHundredths, negative_hundredths AS negativeHundredths, kind,
       is_multi_select AS isMultiSelect, count(*) AS questionCount
     FROM questions WHERE test_id = ?
     GROUP BY marks_hundredths, negative_hundredths, kind, is_multi_select ORDER BY min(question_index)`,
    testId,
  );
}
