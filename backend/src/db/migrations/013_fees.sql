CREATE TABLE fee_dues (
  id TEXT PRIMARY KEY,
  student_id TEXT NOT NULL REFERENCES users (id),
  label TEXT NOT NULL,
  amount_paise INTEGER NOT NULL CHECK (amount_paise > 0),
  due_date TEXT NOT NULL, -- YYYY-MM-DD
  status TEXT NOT NULL DEFAULT 'due' CHECK (status IN ('due', 'pending', 'paid', 'void')),
  receipt_number INTEGER UNIQUE,
  created_at INTEGER NOT NULL,
  CHECK ((status = 'paid') = (receipt_number IS NOT NULL))
) STRICT;
CREATE INDEX fee_dues_by_student ON fee_dues (student_id, due_date, id);
CREATE INDEX fee_dues_by_date ON fee_dues (due_date, id);
CREATE INDEX fee_dues_unpaid ON fee_dues (due_date, id) WHERE status IN ('due', 'pending');

CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  fee_due_id TEXT NOT NULL REFERENCES fee_dues (id),
  gateway_order_id TEXT, -- NULL for a payment made at the office
  gateway_payment_id TEXT,
  amount_paise INTEGER NOT NULL,
  status TEXT NOT NULL DEFAULT 'created' CHECK (status IN ('created', 'captured', 'failed')),
  is_surplus INTEGER NOT NULL DEFAULT 0, -- captured after the due was paid or voided, so the school owes a refund
  created_at INTEGER NOT NULL,
  paid_at INTEGER,
  refunded_at INTEGER,
  next_check_at INTEGER, -- when the gateway is next asked about the order; NULL once the outcome is final
  UNIQUE (gateway_order_id, gateway_payment_id)
) STRICT;
CREATE UNIQUE INDEX payments_one_open_per_due ON payments (fee_due_id) WHERE status = 'created';
CREATE UNIQUE INDEX payments_one_receipt_per_due ON payments (fee_due_id) WHERE status = 'captured' AND is_surplus = 0;
CREATE INDEX payments_to_check ON payments (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX payments_to_refund ON payments (paid_at, id) WHERE is_surplus = 1 AND refunded_at IS NULL;
