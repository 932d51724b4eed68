export const ANNOUNCEMENT_KINDS = ["general", "exam", "class", "event"];

export const ANNOUNCEMENT_LIMITS = Object.freeze({
  bodyLength: 4000,
  batchCount: 1000,
});
