import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  countUnreadThreads,
  findThreadId,
  findVisibleThread,
  insertThread,
  selectStudentTeachers,
  selectThreadPage,
} from "../../db/queries/messaging/chat.queries.js";
import { createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { resolveStudentId } from "../access.service.js";

function serializeThread(context, thread) {
  return {
    id: thread.id,
    parentId: thread.parentId,
    parentName: thread.parentName,
    parentPhotoUrl: createFileUrl(context, thread.parentPhotoFileName),
    teacherId: thread.teacherId,
    teacherName: thread.teacherName,
    teacherPhotoUrl: createFileUrl(context, thread.teacherPhotoFileName),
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
    photoUrl: createFileUrl(context, teacher.photoFileName),
  }));
  return { items, nextCursor: null };
}

export function findOrCreateThread(context, parent, { teacherId, studentId }) {
  const { database, clock } = context;
  if (!listChatTeachers(context, parent, studentId).items.some((teacher) => teacher.id === teacherId)) {
    throw createNotFoundError("teacher", teacherId);
  }
  const participants = { parentId: parent.id, teacherId, studentId };
  const threadId =
    findThreadId(database, participants) ??
    insertThread(database, { ...participants, id: randomUUID(), lastMessageAt: clock.getTime() });
  return getThread(context, parent, threadId);
}
