import { SESSION_SCOPE_CONDITION } from "../sessions/sessions.queries.js";
import { HAND_COLUMNS, IS_UNANSWERED, STUDENT_NAME } from "./handColumns.js";

// A student who changed batch still gets a reply; a deactivated one cannot read it.
const FROM_UNANSWERED_HANDS = `
  FROM sessions INDEXED BY sessions_unanswered
  CROSS JOIN hand_raises AS hands INDEXED BY hand_raises_unanswered ON hands.session_id = sessions.id
  WHERE sessions.has_unanswered_hands AND ${IS_UNANSWERED}
    AND (SELECT deactivated_at FROM users WHERE users.id = hands.student_id) IS NULL`;
const FROM_HANDS_IN_SCOPE = `${FROM_UNANSWERED_HANDS} AND ${SESSION_SCOPE_CONDITION}`;

export function updateUnansweredFlag(database, sessionId) {
  database.runStatement(
    `UPDATE sessions SET has_unanswered_hands = EXISTS (
       SELECT 1 FROM hand_raises AS hands INDEXED BY hand_raises_unanswered
       WHERE session_id = :sessionId AND ${IS_UNANSWERED})
     WHERE id = :sessionId`,
    { sessionId },
  );
}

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
    `SELECT batch_id AS batchId, subject,
       (SELECT raised_at ${FROM_UNANSWERED_HANDS}
          AND sessions.batch_id = batch_subjects.batch_id AND sessions.subject IS batch_subjects.subject
        ORDER BY started_at, raised_at LIMIT 1) AS oldestUnansweredHandAt
     FROM (SELECT DISTINCT batch_id, subject FROM sessions INDEXED BY sessions_unanswered
           WHERE has_unanswered_hands AND batch_id IN (SELECT id FROM batches WHERE archived_at IS NULL)) AS batch_subjects`,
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

/** For each given hand, resolves its student's earlier dismissed hands whose whole question it repeats. */
export function markEarlierHandsRepeated(database, sequenceNumbers) {
  database.runStatement(
    `UPDATE hand_raises SET resolution = 'repeated' WHERE sequence_number IN (
       SELECT earlier.sequence_number FROM hand_raises AS hands
       CROSS JOIN hand_raises AS earlier INDEXED BY hand_raises_by_student USING (student_id, session_id)
       WHERE hands.sequence_number IN (SELECT value FROM json_each(?)) AND earlier.sequence_number < hands.sequence_number
         AND earlier.dismissal_reason IN ('teacher', 'left', 'session_ended') AND earlier.resolution IS NOT 'repeated'
         AND (earlier.question_text IS NULL OR earlier.question_text = hands.question_text COLLATE NOCASE)
         AND (earlier.image_file_name IS NULL OR earlier.image_file_name = hands.image_file_name))`,
    JSON.stringify(sequenceNumbers),
  );
}

export function markHandCleared(database, handRaiseId) {
  database.runStatement("UPDATE hand_raises SET resolution = 'cleared' WHERE id = ?", handRaiseId);
}
