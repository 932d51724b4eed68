// Results over time, for one student and for one batch.

import {
  ATTENTION_TEST_COUNT,
  DAY_COUNTS_BY_PERIOD,
  listAttentionReasons,
  rankTopics,
  summarizePercents,
} from "@frontbench/shared/performance.js";
import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import {
  selectBatchStudentScores,
  selectBatchTestSummaries,
  selectBatchTopicTotals,
  selectMissedQuestionPage,
  selectStudentResults,
  selectStudentTopicTotals,
} from "../../db/queries/results/performance.queries.js";
import { findUser } from "../../db/queries/accounts/users.queries.js";
import { buildPage } from "../../pagination.js";
import { assertCanManageBatch, resolveStudentId } from "../access.service.js";
import { rankClosedTests } from "./ranking.service.js";
import { listResultBatchIds } from "./results.service.js";
import {
  calculateScorePercent,
  serializeAnswer,
  serializeGradedQuestion,
  serializeResult,
  serializeTestSummary,
} from "./resultSerializers.js";

function buildFilter({ clock }, { subject = null, period }) {
  const dayCount = DAY_COUNTS_BY_PERIOD[period];
  return { subject, minClosesAt: dayCount ? clock.getTime() - dayCount * DAY_MS : 0 };
}

/** Throws 404 unless `user` may view the student. */
function buildStudentFilter(context, user, studentId, query) {
  return {
    ...buildFilter(context, query),
    studentId: resolveStudentId(context, user, studentId),
    batchIds: listResultBatchIds(context, user),
  };
}

function filterTests(rows, { subject, minClosesAt }) {
  return rows.filter((row) => row.closesAt >= minClosesAt && (subject === null || row.subject === subject));
}

function listSubjects(rows) {
  return [...new Set(rows.map((row) => row.subject))].sort();
}

export function getStudentPerformance(context, user, studentId, query) {
  const { database } = context;
  const filter = buildStudentFilter(context, user, studentId, query);
  rankClosedTests(context);
  const rows = selectStudentResults(database, filter);
  const results = filterTests(rows, filter).map(serializeResult);
  const ranks = results.map((result) => result.rank).filter((rank) => rank !== null);
  return {
    studentId,
    studentName: findUser(database, studentId).name,
    subjects: listSubjects(rows),
    ...summarizePercents(results.map((result) => result.percent)),
    bestRank: ranks.length > 0 ? Math.min(...ranks) : null,
    ...rankTopics(selectStudentTopicTotals(database, filter)),
    results,
  };
}

function serializeMissedQuestion(context, { questionIndex, testSubject, testTitle, closesAt, ...question }) {
  return {
    ...serializeGradedQuestion(context, question, { questionIndex, testSubject }),
    ...serializeAnswer(question, question.selected, question.timeSpentMs),
    testTitle,
    closesAt: toTimestamp(closesAt),
  };
}

export function listMissedQuestions(context, user, studentId, query) {
  const filter = buildStudentFilter(context, user, studentId, query);
  rankClosedTests(context);
  const rows = selectMissedQuestionPage(context.database, filter, query);
  return buildPage(rows, { limit: query.limit, sortField: "closesAt" }, (row) => serializeMissedQuestion(context, row));
}

/** Judges each current student on the last tests of `tests`. The lowest average comes first. */
function listStudentsNeedingAttention({ database }, batchId, tests) {
  const testIds = tests.slice(-ATTENTION_TEST_COUNT).map((test) => test.testId);
  const studentsById = new Map();
  for (const { studentId, studentName, ...row } of selectBatchStudentScores(database, batchId, testIds)) {
    const student = studentsById.get(studentId) ?? { studentId, studentName, percents: [] };
    student.percents.push(calculateScorePercent(row.scoreHundredths, row.totalMarksHundredths));
    studentsById.set(studentId, student);
  }
  return [...studentsById.values()]
    .map(({ studentId, studentName, percents }) => ({
      studentId,
      studentName,
      averagePercent: summarizePercents(percents).averagePercent,
      reasons: listAttentionReasons(percents),
    }))
    .filter(({ reasons }) => reasons.length > 0)
    .sort((first, second) => (first.averagePercent ?? 0) - (second.averagePercent ?? 0));
}

export function getBatchPerformance(context, user, batchId, query) {
  const { database } = context;
  assertCanManageBatch(context, user, batchId);
  rankClosedTests(context);
  const filter = { ...buildFilter(context, query), batchId };
  const rows = selectBatchTestSummaries(database, batchId);
  const tests = filterTests(rows, filter).map(serializeTestSummary);
  const { averagePercent, trend } = summarizePercents(tests.map((test) => test.batchAveragePercent));
  return {
    batchId,
    subjects: listSubjects(rows),
    averagePercent,
    trend,
    ...rankTopics(selectBatchTopicTotals(database, filter)),
    studentsNeedingAttention: listStudentsNeedingAttention(context, batchId, tests),
    tests,
  };
}
