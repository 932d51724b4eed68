import { router, usePathname } from "expo-router";
import { getNotificationPath } from "../../services/messaging/notificationPaths.js";
import { refreshUnreadState } from "../../services/messaging/unreadState.js";
import { useAccount } from "../useAccount.js";
import { useSelectedStudent } from "../useSelectedStudent.js";
import { useStableCallback } from "../useStableCallback.js";

/** Returns a function that marks a notification as read, selects the child whom it is about, and opens its screen. */
export function useOpenNotification() {
  const { httpClient, queryClient } = useAccount();
  const { selectChild } = useSelectedStudent();
  const currentPath = usePathname();

  return useStableCallback(({ id, type, entityId, studentId }) => {
    httpClient.post(`/notifications/${id}/read`).then(() => refreshUnreadState(queryClient), console.warn);
    if (studentId) {
      selectChild(studentId);
    }
    const path = getNotificationPath({ type, entityId });
    if (path !== currentPath) {
      router.push(path);
    }
  });
}
