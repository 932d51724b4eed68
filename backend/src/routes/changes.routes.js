import { z } from "zod";
import { listMissedChanges } from "../services/changes.service.js";

const changesQuerySchema = z.object({ since: z.string().max(100).optional() });

export function registerChangeRoutes(router, context) {
  router.get("/changes", (request, response) => {
    response.json(listMissedChanges(context, request.user, changesQuerySchema.parse(request.query)));
  });
}
