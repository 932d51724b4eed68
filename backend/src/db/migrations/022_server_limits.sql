-- What the upload counts against its owner's daily quota.
ALTER TABLE uploads ADD COLUMN quota_bytes INTEGER NOT NULL DEFAULT 0;
CREATE INDEX uploads_by_quota ON uploads (owner_id, created_at, quota_bytes) WHERE quota_bytes > 0;

-- Files whose row in uploads is deleted, and that are still on the disk.
CREATE TABLE discarded_files (file_name TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

-- Sign-in limits count by client address, so that one address cannot lock another one out.
ALTER TABLE sign_in_failures ADD COLUMN client_address TEXT NOT NULL DEFAULT '';
CREATE INDEX sign_in_failures_by_address ON sign_in_failures (client_address, failed_at, limit_key);

-- A code's failures become rows. One that has used up its tries expires, because each address now has its own.
INSERT INTO sign_in_failures (limit_key, failed_at)
SELECT 'code|' || code_hash, created_at FROM one_time_codes JOIN json_each('[1, 2, 3, 4, 5]') ON value <= failure_count;
UPDATE one_time_codes SET expires_at = created_at WHERE failure_count >= 5;
ALTER TABLE one_time_codes DROP COLUMN failure_count;

ALTER TABLE one_time_codes ADD COLUMN client_address TEXT NOT NULL DEFAULT '';
ALTER TABLE one_time_codes ADD COLUMN channel TEXT NOT NULL DEFAULT 'sms' CHECK (channel IN ('sms', 'mail'));
-- Identifies the request that used the code, which may be repeated after a lost response.
ALTER TABLE one_time_codes ADD COLUMN request_hash TEXT;
CREATE INDEX one_time_codes_unused ON one_time_codes (client_address, expires_at) WHERE used_at IS NULL;
CREATE INDEX one_time_codes_by_channel ON one_time_codes (channel, created_at);
