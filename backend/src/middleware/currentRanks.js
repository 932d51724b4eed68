import { rankUserTests } from "../services/results/ranking.service.js";

/**
 * Waits for the due ranks that the user can read, so that no read depends on the job's interval.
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
