import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import { insertMessage, selectMessagePage, updateMessageReadTimes } from "../../db/queries/messaging/chat.queries.js";
import { deleteUserEntityNotifications } from "../../db/queries/notifications.queries.js";
import { ApiError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { getVisibleThread } from "./chatThreads.service.js";
import { markNotificationsRead } from "./inbox.service.js";
import { notifyUsers } from "../notifications.service.js";
import { resolveFileUrl } from "../uploads.service.js";

function serializeMessage(context, message) {
  return {
    id: message.id,
    threadId: message.threadId,
    sequenceNumber: message.sequenceNumber,
    senderId: message.senderId,
    requestId: message.requestId,
    text: message.text,
    imageUrl: createFileUrl(context, message.imageFileName),
    sentAt: toTimestamp(message.sentAt),
    readAt: toTimestamp(message.readAt),
  };
}

function broadcastToParticipants({ database, connections }, thread, type, payload) {
  database.runAfterCommit(() => connections.sendToUsers([thread.parentId, thread.teacherId], type, payload));
}

/** Keeps one inbox item per thread. It omits the text, which the lock screen of a shared phone would show. */
function notifyRecipient(context, thread, senderId) {
  const recipientId = senderId === thread.parentId ? thread.teacherId : thread.parentId;
  deleteUserEntityNotifications(context.database, recipientId, thread.id);
  notifyUsers(context, [recipientId], {
    type: "chat_message",
    entityId: thread.id,
    studentId: thread.studentId,
    parameters: { senderId },
  });
}

export function listMessages(context, user, threadId, { cursor, limit }) {
  const thread = getVisibleThread(context, user, threadId);
  const rows = selectMessagePage(context.database, { threadId: thread.id, cursor, limit });
  return buildPage(rows, { limit, sortField: "sequenceNumber" }, (row) => serializeMessage(context, row));
}

export function sendMessage(context, user, { threadId, text, imageUrl, requestId = null }) {
  const { database, clock } = context;
  const thread = getVisibleThread(context, user, threadId);
  if (!thread.canSend) {
    const reason = "the other participant is deactivated or no longer related to thread.studentId";
    throw new ApiError(409, "CHAT_CLOSED", `thread.canSend is false: ${reason}`);
  }
  const row = {
    id: randomUUID(),
    threadId,
    sequenceNumber: (thread.lastSequenceNumber ?? 0) + 1,
    senderId: user.id,
    requestId,
    text,
    imageFileName: resolveFileUrl(context, user, imageUrl, { fieldName: "imageUrl", kinds: ["image"] }),
    sentAt: clock.getTime(),
  };
  const message = serializeMessage(context, row);
  database.runInTransaction(() => {
    insertMessage(database, row);
    notifyRecipient(context, thread, user.id);
    broadcastToParticipants(context, thread, "message:new", message);
  });
  return message;
}

/** Stops at `sequenceNumber`, so that a message that the reader's app has not shown stays unread. */
export function markMessagesRead(context, user, threadId, { sequenceNumber }) {
  const { database, clock } = context;
  const thread = getVisibleThread(context, user, threadId);
  const receipt = { threadId, readerId: user.id, sequenceNumber };
  const readAt = clock.getTime();
  database.runInTransaction(() => {
    const readCount = updateMessageReadTimes(database, { ...receipt, readAt });
    if (readCount === thread.unreadCount) {
      markNotificationsRead(context, user, { entityId: threadId });
    }
    if (readCount > 0) {
      broadcastToParticipants(context, thread, "message:read", { ...receipt, readAt: toTimestamp(readAt) });
    }
  });
}
