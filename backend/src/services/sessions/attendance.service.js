import { DAY_MS, MINUTE_MS, toTimestamp } from "@frontbench/shared/time.js";
import {
  selectRosterPage,
  selectSessionAttendancePage,
  selectSessionAttendanceTotals,
  selectStudentAttendancePage,
  selectStudentAttendanceTotals,
} from "../../db/queries/sessions/attendance.queries.js";
import { selectUserBatchIds } from "../../db/queries/access.queries.js";
import { selectEnrolledBatchIds } from "../../db/queries/enrolments.queries.js";
import { findBatch } from "../../db/queries/school/batches.queries.js";
import { findUser } from "../../db/queries/accounts/users.queries.js";
import { buildPage } from "../../pagination.js";
import { assertCanManageBatch, canViewBatch, resolveStudentId } from "../access.service.js";
import { getVisibleSession } from "./sessionAccess.service.js";

const TOTALS_PERIOD_MS = 30 * DAY_MS;

function toMinutes(durationMs) {
  return Math.round((durationMs ?? 0) / MINUTE_MS);
}

function serializePresence({ presence, attendedMs }) {
  return { presence, isPresent: presence === "present", attendedMin: toMinutes(attendedMs) };
}

/** Covers the 30 days before `filter.currentTime`. */
function getStudentTotals({ database }, filter) {
  const minStartAt = filter.currentTime - TOTALS_PERIOD_MS;
  const { sessionCount, presentCount, partialCount, attendedMs } = selectStudentAttendanceTotals(database, {
    ...filter,
    minStartAt,
  });
  return { sessionCount, presentCount, partialCount, attendedMin: toMinutes(attendedMs) };
}

/** Returns the student's former batches, and the current ones that `user` belongs to. */
function listReadableBatchIds(context, user, studentId) {
  const currentBatchIds = selectUserBatchIds(context.database, { id: studentId, role: "student" });
  return selectEnrolledBatchIds(context.database, [studentId]).filter(
    (batchId) => !currentBatchIds.includes(batchId) || canViewBatch(context, user, batchId),
  );
}

/** Lists a session's students by name. */
export function getSessionAttendance(context, user, sessionId, { presence, cursor, limit }) {
  const filter = { sessionId: getVisibleSession(context, user, sessionId).id, currentTime: context.clock.getTime() };
  const rows = selectSessionAttendancePage(context.database, { ...filter, presence, cursor, limit });
  const page = buildPage(rows, { limit, sortField: "name" }, (student) => ({
    id: student.id,
    name: student.name,
    ...serializePresence(student),
  }));
  const { studentCount, presentCount, partialCount } = selectSessionAttendanceTotals(context.database, filter);
  return { ...page, studentCount, presentCount, partialCount };
}

/** Lists the sessions that were held for a student, newest first. */
export function getStudentAttendance(context, user, studentId, { sessionId, cursor, limit }) {
  const batchIds = listReadableBatchIds(context, user, resolveStudentId(context, user, studentId));
  const filter = { studentId, batchIds, currentTime: context.clock.getTime() };
  const rows = selectStudentAttendancePage(context.database, { ...filter, sessionId, cursor, limit });
  const page = buildPage(rows, { limit, sortField: "startAt" }, (session) => ({
    id: session.id,
    title: session.title,
    batchName: session.batchName,
    startAt: toTimestamp(session.startAt),
    heldMin: toMinutes(session.heldMs),
    ...serializePresence(session),
  }));
  return { ...page, studentName: findUser(context.database, studentId).name, ...getStudentTotals(context, filter) };
}

/** Lists a batch's students by name, each with totals over the sessions of that batch, up to its archiving. */
export function getBatchAttendance(context, user, batchId, { cursor, limit }) {
  assertCanManageBatch(context, user, batchId);
  const currentTime = findBatch(context.database, batchId).archivedAt ?? context.clock.getTime();
  const filter = { batchIds: [batchId], currentTime };
  const rows = selectRosterPage(context.database, { batchId, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, (student) => ({
    id: student.id,
    name: student.name,
    ...getStudentTotals(context, { ...filter, studentId: student.id }),
  }));
}
