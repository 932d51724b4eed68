import { SESSION_SCOPE_CONDITION } from "../sessions/sessions.queries.js";
import { HAND_COLUMNS, IS_UNANSWERED, STUDENT_NAME } from "./handColumns.js";

// A student who changed batch still gets a reply; a deactivated one cannot read it.
const AWAITS_REPLY = `${IS_UNANSWERED} AND (SELECT deactivated_at FROM users WHERE users.id = hands.student_id) IS NULL`;

// The join starts from an index of the batches' sessions, so that its cost does not grow with other batches' hands.
// It reads a session's row only once it has found a hand.
const FROM_HANDS_IN_SCOPE = `
  FROM sessions AS batch_sessions INDEXED BY sessions_by_batch
  CROSS JOIN hand_raises AS hands INDEXED BY hand_raises_unanswered ON hands.session_id = batch_sessions.id
  CROSS JOIN sessions ON sessions.rowid = batch_sessions.rowid
  WHERE batch_sessions.batch_id IN (SELECT value FROM json_each(:batchIds)) AND ${AWAITS_REPLY}
    AND ${SESSION_SCOPE_CONDITION}`;

/** Hands that were raised in the same millisecond keep their order in the queue. */
export function selectUnansweredHandPage(database, { batchIds, cursor, ...parameters }) {
  const isAfterCursor = `(raised_at, sequence_number)
    > (:sortValue, (SELECT sequence_number FROM hand_raises WHERE id = :id))`;
  return database.getRows(
    `SELECT ${HAND_COLUMNS}, ${STUDENT_NAME} AS studentName, sessions.title AS sessionTitle,
       (SELECT name FROM batches WHERE batches.id = sessions.batch_id) AS batchName
     ${FROM_HANDS_IN_SCOPE} ${cursor ? `AND ${isAfterCursor}` : ""}
     ORDER BY raised_at, sequence_number LIMIT :limit + 1`,
    { ...parameters, ...cursor, batchIds: JSON.stringify(batchIds) },
  );
}

export function countUnansweredHandRows(database, { batchIds, teacherId }) {
  return database.getValue(`SELECT count(*) ${FROM_HANDS_IN_SCOPE}`, { batchIds: JSON.stringify(batchIds), teacherId });
}

/** Returns a row for each subject of each current batch that has an unanswered hand. */
export function selectOldestUnansweredTimes(database) {
  return database.getRows(
    `SELECT batch_id AS batchId, subject, min(raisedAt) AS oldestUnansweredHandAt
     FROM (SELECT session_id, min(raised_at) AS raisedAt FROM hand_raises AS hands INDEXED BY hand_raises_unanswered
           WHERE ${AWAITS_REPLY} GROUP BY session_id)
     CROSS JOIN sessions ON sessions.id = session_id
     WHERE batch_id IN (SELECT id FROM batches WHERE archived_at IS NULL)
     GROUP BY batch_id, subject`,
  );
}

/** Counts each question once, and none that the student withdrew. */
export function countStudentQuestions(database, filter) {
  return database.getValue(
    `SELECT count(*) FROM hand_raises
     WHERE student_id = :studentId AND raised_at >= :minRaisedAt AND NOT is_teacher_initiated
       AND resolution IS NOT 'repeated' AND coalesce(dismissal_reason, '') NOT IN ('student', 'replaced')`,
    filter,
  );
}

/** Resolves the student's earlier dismissed hands in the session whose whole question is also in `hand`. */
export function markEarlierHandsRepeated(database, hand) {
  const sql = `UPDATE hand_raises INDEXED BY hand_raises_by_student SET resolution = 'repeated'
    WHERE student_id = :studentId AND session_id = :sessionId AND sequence_number < :sequenceNumber
      AND dismissal_reason IN ('teacher', 'left', 'session_ended')
      AND (question_text IS NULL OR question_text = :questionText COLLATE NOCASE)
      AND (image_file_name IS NULL OR image_file_name = :imageFileName)`;
  database.runStatement(sql, hand);
}

export function markHandCleared(database, handRaiseId) {
  database.runStatement("UPDATE hand_raises SET resolution = 'cleared' WHERE id = ?", handRaiseId);
}
