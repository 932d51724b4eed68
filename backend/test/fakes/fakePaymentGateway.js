import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { PAYMENT_RETURN_URL } from "@frontbench/shared/fees.js";
import express from "express";
import { createSignature, isValidSignature } from "../../src/signatures.js";

const KEY_SECRET = "fake-gateway-secret";

const CHECKOUT_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Test checkout</title>
<style>
  body { font: 16px sans-serif; margin: 24px; }
  button { display: block; width: 100%; margin-top: 12px; padding: 14px; font: inherit; }
</style>
<h1>Test checkout</h1>
<p>No money moves on this page.</p>
<button onclick="finishCheckout('paid')">Pay</button>
<button onclick="finishCheckout('failed')">Fail</button>
<button onclick="finishCheckout('cancelled')">Cancel</button>
<script>
  async function finishCheckout(status) {
    const response = await fetch(location.pathname + "/" + status, { method: "POST" });
    const navigationUrl = await response.text();
    if (window.parent === window) {
      location.href = navigationUrl;
    } else {
      window.parent.postMessage({ navigationUrl }, "*");
    }
  }
</script>`;

const createId = (prefix) => `${prefix}_${randomBytes(7).toString("hex")}`;

/** An in-memory PaymentGateway. `payOrder` and `finishCheckout` do what a user does on the checkout page. */
export function createFakePaymentGateway() {
  const orders = new Map();
  let checkoutOrigin = "https://checkout.example";

  function payOrder(orderId) {
    const gatewayPaymentId = createId("pay");
    orders.set(orderId, { status: "paid", paymentId: gatewayPaymentId });
    return { gatewayPaymentId, signature: createSignature(KEY_SECRET, `${orderId}|${gatewayPaymentId}`) };
  }

  /** Returns the URL that the checkout page redirects to. `status` is paid, failed or cancelled. */
  function finishCheckout(orderId, status) {
    if (status !== "paid") {
      return `${PAYMENT_RETURN_URL}?${new URLSearchParams({ status })}`;
    }
    const { gatewayPaymentId, signature } = payOrder(orderId);
    return `${PAYMENT_RETURN_URL}?${new URLSearchParams({ status, paymentId: gatewayPaymentId, signature })}`;
  }

  /** Serves the checkout page on `host`, and resolves with a function that stops it. */
  async function serveCheckoutPage(host) {
    const app = express();
    app.get("/:orderId", (_request, response) => response.send(CHECKOUT_PAGE));
    app.post("/:orderId/:status", ({ params }, response) =>
      response.type("text").send(finishCheckout(params.orderId, params.status)),
    );
    const httpServer = app.listen(0, host);
    await once(httpServer, "listening");
    checkoutOrigin = `http://${host}:${httpServer.address().port}`;
    return () => httpServer.close().closeAllConnections();
  }

  return {
    async createOrder() {
      const orderId = createId("order");
      orders.set(orderId, { status: "created" });
      return { orderId };
    },
    getCheckoutUrl: ({ orderId }) => `${checkoutOrigin}/${orderId}`,
    renderCheckoutPage: () => null,
    readSignedReturn: () => null,
    verify: async (orderId, paymentId, signature) => isValidSignature(KEY_SECRET, `${orderId}|${paymentId}`, signature),
    getOrderStatus: async (orderId) => orders.get(orderId),
    payOrder,
    finishCheckout,
    serveCheckoutPage,
  };
}
