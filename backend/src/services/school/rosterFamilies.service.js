// Matches one roster row's student and parents with stored accounts, and creates those that are missing.

import { randomUUID } from "node:crypto";
import {
  findUserByAdmissionNumber,
  findUserByEmail,
  insertParentLink,
  insertUser,
  selectChildren,
  selectParents,
  selectStudentsWithoutContact,
  selectUsersByPhone,
  updateUserRow,
} from "../../db/queries/accounts/users.queries.js";
import { ApiError } from "../../errors.js";
import { listFamilyPhones } from "../../importers/readRoster.js";
import { createNameKey } from "../../importers/rosterRow.js";
import { isStaff } from "../access.service.js";
import { assertStaffCanSignIn } from "../accounts/users.service.js";

function hasSameName(first, second) {
  return createNameKey(first.name) === createNameKey(second.name);
}

function createAccount({ database, clock }, role, { name, phone, email = null, admissionNumber = null }) {
  const id = randomUUID();
  insertUser(database, {
    id,
    role,
    name,
    phone,
    email,
    admissionNumber,
    passwordHash: null,
    createdAt: clock.getTime(),
  });
  return id;
}

/** A student is identified by admission number, or else by name together with a family contact or the batch. */
function findStoredStudent({ database }, row, { phoneAccounts, batch }) {
  const familyStudents = [...phoneAccounts, findUserByEmail(database, row.email)]
    .flatMap((account) => (account?.role === "parent" ? selectChildren(database, account.id) : account))
    .filter((account) => account?.role === "student");

  const numberHolder = findUserByAdmissionNumber(database, row.admissionNumber);
  if (numberHolder) {
    // Students can edit their names, so a family contact also confirms the match.
    const isConfirmed = hasSameName(numberHolder, row) || familyStudents.some(({ id }) => id === numberHolder.id);
    if (numberHolder.role !== "student" || !isConfirmed) {
      const message = `admission number ${JSON.stringify(row.admissionNumber)} belongs to a user with another name and phone`;
      throw new ApiError(409, "ADMISSION_NUMBER_IN_USE", message, { value: row.admissionNumber });
    }
    return numberHolder;
  }

  const classmates = selectStudentsWithoutContact(database, row.name).filter(({ id }) => batch?.studentIds.has(id));
  return [...familyStudents, ...classmates].find(
    (student) => hasSameName(student, row) && (student.admissionNumber === null || row.admissionNumber === null),
  );
}

/** Fills the empty fields of a stored account and overwrites none. Returns whether a field was filled. */
function fillEmptyFields({ database }, storedAccount, values) {
  const fields = ["admissionNumber", "phone", "email"].filter((field) => !storedAccount[field] && values[field]);
  if (fields.length > 0) {
    updateUserRow(database, { ...storedAccount, ...Object.fromEntries(fields.map((field) => [field, values[field]])) });
  }
  return fields.length > 0;
}

/** A parent is identified by phone and name. For one who is already linked to the student, either is enough. */
function findStoredParent(parent, row, { phoneAccounts, linkedParents }) {
  const phoneHolders = phoneAccounts.filter(({ role, phone }) => role === "parent" && phone === parent.phone);
  const isOnRow = (account) => row.parents.some((rowParent) => hasSameName(rowParent, account));
  const storedParent =
    [...linkedParents, ...phoneHolders].find((account) => hasSameName(account, parent)) ??
    linkedParents.find((account) => account.phone === parent.phone && !isOnRow(account));
  if (!storedParent && phoneHolders.length > 0 && !phoneHolders.some(isOnRow)) {
    const message = `phone ${parent.phone} belongs to an enrolled parent with another name`;
    throw new ApiError(409, "PHONE_IN_USE", message, { value: parent.phone });
  }
  return storedParent;
}

/** Returns {id, isNew, isChanged, hasOtherPhone}. */
function saveAccount(context, role, fields, storedAccount) {
  if (!storedAccount) {
    return { id: createAccount(context, role, fields), isNew: true, isChanged: true, hasOtherPhone: false };
  }
  return {
    id: storedAccount.id,
    isNew: false,
    isChanged: fillEmptyFields(context, storedAccount, fields),
    hasOtherPhone: Boolean(storedAccount.phone && fields.phone) && storedAccount.phone !== fields.phone,
  };
}

/** Call this inside a transaction. Returns the saved `student` and `parents`, and the row's `warningCodes`. */
export function enrolFamily(context, row, batch) {
  const { database } = context;
  const phoneAccounts = listFamilyPhones(row).flatMap((phone) => selectUsersByPhone(database, phone));
  const storedStudent = findStoredStudent(context, row, { phoneAccounts, batch });
  const linkedParents = storedStudent ? selectParents(database, storedStudent.id) : [];

  // Siblings are often listed with one email address, which can identify only one account.
  const emailHolder = findUserByEmail(database, row.email);
  const isEmailInUse = emailHolder !== undefined && emailHolder.id !== storedStudent?.id;
  const email = isEmailInUse ? null : row.email;
  const student = saveAccount(context, "student", { ...row, email }, storedStudent);

  const parents = row.parents
    .filter((parent) => parent.phone !== null)
    .map((parent) =>
      saveAccount(context, "parent", parent, findStoredParent(parent, row, { phoneAccounts, linkedParents })),
    );
  const unlinkedParents = parents.filter((parent) => !linkedParents.some(({ id }) => id === parent.id));
  unlinkedParents.forEach((parent) => insertParentLink(database, { parentId: parent.id, studentId: student.id }));
  phoneAccounts.filter(isStaff).forEach((account) => assertStaffCanSignIn(context, account.phone));

  const accounts = [student, ...parents];
  const warningCodes = [
    isEmailInUse && "EMAIL_SKIPPED",
    !storedStudent && !row.phone && !email && "NO_SIGN_IN",
    parents.length === 0 && linkedParents.length === 0 && "NO_PARENT",
    accounts.some((account) => account.hasOtherPhone) && "PHONE_KEPT",
  ];
  return {
    student,
    parents,
    isChanged: unlinkedParents.length > 0 || accounts.some((account) => account.isChanged),
    warningCodes: warningCodes.filter(Boolean),
  };
}
