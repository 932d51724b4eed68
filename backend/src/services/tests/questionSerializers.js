import { fromHundredths } from "@frontbench/shared/scoring.js";
import { createFileUrl } from "../../storage/signedUrls.js";

/** Omits the answer key, the explanation and the topic. */
export function serializeQuestion(context, question) {
  return {
    id: question.id,
    kind: question.kind,
    text: question.text,
    imageUrl: createFileUrl(context, question.imageFileName),
    options: question.options,
    optionImageUrls: question.optionImageFileNames.map((fileName) => createFileUrl(context, fileName)),
    isMultiSelect: question.isMultiSelect,
    subject: question.subject,
    marks: fromHundredths(question.marksHundredths),
    negative: fromHundredths(question.negativeHundredths),
  };
}

export function serializeQuestionWithKey(context, question) {
  return {
    ...serializeQuestion(context, question),
    correct: question.correct,
    correctRange: question.correctRange,
    isAwardedToAll: question.isAwardedToAll,
    topic: question.topic,
    explanation: question.explanation,
    explanationImageUrl: createFileUrl(context, question.explanationImageFileName),
  };
}
