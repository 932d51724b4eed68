export const MEDIA_JOBS = [];
