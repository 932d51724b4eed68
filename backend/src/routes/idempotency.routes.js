import { idempotencyKeySchema } from "../schemas.js";
import { resolveIdempotencyKey } from "../services/idempotency.service.js";

export function registerIdempotencyRoutes(router, context) {
  router.post("/idempotency-keys/:idempotencyKey/resolve", ({ user, params }, response) => {
    response.json(resolveIdempotencyKey(context, user, idempotencyKeySchema.parse(params.idempotencyKey)));
  });
}
