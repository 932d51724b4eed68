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

/** With no `subjectIds`, the teacher has all subjects. */
export function replaceTeacherSubjects(database, { batchId, teacherId, subjectIds }) {
  database.runStatement("DELETE FROM teacher_subjects WHERE batch_id = ? AND teacher_id = ?", batchId, teacherId);
  database.runStatement(
    "INSERT OR IGNORE INTO teacher_subjects (batch_id, teacher_id, subject_id) SELECT ?, ?, value FROM json_each(?)",
    batchId,
    teacherId,
    JSON.stringify(subjectIds),
  );
}
