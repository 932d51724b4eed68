export const TERM_FEE = { label: "Term 3 tuition", amountPaise: 500_000, dueAt: "2027-01-31" };

/** Creates a due of ₹5,000 for `school.student`. */
export async function createStudentFee({ admin, student }, fields) {
  return (await admin.api.post("/fee-dues", { studentId: student.id, ...TERM_FEE, ...fields }).expect(201)).body;
}

export async function startFeePayment(payer, feeDue) {
  return (await payer.api.post(`/fee-dues/${feeDue.id}/payments`).expect(201)).body;
}

/** Pays the order at the fake gateway and sends the result for verification. */
export async function completeFeePayment({ server, student }, payment) {
  const verification = server.paymentGateway.payOrder(payment.gatewayOrderId);
  return (await student.api.post(`/payments/${payment.id}/verify`, verification).expect(200)).body;
}

/** Returns an online payment that was captured after its due had been paid at the office. */
export async function createSurplusPayment(school) {
  const feeDue = await createStudentFee(school);
  const payment = await startFeePayment(school.student, feeDue);
  await school.student.api.post(`/payments/${payment.id}/cancel`).expect(200);
  await school.admin.api.post(`/fee-dues/${feeDue.id}/office-payment`).expect(200);
  return completeFeePayment(school, payment);
}

export async function fetchFeeDue({ admin }, feeDue) {
  return (await admin.api.get(`/fee-dues/${feeDue.id}`).expect(200)).body;
}

/** Creates a due for `school.student`, records its payment at the office, and returns the paid due. */
export async function createOfficeReceipt(school, fields) {
  const feeDue = await createStudentFee(school, fields);
  return (await school.admin.api.post(`/fee-dues/${feeDue.id}/office-payment`).expect(200)).body;
}

export async function deleteStudent({ admin, student }) {
  await admin.api.patch(`/users/${student.id}`, { isActive: false }).expect(200);
  await admin.api.delete(`/users/${student.id}`).expect(204);
}
