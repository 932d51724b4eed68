import { MINUTE_MS } from "@frontbench/shared/time.js";
import { screen } from "@testing-library/react-native";
import { parseAppLink } from "../../src/services/fees/checkoutLinks.js";
import {
  backend,
  launchApp,
  openPath,
  pressAlertButton,
  pressButton,
  restartApp,
  startSchool,
  typeText,
} from "../support/app.js";
import { navigateCheckout, openCheckout, openFees } from "../support/checkout.js";

test("a payment that succeeds after the app was killed shows a receipt", async () => {
  const { school, device } = await openFees();
  const orderId = await openCheckout();

  await restartApp(device);
  school.server.paymentGateway.payOrder(orderId);
  school.server.clock.advanceTime(MINUTE_MS);
  await school.server.runJobs();
  await openPath("/parent/fees");

  expect(await screen.findByText("Receipt no. 1")).toBeOnTheScreen();
});

test("leaving the checkout page cancels the payment after a question", async () => {
  const { device } = await openFees();
  await openCheckout();

  await pressButton("Back");
  await pressAlertButton(device, "Cancel payment");

  expect(await screen.findByText("Due")).toBeOnTheScreen();
  expect(device.requests).toContainEqual(expect.stringMatching(/^POST \/payments\/.+\/cancel$/));
});

test("a UPI link on the checkout page opens the payment app", async () => {
  const { device } = await openFees();
  await openCheckout();

  await navigateCheckout("upi://pay?pa=school@bank");

  expect(device.adapters.openUrl).toHaveBeenCalledWith("upi://pay?pa=school@bank");
});

test("paying offline says so", async () => {
  const { device } = await openFees();

  device.setOnline(false);
  await pressButton("Pay");

  expect(await screen.findByText("You are offline.")).toBeOnTheScreen();
});

test("with no gateway the app says to pay at the office", async () => {
  await openFees({ paymentGateway: null });

  await pressButton("Pay");
  await pressButton("Continue to payment");

  expect(await screen.findByText(/Please pay at the school office/)).toBeOnTheScreen();
});

test("an admin adds a fee in rupees for a whole batch", async () => {
  const school = await startSchool();
  const device = await launchApp(school, { user: school.admin, path: "/admin/fees" });

  await pressButton("Add fee");
  await pressButton("Class 10 A", { role: "radio" });
  await typeText("Fee name", "Lab fee");
  await typeText("Amount in rupees", "1,250.50");
  await pressButton("Add fee");
  await pressAlertButton(device, "Add fee");

  expect(await screen.findAllByText("₹1,250.50")).toHaveLength(3);
});

test("an admin records an office payment and gets a receipt", async () => {
  const school = await startSchool();
  await backend.createStudentFee(school);
  const device = await launchApp(school, { user: school.admin, path: "/admin/fees" });

  await pressButton("Aarav Sharma");
  await pressButton("Record office payment");
  await pressAlertButton(device, "Record");

  expect(await screen.findByText("Receipt no. 1")).toBeOnTheScreen();
});

test("an intent link on the checkout page opens the payment app", async () => {
  const { device } = await openFees();
  await openCheckout();

  await navigateCheckout("intent://pay?pa=school@bank#Intent;scheme=upi;package=example.pay;end");

  expect(device.adapters.openUrl).toHaveBeenCalledWith("upi://pay?pa=school@bank");
});

test("an intent link gives its fallback page", () => {
  const url = "intent://pay#Intent;scheme=upi;S.browser_fallback_url=https%3A%2F%2Fpay.example%2F;end";

  expect(parseAppLink(url)).toEqual({ appUrl: "upi://pay", fallbackUrl: "https://pay.example/" });
});

test("an intent link to a file is ignored", () => {
  expect(parseAppLink("intent:///notes.pdf#Intent;scheme=file;end")).toBeNull();
});

test("a checkout page that returns with no outcome shows the receipt when the gateway has the money", async () => {
  const { school } = await openFees();
  school.server.paymentGateway.payOrder(await openCheckout());

  await navigateCheckout("frontbench://payment-return?status=unknown");

  expect(await screen.findByText("Receipt no. 1")).toBeOnTheScreen();
});

test("the admin's Home reports a failing payment gateway", async () => {
  const school = await startSchool();
  school.server.context.gatewayHealth.recordFailure("payments");

  await launchApp(school, { user: school.admin });

  expect(await screen.findByText(/The online payment service is not answering/)).toBeOnTheScreen();
});
