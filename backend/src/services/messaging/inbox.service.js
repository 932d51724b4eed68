import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import {
  countUnreadNotificationRows,
  deleteNotificationsBefore,
  selectNotificationPage,
  updateNotificationReadTime,
  updateNotificationReadTimes,
} from "../../db/queries/notifications.queries.js";
import { createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { renderNotification } from "./notificationText.js";
import { NOTIFICATION_TYPES } from "../notificationTypes.js";

const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;
const MAX_DELETIONS_PER_RUN = 250;

function serializeNotification(context, notification) {
  const { title, body } = renderNotification(context, notification);
  return {
    id: notification.id,
    type: notification.type,
    group: NOTIFICATION_TYPES[notification.type].group,
    entityId: notification.entityId,
    examMode: notification.examMode ?? undefined,
    studentId: notification.studentId,
    studentName: notification.studentName,
    title,
    body,
    createdAt: toTimestamp(notification.createdAt),
    readAt: toTimestamp(notification.readAt),
  };
}

/** `language` overrides the stored one, which lags behind the app's for a moment after a change. */
export function listNotifications(context, user, { language, cursor, limit }) {
  const rows = selectNotificationPage(context.database, { userId: user.id, cursor, limit });
  return buildPage(rows, { limit, sortField: "id" }, (row) =>
    serializeNotification(context, { ...row, language: language ?? row.language }),
  );
}

export function countUnreadNotifications({ database }, user) {
  return countUnreadNotificationRows(database, user.id);
}

/** A whole batch opens a class or a test at once, so their receipts share a commit. */
export async function markNotificationRead({ database, clock }, user, notificationId) {
  const change = { userId: user.id, notificationId, readAt: clock.getTime() };
  if (!(await database.runInGroupCommit(() => updateNotificationReadTime(database, change)))) {
    throw createNotFoundError("notification", notificationId);
  }
}

/** Marks the user's notifications about `entityId`, or all of them when it is omitted. */
export function markNotificationsRead({ database, clock }, user, { entityId = null } = {}) {
  updateNotificationReadTimes(database, { userId: user.id, entityId, readAt: clock.getTime() });
}

export function deleteExpiredNotifications({ database, clock }) {
  deleteNotificationsBefore(database, clock.getTime() - NOTIFICATION_LIFETIME_MS, MAX_DELETIONS_PER_RUN);
}
