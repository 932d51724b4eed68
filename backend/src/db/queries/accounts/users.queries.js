import { DEFAULT_SUBJECTS } from "@frontbench/shared/accounts.js";
import { LISTED_MEMBER_CONDITION } from "../school/memberships.queries.js";

const USER_COLUMNS = `
  id, role, name, preferred_name AS preferredName, phone, email, password_hash AS passwordHash,
  admission_number AS admissionNumber, photo_file_name AS photoFileName, language, has_language AS hasLanguage,
  deactivated_at AS deactivatedAt, deletion_requested_at AS deletionRequestedAt, deleted_at IS NOT NULL AS isDeleted,
  version`;

export const BATCH_NAME_COLUMN = `
  (SELECT group_concat(batches.name, ', ' ORDER BY batches.name)
   FROM batch_students JOIN batches ON batches.id = batch_students.batch_id
   WHERE batch_students.student_id = users.id) AS batchName`;

export function insertUser(database, user) {
  database.runStatement(
    `INSERT INTO users (id, role, name, phone, email, password_hash, admission_number, created_at)
     VALUES (:id, :role, :name, :phone, :email, :passwordHash, :admissionNumber, :createdAt)`,
    user,
  );
}

/** Finds a deleted user too, because past results, submissions and hands still refer to the row. */
export function findUser(database, userId) {
  return database.getRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = ?`, userId);
}

export function findUserByEmail(database, email) {
  return database.getRow(`SELECT ${USER_COLUMNS} FROM users WHERE email = ?`, email);
}

export function findUserByAdmissionNumber(database, admissionNumber) {
  return database.getRow(`SELECT ${USER_COLUMNS} FROM users WHERE admission_number = ?`, admissionNumber);
}

export function selectUsersByPhone(database, phone) {
  return database.getRows(`SELECT ${USER_COLUMNS} FROM users WHERE phone = ?`, phone);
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

export function updateUserRow(database, user) {
  database.runStatement(
    `UPDATE users SET name = :name, preferred_name = nullif(:preferredName, :name), phone = :phone, email = :email,
       password_hash = :passwordHash, admission_number = :admissionNumber, photo_file_name = :photoFileName,
       language = :language, has_language = :hasLanguage, deactivated_at = :deactivatedAt,
       deletion_requested_at = :deletionRequestedAt
     WHERE id = :id`,
    user,
  );
}

const SEARCH_CONDITION = `(
  instr(lower(name), lower(:search)) OR instr(lower(preferred_name), lower(:search)) OR instr(email, lower(:search))
  OR instr(lower(admission_number), lower(:search)) OR instr(phone, :phoneDigits))`;

/** `role`, `batchId` (its students) and `search` are optional filters. */
export function selectUserPage(database, { role, batchId, search, phoneDigits, cursor, limit }) {
  const conditions = [
    "deleted_at IS NULL",
    // The unary plus keeps SQLite from reading the whole role's index for the sake of one batch.
    role && (batchId ? "+role = :role" : "role = :role"),
    batchId &&
      `id IN (
      SELECT user_id FROM batch_memberships
      WHERE batch_id = :batchId AND role = 'student' AND ${LISTED_MEMBER_CONDITION})`,
    search && SEARCH_CONDITION,
    cursor && "(name, id) > (:sortValue COLLATE NOCASE, :id)",
  ];
  return database.getRows(
    `SELECT ${USER_COLUMNS}, ${BATCH_NAME_COLUMN} FROM users
     WHERE ${conditions.filter(Boolean).join(" AND ")}
     ORDER BY name COLLATE NOCASE, id LIMIT :limit + 1`,
    { role, batchId, search, phoneDigits, limit, ...cursor },
  );
}

export function selectActiveUserIds(database, role) {
  return database.getValues("SELECT id FROM users WHERE role = ? AND deactivated_at IS NULL", role);
}

/** Counts the active admins that have a phone number or an email address to sign in with. */
export function countUsableAdmins(database) {
  return database.getValue(
    `SELECT count(*) FROM users
     WHERE role = 'admin' AND deactivated_at IS NULL AND (phone IS NOT NULL OR email IS NOT NULL)`,
  );
}

/** A course is configured once it offers more than the subject that an import gave it. */
export function selectSchoolCounts(database) {
  return database.getRow(
    `SELECT
       (SELECT user_count FROM active_user_counts WHERE role = 'student') AS studentCount,
       (SELECT user_count FROM active_user_counts WHERE role = 'teacher') AS teacherCount,
       (SELECT count(*) FROM subjects AS first_subjects WHERE subject_index = 0 AND (name <> ? OR EXISTS (
          SELECT 1 FROM subjects WHERE course_id = first_subjects.course_id AND subject_index > 0)))
         AS configuredCourseCount,
       (SELECT count(*) FROM batches WHERE archived_at IS NULL AND EXISTS (
          SELECT 1 FROM batch_teachers WHERE batch_id = batches.id)) AS staffedBatchCount,
       (SELECT count(*) FROM batches WHERE archived_at IS NULL) AS batchCount,
       (SELECT count(*) FROM users WHERE deletion_requested_at IS NOT NULL AND deleted_at IS NULL)
         AS deletionRequestCount`,
    DEFAULT_SUBJECTS[0],
  );
}

export function insertParentLink(database, { parentId, studentId }) {
  database.runStatement(
    "INSERT OR IGNORE INTO parent_links (parent_id, student_id) VALUES (?, ?)",
    parentId,
    studentId,
  );
}

export function deleteParentLink(database, { parentId, studentId }) {
  database.runStatement("DELETE FROM parent_links WHERE parent_id = ? AND student_id = ?", parentId, studentId);
}

export function selectChildren(database, parentId) {
  return database.getRows(
    `SELECT ${USER_COLUMNS}, ${BATCH_NAME_COLUMN}
     FROM parent_links JOIN users ON users.id = parent_links.student_id
     WHERE parent_links.parent_id = ? AND deleted_at IS NULL
     ORDER BY users.name, users.id`,
    parentId,
  );
}

export function selectParents(database, studentId) {
  return database.getRows(
    `SELECT ${USER_COLUMNS}
     FROM parent_links JOIN users ON users.id = parent_links.parent_id
     WHERE parent_links.student_id = ? AND deleted_at IS NULL
     ORDER BY users.name, users.id`,
    studentId,
  );
}

/** Returns the ids of the children who have the parent's phone number, and no other parent with it. */
export function selectChildIdsWithOnlyParentPhone(database, { id, phone }) {
  return database.getValues(
    `SELECT children.id FROM parent_links JOIN users AS children ON children.id = student_id
     WHERE parent_id = :id AND children.phone = :phone AND NOT EXISTS (
       SELECT 1 FROM parent_links AS other_links JOIN users AS parents ON parents.id = other_links.parent_id
       WHERE other_links.student_id = children.id AND parents.id <> :id AND parents.phone = :phone)`,
    { id, phone },
  );
}
