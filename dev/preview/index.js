// The browser preview's entry point: the phone's screens, with stand-ins for its native modules.

import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "../../mobile/src/App.js";
import { browserDeviceAdapters } from "./browserDeviceAdapters.js";
import { browserFileAdapters, restoreStoredFiles } from "./browserFileAdapters.js";
import { browserNotificationAdapters } from "./browserNotificationAdapters.js";
import { browserMediaAdapters } from "./browserMediaAdapters.js";
import "./preview.css";

const adapters = {
  ...browserDeviceAdapters,
  ...browserFileAdapters,
  ...browserNotificationAdapters,
  ...browserMediaAdapters,
};

restoreStoredFiles().then(() => registerRootComponent(() => <App adapters={adapters} />));
