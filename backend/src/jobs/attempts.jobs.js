import { SECOND_MS } from "@frontbench/shared/time.js";
import { submitAllOverdueAttempts } from "../services/attempts/attemptSubmission.service.js";

export const ATTEMPT_JOBS = [{ intervalMs: SECOND_MS, runJob: submitAllOverdueAttempts }];
