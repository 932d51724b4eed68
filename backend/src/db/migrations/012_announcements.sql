CREATE TABLE announcements (
  id TEXT PRIMARY KEY,
  author_id TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL CHECK (kind IN ('exam', 'class', 'event', 'general')),
  created_at INTEGER NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;
CREATE INDEX announcements_by_age ON announcements (created_at, id);

CREATE TABLE announcement_batches (
  announcement_id TEXT NOT NULL REFERENCES announcements (id),
  batch_id TEXT NOT NULL REFERENCES batches (id),
  created_at INTEGER NOT NULL, -- a copy of announcements.created_at, so that one index orders a batch's list
  PRIMARY KEY (announcement_id, batch_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX announcement_batches_by_batch ON announcement_batches (batch_id, created_at);

CREATE TABLE announcement_reads (
  user_id TEXT NOT NULL REFERENCES users (id),
  announcement_id TEXT NOT NULL REFERENCES announcements (id),
  PRIMARY KEY (user_id, announcement_id)
) STRICT, WITHOUT ROWID;
