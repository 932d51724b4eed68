import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { studentPageQuerySchema, subjectSchema, titleSchema } from "../../schemas.js";
import {
  createCourse,
  updateCourse,
  getCourse,
  listCourses,
  deleteCourse,
} from "../../services/school/batches.service.js";

const newCourseSchema = z.object({
  title: titleSchema,
  subjects: z
    .array(subjectSchema)
    .min(1)
    .max(LIMITS.subjectsPerCourse)
    .transform((subjects) => [...new Set(subjects)]),
});
const courseChangesSchema = newCourseSchema.partial();

export function registerCourseRoutes(router, context) {
  router.post("/courses", requireRole("admin"), (request, response) => {
    const input = newCourseSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createCourse(context, input)));
  });

  router.get("/courses", (request, response) => {
    response.json(listCourses(context, request.user, studentPageQuerySchema.parse(request.query)));
  });

  router.get("/courses/:courseId", requireRole("admin"), (request, response) => {
    response.json(getCourse(context, request.params.courseId));
  });

  router.patch("/courses/:courseId", requireRole("admin"), (request, response) => {
    response.json(
      runRequestOnce(context, request, () =>
        updateCourse(context, request.params.courseId, courseChangesSchema.parse(request.body)),
      ),
    );
  });

  router.delete("/courses/:courseId", requireRole("admin"), (request, response) => {
    runRequestOnce(context, request, () => deleteCourse(context, request.params.courseId));
    response.status(204).end();
  });
}
