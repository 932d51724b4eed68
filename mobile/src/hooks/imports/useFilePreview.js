import { useState } from "react";
import { useFileUpload } from "../files/useFileUpload.js";

/**
 * Sends a file to a route that reads it and saves nothing. `requestPreview(file, {path, fields})` resolves with the
 * response, or with null after a failure, which is then in `error`.
 */
export function useFilePreview() {
  const { uploadFile, progress } = useFileUpload();
  const [error, setError] = useState(null);

  async function requestPreview(file, options) {
    setError(null);
    try {
      return await uploadFile(file, options);
    } catch (requestError) {
      setError(requestError);
      return null;
    }
  }

  return { requestPreview, progress, isPending: progress !== null, error };
}
