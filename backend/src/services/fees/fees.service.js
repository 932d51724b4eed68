import { randomUUID } from "node:crypto";
import { findUser } from "../../db/queries/accounts/users.queries.js";
import {
  findFeeDue,
  insertFeeDue,
  isFeeDueRetained,
  selectFeeDuePage,
  updateFeeDueStatus,
} from "../../db/queries/fees/fees.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { canViewStudent, resolveStudentId } from "../access.service.js";
import { notifyStudents } from "../notifications.service.js";
import { listReceipts } from "./receipts.service.js";

const ERROR_CODES_BY_STATUS = { pending: "FEE_PAYMENT_PENDING", paid: "FEE_ALREADY_PAID", void: "FEE_VOID" };

/** A paid due describes its student as the receipt does. */
function serializeFeeDue(context, feeDue) {
  const receipts = listReceipts(context, feeDue.id);
  const receipt = receipts.find(({ number }) => number === feeDue.receiptNumber) ?? null;
  const { studentName, admissionNumber, batchName } = receipt ?? feeDue;
  return {
    id: feeDue.id,
    studentId: feeDue.studentId,
    studentName,
    admissionNumber,
    batchName,
    batchFeeId: feeDue.batchFeeId,
    label: feeDue.label,
    amountPaise: feeDue.amountPaise,
    dueAt: feeDue.dueDate,
    status: feeDue.status,
    receipt,
    cancelledReceipts: receipts.filter(({ cancelledAt }) => cancelledAt !== null),
  };
}

/** The office keeps the accounts of a deleted student. */
export function canViewStudentFees(context, user, studentId) {
  return user.role === "admin" || canViewStudent(context, user, studentId);
}

export function getFeeDue(context, user, feeDueId) {
  const feeDue = findFeeDue(context.database, feeDueId);
  const isVisible =
    feeDue &&
    (canViewStudentFees(context, user, feeDue.studentId) ||
      isFeeDueRetained(context.database, { feeDueId, parentId: user.id }));
  if (!isVisible) {
    throw createNotFoundError("fee due", feeDueId);
  }
  return serializeFeeDue(context, feeDue);
}

export function assertFeeDueStatus({ status }, expectedStatuses) {
  if (!expectedStatuses.includes(status)) {
    throw new ApiError(
      409,
      ERROR_CODES_BY_STATUS[status],
      `feeDue.status must be ${expectedStatuses.join(" or ")}, got ${status}`,
    );
  }
}

function buildFeeDuePage(context, query) {
  const sortField = query.filter === "paid" ? "receiptNumber" : "dueDate";
  const rows = selectFeeDuePage(context.database, query);
  return buildPage(rows, { limit: query.limit, sortField }, (feeDue) => serializeFeeDue(context, feeDue));
}

/** An admin lists the whole school unless `studentId` or `batchId` narrows it. */
export function listFeeDues(context, user, query) {
  const isSchoolWide = user.role === "admin" && query.studentId === undefined;
  const studentId = isSchoolWide ? undefined : resolveStudentId(context, user, query.studentId);
  return buildFeeDuePage(context, { ...query, studentId });
}

/** Lists the dues with a receipt of the parent's deleted children. */
export function listRetainedFeeDues(context, parent, pageQuery) {
  return buildFeeDuePage(context, { ...pageQuery, filter: "retained", parentId: parent.id });
}

export function notifyFamilies(context, feeDues, type) {
  for (const { id, studentId, label, amountPaise } of feeDues) {
    notifyStudents(context, [studentId], { type, entityId: id, parameters: { label, amountPaise } });
  }
}

/** Returns the new rows. */
export function addFeeDues(context, studentIds, { label, amountPaise, dueAt, batchFeeId = null }) {
  const fee = { label, amountPaise, dueDate: dueAt, batchFeeId, createdAt: context.clock.getTime() };
  const feeDues = studentIds.map((studentId) => ({ ...fee, id: randomUUID(), studentId }));
  context.database.runInTransaction(() => {
    feeDues.forEach((feeDue) => insertFeeDue(context.database, feeDue));
    notifyFamilies(context, feeDues, "fee_due");
  });
  return feeDues;
}

export function createFeeDue(context, admin, { studentId, ...fee }) {
  if (findUser(context.database, resolveStudentId(context, admin, studentId)).deactivatedAt !== null) {
    throw new ApiError(409, "FEE_STUDENT_INACTIVE", "studentId identifies a deactivated student, who is not billed");
  }
  const [feeDue] = addFeeDues(context, [studentId], fee);
  return getFeeDue(context, admin, feeDue.id);
}

/** `feeDues` have the status `due`. */
export function voidUnpaidDues(context, feeDues) {
  context.database.runInTransaction(() => {
    feeDues.forEach(({ id }) => updateFeeDueStatus(context.database, id, { fromStatus: "due", toStatus: "void" }));
    notifyFamilies(context, feeDues, "fee_voided");
  });
}

export function voidFeeDue(context, admin, feeDueId) {
  const feeDue = getFeeDue(context, admin, feeDueId);
  assertFeeDueStatus(feeDue, ["due"]);
  voidUnpaidDues(context, [feeDue]);
  return getFeeDue(context, admin, feeDueId);
}
