// Stand-ins for expo-file-system's DownloadTask and for Android's PDF viewer.

const { fetch } = globalThis.nodeNetwork;

/** The transfer waits until the test calls `finishTask` or `failTask`. */
function createFakeTask(url, fileName, { onProgress }) {
  let operation;

  function runOperation() {
    task.state = "active";
    return new Promise((resolve, reject) => {
      operation = { resolve, reject };
    });
  }

  const task = {
    url,
    fileName,
    state: "idle",
    downloadAsync: runOperation,
    resumeAsync: runOperation,
    pause() {
      task.state = "paused";
      operation.resolve(null);
    },
    /** As on Android, the operation does not settle. */
    cancel() {
      task.state = "cancelled";
    },
    reportProgress: (bytesWritten) => onProgress({ bytesWritten }),
    failTask() {
      task.state = "error";
      operation.reject(new Error("unable to download"));
    },
    /** Succeeds only if the real backend serves `url`. */
    async finishTask() {
      const response = await fetch(url, { method: "HEAD" });
      if (response.ok) {
        task.state = "completed";
        operation.resolve({ name: fileName });
      } else {
        task.failTask();
      }
    },
  };
  return task;
}

export function createFakeDownloads() {
  const downloadTasks = [];
  return {
    adapters: {
      createDownloadTask(...parameters) {
        downloadTasks.push(createFakeTask(...parameters));
        return downloadTasks.at(-1);
      },
      getAvailableDiskSpace: jest.fn(() => 8e9),
      canWebViewShowPdf: false,
      openPdfApp: jest.fn(async () => {}),
    },
    downloadTasks,
  };
}
