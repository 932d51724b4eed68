import { CHECKOUT_RETURN_PATH } from "@frontbench/shared/fees.js";
import express from "express";
import { renderCheckoutPage, renderReturnPage } from "../../services/fees/checkout.service.js";

export function registerPublicCheckoutRoutes(router, context) {
  function sendReturnPage(request, response) {
    response.type("html").send(renderReturnPage(context, { ...request.query, ...request.body }));
  }

  router.get(CHECKOUT_RETURN_PATH, sendReturnPage);
  router.post(CHECKOUT_RETURN_PATH, express.urlencoded(), sendReturnPage);

  router.get("/checkout/:paymentId", (request, response) => {
    const html = renderCheckoutPage(context, request.params.paymentId, request.query);
    // The page loads the provider's scripts and frames, and the provider checks the origin that it comes from.
    response.removeHeader("Content-Security-Policy");
    response.removeHeader("Cross-Origin-Opener-Policy");
    response.set("Referrer-Policy", "strict-origin").type("html").send(html);
  });
}
