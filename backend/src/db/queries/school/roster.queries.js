// A roster import compares every row with the whole school, so it reads and writes each table in one statement.

import { selectBatchStudentIds } from "../access.queries.js";

function selectCurrentBatches(database) {
  return database.getRows(
    `SELECT batches.id, batches.name, courses.title AS courseTitle
     FROM batches JOIN courses ON courses.id = batches.course_id WHERE batches.archived_at IS NULL ORDER BY batches.name`,
  );
}

/** Returns all that a roster is compared with. The two large tables are JSON texts, which are quick to read and compare. */
export function selectRosterSnapshot(database) {
  return {
    accountsJson: database.getValue(
      `SELECT json_group_array(json_object('id', id, 'role', role, 'name', name, 'preferredName', preferred_name,
         'phone', phone, 'email', email, 'admissionNumber', admission_number, 'deactivatedAt', deactivated_at))
       FROM users WHERE deleted_at IS NULL`,
    ),
    parentLinksJson: database.getValue("SELECT json_group_array(json_array(parent_id, student_id)) FROM parent_links"),
    batches: selectCurrentBatches(database).map((batch) => ({
      ...batch,
      studentIds: selectBatchStudentIds(database, [batch.id]),
    })),
  };
}

export function selectCourseTitles(database) {
  return database.getRows("SELECT id, title FROM courses ORDER BY title, id");
}

export function insertAccounts(database, accounts, createdAt) {
  const rows = accounts.map(({ id, role, name, phone, email, admissionNumber }) => [
    id,
    role,
    name,
    phone,
    email,
    admissionNumber,
  ]);
  database.runStatement(
    `INSERT INTO users (id, role, name, phone, email, admission_number, created_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, ? FROM json_each(?)`,
    createdAt,
    JSON.stringify(rows),
  );
}

/** Each of `links` is [parentId, studentId]. */
export function insertParentLinks(database, links) {
  database.runStatement(
    "INSERT INTO parent_links (parent_id, student_id) SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    JSON.stringify(links),
  );
}

export function updateUserIdentifiers(database, { id, admissionNumber, phone, email }) {
  database.runStatement(
    "UPDATE users SET admission_number = ?, phone = ?, email = ? WHERE id = ?",
    admissionNumber,
    phone,
    email,
    id,
  );
}
