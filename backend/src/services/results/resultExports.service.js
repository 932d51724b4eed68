// Each workbook is built from the response that the screens show, so the two cannot disagree.

import { getOptionLetter } from "@frontbench/shared/tests.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { DateTime } from "luxon";
import { writeWorkbook } from "../../importers/writeWorkbook.js";
import { getBatchPerformance } from "./performance.service.js";
import { getTestAnalysis, listAllRankedStudents } from "./testAnalysis.service.js";

/** `columns` maps each heading to a function that returns an item's cell. */
function buildSheet(name, items, columns) {
  const rows = items.map((item) => Object.values(columns).map((getCell) => getCell(item) ?? null));
  return { name, header: Object.keys(columns), rows };
}

function toSeconds(durationMs) {
  return durationMs === null ? null : Math.floor(durationMs / SECOND_MS);
}

function buildTestColumns({ config }) {
  return {
    Test: (test) => test.title,
    Subject: (test) => test.subject,
    Date: (test) => DateTime.fromISO(test.closesAt, { zone: config.schoolTimeZone }).toISODate(),
    "Total marks": (test) => test.totalMarks,
    Attempts: (test) => test.attemptCount,
    Average: (test) => test.batchAverage,
    "Average %": (test) => test.batchAveragePercent,
    "Top score": (test) => test.topScore,
  };
}

function buildOptionColumns(questions) {
  const optionCount = Math.max(...questions.map((question) => question.options.length));
  return Object.fromEntries(
    Array.from({ length: optionCount }, (_value, optionIndex) => [
      `Chose ${getOptionLetter(optionIndex)}`,
      (question) => question.optionCounts[optionIndex],
    ]),
  );
}

export function exportTestResults(context, user, testId) {
  const analysis = getTestAnalysis(context, user, testId);
  return writeWorkbook([
    buildSheet("Ranks", listAllRankedStudents(context, user, testId), {
      Rank: (student) => student.rank ?? "Absent",
      Student: (student) => student.studentName,
      Score: (student) => student.score,
      Percent: (student) => student.percent,
      "Time (seconds)": (student) => toSeconds(student.durationMs),
    }),
    buildSheet("Summary", [analysis], {
      ...buildTestColumns(context),
      Median: (test) => test.medianScore,
      Absent: (test) => test.absentCount,
    }),
    buildSheet("Questions", analysis.questions, {
      Number: (question) => question.number,
      Question: (question) => question.text,
      Topic: (question) => question.topic,
      Answer: (question) =>
        question.isAwardedToAll ? "Awarded to all" : question.correct.map(getOptionLetter).join(", "),
      "Correct %": (question) => question.rightPercent,
      ...buildOptionColumns(analysis.questions),
      Skipped: (question) => question.skippedCount,
      "Average time (seconds)": (question) => toSeconds(question.averageTimeMs),
      "Check the answer key": (question) => (question.isFlagged ? "Yes" : null),
    }),
  ]);
}

export function exportBatchPerformance(context, user, batchId, query) {
  const performance = getBatchPerformance(context, user, batchId, query);
  const findReason = (student, type) => student.reasons.find((reason) => reason.type === type);
  return writeWorkbook([
    buildSheet("Tests", performance.tests, buildTestColumns(context)),
    buildSheet("Weakest topics", performance.weakestTopics, {
      Topic: (topic) => topic.topic,
      Subject: (topic) => topic.subject,
      Questions: (topic) => topic.questionCount,
      "Correct %": (topic) => topic.percent,
    }),
    buildSheet("Need attention", performance.studentsNeedingAttention, {
      Student: (student) => student.studentName,
      "Falling scores (points)": (student) => findReason(student, "falling")?.change,
      "Missed tests": (student) => findReason(student, "missed")?.missedCount,
      "Low average %": (student) => findReason(student, "low")?.averagePercent,
    }),
  ]);
}
