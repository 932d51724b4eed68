import { getAttemptResult } from "../../services/results/results.service.js";

export function registerResultRoutes(router, context) {
  router.get("/attempts/:attemptId/result", ({ user, params }, response) => {
    response.json(getAttemptResult(context, user, params.attemptId));
  });
}
