// A student's entry in a paper exam is a number of marks, ABSENT, or null while there is none.

import { fromHundredths, toHundredths } from "../scoring.js";

export const ABSENT = "absent";
export const MAX_TOTAL_MARKS = 1000;

const ABSENT_PATTERN = /^(a|ab|abs|absent|अनुपस्थित)\.?$/i;
const MARKS_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

/** Returns the entry that a teacher typed, or NaN when `text` is none. */
export function parseMarksEntry(text) {
  const trimmedText = text.trim();
  if (trimmedText === "") {
    return null;
  }
  if (ABSENT_PATTERN.test(trimmedText)) {
    return ABSENT;
  }
  return MARKS_PATTERN.test(trimmedText) ? Number(trimmedText.replace(",", ".")) : NaN;
}

/** Marks are from 0 to `totalMarks`, with at most two decimals. */
export function isValidMarksEntry(entry, totalMarks) {
  if (typeof entry !== "number") {
    return true;
  }
  return entry >= 0 && entry <= totalMarks && fromHundredths(toHundredths(entry)) === entry;
}

export function isValidTotalMarks(totalMarks) {
  return totalMarks > 0 && isValidMarksEntry(totalMarks, MAX_TOTAL_MARKS);
}
