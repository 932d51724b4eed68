import { CLEANUP_JOBS } from "./cleanup.jobs.js";
import { SESSION_JOBS } from "./sessions.jobs.js";

export const JOBS = [...SESSION_JOBS, ...CLEANUP_JOBS];
