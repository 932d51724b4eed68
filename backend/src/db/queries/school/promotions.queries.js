import { countUnansweredHandRows } from "../hands/unansweredHands.queries.js";

const IN_BATCHES = "batch_id IN (SELECT value FROM json_each(:batchIds))";

export function updateArchiveTime(database, batchId, archivedAt) {
  database.runStatement("UPDATE batches SET archived_at = ? WHERE id = ?", archivedAt, batchId);
}

/** Both batches must be of one course. */
export function copyTeacherSubjects(database, { sourceBatchId, targetBatchId }) {
  database.runStatement(
    `INSERT INTO teacher_subjects (batch_id, teacher_id, subject_id)
     SELECT :targetBatchId, teacher_id, subject_id FROM teacher_subjects JOIN batch_teachers USING (batch_id, teacher_id)
     WHERE batch_id = :sourceBatchId`,
    { sourceBatchId, targetBatchId },
  );
}

/** Whether one of the batches has a live class, or a student who is taking a test. */
export function hasActivityInProgress(database, batchIds, currentTime) {
  return database.hasRow(
    `SELECT 1 FROM sessions WHERE status = 'live' AND +${IN_BATCHES}
     UNION ALL
     SELECT 1 FROM attempts CROSS JOIN batch_students USING (student_id)
     WHERE submitted_at IS NULL AND deadline_at > :currentTime AND batch_students.${IN_BATCHES}`,
    { batchIds: JSON.stringify(batchIds), currentTime },
  );
}

/** Counts what can no longer take place once the batches are archived. */
export function countUnfinishedWork(database, batchIds, currentTime) {
  const counts = database.getRow(
    `SELECT
       (SELECT count(*) FROM sessions WHERE status = 'scheduled' AND +${IN_BATCHES}) AS scheduledSessionCount,
       (SELECT count(*) FROM tests
        WHERE id IN (SELECT test_id FROM test_batches WHERE ${IN_BATCHES}) AND closes_at > :currentTime AND published) AS openTestCount,
       (SELECT count(*) FROM assignments JOIN submissions ON assignment_id = assignments.id
        WHERE ${IN_BATCHES} AND state = 'submitted') AS ungradedSubmissionCount,
       (SELECT count(*) FROM paper_exams WHERE ${IN_BATCHES} AND published_at IS NULL) AS unpublishedExamCount,
       (SELECT count(*) FROM late_answer_reports CROSS JOIN attempts ON attempts.id = attempt_id
        WHERE ${IN_BATCHES} AND state = 'pending') AS pendingLateReportCount`,
    { batchIds: JSON.stringify(batchIds), currentTime },
  );
  return { ...counts, unansweredHandCount: countUnansweredHandRows(database, { batchIds, teacherId: null }) };
}
