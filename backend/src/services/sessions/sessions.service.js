// Reads of the schedule.

import { LIMITS } from "@frontbench/shared/limits.js";
import { AUTO_END_DELAY_MS } from "@frontbench/shared/sessions.js";
import { MINUTE_MS, toTimestamp } from "@frontbench/shared/time.js";
import { DateTime } from "luxon";
import { isBatchArchived, selectChildIds } from "../../db/queries/access.queries.js";
import {
  findFirstSession,
  selectSessionPage,
  selectSessionsStartingBetween,
} from "../../db/queries/sessions/sessions.queries.js";
import { buildPage } from "../../pagination.js";
import { canManageSubject, isStaff, listHistoryBatchIds } from "../access.service.js";
import { describeRecording } from "../video/recordings.service.js";
import { getSessionScope, getVisibleSession } from "./sessionAccess.service.js";

// Every session has ended this long after its start, even one that started late, so a search for unfinished ones skips
// the older rows.
export const MAX_SESSION_LIFETIME_MS = 2 * (LIMITS.sessionDurationMin * MINUTE_MS + AUTO_END_DELAY_MS);

function canEditSession(context, user, { batchId, subject }) {
  return (
    isStaff(user) && canManageSubject(context, user, batchId, subject) && !isBatchArchived(context.database, batchId)
  );
}

function serializeSession(context, user, session) {
  return {
    id: session.id,
    batchId: session.batchId,
    batchName: session.batchName,
    seriesId: session.seriesId,
    title: session.title,
    subject: session.subject,
    startAt: toTimestamp(session.startAt),
    durationMin: session.durationMin,
    plannedEndAt: toTimestamp(session.plannedEndAt),
    status: session.status,
    channelName: session.id,
    startedAt: toTimestamp(session.startedAt),
    endedAt: toTimestamp(session.endedAt),
    version: session.version,
    canEdit: canEditSession(context, user, session),
    ...describeRecording(context, session),
  };
}

export function getSession(context, user, sessionId) {
  return serializeSession(context, user, getVisibleSession(context, user, sessionId));
}

export function listSessions(context, user, { studentId, batchId, subjects, period, cursor, limit }) {
  const currentTime = context.clock.getTime();
  const currentScope = getSessionScope(context, user, { studentId, subjects });
  const batchIds = listHistoryBatchIds(context, user, { studentId, batchId });
  const rows = selectSessionPage(context.database, {
    batchIds,
    teacherId: currentScope.teacherId,
    formerBatchIds: isStaff(user) ? [] : batchIds.filter((id) => !currentScope.batchIds.includes(id)),
    studentIds: studentId ? [studentId] : [user.id, ...selectChildIds(context.database, user.id)],
    period,
    currentTime,
    minUpcomingStartAt: currentTime - MAX_SESSION_LIFETIME_MS,
    cursor,
    limit,
  });
  return buildPage(rows, { limit, sortField: "startAt" }, (session) => serializeSession(context, user, session));
}

/** Returns a live session, or else the next scheduled one, or null. */
export function getNextSession(context, user, studentId) {
  const filter = {
    ...getSessionScope(context, user, { studentId }),
    minStartAt: context.clock.getTime() - MAX_SESSION_LIFETIME_MS,
  };
  const session =
    findFirstSession(context.database, { ...filter, status: "live" }) ??
    findFirstSession(context.database, { ...filter, status: "scheduled" });
  return session ? serializeSession(context, user, session) : null;
}

/** Returns the sessions, of any status, that start today in the school's time zone. */
export function listTodaySessions(context, user) {
  const currentDateTime = DateTime.fromMillis(context.clock.getTime(), { zone: context.config.schoolTimeZone });
  const sessions = selectSessionsStartingBetween(context.database, {
    ...getSessionScope(context, user),
    minStartAt: currentDateTime.startOf("day").toMillis(),
    maxStartAt: currentDateTime.endOf("day").toMillis(),
  });
  return sessions.map((session) => serializeSession(context, user, session));
}
