import Constants from "expo-constants";

export function getServerUrl() {
  const { serverUrl } = Constants.expoConfig.extra;
  if (!serverUrl) {
    throw new Error("SERVER_URL must be set when the app is built");
  }
  return new URL(serverUrl).origin;
}
