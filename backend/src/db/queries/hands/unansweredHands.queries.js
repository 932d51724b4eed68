import { SESSION_SCOPE_CONDITION } from "../sessions/sessions.queries.js";
import { HAND_COLUMNS, IS_UNANSWERED, STUDENT_NAME } from "./handColumns.js";

// A school has far fewer unanswered hands than sessions, so the join starts from the hands.
const FROM_UNANSWERED_HANDS = `
  FROM hand_raises AS hands INDEXED BY hand_raises_unanswered CROSS JOIN sessions ON sessions.id = hands.session_id
  WHERE ${IS_UNANSWERED}`;

/** Hands that were raised in the same millisecond keep their order in the queue. */
export function selectUnansweredHandPage(database, { batchIds, cursor, ...parameters }) {
  return database.getRows(
    `SELECT ${HAND_COLUMNS}, ${STUDENT_NAME} AS studentName, sessions.title AS sessionTitle,
       (SELECT name FROM batches WHERE batches.id = sessions.batch_id) AS batchName
     ${FROM_UNANSWERED_HANDS} AND ${SESSION_SCOPE_CONDITION}
       ${cursor ? "AND (raised_at, sequence_number) > (:sortValue, (SELECT sequence_number FROM hand_raises WHERE id = :id))" : ""}
     ORDER BY raised_at, sequence_number LIMIT :limit + 1`,
    { ...parameters, ...cursor, batchIds: JSON.stringify(batchIds) },
  );
}

export function countUnansweredHandRows(database, { batchIds, teacherId }) {
  return database.getValue(`SELECT count(*) ${FROM_UNANSWERED_HANDS} AND ${SESSION_SCOPE_CONDITION}`, {
    batchIds: JSON.stringify(batchIds),
    teacherId,
  });
}

/** Returns a row for each subject of each current batch that has an unanswered hand. */
export function selectOldestUnansweredTimes(database) {
  return database.getRows(
    `SELECT batch_id AS batchId, subject, min(raised_at) AS oldestUnansweredHandAt
     ${FROM_UNANSWERED_HANDS} AND batch_id IN (SELECT id FROM batches WHERE archived_at IS NULL)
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
