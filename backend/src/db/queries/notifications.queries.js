// Names are joined at read time, so that a renamed or deleted user leaves no copy behind.
const SELECT_NOTIFICATIONS = `
  SELECT notifications.id, notifications.user_id AS userId, notifications.student_id AS studentId, notifications.type,
    notifications.entity_id AS entityId, notifications.parameters, notifications.created_at AS createdAt,
    notifications.read_at AS readAt, notifications.push_failure_count AS pushFailureCount,
    notifications.parameters ->> 'examMode' AS examMode,
    recipients.language, students.name AS studentName, senders.name AS senderName
  FROM notifications
  JOIN users AS recipients ON recipients.id = notifications.user_id
  LEFT JOIN users AS students ON students.id = notifications.student_id AND students.id <> notifications.user_id
  LEFT JOIN users AS senders ON senders.id = notifications.parameters ->> 'senderId'`;

/** Returns {userId, studentId} for each student and for each of their parents. */
export function selectFamilyRecipients(database, studentIds) {
  return database.getRows(
    `SELECT value AS userId, value AS studentId FROM json_each(:studentIds)
     UNION ALL
     SELECT parent_id, student_id FROM parent_links WHERE student_id IN (SELECT value FROM json_each(:studentIds))`,
    { studentIds: JSON.stringify(studentIds) },
  );
}

/** Writes one row for each active user in `chunk.recipients`. */
export function insertNotifications(database, chunk) {
  database.runStatement(
    `INSERT INTO notifications (user_id, student_id, type, entity_id, parameters, created_at, push_due_at)
     SELECT users.id, recipients.value ->> 'studentId', :type, coalesce(recipients.value ->> 'entityId', :entityId),
       :parameters, :createdAt, :pushDueAt
     FROM json_each(:recipients) AS recipients CROSS JOIN users ON users.id = recipients.value ->> 'userId'
     WHERE users.deactivated_at IS NULL`,
    chunk,
  );
}

export function insertNotificationChunk(database, chunk) {
  database.runStatement(
    `INSERT INTO notification_chunks (recipients, type, entity_id, parameters, created_at, push_due_at)
     VALUES (:recipients, :type, :entityId, :parameters, :createdAt, :pushDueAt)`,
    chunk,
  );
}

export function findOldestNotificationChunk(database) {
  return database.getRow(
    `SELECT id, recipients, type, entity_id AS entityId, parameters, created_at AS createdAt, push_due_at AS pushDueAt
     FROM notification_chunks ORDER BY id LIMIT 1`,
  );
}

export function deleteNotificationChunk(database, chunkId) {
  database.runStatement("DELETE FROM notification_chunks WHERE id = ?", chunkId);
}

export function selectNotificationPage(database, { userId, cursor, limit }) {
  return database.getRows(
    `${SELECT_NOTIFICATIONS}
     WHERE notifications.user_id = :userId ${cursor ? "AND notifications.id < :id" : ""}
     ORDER BY notifications.id DESC LIMIT :limit + 1`,
    { userId, limit, ...cursor },
  );
}

export function countUnreadNotificationRows(database, userId) {
  return database.getValue("SELECT count(*) FROM notifications WHERE user_id = ? AND read_at IS NULL", userId);
}

/** Returns whether the user has a notification with `notificationId`. */
export function updateNotificationReadTime(database, change) {
  const sql = `UPDATE notifications SET read_at = coalesce(read_at, :readAt)
               WHERE id = :notificationId AND user_id = :userId`;
  return database.runStatement(sql, change) === 1;
}

/** With `entityId` null, covers all of the user's unread notifications. */
export function updateNotificationReadTimes(database, change) {
  database.runStatement(
    `UPDATE notifications SET read_at = :readAt
     WHERE user_id = :userId AND read_at IS NULL AND (:entityId IS NULL OR entity_id = :entityId)`,
    change,
  );
}

export function deleteUserEntityNotifications(database, userId, entityId) {
  database.runStatement("DELETE FROM notifications WHERE user_id = ? AND entity_id = ?", userId, entityId);
}

/** Also deletes the queued chunks. Returns the user id of each deleted row. */
export function deleteEntityNotificationRows(database, entityId) {
  database.runStatement("DELETE FROM notification_chunks WHERE entity_id = ?", entityId);
  return database.getValues("DELETE FROM notifications WHERE entity_id = ? RETURNING user_id", entityId);
}

/** Examines only the `limit` oldest rows, which needs no index on created_at. */
export function deleteNotificationsBefore(database, cutoffTime, limit) {
  database.runStatement(
    "DELETE FROM notifications WHERE created_at < ? AND id IN (SELECT id FROM notifications ORDER BY id LIMIT ?)",
    cutoffTime,
    limit,
  );
}

export function selectNotificationsDueForPush(database, currentTime, limit) {
  return database.getRows(
    `${SELECT_NOTIFICATIONS}
     WHERE notifications.push_due_at <= ? ORDER BY notifications.push_due_at, notifications.id LIMIT ?`,
    currentTime,
    limit,
  );
}

export function updatePushState(database, pushState) {
  database.runStatement(
    "UPDATE notifications SET push_due_at = :pushDueAt, push_failure_count = :pushFailureCount WHERE id = :id",
    pushState,
  );
}
