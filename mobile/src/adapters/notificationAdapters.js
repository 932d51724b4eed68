import * as Notifications from "expo-notifications";

export const notificationAdapters = { notifications: Notifications };
