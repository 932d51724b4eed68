import { ExpoRoot } from "expo-router";
import { AppProvider } from "./components/shell/AppProvider.js";

const routeContext = require.context("../app");

/** `adapters` holds the native modules; each entry point passes its own. */
export function App({ adapters }) {
  return (
    <AppProvider adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
