import { isUnansweredHand } from "@frontbench/shared/hands.js";
import { selectSessionAttendanceTotals } from "../../db/queries/sessions/attendance.queries.js";
import { getNamedHands, serializeNamedHand } from "./handViews.service.js";
import { getSessionWithStatus } from "../sessions/sessionAccess.service.js";

/** Returns null for an empty list. */
function calculateMedian(values) {
  if (values.length === 0) {
    return null;
  }
  const sortedValues = values.toSorted((a, b) => a - b);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

export function getClassSummary(context, user, sessionId) {
  const session = getSessionWithStatus(context, user, sessionId, "ended");
  const attendance = selectSessionAttendanceTotals(context.database, { sessionId, currentTime: session.endedAt });
  const answeredHands = getNamedHands(context, session, { state: "answered" });
  // A replaced hand and its replacement are one question.
  const dismissedHands = getNamedHands(context, session, { state: "dismissed" }).filter(
    (hand) => hand.dismissalReason !== "replaced",
  );
  return {
    studentCount: attendance.studentCount,
    presentCount: attendance.presentCount,
    handCount: answeredHands.length + dismissedHands.length,
    answeredCount: answeredHands.length,
    medianWaitMs: calculateMedian(answeredHands.map((hand) => (hand.spokeAt ?? hand.closedAt) - hand.raisedAt)),
    unansweredHands: dismissedHands
      .filter(isUnansweredHand)
      .map((hand) => ({ ...serializeNamedHand(hand), dismissalReason: hand.dismissalReason })),
  };
}
