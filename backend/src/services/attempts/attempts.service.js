// A student's writes. Each is synchronous and expects its caller's transaction. Its commit* form runs it in the group
// commit, because a whole batch starts, saves and submits at the same time.

import { randomUUID } from "node:crypto";
import { calculatePercent, fromHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import { findAnswerMaps, findHighestRevision } from "../../db/queries/attempts/answers.queries.js";
import { findAttempt, findStudentAttempt, insertAttempt } from "../../db/queries/attempts/attempts.queries.js";
import { findStudentBatchId, findTest, hasTestAttempts } from "../../db/queries/tests/tests.queries.js";
import { publishChange } from "../changes.service.js";
import { storeAnswers } from "./answers.service.js";
import {
  assertAttemptInProgress,
  assertTestStatus,
  createNotInBatchError,
  getOwnAttempt,
  readVisibleAttempt,
} from "./attemptAccess.service.js";
import { calculateStudentDeadline } from "./attemptDeadlines.service.js";
import { getAttemptPaper } from "./attemptPaper.js";
import { finalizeAttempt, isAttemptInProgress } from "./attemptSubmission.service.js";
import { getLateAnswerSummary } from "./lateAnswerSummary.js";
import { getVisibleTest } from "../tests/testAccess.service.js";

function serializeAttempt(context, user, attempt) {
  const { database, clock } = context;
  const test = findTest(database, attempt.testId);
  const { answers, revisions, timeSpentMs } = findAnswerMaps(database, attempt.id);
  const isSubmitted = attempt.submittedAt !== null;
  return {
    id: attempt.id,
    testId: test.id,
    testTitle: test.title,
    studentId: attempt.studentId,
    startedAt: toTimestamp(attempt.startedAt),
    deadlineAt: toTimestamp(attempt.deadlineAt),
    closesAt: toTimestamp(test.closesAt),
    submittedAt: toTimestamp(attempt.submittedAt),
    isAutoSubmitted: attempt.isAutoSubmitted,
    // Omitted after submission, so that a repeated submission returns an identical body.
    serverTime: isSubmitted ? undefined : toTimestamp(clock.getTime()),
    revision: Math.max(0, ...Object.values(revisions)),
    answers,
    revisions,
    timeSpentMs,
    score: fromHundredths(attempt.scoreHundredths),
    totalMarks: fromHundredths(test.totalMarksHundredths),
    percent: isSubmitted ? calculatePercent(attempt.scoreHundredths, test.totalMarksHundredths) : null,
    lateAnswers: getLateAnswerSummary(context, attempt),
    ...(!isSubmitted && user.id === attempt.studentId && getAttemptPaper(context, test, attempt.id)),
  };
}

function getStudentBatchId({ database }, { testId, studentId }) {
  const batchId = findStudentBatchId(database, testId, studentId);
  if (!batchId) {
    throw createNotInBatchError(testId);
  }
  return batchId;
}

function assertCanAnswer(context, attempt) {
  assertAttemptInProgress(context, attempt);
  getStudentBatchId(context, attempt);
}

function createAttempt(context, test, studentId) {
  assertTestStatus(context, test, ["open"]);
  // The first attempt locks the questions, which an open editor must show.
  if (!hasTestAttempts(context.database, test.id)) {
    const teacherIds = test.batchIds.flatMap((batchId) => selectBatchTeacherIds(context.database, batchId));
    publishChange(context, teacherIds, ["tests"]);
  }
  const attempt = { id: randomUUID(), testId: test.id, studentId, startedAt: context.clock.getTime() };
  insertAttempt(context.database, {
    ...attempt,
    batchId: getStudentBatchId(context, attempt),
    deadlineAt: calculateStudentDeadline(context, test, attempt),
  });
  return findAttempt(context.database, attempt.id);
}

/** A repeat resumes the attempt, so a response lost on the way does not use up the only attempt. */
export function startAttempt(context, user, testId) {
  const test = getVisibleTest(context, user, testId);
  const existingAttempt = findStudentAttempt(context.database, testId, user.id);
  if (existingAttempt) {
    assertCanAnswer(context, existingAttempt);
  }
  const attempt = existingAttempt ?? createAttempt(context, test, user.id);
  return { ...serializeAttempt(context, user, attempt), isResumed: existingAttempt !== undefined };
}

export function getAttempt(context, user, attemptId) {
  return readVisibleAttempt(context, user, attemptId, (attempt) => serializeAttempt(context, user, attempt));
}

/** Returns the attempt's highest revision, which is above `input.revision` when a later choice is already stored. */
export function saveAnswers(context, user, attemptId, input) {
  const attempt = getOwnAttempt(context, user, attemptId);
  assertCanAnswer(context, attempt);
  storeAnswers(context, attempt, input);
  return { revision: findHighestRevision(context.database, attemptId) };
}

/**
 * Stores `input`'s answers and submits in one transaction, so a submission cannot overtake its own answers.
 * Answers without a revision replace the saved ones.
 * After the deadline, a submission or the student's removal from the batch, `input` is ignored.
 */
export function submitAttempt(context, user, attemptId, input = {}) {
  const attempt = getOwnAttempt(context, user, attemptId);
  if (isAttemptInProgress(context, attempt) && findStudentBatchId(context.database, attempt.testId, user.id)) {
    const revision = input.revision ?? findHighestRevision(context.database, attemptId) + 1;
    storeAnswers(context, attempt, { ...input, revision });
  }
  return serializeAttempt(context, user, finalizeAttempt(context, attempt));
}

export function commitStart(context, user, testId) {
  return context.database.runInGroupCommit(() => startAttempt(context, user, testId));
}

export function commitAnswers(context, user, attemptId, input) {
  return context.database.runInGroupCommit(() => saveAnswers(context, user, attemptId, input));
}

export function commitSubmission(context, user, attemptId, input) {
  return context.database.runInGroupCommit(() => submitAttempt(context, user, attemptId, input));
}
