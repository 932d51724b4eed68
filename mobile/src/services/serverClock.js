import { SECOND_MS } from "@frontbench/shared/time.js";

const OFFSET_STORAGE_KEY = "serverClockOffsetMs";
const CHECKPOINT_STORAGE_KEY = "serverClockCheckpoint";
const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;
// How far a correct phone clock may be from the server's.
const DATE_TOLERANCE_MS = 30 * SECOND_MS;

/** Tracks the server's time, so that a wrong or changed phone clock moves no join window or countdown. */
export function createServerClock({ clock, storage }) {
  const listeners = new Set();
  // What each of the phone's clocks needs added to give the server's time.
  let wallOffsetMs = 0;
  let monotonicOffsetMs = -clock.getMonotonicTime();
  let checkpoint = { time: 0, wallOffsetMs };

  /** The monotonic clock cannot be set, but stops while the phone sleeps or the app is closed. */
  function getEarliestTime() {
    return Math.round(clock.getMonotonicTime() + monotonicOffsetMs);
  }

  /**
   * Either wallOffsetMs still holds, or the phone's date has corrected itself since the last response. This takes the
   * earlier of the two readings that are possible, so that no countdown ends early.
   */
  function getTime() {
    const earliestTime = getEarliestTime();
    const possibleTimes = [clock.getTime() + wallOffsetMs, clock.getTime()].filter(
      (time) => time >= earliestTime - DATE_TOLERANCE_MS,
    );
    return possibleTimes.length > 0 ? Math.max(earliestTime, Math.min(...possibleTimes)) : earliestTime;
  }

  /** Stores what the next launch needs while it is offline. */
  function storeCheckpoint() {
    const time = getEarliestTime();
    const isOutdated =
      Math.abs(time - checkpoint.time) >= CHECKPOINT_INTERVAL_MS ||
      Math.abs(wallOffsetMs - checkpoint.wallOffsetMs) >= SECOND_MS;
    if (isOutdated) {
      checkpoint = { time, wallOffsetMs };
      storage.setItem(CHECKPOINT_STORAGE_KEY, String(time)).catch(console.warn);
      storage.setItem(OFFSET_STORAGE_KEY, String(wallOffsetMs)).catch(console.warn);
    }
  }

  /** The server wrote `responseTime` during the round trip, so its time now is at most `roundTripMs` later. */
  function synchronizeTime(responseTime, roundTripMs) {
    const estimatedTime = getTime();
    const serverTime = Math.max(responseTime, Math.min(estimatedTime, responseTime + roundTripMs));
    wallOffsetMs = serverTime - clock.getTime();
    monotonicOffsetMs = serverTime - clock.getMonotonicTime();
    storeCheckpoint();
    if (Math.abs(serverTime - estimatedTime) >= SECOND_MS) {
      listeners.forEach((listener) => listener());
    }
  }

  async function restoreCheckpoint() {
    wallOffsetMs = Number(await storage.getItem(OFFSET_STORAGE_KEY));
    checkpoint = { time: Number(await storage.getItem(CHECKPOINT_STORAGE_KEY)), wallOffsetMs };
    monotonicOffsetMs = checkpoint.time - clock.getMonotonicTime();
  }

  /** `listener` is called when the time is corrected by a second or more. */
  function subscribeToCorrections(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getTime, synchronizeTime, storeCheckpoint, restoreCheckpoint, subscribeToCorrections };
}
