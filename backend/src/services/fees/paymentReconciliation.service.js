// The app can die at any point of a payment, so the gateway is asked about every order until its outcome is final.

import { DAY_MS, MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { selectOpenPayments, selectPaymentsToCheck, updateNextCheck } from "../../db/queries/fees/payments.queries.js";
import { capturePayment, failPayment } from "./paymentLedger.service.js";

export const MIN_CHECK_INTERVAL_MS = 30 * SECOND_MS;
const PENDING_TIMEOUT_MS = 30 * MINUTE_MS;
const RECONCILIATION_PERIOD_MS = 7 * DAY_MS;
const CONCURRENT_CHECK_COUNT = 20;

/** Applies the gateway's view of the payment's order. Resolves with its status, or null without a usable answer. */
export async function applyOrderStatus(context, payment) {
  let order;
  try {
    order = await context.gatewayHealth.trackCall("payments", () =>
      context.paymentGateway.getOrderStatus(payment.gatewayOrderId),
    );
  } catch (error) {
    context.logger.warn({ paymentId: payment.id, reason: error.message }, "order status request failed");
    return null;
  }
  if (order.status === "paid") {
    capturePayment(context, payment, order.paymentId);
  } else if (order.status === "failed") {
    failPayment(context, payment);
  }
  return order.status;
}

async function checkPayment(context, payment) {
  const isAnswered = (await applyOrderStatus(context, payment)) !== null;
  const currentTime = context.clock.getTime();
  const ageMs = currentTime - payment.createdAt;
  const intervalMs = Math.min(DAY_MS, Math.max(MIN_CHECK_INTERVAL_MS, Math.round(ageMs / 4)));
  const isFinal = isAnswered && ageMs >= RECONCILIATION_PERIOD_MS;
  updateNextCheck(context.database, payment.id, isFinal ? null : currentTime + intervalMs);
}

export async function reconcilePayments(context) {
  const { database, clock, paymentGateway } = context;
  if (paymentGateway) {
    const payments = selectPaymentsToCheck(database, clock.getTime(), CONCURRENT_CHECK_COUNT);
    await Promise.all(payments.map((payment) => checkPayment(context, payment)));
  }
  selectOpenPayments(database, clock.getTime() - PENDING_TIMEOUT_MS).forEach((payment) =>
    failPayment(context, payment),
  );
}
