import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import { createFeeDue } from "../../backend/src/services/fees/fees.service.js";
import { addPayment, capturePayment } from "../../backend/src/services/fees/paymentLedger.service.js";
import { recordOfficePayment } from "../../backend/src/services/fees/payments.service.js";

// `isPaid` takes the student's index in the batch; the test logins come first.
const FEES = [
  { label: "Term 1 tuition", amountPaise: 1_250_000, dueInDays: -170, isPaid: () => true },
  { label: "Term 2 tuition", amountPaise: 1_250_000, dueInDays: -60, isPaid: (index) => index % 11 !== 10 },
  { label: "Exam fee", amountPaise: 500_000, dueInDays: 9, isPaid: (index) => index % 3 === 2 },
];

export function seedFees(context, school) {
  const { admin, student, classmate } = school.users;
  const feeDues = [];
  context.database.runInTransaction(() => {
    for (const { dueInDays, isPaid, ...fee } of FEES) {
      const dueTime = school.currentTime + dueInDays * DAY_MS;
      for (const [index, { id }] of Object.values(school.batches).flatMap((batch) => [...batch.students.entries()])) {
        context.clock.setTime(dueTime - 20 * DAY_MS);
        const feeDue = createFeeDue(context, admin, {
          ...fee,
          studentId: id,
          dueAt: toTimestamp(dueTime).slice(0, 10),
        });
        context.clock.advanceTime(8 * DAY_MS);
        feeDues.push(isPaid(index) ? recordOfficePayment(context, admin, feeDue.id) : feeDue);
      }
    }
  });

  const findFeeDue = (user, status) =>
    feeDues.findLast((feeDue) => feeDue.studentId === user.id && feeDue.status === status);
  // An online payment that arrived after the office had taken cash, which gives the admin a refund to make.
  capturePayment(
    context,
    addPayment(context, { feeDueId: findFeeDue(classmate, "paid").id, gatewayOrderId: "order_5c1e9a40b7d2f3" }),
    "pay_8d27c4f1a9e063",
  );
  school.feeDues = { unpaid: findFeeDue(student, "due"), paid: findFeeDue(student, "paid") };
}
