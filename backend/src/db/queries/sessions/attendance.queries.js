import { buildOverlapCondition, ROSTER_CONDITION } from "../enrolments.queries.js";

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

const SESSION_START = "coalesce(started_at, min(start_at, :currentTime))";
const IS_ENROLLED_DURING_SESSION = buildOverlapCondition(SESSION_START, "coalesce(ended_at, :currentTime)");
// A student who left and rejoined the batch during a session has two such enrolments, and counts once.
const SELECT_EARLIER_OVERLAP = `SELECT 1 FROM enrolments AS earlier
  WHERE earlier.batch_id = enrolments.batch_id AND earlier.student_id = enrolments.student_id
    AND earlier.joined_at < enrolments.joined_at AND earlier.left_at > ${SESSION_START}`;

// One row for each session and each student who was enrolled during it. attendedMs is NULL for an absence.
const buildAttendanceSelection = (condition) => `
  SELECT sessions.id AS sessionId, student_id AS studentId, batch_id AS batchId, title, status, start_at AS startAt,
    ended_at - started_at AS heldMs, duration_min * 60000 AS plannedMs,
    (SELECT sum(coalesce(records.left_at, :currentTime) - records.joined_at) FROM attendance_records AS records
     WHERE records.session_id = sessions.id AND records.student_id = enrolments.student_id) AS attendedMs
  FROM sessions JOIN enrolments USING (batch_id)
  WHERE ${condition} AND ${IS_ENROLLED_DURING_SESSION}
    AND NOT EXISTS (${SELECT_EARLIER_OVERLAP})`;

const PRESENCE = `CASE
  WHEN attendedMs IS NULL THEN 'absent'
  WHEN attendedMs * 2 >= min(heldMs, plannedMs) THEN 'present'
  ELSE 'partial' END`;

const COUNT_PRESENCE = `count(*) FILTER (WHERE presence = 'present') AS presentCount,
  count(*) FILTER (WHERE presence = 'partial') AS partialCount`;

// Until a session ends, present means connected now.
const SELECT_REGISTER = `
  WITH attendance AS MATERIALIZED (${buildAttendanceSelection("sessions.id = :sessionId")})
  SELECT studentId, attendedMs, CASE
    WHEN status = 'ended' THEN ${PRESENCE}
    WHEN studentId IN (SELECT student_id FROM attendance_records WHERE session_id = :sessionId AND left_at IS NULL)
      THEN 'present'
    ELSE 'absent' END AS presence
  FROM attendance`;

const IS_HELD_FOR_STUDENT = `student_id = :studentId AND batch_id IN (SELECT value FROM json_each(:batchIds))
  AND started_at IS NOT NULL AND ended_at IS NOT NULL`;

/** `presence` is "all", "present", "partial" or "absent". */
export function selectSessionAttendancePage(database, { cursor, ...parameters }) {
  return database.getRows(
    `SELECT id, name, attendedMs, presence FROM (${SELECT_REGISTER}) JOIN users ON users.id = studentId
     WHERE :presence IN ('all', presence) ${cursor ? "AND (name COLLATE NOCASE, id) > (:sortValue, :id)" : ""}
     ORDER BY name COLLATE NOCASE, id LIMIT :limit + 1`,
    { ...parameters, ...cursor },
  );
}

export function selectSessionAttendanceTotals(database, { sessionId, currentTime }) {
  return database.getRow(`SELECT count(*) AS studentCount, ${COUNT_PRESENCE} FROM (${SELECT_REGISTER})`, {
    sessionId,
    currentTime,
  });
}

/** The optional `sessionId` narrows the page to that session. */
export function selectStudentAttendancePage(database, { batchIds, cursor, ...parameters }) {
  const condition = `${IS_HELD_FOR_STUDENT}
    ${parameters.sessionId ? "AND sessions.id = :sessionId" : ""}
    ${cursor ? "AND (start_at, sessions.id) < (:sortValue, :id)" : ""}`;
  return database.getRows(
    `SELECT sessionId AS id, (SELECT name FROM batches WHERE batches.id = batchId) AS batchName, title, startAt, heldMs,
       attendedMs, ${PRESENCE} AS presence
     FROM (${buildAttendanceSelection(condition)} ORDER BY startAt DESC, sessionId DESC LIMIT :limit + 1)
     ORDER BY startAt DESC, sessionId DESC`,
    { ...parameters, ...cursor, batchIds: JSON.stringify(batchIds) },
  );
}

export function selectStudentAttendanceTotals(database, { batchIds, ...parameters }) {
  return database.getRow(
    `WITH attendance AS MATERIALIZED (${buildAttendanceSelection(`${IS_HELD_FOR_STUDENT} AND start_at >= :minStartAt`)})
     SELECT count(*) AS sessionCount, ${COUNT_PRESENCE}, total(attendedMs) AS attendedMs
     FROM (SELECT attendedMs, ${PRESENCE} AS presence FROM attendance)`,
    { ...parameters, batchIds: JSON.stringify(batchIds) },
  );
}

export function selectRosterPage(database, { batchId, cursor, limit }) {
  return database.getRows(
    `SELECT id, name FROM enrolments JOIN users ON users.id = student_id
     WHERE batch_id = :batchId AND ${ROSTER_CONDITION}
       ${cursor ? "AND (name COLLATE NOCASE, id) > (:sortValue, :id)" : ""}
     ORDER BY name COLLATE NOCASE, id LIMIT :limit + 1`,
    { batchId, limit, ...cursor },
  );
}
