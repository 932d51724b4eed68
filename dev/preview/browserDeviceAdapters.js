import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Haptics from "expo-haptics";
import { AppState } from "react-native";
import { systemClock } from "../../mobile/src/adapters/systemClock.js";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker.js";
import { BrowserWebView } from "./BrowserWebView.js";

// sessionStorage belongs to one tab, so a student and a teacher can be signed in side by side.
const secureStore = {
  getItemAsync: async (key) => sessionStorage.getItem(key),
  setItemAsync: async (key, value) => sessionStorage.setItem(key, value),
  deleteItemAsync: async (key) => sessionStorage.removeItem(key),
};

// Starts online, because navigator.onLine is false on a machine with no network although loopback works.
const netInfo = {
  addEventListener(listener) {
    const controller = new AbortController();
    const reportState = (isConnected) => listener({ isConnected, isInternetReachable: isConnected });
    window.addEventListener("online", () => reportState(true), { signal: controller.signal });
    window.addEventListener("offline", () => reportState(false), { signal: controller.signal });
    reportState(true);
    return () => controller.abort();
  },
};

// Escape stands in for Android's back button.
const backHandler = {
  addEventListener(_type, listener) {
    const handleKey = (event) => event.key === "Escape" && listener();
    window.addEventListener("keydown", handleKey);
    return { remove: () => window.removeEventListener("keydown", handleKey) };
  },
};

function showAlert(title, message, buttons) {
  const isConfirmed = window.confirm([title, message].filter(Boolean).join("\n\n"));
  buttons.at(isConfirmed ? -1 : 0).onPress();
}

export const browserDeviceAdapters = {
  // The end-to-end tests set the global, because one export serves many backends.
  serverUrl: window.previewServerUrl ?? process.env.EXPO_PUBLIC_SERVER_URL,
  clock: systemClock,
  storage: AsyncStorage,
  secureStore,
  netInfo,
  appState: AppState,
  backHandler,
  haptics: Haptics,
  httpAdapter: "xhr",
  // A browser cannot set a handshake header; the preview proxy turns this subprotocol into one.
  createSocket: (url, headers) => new WebSocket(url, headers.Authorization.split(" ")),
  createUuid: () => crypto.randomUUID(),
  showAlert,
  openSettings: () => window.alert("On a phone, this opens the app's settings."),
  openUrl: async (url) => window.open(url),
  DateTimePicker: BrowserDateTimePicker,
  WebView: BrowserWebView,
};
