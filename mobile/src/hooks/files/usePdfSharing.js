import { useMutation } from "@tanstack/react-query";
import { RequestError } from "../../services/RequestError.js";
import { useAdapters } from "../useApp.js";
import { useErrorText } from "../useErrorText.js";
import { useToast } from "../useToast.js";

/**
 * A mutation that prints the HTML that `buildHtml()` returns or resolves with, and opens the share sheet.
 * A failure that is not a request's shows `failureText`.
 */
export function usePdfSharing({ buildHtml, fileName, failureText }) {
  const { files } = useAdapters();
  const getErrorText = useErrorText();
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => files.shareHtmlAsPdf(await buildHtml(), fileName),
    onError: (error) => showToast(error instanceof RequestError ? getErrorText(error) : failureText),
  });
}
