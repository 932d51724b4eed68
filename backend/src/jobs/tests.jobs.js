import { SECOND_MS } from "@frontbench/shared/time.js";
import { renderNextUnrenderedTest } from "../services/tests/formulas.service.js";

export const TEST_JOBS = [{ intervalMs: SECOND_MS, runJob: renderNextUnrenderedTest }];
