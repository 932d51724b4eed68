import { MINUTE_MS } from "@frontbench/shared/time.js";
import { screen } from "@testing-library/react-native";
import { pressButton } from "../support/app.js";
import { chooseOption, launchAttempt, submitTest } from "../support/attempts.js";

// The test lasts 30 minutes and has three questions of 4 marks and 1 negative mark. "A. newton" is right.

test("a right, a wrong and a blank answer score 3 marks and 25.0 percent", async () => {
  await launchAttempt();
  await chooseOption("A. newton");
  await pressButton("Next");
  await chooseOption("B. joule");

  await submitTest();

  expect(await screen.findByText(/^3 ?\/ ?12$/)).toBeOnTheScreen();
  expect(screen.getByText(/25\.0%/)).toBeOnTheScreen();
});

test("an attempt whose duration elapses in the background is submitted with the saved answers", async () => {
  const { server, device } = await launchAttempt();
  await chooseOption("A. newton");
  await screen.findByText("All answers saved");

  device.setAppState("background");
  server.clock.advanceTime(30 * MINUTE_MS);
  device.setAppState("active");

  expect(await screen.findByText("Your test was submitted with your saved answers.")).toBeOnTheScreen();
  await pressButton("See result");
  expect(await screen.findByText(/^4 ?\/ ?12$/)).toBeOnTheScreen();
});
