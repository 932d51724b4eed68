import { SECOND_MS } from "@frontbench/shared/time.js";

const OFFSET_STORAGE_KEY = "serverClockOffsetMs";

/** Tracks the server's time, so that a wrong or changed phone clock moves no join window or countdown. */
export function createServerClock({ clock, storage }) {
  const listeners = new Set();
  let reference;

  function setReference(serverTime) {
    reference = { serverTime, wallTime: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
  }

  function getTime() {
    // The wall clock can be set back, and the monotonic clock stops while the phone sleeps.
    const elapsedMs = Math.max(
      clock.getTime() - reference.wallTime,
      clock.getMonotonicTime() - reference.monotonicTime,
    );
    return reference.serverTime + Math.round(elapsedMs);
  }

  /** The server wrote `responseTime` during the round trip, so its time now is at most `roundTripMs` later. */
  function synchronizeTime(responseTime, roundTripMs) {
    const estimatedTime = getTime();
    setReference(Math.max(responseTime, Math.min(estimatedTime, responseTime + roundTripMs)));
    if (Math.abs(reference.serverTime - estimatedTime) >= SECOND_MS) {
      storage.setItem(OFFSET_STORAGE_KEY, String(reference.serverTime - reference.wallTime)).catch(console.warn);
      listeners.forEach((listener) => listener());
    }
  }

  /** Applies the last known offset, which is all that an app started offline has. */
  async function restoreOffset() {
    const offsetMs = Number(await storage.getItem(OFFSET_STORAGE_KEY));
    setReference(clock.getTime() + offsetMs);
  }

  /** `listener` is called when the time is corrected by a second or more. */
  function subscribeToCorrections(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  setReference(clock.getTime());
  return { getTime, synchronizeTime, restoreOffset, subscribeToCorrections };
}
