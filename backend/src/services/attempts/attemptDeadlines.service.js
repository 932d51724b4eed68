import { calculateDeadline } from "@frontbench/shared/attempts/attempts.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  findExtraTimeMin,
  openAttemptUntil,
  selectAttemptsInProgress,
} from "../../db/queries/attempts/attempts.queries.js";
import { findTest } from "../../db/queries/tests/tests.queries.js";

export function calculateStudentDeadline({ database }, test, { studentId, startedAt, pausedMs }) {
  const { durationMin, closesAt } = test;
  const extraTimeMin = findExtraTimeMin(database, test.id, studentId);
  return calculateDeadline({ startedAt, pausedMs, durationMin, extraTimeMin, closesAt });
}

/** Stores the deadline that the test and the extra time now give, tells the student's devices, and returns it. */
export function updateDeadline(context, test, attempt) {
  const { database, connections } = context;
  const deadlineAt = calculateStudentDeadline(context, test, attempt);
  if (deadlineAt !== attempt.deadlineAt) {
    openAttemptUntil(database, { attemptId: attempt.id, deadlineAt, pausedMs: attempt.pausedMs });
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
