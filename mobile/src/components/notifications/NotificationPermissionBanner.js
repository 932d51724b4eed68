import { useAdapters } from "../../hooks/useApp.js";
import { useIsNotificationPermissionDenied } from "../../hooks/messaging/useNotificationPermission.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner } from "../base/index.js";

/** Renders nothing unless the phone blocks the app's notifications. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const isDenied = useIsNotificationPermissionDenied();
  if (!isDenied) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      text={t("notifications.denied")}
      actionLabel={t("common.settings")}
      onAction={openSettings}
    />
  );
}
