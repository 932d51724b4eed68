// Compares the questions of an import with those of the test, because a corrected file is imported again as a whole.

import { isValidAnswerRange } from "@frontbench/shared/tests/numericAnswers.js";

export function hasAnswerKey({ correct, correctRange }) {
  return correct.length > 0 || isValidAnswerRange(correctRange);
}

function hasPicture({ imageUrl, optionImageUrls = [] }) {
  return [imageUrl, ...optionImageUrls].some(Boolean);
}

function serializeContent({ text, options }) {
  return JSON.stringify([text, ...options].map((part) => part.replace(/\s+/g, " ")));
}

function serializeKey({ correct, correctRange }) {
  return JSON.stringify([correct, correctRange?.min, correctRange?.max]);
}

function createItem({ question, error }, testQuestions, testIndex) {
  const testQuestion = testQuestions[testIndex];
  if (!testQuestion) {
    return { status: error ? "needsKey" : "new", question, error };
  }
  if (error) {
    const { correct, correctRange, isMultiSelect } = testQuestion;
    return { status: "duplicate", question: { ...question, correct, correctRange, isMultiSelect } };
  }
  const status = serializeKey(question) === serializeKey(testQuestion) ? "duplicate" : "keyChanged";
  return { status, question, testQuestion, testIndex };
}

/**
 * Returns an item {id, status, question} for each question of `preview` that is ready or lacks only its key, in the
 * file's order. `status` is "new", "needsKey", "duplicate" or "keyChanged"; the last has the `testIndex` to update.
 */
export function listImportItems(preview, testQuestions) {
  const unmatchedContents = testQuestions.map(serializeContent);
  const entries = [
    ...preview.questions.map((question) => ({ question })),
    ...preview.errors.filter((error) => error.question).map((error) => ({ question: error.question, error })),
  ];
  return entries
    .sort((first, second) => first.question.fileIndex - second.question.fileIndex)
    .map((entry) => {
      // Pictures cannot be compared, so a question that is only a picture matches none.
      const testIndex = entry.question.text === "" ? -1 : unmatchedContents.indexOf(serializeContent(entry.question));
      if (testIndex !== -1) {
        unmatchedContents[testIndex] = null;
      }
      return { id: entry.question.fileIndex, ...createItem(entry, testQuestions, testIndex) };
    });
}

/** The same words may go with another picture, so the teacher has to choose the key change of such a question. */
export function selectDefaultItemIds(items, capacity) {
  const additions = items.filter(
    ({ status, question }) => status === "new" || (status === "needsKey" && hasAnswerKey(question)),
  );
  const keyChanges = items.filter(({ status, question }) => status === "keyChanged" && !hasPicture(question));
  return new Set([...additions.slice(0, capacity), ...keyChanges].map((item) => item.id));
}
