import { hash } from "node:crypto";
import { DAY_MS } from "@frontbench/shared/time.js";
import {
  deleteIdempotencyRecordsBefore,
  findIdempotencyRecord,
  insertIdempotencyRecord,
} from "../db/queries/idempotency.queries.js";
import { ApiError } from "../errors.js";

const RECORD_LIFETIME_MS = 90 * DAY_MS;
// No request has this hash, so every later use of the key is refused.
const CANCELLED_REQUEST_HASH = "cancelled";

/**
 * Runs the synchronous `write` once per user and `idempotencyKey`; a repeat returns the first result.
 * The key commits with the write, so a crash cannot keep one without the other. Without a key, `write` always runs.
 */
export function runWriteOnce({ database, clock }, { userId, idempotencyKey, requestContent }, write) {
  if (idempotencyKey === undefined) {
    return write();
  }
  const requestHash = hash("sha256", JSON.stringify(requestContent), "base64url");
  return database.runInTransaction(() => {
    const record = findIdempotencyRecord(database, userId, idempotencyKey);
    if (record && record.requestHash !== requestHash) {
      const message = `idempotency key ${JSON.stringify(idempotencyKey)} was already used for a different request`;
      throw new ApiError(409, "IDEMPOTENCY_KEY_REUSED", message);
    }
    if (record) {
      return JSON.parse(record.resultJson);
    }
    const result = write() ?? null;
    const resultJson = JSON.stringify(result);
    insertIdempotencyRecord(database, { userId, idempotencyKey, requestHash, resultJson, createdAt: clock.getTime() });
    return result;
  });
}

/** Reports whether the write with `idempotencyKey` was applied. If it was not, cancels it, in case it is still in transit. */
export function resolveIdempotencyKey({ database, clock }, user, idempotencyKey) {
  const record = findIdempotencyRecord(database, user.id, idempotencyKey);
  if (!record) {
    insertIdempotencyRecord(database, {
      userId: user.id,
      idempotencyKey,
      requestHash: CANCELLED_REQUEST_HASH,
      resultJson: "null",
      createdAt: clock.getTime(),
    });
    return { isApplied: false, result: null };
  }
  return { isApplied: record.requestHash !== CANCELLED_REQUEST_HASH, result: JSON.parse(record.resultJson) };
}

export function deleteExpiredIdempotencyRecords({ database, clock }) {
  deleteIdempotencyRecordsBefore(database, clock.getTime() - RECORD_LIFETIME_MS);
}
