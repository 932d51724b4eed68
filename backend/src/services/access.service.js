// Access follows relationship as well as role: a teacher's batches, a parent's children, a student's own rows.

import {
  hasBatch,
  isBatchArchived,
  isBatchStudent,
  isBatchTeacher,
  isParentOfStudent,
  isTeacherOfStudent,
  selectChildIds,
  selectSubjectTeacherIds,
  selectUserBatchIds,
} from "../db/queries/access.queries.js";
import { isAnyStudentEnrolled, selectEnrolledBatchIds } from "../db/queries/enrolments.queries.js";
import { findUser } from "../db/queries/accounts/users.queries.js";
import { ApiError, createFieldError, createNotFoundError } from "../errors.js";

export function isStaff(user) {
  return user.role === "teacher" || user.role === "admin";
}

export function assertRole(user, roles) {
  if (!roles.includes(user.role)) {
    throw new ApiError(403, "FORBIDDEN", `user.role must be ${roles.join(" or ")}, got ${user.role}`);
  }
}

/** Whether `user` belongs to the batch today. Staff keep an archived batch. */
export function canViewBatch({ database }, user, batchId) {
  switch (user.role) {
    case "student":
      return isBatchStudent(database, batchId, user.id);
    case "teacher":
      return isBatchTeacher(database, batchId, user.id);
    case "parent":
      return selectUserBatchIds(database, user).includes(batchId);
    default:
      return hasBatch(database, batchId);
  }
}

function listOwnStudentIds({ database }, user) {
  return user.role === "parent" ? selectChildIds(database, user.id) : [user.id];
}

/** A family reads what happened in a batch while the student was in it. `period` is {batchId, startAt, endAt}. */
export function canViewBatchPeriod(context, user, period) {
  return isStaff(user)
    ? canViewBatch(context, user, period.batchId)
    : isAnyStudentEnrolled(context.database, listOwnStudentIds(context, user), period);
}

export function canManageBatch(context, user, batchId) {
  return isStaff(user) && canViewBatch(context, user, batchId);
}

export function assertCanManageBatch(context, user, batchId) {
  if (!canManageBatch(context, user, batchId)) {
    throw createNotFoundError("batch", batchId);
  }
}

/** Whether `user` is an admin, or teaches `subject` in the batch. A null subject belongs to all of its teachers. */
export function canManageSubject(context, user, batchId, subject) {
  return user.role === "teacher"
    ? selectSubjectTeacherIds(context.database, batchId, subject).includes(user.id)
    : canManageBatch(context, user, batchId);
}

export function assertBatchIsCurrent({ database }, batchId) {
  if (isBatchArchived(database, batchId)) {
    throw new ApiError(409, "BATCH_ARCHIVED", `batch ${JSON.stringify(batchId)} is archived and read-only`);
  }
}

/** The check before a write to a test, class or assignment of `subject`. */
export function assertCanEditSubject(context, user, batchId, subject) {
  assertCanManageBatch(context, user, batchId);
  if (!canManageSubject(context, user, batchId, subject)) {
    throw new ApiError(403, "FORBIDDEN", `user does not teach subject ${JSON.stringify(subject)} in this batch`);
  }
  assertBatchIsCurrent(context, batchId);
}

export function canViewStudent({ database }, user, studentId) {
  switch (user.role) {
    case "student":
      return user.id === studentId;
    case "parent":
      return isParentOfStudent(database, user.id, studentId);
    case "teacher":
      return isTeacherOfStudent(database, user.id, studentId);
    default: {
      const student = findUser(database, studentId);
      return student?.role === "student" && !student.isDeleted;
    }
  }
}

/** Returns the id of the student whose data is requested. Only a student may omit `studentId`. */
export function resolveStudentId(context, user, studentId) {
  if (studentId === undefined && user.role === "student") {
    return user.id;
  }
  if (studentId === undefined) {
    throw createFieldError("studentId", `is required for role ${user.role}`);
  }
  if (!canViewStudent(context, user, studentId)) {
    throw createNotFoundError("student", studentId);
  }
  return studentId;
}

/** Returns the ids of the current batches of `user`, narrowed by the optional `studentId` and `batchId`. */
export function listVisibleBatchIds(context, user, { studentId, batchId } = {}) {
  let batchIds = selectUserBatchIds(context.database, user);
  if (batchId !== undefined) {
    if (!canViewBatch(context, user, batchId)) {
      throw createNotFoundError("batch", batchId);
    }
    batchIds = [batchId];
  }
  if (studentId !== undefined) {
    const student = { id: resolveStudentId(context, user, studentId), role: "student" };
    return selectUserBatchIds(context.database, student).filter((id) => batchIds.includes(id));
  }
  return batchIds;
}

/**
 * Like listVisibleBatchIds, but for a family, or with `studentId`, it includes former batches.
 * A query must limit their rows to the student's enrolments with buildOverlapCondition.
 */
export function listHistoryBatchIds(context, user, { studentId, batchId } = {}) {
  if (isStaff(user) && studentId === undefined) {
    return listVisibleBatchIds(context, user, { batchId });
  }
  const studentIds = studentId ? [resolveStudentId(context, user, studentId)] : listOwnStudentIds(context, user);
  const batchIds = selectEnrolledBatchIds(context.database, studentIds).filter(
    (id) => !isStaff(user) || canViewBatch(context, user, id),
  );
  if (batchId !== undefined && !batchIds.includes(batchId)) {
    throw createNotFoundError("batch", batchId);
  }
  return batchId === undefined ? batchIds : [batchId];
}
