// The figures of the one-page report for a parent meeting. The phone lays them out.

import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import { findRemark, upsertRemark } from "../../db/queries/results/remarks.queries.js";
import { runInSteps } from "../../steps.js";
import { assertBatchIsCurrent, resolveStudentId } from "../access.service.js";
import { getStudentAssignmentFigures } from "../coursework/assignments.service.js";
import { assertExpectedVersion, recordEdit } from "../edits.service.js";
import { getStudentClassFigures } from "../sessions/classFigures.service.js";
import { getStudentPerformance, searchStudents } from "./performance.service.js";
import { buildFilter } from "./performanceFilter.js";

// What fits on one page.
const MAX_RESULT_COUNT = 10;
const RESERVED_PAPER_RESULT_COUNT = 6;

/** Returns the latest results, oldest first. Frequent online tests do not displace the paper exams. */
function selectReportedResults(results) {
  const filterByMode = (examMode) => results.filter((result) => result.examMode === examMode);
  const onlineResults = filterByMode("online");
  const paperCount = Math.max(RESERVED_PAPER_RESULT_COUNT, MAX_RESULT_COUNT - onlineResults.length);
  const paperResults = filterByMode("paper").slice(-paperCount);
  const reportedResults = new Set([...paperResults, ...onlineResults.slice(paperResults.length - MAX_RESULT_COUNT)]);
  return results.filter((result) => reportedResults.has(result));
}

/** A remark from before the student's current batches, such as last year's, is no longer shown. */
function getRemark({ database }, studentId) {
  const remark = findRemark(database, studentId);
  if (!remark?.text || remark.isOutdated) {
    return { text: "", authorName: null, updatedAt: null, version: remark?.version ?? 0 };
  }
  const { text, authorName, updatedAt, version } = remark;
  return { text, authorName, updatedAt: toTimestamp(updatedAt), version };
}

export function updateRemark(context, user, studentId, { text, expectedVersion }) {
  const { database, clock } = context;
  resolveStudentId(context, user, studentId);
  const remark = findRemark(database, studentId) ?? { id: randomUUID(), version: 0 };
  assertExpectedVersion(context, remark, expectedVersion);
  database.runInTransaction(() => {
    upsertRemark(database, { id: remark.id, studentId, authorId: user.id, text, updatedAt: clock.getTime() });
    recordEdit(context, user, { tableName: "report_remarks", entityId: remark.id, fieldNames: ["text"] });
  });
  // A deletion finds the stored response by `studentId`.
  return { studentId, ...getRemark(context, studentId) };
}

function getReportedPerformance(context, user, studentId, period) {
  const performance = getStudentPerformance(context, user, studentId, { period });
  return { ...performance, results: selectReportedResults(performance.results) };
}

/** Serves other requests between the parts, because each reads years of history. */
export async function getStudentReport(context, user, studentId, { period }) {
  resolveStudentId(context, user, studentId);
  const { minTakenAt } = buildFilter(context, { period });
  const report = { schoolName: context.config.schoolName, generatedAt: toTimestamp(context.clock.getTime()), period };
  const partReaders = [
    () => getReportedPerformance(context, user, studentId, period),
    () => ({ classes: getStudentClassFigures(context, studentId, { minStartAt: minTakenAt }) }),
    () => ({ assignments: getStudentAssignmentFigures(context, studentId, { minDueAt: minTakenAt }) }),
  ];
  await runInSteps(() => {
    const readPart = partReaders.shift();
    Object.assign(report, readPart());
    return partReaders.length === 0;
  });
  return { ...report, remark: getRemark(context, studentId) };
}

export async function listBatchReports(context, user, batchId, { period, cursor, limit }) {
  const page = searchStudents(context, user, { search: "", batchId, cursor, limit });
  // A report has today's figures, which the teachers of an archived batch may not read.
  assertBatchIsCurrent(context, batchId);
  const items = [];
  for (const { studentId } of page.items) {
    items.push(await getStudentReport(context, user, studentId, { period }));
  }
  return { ...page, items };
}
