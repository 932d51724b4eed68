// A `filter` is {batchIds, currentTime}.

import { buildOverlapCondition } from "../enrolments.queries.js";

// An overdue attempt is submitted even before that is stored, so the monitor needs no write.
const IS_IN_PROGRESS = "submitted_at IS NULL AND deadline_at > :currentTime";

// Those who started, and those who have not and are enrolled now or, for a closed test, were when it closed.
const PARTICIPANTS = `
  SELECT student_id, batch_id, id AS attempt_id, iif(${IS_IN_PROGRESS}, 'writing', 'submitted') AS state
  FROM attempts WHERE test_id = :testId AND batch_id IN (SELECT value FROM json_each(:batchIds))
  UNION ALL
  SELECT student_id, min(batch_id), NULL, 'not_started' FROM enrolments
  WHERE batch_id IN (SELECT value FROM json_each(:batchIds)) AND ${buildOverlapCondition(":rosterTime")}
    AND NOT EXISTS (SELECT 1 FROM attempts WHERE test_id = :testId AND student_id = enrolments.student_id)
  GROUP BY student_id`;

function buildParameters(test, { batchIds, currentTime }) {
  const rosterTime = Math.min(currentTime, test.closesAt - 1);
  return { testId: test.id, batchIds: JSON.stringify(batchIds), currentTime, rosterTime };
}

export function countStudentsByState(database, test, filter) {
  return database.getRow(
    `SELECT count(*) FILTER (WHERE state = 'not_started') AS notStartedCount,
       count(*) FILTER (WHERE state = 'writing') AS writingCount,
       count(*) FILTER (WHERE state = 'submitted') AS submittedCount
     FROM (${PARTICIPANTS})`,
    buildParameters(test, filter),
  );
}

export function selectMonitorPage(database, test, filter, { state = null, cursor, limit }) {
  return database.getRows(
    `SELECT page.*, attempts.deadline_at AS deadlineAt,
       iif(state = 'submitted', coalesce(submitted_at, deadline_at), NULL) AS submittedAt,
       is_auto_submitted OR (state = 'submitted' AND submitted_at IS NULL) AS isAutoSubmitted,
       (SELECT count(*) FROM answers WHERE attempt_id = page.attemptId AND selected <> '[]') AS answeredCount,
       (SELECT extra_time_min FROM extra_time_grants WHERE test_id = :testId AND student_id = page.id) AS extraTimeMin
     FROM (
       SELECT users.id, users.name, batch_id AS batchId, attempt_id AS attemptId, state
       FROM (${PARTICIPANTS}) JOIN users ON users.id = student_id
       WHERE (:state IS NULL OR state = :state) ${cursor ? "AND (users.name, users.id) > (:sortValue, :id)" : ""}
       ORDER BY users.name, users.id LIMIT :limit + 1
     ) AS page LEFT JOIN attempts ON attempts.id = page.attemptId
     ORDER BY page.name, page.id`,
    { ...buildParameters(test, filter), state, limit, ...cursor },
  );
}
