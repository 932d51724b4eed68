function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function buildNotification({ title, body, data }) {
  return { request: { content: { title, body, data } } };
}

/** The part of expo-notifications that the app uses. A `push` is an entry of the fake push sender's `pushes`. */
export function createFakeNotifications() {
  const tokenListeners = new Set();
  const responseListeners = new Set();
  let isGranted = true;
  let lastResponse = null;
  let foregroundHandler = null;

  const notifications = {
    AndroidImportance: {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ granted: isGranted }),
    requestPermissionsAsync: async () => ({ granted: isGranted }),
    getDevicePushTokenAsync: async () => ({ type: "android", data: "device-token" }),
    addPushTokenListener: (listener) => addListener(tokenListeners, listener),
    addNotificationResponseReceivedListener: (listener) => addListener(responseListeners, listener),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    setNotificationHandler(handler) {
      foregroundHandler = handler;
    },
    dismissAllNotificationsAsync: jest.fn(async () => {}),
  };

  return {
    adapters: { notifications },
    setNotificationPermission({ granted }) {
      isGranted = granted;
    },
    changePushToken: (data) => tokenListeners.forEach((listener) => listener({ type: "android", data })),
    /** Resolves with how the open app asks the phone to present `push`. */
    receivePush: (push) => foregroundHandler.handleNotification(buildNotification(push)),
    /** Before the app is launched, this is a tap that starts it. */
    tapPush(push) {
      lastResponse = { notification: buildNotification(push) };
      responseListeners.forEach((listener) => listener(lastResponse));
    },
  };
}
