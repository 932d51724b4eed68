import { randomUUID } from "node:crypto";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  deleteAssignmentRow,
  insertAssignment,
  selectAssignmentPage,
  selectPendingAssignmentCount,
  selectStudentAssignmentFigures,
  updateAssignmentRow,
} from "../../db/queries/coursework/assignments.queries.js";
import {
  selectHighestMarksHundredths,
  selectSubmissionCounts,
} from "../../db/queries/coursework/submissions.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { assertCanEditSubject, isStaff, listHistoryBatchIds, resolveStudentId } from "../access.service.js";
import { publishBatchChange } from "../changes.service.js";
import { assertExpectedVersion, listChangedFields, recordEdit } from "../edits.service.js";
import { deleteEntityNotifications, notifyBatches } from "../notifications.service.js";
import { resolveSubjectName } from "../school/subjects.service.js";
import { getVisibleAssignment, resolveViewer } from "./assignmentAccess.service.js";
import { getStudentSubmission } from "./submissions.service.js";

function serializeEditableFields({ subject, title, brief, dueAt, maxMarksHundredths }) {
  return { subject, title, brief, dueAt: toTimestamp(dueAt), maxMarks: fromHundredths(maxMarksHundredths) };
}

/** Staff get the submission counts, and a family gets the student's `submission`. */
function serializeAssignment(context, { studentId }, assignment) {
  const { id, batchId, batchName, version, isExpected, canSubmit, canEdit } = assignment;
  const viewerFields = studentId
    ? { isExpected, canSubmit, submission: getStudentSubmission(context, assignment, studentId) }
    : { canEdit, ...selectSubmissionCounts(context.database, assignment) };
  return { id, batchId, batchName, version, ...serializeEditableFields(assignment), ...viewerFields };
}

export function getAssignment(context, user, assignmentId, { studentId } = {}) {
  const assignment = getVisibleAssignment(context, user, assignmentId, studentId);
  return serializeAssignment(context, resolveViewer(context, user, studentId), assignment);
}

export function listAssignments(context, user, { studentId, batchId, ...options }) {
  const { filter, limit } = options;
  const roleFilter = isStaff(user) ? "ungraded" : "pending";
  if (filter !== "all" && filter !== roleFilter) {
    throw createFieldError("filter", `expected "all" or "${roleFilter}" for role ${user.role}, got "${filter}"`);
  }
  const viewer = resolveViewer(context, user, studentId);
  const batchIds = listHistoryBatchIds(context, user, { studentId, batchId });
  const rows = selectAssignmentPage(context.database, viewer, { batchIds, ...options });
  return buildPage(rows, { limit, sortField: "dueAt" }, (row) => serializeAssignment(context, viewer, row));
}

export function createAssignment(context, user, { batchId, subject = null, title, brief, dueAt, maxMarks }) {
  assertCanEditSubject(context, user, batchId, subject);
  const assignment = { id: randomUUID(), batchId, title, brief, dueAt, maxMarksHundredths: toHundredths(maxMarks) };
  context.database.runInTransaction(() => {
    insertAssignment(context.database, {
      ...assignment,
      subject: resolveSubjectName(context, batchId, subject),
      createdAt: context.clock.getTime(),
    });
    notifyBatches(context, [batchId], { type: "assignment_set", entityId: assignment.id, parameters: { title } });
    publishBatchChange(context, [batchId], ["assignments"]);
  });
  return getAssignment(context, user, assignment.id);
}

function getEditableAssignment(context, user, assignmentId) {
  const assignment = getVisibleAssignment(context, user, assignmentId);
  assertCanEditSubject(context, user, assignment.batchId, assignment.subject);
  return assignment;
}

function assertGradesWithinMaxMarks({ database }, { id, maxMarksHundredths }) {
  const highestMarksHundredths = selectHighestMarksHundredths(database, id);
  if (maxMarksHundredths < highestMarksHundredths) {
    const message = `expected at least the highest grade, ${fromHundredths(highestMarksHundredths)}`;
    throw createFieldError("maxMarks", message, { status: 409, code: "MAX_MARKS_BELOW_GRADE" });
  }
}

/** An omitted field keeps its value. Only a new `dueAt` notifies the families. */
export function updateAssignment(context, user, assignmentId, { expectedVersion, maxMarks, ...changes }) {
  const storedAssignment = getEditableAssignment(context, user, assignmentId);
  const { batchId } = storedAssignment;
  assertExpectedVersion(context, storedAssignment, expectedVersion);
  const assignment = {
    ...storedAssignment,
    ...changes,
    ...(maxMarks && { maxMarksHundredths: toHundredths(maxMarks) }),
  };
  assertCanEditSubject(context, user, batchId, assignment.subject);
  assertGradesWithinMaxMarks(context, assignment);

  context.database.runInTransaction(() => {
    assignment.subject = resolveSubjectName(context, batchId, assignment.subject);
    const fields = serializeEditableFields(assignment);
    const fieldNames = listChangedFields(serializeEditableFields(storedAssignment), fields);
    updateAssignmentRow(context.database, assignment);
    recordEdit(context, user, { tableName: "assignments", entityId: assignmentId, fieldNames });
    if (fieldNames.includes("dueAt")) {
      const parameters = { title: fields.title, dueAt: fields.dueAt };
      notifyBatches(context, [batchId], { type: "assignment_moved", entityId: assignmentId, parameters });
    }
    publishBatchChange(context, [batchId], ["assignments"]);
  });
  return getAssignment(context, user, assignmentId);
}

export function deleteAssignment(context, user, assignmentId) {
  const assignment = getEditableAssignment(context, user, assignmentId);
  const { ungradedCount, gradedCount } = selectSubmissionCounts(context.database, assignment);
  const submissionCount = ungradedCount + gradedCount;
  if (submissionCount > 0) {
    const message = `an assignment must have 0 submissions to be deleted, got ${submissionCount}`;
    throw new ApiError(409, "ASSIGNMENT_HAS_SUBMISSIONS", message);
  }
  context.database.runInTransaction(() => {
    deleteAssignmentRow(context.database, assignmentId);
    deleteEntityNotifications(context, assignmentId);
    publishBatchChange(context, [assignment.batchId], ["assignments"]);
  });
}

/** A parent passes `studentId`. */
export function countPendingAssignments(context, user, studentId) {
  return selectPendingAssignmentCount(context.database, resolveStudentId(context, user, studentId));
}

/** Covers all of the student's enrolments. The caller has authorized `studentId`. */
export function getStudentAssignmentFigures({ database }, studentId, { minDueAt } = {}) {
  return selectStudentAssignmentFigures(database, { studentId, minDueAt: minDueAt ?? 0 });
}
