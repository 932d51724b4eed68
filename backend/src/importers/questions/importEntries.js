// Each reader turns a row, or a group of lines, into an entry: either {question} or {error}.

import { validateQuestion } from "@frontbench/shared/tests.js";

const EXCERPT_LENGTH = 80;

/** `excerpt` lets a teacher find the question in pasted text, which shows no line numbers. */
export function createErrorEntry({ rowNumber, text }, code, message) {
  return { error: { rowNumber, code, message, excerpt: text.slice(0, EXCERPT_LENGTH) } };
}

function findAnswerKeyViolation({ text, readings }) {
  const quotedText = JSON.stringify(text.slice(0, EXCERPT_LENGTH));
  if (text === "") {
    return { code: "ANSWER_KEY_MISSING", message: "answer key is empty" };
  }
  if (readings.length === 0) {
    return { code: "ANSWER_KEY_INVALID", message: `answer key ${quotedText} matches no option` };
  }
  if (readings.length > 1) {
    const message = `answer key ${quotedText} has several readings, as option indexes: ${JSON.stringify(readings)}`;
    return { code: "ANSWER_KEY_AMBIGUOUS", message };
  }
  return null;
}

/**
 * `fields` is a question without `correct`. `answerKey` is {rowNumber, text, readings}, and is accepted only when
 * it has exactly one reading.
 */
export function createQuestionEntry(rowNumber, fields, answerKey) {
  const { text } = fields;
  const correct = answerKey.readings[0] ?? [];
  const question = { ...fields, correct, isMultiSelect: fields.isMultiSelect ?? correct.length > 1 };
  const [violation] = validateQuestion(question);
  const keyViolation = findAnswerKeyViolation(answerKey);
  // Faulty options also make the key unreadable, so a violation in another field is reported first.
  if (keyViolation && (!violation || violation.field === "correct")) {
    return createErrorEntry({ rowNumber: answerKey.rowNumber, text }, keyViolation.code, keyViolation.message);
  }
  if (violation) {
    return createErrorEntry({ rowNumber, text }, violation.code, `${violation.field} ${violation.message}`);
  }
  return { question: { rowNumber, ...question } };
}
