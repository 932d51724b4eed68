import { buildTeacherSubjectCondition } from "../access.queries.js";
import { buildOverlapCondition } from "../enrolments.queries.js";
import { STUDENT_COLUMNS } from "./students.queries.js";

const SELECT_PAPER_EXAMS = `
  SELECT paper_exams.id, batch_id AS batchId, batches.name AS batchName, title, subject, exam_date AS examDate,
    total_marks_hundredths AS totalMarksHundredths, published_at AS publishedAt, paper_exams.version,
    archived_at IS NOT NULL AS isArchived, (SELECT count(*) FROM scores WHERE test_id = paper_exams.id) AS entryCount
  FROM paper_exams JOIN batches ON batches.id = batch_id`;

export function insertPaperExam(database, exam) {
  database.runStatement(
    `INSERT INTO paper_exams (id, batch_id, title, subject, exam_date, total_marks_hundredths, created_at)
     VALUES (:id, :batchId, :title, :subject, :examDate, :totalMarksHundredths, :createdAt)`,
    exam,
  );
}

export function updatePaperExamRow(database, exam) {
  database.runStatement(
    `UPDATE paper_exams SET title = :title, subject = :subject, exam_date = :examDate,
       total_marks_hundredths = :totalMarksHundredths, published_at = :publishedAt
     WHERE id = :id`,
    exam,
  );
}

export function deletePaperExamRow(database, examId) {
  database.runStatement("DELETE FROM scores WHERE test_id = ?", examId);
  database.runStatement("DELETE FROM paper_exams WHERE id = ?", examId);
}

export function findPaperExam(database, examId) {
  return database.getRow(`${SELECT_PAPER_EXAMS} WHERE paper_exams.id = ?`, examId);
}

/** Returns the latest first, without the drafts of subjects that `teacherId` does not teach. */
export function selectPaperExamPage(database, { batchIds, teacherId, cursor, limit }) {
  const expressions = { teacherId: ":teacherId", batchId: "paper_exams.batch_id", subject: "paper_exams.subject" };
  return database.getRows(
    `${SELECT_PAPER_EXAMS}
     WHERE batch_id IN (SELECT value FROM json_each(:batchIds))
       AND (published_at IS NOT NULL OR ${buildTeacherSubjectCondition(expressions)})
       ${cursor ? "AND (exam_date, paper_exams.id) < (:sortValue, :id)" : ""}
     ORDER BY exam_date DESC, paper_exams.id DESC LIMIT :limit + 1`,
    { batchIds: JSON.stringify(batchIds), teacherId, limit, ...cursor },
  );
}

/** Returns by name the students who have an entry, or were enrolled between `dayStartAt` and `endAt`. */
export function selectExamStudents(database, parameters) {
  const selectEnrolledIds = (startAt, endAt) =>
    `SELECT student_id FROM enrolments WHERE batch_id = :batchId AND ${buildOverlapCondition(startAt, endAt)}`;
  return database.getRows(
    `SELECT ${STUDENT_COLUMNS}, test_id IS NOT NULL AS hasEntry, score_hundredths AS scoreHundredths,
       id IN (${selectEnrolledIds(":dayEndAt")}) AS wasEnrolledAtDayEnd,
       id IN (SELECT student_id FROM batch_students WHERE batch_id = :batchId) AS isEnrolled
     FROM users LEFT JOIN scores ON test_id = :examId AND student_id = id
     WHERE id IN (${selectEnrolledIds(":dayStartAt", ":endAt")} UNION SELECT student_id FROM scores WHERE test_id = :examId)
     ORDER BY name COLLATE NOCASE, id`,
    parameters,
  );
}

export function deleteScore(database, examId, studentId) {
  database.runStatement("DELETE FROM scores WHERE test_id = ? AND student_id = ?", examId, studentId);
}

export function updateScoreDates(database, examId, takenAt) {
  database.runStatement("UPDATE scores SET taken_at = ? WHERE test_id = ?", takenAt, examId);
}

export function findTopScore(database, examId) {
  return database.getValue("SELECT coalesce(max(score_hundredths), 0) FROM scores WHERE test_id = ?", examId);
}

export function insertMarkCorrection(database, correction) {
  database.runStatement(
    `INSERT INTO mark_corrections
       (paper_exam_id, student_id, author_id, previous_score_hundredths, score_hundredths, reason, created_at)
     VALUES (:examId, :studentId, :authorId, :previousScoreHundredths, :scoreHundredths, :reason, :createdAt)`,
    correction,
  );
}

/** Returns the corrections oldest first, optionally of one student. */
export function selectMarkCorrections(database, examId, studentId = null) {
  return database.getRows(
    `SELECT mark_corrections.id, students.name AS studentName, authors.name AS authorName,
       previous_score_hundredths AS previousScoreHundredths, score_hundredths AS scoreHundredths, reason,
       mark_corrections.created_at AS createdAt
     FROM mark_corrections
     JOIN users AS students ON students.id = student_id JOIN users AS authors ON authors.id = author_id
     WHERE paper_exam_id = :examId AND (:studentId IS NULL OR student_id = :studentId) ORDER BY mark_corrections.id`,
    { examId, studentId },
  );
}
