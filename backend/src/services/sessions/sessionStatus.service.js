// A session goes from scheduled to live to ended, or from scheduled to cancelled or ended.

import { AUTO_END_DELAY_MS } from "@frontbench/shared/sessions.js";
import { MINUTE_MS, toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import {
  clearSessionReminder,
  selectSessionsToRemind,
  selectUnfinishedSessions,
  updateSessionStatus,
} from "../../db/queries/sessions/sessions.queries.js";
import { broadcastSessionStatus } from "../hands/liveClassBroadcasts.service.js";
import { synchronizeSessionMedia } from "../video/media.service.js";
import { notifyBatches, notifyUsers } from "../notifications.service.js";
import { removeAllParticipants, startAttendance } from "../hands/presence.service.js";
import { getSessionWithStatus } from "./sessionAccess.service.js";
import { getSession } from "./sessions.service.js";

export function buildSessionNotification(session, type) {
  return { type, entityId: session.id, parameters: { title: session.title, startAt: toTimestamp(session.startAt) } };
}

function changeStatus(context, session, status, changedAt) {
  updateSessionStatus(context.database, { sessionId: session.id, status, changedAt });
  context.database.runAfterCommit(() => synchronizeSessionMedia(context, session.id));
  broadcastSessionStatus(context, session, status);
}

function markSessionEnded(context, session, endedAt) {
  context.database.runInTransaction(() => {
    removeAllParticipants(context, session, endedAt);
    changeStatus(context, session, "ended", endedAt);
  });
}

export function startSession(context, user, sessionId) {
  const session = getSessionWithStatus(context, user, sessionId, "scheduled");
  const startedAt = context.clock.getTime();
  context.database.runInTransaction(() => {
    startAttendance(context, session, startedAt);
    changeStatus(context, session, "live", startedAt);
    notifyBatches(context, [session.batchId], buildSessionNotification(session, "session_live"));
  });
  return getSession(context, user, sessionId);
}

export function endSession(context, user, sessionId) {
  markSessionEnded(context, getSessionWithStatus(context, user, sessionId, "live"), context.clock.getTime());
  return getSession(context, user, sessionId);
}

export function endOverdueSessions(context) {
  for (const session of selectUnfinishedSessions(context.database, context.clock.getTime() - AUTO_END_DELAY_MS)) {
    const overdueAt = session.startAt + session.durationMin * MINUTE_MS + AUTO_END_DELAY_MS;
    markSessionEnded(context, session, Math.max(overdueAt, session.startedAt ?? 0));
  }
}

/** Notifies a session's students, parents and teachers when its join window opens. */
export function sendSessionReminders(context) {
  const { database, clock } = context;
  for (const session of selectSessionsToRemind(database, clock.getTime())) {
    const notification = buildSessionNotification(session, "session_starting");
    database.runInTransaction(() => {
      clearSessionReminder(database, session.id);
      notifyBatches(context, [session.batchId], notification);
      notifyUsers(context, selectBatchTeacherIds(database, session.batchId), notification);
    });
  }
}
