import { z } from "zod";
import { refreshProfile, updateProfile } from "../services/profile.service.js";

const profileChangesSchema = z.object({ language: z.enum(["en", "hi"]) });

export function registerProfileRoutes(router, context) {
  router.get("/me", (request, response) => {
    response.json(refreshProfile(context, request.user));
  });

  router.patch("/me", (request, response) => {
    response.json(updateProfile(context, request.user, profileChangesSchema.parse(request.body)));
  });
}
