import { toTimestamp } from "@frontbench/shared/time.js";
import {
  findOpenPayment,
  findPayment,
  markPaymentRefunded,
  selectSurplusPaymentPage,
} from "../../db/queries/fees/payments.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { getCheckoutUrl } from "./checkout.service.js";
import { assertFeeDueStatus, canViewStudentFees, getFeeDue } from "./fees.service.js";
import { addPayment, capturePayment, failPayment, reversePayment } from "./paymentLedger.service.js";
import { applyOrderStatus, MIN_CHECK_INTERVAL_MS } from "./paymentReconciliation.service.js";

function serializePayment(payment) {
  return {
    id: payment.id,
    feeDueId: payment.feeDueId,
    label: payment.label,
    studentName: payment.studentName,
    gatewayOrderId: payment.gatewayOrderId,
    gatewayPaymentId: payment.gatewayPaymentId,
    amountPaise: payment.amountPaise,
    status: payment.status,
    isSurplus: payment.isSurplus,
    paidAt: toTimestamp(payment.paidAt),
    refundedAt: toTimestamp(payment.refundedAt),
  };
}

function getVisiblePayment(context, user, paymentId) {
  const payment = findPayment(context.database, paymentId);
  if (!payment || !canViewStudentFees(context, user, payment.studentId)) {
    throw createNotFoundError("payment", paymentId);
  }
  return payment;
}

function assertGatewayConfigured({ paymentGateway }) {
  if (!paymentGateway) {
    throw new ApiError(503, "PAYMENTS_NOT_CONFIGURED", "neither PAYMENT_PROVIDER_FILE nor PAYMENT_ORDERS_URL is set");
  }
}

async function createGatewayOrder({ paymentGateway, gatewayHealth, logger }, feeDueId) {
  try {
    return await gatewayHealth.trackCall("payments", () => paymentGateway.createOrder(feeDueId));
  } catch (error) {
    logger.warn({ feeDueId, reason: error.message }, "order creation failed");
    throw new ApiError(502, "PAYMENT_GATEWAY_FAILED", "the payment gateway did not create an order");
  }
}

/** A due has one open payment at most, so a double tap, or a parent and a student at once, get the same order. */
export async function startPayment(context, user, feeDueId) {
  function findReusablePayment() {
    assertFeeDueStatus(getFeeDue(context, user, feeDueId), ["due", "pending"]);
    return findOpenPayment(context.database, feeDueId);
  }

  let payment = findReusablePayment();
  assertGatewayConfigured(context);
  if (!payment) {
    const { orderId, checkoutToken } = await createGatewayOrder(context, feeDueId);
    // The due can change while the gateway answers. An order that is dropped here reaches no user, so it is never paid.
    payment =
      findReusablePayment() ??
      addPayment(context, {
        feeDueId,
        gatewayOrderId: orderId,
        checkoutToken,
        nextCheckAt: context.clock.getTime() + MIN_CHECK_INTERVAL_MS,
      });
  }
  return getPayment(context, user, payment.id);
}

export function getPayment(context, user, paymentId) {
  const payment = getVisiblePayment(context, user, paymentId);
  const canCheckOut = payment.status === "created" && context.paymentGateway;
  return {
    ...serializePayment(payment),
    checkoutUrl: canCheckOut ? getCheckoutUrl(context, payment) : null,
  };
}

/** The order id comes from the stored payment, so a valid signature for another order does not verify. */
export async function verifyPayment(context, user, paymentId, { gatewayPaymentId, signature }) {
  const payment = getVisiblePayment(context, user, paymentId);
  assertGatewayConfigured(context);
  if (!(await context.paymentGateway.verify(payment.gatewayOrderId, gatewayPaymentId, signature))) {
    throw new ApiError(
      400,
      "PAYMENT_SIGNATURE_INVALID",
      "signature does not match the payment's order and gatewayPaymentId",
    );
  }
  capturePayment(context, payment, gatewayPaymentId);
  return getPayment(context, user, paymentId);
}

/** Asks the gateway first, because a user can pay in a UPI app and then close the checkout page. */
export async function cancelPayment(context, user, paymentId) {
  const payment = getVisiblePayment(context, user, paymentId);
  assertGatewayConfigured(context);
  if (payment.status === "created") {
    await applyOrderStatus(context, payment);
    failPayment(context, payment);
  }
  return getPayment(context, user, paymentId);
}

/** For a checkout page that returned without a signed outcome. A payment that a bank may still confirm stays open. */
export async function settlePayment(context, user, paymentId) {
  const payment = getVisiblePayment(context, user, paymentId);
  assertGatewayConfigured(context);
  if (payment.status === "created" && (await applyOrderStatus(context, payment)) === "created") {
    failPayment(context, payment);
  }
  return getPayment(context, user, paymentId);
}

export function recordOfficePayment(context, admin, feeDueId) {
  assertFeeDueStatus(getFeeDue(context, admin, feeDueId), ["due"]);
  context.database.runInTransaction(() => capturePayment(context, addPayment(context, { feeDueId }), null));
  return getFeeDue(context, admin, feeDueId);
}

export function reverseOfficePayment(context, admin, feeDueId, { reason }) {
  const feeDue = getFeeDue(context, admin, feeDueId);
  if (feeDue.receipt?.method !== "office") {
    throw new ApiError(409, "FEE_NOT_PAID_AT_OFFICE", 'feeDue.receipt.method must be "office"');
  }
  reversePayment(context, feeDue, { cancelledBy: admin.id, reason });
  return getFeeDue(context, admin, feeDueId);
}

export function listSurplusPayments({ database }, { cursor, limit }) {
  return buildPage(
    selectSurplusPaymentPage(database, { cursor, limit }),
    { limit, sortField: "paidAt" },
    serializePayment,
  );
}

/** Records a refund that the admin has made in the gateway's own dashboard. */
export function recordRefund(context, admin, paymentId) {
  if (!getVisiblePayment(context, admin, paymentId).isSurplus) {
    throw createNotFoundError("surplus payment", paymentId);
  }
  markPaymentRefunded(context.database, paymentId, context.clock.getTime());
  return getPayment(context, admin, paymentId);
}
