import { randomUUID } from "node:crypto";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  deleteAssignmentRow,
  insertAssignment,
  selectAssignmentPage,
  selectPendingAssignmentCount,
} from "../../db/queries/coursework/assignments.queries.js";
import { selectSubmissionCounts } from "../../db/queries/coursework/submissions.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { assertCanManageBatch, isStaff, listVisibleBatchIds, resolveStudentId } from "../access.service.js";
import { getVisibleAssignment } from "./assignmentAccess.service.js";
import { notifyBatches } from "../notifications.service.js";
import { getStudentSubmission, getStudentSubmissionSummary } from "./submissions.service.js";

function serializeAssignment(assignment) {
  return {
    id: assignment.id,
    batchId: assignment.batchId,
    batchName: assignment.batchName,
    title: assignment.title,
    brief: assignment.brief,
    dueAt: toTimestamp(assignment.dueAt),
    maxMarks: fromHundredths(assignment.maxMarksHundredths),
  };
}

function countSubmissions({ database }, { id, batchId }) {
  return selectSubmissionCounts(database, { assignmentId: id, batchId });
}

/** Staff get the submission counts. A student, or a parent who passes `studentId`, gets that student's `submission`. */
export function getAssignment(context, user, assignmentId, query = {}) {
  const assignment = getVisibleAssignment(context, user, assignmentId);
  if (isStaff(user)) {
    return { ...serializeAssignment(assignment), ...countSubmissions(context, assignment) };
  }
  const student = { id: resolveStudentId(context, user, query.studentId), role: "student" };
  // A parent's other child may be in another batch.
  getVisibleAssignment(context, student, assignmentId);
  return { ...serializeAssignment(assignment), submission: getStudentSubmission(context, assignment, student.id) };
}

export function listAssignments(context, user, { filter, cursor, limit, ...query }) {
  const roleFilter = isStaff(user) ? "ungraded" : "pending";
  if (filter !== "all" && filter !== roleFilter) {
    throw createFieldError("filter", `expected "all" or "${roleFilter}" for role ${user.role}, got "${filter}"`);
  }
  const studentId = isStaff(user) ? undefined : resolveStudentId(context, user, query.studentId);
  const batchIds = listVisibleBatchIds(context, user, query);
  const rows = selectAssignmentPage(context.database, { batchIds, studentId, filter, cursor, limit });
  return buildPage(rows, { limit, sortField: "dueAt" }, (assignment) =>
    isStaff(user)
      ? { ...serializeAssignment(assignment), ...countSubmissions(context, assignment) }
      : { ...serializeAssignment(assignment), submission: getStudentSubmissionSummary(context, assignment, studentId) },
  );
}

export function createAssignment(context, user, { batchId, title, brief, dueAt, maxMarks }) {
  assertCanManageBatch(context, user, batchId);
  const assignment = { id: randomUUID(), batchId, title, brief, dueAt, maxMarksHundredths: toHundredths(maxMarks) };
  context.database.runInTransaction(() => {
    insertAssignment(context.database, assignment);
    notifyBatches(context, [batchId], { type: "assignment_set", entityId: assignment.id, parameters: { title } });
  });
  return getAssignment(context, user, assignment.id);
}

export function deleteAssignment(context, user, assignmentId) {
  const { ungradedCount, gradedCount } = countSubmissions(context, getVisibleAssignment(context, user, assignmentId));
  const submissionCount = ungradedCount + gradedCount;
  if (submissionCount > 0) {
    const message = `an assignment must have 0 submissions to be deleted, got ${submissionCount}`;
    throw new ApiError(409, "ASSIGNMENT_HAS_SUBMISSIONS", message);
  }
  deleteAssignmentRow(context.database, assignmentId);
}

/** A parent passes `studentId`. */
export function countPendingAssignments(context, user, studentId = user.id) {
  const batchIds = listVisibleBatchIds(context, user, { studentId });
  return selectPendingAssignmentCount(context.database, { batchIds, studentId });
}
