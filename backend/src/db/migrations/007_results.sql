-- The first four tables are derived from attempts and answers. They get their rows when a test closes, and a regrade
-- rewrites them, so a query on them cannot disclose anything about an open test.

CREATE TABLE test_summaries (
  test_id TEXT PRIMARY KEY REFERENCES tests (id),
  attempt_count INTEGER NOT NULL,
  score_sum_hundredths INTEGER NOT NULL,
  top_score_hundredths INTEGER -- NULL when attempt_count is 0
) STRICT, WITHOUT ROWID;

-- The test's roster at closes_at. Later changes to the batch do not affect it.
CREATE TABLE test_results (
  test_id TEXT NOT NULL REFERENCES tests (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  closes_at INTEGER NOT NULL, -- copied from tests, where it can no longer change, to order a student's history
  rank INTEGER, -- NULL for an absent student
  PRIMARY KEY (test_id, student_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX test_results_by_student ON test_results (student_id, closes_at);

-- Questions without a topic and questions awarded to everyone are not counted.
CREATE TABLE topic_results (
  test_id TEXT NOT NULL REFERENCES tests (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  subject TEXT NOT NULL,
  topic TEXT NOT NULL,
  question_count INTEGER NOT NULL,
  right_count INTEGER NOT NULL,
  PRIMARY KEY (test_id, student_id, subject, topic)
) STRICT, WITHOUT ROWID;

-- One row for each distinct answer to a question. "Strong" and "weak" are the top and the bottom third of the ranking.
CREATE TABLE selection_counts (
  test_id TEXT NOT NULL REFERENCES tests (id),
  question_id TEXT NOT NULL,
  selected TEXT NOT NULL, -- as in answers
  attempt_count INTEGER NOT NULL,
  strong_count INTEGER NOT NULL,
  weak_count INTEGER NOT NULL,
  time_spent_ms INTEGER NOT NULL, -- the sum over these attempts
  PRIMARY KEY (test_id, question_id, selected)
) STRICT, WITHOUT ROWID;

CREATE TABLE regrades (
  id INTEGER PRIMARY KEY,
  test_id TEXT NOT NULL REFERENCES tests (id),
  question_id TEXT NOT NULL REFERENCES questions (id),
  author_id TEXT NOT NULL REFERENCES users (id),
  previous_correct TEXT NOT NULL, -- JSON array of option indexes
  correct TEXT NOT NULL,
  is_awarded_to_all INTEGER NOT NULL,
  reason TEXT NOT NULL,
  changed_attempt_count INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX regrades_by_test ON regrades (test_id);
CREATE INDEX regrades_by_question ON regrades (question_id);

CREATE TABLE regrade_score_changes (
  regrade_id INTEGER NOT NULL REFERENCES regrades (id),
  attempt_id TEXT NOT NULL REFERENCES attempts (id),
  change_hundredths INTEGER NOT NULL,
  PRIMARY KEY (regrade_id, attempt_id)
) STRICT, WITHOUT ROWID;
