import { randomUUID } from "node:crypto";
import { toHundredths } from "@frontbench/shared/scoring.js";
import {
  deleteQuestions,
  insertQuestion,
  isQuestionIdInUse,
  selectImageTestIds,
  selectQuestions,
} from "../../db/queries/tests/questions.queries.js";
import { findTest, updateTestTotals } from "../../db/queries/tests/tests.queries.js";
import { createFieldError } from "../../errors.js";
import { resolveSubjectName } from "../school/subjects.service.js";
import { resolveFileUrl } from "../uploads.service.js";
import { canEditTest } from "./testAccess.service.js";

/** Converts the `questions` of a request. A picture is the user's own upload, or is in a test that the user may edit. */
export function buildQuestionRows(context, user, questions) {
  const { database } = context;
  const isEditableFile = (fileName) =>
    selectImageTestIds(database, fileName).some((testId) => canEditTest(context, user, findTest(database, testId)));

  return questions.map((question, questionIndex) => {
    const { kind = "choice", options = [], correct = [] } = question;
    const resolveImageUrl = (imageUrl, field) =>
      resolveFileUrl(context, user, imageUrl, {
        fieldName: `questions.${questionIndex}.${field}`,
        kinds: ["image"],
        isEditableFile,
      });
    return {
      id: question.id,
      kind,
      text: question.text,
      imageFileName: resolveImageUrl(question.imageUrl, "imageUrl"),
      options,
      optionImageFileNames: options.map((_text, optionIndex) =>
        resolveImageUrl(question.optionImageUrls?.[optionIndex], `optionImageUrls.${optionIndex}`),
      ),
      correct: correct.toSorted((left, right) => left - right),
      correctRange: question.correctRange ?? null,
      isMultiSelect: kind === "choice" && (question.isMultiSelect ?? correct.length > 1),
      marksHundredths: toHundredths(question.marks),
      negativeHundredths: toHundredths(question.negative),
      subject: question.subject ?? null,
      topic: question.topic ?? null,
      explanation: question.explanation ?? null,
      explanationImageFileName: resolveImageUrl(question.explanationImageUrl, "explanationImageUrl"),
    };
  });
}

/** A client of release 0.1.0 never sends these fields, so its `questions` would delete pictures that it cannot show. */
export function assertImageFieldsPresent({ database }, testId, questions) {
  const rows = selectQuestions(database, testId);
  const hasImagesByField = {
    optionImageUrls: rows.some((row) => row.optionImageFileNames.some(Boolean)),
    explanationImageUrl: rows.some((row) => row.explanationImageFileName),
  };
  for (const [field, hasImages] of Object.entries(hasImagesByField)) {
    if (hasImages && questions.length > 0 && questions.every((question) => question[field] === undefined)) {
      const message = `is required, because test ${testId} has such pictures; send null to remove them`;
      throw createFieldError(`questions.0.${field}`, message);
    }
  }
}

/** Call it in a transaction. A row keeps its `id` unless another question has it, so that editors can merge by id. */
export function replaceQuestions(context, test, questionRows) {
  const { database } = context;
  deleteQuestions(database, test.id);
  questionRows.forEach((row, questionIndex) =>
    insertQuestion(database, test.id, {
      ...row,
      id: row.id && !isQuestionIdInUse(database, row.id) ? row.id : randomUUID(),
      questionIndex,
      subject: resolveSubjectName(context, test.batchId, row.subject),
    }),
  );
  updateTestTotals(database, test.id);
}
