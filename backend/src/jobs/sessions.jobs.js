import { SECOND_MS } from "@frontbench/shared/time.js";
import { expireDisconnectedHands, reconcilePresence } from "../services/hands/presence.service.js";
import { endOverdueSessions, sendSessionReminders } from "../services/sessions/sessionStatus.service.js";
import { expireInvitations } from "../services/hands/speaker.service.js";

// The order matters after a crash: attendance is closed at the last check before an overdue session ends.
export const SESSION_JOBS = [
  { intervalMs: 5 * SECOND_MS, runJob: reconcilePresence },
  { intervalMs: 5 * SECOND_MS, runJob: endOverdueSessions },
  { intervalMs: 5 * SECOND_MS, runJob: sendSessionReminders },
  { intervalMs: SECOND_MS, runJob: expireInvitations },
  { intervalMs: SECOND_MS, runJob: expireDisconnectedHands },
];
