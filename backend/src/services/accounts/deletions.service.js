import { getDeletionDeadline } from "@frontbench/shared/accounts.js";
import { DAY_MS } from "@frontbench/shared/time.js";
import {
  markUserDeleted,
  selectDeletedUserIds,
  selectDeletionRequestPage,
} from "../../db/queries/accounts/deletions.queries.js";
import { selectChildIdsWithOnlyParentPhone, updateUserRow } from "../../db/queries/accounts/users.queries.js";
import { endMemberships } from "../../db/queries/school/memberships.queries.js";
import { ApiError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { anonymizeFeeRecords } from "../fees/receipts.service.js";
import { runWriteOnce } from "../idempotency.service.js";
import { completeDeparture, publishAdminChange } from "../school/schoolChanges.service.js";
import { completePendingErasures } from "./erasures.service.js";
import { getProfile } from "./profile.service.js";
import { revokeUserTokens } from "./tokens.service.js";
import { assertAdminRemains, getUserRow, removeChildPhone, serializeUser } from "./users.service.js";

/** A repeated request keeps the first one's deadline. */
export function requestDeletion(context, user) {
  const account = getUserRow(context, user.id);
  updateUserRow(context.database, {
    ...account,
    deletionRequestedAt: account.deletionRequestedAt ?? context.clock.getTime(),
  });
  publishAdminChange(context);
  return getProfile(context, user.id);
}

export function withdrawDeletionRequest(context, user) {
  updateUserRow(context.database, { ...getUserRow(context, user.id), deletionRequestedAt: null });
  publishAdminChange(context);
  return getProfile(context, user.id);
}

/** Oldest first. `remainingDayCount` is 0 or less for an overdue request. */
export function listDeletionRequests(context, { cursor, limit }) {
  const rows = selectDeletionRequestPage(context.database, { cursor, limit });
  return buildPage(rows, { limit, sortField: "deletionRequestedAt" }, ({ id, deletionRequestedAt }) => ({
    ...serializeUser(context, getUserRow(context, id)),
    remainingDayCount: Math.ceil((getDeletionDeadline(deletionRequestedAt) - context.clock.getTime()) / DAY_MS),
  }));
}

function closeAccount(context, editor, userId) {
  const { database, clock } = context;
  const user = getUserRow(context, userId);
  // A deactivated user cannot send a request, so an admin may delete one without it.
  if (user.deletionRequestedAt === null && user.deactivatedAt === null) {
    throw new ApiError(409, "DELETION_NOT_REQUESTED", "user must have deletionRequestedAt set or be deactivated");
  }
  selectChildIdsWithOnlyParentPhone(database, user).forEach((childId) => removeChildPhone(context, editor, childId));
  completeDeparture(context, [userId], endMemberships(database, { userIds: [userId], leftAt: clock.getTime() }));
  markUserDeleted(database, userId, clock.getTime());
  anonymizeFeeRecords(context, userId);
  assertAdminRemains(context);
  revokeUserTokens(context, userId);
}

/** The first transaction decides the outcome. If a later step fails, a job completes the erasure. */
export async function deleteUser(context, userId, writeIdentity = { userId }) {
  const { database, logger } = context;
  runWriteOnce(context, { ...writeIdentity, requestContent: { deletedUserId: userId } }, () =>
    database.runInTransaction(() => closeAccount(context, { id: writeIdentity.userId }, userId)),
  );
  await completePendingErasures(context).catch((error) => logger.error({ userId, err: error }, "erasure failed"));
}

/** A phone asks this about the accounts whose drafts it holds. */
export function listDeletedUserIds({ database }, { userIds }) {
  return { userIds: selectDeletedUserIds(database, userIds) };
}
