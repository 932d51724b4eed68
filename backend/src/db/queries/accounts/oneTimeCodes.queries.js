export function insertOneTimeCode(database, code) {
  return database.getValue(
    `INSERT INTO one_time_codes (recipient_hash, code_hash, channel, client_address, created_at, expires_at)
     VALUES (:recipientHash, :codeHash, :channel, :clientAddress, :createdAt, :expiresAt) RETURNING id`,
    code,
  );
}

/** Expires all but the latest `keepCount` of the codes that `clientAddress` has requested for the recipient. */
export function expireEarlierCodes(database, parameters) {
  database.runStatement(
    `UPDATE one_time_codes SET expires_at = :currentTime
     WHERE expires_at > :currentTime AND id IN (
       SELECT id FROM one_time_codes WHERE recipient_hash = :recipientHash AND client_address = :clientAddress
       ORDER BY id DESC LIMIT -1 OFFSET :keepCount)`,
    parameters,
  );
}

/** Latest first. */
export function selectUnexpiredCodes(database, recipientHash, currentTime) {
  return database.getRows(
    `SELECT id, code_hash AS codeHash, client_address AS clientAddress, used_at AS usedAt, request_hash AS requestHash
     FROM one_time_codes WHERE recipient_hash = ? AND expires_at > ? ORDER BY id DESC`,
    recipientHash,
    currentTime,
  );
}

export function markCodeUsed(database, { codeId, requestHash }, usedAt) {
  database.runStatement(
    "UPDATE one_time_codes SET used_at = ?, request_hash = ? WHERE id = ?",
    usedAt,
    requestHash,
    codeId,
  );
}

export function deleteOneTimeCode(database, codeId) {
  database.runStatement("DELETE FROM one_time_codes WHERE id = ?", codeId);
}

/** Without `clientAddress`, counts the requests from every address. */
export function countRecipientCodes(database, { recipientHash, clientAddress = null, sinceTime }) {
  return database.getValue(
    `SELECT count(*) FROM one_time_codes
     WHERE recipient_hash = :recipientHash AND created_at > :sinceTime
       AND (:clientAddress IS NULL OR client_address = :clientAddress)`,
    { recipientHash, clientAddress, sinceTime },
  );
}

/** Leaves out the spare code of someone who asked twice and then signed in. */
export function countExpiredUnusedCodes(database, { clientAddress, sinceTime, currentTime }) {
  return database.getValue(
    `SELECT count(*) FROM one_time_codes AS unused
     WHERE client_address = :clientAddress AND used_at IS NULL AND expires_at > :sinceTime AND expires_at <= :currentTime
       AND NOT EXISTS (
         SELECT 1 FROM one_time_codes WHERE recipient_hash = unused.recipient_hash AND used_at >= unused.created_at)`,
    { clientAddress, sinceTime, currentTime },
  );
}

export function countSmsCodes(database, sinceTime) {
  return database.getValue("SELECT count(*) FROM one_time_codes WHERE channel = 'sms' AND created_at > ?", sinceTime);
}
