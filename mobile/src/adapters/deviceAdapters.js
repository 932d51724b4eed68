import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import * as SecureStore from "expo-secure-store";
import { Alert, AppState, BackHandler, Linking } from "react-native";
import { WebView } from "react-native-webview";
import { getServerUrl } from "../config/serverUrl.js";
import { createNetInfo } from "./createNetInfo.js";
import { systemClock } from "./systemClock.js";

const serverUrl = getServerUrl();

export const deviceAdapters = {
  serverUrl,
  clock: systemClock,
  storage: AsyncStorage,
  secureStore: SecureStore,
  netInfo: createNetInfo(serverUrl),
  appState: AppState,
  backHandler: BackHandler,
  haptics: Haptics,
  httpAdapter: "xhr",
  createSocket: (url, headers) => new WebSocket(url, null, { headers }),
  createUuid: randomUUID,
  showAlert: (title, message, buttons, options) => Alert.alert(title, message, buttons, options),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  DateTimePicker,
  WebView,
};
