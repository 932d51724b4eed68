import { readQuestions } from "../../../src/importers/questions/readQuestions.js";

/** `content` is a file's bytes, or its lines. */
export function readQuestionFile(content) {
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(content.join("\n"));
  return readQuestions(buffer, { defaultMarks: 1, defaultNegative: 0 });
}

/** Returns a [rowNumber, code] pair for each error in the file. */
export async function readRowErrors(content) {
  return (await readQuestionFile(content)).errors.map((error) => [error.rowNumber, error.code]);
}

/** Returns `field` of each question in the file. */
export async function readQuestionField(content, field) {
  return (await readQuestionFile(content)).questions.map((question) => question[field]);
}

/** Returns a [text, options, key] triple for each question in the file. */
export async function readQuestionContents(content) {
  const { questions } = await readQuestionFile(content);
  return questions.map(({ text, options, correct, correctRange }) => [text, options, correctRange ?? correct]);
}

/** Returns a [questionNumber, code] pair for each error. */
export async function readQuestionErrors(lines) {
  return (await readQuestionFile(lines)).errors.map((error) => [error.questionNumber, error.code]);
}
