CREATE TABLE recordings (
  session_id TEXT PRIMARY KEY REFERENCES sessions (id),
  -- Set while segments wait to be joined: the earliest time of the next attempt.
  assemble_at INTEGER,
  -- Set once the MP4 exists: a JSON array of {startedAt, durationMs}, one for each encoder run.
  timeline TEXT,
  -- A video that a teacher attached. It is played instead of the assembled one.
  upload_file_name TEXT REFERENCES uploads (file_name)
) STRICT, WITHOUT ROWID;
CREATE INDEX recordings_to_assemble ON recordings (assemble_at) WHERE assemble_at IS NOT NULL;
CREATE INDEX recordings_by_upload ON recordings (upload_file_name) WHERE upload_file_name IS NOT NULL;
