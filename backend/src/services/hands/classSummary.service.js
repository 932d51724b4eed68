import { selectSessionAttendanceTotals } from "../../db/queries/sessions/attendance.queries.js";
import { getNamedHands, isLeftWithoutAnswer, serializeNamedHand } from "./handViews.service.js";
import { listPollResults } from "./polls.service.js";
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
  // A replaced hand and its replacement are one question.
  const hands = getNamedHands(context, session, { state: "all" }).filter(
    (hand) => !hand.isTeacherInitiated && hand.dismissalReason !== "replaced",
  );
  const answeredHands = hands.filter((hand) => hand.state === "answered");
  const waitTimes = answeredHands
    .filter((hand) => hand.replyId === null || hand.closedAt <= session.endedAt)
    .map((hand) => (hand.spokeAt ?? hand.closedAt) - hand.raisedAt);
  return {
    studentCount: attendance.studentCount,
    presentCount: attendance.presentCount,
    partialCount: attendance.partialCount,
    handCount: hands.length,
    answeredCount: answeredHands.length,
    medianWaitMs: calculateMedian(waitTimes),
    unansweredHands: hands
      .filter(isLeftWithoutAnswer)
      .map((hand) => ({ ...serializeNamedHand(context, hand), dismissalReason: hand.dismissalReason })),
    polls: listPollResults(context, sessionId),
  };
}
