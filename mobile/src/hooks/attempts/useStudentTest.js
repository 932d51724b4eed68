import { getTestStatus } from "@frontbench/shared/tests/tests.js";
import { isAttemptInProgress } from "../../services/attempts/localAttempt.js";
import { useAttemptStore } from "./useAttempts.js";

const STATES_BY_TEST_STATUS = { upcoming: "upcoming", open: "open", closed: "missed" };

/** Returns `test` with its window in epoch milliseconds, as the shared rules take it. */
export function parseTestWindow(test) {
  return { ...test, opensAt: Date.parse(test.opensAt), closesAt: Date.parse(test.closesAt) };
}

function parseAttemptSummary({ id, deadlineAt, submittedAt }) {
  return { id, deadlineAt: Date.parse(deadlineAt), isSubmitted: submittedAt !== null };
}

/**
 * Returns the student's `attempt` at `test`, if any, and the `state` at `currentTime`: "upcoming", "open", "missed",
 * "writing" or "submitted". `test` may come from the cache, so its status is recalculated, and the phone's own
 * unsubmitted attempt (`isLocal`) takes precedence.
 */
export function useStudentTest(test, currentTime) {
  const localAttempt = useAttemptStore(({ attemptsById }) => {
    const match = Object.values(attemptsById).find(({ testId, isSubmitted }) => testId === test.id && !isSubmitted);
    return match && { id: match.id, deadlineAt: match.deadlineAt, isSubmitted: false, isLocal: true };
  });
  const attempt = localAttempt ?? (test.attempt && parseAttemptSummary(test.attempt));
  if (!attempt) {
    return { state: STATES_BY_TEST_STATUS[getTestStatus(parseTestWindow(test), currentTime)] };
  }
  return { attempt, state: isAttemptInProgress(attempt, currentTime) ? "writing" : "submitted" };
}
