// Courses and their batches.

import { randomUUID } from "node:crypto";
import { LIMITS } from "@frontbench/shared/limits.js";
import { selectBatchStudentIds, selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import {
  deleteBatchRow,
  deleteCourseRow,
  findBatch,
  findCourse,
  insertBatch,
  insertCourse,
  selectBatchPage,
  selectCoursePage,
  updateBatchRow,
  updateCourseRow,
} from "../../db/queries/school/batches.queries.js";
import { endMemberships, insertMemberships } from "../../db/queries/school/memberships.queries.js";
import { selectActiveUserIds } from "../../db/queries/accounts/users.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { listVisibleBatchIds } from "../access.service.js";
import { notifyStudents, notifyUsers } from "../notifications.service.js";
import { assertUsersHaveRole, getUserRow, serializeUser } from "../accounts/users.service.js";

function serializeCourse({ id, title, subjects }) {
  return { id, title, subjects };
}

function serializeBatch({ id, name, courseId, courseTitle, subjects, studentCount, teacherCount }) {
  return { id, name, courseId, courseTitle, subjects, studentCount, teacherCount };
}

/** Runs `deleteRows` in a transaction, and throws `conflictError` when a foreign key still refers to a row. */
function deleteUnlessReferenced({ database }, deleteRows, conflictError) {
  try {
    database.runInTransaction(deleteRows);
  } catch (error) {
    throw error.code === "SQLITE_CONSTRAINT_FOREIGNKEY" ? conflictError : error;
  }
}

export function getCourse({ database }, courseId) {
  const course = findCourse(database, courseId);
  if (!course) {
    throw createNotFoundError("course", courseId);
  }
  return serializeCourse(course);
}

/** A new course has no batch yet, so every student and parent is notified of it. */
export function createCourse(context, { title, subjects }) {
  const { database } = context;
  const course = { id: randomUUID(), title, subjects };
  database.runInTransaction(() => {
    insertCourse(database, course);
    const userIds = ["student", "parent"].flatMap((role) => selectActiveUserIds(database, role));
    notifyUsers(context, userIds, { type: "course_added", entityId: course.id, parameters: { title } });
  });
  return course;
}

export function updateCourse(context, courseId, changes) {
  const course = { ...getCourse(context, courseId), ...changes };
  updateCourseRow(context.database, course);
  return course;
}

export function deleteCourse(context, courseId) {
  const { id } = getCourse(context, courseId);
  const conflictError = new ApiError(409, "COURSE_IN_USE", "a course with batches or materials cannot be deleted");
  deleteUnlessReferenced(context, () => deleteCourseRow(context.database, id), conflictError);
}

export function listCourses(context, user, { studentId, cursor, limit }) {
  const isUnrestricted = user.role === "admin" && studentId === undefined;
  const batchIds = isUnrestricted ? null : listVisibleBatchIds(context, user, { studentId });
  const rows = selectCoursePage(context.database, { batchIds, cursor, limit });
  return buildPage(rows, { limit, sortField: "title" }, serializeCourse);
}

function getBatchRow({ database }, batchId) {
  const batch = findBatch(database, batchId);
  if (!batch) {
    throw createNotFoundError("batch", batchId);
  }
  return batch;
}

/** Holds the teachers' contact details, so it is only for admins. */
export function getBatch(context, batchId) {
  const batch = getBatchRow(context, batchId);
  const teacherIds = selectBatchTeacherIds(context.database, batchId);
  const teachers = teacherIds.map((teacherId) => serializeUser(context, getUserRow(context, teacherId)));
  return {
    ...serializeBatch(batch),
    teacherIds,
    studentIds: selectBatchStudentIds(context.database, [batchId]),
    teachers: teachers.sort((first, second) => first.name.localeCompare(second.name)),
  };
}

/** Adds and notifies those of the users who are not yet in the batch. */
export function addBatchMembers(
  context,
  batchId,
  { teacherIds = [], studentIds = [] },
  { defersNotifications = false } = {},
) {
  const { database, clock } = context;
  const { name: batchName, courseTitle } = getBatchRow(context, batchId);
  assertUsersHaveRole(context, "teacherIds", teacherIds, "teacher");
  assertUsersHaveRole(context, "studentIds", studentIds, "student");
  const notification = {
    type: "batch_joined",
    isDeferred: defersNotifications,
    entityId: batchId,
    parameters: { batchName, courseTitle },
  };
  database.runInTransaction(() => {
    const addedTeacherIds = insertMemberships(database, batchId, teacherIds, clock.getTime());
    const addedStudentIds = insertMemberships(database, batchId, studentIds, clock.getTime());
    const { studentCount, teacherCount } = findBatch(database, batchId);
    if (studentCount > LIMITS.studentsPerBatch || teacherCount > LIMITS.teachersPerBatch) {
      const message = `a batch holds at most ${LIMITS.studentsPerBatch} students and ${LIMITS.teachersPerBatch} teachers`;
      throw new ApiError(409, "BATCH_FULL", message);
    }
    notifyUsers(context, addedTeacherIds, notification);
    notifyStudents(context, addedStudentIds, notification);
  });
}

export function removeBatchMember(context, batchId, userId) {
  const { database, clock } = context;
  const membership = { userId, batchId: getBatchRow(context, batchId).id, leftAt: clock.getTime() };
  database.runInTransaction(() => endMemberships(database, membership));
}

export function createBatch(context, { name, courseId, teacherIds, studentIds }) {
  const batch = { id: randomUUID(), name, courseId: getCourse(context, courseId).id, teacherIds, studentIds };
  context.database.runInTransaction(() => {
    insertBatch(context.database, batch);
    addBatchMembers(context, batch.id, { teacherIds, studentIds });
  });
  return batch;
}

export function updateBatch(context, batchId, changes) {
  const { name, courseId } = { ...getBatchRow(context, batchId), ...changes };
  updateBatchRow(context.database, { id: batchId, name, courseId: getCourse(context, courseId).id });
  return getBatch(context, batchId);
}

export function deleteBatch(context, batchId) {
  const { id } = getBatchRow(context, batchId);
  const message = "a batch with sessions, tests, assignments or announcements cannot be deleted";
  deleteUnlessReferenced(
    context,
    () => deleteBatchRow(context.database, id),
    new ApiError(409, "BATCH_IN_USE", message),
  );
}

export function listBatches(context, user, { studentId, cursor, limit }) {
  const batchIds = listVisibleBatchIds(context, user, { studentId });
  const rows = selectBatchPage(context.database, { batchIds, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, serializeBatch);
}
