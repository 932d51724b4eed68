// SQL fragments over `hand_raises AS hands`.

/** Matches the partial index hand_raises_unanswered. */
export const IS_UNANSWERED = `hands.dismissal_reason IN ('teacher', 'left', 'session_ended') AND hands.resolution IS NULL
  AND coalesce(hands.question_text, hands.image_file_name) IS NOT NULL`;

/** What a teacher's queue shows. It reads up to 100 rows for each frame, and each column costs time. */
export const QUEUE_COLUMNS = `
  hands.id, hands.student_id AS studentId, hands.state, hands.raised_at AS raisedAt, hands.question_text AS questionText,
  hands.image_file_name AS imageFileName, hands.disconnected_at AS disconnectedAt, hands.held_until AS heldUntil,
  hands.invited_at AS invitedAt, hands.spoke_at AS spokeAt`;

export const HAND_COLUMNS = `${QUEUE_COLUMNS},
  hands.sequence_number AS sequenceNumber, hands.session_id AS sessionId, hands.dismissal_reason AS dismissalReason,
  hands.resolution, hands.reply_id AS replyId, hands.closed_at AS closedAt, hands.speaker_state AS speakerState,
  hands.is_audio_connected AS isAudioConnected, hands.has_missed_invitation AS hasMissedInvitation,
  hands.is_teacher_initiated AS isTeacherInitiated, (${IS_UNANSWERED}) AS isUnanswered`;

export const STUDENT_NAME = "(SELECT name FROM users WHERE users.id = hands.student_id)";

/** Counts the turns of a student in :batchId since a time. A reply is not a turn. Both arguments are SQL expressions. */
export function buildTurnCount(studentId, minClosedAt) {
  return `(SELECT count(*) FROM hand_raises AS turns CROSS JOIN sessions ON sessions.id = turns.session_id
    WHERE turns.student_id = ${studentId} AND turns.closed_at >= ${minClosedAt} AND sessions.batch_id = :batchId
      AND turns.state = 'answered' AND (turns.reply_id IS NULL OR turns.spoke_at IS NOT NULL))`;
}
