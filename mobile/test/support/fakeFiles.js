const { Blob, FormData } = globalThis.nodeNetwork;

/** The phone's files, camera, gallery and document picker, in memory. Uploads go to the real backend. */
export function createFakeFiles(network) {
  const bytesByUri = new Map();
  const getStoredFileUri = (fileName) => `file:///documents/${fileName}`;

  function writeCacheFile(fileName, bytes) {
    const uri = `file:///cache/${bytesByUri.size}/${fileName}`;
    bytesByUri.set(uri, bytes);
    return uri;
  }

  async function pickPhoto() {
    const bytes = await globalThis.backend.createImage().jpeg().toBuffer();
    return { canceled: false, assets: [{ uri: writeCacheFile("photo.jpg", bytes) }] };
  }

  const files = {
    compressImage: async (uri) => uri,
    async uploadFile({ uri, mimeType }, url, { headers, fields, signal, onProgress }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append("file", new Blob([bytesByUri.get(uri)], { type: mimeType }), uri.split("/").at(-1));
      const response = await network.fetchUrl(url, { method: "POST", headers, body, signal });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
    async downloadFile(url, fileName, headers, { signal }) {
      const response = await network.fetchUrl(url, { headers, signal });
      if (!response.ok) {
        throw new Error(`download failed with status ${response.status}`);
      }
      return writeCacheFile(fileName, await response.arrayBuffer());
    },
    writeTextFile: async (fileName, text) => writeCacheFile(fileName, text),
    storeFile: async (uri, fileName) => bytesByUri.set(getStoredFileUri(fileName), bytesByUri.get(uri)),
    getStoredFileUri,
    deleteStoredFile: async (fileName) => bytesByUri.delete(getStoredFileUri(fileName)),
    async deleteStoredFiles(namePrefix) {
      const uris = [...bytesByUri.keys()].filter((uri) => uri.startsWith(getStoredFileUri(namePrefix)));
      uris.forEach((uri) => bytesByUri.delete(uri));
    },
    shareFile: jest.fn(async () => {}),
    shareHtmlAsPdf: jest.fn(async () => {}),
  };
  const imagePicker = {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: jest.fn(pickPhoto),
    launchImageLibraryAsync: jest.fn(pickPhoto),
    getPendingResultAsync: jest.fn(async () => null),
  };
  const documentPicker = { getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })) };

  return {
    adapters: { files, imagePicker, documentPicker },
    pickPhoto,
    /** Sets the file that the document picker returns next. `bytes` is a Buffer or a string. */
    setNextDocument({ name, mimeType, bytes }) {
      const asset = { uri: writeCacheFile(name, bytes), name, mimeType, size: bytes.length };
      documentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
    },
  };
}
