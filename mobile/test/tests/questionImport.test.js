import { fireEvent, screen } from "@testing-library/react-native";
import { backend, launchApp, pressAlertButton, pressButton, startSchool, typeText } from "../support/app.js";

const WORK = "1. Unit of work?\n(a) joule (b) newton";
const POWER = "2. Unit of power?\n(a) volt (b) watt\nAns: b";
const PAPER = `${WORK}\nAns: a\n${POWER}`;

/** Opens the import screen of a saved draft test with `fields`. */
async function openImport(fields) {
  const school = await startSchool();
  const { id } = await backend.createOpenTest(school, { published: false, questions: [], ...fields });
  const device = await launchApp(school, { user: school.teacher, path: `/tests/${id}/edit` });
  await pressButton("Import");

  async function saveQuestions() {
    await pressButton("Save draft");
    await screen.findByText("Test saved");
    return (await school.teacher.api.get(`/tests/${id}`)).body.questions;
  }

  return { device, saveQuestions };
}

async function checkPastedText(text) {
  await typeText("Or paste questions", text);
  await pressButton("Check pasted questions");
}

function buildWorkQuestion(correct) {
  return backend.buildQuestion({ text: "Unit of work?", options: ["joule", "newton"], correct });
}

test("the selected pasted questions are added with the test's default marks", async () => {
  const { saveQuestions } = await openImport({ defaultMarks: 3 });
  await checkPastedText(PAPER);

  await pressButton(/Unit of work/, { role: "checkbox" });
  await pressButton("Add 1 question");

  expect(await saveQuestions()).toMatchObject([{ text: "Unit of power?", correct: [1], marks: 3 }]);
});

test("a tap gives a question its missing key, and it is added in the paper's order", async () => {
  const { saveQuestions } = await openImport();
  await checkPastedText(`${WORK}\n${POWER}`);

  await pressButton("A. joule", { role: "radio" });
  await pressButton("Add 2 questions");

  expect(await saveQuestions()).toMatchObject([{ text: "Unit of work?", correct: [0] }, { text: "Unit of power?" }]);
});

test("a missing key can have several options", async () => {
  const { saveQuestions } = await openImport();
  await checkPastedText("1. Primes?\n(a) 2 (b) 3 (c) 4");
  await pressButton("A. 2", { role: "radio" });

  await fireEvent(screen.getByLabelText("More than one option is correct"), "valueChange", true);
  await pressButton("B. 3", { role: "checkbox" });
  await pressButton("Add 1 question");

  expect(await saveQuestions()).toMatchObject([{ correct: [0, 1], isMultiSelect: true }]);
});

test("a typed number completes a numerical question", async () => {
  const { saveQuestions } = await openImport();
  await checkPastedText("1. Find x if 2x + 5 = 0.");

  await typeText("Correct answer", "-2.5");
  await pressButton("Add 1 question");

  expect(await saveQuestions()).toMatchObject([{ kind: "numeric", correctRange: { min: -2.5, max: -2.5 } }]);
});

test("a question that is already in the test is not selected", async () => {
  await openImport({ questions: [buildWorkQuestion([0])] });

  await checkPastedText(PAPER);

  expect(await screen.findByRole("checkbox", { name: /Unit of work/ })).not.toBeChecked();
});

test("a corrected key updates the question that is already in the test", async () => {
  const { saveQuestions } = await openImport({ questions: [buildWorkQuestion([1])] });
  await checkPastedText(`${WORK}\nAns: a`);
  await screen.findByText("The test has the answer B. Change it to A.");

  await pressButton("Update 1 answer");

  expect(await saveQuestions()).toMatchObject([{ text: "Unit of work?", correct: [0] }]);
});

test("going back from the preview keeps the pasted text", async () => {
  await openImport();
  await checkPastedText(PAPER);
  await screen.findByText("Add 2 questions");

  await pressButton("Back");

  expect(await screen.findByLabelText("Or paste questions")).toHaveDisplayValue(/Unit of work/);
});

test("going back asks before it discards marked keys", async () => {
  const { device } = await openImport();
  await checkPastedText(WORK);
  await pressButton("A. joule", { role: "radio" });

  await pressButton("Back");
  await pressAlertButton(device, "Cancel");

  expect(screen.getByRole("radio", { name: "A. joule" })).toBeChecked();
});

test("a file's row with two readings of its key is shown with its row number", async () => {
  const { device } = await openImport();
  const bytes = "Question,A,B,C,D,Answer\n2 + 2?,2,4,6,8,B\n1 + 1?,2,4,6,8,2";
  device.setNextDocument({ name: "questions.csv", mimeType: "text/csv", bytes });

  await pressButton("Choose a file");

  expect(await screen.findByText(/could mean two different options/)).toBeOnTheScreen();
  expect(screen.getByText("Row 3")).toBeOnTheScreen();
});

test("a question that cannot be imported is listed under its number, with the cause", async () => {
  await openImport();

  await checkPastedText(`${PAPER}\n3. Define force.\nAns: a push or pull`);

  expect(await screen.findByText("Question 3")).toBeOnTheScreen();
  expect(screen.getByText(/No options were found/)).toBeOnTheScreen();
});
