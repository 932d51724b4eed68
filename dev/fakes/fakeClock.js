/** A clock that moves only when told to. Times are epoch milliseconds. */
export function createFakeClock(initialTime) {
  let currentTime = initialTime;
  return {
    getTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
    advanceTime(durationMs) {
      currentTime += durationMs;
    },
    /** Returns the ISO 8601 timestamp `offsetMs` from now. */
    getTimestamp: (offsetMs = 0) => new Date(currentTime + offsetMs).toISOString(),
  };
}
