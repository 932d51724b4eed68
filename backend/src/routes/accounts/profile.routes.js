import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { getWriteIdentity, runRequestOnce } from "../../middleware/idempotency.js";
import { fileUrlSchema, nameSchema, passwordSchema } from "../../schemas.js";
import { changePassword, refreshProfile, updateProfile } from "../../services/accounts/profile.service.js";

const profileChangesSchema = z
  .object({ name: nameSchema, photoUrl: fileUrlSchema.nullable(), language: z.enum(["en", "hi"]) })
  .partial();
const passwordChangeSchema = z.object({
  currentPassword: z.string().max(LIMITS.maxPasswordLength).default(""),
  newPassword: passwordSchema,
});

export function registerProfileRoutes(router, context) {
  router.get("/me", (request, response) => {
    response.json(refreshProfile(context, request.user));
  });

  router.patch("/me", (request, response) => {
    response.json(
      runRequestOnce(context, request, () =>
        updateProfile(context, request.user, profileChangesSchema.parse(request.body)),
      ),
    );
  });

  router.put("/me/password", async (request, response) => {
    const input = passwordChangeSchema.parse(request.body);
    response.json(await changePassword(context, request.user, input, getWriteIdentity(request)));
  });
}
