CREATE TABLE attempts (
  id TEXT PRIMARY KEY,
  test_id TEXT NOT NULL REFERENCES tests (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  started_at INTEGER NOT NULL,
  deadline_at INTEGER NOT NULL,
  submitted_at INTEGER,
  is_auto_submitted INTEGER NOT NULL DEFAULT 0,
  score_hundredths INTEGER,
  UNIQUE (test_id, student_id)
) STRICT;
CREATE INDEX attempts_by_student ON attempts (student_id);
CREATE INDEX attempts_in_progress ON attempts (deadline_at) WHERE submitted_at IS NULL;

CREATE TABLE answers (
  attempt_id TEXT NOT NULL REFERENCES attempts (id),
  -- No foreign key: without an index, which every autosave would pay for, deleting a draft question scans this table.
  question_id TEXT NOT NULL,
  selected TEXT NOT NULL DEFAULT '[]', -- JSON array of option indexes, ascending
  revision INTEGER NOT NULL DEFAULT 0,
  time_spent_ms INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (attempt_id, question_id)
) STRICT, WITHOUT ROWID;

-- Separate from attempts, because extra time can be granted before the student starts.
CREATE TABLE extra_time_grants (
  test_id TEXT NOT NULL REFERENCES tests (id) ON DELETE CASCADE,
  student_id TEXT NOT NULL REFERENCES users (id),
  extra_time_min INTEGER NOT NULL,
  PRIMARY KEY (test_id, student_id)
) STRICT, WITHOUT ROWID;
