// Reads a question's marks and negative marks.

import { parseMarks, parseNegativeMarks } from "@frontbench/shared/tests/tests.js";

/** Rewrites a proper fraction, such as "-1/4" or "½", as a decimal. */
function convertFraction(text) {
  const [, sign, numerator, denominator] = /^([-+−–]?)(\d)[/⁄](\d)$/.exec(text.normalize("NFKC")) ?? [];
  return Number(numerator) < Number(denominator) ? `${sign}${numerator / denominator}` : text;
}

/** Returns {fields: {marks, negative}, fault?}. A value that cannot be parsed is NaN. */
export function readMarking({ marksText, negativeText }, { defaultMarks, defaultNegative }) {
  const marks = marksText ? parseMarks(convertFraction(marksText)) : defaultMarks;
  const negative = negativeText ? parseNegativeMarks(convertFraction(negativeText)) : defaultNegative;
  const isFraction = Boolean(negativeText) && convertFraction(negativeText) !== negativeText;
  const fault = {
    code: "NEGATIVE_MARKS_AMBIGUOUS",
    message: `negative marks ${negativeText} may be a fraction of 1 mark or of ${marks}`,
  };
  return { fields: { marks, negative }, fault: isFraction && marks !== 1 ? fault : undefined };
}
