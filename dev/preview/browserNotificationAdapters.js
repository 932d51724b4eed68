// The preview receives no push; the dev backend prints each one instead.
// To see the denied state, run `sessionStorage.notificationPermission = "denied"` in the console and reload.

const getPermission = async () => ({ granted: sessionStorage.getItem("notificationPermission") !== "denied" });
const createInertSubscription = () => ({ remove() {} });

export const browserNotificationAdapters = {
  notifications: {
    AndroidImportance: {},
    getPermissionsAsync: getPermission,
    requestPermissionsAsync: getPermission,
    getDevicePushTokenAsync: async () => ({ type: "android", data: "browser-preview" }),
    getLastNotificationResponse: () => null,
    addPushTokenListener: createInertSubscription,
    addNotificationResponseReceivedListener: createInertSubscription,
    clearLastNotificationResponse() {},
    setNotificationHandler() {},
    async setNotificationChannelAsync() {},
    async dismissAllNotificationsAsync() {},
  },
};
