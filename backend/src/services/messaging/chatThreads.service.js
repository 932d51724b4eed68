import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  countUnreadThreads,
  findVisibleThread,
  selectActiveParents,
  selectStudentTeachers,
  selectThreadPage,
  insertThread,
} from "../../db/queries/messaging/chat.queries.js";
import { createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { resolveStudentId } from "../access.service.js";

/** Null stands for all subjects. */
function parseSubjects(subjectsJson) {
  const subjects = JSON.parse(subjectsJson);
  return subjects.length > 0 ? subjects : null;
}

function serializeThread(context, thread) {
  return {
    id: thread.id,
    parentId: thread.parentId,
    parentName: thread.parentName,
    parentPreferredName: thread.parentPreferredName,
    parentPhotoUrl: createFileUrl(context, thread.parentPhotoFileName),
    teacherId: thread.teacherId,
    teacherName: thread.teacherName,
    teacherPhotoUrl: createFileUrl(context, thread.teacherPhotoFileName),
    teacherSubjects: parseSubjects(thread.subjectsJson),
    studentId: thread.studentId,
    studentName: thread.studentName,
    lastMessageAt: toTimestamp(thread.lastMessageAt),
    lastMessage: thread.lastSenderId ? { senderId: thread.lastSenderId, text: thread.lastMessageText } : null,
    unreadCount: thread.unreadCount,
    canSend: thread.canSend,
  };
}

export function getVisibleThread({ database }, user, threadId) {
  const thread = findVisibleThread(database, user, threadId);
  if (!thread) {
    throw createNotFoundError("chat thread", threadId);
  }
  return thread;
}

export function getThread(context, user, threadId) {
  return serializeThread(context, getVisibleThread(context, user, threadId));
}

export function listThreads(context, user, { studentId, cursor, limit }) {
  const visibleStudentId = studentId && resolveStudentId(context, user, studentId);
  const rows = selectThreadPage(context.database, user, { studentId: visibleStudentId, cursor, limit });
  return buildPage(rows, { limit, sortField: "lastMessageAt" }, (row) => serializeThread(context, row));
}

/** Counts the threads of a parent or teacher that hold an unread message. */
export function countUnreadChats({ database }, user) {
  return countUnreadThreads(database, user);
}

/** Lists, in one page, the teachers with whom `parent` may chat about a child. */
export function listChatTeachers(context, parent, studentId) {
  const teachers = selectStudentTeachers(context.database, resolveStudentId(context, parent, studentId));
  const items = teachers.map((teacher) => ({
    id: teacher.id,
    name: teacher.name,
    batchName: teacher.batchName,
    subjects: parseSubjects(teacher.subjectsJson),
    photoUrl: createFileUrl(context, teacher.photoFileName),
  }));
  return { items, nextCursor: null };
}

/** Lists, in one page, the parents with whom `teacher` may chat about a student. */
export function listChatParents(context, teacher, studentId) {
  const parents = selectActiveParents(context.database, resolveStudentId(context, teacher, studentId));
  const items = parents.map(({ id, name, photoFileName }) => ({
    id,
    name,
    photoUrl: createFileUrl(context, photoFileName),
  }));
  return { items, nextCursor: null };
}

/** A parent passes `teacherId`, and a teacher passes `parentId`. */
export function findOrCreateThread(context, user, { studentId, parentId = user.id, teacherId = user.id }) {
  const [contactRole, contactId, listContacts] =
    user.role === "parent" ? ["teacher", teacherId, listChatTeachers] : ["parent", parentId, listChatParents];
  if (!listContacts(context, user, studentId).items.some((contact) => contact.id === contactId)) {
    throw createNotFoundError(contactRole, contactId);
  }
  const threadId = insertThread(context.database, {
    id: randomUUID(),
    parentId,
    teacherId,
    studentId,
    openerRole: user.role,
    lastMessageAt: context.clock.getTime(),
  });
  return getThread(context, user, threadId);
}
