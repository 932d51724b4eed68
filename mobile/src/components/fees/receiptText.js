// What a receipt says, on the screen and in its PDF.

export function describePayment({ t, formatDate, formatTime }, { method, paidAt }) {
  return t(`fees.paidBy.${method}`, { date: `${formatDate(paidAt)}, ${formatTime(paidAt)}` });
}

export function describeCancellation({ t, formatDate }, { cancelledAt, cancellationReason }) {
  return t("fees.cancelledOn", { date: formatDate(cancelledAt), reason: cancellationReason });
}

/** Returns {label, value} for each detail that a receipt, or a due without one, has. */
export function listReceiptDetails({ t }, { studentName, batchName, admissionNumber, gatewayPaymentId }) {
  return [
    { label: t("roles.student"), value: studentName },
    { label: t("fees.batch"), value: batchName },
    { label: t("fees.admissionNumber"), value: admissionNumber },
    { label: t("fees.reference"), value: gatewayPaymentId },
  ].filter(({ value }) => value);
}
