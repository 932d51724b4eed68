CREATE TABLE notifications (
  id INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id),
  student_id TEXT REFERENCES users (id), -- the student whom the notification is about
  type TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  parameters TEXT NOT NULL, -- JSON object; never holds a person's name or contact details
  created_at INTEGER NOT NULL,
  read_at INTEGER
) STRICT;
CREATE INDEX notifications_by_user ON notifications (user_id, id);
