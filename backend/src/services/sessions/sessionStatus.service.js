// A session goes from scheduled to live to ended, or from scheduled to cancelled or ended.

import { LIMITS } from "@frontbench/shared/limits.js";
import { AUTO_END_DELAY_MS, END_WARNING_MS, EXTENSION_MIN } from "@frontbench/shared/sessions.js";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import {
  clearSessionReminder,
  selectScheduledBatchSessions,
  selectSessionsToRemind,
  selectUnfinishedSessions,
  updatePlannedEnd,
  updateSessionStatus,
} from "../../db/queries/sessions/sessions.queries.js";
import { ApiError } from "../../errors.js";
import { publishBatchChange } from "../changes.service.js";
import { broadcastSessionStatus } from "../hands/liveClassBroadcasts.service.js";
import { removeAllParticipants, startAttendance } from "../hands/presence.service.js";
import { notifyBatches } from "../notifications.service.js";
import { synchronizeSessionMedia } from "../video/media.service.js";
import { storeAttendanceTotals } from "./classFigures.service.js";
import { assertSessionIsJoinable, getEditableSession } from "./sessionAccess.service.js";
import { buildSessionNotification, notifyTeachers } from "./sessionNotifications.service.js";
import { getSession } from "./sessions.service.js";

function changeStatus(context, session, status, changedAt) {
  updateSessionStatus(context.database, { sessionId: session.id, status, changedAt });
  context.database.runAfterCommit(() => synchronizeSessionMedia(context, session.id));
  broadcastSessionStatus(context, session, status);
}

function movePlannedEnd({ database }, sessionId, plannedEndAt) {
  updatePlannedEnd(database, { sessionId, plannedEndAt, remindAt: plannedEndAt + AUTO_END_DELAY_MS - END_WARNING_MS });
}

function markSessionEnded(context, session, endedAt) {
  context.database.runInTransaction(() => {
    removeAllParticipants(context, session, endedAt);
    changeStatus(context, session, "ended", endedAt);
    if (session.startedAt !== null) {
      storeAttendanceTotals(context, session.id);
    }
  });
}

/** A late start moves the planned end, so that the class keeps its length. */
export function startSession(context, user, sessionId) {
  const session = getEditableSession(context, user, sessionId, "scheduled");
  assertSessionIsJoinable(context, session);
  const startedAt = context.clock.getTime();
  context.database.runInTransaction(() => {
    startAttendance(context, session, startedAt);
    changeStatus(context, session, "live", startedAt);
    movePlannedEnd(context, sessionId, Math.max(startedAt, session.startAt) + session.durationMin * MINUTE_MS);
    notifyBatches(context, [session.batchId], buildSessionNotification(session, "session_live"));
  });
  return getSession(context, user, sessionId);
}

export function extendSession(context, user, sessionId) {
  const session = getEditableSession(context, user, sessionId, "live");
  const plannedEndAt = session.plannedEndAt + EXTENSION_MIN * MINUTE_MS;
  if (plannedEndAt - session.startedAt > LIMITS.sessionDurationMin * MINUTE_MS) {
    throw new ApiError(409, "SESSION_TOO_LONG", `a session lasts at most ${LIMITS.sessionDurationMin} minutes`);
  }
  movePlannedEnd(context, sessionId, plannedEndAt);
  publishBatchChange(context, [session.batchId], ["sessions"]);
  return getSession(context, user, sessionId);
}

export function endSession(context, user, sessionId) {
  markSessionEnded(context, getEditableSession(context, user, sessionId, "live"), context.clock.getTime());
  return getSession(context, user, sessionId);
}

export function endOverdueSessions(context) {
  for (const session of selectUnfinishedSessions(context.database, context.clock.getTime() - AUTO_END_DELAY_MS)) {
    markSessionEnded(context, session, Math.max(session.plannedEndAt + AUTO_END_DELAY_MS, session.startedAt ?? 0));
  }
}

/** For a batch that is being archived, and has no live session: cancels the scheduled ones without a notification. */
export function closeBatchSessions(context, batchId) {
  const changedAt = context.clock.getTime();
  for (const session of selectScheduledBatchSessions(context.database, batchId)) {
    removeAllParticipants(context, session, changedAt);
    updateSessionStatus(context.database, { sessionId: session.id, status: "cancelled", changedAt });
  }
}

/** Reminds everyone when a session's join window opens, and warns its teachers before its automatic end. */
export function sendSessionReminders(context) {
  const { database, clock } = context;
  for (const session of selectSessionsToRemind(database, clock.getTime())) {
    const isLive = session.status === "live";
    const notification = buildSessionNotification(session, isLive ? "session_ending" : "session_starting");
    database.runInTransaction(() => {
      clearSessionReminder(database, session.id);
      notifyTeachers(context, session, notification);
      if (!isLive) {
        notifyBatches(context, [session.batchId], notification);
      }
    });
  }
}
