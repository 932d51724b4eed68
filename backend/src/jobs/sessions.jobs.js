import { SECOND_MS } from "@frontbench/shared/time.js";
import { expireHandHolds } from "../services/hands/handQuestions.service.js";
import { expireDisconnectedHands, reconcilePresence } from "../services/hands/presence.service.js";
import { expireProblemReports } from "../services/hands/problemReports.service.js";
import { storeMissingAttendanceTotals } from "../services/sessions/classFigures.service.js";
import { endOverdueSessions, sendSessionReminders } from "../services/sessions/sessionStatus.service.js";
import { expireInvitations } from "../services/hands/speaker.service.js";

// The order matters after a crash: attendance is closed at the last check before an overdue session ends.
export const SESSION_JOBS = [
  { intervalMs: 5 * SECOND_MS, runJob: reconcilePresence },
  { intervalMs: 5 * SECOND_MS, runJob: endOverdueSessions },
  { intervalMs: 5 * SECOND_MS, runJob: sendSessionReminders },
  { intervalMs: SECOND_MS, runJob: expireInvitations },
  { intervalMs: 5 * SECOND_MS, runJob: expireHandHolds },
  { intervalMs: SECOND_MS, runJob: expireDisconnectedHands },
  { intervalMs: 5 * SECOND_MS, runJob: expireProblemReports },
  { intervalMs: SECOND_MS, runJob: storeMissingAttendanceTotals },
];
