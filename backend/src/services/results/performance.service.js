// One student's results over time.

import { calculateAveragePercent, rankTopics, summarizePercents } from "@frontbench/shared/results/performance.js";
import { selectStudentSubjectParts, selectStudentTopicTotals } from "../../db/queries/results/performance.queries.js";
import { selectStudentResults } from "../../db/queries/results/results.queries.js";
import { findStudent, selectStudentPage } from "../../db/queries/results/students.queries.js";
import { buildPage } from "../../pagination.js";
import { listVisibleBatchIds, resolveStudentId } from "../access.service.js";
import { buildFilter, filterBySubject, listSubjects } from "./performanceFilter.js";
import { summarizePractice } from "./practice.service.js";
import {
  calculateBatchAveragePercent,
  calculateScorePercent,
  serializeResult,
  serializeStudent,
} from "./resultSerializers.js";

/** The batch's average covers only the tests that the student took. */
function summarizeSubject(subject, rows) {
  const percents = rows.map((row) => calculateScorePercent(row.scoreHundredths, row.totalMarksHundredths));
  const { averagePercent, takenCount, missedCount } = summarizePercents(percents);
  const batchPercents = rows.filter((row) => row.rank !== null).map(calculateBatchAveragePercent);
  const batchAveragePercent = calculateAveragePercent(batchPercents);
  return { subject, averagePercent, batchAveragePercent, takenCount, missedCount };
}

function summarizeTopics(context, studentId, filter) {
  const topicTotals = selectStudentTopicTotals(context.database, studentId, filter);
  const { practice, getTopicPractice } = summarizePractice(context, studentId, filter, topicTotals);
  const { strongestTopics, weakestTopics } = rankTopics(
    topicTotals.map((totals) => ({ ...totals, answerCount: totals.questionCount })),
  );
  return {
    strongestTopics,
    weakestTopics: weakestTopics.map((topic) => ({ ...topic, ...getTopicPractice(topic) })),
    practice: { mistakeCount: practice.mistakeCount, correctedCount: practice.correctedCount },
    duePracticeCount: practice.dueCount,
  };
}

export function getStudentPerformance(context, user, studentId, query) {
  const { database } = context;
  resolveStudentId(context, user, studentId);
  const filter = buildFilter(context, query);
  const allRows = selectStudentResults(database, studentId);
  const periodRows = allRows.filter((row) => row.takenAt >= filter.minTakenAt);
  const subjectParts = selectStudentSubjectParts(database, studentId);
  const results = filterBySubject(periodRows, subjectParts, filter.subject).map(serializeResult);
  const ranks = results.map((result) => result.rank).filter((rank) => rank !== null);
  const subjectSummaries = (filter.subject === null ? listSubjects(periodRows) : [filter.subject])
    .map((subject) => summarizeSubject(subject, filterBySubject(periodRows, subjectParts, subject)))
    .filter(({ takenCount, missedCount }) => takenCount + missedCount > 0);
  return {
    ...serializeStudent(findStudent(database, studentId)),
    subjects: listSubjects(allRows),
    ...summarizePercents(results.map((result) => result.percent)),
    bestRank: ranks.length > 0 ? Math.min(...ranks) : null,
    subjectSummaries,
    ...summarizeTopics(context, studentId, filter),
    results,
  };
}

export function searchStudents(context, user, { search, batchId, cursor, limit }) {
  const batchIds = listVisibleBatchIds(context, user, { batchId });
  const words = search.split(/\s+/).filter(Boolean);
  const rows = selectStudentPage(context.database, { batchIds, words, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, serializeStudent);
}
