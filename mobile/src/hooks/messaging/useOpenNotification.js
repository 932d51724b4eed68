import { router, usePathname } from "expo-router";
import { getNotificationPath } from "../../services/messaging/notificationPaths.js";
import { useSelectedStudent } from "../useSelectedStudent.js";
import { useStableCallback } from "../useStableCallback.js";
import { NOTIFICATION_RECEIPT } from "./notifications.api.js";
import { useReceiptSender } from "./useReadReceipt.js";

/** Returns a function that marks a notification as read, selects the child whom it is about, and opens its screen. */
export function useOpenNotification() {
  const { selectChild } = useSelectedStudent();
  const sendReceipt = useReceiptSender();
  const currentPath = usePathname();

  return useStableCallback((notification) => {
    if (!notification.readAt) {
      sendReceipt(NOTIFICATION_RECEIPT, { id: notification.id });
    }
    if (notification.studentId) {
      selectChild(notification.studentId);
    }
    const path = getNotificationPath(notification);
    if (path !== currentPath) {
      router.push(path);
    }
  });
}
