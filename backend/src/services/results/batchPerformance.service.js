// One batch's results over time.

import {
  ATTENTION_TEST_COUNT,
  listAttentionReasons,
  rankTopics,
  summarizePercents,
} from "@frontbench/shared/performance.js";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import {
  selectBatchSubjectParts,
  selectBatchTopicTotals,
  selectRosterScores,
} from "../../db/queries/results/performance.queries.js";
import { selectBatchSummaries } from "../../db/queries/results/results.queries.js";
import { selectRosterStudents } from "../../db/queries/results/students.queries.js";
import { findBatch } from "../../db/queries/school/batches.queries.js";
import { assertCanManageBatch } from "../access.service.js";
import { buildFilter, filterBySubject, listSubjects } from "./performanceFilter.js";
import { calculateScorePercent, serializeStudent, serializeTestSummary } from "./resultSerializers.js";

/** Returns the batch's students, each with `results` in the serialized `tests`. The caller authorizes `batchId`. */
export function listRosterResults({ database }, batchId, tests, subject = null) {
  const testsById = new Map(tests.map((test) => [test.testId, test]));
  const students = selectRosterStudents(database, batchId).map((row) => ({ ...serializeStudent(row), results: [] }));
  const studentsById = new Map(students.map((student) => [student.studentId, student]));
  for (const row of selectRosterScores(database, { batchId, testIds: [...testsById.keys()], subject })) {
    const { testId, totalMarks, batchAveragePercent } = testsById.get(row.testId);
    const percent = calculateScorePercent(row.scoreHundredths, toHundredths(totalMarks));
    const score = fromHundredths(row.scoreHundredths);
    studentsById.get(row.studentId).results.push({ testId, score, percent, batchAveragePercent });
  }
  return students.map((student) => ({
    ...student,
    averagePercent: summarizePercents(student.results.map((result) => result.percent)).averagePercent,
  }));
}

/** The lowest average comes first. */
function listStudentsNeedingAttention(context, batchId, tests, subject) {
  const latestTests = tests.filter((test) => test.attemptCount > 0).slice(-ATTENTION_TEST_COUNT);
  return listRosterResults(context, batchId, latestTests, subject)
    .map(({ results, ...student }) => ({ ...student, reasons: listAttentionReasons(results) }))
    .filter(({ reasons }) => reasons.length > 0)
    .sort((first, second) => (first.averagePercent ?? 0) - (second.averagePercent ?? 0));
}

export function getBatchPerformance(context, user, batchId, query) {
  const { database } = context;
  assertCanManageBatch(context, user, batchId);
  const filter = buildFilter(context, query);
  const allRows = selectBatchSummaries(database, batchId);
  const tests = filterBySubject(
    allRows.filter((row) => row.takenAt >= filter.minTakenAt),
    selectBatchSubjectParts(database, batchId, filter.minTakenAt),
    filter.subject,
  ).map(serializeTestSummary);
  const { averagePercent, trend } = summarizePercents(tests.map((test) => test.batchAveragePercent));
  return {
    batchId,
    batchName: findBatch(database, batchId).name,
    subjects: listSubjects(allRows),
    averagePercent,
    trend,
    ...rankTopics(selectBatchTopicTotals(database, batchId, filter)),
    studentsNeedingAttention: listStudentsNeedingAttention(context, batchId, tests, filter.subject),
    tests,
  };
}
