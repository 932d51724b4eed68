import { ACCOUNT_LIMITS, ROLES } from "@frontbench/shared/accounts.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import {
  createOptionalTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  passwordSchema,
  phoneSchema,
} from "../../schemas.js";
import {
  createUser,
  updateUser,
  getUser,
  linkParent,
  listUsers,
  unlinkParent,
} from "../../services/accounts/users.service.js";

const userFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullish(),
  email: emailSchema.nullish(),
  password: passwordSchema.nullish(),
  admissionNumber: createTextSchema(ACCOUNT_LIMITS.admissionNumberLength).nullish(),
});
const newUserSchema = userFieldsSchema.extend({ role: z.enum(ROLES) });
const userChangesSchema = userFieldsSchema.extend({ isActive: z.boolean() }).partial();
const userQuerySchema = pageQuerySchema.extend({
  role: z.enum(ROLES).optional(),
  batchId: idSchema.optional(),
  search: createOptionalTextSchema(ACCOUNT_LIMITS.searchTextLength),
});
const parentLinkSchema = z.object({ parentId: idSchema, studentId: idSchema });

export function registerUserRoutes(router, context) {
  router.post("/users", requireRole("admin"), async (request, response) => {
    const writeIdentity = { userId: request.user.id, idempotencyKey: request.get("Idempotency-Key") };
    response.status(201).json(await createUser(context, newUserSchema.parse(request.body), writeIdentity));
  });

  router.get("/users", requireRole("admin"), (request, response) => {
    response.json(listUsers(context, userQuerySchema.parse(request.query)));
  });

  router.get("/users/:userId", requireRole("admin"), (request, response) => {
    response.json(getUser(context, request.params.userId));
  });

  router.patch("/users/:userId", requireRole("admin"), async (request, response) => {
    response.json(await updateUser(context, request.params.userId, userChangesSchema.parse(request.body)));
  });

  router.post("/parent-links", requireRole("admin"), (request, response) => {
    response
      .status(201)
      .json(runRequestOnce(context, request, () => linkParent(context, parentLinkSchema.parse(request.body))));
  });

  router.delete("/parent-links/:parentId/:studentId", requireRole("admin"), (request, response) => {
    runRequestOnce(context, request, () => unlinkParent(context, request.params));
    response.status(204).end();
  });
}
