import { LIMITS } from "@frontbench/shared/limits.js";
import { REGRADE_REASON_LENGTH } from "@frontbench/shared/results/performance.js";
import { TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { z } from "zod";
import { waitForRanks } from "../../middleware/currentRanks.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { createOptionalTextSchema, createTextSchema, idSchema, pageQuerySchema } from "../../schemas.js";
import { rankTest } from "../../services/results/ranking.service.js";
import { previewRegrade, regradeTest } from "../../services/results/regrades.service.js";
import { exportTestResults } from "../../services/results/resultExports.service.js";
import { getTestAnalysis, listRankedStudents } from "../../services/results/testAnalysis.service.js";
import { storeFormulas } from "../../services/tests/formulas.service.js";
import { getEditableTest } from "../../services/tests/testAccess.service.js";
import { requireStaff, sendExport } from "./resultRouteHelpers.js";

function countKeyChanges({ correct, correctRange, awardFullMarks }) {
  return [correct, correctRange, awardFullMarks].filter(Boolean).length;
}

const batchQuerySchema = z.object({ batchId: idSchema.optional() });
const rankedListQuerySchema = pageQuerySchema.extend({
  ...batchQuerySchema.shape,
  status: z.enum(["all", "absent"]).default("all"),
});
const changeSchema = z.object({
  questionId: idSchema,
  correct: z.array(z.int()).max(LIMITS.maxOptionsPerQuestion).optional(),
  correctRange: z.object({ min: z.number(), max: z.number() }).optional(),
  awardFullMarks: z.boolean().default(false),
});
const KEY_ISSUE = {
  path: ["correct"],
  message: "expected exactly one of correct, correctRange and awardFullMarks: true",
};
const previewSchema = changeSchema.refine((change) => countKeyChanges(change) === 1, KEY_ISSUE);
const regradeSchema = changeSchema
  .extend({
    reason: createTextSchema(REGRADE_REASON_LENGTH).optional(),
    explanation: z.string().nullable().pipe(createOptionalTextSchema(TEST_LIMITS.explanationLength)).optional(),
    explanationImageUrl: z.null().optional(),
  })
  .refine(({ explanation, explanationImageUrl, ...change }) => {
    const changesExplanation = explanation !== undefined || explanationImageUrl !== undefined;
    return countKeyChanges(change) === 1 || (countKeyChanges(change) === 0 && changesExplanation);
  }, KEY_ISSUE)
  .refine((input) => countKeyChanges(input) === 0 || input.reason !== undefined, {
    path: ["reason"],
    message: "is required with a change to the answer key",
  });

export function registerTestAnalysisRoutes(router, context) {
  const staffAccess = [requireStaff, waitForRanks(context)];

  router.get("/tests/:testId/results", staffAccess, ({ user, params, query }, response) => {
    response.json(listRankedStudents(context, user, params.testId, rankedListQuerySchema.parse(query)));
  });

  router.get("/tests/:testId/results/export", staffAccess, async ({ user, params, query }, response) => {
    sendExport(response, await exportTestResults(context, user, params.testId, batchQuerySchema.parse(query)));
  });

  router.get("/tests/:testId/analysis", staffAccess, ({ user, params, query }, response) => {
    response.json(getTestAnalysis(context, user, params.testId, batchQuerySchema.parse(query)));
  });

  router.post("/tests/:testId/regrade/preview", staffAccess, ({ user, params, body }, response) => {
    response.json(previewRegrade(context, user, params.testId, previewSchema.parse(body)));
  });

  router.post("/tests/:testId/regrade", staffAccess, async (request, response) => {
    const input = regradeSchema.parse(request.body);
    const { user, params } = request;
    getEditableTest(context, user, params.testId);
    await storeFormulas(context, { explanation: input.explanation });
    const result = runRequestOnce(context, request, () => regradeTest(context, user, params.testId, input));
    await rankTest(context, params.testId);
    response.json(result);
  });
}
