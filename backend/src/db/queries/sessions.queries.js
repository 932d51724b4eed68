const SELECT_SESSIONS = `
  SELECT sessions.id, sessions.batch_id AS batchId, batches.name AS batchName, sessions.title,
    sessions.start_at AS startAt, sessions.duration_min AS durationMin, sessions.status,
    sessions.started_at AS startedAt, sessions.ended_at AS endedAt
  FROM sessions JOIN batches ON batches.id = sessions.batch_id`;

const PLANNED_END = "sessions.start_at + sessions.duration_min * 60000";
const IS_PAST = `(sessions.status = 'ended' OR (sessions.status = 'cancelled' AND ${PLANNED_END} <= :currentTime))`;
const PERIOD_CONDITIONS = { all: "TRUE", upcoming: `NOT ${IS_PAST}`, past: IS_PAST };

export function insertSession(database, session) {
  database.runStatement(
    `INSERT INTO sessions (id, batch_id, title, start_at, duration_min)
     VALUES (:id, :batchId, :title, :startAt, :durationMin)`,
    session,
  );
}

export function findSession(database, sessionId) {
  return database.getRow(`${SELECT_SESSIONS} WHERE sessions.id = ?`, sessionId);
}

/** Past sessions come newest first; the other periods come oldest first. */
export function selectSessionPage(database, { batchIds, period, currentTime, cursor, limit }) {
  const [comparison, direction] = period === "past" ? ["<", "DESC"] : [">", "ASC"];
  return database.getRows(
    `${SELECT_SESSIONS}
     WHERE sessions.batch_id IN (SELECT value FROM json_each(:batchIds)) AND ${PERIOD_CONDITIONS[period]}
       ${cursor ? `AND (sessions.start_at, sessions.id) ${comparison} (:sortValue, :id)` : ""}
     ORDER BY sessions.start_at ${direction}, sessions.id ${direction} LIMIT :limit + 1`,
    { batchIds: JSON.stringify(batchIds), currentTime, limit, ...cursor },
  );
}

export function selectUnfinishedSessions(database, plannedEndCutoff) {
  return database.getRows(
    `${SELECT_SESSIONS}
     WHERE sessions.status IN ('scheduled', 'live')
       AND sessions.start_at <= :plannedEndCutoff AND ${PLANNED_END} <= :plannedEndCutoff`,
    { plannedEndCutoff },
  );
}

export function updateSessionStatus(database, change) {
  database.runStatement(
    `UPDATE sessions SET status = :status,
       started_at = iif(:status = 'live', :changedAt, started_at),
       ended_at = iif(:status = 'ended', :changedAt, ended_at)
     WHERE id = :sessionId`,
    change,
  );
}
