import { useCallback } from "react";
import { useIsOnline } from "./useIsOnline.js";
import { useTranslation } from "./useTranslation.js";

/** Returns a function that gives the app's own text for an error's `code`. A server's message is never shown. */
export function useErrorText() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return useCallback(
    ({ code }) =>
      code === "NETWORK_ERROR" && !isOnline
        ? t("common.offline")
        : t(`errors.${code}`, { defaultValue: t("errors.INTERNAL_ERROR") }),
    [t, isOnline],
  );
}
