CREATE TABLE assignments (
  id TEXT PRIMARY KEY,
  batch_id TEXT NOT NULL REFERENCES batches (id),
  title TEXT NOT NULL,
  due_at INTEGER NOT NULL,
  max_marks_hundredths INTEGER NOT NULL CHECK (max_marks_hundredths > 0),
  brief TEXT NOT NULL
) STRICT;
CREATE INDEX assignments_by_batch ON assignments (batch_id, due_at, id);

CREATE TABLE submissions (
  id TEXT PRIMARY KEY,
  assignment_id TEXT NOT NULL REFERENCES assignments (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  submitted_at INTEGER NOT NULL,
  state TEXT NOT NULL DEFAULT 'submitted' CHECK (state IN ('submitted', 'graded')),
  marks_hundredths INTEGER CHECK (marks_hundredths >= 0),
  comment TEXT,
  UNIQUE (student_id, assignment_id)
) STRICT;
CREATE INDEX submissions_by_assignment ON submissions (assignment_id, state);

CREATE TABLE submission_files (
  submission_id TEXT NOT NULL REFERENCES submissions (id) ON DELETE CASCADE,
  file_index INTEGER NOT NULL,
  file_name TEXT NOT NULL REFERENCES uploads (file_name),
  PRIMARY KEY (submission_id, file_index)
) STRICT, WITHOUT ROWID;
CREATE INDEX submission_files_by_file ON submission_files (file_name);
