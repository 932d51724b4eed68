ALTER TABLE batches ADD COLUMN archived_at INTEGER;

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
