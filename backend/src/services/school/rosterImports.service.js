// A preview and an import apply the rows to the same in-memory copy of the school, so that the two cannot disagree.
// Only the import then saves it. The rows are applied in steps, before the transaction, which keeps that short.

import { hash } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { selectRosterSnapshot } from "../../db/queries/school/roster.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { parseImportFile } from "../../importers/importProcess.js";
import { catchRowError } from "../../importers/roster/rosterStudents.js";
import { runInSteps } from "../../steps.js";
import { runWriteOnce } from "../idempotency.service.js";
import { RosterAccounts } from "./RosterAccounts.js";
import {
  formatBatchName,
  getDefaultBatch,
  joinBatch,
  listReplacedBatches,
  loadBatches,
  resolveBatch,
  saveBatches,
} from "./rosterBatches.service.js";
import { addFamily, findStudent } from "./rosterFamilies.service.js";
import { publishAdminChange } from "./schoolChanges.service.js";

const ROWS_PER_STEP = 200;

function createPlan(context, { batchId, otherBatchAction }) {
  const snapshot = selectRosterSnapshot(context.database);
  const batches = loadBatches(snapshot);
  return {
    snapshot,
    batches,
    defaultBatch: getDefaultBatch(context, batches, batchId),
    otherBatchAction,
    accounts: new RosterAccounts(snapshot),
    batchesByRowText: new Map(),
    rowsByStudent: new Map(),
    outcomes: [],
  };
}

/** Returns {isJoining, batchChange?}. A student who is in other batches joins only as `otherBatchAction` says. */
function planMembership({ batches, otherBatchAction }, batch, student) {
  if (!batch || batch.studentIds.has(student.id)) {
    return { isJoining: false };
  }
  const replacedBatches = student.isNew ? [] : listReplacedBatches(batches, batch, student.id);
  if (replacedBatches.length === 0) {
    joinBatch(batch, student.id, []);
    return { isJoining: true };
  }
  const isJoining = otherBatchAction !== "leave";
  if (isJoining) {
    joinBatch(batch, student.id, otherBatchAction === "move" ? replacedBatches : []);
  }
  const currentBatchNames = replacedBatches.map((replacedBatch) => formatBatchName(batches, replacedBatch));
  const batchName = formatBatchName(batches, batch);
  return { isJoining, batchChange: { id: student.id, name: student.name, currentBatchNames, batchName } };
}

function assertFirstOccurrence({ rowsByStudent }, student) {
  const { rowNumber: firstRowNumber, sheetName: firstSheetName } = rowsByStudent.get(student)?.location ?? {};
  if (firstRowNumber) {
    const message = `the row identifies the same student as row ${firstRowNumber}`;
    throw new ApiError(409, "DUPLICATE_STUDENT", message, { firstRowNumber, firstSheetName });
  }
}

function getRowBatch({ batches, batchesByRowText }, row) {
  const rowText = [row.batchName, row.className, row.courseTitle].join("\n");
  if (!batchesByRowText.has(rowText)) {
    batchesByRowText.set(rowText, resolveBatch(batches, row));
  }
  return batchesByRowText.get(rowText);
}

function planRow(plan, row) {
  const batch = row.batchName === null ? plan.defaultBatch : getRowBatch(plan, row);
  const storedStudent = findStudent(plan, row, batch);
  assertFirstOccurrence(plan, storedStudent);
  if (storedStudent?.deactivatedAt) {
    return { row, student: storedStudent, newParentCount: 0, isChanged: false, warningCodes: ["STUDENT_DEACTIVATED"] };
  }
  const family = addFamily(plan.accounts, row, storedStudent);
  plan.rowsByStudent.set(family.student, row);
  const { isJoining, batchChange } = planMembership(plan, batch, family.student);
  return { ...family, row, batchChange, isChanged: family.isChanged || isJoining };
}

function planRows(plan, rows) {
  plan.outcomes.push(...rows.map((row) => catchRowError(row, () => planRow(plan, row))));
}

function serializeStudent({ admissionNumber, name, phone, email, batchName, parents }) {
  return { admissionNumber, name, phone, email, batchName, parents };
}

/** The result under an idempotency key outlives a person's deletion, so these totals hold no person's name or number. */
function countChanges({ batches, outcomes }) {
  const results = outcomes.filter((outcome) => !outcome.error);
  return {
    newStudentCount: results.filter(({ student }) => student.isNew).length,
    updatedStudentCount: results.filter(({ student, isChanged }) => !student.isNew && isChanged).length,
    newParentCount: results.reduce((count, result) => count + result.newParentCount, 0),
    newBatchNames: batches
      .filter((batch) => batch.isNew && batch.studentIds.size > 0)
      .map((batch) => formatBatchName(batches, batch)),
  };
}

function buildReport({ ignoredColumns, unreadSheetNames }, plan) {
  const { outcomes } = plan;
  const results = outcomes.filter((outcome) => !outcome.error);
  return {
    students: results.map(({ row }) => serializeStudent(row)),
    errors: outcomes.flatMap((outcome) => outcome.error ?? []),
    warnings: results.flatMap(({ row, warningCodes }) => warningCodes.map((code) => ({ ...row.location, code }))),
    otherBatchStudents: results.flatMap((result) => result.batchChange ?? []),
    ...countChanges(plan),
    ignoredColumns,
    unreadSheetNames,
    unreadSheetCount: unreadSheetNames.length,
  };
}

async function createPlanInSteps(context, { rows }, options) {
  await yieldToEventLoop();
  const plan = createPlan(context, options);
  await yieldToEventLoop();
  await runInSteps(() => {
    planRows(plan, rows.slice(plan.outcomes.length, plan.outcomes.length + ROWS_PER_STEP));
    return plan.outcomes.length === rows.length;
  });
  await yieldToEventLoop();
  return plan;
}

/** `options` is {batchId?, otherBatchAction}. `batchId` is the batch of the rows that name none. */
export async function previewRoster(context, fileBytes, options) {
  const roster = await parseImportFile("readRoster", fileBytes);
  return buildReport(roster, await createPlanInSteps(context, roster, options));
}

/** Returns `plan`, or a new one if another request has changed the school since its snapshot. */
function refreshPlan(context, plan, { rows }, options) {
  if (isDeepStrictEqual(plan.snapshot, selectRosterSnapshot(context.database))) {
    return plan;
  }
  const newPlan = createPlan(context, options);
  planRows(newPlan, rows);
  return newPlan;
}

function savePlan(context, admin, plan) {
  const rowWithoutBatch = plan.outcomes.find(({ row }) => row?.batchName === null)?.row;
  if (rowWithoutBatch && !plan.defaultBatch) {
    throw createFieldError("batchId", `is required, because row ${rowWithoutBatch.location.rowNumber} names no batch`);
  }
  plan.accounts.saveChanges(context, admin);
  saveBatches(context, plan.batches);
  publishAdminChange(context);
}

/** Imports the rows without an error in one transaction. A repeat returns the first totals, with the file's rows. */
export async function importRoster(context, admin, fileBytes, options, writeIdentity) {
  const roster = await parseImportFile("readRoster", fileBytes);
  const requestContent = ["importRoster", options, hash("sha256", fileBytes)];
  let plan = await createPlanInSteps(context, roster, options);
  const totals = runWriteOnce(context, { ...writeIdentity, requestContent }, () =>
    context.database.runInTransaction(() => {
      plan = refreshPlan(context, plan, roster, options);
      savePlan(context, admin, plan);
      return countChanges(plan);
    }),
  );
  return { ...buildReport(roster, plan), ...totals };
}
