CREATE TABLE paper_exams (
  id TEXT PRIMARY KEY,
  batch_id TEXT NOT NULL REFERENCES batches (id),
  title TEXT NOT NULL,
  subject TEXT NOT NULL,
  exam_date TEXT NOT NULL, -- YYYY-MM-DD in the school's time zone
  total_marks_hundredths INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  published_at INTEGER,
  version INTEGER NOT NULL DEFAULT 1
) STRICT;
CREATE INDEX paper_exams_by_batch ON paper_exams (batch_id, exam_date, id);

-- One student's result in a test or a paper exam. Later changes to the batch do not affect it.
-- A family reads a row only through test_summaries, so rows written in several steps appear all at once.
CREATE TABLE scores (
  test_id TEXT NOT NULL, -- in tests or paper_exams
  student_id TEXT NOT NULL REFERENCES users (id),
  batch_id TEXT NOT NULL, -- no foreign key: deleting an unused batch would scan this table
  taken_at INTEGER NOT NULL, -- the submission, the start of a paper exam's day, or closes_at for a missed test
  score_hundredths INTEGER, -- NULL for an absent student, as are both ranks
  rank INTEGER,
  combined_rank INTEGER,
  PRIMARY KEY (test_id, student_id)
) STRICT, WITHOUT ROWID;

INSERT INTO scores (test_id, student_id, batch_id, taken_at, score_hundredths, rank, combined_rank)
SELECT test_id, student_id, tests.batch_id, coalesce(submitted_at, tests.closes_at), score_hundredths, rank, rank
FROM test_results CROSS JOIN tests ON tests.id = test_id LEFT JOIN attempts USING (test_id, student_id);

DROP TABLE test_results;
CREATE INDEX scores_by_student ON scores (student_id, taken_at);

ALTER TABLE test_summaries RENAME TO released_test_summaries;
CREATE TABLE test_summaries (
  test_id TEXT NOT NULL, -- in tests or paper_exams
  batch_id TEXT NOT NULL REFERENCES batches (id),
  taken_at INTEGER NOT NULL, -- the mean over the students who took it
  attempt_count INTEGER NOT NULL,
  score_sum_hundredths INTEGER NOT NULL,
  top_score_hundredths INTEGER, -- NULL when attempt_count is 0
  rank_count INTEGER NOT NULL,
  combined_rank_count INTEGER, -- NULL for a test of one batch
  PRIMARY KEY (test_id, batch_id)
) STRICT, WITHOUT ROWID;
-- It covers the school overview.
CREATE INDEX test_summaries_by_batch ON test_summaries (batch_id, taken_at, test_id, attempt_count, score_sum_hundredths);

INSERT INTO test_summaries
  (test_id, batch_id, taken_at, attempt_count, score_sum_hundredths, top_score_hundredths, rank_count)
SELECT tests.id, tests.batch_id, coalesce(round(avg(taken_at) FILTER (WHERE rank IS NOT NULL)), closes_at),
  attempt_count, score_sum_hundredths, top_score_hundredths, coalesce(max(rank), 0)
FROM released_test_summaries JOIN tests ON tests.id = test_id LEFT JOIN scores USING (test_id) GROUP BY test_id;

DROP TABLE released_test_summaries;

-- A ranked test's questions, grouped. A group's index is that of its first question. The rows of each student refer
-- to a group by index, so renaming a subject does not rewrite them.
CREATE TABLE test_subjects (
  test_id TEXT NOT NULL REFERENCES tests (id) ON DELETE CASCADE,
  subject_index INTEGER NOT NULL,
  subject TEXT NOT NULL,
  total_marks_hundredths INTEGER NOT NULL,
  PRIMARY KEY (test_id, subject_index)
) STRICT, WITHOUT ROWID;

CREATE TABLE test_topics (
  test_id TEXT NOT NULL REFERENCES tests (id) ON DELETE CASCADE,
  topic_index INTEGER NOT NULL,
  subject TEXT NOT NULL,
  topic TEXT, -- NULL groups the subject's questions that have no topic
  question_count INTEGER NOT NULL, -- without the questions awarded to everyone
  PRIMARY KEY (test_id, topic_index)
) STRICT, WITHOUT ROWID;

INSERT INTO test_subjects (test_id, subject, subject_index, total_marks_hundredths)
SELECT tests.id, coalesce(questions.subject, tests.subject), min(question_index), sum(marks_hundredths)
FROM tests JOIN questions ON questions.test_id = tests.id WHERE ranked_at IS NOT NULL GROUP BY 1, 2;

CREATE TEMP TABLE topic_questions AS
SELECT tests.id AS test_id, coalesce(questions.subject, tests.subject) AS subject, topic,
  min(question_index) AS topic_index, json_group_array(questions.id) FILTER (WHERE NOT is_awarded_to_all) AS question_ids
FROM tests JOIN questions ON questions.test_id = tests.id WHERE ranked_at IS NOT NULL GROUP BY 1, 2, 3;

INSERT INTO test_topics (test_id, topic_index, subject, topic, question_count)
SELECT test_id, topic_index, subject, topic, json_array_length(question_ids) FROM topic_questions;

DROP TABLE topic_results;
CREATE TABLE topic_scores (
  test_id TEXT NOT NULL,
  student_id TEXT NOT NULL,
  topic_index INTEGER NOT NULL,
  right_count INTEGER NOT NULL,
  PRIMARY KEY (test_id, student_id, topic_index)
) STRICT, WITHOUT ROWID;

INSERT INTO topic_scores (test_id, student_id, topic_index, right_count)
SELECT test_id, student_id, topic_index,
  (SELECT count(*) FROM json_each(question_ids) CROSS JOIN answers
   WHERE attempt_id = attempts.id AND question_id = value AND outcome = 'right')
FROM topic_questions CROSS JOIN attempts USING (test_id);

DROP TABLE topic_questions;

-- These two have rows only for a test of several subjects.
CREATE TABLE subject_scores (
  test_id TEXT NOT NULL,
  student_id TEXT NOT NULL,
  subject_index INTEGER NOT NULL,
  score_hundredths INTEGER NOT NULL,
  PRIMARY KEY (test_id, student_id, subject_index)
) STRICT, WITHOUT ROWID;

CREATE TABLE subject_summaries (
  test_id TEXT NOT NULL,
  batch_id TEXT NOT NULL,
  subject_index INTEGER NOT NULL,
  score_sum_hundredths INTEGER NOT NULL,
  top_score_hundredths INTEGER NOT NULL,
  PRIMARY KEY (test_id, batch_id, subject_index)
) STRICT, WITHOUT ROWID;

INSERT INTO subject_scores (test_id, student_id, subject_index, score_hundredths)
SELECT tests.id, student_id, subject_index,
  (SELECT max(0, sum(CASE
     WHEN is_awarded_to_all OR outcome = 'right' THEN marks_hundredths
     WHEN outcome = 'wrong' THEN -negative_hundredths
     ELSE 0 END))
   FROM questions LEFT JOIN answers ON attempt_id = attempts.id AND question_id = questions.id
   WHERE questions.test_id = tests.id AND coalesce(questions.subject, tests.subject) = test_subjects.subject)
FROM test_subjects JOIN tests ON tests.id = test_subjects.test_id JOIN attempts ON attempts.test_id = tests.id
WHERE tests.id IN (SELECT test_id FROM test_subjects WHERE subject_index > 0);

INSERT INTO subject_summaries (test_id, batch_id, subject_index, score_sum_hundredths, top_score_hundredths)
SELECT test_id, batch_id, subject_index, sum(subject_scores.score_hundredths), max(subject_scores.score_hundredths)
FROM subject_scores JOIN scores USING (test_id, student_id) GROUP BY 1, 2, 3;

-- One row for each distinct answer of a batch to a question. "Strong" and "weak" are the top and the bottom third of
-- the combined ranking.
ALTER TABLE selection_counts RENAME TO released_selection_counts;
CREATE TABLE selection_counts (
  test_id TEXT NOT NULL,
  question_id TEXT NOT NULL,
  batch_id TEXT NOT NULL,
  selected TEXT NOT NULL, -- as in answers
  outcome TEXT NOT NULL, -- as in answers
  attempt_count INTEGER NOT NULL,
  strong_count INTEGER NOT NULL,
  weak_count INTEGER NOT NULL,
  time_spent_ms INTEGER NOT NULL, -- the sum over these attempts
  PRIMARY KEY (test_id, question_id, batch_id, selected)
) STRICT, WITHOUT ROWID;

INSERT INTO selection_counts
SELECT tests.id, question_id, tests.batch_id, selected,
  CASE selected WHEN '[]' THEN 'skipped' WHEN correct THEN 'right' ELSE 'wrong' END,
  attempt_count, strong_count, weak_count, time_spent_ms
FROM released_selection_counts
CROSS JOIN questions ON questions.id = question_id
CROSS JOIN tests ON tests.id = questions.test_id;

DROP TABLE released_selection_counts;

-- A closed test whose answers or key have changed since its ranks were stored.
CREATE TABLE ranking_requests (
  test_id TEXT PRIMARY KEY REFERENCES tests (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL -- each further change increments it, which restarts a ranking in progress
) STRICT, WITHOUT ROWID;

ALTER TABLE regrades ADD COLUMN previous_correct_range TEXT NOT NULL DEFAULT 'null'; -- JSON {min, max}
ALTER TABLE regrades ADD COLUMN correct_range TEXT NOT NULL DEFAULT 'null';
ALTER TABLE regrades ADD COLUMN was_awarded_to_all INTEGER NOT NULL DEFAULT 0;
ALTER TABLE regrades ADD COLUMN is_applied INTEGER NOT NULL DEFAULT 1; -- 0 until the new ranks are stored

UPDATE regrades SET was_awarded_to_all = 1
WHERE (SELECT is_awarded_to_all FROM regrades AS earlier
       WHERE earlier.question_id = regrades.question_id AND earlier.id < regrades.id ORDER BY earlier.id DESC);

CREATE TABLE regrade_rank_changes (
  regrade_id INTEGER NOT NULL REFERENCES regrades (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  previous_rank INTEGER NOT NULL,
  rank INTEGER NOT NULL,
  PRIMARY KEY (regrade_id, student_id)
) STRICT, WITHOUT ROWID;

-- A change to the marks of a published paper exam. A NULL score is an absence.
CREATE TABLE mark_corrections (
  id INTEGER PRIMARY KEY,
  paper_exam_id TEXT NOT NULL REFERENCES paper_exams (id),
  student_id TEXT NOT NULL REFERENCES users (id),
  author_id TEXT NOT NULL REFERENCES users (id),
  previous_score_hundredths INTEGER,
  score_hundredths INTEGER,
  reason TEXT,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX mark_corrections_by_exam ON mark_corrections (paper_exam_id);

-- A mistake has a row once the student has tried it again. Without one it is due.
CREATE TABLE practice_progress (
  test_id TEXT NOT NULL REFERENCES tests (id) ON DELETE CASCADE,
  student_id TEXT NOT NULL REFERENCES users (id),
  question_id TEXT NOT NULL,
  right_streak INTEGER NOT NULL,
  due_at INTEGER, -- NULL once the mistake is corrected
  PRIMARY KEY (test_id, student_id, question_id)
) STRICT, WITHOUT ROWID;

-- A test that was copied, and each of its copies. Those with one origin_id started with the same questions.
CREATE TABLE test_origins (
  test_id TEXT PRIMARY KEY REFERENCES tests (id) ON DELETE CASCADE,
  origin_id TEXT NOT NULL -- the first test's id; no foreign key, because that test may be deleted
) STRICT, WITHOUT ROWID;
CREATE INDEX test_origins_by_origin ON test_origins (origin_id);

CREATE TABLE report_remarks (
  id TEXT PRIMARY KEY,
  student_id TEXT NOT NULL UNIQUE REFERENCES users (id),
  author_id TEXT NOT NULL REFERENCES users (id),
  text TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  version INTEGER NOT NULL DEFAULT 0
) STRICT;

-- Only a test that nobody took can be deleted, so the other tables have no rows of it, or cascade.
CREATE TRIGGER delete_results_of_test BEFORE DELETE ON tests BEGIN
  DELETE FROM regrades WHERE test_id = OLD.id;
  DELETE FROM scores WHERE test_id = OLD.id;
  DELETE FROM test_summaries WHERE test_id = OLD.id;
END;
