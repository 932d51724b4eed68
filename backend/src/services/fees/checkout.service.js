// The pages that the app's WebView loads during a payment. It sends no bearer header.

import { PAYMENT_RETURN_URL } from "@frontbench/shared/fees.js";
import { escapeHtml } from "@frontbench/shared/html.js";
import { findPayment } from "../../db/queries/fees/payments.queries.js";
import { createNotFoundError } from "../../errors.js";
import { assertSignedUrl, signUrlPath } from "../../storage/signedUrls.js";

const getPagePath = (paymentId) => `/checkout/${paymentId}`;

function toGatewayOrder({ gatewayOrderId, checkoutToken, feeDueId, studentId, label, amountPaise }) {
  return { orderId: gatewayOrderId, checkoutToken, feeDueId, studentId, label, amountPaise };
}

/** Returns the provider's page, or else a signed URL of the school's own. */
export function getCheckoutUrl(context, payment) {
  const providerUrl = context.paymentGateway.getCheckoutUrl(toGatewayOrder(payment));
  return providerUrl ?? context.config.publicUrl + signUrlPath(context, getPagePath(payment.id));
}

/**
 * Returns a page that passes the provider's return on to the app. Nothing in `fields` is trusted here: the app then has
 * the signature verified, or the order's status checked. It is a page and not a redirect, because Android does not show
 * the app a navigation that a POST has started.
 */
export function renderReturnPage({ paymentGateway }, fields) {
  const signedReturn = paymentGateway?.readSignedReturn(fields);
  const query = new URLSearchParams(signedReturn ? { status: "paid", ...signedReturn } : { status: "unknown" });
  const url = escapeHtml(`${PAYMENT_RETURN_URL}?${query}`);
  return `<!doctype html><meta http-equiv="refresh" content="0; url=${url}"><title>Frontbench</title><a href="${url}">Frontbench</a>`;
}

export function renderCheckoutPage(context, paymentId, signatureQuery) {
  assertSignedUrl(context, getPagePath(paymentId), signatureQuery);
  const payment = findPayment(context.database, paymentId);
  if (payment.status !== "created") {
    return renderReturnPage(context, {});
  }
  const html = context.paymentGateway?.renderCheckoutPage(toGatewayOrder(payment));
  if (!html) {
    throw createNotFoundError("checkout page", paymentId);
  }
  return html;
}
