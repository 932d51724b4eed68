import { COURSEWORK_LIMITS, DOUBT_STATUSES } from "@frontbench/shared/coursework.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import {
  createOptionalTextSchema,
  createTextSchema,
  fileUrlSchema,
  idSchema,
  pageQuerySchema,
  subjectSchema,
  timestampSchema,
} from "../../schemas.js";
import {
  answerDoubt,
  closeDoubt,
  createDoubt,
  getDoubt,
  listDoubts,
  reopenDoubt,
} from "../../services/coursework/doubts.service.js";

const doubtTextSchema = createOptionalTextSchema(LIMITS.doubtTextLength);
const newDoubtSchema = z.object({ subject: subjectSchema, imageUrl: fileUrlSchema, text: doubtTextSchema });
const answerSchema = z.object({
  text: createTextSchema(COURSEWORK_LIMITS.answerTextLength),
  imageUrl: fileUrlSchema.nullish(),
  reopenedAt: timestampSchema.nullish(),
});
const reopenSchema = z.object({ text: doubtTextSchema }).prefault({});
const doubtQuerySchema = pageQuerySchema.extend({
  batchId: idSchema.optional(),
  status: z.enum(DOUBT_STATUSES).optional(),
});

export function registerDoubtRoutes(router, context) {
  function applyTransition(request, transitionDoubt, input) {
    const { user, params } = request;
    return runRequestOnce(context, request, () => transitionDoubt(context, user, params.doubtId, input));
  }

  router.post("/doubts", requireRole("student"), (request, response) => {
    const input = newDoubtSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createDoubt(context, request.user, input)));
  });

  router.get("/doubts", requireRole("student", "teacher", "admin"), (request, response) => {
    response.json(listDoubts(context, request.user, doubtQuerySchema.parse(request.query)));
  });

  router.get("/doubts/:doubtId", requireRole("student", "teacher", "admin"), (request, response) => {
    response.json(getDoubt(context, request.user, request.params.doubtId));
  });

  router.post("/doubts/:doubtId/answer", requireRole("teacher"), (request, response) => {
    response.json(applyTransition(request, answerDoubt, answerSchema.parse(request.body)));
  });

  router.post("/doubts/:doubtId/reopen", requireRole("student"), (request, response) => {
    response.json(applyTransition(request, reopenDoubt, reopenSchema.parse(request.body)));
  });

  router.post("/doubts/:doubtId/close", requireRole("student"), (request, response) => {
    response.json(applyTransition(request, closeDoubt));
  });
}
