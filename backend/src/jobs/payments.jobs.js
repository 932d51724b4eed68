import { DAY_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { reconcilePayments } from "../services/fees/paymentReconciliation.service.js";
import { completeMigratedReceipts } from "../services/fees/receipts.service.js";

export const PAYMENT_JOBS = [
  { intervalMs: 5 * SECOND_MS, runJob: reconcilePayments },
  { intervalMs: DAY_MS, runJob: completeMigratedReceipts },
];
