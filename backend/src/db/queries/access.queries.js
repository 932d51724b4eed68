// The relationships that decide who may see what.

export function hasBatch(database, batchId) {
  return database.hasRow("SELECT 1 FROM batches WHERE id = ?", batchId);
}

export function isBatchTeacher(database, batchId, teacherId) {
  return database.hasRow("SELECT 1 FROM batch_teachers WHERE batch_id = ? AND teacher_id = ?", batchId, teacherId);
}

export function isBatchStudent(database, batchId, studentId) {
  return database.hasRow("SELECT 1 FROM batch_students WHERE batch_id = ? AND student_id = ?", batchId, studentId);
}

export function isParentOfStudent(database, parentId, studentId) {
  return database.hasRow("SELECT 1 FROM parent_links WHERE parent_id = ? AND student_id = ?", parentId, studentId);
}

/** A deactivated student keeps the teachers of the batches that a reactivation would restore. */
export function isTeacherOfStudent(database, teacherId, studentId) {
  return database.hasRow(
    `SELECT 1 FROM batch_memberships JOIN batch_teachers USING (batch_id)
     WHERE teacher_id = ? AND user_id = ? AND role = 'student' AND (left_at IS NULL OR is_suspended)`,
    teacherId,
    studentId,
  );
}

const BATCH_IDS_SQL_BY_ROLE = {
  student: "SELECT batch_id FROM batch_students WHERE student_id = :id",
  teacher: "SELECT id FROM batch_teachers JOIN batches ON id = batch_id WHERE teacher_id = :id AND archived_at IS NULL",
  parent: "SELECT DISTINCT batch_id FROM parent_links JOIN batch_students USING (student_id) WHERE parent_id = :id",
  admin: "SELECT id FROM batches WHERE archived_at IS NULL",
};

/** Returns the current batches. An archived batch has no students, and keeps its teachers so that they can read it. */
export function selectUserBatchIds(database, { id, role }) {
  return database.getValues(BATCH_IDS_SQL_BY_ROLE[role], { id });
}

/** Only staff open an archived batch as a whole. */
export function selectArchivedBatchIds(database, { id, role }) {
  return database.getValues(
    `SELECT id FROM batches WHERE archived_at IS NOT NULL
       AND (:role = 'admin' OR id IN (SELECT batch_id FROM batch_teachers WHERE teacher_id = :id))`,
    { id, role },
  );
}

export function selectChildIds(database, parentId) {
  return database.getValues("SELECT student_id FROM parent_links WHERE parent_id = ?", parentId);
}

export function isBatchArchived(database, batchId) {
  return database.hasRow("SELECT 1 FROM batches WHERE id = ? AND archived_at IS NOT NULL", batchId);
}

/**
 * Returns the condition that a teacher of a batch has a subject in it, which holds for a NULL subject too.
 * Each argument is an SQL expression, and a column must be qualified by its table.
 */
export function buildTeacherSubjectCondition({ teacherId, batchId, subject }) {
  return `(
    SELECT coalesce(max(subjects.name = ${subject}), TRUE)
    FROM teacher_subjects JOIN subjects ON subjects.id = teacher_subjects.subject_id
    WHERE teacher_subjects.batch_id = ${batchId} AND teacher_subjects.teacher_id = ${teacherId})`;
}

/** With `subject` null, returns all of the batch's teachers. */
export function selectSubjectTeacherIds(database, batchId, subject) {
  const expressions = { teacherId: "batch_teachers.teacher_id", batchId: ":batchId", subject: ":subject" };
  return database.getValues(
    `SELECT teacher_id FROM batch_teachers WHERE batch_id = :batchId AND ${buildTeacherSubjectCondition(expressions)}`,
    { batchId, subject },
  );
}

export function selectBatchStudentIds(database, batchIds) {
  return database.getValues(
    "SELECT DISTINCT student_id FROM batch_students WHERE batch_id IN (SELECT value FROM json_each(?))",
    JSON.stringify(batchIds),
  );
}

export function selectBatchTeacherIds(database, batchId) {
  return database.getValues("SELECT teacher_id FROM batch_teachers WHERE batch_id = ?", batchId);
}

/** Returns the ids of a batch's teachers, its students and their parents. */
export function selectBatchUserIds(database, batchId) {
  return database.getValues(
    `SELECT teacher_id FROM batch_teachers WHERE batch_id = :batchId
     UNION SELECT student_id FROM batch_students WHERE batch_id = :batchId
     UNION SELECT parent_id FROM batch_students JOIN parent_links USING (student_id) WHERE batch_id = :batchId`,
    { batchId },
  );
}
