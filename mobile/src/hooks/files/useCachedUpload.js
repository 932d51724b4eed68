import { useState } from "react";
import { useFileUpload } from "./useFileUpload.js";

/**
 * Like useFileUpload, but `uploadFileOnce` resolves with the same URL for the same file. A form that is submitted
 * again then sends the same body, and so reuses its idempotency key.
 */
export function useCachedUpload() {
  const { uploadFile, progress } = useFileUpload();
  const [urlsByUri] = useState(() => new Map());

  async function uploadFileOnce(file) {
    if (!urlsByUri.has(file.uri)) {
      urlsByUri.set(file.uri, (await uploadFile(file)).url);
    }
    return urlsByUri.get(file.uri);
  }

  return { uploadFileOnce, progress };
}
