import { buildTeacherSubjectCondition } from "../access.queries.js";
import { buildOverlapCondition } from "../enrolments.queries.js";

const PLANNED_END = "coalesce(planned_end_at, start_at + duration_min * 60000)";

const SELECT_SESSIONS = `
  SELECT id, batch_id AS batchId, (SELECT name FROM batches WHERE batches.id = batch_id) AS batchName,
    series_id AS seriesId, title, subject, start_at AS startAt, duration_min AS durationMin,
    ${PLANNED_END} AS plannedEndAt, status, started_at AS startedAt, ended_at AS endedAt,
    are_hands_paused AS areHandsPaused, presence_checked_at AS presenceCheckedAt, version
  FROM sessions`;

/** A condition on `sessions`: it is in one of :batchIds and, unless :teacherId is NULL, has that teacher's subject. */
export const SESSION_SCOPE_CONDITION = `sessions.batch_id IN (SELECT value FROM json_each(:batchIds))
  AND (:teacherId IS NULL
    OR ${buildTeacherSubjectCondition({ teacherId: ":teacherId", batchId: "sessions.batch_id", subject: "sessions.subject" })})`;

// Of a former batch, a family reads the finished sessions of the student's time in it.
const IS_READABLE = `(batch_id NOT IN (SELECT value FROM json_each(:formerBatchIds))
  OR (status IN ('ended', 'cancelled') AND EXISTS (
    SELECT 1 FROM enrolments
    WHERE enrolments.batch_id = sessions.batch_id AND student_id IN (SELECT value FROM json_each(:studentIds))
      AND ${buildOverlapCondition("coalesce(started_at, start_at)", "coalesce(ended_at, start_at)")})))`;
const IS_PAST = `(status IN ('ended', 'cancelled') AND (status = 'ended' OR ${PLANNED_END} <= :currentTime))`;
const PERIOD_CONDITIONS = {
  all: "TRUE",
  upcoming: `start_at >= :minUpcomingStartAt AND NOT ${IS_PAST}`,
  past: IS_PAST,
};

export function insertSession(database, session) {
  database.runStatement(
    `INSERT INTO sessions (id, batch_id, series_id, title, subject, start_at, duration_min, remind_at)
     VALUES (:id, :batchId, :seriesId, :title, :subject, :startAt, :durationMin, :remindAt)`,
    { seriesId: null, subject: null, remindAt: null, ...session },
  );
}

export function findSession(database, sessionId) {
  return database.getRow(`${SELECT_SESSIONS} WHERE id = ?`, sessionId);
}

/** Past sessions come newest first; the other periods come oldest first. */
export function selectSessionPage(database, { batchIds, formerBatchIds, studentIds, period, cursor, ...parameters }) {
  const [comparison, direction] = period === "past" ? ["<", "DESC"] : [">", "ASC"];
  // Without the hint, SQLite chooses sessions_by_status and reads every ended session of the school.
  const indexName = period === "past" ? "sessions_finished_by_batch" : "sessions_by_batch";
  return database.getRows(
    `${SELECT_SESSIONS} INDEXED BY ${indexName}
     WHERE ${SESSION_SCOPE_CONDITION} AND ${PERIOD_CONDITIONS[period]} AND ${IS_READABLE}
       ${cursor ? `AND (start_at, id) ${comparison} (:sortValue, :id)` : ""}
     ORDER BY start_at ${direction}, id ${direction} LIMIT :limit + 1`,
    {
      ...parameters,
      ...cursor,
      batchIds: JSON.stringify(batchIds),
      formerBatchIds: JSON.stringify(formerBatchIds),
      studentIds: JSON.stringify(studentIds),
    },
  );
}

/** Returns the earliest session of the batches that has `status` and starts at or after `minStartAt`. */
export function findFirstSession(database, { batchIds, ...parameters }) {
  return database.getRow(
    `${SELECT_SESSIONS} WHERE ${SESSION_SCOPE_CONDITION} AND status = :status AND start_at >= :minStartAt
     ORDER BY start_at LIMIT 1`,
    { ...parameters, batchIds: JSON.stringify(batchIds) },
  );
}

export function selectSessionsStartingBetween(database, { batchIds, ...parameters }) {
  return database.getRows(
    `${SELECT_SESSIONS} WHERE ${SESSION_SCOPE_CONDITION} AND start_at BETWEEN :minStartAt AND :maxStartAt
     ORDER BY start_at, id`,
    { ...parameters, batchIds: JSON.stringify(batchIds) },
  );
}

/** Returns the scheduled sessions of a series that start at or after `startAt`. */
export function selectSeriesSessionsFrom(database, { seriesId, startAt }) {
  return database.getRows(
    `${SELECT_SESSIONS} WHERE series_id = ? AND start_at >= ? AND status = 'scheduled' ORDER BY start_at`,
    seriesId,
    startAt,
  );
}

/** Returns the live sessions, and the scheduled ones that start by `maxStartAt`. */
export function selectJoinableSessions(database, maxStartAt) {
  return database.getRows(
    `${SELECT_SESSIONS} WHERE status = 'live' OR (status = 'scheduled' AND start_at <= ?)`,
    maxStartAt,
  );
}

export function selectUnfinishedSessions(database, plannedEndCutoff) {
  return database.getRows(
    `${SELECT_SESSIONS}
     WHERE status IN ('scheduled', 'live') AND start_at <= :plannedEndCutoff AND ${PLANNED_END} <= :plannedEndCutoff`,
    { plannedEndCutoff },
  );
}

export function selectScheduledBatchSessions(database, batchId) {
  return database.getRows(
    `${SELECT_SESSIONS} INDEXED BY sessions_by_batch WHERE batch_id = ? AND status = 'scheduled'`,
    batchId,
  );
}

/** Returns the school's unfinished sessions that overlap [startAt, endAt) and start at or after `minStartAt`. */
export function selectOverlappingSessions(database, period) {
  return database.getRows(
    `${SELECT_SESSIONS}
     WHERE status IN ('scheduled', 'live') AND start_at >= :minStartAt AND start_at < :endAt
       AND ${PLANNED_END} > :startAt
     ORDER BY start_at`,
    period,
  );
}

/** A session names no teacher. Returns those who were given its subject, or else all who may teach it. */
export function selectLikelyTeachers(database, { batchId, subject }) {
  const expressions = { teacherId: "users.id", batchId: ":batchId", subject: ":subject" };
  const teachers = database.getRows(
    `SELECT id, name, :subject IS NOT NULL
         AND EXISTS (SELECT 1 FROM teacher_subjects WHERE batch_id = :batchId AND teacher_id = users.id) AS isAssigned
     FROM batch_teachers JOIN users ON users.id = teacher_id
     WHERE batch_id = :batchId AND ${buildTeacherSubjectCondition(expressions)}`,
    { batchId, subject },
  );
  return teachers.some(({ isAssigned }) => isAssigned) ? teachers.filter(({ isAssigned }) => isAssigned) : teachers;
}

export function selectSessionsToRemind(database, currentTime) {
  return database.getRows(`${SELECT_SESSIONS} WHERE remind_at <= ?`, currentTime);
}

export function clearSessionReminder(database, sessionId) {
  database.runStatement("UPDATE sessions SET remind_at = NULL WHERE id = ?", sessionId);
}

export function updateSessionSchedule(database, session) {
  database.runStatement(
    `UPDATE sessions SET title = :title, subject = :subject, start_at = :startAt, duration_min = :durationMin,
       remind_at = :remindAt
     WHERE id = :id`,
    session,
  );
}

export function updatePlannedEnd(database, change) {
  database.runStatement(
    "UPDATE sessions SET planned_end_at = :plannedEndAt, remind_at = :remindAt WHERE id = :sessionId",
    change,
  );
}

export function updateSessionStatus(database, change) {
  database.runStatement(
    `UPDATE sessions SET status = :status, remind_at = NULL,
       started_at = iif(:status = 'live', :changedAt, started_at),
       ended_at = iif(:status = 'ended', :changedAt, ended_at)
     WHERE id = :sessionId`,
    change,
  );
}

export function updateHandsPaused(database, sessionId, isPaused) {
  database.runStatement("UPDATE sessions SET are_hands_paused = ? WHERE id = ?", isPaused, sessionId);
}

export function updatePresenceCheckTime(database, sessionId, checkedAt) {
  database.runStatement("UPDATE sessions SET presence_checked_at = ? WHERE id = ?", checkedAt, sessionId);
}
