import * as DocumentPicker from "expo-document-picker";
import { File, Paths, UploadType } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { compressImage } from "./compressImage.js";

// A stored file is addressed by name, because iOS changes the app's directory on every update.
function getStoredFile(fileName) {
  return new File(Paths.document, fileName);
}

const files = {
  compressImage,

  /** Resolves with {status, body} for any HTTP status. `onProgress` receives a fraction from 0 to 1. */
  uploadFile: ({ uri, mimeType }, url, { headers, fields, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType,
      headers,
      parameters: fields,
      signal,
      // A background session on iOS waits for the network instead of failing.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  async downloadFile(url, fileName, headers, { signal, onProgress }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
    });
    return file.uri;
  },

  async writeTextFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    return file.uri;
  },

  /** Copies a picked file out of the cache, which the system may clear at any time. */
  storeFile: (uri, fileName) => new File(uri).copy(getStoredFile(fileName), { overwrite: true }),
  getStoredFileUri: (fileName) => getStoredFile(fileName).uri,
  async deleteStoredFile(fileName) {
    const file = getStoredFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
  async deleteStoredFiles(namePrefix) {
    const storedFiles = Paths.document.list().filter((file) => file.name.startsWith(namePrefix));
    storedFiles.forEach((file) => file.delete());
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async shareHtmlAsPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf" });
  },
};

export const fileAdapters = { files, imagePicker: ImagePicker, documentPicker: DocumentPicker };
