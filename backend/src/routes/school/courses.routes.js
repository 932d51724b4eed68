import { LIMITS } from "@frontbench/shared/limits.js";
import { hasRenameChain, listDistinctSubjects } from "@frontbench/shared/school/subjects.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { getWriteIdentity, runRequestOnce } from "../../middleware/idempotency.js";
import { expectedVersionSchema, studentPageQuerySchema, subjectSchema, titleSchema } from "../../schemas.js";
import {
  createCourse,
  updateCourse,
  getCourse,
  listCourses,
  deleteCourse,
} from "../../services/school/courses.service.js";

const newCourseSchema = z.object({
  title: titleSchema,
  subjects: z.array(subjectSchema).min(1).max(LIMITS.subjectsPerCourse).transform(listDistinctSubjects),
});
const courseChangesSchema = newCourseSchema.partial().extend({
  renamedSubjects: z
    .array(z.object({ previousName: subjectSchema, name: subjectSchema }))
    .max(LIMITS.subjectsPerCourse)
    .refine((renames) => !hasRenameChain(renames), "a name must not be the previousName of another rename")
    .optional(),
  expectedVersion: expectedVersionSchema,
});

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

  router.patch("/courses/:courseId", requireRole("admin"), async (request, response) => {
    const changes = courseChangesSchema.parse(request.body);
    response.json(await updateCourse(context, request.params.courseId, changes, getWriteIdentity(request)));
  });

  router.delete("/courses/:courseId", requireRole("admin"), (request, response) => {
    runRequestOnce(context, request, () => deleteCourse(context, request.params.courseId));
    response.status(204).end();
  });
}
