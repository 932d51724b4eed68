import { MINUTE_MS } from "@frontbench/shared/time.js";
import { closeExpiredDoubts, rerouteOpenDoubts } from "../services/coursework/doubts.service.js";

export const DOUBT_JOBS = [
  { intervalMs: MINUTE_MS, runJob: closeExpiredDoubts },
  { intervalMs: MINUTE_MS, runJob: rerouteOpenDoubts },
];
