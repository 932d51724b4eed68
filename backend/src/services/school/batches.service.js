// Batches and their members.

import { randomUUID } from "node:crypto";
import { LIMITS } from "@frontbench/shared/limits.js";
import { RESOURCES } from "@frontbench/shared/resources.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectArchivedBatchIds } from "../../db/queries/access.queries.js";
import {
  deleteBatchRow,
  findBatch,
  findCurrentBatchId,
  insertBatch,
  selectBatchPage,
  updateBatchRow,
} from "../../db/queries/school/batches.queries.js";
import {
  endMemberships,
  insertMemberships,
  selectListedMemberIds,
} from "../../db/queries/school/memberships.queries.js";
import {
  replaceTeacherSubjects,
  selectTeacherSubjectNames,
  upsertBatchSubject,
} from "../../db/queries/school/subjects.queries.js";
import { renameBatchSubjectUses, selectUsedSubjectNames } from "../../db/queries/school/subjectUses.queries.js";
import { ApiError, createFieldError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { assertBatchIsCurrent, listVisibleBatchIds } from "../access.service.js";
import { assertUsersHaveRole, getUserRow, serializeUser } from "../accounts/users.service.js";
import { publishBatchChange } from "../changes.service.js";
import { assertExpectedVersion, listChangedFields, recordEdit } from "../edits.service.js";
import { notifyStudents, notifyUsers } from "../notifications.service.js";
import { getCourse } from "./courses.service.js";
import { deleteUnlessReferenced } from "./deleteUnlessReferenced.js";
import { completeDeparture, publishAdminChange, publishRosterChange } from "./schoolChanges.service.js";

function serializeBatch(batch) {
  return {
    id: batch.id,
    name: batch.name,
    courseId: batch.courseId,
    courseTitle: batch.courseTitle,
    subjects: batch.subjects,
    studentCount: batch.studentCount,
    teacherCount: batch.teacherCount,
    isArchived: batch.archivedAt !== null,
    archivedAt: toTimestamp(batch.archivedAt),
    version: batch.version,
  };
}

function serializeOwnBatch({ database }, user, batch) {
  const taughtSubjects = user.role === "teacher" ? selectTeacherSubjectNames(database, batch.id, user.id) : null;
  return {
    ...serializeBatch(batch),
    ownSubjects: batch.subjects.filter((subject) => taughtSubjects?.includes(subject) ?? true),
    hasAllSubjects: taughtSubjects === null,
  };
}

function getBatchRow({ database }, batchId) {
  const batch = findBatch(database, batchId);
  if (!batch) {
    throw createNotFoundError("batch", batchId);
  }
  return batch;
}

export function getCurrentBatchRow(context, batchId) {
  assertBatchIsCurrent(context, batchId);
  return getBatchRow(context, batchId);
}

/** Holds the teachers' contact details, so it is only for admins. */
export function getBatch(context, batchId) {
  const { database } = context;
  const batch = getBatchRow(context, batchId);
  const teacherIds = selectListedMemberIds(database, batchId, "teacher");
  const teachers = teacherIds.map((teacherId) => ({
    ...serializeUser(context, getUserRow(context, teacherId)),
    subjects: selectTeacherSubjectNames(database, batchId, teacherId),
  }));
  return {
    ...serializeBatch(batch),
    teacherIds,
    studentIds: selectListedMemberIds(database, batchId, "student"),
    teachers: teachers.sort((first, second) => first.name.localeCompare(second.name)),
  };
}

export function listBatches(context, user, { studentId, isArchived, cursor, limit }) {
  const { database } = context;
  const batchIds = isArchived
    ? selectArchivedBatchIds(database, user)
    : listVisibleBatchIds(context, user, { studentId });
  const rows = selectBatchPage(database, { batchIds, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, (batch) => serializeOwnBatch(context, user, batch));
}

/** Adds and notifies those of the users who are not yet in the batch. */
export function addBatchMembers(
  context,
  batchId,
  { teacherIds = [], studentIds = [] },
  { defersNotifications = false } = {},
) {
  const { database, clock } = context;
  const { name: batchName, courseTitle } = getCurrentBatchRow(context, batchId);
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
    publishRosterChange(context, [batchId]);
  });
}

function removeBatchMembers(context, batchId, userIds) {
  const { database, clock } = context;
  const memberships = { userIds, batchId: getCurrentBatchRow(context, batchId).id, leftAt: clock.getTime() };
  database.runInTransaction(() => completeDeparture(context, userIds, endMemberships(database, memberships)));
}

export function removeBatchMember(context, batchId, userId) {
  removeBatchMembers(context, batchId, [userId]);
}

/** `options` are those of addBatchMembers. */
export function moveStudents(context, { studentIds, fromBatchId, toBatchId }, options) {
  const { database } = context;
  const memberIds = new Set(selectListedMemberIds(database, getCurrentBatchRow(context, fromBatchId).id, "student"));
  const absentId = studentIds.find((studentId) => !memberIds.has(studentId));
  if (absentId) {
    throw new ApiError(409, "STUDENT_NOT_IN_BATCH", `student ${JSON.stringify(absentId)} is not in fromBatchId`);
  }
  database.runInTransaction(() => {
    removeBatchMembers(context, fromBatchId, studentIds);
    addBatchMembers(context, toBatchId, { studentIds }, options);
  });
}

export function moveStudent(context, { studentId, ...batchIds }) {
  assertUsersHaveRole(context, "studentId", [studentId], "student");
  moveStudents(context, { studentIds: [studentId], ...batchIds });
}

function assertNameIsFree({ database }, batch) {
  if ((findCurrentBatchId(database, batch) ?? batch.id) !== batch.id) {
    const message = `${JSON.stringify(batch.name)} is the name of another current batch of the course`;
    throw createFieldError("name", message, { status: 409, code: "BATCH_NAME_IN_USE" });
  }
}

export function createBatch(context, { name, courseId, teacherIds, studentIds }) {
  const batch = { id: randomUUID(), name, courseId: getCourse(context, courseId).id };
  context.database.runInTransaction(() => {
    assertNameIsFree(context, batch);
    insertBatch(context.database, batch);
    addBatchMembers(context, batch.id, { teacherIds, studentIds });
  });
  return { ...serializeBatch(getBatchRow(context, batch.id)), teacherIds, studentIds };
}

/** Call it after a batch's course has changed: its work and its teachers keep their subjects, by name. */
function transferSubjects({ database }, batchId) {
  for (const previousName of selectUsedSubjectNames(database, batchId)) {
    const { name } = upsertBatchSubject(database, batchId, previousName);
    renameBatchSubjectUses(database, batchId, { previousName, name });
  }
  for (const teacherId of selectListedMemberIds(database, batchId, "teacher")) {
    const subjects = selectTeacherSubjectNames(database, batchId, teacherId);
    replaceTeacherSubjects(database, { batchId, teacherId, subjects });
  }
}

export function updateBatch(context, editor, batchId, { expectedVersion, ...changes }) {
  const { database } = context;
  return database.runInTransaction(() => {
    const storedBatch = getCurrentBatchRow(context, batchId);
    assertExpectedVersion(context, storedBatch, expectedVersion);
    const { name, courseId } = { ...storedBatch, ...changes };
    const batch = { id: batchId, name, courseId: getCourse(context, courseId).id };
    assertNameIsFree(context, batch);
    updateBatchRow(database, batch);
    if (courseId !== storedBatch.courseId) {
      transferSubjects(context, batchId);
    }
    const fieldNames = listChangedFields(storedBatch, changes);
    recordEdit(context, editor, { tableName: "batches", entityId: batchId, fieldNames });
    publishBatchChange(context, [batchId], RESOURCES);
    publishAdminChange(context);
    return getBatch(context, batchId);
  });
}

export function deleteBatch(context, batchId) {
  const { id } = getCurrentBatchRow(context, batchId);
  const message = "a batch with sessions, tests, assignments or announcements cannot be deleted";

  function deleteRows() {
    publishBatchChange(context, [id], RESOURCES);
    deleteBatchRow(context.database, id);
  }

  deleteUnlessReferenced(context, deleteRows, new ApiError(409, "BATCH_IN_USE", message));
}
