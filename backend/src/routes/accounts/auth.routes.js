import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { emailSchema, idSchema, passwordSchema, phoneSchema } from "../../schemas.js";
import {
  requestPasswordReset,
  requestSignInCode,
  resetPassword,
  signInWithCode,
  signInWithPassword,
} from "../../services/accounts/auth.service.js";
import { limitFailuresByAddress } from "../../services/accounts/signInLimits.service.js";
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

export function registerPublicAuthRoutes(router, context) {
  function callWithFailureLimit(request, schema, serviceFunction) {
    const input = schema.parse(request.body);
    return limitFailuresByAddress(context, request.ip, () => serviceFunction(context, input));
  }

  router.post("/auth/otp/request", async (request, response) => {
    await callWithFailureLimit(request, codeRequestSchema, requestSignInCode);
    response.status(204).end();
  });

  router.post("/auth/otp/verify", async (request, response) => {
    response.json(await callWithFailureLimit(request, codeSignInSchema, signInWithCode));
  });

  router.post("/auth/login", async (request, response) => {
    response.json(await callWithFailureLimit(request, passwordSignInSchema, signInWithPassword));
  });

  router.post("/auth/password-reset/request", async (request, response) => {
    await callWithFailureLimit(request, resetRequestSchema, requestPasswordReset);
    response.status(204).end();
  });

  router.post("/auth/password-reset/confirm", async (request, response) => {
    response.json(await callWithFailureLimit(request, resetSchema, resetPassword));
  });
}

export function registerAuthRoutes(router, context) {
  router.post("/auth/logout", (request, response) => {
    revokeToken(context, request.user);
    response.status(204).end();
  });
}
