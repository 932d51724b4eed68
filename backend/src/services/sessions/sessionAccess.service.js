import { canJoinSession } from "@frontbench/shared/sessions.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { assertCanEditSubject, canViewBatch, canViewBatchPeriod, listVisibleBatchIds } from "../access.service.js";

const ERROR_CODES_BY_EXPECTED_STATUS = {
  scheduled: "SESSION_NOT_SCHEDULED",
  live: "SESSION_NOT_LIVE",
  ended: "SESSION_NOT_ENDED",
};

/** Of a former batch, a family reads the finished sessions of the student's time in it. */
function canViewSession(context, user, { batchId, status, startAt, startedAt, endedAt }) {
  const isFinished = status === "ended" || status === "cancelled";
  const period = { batchId, startAt: startedAt ?? startAt, endAt: endedAt ?? startAt };
  return canViewBatch(context, user, batchId) || (isFinished && canViewBatchPeriod(context, user, period));
}

/** Returns the session's row, or throws 404 when it is missing or the user may not read it. */
export function getVisibleSession(context, user, sessionId) {
  const session = findSession(context.database, sessionId);
  if (!session || !canViewSession(context, user, session)) {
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

export function assertSessionIsJoinable({ clock }, { status, startAt }) {
  if (!canJoinSession({ status, startTime: startAt }, clock.getTime())) {
    const message = `a session with status "${status}" and startAt ${toTimestamp(startAt)} is not open`;
    throw new ApiError(409, "SESSION_NOT_JOINABLE", message);
  }
}

/** Like getVisibleSession, and throws 409 unless the session has `expectedStatus`. */
export function getSessionWithStatus(context, user, sessionId, expectedStatus) {
  const session = getVisibleSession(context, user, sessionId);
  assertSessionStatus(session, expectedStatus);
  return session;
}

/** Like getSessionWithStatus, for a write that only an admin or a teacher of the session's subject may make. */
export function getEditableSession(context, user, sessionId, expectedStatus) {
  const session = getVisibleSession(context, user, sessionId);
  assertCanEditSubject(context, user, session.batchId, session.subject);
  assertSessionStatus(session, expectedStatus);
  return session;
}

/** Returns the parameters of SESSION_SCOPE_CONDITION. A teacher gets the own subjects, unless `subjects` is "all". */
export function getSessionScope(context, user, { studentId, batchId, subjects } = {}) {
  return {
    batchIds: listVisibleBatchIds(context, user, { studentId, batchId }),
    teacherId: user.role === "teacher" && subjects !== "all" ? user.id : null,
  };
}
