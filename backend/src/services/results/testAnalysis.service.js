// A closed test as its teacher sees it.

import { isDeepStrictEqual } from "node:util";
import { calculatePercent, fromHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectRegrades } from "../../db/queries/results/regrades.queries.js";
import { findTestSummary } from "../../db/queries/results/results.queries.js";
import {
  countAbsentees,
  findMedianScore,
  selectRankedStudents,
  selectScoreCounts,
  selectSelectionCounts,
} from "../../db/queries/results/testAnalysis.queries.js";
import { selectQuestions } from "../../db/queries/tests/tests.queries.js";
import { buildPage } from "../../pagination.js";
import { calculateComparisonGroupSize, getRankedTest } from "./ranking.service.js";
import {
  calculateScorePercent,
  serializeGradedQuestion,
  serializeRegrade,
  serializeTestSummary,
} from "./resultSerializers.js";

const HISTOGRAM_BIN_COUNT = 5;
const HISTOGRAM_BIN_PERCENT = 100 / HISTOGRAM_BIN_COUNT;
// One student against one other is no evidence about an answer key.
const MIN_COMPARISON_GROUP_SIZE = 2;

function serializeRankedStudent(test, row) {
  return {
    studentId: row.id,
    studentName: row.name,
    attemptId: row.attemptId,
    rank: row.rank,
    score: fromHundredths(row.scoreHundredths),
    percent: calculateScorePercent(row.scoreHundredths, test.totalMarksHundredths),
    submittedAt: toTimestamp(row.submittedAt),
    durationMs: row.attemptId === null ? null : row.submittedAt - row.startedAt,
  };
}

export function listRankedStudents(context, user, testId, { status, cursor, limit }) {
  const test = getRankedTest(context, user, testId);
  const rows = selectRankedStudents(context.database, testId, { isAbsentOnly: status === "absent", cursor, limit });
  return buildPage(rows, { limit, sortField: "sortKey" }, (row) => serializeRankedStudent(test, row));
}

export function listAllRankedStudents(context, user, testId) {
  const test = getRankedTest(context, user, testId);
  return selectRankedStudents(context.database, testId).map((row) => serializeRankedStudent(test, row));
}

/** A bin includes its minPercent and excludes its maxPercent, except that the last one includes 100. */
function buildHistogram({ database }, test) {
  const bins = Array.from({ length: HISTOGRAM_BIN_COUNT }, (_value, binIndex) => ({
    minPercent: binIndex * HISTOGRAM_BIN_PERCENT,
    maxPercent: (binIndex + 1) * HISTOGRAM_BIN_PERCENT,
    attemptCount: 0,
  }));
  for (const { scoreHundredths, attemptCount } of selectScoreCounts(database, test.id)) {
    const percent = calculatePercent(scoreHundredths, test.totalMarksHundredths);
    bins.findLast((bin) => bin.minPercent <= percent).attemptCount += attemptCount;
  }
  return bins;
}

function sumField(rows, field) {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

/** The counts compare answers with the answer key, also for a question that is awarded to everyone. */
function getQuestionStatistics({ database }, { testId, attemptCount }, question) {
  const rows = selectSelectionCounts(database, testId, question.id);
  const rightRows = rows.filter((row) => isDeepStrictEqual(row.selected, question.correct));
  const countAttempts = (matchesSelection) =>
    sumField(
      rows.filter((row) => matchesSelection(row.selected)),
      "attemptCount",
    );
  const groupSize = calculateComparisonGroupSize(attemptCount);
  const strongRightCount = sumField(rightRows, "strongCount");
  const weakRightCount = sumField(rightRows, "weakCount");
  return {
    rightPercent: calculatePercent(sumField(rightRows, "attemptCount"), attemptCount),
    skippedCount: attemptCount - countAttempts((selection) => selection.length > 0),
    optionCounts: question.options.map((_option, index) => countAttempts((selection) => selection.includes(index))),
    averageTimeMs: attemptCount === 0 ? 0 : Math.round(sumField(rows, "timeSpentMs") / attemptCount),
    strongRightCount,
    weakRightCount,
    isFlagged: !question.isAwardedToAll && groupSize >= MIN_COMPARISON_GROUP_SIZE && strongRightCount < weakRightCount,
  };
}

export function getTestAnalysis(context, user, testId) {
  const { database } = context;
  const test = getRankedTest(context, user, testId);
  const summary = serializeTestSummary(findTestSummary(database, testId));
  const medianHundredths = findMedianScore(database, testId);
  return {
    ...summary,
    batchId: test.batchId,
    batchName: test.batchName,
    absentCount: countAbsentees(database, testId),
    medianScore: medianHundredths === null ? null : fromHundredths(Math.round(medianHundredths)),
    histogram: buildHistogram(context, test),
    comparisonGroupSize: calculateComparisonGroupSize(summary.attemptCount),
    questions: selectQuestions(database, testId).map((question, questionIndex) => ({
      ...serializeGradedQuestion(context, question, { questionIndex, testSubject: test.subject }),
      ...getQuestionStatistics(context, summary, question),
    })),
    regrades: selectRegrades(database, testId).map((regrade) => ({
      ...serializeRegrade(regrade),
      authorName: regrade.authorName,
      changedAttemptCount: regrade.changedAttemptCount,
    })),
  };
}
