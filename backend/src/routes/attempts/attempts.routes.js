import {
  ATTEMPT_STATES,
  MAX_DECISION_REPORT_COUNT,
  MAX_EXTRA_TIME_GRANT_MIN,
} from "@frontbench/shared/attempts/attempts.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { idSchema, pageQuerySchema } from "../../schemas.js";
import { getTestMonitor } from "../../services/attempts/attemptMonitor.service.js";
import { commitAnswers, commitStart, commitSubmission, getAttempt } from "../../services/attempts/attempts.service.js";
import { grantExtraTime } from "../../services/attempts/extraTime.service.js";
import {
  acceptLateAnswers,
  decideLateAnswers,
  listLateAnswerReports,
  reportLateAnswers,
} from "../../services/attempts/lateAnswers.service.js";

const nonNegativeIntegerSchema = z.int().min(0);
const saveSchema = z.object({
  answers: z.record(idSchema, z.array(z.number()).max(LIMITS.maxOptionsPerQuestion)),
  revision: nonNegativeIntegerSchema,
  revisions: z.record(idSchema, nonNegativeIntegerSchema).optional(),
  timeSpentMs: z.record(idSchema, nonNegativeIntegerSchema).optional(),
});
const submissionSchema = saveSchema.partial().default({});
const monitorQuerySchema = pageQuerySchema.extend({ state: z.enum(ATTEMPT_STATES).optional() });
const extraTimeSchema = z.object({
  studentId: idSchema,
  durationMin: z.int().min(1).max(MAX_EXTRA_TIME_GRANT_MIN),
  movesClose: z.boolean().optional(),
});
const decisionSchema = z.object({
  attemptIds: z.array(idSchema).min(1).max(MAX_DECISION_REPORT_COUNT),
  state: z.enum(["accepted", "declined"]),
});

export function registerAttemptRoutes(router, context) {
  const requireStudent = requireRole("student");
  const requireStaff = requireRole("teacher", "admin");

  router.put("/attempts/:attemptId/answers", requireStudent, async ({ user, params, body }, response) => {
    response.json(await commitAnswers(context, user, params.attemptId, saveSchema.parse(body)));
  });

  router.post("/tests/:testId/attempts", requireStudent, async ({ user, params }, response) => {
    const attempt = await commitStart(context, user, params.testId);
    response.status(attempt.isResumed ? 200 : 201).json(attempt);
  });

  router.post("/attempts/:attemptId/submit", requireStudent, async ({ user, params, body }, response) => {
    response.json(await commitSubmission(context, user, params.attemptId, submissionSchema.parse(body)));
  });

  router.get("/attempts/:attemptId", (request, response) => {
    response.json(getAttempt(context, request.user, request.params.attemptId));
  });

  router.get("/tests/:testId/monitor", requireStaff, ({ user, params, query }, response) => {
    response.json(getTestMonitor(context, user, params.testId, monitorQuerySchema.parse(query)));
  });

  router.post("/tests/:testId/extra-time", requireStaff, (request, response) => {
    const input = extraTimeSchema.parse(request.body);
    const { user, params } = request;
    response.json(runRequestOnce(context, request, () => grantExtraTime(context, user, params.testId, input)));
  });

  router.post("/attempts/:attemptId/late-answers", requireStudent, (request, response) => {
    const input = saveSchema.parse(request.body);
    const { user, params } = request;
    const summary = runRequestOnce(context, request, () => reportLateAnswers(context, user, params.attemptId, input));
    response.status(201).json(summary);
  });

  router.post("/attempts/:attemptId/late-answers/accept", requireStaff, (request, response) => {
    const { user, params } = request;
    response.json(runRequestOnce(context, request, () => acceptLateAnswers(context, user, params.attemptId)));
  });

  router.get("/tests/:testId/late-answers", requireStaff, ({ user, params, query }, response) => {
    response.json(listLateAnswerReports(context, user, params.testId, pageQuerySchema.parse(query)));
  });

  router.post("/tests/:testId/late-answers/decide", requireStaff, (request, response) => {
    const input = decisionSchema.parse(request.body);
    const { user, params } = request;
    response.json(runRequestOnce(context, request, () => decideLateAnswers(context, user, params.testId, input)));
  });
}
