import { screen } from "@testing-library/react-native";
import { backend, launchApp, pressButton, startSchool, typeText } from "../support/app.js";
import { navigateCheckout, openCheckout, openFees } from "../support/checkout.js";

test("a new student signs in with a phone code and sees an empty Home", async () => {
  const school = await startSchool();
  await backend.enrolUser(school.server, { role: "student", name: "Rohan Verma", phone: "+919876543210" });
  await launchApp(school);

  await typeText("Mobile number", "98765 43210");
  await pressButton("Send code");
  await screen.findByText("Enter the code");
  await typeText("6-digit code", school.server.smsGateway.getLatestCode());
  await pressButton("Sign in");

  expect(await screen.findByText("No upcoming sessions")).toBeOnTheScreen();
});

test("a payment is pending until the server verifies it, and then paid with a receipt", async () => {
  const { school } = await openFees();

  const orderId = await openCheckout();
  expect(screen.getByText("Pending")).toBeOnTheScreen();
  await navigateCheckout(school.server.paymentGateway.finishCheckout(orderId, "paid"));
  await screen.findByText("Paid");
  await pressButton("Back");

  expect(await screen.findByText("Receipts")).toBeOnTheScreen();
  expect(screen.getByText("Receipt no. 1")).toBeOnTheScreen();
});

test("a cancelled payment returns the due to due", async () => {
  const { school } = await openFees();

  await navigateCheckout(school.server.paymentGateway.finishCheckout(await openCheckout(), "cancelled"));
  await pressButton("Back to fees");

  expect(await screen.findByText("Due")).toBeOnTheScreen();
});
