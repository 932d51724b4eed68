import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../middleware/authentication.js";
import { idSchema, nameSchema, studentPageQuerySchema, subjectSchema, titleSchema } from "../schemas.js";
import { createBatch, createCourse, listBatches } from "../services/batches.service.js";

const courseSchema = z.object({
  title: titleSchema,
  subjects: z.array(subjectSchema).min(1).max(LIMITS.subjectsPerCourse),
});
const batchSchema = z.object({
  name: nameSchema,
  courseId: idSchema,
  teacherIds: z.array(idSchema).max(LIMITS.teachersPerBatch),
  studentIds: z.array(idSchema).max(LIMITS.studentsPerBatch),
});

export function registerBatchRoutes(router, context) {
  router.post("/courses", requireRole("admin"), (request, response) => {
    response.status(201).json(createCourse(context, courseSchema.parse(request.body)));
  });

  router.post("/batches", requireRole("admin"), (request, response) => {
    response.status(201).json(createBatch(context, batchSchema.parse(request.body)));
  });

  router.get("/batches", (request, response) => {
    response.json(listBatches(context, request.user, studentPageQuerySchema.parse(request.query)));
  });
}
