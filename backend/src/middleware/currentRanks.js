import { rankUserTests } from "../services/results/ranking.service.js";

/**
 * Waits for the ranks that are due in the user's batches, so that no read depends on the job's interval.
 * With `roles`, a user of any other role does not wait.
 */
export function waitForRanks(context, roles) {
  return async (request, _response, next) => {
    if (roles === undefined || roles.includes(request.user.role)) {
      await rankUserTests(context, request.user);
    }
    next();
  };
}
