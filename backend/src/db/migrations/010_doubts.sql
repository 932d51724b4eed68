CREATE TABLE doubts (
  id TEXT PRIMARY KEY,
  student_id TEXT NOT NULL REFERENCES users (id),
  subject TEXT NOT NULL,
  image_file_name TEXT NOT NULL REFERENCES uploads (file_name),
  text TEXT,
  status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'answered', 'closed')),
  -- 1 when the student has no teacher, so every teacher sees it. Stored so that a teacher's list scans no other doubts.
  is_unassigned INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  answered_at INTEGER, -- of the latest answer
  reopened_at INTEGER,
  reopen_text TEXT
) STRICT;
CREATE INDEX doubts_by_student ON doubts (student_id, status, created_at, id);
CREATE INDEX doubts_by_status ON doubts (status, answered_at);
CREATE INDEX doubts_unassigned ON doubts (is_unassigned, status, created_at, id) WHERE is_unassigned = 1;
CREATE INDEX doubts_by_image ON doubts (image_file_name);

-- A reopened doubt keeps its first answer and gets a second.
CREATE TABLE doubt_answers (
  id INTEGER PRIMARY KEY,
  doubt_id TEXT NOT NULL REFERENCES doubts (id) ON DELETE CASCADE,
  teacher_id TEXT NOT NULL REFERENCES users (id),
  text TEXT NOT NULL,
  image_file_name TEXT REFERENCES uploads (file_name),
  answered_at INTEGER NOT NULL
) STRICT;
CREATE INDEX doubt_answers_by_doubt ON doubt_answers (doubt_id);
CREATE INDEX doubt_answers_by_image ON doubt_answers (image_file_name) WHERE image_file_name IS NOT NULL;
