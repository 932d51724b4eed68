// One student speaks at a time, and only after accepting the teacher's invitation.

import { INVITATION_TIMEOUT_MS } from "@frontbench/shared/hands.js";
import {
  findHand,
  findNextHandId,
  findSpeakerHand,
  selectCalledHands,
  selectHandsInvitedBefore,
} from "../../db/queries/hands/hands.queries.js";
import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError } from "../../errors.js";
import { changeSpeakerState, closeAsAnswered, getRaisedHand } from "./handTransitions.service.js";
import { getSessionWithStatus } from "../sessions/sessionAccess.service.js";

/** A student who has spoken is answered; one who was only invited keeps the position. `nextHand` may be undefined. */
function replaceSpeaker(context, session, nextHand) {
  const previousHands = selectCalledHands(context.database, session.id).filter((hand) => hand.id !== nextHand?.id);
  for (const hand of previousHands) {
    if (hand.spokeAt === null) {
      changeSpeakerState(context, session, hand, { speakerState: null });
    } else {
      closeAsAnswered(context, session, hand);
    }
  }
  if (nextHand) {
    changeSpeakerState(context, session, nextHand, { speakerState: "invited", invitedAt: context.clock.getTime() });
  }
}

export function unmuteHand(context, { user }, { handRaiseId }) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  if (hand.speakerState === null) {
    replaceSpeaker(context, session, hand);
  }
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
  const spokeAt = hand.speakerState === "speaking" ? null : hand.spokeAt;
  changeSpeakerState(context, session, hand, { speakerState: null, spokeAt });
}

export function expireInvitations(context) {
  const { database, clock } = context;
  for (const hand of selectHandsInvitedBefore(database, clock.getTime() - INVITATION_TIMEOUT_MS)) {
    changeSpeakerState(context, findSession(database, hand.sessionId), hand, { speakerState: null });
  }
}
