import { randomUUID } from "node:crypto";
import { AUTO_END_DELAY_MS } from "@frontbench/shared/sessions.js";
import { MINUTE_MS, toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchUserIds } from "../db/queries/access.queries.js";
import {
  insertSession,
  selectSessionPage,
  selectUnfinishedSessions,
  updateSessionStatus,
} from "../db/queries/sessions.queries.js";
import { buildPage } from "../pagination.js";
import { assertCanManageBatch, listVisibleBatchIds } from "./access.service.js";
import { notifyBatches } from "./notifications.service.js";
import { assertSessionStatus, getVisibleSession } from "./sessionAccess.service.js";

const NOTIFICATION_TYPES_BY_STATUS = { live: "session_live", cancelled: "session_cancelled" };

function serializeSession(session) {
  return {
    id: session.id,
    batchId: session.batchId,
    batchName: session.batchName,
    title: session.title,
    startAt: toTimestamp(session.startAt),
    durationMin: session.durationMin,
    status: session.status,
    channelName: session.id,
    startedAt: toTimestamp(session.startedAt),
    endedAt: toTimestamp(session.endedAt),
  };
}

function notifySessionBatch(context, session, type) {
  const parameters = { title: session.title, startAt: toTimestamp(session.startAt) };
  notifyBatches(context, [session.batchId], { type, entityId: session.id, parameters });
}

function broadcastStatus({ database, connections }, session, status) {
  database.runAfterCommit(() => {
    connections.sendToUsers(selectBatchUserIds(database, session.batchId), "session:status", {
      sessionId: session.id,
      status,
    });
  });
}

function changeStatus(context, session, status, changedAt) {
  context.database.runInTransaction(() => {
    updateSessionStatus(context.database, { sessionId: session.id, status, changedAt });
    if (status in NOTIFICATION_TYPES_BY_STATUS) {
      notifySessionBatch(context, session, NOTIFICATION_TYPES_BY_STATUS[status]);
    }
    broadcastStatus(context, session, status);
  });
}

export function getSession(context, user, sessionId) {
  return serializeSession(getVisibleSession(context, user, sessionId));
}

export function listSessions(context, user, { studentId, batchId, period, cursor, limit }) {
  const batchIds = listVisibleBatchIds(context, user, { studentId, batchId });
  const currentTime = context.clock.getTime();
  const rows = selectSessionPage(context.database, { batchIds, period, currentTime, cursor, limit });
  return buildPage(rows, { limit, sortField: "startAt" }, serializeSession);
}

export function createSession(context, user, { batchId, title, startAt, durationMin }) {
  assertCanManageBatch(context, user, batchId);
  const session = { id: randomUUID(), batchId, title, startAt, durationMin };
  context.database.runInTransaction(() => {
    insertSession(context.database, session);
    notifySessionBatch(context, session, "session_added");
    broadcastStatus(context, session, "scheduled");
  });
  return getSession(context, user, session.id);
}

function transitionSession(context, user, sessionId, { fromStatus, toStatus }) {
  const session = getVisibleSession(context, user, sessionId);
  assertSessionStatus(session, fromStatus);
  changeStatus(context, session, toStatus, context.clock.getTime());
  return getSession(context, user, sessionId);
}

export function startSession(context, user, sessionId) {
  return transitionSession(context, user, sessionId, { fromStatus: "scheduled", toStatus: "live" });
}

export function endSession(context, user, sessionId) {
  return transitionSession(context, user, sessionId, { fromStatus: "live", toStatus: "ended" });
}

export function cancelSession(context, user, sessionId) {
  return transitionSession(context, user, sessionId, { fromStatus: "scheduled", toStatus: "cancelled" });
}

export function endOverdueSessions(context) {
  for (const session of selectUnfinishedSessions(context.database, context.clock.getTime() - AUTO_END_DELAY_MS)) {
    changeStatus(context, session, "ended", session.startAt + session.durationMin * MINUTE_MS + AUTO_END_DELAY_MS);
  }
}
