// The text and photo of a student's hand. The photo follows the hand, and either can arrive after the hand has closed.

import { MINUTE_MS } from "@frontbench/shared/time.js";
import {
  findHand,
  insertHand,
  selectHandsHeldUntil,
  selectStudentHands,
  updateHandHold,
  updateHandQuestion,
} from "../../db/queries/hands/hands.queries.js";
import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { assertBatchIsCurrent } from "../access.service.js";
import { assertSessionStatus, getVisibleSession } from "../sessions/sessionAccess.service.js";
import { resolveFileUrl } from "../uploads.service.js";
import {
  closeAsDismissed,
  getRaisedHand,
  publishHandChange,
  recordUnansweredChange,
} from "./handTransitions.service.js";
import { serializeOwnHand } from "./handViews.service.js";
import { broadcastQueue } from "./liveClassBroadcasts.service.js";

const CAMERA_HOLD_MS = 10 * MINUTE_MS;
const MAX_UNANSWERED_COUNT = 5;
const EMPTY_QUESTION = { questionText: null, imageFileName: null };

/** Returns {questionText, imageFileName}. A field that the request omits keeps its value in `hand`. */
export function resolveQuestion(context, student, { questionText, imageUrl }, hand = EMPTY_QUESTION) {
  const imageOptions = { fieldName: "imageUrl", kinds: ["image"] };
  return {
    questionText: questionText === undefined ? hand.questionText : questionText,
    imageFileName:
      imageUrl === undefined ? hand.imageFileName : resolveFileUrl(context, student, imageUrl, imageOptions),
  };
}

/** Returns the student's hand with an id that the phone chose, or undefined when the id is unused. */
export function findOwnHand({ database }, student, { sessionId, handRaiseId }) {
  const hand = findHand(database, handRaiseId);
  if (hand && (hand.studentId !== student.id || hand.sessionId !== sessionId)) {
    throw createNotFoundError("hand raise", handRaiseId);
  }
  return hand;
}

function changeQuestion(context, student, { session, hand }, changes) {
  updateHandQuestion(context.database, { id: hand.id, ...resolveQuestion(context, student, changes, hand) });
  publishHandChange(context, session, student.id);
}

export function updateHand(context, { user }, { handRaiseId, ...changes }) {
  changeQuestion(context, user, getRaisedHand(context, user, handRaiseId), changes);
}

/** The student is not in the class, so the hand is stored as closed and waits for a reply. */
function insertUndeliveredHand(context, student, session, { handRaiseId, ...question }) {
  const { database, clock } = context;
  const filter = { sessionId: session.id, studentId: student.id };
  const dismissedHands = selectStudentHands(database, { ...filter, state: "dismissed" });
  if (dismissedHands.filter((hand) => hand.isUnanswered).length >= MAX_UNANSWERED_COUNT) {
    throw new ApiError(409, "TOO_MANY_QUESTIONS", `the limit is ${MAX_UNANSWERED_COUNT} unanswered hands in a session`);
  }
  const raisedAt = session.endedAt ?? clock.getTime();
  insertHand(database, { ...filter, id: handRaiseId, raisedAt, ...resolveQuestion(context, student, question) });
  const dismissalReason = session.status === "live" ? "left" : "session_ended";
  closeAsDismissed(context, session, findHand(database, handRaiseId), dismissalReason);
}

/** Stores the question whether or not its `hand:raise` arrived. An answered hand does not change. */
export function saveQuestion(context, student, { sessionId, handRaiseId }, question) {
  const session = getVisibleSession(context, student, sessionId);
  assertBatchIsCurrent(context, session.batchId);
  if (session.startedAt === null) {
    assertSessionStatus(session, "live");
  }
  const hand = findOwnHand(context, student, { sessionId, handRaiseId });
  context.database.runInTransaction(() => {
    if (!hand) {
      insertUndeliveredHand(context, student, session, { handRaiseId, ...question });
    } else if (hand.state !== "answered") {
      changeQuestion(context, student, { session, hand }, question);
      recordUnansweredChange(context, session);
    }
  });
  return serializeOwnHand(context, findHand(context.database, handRaiseId));
}

function changeHold(context, session, hand, heldUntil) {
  updateHandHold(context.database, hand.id, heldUntil);
  broadcastQueue(context, session);
}

/** A phone can suspend or kill the app while its camera is open, for longer than the reconnect grace period. */
export function holdHand(context, { user }, { handRaiseId, isHeld }) {
  const { session, hand } = getRaisedHand(context, user, handRaiseId);
  changeHold(context, session, hand, isHeld ? context.clock.getTime() + CAMERA_HOLD_MS : null);
}

export function expireHandHolds(context) {
  for (const hand of selectHandsHeldUntil(context.database, context.clock.getTime())) {
    changeHold(context, findSession(context.database, hand.sessionId), hand, null);
  }
}
