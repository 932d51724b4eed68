// "Can't hear" and "Can't see". Teachers get counts and no names. A report expires, so that a count is always recent.

import { MINUTE_MS } from "@frontbench/shared/time.js";
import {
  deleteProblemReport,
  deleteProblemReportsBefore,
  deleteSessionProblemReports,
  selectProblemCounts,
  selectReportedKinds,
  upsertProblemReport,
} from "../../db/queries/hands/problemReports.queries.js";
import { getSessionWithStatus } from "../sessions/sessionAccess.service.js";
import { broadcastToTeachers } from "./liveClassBroadcasts.service.js";

const REPORT_LIFETIME_MS = 2 * MINUTE_MS;

function describeCounts({ database }, sessionId) {
  const { studentCount, audioCount, videoCount } = selectProblemCounts(database, sessionId);
  return { sessionId, studentCount, audioCount, videoCount };
}

function describeOwnReports({ database }, sessionId, studentId) {
  return { sessionId, kinds: selectReportedKinds(database, sessionId, studentId) };
}

function publishReportChange(context, { sessionId, studentId }) {
  context.database.runAfterCommit(() =>
    context.connections.sendToUsers([studentId], "problem:state", describeOwnReports(context, sessionId, studentId)),
  );
  broadcastToTeachers(context, sessionId, "problem:counts", () => describeCounts(context, sessionId));
}

export function reportProblem(context, { user }, { sessionId, kind, isActive }) {
  getSessionWithStatus(context, user, sessionId, "live");
  const report = { sessionId, studentId: user.id, kind, reportedAt: context.clock.getTime() };
  if (isActive) {
    upsertProblemReport(context.database, report);
  } else {
    deleteProblemReport(context.database, report);
  }
  publishReportChange(context, report);
}

export function clearProblemReports(context, { user }, { sessionId }) {
  getSessionWithStatus(context, user, sessionId, "live");
  deleteSessionProblemReports(context.database, sessionId).forEach((report) => publishReportChange(context, report));
}

export function expireProblemReports(context) {
  const cutoffTime = context.clock.getTime() - REPORT_LIFETIME_MS;
  deleteProblemReportsBefore(context.database, cutoffTime).forEach((report) => publishReportChange(context, report));
}

export function sendProblemSnapshot(context, connection, sessionId) {
  if (connection.user.role === "teacher") {
    connection.sendFrame("problem:counts", describeCounts(context, sessionId));
  } else {
    connection.sendFrame("problem:state", describeOwnReports(context, sessionId, connection.user.id));
  }
}
