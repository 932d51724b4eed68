// Steps that the journeys share. Screens below the top of the stack stay in the DOM, so every locator filters by visibility.

import { pressButton } from "./preview.js";

/** Resolves with the text of the first visible element that matches `text`, a whole string or a pattern. */
export function waitForText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().innerText();
}

export function typeText(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function signInByEmail(page, { email, password }) {
  await pressButton(page, "Use email and password");
  await typeText(page, "Email", email);
  await typeText(page, "Password", password);
  await pressButton(page, "Sign in");
}

/** `getLatestCode` returns the code in the last SMS that the backend sent. */
export async function signInByPhone(page, phone, getLatestCode) {
  await typeText(page, "Mobile number", phone);
  await pressButton(page, "Send code");
  await waitForText(page, "Enter the code");
  await typeText(page, "6-digit code", getLatestCode());
  await pressButton(page, "Sign in");
}
