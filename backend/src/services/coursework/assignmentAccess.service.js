import { findAssignment } from "../../db/queries/coursework/assignments.queries.js";
import { findSubmission } from "../../db/queries/coursework/submissions.queries.js";
import { createNotFoundError } from "../../errors.js";
import { canViewBatch, canViewStudent, isStaff } from "../access.service.js";

/** Returns the assignment's row, or throws 404 when it is missing or outside the user's batches. */
export function getVisibleAssignment(context, user, assignmentId) {
  const assignment = findAssignment(context.database, assignmentId);
  if (!assignment || !canViewBatch(context, user, assignment.batchId)) {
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
  const assignment = submission && findAssignment(context.database, submission.assignmentId);
  if (!submission || !canViewSubmission(context, user, submission, assignment)) {
    throw createNotFoundError("submission", submissionId);
  }
  return { submission, assignment };
}
