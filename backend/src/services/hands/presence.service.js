// Who is in a session. `context.liveClasses` holds the connections; the attendance records and the "reconnecting" mark
// of a hand follow a student's first and last connection.

import { RECONNECT_GRACE_PERIOD_MS } from "@frontbench/shared/hands.js";
import { canJoinSession, JOIN_WINDOW_MS } from "@frontbench/shared/sessions.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchStudentIds, selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import {
  closeAttendanceRecord,
  closeSessionAttendance,
  deleteSessionAttendance,
  openAttendanceRecord,
  selectOpenRecordStudentIds,
} from "../../db/queries/sessions/attendance.queries.js";
import {
  findLatestHand,
  selectHandsDisconnectedBefore,
  selectRaisedHands,
  updateHandDisconnectTime,
} from "../../db/queries/hands/hands.queries.js";
import {
  findSession,
  selectJoinableSessions,
  updatePresenceCheckTime,
} from "../../db/queries/sessions/sessions.queries.js";
import { ApiError } from "../../errors.js";
import { removeFromQueue } from "./handTransitions.service.js";
import { broadcastParticipantCount, broadcastQueue, sendSessionSnapshot } from "./liveClassBroadcasts.service.js";
import { getVisibleSession } from "../sessions/sessionAccess.service.js";

function publishPresenceChange(context, session, studentId, disconnectedAt) {
  const hasRaisedHand = updateHandDisconnectTime(context.database, {
    sessionId: session.id,
    studentId,
    disconnectedAt,
  });
  if (hasRaisedHand) {
    broadcastQueue(context, session);
  }
  broadcastParticipantCount(context, session.id);
}

function recordDeparture(context, session, studentId, leftAt) {
  closeAttendanceRecord(context.database, { sessionId: session.id, studentId, leftAt });
  publishPresenceChange(context, session, studentId, leftAt);
}

export function addParticipant(context, connection, session) {
  const { id: userId, role } = connection.user;
  const isFirstConnection = context.liveClasses.addConnection(session.id, connection);
  if (isFirstConnection && role === "student") {
    const joinedAt = context.clock.getTime();
    openAttendanceRecord(context.database, { sessionId: session.id, studentId: userId, joinedAt });
    publishPresenceChange(context, session, userId, null);
  }
}

function removeParticipant(context, connection, session) {
  const wasLastConnection = context.liveClasses.removeConnection(session.id, connection);
  if (wasLastConnection && connection.user.role === "student") {
    recordDeparture(context, session, connection.user.id, context.clock.getTime());
  }
}

export function joinSession(context, connection, { sessionId }) {
  const session = getVisibleSession(context, connection.user, sessionId);
  if (!canJoinSession({ status: session.status, startTime: session.startAt }, context.clock.getTime())) {
    const message = `a session with status "${session.status}" and startAt ${toTimestamp(session.startAt)} is not open`;
    throw new ApiError(409, "SESSION_NOT_JOINABLE", message);
  }
  addParticipant(context, connection, session);
  sendSessionSnapshot(context, connection, session);
}

/** Unlike a lost connection, leaving on the last device lowers the student's hand at once. */
export function leaveSession(context, connection, { sessionId }) {
  const session = getVisibleSession(context, connection.user, sessionId);
  removeParticipant(context, connection, session);
  const hand = findLatestHand(context.database, sessionId, connection.user.id);
  if (hand?.disconnectedAt) {
    removeFromQueue(context, session, hand, "left");
  }
}

export function removeClosedConnection(context, connection) {
  for (const sessionId of context.liveClasses.getJoinedSessionIds(connection)) {
    removeParticipant(context, connection, findSession(context.database, sessionId));
  }
}

/** Time spent waiting is not attendance, so the records restart when the session goes live. */
export function startAttendance({ database, liveClasses }, session, startedAt) {
  deleteSessionAttendance(database, session.id);
  for (const studentId of liveClasses.getStudentIds(session.id)) {
    openAttendanceRecord(database, { sessionId: session.id, studentId, joinedAt: startedAt });
  }
}

/** Call when `session`, the row before the change, stops being joinable. */
export function removeAllParticipants(context, session, removedAt) {
  if (session.status === "live") {
    for (const hand of selectRaisedHands(context.database, session.id)) {
      removeFromQueue(context, session, hand, "session_ended");
    }
    closeSessionAttendance(context.database, session.id, removedAt);
  } else {
    deleteSessionAttendance(context.database, session.id);
  }
  context.database.runAfterCommit(() => context.liveClasses.removeSession(session.id));
}

function removeFormerBatchMembers(context, session) {
  const { database, liveClasses } = context;
  const memberIds = new Set([
    ...selectBatchTeacherIds(database, session.batchId),
    ...selectBatchStudentIds(database, [session.batchId]),
  ]);
  for (const connection of liveClasses.getConnections(session.id)) {
    if (!memberIds.has(connection.user.id)) {
      removeParticipant(context, connection, session);
    }
  }
}

/** A crash runs no disconnect handler, so it leaves records open that have no connection. */
function closeOrphanedRecords(context, session) {
  const connectedStudentIds = new Set(context.liveClasses.getStudentIds(session.id));
  for (const studentId of selectOpenRecordStudentIds(context.database, session.id)) {
    if (!connectedStudentIds.has(studentId)) {
      recordDeparture(context, session, studentId, session.presenceCheckedAt ?? context.clock.getTime());
    }
  }
}

export function reconcilePresence(context) {
  const { database, clock } = context;
  database.runInTransaction(() => {
    for (const session of selectJoinableSessions(database, clock.getTime() + JOIN_WINDOW_MS)) {
      removeFormerBatchMembers(context, session);
      closeOrphanedRecords(context, session);
      updatePresenceCheckTime(database, session.id, clock.getTime());
    }
  });
}

export function expireDisconnectedHands(context) {
  const { database, clock, liveClasses } = context;
  const cutoffTime = clock.getTime() - RECONNECT_GRACE_PERIOD_MS;
  // Nobody can reconnect while the backend is down, so a restart begins the grace period again.
  if (cutoffTime < liveClasses.createdAt) {
    return;
  }
  database.runInTransaction(() => {
    for (const hand of selectHandsDisconnectedBefore(database, cutoffTime)) {
      removeFromQueue(context, findSession(database, hand.sessionId), hand, "left");
    }
  });
}
