-- A receipt keeps what it was issued with. fee_dues.receipt_number names the one that is not cancelled.
CREATE TABLE receipts (
  number INTEGER PRIMARY KEY,
  fee_due_id TEXT NOT NULL REFERENCES fee_dues (id),
  payment_id TEXT NOT NULL REFERENCES payments (id),
  school_name TEXT, -- NULL until the server has started once after this migration
  student_name TEXT NOT NULL,
  admission_number TEXT,
  batch_name TEXT,
  cancelled_at INTEGER,
  cancelled_by TEXT REFERENCES users (id),
  cancellation_reason TEXT
) STRICT;
CREATE INDEX receipts_by_fee_due ON receipts (fee_due_id);
CREATE INDEX receipts_cancelled ON receipts (fee_due_id) WHERE cancelled_at IS NOT NULL;

INSERT INTO receipts (number, fee_due_id, payment_id, student_name, admission_number, batch_name)
SELECT fee_dues.receipt_number, fee_dues.id, payments.id, users.name, users.admission_number,
  (SELECT group_concat(batches.name, ', ' ORDER BY batches.name)
   FROM enrolments JOIN batches ON batches.id = enrolments.batch_id
   WHERE enrolments.student_id = users.id AND enrolments.joined_at <= payments.paid_at
     AND (enrolments.left_at IS NULL OR enrolments.left_at > payments.paid_at))
FROM fee_dues
JOIN payments ON payments.fee_due_id = fee_dues.id AND payments.status = 'captured' AND payments.is_surplus = 0
JOIN users ON users.id = fee_dues.student_id;

-- Shared by the dues that were added for a batch in one step.
ALTER TABLE fee_dues ADD COLUMN batch_fee_id TEXT;

-- Existing dues of one step are consecutive, equal rows that were stored within milliseconds of each other.
WITH marked_dues AS (
  SELECT rowid AS row_id, id,
    (lag(label) OVER previous, lag(amount_paise) OVER previous, lag(due_date) OVER previous)
      IS NOT (label, amount_paise, due_date)
      OR abs(created_at - lag(created_at) OVER previous) > 250 AS is_first
  FROM fee_dues WINDOW previous AS (ORDER BY rowid)
), numbered_dues AS (
  SELECT id, sum(is_first) OVER (ORDER BY row_id) AS step_number FROM marked_dues
), grouped_dues AS (
  SELECT id, min(id) OVER step AS batch_fee_id, count(*) OVER step AS due_count
  FROM numbered_dues WINDOW step AS (PARTITION BY step_number)
)
UPDATE fee_dues SET batch_fee_id = grouped_dues.batch_fee_id
FROM grouped_dues WHERE grouped_dues.id = fee_dues.id AND grouped_dues.due_count > 1;
CREATE INDEX fee_dues_by_batch_fee ON fee_dues (batch_fee_id) WHERE batch_fee_id IS NOT NULL;

-- What the provider's checkout page needs besides the order id, such as a session id.
ALTER TABLE payments ADD COLUMN checkout_token TEXT;
