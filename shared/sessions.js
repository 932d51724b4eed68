import { MINUTE_MS } from "./time.js";

export const JOIN_WINDOW_MS = 10 * MINUTE_MS;

/** A session that nobody ends is ended this long after its planned end. */
export const AUTO_END_DELAY_MS = 30 * MINUTE_MS;

/** `startTime` and `currentTime` are epoch milliseconds. */
export function canJoinSession({ status, startTime }, currentTime) {
  return status === "live" || (status === "scheduled" && currentTime >= startTime - JOIN_WINDOW_MS);
}
