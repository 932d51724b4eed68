import { randomUUID } from "node:crypto";
import { DOUBT_AUTO_CLOSE_DAYS, DOUBT_STATUSES } from "@frontbench/shared/coursework.js";
import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import {
  findDoubt,
  insertDoubt,
  insertDoubtAnswer,
  markAnsweredDoubtsClosed,
  markDoubtClosed,
  markDoubtReopened,
  selectDoubtAnswers,
  selectDoubtCount,
  selectDoubtPage,
  selectMisroutedDoubts,
  selectStudentTeacherIds,
  updateUnassignedFlag,
} from "../../db/queries/coursework/doubts.queries.js";
import { selectActiveUserIds } from "../../db/queries/accounts/users.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { canViewStudent } from "../access.service.js";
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

function summarizeDoubt(context, doubt) {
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
  };
}

function canViewDoubt(context, user, doubt) {
  return (user.role === "teacher" && doubt.isUnassigned) || canViewStudent(context, user, doubt.studentId);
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

/** Sends the doubt to the teachers of the student's batches, or to every teacher when there are none. */
function routeDoubt(context, { id, studentId, subject }, notificationType) {
  const { database } = context;
  const studentTeacherIds = selectStudentTeacherIds(database, studentId);
  const isUnassigned = studentTeacherIds.length === 0;
  updateUnassignedFlag(database, id, isUnassigned);
  const teacherIds = isUnassigned ? selectActiveUserIds(database, "teacher") : studentTeacherIds;
  notifyUsers(context, teacherIds, { type: notificationType, entityId: id, parameters: { subject } });
}

/** `answerText`, `answerImageUrl` and `answeredBy` are those of the latest of `answers`. */
export function getDoubt(context, user, doubtId) {
  const doubt = getVisibleDoubt(context, user, doubtId);
  const answers = selectDoubtAnswers(context.database, doubtId).map((answer) => serializeAnswer(context, answer));
  const latestAnswer = answers.at(-1);
  return {
    ...summarizeDoubt(context, doubt),
    reopenText: doubt.reopenText,
    answers,
    answerText: latestAnswer?.text ?? null,
    answerImageUrl: latestAnswer?.imageUrl ?? null,
    answeredBy: latestAnswer?.teacherId ?? null,
  };
}

/** A teacher's list with open doubts is a queue, oldest first. Any other list is newest first. */
export function listDoubts(context, user, { status, cursor, limit }) {
  const statuses = status ? [status] : DOUBT_STATUSES;
  const isOldestFirst = user.role === "teacher" && statuses.includes("open");
  const rows = selectDoubtPage(context.database, user, { statuses, isOldestFirst, cursor, limit });
  return buildPage(rows, { limit, sortField: "createdAt" }, (doubt) => summarizeDoubt(context, doubt));
}

export function createDoubt(context, user, { subject, imageUrl, text }) {
  const doubt = {
    id: randomUUID(),
    studentId: user.id,
    subject,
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

export function answerDoubt(context, user, doubtId, { text, imageUrl }) {
  const { database, clock } = context;
  const doubt = getVisibleDoubt(context, user, doubtId);
  assertDoubtStatus(doubt, "open");
  const imageFileName = resolveImageUrl(context, user, imageUrl);
  database.runInTransaction(() => {
    insertDoubtAnswer(database, { doubtId, teacherId: user.id, text, imageFileName, answeredAt: clock.getTime() });
    const parameters = { subject: doubt.subject };
    notifyUsers(context, [doubt.studentId], { type: "doubt_answered", entityId: doubtId, parameters });
  });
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
}

export function closeDoubt(context, user, doubtId) {
  assertDoubtStatus(getVisibleDoubt(context, user, doubtId), "answered");
  markDoubtClosed(context.database, doubtId);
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
