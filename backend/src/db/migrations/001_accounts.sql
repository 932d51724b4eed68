-- Every *_at column holds epoch milliseconds.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  role TEXT NOT NULL CHECK (role IN ('student', 'parent', 'teacher', 'admin')),
  name TEXT NOT NULL,
  phone TEXT,
  email TEXT,
  password_hash TEXT,
  admission_number TEXT COLLATE NOCASE,
  photo_file_name TEXT REFERENCES uploads (file_name),
  language TEXT NOT NULL DEFAULT 'en',
  created_at INTEGER NOT NULL,
  deactivated_at INTEGER,
  deletion_requested_at INTEGER,
  deleted_at INTEGER
) STRICT;
CREATE UNIQUE INDEX users_by_email ON users (email) WHERE email IS NOT NULL;
CREATE UNIQUE INDEX users_by_admission_number ON users (admission_number) WHERE admission_number IS NOT NULL;
CREATE INDEX users_by_phone ON users (phone);
CREATE INDEX users_by_name ON users (name COLLATE NOCASE, id) WHERE deleted_at IS NULL;
CREATE INDEX users_by_role ON users (role, name COLLATE NOCASE, id) WHERE deleted_at IS NULL;
CREATE INDEX users_active_by_role ON users (role) WHERE deactivated_at IS NULL;
CREATE INDEX users_by_photo ON users (photo_file_name) WHERE photo_file_name IS NOT NULL;
CREATE INDEX users_awaiting_deletion ON users (deletion_requested_at, id)
  WHERE deletion_requested_at IS NOT NULL AND deleted_at IS NULL;

CREATE TABLE auth_tokens (
  token_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id),
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX auth_tokens_by_user ON auth_tokens (user_id);

-- recipient_hash is the HMAC of a phone number (sign-in) or an email address (password reset).
CREATE TABLE one_time_codes (
  id INTEGER PRIMARY KEY,
  recipient_hash TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  failure_count INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL,
  used_at INTEGER
) STRICT;
CREATE INDEX one_time_codes_by_recipient ON one_time_codes (recipient_hash, created_at);

CREATE TABLE sign_in_failures (
  limit_key TEXT NOT NULL,
  failed_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sign_in_failures_by_key ON sign_in_failures (limit_key, failed_at);

CREATE TABLE idempotency_keys (
  user_id TEXT NOT NULL REFERENCES users (id),
  idempotency_key TEXT NOT NULL,
  request_hash TEXT NOT NULL,
  result_json TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, idempotency_key)
) STRICT;
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);

-- A column that holds a file name declares a foreign key to this table; that is what keeps the file from clean-up.
CREATE TABLE uploads (
  file_name TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL CHECK (kind IN ('image', 'pdf', 'video')),
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX uploads_by_owner ON uploads (owner_id);

CREATE TABLE parent_links (
  parent_id TEXT NOT NULL REFERENCES users (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  PRIMARY KEY (parent_id, student_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX parent_links_by_student ON parent_links (student_id);

CREATE TABLE courses (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  subjects TEXT NOT NULL -- JSON array of strings
) STRICT;

CREATE TABLE batches (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  course_id TEXT NOT NULL REFERENCES courses (id)
) STRICT;
CREATE INDEX batches_by_course ON batches (course_id);

CREATE TABLE batch_teachers (
  batch_id TEXT NOT NULL REFERENCES batches (id),
  teacher_id TEXT NOT NULL REFERENCES users (id),
  PRIMARY KEY (batch_id, teacher_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX batch_teachers_by_teacher ON batch_teachers (teacher_id);

CREATE TABLE batch_students (
  batch_id TEXT NOT NULL REFERENCES batches (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  joined_at INTEGER NOT NULL,
  PRIMARY KEY (batch_id, student_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX batch_students_by_student ON batch_students (student_id);
