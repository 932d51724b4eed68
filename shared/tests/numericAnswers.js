// A numerical answer is typed on a keypad of digits, a minus sign and a decimal point, so it has no exponent.

/** A double holds any decimal number of this many digits exactly enough to compare it. */
export const MAX_NUMERIC_DIGIT_COUNT = 15;

/** Reads "12", "-0.5", "−.5" or "3.". Any other text gives NaN. */
export function parseNumericAnswer(text) {
  const number = text.trim().replace(/^[−–]/, "-");
  // Adding 0 converts -0 to 0.
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(number) ? Number(number) + 0 : NaN;
}

/** Unlike String, this writes 0.0000001 without an exponent. */
export function formatNumericAnswer(value) {
  const [mantissa, exponent] = String(value).split("e-");
  if (exponent === undefined) {
    return mantissa;
  }
  return `${value < 0 ? "-" : ""}0.${"0".repeat(exponent - 1)}${mantissa.replace(/\D/g, "")}`;
}

export function isValidAnswerRange(range) {
  const limit = 10 ** MAX_NUMERIC_DIGIT_COUNT;
  return Boolean(range) && -limit < range.min && range.min <= range.max && range.max < limit;
}
