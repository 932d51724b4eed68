import { MINUTE_MS } from "@frontbench/shared/time.js";
import { act, screen } from "@testing-library/react-native";
import { backend, launchApp, pressButton, startSchool } from "../support/app.js";

async function openScheduleBeforeSession(remainingMin) {
  const school = await startSchool();
  await backend.scheduleSession(school, { startAt: school.server.clock.getTimestamp(remainingMin * MINUTE_MS) });
  return launchApp(school, { user: school.student, path: "/student/schedule" });
}

test("Join is enabled 5 minutes before the start", async () => {
  await openScheduleBeforeSession(5);

  expect(await screen.findByRole("button", { name: "Join" })).toBeEnabled();
});

test("Join is disabled 15 minutes before the start", async () => {
  await openScheduleBeforeSession(15);

  expect(await screen.findByRole("button", { name: "Join" })).toBeDisabled();
});

test("Join says that the phone is offline", async () => {
  const device = await openScheduleBeforeSession(5);
  await screen.findByText("Laws of motion");
  await act(async () => device.setOnline(false));

  await pressButton("Join");

  expect(await screen.findByText("You are offline.")).toBeOnTheScreen();
});

test("a raised hand shows the student's name in the teacher's queue", async () => {
  const school = await startSchool();
  const session = await backend.startLiveSession(school);
  const studentClient = await backend.joinSession(school.server, school.student, session);
  await launchApp(school, { user: school.teacher, path: `/sessions/${session.id}` });
  await screen.findByText("No hands raised");

  await studentClient.raiseHand();

  expect(await screen.findByText("Aarav Sharma")).toBeOnTheScreen();
});

test("the student's button resets when the teacher dismisses the hand", async () => {
  const school = await startSchool();
  const teacherClient = await backend.joinSession(
    school.server,
    school.teacher,
    await backend.startLiveSession(school),
  );
  await launchApp(school, { user: school.student, path: "/student/schedule" });
  await pressButton("Join");
  await pressButton("Raise hand");
  await screen.findByRole("button", { name: "Lower hand" });
  const { hands } = await teacherClient.waitForQueue((queue) => queue.handCount === 1);

  await teacherClient.sendEvent("hand:dismiss", { handRaiseId: hands[0].id });

  expect(await screen.findByRole("button", { name: "Raise hand" })).toBeEnabled();
});
