import { ABSENT, isValidMarksEntry } from "@frontbench/shared/results/paperExams.js";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import { deleteScore, insertMarkCorrection, updatePaperExamRow } from "../../db/queries/results/paperExams.queries.js";
import { insertScore } from "../../db/queries/results/ranking.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { notifyStudents } from "../notifications.service.js";
import { getEditablePaperExam } from "./paperExamAccess.service.js";
import { completeExamChange, getExamDay, getPaperExam, listExamStudents } from "./paperExams.service.js";
import { serializeMarksEntry } from "./resultSerializers.js";

function notifyFamilies(context, exam, studentIds, type) {
  const parameters = { title: exam.title, examMode: "paper" };
  notifyStudents(context, studentIds, { type, entityId: exam.id, parameters });
}

function assertValidEntry(exam, student, entry, fieldPath) {
  const totalMarks = fromHundredths(exam.totalMarksHundredths);
  if (!student) {
    throw createFieldError(fieldPath, `expected the id of a student of paper exam ${exam.id}`);
  }
  if (!isValidMarksEntry(entry, totalMarks)) {
    throw createFieldError(fieldPath, `expected marks from 0 to ${totalMarks} with at most 2 decimals, got ${entry}`);
  }
  if (entry === null && student.hasEntry && exam.publishedAt !== null) {
    throw createFieldError(fieldPath, `expected marks or "${ABSENT}" in a published exam, got null`);
  }
}

/** Validates every entry, and returns those that differ from the stored ones. */
function listMarkChanges(context, exam, marksByStudentId) {
  const studentsById = new Map(listExamStudents(context, exam).map((student) => [student.id, student]));
  return Object.entries(marksByStudentId).flatMap(([studentId, entry]) => {
    const student = studentsById.get(studentId);
    assertValidEntry(exam, student, entry, `marksByStudentId.${studentId}`);
    if (entry === (student.hasEntry ? serializeMarksEntry(student.scoreHundredths) : null)) {
      return [];
    }
    const scoreHundredths = typeof entry === "number" ? toHundredths(entry) : null;
    return { studentId, isCleared: entry === null, previousScoreHundredths: student.scoreHundredths, scoreHundredths };
  });
}

/** A student whom `marksByStudentId` omits keeps the stored entry. After publication, each change is recorded. */
export function savePaperMarks(context, user, examId, { marksByStudentId, reason = null }) {
  const { database, clock } = context;
  const exam = getEditablePaperExam(context, user, examId);
  const changes = listMarkChanges(context, exam, marksByStudentId);
  const takenAt = getExamDay(context, exam).dayStartAt;
  database.runInTransaction(() => {
    for (const change of changes) {
      deleteScore(database, examId, change.studentId);
      if (!change.isCleared) {
        insertScore(database, examId, { ...change, batchId: exam.batchId, takenAt });
      }
    }
    if (exam.publishedAt !== null) {
      const correction = { examId, authorId: user.id, reason, createdAt: clock.getTime() };
      changes.forEach((change) => insertMarkCorrection(database, { ...correction, ...change }));
      const studentIds = changes.map(({ studentId }) => studentId);
      notifyFamilies(context, exam, studentIds, "test_regraded");
    }
    completeExamChange(context, exam);
  });
  return getPaperExam(context, user, examId);
}

/** A repeat returns the exam unchanged and notifies nobody. */
export function publishPaperExam(context, user, examId) {
  const { database, clock } = context;
  const exam = getEditablePaperExam(context, user, examId);
  if (exam.publishedAt === null) {
    const students = listExamStudents(context, exam);
    const missingCount = students.filter((student) => !student.hasEntry && !student.isOptional).length;
    if (missingCount > 0) {
      throw new ApiError(409, "MARKS_INCOMPLETE", `${missingCount} students have neither marks nor "${ABSENT}"`);
    }
    const publishedExam = { ...exam, publishedAt: clock.getTime() };
    const presentStudentIds = students.filter((student) => student.scoreHundredths !== null).map(({ id }) => id);
    database.runInTransaction(() => {
      updatePaperExamRow(database, publishedExam);
      completeExamChange(context, publishedExam);
      notifyFamilies(context, exam, presentStudentIds, "rank_available");
    });
  }
  return getPaperExam(context, user, examId);
}
