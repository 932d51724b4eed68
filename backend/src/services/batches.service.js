import { randomUUID } from "node:crypto";
import { findCourse, insertBatch, insertCourse, selectBatchPage } from "../db/queries/batches.queries.js";
import { createNotFoundError } from "../errors.js";
import { buildPage } from "../pagination.js";
import { listVisibleBatchIds } from "./access.service.js";
import { assertUsersHaveRole } from "./users.service.js";

export function createCourse({ database }, { title, subjects }) {
  const course = { id: randomUUID(), title, subjects: [...new Set(subjects)] };
  insertCourse(database, course);
  return course;
}

export function createBatch(context, { name, courseId, teacherIds, studentIds }) {
  const { database, clock } = context;
  if (!findCourse(database, courseId)) {
    throw createNotFoundError("course", courseId);
  }
  assertUsersHaveRole(context, "teacherIds", teacherIds, "teacher");
  assertUsersHaveRole(context, "studentIds", studentIds, "student");
  const batch = {
    id: randomUUID(),
    name,
    courseId,
    teacherIds: [...new Set(teacherIds)],
    studentIds: [...new Set(studentIds)],
  };
  database.runInTransaction(() => insertBatch(database, batch, clock.getTime()));
  return batch;
}

export function listBatches(context, user, { studentId, cursor, limit }) {
  const batchIds = listVisibleBatchIds(context, user, { studentId });
  const rows = selectBatchPage(context.database, { batchIds, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, (batch) => ({
    id: batch.id,
    name: batch.name,
    courseId: batch.courseId,
    courseTitle: batch.courseTitle,
    subjects: JSON.parse(batch.subjects),
    studentCount: batch.studentCount,
  }));
}
