import { fireEvent, screen } from "@testing-library/react-native";
import { backend, launchApp, pressButton, restartApp, startSchool } from "../support/app.js";
import { chooseOption, launchAttempt } from "../support/attempts.js";

const launchPaper = (questions) => launchAttempt({ testFields: { questions } });

test("a formula is drawn after a restart offline", async () => {
  const { device } = await launchPaper([backend.buildQuestion({ options: ["\\(\\frac{\\pi}{4}\\)", "0"] })]);
  device.setOnline(false);

  await restartApp(device);

  expect(await screen.findByRole("radio", { name: "A. π over 4" })).toBeOnTheScreen();
});

test("a formula much wider than its line scrolls", async () => {
  await launchPaper([backend.buildQuestion({ text: "\\(1234567890\\)" })]);

  fireEvent(screen.getByLabelText("1234567890"), "layout", { nativeEvent: { layout: { width: 50 } } });

  expect(screen.getByText("Slide to see the whole formula")).toBeOnTheScreen();
});

test("the keypad saves a negative decimal number", async () => {
  const { student, attempt } = await launchPaper([backend.buildNumericQuestion()]);

  for (const name of ["2", "Decimal point", "0", "9", "Delete the last digit", "5", "Minus sign"]) {
    await pressButton(name);
  }

  await screen.findByText("All answers saved");
  expect(await backend.fetchSelections(student, attempt)).toEqual([[-2.05]]);
});

test("Clear response empties the keypad", async () => {
  await launchPaper([backend.buildNumericQuestion()]);
  await pressButton("7");

  await pressButton("Clear response");

  expect(screen.getByText("Type your answer as a number")).toBeOnTheScreen();
});

test("a section's tab returns to the question at which it was left", async () => {
  await launchPaper(["Physics", "Physics", "Mathematics"].map((subject) => backend.buildQuestion({ subject })));
  await chooseOption("A. newton");
  await pressButton("Next");
  await pressButton("Mathematics, 0/1 answered", { role: "tab" });
  await screen.findByText("Question 3 of 3");

  await pressButton("Physics, 1/2 answered", { role: "tab" });

  expect(await screen.findByText("Question 2 of 3")).toBeOnTheScreen();
});

test("zooming an option's picture does not choose the option", async () => {
  const school = await startSchool();
  const questions = [backend.buildQuestion({ optionImageUrls: [await backend.uploadImage(school.teacher)] })];
  await launchAttempt({ school, testFields: { questions } });

  await pressButton("Zoom in on option A");
  await pressButton("Close");

  expect(screen.getByRole("radio", { name: "A. newton" })).not.toBeChecked();
});

test("a choice in a shuffled test is saved for the question on the screen", async () => {
  const questions = Array.from({ length: 30 }, (_value, index) => backend.buildQuestion({ text: `Text ${index}` }));
  const { student, attempt } = await launchAttempt({ testFields: { questions, isShuffled: true } });
  const [{ id: questionId, text }] = attempt.questions;
  expect(screen.getByText(text)).toBeOnTheScreen();

  await chooseOption("C. watt");

  await screen.findByText("All answers saved");
  expect((await backend.fetchAttempt(student, attempt)).answers).toEqual({ [questionId]: [2] });
});

test("a parent reaches a fourth pending test from Home", async () => {
  const school = await startSchool();
  for (const number of [1, 2, 3, 4]) {
    await backend.createOpenTest(school, { title: `Test ${number}`, closesAt: `2027-02-0${number}T00:00:00.000Z` });
  }
  await launchApp(school, { user: school.parent });

  await pressButton("See all 4 tests");

  expect(await screen.findByText("Test 4")).toBeOnTheScreen();
});
