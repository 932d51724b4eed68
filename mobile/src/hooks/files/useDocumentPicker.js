import { LIMITS } from "@frontbench/shared/limits.js";
import { useAdapters } from "../useApp.js";
import { useToast } from "../useToast.js";
import { useTranslation } from "../useTranslation.js";

/** Returns `pickDocument`, which resolves with {uri, name, mimeType}, or null after a cancel or a file of the wrong size. */
export function useDocumentPicker() {
  const { documentPicker } = useAdapters();
  const { t } = useTranslation();
  const showToast = useToast();

  return async ({ mimeTypes = ["*/*"], maxBytes = LIMITS.uploadBytes } = {}) => {
    const { assets } = await documentPicker.getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (!assets) {
      return null;
    }
    const [{ uri, name, mimeType, size }] = assets;
    if (size === 0) {
      showToast(t("common.fileEmpty", { name }));
      return null;
    }
    if (size > maxBytes) {
      showToast(t("common.fileTooLarge", { megabytes: maxBytes / 2 ** 20 }));
      return null;
    }
    return { uri, name, mimeType };
  };
}
