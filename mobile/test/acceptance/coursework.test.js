import { cleanupAsync, screen } from "@testing-library/react-native";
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
import { attachPhoto } from "../support/coursework.js";

async function addOverdueAssignment(school) {
  const assignment = await backend.addAssignment(school, { title: "Ray diagrams", maxMarks: 10 });
  school.server.clock.setTime(Date.parse(assignment.dueAt) + 1);
  return assignment;
}

test("two photos submitted after the due date show as late and submitted", async () => {
  const school = await startSchool();
  await addOverdueAssignment(school);
  await launchApp(school, { user: school.student, path: "/assignments" });

  await pressButton(/Ray diagrams/);
  await pressButton("Add your work");
  await attachPhoto(1);
  await attachPhoto(2);
  await pressButton("Submit");

  await screen.findByRole("button", { name: "Submit again" });
  expect(screen.getByText("Submitted")).toBeOnTheScreen();
  expect(screen.getByText("Late")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Photo \d$/ })).toHaveLength(2);
});

test("the student sees the teacher's grade of 8/10 and the comment", async () => {
  const school = await startSchool();
  const assignment = await addOverdueAssignment(school);
  await backend.submitPhoto(school.student, assignment);
  await launchApp(school, { user: school.teacher, path: `/assignments/${assignment.id}` });

  await pressButton(/Aarav Sharma/);
  await typeText("Marks out of 10", "8");
  await typeText("Comment (optional)", "Label the focus.");
  await pressButton("Save grade");
  await screen.findByText("Graded (1)");
  await cleanupAsync();
  await launchApp(school, { user: school.student, path: `/assignments/${assignment.id}` });

  expect(await screen.findByText("8/10")).toBeOnTheScreen();
  expect(screen.getByText("Label the focus.")).toBeOnTheScreen();
});

test("with the camera denied, the gallery opens with a note and the posted doubt is open", async () => {
  const school = await startSchool();
  const device = await launchApp(school, { user: school.student, path: "/student/doubts" });
  const { imagePicker } = device.adapters;
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await pressButton("Ask a doubt");
  await attachPhoto();

  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();

  await pressButton("Physics", { role: "radio" });
  await pressButton("Post doubt");

  expect(await screen.findByText("Open")).toBeOnTheScreen();
});

test("Materials shows the cached list after a restart offline", async () => {
  const school = await startSchool();
  await backend.addMaterial(school, { subject: "Physics", title: "Ohm's law" });
  const device = await launchApp(school, { user: school.student, path: "/materials" });
  await waitForCachedText(device, "Ohm's law");

  device.setOnline(false);
  await restartApp(device);
  await openPath("/materials");
  await pressButton(/Physics/);

  expect(await screen.findByText("Ohm's law")).toBeOnTheScreen();
});
