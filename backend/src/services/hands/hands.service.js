// Socket events that add hands to the queue and remove them. Each runs inside the transaction of its frame.

import { randomUUID } from "node:crypto";
import { findRaisedHand, insertHand, selectRaisedHands } from "../../db/queries/hands/hands.queries.js";
import { updateHandsPaused } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError } from "../../errors.js";
import { findOwnHand, resolveQuestion } from "./handQuestions.service.js";
import {
  closeAsAnswered,
  closeAsDismissed,
  removeFromQueue,
  getRaisedHand,
  publishHandChange,
} from "./handTransitions.service.js";
import { broadcastHandsPaused } from "./liveClassBroadcasts.service.js";
import { addParticipant } from "./presence.service.js";
import { getSessionWithStatus } from "../sessions/sessionAccess.service.js";

/** A phone that chooses `handRaiseId` can repeat the raise, or send its question, without knowing whether it arrived. */
export function raiseHand(context, connection, { sessionId, handRaiseId = randomUUID(), ...question }) {
  const { database, clock } = context;
  const student = connection.user;
  const session = getSessionWithStatus(context, student, sessionId, "live");
  if (findOwnHand(context, student, { sessionId, handRaiseId })) {
    return { handRaiseId };
  }
  if (session.areHandsPaused) {
    throw new ApiError(409, "HANDS_PAUSED", `hands are paused in session "${sessionId}"`);
  }
  const hand = { id: handRaiseId, sessionId, studentId: student.id, ...resolveQuestion(context, student, question) };
  // A raise implies a join; otherwise no disconnect would ever expire the hand.
  addParticipant(context, connection, session);
  const earlierHand = findRaisedHand(database, sessionId, student.id);
  if (earlierHand) {
    removeFromQueue(context, session, [earlierHand], "replaced");
  }
  insertHand(database, { ...hand, raisedAt: clock.getTime() });
  publishHandChange(context, session, student.id);
  return { handRaiseId };
}

export function lowerHand(context, { user }, { handRaiseId }) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  removeFromQueue(context, session, [hand], "student");
}

export function answerHand(context, { user }, { handRaiseId }) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  closeAsAnswered(context, session, hand);
}

export function dismissHand(context, { user }, { handRaiseId }) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  closeAsDismissed(context, session, hand, "teacher");
}

/** A student who is speaking is not interrupted. */
export function dismissAllHands(context, { user }, { sessionId }) {
  const session = getSessionWithStatus(context, user, sessionId, "live");
  const hands = selectRaisedHands(context.database, sessionId).filter((hand) => hand.speakerState !== "speaking");
  removeFromQueue(context, session, hands, "teacher");
}

/** A pause refuses new hands and keeps the raised ones. */
export function pauseHands(context, { user }, { sessionId, isPaused }) {
  const session = getSessionWithStatus(context, user, sessionId, "live");
  updateHandsPaused(context.database, session.id, isPaused);
  broadcastHandsPaused(context, session.id, isPaused);
}
