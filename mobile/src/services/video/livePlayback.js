import { SECOND_MS } from "@frontbench/shared/time.js";

const MAX_LAG_SECONDS = 5;
const TARGET_LAG_SECONDS = 2;
const RELOAD_DELAY_MS = 2 * SECOND_MS;

/**
 * Plays a live playlist in an expo-video `player`, reloads it after an error, and skips the delay that stalls add.
 * Lag is the downloaded but unplayed time; the player's own live offset depends on the phone's clock being right.
 * Returns a function that stops the supervision.
 */
export function startLivePlayback(player, uri, { onPlayableChange }) {
  let reloadTimer = null;
  let isStopped = false;

  async function loadPlaylist() {
    try {
      await player.replaceAsync({ uri, contentType: "hls" });
      player.play();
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

  const subscriptions = [
    player.addListener("statusChange", ({ status }) => {
      onPlayableChange(status === "readyToPlay");
      if (status === "error") {
        scheduleReload();
      }
    }),
    player.addListener("timeUpdate", ({ currentTime, bufferedPosition }) => {
      const lagSeconds = bufferedPosition - currentTime;
      if (lagSeconds > MAX_LAG_SECONDS) {
        player.seekBy(lagSeconds - TARGET_LAG_SECONDS);
      }
    }),
  ];
  player.timeUpdateEventInterval = 1;
  // Android's default of 2 s is all that a player this near the live edge can have.
  player.bufferOptions = { minBufferForPlayback: 1 };
  loadPlaylist();

  return () => {
    isStopped = true;
    clearTimeout(reloadTimer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
