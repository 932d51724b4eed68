import { randomUUID } from "node:crypto";
import { View } from "react-native";
import { createFakeFiles } from "./fakeFiles.js";
import { createFakeMedia } from "./fakeMedia.js";
import { createFakeNetwork } from "./fakeNetwork.js";
import { createFakeNotifications } from "./fakeNotifications.js";

export function createKeyValueStore() {
  const values = new Map();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** The shape of AppState and BackHandler. `getListeners` returns the newest first. */
function createEventSource() {
  const listeners = new Set();
  return {
    getListeners: () => [...listeners].reverse(),
    addEventListener(_type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** One phone: its `adapters`, and the controls that a test uses. Its clock follows the server's fake clock. */
export function createFakeDevice(server) {
  const network = createFakeNetwork();
  const fakes = [network, createFakeFiles(network), createFakeNotifications(), createFakeMedia()];
  const keychain = createKeyValueStore();
  const appState = createEventSource();
  const alerts = [];
  let clockOffsetMs = 0;

  const adapters = {
    serverUrl: server.url,
    clock: { getTime: () => server.clock.getTime() + clockOffsetMs, getMonotonicTime: server.clock.getTime },
    storage: createKeyValueStore(),
    secureStore: {
      getItemAsync: keychain.getItem,
      setItemAsync: keychain.setItem,
      deleteItemAsync: keychain.removeItem,
    },
    appState,
    backHandler: createEventSource(),
    haptics: {
      impactAsync: jest.fn(async () => {}),
      notificationAsync: jest.fn(async () => {}),
      selectionAsync: jest.fn(async () => {}),
    },
    createUuid: randomUUID,
    showAlert: (title, message, buttons) => alerts.push({ title, message, buttons }),
    openSettings: jest.fn(),
    openUrl: jest.fn(async () => {}),
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    WebView: (props) => <View testID="web-view" {...props} />,
  };

  return {
    ...Object.assign({}, ...fakes),
    adapters: Object.assign(adapters, ...fakes.map((fake) => fake.adapters)),
    alerts,
    setAppState: (state) => appState.getListeners().forEach((listener) => listener(state)),
    /** Changes the phone's wall clock, as its owner can in Settings. */
    setClockOffset(offsetMs) {
      clockOffsetMs = offsetMs;
    },
  };
}
