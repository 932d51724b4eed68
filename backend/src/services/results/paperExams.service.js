// An exam that was written on paper. It has no questions or attempts: its marks are rows of `scores`.

import { randomUUID } from "node:crypto";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { DateTime } from "luxon";
import { selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import {
  deletePaperExamRow,
  findTopScore,
  insertPaperExam,
  selectExamStudents,
  selectPaperExamPage,
  updatePaperExamRow,
  updateScoreDates,
} from "../../db/queries/results/paperExams.queries.js";
import { replaceTestSummaries, updateRanks } from "../../db/queries/results/ranking.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { assertCanEditSubject, listVisibleBatchIds } from "../access.service.js";
import { publishBatchChange, publishChange } from "../changes.service.js";
import { assertExpectedVersion, listChangedFields, recordEdit } from "../edits.service.js";
import { resolveSubjectName } from "../school/subjects.service.js";
import { canEditPaperExam, getEditablePaperExam, getVisiblePaperExam } from "./paperExamAccess.service.js";
import { serializeMarksEntry } from "./resultSerializers.js";

export function getExamDay({ config }, { examDate }) {
  const day = DateTime.fromISO(examDate, { zone: config.schoolTimeZone });
  return { dayStartAt: day.toMillis(), dayEndAt: day.endOf("day").toMillis() };
}

/**
 * Returns the exam's class list. A student who left on the exam's day, or joined after it, `isOptional`,
 * unless everyone joined after it, as when a school enters an exam from before it had the app.
 */
export function listExamStudents(context, exam) {
  const day = getExamDay(context, exam);
  const endAt = Math.max(day.dayStartAt, exam.publishedAt ?? context.clock.getTime());
  const students = selectExamStudents(context.database, { examId: exam.id, batchId: exam.batchId, ...day, endAt });
  const wasAnyoneEnrolled = students.some((student) => student.wasEnrolledAtDayEnd);
  return students.map((student) => ({
    ...student,
    isOptional: wasAnyoneEnrolled ? !student.wasEnrolledAtDayEnd : !student.isEnrolled,
  }));
}

/** Call it in the transaction of each change to `exam` or its marks. A published exam is ranked again. */
export function completeExamChange(context, exam) {
  const { database } = context;
  if (exam.publishedAt === null) {
    publishChange(context, selectBatchTeacherIds(database, exam.batchId), ["results"]);
    return;
  }
  const { dayStartAt } = getExamDay(context, exam);
  updateScoreDates(database, exam.id, dayStartAt);
  updateRanks(database, exam.id);
  replaceTestSummaries(database, { id: exam.id, batchIds: [exam.batchId], closesAt: dayStartAt });
  publishBatchChange(context, [exam.batchId], ["results"]);
}

function serializePaperExam(context, user, exam) {
  return {
    id: exam.id,
    batchId: exam.batchId,
    batchName: exam.batchName,
    title: exam.title,
    subject: exam.subject,
    examDate: exam.examDate,
    totalMarks: fromHundredths(exam.totalMarksHundredths),
    publishedAt: toTimestamp(exam.publishedAt),
    entryCount: exam.entryCount,
    version: exam.version,
    canEdit: canEditPaperExam(context, user, exam),
  };
}

function serializeExamStudent({ id, name, admissionNumber, parentName, isOptional, hasEntry, scoreHundredths }) {
  const marks = hasEntry ? serializeMarksEntry(scoreHundredths) : null;
  return { id, name, admissionNumber, parentName, isOptional, marks };
}

export function getPaperExam(context, user, examId) {
  const exam = getVisiblePaperExam(context, user, examId);
  const students = listExamStudents(context, exam).map(serializeExamStudent);
  return { ...serializePaperExam(context, user, exam), students };
}

export function listPaperExams(context, user, { batchId, cursor, limit }) {
  const batchIds = listVisibleBatchIds(context, user, { batchId });
  const rows = selectPaperExamPage(context.database, { batchIds, teacherId: user.id, cursor, limit });
  return buildPage(rows, { limit, sortField: "examDate" }, (exam) => serializePaperExam(context, user, exam));
}

export function createPaperExam(context, user, { totalMarks, ...fields }) {
  const { database, clock } = context;
  assertCanEditSubject(context, user, fields.batchId, fields.subject);
  return database.runInTransaction(() => {
    const exam = {
      ...fields,
      id: randomUUID(),
      subject: resolveSubjectName(context, fields.batchId, fields.subject),
      totalMarksHundredths: toHundredths(totalMarks),
      createdAt: clock.getTime(),
      publishedAt: null,
    };
    insertPaperExam(database, exam);
    completeExamChange(context, exam);
    return getPaperExam(context, user, exam.id);
  });
}

function assertTotalCoversMarks({ database }, examId, totalMarks) {
  const topScore = fromHundredths(findTopScore(database, examId));
  if (totalMarks < topScore) {
    const message = `must be at least the highest entered marks (${topScore}), got ${totalMarks}`;
    throw createFieldError("totalMarks", message, { status: 409, code: "TOTAL_BELOW_MARKS" });
  }
}

export function updatePaperExam(context, user, examId, { expectedVersion, ...changes }) {
  const exam = getEditablePaperExam(context, user, examId);
  assertExpectedVersion(context, exam, expectedVersion);
  const storedFields = serializePaperExam(context, user, exam);
  const { title, subject, examDate, totalMarks } = { ...storedFields, ...changes };
  assertCanEditSubject(context, user, exam.batchId, subject);
  assertTotalCoversMarks(context, examId, totalMarks);
  context.database.runInTransaction(() => {
    const updatedExam = {
      ...exam,
      title,
      subject: resolveSubjectName(context, exam.batchId, subject),
      examDate,
      totalMarksHundredths: toHundredths(totalMarks),
    };
    updatePaperExamRow(context.database, updatedExam);
    const fieldNames = listChangedFields(storedFields, changes);
    recordEdit(context, user, { tableName: "paper_exams", entityId: examId, fieldNames });
    completeExamChange(context, updatedExam);
  });
  return getPaperExam(context, user, examId);
}

export function deletePaperExam(context, user, examId) {
  const exam = getEditablePaperExam(context, user, examId);
  if (exam.publishedAt !== null) {
    throw new ApiError(409, "PAPER_EXAM_PUBLISHED", `paper exam ${examId} is published and cannot be deleted`);
  }
  context.database.runInTransaction(() => {
    deletePaperExamRow(context.database, examId);
    completeExamChange(context, exam);
  });
}
