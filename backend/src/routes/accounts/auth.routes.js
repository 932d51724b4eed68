import { LIMITS } from "@frontbench/shared/limits.js";
import ipaddr from "ipaddr.js";
import { z } from "zod";
import { emailSchema, idempotencyKeySchema, idSchema, passwordSchema, phoneSchema } from "../../schemas.js";
import {
  requestPasswordReset,
  requestSignInCode,
  resetPassword,
  signInWithCode,
  signInWithPassword,
} from "../../services/accounts/auth.service.js";
import { revokeToken } from "../../services/accounts/tokens.service.js";

const codeSchema = z
  .string()
  .trim()
  .regex(/^\d{1,12}$/, "expected digits");
const codeRequestSchema = z.object({ phone: phoneSchema });
const codeSignInSchema = z.object({ phone: phoneSchema, code: codeSchema, userId: idSchema.optional() });
const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(LIMITS.maxPasswordLength),
});
const resetRequestSchema = z.object({ email: emailSchema });
const resetSchema = z.object({ email: emailSchema, code: codeSchema, password: passwordSchema });

/** An IPv6 subscriber has a whole /64 network, so that counts as one address. */
function getClientAddress({ ip = "" }) {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address.kind() === "ipv4"
    ? address.toString()
    : `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}

function readInput(request, schema) {
  return {
    ...schema.parse(request.body),
    clientAddress: getClientAddress(request),
    idempotencyKey: idempotencyKeySchema.optional().parse(request.headers["idempotency-key"]),
  };
}

export function registerPublicAuthRoutes(router, context) {
  router.post("/auth/otp/request", async (request, response) => {
    await requestSignInCode(context, readInput(request, codeRequestSchema));
    response.status(204).end();
  });

  router.post("/auth/otp/verify", (request, response) => {
    response.json(signInWithCode(context, readInput(request, codeSignInSchema)));
  });

  router.post("/auth/login", async (request, response) => {
    response.json(await signInWithPassword(context, readInput(request, passwordSignInSchema)));
  });

  router.post("/auth/password-reset/request", async (request, response) => {
    await requestPasswordReset(context, readInput(request, resetRequestSchema));
    response.status(204).end();
  });

  router.post("/auth/password-reset/confirm", async (request, response) => {
    response.json(await resetPassword(context, readInput(request, resetSchema)));
  });
}

export function registerAuthRoutes(router, context) {
  router.post("/auth/logout", (request, response) => {
    revokeToken(context, request.user);
    response.status(204).end();
  });
}
