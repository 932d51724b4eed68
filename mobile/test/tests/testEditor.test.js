import { HOUR_MS } from "@frontbench/shared/time.js";
import { act, cleanupAsync, fireEvent, screen, waitFor } from "@testing-library/react-native";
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
import { editFirstQuestion, fetchTests, openEditor, saveDraft } from "../support/testEditor.js";

async function pickTime(label, time) {
  await pressButton(new RegExp(`^${label}: \\d`));
  fireEvent(screen.getByTestId("date-time-picker"), "valueChange", {}, new Date(time));
}

describe("editing", () => {
  test("a teacher writes and publishes a test", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.teacher, path: "/teacher/tests" });

    await pressButton("New test");
    await typeText("Title", "Friction");
    await pressButton("Class 10 A", { role: "radio" });
    await pressButton("Physics", { role: "radio" });
    await typeText("Marks per question", "2.5");
    await pressButton("Continue to questions");
    await pressButton("Add question");
    await typeText("Question", "Which friction is the smallest?");
    for (const letter of "ABCD") {
      await typeText(`Option ${letter}`, `Choice ${letter}`);
    }
    await pressButton("B is correct", { role: "radio" });
    await pressButton("Done");
    await pressButton("Publish");
    await pressAlertButton(device, "Publish");
    await screen.findByText("Test published");

    expect(await fetchTests(school.student)).toMatchObject([{ title: "Friction", questionCount: 1, totalMarks: 2.5 }]);
  });

  test("a teacher turns on shuffling", async () => {
    const { fetchTest } = await openEditor();

    await pressButton(/Laws of motion/);
    fireEvent(await screen.findByLabelText("Shuffle the questions"), "valueChange", true);
    await pressButton("Done");
    await saveDraft();

    expect(screen.getByText("Questions are shuffled")).toBeOnTheScreen();
    expect((await fetchTest()).isShuffled).toBe(true);
  });

  test("a question is moved to the chosen position", async () => {
    const { fetchTest } = await openEditor();

    await pressButton("Move, duplicate or delete question 2");
    await pressButton("1", { role: "radio" });
    await saveDraft();

    expect((await fetchTest()).questions).toMatchObject([{ text: "Second?" }, { text: "First?" }]);
  });

  test("the answer key follows its option when an earlier option is removed", async () => {
    const questions = [backend.buildQuestion({ text: "First?", options: ["joule", "watt", "newton"], correct: [2] })];
    const { fetchTest } = await openEditor({ questions });

    await pressButton(/First\?/);
    await pressButton(/^Option A:/);
    await pressButton("Remove option A");
    await pressButton("Done");
    await saveDraft();

    expect((await fetchTest()).questions).toMatchObject([{ options: ["watt", "newton"], correct: [1] }]);
  });

  test("a new question that was left untouched is not added", async () => {
    await openEditor();

    await pressButton(/Second\?/);
    await pressButton("Add another question");
    await screen.findByText("Question 3");
    await pressButton("Done");

    expect(await screen.findByText("All changes saved")).toBeOnTheScreen();
  });

  test("publishing names the first unfinished question", async () => {
    await openEditor();
    await pressButton("Add question");
    await typeText("Question", "No options yet");
    await pressButton("Back");

    await pressButton("Publish");

    expect(await screen.findByText("Question 3 is not finished.")).toBeOnTheScreen();
  });

  test("the preview shows unsaved changes", async () => {
    await openEditor();
    await editFirstQuestion("Reworded?");
    await pressButton("Done");

    await pressButton("Preview as a student");
    await screen.findByText("Student view");

    expect(screen.getByText("Reworded?")).toBeOnTheScreen();
  });

  test("the closing time is extended after a student has started", async () => {
    const { server, student, schoolTest, fetchTest } = await openEditor({ published: true });
    await backend.startTestAttempt(student, schoolTest);

    await pressButton(/Laws of motion/);
    await screen.findByText(/only the title and closing time can change/);
    await pickTime("Closes", server.clock.getTime() + 3 * HOUR_MS);
    await pressButton("Done");
    await pressButton("Save changes");
    await screen.findByText("Test saved");

    expect((await fetchTest()).closesAt).toBe("2027-01-11T07:30:00.000Z");
  });

  test("a test that is moved past its closing time keeps the length of its window", async () => {
    const { server } = await openEditor();

    await pressButton(/Laws of motion/);
    await pickTime("Opens", server.clock.getTime() + 5 * HOUR_MS);
    await pressButton("Done");

    expect(await screen.findByText(/3:00\spm – 5:00\spm/)).toBeOnTheScreen();
  });

  test("a test is copied to another batch as a draft", async () => {
    const school = await startSchool();
    backend.createTestBatch(school.server, { ...school, name: "Class 10 B", teachers: [school.teacher] });
    await openEditor({ published: true }, school);

    await pressButton("More actions");
    await pressButton("Copy to a batch");
    await pressButton("Class 10 B", { role: "radio" });
    await pressButton("Make a copy");
    await screen.findByText("Draft");

    expect(await fetchTests(school.teacher)).toContainEqual(
      expect.objectContaining({ batchName: "Class 10 B", status: "draft" }),
    );
  });

  test("deleting a test asks first", async () => {
    const { device, teacher } = await openEditor();

    await pressButton("More actions");
    await pressButton("Delete test");
    await pressAlertButton(device, "Delete");

    await waitFor(async () => expect(await fetchTests(teacher)).toHaveLength(0));
  });
});

describe("unsaved changes", () => {
  test("a half-typed question survives a restart of the app", async () => {
    const { device } = await openEditor();
    await editFirstQuestion("Half a sente");

    await restartApp(device);
    await openPath("/teacher/tests");
    await pressButton("Continue");

    expect(await screen.findByText("Half a sente")).toBeOnTheScreen();
  });

  test("another teacher on the same phone does not see them", async () => {
    const school = await openEditor();
    await editFirstQuestion("Reworded?");
    await screen.findByText("Changes kept on this phone", { includeHiddenElements: true });
    await cleanupAsync();

    await launchApp(school, { user: school.otherTeacher, device: school.device, path: "/teacher/tests" });
    await screen.findByText("No tests yet");

    expect(screen.queryByText(/unsaved changes/)).toBeNull();
  });

  test("a photo added offline is uploaded by a later save", async () => {
    const { device, fetchTest } = await openEditor();
    await pressButton(/First\?/);
    await act(async () => device.setOnline(false));
    await pressButton("Question: add a picture");
    await pressButton("Gallery");
    await screen.findByLabelText("Remove photo");
    await pressButton("Done");
    await pressButton("Save draft");
    await screen.findByText("You are offline.");

    await act(async () => device.setOnline(true));
    await saveDraft();

    expect((await fetchTest()).questions[0].imageUrl).toMatch(/^\/files\//);
  });

  test("saving keeps another editor's change to a different field", async () => {
    const { admin, schoolTest, fetchTest } = await openEditor();
    await editFirstQuestion("Reworded?");
    await pressButton("Done");
    await screen.findByText("Changes kept on this phone");
    await admin.api.put(`/tests/${schoolTest.id}`, { title: "Renamed" }).expect(200);
    await pressButton("Save draft");
    await screen.findByText(/Lata Menon changed: Title/);

    await saveDraft();

    expect((await fetchTest()).title).toBe("Renamed");
  });

  test("question changes that a started attempt blocks can be kept as a new test", async () => {
    const { student, teacher, schoolTest } = await openEditor({ published: true });
    await editFirstQuestion("Reworded?");
    await backend.startTestAttempt(student, schoolTest);
    await pressButton("Done");

    await pressButton("Keep them as a new test");
    await saveDraft();

    const { id } = (await fetchTests(teacher)).find(({ status }) => status === "draft");
    expect((await teacher.api.get(`/tests/${id}`)).body.questions[0].text).toBe("Reworded?");
  });
});
