import { useApiMutation } from "../useApiMutation.js";
import { useAdapters } from "../useApp.js";

const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** A mutation that downloads the XLSX file at `path` and opens the share sheet. `fileName` holds no user's text. */
export function useSpreadsheetSharing(path, fileName) {
  const { files } = useAdapters();
  return useApiMutation(async (httpClient) =>
    files.shareFile(await httpClient.downloadFile(path, fileName), XLSX_MIME_TYPE),
  );
}
