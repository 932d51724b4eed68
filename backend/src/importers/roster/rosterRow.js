// Converts one row of a roster to a student with parents.

import { ACCOUNT_LIMITS, removeHonorifics } from "@frontbench/shared/accounts.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { ApiError } from "../../errors.js";
import { createClassKey } from "./classNames.js";
import { createCellError, createCellReader, joinCells, parseEmail, parseText } from "./rosterCells.js";
import { NAME_FIELDS, PARENT_OWNERS } from "./rosterColumns.js";
import { parsePhoneCell } from "./rosterPhones.js";
import { createNameKey } from "./rosterStudents.js";

const TOTAL_ROW_PATTERN = /^(?:grand |sub)?total\b/i;
// "Lt." abbreviates "Late", except in a rank.
const DECEASED_PATTERN = /^(?:late|lt(?!\.? ?(?:col|gen|cdr))|स्व|स्वर्गीय)[ .॰०]|\((?:late|expired|deceased)\)/i;

function parseName(readCell, owner) {
  const [name, firstName, middleName, lastName] = NAME_FIELDS.map((field) => readCell(`${owner}.${field}`));
  // Beside a "Surname" column, "Name" can hold the whole name or only the first.
  const isWholeName = name.text !== "" && (firstName.text !== "" || ` ${name.text} `.includes(` ${lastName.text} `));
  const cell = isWholeName ? name : joinCells([name, firstName, middleName, lastName]);
  if (cell.text !== "" && (!/^\(?\p{L}/u.test(cell.text) || TOTAL_ROW_PATTERN.test(cell.text))) {
    throw createCellError("NAME_INVALID", cell, "a person's name");
  }
  return parseText(cell, LIMITS.nameLength);
}

function isDeceased({ name }) {
  return name !== null && [name, removeHonorifics(name)].some((text) => DECEASED_PATTERN.test(text));
}

/** A roster's only number is the family's, unless its heading says that it is the student's. */
function hasFamilyPhoneColumn(columns) {
  const hasParentPhoneColumn = PARENT_OWNERS.some((owner) => columns.has(`${owner}.phone`));
  return !hasParentPhoneColumn && !columns.get("student.phone")?.hasExplicitOwner;
}

/** Returns each parent once: the guardian columns often repeat one. "Mrs. Dev Rao" does not repeat "Mr. Dev Rao". */
function listParents(contacts, familyPhones) {
  const parents = [];
  for (const { owner, name, phone } of contacts.filter((contact) => contact.name)) {
    const namesakes = parents.filter((parent) => createNameKey(parent.name) === createNameKey(name));
    const sameParent = namesakes.find((parent) => parent.name === name) ?? (owner === "mother" ? null : namesakes[0]);
    if (sameParent) {
      sameParent.phone ??= phone;
    } else {
      parents.push({ owner, name, phone });
    }
  }
  return parents.map(({ owner, name, phone }) => ({
    name,
    phone: phone ?? familyPhones?.phonesByOwner[owner] ?? familyPhones?.phone ?? null,
  }));
}

function parseContact(readCell, owner) {
  const contact = parsePhoneCell(readCell(`${owner}.phone`));
  const secondContact = contact.phone ? null : parsePhoneCell(readCell(`${owner}.secondPhone`));
  return secondContact?.phone ? secondContact : contact;
}

function parseFamily(readCell, columns) {
  const studentContact = parseContact(readCell, "student");
  const contacts = PARENT_OWNERS.map((owner) => ({
    owner,
    name: parseName(readCell, owner),
    ...parseContact(readCell, owner),
  }));
  const livingContacts = contacts.filter((contact) => !isDeceased(contact));
  // "Parent's mobile" beside "Father's name" and "Mother's name" is the number of both.
  const unnamedContact = contacts.find(
    ({ owner, name, phone }) => phone && !name && ["parent", "guardian"].includes(owner),
  );
  const warningCodes = [
    ...[studentContact, ...contacts].map((contact) => contact.warningCode),
    livingContacts.length < contacts.length && "PARENT_DECEASED",
  ];
  return {
    phone: [studentContact, ...livingContacts, ...contacts].find((contact) => contact.phone)?.phone ?? null,
    parents: listParents(livingContacts, hasFamilyPhoneColumn(columns) ? studentContact : unnamedContact),
    warningCodes: [...new Set(warningCodes.filter(Boolean))],
  };
}

/** A row's own cells come first. The title gives the class that they lack, or the section of the same class. */
function readClassCells(readCell, title) {
  const classCell = readCell("student.className");
  const sectionCell = readCell("student.section");
  const isTitleClass =
    title && (classCell.text === "" || createClassKey(classCell.text) === createClassKey(title.className));
  if (!isTitleClass) {
    return [classCell, sectionCell];
  }
  return [
    { ...classCell, text: classCell.text || title.className },
    { ...sectionCell, text: sectionCell.text || title.section },
  ];
}

function parseBatch(readCell, columns, title) {
  const [classCell, sectionCell] = readClassCells(readCell, title);
  const batchName =
    parseText(readCell("student.batch"), LIMITS.nameLength) ??
    parseText(joinCells([classCell, sectionCell]), LIMITS.nameLength);
  if (columns.has("student.className") && batchName === sectionCell.text) {
    throw createCellError("CLASS_MISSING", classCell, "a class for the row's section");
  }
  return {
    batchName,
    className: parseText(classCell, LIMITS.nameLength),
    courseTitle: parseText(readCell("student.course"), LIMITS.titleLength),
  };
}

/** `title` is the {className, section} that a title row or the sheet's name gives, or null. Throws for an invalid cell. */
export function parseRosterRow(columns, row, title) {
  const readCell = createCellReader(columns, row);
  const name = parseName(readCell, "student");
  if (name === null) {
    throw new ApiError(400, "NAME_MISSING", "the student's name is empty");
  }
  return {
    location: row.location,
    admissionNumber: parseText(readCell("student.admissionNumber"), ACCOUNT_LIMITS.admissionNumberLength),
    name,
    email: parseEmail(readCell("student.email")),
    ...parseFamily(readCell, columns),
    ...parseBatch(readCell, columns, title),
  };
}
