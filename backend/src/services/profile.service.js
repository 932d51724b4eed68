import { findUser, selectChildren, updateLanguage } from "../db/queries/users.queries.js";
import { createFileUrl } from "../storage/signedUrls.js";
import { renewToken } from "./tokens.service.js";
import { serializeUser } from "./users.service.js";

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

export function updateProfile(context, user, { language }) {
  updateLanguage(context.database, user.id, language);
  return getProfile(context, user.id);
}
