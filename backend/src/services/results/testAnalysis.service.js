// A closed test or a published paper exam as its teacher sees it. Without a `batchId`, the figures cover all of its
// batches; names come only from the teacher's own.

import { calculatePercent, fromHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { findPaperExam, selectMarkCorrections } from "../../db/queries/results/paperExams.queries.js";
import { selectRegrades } from "../../db/queries/results/regrades.queries.js";
import {
  selectRankedStudents,
  selectScoreCounts,
  selectScoreStatistics,
} from "../../db/queries/results/testAnalysis.queries.js";
import { createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { canManageBatch } from "../access.service.js";
import { getFormulas } from "../tests/formulas.service.js";
import { canEditPaperExam } from "./paperExamAccess.service.js";
import { analyzeQuestions } from "./questionAnalysis.js";
import { getRankedTest } from "./rankedTests.service.js";
import { canRegradeTest } from "./regrades.service.js";
import {
  calculateBatchAveragePercent,
  calculateScorePercent,
  serializeMarkCorrection,
  serializeRegrade,
  serializeTestSummary,
} from "./resultSerializers.js";

const HISTOGRAM_BIN_COUNT = 5;
const HISTOGRAM_BIN_PERCENT = 100 / HISTOGRAM_BIN_COUNT;

function filterSummaries(summaries, batchId) {
  const selectedSummaries = summaries.filter((summary) => batchId === undefined || summary.batchId === batchId);
  if (selectedSummaries.length === 0) {
    throw createNotFoundError("batch", batchId);
  }
  return selectedSummaries;
}

function serializeRankedStudent(summary, row) {
  return {
    studentId: row.id,
    studentName: row.name,
    admissionNumber: row.admissionNumber,
    batchName: row.batchName,
    attemptId: row.attemptId,
    rank: row.rank,
    combinedRank: summary.combinedRankCount === null ? null : row.combinedRank,
    score: fromHundredths(row.scoreHundredths),
    percent: calculateScorePercent(row.scoreHundredths, summary.totalMarksHundredths),
    submittedAt: toTimestamp(row.submittedAt),
    durationMs: row.durationMs,
  };
}

/** Without a `limit`, one page holds every student. */
export function listRankedStudents(context, user, testId, { batchId, status, cursor, limit }) {
  const summaries = filterSummaries(getRankedTest(context, user, testId).summaries, batchId);
  const batchIds = summaries.map((summary) => summary.batchId).filter((id) => canManageBatch(context, user, id));
  const options = { isAbsentOnly: status === "absent", cursor, limit };
  const rows = selectRankedStudents(context.database, { testId, batchIds }, options);
  const serializeRow = (row) => serializeRankedStudent(summaries[0], row);
  return buildPage(rows, { limit: limit ?? rows.length, sortField: "sortKey" }, serializeRow);
}

/** A bin includes its minPercent and excludes its maxPercent, except that the last one includes 100. */
function buildHistogram({ database }, scope, { totalMarksHundredths }) {
  const bins = Array.from({ length: HISTOGRAM_BIN_COUNT }, (_value, binIndex) => ({
    minPercent: binIndex * HISTOGRAM_BIN_PERCENT,
    maxPercent: (binIndex + 1) * HISTOGRAM_BIN_PERCENT,
    attemptCount: 0,
  }));
  for (const { scoreHundredths, attemptCount } of selectScoreCounts(database, scope)) {
    const percent = calculatePercent(scoreHundredths, totalMarksHundredths);
    bins.findLast((bin) => bin.minPercent <= percent).attemptCount += attemptCount;
  }
  return bins;
}

function listChanges({ database }, testId) {
  return {
    regrades: selectRegrades(database, testId).map((regrade) => ({
      ...serializeRegrade(regrade),
      authorName: regrade.authorName,
      changedAttemptCount: regrade.changedAttemptCount,
    })),
    corrections: selectMarkCorrections(database, testId).map((correction) => ({
      ...serializeMarkCorrection(correction),
      studentName: correction.studentName,
    })),
  };
}

export function getTestAnalysis(context, user, testId, { batchId } = {}) {
  const { database } = context;
  const { summaries, test } = getRankedTest(context, user, testId);
  const selectedSummaries = filterSummaries(summaries, batchId);
  const summary = selectedSummaries.find((row) => row.batchId === test?.batchId) ?? selectedSummaries[0];
  const scope = { testId, batchIds: selectedSummaries.map((row) => row.batchId) };
  const { absentCount, medianHundredths, ...totals } = selectScoreStatistics(database, scope);
  const { questions, comparisonGroupSize } = analyzeQuestions(context, test, summaries, selectedSummaries);
  return {
    ...serializeTestSummary({ ...summary, ...totals }),
    batchId: summary.batchId,
    batchName: selectedSummaries.map((row) => row.batchName).join(", "),
    batches: summaries.map((row) => ({
      id: row.batchId,
      name: row.batchName,
      isOwn: canManageBatch(context, user, row.batchId),
      attemptCount: row.attemptCount,
      averagePercent: calculateBatchAveragePercent(row),
    })),
    canEdit: test
      ? canRegradeTest(context, user, test)
      : canEditPaperExam(context, user, findPaperExam(database, testId)),
    absentCount,
    medianScore: medianHundredths === null ? null : fromHundredths(Math.round(medianHundredths)),
    histogram: buildHistogram(context, scope, summary),
    comparisonGroupSize,
    questions,
    formulas: getFormulas(context, questions),
    ...listChanges(context, testId),
  };
}
