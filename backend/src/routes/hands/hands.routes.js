import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { getClassSummary } from "../../services/hands/classSummary.service.js";
import { listHands } from "../../services/hands/handViews.service.js";

const handQuerySchema = z.object({ state: z.enum(["raised", "answered", "dismissed"]).default("raised") });

export function registerHandRoutes(router, context) {
  router.get("/sessions/:sessionId/hands", requireRole("student", "teacher"), (request, response) => {
    response.json(listHands(context, request.user, request.params.sessionId, handQuerySchema.parse(request.query)));
  });

  router.get("/sessions/:sessionId/summary", requireRole("teacher"), (request, response) => {
    response.json(getClassSummary(context, request.user, request.params.sessionId));
  });
}
