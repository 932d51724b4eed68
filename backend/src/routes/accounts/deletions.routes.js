import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { pageQuerySchema } from "../../schemas.js";
import {
  deleteUser,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletionRequest,
} from "../../services/accounts/deletions.service.js";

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
    await deleteUser(context, request.params.userId);
    response.status(204).end();
  });
}
