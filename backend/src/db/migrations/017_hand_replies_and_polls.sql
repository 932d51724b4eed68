-- NULL until a late start or an extension moves the end from start_at + duration_min.
ALTER TABLE sessions ADD COLUMN planned_end_at INTEGER;

-- The register's totals of a held session, so that a school-wide figure reads one index and no attendance records.
-- A job counts the sessions that were held before this migration.
ALTER TABLE sessions ADD COLUMN student_count INTEGER;
ALTER TABLE sessions ADD COLUMN present_count INTEGER;
CREATE INDEX sessions_uncounted ON sessions (ended_at)
WHERE started_at IS NOT NULL AND ended_at IS NOT NULL AND student_count IS NULL;
CREATE INDEX sessions_finished_by_subject ON sessions (batch_id, subject, start_at, started_at, student_count, present_count)
WHERE status IN ('ended', 'cancelled');

-- One reply can answer several hands. With no text and no image, it was given aloud.
CREATE TABLE hand_replies (
  id TEXT PRIMARY KEY,
  teacher_id TEXT NOT NULL REFERENCES users (id),
  text TEXT,
  image_file_name TEXT REFERENCES uploads (file_name),
  replied_at INTEGER NOT NULL
) STRICT;
CREATE INDEX hand_replies_by_image ON hand_replies (image_file_name) WHERE image_file_name IS NOT NULL;

ALTER TABLE hand_raises ADD COLUMN image_file_name TEXT REFERENCES uploads (file_name);
ALTER TABLE hand_raises ADD COLUMN reply_id TEXT REFERENCES hand_replies (id);
-- Why a dismissed hand needs no answer: a teacher cleared it, or a later hand has the same question.
ALTER TABLE hand_raises ADD COLUMN resolution TEXT CHECK (resolution IN ('cleared', 'repeated'));
-- Set while the student's camera is open. Until then, a lost connection does not close the hand.
ALTER TABLE hand_raises ADD COLUMN held_until INTEGER;
-- The student raised no hand; the row exists for the teacher's invitation.
ALTER TABLE hand_raises ADD COLUMN is_teacher_initiated INTEGER NOT NULL DEFAULT 0;
ALTER TABLE hand_raises ADD COLUMN has_missed_invitation INTEGER NOT NULL DEFAULT 0;
ALTER TABLE hand_raises ADD COLUMN is_audio_connected INTEGER NOT NULL DEFAULT 0;

UPDATE hand_raises AS hands SET resolution = 'repeated'
WHERE dismissal_reason IN ('teacher', 'left', 'session_ended') AND EXISTS (
  SELECT 1 FROM hand_raises AS later
  WHERE later.student_id = hands.student_id AND later.session_id = hands.session_id
    AND later.sequence_number > hands.sequence_number
    AND (later.state = 'answered' OR later.dismissal_reason IN ('teacher', 'left', 'session_ended'))
    AND (hands.question_text IS NULL OR hands.question_text = later.question_text COLLATE NOCASE));

CREATE INDEX hand_raises_by_image ON hand_raises (image_file_name) WHERE image_file_name IS NOT NULL;
CREATE INDEX hand_raises_by_reply ON hand_raises (reply_id) WHERE reply_id IS NOT NULL;
CREATE INDEX hand_raises_held ON hand_raises (held_until) WHERE held_until IS NOT NULL;
CREATE INDEX hand_raises_unanswered ON hand_raises (session_id, raised_at, student_id)
WHERE dismissal_reason IN ('teacher', 'left', 'session_ended') AND resolution IS NULL
  AND coalesce(question_text, image_file_name) IS NOT NULL;

-- A search for unanswered hands reads only these sessions.
ALTER TABLE sessions ADD COLUMN has_unanswered_hands INTEGER NOT NULL DEFAULT 0;
UPDATE sessions SET has_unanswered_hands = 1 WHERE id IN (
  SELECT session_id FROM hand_raises
  WHERE dismissal_reason IN ('teacher', 'left', 'session_ended') AND resolution IS NULL
    AND coalesce(question_text, image_file_name) IS NOT NULL);
CREATE INDEX sessions_unanswered ON sessions (batch_id, subject, started_at) WHERE has_unanswered_hands;

DROP INDEX hand_raises_answered;
CREATE INDEX hand_raises_turns ON hand_raises (student_id, closed_at, session_id)
WHERE state = 'answered' AND (reply_id IS NULL OR spoke_at IS NOT NULL);

CREATE TABLE polls (
  sequence_number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  session_id TEXT NOT NULL REFERENCES sessions (id),
  question_text TEXT,
  options TEXT NOT NULL, -- JSON array of texts
  started_at INTEGER NOT NULL,
  closed_at INTEGER
) STRICT;
CREATE INDEX polls_by_session ON polls (session_id);

CREATE TABLE poll_votes (
  poll_id TEXT NOT NULL REFERENCES polls (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  option_index INTEGER NOT NULL,
  PRIMARY KEY (poll_id, student_id)
) STRICT, WITHOUT ROWID;

-- "Can't hear" and "Can't see". A row is deleted when it expires.
CREATE TABLE problem_reports (
  session_id TEXT NOT NULL REFERENCES sessions (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL CHECK (kind IN ('audio', 'video')),
  reported_at INTEGER NOT NULL,
  PRIMARY KEY (session_id, student_id, kind)
) STRICT, WITHOUT ROWID;
