const MONITORED_STUDENTS = `
  SELECT users.id, users.name, attempts.id AS attemptId, attempts.deadline_at AS deadlineAt,
    attempts.submitted_at AS submittedAt, attempts.is_auto_submitted AS isAutoSubmitted,
    CASE
      WHEN attempts.id IS NULL THEN 'not_started'
      WHEN attempts.submitted_at IS NULL THEN 'writing'
      ELSE 'submitted'
    END AS state
  FROM batch_students
  JOIN users ON users.id = batch_students.student_id AND users.deactivated_at IS NULL
  LEFT JOIN attempts ON attempts.test_id = :testId AND attempts.student_id = users.id
  WHERE batch_students.batch_id = :batchId`;

export function countStudentsByState(database, { testId, batchId }) {
  return database.getRow(
    `SELECT count(*) FILTER (WHERE state = 'not_started') AS notStartedCount,
       count(*) FILTER (WHERE state = 'writing') AS writingCount,
       count(*) FILTER (WHERE state = 'submitted') AS submittedCount
     FROM (${MONITORED_STUDENTS})`,
    { testId, batchId },
  );
}

export function selectMonitorPage(database, { testId, batchId, state = null, cursor, limit }) {
  return database.getRows(
    `SELECT page.*,
       (SELECT count(*) FROM answers WHERE attempt_id = page.attemptId AND selected <> '[]') AS answeredCount,
       (SELECT extra_time_min FROM extra_time_grants WHERE test_id = :testId AND student_id = page.id) AS extraTimeMin
     FROM (
       SELECT * FROM (${MONITORED_STUDENTS})
       WHERE (:state IS NULL OR state = :state) ${cursor ? "AND (name, id) > (:sortValue, :id)" : ""}
       ORDER BY name, id LIMIT :limit + 1
     ) AS page
     ORDER BY page.name, page.id`,
    { testId, batchId, state, limit, ...cursor },
  );
}
