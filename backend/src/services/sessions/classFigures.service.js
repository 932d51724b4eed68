// Attendance and question figures for reports. The caller checks access, and times are epoch milliseconds.

import { selectEnrolledBatchIds } from "../../db/queries/enrolments.queries.js";
import { countStudentQuestions, selectOldestUnansweredTimes } from "../../db/queries/hands/unansweredHands.queries.js";
import {
  selectSessionAttendanceTotals,
  selectStudentAttendanceTotals,
} from "../../db/queries/sessions/attendance.queries.js";
import {
  selectSubjectSessionCounts,
  selectUncountedSessionIds,
  updateAttendanceTotals,
} from "../../db/queries/sessions/classFigures.queries.js";

const SESSIONS_PER_STEP = 100;
const REGISTER_ROWS_PER_STEP = 4000;
const EMPTY_FIGURES = {
  heldCount: 0,
  notHeldCount: 0,
  presentCount: 0,
  expectedCount: 0,
  oldestUnansweredHandAt: null,
};

/** Call once a held session has ended: its register never changes after that. Returns the totals. */
export function storeAttendanceTotals({ database, clock }, sessionId) {
  const totals = selectSessionAttendanceTotals(database, { sessionId, currentTime: clock.getTime() });
  updateAttendanceTotals(database, { sessionId, ...totals });
  return totals;
}

/** Counts the sessions that were held before an upgrade, in steps short enough to delay no request. */
export function storeMissingAttendanceTotals(context) {
  const sessionIds = selectUncountedSessionIds(context.database, SESSIONS_PER_STEP);
  if (sessionIds.length === 0) {
    return;
  }
  context.database.runInTransaction(() => {
    let rowCount = 0;
    while (sessionIds.length > 0 && rowCount < REGISTER_ROWS_PER_STEP) {
      rowCount += storeAttendanceTotals(context, sessionIds.shift()).studentCount;
    }
  });
}

/** Covers every batch that the student is or was in. */
export function getStudentClassFigures({ database, clock }, studentId, { minStartAt }) {
  const batchIds = selectEnrolledBatchIds(database, [studentId]);
  const totals = selectStudentAttendanceTotals(database, {
    studentId,
    batchIds,
    minStartAt,
    currentTime: clock.getTime(),
  });
  return {
    heldCount: totals.sessionCount,
    presentCount: totals.presentCount,
    partialCount: totals.partialCount,
    questionCount: countStudentQuestions(database, { studentId, minRaisedAt: minStartAt }),
  };
}

/** Returns {batchId, subject, ...EMPTY_FIGURES} for each subject of each current batch that has a figure. */
export function listSubjectClassFigures({ database, clock }, { minStartAt }) {
  const figuresByKey = new Map();
  const sessionCounts = selectSubjectSessionCounts(database, { minStartAt, currentTime: clock.getTime() });
  for (const row of [...sessionCounts, ...selectOldestUnansweredTimes(database)]) {
    const key = JSON.stringify([row.batchId, row.subject]);
    figuresByKey.set(key, { ...EMPTY_FIGURES, ...figuresByKey.get(key), ...row });
  }
  return [...figuresByKey.values()];
}
