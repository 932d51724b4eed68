// The state changes of a hand, each with its broadcasts. Callers hold the transaction.

import { isWithdrawnHand } from "@frontbench/shared/hands.js";
import { findHand, markHandClosed, updateHandSpeakerState } from "../../db/queries/hands/hands.queries.js";
import { markEarlierHandsRepeated } from "../../db/queries/hands/unansweredHands.queries.js";
import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { canViewBatch } from "../access.service.js";
import { synchronizeSessionMedia } from "../video/media.service.js";
import {
  broadcastQueue,
  broadcastQueuePositions,
  broadcastUnansweredChange,
  sendHandState,
} from "./liveClassBroadcasts.service.js";

/** Returns {session, hand} for the hand's owner or a teacher of its batch. */
export function getVisibleHand(context, user, handRaiseId) {
  const hand = findHand(context.database, handRaiseId);
  const session = hand && findSession(context.database, hand.sessionId);
  const isOwnerOrTeacher = user.role === "teacher" || user.id === hand?.studentId;
  if (!session || !isOwnerOrTeacher || !canViewBatch(context, user, session.batchId)) {
    throw createNotFoundError("hand raise", handRaiseId);
  }
  return { session, hand };
}

/** Like getVisibleHand, and throws 409 for a closed hand. */
export function getRaisedHand(context, user, handRaiseId) {
  const { session, hand } = getVisibleHand(context, user, handRaiseId);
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

/** `change` holds any of `speakerState`, `invitedAt`, `spokeAt`, `isAudioConnected` and `hasMissedInvitation`. */
export function changeSpeakerState(context, session, hand, change) {
  updateHandSpeakerState(context.database, { ...hand, ...change });
  if (change.speakerState !== undefined) {
    publishSpeakerChange(context, session);
  }
  publishHandChange(context, session, hand.studentId);
}

function closeHand(context, session, hand, { state, dismissalReason }) {
  markHandClosed(context.database, { id: hand.id, state, dismissalReason, closedAt: context.clock.getTime() });
  if (!isWithdrawnHand({ dismissalReason })) {
    markEarlierHandsRepeated(context.database, hand);
    broadcastUnansweredChange(context, session.batchId);
  }
  if (hand.speakerState !== null) {
    publishSpeakerChange(context, session);
  }
  publishHandChange(context, session, hand.studentId);
  if (hand.state === "raised") {
    broadcastQueuePositions(context, hand);
  }
}

/** `hand` is raised or dismissed. */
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
