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

export function insertSignInFailure(database, failure) {
  database.runStatement(
    "INSERT INTO sign_in_failures (limit_key, client_address, failed_at) VALUES (:limitKey, :clientAddress, :failedAt)",
    failure,
  );
}

/** Without `clientAddress`, counts the failures from every address. */
export function countSignInFailures(database, { limitKey, clientAddress = null, sinceTime }) {
  return database.getValue(
    `SELECT count(*) FROM sign_in_failures
     WHERE limit_key = :limitKey AND failed_at > :sinceTime AND (:clientAddress IS NULL OR client_address = :clientAddress)`,
    { limitKey, clientAddress, sinceTime },
  );
}

export function countFailedAccounts(database, { clientAddress, sinceTime }) {
  return database.getValue(
    `SELECT count(*) FROM sign_in_failures
     WHERE client_address = ? AND failed_at > ? AND limit_key GLOB 'account|*'`,
    clientAddress,
    sinceTime,
  );
}

/** Without `clientAddress`, deletes the failures from every address. */
export function deleteSignInFailures(database, { limitKey, clientAddress = null }) {
  database.runStatement(
    "DELETE FROM sign_in_failures WHERE limit_key = :limitKey AND (:clientAddress IS NULL OR client_address = :clientAddress)",
    { limitKey, clientAddress },
  );
}

export function deleteAuthRowsBefore(database, cutoffTime) {
  database.runStatement("DELETE FROM auth_tokens WHERE expires_at < ?", cutoffTime);
  database.runStatement("DELETE FROM one_time_codes WHERE expires_at < ?", cutoffTime);
  database.runStatement("DELETE FROM sign_in_failures WHERE failed_at < ?", cutoffTime);
}
