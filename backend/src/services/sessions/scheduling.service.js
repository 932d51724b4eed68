// Creates, moves and cancels sessions. A change to many sessions sends one notification.

import { randomUUID } from "node:crypto";
import { JOIN_WINDOW_MS } from "@frontbench/shared/sessions.js";
import {
  insertSession,
  selectSeriesSessionsFrom,
  updateSessionSchedule,
  updateSessionStatus,
} from "../../db/queries/sessions/sessions.queries.js";
import {
  countSeriesSessions,
  findIdenticalSeriesId,
  insertSeries,
  markSeriesCancelled,
} from "../../db/queries/sessions/sessionSeries.queries.js";
import { createFieldError } from "../../errors.js";
import { listSeriesStartTimes, shiftStartTime } from "../../recurrence.js";
import { assertCanManageBatch } from "../access.service.js";
import { broadcastSessionStatus } from "../hands/liveClassBroadcasts.service.js";
import { notifyBatches } from "../notifications.service.js";
import { removeAllParticipants } from "../hands/presence.service.js";
import { getSessionWithStatus } from "./sessionAccess.service.js";
import { getSession } from "./sessions.service.js";
import { buildSessionNotification } from "./sessionStatus.service.js";

/** Returns when the join window opens, or null when it is already open and needs no reminder. */
function getReminderTime({ clock }, startAt) {
  const remindAt = startAt - JOIN_WINDOW_MS;
  return remindAt > clock.getTime() ? remindAt : null;
}

function addSession(context, fields) {
  const session = { ...fields, id: randomUUID(), remindAt: getReminderTime(context, fields.startAt) };
  insertSession(context.database, session);
  return session;
}

export function createSession(context, user, { batchId, title, startAt, durationMin }) {
  assertCanManageBatch(context, user, batchId);
  return context.database.runInTransaction(() => {
    const session = addSession(context, { batchId, title, startAt, durationMin });
    notifyBatches(context, [batchId], buildSessionNotification(session, "session_added"));
    broadcastSessionStatus(context, session, "scheduled");
    return getSession(context, user, session.id);
  });
}

function generateSeries(context, fields) {
  const { batchId, title, durationMin, firstDate, lastDate } = fields;
  const startTimes = listSeriesStartTimes(fields, context.config.schoolTimeZone).filter(
    (startAt) => startAt >= context.clock.getTime(),
  );
  if (startTimes.length === 0) {
    const message = `no future session falls between ${firstDate} and ${lastDate}`;
    throw createFieldError("weekdays", message, { code: "SERIES_EMPTY" });
  }
  const seriesId = randomUUID();
  context.database.runInTransaction(() => {
    insertSeries(context.database, { ...fields, id: seriesId });
    const sessions = startTimes.map((startAt) =>
      addSession(context, { batchId, seriesId, title, startAt, durationMin }),
    );
    notifyBatches(context, [batchId], { type: "series_added", entityId: seriesId, parameters: { title } });
    broadcastSessionStatus(context, sessions[0], "scheduled");
  });
  return seriesId;
}

/** A repeat with the same fields returns the existing series, so its moved and cancelled sessions stay as they are. */
export function createSeries(context, user, fields) {
  assertCanManageBatch(context, user, fields.batchId);
  const seriesId = findIdenticalSeriesId(context.database, fields) ?? generateSeries(context, fields);
  return { id: seriesId, ...fields, sessionCount: countSeriesSessions(context.database, seriesId) };
}

function listSessionsInScope({ database }, session, scope) {
  return scope === "following" && session.seriesId ? selectSeriesSessionsFrom(database, session) : [session];
}

function rescheduleSession(context, session, { title = session.title, durationMin = session.durationMin, startAt }) {
  const remindAt = getReminderTime(context, startAt);
  updateSessionSchedule(context.database, { id: session.id, title, startAt, durationMin, remindAt });
  const isJoinWindowClosed = remindAt !== null;
  if (isJoinWindowClosed) {
    removeAllParticipants(context, session, context.clock.getTime());
  }
}

/** `scope` is "single", or "following" for this session and the later ones of its series. */
export function updateSession(context, user, sessionId, { scope, ...changes }) {
  const session = getSessionWithStatus(context, user, sessionId, "scheduled");
  const updatedSession = { ...session, ...changes };
  const move = { fromTime: session.startAt, toTime: updatedSession.startAt };
  const isMoved = move.toTime !== move.fromTime;
  if (isMoved && move.toTime < context.clock.getTime()) {
    throw createFieldError("startAt", "must not be in the past", { code: "START_IN_PAST" });
  }
  context.database.runInTransaction(() => {
    for (const affectedSession of listSessionsInScope(context, session, scope)) {
      const startAt = shiftStartTime(affectedSession.startAt, move, context.config.schoolTimeZone);
      rescheduleSession(context, affectedSession, { ...changes, startAt });
    }
    if (isMoved) {
      notifyBatches(context, [session.batchId], buildSessionNotification(updatedSession, "session_moved"));
    }
    broadcastSessionStatus(context, session, "scheduled");
  });
  return getSession(context, user, sessionId);
}

/** `scope` is as in updateSession. */
export function cancelSession(context, user, sessionId, { scope } = {}) {
  const { database, clock } = context;
  const session = getSessionWithStatus(context, user, sessionId, "scheduled");
  const changedAt = clock.getTime();
  database.runInTransaction(() => {
    for (const affectedSession of listSessionsInScope(context, session, scope)) {
      removeAllParticipants(context, affectedSession, changedAt);
      updateSessionStatus(database, { sessionId: affectedSession.id, status: "cancelled", changedAt });
    }
    if (scope === "following") {
      markSeriesCancelled(database, session.seriesId, changedAt);
    }
    notifyBatches(context, [session.batchId], buildSessionNotification(session, "session_cancelled"));
    broadcastSessionStatus(context, session, "cancelled");
  });
  return getSession(context, user, sessionId);
}
