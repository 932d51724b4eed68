// Response shapes that the result, performance and analysis services share.

import {
  calculateAnswerHundredths,
  calculatePercent,
  classifyAnswer,
  fromHundredths,
} from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { createFileUrl } from "../../storage/signedUrls.js";

/** Returns null when `scoreHundredths` is null, as for a missed test. */
export function calculateScorePercent(scoreHundredths, totalMarksHundredths) {
  return scoreHundredths === null ? null : calculatePercent(scoreHundredths, totalMarksHundredths);
}

/** `attemptCount` is null until the test closes. The average and the top score are also null without an attempt. */
export function serializeTestSummary(row) {
  const { attemptCount, scoreSumHundredths, totalMarksHundredths } = row;
  return {
    testId: row.testId,
    title: row.title,
    subject: row.subject,
    closesAt: toTimestamp(row.closesAt),
    totalMarks: fromHundredths(totalMarksHundredths),
    attemptCount,
    batchAverage: attemptCount ? fromHundredths(Math.round(scoreSumHundredths / attemptCount)) : null,
    batchAveragePercent: attemptCount
      ? calculatePercent(scoreSumHundredths, attemptCount * totalMarksHundredths)
      : null,
    topScore: fromHundredths(row.topScoreHundredths),
    topPercent: calculateScorePercent(row.topScoreHundredths, totalMarksHundredths),
  };
}

export function serializeResult(row) {
  return {
    ...serializeTestSummary(row),
    attemptId: row.attemptId,
    submittedAt: toTimestamp(row.submittedAt),
    score: fromHundredths(row.scoreHundredths),
    percent: calculateScorePercent(row.scoreHundredths, row.totalMarksHundredths),
    rank: row.rank,
  };
}

/** Holds the answer key, so a student or parent may receive it only after closesAt. */
export function serializeGradedQuestion(context, question, { questionIndex, testSubject }) {
  return {
    id: question.id,
    number: questionIndex + 1,
    text: question.text,
    imageUrl: createFileUrl(context, question.imageFileName),
    options: question.options,
    correct: question.correct,
    isMultiSelect: question.isMultiSelect,
    isAwardedToAll: question.isAwardedToAll,
    marks: fromHundredths(question.marksHundredths),
    subject: question.subject ?? testSubject,
    topic: question.topic,
    explanation: question.explanation,
  };
}

export function serializeAnswer(question, selectedOptionIndexes = [], timeSpentMs = 0) {
  return {
    selected: selectedOptionIndexes,
    outcome: classifyAnswer(question, selectedOptionIndexes),
    score: fromHundredths(calculateAnswerHundredths(question, selectedOptionIndexes)),
    timeSpentMs,
  };
}

export function serializeRegrade(regrade) {
  return {
    id: regrade.id,
    questionNumber: regrade.questionIndex + 1,
    previousCorrect: regrade.previousCorrect,
    correct: regrade.correct,
    isAwardedToAll: regrade.isAwardedToAll,
    reason: regrade.reason,
    createdAt: toTimestamp(regrade.createdAt),
  };
}
