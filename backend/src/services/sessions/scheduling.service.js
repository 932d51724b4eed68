// Creates, moves and cancels sessions. A change to many sessions sends one notification.

import { randomUUID } from "node:crypto";
import { JOIN_WINDOW_MS } from "@frontbench/shared/sessions.js";
import { toTimestamp } from "@frontbench/shared/time.js";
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
import { assertCanEditSubject } from "../access.service.js";
import { assertExpectedVersion, listChangedFields, recordEdit } from "../edits.service.js";
import { broadcastSessionStatus } from "../hands/liveClassBroadcasts.service.js";
import { removeAllParticipants } from "../hands/presence.service.js";
import { notifyBatches } from "../notifications.service.js";
import { resolveSubjectName } from "../school/subjects.service.js";
import { getEditableSession } from "./sessionAccess.service.js";
import { buildSessionNotification, notifyTeachers } from "./sessionNotifications.service.js";
import { getSession } from "./sessions.service.js";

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

/** Checks that `user` teaches the subject, and returns its name as the course spells it, or null. */
function resolveOwnSubject(context, user, batchId, name = null) {
  assertCanEditSubject(context, user, batchId, name);
  return resolveSubjectName(context, batchId, name);
}

function announceAddition(context, user, session, notification) {
  notifyBatches(context, [session.batchId], notification);
  notifyTeachers(context, session, notification, user);
  broadcastSessionStatus(context, session, "scheduled");
}

/** Tells the families and all of the batch's other teachers. `sessions` are in start order. */
function announceChange(context, user, sessions, type, parameters) {
  const { batchId } = sessions[0];
  const range = { sessionCount: sessions.length, lastStartAt: toTimestamp(sessions.at(-1).startAt) };
  const notification = buildSessionNotification(sessions[0], type, { ...range, ...parameters });
  notifyBatches(context, [batchId], notification);
  notifyTeachers(context, { batchId, subject: null }, notification, user);
}

export function createSession(context, user, { batchId, title, subject: subjectName, startAt, durationMin }) {
  return context.database.runInTransaction(() => {
    const subject = resolveOwnSubject(context, user, batchId, subjectName);
    const session = addSession(context, { batchId, title, subject, startAt, durationMin });
    announceAddition(context, user, session, buildSessionNotification(session, "session_added"));
    return getSession(context, user, session.id);
  });
}

export function listFutureStartTimes({ config, clock }, series) {
  return listSeriesStartTimes(series, config.schoolTimeZone).filter((startAt) => startAt >= clock.getTime());
}

function generateSeries(context, user, series) {
  const { batchId, title, subject, durationMin, firstDate, lastDate } = series;
  const startTimes = listFutureStartTimes(context, series);
  if (startTimes.length === 0) {
    const message = `no future session falls between ${firstDate} and ${lastDate}`;
    throw createFieldError("weekdays", message, { code: "SERIES_EMPTY" });
  }
  const seriesId = randomUUID();
  insertSeries(context.database, { ...series, id: seriesId });
  const sessions = startTimes.map((startAt) =>
    addSession(context, { batchId, seriesId, title, subject, startAt, durationMin }),
  );
  announceAddition(context, user, sessions[0], { type: "series_added", entityId: seriesId, parameters: { title } });
  return seriesId;
}

/** A repeat with the same fields returns the existing series, so its moved and cancelled sessions stay as they are. */
export function createSeries(context, user, fields) {
  return context.database.runInTransaction(() => {
    const series = { ...fields, subject: resolveOwnSubject(context, user, fields.batchId, fields.subject) };
    const existingId = findIdenticalSeriesId(context.database, series);
    const id = existingId ?? generateSeries(context, user, series);
    const sessionCount = countSeriesSessions(context.database, id);
    return { id, ...series, sessionCount, addedCount: existingId ? 0 : sessionCount };
  });
}

/** `scope` is "single", or "following" for this session and the later ones of its series. */
function listSessionsInScope({ database }, session, scope) {
  const seriesSessions = scope === "following" && session.seriesId ? selectSeriesSessionsFrom(database, session) : [];
  return [session, ...seriesSessions.filter(({ id }) => id !== session.id)];
}

/** A later session of a series may have been given another subject. */
function assertCanEditSessions(context, user, sessions) {
  for (const subject of new Set(sessions.map((session) => session.subject))) {
    assertCanEditSubject(context, user, sessions[0].batchId, subject);
  }
}

/** Returns {session, startAt} for each session in `scope`, where `startAt` is its start after the move. */
export function planMove(context, session, { scope, startAt = session.startAt }) {
  const move = { fromTime: session.startAt, toTime: startAt };
  return listSessionsInScope(context, session, scope).map((affectedSession) => ({
    session: affectedSession,
    startAt: shiftStartTime(affectedSession.startAt, move, context.config.schoolTimeZone),
  }));
}

/** Returns the session with `changes` applied. */
function rescheduleSession(context, user, session, changes) {
  const remindAt = getReminderTime(context, changes.startAt);
  const updatedSession = { ...session, ...changes, remindAt };
  updateSessionSchedule(context.database, updatedSession);
  recordEdit(context, user, {
    tableName: "sessions",
    entityId: session.id,
    fieldNames: listChangedFields(session, changes),
  });
  const isJoinWindowClosed = remindAt !== null;
  if (isJoinWindowClosed) {
    removeAllParticipants(context, session, context.clock.getTime());
  }
  return updatedSession;
}

/** A field that `changes` omits stays as it is, in every session of `scope`. */
export function updateSession(context, user, sessionId, { scope, expectedVersion, ...changes }) {
  const session = getEditableSession(context, user, sessionId, "scheduled");
  assertExpectedVersion(context, session, expectedVersion);
  const isMoved = listChangedFields(session, changes).includes("startAt");
  if (isMoved && changes.startAt < context.clock.getTime()) {
    throw createFieldError("startAt", "must not be in the past", { code: "START_IN_PAST" });
  }
  context.database.runInTransaction(() => {
    if (changes.subject !== undefined) {
      changes.subject = resolveOwnSubject(context, user, session.batchId, changes.subject);
    }
    const moves = planMove(context, session, { scope, startAt: changes.startAt });
    const storedSessions = moves.map((move) => move.session);
    assertCanEditSessions(context, user, storedSessions);
    const sessions = moves.map((move) =>
      rescheduleSession(context, user, move.session, { ...changes, startAt: move.startAt }),
    );
    if (isMoved) {
      announceChange(context, user, sessions, "session_moved", { previousStartAt: toTimestamp(session.startAt) });
    }
    if (storedSessions.some((storedSession) => listChangedFields(storedSession, changes).includes("durationMin"))) {
      announceChange(context, user, sessions, "session_length_changed", { durationMin: changes.durationMin });
    }
    broadcastSessionStatus(context, session, "scheduled");
  });
  return getSession(context, user, sessionId);
}

export function cancelSession(context, user, sessionId, { scope } = {}) {
  const { database, clock } = context;
  const session = getEditableSession(context, user, sessionId, "scheduled");
  const sessions = listSessionsInScope(context, session, scope);
  assertCanEditSessions(context, user, sessions);
  const changedAt = clock.getTime();
  database.runInTransaction(() => {
    for (const affectedSession of sessions) {
      removeAllParticipants(context, affectedSession, changedAt);
      updateSessionStatus(database, { sessionId: affectedSession.id, status: "cancelled", changedAt });
    }
    if (scope === "following") {
      markSeriesCancelled(database, session.seriesId, changedAt);
    }
    announceChange(context, user, sessions, "session_cancelled");
    broadcastSessionStatus(context, session, "cancelled");
  });
  return getSession(context, user, sessionId);
}
