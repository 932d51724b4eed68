import { formatNumericAnswer } from "@frontbench/shared/numericAnswers.js";
import { getOptionLetter } from "@frontbench/shared/tests.js";

/** Returns "−2.5", with a true minus sign. */
export function formatNumericValue(value) {
  return formatNumericAnswer(value).replace("-", "−");
}

/** Returns "A, C", "2.5" or "2.4 to 2.6". */
export function formatAnswerKey(t, { correct, correctRange }) {
  if (!correctRange) {
    return correct.map(getOptionLetter).sort().join(", ");
  }
  const min = formatNumericValue(correctRange.min);
  const max = formatNumericValue(correctRange.max);
  return min === max ? min : t("question.range", { min, max });
}

/** Returns "Physics", or "Physics, Chemistry, Mathematics" for a mixed test. */
export function formatTestSubjects({ subjects }) {
  return subjects.join(", ");
}
