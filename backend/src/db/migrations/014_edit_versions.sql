-- An entity that a form edits has a version, which each edit increments.
ALTER TABLE users ADD COLUMN version INTEGER NOT NULL DEFAULT 1;
ALTER TABLE courses ADD COLUMN version INTEGER NOT NULL DEFAULT 1;
ALTER TABLE batches ADD COLUMN version INTEGER NOT NULL DEFAULT 1;
ALTER TABLE sessions ADD COLUMN version INTEGER NOT NULL DEFAULT 1;
ALTER TABLE tests ADD COLUMN version INTEGER NOT NULL DEFAULT 1;
ALTER TABLE materials ADD COLUMN version INTEGER NOT NULL DEFAULT 1;
ALTER TABLE assignments ADD COLUMN version INTEGER NOT NULL DEFAULT 1;
ALTER TABLE announcements ADD COLUMN version INTEGER NOT NULL DEFAULT 1;

-- The latest edit of each field, so that a conflict can say who changed what. It holds no values.
CREATE TABLE field_edits (
  entity_id TEXT NOT NULL,
  field_name TEXT NOT NULL, -- as in the API
  version INTEGER NOT NULL, -- the entity's version after the edit
  editor_id TEXT NOT NULL REFERENCES users (id),
  PRIMARY KEY (entity_id, field_name)
) STRICT, WITHOUT ROWID;
