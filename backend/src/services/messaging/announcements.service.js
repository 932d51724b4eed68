import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import {
  countUnreadBatchAnnouncements,
  findAnnouncement,
  insertAnnouncement,
  insertAnnouncementRead,
  selectAnnouncementBatches,
  selectBatchAnnouncementPage,
  selectSchoolAnnouncementPage,
} from "../../db/queries/messaging/announcements.queries.js";
import { createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { listVisibleBatchIds } from "../access.service.js";
import { markNotificationsRead } from "./inbox.service.js";
import { notifyBatches, notifyUsers } from "../notifications.service.js";

function serializeAnnouncement(announcement) {
  return {
    id: announcement.id,
    kind: announcement.kind,
    title: announcement.title,
    body: announcement.body,
    authorName: announcement.authorName,
    createdAt: toTimestamp(announcement.createdAt),
    isRead: announcement.isRead,
  };
}

/** The result names only the target batches that `user` may see. */
export function getAnnouncement(context, user, announcementId) {
  const { database } = context;
  const visibleBatchIds = new Set(listVisibleBatchIds(context, user));
  const batches = selectAnnouncementBatches(database, announcementId).filter((batch) => visibleBatchIds.has(batch.id));
  if (batches.length === 0) {
    throw createNotFoundError("announcement", announcementId);
  }
  return {
    ...serializeAnnouncement(findAnnouncement(database, user.id, announcementId)),
    batchIds: batches.map((batch) => batch.id),
    batchNames: batches.map((batch) => batch.name),
  };
}

export function listAnnouncements(context, user, { studentId, cursor, limit }) {
  const { database } = context;
  const page = { userId: user.id, cursor, limit };
  // Merging the lists of all batches would cost more as the school grows.
  const rows =
    user.role === "admin" && studentId === undefined
      ? selectSchoolAnnouncementPage(database, page)
      : selectBatchAnnouncementPage(database, listVisibleBatchIds(context, user, { studentId }), page);
  return buildPage(rows, { limit, sortField: "createdAt" }, serializeAnnouncement);
}

export function countUnreadAnnouncements(context, user, studentId) {
  return countUnreadBatchAnnouncements(context.database, user.id, listVisibleBatchIds(context, user, { studentId }));
}

export function createAnnouncement(context, author, { batchIds, kind, title, body }) {
  const { database, clock } = context;
  const authorBatchIds = new Set(listVisibleBatchIds(context, author));
  const unknownBatchId = batchIds.find((batchId) => !authorBatchIds.has(batchId));
  if (unknownBatchId !== undefined) {
    throw createNotFoundError("batch", unknownBatchId);
  }
  const id = randomUUID();
  const notification = { type: "announcement_posted", entityId: id, parameters: { title } };
  const teacherIds = new Set(batchIds.flatMap((batchId) => selectBatchTeacherIds(database, batchId)));
  teacherIds.delete(author.id);
  database.runInTransaction(() => {
    insertAnnouncement(database, { id, authorId: author.id, kind, title, body, createdAt: clock.getTime() }, batchIds);
    insertAnnouncementRead(database, author.id, id);
    notifyUsers(context, [...teacherIds], notification);
    notifyBatches(context, batchIds, notification);
  });
  return getAnnouncement(context, author, id);
}

export function markAnnouncementRead(context, user, announcementId) {
  const { id } = getAnnouncement(context, user, announcementId);
  context.database.runInTransaction(() => {
    insertAnnouncementRead(context.database, user.id, id);
    markNotificationsRead(context, user, { entityId: id });
  });
}
