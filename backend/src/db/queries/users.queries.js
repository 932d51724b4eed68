const USER_COLUMNS = `
  id, role, name, phone, email, password_hash AS passwordHash, admission_number AS admissionNumber,
  photo_file_name AS photoFileName, language, deactivated_at AS deactivatedAt,
  deletion_requested_at AS deletionRequestedAt`;

export function insertUser(database, user) {
  database.runStatement(
    `INSERT INTO users (id, role, name, phone, email, password_hash, created_at)
     VALUES (:id, :role, :name, :phone, :email, :passwordHash, :createdAt)`,
    user,
  );
}

export function findUser(database, userId) {
  return database.getRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = ? AND deleted_at IS NULL`, userId);
}

export function findUserByEmail(database, email) {
  return database.getRow(`SELECT ${USER_COLUMNS} FROM users WHERE email = ?`, email);
}

export function selectActiveUsersByPhone(database, phone) {
  return database.getRows(
    `SELECT ${USER_COLUMNS} FROM users WHERE phone = ? AND deactivated_at IS NULL ORDER BY name, id`,
    phone,
  );
}

/** Returns the first of `userIds` that does not identify a user with `role`. */
export function findIdWithoutRole(database, userIds, role) {
  return database.getValue(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM users WHERE users.id = value AND role = ? AND deleted_at IS NULL)`,
    JSON.stringify(userIds),
    role,
  );
}

export function updatePasswordHash(database, userId, passwordHash) {
  database.runStatement("UPDATE users SET password_hash = ? WHERE id = ?", passwordHash, userId);
}

export function updateLanguage(database, userId, language) {
  database.runStatement("UPDATE users SET language = ? WHERE id = ?", language, userId);
}

export function insertParentLink(database, { parentId, studentId }) {
  database.runStatement(
    "INSERT OR IGNORE INTO parent_links (parent_id, student_id) VALUES (?, ?)",
    parentId,
    studentId,
  );
}

export function selectChildren(database, parentId) {
  return database.getRows(
    `SELECT users.id, users.name, users.photo_file_name AS photoFileName,
       (SELECT group_concat(batches.name, ', ' ORDER BY batches.name)
        FROM batch_students JOIN batches ON batches.id = batch_students.batch_id
        WHERE batch_students.student_id = users.id) AS batchName
     FROM parent_links JOIN users ON users.id = parent_links.student_id
     WHERE parent_links.parent_id = ?
     ORDER BY users.name, users.id`,
    parentId,
  );
}
