import { findTest } from "../../db/queries/tests/tests.queries.js";
import { createNotFoundError } from "../../errors.js";
import { assertRole, canViewBatch, isStaff } from "../access.service.js";

/** Returns the test's row. Throws 404 when it is missing, outside the user's batches, or a draft and the user is not staff. */
export function getVisibleTest(context, user, testId) {
  const test = findTest(context.database, testId);
  if (!test || !(test.published || isStaff(user)) || !canViewBatch(context, user, test.batchId)) {
    throw createNotFoundError("test", testId);
  }
  return test;
}

/** Like getVisibleTest, but only for a teacher of the test's batch or an admin. */
export function getManagedTest(context, user, testId) {
  assertRole(user, ["teacher", "admin"]);
  return getVisibleTest(context, user, testId);
}
