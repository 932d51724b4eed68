import { randomUUID } from "node:crypto";
import { RESOURCES } from "@frontbench/shared/resources.js";
import { selectActiveUserIds } from "../../db/queries/accounts/users.queries.js";
import {
  deleteCourseRow,
  findCourse,
  insertCourse,
  selectCourseBatchIds,
  selectCoursePage,
  updateCourseRow,
} from "../../db/queries/school/batches.queries.js";
import { findSubject, selectFormerSubjectNames } from "../../db/queries/school/subjects.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { listVisibleBatchIds } from "../access.service.js";
import { publishBatchChange } from "../changes.service.js";
import { assertExpectedVersion, listChangedFields, recordEdit } from "../edits.service.js";
import { runWriteOnce } from "../idempotency.service.js";
import { notifyUsers } from "../notifications.service.js";
import { deleteUnlessReferenced } from "./deleteUnlessReferenced.js";
import { publishAdminChange } from "./schoolChanges.service.js";
import { completePendingRenames, startSubjectRename } from "./subjectRenames.service.js";

function serializeCourse({ id, title, subjects, version }) {
  return { id, title, subjects, version };
}

export function getCourse({ database }, courseId) {
  const course = findCourse(database, courseId);
  if (!course) {
    throw createNotFoundError("course", courseId);
  }
  return { ...serializeCourse(course), formerSubjects: selectFormerSubjectNames(database, courseId) };
}

/** A new course has no batch yet, so every student and parent is notified of it. */
export function createCourse(context, { title, subjects }) {
  const { database } = context;
  const id = randomUUID();
  database.runInTransaction(() => {
    insertCourse(database, { id, title, subjects });
    const userIds = ["student", "parent"].flatMap((role) => selectActiveUserIds(database, role));
    notifyUsers(context, userIds, { type: "course_added", entityId: id, parameters: { title } });
    publishAdminChange(context);
  });
  return getCourse(context, id);
}

/** A listed name that differs from a stored one only in letter case renames it. */
function respellSubjects(context, courseId, names) {
  for (const name of names) {
    const previousName = findSubject(context.database, courseId, name)?.name ?? name;
    if (previousName !== name) {
      startSubjectRename(context, courseId, { previousName, name });
    }
  }
}

/** `renamedSubjects` is applied first, so `subjects` lists the new names. */
function applyCourseChanges(context, editor, courseId, { expectedVersion, renamedSubjects = [], ...changes }) {
  const { database } = context;
  const storedCourse = getCourse(context, courseId);
  assertExpectedVersion(context, storedCourse, expectedVersion);
  renamedSubjects.forEach((rename) => startSubjectRename(context, courseId, rename));
  respellSubjects(context, courseId, changes.subjects ?? []);
  updateCourseRow(database, { ...getCourse(context, courseId), ...changes });

  const fieldNames = [...listChangedFields(storedCourse, changes), ...(renamedSubjects.length > 0 ? ["subjects"] : [])];
  recordEdit(context, editor, { tableName: "courses", entityId: courseId, fieldNames });
  publishBatchChange(context, selectCourseBatchIds(database, courseId), RESOURCES);
  publishAdminChange(context);
  return getCourse(context, courseId);
}

/** The first transaction decides the outcome. The editor is `writeIdentity.userId`. */
export async function updateCourse(context, courseId, changes, writeIdentity) {
  const { database, logger } = context;
  const course = runWriteOnce(context, { ...writeIdentity, requestContent: { courseId, changes } }, () =>
    database.runInTransaction(() => applyCourseChanges(context, { id: writeIdentity.userId }, courseId, changes)),
  );
  await completePendingRenames(context).catch((error) => logger.error({ courseId, err: error }, "rename failed"));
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
