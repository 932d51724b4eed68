// Limits count failures only, so that a whole school behind one router can sign in at once.

import { MINUTE_MS } from "@frontbench/shared/time.js";
import {
  countSignInFailures,
  deleteSignInFailures,
  insertSignInFailure,
} from "../../db/queries/accounts/auth.queries.js";
import { ApiError } from "../../errors.js";
import { verifyPassword } from "../../passwords.js";

const WINDOW_MIN = 15;
const MAX_FAILURES_PER_ADDRESS = 500;
const MAX_FAILURES_PER_ACCOUNT = 10;

function assertBelowLimit({ database, clock }, limitKey, maxFailureCount) {
  if (countSignInFailures(database, limitKey, clock.getTime() - WINDOW_MIN * MINUTE_MS) >= maxFailureCount) {
    throw new ApiError(
      429,
      "TOO_MANY_FAILURES",
      `the limit is ${maxFailureCount} failed sign-ins in ${WINDOW_MIN} minutes`,
    );
  }
}

/** Runs `authenticateCaller`, and counts a 401 or 403 from it against `clientAddress`. */
export async function limitFailuresByAddress(context, clientAddress, authenticateCaller) {
  const limitKey = `address|${clientAddress}`;
  assertBelowLimit(context, limitKey, MAX_FAILURES_PER_ADDRESS);
  try {
    return await authenticateCaller();
  } catch (error) {
    if (error.status === 401 || error.status === 403) {
      insertSignInFailure(context.database, limitKey, context.clock.getTime());
    }
    throw error;
  }
}

export function clearAccountFailures({ database }, userId) {
  deleteSignInFailures(database, `user|${userId}`);
}

/** Checks `password` against `account.passwordHash`, within the account's failure limit. */
export async function isAccountPassword(context, account, password) {
  const limitKey = `user|${account.id}`;
  assertBelowLimit(context, limitKey, MAX_FAILURES_PER_ACCOUNT);
  // Counted before the asynchronous hash, so that parallel requests cannot exceed the limit.
  insertSignInFailure(context.database, limitKey, context.clock.getTime());
  const isMatch = account.passwordHash !== null && (await verifyPassword(password, account.passwordHash));
  if (isMatch) {
    clearAccountFailures(context, account.id);
  }
  return isMatch;
}
