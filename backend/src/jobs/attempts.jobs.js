export const ATTEMPT_JOBS = [];
