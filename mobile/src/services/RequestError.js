/** A failed REST or socket request. `status` is null when there is no HTTP status. The screens translate `code`. */
export class RequestError extends Error {
  constructor({ code, message, details, status = null }) {
    super(message);
    this.name = "RequestError";
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

const TRANSIENT_ERROR_CODES = new Set([
  "NETWORK_ERROR",
  "TIMEOUT",
  "SERVER_UNAVAILABLE",
  "INTERNAL_ERROR",
  "STORAGE_FULL",
  "RATE_LIMITED",
  // Queued work waits for the updated app.
  "APP_UPDATE_REQUIRED",
]);

/** Whether the same request may succeed when it is sent again. */
export function isTransientError(error) {
  return TRANSIENT_ERROR_CODES.has(error.code);
}
