import { createFakePaymentGateway } from "../fakes/fakePaymentGateway.js";
import {
  createOfficeReceipt,
  createStudentFee,
  createSurplusPayment,
  startFeePayment,
  TERM_FEE,
} from "../support/fees.js";

const PAYERS = ["student", "parent"];

async function buildFeeDueRequest(school) {
  return { parameters: { feeDueId: (await createStudentFee(school)).id } };
}

async function createOpenPayment(school) {
  return startFeePayment(school.student, await createStudentFee(school));
}

async function buildPaymentRequest(school) {
  return { parameters: { paymentId: (await createOpenPayment(school)).id } };
}

export const OPERATIONS = [
  {
    name: "GET /fee-dues",
    allowedUsers: [...PAYERS, "admin"],
    buildRequest: ({ student }, user) => ({
      query: { filter: "unpaid", batchId: undefined, studentId: user.role === "admin" ? undefined : student.id },
    }),
  },
  { name: "GET /fee-dues/:feeDueId", allowedUsers: [...PAYERS, "admin"], buildRequest: buildFeeDueRequest },
  {
    name: "POST /fee-dues",
    allowedUsers: ["admin"],
    buildRequest: ({ student }) => ({ body: { ...TERM_FEE, studentId: student.id } }),
  },
  {
    name: "POST /batches/:batchId/fee-dues",
    allowedUsers: ["admin"],
    buildRequest: ({ batch }) => ({ parameters: { batchId: batch.id }, body: TERM_FEE }),
  },
  { name: "POST /fee-dues/:feeDueId/void", allowedUsers: ["admin"], buildRequest: buildFeeDueRequest },
  { name: "POST /fee-dues/:feeDueId/office-payment", allowedUsers: ["admin"], buildRequest: buildFeeDueRequest },
  {
    name: "POST /fee-dues/:feeDueId/payments",
    allowedUsers: PAYERS,
    ignoresIdempotencyKey: true,
    buildRequest: buildFeeDueRequest,
  },
  { name: "GET /payments/:paymentId", allowedUsers: PAYERS, buildRequest: buildPaymentRequest },
  {
    name: "POST /payments/:paymentId/cancel",
    allowedUsers: PAYERS,
    ignoresIdempotencyKey: true,
    buildRequest: buildPaymentRequest,
  },
  {
    name: "POST /payments/:paymentId/verify",
    allowedUsers: PAYERS,
    ignoresIdempotencyKey: true,
    async buildRequest(school) {
      const payment = await createOpenPayment(school);
      return {
        parameters: { paymentId: payment.id },
        body: school.server.paymentGateway.payOrder(payment.gatewayOrderId),
      };
    },
  },
  {
    name: "POST /payments/:paymentId/settle",
    allowedUsers: PAYERS,
    ignoresIdempotencyKey: true,
    buildRequest: buildPaymentRequest,
  },
  {
    name: "GET /checkout/:paymentId",
    isPublic: true,
    createOverrides: () => ({
      environment: { PUBLIC_URL: "https://school.example" },
      paymentGateway: { ...createFakePaymentGateway(), getCheckoutUrl: () => null, renderCheckoutPage: () => "<p>Pay" },
    }),
    async buildRequest(school) {
      const { id, checkoutUrl } = await createOpenPayment(school);
      return { parameters: { paymentId: id }, query: Object.fromEntries(new URL(checkoutUrl).searchParams) };
    },
  },
  { name: "GET /checkout/return", isPublic: true },
  { name: "POST /checkout/return", isPublic: true, buildRequest: () => ({ body: { signature: "0" } }) },
  { name: "GET /retained-fee-dues", allowedUsers: ["parent", "otherParent"] },
  {
    name: "POST /fee-dues/:feeDueId/office-payment/reverse",
    allowedUsers: ["admin"],
    buildRequest: async (school) => ({
      parameters: { feeDueId: (await createOfficeReceipt(school)).id },
      body: { reason: "Wrong student" },
    }),
  },
  {
    name: "POST /batch-fees/:batchFeeId/void",
    allowedUsers: ["admin"],
    async buildRequest({ admin, batch }) {
      const { batchFeeId } = (await admin.api.post(`/batches/${batch.id}/fee-dues`, TERM_FEE).expect(201)).body;
      return { parameters: { batchFeeId } };
    },
  },
  { name: "GET /surplus-payments", allowedUsers: ["admin"] },
  {
    name: "POST /surplus-payments/:paymentId/refund",
    allowedUsers: ["admin"],
    buildRequest: async (school) => ({ parameters: { paymentId: (await createSurplusPayment(school)).id } }),
  },
];
