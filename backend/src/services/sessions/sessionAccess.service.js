import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { canViewBatch } from "../access.service.js";

const ERROR_CODES_BY_EXPECTED_STATUS = {
  scheduled: "SESSION_NOT_SCHEDULED",
  live: "SESSION_NOT_LIVE",
  ended: "SESSION_NOT_ENDED",
};

/** Returns the session's row, or throws 404 when it is missing or outside the user's batches. */
export function getVisibleSession(context, user, sessionId) {
  const session = findSession(context.database, sessionId);
  if (!session || !canViewBatch(context, user, session.batchId)) {
    throw createNotFoundError("session", sessionId);
  }
  return session;
}

export function assertSessionStatus(session, expectedStatus) {
  if (session.status !== expectedStatus) {
    const message = `session.status must be "${expectedStatus}", got "${session.status}"`;
    throw new ApiError(409, ERROR_CODES_BY_EXPECTED_STATUS[expectedStatus], message);
  }
}

/** Like getVisibleSession, and throws 409 unless the session has `expectedStatus`. */
export function getSessionWithStatus(context, user, sessionId, expectedStatus) {
  const session = getVisibleSession(context, user, sessionId);
  assertSessionStatus(session, expectedStatus);
  return session;
}
