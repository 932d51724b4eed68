-- What the upload counts against its owner's daily quota.
ALTER TABLE uploads ADD COLUMN quota_bytes INTEGER NOT NULL DEFAULT 0;
CREATE INDEX uploads_by_quota ON uploads (owner_id, created_at, quota_bytes) WHERE quota_bytes > 0;

-- Files whose row in uploads is deleted, and that are still on the disk.
CREATE TABLE discarded_files (file_name TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
