import { buildTeacherSubjectCondition } from "../access.queries.js";

const SELECT_DOUBTS = `
  SELECT doubts.id, student_id AS studentId, users.name AS studentName, subject, text, status,
    image_file_name AS imageFileName, is_unassigned AS isUnassigned, doubts.created_at AS createdAt,
    reopened_at AS reopenedAt, reopen_text AS reopenText
  FROM doubts JOIN users ON users.id = student_id`;

const HAS_STATUS = "status IN (SELECT value FROM json_each(:statuses))";

const IS_SUBJECT_TEACHER = buildTeacherSubjectCondition({
  teacherId: "batch_teachers.teacher_id",
  batchId: "batch_teachers.batch_id",
  subject: "doubts.subject",
});

const STUDENT_TEACHERS = `
  SELECT 1 FROM batch_students CROSS JOIN batch_teachers USING (batch_id)
  WHERE batch_students.student_id = doubts.student_id`;
const SUBJECT_TEACHERS = `${STUDENT_TEACHERS} AND ${IS_SUBJECT_TEACHER}`;

/** The condition that a doubt goes to one of its student's teachers: it does when they, or nobody, has its subject. */
function buildRoutingCondition(teacherId) {
  return `(EXISTS (${SUBJECT_TEACHERS} AND teacher_id = ${teacherId}) OR NOT EXISTS (${SUBJECT_TEACHERS}))`;
}

const INDEXED_COLUMNS = "id, created_at, student_id, subject";

/** The doubts that may be in the list of :userId. One that `needs_routing` is in it only if it goes to that teacher. */
const CANDIDATE_DOUBTS_BY_ROLE = {
  student: `SELECT ${INDEXED_COLUMNS}, FALSE AS needs_routing FROM doubts WHERE student_id = :userId AND ${HAS_STATUS}`,
  teacher: `
    SELECT ${INDEXED_COLUMNS}, TRUE AS needs_routing FROM doubts
    WHERE student_id IN (SELECT student_id FROM batch_teachers JOIN batch_students USING (batch_id) WHERE teacher_id = :userId)
      AND ${HAS_STATUS}
    UNION ALL
    SELECT ${INDEXED_COLUMNS}, FALSE FROM doubts WHERE is_unassigned = 1 AND ${HAS_STATUS}`,
  admin: `
    SELECT ${INDEXED_COLUMNS}, FALSE AS needs_routing FROM doubts
    WHERE student_id IN (SELECT student_id FROM batch_students WHERE batch_id = :batchId) AND ${HAS_STATUS}`,
};
const IS_LISTED = `(NOT needs_routing OR ${buildRoutingCondition(":userId")})`;

/** Returns `name` as one of the student's courses spells it, or undefined. */
export function findStudentSubjectName(database, studentId, name) {
  return database.getValue(
    `SELECT subjects.name FROM batch_students JOIN batches ON batches.id = batch_id JOIN subjects USING (course_id)
     WHERE student_id = ? AND subjects.name = ?`,
    studentId,
    name,
  );
}

export function insertDoubt(database, doubt) {
  database.runStatement(
    `INSERT INTO doubts (id, student_id, subject, image_file_name, text, created_at)
     VALUES (:id, :studentId, :subject, :imageFileName, :text, :createdAt)`,
    doubt,
  );
}

export function findDoubt(database, doubtId) {
  return database.getRow(`${SELECT_DOUBTS} WHERE doubts.id = ?`, doubtId);
}

export function selectDoubtPage(database, user, { batchId, statuses, isOldestFirst, cursor, limit }) {
  const [comparison, direction] = isOldestFirst ? [">", "ASC"] : ["<", "DESC"];
  const order = `ORDER BY doubts.created_at ${direction}, doubts.id ${direction}`;
  // LIMIT -1 makes SQLite sort the candidates first, so that it routes only as many as fill the page.
  return database.getRows(
    `${SELECT_DOUBTS}
     WHERE doubts.id IN (
       SELECT DISTINCT id FROM (
         SELECT * FROM (${CANDIDATE_DOUBTS_BY_ROLE[user.role]}) AS doubts
         ${cursor ? `WHERE (created_at, id) ${comparison} (:sortValue, :id)` : ""}
         ${order} LIMIT -1
       ) AS doubts
       WHERE ${IS_LISTED} ${order} LIMIT :limit + 1)
     ${order}`,
    { userId: user.id, batchId, statuses: JSON.stringify(statuses), limit, ...cursor },
  );
}

export function selectDoubtCount(database, user, status) {
  return database.getValue(
    `SELECT count(DISTINCT id) FROM (${CANDIDATE_DOUBTS_BY_ROLE[user.role]}) AS doubts WHERE ${IS_LISTED}`,
    { userId: user.id, statuses: JSON.stringify([status]) },
  );
}

/** Returns those of the student's teachers to whom the doubt goes. */
export function selectDoubtTeacherIds(database, doubtId) {
  return database.getValues(
    `SELECT DISTINCT teachers.teacher_id
     FROM doubts JOIN batch_students USING (student_id) JOIN batch_teachers AS teachers USING (batch_id)
     WHERE doubts.id = ? AND ${buildRoutingCondition("teachers.teacher_id")}`,
    doubtId,
  );
}

export function updateUnassignedFlag(database, doubtId, isUnassigned) {
  database.runStatement("UPDATE doubts SET is_unassigned = ? WHERE id = ?", isUnassigned, doubtId);
}

/** Returns the open doubts whose active student has lost their last teacher, or gained a first one, since routing. */
export function selectMisroutedDoubts(database) {
  return database.getRows(
    `${SELECT_DOUBTS}
     WHERE status = 'open' AND users.deactivated_at IS NULL AND is_unassigned = EXISTS (${STUDENT_TEACHERS})`,
  );
}

/** Also marks the doubt answered. */
export function insertDoubtAnswer(database, answer) {
  database.runStatement(
    `INSERT INTO doubt_answers (doubt_id, teacher_id, text, image_file_name, answered_at)
     VALUES (:doubtId, :teacherId, :text, :imageFileName, :answeredAt)`,
    answer,
  );
  database.runStatement("UPDATE doubts SET status = 'answered', answered_at = :answeredAt WHERE id = :doubtId", answer);
}

export function selectDoubtAnswers(database, doubtId) {
  return database.getRows(
    `SELECT teacher_id AS teacherId, users.name AS teacherName, text, image_file_name AS imageFileName,
       answered_at AS answeredAt
     FROM doubt_answers JOIN users ON users.id = teacher_id
     WHERE doubt_id = ? ORDER BY doubt_answers.id`,
    doubtId,
  );
}

export function markDoubtReopened(database, change) {
  database.runStatement(
    "UPDATE doubts SET status = 'open', reopened_at = :reopenedAt, reopen_text = :reopenText WHERE id = :doubtId",
    change,
  );
}

export function markDoubtClosed(database, doubtId) {
  database.runStatement("UPDATE doubts SET status = 'closed' WHERE id = ?", doubtId);
}

export function selectOldestOpenDoubts(database) {
  return database.getRows(
    `SELECT batch_id AS batchId, subject, min(created_at) AS oldestOpenDoubtAt
     FROM doubts JOIN batch_students USING (student_id) WHERE status = 'open' GROUP BY batch_id, subject`,
  );
}

export function markAnsweredDoubtsClosed(database, answeredUntil) {
  database.runStatement(
    "UPDATE doubts SET status = 'closed' WHERE status = 'answered' AND answered_at <= ?",
    answeredUntil,
  );
}
