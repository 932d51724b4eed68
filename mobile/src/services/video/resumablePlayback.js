const SAVE_INTERVAL_SECONDS = 5;
// A video that was watched this near to its end starts again from the beginning.
const FINISHED_MARGIN_SECONDS = 3;

export function changePlaybackRate(player, playbackRate) {
  player.playbackRate = playbackRate;
}

/**
 * Plays `uri` in an expo-video `player` from the position saved under `positionKey` in the account's `storage`, and
 * keeps that position current. Returns {seekTo(positionSeconds), pausePlayback, stopPlayback}.
 */
export function startResumablePlayback(player, uri, { storage, positionKey, onError }) {
  const storageKey = `playbackPosition:${positionKey}`;
  let savedSeconds = 0;
  // Null until the seek to the saved position: the player reports 0 while it loads.
  let currentSeconds = null;
  // A seek that was requested while the video was loading, or null.
  let requestedSeconds = null;
  let playsWhenReady = true;

  function savePosition() {
    const positionSeconds = currentSeconds ?? requestedSeconds;
    if (positionSeconds !== null) {
      savedSeconds = positionSeconds;
      storage.openRecord(storageKey).writeValue(savedSeconds).catch(console.warn);
    }
  }

  function handleStatus({ status }) {
    if (status === "error") {
      onError();
    } else if (status === "readyToPlay" && currentSeconds === null) {
      const isFinished = player.duration > 0 && savedSeconds > player.duration - FINISHED_MARGIN_SECONDS;
      currentSeconds = requestedSeconds ?? (isFinished ? 0 : savedSeconds);
      player.currentTime = currentSeconds;
      if (playsWhenReady) {
        player.play();
      }
    }
  }

  function handleTime({ currentTime }) {
    if (currentSeconds !== null) {
      currentSeconds = currentTime;
      if (Math.abs(currentSeconds - savedSeconds) >= SAVE_INTERVAL_SECONDS) {
        savePosition();
      }
    }
  }

  async function loadVideo() {
    savedSeconds = (await storage.openRecord(storageKey).readValue()) ?? 0;
    await player.replaceAsync({ uri });
  }

  const subscriptions = [
    player.addListener("statusChange", handleStatus),
    player.addListener("timeUpdate", handleTime),
  ];
  player.timeUpdateEventInterval = 1;
  // Android's default raises the pitch with the speed.
  player.preservesPitch = true;
  loadVideo().catch(onError);

  return {
    seekTo(positionSeconds) {
      playsWhenReady = true;
      if (currentSeconds === null) {
        requestedSeconds = positionSeconds;
      } else {
        player.currentTime = positionSeconds;
        player.play();
      }
    },
    pausePlayback() {
      playsWhenReady = false;
      player.pause();
    },
    /** Saves the position once more and stops listening. */
    stopPlayback() {
      subscriptions.forEach((subscription) => subscription.remove());
      savePosition();
    },
  };
}
