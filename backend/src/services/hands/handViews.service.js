// What each role sees of the hands. A student's view never names or quotes another student.

import { INVITATION_TIMEOUT_MS, isWithdrawnHand } from "@frontbench/shared/hands.js";
import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import { findHandReply } from "../../db/queries/hands/handReplies.queries.js";
import {
  countRaisedHands,
  findNamedSpeakerHand,
  findNextHandId,
  selectNamedHands,
  selectParticipantsByTurns,
  selectQueueHands,
  selectStudentHands,
} from "../../db/queries/hands/hands.queries.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { getSessionWithStatus, getVisibleSession } from "../sessions/sessionAccess.service.js";

const QUEUE_FRAME_HAND_COUNT = 100;
const CALLED_ON_PERIOD_MS = 30 * DAY_MS;

/** Like `hand.isUnanswered`, but also true for a hand with no text and no photo. */
export function isLeftWithoutAnswer(hand) {
  return hand.state === "dismissed" && !isWithdrawnHand(hand) && hand.resolution === null;
}

/** Returns null for a closed hand. */
function getQueuePosition({ database }, hand) {
  return hand.state === "raised" ? countRaisedHands(database, hand.sessionId, hand.sequenceNumber) : null;
}

/** Returns null for a hand with no reply. */
export function describeReply(context, { replyId }) {
  if (replyId === null) {
    return null;
  }
  const { text, imageFileName, teacherName, repliedAt } = findHandReply(context.database, replyId);
  return { text, imageUrl: createFileUrl(context, imageFileName), teacherName, repliedAt: toTimestamp(repliedAt) };
}

export function serializeOwnHand(context, hand, queuePosition = getQueuePosition(context, hand)) {
  return {
    id: hand.id,
    studentId: hand.studentId,
    state: hand.state,
    queuePosition,
    questionText: hand.questionText,
    imageUrl: createFileUrl(context, hand.imageFileName),
    reply: describeReply(context, hand),
    isUnanswered: hand.isUnanswered,
    resolution: hand.resolution,
    speakerState: hand.speakerState,
    isAudioConnected: hand.isAudioConnected,
    isTeacherInitiated: hand.isTeacherInitiated,
    hasMissedInvitation: hand.hasMissedInvitation,
    dismissalReason: hand.dismissalReason,
    raisedAt: toTimestamp(hand.raisedAt),
    invitationExpiresAt: hand.speakerState === "invited" ? toTimestamp(hand.invitedAt + INVITATION_TIMEOUT_MS) : null,
    spokeAt: toTimestamp(hand.spokeAt),
    closedAt: toTimestamp(hand.closedAt),
  };
}

/** Who asked what, as a teacher sees it. */
export function serializeQuestion(context, hand) {
  return {
    id: hand.id,
    studentId: hand.studentId,
    studentName: hand.studentName,
    raisedAt: toTimestamp(hand.raisedAt),
    questionText: hand.questionText,
    imageUrl: createFileUrl(context, hand.imageFileName),
  };
}

export function serializeNamedHand(context, hand) {
  return Object.assign(serializeQuestion(context, hand), {
    state: hand.state,
    calledOnCount: hand.calledOnCount,
    isReconnecting: hand.disconnectedAt !== null,
    isTakingPhoto: hand.heldUntil !== null,
    wasInvited: hand.invitedAt !== null,
    hasSpoken: hand.spokeAt !== null,
  });
}

function serializeSpeaker(context, hand) {
  const { speakerState, isAudioConnected, isTeacherInitiated } = hand;
  return { ...serializeNamedHand(context, hand), speakerState, isAudioConnected, isTeacherInitiated };
}

function buildNamedHandFilter({ clock }, session) {
  return { sessionId: session.id, batchId: session.batchId, calledOnSince: clock.getTime() - CALLED_ON_PERIOD_MS };
}

/** Returns the rows of the session's hands in `state`, oldest first. */
export function getNamedHands(context, session, { state }) {
  return selectNamedHands(context.database, { ...buildNamedHandFilter(context, session), state });
}

/** Returns the payload of `hand:queue`. */
export function describeQueue(context, session) {
  const { database } = context;
  const filter = buildNamedHandFilter(context, session);
  const speaker = findNamedSpeakerHand(database, filter);
  const hands = selectQueueHands(database, { ...filter, limit: QUEUE_FRAME_HAND_COUNT });
  return {
    sessionId: session.id,
    handCount: countRaisedHands(database, session.id),
    hands: hands.map((hand) => serializeNamedHand(context, hand)),
    speaker: speaker ? serializeSpeaker(context, speaker) : null,
    nextHandRaiseId: findNextHandId(database, session.id),
  };
}

export function listHands(context, user, sessionId, { state }) {
  const session = getVisibleSession(context, user, sessionId);
  if (user.role === "teacher") {
    return { hands: getNamedHands(context, session, { state }).map((hand) => serializeNamedHand(context, hand)) };
  }
  const ownHands = selectStudentHands(context.database, { sessionId, studentId: user.id, state });
  return { hands: ownHands.map((hand) => serializeOwnHand(context, hand)) };
}

/** Lists the connected students, starting with those who have had no turn. */
export function listParticipants(context, teacher, sessionId) {
  const session = getSessionWithStatus(context, teacher, sessionId, "live");
  const filter = { ...buildNamedHandFilter(context, session), startedAt: session.startedAt };
  const students = selectParticipantsByTurns(context.database, filter).map(
    ({ id, name, calledOnCount, hasTurnInSession }) => ({ id, name, calledOnCount, hasTurnInSession }),
  );
  return { students };
}
