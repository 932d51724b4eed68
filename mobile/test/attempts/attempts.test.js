import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AttemptScreen } from "../../src/components/attempts/AttemptScreen.js";
import { AppText } from "../../src/components/base/index.js";
import { backend, launchApp, pressAlertButton, pressButton, restartApp, startSchool } from "../support/app.js";
import { chooseOption, launchAttempt, submitTest } from "../support/attempts.js";

async function launchOverview(school, testFields) {
  const schoolTest = await backend.createOpenTest(school, testFields);
  return launchApp(school, { user: school.student, path: `/tests/${schoolTest.id}` });
}

function waitForServerAttempt({ student, attempt }, expectedFields) {
  return waitFor(async () => expect(await backend.fetchAttempt(student, attempt)).toMatchObject(expectedFields));
}

/** Answers two questions correctly while offline, and reconnects after the deadline. */
async function launchAttemptWithLateAnswers() {
  const school = await launchAttempt();
  school.device.setOnline(false);
  await chooseOption("A. newton");
  await pressButton("Next");
  await chooseOption("A. newton");
  school.server.clock.advanceTime(31 * MINUTE_MS);
  await screen.findByText("Time is up");
  school.device.setOnline(true);
  await screen.findByText("Your test was submitted with your saved answers.");
  return school;
}

describe("before the attempt", () => {
  test("the Past list shows an unattempted closed test as missed", async () => {
    const school = await startSchool();
    await backend.createOpenTest(school);
    school.server.clock.advanceTime(2 * HOUR_MS);
    await launchApp(school, { user: school.student, path: "/student/tests" });

    await pressButton("Past", { role: "radio" });

    expect(await screen.findByText("Missed")).toBeOnTheScreen();
  });

  test("a missed test leads to its result", async () => {
    const school = await startSchool();
    const { id: testId } = await backend.createOpenTest(school);
    await backend.completeAttempt(school.students[1], { id: testId }, [[0]]);
    school.server.clock.advanceTime(2 * HOUR_MS);
    await launchApp(school, { user: school.student, path: `/tests/${testId}` });

    await pressButton(/solutions/i);

    expect(await screen.findByText("Batch average")).toBeOnTheScreen();
  });

  test("the overview shows the shorter time of a late start", async () => {
    const school = await startSchool();

    await launchOverview(school, { durationMin: 30, closesAt: school.server.clock.getTimestamp(12 * MINUTE_MS) });

    expect(await screen.findByText("12 min")).toBeOnTheScreen();
  });

  test("the overview includes extra time granted in advance", async () => {
    const school = await startSchool();
    const { id: testId } = await backend.createOpenTest(school, { durationMin: 30 });
    await school.teacher.api.post(`/tests/${testId}/extra-time`, { studentId: school.student.id, durationMin: 10 });

    await launchApp(school, { user: school.student, path: `/tests/${testId}` });

    expect(await screen.findByText("40 min")).toBeOnTheScreen();
  });

  test("a start whose response is lost can be continued", async () => {
    const device = await launchOverview(await startSchool());
    device.dropNextResponse(/POST .*\/attempts/);
    await pressButton("Start test");

    await pressButton("Continue test");

    expect(await screen.findByText("Question 1 of 3")).toBeOnTheScreen();
  });
});

describe("during the attempt", () => {
  test("an answer is shown as saved only after the server's acknowledgement", async () => {
    const { device } = await launchAttempt();
    const releaseResponse = device.delayNextResponse(/PUT .*\/answers/);
    await chooseOption("B. joule");
    await screen.findByText("Saving…");

    releaseResponse();

    expect(await screen.findByText("All answers saved")).toBeOnTheScreen();
  });

  test("a multiple-choice question toggles each option", async () => {
    const { student, attempt } = await launchAttempt({
      testFields: { questions: [backend.buildQuestion({ correct: [0, 2] })] },
    });

    for (const label of ["C. watt", "B. joule", "A. newton", "B. joule"]) {
      await pressButton(label, { role: "checkbox" });
    }

    await screen.findByText("All answers saved");
    expect(await backend.fetchSelections(student, attempt)).toEqual([[0, 2]]);
  });

  test("the palette shows answered, cleared and marked questions", async () => {
    await launchAttempt();
    await chooseOption("A. newton");
    await pressButton("Next");
    await chooseOption("A. newton");
    await pressButton("Clear response");
    await pressButton("Mark for review");

    await pressButton("Questions");

    const cells = await screen.findAllByRole("button", { name: /^Question \d,/ });
    expect(cells.map((cell) => cell.props.accessibilityLabel)).toEqual([
      "Question 1, Answered",
      "Question 2, Not answered, Marked for review",
      "Question 3, Not answered",
    ]);
  });

  test("an app killed offline reopens at the same question with its waiting answer", async () => {
    const { device } = await launchAttempt();
    device.setOnline(false);
    await pressButton("Questions");
    await pressButton("Question 3, Not answered");
    await chooseOption("C. watt");

    await restartApp(device);

    expect(await screen.findByText("Question 3 of 3")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "C. watt" })).toBeChecked();
    expect(screen.getByText("1 answer waiting for network")).toBeOnTheScreen();
  });

  test("a later question's image is stored on the phone at the start", async () => {
    const school = await startSchool();
    const questions = [
      backend.buildQuestion(),
      backend.buildQuestion({ imageUrl: await backend.uploadImage(school.teacher) }),
    ];
    const { device } = await launchAttempt({ school, testFields: { questions } });
    await waitFor(() => expect(screen.queryByText(/picture still needs/)).toBeNull());
    device.setOnline(false);

    await pressButton("Next");

    expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/^file:\/\/\/documents\//);
  });

  test("setting the phone's clock back adds no time", async () => {
    const { server, device } = await launchAttempt();
    device.setOnline(false);

    device.setClockOffset(-HOUR_MS);
    server.clock.advanceTime(10 * MINUTE_MS);

    expect(await screen.findByText("20:00")).toBeOnTheScreen();
  });

  test("going back asks first", async () => {
    const { device } = await launchAttempt();

    await pressButton("Back");
    await pressAlertButton(device, "Stay");

    expect(screen.getByText("Question 1 of 3")).toBeOnTheScreen();
  });

  test("time spent is recorded for each question and excludes time in the background", async () => {
    const school = await launchAttempt();
    const { server, device, attempt } = school;
    server.clock.advanceTime(20 * SECOND_MS);
    await pressButton("Next");
    await act(async () => device.setAppState("background"));
    server.clock.advanceTime(5 * MINUTE_MS);
    await act(async () => device.setAppState("active"));
    server.clock.advanceTime(7 * SECOND_MS);

    await submitTest();

    await waitForServerAttempt(school, {
      timeSpentMs: { [attempt.questions[0].id]: 20_000, [attempt.questions[1].id]: 7000 },
    });
  });
});

describe("rendering", () => {
  const getTextProps = () =>
    screen
      .UNSAFE_getByType(AttemptScreen)
      .findAllByType(AppText)
      .map((element) => element.props);

  /** An element keeps its props object until its parent renders again. */
  function getRerenderedTexts(previousProps) {
    return getTextProps()
      .filter((props) => !previousProps.includes(props))
      .map((props) => props.children);
  }

  test("choosing an option re-renders neither the question, the other options, the header nor the footer", async () => {
    await launchAttempt();
    const previousProps = getTextProps();

    fireEvent.press(screen.getByRole("radio", { name: "B. joule" }));

    expect(getRerenderedTexts(previousProps)).toEqual([
      "Saving…",
      "Choose one option",
      "B",
      "Mark for review",
      "Clear response",
    ]);
  });

  test("a countdown tick re-renders only the countdown", async () => {
    const { server } = await launchAttempt();
    const previousProps = getTextProps();

    server.clock.advanceTime(SECOND_MS);
    await screen.findByText("29:59");

    expect(getRerenderedTexts(previousProps)).toEqual(["29:59"]);
  });
});

describe("at the end of the attempt", () => {
  test("a submission made offline is sent with its answers on reconnect", async () => {
    const school = await launchAttempt();
    school.device.setOnline(false);
    await chooseOption("A. newton");
    await submitTest();
    await screen.findByText("1 answer is only on this phone. Connect before 10:30 am for it to count.");

    school.device.setOnline(true);

    await waitForServerAttempt(school, { score: 4 });
  });

  test("the student is told how many answers missed the deadline", async () => {
    await launchAttemptWithLateAnswers();

    expect(await screen.findByText(/^2 answers reached the school after the time was up/)).toBeOnTheScreen();
  });

  test("extra time reopens the attempt and sends the late answers", async () => {
    const { teacher, student, schoolTest, attempt } = await launchAttemptWithLateAnswers();

    await teacher.api.post(`/tests/${schoolTest.id}/extra-time`, { studentId: student.id, durationMin: 5 }).expect(200);

    await screen.findByText("All answers saved");
    expect(await backend.fetchSelections(student, attempt)).toEqual([[0], [0], []]);
  });
});
