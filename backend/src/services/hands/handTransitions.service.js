// The state changes of a hand, each with its broadcasts. Callers hold the transaction.

import { isWithdrawnHand } from "@frontbench/shared/hands.js";
import { findHand, markHandsClosed, updateHandSpeakerState } from "../../db/queries/hands/hands.queries.js";
import { markEarlierHandsRepeated, updateUnansweredFlag } from "../../db/queries/hands/unansweredHands.queries.js";
import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { canViewBatch } from "../access.service.js";
import { synchronizeSessionMedia } from "../video/media.service.js";
import {
  broadcastQueue,
  broadcastQueuePositions,
  broadcastUnansweredChange,
  sendHandStates,
} from "./liveClassBroadcasts.service.js";

const ANSWERED = { state: "answered", dismissalReason: null };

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
  sendHandStates(context, session.id, [studentId]);
}

/** Call after each write that can make a hand of the session unanswered, or resolve one. */
export function recordUnansweredChange(context, session) {
  updateUnansweredFlag(context.database, session.id);
  broadcastUnansweredChange(context, session.batchId);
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

/** `hands` are in queue order. */
function closeHands(context, session, hands, outcome) {
  if (hands.length === 0) {
    return;
  }
  const sequenceNumbers = hands.map((hand) => hand.sequenceNumber);
  const studentIds = hands.map((hand) => hand.studentId);
  markHandsClosed(context.database, sequenceNumbers, { ...outcome, closedAt: context.clock.getTime() });
  if (!isWithdrawnHand(outcome)) {
    markEarlierHandsRepeated(context.database, sequenceNumbers);
    recordUnansweredChange(context, session);
  }
  if (hands.some((hand) => hand.speakerState !== null)) {
    publishSpeakerChange(context, session);
  }
  broadcastQueue(context, session);
  sendHandStates(context, session.id, studentIds);
  if (hands[0].state === "raised") {
    broadcastQueuePositions(context, session.id, sequenceNumbers[0]);
  }
}

/** `hand` is raised or dismissed. */
export function closeAsAnswered(context, session, hand) {
  closeHands(context, session, [hand], ANSWERED);
}

export function closeAsDismissed(context, session, hand, dismissalReason) {
  closeHands(context, session, [hand], { state: "dismissed", dismissalReason });
}

/** Dismisses each hand, unless its student has spoken: that student was called on, so the hand is answered. */
export function removeFromQueue(context, session, hands, dismissalReason) {
  const spokenHands = hands.filter((hand) => hand.spokeAt !== null);
  const waitingHands = hands.filter((hand) => hand.spokeAt === null);
  closeHands(context, session, spokenHands, ANSWERED);
  closeHands(context, session, waitingHands, { state: "dismissed", dismissalReason });
}
