import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { expectedVersionSchema, idSchema, nameSchema, studentPageQuerySchema, subjectSchema } from "../../schemas.js";
import {
  addBatchMembers,
  createBatch,
  updateBatch,
  getBatch,
  listBatches,
  deleteBatch,
  moveStudent,
  removeBatchMember,
} from "../../services/school/batches.service.js";
import { setTeacherSubjects } from "../../services/school/subjects.service.js";
import { createIdSetSchema } from "./idSetSchema.js";

const batchFieldsSchema = z.object({ name: nameSchema, courseId: idSchema });
const membersSchema = z.object({
  teacherIds: createIdSetSchema(LIMITS.teachersPerBatch),
  studentIds: createIdSetSchema(LIMITS.studentsPerBatch),
});
const newBatchSchema = batchFieldsSchema.extend(membersSchema.shape);
const batchChangesSchema = batchFieldsSchema.partial().extend({ expectedVersion: expectedVersionSchema });
const batchQuerySchema = studentPageQuerySchema.extend({ isArchived: z.stringbool().default(false) });
const moveSchema = z
  .object({ fromBatchId: idSchema, toBatchId: idSchema })
  .refine((move) => move.toBatchId !== move.fromBatchId, {
    path: ["toBatchId"],
    error: "must differ from fromBatchId",
  });
const teacherSchema = z.object({ subjects: z.array(subjectSchema).min(1).max(LIMITS.subjectsPerCourse).nullable() });

export function registerBatchRoutes(router, context) {
  router.post("/batches", requireRole("admin"), (request, response) => {
    const input = newBatchSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createBatch(context, input)));
  });

  router.get("/batches", (request, response) => {
    response.json(listBatches(context, request.user, batchQuerySchema.parse(request.query)));
  });

  router.get("/batches/:batchId", requireRole("admin"), (request, response) => {
    response.json(getBatch(context, request.params.batchId));
  });

  router.patch("/batches/:batchId", requireRole("admin"), (request, response) => {
    const changes = batchChangesSchema.parse(request.body);
    response.json(
      runRequestOnce(context, request, () => updateBatch(context, request.user, request.params.batchId, changes)),
    );
  });

  router.delete("/batches/:batchId", requireRole("admin"), (request, response) => {
    runRequestOnce(context, request, () => deleteBatch(context, request.params.batchId));
    response.status(204).end();
  });

  router.post("/batches/:batchId/members", requireRole("admin"), (request, response) => {
    runRequestOnce(context, request, () =>
      addBatchMembers(context, request.params.batchId, membersSchema.parse(request.body)),
    );
    response.status(204).end();
  });

  router.put("/batches/:batchId/teachers/:teacherId", requireRole("admin"), (request, response) => {
    const input = { ...request.params, ...teacherSchema.parse(request.body) };
    runRequestOnce(context, request, () => setTeacherSubjects(context, input));
    response.status(204).end();
  });

  router.delete("/batches/:batchId/members/:userId", requireRole("admin"), (request, response) => {
    runRequestOnce(context, request, () => removeBatchMember(context, request.params.batchId, request.params.userId));
    response.status(204).end();
  });

  router.post("/students/:studentId/move", requireRole("admin"), (request, response) => {
    const input = { ...request.params, ...moveSchema.parse(request.body) };
    runRequestOnce(context, request, () => moveStudent(context, input));
    response.status(204).end();
  });
}
