// Who is in a session. `context.liveClasses` holds the connections; the attendance records and the "reconnecting" mark
// of a hand follow a student's first and last connection. A rollback also undoes the change to the connections.

import { RECONNECT_GRACE_PERIOD_MS } from "@frontbench/shared/hands.js";
import { JOIN_WINDOW_MS } from "@frontbench/shared/sessions.js";
import { selectBatchStudentIds, selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import {
  closeAttendanceRecord,
  closeSessionAttendance,
  deleteSessionAttendance,
  openAttendanceRecord,
  selectOpenRecordStudentIds,
} from "../../db/queries/sessions/attendance.queries.js";
import {
  findRaisedHand,
  selectHandsDisconnectedBefore,
  selectRaisedHands,
  updateHandDisconnectTime,
} from "../../db/queries/hands/hands.queries.js";
import {
  findSession,
  selectJoinableSessions,
  updatePresenceCheckTime,
} from "../../db/queries/sessions/sessions.queries.js";
import { publishChange } from "../changes.service.js";
import { removeFromQueue } from "./handTransitions.service.js";
import { broadcastParticipantCount, broadcastQueue, sendHandSnapshot } from "./liveClassBroadcasts.service.js";
import { closeSessionPoll, refreshOpenTally, sendPollSnapshot } from "./polls.service.js";
import { sendProblemSnapshot } from "./problemReports.service.js";
import { assertSessionIsJoinable, getVisibleSession } from "../sessions/sessionAccess.service.js";

// A network outage can disconnect thousands of students at once.
const EXPIRED_HANDS_PER_STEP = 250;

function publishPresenceChange(context, session, studentId, disconnectedAt) {
  const hasRaisedHand = updateHandDisconnectTime(context.database, {
    sessionId: session.id,
    studentId,
    disconnectedAt,
  });
  if (hasRaisedHand) {
    broadcastQueue(context, session);
  }
  refreshOpenTally(context, session.id);
}

function recordDeparture(context, session, studentId, leftAt) {
  closeAttendanceRecord(context.database, { sessionId: session.id, studentId, leftAt });
  publishPresenceChange(context, session, studentId, leftAt);
}

export function addParticipant(context, connection, session) {
  const { database, clock, liveClasses } = context;
  if (liveClasses.hasConnection(session.id, connection)) {
    return;
  }
  const { id: userId, role } = connection.user;
  const isFirstConnection = liveClasses.addConnection(session.id, connection);
  database.runAfterRollback(() => liveClasses.removeConnection(session.id, connection));
  if (isFirstConnection && role === "student") {
    openAttendanceRecord(database, { sessionId: session.id, studentId: userId, joinedAt: clock.getTime() });
    publishPresenceChange(context, session, userId, null);
  }
  broadcastParticipantCount(context, session.id);
}

function removeParticipant(context, connection, session) {
  const { database, clock, liveClasses } = context;
  if (!liveClasses.hasConnection(session.id, connection)) {
    return;
  }
  const wasLastConnection = liveClasses.removeConnection(session.id, connection);
  // A closed connection stays removed, and reconcilePresence closes its record.
  database.runAfterRollback(() => connection.isOpen && liveClasses.addConnection(session.id, connection));
  if (wasLastConnection && connection.user.role === "student") {
    recordDeparture(context, session, connection.user.id, clock.getTime());
  }
  broadcastParticipantCount(context, session.id);
}

export function joinSession(context, connection, { sessionId }) {
  const session = getVisibleSession(context, connection.user, sessionId);
  assertSessionIsJoinable(context, session);
  addParticipant(context, connection, session);
  context.database.runAfterCommit(() => {
    sendHandSnapshot(context, connection, session);
    sendPollSnapshot(context, connection, sessionId);
    sendProblemSnapshot(context, connection, sessionId);
  });
}

/** Unlike a lost connection, leaving on the last device lowers the student's hand at once. */
export function leaveSession(context, connection, { sessionId }) {
  const session = getVisibleSession(context, connection.user, sessionId);
  removeParticipant(context, connection, session);
  const hand = findRaisedHand(context.database, sessionId, connection.user.id);
  if (hand?.disconnectedAt) {
    removeFromQueue(context, session, [hand], "left");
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
    removeFromQueue(context, session, selectRaisedHands(context.database, session.id), "session_ended");
    closeSessionPoll(context, session.id);
    closeSessionAttendance(context.database, session.id, removedAt);
  } else {
    deleteSessionAttendance(context.database, session.id);
  }
  context.database.runAfterCommit(() => context.liveClasses.removeSession(session.id));
}

function evictFromSession(context, session) {
  const { database, liveClasses } = context;
  const memberIds = new Set([
    ...selectBatchTeacherIds(database, session.batchId),
    ...selectBatchStudentIds(database, [session.batchId]),
  ]);
  for (const connection of liveClasses.getConnections(session.id).filter(({ user }) => !memberIds.has(user.id))) {
    removeParticipant(context, connection, session);
    publishChange(context, [connection.user.id], ["sessions"]);
  }
  const hands = selectRaisedHands(database, session.id).filter(({ studentId }) => !memberIds.has(studentId));
  removeFromQueue(context, session, hands, "left");
}

/** Call inside the transaction that ends memberships of the batch. */
export function evictFormerMembers(context, batchId) {
  selectJoinableSessions(context.database, context.clock.getTime() + JOIN_WINDOW_MS)
    .filter((session) => session.batchId === batchId)
    .forEach((session) => evictFromSession(context, session));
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
    for (const hand of selectHandsDisconnectedBefore(database, cutoffTime, EXPIRED_HANDS_PER_STEP)) {
      removeFromQueue(context, findSession(database, hand.sessionId), [hand], "left");
    }
  });
}
