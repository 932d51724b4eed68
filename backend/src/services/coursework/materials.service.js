// A material belongs to a course, so it is shared by the teachers and students of all the course's batches.

import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchStudentIds } from "../../db/queries/access.queries.js";
import {
  deleteMaterialRow,
  findMaterial,
  insertMaterial,
  isCourseSubjectTeacher,
  selectBatchCourseIds,
  selectCurrentCourseBatchIds,
  selectMaterialPage,
  selectSubjectSummaries,
  updateMaterialRow,
} from "../../db/queries/coursework/materials.queries.js";
import { ApiError, createFieldError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { getFileSize } from "../../storage/fileSizes.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { getUploadDirectory } from "../../storage/uploadedFiles.js";
import { listVisibleBatchIds } from "../access.service.js";
import { publishBatchChange } from "../changes.service.js";
import { assertExpectedVersion, listChangedFields, recordEdit } from "../edits.service.js";
import { getCourse } from "../school/courses.service.js";
import { deleteEntityNotifications, notifyUsers } from "../notifications.service.js";
import { resolveFileUrl } from "../uploads.service.js";

function canEditSubject({ database }, user, { courseId, subject }) {
  return user.role === "teacher"
    ? isCourseSubjectTeacher(database, { teacherId: user.id, courseId, subject })
    : user.role === "admin";
}

function assertCanEditMaterial(context, user, material) {
  if (!canEditSubject(context, user, material)) {
    const message = `user does not teach subject ${JSON.stringify(material.subject)} in this course`;
    throw new ApiError(403, "FORBIDDEN", message);
  }
}

function serializeEditableFields(context, { subject, title, kind, fileName, noteText }) {
  return { subject, title, kind, fileUrl: createFileUrl(context, fileName), noteText };
}

function serializeMaterial(context, user, material) {
  return {
    id: material.id,
    courseId: material.courseId,
    ...serializeEditableFields(context, material),
    fileSizeBytes: getFileSize(getUploadDirectory(context.config), material.fileName),
    updatedAt: toTimestamp(material.updatedAt),
    version: material.version,
    canEdit: canEditSubject(context, user, material),
  };
}

function listVisibleCourseIds(context, user) {
  return selectBatchCourseIds(context.database, listVisibleBatchIds(context, user));
}

function canViewCourse(context, user, courseId) {
  return user.role === "admin" || listVisibleCourseIds(context, user).includes(courseId);
}

function assertCanViewCourse(context, user, courseId) {
  if (!canViewCourse(context, user, courseId)) {
    throw createNotFoundError("course", courseId);
  }
}

function assertCourseSubject(context, courseId, subject) {
  if (!getCourse(context, courseId).subjects.includes(subject)) {
    throw createFieldError("subject", `expected one of course.subjects, got ${JSON.stringify(subject)}`);
  }
}

function getVisibleMaterial(context, user, materialId) {
  const material = findMaterial(context.database, materialId);
  if (!material || !canViewCourse(context, user, material.courseId)) {
    throw createNotFoundError("material", materialId);
  }
  return material;
}

/** `currentFileName` may be kept even when another teacher uploaded it. */
function resolveContent(context, user, { kind, fileUrl, noteText = null }, currentFileName) {
  const isEditableFile = (fileName) => fileName === currentFileName;
  const fileName = resolveFileUrl(context, user, fileUrl, { fieldName: "fileUrl", kinds: [kind], isEditableFile });
  return { kind, fileName, noteText };
}

function notifyCourseStudents(context, { id, courseId, title }) {
  const studentIds = selectBatchStudentIds(context.database, selectCurrentCourseBatchIds(context.database, courseId));
  notifyUsers(context, studentIds, { type: "material_added", entityId: id, parameters: { title } });
}

function publishMaterialChange(context, { courseId }) {
  publishBatchChange(context, selectCurrentCourseBatchIds(context.database, courseId), ["materials"]);
}

/** A subject that was removed from the course stays listed, as archived, while it has materials. */
function summarizeCourse(context, user, { id, title, subjects }) {
  const summaries = new Map(selectSubjectSummaries(context.database, id).map((summary) => [summary.subject, summary]));
  return {
    id,
    title,
    subjects: [...new Set([...subjects, ...summaries.keys()])].map((subject) => ({
      subject,
      isArchived: !subjects.includes(subject),
      ...(user.role === "teacher" && { canEdit: canEditSubject(context, user, { courseId: id, subject }) }),
      materialCount: summaries.get(subject)?.materialCount ?? 0,
      updatedAt: toTimestamp(summaries.get(subject)?.updatedAt),
    })),
  };
}

export function getMaterialCatalog(context, user) {
  const courses = listVisibleCourseIds(context, user).map((courseId) =>
    summarizeCourse(context, user, getCourse(context, courseId)),
  );
  return { courses: courses.sort((first, second) => first.title.localeCompare(second.title)) };
}

export function listMaterials(context, user, { courseId, subject, cursor, limit }) {
  assertCanViewCourse(context, user, courseId);
  const rows = selectMaterialPage(context.database, { courseId, subject, cursor, limit });
  return buildPage(rows, { limit, sortField: "updatedAt" }, (material) => serializeMaterial(context, user, material));
}

export function getMaterial(context, user, materialId) {
  return serializeMaterial(context, user, getVisibleMaterial(context, user, materialId));
}

export function createMaterial(context, user, { courseId, subject, title, ...content }) {
  assertCanViewCourse(context, user, courseId);
  assertCourseSubject(context, courseId, subject);
  assertCanEditMaterial(context, user, { courseId, subject });
  const material = {
    id: randomUUID(),
    courseId,
    subject,
    title,
    ...resolveContent(context, user, content),
    updatedAt: context.clock.getTime(),
  };
  context.database.runInTransaction(() => {
    insertMaterial(context.database, material);
    notifyCourseStudents(context, material);
    publishMaterialChange(context, material);
  });
  return getMaterial(context, user, material.id);
}

/** New content makes the material new again and notifies the students; a new title or subject does neither. */
export function updateMaterial(context, user, materialId, { expectedVersion, subject, title, ...content }) {
  const currentMaterial = getVisibleMaterial(context, user, materialId);
  assertCanEditMaterial(context, user, currentMaterial);
  assertExpectedVersion(context, currentMaterial, expectedVersion);
  if (subject !== currentMaterial.subject) {
    assertCourseSubject(context, currentMaterial.courseId, subject);
    assertCanEditMaterial(context, user, { ...currentMaterial, subject });
  }
  const material = {
    ...currentMaterial,
    subject,
    title,
    ...resolveContent(context, user, content, currentMaterial.fileName),
  };
  const fieldNames = listChangedFields(
    serializeEditableFields(context, currentMaterial),
    serializeEditableFields(context, material),
  );
  const hasNewContent =
    material.fileName !== currentMaterial.fileName || material.noteText !== currentMaterial.noteText;
  context.database.runInTransaction(() => {
    if (hasNewContent) {
      material.updatedAt = context.clock.getTime();
      notifyCourseStudents(context, material);
    }
    updateMaterialRow(context.database, material);
    recordEdit(context, user, { tableName: "materials", entityId: materialId, fieldNames });
    publishMaterialChange(context, material);
  });
  return getMaterial(context, user, material.id);
}

export function deleteMaterial(context, user, materialId) {
  const material = getVisibleMaterial(context, user, materialId);
  assertCanEditMaterial(context, user, material);
  context.database.runInTransaction(() => {
    deleteMaterialRow(context.database, materialId);
    deleteEntityNotifications(context, materialId);
    publishMaterialChange(context, material);
  });
}
