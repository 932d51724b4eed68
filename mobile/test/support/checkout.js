import { act, screen } from "@testing-library/react-native";
import { backend, launchApp, pressButton, startSchool } from "./app.js";

/** Opens a parent's Fees tab with one due of ₹5,000. */
export async function openFees(overrides) {
  const school = await startSchool(overrides);
  await backend.createStudentFee(school, { amountPaise: 500_000 });
  const device = await launchApp(school, { user: school.parent, path: "/parent/fees" });
  await screen.findByText("₹5,000");
  return { school, device };
}

/** Resolves with the order id of the checkout page. */
export async function openCheckout() {
  await pressButton("Pay");
  await pressButton("Continue to payment");
  return (await screen.findByTestId("web-view")).props.source.uri.split("/").at(-1);
}

export function navigateCheckout(url) {
  return act(async () => screen.getByTestId("web-view").props.onShouldStartLoadWithRequest({ url }));
}
