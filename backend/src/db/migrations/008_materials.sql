CREATE TABLE materials (
  id TEXT PRIMARY KEY,
  course_id TEXT NOT NULL REFERENCES courses (id),
  subject TEXT NOT NULL,
  title TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('pdf', 'video', 'note')),
  updated_at INTEGER NOT NULL, -- when the file or the note's text last changed
  file_name TEXT REFERENCES uploads (file_name),
  note_text TEXT,
  CHECK (iif(kind = 'note', note_text, file_name) IS NOT NULL)
) STRICT;
CREATE INDEX materials_by_subject ON materials (course_id, subject, updated_at, id);
CREATE INDEX materials_by_file ON materials (file_name) WHERE file_name IS NOT NULL;
