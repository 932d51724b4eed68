import { buildTurnCount, HAND_COLUMNS, QUEUE_COLUMNS, STUDENT_NAME } from "./handColumns.js";

const SELECT_HANDS = `SELECT ${HAND_COLUMNS} FROM hand_raises AS hands`;

// What only teachers see.
const STUDENT_COLUMNS = `${STUDENT_NAME} AS studentName,
  ${buildTurnCount("hands.student_id", ":calledOnSince")} AS calledOnCount`;
const SELECT_NAMED_HANDS = `SELECT ${HAND_COLUMNS}, ${STUDENT_COLUMNS} FROM hand_raises AS hands`;

export function insertHand(database, hand) {
  database.runStatement(
    `INSERT INTO hand_raises (id, session_id, student_id, raised_at, question_text, image_file_name, is_teacher_initiated)
     VALUES (:id, :sessionId, :studentId, :raisedAt, :questionText, :imageFileName, :isTeacherInitiated)`,
    { questionText: null, imageFileName: null, isTeacherInitiated: false, ...hand },
  );
}

export function findHand(database, handRaiseId) {
  return database.getRow(`${SELECT_HANDS} WHERE id = ?`, handRaiseId);
}

export function findRaisedHand(database, sessionId, studentId) {
  const sql = `${SELECT_HANDS} WHERE session_id = ? AND student_id = ? AND state = 'raised'`;
  return database.getRow(sql, sessionId, studentId);
}

/** Returns the student's raised hand, or else the latest closed one. */
export function findLatestHand(database, sessionId, studentId) {
  const sql = `${SELECT_HANDS} WHERE student_id = ? AND session_id = ? ORDER BY sequence_number DESC LIMIT 1`;
  return findRaisedHand(database, sessionId, studentId) ?? database.getRow(sql, studentId, sessionId);
}

/** Returns the hand that is invited or speaking. */
export function findSpeakerHand(database, sessionId) {
  return database.getRow(`${SELECT_HANDS} WHERE session_id = ? AND speaker_state IS NOT NULL`, sessionId);
}

/** Returns the raised hands that are invited, speaking, or muted after speaking. */
export function selectCalledHands(database, sessionId) {
  return database.getRows(
    `${SELECT_HANDS} WHERE session_id = ? AND state = 'raised' AND (speaker_state IS NOT NULL OR spoke_at IS NOT NULL)`,
    sessionId,
  );
}

/** Returns the id of the oldest available hand that was never invited, or else of the one invited longest ago. */
export function findNextHandId(database, sessionId) {
  const selectWaitingIds = `SELECT id FROM hand_raises
    WHERE session_id = :sessionId AND state = 'raised'
      AND speaker_state IS NULL AND spoke_at IS NULL AND disconnected_at IS NULL AND held_until IS NULL`;
  return database.getValue(
    `SELECT coalesce(
       (${selectWaitingIds} AND invited_at IS NULL ORDER BY sequence_number LIMIT 1),
       (${selectWaitingIds} ORDER BY invited_at, sequence_number LIMIT 1))`,
    { sessionId },
  );
}

export function countRaisedHands(database, sessionId, maxSequenceNumber = Number.MAX_SAFE_INTEGER) {
  return database.getValue(
    "SELECT count(*) FROM hand_raises WHERE session_id = ? AND state = 'raised' AND sequence_number <= ?",
    sessionId,
    maxSequenceNumber,
  );
}

export function selectRaisedHandPage(database, page) {
  return database.getRows(
    `${SELECT_HANDS} WHERE session_id = :sessionId AND state = 'raised' AND sequence_number > :afterSequenceNumber
     ORDER BY sequence_number LIMIT :limit`,
    page,
  );
}

/** Returns the whole queue, which can hold thousands of hands, so only with the columns that closing a hand needs. */
export function selectRaisedHands(database, sessionId) {
  return database.getRows(
    `SELECT id, sequence_number AS sequenceNumber, student_id AS studentId, state, speaker_state AS speakerState,
       spoke_at AS spokeAt
     FROM hand_raises WHERE session_id = ? AND state = 'raised' ORDER BY sequence_number`,
    sessionId,
  );
}

/** `filter` is {sessionId, studentId, state}; `state` may be "all". */
export function selectStudentHands(database, filter) {
  return database.getRows(
    `${SELECT_HANDS} WHERE student_id = :studentId AND session_id = :sessionId AND :state IN ('all', state)
     ORDER BY sequence_number`,
    filter,
  );
}

/** `filter` is {sessionId, batchId, calledOnSince, state}; `state` may be "all". */
export function selectNamedHands(database, filter) {
  return database.getRows(
    `${SELECT_NAMED_HANDS} WHERE session_id = :sessionId AND :state IN ('all', state) ORDER BY sequence_number`,
    filter,
  );
}

/** `filter` is {sessionId, batchId, calledOnSince, limit}. */
export function selectQueueHands(database, filter) {
  return database.getRows(
    `SELECT ${QUEUE_COLUMNS}, ${STUDENT_COLUMNS} FROM hand_raises AS hands
     WHERE session_id = :sessionId AND state = 'raised' ORDER BY sequence_number LIMIT :limit`,
    filter,
  );
}

/** `filter` is {sessionId, batchId, calledOnSince}. */
export function findNamedSpeakerHand(database, filter) {
  return database.getRow(`${SELECT_NAMED_HANDS} WHERE session_id = :sessionId AND speaker_state IS NOT NULL`, filter);
}

/** Returns the connected students, fewest turns first. `filter` is {sessionId, batchId, calledOnSince, startedAt}. */
export function selectParticipantsByTurns(database, filter) {
  return database.getRows(
    `SELECT users.id, name, ${buildTurnCount("users.id", ":calledOnSince")} AS calledOnCount,
       ${buildTurnCount("users.id", ":startedAt")} > 0 AS hasTurnInSession
     FROM attendance_records JOIN users ON users.id = student_id
     WHERE session_id = :sessionId AND left_at IS NULL
     ORDER BY hasTurnInSession, calledOnCount, name COLLATE NOCASE`,
    filter,
  );
}

export function selectHandsInvitedBefore(database, cutoffTime) {
  return database.getRows(`${SELECT_HANDS} WHERE speaker_state = 'invited' AND invited_at <= ?`, cutoffTime);
}

export function selectHandsDisconnectedBefore(database, cutoffTime, limit) {
  return database.getRows(
    `${SELECT_HANDS} WHERE disconnected_at <= ? AND held_until IS NULL LIMIT ?`,
    cutoffTime,
    limit,
  );
}

export function selectHandsHeldUntil(database, cutoffTime) {
  return database.getRows(`${SELECT_HANDS} WHERE held_until <= ?`, cutoffTime);
}

export function updateHandHold(database, handRaiseId, heldUntil) {
  database.runStatement("UPDATE hand_raises SET held_until = ? WHERE id = ?", heldUntil, handRaiseId);
}

/** A student who adds a question to a teacher's invitation makes the hand the student's own. */
export function updateHandQuestion(database, change) {
  database.runStatement(
    `UPDATE hand_raises SET question_text = :questionText, image_file_name = :imageFileName, is_teacher_initiated = 0,
       resolution = iif((question_text, image_file_name) IS (:questionText, :imageFileName), resolution, NULL)
     WHERE id = :id`,
    change,
  );
}

export function updateHandSpeakerState(database, change) {
  database.runStatement(
    `UPDATE hand_raises SET speaker_state = :speakerState, invited_at = :invitedAt, spoke_at = :spokeAt,
       is_audio_connected = :isAudioConnected, has_missed_invitation = :hasMissedInvitation
     WHERE id = :id`,
    change,
  );
}

/** Returns true when the student has a raised hand. A `disconnectedAt` of null marks it as connected, and ends a hold. */
export function updateHandDisconnectTime(database, change) {
  const sql = `UPDATE hand_raises SET disconnected_at = :disconnectedAt,
      held_until = iif(:disconnectedAt IS NULL, NULL, held_until)
    WHERE session_id = :sessionId AND student_id = :studentId AND state = 'raised'`;
  return database.runStatement(sql, change) > 0;
}

export function markHandsClosed(database, sequenceNumbers, change) {
  database.runStatement(
    `UPDATE hand_raises SET state = :state, dismissal_reason = :dismissalReason, closed_at = :closedAt,
       speaker_state = NULL, is_audio_connected = 0, disconnected_at = NULL, held_until = NULL
     WHERE sequence_number IN (SELECT value FROM json_each(:sequenceNumbers))`,
    { ...change, sequenceNumbers: JSON.stringify(sequenceNumbers) },
  );
}
