import { REMARK_LENGTH } from "@frontbench/shared/results/performance.js";
import { z } from "zod";
import { waitForRanks } from "../../middleware/currentRanks.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { expectedVersionSchema, pageQuerySchema } from "../../schemas.js";
import { getStudentReport, listBatchReports, updateRemark } from "../../services/results/reports.service.js";
import { filterSchema, requireStaff } from "./resultRouteHelpers.js";

const reportQuerySchema = filterSchema.pick({ period: true });
const reportPageQuerySchema = pageQuerySchema.extend(reportQuerySchema.shape);
const remarkSchema = z.object({ text: z.string().trim().max(REMARK_LENGTH), expectedVersion: expectedVersionSchema });

export function registerReportRoutes(router, context) {
  router.get("/students/:studentId/report", waitForRanks(context), async ({ user, params, query }, response) => {
    response.json(await getStudentReport(context, user, params.studentId, reportQuerySchema.parse(query)));
  });

  router.put("/students/:studentId/remark", requireStaff, (request, response) => {
    const input = remarkSchema.parse(request.body);
    const { user, params } = request;
    response.json(runRequestOnce(context, request, () => updateRemark(context, user, params.studentId, input)));
  });

  router.get("/batches/:batchId/reports", requireStaff, waitForRanks(context), async (request, response) => {
    const query = reportPageQuerySchema.parse(request.query);
    response.json(await listBatchReports(context, request.user, request.params.batchId, query));
  });
}
