export const DOUBT_JOBS = [];
