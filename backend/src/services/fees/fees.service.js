import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchStudentIds } from "../../db/queries/access.queries.js";
import { findFeeDue, insertFeeDue, selectFeeDuePage, updateFeeDueStatus } from "../../db/queries/fees/fees.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { assertCanManageBatch, canViewStudent, resolveStudentId } from "../access.service.js";
import { notifyStudents } from "../notifications.service.js";

const ERROR_CODES_BY_STATUS = { pending: "FEE_PAYMENT_PENDING", paid: "FEE_ALREADY_PAID", void: "FEE_VOID" };

function serializeReceipt({ receiptNumber, paidAt, gatewayPaymentId }) {
  return {
    number: receiptNumber,
    paidAt: toTimestamp(paidAt),
    method: gatewayPaymentId ? "online" : "office",
    gatewayPaymentId,
  };
}

function serializeFeeDue(feeDue) {
  return {
    id: feeDue.id,
    studentId: feeDue.studentId,
    studentName: feeDue.studentName,
    admissionNumber: feeDue.admissionNumber,
    label: feeDue.label,
    amountPaise: feeDue.amountPaise,
    dueAt: feeDue.dueDate,
    status: feeDue.status,
    receipt: feeDue.status === "paid" ? serializeReceipt(feeDue) : null,
  };
}

export function getFeeDue(context, user, feeDueId) {
  const feeDue = findFeeDue(context.database, feeDueId);
  if (!feeDue || !canViewStudent(context, user, feeDue.studentId)) {
    throw createNotFoundError("fee due", feeDueId);
  }
  return serializeFeeDue(feeDue);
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

/** An admin lists the whole school unless `studentId` or `batchId` narrows it. */
export function listFeeDues(context, user, query) {
  const isSchoolWide = user.role === "admin" && query.studentId === undefined;
  const studentId = isSchoolWide ? undefined : resolveStudentId(context, user, query.studentId);
  const rows = selectFeeDuePage(context.database, { ...query, studentId });
  return buildPage(
    rows,
    { limit: query.limit, sortField: query.filter === "paid" ? "receiptNumber" : "dueDate" },
    serializeFeeDue,
  );
}

function addFeeDue(context, studentId, { label, amountPaise, dueAt }) {
  const id = randomUUID();
  insertFeeDue(context.database, {
    id,
    studentId,
    label,
    amountPaise,
    dueDate: dueAt,
    createdAt: context.clock.getTime(),
  });
  notifyStudents(context, [studentId], { type: "fee_due", entityId: id, parameters: { label, amountPaise } });
  return id;
}

export function createFeeDue(context, admin, { studentId, ...fee }) {
  const feeDueId = context.database.runInTransaction(() =>
    addFeeDue(context, resolveStudentId(context, admin, studentId), fee),
  );
  return getFeeDue(context, admin, feeDueId);
}

export function createBatchFeeDues(context, admin, batchId, fee) {
  assertCanManageBatch(context, admin, batchId);
  const studentIds = selectBatchStudentIds(context.database, [batchId]);
  context.database.runInTransaction(() => studentIds.forEach((studentId) => addFeeDue(context, studentId, fee)));
  return { createdCount: studentIds.length };
}

export function voidFeeDue(context, admin, feeDueId) {
  assertFeeDueStatus(getFeeDue(context, admin, feeDueId), ["due"]);
  updateFeeDueStatus(context.database, feeDueId, { fromStatus: "due", toStatus: "void" });
  return getFeeDue(context, admin, feeDueId);
}
