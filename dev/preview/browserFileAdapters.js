import * as DocumentPicker from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { compressImage } from "../../mobile/src/adapters/compressImage.js";

// A file is a blob URL here, so unlike on a phone a stored file does not survive a reload.
// A downloaded file is then read from its source URL instead.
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

const files = {
  compressImage,

  async uploadFile({ uri }, url, { headers, fields, onProgress }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append("file", await fetchBlob(uri));
    const response = await fetch(url, { method: "POST", headers, body });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  },

  async downloadFile(url, fileName, headers) {
    localStorage.setItem(`sourceUrl:${fileName}`, url);
    return createFileUri(await fetchBlob(url, { headers }), fileName);
  },
  writeTextFile: async (fileName, text) => createFileUri(new Blob([text]), fileName),
  storeFile: async (uri, fileName) => storedUrisByName.set(fileName, uri),
  getStoredFileUri: (fileName) =>
    storedUrisByName.get(fileName) ?? localStorage.getItem(`sourceUrl:${fileName}`) ?? "data:,",
  deleteStoredFile: async (fileName) => storedUrisByName.delete(fileName),

  async shareFile(uri) {
    Object.assign(document.createElement("a"), { href: uri, download: fileNamesByUri.get(uri) }).click();
  },

  async shareHtmlAsPdf(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
  },
};

export const browserFileAdapters = { files, imagePicker: ImagePicker, documentPicker: DocumentPicker };
