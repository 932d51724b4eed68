import { DAY_MS, MINUTE_MS, toTimestamp } from "@frontbench/shared/time.js";
import {
  selectBatchStudentPage,
  selectSessionAttendancePage,
  selectSessionAttendanceTotals,
  selectStudentAttendancePage,
  selectStudentAttendanceTotals,
} from "../../db/queries/sessions/attendance.queries.js";
import { findUser } from "../../db/queries/accounts/users.queries.js";
import { buildPage } from "../../pagination.js";
import { assertCanManageBatch, listVisibleBatchIds } from "../access.service.js";
import { getVisibleSession } from "./sessionAccess.service.js";

const TOTALS_PERIOD_MS = 30 * DAY_MS;

function toMinutes(durationMs) {
  return Math.round((durationMs ?? 0) / MINUTE_MS);
}

function getStudentTotals({ database }, filter) {
  const minStartAt = filter.currentTime - TOTALS_PERIOD_MS;
  const { sessionCount, presentCount, attendedMs } = selectStudentAttendanceTotals(database, { ...filter, minStartAt });
  return { sessionCount, presentCount, attendedMin: toMinutes(attendedMs) };
}

/** Lists a session's students by name. */
export function getSessionAttendance(context, user, sessionId, { presence, cursor, limit }) {
  const filter = { sessionId: getVisibleSession(context, user, sessionId).id, currentTime: context.clock.getTime() };
  const rows = selectSessionAttendancePage(context.database, { ...filter, presence, cursor, limit });
  const page = buildPage(rows, { limit, sortField: "name" }, (student) => ({
    id: student.id,
    name: student.name,
    isPresent: student.isPresent,
    attendedMin: toMinutes(student.attendedMs),
  }));
  const { studentCount, presentCount } = selectSessionAttendanceTotals(context.database, filter);
  return { ...page, studentCount, presentCount };
}

/** Lists the sessions that were held for a student, newest first. A teacher gets only those of the teacher's batches. */
export function getStudentAttendance(context, user, studentId, { cursor, limit }) {
  const batchIds = listVisibleBatchIds(context, user, { studentId });
  const filter = { studentId, batchIds, currentTime: context.clock.getTime() };
  const rows = selectStudentAttendancePage(context.database, { ...filter, cursor, limit });
  const page = buildPage(rows, { limit, sortField: "startAt" }, (session) => ({
    id: session.id,
    title: session.title,
    batchName: session.batchName,
    startAt: toTimestamp(session.startAt),
    heldMin: toMinutes(session.heldMs),
    isPresent: session.attendedMs !== null,
    attendedMin: toMinutes(session.attendedMs),
  }));
  return { ...page, studentName: findUser(context.database, studentId).name, ...getStudentTotals(context, filter) };
}

/** Lists a batch's students by name, each with totals over the sessions of that batch. */
export function getBatchAttendance(context, user, batchId, { cursor, limit }) {
  assertCanManageBatch(context, user, batchId);
  const filter = { batchIds: [batchId], currentTime: context.clock.getTime() };
  const rows = selectBatchStudentPage(context.database, { batchId, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, (student) => ({
    id: student.id,
    name: student.name,
    ...getStudentTotals(context, { ...filter, studentId: student.id }),
  }));
}
