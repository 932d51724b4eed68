// Converts one row of a roster to a student with parents.

import { ACCOUNT_LIMITS } from "@frontbench/shared/accounts.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { ApiError } from "../errors.js";
import { normalizePhoneNumber } from "../phoneNumbers.js";
import { emailSchema } from "../schemas.js";
import { normalizeHeading } from "./readTable.js";
import { PARENT_OWNERS } from "./rosterColumns.js";

const EMPTY_VALUE_PATTERN = /^(?:[-–—.]+|#?n\/a|n\.?a\.?|nan|null|none|not available)$/i;
const EMPTY_CONTACT_PATTERN = /^(?:0*|nil|no)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
const FORMULA_ERROR_PATTERN = /^#(?:#+|[A-Z/0]+[!?])$/;
const TOTAL_ROW_PATTERN = /^(?:grand |sub)?total\b/i;

/** Names are compared without letter case, spaces and punctuation. */
export function createNameKey(name) {
  return normalizeHeading(name);
}

function createCellError(code, { heading, text }, expectation) {
  const value = text.slice(0, LIMITS.nameLength);
  const message = `column ${JSON.stringify(heading)}: expected ${expectation}, got ${JSON.stringify(value)}`;
  return new ApiError(400, code, message, { column: heading, value });
}

/** Exports write ="007" or '007 to keep leading zeros, and 10.0 for an integer. */
function normalizeCellText(text) {
  return text
    .normalize("NFKC")
    .replace(/^="(.*)"$|^'(?=[\d+])/, "$1")
    .replace(/^(\d+)\.0+$/, "$1")
    .replaceAll(/\s+/g, " ");
}

/** Returns a function from a column key to {heading, text}. The text of an absent column is empty. */
function createCellReader(columns, row) {
  return (key) => {
    const column = columns.get(key);
    if (!column) {
      return { heading: "", text: "" };
    }
    const text = normalizeCellText(row.cells[column.index]);
    const cell = { heading: column.heading, text: EMPTY_VALUE_PATTERN.test(text) ? "" : text };
    if (row.dateColumnIndexes.includes(column.index)) {
      throw createCellError("CELL_IS_DATE", cell, "text that was not converted to a date");
    }
    if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
      throw createCellError("SCIENTIFIC_NOTATION", cell, "every digit of the number");
    }
    if (FORMULA_ERROR_PATTERN.test(text)) {
      throw createCellError("FORMULA_ERROR", cell, "a value");
    }
    return cell;
  };
}

function joinCells(cells) {
  const filledCells = cells.filter((cell) => cell.text !== "");
  return { heading: filledCells[0]?.heading, text: filledCells.map((cell) => cell.text).join(" ") };
}

function parseText(cell, maxLength) {
  if (cell.text.length > maxLength) {
    throw createCellError("TEXT_TOO_LONG", cell, `at most ${maxLength} characters`);
  }
  return cell.text || null;
}

/** Of several numbers in one cell, the first is used. */
function parsePhone(cell) {
  if (EMPTY_CONTACT_PATTERN.test(cell.text)) {
    return null;
  }
  const ungroupedText = cell.text.replaceAll(/,(?=\d{2,3}(?:,|$))/g, "");
  const [firstNumber] = ungroupedText.split(/[,;/]/);
  const phone = normalizePhoneNumber(firstNumber);
  if (phone === null) {
    throw createCellError("PHONE_INVALID", cell, "a phone number");
  }
  return phone;
}

function parseEmail(cell) {
  if (EMPTY_CONTACT_PATTERN.test(cell.text)) {
    return null;
  }
  const { data: email } = emailSchema.safeParse(cell.text);
  if (!email) {
    throw createCellError("EMAIL_INVALID", cell, "an email address");
  }
  return email;
}

function parseName(readCell, owner) {
  const [name, firstName, middleName, lastName] = ["name", "firstName", "middleName", "lastName"].map((field) =>
    readCell(`${owner}.${field}`),
  );
  // Beside a "Surname" column, "Name" can hold the whole name or only the first.
  const isWholeName = name.text !== "" && (firstName.text !== "" || ` ${name.text} `.includes(` ${lastName.text} `));
  const cell = isWholeName ? name : joinCells([name, firstName, middleName, lastName]);
  if (cell.text !== "" && (!/^\p{L}/u.test(cell.text) || TOTAL_ROW_PATTERN.test(cell.text))) {
    throw createCellError("NAME_INVALID", cell, "a person's name");
  }
  return parseText(cell, LIMITS.nameLength);
}

/** A roster's only number is the family's, unless its heading says that it is the student's. */
function hasFamilyPhoneColumn(columns) {
  const hasParentPhoneColumn = PARENT_OWNERS.some((owner) => columns.has(`${owner}.phone`));
  return !hasParentPhoneColumn && !columns.get("student.phone")?.hasExplicitOwner;
}

/** Returns each named parent once: the guardian columns often repeat the father or the mother. */
function listParents(contacts, familyPhone) {
  const parentsByName = new Map();
  for (const { name, phone } of contacts.filter((contact) => contact.name)) {
    const nameKey = createNameKey(name);
    if (!parentsByName.get(nameKey)?.phone) {
      parentsByName.set(nameKey, { name, phone });
    }
  }
  return [...parentsByName.values()].map(({ name, phone }) => ({ name, phone: phone ?? familyPhone }));
}

function parseFamily(readCell, columns) {
  const studentPhone = parsePhone(readCell("student.phone"));
  const contacts = PARENT_OWNERS.map((owner) => ({
    owner,
    name: parseName(readCell, owner),
    phone: parsePhone(readCell(`${owner}.phone`)),
  }));
  // "Parent's mobile" beside "Father's name" and "Mother's name" is the number of both.
  const unnamedContact = contacts.find(
    ({ owner, name, phone }) => phone && !name && ["parent", "guardian"].includes(owner),
  );
  const familyPhone = hasFamilyPhoneColumn(columns) ? studentPhone : (unnamedContact?.phone ?? null);
  return {
    phone: studentPhone ?? contacts.find((contact) => contact.phone)?.phone ?? null,
    parents: listParents(contacts, familyPhone),
  };
}

/** `courseTitle` is used only when the batch has to be created. */
function parseBatch(readCell, columns) {
  const classCell = readCell("student.className");
  const sectionCell = readCell("student.section");
  const className = parseText(classCell, LIMITS.nameLength);
  const batchName =
    parseText(readCell("student.batch"), LIMITS.nameLength) ??
    parseText(joinCells([classCell, sectionCell]), LIMITS.nameLength);
  if (columns.has("student.className") && batchName === sectionCell.text) {
    throw createCellError("CLASS_MISSING", classCell, "a class for the row's section");
  }
  return {
    batchName,
    courseTitle: parseText(readCell("student.course"), LIMITS.titleLength) ?? className ?? batchName,
  };
}

/** Throws an ApiError for the row's first invalid cell. */
export function parseRosterRow(columns, row) {
  const readCell = createCellReader(columns, row);
  const name = parseName(readCell, "student");
  if (name === null) {
    throw new ApiError(400, "NAME_MISSING", "the student's name is empty");
  }
  return {
    rowNumber: row.rowNumber,
    admissionNumber: parseText(readCell("student.admissionNumber"), ACCOUNT_LIMITS.admissionNumberLength),
    name,
    email: parseEmail(readCell("student.email")),
    ...parseFamily(readCell, columns),
    ...parseBatch(readCell, columns),
  };
}
