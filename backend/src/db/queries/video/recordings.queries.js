export function findRecording(database, sessionId) {
  return database.getRow(
    `SELECT assemble_at AS assembleAt, timeline AS timelineJson, upload_file_name AS uploadFileName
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

export function markRecordingAssembled(database, sessionId, timeline) {
  database.runStatement(
    "UPDATE recordings SET assemble_at = NULL, timeline = ? WHERE session_id = ?",
    timeline && JSON.stringify(timeline),
    sessionId,
  );
}

export function updateRecordingUpload(database, sessionId, uploadFileName) {
  database.runStatement(
    `INSERT INTO recordings (session_id, upload_file_name) VALUES (:sessionId, :uploadFileName)
     ON CONFLICT DO UPDATE SET upload_file_name = :uploadFileName`,
    { sessionId, uploadFileName },
  );
}
