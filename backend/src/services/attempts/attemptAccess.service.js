import { getTestStatus } from "@frontbench/shared/tests/tests.js";
import { findAttempt } from "../../db/queries/attempts/attempts.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { canManageBatch, canViewStudent } from "../access.service.js";
import { finalizeAttempt, isAttemptInProgress } from "./attemptSubmission.service.js";

function canViewAttempt(context, user, attempt) {
  return canViewStudent(context, user, attempt.studentId) || canManageBatch(context, user, attempt.batchId);
}

function getStoredAttempt(context, user, attemptId) {
  const attempt = findAttempt(context.database, attemptId);
  if (!attempt || !canViewAttempt(context, user, attempt)) {
    throw createNotFoundError("attempt", attemptId);
  }
  return attempt;
}

function submitIfOverdue(context, attempt) {
  return isAttemptInProgress(context, attempt) ? attempt : finalizeAttempt(context, attempt);
}

/** Returns the row. An overdue attempt is submitted first, so that no reader depends on the job's interval. */
export function getVisibleAttempt(context, user, attemptId) {
  return submitIfOverdue(context, getStoredAttempt(context, user, attemptId));
}

/**
 * Submits `attempt` if it is overdue, and returns `buildResponse(row)`. When a full disk refuses the submission, it is
 * only calculated: the saved answers can no longer change, so the one that is stored later has the same score.
 */
export function readCurrentAttempt(context, attempt, buildResponse) {
  const readAttempt = () => buildResponse(submitIfOverdue(context, attempt));
  try {
    return readAttempt();
  } catch (error) {
    if (error.code !== "SQLITE_FULL") {
      throw error;
    }
    return context.database.runAndRollBack(readAttempt);
  }
}

export function readVisibleAttempt(context, user, attemptId, buildResponse) {
  return readCurrentAttempt(context, getStoredAttempt(context, user, attemptId), buildResponse);
}

export function getOwnAttempt({ database }, user, attemptId) {
  const attempt = findAttempt(database, attemptId);
  if (attempt?.studentId !== user.id) {
    throw createNotFoundError("attempt", attemptId);
  }
  return attempt;
}

export function assertAttemptInProgress(context, attempt) {
  if (!isAttemptInProgress(context, attempt)) {
    throw new ApiError(409, "ATTEMPT_SUBMITTED", `attempt ${attempt.id} is submitted or past its deadlineAt`);
  }
}

export function createNotInBatchError(testId) {
  return new ApiError(403, "NOT_IN_BATCH", `the student is no longer in a batch of test ${testId}`);
}

export function assertTestStatus({ clock }, test, allowedStatuses) {
  const status = getTestStatus(test, clock.getTime());
  if (!allowedStatuses.includes(status)) {
    const message = `test.status must be ${allowedStatuses.join(" or ")}, got ${status}`;
    throw new ApiError(409, status === "closed" ? "TEST_CLOSED" : "TEST_NOT_OPEN", message);
  }
}
