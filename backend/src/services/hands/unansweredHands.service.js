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
import { serializeQuestion } from "./handViews.service.js";
import { broadcastUnansweredChange, sendHandState } from "./liveClassBroadcasts.service.js";

export function countUnansweredHands(context, teacher) {
  return countUnansweredHandRows(context.database, getSessionScope(context, teacher));
}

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

/** Ignores a hand that is no longer unanswered. */
export function clearUnansweredHands(context, teacher, { handRaiseIds }) {
  const unansweredHands = getEditableHands(context, teacher, handRaiseIds).filter(({ hand }) => hand.isUnanswered);
  context.database.runInTransaction(() => {
    for (const { session, hand } of unansweredHands) {
      markHandCleared(context.database, hand.id);
      sendHandState(context, session.id, hand.studentId);
      publishChange(context, [hand.studentId], ["hands"]);
      broadcastUnansweredChange(context, session.batchId);
    }
  });
}
