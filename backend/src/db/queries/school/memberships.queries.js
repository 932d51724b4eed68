/**
 * A condition on a row of `batch_memberships`: the members that an admin sees in a batch. They include deactivated
 * members, and the students that an archived batch had at the end.
 */
export const LISTED_MEMBER_CONDITION = `(
  left_at IS NULL OR is_suspended OR left_at = (SELECT archived_at FROM batches WHERE batches.id = batch_id))`;

export function selectListedMemberIds(database, batchId, role) {
  return database.getValues(
    `SELECT DISTINCT user_id FROM batch_memberships WHERE batch_id = ? AND role = ? AND ${LISTED_MEMBER_CONDITION}`,
    batchId,
    role,
  );
}

/** Returns the user's current batches or, for a deactivated user, those that a reactivation restores. */
export function selectListedBatchIds(database, userId) {
  return database.getValues(
    `SELECT batch_id FROM batch_memberships JOIN batches ON batches.id = batch_id
     WHERE user_id = ? AND archived_at IS NULL AND (left_at IS NULL OR is_suspended)`,
    userId,
  );
}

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

const END_MEMBERSHIPS_SQL = `
  UPDATE batch_memberships SET left_at = coalesce(left_at, max(joined_at, :leftAt)), is_suspended = 0
  WHERE (left_at IS NULL OR is_suspended)`;

/** With `batchId` null, ends the users' memberships of every batch. Returns the ids of the batches that were left. */
export function endMemberships(database, { userIds, batchId = null, leftAt }) {
  const parameters = { userIds: JSON.stringify(userIds), batchId, leftAt };
  database.runStatement(
    `DELETE FROM teacher_subjects
     WHERE teacher_id IN (SELECT value FROM json_each(:userIds)) AND batch_id = coalesce(:batchId, batch_id)`,
    parameters,
  );
  const batchIds = database.getValues(
    `${END_MEMBERSHIPS_SQL}
       AND user_id IN (SELECT value FROM json_each(:userIds)) AND batch_id = coalesce(:batchId, batch_id)
     RETURNING batch_id`,
    parameters,
  );
  return [...new Set(batchIds)];
}

export function endBatchEnrolments(database, batchId, leftAt) {
  database.runStatement(`${END_MEMBERSHIPS_SQL} AND batch_id = :batchId AND role = 'student'`, { batchId, leftAt });
}

/** Returns the ids of the batches that were left. */
export function suspendMemberships(database, userId, leftAt) {
  return database.getValues(
    `UPDATE batch_memberships SET left_at = max(joined_at, ?), is_suspended = 1 WHERE user_id = ? AND left_at IS NULL
     RETURNING batch_id`,
    leftAt,
    userId,
  );
}

/** Returns the ids of the batches that were joined again. */
export function resumeMemberships(database, userId, joinedAt) {
  const batchIds = database.getValues(
    "UPDATE batch_memberships SET is_suspended = 0 WHERE user_id = ? AND is_suspended RETURNING batch_id",
    userId,
  );
  batchIds.forEach((batchId) => insertMemberships(database, batchId, [userId], joinedAt));
  return batchIds;
}
