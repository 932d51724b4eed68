// The production entry point: the app with the phone's adapters.

import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { deviceAdapters } from "./src/adapters/deviceAdapters.js";
import { fileAdapters } from "./src/adapters/fileAdapters.js";
import { mediaAdapters } from "./src/adapters/mediaAdapters.js";
import { notificationAdapters } from "./src/adapters/notificationAdapters.js";
import { App } from "./src/App.js";

const adapters = { ...deviceAdapters, ...fileAdapters, ...mediaAdapters, ...notificationAdapters };

SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App adapters={adapters} />);
