import { randomUUID } from "node:crypto";
import { isValidGrade } from "@frontbench/shared/coursework.js";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  findStudentSubmission,
  findSubmission,
  replaceSubmissionFiles,
  selectRosterPage,
  selectSubmissionFiles,
  selectUngradedSubmissionCount,
  updateSubmissionGrade,
  upsertSubmission,
} from "../../db/queries/coursework/submissions.queries.js";
import { findUser } from "../../db/queries/accounts/users.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { listVisibleBatchIds } from "../access.service.js";
import { getVisibleAssignment, getVisibleSubmission } from "./assignmentAccess.service.js";
import { notifyStudents } from "../notifications.service.js";
import { resolveFileUrl } from "../uploads.service.js";

function summarizeSubmission(submission, assignment) {
  return {
    id: submission.id,
    assignmentId: submission.assignmentId,
    studentId: submission.studentId,
    submittedAt: toTimestamp(submission.submittedAt),
    late: submission.submittedAt > assignment.dueAt,
    state: submission.state,
    marks: fromHundredths(submission.marksHundredths),
  };
}

function serializeSubmission(context, submission, assignment) {
  const files = selectSubmissionFiles(context.database, submission.id);
  return {
    ...summarizeSubmission(submission, assignment),
    comment: submission.comment,
    fileUrls: files.map((file) => createFileUrl(context, file.fileName)),
    fileKinds: files.map((file) => file.kind),
  };
}

/** Returns null when the student has not submitted. The caller has authorized `assignment` and `studentId`. */
export function getStudentSubmission(context, assignment, studentId) {
  const submission = findStudentSubmission(context.database, assignment.id, studentId);
  return submission ? serializeSubmission(context, submission, assignment) : null;
}

/** Like getStudentSubmission, without the files and the comment, for a list. */
export function getStudentSubmissionSummary(context, assignment, studentId) {
  const submission = findStudentSubmission(context.database, assignment.id, studentId);
  return submission ? summarizeSubmission(submission, assignment) : null;
}

export function getSubmission(context, user, submissionId) {
  const { submission, assignment } = getVisibleSubmission(context, user, submissionId);
  return {
    ...serializeSubmission(context, submission, assignment),
    studentName: findUser(context.database, submission.studentId).name,
    assignmentTitle: assignment.title,
    maxMarks: fromHundredths(assignment.maxMarksHundredths),
  };
}

export function listAssignmentRoster(context, user, assignmentId, { state = null, cursor, limit }) {
  const assignment = getVisibleAssignment(context, user, assignmentId);
  const rows = selectRosterPage(context.database, { assignmentId, batchId: assignment.batchId, state, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, (student) => ({
    studentId: student.id,
    studentName: student.name,
    submission: getStudentSubmissionSummary(context, assignment, student.id),
  }));
}

/** A resubmission keeps the submission's id and replaces its files and time, so it can turn the submission late. */
export function submitAssignment(context, user, assignmentId, { fileUrls }) {
  const { database, clock } = context;
  const assignment = getVisibleAssignment(context, user, assignmentId);
  const previousSubmission = findStudentSubmission(database, assignmentId, user.id);
  if (previousSubmission?.state === "graded") {
    throw new ApiError(409, "SUBMISSION_GRADED", 'submission.state must be "submitted" to resubmit, got "graded"');
  }
  const fileNames = fileUrls.map((fileUrl) =>
    resolveFileUrl(context, user, fileUrl, { fieldName: "fileUrls", kinds: ["image", "pdf"] }),
  );
  const id = previousSubmission?.id ?? randomUUID();
  database.runInTransaction(() => {
    upsertSubmission(database, { id, assignmentId, studentId: user.id, submittedAt: clock.getTime() });
    replaceSubmissionFiles(database, id, fileNames);
  });
  return serializeSubmission(context, findSubmission(database, id), assignment);
}

/** Sets or corrects a grade. The optional `submittedAt` names the version of the work that the teacher looked at. */
export function gradeSubmission(context, user, submissionId, { marks, comment, submittedAt }) {
  const { submission, assignment } = getVisibleSubmission(context, user, submissionId);
  const maxMarks = fromHundredths(assignment.maxMarksHundredths);
  if (!isValidGrade(marks, maxMarks)) {
    throw createFieldError("marks", `expected 0 to ${maxMarks} with at most 2 decimals, got ${marks}`);
  }
  if (submittedAt !== undefined && submittedAt !== submission.submittedAt) {
    const message = `submittedAt must be ${toTimestamp(submission.submittedAt)}, got ${toTimestamp(submittedAt)}`;
    throw new ApiError(409, "SUBMISSION_REPLACED", message);
  }
  const marksHundredths = toHundredths(marks);
  if (marksHundredths !== submission.marksHundredths || comment !== submission.comment) {
    context.database.runInTransaction(() => {
      updateSubmissionGrade(context.database, { submissionId, marksHundredths, comment });
      const parameters = { title: assignment.title };
      notifyStudents(context, [submission.studentId], {
        type: "assignment_graded",
        entityId: assignment.id,
        parameters,
      });
    });
  }
  return getSubmission(context, user, submissionId);
}

export function countUngradedSubmissions(context, user) {
  return selectUngradedSubmissionCount(context.database, listVisibleBatchIds(context, user));
}
