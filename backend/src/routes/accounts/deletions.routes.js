import { ACCOUNT_LIMITS } from "@frontbench/shared/accounts.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { getWriteIdentity, runRequestOnce } from "../../middleware/idempotency.js";
import { idSchema, pageQuerySchema } from "../../schemas.js";
import {
  deleteUser,
  listDeletedUserIds,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletionRequest,
} from "../../services/accounts/deletions.service.js";

const deletedUserQuerySchema = z.object({
  userIds: z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.array(idSchema).max(ACCOUNT_LIMITS.deletionChecksPerRequest)),
});

export function registerPublicDeletionRoutes(router, context) {
  router.get("/deleted-users", (request, response) => {
    response.json(listDeletedUserIds(context, deletedUserQuerySchema.parse(request.query)));
  });
}

export function registerDeletionRoutes(router, context) {
  router.put("/me/deletion-request", (request, response) => {
    response.json(runRequestOnce(context, request, () => requestDeletion(context, request.user)));
  });

  router.delete("/me/deletion-request", (request, response) => {
    response.json(runRequestOnce(context, request, () => withdrawDeletionRequest(context, request.user)));
  });

  router.get("/deletion-requests", requireRole("admin"), (request, response) => {
    response.json(listDeletionRequests(context, pageQuerySchema.parse(request.query)));
  });

  router.delete("/users/:userId", requireRole("admin"), async (request, response) => {
    await deleteUser(context, request.params.userId, getWriteIdentity(request));
    response.status(204).end();
  });
}
