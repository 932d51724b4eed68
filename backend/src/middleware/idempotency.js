import { z } from "zod";
import { idempotencyKeySchema } from "../schemas.js";
import { runWriteOnce } from "../services/idempotency.service.js";

const headersSchema = z.object({ "idempotency-key": idempotencyKeySchema.optional() });

/** Runs the synchronous `write` once per Idempotency-Key header and returns its first result. */
export function runRequestOnce(context, request, write) {
  const idempotencyKey = headersSchema.parse(request.headers)["idempotency-key"];
  const requestContent = [request.method, request.path, request.body];
  return runWriteOnce(context, { userId: request.user.id, idempotencyKey, requestContent }, write);
}
