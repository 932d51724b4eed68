// Session tokens are random, stored hashed and revocable.

import { hash, randomBytes } from "node:crypto";
import { DAY_MS } from "@frontbench/shared/time.js";
import {
  deleteAuthRowsBefore,
  deleteAuthToken,
  deleteUserAuthTokens,
  extendAuthToken,
  findUserByTokenHash,
  insertAuthToken,
} from "../../db/queries/accounts/auth.queries.js";
import { ApiError, toApiError } from "../../errors.js";

const TOKEN_LIFETIME_MS = 180 * DAY_MS;

function hashToken(token) {
  return hash("sha256", token, "base64url");
}

export function issueToken({ database, clock }, userId) {
  const token = randomBytes(32).toString("base64url");
  insertAuthToken(database, { tokenHash: hashToken(token), userId, expiresAt: clock.getTime() + TOKEN_LIFETIME_MS });
  return token;
}

/** Returns the caller, {id, role, name, tokenHash}, for an Authorization header. */
export function authenticateBearer({ database, clock }, authorizationHeader = "") {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  const user = token && findUserByTokenHash(database, hashToken(token), clock.getTime());
  if (!user) {
    throw new ApiError(401, "UNAUTHENTICATED", "the Authorization header must hold a valid bearer token");
  }
  return user;
}

/** Restarts the token's lifetime, at most once a day, so that a token in regular use never expires during a test. */
export function renewToken({ database, clock }, user) {
  const expiresAt = clock.getTime() + TOKEN_LIFETIME_MS;
  try {
    extendAuthToken(database, { tokenHash: user.tokenHash, expiresAt, renewBefore: expiresAt - DAY_MS });
  } catch (error) {
    // The caller is a read, which must work on a full disk. The next call renews the token.
    if (toApiError(error).code !== "STORAGE_FULL") {
      throw error;
    }
  }
}

/** Revokes the caller's token and closes the sockets opened with it. */
export function revokeToken({ database, connections }, user) {
  deleteAuthToken(database, user.tokenHash);
  database.runAfterCommit(() =>
    connections.closeRevokedConnections(user.id, (tokenHash) => tokenHash === user.tokenHash),
  );
}

export function revokeUserTokens({ database, connections }, userId, { exceptTokenHash = null } = {}) {
  deleteUserAuthTokens(database, userId, exceptTokenHash);
  database.runAfterCommit(() =>
    connections.closeRevokedConnections(userId, (tokenHash) => tokenHash !== exceptTokenHash),
  );
}

export function deleteExpiredCredentials({ database, clock }) {
  database.runInTransaction(() => deleteAuthRowsBefore(database, clock.getTime() - DAY_MS));
}
