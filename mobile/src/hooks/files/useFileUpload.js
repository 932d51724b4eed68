import { useState } from "react";
import { useAccount } from "../useAccount.js";

/** Wraps httpClient.uploadFile. `progress` is a fraction from 0 to 1 during an upload, and null otherwise. */
export function useFileUpload() {
  const { httpClient } = useAccount();
  const [progress, setProgress] = useState(null);

  function uploadFile(file, options) {
    setProgress(0);
    return httpClient.uploadFile(file, { ...options, onProgress: setProgress }).finally(() => setProgress(null));
  }

  return { uploadFile, progress };
}
