import { ACCOUNT_LIMITS } from "@frontbench/shared/accounts.js";
import { ApiError } from "../../errors.js";
import { catchRowError, createNameKey, listFamilyPhones } from "./rosterStudents.js";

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

/** Replaces each row that shares a number with another family by an error. */
export function rejectConflictingPhones(rows) {
  const conflictingPhones = findConflictingPhones(rows.filter((row) => !row.error));
  const checkStudent = (student) => {
    const phone = listFamilyPhones(student).find((familyPhone) => conflictingPhones.has(familyPhone));
    if (phone) {
      const message = `phone ${phone} is listed under different parent names, or on more than ${ACCOUNT_LIMITS.rosterRowsPerPhone} rows`;
      throw new ApiError(400, "PHONE_CONFLICT", message, { value: phone });
    }
    return student;
  };
  return rows.map((row) => catchRowError(row, checkStudent));
}
