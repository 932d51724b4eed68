// Call the notify functions inside the transaction of the change that causes the notification.
// A notification is {type, entityId, parameters}; notifyUsers also takes the studentId that it is about.

import { selectBatchStudentIds } from "../db/queries/access.queries.js";
import {
  deleteEntityNotificationRows,
  deleteNotificationChunk,
  findOldestNotificationChunk,
  insertNotificationChunk,
  insertNotifications,
  selectFamilyRecipients,
} from "../db/queries/notifications.queries.js";
import { runInSteps } from "../steps.js";
import { publishChange } from "./changes.service.js";
import { NOTIFICATION_TYPES } from "./notificationTypes.js";

// Each recipient's row changes another index page, so thousands in one commit would block the event loop.
const IMMEDIATE_RECIPIENT_COUNT = 250;
const RECIPIENTS_PER_QUEUED_CHUNK = 50;

function writeChunk(context, chunk) {
  insertNotifications(context.database, chunk);
  const userIds = JSON.parse(chunk.recipients).map(({ userId }) => userId);
  publishChange(context, userIds, ["notifications", ...NOTIFICATION_TYPES[chunk.type].resources]);
}

/** Keeps one recipient for each user. That of a parent with several children names no child. */
function mergeRecipientsByUser(recipients) {
  const recipientsByUserId = new Map();
  for (const { userId, studentId } of recipients) {
    recipientsByUserId.set(userId, { userId, studentId: recipientsByUserId.has(userId) ? null : studentId });
  }
  return [...recipientsByUserId.values()];
}

/**
 * Writes the first chunk of `recipients` to their inboxes, and queues the other chunks for writeQueuedChunks.
 * `isDeferred` queues the first one too, for a transaction that causes many notifications.
 */
function storeNotification(context, recipients, { type, entityId, parameters = {}, isDeferred = false }) {
  const { database, clock, pushSender } = context;
  if (!Object.hasOwn(NOTIFICATION_TYPES, type)) {
    throw new Error(`notification.type must be a key of NOTIFICATION_TYPES, got ${JSON.stringify(type)}`);
  }
  const createdAt = clock.getTime();
  const pushDueAt = pushSender ? createdAt : null;
  const columns = { type, entityId, parameters: JSON.stringify(parameters), createdAt, pushDueAt };
  const buildChunk = (offset, count) => ({
    ...columns,
    recipients: JSON.stringify(recipients.slice(offset, offset + count)),
  });
  const immediateCount = isDeferred ? 0 : Math.min(recipients.length, IMMEDIATE_RECIPIENT_COUNT);
  if (immediateCount > 0) {
    writeChunk(context, buildChunk(0, immediateCount));
  }
  for (let offset = immediateCount; offset < recipients.length; offset += RECIPIENTS_PER_QUEUED_CHUNK) {
    insertNotificationChunk(database, buildChunk(offset, RECIPIENTS_PER_QUEUED_CHUNK));
  }
}

export function notifyUsers(context, userIds, { studentId = null, ...notification }) {
  const recipients = userIds.map((userId) => ({ userId, studentId }));
  storeNotification(context, recipients, notification);
}

/** Notifies the students and their parents. */
export function notifyStudents(context, studentIds, notification) {
  storeNotification(context, selectFamilyRecipients(context.database, studentIds), notification);
}

/** Notifies each family about its own attempt at `test`. `attempts` is [{attemptId, studentId}]. */
export function notifyAttemptOwners(context, test, attempts, type) {
  const attemptIdsByStudentId = new Map(attempts.map(({ studentId, attemptId }) => [studentId, attemptId]));
  const recipients = selectFamilyRecipients(context.database, [...attemptIdsByStudentId.keys()]).map((recipient) => ({
    ...recipient,
    entityId: attemptIdsByStudentId.get(recipient.studentId),
  }));
  storeNotification(context, recipients, { type, entityId: test.id, parameters: { title: test.title } });
}

/** Notifies the students of the batches and their parents. */
export function notifyBatches(context, batchIds, notification) {
  notifyStudents(context, selectBatchStudentIds(context.database, batchIds), notification);
}

/** Like notifyBatches for something that is the same for every student, so a parent of several gets it once. */
export function notifyBatchesOncePerUser(context, batchIds, notification) {
  const recipients = selectFamilyRecipients(context.database, selectBatchStudentIds(context.database, batchIds));
  storeNotification(context, mergeRecipientsByUser(recipients), notification);
}

/** Deletes everyone's inbox items and unsent pushes about `entityId`. */
export function deleteEntityNotifications(context, entityId) {
  publishChange(context, deleteEntityNotificationRows(context.database, entityId), ["notifications"]);
}

export function writeQueuedChunks(context) {
  const { database } = context;
  return runInSteps(() => {
    const chunk = findOldestNotificationChunk(database);
    if (chunk) {
      database.runInTransaction(() => {
        writeChunk(context, chunk);
        deleteNotificationChunk(database, chunk.id);
      });
    }
    return chunk === undefined;
  });
}
