CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  batch_id TEXT NOT NULL REFERENCES batches (id),
  title TEXT NOT NULL,
  start_at INTEGER NOT NULL,
  duration_min INTEGER NOT NULL,
  status TEXT NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'live', 'ended', 'cancelled')),
  started_at INTEGER,
  ended_at INTEGER
) STRICT;
CREATE INDEX sessions_by_batch ON sessions (batch_id, start_at, id);
CREATE INDEX sessions_by_status ON sessions (status, start_at);

CREATE TABLE hand_raises (
  sequence_number INTEGER PRIMARY KEY, -- the queue order
  id TEXT NOT NULL UNIQUE,
  session_id TEXT NOT NULL REFERENCES sessions (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  raised_at INTEGER NOT NULL,
  question_text TEXT,
  state TEXT NOT NULL DEFAULT 'raised' CHECK (state IN ('raised', 'answered', 'dismissed')),
  dismissal_reason TEXT CHECK (dismissal_reason IN ('teacher', 'student', 'replaced', 'left', 'session_ended')),
  closed_at INTEGER,
  speaker_state TEXT CHECK (speaker_state IN ('invited', 'speaking')), -- NULL unless state is 'raised'
  invited_at INTEGER,
  spoke_at INTEGER
) STRICT;
CREATE UNIQUE INDEX hand_raises_one_per_student ON hand_raises (session_id, student_id) WHERE state = 'raised';
CREATE UNIQUE INDEX hand_raises_one_speaker ON hand_raises (session_id) WHERE speaker_state IS NOT NULL;
CREATE INDEX hand_raises_by_student ON hand_raises (student_id, session_id);
