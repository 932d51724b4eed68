// The state changes of a payment and its due. Each runs in one transaction and can be repeated safely.

import { randomUUID } from "node:crypto";
import { selectFeeReaderIds, updateFeeDueStatus } from "../../db/queries/fees/fees.queries.js";
import {
  findOpenPayment,
  findPayment,
  insertPayment,
  isCaptureRecorded,
  markPaymentCaptured,
  markPaymentFailed,
} from "../../db/queries/fees/payments.queries.js";
import { cancelReceipt } from "../../db/queries/fees/receipts.queries.js";
import { publishChange } from "../changes.service.js";
import { notifyFamilies } from "./fees.service.js";
import { issueReceipt } from "./receipts.service.js";

function publishFeeChange(context, { studentId }) {
  publishChange(context, selectFeeReaderIds(context.database, studentId), ["fees"]);
}

/** Returns the new payment's row. Its amount is copied from the due. */
export function addPayment(context, { feeDueId, gatewayOrderId = null, checkoutToken = null, nextCheckAt = null }) {
  const { database, clock } = context;
  const id = randomUUID();
  return database.runInTransaction(() => {
    insertPayment(database, { id, feeDueId, gatewayOrderId, checkoutToken, nextCheckAt, createdAt: clock.getTime() });
    updateFeeDueStatus(database, feeDueId, { fromStatus: "due", toStatus: "pending" });
    const payment = findPayment(database, id);
    publishFeeChange(context, payment);
    return payment;
  });
}

/** Records that money arrived. The first capture pays the due; any later one is a surplus for the admin to refund. */
export function capturePayment(context, payment, gatewayPaymentId) {
  const { database, clock } = context;
  const { feeDueId, gatewayOrderId, studentId, label, amountPaise } = payment;
  database.runInTransaction(() => {
    if (isCaptureRecorded(database, gatewayOrderId, gatewayPaymentId)) {
      return;
    }
    // One order that is paid twice needs a second row.
    const paymentId =
      findPayment(database, payment.id).status === "captured"
        ? addPayment(context, { feeDueId, gatewayOrderId }).id
        : payment.id;
    const isSurplus = !issueReceipt(context, { feeDueId, studentId, paymentId });
    markPaymentCaptured(database, { paymentId, gatewayPaymentId, isSurplus, paidAt: clock.getTime() });
    if (!isSurplus) {
      failOpenPayment(context, feeDueId);
      notifyFamilies(context, [{ id: feeDueId, studentId, label, amountPaise }], "fee_paid");
    }
    publishFeeChange(context, payment);
  });
}

/** Returns the paid `feeDue` to `due`. Its receipt stays, marked cancelled. */
export function reversePayment(context, feeDue, { cancelledBy, reason }) {
  const { database, clock } = context;
  database.runInTransaction(() => {
    cancelReceipt(database, { number: feeDue.receipt.number, cancelledBy, reason, cancelledAt: clock.getTime() });
    notifyFamilies(context, [feeDue], "fee_payment_reversed");
    publishFeeChange(context, feeDue);
  });
}

/** Returns the due to `due`. Reconciliation continues, because the money can still arrive. */
export function failPayment(context, payment) {
  const { database } = context;
  database.runInTransaction(() => {
    if (markPaymentFailed(database, payment.id)) {
      updateFeeDueStatus(database, payment.feeDueId, { fromStatus: "pending", toStatus: "due" });
      publishFeeChange(context, payment);
    }
  });
}

function failOpenPayment(context, feeDueId) {
  const openPayment = findOpenPayment(context.database, feeDueId);
  if (openPayment) {
    failPayment(context, openPayment);
  }
}
