import { RESOURCES } from "@frontbench/shared/resources.js";
import { usePathname, useSegments } from "expo-router";
import { useEffect, useRef } from "react";
import { refreshResources } from "../../services/cacheUpdates.js";
import { getNotificationPath } from "../../services/messaging/notificationPaths.js";
import { isTransientError } from "../../services/RequestError.js";
import { useAccount } from "../useAccount.js";
import { useAdapters, useApp } from "../useApp.js";
import { registerPushToken } from "./notifications.api.js";
import { useNotificationPermissionRequest } from "./useNotificationPermission.js";
import { useOpenNotification } from "./useOpenNotification.js";
import { useSocketEvent } from "../useSocketEvent.js";
import { useStableCallback } from "../useStableCallback.js";

/** Sends the device token at start-up and whenever it changes. A failed attempt is repeated at the next connect. */
function usePushTokenRegistration() {
  const { notifications } = useAdapters();
  const account = useAccount();
  const sentTokenRef = useRef(null);

  const sendToken = useStableCallback(async ({ type: platform, data: deviceToken }) => {
    if (deviceToken === sentTokenRef.current) {
      return;
    }
    sentTokenRef.current = deviceToken;
    try {
      await registerPushToken(account, { platform, deviceToken });
    } catch (error) {
      if (isTransientError(error)) {
        sentTokenRef.current = null;
      }
    }
  });

  useSocketEvent("connection:open", () => notifications.getDevicePushTokenAsync().then(sendToken, console.warn));

  useEffect(() => {
    const subscription = notifications.addPushTokenListener(sendToken);
    return () => subscription.remove();
  }, [notifications, sendToken]);
}

/** A push that arrives while the app is open refreshes the current screen, and is shown unless it leads there. */
function useForegroundPushes() {
  const { notifications } = useAdapters();
  const { queryClient, socketClient } = useAccount();
  const currentPath = usePathname();

  const handleNotification = useStableCallback(async ({ request }) => {
    // A connected socket has already reported what changed.
    if (!socketClient.isConnected) {
      refreshResources(queryClient, RESOURCES);
    }
    const shouldShow = getNotificationPath(request.content.data ?? {}) !== currentPath;
    return {
      shouldShowBanner: shouldShow,
      shouldShowList: shouldShow,
      shouldPlaySound: shouldShow,
      shouldSetBadge: false,
    };
  });

  useEffect(() => {
    notifications.setNotificationHandler({ handleNotification });
    return () => notifications.setNotificationHandler(null);
  }, [notifications, handleNotification]);
}

/** Opens the item of a tapped push, also when the tap started the app. */
function usePushResponses() {
  const { notifications } = useAdapters();
  const { userId } = useAccount();
  const openNotification = useOpenNotification();
  const [routeGroup, firstSegment] = useSegments();
  // At start-up "/" redirects to Home, and that redirect would replace a screen that was opened before it.
  const isNavigationReady = routeGroup === "(signed-in)" && firstSegment !== undefined;

  const handleResponse = useStableCallback((response) => {
    notifications.clearLastNotificationResponse();
    const data = response?.notification.request.content.data;
    // On a shared phone, the push may belong to the account that was signed in before.
    if (data?.userId === userId) {
      openNotification({ ...data, id: data.notificationId });
    }
  });

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    handleResponse(notifications.getLastNotificationResponse());
    const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  }, [notifications, isNavigationReady, handleResponse]);
}

/** Removes delivered pushes at sign-out, so that the phone's next user does not read them. */
function usePushDismissal() {
  const { adapters, authStore } = useApp();
  useEffect(
    () =>
      authStore.subscribe(({ user }) => {
        if (user === null) {
          adapters.notifications.dismissAllNotificationsAsync().catch(console.warn);
        }
      }),
    [adapters, authStore],
  );
}

export function usePushNotifications() {
  useNotificationPermissionRequest();
  usePushTokenRegistration();
  useForegroundPushes();
  usePushResponses();
  usePushDismissal();
}
