/** The two encodings of a live class. `megabytesPerHour` is about what a viewer of a board lesson downloads. */
export const RENDITIONS = Object.freeze({
  standard: { segmentSeconds: 1, megabytesPerHour: 130 },
  dataSaver: { segmentSeconds: 4, megabytesPerHour: 25 },
});
