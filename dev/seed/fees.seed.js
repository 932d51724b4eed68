import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchFeeDues } from "../../backend/src/db/queries/fees/fees.queries.js";
import { createBatchFee } from "../../backend/src/services/fees/batchFees.service.js";
import { addPayment, capturePayment } from "../../backend/src/services/fees/paymentLedger.service.js";
import { recordOfficePayment, reverseOfficePayment } from "../../backend/src/services/fees/payments.service.js";

// `isPaid` takes the student's index in the batch; the test logins come first.
const FEES = [
  { label: "Term 1 tuition", amountPaise: 1_250_000, dueInDays: -170, isPaid: () => true },
  { label: "Term 2 tuition", amountPaise: 1_250_000, dueInDays: -60, isPaid: (index) => index % 11 !== 10 },
  { label: "Exam fee", amountPaise: 500_000, dueInDays: 9, isPaid: (index) => index % 3 === 2 },
];

/** Returns the batch's dues. */
function seedBatchFee(context, school, batch, { dueInDays, isPaid, ...fee }) {
  const { admin } = school.users;
  const dueTime = school.currentTime + dueInDays * DAY_MS;
  context.clock.setTime(dueTime - 20 * DAY_MS);
  const { batchFeeId } = createBatchFee(context, admin, batch.id, { ...fee, dueAt: toTimestamp(dueTime).slice(0, 10) });
  context.clock.advanceTime(8 * DAY_MS);
  const feeDues = selectBatchFeeDues(context.database, batchFeeId);
  return batch.students
    .flatMap(({ id }) => feeDues.filter(({ studentId }) => studentId === id))
    .map((feeDue, index) => (isPaid(index) ? recordOfficePayment(context, admin, feeDue.id) : feeDue));
}

export function seedFees(context, school) {
  const { admin, student, classmate } = school.users;
  const feeDues = context.database.runInTransaction(() =>
    FEES.flatMap((fee) => Object.values(school.batches).flatMap((batch) => seedBatchFee(context, school, batch, fee))),
  );
  const findFeeDue = (user, status) =>
    feeDues.findLast((feeDue) => feeDue.studentId === user.id && feeDue.status === status);

  // An online payment that arrived after the office had taken cash, which gives the admin a refund to make.
  capturePayment(
    context,
    addPayment(context, { feeDueId: findFeeDue(classmate, "paid").id, gatewayOrderId: "order_5c1e9a40b7d2f3" }),
    "pay_8d27c4f1a9e063",
  );

  const { id: wronglyPaidDueId } = recordOfficePayment(context, admin, findFeeDue(classmate, "due").id);
  const reversed = reverseOfficePayment(context, admin, wronglyPaidDueId, { reason: "Recorded for the wrong student" });
  school.feeDues = { unpaid: findFeeDue(student, "due"), paid: findFeeDue(student, "paid"), reversed };
}
