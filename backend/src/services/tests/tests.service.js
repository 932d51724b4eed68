// Reads tests for every role. Only staff receive questions here; a student gets them through an attempt.

import { calculatePercent, fromHundredths } from "@frontbench/shared/scoring.js";
import { getTestStatus } from "@frontbench/shared/tests.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { findExtraTimeMin } from "../../db/queries/attempts/attempts.queries.js";
import {
  findAttemptSummary,
  selectDefaultMarks,
  selectMarkingScheme,
  selectParticipationCounts,
  selectPendingTests,
  selectQuestions,
  selectTestPage,
} from "../../db/queries/tests/tests.queries.js";
import { buildPage } from "../../pagination.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { isStaff, listVisibleBatchIds, resolveStudentId } from "../access.service.js";
import { getVisibleTest } from "./testAccess.service.js";

function serializeTest({ clock }, test) {
  return {
    id: test.id,
    batchId: test.batchId,
    batchName: test.batchName,
    title: test.title,
    subject: test.subject,
    opensAt: toTimestamp(test.opensAt),
    closesAt: toTimestamp(test.closesAt),
    durationMin: test.durationMin,
    published: test.published,
    status: getTestStatus(test, clock.getTime()),
    questionCount: test.questionCount,
    totalMarks: fromHundredths(test.totalMarksHundredths),
  };
}

function serializeQuestionWithAnswerKey(context, question) {
  return {
    id: question.id,
    text: question.text,
    imageUrl: createFileUrl(context, question.imageFileName),
    options: question.options,
    correct: question.correct,
    isMultiSelect: question.isMultiSelect,
    marks: fromHundredths(question.marksHundredths),
    negative: fromHundredths(question.negativeHundredths),
    isAwardedToAll: question.isAwardedToAll,
    subject: question.subject,
    topic: question.topic,
    explanation: question.explanation,
  };
}

function getAttemptSummary({ database }, test, studentId) {
  const attempt = studentId && findAttemptSummary(database, test.id, studentId);
  if (!attempt) {
    return null;
  }
  const isSubmitted = attempt.submittedAt !== null;
  return {
    id: attempt.id,
    startedAt: toTimestamp(attempt.startedAt),
    deadlineAt: toTimestamp(attempt.deadlineAt),
    submittedAt: toTimestamp(attempt.submittedAt),
    isAutoSubmitted: attempt.isAutoSubmitted,
    score: fromHundredths(attempt.scoreHundredths),
    percent: isSubmitted ? calculatePercent(attempt.scoreHundredths, test.totalMarksHundredths) : null,
  };
}

/** Returns the id of the student whose attempts are summarized, or null when the request names no student. */
function resolveOptionalStudentId(context, user, studentId) {
  return studentId === undefined && user.role !== "student" ? null : resolveStudentId(context, user, studentId);
}

function serializeTestForUser(context, user, test, studentId) {
  if (isStaff(user)) {
    const { startedCount, studentCount } = selectParticipationCounts(context.database, test);
    return { ...serializeTest(context, test), startedCount, studentCount };
  }
  return { ...serializeTest(context, test), attempt: getAttemptSummary(context, test, studentId) };
}

function getMarkingScheme({ database }, testId) {
  return selectMarkingScheme(database, testId).map((group) => ({
    marks: fromHundredths(group.marksHundredths),
    negative: fromHundredths(group.negativeHundredths),
    isMultiSelect: group.isMultiSelect,
    questionCount: group.questionCount,
  }));
}

export function getTest(context, user, testId, { studentId } = {}) {
  const test = getVisibleTest(context, user, testId);
  const attemptOwnerId = resolveOptionalStudentId(context, user, studentId);
  const overview = {
    ...serializeTestForUser(context, user, test, attemptOwnerId),
    markingScheme: getMarkingScheme(context, testId),
  };
  if (!isStaff(user)) {
    return {
      ...overview,
      extraTimeMin: attemptOwnerId ? findExtraTimeMin(context.database, testId, attemptOwnerId) : 0,
    };
  }
  const questions = selectQuestions(context.database, testId);
  const defaults = selectDefaultMarks(context.database, testId);
  return {
    ...overview,
    defaultMarks: fromHundredths(defaults.marksHundredths),
    defaultNegative: fromHundredths(defaults.negativeHundredths),
    questions: questions.map((question) => serializeQuestionWithAnswerKey(context, question)),
  };
}

export function listTests(context, user, { studentId, batchId, period, cursor, limit }) {
  const attemptOwnerId = resolveOptionalStudentId(context, user, studentId);
  const rows = selectTestPage(context.database, {
    batchIds: listVisibleBatchIds(context, user, { studentId, batchId }),
    period,
    includeDrafts: isStaff(user),
    currentTime: context.clock.getTime(),
    cursor,
    limit,
  });
  return buildPage(rows, { limit, sortField: "closesAt" }, (test) =>
    serializeTestForUser(context, user, test, attemptOwnerId),
  );
}

/** Returns the upcoming and open tests that the student has not submitted. The caller authorizes `studentId`. */
export function listPendingTests(context, studentId) {
  return selectPendingTests(context.database, { studentId, currentTime: context.clock.getTime() }).map((test) => ({
    ...serializeTest(context, test),
    attempt: getAttemptSummary(context, test, studentId),
  }));
}
