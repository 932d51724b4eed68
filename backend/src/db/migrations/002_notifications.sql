-- One row for each recipient: an inbox item and the delivery state of its push.
CREATE TABLE notifications (
  id INTEGER PRIMARY KEY AUTOINCREMENT, -- never reused, because a delivered push refers to it
  user_id TEXT NOT NULL REFERENCES users (id),
  student_id TEXT REFERENCES users (id), -- the student whom the notification is about
  type TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  parameters TEXT NOT NULL, -- JSON object; never holds a person's name or contact details
  created_at INTEGER NOT NULL,
  read_at INTEGER,
  push_due_at INTEGER, -- the time of the next attempt; NULL when no push is queued
  push_failure_count INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX notifications_by_user ON notifications (user_id, id, read_at);
CREATE INDEX notifications_awaiting_push ON notifications (push_due_at) WHERE push_due_at IS NOT NULL;

-- The recipients of a large notification whose inbox rows are not written yet, one chunk per row.
CREATE TABLE notification_chunks (
  id INTEGER PRIMARY KEY,
  recipients TEXT NOT NULL, -- JSON array of {userId, studentId, entityId?}; entityId overrides entity_id
  type TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  parameters TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  push_due_at INTEGER
) STRICT;

-- A parent's access to a child's data ends with the link.
CREATE TRIGGER delete_notifications_of_unlinked_child AFTER DELETE ON parent_links BEGIN
  DELETE FROM notifications WHERE user_id = OLD.parent_id AND student_id = OLD.student_id;
END;

CREATE TABLE muted_notification_groups (
  user_id TEXT NOT NULL REFERENCES users (id),
  group_name TEXT NOT NULL,
  PRIMARY KEY (user_id, group_name)
) STRICT, WITHOUT ROWID;

-- A device token belongs to one sign-in, so revoking that sign-in stops its pushes.
CREATE TABLE push_tokens (
  device_token TEXT PRIMARY KEY,
  platform TEXT NOT NULL CHECK (platform IN ('android', 'ios')),
  user_id TEXT NOT NULL REFERENCES users (id),
  auth_token_hash TEXT NOT NULL UNIQUE REFERENCES auth_tokens (token_hash) ON DELETE CASCADE
) STRICT;
CREATE INDEX push_tokens_by_user ON push_tokens (user_id);
