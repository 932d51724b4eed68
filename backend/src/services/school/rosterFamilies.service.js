// Matches one roster row's student and parents with the school's accounts, and adds those that are missing.

import { ApiError } from "../../errors.js";
import { createNameKey, listFamilyPhones } from "../../importers/roster/rosterStudents.js";
import { assertStaffHaveEmail } from "../accounts/users.service.js";

const PEN_PATTERN = /^\d{11}$/;

/** An account matches its enrolled name, and the name that its user has chosen. */
function hasSameName(account, person) {
  return account.names.some((name) => name === person.name || createNameKey(name) === createNameKey(person.name));
}

/** One student may have a PEN in the UDISE+ list and an admission number in the school's own. */
function hasOtherNumber(student, row) {
  const numbers = [student.admissionNumber, row.admissionNumber];
  return !numbers.includes(null) && PEN_PATTERN.test(numbers[0]) === PEN_PATTERN.test(numbers[1]);
}

function hasContact(person) {
  return person.phone !== null || person.email !== null;
}

function listFamilyStudents(accounts, row) {
  return [
    ...listFamilyPhones(row).flatMap((phone) => accounts.findAccounts("phone", phone)),
    ...accounts.findAccounts("email", row.email),
  ]
    .flatMap((account) => (account.role === "parent" ? account.relatives : account))
    .filter((account) => account.role === "student");
}

function hasOtherParents(row, earlierRow) {
  const listNameKeys = ({ parents }) => parents.map((parent) => createNameKey(parent.name));
  const [keys, earlierKeys] = [row, earlierRow].map(listNameKeys);
  return keys.length > 0 && earlierKeys.length > 0 && !keys.some((key) => earlierKeys.includes(key));
}

/**
 * A student is identified by admission number, or else by name together with a family contact or the batch.
 * `rowsByStudent` holds the file's earlier rows, whose parents tell classmates of one name apart.
 */
export function findStudent({ accounts, rowsByStudent }, row, batch) {
  const familyStudents = listFamilyStudents(accounts, row);
  const [numberHolder] = accounts.findAccounts("admissionNumber", row.admissionNumber);
  if (numberHolder) {
    // The office may have corrected the name, so a family contact also confirms the match.
    const isConfirmed = hasSameName(numberHolder, row) || familyStudents.includes(numberHolder);
    if (numberHolder.role !== "student" || !isConfirmed) {
      const message = `admission number ${JSON.stringify(row.admissionNumber)} belongs to a user with another name and phone`;
      throw new ApiError(409, "ADMISSION_NUMBER_IN_USE", message, { value: row.admissionNumber });
    }
    return numberHolder;
  }
  const isClassmate = (student) => batch?.studentIds.has(student.id) && !(hasContact(student) && hasContact(row));
  const isNamesake = (student) => rowsByStudent.has(student) && hasOtherParents(row, rowsByStudent.get(student));
  return (
    familyStudents.find((student) => hasSameName(student, row) && !hasOtherNumber(student, row)) ??
    accounts
      .findAccounts("nameKey", createNameKey(row.name))
      .find((student) => isClassmate(student) && !hasOtherNumber(student, row) && !isNamesake(student))
  );
}

/** A parent is identified by phone and name. For one who is already linked to the student, either is enough. */
function findParent(accounts, parent, { row, linkedParents, matchedParents }) {
  const phoneHolders = accounts.findAccounts("phone", parent.phone).filter(({ role }) => role === "parent");
  const isOnRow = (account) => row.parents.some((rowParent) => hasSameName(account, rowParent));
  // "Mr. Dev Rao" and "Mrs. Dev Rao" have one name key, so each is kept from the other's account.
  const isOtherParent = (account) =>
    matchedParents.includes(account) ||
    row.parents.some((rowParent) => rowParent !== parent && rowParent.name === account.name);
  const account = [
    ...[...linkedParents, ...phoneHolders].filter((candidate) => hasSameName(candidate, parent)),
    ...linkedParents.filter((candidate) => candidate.phone === parent.phone && !isOnRow(candidate)),
  ].find((candidate) => !isOtherParent(candidate));
  if (!account && phoneHolders.length > 0 && !phoneHolders.some(isOnRow)) {
    const message = `phone ${parent.phone} belongs to an enrolled parent with another name`;
    throw new ApiError(409, "PHONE_IN_USE", message, { value: parent.phone });
  }
  return account;
}

/** Returns {account, isCreated, isChanged, hasOtherPhone}. */
function addAccount(accounts, role, fields, account) {
  if (!account) {
    return { account: accounts.createAccount(role, fields), isCreated: true, isChanged: true, hasOtherPhone: false };
  }
  const hasOtherPhone = Boolean(account.phone && fields.phone) && account.phone !== fields.phone;
  return { account, isCreated: false, isChanged: accounts.fillIdentifiers(account, fields), hasOtherPhone };
}

/**
 * `storedStudent` is the result of findStudent. Returns {student, newParentCount, isChanged, warningCodes}.
 * Every check precedes the first change, so a row with an error leaves `accounts` as they were.
 */
export function addFamily(accounts, row, storedStudent) {
  const rowParents = row.parents.filter((parent) => parent.phone !== null);
  const matchedParents = [];
  for (const parent of rowParents) {
    matchedParents.push(
      findParent(accounts, parent, { row, linkedParents: storedStudent?.relatives ?? [], matchedParents }),
    );
  }
  if (!storedStudent?.phone) {
    assertStaffHaveEmail(accounts.findAccounts("phone", row.phone));
  }

  // Siblings are often listed with one email address, which can identify only one account.
  const isEmailInUse = accounts.findAccounts("email", row.email).some((account) => account !== storedStudent);
  const { name, admissionNumber, phone } = row;
  const studentFields = { name, admissionNumber, phone, email: isEmailInUse ? null : row.email };
  const studentChange = addAccount(accounts, "student", studentFields, storedStudent);
  const student = studentChange.account;
  const parentChanges = rowParents.map((parent, index) =>
    addAccount(accounts, "parent", parent, matchedParents[index]),
  );
  const newLinks = parentChanges.filter((change) => accounts.linkParent(change.account, student));

  const changes = [studentChange, ...parentChanges];
  const warningCodes = [
    isEmailInUse && "EMAIL_SKIPPED",
    !storedStudent && !hasContact(student) && "NO_SIGN_IN",
    student.relatives.length === 0 && "NO_PARENT",
    // The office may have unlinked or deleted this parent since the file was made.
    storedStudent && newLinks.length > 0 && "PARENT_ADDED",
    changes.some((change) => change.hasOtherPhone) && "PHONE_KEPT",
  ];
  return {
    student,
    newParentCount: parentChanges.filter((change) => change.isCreated).length,
    isChanged: newLinks.length > 0 || changes.some((change) => change.isChanged),
    warningCodes: [...row.warningCodes, ...warningCodes.filter(Boolean)],
  };
}
