import { SECOND_MS } from "@frontbench/shared/time.js";
import { endOverdueSessions } from "../services/sessions.service.js";

export const SESSION_JOBS = [{ intervalMs: 5 * SECOND_MS, runJob: endOverdueSessions }];
