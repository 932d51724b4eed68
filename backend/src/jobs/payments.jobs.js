import { SECOND_MS } from "@frontbench/shared/time.js";
import { reconcilePayments } from "../services/fees/paymentReconciliation.service.js";

export const PAYMENT_JOBS = [{ intervalMs: 5 * SECOND_MS, runJob: reconcilePayments }];
