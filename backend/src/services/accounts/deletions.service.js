import { getDeletionDeadline } from "@frontbench/shared/accounts.js";
import { DAY_MS } from "@frontbench/shared/time.js";
import {
  erasePersonalData,
  selectDeletionRequestPage,
  truncateWriteAheadLog,
} from "../../db/queries/accounts/deletions.queries.js";
import { endMemberships } from "../../db/queries/school/memberships.queries.js";
import { deleteUploads, selectUnreferencedFileNames } from "../../db/queries/uploads.queries.js";
import { updateUserRow } from "../../db/queries/accounts/users.queries.js";
import { ApiError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { deleteUploadedFiles } from "../../storage/uploadedFiles.js";
import { getProfile } from "./profile.service.js";
import { revokeUserTokens } from "./tokens.service.js";
import { assertAdminRemains, getUserRow, serializeUser } from "./users.service.js";

/** A repeated request keeps the first one's deadline. */
export function requestDeletion(context, user) {
  const account = getUserRow(context, user.id);
  updateUserRow(context.database, {
    ...account,
    deletionRequestedAt: account.deletionRequestedAt ?? context.clock.getTime(),
  });
  return getProfile(context, user.id);
}

export function withdrawDeletionRequest(context, user) {
  updateUserRow(context.database, { ...getUserRow(context, user.id), deletionRequestedAt: null });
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

/** Returns the files to delete: the user's own unused uploads, and anyone's that only the erased rows referred to. */
function eraseUser({ database, clock }, user) {
  const currentTime = clock.getTime();
  const selectUnusedFiles = (ownerId) => selectUnreferencedFileNames(database, { createdUntil: currentTime, ownerId });
  const ownFileNames = selectUnusedFiles(user.id);
  const previouslyUnusedFileNames = new Set(selectUnusedFiles(null));
  endMemberships(database, { userId: user.id, leftAt: currentTime });
  erasePersonalData(database, user, currentTime);
  return [...ownFileNames, ...selectUnusedFiles(null).filter((fileName) => !previouslyUnusedFileNames.has(fileName))];
}

/** A deactivated user cannot send a request, so an admin may delete one without it. */
export async function deleteUser(context, userId) {
  const { database, config, logger } = context;
  const user = getUserRow(context, userId);
  if (user.deletionRequestedAt === null && user.deactivatedAt === null) {
    throw new ApiError(409, "DELETION_NOT_REQUESTED", "user must have deletionRequestedAt set or be deactivated");
  }
  const fileNames = database.runInTransaction(() => {
    const unusedFileNames = eraseUser(context, user);
    assertAdminRemains(context);
    revokeUserTokens(context, userId);
    return unusedFileNames;
  });
  // The rows are deleted last, so that after a crash the clean-up job still finds the files.
  await deleteUploadedFiles(config, fileNames);
  deleteUploads(database, fileNames);
  if (!truncateWriteAheadLog(database)) {
    logger.warn({ userId }, "a reader blocked the truncation of the write-ahead log; a restart removes the log");
  }
}
