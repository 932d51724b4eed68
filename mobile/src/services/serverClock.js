import { SECOND_MS } from "@frontbench/shared/time.js";

const OFFSET_STORAGE_KEY = "serverClockOffsetMs";
const CHECKPOINT_STORAGE_KEY = "serverClockCheckpoint";
const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;
// How far a correct phone clock may be from the server's.
const DATE_TOLERANCE_MS = 30 * SECOND_MS;

/** Tracks the server's time, so that a wrong or changed phone clock moves no join window or countdown. */
export function createServerClock({ clock, storage }) {
  const listeners = new Set();
  let reference;
  let checkpointTime = 0;

  function setReference(serverTime) {
    reference = { serverTime, wallTime: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
  }

  /** The monotonic clock cannot be set, but stops while the phone sleeps. */
  function getEarliestTime() {
    return reference.serverTime + Math.round(clock.getMonotonicTime() - reference.monotonicTime);
  }

  function getTime() {
    const wasDateWrong = Math.abs(reference.serverTime - reference.wallTime) > 2 * DATE_TOLERANCE_MS;
    // A wrong date that has corrected itself is not time that passed.
    if (wasDateWrong && Math.abs(clock.getTime() - getEarliestTime()) < DATE_TOLERANCE_MS) {
      setReference(getEarliestTime());
    }
    return Math.max(getEarliestTime(), reference.serverTime + clock.getTime() - reference.wallTime);
  }

  /** Records the earliest time that the next launch can have. */
  function storeCheckpoint() {
    if (Math.abs(getEarliestTime() - checkpointTime) >= CHECKPOINT_INTERVAL_MS) {
      checkpointTime = getEarliestTime();
      storage.setItem(CHECKPOINT_STORAGE_KEY, String(checkpointTime)).catch(console.warn);
    }
  }

  /** The server wrote `responseTime` during the round trip, so its time now is at most `roundTripMs` later. */
  function synchronizeTime(responseTime, roundTripMs) {
    const estimatedTime = getTime();
    setReference(Math.max(responseTime, Math.min(estimatedTime, responseTime + roundTripMs)));
    storeCheckpoint();
    if (Math.abs(reference.serverTime - estimatedTime) >= SECOND_MS) {
      storage.setItem(OFFSET_STORAGE_KEY, String(reference.serverTime - reference.wallTime)).catch(console.warn);
      listeners.forEach((listener) => listener());
    }
  }

  /**
   * An app started offline cannot tell whether the last known offset still holds, or the phone's date has corrected
   * itself. It takes the earlier reading that is not before the checkpoint, so that no countdown ends early.
   */
  async function restoreOffset() {
    const offsetMs = Number(await storage.getItem(OFFSET_STORAGE_KEY));
    checkpointTime = Number(await storage.getItem(CHECKPOINT_STORAGE_KEY));
    const possibleTimes = [clock.getTime() + offsetMs, clock.getTime()].filter(
      (time) => time >= checkpointTime - DATE_TOLERANCE_MS,
    );
    setReference(possibleTimes.length > 0 ? Math.min(...possibleTimes) : checkpointTime);
  }

  /** `listener` is called when the time is corrected by a second or more. */
  function subscribeToCorrections(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  setReference(clock.getTime());
  return { getTime, synchronizeTime, storeCheckpoint, restoreOffset, subscribeToCorrections };
}
