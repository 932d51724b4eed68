import { LIMITS } from "@frontbench/shared/limits.js";
import { REGRADE_REASON_LENGTH } from "@frontbench/shared/performance.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { createTextSchema, idSchema, pageQuerySchema } from "../../schemas.js";
import { previewRegrade, regradeTest } from "../../services/results/regrades.service.js";
import { exportTestResults } from "../../services/results/resultExports.service.js";
import { getTestAnalysis, listRankedStudents } from "../../services/results/testAnalysis.service.js";

const rankedListQuerySchema = pageQuerySchema.extend({ status: z.enum(["all", "absent"]).default("all") });
const changeSchema = z
  .object({
    questionId: idSchema,
    correct: z.array(z.int()).max(LIMITS.maxOptionsPerQuestion).optional(),
    awardFullMarks: z.boolean().default(false),
  })
  .refine(({ correct, awardFullMarks }) => awardFullMarks === (correct === undefined), {
    path: ["correct"],
    message: "expected exactly one of correct and awardFullMarks: true",
  });
const regradeSchema = changeSchema.safeExtend({ reason: createTextSchema(REGRADE_REASON_LENGTH) });

export function registerTestAnalysisRoutes(router, context) {
  const requireStaff = requireRole("teacher", "admin");

  router.get("/tests/:testId/results", requireStaff, ({ user, params, query }, response) => {
    response.json(listRankedStudents(context, user, params.testId, rankedListQuerySchema.parse(query)));
  });

  router.get("/tests/:testId/results/export", requireStaff, async ({ user, params }, response) => {
    const workbook = await exportTestResults(context, user, params.testId);
    response.attachment("test-results.xlsx").send(workbook);
  });

  router.get("/tests/:testId/analysis", requireStaff, ({ user, params }, response) => {
    response.json(getTestAnalysis(context, user, params.testId));
  });

  router.post("/tests/:testId/regrade/preview", requireStaff, ({ user, params, body }, response) => {
    response.json(previewRegrade(context, user, params.testId, changeSchema.parse(body)));
  });

  router.post("/tests/:testId/regrade", requireStaff, (request, response) => {
    const input = regradeSchema.parse(request.body);
    const { user, params } = request;
    response.json(runRequestOnce(context, request, () => regradeTest(context, user, params.testId, input)));
  });
}
