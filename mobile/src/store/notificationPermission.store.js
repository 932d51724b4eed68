import { createStore } from "zustand";

// Must equal `defaultChannel` of the expo-notifications plugin in app.config.js.
const ANDROID_CHANNEL_ID = "default";

export function createNotificationPermissionStore({ adapters: { notifications } }) {
  return createStore((set) => ({
    isDenied: false,

    /** Shows the system prompt if the system still allows one. */
    async requestPermission(channelName) {
      // Android 13 and later show the prompt only once a channel exists.
      await notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: notifications.AndroidImportance.HIGH,
      });
      const { granted } = await notifications.requestPermissionsAsync();
      set({ isDenied: !granted });
    },

    async refreshPermission() {
      const { granted } = await notifications.getPermissionsAsync();
      set({ isDenied: !granted });
    },
  }));
}
