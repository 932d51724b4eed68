const SELECT_SESSIONS = `
  SELECT id, batch_id AS batchId, (SELECT name FROM batches WHERE batches.id = batch_id) AS batchName,
    series_id AS seriesId, title, start_at AS startAt, duration_min AS durationMin, status,
    started_at AS startedAt, ended_at AS endedAt, are_hands_paused AS areHandsPaused,
    presence_checked_at AS presenceCheckedAt
  FROM sessions`;

const IS_IN_BATCHES = "batch_id IN (SELECT value FROM json_each(:batchIds))";
const PLANNED_END = "start_at + duration_min * 60000";
const IS_PAST = `(status IN ('ended', 'cancelled') AND (status = 'ended' OR ${PLANNED_END} <= :currentTime))`;
const PERIOD_CONDITIONS = {
  all: "TRUE",
  upcoming: `start_at >= :minUpcomingStartAt AND NOT ${IS_PAST}`,
  past: IS_PAST,
};

export function insertSession(database, session) {
  database.runStatement(
    `INSERT INTO sessions (id, batch_id, series_id, title, start_at, duration_min, remind_at)
     VALUES (:id, :batchId, :seriesId, :title, :startAt, :durationMin, :remindAt)`,
    { seriesId: null, remindAt: null, ...session },
  );
}

export function findSession(database, sessionId) {
  return database.getRow(`${SELECT_SESSIONS} WHERE id = ?`, sessionId);
}

/** Past sessions come newest first; the other periods come oldest first. */
export function selectSessionPage(database, { batchIds, period, cursor, ...parameters }) {
  const [comparison, direction] = period === "past" ? ["<", "DESC"] : [">", "ASC"];
  // Without the hint, SQLite chooses sessions_by_status and reads every ended session of the school.
  const indexName = period === "past" ? "sessions_finished_by_batch" : "sessions_by_batch";
  return database.getRows(
    `${SELECT_SESSIONS} INDEXED BY ${indexName}
     WHERE ${IS_IN_BATCHES} AND ${PERIOD_CONDITIONS[period]}
       ${cursor ? `AND (start_at, id) ${comparison} (:sortValue, :id)` : ""}
     ORDER BY start_at ${direction}, id ${direction} LIMIT :limit + 1`,
    { ...parameters, ...cursor, batchIds: JSON.stringify(batchIds) },
  );
}

/** Returns the earliest session of the batches that has `status` and starts at or after `minStartAt`. */
export function findFirstSession(database, { batchIds, status, minStartAt }) {
  return database.getRow(
    `${SELECT_SESSIONS} WHERE ${IS_IN_BATCHES} AND status = :status AND start_at >= :minStartAt
     ORDER BY start_at LIMIT 1`,
    { batchIds: JSON.stringify(batchIds), status, minStartAt },
  );
}

export function selectSessionsStartingBetween(database, { batchIds, minStartAt, maxStartAt }) {
  return database.getRows(
    `${SELECT_SESSIONS} WHERE ${IS_IN_BATCHES} AND start_at BETWEEN :minStartAt AND :maxStartAt ORDER BY start_at, id`,
    { batchIds: JSON.stringify(batchIds), minStartAt, maxStartAt },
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

export function selectSessionsToRemind(database, currentTime) {
  return database.getRows(`${SELECT_SESSIONS} WHERE remind_at <= ?`, currentTime);
}

export function clearSessionReminder(database, sessionId) {
  database.runStatement("UPDATE sessions SET remind_at = NULL WHERE id = ?", sessionId);
}

export function updateSessionSchedule(database, session) {
  database.runStatement(
    `UPDATE sessions SET title = :title, start_at = :startAt, duration_min = :durationMin, remind_at = :remindAt
     WHERE id = :id`,
    session,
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
