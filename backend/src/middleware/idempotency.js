import { z } from "zod";
import { idempotencyKeySchema } from "../schemas.js";
import { runWriteOnce } from "../services/idempotency.service.js";

const headersSchema = z.object({ "idempotency-key": idempotencyKeySchema.optional() });

/** For an asynchronous service, which passes it to runWriteOnce around its own transaction. */
export function getWriteIdentity(request) {
  return { userId: request.user.id, idempotencyKey: headersSchema.parse(request.headers)["idempotency-key"] };
}

/** Runs the synchronous `write` once per Idempotency-Key header and returns its first result. */
export function runRequestOnce(context, request, write) {
  const requestContent = [request.method, request.path, request.body];
  return runWriteOnce(context, { ...getWriteIdentity(request), requestContent }, write);
}
