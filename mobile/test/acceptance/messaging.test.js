import { screen } from "@testing-library/react-native";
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

test("a parent switches child and messages that child's teacher, who receives a push", async () => {
  const school = await startSchool();
  const parent = await backend.enrolParent(school.server, { name: "Rekha Sharma" }, [
    school.student,
    school.otherStudent,
  ]);
  await launchApp(school, { user: parent, path: "/parent/chat" });

  await pressButton("Ishita Bose", { role: "radio" });
  await pressButton("Message a teacher");
  await pressButton(/Rajesh Nair/);
  await typeText("Write a message", "How is Ishita doing?");
  await pressButton("Send");
  await screen.findByText("Sent");
  await school.server.runJobs();

  expect(backend.getPushes(school, school.otherTeacher, "chat_message")).toMatchObject([
    { title: "New message · Ishita Bose", body: "From Rekha Sharma" },
  ]);
});

test("the cached announcements show on a phone that starts offline", async () => {
  const school = await startSchool();
  await backend.postAnnouncement(school, { title: "Exam dates" });
  const device = await launchApp(school, { user: school.student, path: "/announcements" });
  await waitForCachedText(device, "Exam dates");

  device.setOnline(false);
  await restartApp(device);
  await openPath("/announcements");

  expect(await screen.findByText("Exam dates")).toBeOnTheScreen();
});
