import { MINUTE_MS } from "@frontbench/shared/time.js";
import { completePendingRenames } from "../services/school/subjectRenames.service.js";

export const SCHOOL_JOBS = [{ intervalMs: MINUTE_MS, runJob: completePendingRenames }];
