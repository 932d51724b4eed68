// Each limit on a recipient or an account has a lower one for a single client address, so that one address cannot lock
// out another. The limits on an address count only failures, so that a whole school behind one router can sign in.

import { DAY_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import {
  countFailedAccounts,
  countSignInFailures,
  deleteSignInFailures,
  insertSignInFailure,
} from "../../db/queries/accounts/auth.queries.js";
import {
  countExpiredUnusedCodes,
  countRecipientCodes,
  countSmsCodes,
} from "../../db/queries/accounts/oneTimeCodes.queries.js";
import { ApiError } from "../../errors.js";
import { verifyPassword } from "../../passwords.js";

const DAY_MIN = 24 * 60;
const SIGN_IN_LIMITS = {
  codesPerRecipientAndAddress: { maxCount: 5, windowMin: 15, countEvents: countRecipientCodes },
  codesPerRecipient: { maxCount: 20, windowMin: 15, countEvents: countRecipientCodes },
  unusedCodesPerAddress: { maxCount: 200, windowMin: 60, countEvents: countExpiredUnusedCodes },
  triesPerCodeAndAddress: { maxCount: 5, windowMin: DAY_MIN, countEvents: countSignInFailures },
  wrongCodesPerRecipientAndAddress: { maxCount: 20, windowMin: DAY_MIN, countEvents: countSignInFailures },
  wrongCodesPerRecipient: { maxCount: 50, windowMin: DAY_MIN, countEvents: countSignInFailures },
  wrongPasswordsPerAccountAndAddress: { maxCount: 10, windowMin: 15, countEvents: countSignInFailures },
  wrongPasswordsPerAccount: { maxCount: 50, windowMin: 15, countEvents: countSignInFailures },
  failedAccountsPerAddress: { maxCount: 500, windowMin: 15, countEvents: countFailedAccounts },
};

function logReachedLimit({ logger }, limitName, clientAddress) {
  logger.warn({ limitName, clientAddress }, "sign-in limit reached");
}

/** `filter` selects the events to count; `clientAddress` is for the log. */
function isLimitReached(context, limitName, filter, clientAddress = filter.clientAddress) {
  const { maxCount, windowMin, countEvents } = SIGN_IN_LIMITS[limitName];
  const currentTime = context.clock.getTime();
  const sinceTime = currentTime - windowMin * MINUTE_MS;
  const isReached = countEvents(context.database, { ...filter, sinceTime, currentTime }) >= maxCount;
  if (isReached) {
    logReachedLimit(context, limitName, clientAddress);
  }
  return isReached;
}

/** `filtersByLimitName` holds the limits to check. */
function assertBelowLimits(context, { errorCode, clientAddress }, filtersByLimitName) {
  for (const [limitName, filter] of Object.entries(filtersByLimitName)) {
    if (isLimitReached(context, limitName, filter, clientAddress)) {
      const { maxCount, windowMin } = SIGN_IN_LIMITS[limitName];
      throw new ApiError(429, errorCode, `the limit of ${limitName} is ${maxCount} in ${windowMin} minutes`);
    }
  }
}

function recordFailure({ database, clock }, limitKey, clientAddress) {
  insertSignInFailure(database, { limitKey, clientAddress, failedAt: clock.getTime() });
}

export function assertAddressCanSignIn(context, clientAddress) {
  assertBelowLimits(
    context,
    { errorCode: "TOO_MANY_FAILURES", clientAddress },
    { failedAccountsPerAddress: { clientAddress } },
  );
}

/** Counts an unenrolled number or email, or an email with a wrong password, against the address. */
export function recordFailedAccount(context, { recipientHash, clientAddress }) {
  const limitKey = `account|${recipientHash}`;
  const sinceTime = context.clock.getTime() - SIGN_IN_LIMITS.failedAccountsPerAddress.windowMin * MINUTE_MS;
  // Each recipient counts once, so that one user who keeps trying cannot lock out a shared router.
  if (countSignInFailures(context.database, { limitKey, clientAddress, sinceTime }) === 0) {
    recordFailure(context, limitKey, clientAddress);
  }
}

export function isSmsLimitReached({ database, clock, config }) {
  return countSmsCodes(database, clock.getTime() - DAY_MS) >= config.smsDailyLimit;
}

export function assertCanRequestCode(context, { channel, recipientHash, clientAddress }) {
  assertBelowLimits(
    context,
    { errorCode: "TOO_MANY_CODES", clientAddress },
    {
      codesPerRecipientAndAddress: { recipientHash, clientAddress },
      codesPerRecipient: { recipientHash },
      unusedCodesPerAddress: { clientAddress },
    },
  );
  if (channel === "sms" && isSmsLimitReached(context)) {
    logReachedLimit(context, "smsPerDay", clientAddress);
    throw new ApiError(429, "SMS_LIMIT_REACHED", `SMS_DAILY_LIMIT is ${context.config.smsDailyLimit} in 24 hours`);
  }
}

export function assertCanTryCode(context, { recipientHash, clientAddress }) {
  const limitKey = `recipient|${recipientHash}`;
  assertBelowLimits(
    context,
    { errorCode: "TOO_MANY_WRONG_CODES", clientAddress },
    { wrongCodesPerRecipientAndAddress: { limitKey, clientAddress }, wrongCodesPerRecipient: { limitKey } },
  );
}

export function hasTriesLeft(context, { codeHash, clientAddress }) {
  return !isLimitReached(context, "triesPerCodeAndAddress", { limitKey: `code|${codeHash}`, clientAddress });
}

/** `codeHashes` are the codes that the wrong one was compared with. */
export function recordWrongCode(context, { recipientHash, codeHashes, clientAddress }) {
  const limitKeys = [`recipient|${recipientHash}`, ...codeHashes.map((codeHash) => `code|${codeHash}`)];
  context.database.runInTransaction(() =>
    limitKeys.forEach((limitKey) => recordFailure(context, limitKey, clientAddress)),
  );
}

/** Without `clientAddress`, clears the failures from every address. */
export function clearAccountFailures({ database }, userId, clientAddress) {
  deleteSignInFailures(database, { limitKey: `user|${userId}`, clientAddress });
}

/**
 * Checks `password` against `account.passwordHash`, within the account's failure limits.
 * All signed-in devices of the account count as one `clientAddress`.
 */
export async function isAccountPassword(context, account, password, clientAddress = "signed-in") {
  const limitKey = `user|${account.id}`;
  assertBelowLimits(
    context,
    { errorCode: "TOO_MANY_FAILURES", clientAddress },
    { wrongPasswordsPerAccountAndAddress: { limitKey, clientAddress }, wrongPasswordsPerAccount: { limitKey } },
  );
  // Counted before the asynchronous hash, so that parallel requests cannot exceed the limit.
  recordFailure(context, limitKey, clientAddress);
  const isMatch = account.passwordHash !== null && (await verifyPassword(password, account.passwordHash));
  if (isMatch) {
    clearAccountFailures(context, account.id, clientAddress);
  }
  return isMatch;
}
