import { DAY_COUNTS_BY_PERIOD } from "@frontbench/shared/performance.js";
import { TEST_LIMITS } from "@frontbench/shared/tests.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { createTextSchema, pageQuerySchema, subjectSchema } from "../../schemas.js";
import {
  getBatchPerformance,
  getStudentPerformance,
  listMissedQuestions,
} from "../../services/results/performance.service.js";
import { exportBatchPerformance } from "../../services/results/resultExports.service.js";

const filterSchema = z.object({
  subject: subjectSchema.optional(),
  period: z.enum(Object.keys(DAY_COUNTS_BY_PERIOD)).default("all"),
});
const missedQuestionQuerySchema = pageQuerySchema.extend({
  ...filterSchema.shape,
  topicSubject: subjectSchema,
  topic: createTextSchema(TEST_LIMITS.topicLength),
});

export function registerPerformanceRoutes(router, context) {
  const requireStaff = requireRole("teacher", "admin");

  router.get("/students/:studentId/performance", ({ user, params, query }, response) => {
    response.json(getStudentPerformance(context, user, params.studentId, filterSchema.parse(query)));
  });

  router.get("/students/:studentId/missed-questions", ({ user, params, query }, response) => {
    response.json(listMissedQuestions(context, user, params.studentId, missedQuestionQuerySchema.parse(query)));
  });

  router.get("/batches/:batchId/performance", requireStaff, ({ user, params, query }, response) => {
    response.json(getBatchPerformance(context, user, params.batchId, filterSchema.parse(query)));
  });

  router.get("/batches/:batchId/performance/export", requireStaff, async ({ user, params, query }, response) => {
    const workbook = await exportBatchPerformance(context, user, params.batchId, filterSchema.parse(query));
    response.attachment("batch-performance.xlsx").send(workbook);
  });
}
