// What Home or a list has shown opens offline, and a write leaves the cached lists and counts right.

import { DAY_MS } from "@frontbench/shared/time.js";
import { cleanupAsync, screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressButton,
  restartApp,
  startSchool,
  waitForCachedText,
} from "../support/app.js";
import { attachPhoto, sendChatText } from "../support/coursework.js";

describe("after only Home has been opened", () => {
  async function addTeacherMessages(school) {
    const thread = await backend.openThread(school);
    backend.sendTexts(school, school.teacher, thread, ["First message", "Second message"]);
    return `/chat-threads/${thread.id}`;
  }

  async function addTwoSessions(school) {
    await backend.scheduleSession(school, { title: "First class" });
    await backend.scheduleSession(school, { title: "Second class", startAt: school.server.clock.getTimestamp(DAY_MS) });
    return "/student/schedule";
  }

  async function addTwoResults(school) {
    const { id } = await backend.createPublishedExam(school, [70, 60, 50], { title: "First exam" });
    await backend.createPublishedExam(school, [80, 60, 50], { title: "Second exam" });
    return `/students/${school.student.id}/results/${id}`;
  }

  test.each([
    [
      "the announcements",
      "student",
      "Exams begin on 1 March.",
      (school) => backend.postAnnouncement(school).then(() => "/announcements"),
    ],
    [
      "an assignment",
      "parent",
      "Draw the image formed by a convex lens.",
      async (school) => `/assignments/${(await backend.addAssignment(school)).id}`,
    ],
    ["a note", "student", "V = IR", async (school) => `/materials/${(await backend.addMaterial(school)).id}`],
    [
      "an open doubt",
      "teacher",
      "Why is it inverted?",
      async ({ student }) => `/doubts/${(await backend.postDoubt(student, { text: "Why is it inverted?" })).id}`,
    ],
    ["an unread chat", "parent", "First message", addTeacherMessages],
    ["the schedule", "student", "Second class", addTwoSessions],
    ["an earlier result", "parent", "First exam", addTwoResults],
    ["the inbox", "student", "New course", () => "/inbox"],
  ])("%s can be read offline by a %s", async (_description, role, expectedText, prepareScreen) => {
    const school = await startSchool();
    const path = await prepareScreen(school);
    const device = await launchApp(school, { user: school[role] });
    await waitForCachedText(device, expectedText);
    device.setOnline(false);

    await openPath(path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("an announcement that arrives after its list was cached can be read offline", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.student, path: "/announcements" });
    await screen.findByText("No announcements yet");
    await pressButton("Back");
    await backend.postAnnouncement(school, { body: "Exams begin on 1 March." });
    await waitForCachedText(device, "Exams begin on 1 March.");
    device.setOnline(false);

    await pressButton(/1 unread/);

    expect(await screen.findByText("Exams begin on 1 March.")).toBeOnTheScreen();
  });

  test("an announcement that came while the app was closed can be read offline, though no socket opened", async () => {
    const school = await startSchool();
    await backend.postAnnouncement(school, { body: "First notice" });
    const device = await launchApp(school, { user: school.student });
    await waitForCachedText(device, "First notice");
    await cleanupAsync();
    await backend.postAnnouncement(school, { body: "Second notice" });
    jest.spyOn(device.adapters, "createSocket").mockReturnValue({ close: () => {} });
    await restartApp(device);
    await waitForCachedText(device, "Second notice");
    device.setOnline(false);

    await pressButton(/2 unread/);

    expect(await screen.findByText("Second notice")).toBeOnTheScreen();
  });
});

test("an assignment that was opened before shows offline the grade that its list has shown", async () => {
  const school = await startSchool();
  const submission = await backend.submitPhoto(school.student, await backend.addAssignment(school));
  const device = await launchApp(school, { user: school.student, path: "/assignments" });
  await pressButton(/Ray diagrams/);
  await screen.findByText("Submit again");
  await pressButton("Back");
  await school.teacher.api.post(`/submissions/${submission.id}/grade`, { marks: 8 }).expect(200);
  await screen.findByText("Graded 8/10");
  device.setOnline(false);

  await pressButton(/Ray diagrams/);

  expect(await screen.findByText("8/10")).toBeOnTheScreen();
});

test("offline after a submission, the list and Home show it as submitted", async () => {
  const school = await startSchool();
  await backend.addAssignment(school);
  const device = await launchApp(school, { user: school.student });
  await pressButton(/1 to submit/);
  await pressButton(/Ray diagrams/);
  await pressButton("Add your work");
  await attachPhoto();
  await pressButton("Submit");
  await screen.findByText("Submit again");
  device.setOnline(false);

  await pressButton("Back");
  expect(await screen.findByRole("button", { name: /Ray diagrams/ })).toHaveTextContent(/Submitted/);
  await pressButton("Back");
  expect(await screen.findByText("Nothing to submit")).toBeOnTheScreen();
});

test("a chat that is read offline is no longer unread in the list or on Home", async () => {
  const school = await startSchool();
  backend.sendTexts(school, school.parent, await backend.openThread(school), ["First message", "Second message"]);
  const device = await launchApp(school, { user: school.teacher });
  await waitForCachedText(device, "First message");
  device.setOnline(false);
  await pressButton("Unread chats: 1");

  await pressButton(/Sunita Sharma/);
  await screen.findByText("First message");
  await pressButton("Back");

  await waitFor(() => expect(screen.queryByLabelText("2 unread")).not.toBeOnTheScreen());
  await openPath("/teacher");
  expect(await screen.findByLabelText("Unread chats: 0")).toBeOnTheScreen();
});

test("an announcement that is read offline is no longer new in the list or on Home", async () => {
  const school = await startSchool();
  await backend.postAnnouncement(school);
  const device = await launchApp(school, { user: school.student });
  await pressButton(/1 unread/);
  await screen.findByText("New");
  device.setOnline(false);

  await pressButton(/Exam dates/);
  await screen.findByRole("heading", { name: "Exam dates" });
  await pressButton("Back");

  await waitFor(() => expect(screen.getByRole("button", { name: /Exam dates/ })).not.toHaveTextContent(/New/));
  await pressButton("Back");
  expect(await screen.findByText("Nothing new")).toBeOnTheScreen();
});

test("a first chat with a queued message is in the list offline", async () => {
  const school = await startSchool();
  const device = await launchApp(school, { user: school.parent, path: "/parent/chat" });
  await screen.findByText("No chats yet");
  await pressButton("Message a teacher");
  await pressButton(/Meera Iyer/);
  await screen.findByText(/Write your/);
  device.setOnline(false);
  await sendChatText("Hello");

  await pressButton("Back");

  expect(await screen.findByText("You: Hello")).toBeOnTheScreen();
});
