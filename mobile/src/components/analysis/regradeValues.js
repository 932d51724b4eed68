// Converts between a question of the analysis, the regrade form's values and the request.

import {
  formatNumericAnswer,
  isValidAnswerRange,
  parseNumericAnswer,
} from "@frontbench/shared/tests/numericAnswers.js";
import { classifyAnswer } from "@frontbench/shared/scoring.js";

export function getRegradeValues({ isAwardedToAll, isMultiSelect, correct, correctRange, explanation }) {
  const { min, max } = correctRange ?? {};
  return {
    awardFullMarks: isAwardedToAll,
    answerKey: isMultiSelect ? correct : correct[0],
    minText: correctRange ? formatNumericAnswer(min) : "",
    maxText: min === max ? "" : formatNumericAnswer(max),
    explanation: explanation ?? "",
    keepsExplanationImage: true,
    reason: "",
  };
}

/** An empty `maxText` means one exact value. */
export function parseAnswerRange({ minText, maxText }) {
  return { min: parseNumericAnswer(minText), max: parseNumericAnswer(maxText.trim() || minText) };
}

/** Returns {key, isValid, isCurrent}. */
function readKey(question, values) {
  if (question.kind === "numeric") {
    const correctRange = parseAnswerRange(values);
    const isCurrent = correctRange.min === question.correctRange.min && correctRange.max === question.correctRange.max;
    return { key: { correctRange }, isValid: isValidAnswerRange(correctRange), isCurrent };
  }
  const correct = question.isMultiSelect ? values.answerKey : [values.answerKey];
  return { key: { correct }, isValid: correct.length > 0, isCurrent: classifyAnswer(question, correct) === "right" };
}

/** Returns the request's fields for the key, or null while the form has no valid new key. */
export function buildKeyChange(question, values) {
  if (values.awardFullMarks) {
    return question.isAwardedToAll ? null : { questionId: question.id, awardFullMarks: true };
  }
  const { key, isValid, isCurrent } = readKey(question, values);
  return isValid && (question.isAwardedToAll || !isCurrent) ? { questionId: question.id, ...key } : null;
}

/** Returns the request's fields for the explanation, or null when it is as in `initialValues`. */
export function buildExplanationChange(initialValues, { explanation, keepsExplanationImage }) {
  const change = {
    ...(explanation !== initialValues.explanation && { explanation }),
    ...(!keepsExplanationImage && { explanationImageUrl: null }),
  };
  return Object.keys(change).length > 0 ? change : null;
}
