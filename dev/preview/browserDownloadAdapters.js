import { browserFileAdapters } from "./browserFileAdapters.js";

/** The part of expo-file-system's DownloadTask that the app uses. It never pauses, so a retry starts again. */
function createDownloadTask(url, fileName, { onProgress }) {
  const controller = new AbortController();

  async function downloadAsync() {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) {
      throw new Error(`download failed with status ${response.status}`);
    }
    let bytesWritten = 0;
    const counter = new TransformStream({
      transform(chunk, output) {
        bytesWritten += chunk.length;
        onProgress({ bytesWritten });
        output.enqueue(chunk);
      },
    });
    const blob = await new Response(response.body.pipeThrough(counter), { headers: response.headers }).blob();
    const uri = URL.createObjectURL(blob);
    await browserFileAdapters.files.storeFile(uri, fileName);
    return { uri };
  }

  return { downloadAsync, pause: () => controller.abort(), cancel: () => controller.abort() };
}

export const browserDownloadAdapters = {
  createDownloadTask,
  getAvailableDiskSpace: () => Infinity,
  canWebViewShowPdf: false,
  openPdfApp: async (fileUri) => window.open(fileUri),
};
