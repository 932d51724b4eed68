// Students as staff list them, with what tells namesakes apart.

import { ROSTER_CONDITION } from "../enrolments.queries.js";

/** Columns for a row of `users`. */
export const STUDENT_COLUMNS = `
  users.id, users.name, users.preferred_name AS preferredName, users.admission_number AS admissionNumber,
  (SELECT min(parents.name) FROM parent_links JOIN users AS parents ON parents.id = parent_id
   WHERE parent_links.student_id = users.id) AS parentName`;

const SELECT_STUDENTS = `
  SELECT ${STUDENT_COLUMNS},
    (SELECT json_group_array(batches.name ORDER BY batches.name) FROM batch_students JOIN batches ON batches.id = batch_id
     WHERE student_id = users.id) AS batchNames
  FROM users`;

function parseStudentRow(row) {
  return { ...row, batchNames: JSON.parse(row.batchNames) };
}

export function findStudent(database, studentId) {
  return parseStudentRow(database.getRow(`${SELECT_STUDENTS} WHERE id = ?`, studentId));
}

export function selectRosterStudents(database, batchId) {
  return database.getRows(
    `SELECT ${STUDENT_COLUMNS} FROM users
     WHERE id IN (SELECT student_id FROM enrolments WHERE batch_id = ? AND ${ROSTER_CONDITION})
     ORDER BY name COLLATE NOCASE, id`,
    batchId,
  );
}

/** Returns the batches' current students whose names or admission number hold every one of `words`. */
export function selectStudentPage(database, { batchIds, words, cursor, limit }) {
  const rows = database.getRows(
    `${SELECT_STUDENTS}
     WHERE id IN (SELECT student_id FROM batch_students WHERE batch_id IN (SELECT value FROM json_each(:batchIds)))
       AND NOT EXISTS (
         SELECT 1 FROM json_each(:words)
         WHERE NOT instr(lower(concat_ws(' ', name, preferred_name, admission_number)), lower(value)))
       ${cursor ? "AND (name COLLATE NOCASE, id) > (:sortValue, :id)" : ""}
     ORDER BY name COLLATE NOCASE, id LIMIT :limit + 1`,
    { batchIds: JSON.stringify(batchIds), words: JSON.stringify(words), limit, ...cursor },
  );
  return rows.map(parseStudentRow);
}
