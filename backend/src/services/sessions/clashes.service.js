// Finds the sessions that a new or moved one would overlap. A clash is a warning; nothing refuses it.

import { MINUTE_MS, toTimestamp } from "@frontbench/shared/time.js";
import { selectLikelyTeachers, selectOverlappingSessions } from "../../db/queries/sessions/sessions.queries.js";
import { assertCanManageBatch } from "../access.service.js";
import { listFutureStartTimes, planMove } from "./scheduling.service.js";
import { getEditableSession } from "./sessionAccess.service.js";
import { MAX_SESSION_LIFETIME_MS } from "./sessions.service.js";

const LISTED_CLASH_COUNT = 3;

/** Returns {batchId, subject, durationMin, startTimes, movedIds} for a new session, a new series or an edit. */
function buildPlan(context, user, { sessionId, ...fields }) {
  if (sessionId) {
    const session = getEditableSession(context, user, sessionId, "scheduled");
    const moves = planMove(context, session, fields);
    const movedIds = moves.map((move) => move.session.id);
    return { ...session, ...fields, startTimes: moves.map((move) => move.startAt), movedIds };
  }
  assertCanManageBatch(context, user, fields.batchId);
  const startTimes = fields.weekdays ? listFutureStartTimes(context, fields) : [fields.startAt];
  return { subject: null, ...fields, startTimes, movedIds: [] };
}

/** A teacher who schedules a class that they could teach is taken to teach it. */
function listPlannedTeachers({ database }, user, plan) {
  const teachers = selectLikelyTeachers(database, plan);
  return teachers.some(({ id }) => id === user.id) ? teachers.filter(({ id }) => id === user.id) : teachers;
}

/** A clash has the `teacherName` of a teacher of both sessions, or null when they are in the same batch. */
export function previewClashes(context, user, input) {
  const { database } = context;
  const plan = buildPlan(context, user, input);
  const teacherIds = listPlannedTeachers(context, user, plan).map(({ id }) => id);

  function describeClash(session) {
    const clash = { title: session.title, batchName: session.batchName, startAt: toTimestamp(session.startAt) };
    if (session.batchId === plan.batchId) {
      return [{ ...clash, teacherName: null }];
    }
    const teacher = selectLikelyTeachers(database, session).find(({ id }) => teacherIds.includes(id));
    // The caller may not belong to the other batch, so its title is left out.
    return teacher ? [{ ...clash, title: null, teacherName: teacher.name }] : [];
  }

  const clashes = plan.startTimes
    .map((startAt) => ({
      startAt,
      endAt: startAt + plan.durationMin * MINUTE_MS,
      minStartAt: startAt - MAX_SESSION_LIFETIME_MS,
    }))
    .flatMap((period) => selectOverlappingSessions(database, period))
    .filter((session) => !plan.movedIds.includes(session.id))
    .flatMap(describeClash);
  return { clashCount: clashes.length, clashes: clashes.slice(0, LISTED_CLASH_COUNT) };
}
