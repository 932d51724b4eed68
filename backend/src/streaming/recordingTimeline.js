// A recording omits the gaps between encoder runs. Its timeline is the list of runs, each {startedAt, durationMs}.

export function sumDurations(intervals) {
  return intervals.reduce((totalMs, interval) => totalMs + interval.durationMs, 0);
}

/** Returns the milliseconds recorded before `time`, which is the position of `time` in the recording. */
export function getRecordingPosition(timeline, time) {
  return timeline.reduce(
    (positionMs, run) => positionMs + Math.min(run.durationMs, Math.max(0, time - run.startedAt)),
    0,
  );
}
