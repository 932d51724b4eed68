import { randomUUID } from "node:crypto";
import { isValidGrade } from "@frontbench/shared/coursework.js";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import { selectUngradedSubmissionCount } from "../../db/queries/coursework/assignments.queries.js";
import {
  findStudentSubmission,
  findSubmission,
  replaceSubmissionFiles,
  selectRosterPage,
  selectSubmissionFiles,
  updateSubmissionGrade,
  upsertSubmission,
} from "../../db/queries/coursework/submissions.queries.js";
import { findUser } from "../../db/queries/accounts/users.queries.js";
import { selectFamilyRecipients } from "../../db/queries/notifications.queries.js";
import { ApiError, createFieldError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { assertBatchIsCurrent, assertCanEditSubject, listVisibleBatchIds } from "../access.service.js";
import { publishChange } from "../changes.service.js";
import { getVisibleAssignment, getVisibleSubmission } from "./assignmentAccess.service.js";
import { notifyStudents } from "../notifications.service.js";
import { resolveFileUrl } from "../uploads.service.js";

function serializeSubmission(context, submission, assignment) {
  const files = selectSubmissionFiles(context.database, submission.id);
  return {
    id: submission.id,
    assignmentId: submission.assignmentId,
    studentId: submission.studentId,
    submittedAt: toTimestamp(submission.submittedAt),
    late: submission.submittedAt > assignment.dueAt,
    state: submission.state,
    marks: fromHundredths(submission.marksHundredths),
    comment: submission.comment,
    fileUrls: files.map((file) => createFileUrl(context, file.fileName)),
    fileKinds: files.map((file) => file.kind),
  };
}

/** What a submission needs in order to be shown apart from its assignment. */
function serializeHeading(user, assignment, studentName) {
  return {
    studentName,
    assignmentTitle: assignment.title,
    maxMarks: fromHundredths(assignment.maxMarksHundredths),
    canGrade: user.role === "teacher" && assignment.canEdit,
  };
}

function publishSubmissionChange(context, { batchId }, studentId) {
  const familyIds = selectFamilyRecipients(context.database, [studentId]).map((recipient) => recipient.userId);
  publishChange(context, [...familyIds, ...selectBatchTeacherIds(context.database, batchId)], ["assignments"]);
}

/** Returns null when the student has not submitted. The caller has authorized `assignment` and `studentId`. */
export function getStudentSubmission(context, assignment, studentId) {
  const submission = findStudentSubmission(context.database, assignment.id, studentId);
  return submission ? serializeSubmission(context, submission, assignment) : null;
}

export function getSubmission(context, user, submissionId) {
  const { submission, assignment } = getVisibleSubmission(context, user, submissionId);
  const { name } = findUser(context.database, submission.studentId);
  return { ...serializeSubmission(context, submission, assignment), ...serializeHeading(user, assignment, name) };
}

export function listAssignmentRoster(context, user, assignmentId, { state = null, cursor, limit }) {
  const assignment = getVisibleAssignment(context, user, assignmentId);
  const rows = selectRosterPage(context.database, assignment, { state, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, ({ id, name }) => {
    const submission = getStudentSubmission(context, assignment, id);
    return {
      studentId: id,
      studentName: name,
      submission: submission && { ...submission, ...serializeHeading(user, assignment, name) },
    };
  });
}

/** A resubmission keeps the submission's id and replaces its files and time, so it can turn the submission late. */
export function submitAssignment(context, user, assignmentId, { fileUrls }) {
  const { database, clock } = context;
  const assignment = getVisibleAssignment(context, user, assignmentId);
  assertBatchIsCurrent(context, assignment.batchId);
  if (!assignment.canSubmit) {
    throw createNotFoundError("assignment", assignmentId);
  }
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
    publishSubmissionChange(context, assignment, user.id);
  });
  return serializeSubmission(context, findSubmission(database, id), assignment);
}

/** Sets or corrects a grade. The optional `submittedAt` names the version of the work that the teacher looked at. */
export function gradeSubmission(context, user, submissionId, { marks, comment, submittedAt }) {
  const { submission, assignment } = getVisibleSubmission(context, user, submissionId);
  assertCanEditSubject(context, user, assignment.batchId, assignment.subject);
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
      publishSubmissionChange(context, assignment, submission.studentId);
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
  return selectUngradedSubmissionCount(context.database, {
    staffId: user.id,
    batchIds: listVisibleBatchIds(context, user),
  });
}
