import { DAY_MS, MINUTE_MS } from "./time.js";

export const JOIN_WINDOW_MS = 10 * MINUTE_MS;

/** A session that nobody ends is ended this long after its planned end. */
export const AUTO_END_DELAY_MS = 30 * MINUTE_MS;

/** Teachers are warned this long before the automatic end. */
export const END_WARNING_MS = 5 * MINUTE_MS;

/** One extension moves the planned end by this many minutes. */
export const EXTENSION_MIN = 15;

/** `startTime` and `currentTime` are epoch milliseconds. */
export function canJoinSession({ status, startTime }, currentTime) {
  return status === "live" || (status === "scheduled" && currentTime >= startTime - JOIN_WINDOW_MS);
}

/** A weekly series spans at most this many days. */
export const MAX_SERIES_DAY_COUNT = 366;

/** `firstDate` and `lastDate` are YYYY-MM-DD, and both are included. */
export function isValidSeriesRange(firstDate, lastDate) {
  const dayCount = (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
  return dayCount >= 1 && dayCount <= MAX_SERIES_DAY_COUNT;
}
