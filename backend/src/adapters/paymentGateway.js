// A provider-neutral PaymentGateway. docs/gateways.md gives the contract.

import { PAYMENT_RETURN_URL } from "@frontbench/shared/fees.js";
import { z } from "zod";
import { findFeeDue } from "../db/queries/fees/fees.queries.js";
import { isValidSignature } from "../signatures.js";
import { sendGatewayRequest } from "./gatewayRequests.js";

const gatewayIdSchema = z.string().min(1).max(200);
const orderStatusSchema = z.union([
  z.object({ status: z.literal("paid"), paymentId: gatewayIdSchema }),
  z.object({ status: z.enum(["created", "failed"]) }),
]);

export function createPaymentGateway({ ordersUrl, checkoutUrl, keyId, keySecret, timeoutMs }, database) {
  const headers = { Authorization: `Basic ${Buffer.from(`${keyId}:${keySecret}`).toString("base64")}` };

  async function requestJson(url, options, responseSchema) {
    const responseText = await sendGatewayRequest("payment gateway", url, { headers, timeoutMs, ...options });
    try {
      return responseSchema.parse(JSON.parse(responseText));
    } catch {
      // The parser's own message quotes the response, which must not reach the log.
      throw new Error("payment gateway response does not match the contract");
    }
  }

  return {
    async createOrder(feeDueId) {
      const { amountPaise } = findFeeDue(database, feeDueId);
      const body = { amount: amountPaise, currency: "INR", receipt: feeDueId };
      const order = await requestJson(
        ordersUrl,
        { body },
        z.object({ id: gatewayIdSchema, amount: z.literal(amountPaise) }),
      );
      return { orderId: order.id };
    },

    getCheckoutUrl(orderId) {
      const url = new URL(checkoutUrl);
      Object.entries({ orderId, keyId, returnUrl: PAYMENT_RETURN_URL }).forEach(([name, value]) =>
        url.searchParams.set(name, value),
      );
      return url.href;
    },

    verify: async (orderId, paymentId, signature) => isValidSignature(keySecret, `${orderId}|${paymentId}`, signature),

    getOrderStatus: (orderId) =>
      requestJson(
        `${ordersUrl.replace(/\/$/, "")}/${encodeURIComponent(orderId)}`,
        { method: "GET" },
        orderStatusSchema,
      ),
  };
}
