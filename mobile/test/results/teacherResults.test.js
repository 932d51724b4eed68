import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressAlertButton,
  pressButton,
  restartApp,
  startSchool,
  typeText,
  waitForCachedText,
} from "../support/app.js";

describe("Analysis", () => {
  async function launchAnalysis(answerLettersByStudent, testFields) {
    const school = await startSchool();
    const schoolTest = await backend.createClosedTest(school, answerLettersByStudent, testFields);
    return launchApp(school, { user: school.teacher, path: `/tests/${schoolTest.id}/analysis` });
  }

  test("a name in the ranked list leads to that student's answers", async () => {
    await launchAnalysis(["AAA", "B--"]);

    await pressButton("Ranks", { role: "radio" });
    await pressButton(/Diya Patel/);
    await pressButton("Review answers");

    expect(await screen.findByText("Student's answer")).toBeOnTheScreen();
  });

  test("a regrade is previewed, applied and recorded", async () => {
    await launchAnalysis(["AAA", "BA-", "BAA"]);
    await pressButton("Questions", { role: "radio" });
    await pressButton("Regrade question 1");

    await pressButton("B", { role: "radio" });
    await screen.findByText("3 scores will change: 2 up, 1 down.");
    await typeText("Reason", "The key had a typo.");
    await pressButton("Regrade and change 3 scores");
    await pressButton("Summary", { role: "radio" });

    expect(await screen.findByText("Reason: The key had a typo.")).toBeOnTheScreen();
  });

  test("the export opens the share sheet with a workbook", async () => {
    const { shareFile } = (await launchAnalysis(["AAA"])).adapters.files;

    await pressButton("Export to Excel");

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(shareFile.mock.calls[0][0]).toMatch(/Class-10-A-Laws-of-motion\.xlsx$/);
  });

  test("a hung export shows progress, and then says that it took too long", async () => {
    const { adapters } = await launchAnalysis(["AAA"]);
    adapters.files.downloadFile = (_url, _fileName, _headers, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("aborted"))));
    const exportButton = await screen.findByRole("button", { name: "Export to Excel" });
    const setTimeoutSpy = jest.spyOn(globalThis, "setTimeout");
    await act(async () => fireEvent.press(exportButton));
    const [expireTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 45_000);
    setTimeoutSpy.mockRestore();
    await screen.findByLabelText("Preparing the Excel file");

    await act(async () => expireTimeout());

    expect(await screen.findByText("This is taking too long. Please try again.")).toBeOnTheScreen();
  });

  test("a new key asks about the old explanation, which can be rewritten", async () => {
    const device = await launchAnalysis(["B"], { questions: [backend.buildQuestion({ explanation: "A is right." })] });
    await pressButton("Questions", { role: "radio" });
    await pressButton("Regrade question 1");
    await pressButton("B", { role: "radio" });
    await typeText("Reason", "The key had a typo.");
    await pressButton("Regrade and change 1 score");

    await pressAlertButton(device, "Edit it");
    await typeText("Explanation", "B is right.");
    await pressButton("Regrade and change 1 score");

    expect(await screen.findByText("B is right.")).toBeOnTheScreen();
  });

  test("a regrade whose response was lost reports the scores that it changed", async () => {
    const device = await launchAnalysis(["BAA", "BAA"]);
    await pressButton("Questions", { role: "radio" });
    await pressButton("Regrade question 1");
    await pressButton("B", { role: "radio" });
    await typeText("Reason", "The key had a typo.");
    device.dropNextResponse(/regrade$/);

    await pressButton("Regrade and change 2 scores");

    expect(await screen.findByText("2 scores changed")).toBeOnTheScreen();
  });

  test("a student who needs attention opens under the same subject filter", async () => {
    const school = await startSchool();
    await backend.createClosedTest(school, ["AAA", "AAA", "AAA"]);
    await backend.createClosedTest(school, ["AAA", "AB-", "AAA"]);
    await backend.createClosedTest(school, ["AAA", "AAA", "AAA"], { subject: "Mathematics" });
    await launchApp(school, { user: school.teacher, path: "/batch-performance?subject=Physics" });

    await pressButton(/Diya Patel/);

    expect(await screen.findByText("Falling: 25.0% in the last test, 100.0% in the one before")).toBeOnTheScreen();
  });
});

describe("Paper exams", () => {
  async function pressKeys(names) {
    for (const name of names) {
      await pressButton(name);
    }
  }

  async function launchMarks() {
    const school = await startSchool();
    const exam = await backend.createPaperExam(school, { totalMarks: 80 });
    const path = `/paper-exams/${exam.id}`;
    const fetchEntries = async () => (await school.teacher.api.get(path)).body.students.map(({ marks }) => marks);
    return { school, exam, path, fetchEntries, device: await launchApp(school, { user: school.teacher, path }) };
  }

  test("a teacher creates an exam, types its marks and publishes it", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.teacher, path: "/paper-exams/new" });
    await typeText("Exam name", "Unit test 1");
    await pressButton("Physics", { role: "radio" });
    await typeText("Total marks", "20");
    await pressButton("Continue to marks");

    await pressKeys(["Enter marks", "7", "Decimal point", "5", "Next", "Absent", "1", "0", "Next", "Save marks"]);
    await pressButton("Publish results");
    await pressAlertButton(device, "Publish");

    expect(await screen.findByText("8.75 / 20")).toBeOnTheScreen();
  });

  test("marks typed offline survive a restart, and do not undo a colleague's", async () => {
    const { school, exam, path, device, fetchEntries } = await launchMarks();
    await waitForCachedText(device, "Kabir Khan");
    await device.setOnline(false);
    await pressKeys(["Enter marks", "6", "2"]);
    await backend.savePaperEntries({ ...school, teacher: school.admin }, exam, [undefined, 70]).expect(200);

    await restartApp(device);
    await openPath(path);
    await screen.findByText("62");
    await device.setOnline(true);
    await pressButton("Save marks");

    await screen.findByText("Enter marks");
    expect(await fetchEntries()).toEqual([62, 70, null]);
  });

  test("marks typed for an exam that a colleague deleted are reported, and can be discarded", async () => {
    const { school, path, device } = await launchMarks();
    await pressKeys(["Enter marks", "6", "2"]);
    await school.admin.api.delete(path).expect(204);

    await openPath("/paper-exams");
    await pressButton("Discard");

    await openPath("/profile");
    await pressButton("Sign out");
    expect((await pressAlertButton(device, "Cancel")).message).not.toMatch(/not been sent/);
  });

  test("a teacher who lost the subject sees the published marks, not those typed before", async () => {
    const school = await startSchool();
    const { admin, batch, teacher } = school;
    const path = `/paper-exams/${(await backend.createPublishedExam(school, [40, 50, 60])).id}`;
    await launchApp(school, { user: teacher, path });
    await pressKeys([/Aarav Sharma/, "4", "5"]);

    await admin.api.put(`/batches/${batch.id}/teachers/${teacher.id}`, { subjects: ["Mathematics"] }).expect(204);
    await admin.api.patch(path, { title: "Annual exam" }).expect(200);

    await screen.findByText("Annual exam");
    expect(screen.getByText("40")).toBeOnTheScreen();
    expect(screen.queryByText("Next")).toBeNull();
  });

  test("marks above the total cannot be saved", async () => {
    await launchMarks();

    await pressKeys(["Enter marks", "8", "5", "Hide the keypad"]);

    expect(screen.getByText("Enter 0 to 80, or Absent")).toBeOnTheScreen();
    expect(screen.queryByText("Save marks")).toBeNull();
  });

  test("an uploaded sheet fills in the marks, and names the row that it left out", async () => {
    const { device } = await launchMarks();
    const bytes = Buffer.from("Student,Marks\nAarav Sharma,55\nDiya Patel,99\n");
    device.setNextDocument({ name: "marks.csv", mimeType: "text/csv", bytes });

    await pressKeys(["Marks sheet and more", "Upload a filled sheet"]);
    await screen.findByText(/^Row 3, Diya Patel/);
    await pressButton("Check the marks");

    expect(screen.getByText("55")).toBeOnTheScreen();
  });

  test("a correction of published marks is saved with its reason", async () => {
    const school = await startSchool();
    const exam = await backend.createPublishedExam(school, [40, 50, 60]);
    await launchApp(school, { user: school.teacher, path: `/paper-exams/${exam.id}` });
    await pressKeys([/Aarav Sharma/, "4", "5", "Hide the keypad", "Continue with 1 correction"]);

    await typeText("Reason", "One page was not counted.");
    await pressButton("Save and tell the families");

    await screen.findByText("The marks and ranks were updated.");
    const { corrections } = await backend.fetchStudentResult(school.parent, school.student, exam);
    expect(corrections).toMatchObject([{ previousMarks: 40, marks: 45, reason: "One page was not counted." }]);
  });
});

describe("Parent meeting", () => {
  test("a teacher finds a student and writes a remark on the report", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.teacher, path: "/students" });
    await typeText("Find a student", "diya");
    await waitFor(() => expect(screen.queryByText("Kabir Khan")).toBeNull());
    await pressButton(/Diya Patel/);
    await pressButton("Report");

    await pressButton("Write a remark");
    await typeText("Remark", "Works steadily.");
    await pressButton("Save");

    expect(await screen.findByText("Works steadily.")).toBeOnTheScreen();
  });

  test("one PDF holds a page for each student of the batch", async () => {
    const school = await startSchool();
    const { shareHtmlAsPdf } = (await launchApp(school, { user: school.teacher, path: "/students" })).adapters.files;

    await pressButton("Reports for a whole batch");
    await pressButton("Share as PDF");

    await waitFor(() => expect(shareHtmlAsPdf).toHaveBeenCalled());
    const [html, fileName] = shareHtmlAsPdf.mock.calls[0];
    expect([html.match(/<article>/g).length, fileName]).toEqual([3, "Class-10-A-report.pdf"]);
  });

  test("the admin's overview leads to a batch's performance in one subject", async () => {
    const school = await startSchool();
    await backend.createPublishedExam(school, [40, 50, 60]);
    await backend.createPublishedExam(school, [90, 90, 90], { subject: "Mathematics" });
    await launchApp(school, { user: school.admin });
    await pressButton("School overview");

    await pressButton(/Physics/);
    await pressButton("Batch performance");

    expect(await screen.findByText("Average across tests")).toBeOnTheScreen();
    expect(screen.getByText("50.0%")).toBeOnTheScreen();
  });

  test("the admin follows an unanswered hand to the teacher who can answer it", async () => {
    const school = await startSchool();
    const session = await backend.startLiveSession(school);
    await (await backend.joinSession(school.server, school.student, session)).raiseHand("Why?");
    await school.teacher.api.post(`/sessions/${session.id}/end`).expect(200);
    await launchApp(school, { user: school.admin, path: "/school-overview" });

    await pressButton(/Raised hand unanswered/);

    expect(await screen.findByRole("button", { name: new RegExp(school.teacher.name) })).toBeOnTheScreen();
  });
});
