// The timing rules of a test attempt. Every time is epoch milliseconds on the server's clock.

import { MINUTE_MS } from "./time.js";

export const MAX_EXTRA_TIME_GRANT_MIN = 180;

export const ATTEMPT_STATES = ["not_started", "writing", "submitted"];

export function calculateDeadline({ startedAt, durationMin, extraTimeMin, closesAt }) {
  return Math.min(startedAt + (durationMin + extraTimeMin) * MINUTE_MS, closesAt);
}

/** There is no grace period: an answer that arrives at `deadlineAt` is late. */
export function hasDeadlinePassed(deadlineAt, currentTime) {
  return currentTime >= deadlineAt;
}

/** Returns the milliseconds available to a student who starts at `currentTime`, or at `opensAt` if that is later. */
export function calculateAvailableTime({ opensAt, closesAt, durationMin, extraTimeMin }, currentTime) {
  const startedAt = Math.max(opensAt, currentTime);
  return Math.max(0, calculateDeadline({ startedAt, durationMin, extraTimeMin, closesAt }) - startedAt);
}

/** Returns the error code that says why `attempt` cannot receive extra time, or null when it can. */
export function findExtraTimeErrorCode({ submittedAt, isAutoSubmitted, deadlineAt }, closesAt) {
  if (submittedAt !== null && !isAutoSubmitted) {
    return "ATTEMPT_SUBMITTED";
  }
  return deadlineAt >= closesAt ? "DEADLINE_AT_TEST_CLOSE" : null;
}
