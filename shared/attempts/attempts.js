// The timing rules of a test attempt. Every time is epoch milliseconds on the server's clock.

import { DAY_MS, MINUTE_MS } from "../time.js";

export const MAX_EXTRA_TIME_GRANT_MIN = 180;

/** How long after its deadline an attempt can report late answers. */
export const LATE_ANSWER_WINDOW_MS = DAY_MS;
export const MAX_DECISION_REPORT_COUNT = 100;

export const ATTEMPT_STATES = ["not_started", "writing", "submitted"];

/** `pausedMs` is the time for which the attempt was over before extra time reopened it. */
export function calculateDeadline({ startedAt, pausedMs = 0, durationMin, extraTimeMin, closesAt }) {
  return Math.min(startedAt + pausedMs + (durationMin + extraTimeMin) * MINUTE_MS, closesAt);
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

/** A student's own submission is final. */
export function canExtendAttempt({ submittedAt, isAutoSubmitted }) {
  return submittedAt === null || isAutoSubmitted;
}

/**
 * Returns {endsAt, usableMs}: when a grant of `grantMin` minutes would end, and how much of it is before closesAt.
 * A student without a `deadlineAt` has not started, and is taken to start as early as possible.
 */
export function planExtraTime(test, { deadlineAt, extraTimeMin }, grantMin, currentTime) {
  const plannedDeadline = Math.max(test.opensAt, currentTime) + (test.durationMin + extraTimeMin) * MINUTE_MS;
  const startsAt = Math.min(deadlineAt ? Math.max(deadlineAt, currentTime) : plannedDeadline, test.closesAt);
  const endsAt = startsAt + grantMin * MINUTE_MS;
  return { endsAt, usableMs: Math.min(endsAt, test.closesAt) - startsAt };
}
