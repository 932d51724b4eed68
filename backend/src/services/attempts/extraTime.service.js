import { canExtendAttempt, planExtraTime } from "@frontbench/shared/attempts/attempts.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { isBatchStudent } from "../../db/queries/access.queries.js";
import { addExtraTime, findExtraTimeMin, findStudentAttempt } from "../../db/queries/attempts/attempts.queries.js";
import { findTest } from "../../db/queries/tests/tests.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { notifyUsers } from "../notifications.service.js";
import { getEditableTest, listTaughtTestBatchIds } from "../tests/testAccess.service.js";
import { updateTest } from "../tests/testAuthoring.service.js";
import { assertTestStatus } from "./attemptAccess.service.js";
import { updateDeadline } from "./attemptDeadlines.service.js";
import { decidePendingReport } from "./lateAnswers.service.js";

/** Returns the new deadline. The time since a missed deadline is a pause: neither extra time nor time taken. */
function extendAttempt(context, user, attempt) {
  decidePendingReport(context, user, attempt, "accepted");
  const pausedMs = attempt.pausedMs + Math.max(0, context.clock.getTime() - attempt.deadlineAt);
  return updateDeadline(context, findTest(context.database, attempt.testId), { ...attempt, pausedMs });
}

/**
 * Gives one student `durationMin` more minutes, and reopens an automatically submitted attempt with its late answers.
 * The minutes end at closesAt, unless `movesClose` moves closesAt as far as they need.
 */
export function grantExtraTime(context, user, testId, { studentId, durationMin, movesClose = false }) {
  const { database, clock } = context;
  const test = getEditableTest(context, user, testId);
  if (!listTaughtTestBatchIds(context, user, test).some((batchId) => isBatchStudent(database, batchId, studentId))) {
    throw createNotFoundError("student", studentId);
  }
  assertTestStatus(context, test, ["upcoming", "open"]);
  const attempt = findStudentAttempt(database, testId, studentId);
  if (attempt && !canExtendAttempt(attempt)) {
    throw new ApiError(409, "ATTEMPT_SUBMITTED", `attempt ${attempt.id} was submitted by its student`);
  }
  const timing = { deadlineAt: attempt?.deadlineAt, extraTimeMin: findExtraTimeMin(database, testId, studentId) };
  const { endsAt, usableMs } = planExtraTime(test, timing, durationMin, clock.getTime());
  if (usableMs === 0 && !movesClose) {
    throw new ApiError(409, "DEADLINE_AT_TEST_CLOSE", "the student's time already ends at closesAt; set movesClose");
  }
  return database.runInTransaction(() => {
    if (movesClose && endsAt > test.closesAt) {
      updateTest(context, user, testId, { closesAt: endsAt });
    }
    const extraTimeMin = addExtraTime(database, { testId, studentId, durationMin });
    const deadlineAt = attempt && extendAttempt(context, user, attempt);
    const parameters = { title: test.title };
    notifyUsers(context, [studentId], { type: "extra_time_granted", entityId: testId, studentId, parameters });
    return { studentId, extraTimeMin, deadlineAt: toTimestamp(deadlineAt) };
  });
}
