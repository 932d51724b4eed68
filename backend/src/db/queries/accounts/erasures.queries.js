// A deleted user's personal data in other tables. A new column that holds some must be added here.
// Rows that are not named, such as attempts, attendance and payments, hold only the user's id and stay.

const ROWS_PER_STEP = 100;
const THREAD_IDS_SQL = `
  SELECT id FROM chat_threads WHERE parent_id = :userId OR teacher_id = :userId OR student_id = :userId`;
const DOUBT_IDS_SQL = "SELECT id FROM doubts WHERE student_id = :userId";
const REPLY_IDS_SQL = "SELECT reply_id FROM hand_raises WHERE student_id = :userId";

// No index finds these rows, so each table is read in ranges of `rangeSize` rowids.
const SCANNED_TABLES = [
  {
    // The stored response to another user's request, such as an enrolment or a message, can describe this user.
    tableName: "idempotency_keys",
    rangeSize: 1000,
    condition: `user_id = :userId OR instr(result_json, :userId) OR instr(result_json, json_quote(:name))
      OR instr(result_json, :phone)
      OR (instr(result_json, '"threadId"') AND result_json ->> 'threadId' IN (${THREAD_IDS_SQL}))`,
  },
  { tableName: "notifications", rangeSize: 2000, condition: "+user_id = :userId OR student_id = :userId" },
];

// Each is repeated until it matches no row, and returns the name of the file that a row held, or NULL.
const ERASURE_STATEMENTS = [
  "DELETE FROM parent_links WHERE parent_id = :userId OR student_id = :userId RETURNING NULL",
  "DELETE FROM former_parent_links WHERE parent_id = :userId RETURNING NULL",
  `DELETE FROM notifications WHERE entity_id IN (${THREAD_IDS_SQL} UNION ALL ${DOUBT_IDS_SQL}) RETURNING NULL`,
  `DELETE FROM messages WHERE thread_id IN (${THREAD_IDS_SQL}) RETURNING image_file_name`,
  `DELETE FROM chat_threads WHERE id IN (${THREAD_IDS_SQL}) RETURNING NULL`,
  `DELETE FROM doubt_answers WHERE doubt_id IN (${DOUBT_IDS_SQL}) RETURNING image_file_name`,
  "DELETE FROM doubts WHERE student_id = :userId RETURNING image_file_name",
  `DELETE FROM submission_files WHERE submission_id IN (SELECT id FROM submissions WHERE student_id = :userId)
   RETURNING file_name`,
  "UPDATE submissions SET comment = NULL WHERE student_id = :userId AND comment IS NOT NULL RETURNING NULL",
  // A reply to several hands stays until all of their students are deleted.
  `UPDATE hand_replies SET text = NULL, image_file_name = NULL
   WHERE id IN (${REPLY_IDS_SQL}) AND coalesce(text, image_file_name) IS NOT NULL
     AND NOT EXISTS (
       SELECT 1 FROM hand_raises JOIN users ON users.id = student_id WHERE reply_id = hand_replies.id AND deleted_at IS NULL)
   RETURNING NULL`,
  `UPDATE hand_raises SET question_text = NULL, image_file_name = NULL
   WHERE student_id = :userId AND coalesce(question_text, image_file_name) IS NOT NULL RETURNING NULL`,
  "DELETE FROM report_remarks WHERE student_id = :userId RETURNING NULL",
  "UPDATE mark_corrections SET reason = NULL WHERE student_id = :userId AND reason IS NOT NULL RETURNING NULL",
  "DELETE FROM muted_notification_groups WHERE user_id = :userId RETURNING NULL",
  "DELETE FROM announcement_reads WHERE user_id = :userId RETURNING NULL",
];

function* eraseScannedRows(database, { tableName, rangeSize, condition }, erasure) {
  const firstRowId = database.getValue(`SELECT min(rowid) FROM ${tableName}`);
  const lastRowId = database.getValue(`SELECT max(rowid) FROM ${tableName}`);
  const sql = `DELETE FROM ${tableName} WHERE rowid >= :rowId AND rowid < :rowId + ${rangeSize} AND (${condition})`;
  for (let rowId = firstRowId; rowId !== null && rowId <= lastRowId; rowId += rangeSize) {
    database.runStatement(sql, { ...erasure, rowId });
    yield [];
  }
}

function* eraseIndexedRows(database, sql, { userId }) {
  let fileNames;
  do {
    fileNames = database.getValues(`${sql} LIMIT ${ROWS_PER_STEP}`, { userId });
    yield fileNames.filter((fileName) => fileName !== null);
  } while (fileNames.length === ROWS_PER_STEP);
}

function* selectOwnFileNames(database, { userId }) {
  const sql = `SELECT rowid AS rowId, file_name AS fileName FROM uploads
               WHERE owner_id = ? AND rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_STEP}`;
  let uploads = database.getRows(sql, userId, 0);
  while (uploads.length > 0) {
    yield uploads.map((upload) => upload.fileName);
    uploads = database.getRows(sql, userId, uploads.at(-1).rowId);
  }
}

/**
 * Each iteration erases a bounded number of rows, and yields the names of files that may no longer be in use.
 * Starting again from the first step is harmless.
 */
export function* iterateErasureSteps(database, erasure) {
  // An UPDATE cannot return the value that it replaces.
  const replyFileNames = database.getValues(
    `SELECT image_file_name FROM hand_replies WHERE id IN (${REPLY_IDS_SQL}) AND image_file_name IS NOT NULL`,
    erasure,
  );
  for (const table of SCANNED_TABLES) {
    yield* eraseScannedRows(database, table, erasure);
  }
  for (const sql of ERASURE_STATEMENTS) {
    yield* eraseIndexedRows(database, sql, erasure);
  }
  yield replyFileNames;
  yield* selectOwnFileNames(database, erasure);
  database.runStatement("UPDATE pending_erasures SET name = NULL, phone = NULL WHERE user_id = ?", erasure.userId);
}

/** Returns {userId, name, phone} for each. */
export function selectPendingErasures(database) {
  return database.getRows("SELECT user_id AS userId, name, phone FROM pending_erasures");
}

export function deleteFinishedErasures(database) {
  database.runStatement("DELETE FROM pending_erasures WHERE name IS NULL");
}

export function isClassOrExamInProgress(database) {
  return database.hasRow(
    "SELECT 1 FROM sessions WHERE status = 'live' UNION ALL SELECT 1 FROM attempts WHERE submitted_at IS NULL",
  );
}

/** Returns whether the log was truncated. It does not wait for a reader, such as a backup. */
export function truncateWriteAheadLog({ connection }) {
  const busyTimeoutMs = connection.pragma("busy_timeout", { simple: true });
  connection.pragma("busy_timeout = 0");
  try {
    return connection.pragma("wal_checkpoint(TRUNCATE)")[0].busy === 0;
  } finally {
    connection.pragma(`busy_timeout = ${busyTimeoutMs}`);
  }
}
