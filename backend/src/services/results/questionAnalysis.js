// How students answered each question of a closed test, and whether its key looks wrong.

import { calculatePercent, classifyAnswer } from "@frontbench/shared/scoring.js";
import { selectSelectionCounts } from "../../db/queries/results/testAnalysis.queries.js";
import { selectQuestions } from "../../db/queries/tests/questions.queries.js";
import { calculateComparisonGroupSize } from "./rankingSteps.js";
import { serializeGradedQuestion } from "./resultSerializers.js";

// One student against one other is no evidence about an answer key.
const MIN_COMPARISON_GROUP_SIZE = 2;
const SUSPECT_WRONG_ANSWER_FRACTION = 0.5;
const SUSPECT_KEY_FRACTION = 0.2;
const MAX_COMMON_ANSWER_COUNT = 5;

function sumField(rows, field) {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

/** Returns the counts of the batches of `summaries`. `isRight` follows the key, also for a question awarded to all. */
function getSelections({ database }, question, summaries) {
  const scope = { testId: summaries[0].testId, batchIds: summaries.map((summary) => summary.batchId) };
  const keyedQuestion = { ...question, isAwardedToAll: false };
  const rows = selectSelectionCounts(database, scope, question.id);
  const answerRows = rows
    .filter((row) => row.selected.length > 0)
    .map((row) => ({ ...row, isRight: classifyAnswer(keyedQuestion, row.selected) === "right" }));
  return { answerRows, rightRows: answerRows.filter((row) => row.isRight), timeSpentMs: sumField(rows, "timeSpentMs") };
}

function calculateStatistics(question, { answerRows, rightRows, timeSpentMs }, attemptCount) {
  const filterByOption = (optionIndex) => answerRows.filter((row) => row.selected.includes(optionIndex));
  return {
    rightPercent: calculatePercent(sumField(rightRows, "attemptCount"), attemptCount),
    skippedCount: attemptCount - sumField(answerRows, "attemptCount"),
    optionCounts: question.options.map((_option, optionIndex) => sumField(filterByOption(optionIndex), "attemptCount")),
    commonAnswers: answerRows
      .slice(0, MAX_COMMON_ANSWER_COUNT)
      .map((row) => ({ answer: row.selected, attemptCount: row.attemptCount, isRight: row.isRight })),
    averageTimeMs: attemptCount === 0 ? 0 : Math.round(timeSpentMs / attemptCount),
  };
}

function checkAnswerKey(question, { answerRows, rightRows }, comparisonGroupSize) {
  const answerCount = sumField(answerRows, "attemptCount");
  const commonWrongRow = answerRows.find((row) => !row.isRight);
  const hasSuspectAnswer =
    commonWrongRow?.attemptCount / answerCount > SUSPECT_WRONG_ANSWER_FRACTION &&
    sumField(rightRows, "attemptCount") / answerCount < SUSPECT_KEY_FRACTION;
  const strongRightCount = sumField(rightRows, "strongCount");
  const weakRightCount = sumField(rightRows, "weakCount");
  const favorsWeakStudents = comparisonGroupSize >= MIN_COMPARISON_GROUP_SIZE && strongRightCount < weakRightCount;
  return {
    strongRightCount,
    weakRightCount,
    dominantWrongAnswer: hasSuspectAnswer
      ? { answer: commonWrongRow.selected, attemptCount: commonWrongRow.attemptCount, answerCount }
      : null,
    isFlagged: !question.isAwardedToAll && (hasSuspectAnswer || favorsWeakStudents),
  };
}

/** The counts cover `selectedSummaries`. The key is always judged on all of `summaries`. A null `test` has no questions. */
export function analyzeQuestions(context, test, summaries, selectedSummaries) {
  const comparisonGroupSize = calculateComparisonGroupSize(sumField(summaries, "attemptCount"));
  const questions = (test ? selectQuestions(context.database, test.id) : []).map((question) => {
    const allSelections = getSelections(context, question, summaries);
    const isNarrowed = selectedSummaries.length < summaries.length;
    const selections = isNarrowed ? getSelections(context, question, selectedSummaries) : allSelections;
    return {
      ...serializeGradedQuestion(context, question, test.subject),
      ...calculateStatistics(question, selections, sumField(selectedSummaries, "attemptCount")),
      ...checkAnswerKey(question, allSelections, comparisonGroupSize),
    };
  });
  return { questions, comparisonGroupSize };
}
