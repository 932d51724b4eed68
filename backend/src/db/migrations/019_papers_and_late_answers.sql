-- Every batch that sits a test, tests.batch_id included.
CREATE TABLE test_batches (
  test_id TEXT NOT NULL REFERENCES tests (id) ON DELETE CASCADE,
  batch_id TEXT NOT NULL REFERENCES batches (id),
  PRIMARY KEY (test_id, batch_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX test_batches_by_batch ON test_batches (batch_id);
INSERT INTO test_batches (test_id, batch_id) SELECT id, batch_id FROM tests;
DROP INDEX draft_tests_by_batch;

ALTER TABLE tests ADD COLUMN is_shuffled INTEGER NOT NULL DEFAULT 0;

-- A 'numeric' question has an inclusive range as its answer key, and empty arrays in options and correct.
ALTER TABLE questions ADD COLUMN kind TEXT NOT NULL DEFAULT 'choice';
ALTER TABLE questions ADD COLUMN correct_min REAL;
ALTER TABLE questions ADD COLUMN correct_max REAL;
ALTER TABLE questions ADD COLUMN explanation_image_file_name TEXT REFERENCES uploads (file_name);
CREATE INDEX questions_by_explanation_image ON questions (explanation_image_file_name)
  WHERE explanation_image_file_name IS NOT NULL;

-- The index covers subject, so that a list reads each test's sections without reading its questions.
DROP INDEX questions_by_test;
CREATE INDEX questions_by_test ON questions (test_id, question_index, subject);

CREATE TABLE question_option_images (
  question_id TEXT NOT NULL REFERENCES questions (id) ON DELETE CASCADE,
  option_index INTEGER NOT NULL,
  file_name TEXT NOT NULL REFERENCES uploads (file_name),
  PRIMARY KEY (question_id, option_index)
) STRICT, WITHOUT ROWID;
CREATE INDEX question_option_images_by_file ON question_option_images (file_name);

-- Each distinct formula is rendered once, when a question that holds it is saved. Lengths are thousandths of an em.
CREATE TABLE formulas (
  tex TEXT PRIMARY KEY,
  shapes TEXT NOT NULL, -- JSON; see formulaShapes.js. Each starts with an id in formula_glyphs
  width INTEGER NOT NULL,
  ascent INTEGER NOT NULL,
  descent INTEGER NOT NULL,
  label TEXT NOT NULL -- for screen readers
) STRICT;

CREATE TABLE formula_glyphs (
  id TEXT PRIMARY KEY, -- a hash of path_data
  path_data TEXT NOT NULL
) STRICT;

-- SQL cannot render TeX, so a job renders the formulae of the tests that are marked here.
ALTER TABLE tests ADD COLUMN has_unrendered_formulas INTEGER NOT NULL DEFAULT 0;
UPDATE tests SET has_unrendered_formulas = 1
WHERE id IN (SELECT test_id FROM questions WHERE instr(concat(text, options, explanation), '\(') > 0);
CREATE INDEX tests_with_unrendered_formulas ON tests (closes_at) WHERE has_unrendered_formulas = 1;

-- The batch through which the student sits the test. It is never NULL; ADD COLUMN cannot declare that.
ALTER TABLE attempts ADD COLUMN batch_id TEXT REFERENCES batches (id);
-- The time between a missed deadline and the extra time that reopened the attempt.
ALTER TABLE attempts ADD COLUMN paused_ms INTEGER NOT NULL DEFAULT 0;
UPDATE attempts SET batch_id = (SELECT batch_id FROM tests WHERE id = test_id);

-- 'right', 'wrong' or 'skipped', from classifyAnswer in shared/scoring.js. Every write names it. The default is the
-- most frequent value, so that this migration rewrites only the other rows.
ALTER TABLE answers ADD COLUMN outcome TEXT NOT NULL DEFAULT 'right';
UPDATE answers SET outcome = iif(selected = '[]', 'skipped', 'wrong')
WHERE NOT EXISTS (SELECT 1 FROM questions WHERE id = question_id AND (is_awarded_to_all OR correct = selected));

-- Answers that a phone delivered after deadline_at. They reach the answers table only when a teacher accepts them.
CREATE TABLE late_answer_reports (
  attempt_id TEXT NOT NULL REFERENCES attempts (id),
  deadline_at INTEGER NOT NULL, -- extra time gives an attempt a new deadline, which can be missed too
  test_id TEXT NOT NULL REFERENCES tests (id),
  save TEXT NOT NULL, -- JSON, as in PUT /attempts/:id/answers
  answer_count INTEGER NOT NULL, -- of the answers that would replace the saved ones
  reported_at INTEGER NOT NULL,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'declined')),
  decided_by TEXT REFERENCES users (id),
  decided_at INTEGER,
  previous_score_hundredths INTEGER, -- the attempt's score before the decision
  PRIMARY KEY (attempt_id, deadline_at)
) STRICT;
CREATE INDEX late_answer_reports_by_test ON late_answer_reports (test_id, state);
