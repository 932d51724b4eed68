export function findRecording(database, sessionId) {
  return database.getRow(
    `SELECT assemble_at AS assembleAt, timeline AS timelineJson, upload_file_name AS uploadFileName,
       is_compacted AS isCompacted
     FROM recordings WHERE session_id = ?`,
    sessionId,
  );
}

export function scheduleAssembly(database, sessionId, assembleAt) {
  database.runStatement(
    `INSERT INTO recordings (session_id, assemble_at) VALUES (:sessionId, :assembleAt)
     ON CONFLICT DO UPDATE SET assemble_at = :assembleAt`,
    { sessionId, assembleAt },
  );
}

export function selectSessionIdsToAssemble(database, currentTime) {
  return database.getValues(
    `SELECT session_id FROM recordings
     WHERE assemble_at <= ? AND (SELECT status FROM sessions WHERE id = session_id) = 'ended' ORDER BY assemble_at`,
    currentTime,
  );
}

/** Does nothing if the recording has been deleted. */
export function postponeAssembly(database, sessionId, assembleAt) {
  const sql = "UPDATE recordings SET assemble_at = ? WHERE session_id = ? AND assemble_at IS NOT NULL";
  database.runStatement(sql, assembleAt, sessionId);
}

/** A recording that was deleted during its assembly stays deleted. */
export function markRecordingAssembled(database, { sessionId, timeline, currentTime }) {
  database.runStatement(
    `UPDATE recordings SET assemble_at = NULL, purge_at = :currentTime,
       timeline = iif(assemble_at IS NULL, NULL, :timelineJson),
       compact_at = iif(assemble_at IS NULL OR :timelineJson IS NULL, NULL, :currentTime)
     WHERE session_id = :sessionId`,
    { sessionId, timelineJson: timeline && JSON.stringify(timeline), currentTime },
  );
}

/** The newest comes first, because it is the most watched. */
export function findSessionIdToCompact(database, currentTime) {
  return database.getValue(
    "SELECT session_id FROM recordings WHERE compact_at <= ? AND purge_at IS NULL ORDER BY compact_at DESC LIMIT 1",
    currentTime,
  );
}

/** Does nothing if the recording has been deleted. */
export function postponeCompaction(database, sessionId, compactAt) {
  const sql = "UPDATE recordings SET compact_at = ? WHERE session_id = ? AND compact_at IS NOT NULL";
  database.runStatement(sql, compactAt, sessionId);
}

/** A recording that was deleted during its compaction is purged at `currentTime` instead of `purgeAt`. */
export function markRecordingCompacted(database, { sessionId, currentTime, purgeAt }) {
  database.runStatement(
    `UPDATE recordings
     SET compact_at = NULL, is_compacted = TRUE, purge_at = iif(timeline IS NULL, :currentTime, :purgeAt)
     WHERE session_id = :sessionId`,
    { sessionId, currentTime, purgeAt },
  );
}

export function markRecordingDeleted(database, sessionId, purgeAt) {
  database.runStatement(
    `UPDATE recordings SET assemble_at = NULL, timeline = NULL, compact_at = NULL, upload_file_name = NULL, purge_at = ?
     WHERE session_id = ?`,
    purgeAt,
    sessionId,
  );
}

export function selectRecordingsToPurge(database, currentTime) {
  return database.getRows(
    `SELECT session_id AS sessionId, timeline IS NOT NULL AS isAssembled, is_compacted AS isCompacted,
       purge_at AS purgeAt
     FROM recordings WHERE purge_at <= ?`,
    currentTime,
  );
}

/** A purge that was requested after the one at `purgeAt` stays pending. */
export function markRecordingPurged(database, sessionId, purgeAt) {
  const sql = "UPDATE recordings SET purge_at = NULL WHERE session_id = ? AND purge_at = ?";
  database.runStatement(sql, sessionId, purgeAt);
}

export function updateRecordingUpload(database, sessionId, uploadFileName) {
  database.runStatement(
    `INSERT INTO recordings (session_id, upload_file_name) VALUES (:sessionId, :uploadFileName)
     ON CONFLICT DO UPDATE SET upload_file_name = :uploadFileName`,
    { sessionId, uploadFileName },
  );
}
