// Who counts, at what time. A student counts for something that lasts from startAt to endAt when an enrolment in its
// batch overlaps that period. Leaving, deactivation and deletion all end an enrolment, and never remove one.

/** Returns a condition on a row of `enrolments`. Both arguments are SQL expressions. */
export function buildOverlapCondition(startAt, endAt = startAt) {
  return `enrolments.joined_at <= ${endAt} AND (enrolments.left_at IS NULL OR enrolments.left_at > ${startAt})`;
}

export function isAnyStudentEnrolled(database, studentIds, { batchId, startAt, endAt = startAt }) {
  return database.hasRow(
    `SELECT 1 FROM enrolments
     WHERE batch_id = :batchId AND student_id IN (SELECT value FROM json_each(:studentIds))
       AND ${buildOverlapCondition(":startAt", ":endAt")}`,
    { studentIds: JSON.stringify(studentIds), batchId, startAt, endAt },
  );
}

/** Returns every batch that one of the students is or was in. */
export function selectEnrolledBatchIds(database, studentIds) {
  return database.getValues(
    "SELECT DISTINCT batch_id FROM enrolments WHERE student_id IN (SELECT value FROM json_each(?))",
    JSON.stringify(studentIds),
  );
}

/** A batch's roster: its students of today or, once it is archived, those that it had at that moment. */
export const ROSTER_CONDITION = `enrolments.left_at IS (
  SELECT archived_at FROM batches AS roster_batches WHERE roster_batches.id = enrolments.batch_id)`;
