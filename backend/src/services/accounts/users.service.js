import { randomUUID } from "node:crypto";
import { RESOURCES } from "@frontbench/shared/resources.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { resumeMemberships, suspendMemberships } from "../../db/queries/school/memberships.queries.js";
import {
  countUsableAdmins,
  deleteParentLink,
  findIdWithoutRole,
  findUser,
  findUserByAdmissionNumber,
  findUserByEmail,
  insertParentLink,
  insertUser,
  selectActiveUserIds,
  selectChildIdsWithOnlyParentPhone,
  selectUsersByPhone,
  updateUserRow,
} from "../../db/queries/accounts/users.queries.js";
import { ApiError, createFieldError, createNotFoundError } from "../../errors.js";
import { hashPassword } from "../../passwords.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { isStaff } from "../access.service.js";
import { publishChange } from "../changes.service.js";
import { assertExpectedVersion, listChangedFields, recordEdit } from "../edits.service.js";
import { runWriteOnce } from "../idempotency.service.js";
import { notifyUsers } from "../notifications.service.js";
import {
  completeDeparture,
  publishAdminChange,
  publishFamilyChange,
  publishRosterChange,
} from "../school/schoolChanges.service.js";
import { clearAccountFailures } from "./signInLimits.service.js";
import { revokeUserTokens } from "./tokens.service.js";

// A change to any of these signs the user out on every device.
const CREDENTIAL_FIELDS = ["phone", "email", "passwordHash", "deactivatedAt"];

/** Holds contact details, so it is only for the user themself and for admins. */
export function serializeUser(context, user) {
  return {
    id: user.id,
    role: user.role,
    name: user.name,
    preferredName: user.preferredName,
    phone: user.phone,
    email: user.email,
    admissionNumber: user.admissionNumber,
    photoUrl: createFileUrl(context, user.photoFileName),
    language: user.language,
    hasPassword: user.passwordHash !== null,
    isActive: user.deactivatedAt === null,
    deletionRequestedAt: toTimestamp(user.deletionRequestedAt),
    version: user.version,
  };
}

export function getUserRow({ database }, userId) {
  const user = findUser(database, userId);
  if (!user || user.isDeleted) {
    throw createNotFoundError("user", userId);
  }
  return user;
}

export function assertUsersHaveRole({ database }, fieldName, userIds, role) {
  const userId = findIdWithoutRole(database, userIds, role);
  if (userId === undefined) {
    return;
  }
  const user = findUser(database, userId);
  throw user && !user.isDeleted
    ? createFieldError(fieldName, `user ${JSON.stringify(userId)} must have role ${role}`)
    : createNotFoundError(role, userId);
}

/** Call this after a change to an admin, inside its transaction. */
export function assertAdminRemains({ database }) {
  if (countUsableAdmins(database) === 0) {
    throw new ApiError(409, "LAST_ADMIN", "at least one active admin with a phone or email must remain");
  }
}

/** `accounts` are those on a number that a student, active or not, shares. Staff cannot sign in by code on it. */
export function assertStaffHaveEmail(accounts) {
  if (accounts.some((account) => isStaff(account) && account.deactivatedAt === null && account.email === null)) {
    const message = "a teacher or admin who shares a number with a student must have an email address";
    throw createFieldError("phone", message, { status: 409, code: "STAFF_EMAIL_REQUIRED" });
  }
}

function assertStaffCanSignIn({ database }, phone) {
  const accounts = selectUsersByPhone(database, phone);
  if (accounts.some((account) => account.role === "student")) {
    assertStaffHaveEmail(accounts);
  }
}

function assertIdentifiersAreUnique({ database }, { id, email, admissionNumber }) {
  const isOtherUser = (user) => user !== undefined && user.id !== id;
  const message = "is already used by another account";
  if (isOtherUser(findUserByEmail(database, email))) {
    throw createFieldError("email", message, { status: 409, code: "EMAIL_IN_USE" });
  }
  if (isOtherUser(findUserByAdmissionNumber(database, admissionNumber))) {
    throw createFieldError("admissionNumber", message, { status: 409, code: "ADMISSION_NUMBER_IN_USE" });
  }
}

/** `writeIdentity` is the optional {userId, idempotencyKey} of the request. */
export async function createUser(context, input, writeIdentity = {}) {
  const { database, clock } = context;
  const { role, name, phone = null, email = null, admissionNumber = null, password } = input;
  // The password is not part of the request content, which is stored under a fast hash.
  const fields = { role, name, phone, email, admissionNumber };
  const passwordHash = password ? await hashPassword(password) : null;
  return runWriteOnce(context, { ...writeIdentity, requestContent: fields }, () =>
    database.runInTransaction(() => {
      const user = { ...fields, id: randomUUID(), passwordHash, createdAt: clock.getTime() };
      assertIdentifiersAreUnique(context, user);
      insertUser(database, user);
      assertStaffCanSignIn(context, phone);
      publishAdminChange(context);
      return serializeUser(context, findUser(database, user.id));
    }),
  );
}

function updateMemberships(context, user) {
  const { database, clock } = context;
  if (user.deactivatedAt === null) {
    publishRosterChange(context, resumeMemberships(database, user.id, clock.getTime()));
    publishFamilyChange(context, [user.id], RESOURCES);
  } else {
    completeDeparture(context, [user.id], suspendMemberships(database, user.id, user.deactivatedAt));
  }
}

function applyUserChanges(context, editor, userId, { expectedVersion, passwordHash, ...changes }) {
  const { database, clock } = context;
  const storedUser = getUserRow(context, userId);
  assertExpectedVersion(context, storedUser, expectedVersion);
  const fieldNames = listChangedFields(serializeUser(context, storedUser), { ...changes, password: passwordHash });
  const user = { ...storedUser, ...changes, passwordHash: passwordHash ?? storedUser.passwordHash };
  if (fieldNames.includes("isActive")) {
    user.deactivatedAt = changes.isActive ? null : clock.getTime();
  }
  assertIdentifiersAreUnique(context, user);
  updateUserRow(database, user);
  assertStaffCanSignIn(context, user.phone);
  if (user.role === "admin") {
    assertAdminRemains(context);
  }
  if (fieldNames.includes("isActive")) {
    updateMemberships(context, user);
  }
  if (CREDENTIAL_FIELDS.some((field) => user[field] !== storedUser[field])) {
    revokeUserTokens(context, userId);
    clearAccountFailures(context, userId);
  }
  recordEdit(context, editor, { tableName: "users", entityId: userId, fieldNames });
  publishFamilyChange(context, [userId], ["profile"]);
  publishAdminChange(context);
  return serializeUser(context, findUser(database, userId));
}

/** Changes the fields that are given and keeps the others. The editor is `writeIdentity.userId`. */
export async function updateUser(context, userId, { password, ...changes }, writeIdentity = { userId }) {
  const passwordHash = password ? await hashPassword(password) : undefined;
  const editor = { id: writeIdentity.userId };
  return runWriteOnce(context, { ...writeIdentity, requestContent: { userId, changes } }, () =>
    context.database.runInTransaction(() => applyUserChanges(context, editor, userId, { ...changes, passwordHash })),
  );
}

export function linkParent(context, { parentId, studentId }) {
  assertUsersHaveRole(context, "parentId", [parentId], "parent");
  assertUsersHaveRole(context, "studentId", [studentId], "student");
  insertParentLink(context.database, { parentId, studentId });
  publishChange(context, [parentId], RESOURCES);
  publishAdminChange(context);
  return { parentId, studentId };
}

/** `relativeIds` are the parents of a student, or the children of a parent. */
export function linkRelatives(context, userId, relativeIds) {
  const isStudent = getUserRow(context, userId).role === "student";
  const links = relativeIds.map((relativeId) =>
    isStudent ? { parentId: relativeId, studentId: userId } : { parentId: userId, studentId: relativeId },
  );
  context.database.runInTransaction(() => links.forEach((link) => linkParent(context, link)));
}

/** A former parent must not be able to sign in as the child with a code. */
export function removeChildPhone(context, editor, studentId) {
  applyUserChanges(context, editor, studentId, { phone: null });
  const adminIds = selectActiveUserIds(context.database, "admin");
  notifyUsers(context, adminIds, { type: "student_phone_removed", entityId: studentId, studentId });
}

export function unlinkParent(context, editor, { parentId, studentId }) {
  const { database } = context;
  database.runInTransaction(() => {
    const parent = findUser(database, parentId);
    if (parent && selectChildIdsWithOnlyParentPhone(database, parent).includes(studentId)) {
      removeChildPhone(context, editor, studentId);
    }
    deleteParentLink(database, { parentId, studentId });
    publishChange(context, [parentId], RESOURCES);
    publishAdminChange(context);
  });
}
