// A hand with text or a photo that closed without an answer waits here until a teacher replies to it or clears it.

import {
  countUnansweredHandRows,
  markHandCleared,
  selectUnansweredHandPage,
} from "../../db/queries/hands/unansweredHands.queries.js";
import { buildPage } from "../../pagination.js";
import { publishChange } from "../changes.service.js";
import { getSessionScope } from "../sessions/sessionAccess.service.js";
import { getEditableHands } from "./handReplies.service.js";
import { recordUnansweredChange } from "./handTransitions.service.js";
import { isLeftWithoutAnswer, serializeQuestion } from "./handViews.service.js";
import { sendHandStates } from "./liveClassBroadcasts.service.js";

const HOME_HAND_COUNT = 3;

export function listUnansweredHands(context, teacher, { subjects, cursor, limit }) {
  const scope = getSessionScope(context, teacher, { subjects });
  const rows = selectUnansweredHandPage(context.database, { ...scope, cursor, limit });
  return buildPage(rows, { limit, sortField: "raisedAt" }, (hand) => ({
    ...serializeQuestion(context, hand),
    sessionId: hand.sessionId,
    sessionTitle: hand.sessionTitle,
    batchName: hand.batchName,
  }));
}

/** The part of a teacher's Home. */
export function summarizeUnansweredHands(context, teacher) {
  return {
    unansweredHandCount: countUnansweredHandRows(context.database, getSessionScope(context, teacher)),
    oldestUnansweredHands: listUnansweredHands(context, teacher, { limit: HOME_HAND_COUNT }).items,
  };
}

/** Ignores a hand that is raised, answered or already resolved. */
export function clearUnansweredHands(context, teacher, { handRaiseIds }) {
  const unansweredHands = getEditableHands(context, teacher, handRaiseIds).filter(({ hand }) =>
    isLeftWithoutAnswer(hand),
  );
  context.database.runInTransaction(() => {
    for (const { session, hand } of unansweredHands) {
      markHandCleared(context.database, hand.id);
      sendHandStates(context, session.id, [hand.studentId]);
      publishChange(context, [hand.studentId], ["hands"]);
      recordUnansweredChange(context, session);
    }
  });
}
