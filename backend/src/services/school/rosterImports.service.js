// A preview enrols the rows as the import does and then rolls back, so that the two cannot disagree.

import { ApiError, createFieldError } from "../../errors.js";
import { collectRowResults, readRoster } from "../../importers/readRoster.js";
import { getDefaultBatch, loadBatches, resolveBatch, saveBatches } from "./rosterBatches.service.js";
import { enrolFamily } from "./rosterFamilies.service.js";

/** Each row has its own savepoint, so a row with an error leaves nothing behind. */
function enrolRows(context, rows, batchId) {
  const batches = loadBatches(context);
  const defaultBatch = getDefaultBatch(batches, batchId);
  const rowNumbersByStudentId = new Map();

  function enrolRow(row) {
    const batch = row.batchName === null ? defaultBatch : resolveBatch(batches, row);
    const family = enrolFamily(context, row, batch);
    const studentId = family.student.id;
    const firstRowNumber = rowNumbersByStudentId.get(studentId);
    if (firstRowNumber) {
      const message = `the row identifies the same student as row ${firstRowNumber}`;
      throw new ApiError(409, "DUPLICATE_STUDENT", message, { firstRowNumber });
    }
    rowNumbersByStudentId.set(studentId, row.rowNumber);
    const isJoiningBatch = batch !== undefined && !batch.studentIds.has(studentId);
    if (isJoiningBatch) {
      batch.studentIds.add(studentId);
      batch.addedStudentIds.push(studentId);
    }
    return { ...family, row, isChanged: family.isChanged || isJoiningBatch };
  }

  return { batches, ...collectRowResults(rows, (row) => context.database.runInTransaction(() => enrolRow(row))) };
}

function serializeStudent({ admissionNumber, name, phone, email, batchName, parents }) {
  return { admissionNumber, name, phone, email, batchName, parents };
}

function buildReport(roster, { batches, results, errors }) {
  return {
    students: results.map(({ row }) => serializeStudent(row)),
    errors: [...roster.errors, ...errors].sort((first, second) => first.rowNumber - second.rowNumber),
    warnings: results.flatMap(({ row, warningCodes }) =>
      warningCodes.map((code) => ({ rowNumber: row.rowNumber, code })),
    ),
    newStudentCount: results.filter(({ student }) => student.isNew).length,
    updatedStudentCount: results.filter(({ student, isChanged }) => !student.isNew && isChanged).length,
    newParentCount: results.flatMap(({ parents }) => parents).filter((parent) => parent.isNew).length,
    newBatchNames: batches.filter((batch) => batch.isNew && batch.studentIds.size > 0).map((batch) => batch.name),
    ignoredColumns: roster.ignoredColumns,
    unreadSheetCount: roster.unreadSheetCount,
  };
}

/** `batchId` is the batch of the rows that name none. */
export async function previewRoster(context, fileBytes, { batchId }) {
  const roster = await readRoster(fileBytes);
  return context.database.runAndRollBack(() => buildReport(roster, enrolRows(context, roster.students, batchId)));
}

/** Imports the rows without an error in one transaction. */
export async function importRoster(context, fileBytes, { batchId }) {
  const roster = await readRoster(fileBytes);
  return context.database.runInTransaction(() => {
    const enrolment = enrolRows(context, roster.students, batchId);
    const rowWithoutBatch = enrolment.results.find(({ row }) => row.batchName === null)?.row;
    if (rowWithoutBatch && batchId === undefined) {
      throw createFieldError("batchId", `is required, because row ${rowWithoutBatch.rowNumber} names no batch`);
    }
    saveBatches(context, enrolment.batches);
    return buildReport(roster, enrolment);
  });
}
