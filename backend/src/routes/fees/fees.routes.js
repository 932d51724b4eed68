import { MAX_FEE_PAISE } from "@frontbench/shared/fees.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { idSchema, pageQuerySchema, studentPageQuerySchema, titleSchema } from "../../schemas.js";
import { createBatchFee, voidBatchFee } from "../../services/fees/batchFees.service.js";
import {
  createFeeDue,
  getFeeDue,
  listFeeDues,
  listRetainedFeeDues,
  voidFeeDue,
} from "../../services/fees/fees.service.js";

const feeSchema = z.object({ label: titleSchema, amountPaise: z.int().min(1).max(MAX_FEE_PAISE), dueAt: z.iso.date() });
const studentFeeSchema = feeSchema.extend({ studentId: idSchema });
const batchFeeSchema = feeSchema.extend({ rejectsDuplicate: z.boolean().default(false) });
const feeQuerySchema = studentPageQuerySchema.extend({
  batchId: idSchema.optional(),
  filter: z.enum(["all", "unpaid", "paid", "reversed"]).default("all"),
});

export function registerFeeRoutes(router, context) {
  const requireFeeReader = requireRole("student", "parent", "admin");

  router.get("/fee-dues", requireFeeReader, (request, response) => {
    response.json(listFeeDues(context, request.user, feeQuerySchema.parse(request.query)));
  });

  router.get("/retained-fee-dues", requireRole("parent"), (request, response) => {
    response.json(listRetainedFeeDues(context, request.user, pageQuerySchema.parse(request.query)));
  });

  router.get("/fee-dues/:feeDueId", requireFeeReader, (request, response) => {
    response.json(getFeeDue(context, request.user, request.params.feeDueId));
  });

  router.post("/fee-dues", requireRole("admin"), (request, response) => {
    const input = studentFeeSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createFeeDue(context, request.user, input)));
  });

  router.post("/batches/:batchId/fee-dues", requireRole("admin"), (request, response) => {
    const input = batchFeeSchema.parse(request.body);
    const createDues = () => createBatchFee(context, request.user, request.params.batchId, input);
    response.status(201).json(runRequestOnce(context, request, createDues));
  });

  router.post("/batch-fees/:batchFeeId/void", requireRole("admin"), (request, response) => {
    response.json(runRequestOnce(context, request, () => voidBatchFee(context, request.params.batchFeeId)));
  });

  router.post("/fee-dues/:feeDueId/void", requireRole("admin"), (request, response) => {
    response.json(runRequestOnce(context, request, () => voidFeeDue(context, request.user, request.params.feeDueId)));
  });
}
