CREATE TABLE tests (
  id TEXT PRIMARY KEY,
  batch_id TEXT NOT NULL REFERENCES batches (id),
  title TEXT NOT NULL,
  subject TEXT NOT NULL,
  opens_at INTEGER NOT NULL,
  closes_at INTEGER NOT NULL,
  duration_min INTEGER NOT NULL,
  default_marks_hundredths INTEGER NOT NULL DEFAULT 100, -- what the editor gives a new question
  default_negative_hundredths INTEGER NOT NULL DEFAULT 0,
  published INTEGER NOT NULL DEFAULT 0,
  question_count INTEGER NOT NULL DEFAULT 0,
  total_marks_hundredths INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  ranked_at INTEGER -- set when the ranks are stored, after closes_at
) STRICT;
CREATE INDEX tests_by_batch ON tests (batch_id, closes_at, id);
CREATE INDEX draft_tests_by_batch ON tests (batch_id, closes_at, id) WHERE published = 0;
CREATE INDEX tests_awaiting_ranks ON tests (closes_at) WHERE published = 1 AND ranked_at IS NULL;

CREATE TABLE questions (
  id TEXT PRIMARY KEY,
  test_id TEXT NOT NULL REFERENCES tests (id) ON DELETE CASCADE,
  question_index INTEGER NOT NULL,
  text TEXT NOT NULL,
  image_file_name TEXT REFERENCES uploads (file_name),
  options TEXT NOT NULL, -- JSON array of strings
  correct TEXT NOT NULL, -- JSON array of option indexes, ascending
  is_multi_select INTEGER NOT NULL,
  marks_hundredths INTEGER NOT NULL,
  negative_hundredths INTEGER NOT NULL,
  is_awarded_to_all INTEGER NOT NULL DEFAULT 0,
  subject TEXT, -- NULL means the test's subject
  topic TEXT,
  explanation TEXT
) STRICT;
CREATE INDEX questions_by_test ON questions (test_id, question_index);
CREATE INDEX questions_by_image ON questions (image_file_name) WHERE image_file_name IS NOT NULL;
