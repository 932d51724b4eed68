import { z } from "zod";
import { waitForRanks } from "../middleware/currentRanks.js";
import { idSchema } from "../schemas.js";
import { getHome } from "../services/home.service.js";

const homeQuerySchema = z.object({ studentId: idSchema.optional() });

export function registerHomeRoutes(router, context) {
  router.get("/home", waitForRanks(context, ["student", "parent"]), (request, response) => {
    response.json(getHome(context, request.user, homeQuerySchema.parse(request.query)));
  });
}
