export function insertAuthToken(database, token) {
  database.runStatement(
    "INSERT INTO auth_tokens (token_hash, user_id, expires_at) VALUES (:tokenHash, :userId, :expiresAt)",
    token,
  );
}

export function findUserByTokenHash(database, tokenHash, currentTime) {
  return database.getRow(
    `SELECT users.id, users.role, users.name, auth_tokens.token_hash AS tokenHash
     FROM auth_tokens JOIN users ON users.id = auth_tokens.user_id
     WHERE auth_tokens.token_hash = ? AND auth_tokens.expires_at > ? AND users.deactivated_at IS NULL`,
    tokenHash,
    currentTime,
  );
}

export function extendAuthToken(database, renewal) {
  database.runStatement(
    "UPDATE auth_tokens SET expires_at = :expiresAt WHERE token_hash = :tokenHash AND expires_at < :renewBefore",
    renewal,
  );
}

export function deleteAuthToken(database, tokenHash) {
  database.runStatement("DELETE FROM auth_tokens WHERE token_hash = ?", tokenHash);
}

export function deleteUserAuthTokens(database, userId, exceptTokenHash) {
  database.runStatement("DELETE FROM auth_tokens WHERE user_id = ? AND token_hash IS NOT ?", userId, exceptTokenHash);
}

export function insertOneTimeCode(database, code) {
  return database.getValue(
    `INSERT INTO one_time_codes (recipient_hash, code_hash, created_at, expires_at)
     VALUES (:recipientHash, :codeHash, :createdAt, :expiresAt) RETURNING id`,
    code,
  );
}

export function countOneTimeCodes(database, recipientHash, sinceTime) {
  return database.getValue(
    "SELECT count(*) FROM one_time_codes WHERE recipient_hash = ? AND created_at > ?",
    recipientHash,
    sinceTime,
  );
}

export function findLatestOneTimeCode(database, recipientHash) {
  return database.getRow(
    `SELECT id, code_hash AS codeHash, failure_count AS failureCount, expires_at AS expiresAt, used_at AS usedAt
     FROM one_time_codes WHERE recipient_hash = ? ORDER BY id DESC LIMIT 1`,
    recipientHash,
  );
}

export function incrementCodeFailureCount(database, codeId) {
  database.runStatement("UPDATE one_time_codes SET failure_count = failure_count + 1 WHERE id = ?", codeId);
}

export function markCodeUsed(database, codeId, usedAt) {
  database.runStatement("UPDATE one_time_codes SET used_at = ? WHERE id = ?", usedAt, codeId);
}

export function deleteOneTimeCode(database, codeId) {
  database.runStatement("DELETE FROM one_time_codes WHERE id = ?", codeId);
}

export function insertSignInFailure(database, limitKey, failedAt) {
  database.runStatement("INSERT INTO sign_in_failures (limit_key, failed_at) VALUES (?, ?)", limitKey, failedAt);
}

export function countSignInFailures(database, limitKey, sinceTime) {
  return database.getValue(
    "SELECT count(*) FROM sign_in_failures WHERE limit_key = ? AND failed_at > ?",
    limitKey,
    sinceTime,
  );
}

export function deleteSignInFailures(database, limitKey) {
  database.runStatement("DELETE FROM sign_in_failures WHERE limit_key = ?", limitKey);
}

export function deleteAuthRowsBefore(database, cutoffTime) {
  database.runStatement("DELETE FROM auth_tokens WHERE expires_at < ?", cutoffTime);
  database.runStatement("DELETE FROM one_time_codes WHERE expires_at < ?", cutoffTime);
  database.runStatement("DELETE FROM sign_in_failures WHERE failed_at < ?", cutoffTime);
}
