-- `name` is the enrolled name, which only an admin changes. This is the user's own; NULL when it is the same.
ALTER TABLE users ADD COLUMN preferred_name TEXT;

-- 0 while `language` is only the default, so that the first phone's language becomes the account's.
ALTER TABLE users ADD COLUMN has_language INTEGER NOT NULL DEFAULT 0;
UPDATE users SET has_language = 1 WHERE language <> 'en' OR id IN (SELECT user_id FROM auth_tokens);

-- A deleted user whose rows in other tables are still being erased. name and phone find the stored responses that hold them.
CREATE TABLE pending_erasures (
  user_id TEXT PRIMARY KEY REFERENCES users (id),
  name TEXT, -- NULL when only the write-ahead log is left to truncate
  phone TEXT
) STRICT, WITHOUT ROWID;

-- The parents that a deleted student had. They keep the student's receipts.
CREATE TABLE former_parent_links (
  parent_id TEXT NOT NULL REFERENCES users (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  PRIMARY KEY (parent_id, student_id)
) STRICT, WITHOUT ROWID;

-- Kept by the triggers below, so that the admin's Home does not count every student.
CREATE TABLE active_user_counts (
  role TEXT PRIMARY KEY,
  user_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

INSERT INTO active_user_counts (role, user_count)
SELECT value, (SELECT count(*) FROM users WHERE role = value AND deactivated_at IS NULL)
FROM json_each('["student", "teacher"]');

CREATE TRIGGER count_inserted_user AFTER INSERT ON users WHEN NEW.deactivated_at IS NULL BEGIN
  UPDATE active_user_counts SET user_count = user_count + 1 WHERE role = NEW.role;
END;

CREATE TRIGGER count_changed_activation AFTER UPDATE OF deactivated_at ON users
WHEN (OLD.deactivated_at IS NULL) <> (NEW.deactivated_at IS NULL) BEGIN
  UPDATE active_user_counts SET user_count = user_count + iif(NEW.deactivated_at IS NULL, 1, -1) WHERE role = NEW.role;
END;
