// Call these inside the transaction of the change that causes the notification.
// A notification is {type, entityId, parameters}; notifyUsers also takes the studentId that it is about.

import { selectBatchStudentIds } from "../db/queries/access.queries.js";
import { insertStudentNotifications, insertUserNotifications } from "../db/queries/notifications.queries.js";

function buildNotificationRow({ clock }, { type, entityId, studentId = null, parameters = {} }) {
  return { type, entityId, studentId, parameters: JSON.stringify(parameters), createdAt: clock.getTime() };
}

export function notifyUsers(context, userIds, notification) {
  insertUserNotifications(context.database, userIds, buildNotificationRow(context, notification));
}

/** Notifies the students and their parents. */
export function notifyStudents(context, studentIds, notification) {
  insertStudentNotifications(context.database, studentIds, buildNotificationRow(context, notification));
}

/** Notifies the students of the batches and their parents. */
export function notifyBatches(context, batchIds, notification) {
  notifyStudents(context, selectBatchStudentIds(context.database, batchIds), notification);
}
