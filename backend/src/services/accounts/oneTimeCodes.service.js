// Codes for phone sign-in and password reset.

import { hash, randomInt } from "node:crypto";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import {
  deleteOneTimeCode,
  expireEarlierCodes,
  insertOneTimeCode,
  selectUnexpiredCodes,
} from "../../db/queries/accounts/oneTimeCodes.queries.js";
import { ApiError } from "../../errors.js";
import { createSignature, isValidSignature } from "../../signatures.js";
import { assertCanRequestCode, assertCanTryCode, hasTriesLeft, recordWrongCode } from "./signInLimits.service.js";

// An SMS can be slow, so the code before the latest one is valid too.
const VALID_CODE_COUNT = 2;

export function hashRecipient(config, recipient) {
  return createSignature(config.signingSecret, `recipient|${recipient}`);
}

/**
 * Stores a new code and passes it to `deliverCode`. A code that could not be delivered does not count.
 * `channel` is "sms" or "mail".
 */
export async function issueCode(context, { recipient, clientAddress, channel, digitCount, lifetimeMin }, deliverCode) {
  const { database, clock, config, logger, gatewayHealth } = context;
  const request = { channel, recipientHash: hashRecipient(config, recipient), clientAddress };
  assertCanRequestCode(context, request);
  const code = String(randomInt(10 ** digitCount)).padStart(digitCount, "0");
  const codeHash = createSignature(config.signingSecret, `code|${recipient}|${code}`);
  const createdAt = clock.getTime();
  const expiresAt = createdAt + lifetimeMin * MINUTE_MS;
  const codeId = database.runInTransaction(() =>
    insertOneTimeCode(database, { ...request, codeHash, createdAt, expiresAt }),
  );
  try {
    await gatewayHealth.trackCall(channel, () => deliverCode(code));
  } catch (error) {
    deleteOneTimeCode(database, codeId);
    logger.error({ reason: error.message }, "one-time code delivery failed");
    throw new ApiError(502, "CODE_DELIVERY_FAILED", "the gateway did not accept the message with the code");
  }
  expireEarlierCodes(database, { ...request, keepCount: VALID_CODE_COUNT, currentTime: clock.getTime() });
}

/** The caller's own codes stay valid when another address requests more, and the latest ones work from any address. */
function listUsableCodes(context, { recipientHash, clientAddress, requestHash }) {
  return selectUnexpiredCodes(context.database, recipientHash, context.clock.getTime())
    .filter((storedCode, index) => index < VALID_CODE_COUNT || storedCode.clientAddress === clientAddress)
    .filter(
      (storedCode) => storedCode.usedAt === null || (requestHash !== null && storedCode.requestHash === requestHash),
    )
    .filter(({ codeHash }) => hasTriesLeft(context, { codeHash, clientAddress }));
}

/**
 * Returns the argument for markCodeUsed; until then the code stays valid. Call it outside a transaction.
 * A used code is accepted again with the same `idempotencyKey` and `userId`, because the response may have been lost.
 */
export function verifyCode(context, recipient, { code, clientAddress, idempotencyKey, userId }) {
  const { config } = context;
  const recipientHash = hashRecipient(config, recipient);
  const requestHash = idempotencyKey ? hash("sha256", JSON.stringify([idempotencyKey, userId])) : null;
  assertCanTryCode(context, { recipientHash, clientAddress });
  const usableCodes = listUsableCodes(context, { recipientHash, clientAddress, requestHash });
  if (usableCodes.length === 0) {
    throw new ApiError(
      401,
      "CODE_EXPIRED",
      "code is expired, already used or over its failure limit; request a new one",
    );
  }
  const matchingCode = usableCodes.find(({ codeHash }) =>
    isValidSignature(config.signingSecret, `code|${recipient}|${code}`, codeHash),
  );
  if (!matchingCode) {
    recordWrongCode(context, { recipientHash, clientAddress, codeHashes: usableCodes.map(({ codeHash }) => codeHash) });
    throw new ApiError(401, "CODE_INCORRECT", "code does not match the latest codes sent");
  }
  return { codeId: matchingCode.id, requestHash };
}
