// What each role sees of the hands. A student's view never names or quotes another student.

import { INVITATION_TIMEOUT_MS } from "@frontbench/shared/hands.js";
import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import {
  countRaisedHands,
  findNamedSpeakerHand,
  findNextHandId,
  selectNamedHands,
  selectStudentHands,
} from "../../db/queries/hands/hands.queries.js";
import { getVisibleSession } from "../sessions/sessionAccess.service.js";

const QUEUE_FRAME_HAND_COUNT = 100;
const CALLED_ON_PERIOD_MS = 30 * DAY_MS;

/** Returns null for a closed hand. */
export function getQueuePosition({ database }, hand) {
  return hand.state === "raised" ? countRaisedHands(database, hand.sessionId, hand.sequenceNumber) : null;
}

export function serializeOwnHand(hand, queuePosition) {
  return {
    id: hand.id,
    studentId: hand.studentId,
    state: hand.state,
    queuePosition,
    questionText: hand.questionText,
    speakerState: hand.speakerState,
    dismissalReason: hand.dismissalReason,
    raisedAt: toTimestamp(hand.raisedAt),
    invitationExpiresAt: hand.speakerState === "invited" ? toTimestamp(hand.invitedAt + INVITATION_TIMEOUT_MS) : null,
    spokeAt: toTimestamp(hand.spokeAt),
    closedAt: toTimestamp(hand.closedAt),
  };
}

export function serializeNamedHand(hand) {
  return {
    id: hand.id,
    studentId: hand.studentId,
    studentName: hand.studentName,
    state: hand.state,
    raisedAt: toTimestamp(hand.raisedAt),
    questionText: hand.questionText,
    calledOnCount: hand.calledOnCount,
    isReconnecting: hand.disconnectedAt !== null,
    wasInvited: hand.invitedAt !== null,
    hasSpoken: hand.spokeAt !== null,
  };
}

function buildNamedHandFilter({ clock }, session) {
  return { sessionId: session.id, batchId: session.batchId, calledOnSince: clock.getTime() - CALLED_ON_PERIOD_MS };
}

/** Returns the rows of the session's hands in `state`, oldest first. */
export function getNamedHands(context, session, { state, limit }) {
  return selectNamedHands(context.database, { ...buildNamedHandFilter(context, session), state, limit });
}

/** Returns the payload of `hand:queue`. */
export function describeQueue(context, session) {
  const { database } = context;
  const speaker = findNamedSpeakerHand(database, buildNamedHandFilter(context, session));
  return {
    sessionId: session.id,
    handCount: countRaisedHands(database, session.id),
    hands: getNamedHands(context, session, { state: "raised", limit: QUEUE_FRAME_HAND_COUNT }).map(serializeNamedHand),
    speaker: speaker ? { ...serializeNamedHand(speaker), speakerState: speaker.speakerState } : null,
    nextHandRaiseId: findNextHandId(database, session.id),
  };
}

export function listHands(context, user, sessionId, { state }) {
  const session = getVisibleSession(context, user, sessionId);
  if (user.role === "teacher") {
    return { hands: getNamedHands(context, session, { state }).map(serializeNamedHand) };
  }
  const ownHands = selectStudentHands(context.database, { sessionId, studentId: user.id, state });
  return { hands: ownHands.map((hand) => serializeOwnHand(hand, getQueuePosition(context, hand))) };
}
