import { z } from "zod";
import { requireRole } from "../middleware/authentication.js";
import { emailSchema, idSchema, nameSchema, passwordSchema, phoneSchema } from "../schemas.js";
import { createUser, linkParent } from "../services/users.service.js";

const newUserSchema = z.object({
  role: z.enum(["student", "parent", "teacher", "admin"]),
  name: nameSchema,
  phone: phoneSchema.nullish(),
  email: emailSchema.nullish(),
  password: passwordSchema.nullish(),
});
const parentLinkSchema = z.object({ parentId: idSchema, studentId: idSchema });

export function registerUserRoutes(router, context) {
  router.post("/users", requireRole("admin"), async (request, response) => {
    response.status(201).json(await createUser(context, newUserSchema.parse(request.body)));
  });

  router.post("/parent-links", requireRole("admin"), (request, response) => {
    response.status(201).json(linkParent(context, parentLinkSchema.parse(request.body)));
  });
}
