// Response shapes that the result, performance and analysis services share.

import { ABSENT } from "@frontbench/shared/results/paperExams.js";
import {
  calculateAnswerHundredths,
  calculatePercent,
  classifyAnswer,
  fromHundredths,
} from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { serializeQuestionWithKey } from "../tests/questionSerializers.js";

/** Returns null when `scoreHundredths` is null, as for a missed test. */
export function calculateScorePercent(scoreHundredths, totalMarksHundredths) {
  return scoreHundredths === null ? null : calculatePercent(scoreHundredths, totalMarksHundredths);
}

export function calculateBatchAveragePercent({ attemptCount, scoreSumHundredths, totalMarksHundredths }) {
  return attemptCount ? calculatePercent(scoreSumHundredths, attemptCount * totalMarksHundredths) : null;
}

/** `attemptCount` is null until the test closes. The average and the top score are also null without an attempt. */
export function serializeTestSummary(row) {
  const { attemptCount, totalMarksHundredths } = row;
  return {
    testId: row.testId,
    title: row.title,
    subject: row.subject,
    subjects: row.subjects,
    isSubjectPart: row.isSubjectPart,
    examMode: row.examDate === null ? "online" : "paper",
    examDate: row.examDate,
    closesAt: toTimestamp(row.closesAt),
    takenAt: toTimestamp(row.takenAt),
    totalMarks: fromHundredths(totalMarksHundredths),
    attemptCount,
    batchAverage: attemptCount ? fromHundredths(Math.round(row.scoreSumHundredths / attemptCount)) : null,
    batchAveragePercent: calculateBatchAveragePercent(row),
    topScore: fromHundredths(row.topScoreHundredths),
    topPercent: calculateScorePercent(row.topScoreHundredths, totalMarksHundredths),
  };
}

export function serializeResult(row) {
  const summary = serializeTestSummary(row);
  return Object.assign(summary, {
    attemptId: row.attemptId,
    submittedAt: row.attemptId && summary.takenAt,
    score: fromHundredths(row.scoreHundredths),
    percent: calculateScorePercent(row.scoreHundredths, row.totalMarksHundredths),
    rank: row.rank,
    distinctRankCount: row.distinctRankCount,
    combinedRank: row.combinedRankCount === null ? null : row.combinedRank,
    combinedRankCount: row.combinedRankCount,
  });
}

/** Holds the answer key, so a student or parent may receive it only after closesAt. */
export function serializeGradedQuestion(context, question, testSubject) {
  return Object.assign(serializeQuestionWithKey(context, question), {
    number: question.questionIndex + 1,
    subject: question.subject ?? testSubject,
  });
}

export function serializeAnswer(question, selected = [], timeSpentMs = 0) {
  return {
    selected,
    outcome: classifyAnswer(question, selected),
    score: fromHundredths(calculateAnswerHundredths(question, selected)),
    timeSpentMs,
  };
}

export function serializeRegrade(regrade) {
  return {
    id: regrade.id,
    questionNumber: regrade.questionIndex + 1,
    previousCorrect: regrade.previousCorrect,
    correct: regrade.correct,
    previousCorrectRange: regrade.previousCorrectRange,
    correctRange: regrade.correctRange,
    wasAwardedToAll: regrade.wasAwardedToAll,
    isAwardedToAll: regrade.isAwardedToAll,
    reason: regrade.reason,
    createdAt: toTimestamp(regrade.createdAt),
  };
}

export function serializeMarksEntry(scoreHundredths) {
  return scoreHundredths === null ? ABSENT : fromHundredths(scoreHundredths);
}

export function serializeMarkCorrection(correction) {
  return {
    id: correction.id,
    previousMarks: serializeMarksEntry(correction.previousScoreHundredths),
    marks: serializeMarksEntry(correction.scoreHundredths),
    reason: correction.reason,
    authorName: correction.authorName,
    createdAt: toTimestamp(correction.createdAt),
  };
}

export function serializeStudent({ id, name, preferredName, admissionNumber, parentName, batchNames }) {
  return { studentId: id, studentName: name, preferredName, admissionNumber, parentName, batchNames };
}
