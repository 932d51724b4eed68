import { useMutation } from "@tanstack/react-query";
import { useAccount } from "../useAccount.js";
import { useErrorText } from "../useErrorText.js";
import { useToast } from "../useToast.js";

const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** A mutation that downloads the XLSX file at `path` and opens the share sheet. Pass users' text through buildFileName. */
export function useSpreadsheetSharing(path, fileName) {
  const { adapters, httpClient } = useAccount();
  const getErrorText = useErrorText();
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => adapters.files.shareFile(await httpClient.downloadFile(path, fileName), XLSX_MIME_TYPE),
    onError: (error) => showToast(getErrorText(error)),
  });
}
