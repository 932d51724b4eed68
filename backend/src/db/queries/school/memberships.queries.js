/** Returns those of `userIds` that were not yet in the batch. A deactivated user's membership starts suspended. */
export function insertMemberships(database, batchId, userIds, joinedAt) {
  return database.getValues(
    `INSERT INTO batch_memberships (batch_id, user_id, role, joined_at, left_at, is_suspended)
     SELECT :batchId, id, role, :joinedAt, iif(deactivated_at IS NULL, NULL, :joinedAt), deactivated_at IS NOT NULL
     FROM users
     WHERE id IN (SELECT value FROM json_each(:userIds)) AND NOT EXISTS (
       SELECT 1 FROM batch_memberships
       WHERE batch_id = :batchId AND user_id = users.id AND role = users.role AND (left_at IS NULL OR is_suspended))
     RETURNING user_id`,
    { batchId, userIds: JSON.stringify(userIds), joinedAt },
  );
}

/** With `batchId` null, ends the user's membership of every batch. */
export function endMemberships(database, { userId, batchId = null, leftAt }) {
  database.runStatement(
    `UPDATE batch_memberships SET left_at = coalesce(left_at, max(joined_at, :leftAt)), is_suspended = 0
     WHERE user_id = :userId AND batch_id = coalesce(:batchId, batch_id)`,
    { userId, batchId, leftAt },
  );
  database.runStatement(
    "DELETE FROM teacher_subjects WHERE teacher_id = :userId AND batch_id = coalesce(:batchId, batch_id)",
    { userId, batchId },
  );
}

export function suspendMemberships(database, userId, leftAt) {
  database.runStatement(
    "UPDATE batch_memberships SET left_at = max(joined_at, ?), is_suspended = 1 WHERE user_id = ? AND left_at IS NULL",
    leftAt,
    userId,
  );
}

export function resumeMemberships(database, userId, joinedAt) {
  const batchIds = database.getValues(
    "UPDATE batch_memberships SET is_suspended = 0 WHERE user_id = ? AND is_suspended RETURNING batch_id",
    userId,
  );
  batchIds.forEach((batchId) => insertMemberships(database, batchId, [userId], joinedAt));
}
