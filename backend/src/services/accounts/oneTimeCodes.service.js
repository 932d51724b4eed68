// Codes for phone sign-in and password reset. Only a recipient's latest code is valid.

import { randomInt } from "node:crypto";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import {
  countOneTimeCodes,
  deleteOneTimeCode,
  findLatestOneTimeCode,
  incrementCodeFailureCount,
  insertOneTimeCode,
} from "../../db/queries/accounts/auth.queries.js";
import { ApiError } from "../../errors.js";
import { createSignature, isValidSignature } from "../../signatures.js";

const MAX_FAILURES_PER_CODE = 5;
const MAX_CODES_PER_WINDOW = 5;
const RATE_WINDOW_MIN = 15;

function hashRecipient(config, recipient) {
  return createSignature(config.signingSecret, `recipient|${recipient}`);
}

/** Stores a new code and passes it to `deliverCode`. A code that could not be delivered does not count. */
export async function issueCode(context, { recipient, digitCount, lifetimeMin }, deliverCode) {
  const { database, clock, config, logger } = context;
  const createdAt = clock.getTime();
  const recipientHash = hashRecipient(config, recipient);
  if (countOneTimeCodes(database, recipientHash, createdAt - RATE_WINDOW_MIN * MINUTE_MS) >= MAX_CODES_PER_WINDOW) {
    throw new ApiError(
      429,
      "TOO_MANY_CODES",
      `the limit is ${MAX_CODES_PER_WINDOW} codes in ${RATE_WINDOW_MIN} minutes`,
    );
  }
  const code = String(randomInt(10 ** digitCount)).padStart(digitCount, "0");
  const codeHash = createSignature(config.signingSecret, `code|${recipient}|${code}`);
  const expiresAt = createdAt + lifetimeMin * MINUTE_MS;
  const codeId = database.runInTransaction(() =>
    insertOneTimeCode(database, { recipientHash, codeHash, createdAt, expiresAt }),
  );
  try {
    await deliverCode(code);
  } catch (error) {
    deleteOneTimeCode(database, codeId);
    logger.error({ reason: error.message }, "one-time code delivery failed");
    throw new ApiError(502, "CODE_DELIVERY_FAILED", "the gateway did not accept the message with the code");
  }
}

/** Returns the id of the matching code, which stays valid until it is marked used. Call it outside a transaction. */
export function verifyCode({ database, clock, config }, recipient, code) {
  const storedCode = findLatestOneTimeCode(database, hashRecipient(config, recipient));
  const isUsable =
    storedCode?.usedAt === null &&
    storedCode.expiresAt > clock.getTime() &&
    storedCode.failureCount < MAX_FAILURES_PER_CODE;
  if (!isUsable) {
    throw new ApiError(
      401,
      "CODE_EXPIRED",
      "code is expired, already used or over its failure limit; request a new one",
    );
  }
  if (!isValidSignature(config.signingSecret, `code|${recipient}|${code}`, storedCode.codeHash)) {
    incrementCodeFailureCount(database, storedCode.id);
    throw new ApiError(401, "CODE_INCORRECT", "code does not match the latest code sent");
  }
  return storedCode.id;
}
