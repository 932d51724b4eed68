import { COURSEWORK_LIMITS } from "@frontbench/shared/coursework.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import {
  createTextSchema,
  expectedVersionSchema,
  fileUrlSchema,
  idSchema,
  pageQuerySchema,
  subjectSchema,
  titleSchema,
} from "../../schemas.js";
import {
  createMaterial,
  getMaterial,
  getMaterialCatalog,
  listMaterials,
  deleteMaterial,
  updateMaterial,
} from "../../services/coursework/materials.service.js";

const labelsSchema = z.object({ subject: subjectSchema, title: titleSchema });
const materialSchema = z.discriminatedUnion("kind", [
  labelsSchema.extend({ kind: z.enum(["pdf", "video"]), fileUrl: fileUrlSchema }),
  labelsSchema.extend({ kind: z.literal("note"), noteText: createTextSchema(COURSEWORK_LIMITS.noteTextLength) }),
]);
const newMaterialSchema = materialSchema.and(z.object({ courseId: idSchema }));
const editedMaterialSchema = materialSchema.and(z.object({ expectedVersion: expectedVersionSchema }));
const materialQuerySchema = pageQuerySchema.extend({ courseId: idSchema, subject: subjectSchema.optional() });

export function registerMaterialRoutes(router, context) {
  // The catalog is not paged, so it is not served to an admin, who can see every course.
  router.get("/material-catalog", requireRole("student", "parent", "teacher"), (request, response) => {
    response.json(getMaterialCatalog(context, request.user));
  });

  router.post("/materials", requireRole("teacher"), (request, response) => {
    const input = newMaterialSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createMaterial(context, request.user, input)));
  });

  router.get("/materials", (request, response) => {
    response.json(listMaterials(context, request.user, materialQuerySchema.parse(request.query)));
  });

  router.get("/materials/:materialId", (request, response) => {
    response.json(getMaterial(context, request.user, request.params.materialId));
  });

  router.put("/materials/:materialId", requireRole("teacher", "admin"), (request, response) => {
    // An omitted field keeps its value.
    const material = getMaterial(context, request.user, request.params.materialId);
    const input = editedMaterialSchema.parse({ ...material, ...z.looseObject({}).parse(request.body) });
    response.json(
      runRequestOnce(context, request, () => updateMaterial(context, request.user, request.params.materialId, input)),
    );
  });

  router.delete("/materials/:materialId", requireRole("teacher", "admin"), (request, response) => {
    runRequestOnce(context, request, () => deleteMaterial(context, request.user, request.params.materialId));
    response.status(204).end();
  });
}
