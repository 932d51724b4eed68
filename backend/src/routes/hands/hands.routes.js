import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import {
  createOptionalTextSchema,
  fileUrlSchema,
  handQuestionSchema,
  idSchema,
  pageQuerySchema,
} from "../../schemas.js";
import { getClassSummary } from "../../services/hands/classSummary.service.js";
import { saveQuestion } from "../../services/hands/handQuestions.service.js";
import { createHandReply, listQuestions } from "../../services/hands/handReplies.service.js";
import { listHands, listParticipants } from "../../services/hands/handViews.service.js";
import { clearUnansweredHands, listUnansweredHands } from "../../services/hands/unansweredHands.service.js";

const handQuerySchema = z.object({ state: z.enum(["raised", "answered", "dismissed", "all"]).default("raised") });
const handPathSchema = z.object({ sessionId: z.string(), handRaiseId: z.uuid() });
const handIdsSchema = z.array(idSchema).min(1).max(LIMITS.handsPerReply);
const handListSchema = z.object({ handRaiseIds: handIdsSchema });
const questionQuerySchema = z.object({
  ids: z
    .string()
    .transform((text) => text.split(","))
    .pipe(handIdsSchema),
});
const replySchema = handListSchema.extend({
  text: createOptionalTextSchema(LIMITS.handReplyLength),
  imageUrl: fileUrlSchema.nullish(),
});
const unansweredQuerySchema = pageQuerySchema.extend({ subjects: z.enum(["own", "all"]).default("own") });

export function registerHandRoutes(router, context) {
  router.get("/sessions/:sessionId/hands", requireRole("student", "teacher"), (request, response) => {
    response.json(listHands(context, request.user, request.params.sessionId, handQuerySchema.parse(request.query)));
  });

  router.put("/sessions/:sessionId/hands/:handRaiseId", requireRole("student"), (request, response) => {
    const question = handQuestionSchema.parse(request.body);
    response.json(saveQuestion(context, request.user, handPathSchema.parse(request.params), question));
  });

  router.get("/sessions/:sessionId/participants", requireRole("teacher"), (request, response) => {
    response.json(listParticipants(context, request.user, request.params.sessionId));
  });

  router.get("/sessions/:sessionId/summary", requireRole("teacher"), (request, response) => {
    response.json(getClassSummary(context, request.user, request.params.sessionId));
  });

  router.get("/hands", requireRole("teacher"), (request, response) => {
    response.json(listQuestions(context, request.user, questionQuerySchema.parse(request.query)));
  });

  router.post("/hand-replies", requireRole("teacher"), (request, response) => {
    const input = replySchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createHandReply(context, request.user, input)));
  });

  router.get("/unanswered-hands", requireRole("teacher"), (request, response) => {
    response.json(listUnansweredHands(context, request.user, unansweredQuerySchema.parse(request.query)));
  });

  router.post("/unanswered-hands/clear", requireRole("teacher"), (request, response) => {
    const input = handListSchema.parse(request.body);
    runRequestOnce(context, request, () => clearUnansweredHands(context, request.user, input));
    response.status(204).end();
  });
}
