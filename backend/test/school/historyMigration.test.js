// Each test stores rows as release 0.1.0 did, and applies the migration that adds intervals and subject records.

import assert from "node:assert/strict";
import { test } from "node:test";
import SqliteConnection from "better-sqlite3";
import { applyMigrations, readMigrations } from "../../src/db/applyMigrations.js";

const listMigrationsUntil = (lastVersion) => readMigrations().filter(({ version }) => version <= lastVersion);

const SCHOOL_SQL = `
  INSERT INTO users (id, role, name, created_at) VALUES ('student', 'student', 'Aarav', 0);
  INSERT INTO courses VALUES ('course', 'Class 10', '["Maths"]');
  INSERT INTO batches VALUES ('batch', '10 A', 'course');
  INSERT INTO sessions (id, batch_id, title, start_at, duration_min) VALUES ('session', 'batch', 'Light', 100, 45);
  INSERT INTO tests (id, batch_id, title, subject, opens_at, closes_at, duration_min, created_at)
  VALUES ('test', 'batch', 'Algebra', 'Maths', 200, 300, 30, 0);
  INSERT INTO assignments VALUES ('assignment', 'batch', 'Lenses', 500, 1000, '');`;
const ATTENDANCE_SQL = "INSERT INTO attendance_records VALUES ('session', 'student', 100, 150);";
const JOIN_NOTIFICATION_SQL = `
  INSERT INTO notifications (user_id, student_id, type, entity_id, parameters, created_at)
  VALUES ('student', 'student', 'batch_joined', 'batch', '{}', 10);`;
const ENROLMENTS_QUERY = "SELECT joined_at, left_at FROM enrolments ORDER BY joined_at";

/** Returns the rows of `query` as arrays. */
function migrateAndSelect(storedSql, query) {
  const connection = new SqliteConnection(":memory:");
  applyMigrations(connection, listMigrationsUntil(13));
  connection.exec(SCHOOL_SQL + storedSql);
  applyMigrations(connection, listMigrationsUntil(15));
  return connection.prepare(query).raw().all();
}

test("a removed student is enrolled from the first to the last row that proves it", () => {
  const sql = `${ATTENDANCE_SQL}
    INSERT INTO submissions (id, assignment_id, student_id, submitted_at) VALUES ('work', 'assignment', 'student', 400);`;

  assert.deepEqual(migrateAndSelect(sql, ENROLMENTS_QUERY), [[100, 401]]);
});

test("a missed test proves an enrolment at its close", () => {
  const sql = "INSERT INTO test_results VALUES ('test', 'student', 300, NULL);";

  assert.deepEqual(migrateAndSelect(sql, ENROLMENTS_QUERY), [[300, 301]]);
});

test("an attempt proves an enrolment at its start, and not at the test's close", () => {
  const sql = `
    INSERT INTO attempts (id, test_id, student_id, started_at, deadline_at) VALUES ('attempt', 'test', 'student', 210, 240);
    INSERT INTO test_results VALUES ('test', 'student', 300, 1);`;

  assert.deepEqual(migrateAndSelect(sql, ENROLMENTS_QUERY), [[210, 211]]);
});

test("the notification of joining gives a recovered enrolment its start", () => {
  assert.deepEqual(migrateAndSelect(JOIN_NOTIFICATION_SQL + ATTENDANCE_SQL, ENROLMENTS_QUERY), [[10, 101]]);
});

test("a student who was added by mistake and removed gets no enrolment", () => {
  assert.deepEqual(migrateAndSelect(JOIN_NOTIFICATION_SQL, ENROLMENTS_QUERY), []);
});

test("a student who was removed and added back gets the earlier enrolment too", () => {
  const sql = `${ATTENDANCE_SQL} INSERT INTO batch_students VALUES ('batch', 'student', 900);`;

  assert.deepEqual(migrateAndSelect(sql, ENROLMENTS_QUERY), [
    [100, 101],
    [900, null],
  ]);
});

test("a deactivated student's one enrolment ends at the deactivation", () => {
  const sql = `${ATTENDANCE_SQL}
    INSERT INTO batch_students VALUES ('batch', 'student', 10);
    UPDATE users SET deactivated_at = 700;`;

  assert.deepEqual(migrateAndSelect(sql, ENROLMENTS_QUERY), [[10, 700]]);
});

test("a free-text subject becomes a record that the course does not offer", () => {
  const query = "SELECT name, subject_index FROM subjects ORDER BY name";

  assert.deepEqual(migrateAndSelect("UPDATE tests SET subject = 'Logic';", query), [
    ["Logic", null],
    ["Maths", 0],
  ]);
});

test("tests, questions and materials take the course's letter case", () => {
  const sql = `
    UPDATE tests SET subject = 'maths';
    INSERT INTO questions
      (id, test_id, question_index, text, options, correct, is_multi_select, marks_hundredths, negative_hundredths, subject)
    VALUES ('question', 'test', 0, '1 + 1', '["2", "3"]', '[0]', 0, 100, 0, 'MATHS');
    INSERT INTO materials VALUES ('material', 'course', 'mathS', 'Sums', 'note', 0, NULL, 'Add');`;
  const query = "SELECT subject FROM tests UNION SELECT subject FROM questions UNION SELECT subject FROM materials";

  assert.deepEqual(migrateAndSelect(sql, query), [["Maths"]]);
});

test("topic results under two spellings of a subject are added up", () => {
  const sql = `
    UPDATE tests SET subject = 'maths';
    INSERT INTO topic_results VALUES ('test', 'student', 'maths', 'Sets', 3, 2), ('test', 'student', 'Maths', 'Sets', 2, 1);`;
  const query = "SELECT subject, question_count, right_count FROM topic_results";

  assert.deepEqual(migrateAndSelect(sql, query), [["Maths", 5, 3]]);
});

test("batches of one course that share a name get distinct names", () => {
  const sql = "INSERT INTO batches VALUES ('second', '10 a', 'course'), ('third', '10 A (2)', 'course');";

  const names = migrateAndSelect(sql, "SELECT name FROM batches ORDER BY rowid").flat();

  assert.deepEqual(names, ["10 A", "10 a (2)", "10 A (2) (third)"]);
});
