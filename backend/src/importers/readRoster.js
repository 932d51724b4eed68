// Reads a roster file, and applies the checks that compare its rows with each other.

import { ACCOUNT_LIMITS } from "@frontbench/shared/accounts.js";
import { ApiError } from "../errors.js";
import { isWorkbook, readTable } from "./readTable.js";
import { isRosterHeader, mapRosterColumns } from "./rosterColumns.js";
import { createNameKey, parseRosterRow } from "./rosterRow.js";

/** Calls `processRow` for each of `rows`. An ApiError from it becomes that row's error. */
export function collectRowResults(rows, processRow) {
  const results = [];
  const errors = [];
  for (const row of rows) {
    try {
      results.push(processRow(row));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      errors.push({ rowNumber: row.rowNumber, ...error.toJSON() });
    }
  }
  return { results, errors };
}

/** The distinct phone numbers of a student and of the student's `parents`. */
export function listFamilyPhones(student) {
  return [...new Set([student, ...student.parents].map((person) => person.phone).filter(Boolean))];
}

/** The parent names under which a row lists `phone`. The student's own number counts for every parent. */
function listOwnerNameKeys(student, phone) {
  const owners = student.parents.filter((parent) => parent.phone === phone);
  return (owners.length > 0 ? owners : student.parents).map((parent) => createNameKey(parent.name));
}

/** Parents may share a number, but only if one row names them all; otherwise they may be strangers. */
function findConflictingPhones(students) {
  const usages = new Map();
  for (const student of students) {
    for (const phone of listFamilyPhones(student)) {
      const rowNameKeys = listOwnerNameKeys(student, phone);
      const usage = usages.get(phone) ?? { phone, nameKeys: new Set(), maxNameCountPerRow: 0, rowCount: 0 };
      rowNameKeys.forEach((nameKey) => usage.nameKeys.add(nameKey));
      usage.maxNameCountPerRow = Math.max(usage.maxNameCountPerRow, rowNameKeys.length);
      usage.rowCount += 1;
      usages.set(phone, usage);
    }
  }
  const conflicts = [...usages.values()].filter(
    (usage) => usage.nameKeys.size > usage.maxNameCountPerRow || usage.rowCount > ACCOUNT_LIMITS.rosterRowsPerPhone,
  );
  return new Set(conflicts.map((usage) => usage.phone));
}

function rejectConflictingPhones(students) {
  const conflictingPhones = findConflictingPhones(students);
  return collectRowResults(students, (student) => {
    const phone = listFamilyPhones(student).find((familyPhone) => conflictingPhones.has(familyPhone));
    if (phone) {
      const message = `phone ${phone} is listed under different parent names, or on more than ${ACCOUNT_LIMITS.rosterRowsPerPhone} rows`;
      throw new ApiError(400, "PHONE_CONFLICT", message, { value: phone });
    }
    return student;
  });
}

/** Returns {students, errors, ignoredColumns, unreadSheetCount}. A row with an error is not among the students. */
export async function readRoster(buffer) {
  const { header, rows, unreadSheetCount } = await readTable(buffer, isRosterHeader, 'a "Name" or "First name" column');
  const columns = mapRosterColumns(header.cells);
  const columnIndexes = [...columns.values()].map((column) => column.index);
  const filledRows = rows.filter((row) => columnIndexes.some((index) => row.cells[index] !== ""));
  const parsed = collectRowResults(filledRows, (row) => {
    // An unquoted delimiter shifts every later cell of a CSV row into the wrong column.
    if (row.hasExtraCells && !isWorkbook(buffer)) {
      throw new ApiError(400, "TOO_MANY_CELLS", `the row has more than the header's ${header.cells.length} cells`);
    }
    return parseRosterRow(columns, row);
  });
  const checked = rejectConflictingPhones(parsed.results);
  return {
    students: checked.results,
    errors: [...parsed.errors, ...checked.errors],
    ignoredColumns: header.cells.filter((heading, index) => heading !== "" && !columnIndexes.includes(index)),
    unreadSheetCount,
  };
}
