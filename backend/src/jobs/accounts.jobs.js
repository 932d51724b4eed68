import { MINUTE_MS } from "@frontbench/shared/time.js";
import { completePendingErasures } from "../services/accounts/erasures.service.js";

export const ACCOUNT_JOBS = [{ intervalMs: MINUTE_MS, runJob: completePendingErasures }];
