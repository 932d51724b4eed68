-- Set while the assembled MP4 waits to be compacted: the earliest time of the next attempt.
ALTER TABLE recordings ADD COLUMN compact_at INTEGER;
ALTER TABLE recordings ADD COLUMN is_compacted INTEGER NOT NULL DEFAULT FALSE;
-- Set while files that the row no longer uses are on disk: the time to delete them.
ALTER TABLE recordings ADD COLUMN purge_at INTEGER;

UPDATE recordings SET compact_at = 0 WHERE timeline IS NOT NULL;

CREATE INDEX recordings_to_compact ON recordings (compact_at) WHERE compact_at IS NOT NULL;
CREATE INDEX recordings_to_purge ON recordings (purge_at) WHERE purge_at IS NOT NULL;
