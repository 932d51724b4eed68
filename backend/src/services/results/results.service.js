import { summarizeAnswers } from "@frontbench/shared/answerSummary.js";
import { subtractPercents } from "@frontbench/shared/performance.js";
import { calculatePercent, fromHundredths } from "@frontbench/shared/scoring.js";
import { findAnswerMaps } from "../../db/queries/attempts/answers.queries.js";
import { selectRegrades } from "../../db/queries/results/regrades.queries.js";
import {
  findLastSubmittedTestId,
  findPreviousScore,
  findStudentResult,
} from "../../db/queries/results/results.queries.js";
import { selectQuestions } from "../../db/queries/tests/tests.queries.js";
import { findUser } from "../../db/queries/accounts/users.queries.js";
import { ApiError } from "../../errors.js";
import { isStaff, listVisibleBatchIds } from "../access.service.js";
import { getVisibleAttempt } from "../attempts/attemptAccess.service.js";
import { rankClosedTests } from "./ranking.service.js";
import { serializeAnswer, serializeGradedQuestion, serializeRegrade, serializeResult } from "./resultSerializers.js";

/**
 * A teacher sees a student's results in the teacher's batches only. Other roles get null, meaning every batch,
 * so a student keeps the results of a batch after leaving it.
 */
export function listResultBatchIds(context, user) {
  return user.role === "teacher" ? listVisibleBatchIds(context, user) : null;
}

/** Returns the result with its change since the student's previous test in the same subject. */
function getResultWithChange({ database }, { studentId, testId, batchIds }) {
  const row = findStudentResult(database, studentId, testId);
  const result = serializeResult(row);
  const previousRow = findPreviousScore(database, {
    studentId,
    subject: row.subject,
    closesAt: row.closesAt,
    batchIds,
  });
  if (!previousRow) {
    return { ...result, percentChange: null };
  }
  const previousPercent = calculatePercent(previousRow.scoreHundredths, previousRow.totalMarksHundredths);
  return { ...result, percentChange: subtractPercents(result.percent, previousPercent) };
}

function getReview(context, attempt, testSubject) {
  const { database } = context;
  const { answers, timeSpentMs } = findAnswerMaps(database, attempt.id);
  const questions = selectQuestions(database, attempt.testId).map((question, questionIndex) => ({
    ...serializeGradedQuestion(context, question, { questionIndex, testSubject }),
    ...serializeAnswer(question, answers[question.id], timeSpentMs[question.id]),
  }));
  const regrades = selectRegrades(database, attempt.testId, attempt.id).map((regrade) => ({
    ...serializeRegrade(regrade),
    scoreChange: fromHundredths(regrade.changeHundredths),
  }));
  return { ...summarizeAnswers(questions), questions, regrades };
}

export function getAttemptResult(context, user, attemptId) {
  rankClosedTests(context);
  const attempt = getVisibleAttempt(context, user, attemptId);
  if (attempt.submittedAt === null) {
    throw new ApiError(409, "ATTEMPT_IN_PROGRESS", `attempt ${attemptId} has no result until it is submitted`);
  }
  const { studentId, testId } = attempt;
  const result = getResultWithChange(context, { studentId, testId, batchIds: listResultBatchIds(context, user) });
  const canViewAnswerKey = result.rank !== null || isStaff(user);
  return {
    ...result,
    studentId,
    studentName: findUser(context.database, studentId).name,
    durationMs: attempt.submittedAt - attempt.startedAt,
    isAutoSubmitted: attempt.isAutoSubmitted,
    review: canViewAnswerKey ? getReview(context, attempt, result.subject) : null,
  };
}

/** Returns the result of the student's last submitted attempt, or null. The caller authorizes `studentId`. */
export function getLatestResult(context, studentId) {
  rankClosedTests(context);
  const testId = findLastSubmittedTestId(context.database, studentId);
  return testId ? getResultWithChange(context, { studentId, testId, batchIds: null }) : null;
}
