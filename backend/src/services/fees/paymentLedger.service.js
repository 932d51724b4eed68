// The state changes of a payment and its due. Each runs in one transaction and can be repeated safely.

import { randomUUID } from "node:crypto";
import { markFeeDuePaid, updateFeeDueStatus } from "../../db/queries/fees/fees.queries.js";
import {
  findOpenPayment,
  findPayment,
  insertPayment,
  isCaptureRecorded,
  markPaymentCaptured,
  markPaymentFailed,
} from "../../db/queries/fees/payments.queries.js";
import { notifyStudents } from "../notifications.service.js";

/** Returns the new payment's row. Its amount is copied from the due. */
export function addPayment({ database, clock }, { feeDueId, gatewayOrderId = null, nextCheckAt = null }) {
  const id = randomUUID();
  database.runInTransaction(() => {
    insertPayment(database, { id, feeDueId, gatewayOrderId, nextCheckAt, createdAt: clock.getTime() });
    updateFeeDueStatus(database, feeDueId, { fromStatus: "due", toStatus: "pending" });
  });
  return findPayment(database, id);
}

/** Records that money arrived. The first capture pays the due; any later one is a surplus for the admin to refund. */
export function capturePayment(context, payment, gatewayPaymentId) {
  const { database, clock } = context;
  const { feeDueId, gatewayOrderId, studentId, label, amountPaise } = payment;
  database.runInTransaction(() => {
    if (isCaptureRecorded(database, gatewayOrderId, gatewayPaymentId)) {
      return;
    }
    const isSurplus = !markFeeDuePaid(database, feeDueId);
    // One order that is paid twice needs a second row.
    const paymentId =
      findPayment(database, payment.id).status === "captured"
        ? addPayment(context, { feeDueId, gatewayOrderId }).id
        : payment.id;
    markPaymentCaptured(database, { paymentId, gatewayPaymentId, isSurplus, paidAt: clock.getTime() });
    if (!isSurplus) {
      failOpenPayment(context, feeDueId);
      notifyStudents(context, [studentId], {
        type: "fee_paid",
        entityId: feeDueId,
        parameters: { label, amountPaise },
      });
    }
  });
}

/** Returns the due to `due`. Reconciliation continues, because the money can still arrive. */
export function failPayment({ database }, payment) {
  database.runInTransaction(() => {
    if (markPaymentFailed(database, payment.id)) {
      updateFeeDueStatus(database, payment.feeDueId, { fromStatus: "pending", toStatus: "due" });
    }
  });
}

function failOpenPayment(context, feeDueId) {
  const openPayment = findOpenPayment(context.database, feeDueId);
  if (openPayment) {
    failPayment(context, openPayment);
  }
}
