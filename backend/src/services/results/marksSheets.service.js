// Matches the rows of an uploaded sheet to a paper exam's students. A row that is in any doubt is reported, not guessed.

import { isValidMarksEntry, parseMarksEntry } from "@frontbench/shared/results/paperExams.js";
import { fromHundredths } from "@frontbench/shared/scoring.js";
import { parseImportFile } from "../../importers/importProcess.js";
import { createNameKey } from "../../importers/roster/rosterStudents.js";
import { getEditablePaperExam } from "./paperExamAccess.service.js";
import { listExamStudents } from "./paperExams.service.js";

const MAX_LISTED_PROBLEM_COUNT = 50;

// A spreadsheet drops the leading zeros of a number.
const normalizeAdmissionNumber = (text) => text.toLowerCase().replace(/^0+(?=.)/, "");

function indexStudents(students) {
  const studentsByKey = new Map();
  for (const student of students) {
    const { id, name, admissionNumber } = student;
    const keys = [
      `id ${id}`,
      `name ${createNameKey(name)}`,
      `number ${normalizeAdmissionNumber(admissionNumber ?? "")}`,
    ];
    keys.forEach((key) => studentsByKey.set(key, studentsByKey.has(key) ? null : student));
  }
  return studentsByKey;
}

/** Returns the row's most specific key of indexStudents, in which a key that several students share maps to null. */
function getRowKey({ studentId, admissionNumber, studentName }) {
  if (studentId !== "") {
    return `id ${studentId.toLowerCase()}`;
  }
  return admissionNumber === ""
    ? `name ${createNameKey(studentName)}`
    : `number ${normalizeAdmissionNumber(admissionNumber)}`;
}

function findProblemReason(row, student, entry, totalMarks) {
  if (row.hasExtraCells) {
    return "extraCells";
  }
  if (!student) {
    return student === null ? "ambiguousStudent" : "unknownStudent";
  }
  // As after only some of the columns were sorted.
  if (row.studentName !== "" && createNameKey(row.studentName) !== createNameKey(student.name)) {
    return "nameMismatch";
  }
  return isValidMarksEntry(entry, totalMarks) ? null : "invalidMarks";
}

function matchRows(rows, students, totalMarks) {
  const studentsByKey = indexStudents(students);
  // A student who is listed with two different entries maps to null.
  const entriesByStudentId = new Map();
  const problems = [];
  for (const row of rows) {
    const student = studentsByKey.get(getRowKey(row));
    const entry = parseMarksEntry(row.marksText);
    const { rowNumber, marksText } = row;
    const problem = { rowNumber, studentName: row.studentName || row.admissionNumber, marksText };
    const reason = findProblemReason(row, student, entry, totalMarks);
    if (reason) {
      problems.push({ ...problem, reason });
    } else if (entriesByStudentId.has(student.id) && entriesByStudentId.get(student.id) !== entry) {
      problems.push({ ...problem, reason: "repeatedStudent" });
      entriesByStudentId.set(student.id, null);
    } else {
      entriesByStudentId.set(student.id, entry);
    }
  }
  return {
    marksByStudentId: Object.fromEntries([...entriesByStudentId].filter(([, entry]) => entry !== null)),
    problems: problems.slice(0, MAX_LISTED_PROBLEM_COUNT),
    problemCount: problems.length,
  };
}

/** Stores nothing: the teacher checks the marks on the phone, and saves them like typed ones. */
export async function previewMarksSheet(context, user, examId, buffer) {
  const exam = getEditablePaperExam(context, user, examId);
  const rows = await parseImportFile("readMarksSheet", buffer, {});
  return matchRows(rows, listExamStudents(context, exam), fromHundredths(exam.totalMarksHundredths));
}
