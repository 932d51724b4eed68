// A provider-neutral PaymentGateway. docs/gateways.md describes `provider`.

import { findFeeDue } from "../db/queries/fees/fees.queries.js";
import { isValidSignature } from "../signatures.js";
import { GatewayError, requestGatewayJson } from "./gatewayRequests.js";
import { fillHtml, fillRequest, fillUrl } from "./templates.js";

/** `fieldPath` is keys joined by dots, such as "data.order.id". An empty one gives `value` itself. */
function readField(value, fieldPath) {
  return fieldPath
    .split(".")
    .filter(Boolean)
    .reduce((parent, key) => parent?.[key], value);
}

function readRequiredText(response, fieldPath) {
  const value = readField(response, fieldPath);
  if (!["string", "number", "boolean"].includes(typeof value) || value === "") {
    throw new GatewayError(`payment gateway response has no field "${fieldPath}"`, JSON.stringify(response));
  }
  return String(value);
}

function parseOrder({ idField, amountField, amountUnit, checkoutTokenField }, response, amountPaise) {
  const orderId = readRequiredText(response, idField);
  const amount = Number(readRequiredText(response, amountField));
  if (Math.round(amountUnit === "rupees" ? amount * 100 : amount) !== amountPaise) {
    throw new GatewayError(
      `payment gateway created an order of ${amount} ${amountUnit}, expected ${amountPaise} paise`,
    );
  }
  return { orderId, checkoutToken: checkoutTokenField ? readRequiredText(response, checkoutTokenField) : null };
}

/** The response describes the order, or lists the attempts to pay it. An unknown status leaves the order open. */
function parseOrderStatus(format, response) {
  const entries = [readField(response, format.entriesField) ?? response].flat();
  const listEntriesWith = (statuses) =>
    entries.filter((entry) => statuses.includes(readRequiredText(entry, format.statusField)));
  const [paidEntry] = listEntriesWith(format.paidValues);
  if (paidEntry) {
    return { status: "paid", paymentId: readRequiredText(paidEntry, format.paymentIdField) };
  }
  if (listEntriesWith(format.processingValues).length > 0) {
    return { status: "processing" };
  }
  const hasFailed = entries.length > 0 && listEntriesWith(format.failedValues).length === entries.length;
  return { status: hasFailed ? "failed" : "created" };
}

export function createPaymentGateway({ provider, settings, timeoutMs }, database) {
  const buildValues = (order) => ({ ...settings, ...order, amountRupees: order.amountPaise / 100 });
  const requestJson = (template, values) =>
    requestGatewayJson("payment gateway", fillRequest(template, values), timeoutMs);

  /** `order` is {feeDueId, studentId, label, amountPaise}. Resolves with {orderId, checkoutToken}. */
  async function sendOrder(order) {
    return parseOrder(provider.order, await requestJson(provider.order.request, buildValues(order)), order.amountPaise);
  }

  return {
    sendOrder,

    createOrder(feeDueId) {
      const { studentId, label, amountPaise } = findFeeDue(database, feeDueId);
      return sendOrder({ feeDueId, studentId, label, amountPaise });
    },

    /** Returns null when the school's server has the checkout page. `order` also has `orderId` and `checkoutToken`. */
    getCheckoutUrl: (order) => (provider.checkout.url ? fillUrl(provider.checkout, buildValues(order)) : null),

    /** Returns null when the provider has the checkout page. */
    renderCheckoutPage: (order) =>
      provider.checkout.html ? fillHtml(provider.checkout.html, buildValues(order)) : null,

    /** Returns the {paymentId, signature} among the `fields` that the checkout page sent back, or null. */
    readSignedReturn(fields) {
      if (!provider.signedReturn) {
        return null;
      }
      const paymentId = fields[provider.signedReturn.paymentIdField];
      const signature = fields[provider.signedReturn.signatureField];
      return typeof paymentId === "string" && typeof signature === "string" ? { paymentId, signature } : null;
    },

    verify: async (orderId, paymentId, signature) =>
      isValidSignature(settings.keySecret, `${orderId}|${paymentId}`, signature),

    async getOrderStatus(orderId) {
      return parseOrderStatus(provider.status, await requestJson(provider.status.request, { ...settings, orderId }));
    },
  };
}
