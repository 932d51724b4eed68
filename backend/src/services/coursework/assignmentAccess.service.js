import { findAssignment } from "../../db/queries/coursework/assignments.queries.js";
import { findSubmission } from "../../db/queries/coursework/submissions.queries.js";
import { createNotFoundError } from "../../errors.js";
import { canViewBatch, canViewStudent, isStaff, resolveStudentId } from "../access.service.js";

/** Returns the `viewer` of assignments.queries.js. A parent passes `studentId`. */
export function resolveViewer(context, user, studentId) {
  return isStaff(user) ? { staffId: user.id } : { studentId: resolveStudentId(context, user, studentId) };
}

/** Returns the assignment's row for the batch's staff, or as `studentId` sees it. Throws 404 for others. */
export function getVisibleAssignment(context, user, assignmentId, studentId) {
  const assignment = findAssignment(context.database, resolveViewer(context, user, studentId), assignmentId);
  if (!assignment || (isStaff(user) && !canViewBatch(context, user, assignment.batchId))) {
    throw createNotFoundError("assignment", assignmentId);
  }
  return assignment;
}

function canViewSubmission(context, user, submission, assignment) {
  return isStaff(user)
    ? canViewBatch(context, user, assignment.batchId)
    : canViewStudent(context, user, submission.studentId);
}

/** Returns {submission, assignment} for the student, their parents and the batch's staff, and throws 404 for others. */
export function getVisibleSubmission(context, user, submissionId) {
  const submission = findSubmission(context.database, submissionId);
  const viewer = isStaff(user) ? { staffId: user.id } : { studentId: submission?.studentId };
  const assignment = submission && findAssignment(context.database, viewer, submission.assignmentId);
  if (!submission || !canViewSubmission(context, user, submission, assignment)) {
    throw createNotFoundError("submission", submissionId);
  }
  return { submission, assignment };
}
