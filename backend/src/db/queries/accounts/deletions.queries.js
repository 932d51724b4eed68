export function selectDeletionRequestPage(database, { cursor, limit }) {
  return database.getRows(
    `SELECT id, deletion_requested_at AS deletionRequestedAt FROM users
     WHERE deletion_requested_at IS NOT NULL AND deleted_at IS NULL
       ${cursor ? "AND (deletion_requested_at, id) > (:sortValue, :id)" : ""}
     ORDER BY deletion_requested_at, id LIMIT :limit + 1`,
    { limit, ...cursor },
  );
}

const USER_THREAD_IDS = "SELECT id FROM chat_threads WHERE parent_id = :id OR teacher_id = :id OR student_id = :id";

// Rows that are not named here, such as attempts, attendance and payments, hold only the user's id and stay.
const ERASURE_STATEMENTS = [
  // The stored response to another user's request, such as an enrolment or a message, can describe this user.
  `DELETE FROM idempotency_keys
   WHERE user_id = :id OR instr(result_json, :id) OR instr(result_json, json_quote(:name))
     OR result_json ->> 'threadId' IN (${USER_THREAD_IDS})`,
  "DELETE FROM parent_links WHERE parent_id = :id OR student_id = :id",
  "DELETE FROM doubts WHERE student_id = :id",
  "DELETE FROM submissions WHERE student_id = :id",
  `DELETE FROM chat_threads WHERE id IN (${USER_THREAD_IDS})`,
  "DELETE FROM notifications WHERE user_id = :id OR student_id = :id",
  "DELETE FROM muted_notification_groups WHERE user_id = :id",
  "DELETE FROM announcement_reads WHERE user_id = :id",
  "UPDATE hand_raises SET question_text = NULL WHERE student_id = :id",
  `UPDATE users SET name = 'Deleted user', phone = NULL, email = NULL, password_hash = NULL, admission_number = NULL,
     photo_file_name = NULL, deactivated_at = :deletedAt, deleted_at = :deletedAt
   WHERE id = :id`,
];

export function erasePersonalData(database, { id, name }, deletedAt) {
  ERASURE_STATEMENTS.forEach((sql) => database.runStatement(sql, { id, name, deletedAt }));
}

/** The write-ahead log holds earlier versions of erased rows until it is truncated. Returns whether it was. */
export function truncateWriteAheadLog(database) {
  return database.getRow("PRAGMA wal_checkpoint(TRUNCATE)").busy === 0;
}
