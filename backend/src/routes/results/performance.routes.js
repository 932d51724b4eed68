import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { waitForRanks } from "../../middleware/currentRanks.js";
import { idSchema, pageQuerySchema } from "../../schemas.js";
import { getBatchPerformance } from "../../services/results/batchPerformance.service.js";
import { getStudentPerformance, searchStudents } from "../../services/results/performance.service.js";
import { exportBatchPerformance } from "../../services/results/resultExports.service.js";
import { getSchoolOverview } from "../../services/results/schoolOverview.service.js";
import { filterSchema, periodSchema, requireStaff, sendExport } from "./resultRouteHelpers.js";

const studentQuerySchema = pageQuerySchema.extend({
  search: z.string().max(LIMITS.nameLength).default(""),
  batchId: idSchema.optional(),
});
const overviewQuerySchema = z.object({ period: periodSchema.default("month") });

export function registerPerformanceRoutes(router, context) {
  const staffAccess = [requireStaff, waitForRanks(context)];

  router.get("/students", requireStaff, ({ user, query }, response) => {
    response.json(searchStudents(context, user, studentQuerySchema.parse(query)));
  });

  router.get("/students/:studentId/performance", waitForRanks(context), ({ user, params, query }, response) => {
    response.json(getStudentPerformance(context, user, params.studentId, filterSchema.parse(query)));
  });

  router.get("/batches/:batchId/performance", staffAccess, async ({ user, params, query }, response) => {
    response.json(await getBatchPerformance(context, user, params.batchId, filterSchema.parse(query)));
  });

  router.get("/batches/:batchId/performance/export", staffAccess, async ({ user, params, query }, response) => {
    sendExport(response, await exportBatchPerformance(context, user, params.batchId, filterSchema.parse(query)));
  });

  router.get("/school-overview", requireRole("admin"), waitForRanks(context), ({ query }, response) => {
    response.json(getSchoolOverview(context, overviewQuerySchema.parse(query)));
  });
}
