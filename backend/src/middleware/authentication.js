import { assertRole } from "../services/access.service.js";
import { authenticateBearer } from "../services/accounts/tokens.service.js";

/** Sets `request.user`, or answers 401. */
export function requireUser(context) {
  return (request, _response, next) => {
    request.user = authenticateBearer(context, request.headers.authorization);
    next();
  };
}

export function requireRole(...roles) {
  return (request, _response, next) => {
    assertRole(request.user, roles);
    next();
  };
}
