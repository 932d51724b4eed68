ALTER TABLE batches ADD COLUMN archived_at INTEGER;

-- A repeated name gets a number. The second statement is for a numbered name that another batch already has.
CREATE TEMP VIEW repeated_batch_names AS
SELECT * FROM (
  SELECT id, row_number() OVER (PARTITION BY course_id, name COLLATE NOCASE ORDER BY rowid) AS occurrence FROM batches)
WHERE occurrence > 1;
UPDATE batches SET name = format('%s (%d)', name, occurrence) FROM repeated_batch_names AS repeated
WHERE repeated.id = batches.id;
UPDATE batches SET name = format('%s (%.8s)', name, id) WHERE id IN (SELECT id FROM repeated_batch_names);
DROP VIEW repeated_batch_names;
CREATE UNIQUE INDEX current_batches_by_name ON batches (course_id, name COLLATE NOCASE) WHERE archived_at IS NULL;

-- One row for each interval [joined_at, left_at) in which a student or a teacher was in a batch.
CREATE TABLE batch_memberships (
  id INTEGER PRIMARY KEY,
  batch_id TEXT NOT NULL REFERENCES batches (id),
  user_id TEXT NOT NULL REFERENCES users (id),
  role TEXT NOT NULL CHECK (role IN ('student', 'teacher')),
  joined_at INTEGER NOT NULL,
  left_at INTEGER CHECK (left_at >= joined_at),
  is_suspended INTEGER NOT NULL DEFAULT 0 -- a deactivation ended it, and a reactivation starts a new one
) STRICT;
CREATE UNIQUE INDEX batch_memberships_one_open ON batch_memberships (batch_id, role, user_id) WHERE left_at IS NULL;
CREATE INDEX batch_memberships_by_batch ON batch_memberships (batch_id, role, user_id, joined_at, left_at);
CREATE INDEX batch_memberships_by_user ON batch_memberships (user_id, role, batch_id, joined_at, left_at);

INSERT INTO batch_memberships (batch_id, user_id, role, joined_at, left_at, is_suspended)
SELECT batch_id, id, 'student', joined_at, max(joined_at, deactivated_at), deactivated_at IS NOT NULL
FROM batch_students JOIN users ON users.id = student_id
UNION ALL
SELECT batch_id, id, 'teacher', created_at, max(created_at, deactivated_at), deactivated_at IS NOT NULL
FROM batch_teachers JOIN users ON users.id = teacher_id;

-- Schema 13 deleted a removed student's row. Such a student gets the interval from the first to the last row that
-- proves a membership. A `batch_joined` notification alone does not, because it may record a mistake.
INSERT INTO batch_memberships (batch_id, user_id, role, joined_at, left_at)
SELECT batch_id, student_id, 'student', min(proven_at), max(proven_at) FILTER (WHERE is_activity) + 1
FROM (
  SELECT batch_id, student_id, joined_at AS proven_at, TRUE AS is_activity
  FROM sessions JOIN attendance_records ON session_id = sessions.id
  UNION ALL
  SELECT batch_id, student_id, started_at, TRUE FROM tests JOIN attempts ON test_id = tests.id
  UNION ALL
  SELECT batch_id, student_id, tests.closes_at, TRUE FROM tests JOIN test_results ON test_id = tests.id
  WHERE rank IS NULL
  UNION ALL
  SELECT batch_id, student_id, submitted_at, TRUE FROM assignments JOIN submissions ON assignment_id = assignments.id
  UNION ALL
  SELECT entity_id, student_id, created_at, FALSE FROM notifications WHERE type = 'batch_joined' AND user_id = student_id
) AS proofs
WHERE NOT EXISTS (
  SELECT 1 FROM batch_students
  WHERE batch_id = proofs.batch_id AND student_id = proofs.student_id AND joined_at <= proven_at)
GROUP BY batch_id, student_id HAVING max(is_activity);

DROP TABLE batch_students;
DROP TABLE batch_teachers;

-- Students' intervals, past and current. enrolments.queries.js decides who counts at what time.
CREATE VIEW enrolments AS
SELECT batch_id, user_id AS student_id, joined_at, left_at FROM batch_memberships
WHERE role = 'student' AND left_at IS NOT joined_at;

-- The active members of today.
CREATE VIEW batch_students AS
SELECT batch_id, user_id AS student_id, joined_at FROM batch_memberships WHERE role = 'student' AND left_at IS NULL;
CREATE VIEW batch_teachers AS
SELECT batch_id, user_id AS teacher_id FROM batch_memberships WHERE role = 'teacher' AND left_at IS NULL;

-- A test, class, assignment, material or doubt stores its subject's name, spelled as it is here.
CREATE TABLE subjects (
  id INTEGER PRIMARY KEY,
  course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
  name TEXT NOT NULL COLLATE NOCASE,
  subject_index INTEGER, -- its position in the course's list; NULL when the course does not offer it
  UNIQUE (course_id, name)
) STRICT;

INSERT OR IGNORE INTO subjects (course_id, name, subject_index)
SELECT courses.id, value, key FROM courses, json_each(courses.subjects) ORDER BY courses.id, key;

ALTER TABLE courses DROP COLUMN subjects;

CREATE TEMP TABLE test_spellings AS
SELECT test_id, course_id, spelling FROM (
  SELECT id AS test_id, batch_id, subject AS spelling FROM tests
  UNION
  SELECT test_id, batch_id, questions.subject FROM questions JOIN tests ON tests.id = test_id
  WHERE questions.subject IS NOT NULL)
JOIN batches ON batches.id = batch_id;

-- A free-text subject becomes a record that the course does not offer, in its most frequent letter case.
INSERT OR IGNORE INTO subjects (course_id, name)
SELECT course_id, spelling
FROM (SELECT course_id, spelling FROM test_spellings UNION ALL SELECT course_id, subject FROM materials)
GROUP BY course_id, spelling ORDER BY count(*) DESC, spelling;

CREATE TEMP TABLE respellings AS
SELECT test_id, spelling, name FROM test_spellings JOIN subjects USING (course_id)
WHERE name = spelling AND name <> spelling COLLATE BINARY;

UPDATE tests SET subject = name FROM respellings WHERE id = test_id AND subject = spelling;
UPDATE questions SET subject = name FROM respellings WHERE questions.test_id = respellings.test_id AND subject = spelling;
INSERT INTO topic_results (test_id, student_id, subject, topic, question_count, right_count)
SELECT test_id, student_id, name, topic, question_count, right_count
FROM respellings CROSS JOIN topic_results USING (test_id) WHERE subject = spelling
ON CONFLICT DO UPDATE SET
  question_count = question_count + excluded.question_count, right_count = right_count + excluded.right_count;
DELETE FROM topic_results
WHERE test_id IN (SELECT test_id FROM respellings) AND (test_id, subject) IN (SELECT test_id, spelling FROM respellings);
UPDATE materials SET subject = name FROM subjects
WHERE subjects.course_id = materials.course_id AND name = subject AND name <> subject COLLATE BINARY;

DROP TABLE respellings;
DROP TABLE test_spellings;

-- A renamed subject whose previous name is still stored in some of those rows.
CREATE TABLE pending_subject_renames (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
  previous_name TEXT NOT NULL,
  name TEXT NOT NULL
) STRICT;

-- A teacher with no row for a batch has all of its subjects.
CREATE TABLE teacher_subjects (
  batch_id TEXT NOT NULL REFERENCES batches (id),
  teacher_id TEXT NOT NULL REFERENCES users (id),
  subject_id INTEGER NOT NULL REFERENCES subjects (id),
  PRIMARY KEY (batch_id, teacher_id, subject_id)
) STRICT, WITHOUT ROWID;

-- NULL means that it belongs to all of the batch's teachers.
ALTER TABLE sessions ADD COLUMN subject TEXT;
ALTER TABLE session_series ADD COLUMN subject TEXT;
ALTER TABLE assignments ADD COLUMN subject TEXT;
