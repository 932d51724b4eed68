// A preview adds nothing to a test. It stores only the file's pictures, as uploads that expire unless a test uses them.

import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { listFormulas, listQuestionFormulas } from "@frontbench/shared/tests/formulas.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { parseImportFile } from "../../importers/importProcess.js";
import { createRowError, UNREADABLE_EXPLANATION_FIELDS } from "../../importers/questions/importEntries.js";
import { assertFreeSpace } from "../../storage/diskSpace.js";
import { getTemporaryDirectory } from "../../storage/uploadedFiles.js";
import { createUpload } from "../uploads.service.js";
import { previewFormulas } from "./formulas.service.js";

// A question bank may hold more than one test can.
const MAX_FORMULA_COUNT = 2 * LIMITS.formulasPerTest;

/** Splitting every text of 10,000 questions would stall the server, and most have no formula. */
function mayHaveFormula({ text, options, explanation }) {
  return [text, ...options, explanation].some((part) => part?.includes("\\("));
}

/** Resolves with {formulas, errorsByTex}. */
async function renderQuestionFormulas(context, questions) {
  const texList = [...new Set(questions.filter(mayHaveFormula).flatMap(listQuestionFormulas))];
  const { formulas, errors } = await previewFormulas(context, texList.slice(0, MAX_FORMULA_COUNT));
  const limitError = { code: "TOO_MANY_FORMULAS", message: `file exceeds the limit of ${MAX_FORMULA_COUNT} formulae` };
  const errorsByTex = new Map([
    ...errors.map(({ tex, message }) => [tex, { code: "FORMULA_UNREADABLE", message }]),
    ...texList.slice(MAX_FORMULA_COUNT).map((tex) => [tex, limitError]),
  ]);
  return { formulas, errorsByTex };
}

/** Moves each question whose TeX a test would refuse to the errors. In an explanation, such TeX is only a warning. */
function rejectInvalidFormulas({ questions, errors }, errorsByTex) {
  const findFault = (texts) => errorsByTex.get(texts.flatMap(listFormulas).find((tex) => errorsByTex.has(tex)));

  function checkEntry({ question, error }) {
    const fault = question && findFault([question.text, ...question.options]);
    if (fault) {
      const { fileIndex, sheetName, rowNumber, questionNumber, text } = question;
      return { error: createRowError({ fileIndex, sheetName, rowNumber, questionNumber }, text, fault) };
    }
    const hasFaultyExplanation = question?.explanation && findFault([question.explanation]);
    return { error, question: hasFaultyExplanation ? { ...question, ...UNREADABLE_EXPLANATION_FIELDS } : question };
  }

  const entries = [
    ...errors.map(({ question, ...error }) => ({ question, error })),
    ...questions.map((question) => ({ question })),
  ].map(checkEntry);
  return {
    questions: entries.filter(({ error }) => !error).map(({ question }) => question),
    errors: entries
      .filter(({ error }) => error)
      .map(({ question, error }) => ({ ...error, question }))
      .sort((first, second) => first.fileIndex - second.fileIndex),
  };
}

/** Includes the questions that lack only a key. */
function listQuestions({ questions, errors }) {
  return [...questions, ...errors.flatMap((error) => error.question ?? [])];
}

async function storeImage(context, user, bytes) {
  const temporaryPath = path.join(getTemporaryDirectory(context.config), randomUUID());
  assertFreeSpace(context.config, bytes.length);
  await fs.writeFile(temporaryPath, bytes);
  return (await createUpload(context, user, temporaryPath)).url;
}

/** Replaces the reader's placeholder URLs with those of uploads. */
async function storeImages(context, user, questions, imagesByUrl) {
  const resolveUrl = (placeholderUrl) => placeholderUrl && storeImage(context, user, imagesByUrl.get(placeholderUrl));
  for (const question of questions.filter(({ optionImageUrls }) => optionImageUrls)) {
    const placeholderUrls = [question.imageUrl, question.explanationImageUrl, ...question.optionImageUrls];
    [question.imageUrl, question.explanationImageUrl, ...question.optionImageUrls] = await Promise.all(
      placeholderUrls.map(resolveUrl),
    );
  }
}

export async function previewQuestions(context, user, fileBytes, defaults) {
  const { imagesByUrl, ...content } = await parseImportFile("readQuestions", fileBytes, defaults);
  // Receiving and sending 10,000 questions each take tens of milliseconds, so they get their own turns.
  await yieldToEventLoop();
  const { formulas, errorsByTex } = await renderQuestionFormulas(context, listQuestions(content));
  const checkedContent = errorsByTex.size > 0 ? rejectInvalidFormulas(content, errorsByTex) : content;
  await storeImages(context, user, listQuestions(checkedContent), imagesByUrl);
  await yieldToEventLoop();
  return { ...content, ...checkedContent, formulas, unreadSheetCount: content.unreadSheetNames.length };
}
