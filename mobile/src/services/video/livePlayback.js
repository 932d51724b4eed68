import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";

const RELOAD_DELAY_MS = 2 * SECOND_MS;
// A player is also ready and not playing for a moment on each start.
const PAUSE_DETECTION_DELAY_MS = SECOND_MS / 2;
const STALL_WINDOW_MS = MINUTE_MS;
const LONG_STALL_MS = 4 * SECOND_MS;
const REPEATED_STALL_COUNT = 3;
const TARGET_LAG_SEGMENT_COUNT = 3;
const MAX_LAG_SEGMENT_COUNT = 4.5;
const CATCH_UP_RATE = 1.1;

/** Counts the stalls of the last minute. A wait counts again for every 4 s that it lasts. */
class StallCounter {
  #expiryTimers = new Set();
  #waitTimer = null;
  #onRepeatedStalls;

  constructor(onRepeatedStalls) {
    this.#onRepeatedStalls = onRepeatedStalls;
  }

  hasRecentStall() {
    return this.#expiryTimers.size > 0;
  }

  recordStall() {
    const timer = setTimeout(() => this.#expiryTimers.delete(timer), STALL_WINDOW_MS);
    this.#expiryTimers.add(timer);
    if (this.#expiryTimers.size >= REPEATED_STALL_COUNT) {
      this.#onRepeatedStalls();
    }
  }

  startWait() {
    this.#waitTimer ??= setInterval(() => this.recordStall(), LONG_STALL_MS);
  }

  endWait() {
    clearInterval(this.#waitTimer);
    this.#waitTimer = null;
  }

  clearTimers() {
    this.endWait();
    this.#expiryTimers.forEach((timer) => clearTimeout(timer));
  }
}

/**
 * Lag is the downloaded but unplayed time; the player's own live offset depends on the phone's clock being right.
 * On a bad network it is the buffer that prevents the next stall, so it is reduced only after a minute without one,
 * by playing faster, which skips no word.
 */
function choosePlaybackRate({ currentRate, lagSegmentCount, hasRecentStall }) {
  if (hasRecentStall || lagSegmentCount <= TARGET_LAG_SEGMENT_COUNT) {
    return 1;
  }
  return lagSegmentCount > MAX_LAG_SEGMENT_COUNT ? CATCH_UP_RATE : currentRate;
}

/**
 * Plays a live playlist in an expo-video `player`, and reloads it after an error. `onStateChange` receives "loading",
 * "playing" or "paused": the system pauses a player for a call or an alarm, and does not resume it.
 * Returns a function that stops the supervision.
 */
export function startLivePlayback(player, uri, { segmentSeconds, onStateChange, onRepeatedStalls }) {
  const stalls = new StallCounter(onRepeatedStalls);
  let reloadTimer = null;
  let pauseTimer = null;
  let playbackRate = null;
  let isReady = false;
  let isStopped = false;

  async function loadPlaylist() {
    try {
      await player.replaceAsync({ uri, contentType: "hls" });
      if (!isStopped) {
        player.play();
      }
    } catch {
      scheduleReload();
    }
  }

  function scheduleReload() {
    clearTimeout(reloadTimer);
    if (!isStopped) {
      reloadTimer = setTimeout(loadPlaylist, RELOAD_DELAY_MS);
    }
  }

  function reportState() {
    onStateChange(isReady ? "playing" : "loading");
    clearTimeout(pauseTimer);
    if (isReady && !player.playing) {
      pauseTimer = setTimeout(() => onStateChange("paused"), PAUSE_DETECTION_DELAY_MS);
    }
  }

  function handleStatus({ status }) {
    const wasReady = isReady;
    isReady = status === "readyToPlay";
    reportState();
    if (isReady) {
      stalls.endWait();
      return;
    }
    stalls.startWait();
    if (wasReady) {
      stalls.recordStall();
    }
    if (status === "error") {
      scheduleReload();
    }
  }

  function handlePlaying({ isPlaying }) {
    if (isPlaying) {
      handleStatus({ status: "readyToPlay" });
    } else {
      reportState();
    }
  }

  /** On iOS, setting the rate also starts a paused player. */
  function handleTime({ currentTime, bufferedPosition }) {
    const nextRate = choosePlaybackRate({
      currentRate: playbackRate ?? 1,
      lagSegmentCount: (bufferedPosition - currentTime) / segmentSeconds,
      hasRecentStall: stalls.hasRecentStall(),
    });
    if (nextRate !== playbackRate && player.playing) {
      playbackRate = nextRate;
      player.playbackRate = nextRate;
    }
  }

  const subscriptions = [
    player.addListener("statusChange", handleStatus),
    player.addListener("playingChange", handlePlaying),
    player.addListener("timeUpdate", handleTime),
  ];
  player.timeUpdateEventInterval = 1;
  player.preservesPitch = true;
  reportState();
  stalls.startWait();
  loadPlaylist();

  return () => {
    isStopped = true;
    clearTimeout(reloadTimer);
    clearTimeout(pauseTimer);
    stalls.clearTimers();
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
