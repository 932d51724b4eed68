import { REVERSAL_REASON_LENGTH } from "@frontbench/shared/fees.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { createTextSchema, pageQuerySchema } from "../../schemas.js";
import {
  cancelPayment,
  getPayment,
  listSurplusPayments,
  recordOfficePayment,
  recordRefund,
  reverseOfficePayment,
  settlePayment,
  startPayment,
  verifyPayment,
} from "../../services/fees/payments.service.js";

const verificationSchema = z.object({ gatewayPaymentId: createTextSchema(200), signature: createTextSchema(200) });
const reversalSchema = z.object({ reason: createTextSchema(REVERSAL_REASON_LENGTH) });

export function registerPaymentRoutes(router, context) {
  const requirePayer = requireRole("student", "parent");

  router.post("/fee-dues/:feeDueId/payments", requirePayer, async (request, response) => {
    response.status(201).json(await startPayment(context, request.user, request.params.feeDueId));
  });

  router.get("/payments/:paymentId", requirePayer, (request, response) => {
    response.json(getPayment(context, request.user, request.params.paymentId));
  });

  router.post("/payments/:paymentId/verify", requirePayer, async (request, response) => {
    const input = verificationSchema.parse(request.body);
    response.json(await verifyPayment(context, request.user, request.params.paymentId, input));
  });

  router.post("/payments/:paymentId/cancel", requirePayer, async (request, response) => {
    response.json(await cancelPayment(context, request.user, request.params.paymentId));
  });

  router.post("/payments/:paymentId/settle", requirePayer, async (request, response) => {
    response.json(await settlePayment(context, request.user, request.params.paymentId));
  });

  router.post("/fee-dues/:feeDueId/office-payment", requireRole("admin"), (request, response) => {
    response.json(
      runRequestOnce(context, request, () => recordOfficePayment(context, request.user, request.params.feeDueId)),
    );
  });

  router.post("/fee-dues/:feeDueId/office-payment/reverse", requireRole("admin"), (request, response) => {
    const input = reversalSchema.parse(request.body);
    const reversePayment = () => reverseOfficePayment(context, request.user, request.params.feeDueId, input);
    response.json(runRequestOnce(context, request, reversePayment));
  });

  router.get("/surplus-payments", requireRole("admin"), (request, response) => {
    response.json(listSurplusPayments(context, pageQuerySchema.parse(request.query)));
  });

  router.post("/surplus-payments/:paymentId/refund", requireRole("admin"), (request, response) => {
    response.json(
      runRequestOnce(context, request, () => recordRefund(context, request.user, request.params.paymentId)),
    );
  });
}
