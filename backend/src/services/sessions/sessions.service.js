// Reads of the schedule.

import { LIMITS } from "@frontbench/shared/limits.js";
import { AUTO_END_DELAY_MS } from "@frontbench/shared/sessions.js";
import { MINUTE_MS, toTimestamp } from "@frontbench/shared/time.js";
import { DateTime } from "luxon";
import {
  findFirstSession,
  selectSessionPage,
  selectSessionsStartingBetween,
} from "../../db/queries/sessions/sessions.queries.js";
import { buildPage } from "../../pagination.js";
import { listVisibleBatchIds } from "../access.service.js";
import { describeRecording } from "../video/recordings.service.js";
import { getVisibleSession } from "./sessionAccess.service.js";

// Every session has ended this long after its start, so a search for upcoming sessions skips the older rows.
const MAX_SESSION_LIFETIME_MS = LIMITS.sessionDurationMin * MINUTE_MS + AUTO_END_DELAY_MS;

function serializeSession(context, session) {
  return {
    id: session.id,
    batchId: session.batchId,
    batchName: session.batchName,
    seriesId: session.seriesId,
    title: session.title,
    startAt: toTimestamp(session.startAt),
    durationMin: session.durationMin,
    status: session.status,
    channelName: session.id,
    startedAt: toTimestamp(session.startedAt),
    endedAt: toTimestamp(session.endedAt),
    ...describeRecording(context, session),
  };
}

export function getSession(context, user, sessionId) {
  return serializeSession(context, getVisibleSession(context, user, sessionId));
}

export function listSessions(context, user, { studentId, batchId, period, cursor, limit }) {
  const currentTime = context.clock.getTime();
  const rows = selectSessionPage(context.database, {
    batchIds: listVisibleBatchIds(context, user, { studentId, batchId }),
    period,
    currentTime,
    minUpcomingStartAt: currentTime - MAX_SESSION_LIFETIME_MS,
    cursor,
    limit,
  });
  return buildPage(rows, { limit, sortField: "startAt" }, (session) => serializeSession(context, session));
}

/** Returns a live session, or else the next scheduled one, or null. */
export function getNextSession(context, user, studentId) {
  const filter = {
    batchIds: listVisibleBatchIds(context, user, { studentId }),
    minStartAt: context.clock.getTime() - MAX_SESSION_LIFETIME_MS,
  };
  const session =
    findFirstSession(context.database, { ...filter, status: "live" }) ??
    findFirstSession(context.database, { ...filter, status: "scheduled" });
  return session ? serializeSession(context, session) : null;
}

/** Returns the sessions, of any status, that start today in the school's time zone. */
export function listTodaySessions(context, user) {
  const currentDateTime = DateTime.fromMillis(context.clock.getTime(), { zone: context.config.schoolTimeZone });
  const sessions = selectSessionsStartingBetween(context.database, {
    batchIds: listVisibleBatchIds(context, user),
    minStartAt: currentDateTime.startOf("day").toMillis(),
    maxStartAt: currentDateTime.endOf("day").toMillis(),
  });
  return sessions.map((session) => serializeSession(context, session));
}
