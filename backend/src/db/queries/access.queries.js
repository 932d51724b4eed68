// The relationships that decide who may see what.

export function isBatchTeacher(database, batchId, teacherId) {
  return database.hasRow("SELECT 1 FROM batch_teachers WHERE batch_id = ? AND teacher_id = ?", batchId, teacherId);
}

export function isBatchStudent(database, batchId, studentId) {
  return database.hasRow("SELECT 1 FROM batch_students WHERE batch_id = ? AND student_id = ?", batchId, studentId);
}

export function isParentOfStudent(database, parentId, studentId) {
  return database.hasRow("SELECT 1 FROM parent_links WHERE parent_id = ? AND student_id = ?", parentId, studentId);
}

export function isTeacherOfStudent(database, teacherId, studentId) {
  const sql =
    "SELECT 1 FROM batch_students JOIN batch_teachers USING (batch_id) WHERE teacher_id = ? AND student_id = ?";
  return database.hasRow(sql, teacherId, studentId);
}

const BATCH_IDS_SQL_BY_ROLE = {
  student: "SELECT batch_id FROM batch_students WHERE student_id = :id",
  teacher: "SELECT batch_id FROM batch_teachers WHERE teacher_id = :id",
  parent: "SELECT DISTINCT batch_id FROM parent_links JOIN batch_students USING (student_id) WHERE parent_id = :id",
  admin: "SELECT id FROM batches",
};

export function selectUserBatchIds(database, { id, role }) {
  return database.getValues(BATCH_IDS_SQL_BY_ROLE[role], { id });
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
