import { SECOND_MS } from "@frontbench/shared/time.js";

// Shorter than Android's read timeout of 60 s, after which the task has failed.
const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * The transfer of one download to `fileName`, across retries. expo-file-system resumes a paused task and not a failed
 * one, so a transfer that stalls is paused. `onProgress` receives the number of bytes written.
 */
export function createDownloadTransfer({ createDownloadTask }, fileName, onProgress) {
  let task = null;
  let stallTimer = null;
  let hasProgress = false;

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => task.pause(), STALL_TIMEOUT_MS);
  }

  function handleProgress({ bytesWritten }) {
    hasProgress = true;
    restartStallTimer();
    onProgress(bytesWritten);
  }

  function startTask(url) {
    // iOS has no resume data for a task that was paused before its first byte.
    if (task?.state === "paused" && hasProgress) {
      return task.resumeAsync();
    }
    hasProgress = false;
    task = createDownloadTask(url, fileName, { onProgress: handleProgress });
    return task.downloadAsync();
  }

  return {
    /** Resolves with whether the file is complete. After `cancelTransfer` it may never settle on Android. */
    async runTransfer(url) {
      restartStallTimer();
      try {
        return (await startTask(url)) !== null;
      } catch {
        task = null;
        return false;
      } finally {
        clearTimeout(stallTimer);
      }
    },

    cancelTransfer() {
      clearTimeout(stallTimer);
      task?.cancel();
    },
  };
}
