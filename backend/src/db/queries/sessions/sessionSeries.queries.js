function toParameters(series) {
  return { ...series, weekdays: JSON.stringify(series.weekdays) };
}

export function insertSeries(database, series) {
  database.runStatement(
    `INSERT INTO session_series
       (id, batch_id, title, subject, weekdays, start_time, duration_min, first_date, last_date)
     VALUES (:id, :batchId, :title, :subject, :weekdays, :startTime, :durationMin, :firstDate, :lastDate)`,
    toParameters(series),
  );
}

/** Returns the id of a series that has the same fields and is not cancelled. */
export function findIdenticalSeriesId(database, series) {
  return database.getValue(
    `SELECT id FROM session_series
     WHERE (batch_id, title, weekdays, start_time, duration_min, first_date, last_date)
         = (:batchId, :title, :weekdays, :startTime, :durationMin, :firstDate, :lastDate)
       AND subject IS :subject AND cancelled_at IS NULL`,
    toParameters(series),
  );
}

export function countSeriesSessions(database, seriesId) {
  return database.getValue("SELECT count(*) FROM sessions WHERE series_id = ?", seriesId);
}

export function markSeriesCancelled(database, seriesId, cancelledAt) {
  database.runStatement("UPDATE session_series SET cancelled_at = ? WHERE id = ?", cancelledAt, seriesId);
}
