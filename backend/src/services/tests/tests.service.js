// Reads tests for every role. Only staff receive questions here; a student gets them through an attempt.

import { calculatePercent, fromHundredths } from "@frontbench/shared/scoring.js";
import { getTestStatus } from "@frontbench/shared/tests/tests.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { isBatchArchived } from "../../db/queries/access.queries.js";
import { countStudentsByState } from "../../db/queries/attempts/attemptMonitor.queries.js";
import { findExtraTimeMin, findStudentAttempt } from "../../db/queries/attempts/attempts.queries.js";
import { countReports } from "../../db/queries/attempts/lateAnswers.queries.js";
import { selectMarkingScheme, selectQuestions } from "../../db/queries/tests/questions.queries.js";
import { selectPendingTests, selectTestPage } from "../../db/queries/tests/tests.queries.js";
import { buildPage } from "../../pagination.js";
import { isStaff, listHistoryBatchIds, resolveStudentId } from "../access.service.js";
import { readCurrentAttempt } from "../attempts/attemptAccess.service.js";
import { getFormulas } from "./formulas.service.js";
import { serializeQuestionWithKey } from "./questionSerializers.js";
import {
  canReadAnswerKey,
  getVisibleTest,
  listFamilyStudentIds,
  listTaughtTestBatchIds,
} from "./testAccess.service.js";

function serializeTest({ clock }, test) {
  return {
    id: test.id,
    version: test.version,
    batchId: test.batchId,
    batchName: test.batchName,
    additionalBatchIds: test.batchIds.slice(1),
    batches: test.batches,
    title: test.title,
    subject: test.subject,
    subjects: test.subjects,
    opensAt: toTimestamp(test.opensAt),
    closesAt: toTimestamp(test.closesAt),
    durationMin: test.durationMin,
    isShuffled: test.isShuffled,
    published: test.published,
    status: getTestStatus(test, clock.getTime()),
    questionCount: test.questionCount,
    totalMarks: fromHundredths(test.totalMarksHundredths),
  };
}

function serializeAttemptSummary(test, attempt) {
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

function getAttemptSummary(context, test, studentId) {
  const attempt = studentId && findStudentAttempt(context.database, test.id, studentId);
  return attempt ? readCurrentAttempt(context, attempt, (row) => serializeAttemptSummary(test, row)) : null;
}

/** Returns the id of the student whose attempts are summarized, or null when the request names no student. */
function resolveOptionalStudentId(context, user, studentId) {
  return studentId === undefined && user.role !== "student" ? null : resolveStudentId(context, user, studentId);
}

function serializeTestForStaff(context, user, test) {
  const { database, clock } = context;
  const taughtBatchIds = listTaughtTestBatchIds(context, user, test);
  const counts = countStudentsByState(database, test, { batchIds: test.batchIds, currentTime: clock.getTime() });
  const startedCount = counts.writingCount + counts.submittedCount;
  const { reportCount, pendingCount } = countReports(database, test.id, taughtBatchIds);
  return {
    ...serializeTest(context, test),
    canEdit: taughtBatchIds.length > 0 && !taughtBatchIds.some((batchId) => isBatchArchived(database, batchId)),
    startedCount,
    studentCount: startedCount + counts.notStartedCount,
    lateReportCount: reportCount,
    pendingLateReportCount: pendingCount,
  };
}

function serializeTestForFamily(context, test, studentId) {
  return { ...serializeTest(context, test), attempt: getAttemptSummary(context, test, studentId) };
}

function getMarkingScheme({ database }, testId) {
  return selectMarkingScheme(database, testId).map((group) => ({
    marks: fromHundredths(group.marksHundredths),
    negative: fromHundredths(group.negativeHundredths),
    kind: group.kind,
    isMultiSelect: group.isMultiSelect,
    questionCount: group.questionCount,
  }));
}

function getPaper(context, testId) {
  const questions = selectQuestions(context.database, testId).map((row) => serializeQuestionWithKey(context, row));
  return { questions, formulas: getFormulas(context, questions) };
}

export function getTest(context, user, testId, { studentId } = {}) {
  const test = getVisibleTest(context, user, testId);
  const attemptOwnerId = resolveOptionalStudentId(context, user, studentId);
  const markingScheme = getMarkingScheme(context, testId);
  if (!isStaff(user)) {
    return {
      ...serializeTestForFamily(context, test, attemptOwnerId),
      markingScheme,
      extraTimeMin: attemptOwnerId ? findExtraTimeMin(context.database, testId, attemptOwnerId) : 0,
    };
  }
  return {
    ...serializeTestForStaff(context, user, test),
    markingScheme,
    defaultMarks: fromHundredths(test.defaultMarksHundredths),
    defaultNegative: fromHundredths(test.defaultNegativeHundredths),
    ...(canReadAnswerKey(context, user, test) && getPaper(context, testId)),
  };
}

function getListScope(context, user, { studentId, subjects }) {
  switch (user.role) {
    case "admin":
      return { scope: "school" };
    case "teacher":
      return { scope: subjects === "all" ? "batches" : "subjects", teacherId: user.id };
    default:
      return { scope: "students", studentIds: studentId ? [studentId] : listFamilyStudentIds(context, user) };
  }
}

/** A teacher gets the tests of their own subjects, unless `subjects` is "all". */
export function listTests(context, user, { studentId, batchId, subjects, period, cursor, limit }) {
  const attemptOwnerId = resolveOptionalStudentId(context, user, studentId);
  const rows = selectTestPage(context.database, {
    ...getListScope(context, user, { studentId, subjects }),
    batchIds: listHistoryBatchIds(context, user, { studentId, batchId }),
    period,
    currentTime: context.clock.getTime(),
    cursor,
    limit,
  });
  return buildPage(rows, { limit, sortField: "closesAt" }, (test) =>
    isStaff(user) ? serializeTestForStaff(context, user, test) : serializeTestForFamily(context, test, attemptOwnerId),
  );
}

/** Returns the tests that the student has not submitted, the most urgent first. The caller authorizes `studentId`. */
export function listPendingTests(context, studentId) {
  const tests = selectPendingTests(context.database, { studentId, currentTime: context.clock.getTime() });
  return tests.map((test) => serializeTestForFamily(context, test, studentId));
}
