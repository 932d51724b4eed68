// One batch's results over time.

import {
  ATTENTION_TEST_COUNT,
  listAttentionReasons,
  rankTopics,
  summarizePercents,
} from "@frontbench/shared/results/performance.js";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import {
  selectBatchSubjectParts,
  selectBatchTopicTotals,
  selectRosterScores,
} from "../../db/queries/results/performance.queries.js";
import { selectBatchSummaries } from "../../db/queries/results/results.queries.js";
import { selectRosterStudents } from "../../db/queries/results/students.queries.js";
import { findBatch } from "../../db/queries/school/batches.queries.js";
import { runInSteps } from "../../steps.js";
import { assertCanManageBatch } from "../access.service.js";
import { buildFilter, filterBySubject, listSubjects } from "./performanceFilter.js";
import { calculateScorePercent, serializeStudent, serializeTestSummary } from "./resultSerializers.js";

const SCORES_PER_STEP = 3000;

function listStudentResults({ database }, studentRows, { batchId, tests, subject = null }) {
  const testsById = new Map(tests.map((test) => [test.testId, test]));
  const resultsByStudentId = new Map(studentRows.map(({ id }) => [id, []]));
  const ids = { studentIds: [...resultsByStudentId.keys()], testIds: [...testsById.keys()] };
  for (const row of selectRosterScores(database, { batchId, subject, ...ids })) {
    const { testId, totalMarks, batchAveragePercent } = testsById.get(row.testId);
    const percent = calculateScorePercent(row.scoreHundredths, toHundredths(totalMarks));
    const score = fromHundredths(row.scoreHundredths);
    resultsByStudentId.get(row.studentId).push({ testId, score, percent, batchAveragePercent });
  }
  return studentRows.map((row) => {
    const results = resultsByStudentId.get(row.id);
    const { averagePercent } = summarizePercents(results.map((result) => result.percent));
    return { ...serializeStudent(row), averagePercent, results };
  });
}

/**
 * Resolves with `mapStudent(student)` for each of the batch's students, who has `results` in the serialized
 * `scope.tests`. It serves other requests between steps. The caller authorizes `scope.batchId`.
 */
export async function mapRosterResults(context, scope, mapStudent) {
  const remainingRows = selectRosterStudents(context.database, scope.batchId);
  const studentsPerStep = Math.ceil(SCORES_PER_STEP / Math.max(1, scope.tests.length));
  const values = [];
  await runInSteps(() => {
    values.push(...listStudentResults(context, remainingRows.splice(0, studentsPerStep), scope).map(mapStudent));
    return remainingRows.length === 0;
  });
  return values;
}

/** The lowest average comes first. */
async function listStudentsNeedingAttention(context, batchId, tests, subject) {
  const latestTests = tests.filter((test) => test.attemptCount > 0).slice(-ATTENTION_TEST_COUNT);
  const addReasons = ({ results, ...student }) => ({ ...student, reasons: listAttentionReasons(results) });
  const students = await mapRosterResults(context, { batchId, tests: latestTests, subject }, addReasons);
  return students
    .filter(({ reasons }) => reasons.length > 0)
    .sort((first, second) => (first.averagePercent ?? 0) - (second.averagePercent ?? 0));
}

export async function getBatchPerformance(context, user, batchId, query) {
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
    studentsNeedingAttention: await listStudentsNeedingAttention(context, batchId, tests, filter.subject),
    tests,
  };
}
