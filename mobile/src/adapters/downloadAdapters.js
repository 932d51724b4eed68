import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const downloadAdapters = {
  /** Returns a DownloadTask whose destination is the stored file `fileName`. */
  createDownloadTask: (url, fileName, options) =>
    File.createDownloadTask(url, new File(Paths.document, fileName), options),
  getAvailableDiskSpace: () => Paths.availableDiskSpace,

  canWebViewShowPdf: Platform.OS === "ios",
  /** Android only. Resolves when the user returns, and rejects when the phone has no PDF app. */
  openPdfApp: (fileUri) =>
    startActivityAsync("android.intent.action.VIEW", {
      data: new File(fileUri).contentUri,
      type: "application/pdf",
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }),
};
