CREATE TABLE chat_threads (
  id TEXT PRIMARY KEY,
  parent_id TEXT NOT NULL REFERENCES users (id),
  teacher_id TEXT NOT NULL REFERENCES users (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  last_message_at INTEGER NOT NULL, -- the creation time until the first message
  UNIQUE (student_id, parent_id, teacher_id)
) STRICT;
CREATE INDEX chat_threads_by_parent ON chat_threads (parent_id, last_message_at, id);
CREATE INDEX chat_threads_by_teacher ON chat_threads (teacher_id, last_message_at, id);

CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  thread_id TEXT NOT NULL REFERENCES chat_threads (id) ON DELETE CASCADE,
  sequence_number INTEGER NOT NULL, -- consecutive within a thread, so that a client can detect a gap
  sender_id TEXT NOT NULL REFERENCES users (id),
  request_id TEXT, -- of the message:send frame; the sender's app matches its queued copy by it
  text TEXT,
  image_file_name TEXT REFERENCES uploads (file_name),
  sent_at INTEGER NOT NULL,
  read_at INTEGER,
  UNIQUE (thread_id, sequence_number)
) STRICT;
CREATE INDEX messages_unread ON messages (thread_id, sender_id) WHERE read_at IS NULL;
CREATE INDEX messages_by_image ON messages (image_file_name) WHERE image_file_name IS NOT NULL;
