import { waitForRanks } from "../../middleware/currentRanks.js";
import { getAttemptResult, getStudentResult } from "../../services/results/results.service.js";

export function registerResultRoutes(router, context) {
  router.get("/attempts/:attemptId/result", waitForRanks(context), ({ user, params }, response) => {
    response.json(getAttemptResult(context, user, params.attemptId));
  });

  router.get("/students/:studentId/results/:testId", waitForRanks(context), ({ user, params }, response) => {
    response.json(getStudentResult(context, user, params.studentId, params.testId));
  });
}
