// Reads the key of a numerical question.

import { parseNumericAnswer } from "@frontbench/shared/tests/numericAnswers.js";

const NUMBER_SOURCE = "([-+−–]?(?:\\d+(?:\\.\\d+)?|\\.\\d+))";
// Any other text after the number may change its value, as in "2π", "3 lakh" or "2 or 5".
const UNIT_SOURCE =
  "(?: ?(?:%|°[CF]?|Ω|(?:[kcm]?m|[km]?g|k?[JNW]|m[Ll]|mol|Hz|Pa|eV|ohms?|min|sec|[shLVAK])[²³]?(?:/[shL]²?| ?s⁻[¹²])?))?";
const KEY_PATTERN = new RegExp(
  `^[([]?(?:(?:₹|Rs\\.?) ?)?${NUMBER_SOURCE}(?: ?(to|से|[-–]|±|\\+/-) ?${NUMBER_SOURCE})?${UNIT_SOURCE}[)\\]]?\\.?$`,
);
const GROUPED_NUMBER_PATTERN = /\b[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}\b/g;
const SIGNIFICANT_DIGIT_COUNT = 15;

function roundResidue(number) {
  return Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Returns the {min, max} of "25", "₹ 1,500", "9.8 m/s²", "2.4 to 2.6" or "2.5 ± 0.1", and null for any other text. */
export function parseNumericKey(keyText) {
  const text = keyText
    .replaceAll(/\s+/g, " ")
    .replaceAll(GROUPED_NUMBER_PATTERN, (number) => number.replaceAll(",", ""));
  const [, firstText, operator, secondText = firstText] = KEY_PATTERN.exec(text) ?? [];
  if (!firstText) {
    return null;
  }
  const [first, second] = [firstText, secondText].map(parseNumericAnswer);
  const isTolerance = operator === "±" || operator === "+/-";
  const range = isTolerance
    ? { min: roundResidue(first - second), max: roundResidue(first + second) }
    : { min: first, max: second };
  return range.min <= range.max ? range : null;
}
