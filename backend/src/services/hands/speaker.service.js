// One student speaks at a time, only after accepting the teacher's invitation, and has spoken once audio has arrived.

import { randomUUID } from "node:crypto";
import { INVITATION_TIMEOUT_MS } from "@frontbench/shared/hands.js";
import {
  findHand,
  findNextHandId,
  findRaisedHand,
  findSpeakerHand,
  insertHand,
  selectCalledHands,
  selectHandsInvitedBefore,
} from "../../db/queries/hands/hands.queries.js";
import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError } from "../../errors.js";
import { getSessionWithStatus } from "../sessions/sessionAccess.service.js";
import { changeSpeakerState, closeAsAnswered, getRaisedHand, removeFromQueue } from "./handTransitions.service.js";

/** Ends an invitation or a turn. The hand keeps its position, unless the student never raised it. */
function releaseSpeaker(context, session, hand, { isDeclined = false, spokeAt = hand.spokeAt } = {}) {
  const hasMissedInvitation = hand.speakerState === "invited" && !isDeclined;
  const change = { speakerState: null, isAudioConnected: false, hasMissedInvitation, spokeAt };
  changeSpeakerState(context, session, hand, change);
  if (hand.isTeacherInitiated) {
    removeFromQueue(context, session, [{ ...hand, ...change }], isDeclined ? "student" : "teacher");
  }
}

/** A student who has spoken is answered; one who has not keeps the position. `nextHand` may be undefined. */
function replaceSpeaker(context, session, nextHand) {
  const previousHands = selectCalledHands(context.database, session.id).filter((hand) => hand.id !== nextHand?.id);
  for (const hand of previousHands) {
    if (hand.spokeAt === null) {
      releaseSpeaker(context, session, hand);
    } else {
      closeAsAnswered(context, session, hand);
    }
  }
  if (nextHand) {
    const invitation = { speakerState: "invited", invitedAt: context.clock.getTime(), hasMissedInvitation: false };
    changeSpeakerState(context, session, nextHand, invitation);
  }
}

export function unmuteHand(context, { user }, { handRaiseId }) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  if (hand.speakerState === null) {
    replaceSpeaker(context, session, hand);
  }
}

/** Invites a connected student, who need not have raised a hand. */
export function inviteStudent(context, { user }, { sessionId, studentId }) {
  const { database, clock, liveClasses } = context;
  getSessionWithStatus(context, user, sessionId, "live");
  if (!liveClasses.getStudentIds(sessionId).includes(studentId)) {
    throw new ApiError(409, "STUDENT_NOT_PRESENT", `studentId ${JSON.stringify(studentId)} has not joined the session`);
  }
  if (!findRaisedHand(database, sessionId, studentId)) {
    insertHand(database, {
      id: randomUUID(),
      sessionId,
      studentId,
      raisedAt: clock.getTime(),
      isTeacherInitiated: true,
    });
  }
  const handRaiseId = findRaisedHand(database, sessionId, studentId).id;
  unmuteHand(context, { user }, { handRaiseId });
  return { handRaiseId };
}

/** `speakerHandRaiseId` is the speaker on the caller's screen, so two simultaneous requests advance the queue once. */
export function inviteNextHand(context, { user }, { sessionId, speakerHandRaiseId }) {
  const { database } = context;
  const session = getSessionWithStatus(context, user, sessionId, "live");
  const speakerHand = findSpeakerHand(database, sessionId);
  if ((speakerHand?.id ?? null) !== speakerHandRaiseId) {
    const message = `speakerHandRaiseId ${JSON.stringify(speakerHandRaiseId)} is not the current speaker`;
    throw new ApiError(409, "SPEAKER_CHANGED", message);
  }
  replaceSpeaker(context, session, findHand(database, findNextHandId(database, sessionId)));
}

/** Closes the microphone or withdraws the invitation. */
export function muteHand(context, { user }, { handRaiseId }) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  releaseSpeaker(context, session, hand);
}

function getInvitedHand(context, user, handRaiseId) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  if (hand.speakerState === null) {
    throw new ApiError(409, "HAND_NOT_INVITED", 'hand.speakerState must be "invited" or "speaking", got null');
  }
  return { session, hand };
}

function buildAudioArrival({ clock }, hand) {
  return { isAudioConnected: true, spokeAt: hand.spokeAt ?? clock.getTime() };
}

/** With no media server to report the audio, accepting counts as speaking. */
export function acceptInvitation(context, { user }, { handRaiseId }) {
  const { session, hand } = getInvitedHand(context, user, handRaiseId);
  const audioChange = context.mediaServer ? {} : buildAudioArrival(context, hand);
  changeSpeakerState(context, session, hand, { speakerState: "speaking", ...audioChange });
}

/** Also undoes an acceptance, for a student whose microphone did not open. */
export function declineInvitation(context, { user }, { handRaiseId }) {
  const { session, hand } = getInvitedHand(context, user, handRaiseId);
  const wasAudioAssumed = !context.mediaServer && hand.speakerState === "speaking";
  releaseSpeaker(context, session, hand, { isDeclined: true, spokeAt: wasAudioAssumed ? null : hand.spokeAt });
}

/** `studentId` is the student whose audio is reaching the media server, or null. */
export function reportSpeakerAudio(context, sessionId, studentId) {
  const { database } = context;
  const hand = findSpeakerHand(database, sessionId);
  const isAudioConnected = hand?.studentId === studentId;
  if (hand?.speakerState === "speaking" && hand.isAudioConnected !== isAudioConnected) {
    const change = isAudioConnected ? buildAudioArrival(context, hand) : { isAudioConnected };
    database.runInTransaction(() => changeSpeakerState(context, findSession(database, sessionId), hand, change));
  }
}

export function expireInvitations(context) {
  const { database, clock } = context;
  for (const hand of selectHandsInvitedBefore(database, clock.getTime() - INVITATION_TIMEOUT_MS)) {
    database.runInTransaction(() => releaseSpeaker(context, findSession(database, hand.sessionId), hand));
  }
}
