import { screen } from "@testing-library/react-native";
import { backend, launchApp, pressButton, startSchool, typeText } from "../support/app.js";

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
