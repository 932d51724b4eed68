// Drives the real screens against the real backend.

import path from "node:path";
import { act, cleanupAsync, fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { AppProvider } from "../../src/components/shell/AppProvider.js";
import { createAuthStore } from "../../src/store/auth.store.js";
import { createFakeDevice } from "./fakeDevice.js";

/** Every export of backend/test/support. */
export const { backend } = globalThis;

const routeContext = getMockContext(path.join(__dirname, "../../app"));
const teardownFunctions = [];

afterEach(async () => {
  await cleanupAsync();
  for (const tearDown of teardownFunctions.splice(0).reverse()) {
    await tearDown();
  }
});

export function startSchool(overrides) {
  return backend.startSchool({ after: (tearDown) => teardownFunctions.push(tearDown) }, overrides);
}

async function renderApp(device) {
  await renderAsync(
    <AppProvider adapters={device.adapters}>
      <ExpoRoot context={routeContext} location="/" />
    </AppProvider>,
  );
  await screen.findAllByRole("heading");
}

export function openPath(href) {
  return act(async () => router.navigate(href));
}

/** Starts the app on a new phone, signed in as `user` unless that is omitted, and opens `path`. Returns the device. */
export async function launchApp({ server }, { user, path: href, device = createFakeDevice(server) } = {}) {
  if (user) {
    const { body: profile } = await user.api.get("/me").expect(200);
    await createAuthStore(device).getState().signIn({ token: user.token, user: profile });
  }
  await renderApp(device);
  if (href) {
    await openPath(href);
  }
  return device;
}

/** Ends the app and starts it again on the same phone, so that only what was stored remains. */
export async function restartApp(device) {
  await cleanupAsync();
  await renderApp(device);
}

/** Waits for an enabled control whose label or text is `name`, and presses it. */
export async function pressButton(name, { role = "button" } = {}) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for a system alert, presses its button with `text`, and returns the alert's {title, message}. */
export async function pressAlertButton(device, text) {
  await waitFor(() => expect(device.alerts).not.toHaveLength(0));
  const { buttons, ...alert } = device.alerts.shift();
  await act(async () => buttons.find((button) => button.text === text).onPress());
  return alert;
}

/** Waits until the query cache on the phone's storage holds `text`; it is written about once a second. */
export function waitForCachedText(device, text) {
  return waitFor(() => expect([...device.adapters.storage.values.values()].join()).toContain(text));
}
