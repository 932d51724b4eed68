// When a student's mistake comes back for another try.

import { DAY_MS } from "../time.js";

export const PRACTICE_ROUND_SIZE = 10;

const CORRECTING_STREAK = 2;
const DELAY_AFTER_WRONG_TRY_MS = DAY_MS;
const DELAY_AFTER_RIGHT_TRY_MS = 3 * DAY_MS;

/** Returns {rightStreak, dueAt} after a try at `currentTime`. A null `dueAt` means that the mistake is corrected. */
export function scheduleNextTry(previousStreak, isCorrect, currentTime) {
  if (!isCorrect) {
    return { rightStreak: 0, dueAt: currentTime + DELAY_AFTER_WRONG_TRY_MS };
  }
  const rightStreak = previousStreak + 1;
  return { rightStreak, dueAt: rightStreak >= CORRECTING_STREAK ? null : currentTime + DELAY_AFTER_RIGHT_TRY_MS };
}
