import { NOTIFICATION_GROUPS_BY_ROLE } from "@frontbench/shared/messaging/notifications.js";
import { useEffect } from "react";
import { useStore } from "zustand";
import { createNotificationPermissionStore } from "../../store/notificationPermission.store.js";
import { useAccountInstance, useUser } from "../useAccount.js";
import { useAppStateChange } from "../useAppStateChange.js";
import { useTranslation } from "../useTranslation.js";

export function useIsNotificationPermissionDenied() {
  return useStore(useAccountInstance(createNotificationPermissionStore), (state) => state.isDenied);
}

/** Requests the permission after sign-in, and reads it again when the user returns, such as from Settings. */
export function useNotificationPermissionRequest() {
  const { t } = useTranslation();
  const { requestPermission, refreshPermission } = useAccountInstance(createNotificationPermissionStore).getState();
  const receivesNotifications = NOTIFICATION_GROUPS_BY_ROLE[useUser().role].length > 0;
  const channelName = t("notifications.channelName");

  useEffect(() => {
    if (receivesNotifications) {
      requestPermission(channelName).catch(console.warn);
    }
  }, [receivesNotifications, requestPermission, channelName]);

  useAppStateChange((isForeground) => {
    if (receivesNotifications && isForeground) {
      refreshPermission().catch(console.warn);
    }
  });
}
