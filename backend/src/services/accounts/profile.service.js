import {
  findUser,
  selectChildren,
  updatePasswordHash,
  updateUserRow,
} from "../../db/queries/accounts/users.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { hashPassword } from "../../passwords.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { publishChange } from "../changes.service.js";
import { runWriteOnce } from "../idempotency.service.js";
import { isAccountPassword } from "./signInLimits.service.js";
import { renewToken, revokeUserTokens } from "./tokens.service.js";
import { resolveFileUrl } from "../uploads.service.js";
import { getUserRow, serializeUser } from "./users.service.js";

/** The signed-in user's own record, under the name that they chose, with a parent's linked children. */
export function getProfile(context, userId) {
  const children = selectChildren(context.database, userId).map((child) => ({
    id: child.id,
    name: child.name,
    batchName: child.batchName,
    photoUrl: createFileUrl(context, child.photoFileName),
  }));
  const user = findUser(context.database, userId);
  return {
    ...serializeUser(context, user),
    name: user.preferredName ?? user.name,
    enrolledName: user.name,
    hasLanguage: user.hasLanguage,
    schoolName: context.config.schoolName,
    privacyPolicyUrl: context.config.privacyPolicyUrl ?? null,
    children,
  };
}

/** The app reads the profile at every start, which is when its token is renewed. */
export function refreshProfile(context, user) {
  renewToken(context, user);
  return getProfile(context, user.id);
}

/** `name` leaves the enrolled name as it is. A null `photoUrl` removes the photo. */
export function updateProfile(context, user, { name, language, photoUrl }) {
  const account = {
    ...getUserRow(context, user.id),
    ...(name && { preferredName: name }),
    ...(language && { language, hasLanguage: true }),
  };
  if (photoUrl !== undefined) {
    account.photoFileName = resolveFileUrl(context, user, photoUrl, { fieldName: "photoUrl", kinds: ["image"] });
  }
  updateUserRow(context.database, account);
  publishChange(context, [user.id], ["profile"]);
  return getProfile(context, user.id);
}

/** Sets the caller's password and signs their other devices out. A first password needs no `currentPassword`. */
export async function changePassword(context, user, { currentPassword, newPassword }, writeIdentity) {
  const account = getUserRow(context, user.id);
  if (account.email === null) {
    throw new ApiError(409, "EMAIL_REQUIRED", "user.email must be set before a password can be used");
  }
  const isAuthorized = account.passwordHash === null || (await isAccountPassword(context, account, currentPassword));
  const passwordHash = await hashPassword(newPassword);

  function storePassword() {
    // The password can be reset while it is being hashed, so the account is read again.
    if (!isAuthorized || getUserRow(context, user.id).passwordHash !== account.passwordHash) {
      throw createFieldError("currentPassword", "is incorrect", { code: "CURRENT_PASSWORD_INCORRECT" });
    }
    updatePasswordHash(context.database, user.id, passwordHash);
    revokeUserTokens(context, user.id, { exceptTokenHash: user.tokenHash });
    return getProfile(context, user.id);
  }

  // The passwords are not part of the request content, which is stored under a fast hash.
  return runWriteOnce(context, { ...writeIdentity, requestContent: "changePassword" }, () =>
    context.database.runInTransaction(storePassword),
  );
}
