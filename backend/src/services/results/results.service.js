// One student's result in one test or paper exam.

import { summarizeAnswers } from "@frontbench/shared/attempts/answerSummary.js";
import { subtractPercents } from "@frontbench/shared/results/performance.js";
import { calculatePercent, fromHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { findUser } from "../../db/queries/accounts/users.queries.js";
import { findAnswerMaps } from "../../db/queries/attempts/answers.queries.js";
import { findAttempt } from "../../db/queries/attempts/attempts.queries.js";
import { selectMarkCorrections } from "../../db/queries/results/paperExams.queries.js";
import { selectRegrades } from "../../db/queries/results/regrades.queries.js";
import { findLatestResult, findPreviousResult, findStudentResult } from "../../db/queries/results/results.queries.js";
import { findWithheldUntil } from "../../db/queries/results/testCopies.queries.js";
import { selectQuestions } from "../../db/queries/tests/questions.queries.js";
import { findTest } from "../../db/queries/tests/tests.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { canManageBatch, canViewStudent, isStaff } from "../access.service.js";
import { readVisibleAttempt } from "../attempts/attemptAccess.service.js";
import { getLateAnswerSummary } from "../attempts/lateAnswerSummary.js";
import { getFormulas } from "../tests/formulas.service.js";
import { canReadAnswerKey } from "../tests/testAccess.service.js";
import { countDuePractice } from "./practice.service.js";
import {
  serializeAnswer,
  serializeGradedQuestion,
  serializeMarkCorrection,
  serializeRegrade,
  serializeResult,
} from "./resultSerializers.js";

/** Adds the change since the student's previous comparable test. */
function serializeResultWithChange({ database }, studentId, row) {
  const result = serializeResult(row);
  const previousRow = result.percent === null ? undefined : findPreviousResult(database, studentId, row);
  if (!previousRow) {
    return { ...result, studentId, previousPercent: null, percentChange: null };
  }
  const previousPercent = calculatePercent(previousRow.scoreHundredths, previousRow.totalMarksHundredths);
  return { ...result, studentId, previousPercent, percentChange: subtractPercents(result.percent, previousPercent) };
}

/** For a missed test, it has only the questions with their solutions. */
function getReview(context, { testId, attemptId, studentId, subject }) {
  const { database } = context;
  const questionRows = selectQuestions(database, testId);
  const questions = questionRows.map((question) => serializeGradedQuestion(context, question, subject));
  const formulas = getFormulas(context, questions);
  if (attemptId === null) {
    return { questions, formulas, regrades: [] };
  }
  const { answers, timeSpentMs } = findAnswerMaps(database, attemptId);
  questionRows.forEach((row, index) =>
    Object.assign(questions[index], serializeAnswer(row, answers[row.id], timeSpentMs[row.id])),
  );
  const regrades = selectRegrades(database, testId, { attemptId, studentId }).map((regrade) => ({
    ...serializeRegrade(regrade),
    scoreChange: fromHundredths(regrade.changeHundredths),
    previousRank: regrade.previousRank,
    rank: regrade.rank,
  }));
  return { ...summarizeAnswers(questions), questions, formulas, regrades };
}

function canViewReview(context, user, { testId, examMode, attemptCount }, isWithheld) {
  if (examMode === "paper") {
    return false;
  }
  const isRanked = attemptCount !== null;
  if (isStaff(user)) {
    return isRanked || canReadAnswerKey(context, user, findTest(context.database, testId));
  }
  return isRanked && !isWithheld;
}

function getResultDetails(context, user, studentId, row) {
  const { database } = context;
  const result = serializeResultWithChange(context, studentId, row);
  const attempt = row.attemptId && findAttempt(database, row.attemptId);
  const withheldUntil = findWithheldUntil(database, studentId, row.testId);
  return {
    ...result,
    studentName: findUser(database, studentId).name,
    canViewPerformance: canViewStudent(context, user, studentId),
    durationMs: attempt && attempt.submittedAt - attempt.startedAt - attempt.pausedMs,
    isAutoSubmitted: attempt?.isAutoSubmitted ?? false,
    lateAnswers: attempt && getLateAnswerSummary(context, attempt),
    corrections: selectMarkCorrections(database, row.testId, studentId).map(serializeMarkCorrection),
    duePracticeCount: countDuePractice(context, studentId, row.testId),
    withheldUntil: toTimestamp(withheldUntil),
    review: canViewReview(context, user, result, withheldUntil !== null) ? getReview(context, result) : null,
  };
}

export function getAttemptResult(context, user, attemptId) {
  return readVisibleAttempt(context, user, attemptId, ({ studentId, testId, submittedAt }) => {
    if (submittedAt === null) {
      throw new ApiError(409, "ATTEMPT_IN_PROGRESS", `attempt ${attemptId} has no result until it is submitted`);
    }
    return getResultDetails(context, user, studentId, findStudentResult(context.database, studentId, testId));
  });
}

/** Also serves a paper exam and a missed test, which have no attempt. The batch's teachers keep it after a move. */
export function getStudentResult(context, user, studentId, testId) {
  const row = findStudentResult(context.database, studentId, testId);
  if (!row || !(canViewStudent(context, user, studentId) || canManageBatch(context, user, row.batchId))) {
    throw createNotFoundError("result", testId);
  }
  return getResultDetails(context, user, studentId, row);
}

/** Returns the result of the last test or paper exam that the student took, or null. The caller authorizes `studentId`. */
export function getLatestResult(context, studentId) {
  const row = findLatestResult(context.database, studentId);
  return row ? serializeResultWithChange(context, studentId, row) : null;
}
