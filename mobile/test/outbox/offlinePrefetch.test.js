// The offline prefetch requests only what changed, and what it cached is stored.

import { act, screen } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressButton,
  restartApp,
  startSchool,
  waitForCachedText,
} from "../support/app.js";

const LIST_REQUESTS = ["GET /announcements", "GET /assignments", "GET /fee-dues", "GET /sessions", "GET /tests"];

const getListRequests = (device) => device.requests.filter((request) => LIST_REQUESTS.includes(request));

/** Starts the student's app, and waits until it has stored its lists. */
async function launchWithCachedLists(school) {
  await backend.addMaterial(school, { noteText: "V = IR" });
  const device = await launchApp(school, { user: school.student });
  await waitForCachedText(device, "V = IR");
  device.requests.length = 0;
  return device;
}

test("a reconnect fetches only the list that changed meanwhile", async () => {
  const school = await startSchool();
  const device = await launchWithCachedLists(school);
  await act(async () => device.setOnline(false));
  await backend.postAnnouncement(school, { body: "Exams begin on 1 March." });

  await act(async () => device.setOnline(true));

  await waitForCachedText(device, "Exams begin on 1 March.");
  expect(getListRequests(device)).toEqual(["GET /announcements"]);
});

test("a restart fetches only the list that changed meanwhile", async () => {
  const school = await startSchool();
  const device = await launchWithCachedLists(school);
  await act(async () => device.setOnline(false));
  await backend.addAssignment(school, { brief: "Draw the ray diagram." });
  await restartApp(device);

  await act(async () => device.setOnline(true));

  await waitForCachedText(device, "Draw the ray diagram.");
  expect(new Set(getListRequests(device))).toEqual(new Set(["GET /assignments"]));
});

test("a listed long note opens offline", async () => {
  const school = await startSchool();
  await backend.addMaterial(school, { noteText: `${"V = IR. ".repeat(300)}The last line.` });
  const path = `/materials/subject?courseId=${school.course.id}&subject=Physics`;
  const device = await launchApp(school, { user: school.student, path });
  await waitForCachedText(device, "The last line.");
  device.setOnline(false);

  await pressButton(/Ohm's law/);

  expect(await screen.findByText(/The last line\./)).toBeOnTheScreen();
});

test("a first doubt that is asked offline offers the course's subjects", async () => {
  const device = await launchWithCachedLists(await startSchool());
  device.setOnline(false);

  await openPath("/doubts/new");

  await screen.findByLabelText("Where are you stuck? (optional)");
  expect(screen.getByRole("radio", { name: "Physics" })).toBeOnTheScreen();
});
