const { version } = require("./package.json");

const CAMERA_PERMISSION_TEXT =
  "Frontbench uses the camera to photograph your work and, for teachers, to teach a live class.";
const MICROPHONE_PERMISSION_TEXT = "Frontbench uses the microphone only while you speak in a live class.";
const PHOTOS_PERMISSION_TEXT = "Frontbench opens your photos when you choose one to send.";
const HINDI_PERMISSION_TEXTS = {
  NSCameraUsageDescription: "Frontbench आपके काम की फ़ोटो लेने और शिक्षकों की लाइव क्लास के लिए कैमरा इस्तेमाल करता है।",
  NSMicrophoneUsageDescription: "Frontbench माइक का इस्तेमाल तभी करता है जब आप लाइव क्लास में बोलते हैं।",
  NSPhotoLibraryUsageDescription: "जब आप भेजने के लिए फ़ोटो चुनते हैं, तब Frontbench आपकी फ़ोटो खोलता है।",
};
const PRIMARY_COLOR = "#2563EB";

const APP_CONFIG = {
  name: "Frontbench",
  slug: "frontbench",
  scheme: "frontbench",
  version,
  platforms: ["android", "ios"],
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { hi: { ios: HINDI_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: "app.frontbench",
    supportsTablet: true,
    // Cleartext only to the local network, where a development server runs.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: "app.frontbench",
    // The Firebase configuration file, without which Android issues no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: PRIMARY_COLOR,
    },
    // A backup would copy a student's cached data off the phone.
    allowBackup: false,
    // Added by libraries for features that the app does not use. Storage stays: Android 9's camera requires it.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW", "android.permission.RECEIVE_BOOT_COMPLETED"],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: PRIMARY_COLOR }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: MICROPHONE_PERMISSION_TEXT,
        photosPermission: PHOTOS_PERMISSION_TEXT,
      },
    ],
    [
      "@config-plugins/react-native-webrtc",
      { cameraPermission: CAMERA_PERMISSION_TEXT, microphonePermission: MICROPHONE_PERMISSION_TEXT },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: PRIMARY_COLOR, defaultChannel: "default" }],
    ["expo-localization", { supportedLocales: ["en", "hi"] }],
    "expo-video",
    "@react-native-community/datetimepicker",
  ],
};

// A function, because Expo loads this file before it sets NODE_ENV for a release bundle.
module.exports = () => {
  if (process.env.NODE_ENV === "production" && !URL.canParse(process.env.SERVER_URL)) {
    throw new Error(`SERVER_URL must be a URL in a release build, got ${JSON.stringify(process.env.SERVER_URL)}`);
  }
  // The origin of the school's backend, fixed when the app is built.
  return { ...APP_CONFIG, extra: { serverUrl: process.env.SERVER_URL } };
};
