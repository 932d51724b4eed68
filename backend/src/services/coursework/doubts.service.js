import { randomUUID } from "node:crypto";
import { DOUBT_AUTO_CLOSE_DAYS, DOUBT_STATUSES } from "@frontbench/shared/coursework.js";
import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import {
  findDoubt,
  findStudentSubjectName,
  insertDoubt,
  insertDoubtAnswer,
  markAnsweredDoubtsClosed,
  markDoubtClosed,
  markDoubtReopened,
  selectDoubtAnswers,
  selectDoubtCount,
  selectDoubtPage,
  selectDoubtTeacherIds,
  selectMisroutedDoubts,
  selectOldestOpenDoubts,
  updateUnassignedFlag,
} from "../../db/queries/coursework/doubts.queries.js";
import { selectActiveUserIds } from "../../db/queries/accounts/users.queries.js";
import { ApiError, createFieldError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { canViewStudent } from "../access.service.js";
import { publishChange } from "../changes.service.js";
import { notifyUsers } from "../notifications.service.js";
import { resolveFileUrl } from "../uploads.service.js";

const ERROR_CODES_BY_EXPECTED_STATUS = { open: "DOUBT_NOT_OPEN", answered: "DOUBT_NOT_ANSWERED" };

function serializeAnswer(context, answer) {
  return {
    teacherId: answer.teacherId,
    teacherName: answer.teacherName,
    text: answer.text,
    imageUrl: createFileUrl(context, answer.imageFileName),
    answeredAt: toTimestamp(answer.answeredAt),
  };
}

/** `answerText`, `answerImageUrl` and `answeredBy` are those of the latest of `answers`. */
function serializeDoubt(context, doubt) {
  const answers = selectDoubtAnswers(context.database, doubt.id).map((answer) => serializeAnswer(context, answer));
  const latestAnswer = answers.at(-1);
  return {
    id: doubt.id,
    studentId: doubt.studentId,
    studentName: doubt.studentName,
    subject: doubt.subject,
    imageUrl: createFileUrl(context, doubt.imageFileName),
    text: doubt.text,
    status: doubt.status,
    createdAt: toTimestamp(doubt.createdAt),
    reopenedAt: toTimestamp(doubt.reopenedAt),
    reopenText: doubt.reopenText,
    answers,
    answerText: latestAnswer?.text ?? null,
    answerImageUrl: latestAnswer?.imageUrl ?? null,
    answeredBy: latestAnswer?.teacherId ?? null,
  };
}

function canViewDoubt(context, user, doubt) {
  return user.role === "teacher"
    ? doubt.isUnassigned || selectDoubtTeacherIds(context.database, doubt.id).includes(user.id)
    : canViewStudent(context, user, doubt.studentId);
}

function getVisibleDoubt(context, user, doubtId) {
  const doubt = findDoubt(context.database, doubtId);
  if (!doubt || !canViewDoubt(context, user, doubt)) {
    throw createNotFoundError("doubt", doubtId);
  }
  return doubt;
}

function assertDoubtStatus(doubt, expectedStatus) {
  if (doubt.status !== expectedStatus) {
    const message = `doubt.status must be "${expectedStatus}", got "${doubt.status}"`;
    throw new ApiError(409, ERROR_CODES_BY_EXPECTED_STATUS[expectedStatus], message);
  }
}

function resolveImageUrl(context, user, imageUrl) {
  return resolveFileUrl(context, user, imageUrl, { fieldName: "imageUrl", kinds: ["image"] });
}

/** The doubt of a student who has no teacher goes to every teacher. */
function listRecipientIds({ database }, { id, isUnassigned }) {
  return isUnassigned ? selectActiveUserIds(database, "teacher") : selectDoubtTeacherIds(database, id);
}

function publishDoubtChange(context, doubt) {
  publishChange(context, [doubt.studentId, ...listRecipientIds(context, doubt)], ["doubts"]);
}

function routeDoubt(context, { id, studentId, subject }, notificationType) {
  const isUnassigned = selectDoubtTeacherIds(context.database, id).length === 0;
  updateUnassignedFlag(context.database, id, isUnassigned);
  const notification = { type: notificationType, entityId: id, parameters: { subject } };
  notifyUsers(context, listRecipientIds(context, { id, isUnassigned }), notification);
  publishChange(context, [studentId], ["doubts"]);
}

export function getDoubt(context, user, doubtId) {
  return serializeDoubt(context, getVisibleDoubt(context, user, doubtId));
}

/** A staff list with open doubts is a queue, oldest first. Any other list is newest first. */
export function listDoubts(context, user, { batchId, status, cursor, limit }) {
  if (user.role === "admin" && batchId === undefined) {
    throw createFieldError("batchId", "is required for role admin");
  }
  const statuses = status ? [status] : DOUBT_STATUSES;
  const isOldestFirst = user.role !== "student" && statuses.includes("open");
  const rows = selectDoubtPage(context.database, user, { batchId, statuses, isOldestFirst, cursor, limit });
  return buildPage(rows, { limit, sortField: "createdAt" }, (doubt) => serializeDoubt(context, doubt));
}

export function createDoubt(context, user, { subject, imageUrl, text }) {
  const doubt = {
    id: randomUUID(),
    studentId: user.id,
    subject: findStudentSubjectName(context.database, user.id, subject) ?? subject,
    imageFileName: resolveImageUrl(context, user, imageUrl),
    text,
    createdAt: context.clock.getTime(),
  };
  context.database.runInTransaction(() => {
    insertDoubt(context.database, doubt);
    routeDoubt(context, doubt, "doubt_posted");
  });
  return getDoubt(context, user, doubt.id);
}

/** The optional `reopenedAt` is the doubt's as the teacher saw it: null before a follow-up. */
export function answerDoubt(context, user, doubtId, { text, imageUrl, reopenedAt }) {
  const { database, clock } = context;
  const doubt = getVisibleDoubt(context, user, doubtId);
  assertDoubtStatus(doubt, "open");
  if (reopenedAt !== undefined && reopenedAt !== doubt.reopenedAt) {
    const message = `reopenedAt must be ${toTimestamp(doubt.reopenedAt)}, got ${toTimestamp(reopenedAt)}`;
    throw new ApiError(409, "DOUBT_REOPENED", message);
  }
  const imageFileName = resolveImageUrl(context, user, imageUrl);
  database.runInTransaction(() => {
    insertDoubtAnswer(database, { doubtId, teacherId: user.id, text, imageFileName, answeredAt: clock.getTime() });
    const parameters = { subject: doubt.subject };
    notifyUsers(context, [doubt.studentId], { type: "doubt_answered", entityId: doubtId, parameters });
    publishDoubtChange(context, doubt);
  });
  return getDoubt(context, user, doubtId);
}

export function reopenDoubt(context, user, doubtId, { text }) {
  const doubt = getVisibleDoubt(context, user, doubtId);
  assertDoubtStatus(doubt, "answered");
  if (doubt.reopenedAt !== null) {
    const message = `doubt.reopenedAt must be null, got ${toTimestamp(doubt.reopenedAt)}`;
    throw new ApiError(409, "DOUBT_ALREADY_REOPENED", message);
  }
  context.database.runInTransaction(() => {
    markDoubtReopened(context.database, { doubtId, reopenText: text, reopenedAt: context.clock.getTime() });
    routeDoubt(context, doubt, "doubt_reopened");
  });
  return getDoubt(context, user, doubtId);
}

export function closeDoubt(context, user, doubtId) {
  const doubt = getVisibleDoubt(context, user, doubtId);
  assertDoubtStatus(doubt, "answered");
  markDoubtClosed(context.database, doubtId);
  publishDoubtChange(context, doubt);
  return getDoubt(context, user, doubtId);
}

export function closeExpiredDoubts({ database, clock }) {
  markAnsweredDoubtsClosed(database, clock.getTime() - DOUBT_AUTO_CLOSE_DAYS * DAY_MS);
}

/** Keeps every open doubt in some teacher's list after a change of enrolment. */
export function rerouteOpenDoubts(context) {
  for (const doubt of selectMisroutedDoubts(context.database)) {
    context.database.runInTransaction(() => routeDoubt(context, doubt, "doubt_posted"));
  }
}

export function countOpenDoubts(context, user) {
  return selectDoubtCount(context.database, user, "open");
}

/** Returns {batchId, subject, oldestOpenDoubtAt} for each subject of each current batch that has an open doubt. */
export function listOldestOpenDoubts({ database }) {
  return selectOldestOpenDoubts(database);
}
