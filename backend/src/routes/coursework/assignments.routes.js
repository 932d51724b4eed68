import { COURSEWORK_LIMITS, isValidMaxMarks } from "@frontbench/shared/coursework.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import {
  createOptionalTextSchema,
  createTextSchema,
  expectedVersionSchema,
  fileUrlSchema,
  idSchema,
  pageQuerySchema,
  studentPageQuerySchema,
  subjectSchema,
  timestampSchema,
  titleSchema,
} from "../../schemas.js";
import {
  createAssignment,
  getAssignment,
  listAssignments,
  deleteAssignment,
  updateAssignment,
} from "../../services/coursework/assignments.service.js";
import {
  getSubmission,
  gradeSubmission,
  listAssignmentRoster,
  submitAssignment,
} from "../../services/coursework/submissions.service.js";

const assignmentFieldsSchema = z.object({
  subject: subjectSchema.nullish(),
  title: titleSchema,
  brief: createTextSchema(COURSEWORK_LIMITS.briefLength),
  dueAt: timestampSchema,
  maxMarks: z
    .number()
    .refine(isValidMaxMarks, `expected 0.01 to ${COURSEWORK_LIMITS.maxMarks} with at most 2 decimals`),
});
const newAssignmentSchema = assignmentFieldsSchema.extend({ batchId: idSchema });
const assignmentChangesSchema = assignmentFieldsSchema.partial().extend({ expectedVersion: expectedVersionSchema });
const assignmentQuerySchema = z.object({ studentId: idSchema.optional() });
const assignmentListQuerySchema = studentPageQuerySchema.extend({
  batchId: idSchema.optional(),
  filter: z.enum(["all", "pending", "ungraded"]).default("all"),
  subjects: z.enum(["own", "all"]).default("own"),
});
const rosterQuerySchema = pageQuerySchema.extend({ state: z.enum(["submitted", "graded", "missing"]).optional() });
const submissionSchema = z.object({ fileUrls: z.array(fileUrlSchema).min(1).max(LIMITS.filesPerSubmission) });
const gradeSchema = z.object({
  marks: z.number(),
  comment: createOptionalTextSchema(COURSEWORK_LIMITS.commentLength),
  submittedAt: timestampSchema.optional(),
});

export function registerAssignmentRoutes(router, context) {
  router.post("/assignments", requireRole("teacher"), (request, response) => {
    const input = newAssignmentSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createAssignment(context, request.user, input)));
  });

  router.get("/assignments", (request, response) => {
    response.json(listAssignments(context, request.user, assignmentListQuerySchema.parse(request.query)));
  });

  router.get("/assignments/:assignmentId", (request, response) => {
    const query = assignmentQuerySchema.parse(request.query);
    response.json(getAssignment(context, request.user, request.params.assignmentId, query));
  });

  router.patch("/assignments/:assignmentId", requireRole("teacher", "admin"), (request, response) => {
    const { user, params } = request;
    const changes = assignmentChangesSchema.parse(request.body);
    response.json(
      runRequestOnce(context, request, () => updateAssignment(context, user, params.assignmentId, changes)),
    );
  });

  router.delete("/assignments/:assignmentId", requireRole("teacher", "admin"), (request, response) => {
    runRequestOnce(context, request, () => deleteAssignment(context, request.user, request.params.assignmentId));
    response.status(204).end();
  });

  router.get("/assignments/:assignmentId/roster", requireRole("teacher", "admin"), (request, response) => {
    const query = rosterQuerySchema.parse(request.query);
    response.json(listAssignmentRoster(context, request.user, request.params.assignmentId, query));
  });

  router.post("/assignments/:assignmentId/submissions", requireRole("student"), (request, response) => {
    const input = submissionSchema.parse(request.body);
    const submission = runRequestOnce(context, request, () =>
      submitAssignment(context, request.user, request.params.assignmentId, input),
    );
    response.status(201).json(submission);
  });

  router.get("/submissions/:submissionId", (request, response) => {
    response.json(getSubmission(context, request.user, request.params.submissionId));
  });

  router.post("/submissions/:submissionId/grade", requireRole("teacher"), (request, response) => {
    response.json(
      runRequestOnce(context, request, () =>
        gradeSubmission(context, request.user, request.params.submissionId, gradeSchema.parse(request.body)),
      ),
    );
  });
}
