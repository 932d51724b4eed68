import { findPaperExam } from "../../db/queries/results/paperExams.queries.js";
import { createNotFoundError } from "../../errors.js";
import { assertCanEditSubject, canManageBatch, canManageSubject } from "../access.service.js";

/** Every teacher of the batch reads a published exam, and only the subject's teachers read a draft. */
function canViewPaperExam(context, user, { batchId, subject, publishedAt }) {
  return publishedAt === null
    ? canManageSubject(context, user, batchId, subject)
    : canManageBatch(context, user, batchId);
}

export function getVisiblePaperExam(context, user, examId) {
  const exam = findPaperExam(context.database, examId);
  if (!exam || !canViewPaperExam(context, user, exam)) {
    throw createNotFoundError("paper exam", examId);
  }
  return exam;
}

export function getEditablePaperExam(context, user, examId) {
  const exam = getVisiblePaperExam(context, user, examId);
  assertCanEditSubject(context, user, exam.batchId, exam.subject);
  return exam;
}

export function canEditPaperExam(context, user, exam) {
  return !exam.isArchived && canManageSubject(context, user, exam.batchId, exam.subject);
}
