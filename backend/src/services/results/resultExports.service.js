// Each workbook is built from the response that the screens show, so the two cannot disagree.
// An export resolves to {fileName, bytes}.

import { buildFileName } from "@frontbench/shared/fileNames.js";
import { getOptionLetter } from "@frontbench/shared/tests/tests.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { DateTime } from "luxon";
import { getBatchPerformance, mapRosterResults } from "./batchPerformance.service.js";
import { getPaperExam } from "./paperExams.service.js";
import { getTestAnalysis, listRankedStudents } from "./testAnalysis.service.js";
import { writeResultWorkbook } from "./resultWorkbooks.js";

/** `columns` maps each heading to a function that returns an item's cell. */
function buildSheet(name, items, columns) {
  const cellGetters = Object.values(columns);
  const rows = items.map((item) => cellGetters.map((getCell) => getCell(item) ?? null));
  return { name, header: Object.keys(columns), rows };
}

async function buildExport(nameParts, sheets) {
  return { fileName: buildFileName(nameParts, "xlsx"), bytes: await writeResultWorkbook(sheets) };
}

function toSeconds(durationMs) {
  return durationMs === null ? null : Math.floor(durationMs / SECOND_MS);
}

function formatTestDate({ config }, test) {
  return DateTime.fromISO(test.takenAt, { zone: config.schoolTimeZone }).toISODate();
}

function buildTestColumns(context) {
  return {
    Test: (test) => test.title,
    Subject: (test) => (test.isSubjectPart ? test.subject : test.subjects.join(", ")),
    Date: (test) => formatTestDate(context, test),
    "Total marks": (test) => test.totalMarks,
    Attempts: (test) => test.attemptCount,
    Average: (test) => test.batchAverage,
    "Average %": (test) => test.batchAveragePercent,
    "Top score": (test) => test.topScore,
  };
}

function formatAnswerKey({ isAwardedToAll, correct, correctRange }) {
  if (isAwardedToAll) {
    return "Awarded to all";
  }
  if (correctRange) {
    return correctRange.min === correctRange.max ? correctRange.min : `${correctRange.min} to ${correctRange.max}`;
  }
  return correct.map(getOptionLetter).join(", ");
}

function formatCommonNumbers({ kind, commonAnswers }) {
  const texts = commonAnswers.map(({ answer, attemptCount }) => `${answer[0]} (${attemptCount})`);
  return kind === "numeric" ? texts.join(", ") : null;
}

function buildQuestionSheet(questions) {
  const optionCount = Math.max(...questions.map((question) => question.options.length));
  const optionColumns = Array.from({ length: optionCount }, (_value, optionIndex) => [
    `Chose ${getOptionLetter(optionIndex)}`,
    (question) => question.optionCounts[optionIndex],
  ]);
  return buildSheet("Questions", questions, {
    Number: (question) => question.number,
    Question: (question) => question.text,
    Topic: (question) => question.topic,
    Answer: formatAnswerKey,
    "Correct %": (question) => question.rightPercent,
    ...Object.fromEntries(optionColumns),
    Skipped: (question) => question.skippedCount,
    "Average time (seconds)": (question) => toSeconds(question.averageTimeMs),
    "Check the answer key": (question) => (question.isFlagged ? "Yes" : null),
    ...(questions.some(({ kind }) => kind === "numeric") && { "Common answers (students)": formatCommonNumbers }),
  });
}

export function exportTestResults(context, user, testId, query) {
  const analysis = getTestAnalysis(context, user, testId, query);
  const batchColumns = { Batch: (student) => student.batchName, "Combined rank": (student) => student.combinedRank };
  const sheets = [
    buildSheet("Ranks", listRankedStudents(context, user, testId, query).items, {
      Rank: (student) => student.rank ?? "Absent",
      Student: (student) => student.studentName,
      Score: (student) => student.score,
      Percent: (student) => student.percent,
      ...(analysis.examMode === "online" && { "Time (seconds)": (student) => toSeconds(student.durationMs) }),
      ...(analysis.batches.length > 1 && batchColumns),
    }),
    buildSheet("Summary", [analysis], {
      ...buildTestColumns(context),
      Median: (test) => test.medianScore,
      Absent: (test) => test.absentCount,
    }),
    ...(analysis.examMode === "online" ? [buildQuestionSheet(analysis.questions)] : []),
  ];
  return buildExport([analysis.batchName, analysis.title], sheets);
}

/** One row for each student and one column for each test. A cell is empty when the student was not in the batch. */
async function buildStudentSheet(context, { batchId, tests }, subject) {
  const testHeadings = tests.map(
    (test) => `${test.title} (${formatTestDate(context, test)}, out of ${test.totalMarks})`,
  );
  const rows = await mapRosterResults(context, { batchId, tests, subject }, (student) => {
    const cellsByTestId = new Map(student.results.map(({ testId, score }) => [testId, score ?? "Absent"]));
    const testCells = tests.map((test) => cellsByTestId.get(test.testId) ?? null);
    return [student.studentName, student.admissionNumber, student.averagePercent, ...testCells];
  });
  return { name: "Students", header: ["Student", "Admission no.", "Average %", ...testHeadings], rows };
}

export async function exportBatchPerformance(context, user, batchId, query) {
  const performance = await getBatchPerformance(context, user, batchId, query);
  const findReason = (student, type) => student.reasons.find((reason) => reason.type === type);
  const sheets = [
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
    await buildStudentSheet(context, performance, query.subject),
  ];
  return buildExport([performance.batchName, query.subject ?? "", "performance"], sheets);
}

/** The sheet that a teacher fills in, and that readMarksSheet reads back. */
export function exportMarksSheet(context, user, examId) {
  const exam = getPaperExam(context, user, examId);
  const sheet = buildSheet("Marks", exam.students, {
    Student: (student) => student.name,
    [`Marks (out of ${exam.totalMarks}, or AB if absent)`]: (student) => student.marks,
    "Admission no.": (student) => student.admissionNumber,
    Parent: (student) => student.parentName,
    "Frontbench ID": (student) => student.id,
  });
  return buildExport([exam.batchName, exam.title, "marks"], [sheet]);
}
