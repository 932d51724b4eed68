import axios from "axios";
import * as DocumentPicker from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { compressImage } from "../../mobile/src/adapters/compressImage.js";

// A file's URI is a blob URL, which ends with the page. Stored files are also kept in Cache Storage, which stands in
// for the phone's document directory.
const DOCUMENT_CACHE_NAME = "documents";
const MISSING_FILE_URI = "blob:missing";

const storedUrisByName = new Map();
const fileNamesByUri = new Map();

function createFileUri(blob, fileName) {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

async function fetchBlob(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`download failed with status ${response.status}`);
  }
  return response.blob();
}

const getCacheKey = (fileName) => `/${encodeURIComponent(fileName)}`;

/** Must resolve before the app starts, because `getStoredFileUri` is synchronous. */
export async function restoreStoredFiles() {
  const cache = await caches.open(DOCUMENT_CACHE_NAME);
  for (const request of await cache.keys()) {
    const fileName = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const response = await cache.match(request);
    storedUrisByName.set(fileName, createFileUri(await response.blob(), fileName));
  }
}

const files = {
  compressImage,

  async uploadFile({ uri }, url, { headers, fields, signal, onProgress }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append("file", await fetchBlob(uri));
    const onUploadProgress = ({ progress }) => onProgress(progress);
    const options = { headers, signal, onUploadProgress, responseType: "text", validateStatus: null };
    const response = await axios.post(url, body, options);
    return { status: response.status, body: response.data };
  },

  async downloadFile(url, fileName, headers, { signal, onProgress }) {
    const onDownloadProgress = ({ progress }) => onProgress(progress);
    const response = await axios.get(url, { headers, signal, onDownloadProgress, responseType: "blob" });
    return createFileUri(response.data, fileName);
  },

  writeTextFile: async (fileName, text) => createFileUri(new Blob([text]), fileName),

  async storeFile(uri, fileName) {
    const blob = await fetchBlob(uri);
    const cache = await caches.open(DOCUMENT_CACHE_NAME);
    await cache.put(getCacheKey(fileName), new Response(blob));
    storedUrisByName.set(fileName, createFileUri(blob, fileName));
  },
  getStoredFileUri: (fileName) => storedUrisByName.get(fileName) ?? MISSING_FILE_URI,
  async deleteStoredFile(fileName) {
    storedUrisByName.delete(fileName);
    const cache = await caches.open(DOCUMENT_CACHE_NAME);
    await cache.delete(getCacheKey(fileName));
  },

  async deleteStoredFiles(namePrefix) {
    const fileNames = [...storedUrisByName.keys()].filter((fileName) => fileName.startsWith(namePrefix));
    await Promise.all(fileNames.map(files.deleteStoredFile));
  },

  async shareFile(uri) {
    Object.assign(document.createElement("a"), { href: uri, download: fileNamesByUri.get(uri) }).click();
  },

  async shareHtmlAsPdf(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
  },
};

export const browserFileAdapters = { files, imagePicker: ImagePicker, documentPicker: DocumentPicker };
