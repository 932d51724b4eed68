import { buildTeacherSubjectCondition } from "../access.queries.js";

// A page of longer notes would not fit in the phone's offline cache.
const MAX_LISTED_NOTE_LENGTH = 2000;

const MATERIAL_COLUMNS =
  "id, course_id AS courseId, subject, title, kind, file_name AS fileName, updated_at AS updatedAt, version";

export function insertMaterial(database, material) {
  database.runStatement(
    `INSERT INTO materials (id, course_id, subject, title, kind, file_name, note_text, updated_at)
     VALUES (:id, :courseId, :subject, :title, :kind, :fileName, :noteText, :updatedAt)`,
    material,
  );
}

export function updateMaterialRow(database, material) {
  database.runStatement(
    `UPDATE materials SET subject = :subject, title = :title, kind = :kind, file_name = :fileName,
       note_text = :noteText, updated_at = :updatedAt
     WHERE id = :id`,
    material,
  );
}

export function deleteMaterialRow(database, materialId) {
  database.runStatement("DELETE FROM materials WHERE id = ?", materialId);
}

export function findMaterial(database, materialId) {
  return database.getRow(`SELECT ${MATERIAL_COLUMNS}, note_text AS noteText FROM materials WHERE id = ?`, materialId);
}

/** Newest first, without the text of long notes. */
export function selectMaterialPage(database, { courseId, subject, cursor, limit }) {
  return database.getRows(
    `SELECT ${MATERIAL_COLUMNS}, iif(length(note_text) <= ${MAX_LISTED_NOTE_LENGTH}, note_text, NULL) AS noteText
     FROM materials
     WHERE course_id = :courseId ${subject ? "AND subject = :subject" : ""}
       ${cursor ? "AND (updated_at, id) < (:sortValue, :id)" : ""}
     ORDER BY updated_at DESC, id DESC LIMIT :limit + 1`,
    { courseId, subject, limit, ...cursor },
  );
}

/** Returns one row for each subject of the course that has a material. */
export function selectSubjectSummaries(database, courseId) {
  return database.getRows(
    `SELECT subject, count(*) AS materialCount, max(updated_at) AS updatedAt
     FROM materials WHERE course_id = ? GROUP BY subject`,
    courseId,
  );
}

export function selectBatchCourseIds(database, batchIds) {
  return database.getValues(
    "SELECT DISTINCT course_id FROM batches WHERE id IN (SELECT value FROM json_each(?))",
    JSON.stringify(batchIds),
  );
}

export function selectCurrentCourseBatchIds(database, courseId) {
  return database.getValues("SELECT id FROM batches WHERE course_id = ? AND archived_at IS NULL", courseId);
}

/** Whether the teacher has `subject` in a current batch of the course. */
export function isCourseSubjectTeacher(database, { teacherId, courseId, subject }) {
  const expressions = { teacherId: ":teacherId", batchId: "batches.id", subject: ":subject" };
  return database.hasRow(
    `SELECT 1 FROM batch_teachers JOIN batches ON batches.id = batch_id
     WHERE teacher_id = :teacherId AND batches.course_id = :courseId AND archived_at IS NULL
       AND ${buildTeacherSubjectCondition(expressions)}`,
    { teacherId, courseId, subject },
  );
}
