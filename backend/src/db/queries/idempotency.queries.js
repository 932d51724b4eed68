export function findIdempotencyRecord(database, userId, idempotencyKey) {
  return database.getRow(
    `SELECT request_hash AS requestHash, result_json AS resultJson
     FROM idempotency_keys WHERE user_id = ? AND idempotency_key = ?`,
    userId,
    idempotencyKey,
  );
}

export function insertIdempotencyRecord(database, record) {
  database.runStatement(
    `INSERT INTO idempotency_keys (user_id, idempotency_key, request_hash, result_json, created_at)
     VALUES (:userId, :idempotencyKey, :requestHash, :resultJson, :createdAt)`,
    record,
  );
}

export function deleteIdempotencyRecordsBefore(database, cutoffTime) {
  database.runStatement("DELETE FROM idempotency_keys WHERE created_at < ?", cutoffTime);
}
