export const RESULT_JOBS = [];
