import { HOUR_MS } from "@frontbench/shared/time.js";
import { screen } from "@testing-library/react-native";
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
import { createFakeDevice } from "../support/fakeDevice.js";
import { editFirstQuestion, fetchTests, openEditor, saveDraft } from "../support/testEditor.js";

const CREATION_PATTERN = /POST \/tests$/;

/** Fills in the details of a new test called "Friction", and continues to its questions. */
async function startNewTest() {
  const school = await startSchool();
  const device = await launchApp(school, { user: school.teacher, path: "/teacher/tests" });
  await pressButton("New test");
  await typeText("Title", "Friction");
  await pressButton("Class 10 A", { role: "radio" });
  await pressButton("Physics", { role: "radio" });
  await pressButton("Continue to questions");
  return { ...school, device };
}

test("two teachers on one draft lose neither's question or answer key", async () => {
  const { admin, schoolTest, fetchTest } = await openEditor();
  const [first, second] = schoolTest.questions;
  await editFirstQuestion("Reworded?");
  await pressButton("Done");
  const questions = [{ ...first, correct: [2] }, second, backend.buildQuestion({ text: "Third?" })];
  await admin.api.put(`/tests/${schoolTest.id}`, { questions }).expect(200);
  await pressButton("Save draft");
  await screen.findByText(/Lata Menon changed: Questions/);

  await saveDraft();

  expect((await fetchTest()).questions).toMatchObject([
    { text: "Reworded?", correct: [2] },
    { text: "Second?" },
    { text: "Third?" },
  ]);
});

test("a first Save whose response is lost gives one test after an edit and a second Save", async () => {
  const { device, teacher } = await startNewTest();
  device.dropNextResponse(CREATION_PATTERN);
  await saveDraft();
  await pressButton(/^Friction/);
  await typeText("Title", "Drag");
  await pressButton("Done");

  await pressButton("Save draft");
  await screen.findByText("All changes saved");

  expect(await fetchTests(teacher)).toMatchObject([{ title: "Drag" }]);
});

test("a first Save whose response is lost is found saved after a restart", async () => {
  const { device, teacher } = await startNewTest();
  device.disconnectBeforeNextResponse(CREATION_PATTERN);
  await pressButton("Save draft");
  await screen.findByText(/may have been saved/);
  await restartApp(device);
  device.setOnline(true);

  await openPath("/teacher/tests");
  await pressButton("Continue");

  expect(await screen.findByText("All changes saved")).toBeOnTheScreen();
  expect(await fetchTests(teacher)).toHaveLength(1);
});

test("an editor that is reopened after Back during a slow Save shows the saved test", async () => {
  const { device } = await startNewTest();
  const releaseResponse = device.delayNextResponse(CREATION_PATTERN);
  await pressButton("Save draft");
  await pressButton("Back");
  await pressButton("Continue");

  releaseResponse();

  await screen.findByText("All changes saved");
  expect(screen.getByRole("heading", { name: "Friction" })).toBeOnTheScreen();
});

test("a Publish that fails after Back shows its error", async () => {
  const { server, device } = await openEditor();
  server.clock.advanceTime(2 * HOUR_MS);
  const releaseResponse = device.delayNextResponse(/publish$/);
  await pressButton("Publish");
  await pressAlertButton(device, "Publish");
  await pressButton("Back");

  releaseResponse();

  expect(await screen.findByText(/was not published. The closing time has already passed/)).toBeOnTheScreen();
});

test("a draft with a photo, stored by release 0.1.0, is saved", async () => {
  const school = await startSchool();
  const { id } = await backend.createOpenTest(school, { published: false });
  const device = createFakeDevice(school.server);
  const question = {
    key: "6f1c1c1e-52f5-4f0e-9a55-0d6f1f3b7a11",
    text: "Stored?",
    imageUrl: null,
    storedImageName: "question-1.jpg",
    options: [{ text: "yes" }, { text: "no" }],
    correct: [1],
    isMultiSelect: false,
    marks: "2",
    negative: "0",
    subject: null,
    topic: "",
    explanation: "",
  };
  const draft = { title: "Laws of motion", changes: { questions: [question] } };
  await device.adapters.storage.setItem(`account:${school.teacher.id}:testDraft:${id}`, JSON.stringify(draft));
  await device.adapters.files.storeFile((await device.pickPhoto()).assets[0].uri, "question-1.jpg");
  await launchApp(school, { user: school.teacher, device, path: `/tests/${id}/edit` });

  await saveDraft();

  expect((await school.teacher.api.get(`/tests/${id}`)).body.questions).toMatchObject([
    { text: "Stored?", correct: [1], marks: 2, imageUrl: expect.stringMatching(/^\/files\//) },
  ]);
});
