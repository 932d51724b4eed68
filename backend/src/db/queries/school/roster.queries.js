// A roster import compares every row with the whole school, so it reads each table once.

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

export function updateUserIdentifiers(database, { id, admissionNumber, phone, email }) {
  database.runStatement(
    "UPDATE users SET admission_number = ?, phone = ?, email = ? WHERE id = ?",
    admissionNumber,
    phone,
    email,
    id,
  );
}
