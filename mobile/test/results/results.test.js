import { act, screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressButton,
  restartApp,
  startSchool,
  typeText,
  waitForCachedText,
} from "../support/app.js";

function buildOpticsQuestions() {
  return ["First", "Second", "Third"].map((text) => backend.buildQuestion({ text, topic: "Optics" }));
}

describe("Result", () => {
  test("an open screen shows the rank once the test closes", async () => {
    const school = await startSchool();
    const schoolTest = await backend.createOpenTest(school);
    const attempt = backend.submitAnswerLetters(school, school.student, schoolTest, "AB-");
    await launchApp(school, { user: school.student, path: `/attempts/${attempt.id}/result` });
    await screen.findByText("Rank comes when the test closes");

    backend.advanceToClosesAt(school, schoolTest);

    expect(await screen.findByText("Rank 1 of 1")).toBeOnTheScreen();
  });

  test("an open screen shows a regrade with its reason", async () => {
    const school = await startSchool();
    const schoolTest = await backend.createClosedTest(school, ["AB-"]);
    await launchApp(school, { user: school.student, path: `/attempts/${schoolTest.attempts[0].id}/result` });
    await screen.findByText("Rank 1 of 1");

    await backend.regradeQuestion(school, schoolTest, 1, { correct: [1], reason: "B is right." }).expect(200);

    expect(await screen.findByText("Reason: B is right.")).toBeOnTheScreen();
    expect(screen.getByText("8 / 12")).toBeOnTheScreen();
  });

  test("extra time leads from an open screen back into the test", async () => {
    const school = await startSchool();
    const schoolTest = await backend.createOpenTest(school, { durationMin: 1 });
    const attempt = await backend.startTestAttempt(school.student, schoolTest);
    school.server.clock.advanceTime(60_000);
    await launchApp(school, { user: school.student, path: `/attempts/${attempt.id}/result` });
    await screen.findByText("Time ran out, so the saved answers were submitted.");

    await school.teacher.api
      .post(`/tests/${schoolTest.id}/extra-time`, { studentId: school.student.id, durationMin: 10 })
      .expect(200);
    await pressButton("Continue the test");

    expect(await screen.findByRole("radio", { name: "A. newton" })).toBeOnTheScreen();
  });

  test("the review can be filtered to wrong answers", async () => {
    const school = await startSchool();
    const { attempts } = await backend.createClosedTest(school, ["AB-"], { questions: buildOpticsQuestions() });
    await launchApp(school, { user: school.student, path: `/attempts/${attempts[0].id}/result` });

    await pressButton("Review answers");
    await pressButton("Wrong (1)", { role: "radio" });

    expect(screen.getByText("Second")).toBeOnTheScreen();
    expect(screen.queryByText(/First|Third/)).toBeNull();
  });
});

describe("Performance", () => {
  const launchPerformance = (school) => launchApp(school, { user: school.student, path: "/student/performance" });

  test("a point of the chart opens its result", async () => {
    const school = await startSchool();
    await backend.createClosedTest(school, ["AB-"], { title: "Optics" });
    await backend.createClosedTest(school, ["AAA"], { title: "Sound" });
    await launchPerformance(school);

    await pressButton("Optics: 25.0%");

    expect(await screen.findByText("1 mark lost to negative marking")).toBeOnTheScreen();
  });

  test("the chart pages back to a missed test that did not fit", async () => {
    const school = await startSchool();
    for (let testNumber = 1; testNumber <= 7; testNumber += 1) {
      await backend.createClosedTest(school, [], { title: `Test ${testNumber}` });
    }
    await launchPerformance(school);
    await screen.findByText("Tests 2–7 of 7");

    await pressButton("Earlier tests");

    expect(screen.getByLabelText("Test 1: Missed")).toBeOnTheScreen();
  });

  test("the filter sheet narrows the results to one subject", async () => {
    const school = await startSchool();
    await backend.createClosedTest(school, ["AB-"], { title: "Optics" });
    await backend.createClosedTest(school, ["AAA"], { title: "Algebra", subject: "Mathematics" });
    await launchPerformance(school);

    await pressButton("Filter");
    await pressButton("Mathematics", { role: "radio" });
    await pressButton("Done");

    expect(await screen.findByText("Algebra")).toBeOnTheScreen();
    expect(screen.queryByText("Optics")).toBeNull();
  });

  test("the weakest topic opens the questions that were missed in it", async () => {
    const school = await startSchool();
    await backend.createClosedTest(school, ["AB-"], { questions: buildOpticsQuestions() });
    await launchPerformance(school);

    await pressButton("Revise");

    expect(await screen.findAllByText(/Second|Third/)).toHaveLength(2);
    expect(screen.queryByText("First")).toBeNull();
  });

  test("a result that was never opened shows its rank offline", async () => {
    const school = await startSchool();
    await backend.createClosedTest(school, ["AB-", "AAA"], { title: "Optics" });
    const device = await launchPerformance(school);
    await waitForCachedText(device, "bestRank");
    await device.setOnline(false);
    await restartApp(device);

    await openPath("/student/performance");
    await pressButton("Optics: 25.0%");

    expect(await screen.findByText("The answers will load when the internet is back.")).toBeOnTheScreen();
    expect(screen.getByText("Rank 2 of 2")).toBeOnTheScreen();
  });

  test("a slow response for one child never shows under another", async () => {
    const school = await startSchool();
    const parent = await backend.enrolParent(school.server, { name: "Rekha Das" }, school.students.slice(0, 2));
    await backend.createClosedTest(school, ["AB-", "AAA"]);
    const device = await launchApp(school, { user: parent });
    const releaseResponse = device.delayNextResponse(/performance/);
    await openPath("/parent/performance");
    await pressButton("Diya Patel", { role: "radio" });
    await screen.findByText("12 / 12");

    await act(async () => releaseResponse());

    expect(screen.getByText("12 / 12")).toBeOnTheScreen();
    expect(screen.queryByText("3 / 12")).toBeNull();
  });

  test("the progress report holds the results, with titles escaped", async () => {
    const school = await startSchool();
    await backend.createClosedTest(school, ["AB-"], { title: "x < y" });
    const { shareHtmlAsPdf } = (await launchPerformance(school)).adapters.files;

    await pressButton("Share progress report");

    await waitFor(() => expect(shareHtmlAsPdf).toHaveBeenCalled());
    expect(shareHtmlAsPdf.mock.calls[0][0]).toMatch(/<td>x &#60; y<\/td>.*<td>3 \/ 12<\/td><td>25.0%<\/td>/);
  });
});

describe("Teacher", () => {
  async function launchAnalysis(answerLettersByStudent) {
    const school = await startSchool();
    const schoolTest = await backend.createClosedTest(school, answerLettersByStudent);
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
    expect(shareFile.mock.calls[0][0]).toMatch(/test-results\.xlsx$/);
  });

  test("a student who needs attention opens that student's performance", async () => {
    const school = await startSchool();
    await backend.createClosedTest(school, ["AAA", "AAA", "AAA"]);
    await backend.createClosedTest(school, ["AAA", "AB-", "AAA"]);
    await launchApp(school, { user: school.teacher, path: "/batch-performance" });

    await pressButton(/Diya Patel/);

    expect(await screen.findByText("Falling: down 75 points in the last test")).toBeOnTheScreen();
  });
});
