export function upsertAttendanceTotals(database, totals) {
  database.runStatement(
    `REPLACE INTO attendance_totals (session_id, student_count, present_count)
     VALUES (:sessionId, :studentCount, :presentCount)`,
    totals,
  );
}

export function selectUncountedSessionIds(database, limit) {
  return database.getValues("SELECT session_id FROM attendance_totals WHERE student_count IS NULL LIMIT ?", limit);
}

/** Returns a row for each subject of each current batch that has a finished session in the period. */
export function selectSubjectSessionCounts(database, period) {
  return database.getRows(
    `SELECT batch_id AS batchId, subject, count(started_at) AS heldCount, count(*) - count(started_at) AS notHeldCount,
       coalesce(sum(present_count), 0) AS presentCount, coalesce(sum(student_count), 0) AS expectedCount
     FROM sessions INDEXED BY sessions_finished_by_batch LEFT JOIN attendance_totals ON session_id = sessions.id
     WHERE batch_id IN (SELECT id FROM batches WHERE archived_at IS NULL) AND status IN ('ended', 'cancelled')
       AND start_at >= :minStartAt AND coalesce(started_at, start_at) <= :currentTime
     GROUP BY batch_id, subject`,
    period,
  );
}
