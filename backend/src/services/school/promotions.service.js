// The new school year: batches are archived, and their students join next year's batches, in one transaction.
// Each entry is {batchId, nextBatch: {name, courseId} or null, repeatingStudentIds, leavingStudentIds}.

import { randomUUID } from "node:crypto";
import { RESOURCES } from "@frontbench/shared/resources.js";
import { selectBatchStudentIds, selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import { findBatch, findCurrentBatchId, insertBatch } from "../../db/queries/school/batches.queries.js";
import { endBatchEnrolments } from "../../db/queries/school/memberships.queries.js";
import {
  copyTeacherSubjects,
  countUnfinishedWork,
  hasActivityInProgress,
  updateArchiveTime,
} from "../../db/queries/school/promotions.queries.js";
import { ApiError } from "../../errors.js";
import { publishBatchChange } from "../changes.service.js";
import { closeBatchSessions } from "../sessions/sessionStatus.service.js";
import { addBatchMembers, getCurrentBatchRow } from "./batches.service.js";
import { getCourse } from "./courses.service.js";
import { publishAdminChange } from "./schoolChanges.service.js";

/** Returns the entry's students in three groups, each {outcome, nextBatch, studentIds}. */
function groupStudents(context, { batchId, nextBatch, repeatingStudentIds, leavingStudentIds }) {
  const batch = getCurrentBatchRow(context, batchId);
  const promoted = { outcome: "promoted", nextBatch, studentIds: [] };
  const repeating = { outcome: "repeating", nextBatch: batch, studentIds: [] };
  const leaving = { outcome: "leaving", nextBatch: null, studentIds: [] };
  const groupsByStudentId = new Map([
    ...repeatingStudentIds.map((studentId) => [studentId, repeating]),
    ...leavingStudentIds.map((studentId) => [studentId, leaving]),
  ]);
  for (const studentId of selectBatchStudentIds(context.database, [batchId])) {
    const group = groupsByStudentId.get(studentId) ?? (nextBatch ? promoted : leaving);
    group.studentIds.push(studentId);
  }
  return [promoted, repeating, leaving];
}

/**
 * A destination's `namesake` is today's batch of that name and course. If it is not archived, the students join it.
 * Otherwise a new batch takes over its name and its teachers.
 */
function listDestinations(context, groups, archivedBatchIds) {
  const destinationsByKey = new Map();
  for (const { nextBatch, studentIds } of groups.filter((group) => group.nextBatch && group.studentIds.length > 0)) {
    const key = `${nextBatch.courseId}:${nextBatch.name.toLowerCase()}`;
    if (!destinationsByKey.has(key)) {
      const course = getCourse(context, nextBatch.courseId);
      const namesake = findBatch(context.database, findCurrentBatchId(context.database, nextBatch));
      const isNew = !namesake || archivedBatchIds.includes(namesake.id);
      destinationsByKey.set(key, { name: nextBatch.name, course, namesake, isNew, studentIds: new Set() });
    }
    studentIds.forEach((studentId) => destinationsByKey.get(key).studentIds.add(studentId));
  }
  return [...destinationsByKey.values()];
}

function planPromotion(context, entries) {
  const batchIds = entries.map((entry) => entry.batchId);
  const groups = entries.flatMap((entry) => groupStudents(context, entry));
  return { batchIds, groups, destinations: listDestinations(context, groups, batchIds) };
}

function buildReport({ database, clock }, { batchIds, groups, destinations }) {
  const countStudents = (outcome) =>
    new Set(groups.filter((group) => group.outcome === outcome).flatMap((group) => group.studentIds)).size;
  return {
    archivedBatchCount: batchIds.length,
    promotedCount: countStudents("promoted"),
    repeatingCount: countStudents("repeating"),
    leavingCount: countStudents("leaving"),
    nextBatches: destinations.map(({ name, course, namesake, isNew, studentIds }) => ({
      name,
      courseId: course.id,
      courseTitle: course.title,
      joiningStudentCount: studentIds.size,
      existingStudentCount: isNew ? 0 : namesake.studentCount,
      teacherCount: namesake?.teacherCount ?? 0,
    })),
    ...countUnfinishedWork(database, batchIds, clock.getTime()),
  };
}

function archiveBatch(context, batchId, archivedAt) {
  closeBatchSessions(context, batchId);
  endBatchEnrolments(context.database, batchId, archivedAt);
  updateArchiveTime(context.database, batchId, archivedAt);
}

function enrolInDestination(context, { name, course, namesake, isNew, studentIds }) {
  const { database } = context;
  const batchId = isNew ? randomUUID() : namesake.id;
  if (isNew) {
    insertBatch(database, { id: batchId, name, courseId: course.id });
  }
  if (isNew && namesake) {
    copyTeacherSubjects(database, { sourceBatchId: namesake.id, targetBatchId: batchId });
  }
  const teacherIds = namesake ? selectBatchTeacherIds(database, namesake.id) : [];
  addBatchMembers(context, batchId, { teacherIds, studentIds: [...studentIds] }, { defersNotifications: true });
}

export function previewPromotion(context, { batches }) {
  return buildReport(context, planPromotion(context, batches));
}

export function promoteBatches(context, { batches }) {
  const { database, clock } = context;
  return database.runInTransaction(() => {
    const plan = planPromotion(context, batches);
    const archivedAt = clock.getTime();
    if (hasActivityInProgress(database, plan.batchIds, archivedAt)) {
      throw new ApiError(409, "BATCH_BUSY", "one of batches has a live session or an attempt in progress");
    }
    const report = buildReport(context, plan);
    publishBatchChange(context, plan.batchIds, RESOURCES);
    publishAdminChange(context);
    plan.batchIds.forEach((batchId) => archiveBatch(context, batchId, archivedAt));
    plan.destinations.forEach((destination) => enrolInDestination(context, destination));
    return report;
  });
}
