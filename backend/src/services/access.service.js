// Access follows relationship as well as role: a teacher's batches, a parent's children, a student's own rows.

import {
  isBatchStudent,
  isBatchTeacher,
  isParentOfStudent,
  isTeacherOfStudent,
  selectUserBatchIds,
} from "../db/queries/access.queries.js";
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

export function canViewBatch({ database }, user, batchId) {
  switch (user.role) {
    case "student":
      return isBatchStudent(database, batchId, user.id);
    case "teacher":
      return isBatchTeacher(database, batchId, user.id);
    default:
      return selectUserBatchIds(database, user).includes(batchId);
  }
}

export function canManageBatch(context, user, batchId) {
  return isStaff(user) && canViewBatch(context, user, batchId);
}

export function assertCanManageBatch(context, user, batchId) {
  if (!canManageBatch(context, user, batchId)) {
    throw createNotFoundError("batch", batchId);
  }
}

export function canViewStudent({ database }, user, studentId) {
  switch (user.role) {
    case "student":
      return user.id === studentId;
    case "parent":
      return isParentOfStudent(database, user.id, studentId);
    case "teacher":
      return isTeacherOfStudent(database, user.id, studentId);
    default:
      return findUser(database, studentId)?.role === "student";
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

/** Returns the ids of the batches that `user` may see, narrowed by the optional `studentId` and `batchId`. */
export function listVisibleBatchIds(context, user, { studentId, batchId } = {}) {
  let batchIds = selectUserBatchIds(context.database, user);
  if (batchId !== undefined) {
    if (!batchIds.includes(batchId)) {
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
