/** Does nothing when the student already has an open record. */
export function openAttendanceRecord(database, record) {
  database.runStatement(
    `INSERT INTO attendance_records (session_id, student_id, joined_at) VALUES (:sessionId, :studentId, :joinedAt)
     ON CONFLICT DO NOTHING`,
    record,
  );
}

export function closeAttendanceRecord(database, record) {
  database.runStatement(
    `UPDATE attendance_records SET left_at = max(joined_at, :leftAt)
     WHERE session_id = :sessionId AND student_id = :studentId AND left_at IS NULL`,
    record,
  );
}

export function closeSessionAttendance(database, sessionId, leftAt) {
  database.runStatement(
    "UPDATE attendance_records SET left_at = max(joined_at, ?) WHERE session_id = ? AND left_at IS NULL",
    leftAt,
    sessionId,
  );
}

export function deleteSessionAttendance(database, sessionId) {
  database.runStatement("DELETE FROM attendance_records WHERE session_id = ?", sessionId);
}

export function selectOpenRecordStudentIds(database, sessionId) {
  return database.getValues(
    "SELECT student_id FROM attendance_records WHERE session_id = ? AND left_at IS NULL",
    sessionId,
  );
}

// One row for each session and each student who was in its batch before it ended. attendedMs is NULL for an absence.
const SELECT_ATTENDANCE = `
  SELECT sessions.id AS sessionId, batch_students.student_id AS studentId, sessions.batch_id AS batchId,
    sessions.title, sessions.status, sessions.start_at AS startAt, sessions.ended_at - sessions.started_at AS heldMs,
    (SELECT sum(coalesce(left_at, :currentTime) - joined_at) FROM attendance_records
     WHERE session_id = sessions.id AND student_id = batch_students.student_id) AS attendedMs
  FROM sessions JOIN batch_students USING (batch_id)
  WHERE sessions.ended_at IS NULL OR sessions.ended_at >= batch_students.joined_at`;

// Until a session ends, present means connected now.
const SELECT_SESSION_STUDENTS = `
  SELECT users.id, users.name, attendedMs,
    iif(status = 'ended', attendedMs IS NOT NULL, EXISTS (
      SELECT 1 FROM attendance_records WHERE session_id = :sessionId AND student_id = users.id AND left_at IS NULL
    )) AS isPresent
  FROM (${SELECT_ATTENDANCE}) JOIN users ON users.id = studentId
  WHERE sessionId = :sessionId AND (users.deactivated_at IS NULL OR attendedMs IS NOT NULL)`;

// heldMs is NULL for a session that has not ended or never started.
const SELECT_STUDENT_SESSIONS = `
  SELECT sessionId AS id, (SELECT name FROM batches WHERE batches.id = batchId) AS batchName, title, startAt, heldMs,
    attendedMs
  FROM (${SELECT_ATTENDANCE})
  WHERE studentId = :studentId AND batchId IN (SELECT value FROM json_each(:batchIds)) AND heldMs IS NOT NULL`;

const PRESENCE_CONDITIONS = { all: "TRUE", present: "isPresent", absent: "NOT isPresent" };

export function selectSessionAttendancePage(database, { presence, cursor, ...parameters }) {
  return database.getRows(
    `SELECT * FROM (${SELECT_SESSION_STUDENTS})
     WHERE ${PRESENCE_CONDITIONS[presence]} ${cursor ? "AND (name COLLATE NOCASE, id) > (:sortValue, :id)" : ""}
     ORDER BY name COLLATE NOCASE, id LIMIT :limit + 1`,
    { ...parameters, ...cursor },
  );
}

export function selectSessionAttendanceTotals(database, { sessionId, currentTime }) {
  return database.getRow(
    `SELECT count(*) AS studentCount, count(*) FILTER (WHERE isPresent) AS presentCount
     FROM (${SELECT_SESSION_STUDENTS})`,
    { sessionId, currentTime },
  );
}

export function selectStudentAttendancePage(database, { batchIds, cursor, ...parameters }) {
  return database.getRows(
    `${SELECT_STUDENT_SESSIONS} ${cursor ? "AND (startAt, sessionId) < (:sortValue, :id)" : ""}
     ORDER BY startAt DESC, sessionId DESC LIMIT :limit + 1`,
    { ...parameters, ...cursor, batchIds: JSON.stringify(batchIds) },
  );
}

export function selectStudentAttendanceTotals(database, { batchIds, ...parameters }) {
  return database.getRow(
    `WITH attendance AS MATERIALIZED (SELECT attendedMs FROM (${SELECT_STUDENT_SESSIONS}) WHERE startAt >= :minStartAt)
     SELECT count(*) AS sessionCount, count(attendedMs) AS presentCount, total(attendedMs) AS attendedMs
     FROM attendance`,
    { ...parameters, batchIds: JSON.stringify(batchIds) },
  );
}

export function selectBatchStudentPage(database, { batchId, cursor, limit }) {
  return database.getRows(
    `SELECT id, name FROM batch_students JOIN users ON users.id = student_id
     WHERE batch_id = :batchId AND deactivated_at IS NULL
       ${cursor ? "AND (name COLLATE NOCASE, id) > (:sortValue, :id)" : ""}
     ORDER BY name COLLATE NOCASE, id LIMIT :limit + 1`,
    { batchId, limit, ...cursor },
  );
}
