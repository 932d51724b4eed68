import { ACCOUNT_LIMITS, ROLES } from "@frontbench/shared/accounts.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { getWriteIdentity, runRequestOnce } from "../../middleware/idempotency.js";
import {
  createOptionalTextSchema,
  createTextSchema,
  emailSchema,
  expectedVersionSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  passwordSchema,
  phoneSchema,
} from "../../schemas.js";
import { getUser, listUsers } from "../../services/accounts/userDirectory.service.js";
import {
  createUser,
  linkParent,
  linkRelatives,
  unlinkParent,
  updateUser,
} from "../../services/accounts/users.service.js";

const userFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullish(),
  email: emailSchema.nullish(),
  password: passwordSchema.nullish(),
  admissionNumber: createTextSchema(ACCOUNT_LIMITS.admissionNumberLength).nullish(),
});
const newUserSchema = userFieldsSchema.extend({ role: z.enum(ROLES) });
const userChangesSchema = userFieldsSchema
  .extend({ isActive: z.boolean(), expectedVersion: expectedVersionSchema })
  .partial();
const userQuerySchema = pageQuerySchema.extend({
  role: z.enum(ROLES).optional(),
  batchId: idSchema.optional(),
  search: createOptionalTextSchema(ACCOUNT_LIMITS.searchTextLength),
});
const parentLinkSchema = z.object({ parentId: idSchema, studentId: idSchema });
const relativesSchema = z.object({ relativeIds: z.array(idSchema).min(1).max(ACCOUNT_LIMITS.relativesPerRequest) });

export function registerUserRoutes(router, context) {
  router.post("/users", requireRole("admin"), async (request, response) => {
    response.status(201).json(await createUser(context, newUserSchema.parse(request.body), getWriteIdentity(request)));
  });

  router.get("/users", requireRole("admin"), (request, response) => {
    response.json(listUsers(context, userQuerySchema.parse(request.query)));
  });

  router.get("/users/:userId", requireRole("admin"), (request, response) => {
    response.json(getUser(context, request.params.userId));
  });

  router.patch("/users/:userId", requireRole("admin"), async (request, response) => {
    const changes = userChangesSchema.parse(request.body);
    response.json(await updateUser(context, request.params.userId, changes, getWriteIdentity(request)));
  });

  router.post("/users/:userId/relatives", requireRole("admin"), (request, response) => {
    const { relativeIds } = relativesSchema.parse(request.body);
    runRequestOnce(context, request, () => linkRelatives(context, request.params.userId, relativeIds));
    response.status(204).end();
  });

  router.post("/parent-links", requireRole("admin"), (request, response) => {
    response
      .status(201)
      .json(runRequestOnce(context, request, () => linkParent(context, parentLinkSchema.parse(request.body))));
  });

  router.delete("/parent-links/:parentId/:studentId", requireRole("admin"), (request, response) => {
    runRequestOnce(context, request, () => unlinkParent(context, request.user, request.params));
    response.status(204).end();
  });
}
