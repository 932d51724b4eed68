import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  findIdWithoutRole,
  findUser,
  findUserByEmail,
  insertParentLink,
  insertUser,
  selectActiveUsersByPhone,
} from "../db/queries/users.queries.js";
import { createFieldError, createNotFoundError } from "../errors.js";
import { hashPassword } from "../passwords.js";
import { createFileUrl } from "../storage/signedUrls.js";
import { isStaff } from "./access.service.js";

/** Holds contact details, so it is only for the user themself and for admins. */
export function serializeUser(context, user) {
  return {
    id: user.id,
    role: user.role,
    name: user.name,
    phone: user.phone,
    email: user.email,
    photoUrl: createFileUrl(context, user.photoFileName),
    language: user.language,
    deletionRequestedAt: toTimestamp(user.deletionRequestedAt),
  };
}

export function assertUsersHaveRole({ database }, fieldName, userIds, role) {
  const userId = findIdWithoutRole(database, userIds, role);
  if (userId === undefined) {
    return;
  }
  throw findUser(database, userId)
    ? createFieldError(fieldName, `user ${JSON.stringify(userId)} must have role ${role}`)
    : createNotFoundError(role, userId);
}

/** Staff cannot sign in by code on a number that a student shares, so they need an email address. */
function assertStaffCanSignIn({ database }, phone) {
  const accounts = selectActiveUsersByPhone(database, phone);
  const hasStudent = accounts.some((account) => account.role === "student");
  if (hasStudent && accounts.some((account) => isStaff(account) && account.email === null)) {
    const message = "a teacher or admin who shares a number with a student must have an email address";
    throw createFieldError("phone", message, { status: 409, code: "STAFF_EMAIL_REQUIRED" });
  }
}

export async function createUser(context, { role, name, phone = null, email = null, password }) {
  const { database, clock } = context;
  const passwordHash = password ? await hashPassword(password) : null;
  return database.runInTransaction(() => {
    if (findUserByEmail(database, email)) {
      throw createFieldError("email", "is already used by another account", { status: 409, code: "EMAIL_IN_USE" });
    }
    const id = randomUUID();
    insertUser(database, { id, role, name, phone, email, passwordHash, createdAt: clock.getTime() });
    assertStaffCanSignIn(context, phone);
    return serializeUser(context, findUser(database, id));
  });
}

export function linkParent(context, { parentId, studentId }) {
  assertUsersHaveRole(context, "parentId", [parentId], "parent");
  assertUsersHaveRole(context, "studentId", [studentId], "student");
  insertParentLink(context.database, { parentId, studentId });
  return { parentId, studentId };
}
