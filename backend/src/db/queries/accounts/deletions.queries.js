export function selectDeletionRequestPage(database, { cursor, limit }) {
  return database.getRows(
    `SELECT id, deletion_requested_at AS deletionRequestedAt FROM users
     WHERE deletion_requested_at IS NOT NULL AND deleted_at IS NULL
       ${cursor ? "AND (deletion_requested_at, id) > (:sortValue, :id)" : ""}
     ORDER BY deletion_requested_at, id LIMIT :limit + 1`,
    { limit, ...cursor },
  );
}

const DELETION_STATEMENTS = [
  "INSERT INTO pending_erasures (user_id, name, phone) SELECT id, name, phone FROM users WHERE id = :userId",
  `INSERT INTO former_parent_links (parent_id, student_id)
   SELECT parent_id, student_id FROM parent_links WHERE student_id = :userId`,
  `UPDATE users SET name = 'Deleted user', preferred_name = NULL, phone = NULL, email = NULL, password_hash = NULL,
     admission_number = NULL, photo_file_name = NULL, deactivated_at = coalesce(deactivated_at, :deletedAt),
     deleted_at = :deletedAt
   WHERE id = :userId`,
];

/** Anonymizes the user's own row, and queues the erasure of the other tables. */
export function markUserDeleted(database, userId, deletedAt) {
  DELETION_STATEMENTS.forEach((sql) => database.runStatement(sql, { userId, deletedAt }));
}

export function selectDeletedUserIds(database, userIds) {
  return database.getValues(
    "SELECT id FROM users WHERE id IN (SELECT value FROM json_each(?)) AND deleted_at IS NOT NULL",
    JSON.stringify(userIds),
  );
}
