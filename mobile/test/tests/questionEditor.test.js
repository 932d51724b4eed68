import { screen } from "@testing-library/react-native";
import { backend, pressButton, startSchool, typeText } from "../support/app.js";
import { editFirstQuestion, openEditor, saveDraft } from "../support/testEditor.js";

test("a symbol from the row of forms is drawn in the preview", async () => {
  await openEditor();
  await editFirstQuestion("The area is ");

  await pressButton("π");

  expect(await screen.findByLabelText("The area is π")).toBeOnTheScreen();
});

test("an unknown TeX command is named under its field", async () => {
  await openEditor();

  await editFirstQuestion("\\(\\sqr{2}\\)");

  expect(await screen.findByText("\\sqr is not known in a formula. Check its spelling.")).toBeOnTheScreen();
});

test("identical options get a warning", async () => {
  await openEditor();
  await pressButton(/First\?/);

  await typeText("Option C", "newton ");

  expect(await screen.findByText("Options A and C are the same.")).toBeOnTheScreen();
});

test("a new numerical question is saved with its range", async () => {
  const { fetchTest } = await openEditor({ questions: [] });
  await pressButton("Add question");
  await typeText("Question", "What is the slope?");
  await pressButton("Numerical answer", { role: "radio" });
  await typeText("Correct answer", "-2.5");
  await typeText("Up to (optional)", "-2");
  await pressButton("Done");

  await saveDraft();

  expect((await fetchTest()).questions[0]).toMatchObject({ kind: "numeric", correctRange: { min: -2.5, max: -2 } });
});

test("an option can be only a picture", async () => {
  const { fetchTest } = await openEditor();
  await pressButton(/First\?/);
  await typeText("Option B", "");
  await pressButton(/^Option B:/);
  await pressButton("Gallery");
  await screen.findByLabelText("Remove photo");
  await pressButton("Done");

  await saveDraft();

  expect((await fetchTest()).questions[0].optionImageUrls).toEqual([
    null,
    expect.stringMatching(/^\/files/),
    null,
    null,
  ]);
});

test("screenshots become questions with the answer keys of the grid", async () => {
  const { device, fetchTest } = await openEditor({ questions: [] });
  const assets = [...(await device.pickPhoto()).assets, ...(await device.pickPhoto()).assets];
  device.adapters.imagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await pressButton("Screenshots");
  await pressButton("Choose screenshots");
  await pressButton("Question 1: C is correct", { role: "radio" });
  await pressButton("Question 2: Numerical answer");
  await typeText("Question 2: Correct answer", "12");
  await pressButton("Done");

  await saveDraft();

  expect((await fetchTest()).questions).toMatchObject([
    { imageUrl: expect.any(String), correct: [2] },
    { imageUrl: expect.any(String), correctRange: { min: 12, max: 12 } },
  ]);
});

test("a test is shared with another teacher's batch of the same course", async () => {
  const school = await startSchool();
  const secondBatch = backend.createTestBatch(school.server, { ...school, name: "Class 10 B", teachers: [] });
  const { fetchTest } = await openEditor({}, school);
  await pressButton(/Laws of motion/);
  await pressButton("Class 10 B", { role: "checkbox" });
  await pressButton("Done");

  await saveDraft();

  expect((await fetchTest()).additionalBatchIds).toEqual([secondBatch.id]);
});
