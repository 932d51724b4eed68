/** The offered subjects of a row of `courses`, as a JSON array of names. */
export const COURSE_SUBJECTS_SQL = `(
  SELECT json_group_array(name ORDER BY subject_index) FROM subjects
  WHERE course_id = courses.id AND subject_index IS NOT NULL)`;

/** A subject that is left out stays as a record, because items and teachers may still have it. */
export function replaceCourseSubjects(database, courseId, names) {
  database.runStatement("UPDATE subjects SET subject_index = NULL WHERE course_id = ?", courseId);
  database.runStatement(
    `INSERT INTO subjects (course_id, name, subject_index) SELECT ?, value, key FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET subject_index = coalesce(subject_index, excluded.subject_index)`,
    courseId,
    JSON.stringify(names),
  );
}

/** Returns the {id, name} of the subject of the batch's course. An unknown name is stored, but not offered. */
export function upsertBatchSubject(database, batchId, name) {
  return database.getRow(
    `INSERT INTO subjects (course_id, name) SELECT course_id, ? FROM batches WHERE id = ?
     ON CONFLICT DO UPDATE SET name = name RETURNING id, name`,
    name,
    batchId,
  );
}

/** `subjects` is a list of names, or null for all. */
export function replaceTeacherSubjects(database, { batchId, teacherId, subjects }) {
  database.runStatement("DELETE FROM teacher_subjects WHERE batch_id = ? AND teacher_id = ?", batchId, teacherId);
  for (const name of subjects ?? []) {
    const sql = "INSERT OR IGNORE INTO teacher_subjects (batch_id, teacher_id, subject_id) VALUES (?, ?, ?)";
    database.runStatement(sql, batchId, teacherId, upsertBatchSubject(database, batchId, name).id);
  }
}

/** Returns the names, or null when the teacher has all of the batch's subjects. */
export function selectTeacherSubjectNames(database, batchId, teacherId) {
  const names = database.getValues(
    `SELECT name FROM teacher_subjects JOIN subjects ON subjects.id = subject_id
     WHERE batch_id = ? AND teacher_id = ? ORDER BY subject_index NULLS LAST, name`,
    batchId,
    teacherId,
  );
  return names.length > 0 ? names : null;
}

/** Returns the names of the course's subject records that it does not offer. */
export function selectFormerSubjectNames(database, courseId) {
  const sql = "SELECT name FROM subjects WHERE course_id = ? AND subject_index IS NULL ORDER BY name";
  return database.getValues(sql, courseId);
}

/** Letter case is ignored. */
export function findSubject(database, courseId, name) {
  return database.getRow("SELECT id, name FROM subjects WHERE course_id = ? AND name = ?", courseId, name);
}

export function updateSubjectName(database, subjectId, name) {
  database.runStatement("UPDATE subjects SET name = ? WHERE id = ?", name, subjectId);
}

/** Gives the source's teachers and list position to the target, and deletes the source. */
export function mergeSubjectRows(database, { sourceId, targetId }) {
  const statements = [
    "UPDATE OR REPLACE teacher_subjects SET subject_id = :targetId WHERE subject_id = :sourceId",
    `UPDATE subjects SET subject_index = (SELECT subject_index FROM subjects WHERE id = :sourceId)
     WHERE id = :targetId AND subject_index IS NULL`,
    "DELETE FROM subjects WHERE id = :sourceId",
  ];
  statements.forEach((sql) => database.runStatement(sql, { sourceId, targetId }));
}
