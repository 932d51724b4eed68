export function selectLiveSessions(database) {
  return database.getRows("SELECT id, batch_id AS batchId FROM sessions WHERE status = 'live'");
}

/** Returns undefined unless the session is live. Every HLS request runs this, so it reads one column. */
export function findLiveSessionBatchId(database, sessionId) {
  return database.getValue("SELECT batch_id FROM sessions WHERE id = ? AND status = 'live'", sessionId);
}
