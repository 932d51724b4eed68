import { SECOND_MS } from "@frontbench/shared/time.js";
import { rankClosedTests } from "../services/results/ranking.service.js";

export const RESULT_JOBS = [{ intervalMs: SECOND_MS, runJob: rankClosedTests }];
