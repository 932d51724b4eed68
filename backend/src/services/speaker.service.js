// One student speaks at a time, and only after accepting the teacher's invitation.

import { INVITATION_TIMEOUT_MS } from "@frontbench/shared/hands.js";
import { findHand, findNextHandId, findSpeakerHand, selectHandsInvitedBefore } from "../db/queries/hands.queries.js";
import { findSession } from "../db/queries/sessions.queries.js";
import { ApiError } from "../errors.js";
import { changeSpeakerState, closeAsAnswered, getRaisedHand } from "./handTransitions.service.js";
import { getSessionWithStatus } from "./sessionAccess.service.js";

function inviteSpeaker(context, session, hand) {
  changeSpeakerState(context, session, hand, { speakerState: "invited", invitedAt: context.clock.getTime() });
}

/** A student who spoke is answered; one who was only invited keeps the position. */
function finishSpeaker(context, session, speakerHand) {
  if (speakerHand.speakerState === "speaking") {
    closeAsAnswered(context, session, speakerHand);
  } else {
    changeSpeakerState(context, session, speakerHand, { speakerState: null });
  }
}

export function unmuteHand(context, { user }, { handRaiseId }) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  if (hand.speakerState !== null) {
    return;
  }
  const speakerHand = findSpeakerHand(context.database, session.id);
  if (speakerHand) {
    finishSpeaker(context, session, speakerHand);
  }
  inviteSpeaker(context, session, hand);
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
  const nextHandRaiseId = findNextHandId(database, sessionId);
  if (speakerHand) {
    finishSpeaker(context, session, speakerHand);
  }
  if (nextHandRaiseId) {
    inviteSpeaker(context, session, findHand(database, nextHandRaiseId));
  }
}

/** Closes the microphone or withdraws the invitation. The hand keeps its position. */
export function muteHand(context, { user }, { handRaiseId }) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  changeSpeakerState(context, session, hand, { speakerState: null });
}

function getInvitedHand(context, user, handRaiseId) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  if (hand.speakerState === null) {
    throw new ApiError(409, "HAND_NOT_INVITED", 'hand.speakerState must be "invited" or "speaking", got null');
  }
  return { session, hand };
}

export function acceptInvitation(context, { user }, { handRaiseId }) {
  const { session, hand } = getInvitedHand(context, user, handRaiseId);
  const spokeAt = hand.spokeAt ?? context.clock.getTime();
  changeSpeakerState(context, session, hand, { speakerState: "speaking", spokeAt });
}

/** Also undoes an acceptance, for a student whose microphone did not open. */
export function declineInvitation(context, { user }, { handRaiseId }) {
  const { session, hand } = getInvitedHand(context, user, handRaiseId);
  changeSpeakerState(context, session, hand, { speakerState: null, spokeAt: null });
}

export function expireInvitations(context) {
  const { database, clock } = context;
  for (const hand of selectHandsInvitedBefore(database, clock.getTime() - INVITATION_TIMEOUT_MS)) {
    changeSpeakerState(context, findSession(database, hand.sessionId), hand, { speakerState: null });
  }
}
