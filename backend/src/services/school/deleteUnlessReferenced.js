import { publishAdminChange } from "./schoolChanges.service.js";

/** Runs `deleteRows` in a transaction, and throws `conflictError` when a foreign key still refers to a row. */
export function deleteUnlessReferenced(context, deleteRows, conflictError) {
  try {
    context.database.runInTransaction(deleteRows);
  } catch (error) {
    throw error.code === "SQLITE_CONSTRAINT_FOREIGNKEY" ? conflictError : error;
  }
  publishAdminChange(context);
}
