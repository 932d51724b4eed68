// The state changes of a raised hand, each with its broadcasts. Callers hold the transaction.

import { findHand, markHandClosed, updateHandSpeakerState } from "../../db/queries/hands/hands.queries.js";
import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { canViewBatch } from "../access.service.js";
import { broadcastQueue, broadcastQueuePositions, sendHandState } from "./liveClassBroadcasts.service.js";
import { synchronizeSessionMedia } from "../video/media.service.js";

/** Returns {session, hand} for the hand's owner or a teacher of its batch. A closed hand gives 409. */
export function getRaisedHand(context, user, handRaiseId) {
  const hand = findHand(context.database, handRaiseId);
  const session = hand && findSession(context.database, hand.sessionId);
  const isOwnerOrTeacher = user.role === "teacher" || user.id === hand?.studentId;
  if (!session || !isOwnerOrTeacher || !canViewBatch(context, user, session.batchId)) {
    throw createNotFoundError("hand raise", handRaiseId);
  }
  if (hand.state !== "raised") {
    throw new ApiError(409, "HAND_NOT_RAISED", `hand.state must be "raised", got "${hand.state}"`);
  }
  return { session, hand };
}

export function publishHandChange(context, session, studentId) {
  broadcastQueue(context, session);
  sendHandState(context, session.id, studentId);
}

function publishSpeakerChange(context, session) {
  context.database.runAfterCommit(() => synchronizeSessionMedia(context, session.id));
}

/** `change` holds `speakerState`, and optionally a new `invitedAt` or `spokeAt`. */
export function changeSpeakerState(context, session, hand, change) {
  updateHandSpeakerState(context.database, { ...hand, ...change });
  publishSpeakerChange(context, session);
  publishHandChange(context, session, hand.studentId);
}

function closeHand(context, session, hand, { state, dismissalReason }) {
  markHandClosed(context.database, { id: hand.id, state, dismissalReason, closedAt: context.clock.getTime() });
  if (hand.speakerState !== null) {
    publishSpeakerChange(context, session);
  }
  publishHandChange(context, session, hand.studentId);
  broadcastQueuePositions(context, hand);
}

export function closeAsAnswered(context, session, hand) {
  closeHand(context, session, hand, { state: "answered", dismissalReason: null });
}

export function closeAsDismissed(context, session, hand, dismissalReason) {
  closeHand(context, session, hand, { state: "dismissed", dismissalReason });
}

/** Dismisses the hand, unless its student has spoken: that student was called on, so the hand is answered. */
export function removeFromQueue(context, session, hand, dismissalReason) {
  if (hand.spokeAt !== null) {
    closeAsAnswered(context, session, hand);
  } else {
    closeAsDismissed(context, session, hand, dismissalReason);
  }
}
