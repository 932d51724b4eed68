import { randomUUID } from "node:crypto";
import { LIMITS } from "@frontbench/shared/limits.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectUserBatchIds } from "../../db/queries/access.queries.js";
import { selectBatchPage } from "../../db/queries/school/batches.queries.js";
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
  selectActiveUsersByPhone,
  selectChildren,
  selectParents,
  selectUserPage,
  updateUserRow,
} from "../../db/queries/accounts/users.queries.js";
import { ApiError, createFieldError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { hashPassword } from "../../passwords.js";
import { createFileUrl } from "../../storage/signedUrls.js";
import { isStaff } from "../access.service.js";
import { runWriteOnce } from "../idempotency.service.js";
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
    phone: user.phone,
    email: user.email,
    admissionNumber: user.admissionNumber,
    photoUrl: createFileUrl(context, user.photoFileName),
    language: user.language,
    hasPassword: user.passwordHash !== null,
    isActive: user.deactivatedAt === null,
    deletionRequestedAt: toTimestamp(user.deletionRequestedAt),
  };
}

function serializeListedUser(context, user) {
  return { ...serializeUser(context, user), batchName: user.batchName };
}

export function getUserRow({ database }, userId) {
  const user = findUser(database, userId);
  if (!user) {
    throw createNotFoundError("user", userId);
  }
  return user;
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

/** Call this after a change to an admin, inside its transaction. */
export function assertAdminRemains({ database }) {
  if (countUsableAdmins(database) === 0) {
    throw new ApiError(409, "LAST_ADMIN", "at least one active admin with a phone or email must remain");
  }
}

/** Staff cannot sign in by code on a number that a student shares, so they need an email address. */
export function assertStaffCanSignIn({ database }, phone) {
  const accounts = selectActiveUsersByPhone(database, phone);
  const hasStudent = accounts.some((account) => account.role === "student");
  if (hasStudent && accounts.some((account) => isStaff(account) && account.email === null)) {
    const message = "a teacher or admin who shares a number with a student must have an email address";
    throw createFieldError("phone", message, { status: 409, code: "STAFF_EMAIL_REQUIRED" });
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
      return serializeUser(context, findUser(database, user.id));
    }),
  );
}

/** Changes the fields that `changes` holds and keeps the others. */
export async function updateUser(context, userId, { password, isActive, ...changes }) {
  const { database, clock } = context;
  const passwordHash = password ? await hashPassword(password) : null;
  return database.runInTransaction(() => {
    const storedUser = getUserRow(context, userId);
    const user = { ...storedUser, ...changes, passwordHash: passwordHash ?? storedUser.passwordHash };
    if (isActive !== undefined) {
      user.deactivatedAt = isActive ? null : (storedUser.deactivatedAt ?? clock.getTime());
    }
    assertIdentifiersAreUnique(context, user);
    updateUserRow(database, user);
    if (user.deactivatedAt === null) {
      resumeMemberships(database, userId, clock.getTime());
    } else {
      suspendMemberships(database, userId, user.deactivatedAt);
    }
    assertStaffCanSignIn(context, user.phone);
    if (user.role === "admin") {
      assertAdminRemains(context);
    }
    if (CREDENTIAL_FIELDS.some((field) => user[field] !== storedUser[field])) {
      revokeUserTokens(context, userId);
      clearAccountFailures(context, userId);
    }
    return serializeUser(context, user);
  });
}

/** A user with their parents, children and batches. */
export function getUser(context, userId) {
  const { database } = context;
  const user = getUserRow(context, userId);
  const isBatchMember = user.role === "student" || user.role === "teacher";
  const batchIds = isBatchMember ? selectUserBatchIds(database, user) : [];
  const batches = selectBatchPage(database, { batchIds, limit: LIMITS.maxPageSize });
  return {
    ...serializeUser(context, user),
    parents: selectParents(database, userId).map((parent) => serializeUser(context, parent)),
    children: selectChildren(database, userId).map((child) => serializeListedUser(context, child)),
    batches: batches.map(({ id, name, courseTitle }) => ({ id, name, courseTitle })),
  };
}

/** Returns the digits of a whole or partial phone number without its trunk prefix, or null for other text. */
function extractPhoneDigits(search) {
  return /^[\d\s()+-]+$/.test(search) ? search.replace(/\D/g, "").replace(/^0(?=\d{5})/, "") || null : null;
}

export function listUsers(context, { role, batchId, search, cursor, limit }) {
  const phoneDigits = search && extractPhoneDigits(search);
  const rows = selectUserPage(context.database, { role, batchId, search, phoneDigits, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, (user) => serializeListedUser(context, user));
}

export function linkParent(context, { parentId, studentId }) {
  assertUsersHaveRole(context, "parentId", [parentId], "parent");
  assertUsersHaveRole(context, "studentId", [studentId], "student");
  insertParentLink(context.database, { parentId, studentId });
  return { parentId, studentId };
}

export function unlinkParent({ database }, parentLink) {
  deleteParentLink(database, parentLink);
}
