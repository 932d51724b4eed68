import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import { selectActiveUserIds } from "../../db/queries/accounts/users.queries.js";
import {
  countUnreadBatchAnnouncements,
  deleteAnnouncementReads,
  deleteAnnouncementRow,
  findAnnouncement,
  insertAnnouncement,
  insertAnnouncementRead,
  selectAnnouncementBatches,
  selectBatchAnnouncementPage,
  selectSchoolAnnouncementPage,
  updateAnnouncementRow,
} from "../../db/queries/messaging/announcements.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import {
  assertBatchIsCurrent,
  assertCanManageBatch,
  canViewBatchPeriod,
  listVisibleBatchIds,
} from "../access.service.js";
import { publishBatchChange, publishChange } from "../changes.service.js";
import { assertExpectedVersion, listChangedFields, recordEdit } from "../edits.service.js";
import { deleteEntityNotifications, notifyBatchesOncePerUser, notifyUsers } from "../notifications.service.js";
import { markNotificationsRead } from "./inbox.service.js";

function isAuthorOrAdmin(user, announcement) {
  return user.role === "admin" || user.id === announcement.authorId;
}

function serializeAnnouncement(user, announcement) {
  return {
    id: announcement.id,
    kind: announcement.kind,
    title: announcement.title,
    body: announcement.body,
    authorName: announcement.authorName,
    createdAt: toTimestamp(announcement.createdAt),
    editedAt: toTimestamp(announcement.editedAt),
    version: announcement.version,
    isRead: announcement.isRead,
    canEdit: isAuthorOrAdmin(user, announcement) && announcement.hasCurrentBatch,
  };
}

/** Returns the row with all of its `batchIds`, and the `visibleBatches` that `user` is in, or was in when it was posted. */
function getVisibleAnnouncement(context, user, announcementId) {
  const announcement = findAnnouncement(context.database, user.id, announcementId);
  const batches = selectAnnouncementBatches(context.database, announcementId);
  const currentBatchIds = new Set(listVisibleBatchIds(context, user));
  const visibleBatches = batches.filter(
    ({ id }) =>
      currentBatchIds.has(id) || canViewBatchPeriod(context, user, { batchId: id, startAt: announcement.createdAt }),
  );
  if (visibleBatches.length === 0) {
    throw createNotFoundError("announcement", announcementId);
  }
  return { ...announcement, batchIds: batches.map((batch) => batch.id), visibleBatches };
}

function getEditableAnnouncement(context, user, announcementId) {
  const announcement = getVisibleAnnouncement(context, user, announcementId);
  if (!isAuthorOrAdmin(user, announcement)) {
    throw new ApiError(403, "FORBIDDEN", "user must be the announcement's author or an admin");
  }
  if (!announcement.hasCurrentBatch) {
    assertBatchIsCurrent(context, announcement.batchIds[0]);
  }
  return announcement;
}

export function getAnnouncement(context, user, announcementId) {
  const announcement = getVisibleAnnouncement(context, user, announcementId);
  return {
    ...serializeAnnouncement(user, announcement),
    batchIds: announcement.visibleBatches.map((batch) => batch.id),
    batchNames: announcement.visibleBatches.map((batch) => batch.name),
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
  return buildPage(rows, { limit, sortField: "createdAt" }, (row) => serializeAnnouncement(user, row));
}

export function countUnreadAnnouncements(context, user, studentId) {
  return countUnreadBatchAnnouncements(context.database, user.id, listVisibleBatchIds(context, user, { studentId }));
}

/** The editor and the admins list the announcement, but get no notification about it. */
function publishStaffChange(context, editor) {
  publishChange(context, [editor.id, ...selectActiveUserIds(context.database, "admin")], ["announcements"]);
}

/** Marks the announcement as read for `sender`, and notifies everyone else in its batches. */
function notifyReaders(context, sender, { id, title, batchIds }, type) {
  const notification = { type, entityId: id, parameters: { title } };
  const teacherIds = new Set(batchIds.flatMap((batchId) => selectBatchTeacherIds(context.database, batchId)));
  teacherIds.delete(sender.id);
  insertAnnouncementRead(context.database, sender.id, id);
  notifyUsers(context, [...teacherIds], notification);
  notifyBatchesOncePerUser(context, batchIds, notification);
  publishStaffChange(context, sender);
}

export function createAnnouncement(context, author, { batchIds, kind, title, body }) {
  const { database, clock } = context;
  for (const batchId of batchIds) {
    assertCanManageBatch(context, author, batchId);
    assertBatchIsCurrent(context, batchId);
  }
  const id = randomUUID();
  database.runInTransaction(() => {
    insertAnnouncement(database, { id, authorId: author.id, kind, title, body, createdAt: clock.getTime() }, batchIds);
    notifyReaders(context, author, { id, title, batchIds }, "announcement_posted");
  });
  return getAnnouncement(context, author, id);
}

/** An omitted field keeps its value. An edit may change a date, so the announcement becomes unread and notifies again. */
export function updateAnnouncement(context, user, announcementId, { expectedVersion, ...changes }) {
  const { database, clock } = context;
  const storedAnnouncement = getEditableAnnouncement(context, user, announcementId);
  assertExpectedVersion(context, storedAnnouncement, expectedVersion);
  const fieldNames = listChangedFields(storedAnnouncement, changes);
  if (fieldNames.length > 0) {
    const announcement = { ...storedAnnouncement, ...changes, editedAt: clock.getTime() };
    database.runInTransaction(() => {
      updateAnnouncementRow(database, announcement);
      recordEdit(context, user, { tableName: "announcements", entityId: announcementId, fieldNames });
      deleteAnnouncementReads(database, announcementId);
      deleteEntityNotifications(context, announcementId);
      notifyReaders(context, user, announcement, "announcement_updated");
    });
  }
  return getAnnouncement(context, user, announcementId);
}

export function deleteAnnouncement(context, user, announcementId) {
  const { batchIds } = getEditableAnnouncement(context, user, announcementId);
  context.database.runInTransaction(() => {
    deleteAnnouncementRow(context.database, announcementId);
    deleteEntityNotifications(context, announcementId);
    publishBatchChange(context, batchIds, ["announcements"]);
    publishStaffChange(context, user);
  });
}

/** The optional `version` is the one that was read; a receipt that arrives after an edit changes nothing. */
export function markAnnouncementRead(context, user, announcementId, { version } = {}) {
  const announcement = getVisibleAnnouncement(context, user, announcementId);
  if (version === undefined || version === announcement.version) {
    context.database.runInTransaction(() => {
      insertAnnouncementRead(context.database, user.id, announcementId);
      markNotificationsRead(context, user, { entityId: announcementId });
    });
  }
}
