// Maps a roster's headings to fields. A heading is an optional owner ("Father's") and a field ("Mobile No.").

import { normalizeHeading } from "../headerRows.js";

const OWNER_WORDS = {
  father: "father|पिता",
  mother: "mother|माता",
  secondGuardian: "(?:guardian|parent)2",
  guardian: "guardian1?|अभिभावक",
  parent: "parent1?",
  student: "student|pupil|candidate|child|विद्यार्थी|छात्रा?",
};
export const PARENT_OWNERS = ["father", "mother", "guardian", "parent", "secondGuardian"];
export const NAME_FIELDS = ["name", "firstName", "middleName", "lastName"];

const NUMBER_WORDS = "(?:no|num|number|id|क्रमांक|संख्या|नंबर|नं)";

// Where several columns hold one field, the earliest entry here wins, and then the leftmost column.
const FIELD_PATTERNS = [
  ["admissionNumber", `(?:admission|admn?|प्रवेश)${NUMBER_WORDS}?`],
  ["admissionNumber", `(?:gr|scholar|enroll?ment|registration|regn?)${NUMBER_WORDS}`],
  ["pen", `(?:udise)?(?:pen|permanenteducation)${NUMBER_WORDS}?(?:pen)?`],
  ["name", "(?:full)?name|नाम"],
  ["firstName", "(?:first|given)name"],
  ["middleName", "middlename"],
  ["lastName", "(?:last|family|sur)name"],
  ["phone", `(?:primary|registered|sms)?(?:mobile|mob|cell|मोबाइल)(?:phone)?${NUMBER_WORDS}?1?`],
  ["phone", `(?:primary)?(?:phone|ph|telephone|contact|whatsapp|फोन)${NUMBER_WORDS}?1?`],
  ["phone", `(?:mobile|mob|phone|contact)${NUMBER_WORDS}?[23]`],
  ["secondPhone", `(?:alt|alternate|alternative)(?:mobile|mob|phone|contact)?${NUMBER_WORDS}?`],
  ["email", "(?:e?mail|ईमेल)(?:id|address)?"],
  ["batch", "batch(?:name)?|बैच|(?:class|std|grade)(?:and)?(?:section|sec|division|div)"],
  ["className", "(?:current)?(?:class|std|standard)(?:name)?|कक्षा|gradeclass|classgrade"],
  ["className", "(?:current)?grade(?:name)?"],
  ["section", "(?:section|sec|division|div)(?:name)?|अनुभाग|सेक्शन"],
  ["course", "course(?:name|title)?"],
  ["id", "id|code"],
].map(([field, source]) => ({ field, pattern: new RegExp(`^(?:${source})$`) }));

const OWNER_PHRASE_PATTERN = new RegExp(`(?:ofthe|of|or)?(?:${Object.values(OWNER_WORDS).join("|")})(?:का)?`, "g");
// The upper row of a two-row header, as in "Father's details" or "Contact details" over "Mobile".
const GROUP_PHRASE_PATTERN =
  /(?:personal|basic|general|academic|contact|family)?(?:details?|information|info|particulars)(?=.)/;
const NOTE_PATTERN = /\((?:as |in |if |optional|required|\d|(?:of )?student ?\/)[^()]*\)|\(m\)/gi;

/** Returns {owner, field, priority, hasExplicitOwner}, or null for a heading that is not imported. */
function parseHeading(heading) {
  const text = normalizeHeading(heading.replaceAll(NOTE_PATTERN, "")).replace(GROUP_PHRASE_PATTERN, "");
  const explicitOwner = Object.keys(OWNER_WORDS).find((owner) => text.match(OWNER_WORDS[owner]));
  const fieldText = text.replaceAll(OWNER_PHRASE_PATTERN, "");
  // The second form has no possessive or plural "s". An owner alone, such as "Father", heads a name.
  const fieldTexts = explicitOwner ? [fieldText, fieldText.replace(/^ss?|s$/, "") || "name"] : [fieldText];
  const priority = FIELD_PATTERNS.findIndex(({ pattern }) => fieldTexts.some((form) => pattern.test(form)));
  if (priority === -1) {
    return null;
  }
  const { field } = FIELD_PATTERNS[priority];
  const column = { owner: explicitOwner ?? "student", field, priority, hasExplicitOwner: Boolean(explicitOwner) };
  if (field === "id") {
    // "Student ID" identifies a student, but a bare "ID" is often a serial number.
    return explicitOwner === "student" ? { ...column, field: "admissionNumber" } : null;
  }
  const isParentField = ["phone", "secondPhone", ...NAME_FIELDS].includes(field);
  return column.owner === "student" || isParentField ? column : null;
}

/** In "Father, Mobile, Mother, Mobile", each number belongs to the name before it. A lone "Mobile" is the family's. */
function assignPhonesByPosition(columns) {
  const nameColumns = columns.filter((column) => NAME_FIELDS.includes(column.field));
  const assignedColumns = columns.map((column) => {
    const nameColumn = nameColumns.findLast(({ index }) => index < column.index);
    const isAssignable = column.field === "phone" && !column.hasExplicitOwner && nameColumn;
    return isAssignable ? { ...column, owner: nameColumn.owner, hasExplicitOwner: true } : column;
  });
  const phoneOwners = new Set(assignedColumns.filter(({ field }) => field === "phone").map(({ owner }) => owner));
  const firstParentColumn = nameColumns.find(({ owner }) => owner !== "student");
  return phoneOwners.size > 1 && phoneOwners.has(firstParentColumn?.owner) ? assignedColumns : columns;
}

/** In "Father, Mother, Mobile, Mobile", the numbers are in the order of the names. */
function assignPhonesByOrder(columns) {
  const parentColumns = columns.filter(({ owner, field }) => owner !== "student" && field === "name");
  const phoneColumns = columns.filter(({ field, hasExplicitOwner }) => field === "phone" && !hasExplicitOwner);
  const isParallel =
    parentColumns.length > 1 &&
    phoneColumns.length === parentColumns.length &&
    phoneColumns.every(
      ({ index, heading }) => heading === phoneColumns[0].heading && index > parentColumns.at(-1).index,
    );
  return columns.map((column) =>
    isParallel && phoneColumns.includes(column)
      ? { ...column, owner: parentColumns[phoneColumns.indexOf(column)].owner, hasExplicitOwner: true }
      : column,
  );
}

/** An "Alternate mobile" belongs to the owner of the phone column before it. */
function assignSecondPhones(columns) {
  return columns.map((column) => {
    const phoneColumn = columns.findLast(({ field, index }) => field === "phone" && index < column.index);
    const isAssignable = column.field === "secondPhone" && !column.hasExplicitOwner && phoneColumn;
    return isAssignable ? { ...column, owner: phoneColumn.owner } : column;
  });
}

/** "(M)" means the mother only beside an "(F)". Alone, it may mean a mobile. */
function expandParentInitials(headings) {
  return headings.some((heading) => /\(f\)/i.test(heading))
    ? headings.map((heading) => heading.replace(/\(f\)/i, "father").replace(/\(m\)/i, "mother"))
    : headings;
}

/**
 * Returns a Map from "owner.field", such as "father.phone", to {index, heading, hasExplicitOwner}. An owner's next phone
 * column has the field "secondPhone".
 */
export function mapRosterColumns(headings) {
  const candidates = expandParentInitials(headings)
    .map((text, index) => ({ index, heading: headings[index], ...parseHeading(text) }))
    .filter((column) => column.field);
  const columns = new Map();
  const assignedColumns = assignSecondPhones(assignPhonesByPosition(assignPhonesByOrder(candidates)));
  for (const column of assignedColumns.sort((first, second) => first.priority - second.priority)) {
    const isSecondPhone = column.field === "phone" && columns.has(`${column.owner}.phone`);
    const key = `${column.owner}.${isSecondPhone ? "secondPhone" : column.field}`;
    if (!columns.has(key)) {
      columns.set(key, column);
    }
  }
  return columns;
}

/** Returns 0 when `headings` are not a roster's header. */
export function countRosterColumns(headings) {
  const columns = mapRosterColumns(headings);
  const nameColumn = columns.get("student.name") ?? columns.get("student.firstName");
  // "Students" without another known heading is a title.
  const isHeader = nameColumn !== undefined && (columns.size > 1 || /name|नाम/i.test(nameColumn.heading));
  return isHeader ? columns.size : 0;
}
