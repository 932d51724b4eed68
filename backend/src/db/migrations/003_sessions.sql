-- Dates and start_time are in the school's time zone.
CREATE TABLE session_series (
  id TEXT PRIMARY KEY,
  batch_id TEXT NOT NULL REFERENCES batches (id),
  title TEXT NOT NULL,
  weekdays TEXT NOT NULL, -- sorted JSON array; 1 is Monday and 7 is Sunday
  start_time TEXT NOT NULL, -- HH:MM
  duration_min INTEGER NOT NULL,
  first_date TEXT NOT NULL,
  last_date TEXT NOT NULL,
  cancelled_at INTEGER -- when one session and all later ones were cancelled
) STRICT;
CREATE INDEX session_series_by_batch ON session_series (batch_id);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  batch_id TEXT NOT NULL REFERENCES batches (id),
  series_id TEXT REFERENCES session_series (id),
  title TEXT NOT NULL,
  start_at INTEGER NOT NULL,
  duration_min INTEGER NOT NULL,
  status TEXT NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'live', 'ended', 'cancelled')),
  remind_at INTEGER, -- NULL when no session_starting notification is due
  started_at INTEGER,
  ended_at INTEGER,
  are_hands_paused INTEGER NOT NULL DEFAULT 0,
  presence_checked_at INTEGER -- after a crash, open attendance records are closed at this time
) STRICT;
CREATE INDEX sessions_by_batch ON sessions (batch_id, start_at, id);
CREATE INDEX sessions_finished_by_batch ON sessions (batch_id, start_at, id) WHERE status IN ('ended', 'cancelled');
CREATE INDEX sessions_by_status ON sessions (status, start_at);
CREATE INDEX sessions_by_series ON sessions (series_id, start_at) WHERE series_id IS NOT NULL;
CREATE INDEX sessions_by_reminder ON sessions (remind_at) WHERE remind_at IS NOT NULL;

-- One row per interval in which a student had at least one device in the session, so a student's rows never overlap.
CREATE TABLE attendance_records (
  session_id TEXT NOT NULL REFERENCES sessions (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  joined_at INTEGER NOT NULL,
  left_at INTEGER
) STRICT;
CREATE INDEX attendance_records_by_session ON attendance_records (session_id, student_id, joined_at, left_at);
CREATE UNIQUE INDEX attendance_records_one_open ON attendance_records (session_id, student_id) WHERE left_at IS NULL;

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
  disconnected_at INTEGER, -- set while the student has no device in the session
  speaker_state TEXT CHECK (speaker_state IN ('invited', 'speaking')), -- NULL unless state is 'raised'
  invited_at INTEGER,
  spoke_at INTEGER
) STRICT;
CREATE UNIQUE INDEX hand_raises_one_per_student ON hand_raises (session_id, student_id) WHERE state = 'raised';
CREATE UNIQUE INDEX hand_raises_one_speaker ON hand_raises (session_id) WHERE speaker_state IS NOT NULL;
CREATE INDEX hand_raises_by_session ON hand_raises (session_id, state);
CREATE INDEX hand_raises_by_student ON hand_raises (student_id, session_id);
CREATE INDEX hand_raises_answered ON hand_raises (student_id, closed_at, session_id) WHERE state = 'answered';
CREATE INDEX hand_raises_invited ON hand_raises (invited_at) WHERE speaker_state = 'invited';
CREATE INDEX hand_raises_disconnected ON hand_raises (disconnected_at) WHERE disconnected_at IS NOT NULL;
