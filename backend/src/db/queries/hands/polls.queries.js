const SELECT_POLLS = `
  SELECT id, session_id AS sessionId, question_text AS questionText, options, started_at AS startedAt,
    closed_at IS NULL AS isOpen
  FROM polls`;

// The students who are connected to the session and have not voted.
const FROM_NON_VOTERS = `
  FROM attendance_records AS records
  WHERE session_id = :sessionId AND left_at IS NULL
    AND NOT EXISTS (SELECT 1 FROM poll_votes WHERE poll_id = :id AND student_id = records.student_id)`;

function parsePoll(row) {
  return row && { ...row, options: JSON.parse(row.options) };
}

export function insertPoll(database, poll) {
  database.runStatement(
    `INSERT INTO polls (id, session_id, question_text, options, started_at)
     VALUES (:id, :sessionId, :questionText, :options, :startedAt)`,
    { ...poll, options: JSON.stringify(poll.options) },
  );
}

export function findPoll(database, pollId) {
  return parsePoll(database.getRow(`${SELECT_POLLS} WHERE id = ?`, pollId));
}

/** Only a session's latest poll can be open. */
export function findLatestPoll(database, sessionId) {
  return parsePoll(
    database.getRow(`${SELECT_POLLS} WHERE session_id = ? ORDER BY sequence_number DESC LIMIT 1`, sessionId),
  );
}

export function selectSessionPolls(database, sessionId) {
  return database.getRows(`${SELECT_POLLS} WHERE session_id = ? ORDER BY sequence_number`, sessionId).map(parsePoll);
}

/** Returns true when the session had an open poll. */
export function markSessionPollsClosed(database, sessionId, closedAt) {
  const sql = "UPDATE polls SET closed_at = ? WHERE session_id = ? AND closed_at IS NULL";
  return database.runStatement(sql, closedAt, sessionId) > 0;
}

export function upsertVote(database, vote) {
  database.runStatement(
    "REPLACE INTO poll_votes (poll_id, student_id, option_index) VALUES (:pollId, :studentId, :optionIndex)",
    vote,
  );
}

export function findVotedOptionIndex(database, pollId, studentId) {
  return database.getValue(
    "SELECT option_index FROM poll_votes WHERE poll_id = ? AND student_id = ?",
    pollId,
    studentId,
  );
}

/** Returns a Map by student id. */
export function selectVotedOptionIndexes(database, pollId) {
  const sql = "SELECT student_id AS studentId, option_index AS optionIndex FROM poll_votes WHERE poll_id = ?";
  return new Map(database.getRows(sql, pollId).map((vote) => [vote.studentId, vote.optionIndex]));
}

/** Returns one count for each of `poll.options`. */
export function selectVoteCounts(database, poll) {
  const rows = database.getRows(
    "SELECT option_index AS optionIndex, count(*) AS voteCount FROM poll_votes WHERE poll_id = ? GROUP BY option_index",
    poll.id,
  );
  return poll.options.map((_option, index) => rows.find((row) => row.optionIndex === index)?.voteCount ?? 0);
}

export function countNonVoters(database, { id, sessionId }) {
  return database.getValue(`SELECT count(*) ${FROM_NON_VOTERS}`, { id, sessionId });
}

/** Returns the sorted names of any `limit` of the students who have not voted. */
export function selectNonVoterNames(database, { id, sessionId }, limit) {
  return database.getValues(
    `SELECT name FROM users WHERE id IN (SELECT student_id ${FROM_NON_VOTERS} LIMIT :limit) ORDER BY name COLLATE NOCASE`,
    { id, sessionId, limit },
  );
}
