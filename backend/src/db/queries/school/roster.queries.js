// A roster import compares every row with the whole school, so it reads and writes each table in one statement.

export function selectRosterAccounts(database) {
  return database.getRows(
    `SELECT id, role, name, preferred_name AS preferredName, phone, email, admission_number AS admissionNumber,
       deactivated_at AS deactivatedAt
     FROM users WHERE deleted_at IS NULL`,
  );
}

export function selectParentLinks(database) {
  return database.getRows("SELECT parent_id AS parentId, student_id AS studentId FROM parent_links");
}

export function selectCurrentBatches(database) {
  return database.getRows(
    `SELECT batches.id, batches.name, courses.title AS courseTitle
     FROM batches JOIN courses ON courses.id = batches.course_id WHERE batches.archived_at IS NULL ORDER BY batches.name`,
  );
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
