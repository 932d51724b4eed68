import { ApiError, toApiError } from "../errors.js";

/** Express, its body parser and its file sender report client errors through `error.status`. */
function toHttpError(error) {
  if (error instanceof ApiError || !(error.status >= 400 && error.status < 500)) {
    return toApiError(error);
  }
  if (error.type === "entity.parse.failed") {
    return new ApiError(400, "MALFORMED_JSON", "request body is not a valid JSON object");
  }
  if (error.type === "entity.too.large") {
    return new ApiError(413, "BODY_TOO_LARGE", `request body exceeds the limit of ${error.limit} bytes`);
  }
  if (error.status === 404) {
    return new ApiError(404, "NOT_FOUND", "file was not found");
  }
  return new ApiError(error.status, "INVALID_REQUEST", error.message);
}

export function rejectUnknownRoute(request) {
  throw new ApiError(404, "NOT_FOUND", `no route matches ${request.method} ${request.path}`);
}

export function createErrorHandler({ logger }) {
  return (error, request, response, _next) => {
    const apiError = toHttpError(error);
    // The route pattern is logged, never the URL, which can hold a signature or a search for a phone number.
    const logFields = {
      method: request.method,
      route: request.route?.path,
      userId: request.user?.id,
      code: apiError.code,
    };
    if (apiError.status >= 500 && apiError !== error) {
      logger.error({ ...logFields, err: error }, "request failed");
    } else {
      logger.debug(logFields, "request refused");
    }
    if (response.headersSent) {
      response.destroy();
    } else {
      response.status(apiError.status).type("json").json(apiError);
    }
  };
}
