import { createStore } from "zustand";
import { createDownloadTransfer } from "../services/video/downloadTransfer.js";

const FILE_EXTENSIONS = { video: "mp4", pdf: "pdf" };

/** A transfer does not outlive the app. */
function restoreDownload(download) {
  return download.status === "downloading" ? { ...download, status: "failed" } : download;
}

/**
 * The account's downloads, newest first, or null until they have been read. Each is a media item (see mediaItems.js)
 * with a `fileName` and a `status`: "downloading", "failed" or "complete". An action rejects when storage fails.
 */
export function createDownloadStore({ adapters, httpClient, storage, userId }) {
  const record = storage.openRecord("downloads");
  const transfersByFileName = new Map();
  const store = createStore(() => ({
    downloads: null,
    writtenBytesByFileName: {},
    startDownload,
    deleteDownload,
    cancelTransfers,
  }));
  // A list that cannot be read is shown as empty, and `startDownload` rejects instead of overwriting it.
  const loaded = record.readValue();
  loaded.then(
    (downloads) => store.setState({ downloads: (downloads ?? []).map(restoreDownload) }),
    () => store.setState({ downloads: [] }),
  );

  const findDownload = (id) => store.getState().downloads.find((download) => download.id === id);

  function updateDownloads(getNextDownloads) {
    store.setState({ downloads: getNextDownloads(store.getState().downloads) });
    return record.writeValue(store.getState().downloads);
  }

  function updateStatus(fileName, status) {
    return updateDownloads((downloads) =>
      downloads.map((download) => (download.fileName === fileName ? { ...download, status } : download)),
    );
  }

  function getTransfer(fileName) {
    if (!transfersByFileName.has(fileName)) {
      const reportProgress = (byteCount) =>
        store.setState((state) => ({
          writtenBytesByFileName: { ...state.writtenBytesByFileName, [fileName]: byteCount },
        }));
      transfersByFileName.set(fileName, createDownloadTransfer(adapters, fileName, reportProgress));
    }
    return transfersByFileName.get(fileName);
  }

  function cancelTransfers() {
    transfersByFileName.forEach((transfer) => transfer.cancelTransfer());
  }

  async function discardFile({ fileName }) {
    transfersByFileName.get(fileName)?.cancelTransfer();
    transfersByFileName.delete(fileName);
    await adapters.files.deleteStoredFile(fileName);
  }

  async function deleteDownload(id) {
    const download = findDownload(id);
    await updateDownloads((downloads) => downloads.filter((other) => other !== download));
    if (download) {
      await discardFile(download);
    }
  }

  /** Continues a failed download of the same file, and replaces any other download of `item`. */
  async function startDownload(item) {
    await loaded;
    const previous = findDownload(item.id);
    const isSameFile = previous?.revision === item.revision && previous.sizeBytes === item.sizeBytes;
    if (isSameFile && previous.status !== "failed") {
      return;
    }
    // The files of a deleted account are found by this prefix.
    const fileName = isSameFile
      ? previous.fileName
      : `${userId}-${adapters.createUuid()}.${FILE_EXTENSIONS[item.kind]}`;
    const download = { ...item, fileName, status: "downloading" };
    let isComplete = false;
    try {
      await updateDownloads((downloads) =>
        previous ? downloads.map((other) => (other === previous ? download : other)) : [download, ...downloads],
      );
      if (previous && !isSameFile) {
        await discardFile(previous);
      }
      const isCancelled = findDownload(item.id) !== download;
      isComplete = !isCancelled && (await getTransfer(fileName).runTransfer(httpClient.resolveUrl(item.url)));
    } finally {
      await updateStatus(fileName, isComplete ? "complete" : "failed");
    }
  }

  return store;
}
