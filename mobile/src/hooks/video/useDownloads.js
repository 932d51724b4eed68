import { useEffect } from "react";
import { useStore } from "zustand";
import { createDownloadStore } from "../../store/downloads.store.js";
import { useAccountInstance } from "../useAccount.js";
import { useAdapters } from "../useApp.js";
import { useIsOnline } from "../useIsOnline.js";
import { useToast } from "../useToast.js";
import { useTranslation } from "../useTranslation.js";

const BYTES_PER_MEGABYTE = 1e6;
// Left free, so that the phone can still store test answers and photos.
const FREE_SPACE_RESERVE_BYTES = 100 * BYTES_PER_MEGABYTE;

function useDownloadStore(selectValue) {
  return useStore(useAccountInstance(createDownloadStore), selectValue);
}

/** Returns null until the list has been read. */
export const useDownloads = () => useDownloadStore((state) => state.downloads);
export const useDownload = (id) => useDownloads()?.find((download) => download.id === id);
export const useWrittenBytes = ({ fileName }) =>
  useDownloadStore((state) => state.writtenBytesByFileName[fileName] ?? 0);

/** Stops the account's transfers when it signs out. */
export function useDownloadCancellation() {
  const store = useAccountInstance(createDownloadStore);
  useEffect(() => store.getState().cancelTransfers, [store]);
}

/** Returns {startDownload(item), deleteDownload(id)}, which report their failures as toasts. */
export function useDownloadActions() {
  const { t } = useTranslation();
  const { getAvailableDiskSpace } = useAdapters();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const actions = useAccountInstance(createDownloadStore).getState();
  const reportStorageFailure = () => showToast(t("downloads.storageFailed"));

  return {
    startDownload(item) {
      if (!isOnline) {
        showToast(t("common.offline"));
      } else if (getAvailableDiskSpace() < item.sizeBytes + FREE_SPACE_RESERVE_BYTES) {
        showToast(t("downloads.noSpace"));
      } else {
        actions.startDownload(item).catch(reportStorageFailure);
      }
    },
    deleteDownload: (id) => actions.deleteDownload(id).catch(reportStorageFailure),
  };
}

/** Returns `formatSize(byteCount)`, which rounds up to a tenth of a megabyte. */
export function useSizeFormat() {
  const { t } = useTranslation();
  return (byteCount) => t("downloads.megabytes", { size: Math.ceil((10 * byteCount) / BYTES_PER_MEGABYTE) / 10 });
}
