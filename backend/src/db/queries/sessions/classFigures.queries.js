export function updateAttendanceTotals(database, totals) {
  database.runStatement(
    "UPDATE sessions SET student_count = :studentCount, present_count = :presentCount WHERE id = :sessionId",
    totals,
  );
}

/** The newest come first, because the overview opens on the latest period. */
export function selectUncountedSessionIds(database, limit) {
  return database.getValues(
    `SELECT id FROM sessions WHERE started_at IS NOT NULL AND ended_at IS NOT NULL AND student_count IS NULL
     ORDER BY ended_at DESC LIMIT ?`,
    limit,
  );
}

/** Returns a row for each subject of each current batch that has a finished session in the period. */
export function selectSubjectSessionCounts(database, period) {
  return database.getRows(
    `SELECT batch_id AS batchId, subject, count(started_at) AS heldCount, count(*) - count(started_at) AS notHeldCount,
       coalesce(sum(present_count), 0) AS presentCount, coalesce(sum(student_count), 0) AS expectedCount
     FROM sessions INDEXED BY sessions_finished_by_subject
     WHERE batch_id IN (SELECT id FROM batches WHERE archived_at IS NULL) AND status IN ('ended', 'cancelled')
       AND start_at >= :minStartAt AND coalesce(started_at, start_at) <= :currentTime
     GROUP BY batch_id, subject`,
    period,
  );
}
