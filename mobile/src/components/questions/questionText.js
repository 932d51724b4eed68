import { formatNumericAnswer } from "@frontbench/shared/tests/numericAnswers.js";
import { getOptionLetter } from "@frontbench/shared/tests/tests.js";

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

export function formatTestBatches({ batches }) {
  return batches
    .map((batch) => batch.name)
    .sort()
    .join(", ");
}

/** Returns the name of one of the test's batches, or null when the test has only that one. */
export function getSharedBatchName({ batches }, batchId) {
  return batches.length > 1 ? batches.find((batch) => batch.id === batchId)?.name : null;
}
