const HAND_COLUMNS = `
  hands.id, hands.sequence_number AS sequenceNumber, hands.session_id AS sessionId, hands.student_id AS studentId,
  hands.raised_at AS raisedAt, hands.question_text AS questionText, hands.state,
  hands.dismissal_reason AS dismissalReason, hands.closed_at AS closedAt, hands.disconnected_at AS disconnectedAt,
  hands.speaker_state AS speakerState, hands.invited_at AS invitedAt, hands.spoke_at AS spokeAt`;
const SELECT_HANDS = `SELECT ${HAND_COLUMNS} FROM hand_raises AS hands`;

// Adds what only teachers see.
const SELECT_NAMED_HANDS = `
  SELECT ${HAND_COLUMNS}, (SELECT name FROM users WHERE users.id = hands.student_id) AS studentName,
    (SELECT count(*) FROM hand_raises AS earlier JOIN sessions ON sessions.id = earlier.session_id
     WHERE earlier.student_id = hands.student_id AND earlier.state = 'answered'
       AND earlier.closed_at >= :calledOnSince AND sessions.batch_id = :batchId) AS calledOnCount
  FROM hand_raises AS hands`;

export function insertHand(database, hand) {
  database.runStatement(
    `INSERT INTO hand_raises (id, session_id, student_id, raised_at, question_text)
     VALUES (:id, :sessionId, :studentId, :raisedAt, :questionText)`,
    hand,
  );
}

export function findHand(database, handRaiseId) {
  return database.getRow(`${SELECT_HANDS} WHERE id = ?`, handRaiseId);
}

/** A student's raised hand, when there is one, is also the latest. */
export function findLatestHand(database, sessionId, studentId) {
  return database.getRow(
    `${SELECT_HANDS} WHERE student_id = ? AND session_id = ? ORDER BY sequence_number DESC LIMIT 1`,
    studentId,
    sessionId,
  );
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

/** Returns the id of the oldest connected hand that was never invited, or else of the one invited longest ago. */
export function findNextHandId(database, sessionId) {
  const selectWaitingIds = `SELECT id FROM hand_raises
    WHERE session_id = :sessionId AND state = 'raised'
      AND speaker_state IS NULL AND spoke_at IS NULL AND disconnected_at IS NULL`;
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

export function selectRaisedHands(database, sessionId, minSequenceNumber = 0) {
  return database.getRows(
    `${SELECT_HANDS} WHERE session_id = ? AND state = 'raised' AND sequence_number >= ? ORDER BY sequence_number`,
    sessionId,
    minSequenceNumber,
  );
}

export function selectStudentHands(database, filter) {
  return database.getRows(
    `${SELECT_HANDS} WHERE student_id = :studentId AND session_id = :sessionId AND state = :state
     ORDER BY sequence_number`,
    filter,
  );
}

/** `filter` is {sessionId, batchId, calledOnSince, state, limit?}. */
export function selectNamedHands(database, { limit = -1, ...filter }) {
  return database.getRows(
    `${SELECT_NAMED_HANDS} WHERE session_id = :sessionId AND state = :state ORDER BY sequence_number LIMIT :limit`,
    { ...filter, limit },
  );
}

/** `filter` is {sessionId, batchId, calledOnSince}. */
export function findNamedSpeakerHand(database, filter) {
  return database.getRow(`${SELECT_NAMED_HANDS} WHERE session_id = :sessionId AND speaker_state IS NOT NULL`, filter);
}

export function selectHandsInvitedBefore(database, cutoffTime) {
  return database.getRows(`${SELECT_HANDS} WHERE speaker_state = 'invited' AND invited_at <= ?`, cutoffTime);
}

export function selectHandsDisconnectedBefore(database, cutoffTime) {
  return database.getRows(`${SELECT_HANDS} WHERE disconnected_at <= ?`, cutoffTime);
}

export function updateHandQuestion(database, handRaiseId, questionText) {
  database.runStatement("UPDATE hand_raises SET question_text = ? WHERE id = ?", questionText, handRaiseId);
}

export function updateHandSpeakerState(database, change) {
  database.runStatement(
    `UPDATE hand_raises SET speaker_state = :speakerState, invited_at = :invitedAt, spoke_at = :spokeAt
     WHERE id = :id`,
    change,
  );
}

/** Returns true when the student has a raised hand. A `disconnectedAt` of null marks it as connected. */
export function updateHandDisconnectTime(database, change) {
  const sql = `UPDATE hand_raises SET disconnected_at = :disconnectedAt
    WHERE session_id = :sessionId AND student_id = :studentId AND state = 'raised'`;
  return database.runStatement(sql, change) > 0;
}

export function markHandClosed(database, change) {
  database.runStatement(
    `UPDATE hand_raises SET state = :state, dismissal_reason = :dismissalReason, closed_at = :closedAt,
       speaker_state = NULL, disconnected_at = NULL
     WHERE id = :id`,
    change,
  );
}
