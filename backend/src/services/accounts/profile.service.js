import {
  findUser,
  selectChildren,
  updatePasswordHash,
  updateUserRow,
} from "../../db/queries/accounts/users.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { hashPassword } from "../../passwords.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { isAccountPassword } from "./signInLimits.service.js";
import { renewToken, revokeUserTokens } from "./tokens.service.js";
import { resolveFileUrl } from "../uploads.service.js";
import { getUserRow, serializeUser } from "./users.service.js";

/** The signed-in user's own record, with a parent's linked children. */
export function getProfile(context, userId) {
  const children = selectChildren(context.database, userId).map((child) => ({
    id: child.id,
    name: child.name,
    batchName: child.batchName,
    photoUrl: createFileUrl(context, child.photoFileName),
  }));
  return {
    ...serializeUser(context, findUser(context.database, userId)),
    schoolName: context.config.schoolName,
    children,
  };
}

/** The app reads the profile at every start, which is when its token is renewed. */
export function refreshProfile(context, user) {
  renewToken(context, user);
  return getProfile(context, user.id);
}

/** A null `photoUrl` removes the photo. */
export function updateProfile(context, user, { photoUrl, ...changes }) {
  const account = { ...getUserRow(context, user.id), ...changes };
  if (photoUrl !== undefined) {
    account.photoFileName = resolveFileUrl(context, user, photoUrl, { fieldName: "photoUrl", kinds: ["image"] });
  }
  updateUserRow(context.database, account);
  return getProfile(context, user.id);
}

/** Sets the caller's password and signs their other devices out. A first password needs no `currentPassword`. */
export async function changePassword(context, user, { currentPassword, newPassword }) {
  const account = getUserRow(context, user.id);
  if (account.email === null) {
    throw new ApiError(409, "EMAIL_REQUIRED", "user.email must be set before a password can be used");
  }
  const isAuthorized = account.passwordHash === null || (await isAccountPassword(context, account, currentPassword));
  const passwordHash = await hashPassword(newPassword);
  // The password can be reset while it is being hashed, so the account is read again.
  if (!isAuthorized || getUserRow(context, user.id).passwordHash !== account.passwordHash) {
    throw createFieldError("currentPassword", "is incorrect", { code: "CURRENT_PASSWORD_INCORRECT" });
  }
  context.database.runInTransaction(() => {
    updatePasswordHash(context.database, user.id, passwordHash);
    revokeUserTokens(context, user.id, { exceptTokenHash: user.tokenHash });
  });
  return getProfile(context, user.id);
}
