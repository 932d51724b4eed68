import { calculateDeadline, findExtraTimeErrorCode } from "@frontbench/shared/attempts.js";
import { MINUTE_MS, toTimestamp } from "@frontbench/shared/time.js";
import { isBatchStudent } from "../../db/queries/access.queries.js";
import {
  addExtraTime,
  findExtraTimeMin,
  findStudentAttempt,
  openAttemptUntil,
  selectAttemptsInProgress,
} from "../../db/queries/attempts/attempts.queries.js";
import { findTest } from "../../db/queries/tests/tests.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { assertTestStatus } from "./attemptAccess.service.js";
import { notifyUsers } from "../notifications.service.js";
import { getManagedTest } from "../tests/testAccess.service.js";

export function calculateStudentDeadline({ database }, test, { studentId, startedAt }) {
  const extraTimeMin = findExtraTimeMin(database, test.id, studentId);
  return calculateDeadline({ startedAt, durationMin: test.durationMin, extraTimeMin, closesAt: test.closesAt });
}

/** Stores the deadline that the test and the extra time now give, tells the student's devices, and returns it. */
function updateDeadline(context, test, attempt) {
  const { database, connections } = context;
  const deadlineAt = calculateStudentDeadline(context, test, attempt);
  if (deadlineAt !== attempt.deadlineAt) {
    openAttemptUntil(database, attempt.id, deadlineAt);
    const payload = { attemptId: attempt.id, testId: test.id, deadlineAt: toTimestamp(deadlineAt) };
    database.runAfterCommit(() => connections.sendToUsers([attempt.studentId], "attempt:deadline", payload));
  }
  return deadlineAt;
}

/** Call this in the transaction that changes the test's closesAt, after the change. */
export function recalculateDeadlines(context, testId) {
  const test = findTest(context.database, testId);
  selectAttemptsInProgress(context.database, testId).forEach((attempt) => updateDeadline(context, test, attempt));
}

function assertCanExtendAttempt(test, attempt) {
  const errorCode = findExtraTimeErrorCode(attempt, test.closesAt);
  if (errorCode) {
    const message = `attempt ${attempt.id} must end before test.closesAt and must not be submitted by its student`;
    throw new ApiError(409, errorCode, message);
  }
}

/**
 * Gives one student `durationMin` more minutes, within closesAt, and reopens an automatically submitted attempt.
 * The minutes since a missed deadline are added too, so that the student can use all of `durationMin`.
 */
export function grantExtraTime(context, user, testId, { studentId, durationMin }) {
  const { database, clock } = context;
  const test = getManagedTest(context, user, testId);
  if (!isBatchStudent(database, test.batchId, studentId)) {
    throw createNotFoundError("student", studentId);
  }
  assertTestStatus(context, test, ["upcoming", "open"]);
  const attempt = findStudentAttempt(database, testId, studentId);
  if (attempt) {
    assertCanExtendAttempt(test, attempt);
  }
  const overdueMin = attempt ? Math.ceil(Math.max(0, clock.getTime() - attempt.deadlineAt) / MINUTE_MS) : 0;
  return database.runInTransaction(() => {
    const extraTimeMin = addExtraTime(database, { testId, studentId, durationMin: overdueMin + durationMin });
    const deadlineAt = attempt && updateDeadline(context, test, attempt);
    const parameters = { title: test.title };
    notifyUsers(context, [studentId], { type: "extra_time_granted", entityId: testId, studentId, parameters });
    return { studentId, extraTimeMin, deadlineAt: toTimestamp(deadlineAt) };
  });
}
