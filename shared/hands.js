import { MINUTE_MS, SECOND_MS } from "./time.js";

/** An invitation to speak that gets no response is withdrawn after this long. */
export const INVITATION_TIMEOUT_MS = 30 * SECOND_MS;

/** A disconnected student keeps a raised hand for this long. */
export const RECONNECT_GRACE_PERIOD_MS = 2 * MINUTE_MS;

/** What a student cannot receive: "Can't hear" and "Can't see". */
export const PROBLEM_KINDS = ["audio", "video"];

/** Whether the student closed the hand, by lowering or replacing it. */
export function isWithdrawnHand({ dismissalReason }) {
  return dismissalReason === "student" || dismissalReason === "replaced";
}
