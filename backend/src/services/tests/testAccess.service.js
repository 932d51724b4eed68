import { getTestStatus } from "@frontbench/shared/tests/tests.js";
import { selectChildIds } from "../../db/queries/access.queries.js";
import { findTest, isTestVisibleToStudents, selectTaughtBatchIds } from "../../db/queries/tests/tests.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { assertBatchIsCurrent, assertRole, canManageBatch, isStaff } from "../access.service.js";

/** Returns the test's batches whose students `user` may see by name. */
export function listOwnTestBatchIds(context, user, test) {
  return test.batchIds.filter((batchId) => canManageBatch(context, user, batchId));
}

/** Returns the test's batches in which `user` teaches one of its subjects. An admin has all of them. */
export function listTaughtTestBatchIds({ database }, user, test) {
  return user.role === "admin" ? test.batchIds : selectTaughtBatchIds(database, test.id, user.id);
}

export function canEditTest(context, user, test) {
  return listTaughtTestBatchIds(context, user, test).length > 0;
}

/** Applies to staff who can see the test. */
export function canReadAnswerKey(context, user, test) {
  return getTestStatus(test, context.clock.getTime()) === "closed" || canEditTest(context, user, test);
}

export function listFamilyStudentIds({ database }, user) {
  return user.role === "parent" ? selectChildIds(database, user.id) : [user.id];
}

function canViewTest(context, user, test) {
  if (!isStaff(user)) {
    return isTestVisibleToStudents(context.database, test.id, listFamilyStudentIds(context, user));
  }
  return test.published ? listOwnTestBatchIds(context, user, test).length > 0 : canEditTest(context, user, test);
}

/** Returns the test's row. Throws 404 when it is missing, outside the user's batches, or a draft of another subject. */
export function getVisibleTest(context, user, testId) {
  const test = findTest(context.database, testId);
  if (!test || !canViewTest(context, user, test)) {
    throw createNotFoundError("test", testId);
  }
  return test;
}

/** Like getVisibleTest, but only for a teacher of one of the test's batches or an admin. */
export function getManagedTest(context, user, testId) {
  assertRole(user, ["teacher", "admin"]);
  return getVisibleTest(context, user, testId);
}

export function assertCanEditTest(context, user, test) {
  const batchIds = listTaughtTestBatchIds(context, user, test);
  if (batchIds.length === 0) {
    throw new ApiError(403, "FORBIDDEN", `user teaches none of the subjects of test ${test.id} in its batches`);
  }
  batchIds.forEach((batchId) => assertBatchIsCurrent(context, batchId));
}

/** The check before a write: like getManagedTest, but only for the teachers of the test's subjects. */
export function getEditableTest(context, user, testId) {
  const test = getManagedTest(context, user, testId);
  assertCanEditTest(context, user, test);
  return test;
}
