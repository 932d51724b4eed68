// The frames of a live class. Each is sent after the commit and holds the current state, never a delta, so a client
// that misses one loses nothing.

import { selectBatchTeacherIds, selectBatchUserIds } from "../../db/queries/access.queries.js";
import { countRaisedHands, findLatestHand, selectRaisedHandPage } from "../../db/queries/hands/hands.queries.js";
import { publishChange } from "../changes.service.js";
import { describeQueue, serializeOwnHand } from "./handViews.service.js";

// Cooldowns grow with the size of a broadcast, which keeps the traffic of a burst linear in the class size.
const COOLDOWN_MS_PER_LISTED_HAND = 0.5;
const COOLDOWN_MS_PER_RECIPIENT = 1;
const COUNT_COOLDOWN_MS = 25;
// Each of these frames makes a phone fetch a list again.
const REFETCH_COOLDOWN_MS = 250;
const FRAMES_PER_STEP = 200;

function describeHandState(context, sessionId, studentId) {
  const hand = findLatestHand(context.database, sessionId, studentId);
  return { sessionId, hand: hand ? serializeOwnHand(context, hand) : null };
}

function describeParticipants({ liveClasses }, sessionId) {
  return {
    sessionId,
    participantCount: liveClasses.countUsers(sessionId, "student"),
    teacherCount: liveClasses.countUsers(sessionId, "teacher"),
  };
}

function scheduleAfterCommit({ database, broadcasts }, key, sendBroadcast, change) {
  database.runAfterCommit(() => broadcasts.scheduleBroadcast(key, sendBroadcast, change));
}

export function broadcastSessionStatus({ database, connections }, session, status) {
  const payload = { sessionId: session.id, status };
  database.runAfterCommit(() =>
    connections.sendToUsers(selectBatchUserIds(database, session.batchId), "session:status", payload),
  );
}

export function broadcastQueue(context, session) {
  scheduleAfterCommit(context, `queue:${session.id}`, () => {
    const teacherConnections = context.liveClasses.getConnections(session.id, ["teacher"]);
    const queue = describeQueue(context, session);
    context.connections.sendToConnections(teacherConnections, "hand:queue", queue);
    return queue.hands.length * COOLDOWN_MS_PER_LISTED_HAND;
  });
}

/** Sends the session's teachers `getPayload()`, which counts something that many students change at once. */
export function broadcastToTeachers(context, sessionId, type, getPayload) {
  scheduleAfterCommit(context, `${type}:${sessionId}`, () => {
    context.connections.sendToConnections(
      context.liveClasses.getConnections(sessionId, ["teacher"]),
      type,
      getPayload(),
    );
    return COUNT_COOLDOWN_MS;
  });
}

export function broadcastUnansweredChange(context, batchId) {
  scheduleAfterCommit(context, `unanswered:${batchId}`, () => {
    publishChange(context, selectBatchTeacherIds(context.database, batchId), ["hands"]);
    return REFETCH_COOLDOWN_MS;
  });
}

/** Each step reads its own hands, because the queue can change between steps. */
function* sendPositionsAfter(context, sessionId, afterSequenceNumber) {
  const hands = selectRaisedHandPage(context.database, { sessionId, afterSequenceNumber, limit: FRAMES_PER_STEP });
  const firstPosition = countRaisedHands(context.database, sessionId, afterSequenceNumber) + 1;
  hands.forEach((hand, index) => {
    const payload = { sessionId, hand: serializeOwnHand(context, hand, firstPosition + index) };
    context.connections.sendToUsers([hand.studentId], "hand:state", payload);
  });
  if (hands.length === FRAMES_PER_STEP) {
    yield;
    yield* sendPositionsAfter(context, sessionId, hands.at(-1).sequenceNumber);
  }
}

/** Sends the new position to every student who was behind the hand that closed. */
export function broadcastQueuePositions(context, sessionId, closedSequenceNumber) {
  const { database, broadcasts } = context;

  function sendPositions(closedSequenceNumbers) {
    const sequenceNumber = Math.min(...closedSequenceNumbers);
    const recipientCount =
      countRaisedHands(database, sessionId) - countRaisedHands(database, sessionId, sequenceNumber);
    broadcasts.runInSteps(sendPositionsAfter(context, sessionId, sequenceNumber));
    return recipientCount * COOLDOWN_MS_PER_RECIPIENT;
  }

  scheduleAfterCommit(context, `positions:${sessionId}`, sendPositions, closedSequenceNumber);
}

export function broadcastParticipantCount(context, sessionId) {
  scheduleAfterCommit(context, `participants:${sessionId}`, () => {
    const recipients = context.liveClasses.getConnections(sessionId);
    context.connections.sendToConnections(recipients, "session:participants", describeParticipants(context, sessionId));
    return recipients.length * COOLDOWN_MS_PER_RECIPIENT;
  });
}

export function broadcastHandsPaused({ database, connections, liveClasses }, sessionId, isPaused) {
  database.runAfterCommit(() =>
    connections.sendToConnections(liveClasses.getConnections(sessionId), "hand:paused", { sessionId, isPaused }),
  );
}

function* sendLatestHands(context, sessionId, studentIds) {
  for (const [index, studentId] of studentIds.entries()) {
    context.connections.sendToUsers([studentId], "hand:state", describeHandState(context, sessionId, studentId));
    if ((index + 1) % FRAMES_PER_STEP === 0) {
      yield;
    }
  }
}

/** Sends each student's latest hand to all of that student's devices. */
export function sendHandStates(context, sessionId, studentIds) {
  context.database.runAfterCommit(() => context.broadcasts.runInSteps(sendLatestHands(context, sessionId, studentIds)));
}

/** Sends a joining connection the participants and the hands that it may see. */
export function sendHandSnapshot(context, connection, session) {
  const sessionId = session.id;
  connection.sendFrame("session:participants", describeParticipants(context, sessionId));
  connection.sendFrame("hand:paused", { sessionId, isPaused: session.areHandsPaused });
  if (connection.user.role === "teacher") {
    connection.sendFrame("hand:queue", describeQueue(context, session));
    return;
  }
  const { hand } = describeHandState(context, sessionId, connection.user.id);
  const isClosed = hand !== null && hand.state !== "raised";
  connection.sendFrame("hand:state", isClosed ? { sessionId, hand: null, closedHand: hand } : { sessionId, hand });
}
