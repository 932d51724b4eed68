import { ZodError } from "zod";

/** A failure that the client can act on. The app shows its own text for `code`. */
export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** A row outside the caller's scope gets the same error as a missing row. */
export function createNotFoundError(entityName, id) {
  return new ApiError(404, "NOT_FOUND", `${entityName} with id ${JSON.stringify(id)} was not found`);
}

/** `path` names the input field at fault, so that a form can mark it. */
export function createFieldError(path, message, { status = 400, code = "VALIDATION_FAILED" } = {}) {
  return new ApiError(status, code, `${path}: ${message}`, [{ path, message }]);
}

const MAX_REPORTED_ISSUE_COUNT = 20;
const STORAGE_FULL_CODES = new Set(["SQLITE_FULL", "ENOSPC", "EDQUOT"]);

/** Maps any thrown value to the error that REST and WebSocket clients receive. */
export function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    const details = error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map((issue) => ({ path: issue.path.join("."), message: issue.message }));
    return new ApiError(400, "VALIDATION_FAILED", `${details[0].path || "input"}: ${details[0].message}`, details);
  }
  if (STORAGE_FULL_CODES.has(error.code)) {
    return new ApiError(507, "STORAGE_FULL", "the server's disk is full; the write was not applied");
  }
  return new ApiError(500, "INTERNAL_ERROR", "unexpected server error");
}
