// Rules and limits of materials, assignments and doubts.

import { toHundredths } from "./scoring.js";
import { DAY_MS } from "./time.js";

export const COURSEWORK_LIMITS = Object.freeze({
  noteTextLength: 20_000,
  briefLength: 4000,
  maxMarks: 1000,
  commentLength: 1000,
  answerTextLength: 4000,
});

export const MATERIAL_KINDS = ["pdf", "video", "note"];

export const DOUBT_STATUSES = ["open", "answered", "closed"];

/** An answered doubt closes this many days after its answer. */
export const DOUBT_AUTO_CLOSE_DAYS = 14;

const NEW_MATERIAL_PERIOD_MS = 7 * DAY_MS;

/** `updatedTime` and `currentTime` are epoch milliseconds. */
export function isNewMaterial(updatedTime, currentTime) {
  return currentTime - updatedTime < NEW_MATERIAL_PERIOD_MS;
}

/** Whether `marks` is from 0 to `maxMarks`, with at most two decimals. */
export function isValidGrade(marks, maxMarks) {
  return marks >= 0 && marks <= maxMarks && toHundredths(marks) / 100 === marks;
}

export function isValidMaxMarks(maxMarks) {
  return maxMarks > 0 && isValidGrade(maxMarks, COURSEWORK_LIMITS.maxMarks);
}
