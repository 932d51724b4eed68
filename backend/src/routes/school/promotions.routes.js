import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { idSchema, nameSchema } from "../../schemas.js";
import { previewPromotion, promoteBatches } from "../../services/school/promotions.service.js";
import { createIdSetSchema } from "./idSetSchema.js";

const MAX_BATCH_COUNT = 500;

const entrySchema = z.object({
  batchId: idSchema,
  nextBatch: z.object({ name: nameSchema, courseId: idSchema }).nullable(),
  repeatingStudentIds: createIdSetSchema(LIMITS.studentsPerBatch),
  leavingStudentIds: createIdSetSchema(LIMITS.studentsPerBatch),
});
const promotionSchema = z.object({
  batches: z
    .array(entrySchema)
    .min(1)
    .max(MAX_BATCH_COUNT)
    .refine((entries) => new Set(entries.map((entry) => entry.batchId)).size === entries.length, "repeats a batchId"),
});

export function registerPromotionRoutes(router, context) {
  router.post("/promotions/preview", requireRole("admin"), (request, response) => {
    response.json(previewPromotion(context, promotionSchema.parse(request.body)));
  });

  router.post("/promotions", requireRole("admin"), (request, response) => {
    const input = promotionSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => promoteBatches(context, input)));
  });
}
