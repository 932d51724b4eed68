import { usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { isItemPath, isNotificationScreen } from "../../services/messaging/notificationPaths.js";
import { useAccount } from "../useAccount.js";
import { useIsOnline } from "../useIsOnline.js";
import { useStableCallback } from "../useStableCallback.js";
import { useTranslation } from "../useTranslation.js";
import { listCachedNotifications, NOTIFICATION_RECEIPT, prefetchInbox } from "./notifications.api.js";
import { useReceiptSender } from "./useReadReceipt.js";

/** Marks an item's notifications as read when its screen is opened, and those that came meanwhile when it is left. */
export function useOpenedItemReceipts() {
  const account = useAccount();
  const { language } = useTranslation();
  const isOnline = useIsOnline();
  const sendReceipt = useReceiptSender();
  const currentPath = usePathname();
  const previousPathRef = useRef(currentPath);

  const markNotificationsRead = useStableCallback(async (paths) => {
    if (isOnline && paths.some(isItemPath)) {
      await prefetchInbox(account, { language });
    }
    listCachedNotifications(account, language)
      .filter((item) => item.readAt === null && paths.some((path) => isNotificationScreen(item, path)))
      .forEach(({ id }) => sendReceipt(NOTIFICATION_RECEIPT, { id }));
  });

  useEffect(() => {
    markNotificationsRead([previousPathRef.current, currentPath]);
    previousPathRef.current = currentPath;
  }, [currentPath, markNotificationsRead]);
}
