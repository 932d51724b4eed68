const SAVE_INTERVAL_SECONDS = 5;
// A video that was watched this near to its end starts again from the beginning.
const FINISHED_MARGIN_SECONDS = 3;

export function playFromPosition(player, positionSeconds) {
  player.currentTime = positionSeconds;
  player.play();
}

/**
 * Plays `uri` in an expo-video `player` from the position saved under `positionKey` in the account's `storage`, and
 * keeps that position current. Returns a function that saves it once more and stops listening.
 */
export function startResumablePlayback(player, uri, { storage, positionKey, onError }) {
  const storageKey = `playbackPosition:${positionKey}`;
  let savedSeconds = 0;
  // Null until the seek to the saved position: the player reports 0 while it loads.
  let currentSeconds = null;

  function savePosition() {
    if (currentSeconds !== null) {
      savedSeconds = currentSeconds;
      storage.openRecord(storageKey).writeValue(savedSeconds).catch(console.warn);
    }
  }

  function handleStatus({ status }) {
    if (status === "error") {
      onError();
    } else if (status === "readyToPlay" && currentSeconds === null) {
      const isFinished = player.duration > 0 && savedSeconds > player.duration - FINISHED_MARGIN_SECONDS;
      currentSeconds = isFinished ? 0 : savedSeconds;
      playFromPosition(player, currentSeconds);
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
  loadVideo().catch(onError);

  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    savePosition();
  };
}
