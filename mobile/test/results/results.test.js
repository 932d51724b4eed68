import { act, screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressButton,
  restartApp,
  startSchool,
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

  test("a withdrawn award is not described as a changed key", async () => {
    const school = await startSchool();
    const schoolTest = await backend.createClosedTest(school, ["-AA"]);
    await backend.regradeQuestion(school, schoolTest, 0, { awardFullMarks: true }).expect(200);
    await backend.regradeQuestion(school, schoolTest, 0, { correct: [0] }).expect(200);

    await launchApp(school, { user: school.student, path: `/attempts/${schoolTest.attempts[0].id}/result` });

    expect(await screen.findByText(/were withdrawn. The correct answer is A/)).toBeOnTheScreen();
  });

  test("a score of 0 says that the answers added up to less", async () => {
    const school = await startSchool();
    const { attempts } = await backend.createClosedTest(school, ["BBB"]);

    await launchApp(school, { user: school.student, path: `/attempts/${attempts[0].id}/result` });

    expect(await screen.findByText("The answers add up to −3, but a score is never below 0.")).toBeOnTheScreen();
  });

  test("Home opens a paper exam's result, which says that its rank is shared", async () => {
    const school = await startSchool();
    await backend.createPublishedExam(school, [40, 40, 90]);
    await launchApp(school, { user: school.parent });

    await pressButton(/Rank 2 of 2/);

    expect(await screen.findByText("3 students took it, and some share a rank.")).toBeOnTheScreen();
  });

  test("a missed test leads to its solutions", async () => {
    const school = await startSchool();
    await backend.createClosedTest(school, [null, "A"], {
      questions: [backend.buildQuestion({ explanation: "F = ma" })],
    });
    await launchApp(school, { user: school.student, path: "/student/performance" });

    await pressButton("Laws of motion: Missed");
    await pressButton("See solutions");

    expect(await screen.findByText("F = ma")).toBeOnTheScreen();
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

  test("one tap reaches the start of a long history", async () => {
    const school = await startSchool();
    for (let day = 10; day < 30; day += 1) {
      await backend.createPublishedExam(school, [40, 50, 60], { examDate: `2026-12-${day}` });
    }
    await launchPerformance(school);

    await pressButton("Show the tests from 10 Dec 2026");

    expect(screen.getByText("Tests 1–6 of 20")).toBeOnTheScreen();
  });

  test("the selected child stays selected after a restart", async () => {
    const school = await startSchool();
    const parent = await backend.enrolParent(school.server, { name: "Rekha Das" }, school.students.slice(0, 2));
    const device = await launchApp(school, { user: parent });
    await pressButton("Diya Patel", { role: "radio" });

    await restartApp(device);

    expect(await screen.findByRole("radio", { name: "Diya Patel", checked: true })).toBeOnTheScreen();
  });

  test("the report of a child who was unlinked cannot be shared", async () => {
    const school = await startSchool();
    const { admin, parent, student } = school;
    await launchApp(school, { user: parent, path: `/students/${student.id}/report` });
    await screen.findByText("Share as PDF");

    await admin.api.delete(`/parent-links/${parent.id}/${student.id}`).expect(204);

    await waitFor(() => expect(screen.queryByText("Share as PDF")).toBeNull());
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

  test("a parent opens the questions that were missed in the weakest topic", async () => {
    const school = await startSchool();
    await backend.createClosedTest(school, ["AB-"], { questions: buildOpticsQuestions() });
    await launchApp(school, { user: school.parent, path: "/parent/performance" });

    await pressButton("Review");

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

    await pressButton("Progress report");
    await pressButton("Share as PDF");

    await waitFor(() => expect(shareHtmlAsPdf).toHaveBeenCalled());
    expect(shareHtmlAsPdf.mock.calls[0][0]).toMatch(/<td>x &#60; y<\/td>.*<td>3 \/ 12<\/td><td>25.0%<\/td>/);
  });
});

describe("Practice", () => {
  async function launchPractice(answerLetters) {
    const school = await startSchool();
    const questions = buildOpticsQuestions().map((question) => ({ ...question, explanation: "F = ma" }));
    await backend.createClosedTest(school, [answerLetters], { questions });
    const device = await launchApp(school, { user: school.student });
    await pressButton(/mistakes? due/);
    return device;
  }

  async function checkAnswer(optionName) {
    await pressButton(optionName, { role: "radio" });
    await pressButton("Check answer");
  }

  test("the explanation appears only after an answer", async () => {
    await launchPractice("BAA");
    await screen.findByText("First");
    expect(screen.queryByText("F = ma")).toBeNull();

    await checkAnswer("B. joule");

    expect(await screen.findByText("Not this time. Next try: Tomorrow")).toBeOnTheScreen();
    expect(screen.getByText("F = ma")).toBeOnTheScreen();
  });

  test("a finished round leaves nothing due on Home", async () => {
    await launchPractice("B-A");
    await checkAnswer("A. newton");
    await pressButton("Next question");
    await checkAnswer("C. watt");

    await pressButton("Finish");
    await screen.findByText("1 of 2 right");
    await pressButton("Done");

    expect(await screen.findByText("No mistakes due")).toBeOnTheScreen();
  });

  test("an answer whose response was lost still shows its outcome", async () => {
    const device = await launchPractice("BAA");
    device.dropNextResponse(/POST \/practice-questions/);

    await checkAnswer("A. newton");

    expect(await screen.findByText(/^Right! One more right try/)).toBeOnTheScreen();
  });
});
