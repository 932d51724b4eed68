// What the reader and the import service both do with a roster's students.

import { removeHonorifics } from "@frontbench/shared/accounts.js";
import { ApiError } from "../../errors.js";
import { normalizeHeading } from "../headerRows.js";

/** Names are compared without honorifics, letter case, spaces and punctuation. */
export function createNameKey(name) {
  return normalizeHeading(removeHonorifics(name).replace(/ (?:ji|जी)$/i, ""));
}

/** The distinct phone numbers of a student and of the student's `parents`. */
export function listFamilyPhones(student) {
  return [...new Set([student, ...student.parents].map((person) => person.phone).filter(Boolean))];
}

/** Returns the result of `processRow`, or {error} when it throws an ApiError. A row that has an error keeps it. */
export function catchRowError(row, processRow) {
  try {
    return row.error ? row : processRow(row);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return { error: { ...row.location, ...error.toJSON() } };
  }
}
