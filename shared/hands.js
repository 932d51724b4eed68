import { MINUTE_MS, SECOND_MS } from "./time.js";

/** An invitation to speak that gets no response is withdrawn after this long. */
export const INVITATION_TIMEOUT_MS = 30 * SECOND_MS;

/** A disconnected student keeps a raised hand for this long. */
export const RECONNECT_GRACE_PERIOD_MS = 2 * MINUTE_MS;

/** Whether a closed hand still needed an answer: the student neither lowered nor replaced it. */
export function isUnansweredHand({ dismissalReason }) {
  return ["teacher", "left", "session_ended"].includes(dismissalReason);
}
