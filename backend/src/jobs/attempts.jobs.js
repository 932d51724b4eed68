import { SECOND_MS } from "@frontbench/shared/time.js";
import { submitOverdueAttempts } from "../services/attempts/attemptSubmission.service.js";

export const ATTEMPT_JOBS = [{ intervalMs: SECOND_MS, runJob: submitOverdueAttempts }];
