import { ATTEMPT_STATES, MAX_EXTRA_TIME_GRANT_MIN } from "@frontbench/shared/attempts.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { idSchema, pageQuerySchema } from "../../schemas.js";
import { grantExtraTime } from "../../services/attempts/attemptDeadlines.service.js";
import { getTestMonitor } from "../../services/attempts/attemptMonitor.service.js";
import { getAttempt, saveAnswers, startAttempt, submitAttempt } from "../../services/attempts/attempts.service.js";

const nonNegativeIntegerSchema = z.int().min(0);
const saveSchema = z.object({
  answers: z.record(idSchema, z.array(nonNegativeIntegerSchema).max(LIMITS.maxOptionsPerQuestion)),
  revision: nonNegativeIntegerSchema,
  revisions: z.record(idSchema, nonNegativeIntegerSchema).optional(),
  timeSpentMs: z.record(idSchema, nonNegativeIntegerSchema).optional(),
});
const submissionSchema = saveSchema.partial().default({});
const monitorQuerySchema = pageQuerySchema.extend({ state: z.enum(ATTEMPT_STATES).optional() });
const extraTimeSchema = z.object({ studentId: idSchema, durationMin: z.int().min(1).max(MAX_EXTRA_TIME_GRANT_MIN) });

export function registerAttemptRoutes(router, context) {
  const { database } = context;

  router.put("/attempts/:attemptId/answers", requireRole("student"), async ({ user, params, body }, response) => {
    const input = saveSchema.parse(body);
    response.json(await database.runInGroupCommit(() => saveAnswers(context, user, params.attemptId, input)));
  });

  router.post("/tests/:testId/attempts", requireRole("student"), async ({ user, params }, response) => {
    const attempt = await database.runInGroupCommit(() => startAttempt(context, user, params.testId));
    response.status(attempt.isResumed ? 200 : 201).json(attempt);
  });

  router.post("/attempts/:attemptId/submit", requireRole("student"), async ({ user, params, body }, response) => {
    const input = submissionSchema.parse(body);
    response.json(await database.runInGroupCommit(() => submitAttempt(context, user, params.attemptId, input)));
  });

  router.get("/attempts/:attemptId", (request, response) => {
    response.json(getAttempt(context, request.user, request.params.attemptId));
  });

  router.get("/tests/:testId/monitor", requireRole("teacher", "admin"), ({ user, params, query }, response) => {
    response.json(getTestMonitor(context, user, params.testId, monitorQuerySchema.parse(query)));
  });

  router.post("/tests/:testId/extra-time", requireRole("teacher", "admin"), (request, response) => {
    const input = extraTimeSchema.parse(request.body);
    const { user, params } = request;
    response.json(runRequestOnce(context, request, () => grantExtraTime(context, user, params.testId, input)));
  });
}
