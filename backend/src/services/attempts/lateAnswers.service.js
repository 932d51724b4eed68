// Answers that a phone could not deliver in time are stored apart, and count only by a teacher's recorded decision.

import { LATE_ANSWER_WINDOW_MS } from "@frontbench/shared/attempts/attempts.js";
import { fromHundredths } from "@frontbench/shared/scoring.js";
import { selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import { findAttempt } from "../../db/queries/attempts/attempts.queries.js";
import {
  countReports,
  findReport,
  insertReport,
  markReportDecided,
  selectReportPage,
} from "../../db/queries/attempts/lateAnswers.queries.js";
import { findTest, selectTaughtBatchIds } from "../../db/queries/tests/tests.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { canViewBatchPeriod } from "../access.service.js";
import { publishChange } from "../changes.service.js";
import { notifyAttemptOwners, notifyUsers } from "../notifications.service.js";
import { requestRanking } from "../results/ranking.service.js";
import { getEditableTest, getManagedTest, listTaughtTestBatchIds } from "../tests/testAccess.service.js";
import { countChangedAnswers, storeAnswers } from "./answers.service.js";
import { createNotInBatchError, getVisibleAttempt } from "./attemptAccess.service.js";
import { rescoreAttempt } from "./attemptSubmission.service.js";
import { getLateAnswerSummary, serializeLateAnswerSummary } from "./lateAnswerSummary.js";

function assertCanReport(context, student, test, attempt) {
  if (!attempt.isAutoSubmitted) {
    throw new ApiError(409, "LATE_ANSWERS_REFUSED", `attempt ${attempt.id} was not submitted automatically`);
  }
  if (findReport(context.database, attempt)) {
    throw new ApiError(409, "LATE_ANSWERS_REPORTED", `attempt ${attempt.id} has already reported its late answers`);
  }
  if (context.clock.getTime() > attempt.deadlineAt + LATE_ANSWER_WINDOW_MS) {
    throw new ApiError(409, "LATE_ANSWERS_REFUSED", `attempt ${attempt.id} ended more than 24 hours ago`);
  }
  const wasEnrolled = (batchId) => canViewBatchPeriod(context, student, { batchId, startAt: attempt.deadlineAt });
  if (!test.batchIds.some(wasEnrolled)) {
    throw createNotInBatchError(test.id);
  }
}

/** A restart across the deadline brings a report from every phone, so only the first pending one is a notification. */
function informTeachers(context, test, { batchId }) {
  const { database } = context;
  const teacherIds = selectBatchTeacherIds(database, batchId).filter((teacherId) =>
    selectTaughtBatchIds(database, test.id, teacherId).includes(batchId),
  );
  if (countReports(database, test.id, [batchId]).pendingCount === 1) {
    const parameters = { title: test.title };
    notifyUsers(context, teacherIds, { type: "late_answers_reported", entityId: test.id, parameters });
  } else {
    publishChange(context, teacherIds, ["tests"]);
  }
}

export function reportLateAnswers(context, student, attemptId, save) {
  const { database, clock } = context;
  return database.runInTransaction(() => {
    const attempt = getVisibleAttempt(context, student, attemptId);
    const test = findTest(database, attempt.testId);
    assertCanReport(context, student, test, attempt);
    insertReport(database, {
      attemptId,
      deadlineAt: attempt.deadlineAt,
      testId: test.id,
      save,
      answerCount: countChangedAnswers(context, attempt, save),
      reportedAt: clock.getTime(),
    });
    informTeachers(context, test, attempt);
    return getLateAnswerSummary(context, attempt);
  });
}

/** A pending report omits the score that it would give, so that the decision rests on its delay alone. */
export function listLateAnswerReports(context, user, testId, { cursor, limit }) {
  const test = getManagedTest(context, user, testId);
  const batchIds = listTaughtTestBatchIds(context, user, test);
  const rows = selectReportPage(context.database, { testId, batchIds, cursor, limit });
  return buildPage(rows, { limit, sortField: "sortKey" }, (report) => ({
    ...serializeLateAnswerSummary(report),
    id: report.id,
    attemptId: report.attemptId,
    studentId: report.studentId,
    studentName: report.studentName,
    batchId: report.batchId,
    delayMs: report.reportedAt - report.deadlineAt,
    wasKeyPublished: report.reportedAt >= test.closesAt,
    score: fromHundredths(report.scoreHundredths),
  }));
}

/** Sets the attempt's pending report, if it has one, to `state`, and returns whether it did. Call it in a transaction. */
export function decidePendingReport(context, user, attempt, state) {
  const report = findReport(context.database, attempt);
  if (report?.state !== "pending") {
    return false;
  }
  markReportDecided(context.database, {
    attemptId: attempt.id,
    deadlineAt: attempt.deadlineAt,
    state,
    deciderId: user.id,
    decidedAt: context.clock.getTime(),
    previousScoreHundredths: attempt.scoreHundredths,
  });
  if (state === "accepted") {
    storeAnswers(context, attempt, report.save);
    rescoreAttempt(context, attempt);
  }
  return true;
}

function getDecidableAttempt({ database }, { testId, batchIds, state }, attemptId) {
  const attempt = findAttempt(database, attemptId);
  if (attempt?.testId !== testId || !batchIds.includes(attempt.batchId)) {
    throw createNotFoundError("attempt", attemptId);
  }
  if (!["pending", state].includes(findReport(database, attempt)?.state)) {
    throw new ApiError(409, "LATE_ANSWERS_NOT_PENDING", `attempt ${attemptId} has no pending late answers`);
  }
  return attempt;
}

/** `state` is "accepted" or "declined". A decision is final, and a repeat of it changes nothing. */
export function decideLateAnswers(context, user, testId, { attemptIds, state }) {
  const test = getEditableTest(context, user, testId);
  const batchIds = listTaughtTestBatchIds(context, user, test);
  const attempts = attemptIds.map((attemptId) => getDecidableAttempt(context, { testId, batchIds, state }, attemptId));
  return context.database.runInTransaction(() => {
    const decidedAttempts = [];
    for (const attempt of attempts) {
      if (decidePendingReport(context, user, attempt, state)) {
        decidedAttempts.push({ attemptId: attempt.id, studentId: attempt.studentId });
      }
    }
    if (state === "accepted" && decidedAttempts.length > 0) {
      requestRanking(context, testId);
    }
    notifyAttemptOwners(context, test, decidedAttempts, `late_answers_${state}`);
    return { decidedCount: decidedAttempts.length };
  });
}

export function acceptLateAnswers(context, user, attemptId) {
  const attempt = getVisibleAttempt(context, user, attemptId);
  decideLateAnswers(context, user, attempt.testId, { attemptIds: [attemptId], state: "accepted" });
  return getLateAnswerSummary(context, attempt);
}
