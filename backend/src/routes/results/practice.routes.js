import { LIMITS } from "@frontbench/shared/limits.js";
import { TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { waitForRanks } from "../../middleware/currentRanks.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { createTextSchema, idSchema, pageQuerySchema, subjectSchema } from "../../schemas.js";
import {
  answerPracticeQuestion,
  listMissedQuestions,
  listPracticeQuestions,
} from "../../services/results/practice.service.js";
import { filterSchema } from "./resultRouteHelpers.js";

const mistakeQuerySchema = pageQuerySchema.extend({
  ...filterSchema.shape,
  topicSubject: subjectSchema.optional(),
  topic: createTextSchema(TEST_LIMITS.topicLength).optional(),
  testId: idSchema.optional(),
});
const trySchema = z.object({ answer: z.array(z.number()).min(1).max(LIMITS.maxOptionsPerQuestion) });

export function registerPracticeRoutes(router, context) {
  const studentAccess = [requireRole("student"), waitForRanks(context)];

  router.get("/students/:studentId/missed-questions", waitForRanks(context), ({ user, params, query }, response) => {
    response.json(listMissedQuestions(context, user, params.studentId, mistakeQuerySchema.parse(query)));
  });

  router.get("/practice-questions", studentAccess, ({ user, query }, response) => {
    response.json(listPracticeQuestions(context, user, mistakeQuerySchema.parse(query)));
  });

  router.post("/practice-questions/:questionId/answers", studentAccess, (request, response) => {
    const { answer } = trySchema.parse(request.body);
    const storeTry = () => answerPracticeQuestion(context, request.user, request.params.questionId, answer);
    response.json(runRequestOnce(context, request, storeTry));
  });
}
