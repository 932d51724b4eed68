import { createStore } from "zustand";

/** `requiredUpdate` is {minAppVersion, appUpdateUrl} once the server has refused this version of the app. */
export function createAppUpdateStore() {
  return createStore((set) => ({
    requiredUpdate: null,
    handleErrorResponse({ code, details }) {
      if (code === "APP_UPDATE_REQUIRED") {
        set({ requiredUpdate: details });
      }
    },
  }));
}
