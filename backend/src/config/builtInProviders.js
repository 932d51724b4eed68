// Frontbench's own formats, for a school that sets addresses in the environment and has no provider file.

import { PAYMENT_RETURN_URL } from "@frontbench/shared/fees.js";

export function buildSmsProvider({ url, token }) {
  const headers = token ? { Authorization: "Bearer {{token}}" } : {};
  return { request: { method: "POST", url, headers, json: { to: "{{phone}}", text: "{{text}}" } } };
}

export function buildPaymentProvider({ ordersUrl, checkoutUrl }) {
  const basicAuth = { username: "{{keyId}}", password: "{{keySecret}}" };
  const json = { amount: "{{amountPaise}}", currency: "INR", receipt: "{{feeDueId}}" };
  return {
    order: {
      request: { method: "POST", url: ordersUrl, basicAuth, json },
      idField: "id",
      amountField: "amount",
      amountUnit: "paise",
    },
    checkout: {
      url: checkoutUrl,
      query: { orderId: "{{orderId}}", keyId: "{{keyId}}", returnUrl: PAYMENT_RETURN_URL },
    },
    status: {
      request: { method: "GET", url: `${ordersUrl.replace(/\/$/, "")}/{{orderId}}`, basicAuth },
      entriesField: "",
      statusField: "status",
      paymentIdField: "paymentId",
      paidValues: ["paid"],
      processingValues: [],
      failedValues: ["failed"],
    },
  };
}
