import { COURSE_SUBJECTS_SQL, replaceCourseSubjects } from "./subjects.queries.js";

const COURSE_SELECT = `SELECT id, title, version, ${COURSE_SUBJECTS_SQL} AS subjects FROM courses`;
const BATCH_SELECT = `
  SELECT batches.id, batches.name, batches.version, courses.id AS courseId, courses.title AS courseTitle,
    batches.archived_at AS archivedAt, ${COURSE_SUBJECTS_SQL} AS subjects,
    (SELECT count(*) FROM enrolments WHERE batch_id = batches.id AND left_at IS batches.archived_at) AS studentCount,
    (SELECT count(*) FROM batch_teachers WHERE batch_id = batches.id) AS teacherCount
  FROM batches JOIN courses ON courses.id = batches.course_id`;

function parseSubjects(row) {
  return row && { ...row, subjects: JSON.parse(row.subjects) };
}

export function insertCourse(database, { id, title, subjects }) {
  database.runStatement("INSERT INTO courses (id, title) VALUES (?, ?)", id, title);
  replaceCourseSubjects(database, id, subjects);
}

export function updateCourseRow(database, { id, title, subjects }) {
  database.runStatement("UPDATE courses SET title = ? WHERE id = ?", title, id);
  replaceCourseSubjects(database, id, subjects);
}

export function deleteCourseRow(database, courseId) {
  database.runStatement("DELETE FROM courses WHERE id = ?", courseId);
}

export function findCourse(database, courseId) {
  return parseSubjects(database.getRow(`${COURSE_SELECT} WHERE id = ?`, courseId));
}

/** With `batchIds` null, covers every course, including one that has no batch. */
export function selectCoursePage(database, { batchIds, cursor, limit }) {
  const rows = database.getRows(
    `${COURSE_SELECT}
     WHERE (:batchIds IS NULL
         OR id IN (SELECT course_id FROM batches WHERE batches.id IN (SELECT value FROM json_each(:batchIds))))
       ${cursor ? "AND (title, id) > (:sortValue, :id)" : ""}
     ORDER BY title, id LIMIT :limit + 1`,
    { batchIds: batchIds && JSON.stringify(batchIds), limit, ...cursor },
  );
  return rows.map(parseSubjects);
}

/** Includes archived batches. */
export function selectCourseBatchIds(database, courseId) {
  return database.getValues("SELECT id FROM batches WHERE course_id = ?", courseId);
}

export function insertBatch(database, { id, name, courseId }) {
  database.runStatement("INSERT INTO batches (id, name, course_id) VALUES (?, ?, ?)", id, name, courseId);
}

export function updateBatchRow(database, { id, name, courseId }) {
  database.runStatement("UPDATE batches SET name = ?, course_id = ? WHERE id = ?", name, courseId, id);
}

export function deleteBatchRow(database, batchId) {
  database.runStatement("DELETE FROM teacher_subjects WHERE batch_id = ?", batchId);
  database.runStatement("DELETE FROM batch_memberships WHERE batch_id = ?", batchId);
  database.runStatement("DELETE FROM batches WHERE id = ?", batchId);
}

export function findBatch(database, batchId) {
  return parseSubjects(database.getRow(`${BATCH_SELECT} WHERE batches.id = ?`, batchId));
}

/** Letter case is ignored. */
export function findCurrentBatchId(database, { courseId, name }) {
  const sql = "SELECT id FROM batches WHERE course_id = ? AND name = ? COLLATE NOCASE AND archived_at IS NULL";
  return database.getValue(sql, courseId, name);
}

/** The inner query picks the page, so that the counts are computed for its rows only. */
export function selectBatchPage(database, { batchIds, cursor, limit }) {
  const rows = database.getRows(
    `${BATCH_SELECT}
     WHERE batches.id IN (
       SELECT id FROM batches
       WHERE id IN (SELECT value FROM json_each(:batchIds)) ${cursor ? "AND (name, id) > (:sortValue, :id)" : ""}
       ORDER BY name, id LIMIT :limit + 1)
     ORDER BY batches.name, batches.id`,
    { batchIds: JSON.stringify(batchIds), limit, ...cursor },
  );
  return rows.map(parseSubjects);
}
