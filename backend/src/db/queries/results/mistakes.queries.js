// A mistake is a wrong, skipped or missed question of a ranked test. It is derived from the stored outcomes, so a
// regrade adds or removes it; only the student's later tries have rows.

import { parseQuestionRow, QUESTION_COLUMNS } from "../tests/questions.queries.js";
import { QUESTION_SUBJECT } from "./performance.queries.js";
import { PUBLISHED_SCORES } from "./results.queries.js";
import { IS_WITHHELD } from "./testCopies.queries.js";

const SELECT_MISTAKES = `
  SELECT ${QUESTION_COLUMNS}, tests.id AS testId, tests.title AS testTitle, tests.subject AS testSubject,
    tests.closes_at AS closesAt, taken_at AS takenAt, coalesce(selected, '[]') AS selected,
    coalesce(time_spent_ms, 0) AS timeSpentMs, attempts.id IS NULL AS wasAbsent,
    coalesce(right_streak, 0) AS rightStreak, right_streak IS NOT NULL AND due_at IS NULL AS isCorrected
  FROM scores
  CROSS JOIN tests ON tests.id = scores.test_id AND ranked_at IS NOT NULL
  LEFT JOIN attempts ON attempts.test_id = tests.id AND attempts.student_id = :studentId
  CROSS JOIN questions ON questions.test_id = tests.id AND NOT is_awarded_to_all
  LEFT JOIN practice_progress AS progress
    ON progress.test_id = tests.id AND progress.student_id = :studentId AND progress.question_id = questions.id
  LEFT JOIN answers ON attempt_id = attempts.id AND answers.question_id = questions.id
  WHERE scores.student_id = :studentId AND NOT ${IS_WITHHELD} AND outcome IS NOT 'right'
    AND (:maxDueAt IS NULL OR right_streak IS NULL OR due_at <= :maxDueAt)`;

const IS_AFTER_CURSOR = `
  taken_at <= :sortValue AND (taken_at < :sortValue
    OR (tests.id, question_index) > (SELECT test_id, question_index FROM questions WHERE id = :id))`;

function parseMistakeRow(row) {
  return row && { ...parseQuestionRow(row), selected: JSON.parse(row.selected) };
}

/** Returns the latest test first, and its questions in order. A null `maxDueAt` includes those that are not due. */
export function selectMistakePage(database, { subject, topic, testId, cursor, ...parameters }) {
  const rows = database.getRows(
    `${SELECT_MISTAKES} AND taken_at >= :minTakenAt AND (:testId IS NULL OR scores.test_id = :testId)
       AND (:subject IS NULL OR ${QUESTION_SUBJECT} = :subject COLLATE NOCASE)
       AND (:topic IS NULL OR topic = :topic COLLATE NOCASE) AND ${cursor ? IS_AFTER_CURSOR : "TRUE"}
     ORDER BY taken_at DESC, tests.id, question_index LIMIT :limit + 1`,
    { ...parameters, subject: subject ?? null, topic: topic ?? null, testId: testId ?? null, ...cursor },
  );
  return rows.map(parseMistakeRow);
}

export function findDueMistake(database, { studentId, questionId, maxDueAt }) {
  const sql = `${SELECT_MISTAKES} AND questions.id = :questionId
    AND scores.test_id = (SELECT test_id FROM questions WHERE id = :questionId)`;
  return parseMistakeRow(database.getRow(sql, { studentId, questionId, maxDueAt }));
}

export function replaceProgress(database, progress) {
  database.runStatement(
    `REPLACE INTO practice_progress (test_id, student_id, question_id, right_streak, due_at)
     VALUES (:testId, :studentId, :questionId, :rightStreak, :dueAt)`,
    progress,
  );
}

export function deleteQuestionProgress(database, testId, questionId) {
  database.runStatement("DELETE FROM practice_progress WHERE test_id = ? AND question_id = ?", testId, questionId);
}

/** Deletes the tries at questions that are no longer mistakes, as after late answers were accepted. */
export function deleteProgressOfRightAnswers(database, testId, { attemptId, studentId }) {
  database.runStatement(
    `DELETE FROM practice_progress AS progress WHERE test_id = ? AND student_id = ? AND EXISTS (
       SELECT 1 FROM answers WHERE attempt_id = ? AND question_id = progress.question_id AND outcome = 'right')`,
    testId,
    studentId,
    attemptId,
  );
}

/** Counts tried mistakes by topic. `notDueCount` has those that are corrected or wait, unless they are withheld. */
export function selectProgressTotals(database, studentId, filter, currentTime) {
  return database.getRows(
    `SELECT ${QUESTION_SUBJECT} AS subject, topic, sum(due_at IS NULL) AS correctedCount,
       total(due_at IS NULL OR due_at > :currentTime) FILTER (WHERE NOT ${IS_WITHHELD}) AS notDueCount
     FROM scores
     CROSS JOIN tests ON tests.id = scores.test_id
     CROSS JOIN practice_progress AS progress ON progress.test_id = tests.id AND progress.student_id = :studentId
     CROSS JOIN questions ON questions.id = question_id
     WHERE scores.student_id = :studentId AND taken_at >= :minTakenAt
       AND (:subject IS NULL OR ${QUESTION_SUBJECT} = :subject COLLATE NOCASE)
     GROUP BY ${QUESTION_SUBJECT} COLLATE NOCASE, topic COLLATE NOCASE`,
    { studentId, ...filter, currentTime },
  );
}

/** Counts from the stored totals, without reading any answer. A null `testId` means every test. */
export function countDueMistakes(database, { studentId, testId, currentTime }) {
  return database.getValue(
    `SELECT total(
       (SELECT total(question_count) FROM test_topics WHERE test_id = scores.test_id)
       - (SELECT total(right_count) FROM topic_scores WHERE test_id = scores.test_id AND student_id = :studentId)
       - (SELECT count(*) FROM practice_progress
          WHERE test_id = scores.test_id AND student_id = :studentId AND (due_at IS NULL OR due_at > :currentTime)))
     FROM ${PUBLISHED_SCORES} WHERE student_id = :studentId AND NOT ${IS_WITHHELD}
       ${testId ? "AND test_id = :testId" : ""}`,
    { studentId, testId, currentTime },
  );
}

export function findNextDueTime(database, studentId, currentTime) {
  return database.getValue(
    `SELECT min(due_at) FROM scores CROSS JOIN practice_progress USING (test_id, student_id)
     WHERE student_id = ? AND due_at > ?`,
    studentId,
    currentTime,
  );
}
