import { DAY_MS, MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { screen } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressAlertButton,
  pressButton,
  restartApp,
  startSchool,
} from "../support/app.js";
import { chooseOption, launchAttempt, submitTest } from "../support/attempts.js";
import { createFakeDevice } from "../support/fakeDevice.js";

// The default test lasts 30 minutes and starts at 10:00 am, so this window ends with the attempt.
const TIGHT_WINDOW = { closesAt: "2027-01-11T05:00:00.000Z" };

async function leaveAttempt(device) {
  await pressButton("Back");
  await pressAlertButton(device, "Leave");
}

/** Answers and submits offline, and lets the test close. */
async function missDeadline() {
  const school = await launchAttempt({ testFields: TIGHT_WINDOW });
  school.device.setOnline(false);
  await chooseOption("A. newton");
  await submitTest();
  await screen.findByText("Not submitted yet");
  school.server.clock.advanceTime(30 * MINUTE_MS + SECOND_MS);
  return school;
}

test("answers submitted offline in time reach the teacher after the test has closed", async () => {
  const { device } = await missDeadline();

  device.setOnline(true);

  expect(await screen.findByText(/The teacher has it and will decide whether it counts/)).toBeOnTheScreen();
});

test("an answer given while the server is down across the deadline counts once it is accepted", async () => {
  const { server, teacher, student, schoolTest, attempt } = await launchAttempt({ testFields: TIGHT_WINDOW });
  await server.restartServer(async () => {
    await chooseOption("A. newton");
    await screen.findByText("1 answer waiting for network");
    server.clock.setTime(Date.parse(schoolTest.closesAt) + SECOND_MS);
  });
  await server.runJobs();
  await screen.findByText(/The teacher has it and will decide whether it counts/);

  await teacher.api.post(`/attempts/${attempt.id}/late-answers/accept`).expect(200);

  expect(await backend.fetchResult(student, attempt)).toMatchObject({ score: 4, rank: 1 });
});

test("the answer key stays hidden until the late answers are reported", async () => {
  const { device, attempt } = await missDeadline();
  const releaseFunctions = Array.from({ length: 20 }, () =>
    device.delayNextResponse(/late-answers$|GET \/attempts\/[^/]+$/),
  );
  device.setOnline(true);
  await openPath(`/attempts/${attempt.id}/review`);
  await screen.findByText("Sending your answers first");

  releaseFunctions.forEach((releaseResponse) => releaseResponse());

  expect(await screen.findAllByText("Correct answer")).not.toHaveLength(0);
});

test("a Submit whose response is lost offers no way back to the questions", async () => {
  const { device } = await launchAttempt();
  device.disconnectBeforeNextResponse(/submit$/);

  await submitTest();

  await screen.findByText(/your test may already be submitted/);
  expect(screen.queryByText("Back to the questions")).toBeNull();
});

test("a Submit that never left the phone can be withdrawn", async () => {
  const { device } = await launchAttempt();
  device.setOnline(false);
  await submitTest();

  await pressButton("Back to the questions");

  expect(await screen.findByText("Question 1 of 3")).toBeOnTheScreen();
});

test("a test that was left offline opens again from Home", async () => {
  const { device } = await launchAttempt();
  device.setOnline(false);
  await leaveAttempt(device);

  await pressButton("Open test");

  expect(await screen.findByText("Question 1 of 3")).toBeOnTheScreen();
});

test("signing out during a test names its deadline", async () => {
  const { device } = await launchAttempt();
  await leaveAttempt(device);
  await openPath("/profile");

  await pressButton("Sign out");

  expect((await pressAlertButton(device, "Cancel")).message).toMatch(
    /“Laws of motion” is running and ends at 10:30\sam/,
  );
});

test("a date that corrects itself across a restart offline keeps the time and the answers", async () => {
  const school = await startSchool();
  const device = createFakeDevice(school.server);
  device.setClockOffset(-400 * DAY_MS);
  await launchAttempt({ school, device });
  device.setOnline(false);
  await chooseOption("C. watt");
  device.setClockOffset(0);

  await restartApp(device);

  expect(await screen.findByRole("radio", { name: "C. watt" })).toBeChecked();
  expect(screen.getByText("30:00")).toBeOnTheScreen();
});

test("an attempt stored by release 0.1.0 opens, and its answer is sent", async () => {
  const school = await startSchool();
  const attempt = await backend.startTestAttempt(school.student, await backend.createOpenTest(school));
  const { id: questionId } = attempt.questions[0];
  const answer = {
    selection: [1],
    revision: 5,
    savedRevision: 0,
    timeSpentMs: 0,
    savedTimeSpentMs: 0,
    isMarkedForReview: false,
  };
  const storedAttempt = {
    answers: { [questionId]: answer },
    questionIndex: 0,
    storedImageQuestionIds: [],
    isSubmitRequested: false,
    id: attempt.id,
    testId: attempt.testId,
    testTitle: "Laws of motion",
    deadlineAt: Date.parse(attempt.deadlineAt),
    closesAt: Date.parse(attempt.closesAt),
    isSubmitted: false,
    isAutoSubmitted: false,
    lateAnswerCount: 0,
    isStale: false,
    errorCode: null,
  };
  const storedQuestion = {
    id: questionId,
    text: "Stored?",
    options: ["yes", "no"],
    imageUrl: null,
    isMultiSelect: false,
    subject: null,
    marks: 4,
    negative: 1,
  };
  const device = createFakeDevice(school.server);
  const storeValue = (key, value) =>
    device.adapters.storage.setItem(`account:${school.student.id}:${key}`, JSON.stringify(value));
  await storeValue("attempts", { [attempt.id]: storedAttempt });
  await storeValue(`attemptQuestions:${attempt.id}`, [storedQuestion]);

  await launchApp(school, { user: school.student, device });

  expect(await screen.findByRole("radio", { name: "B. no" })).toBeChecked();
  await screen.findByText("All answers saved");
  expect(await backend.fetchSelections(school.student, attempt)).toEqual([[1], [], []]);
});
