import { MINUTE_MS } from "@frontbench/shared/time.js";
import { screen } from "@testing-library/react-native";
import { backend, launchApp, pressAlertButton, pressButton, startSchool } from "../support/app.js";

/** Opens the monitor of a test that Aarav Sharma has just started, at 10:00 am. It closes at 12:00 pm. */
async function launchMonitor({ durationMin = 30 } = {}) {
  const school = await startSchool();
  const schoolTest = await backend.createOpenTest(school, { durationMin });
  const attempt = await backend.startTestAttempt(school.student, schoolTest);
  const device = await launchApp(school, { user: school.teacher, path: `/tests/${schoolTest.id}` });
  await screen.findByText("Aarav Sharma");
  return { ...school, attempt, device };
}

test("the Not started filter omits a student who is writing", async () => {
  await launchMonitor();

  await pressButton("Not started", { role: "radio" });

  await screen.findByText("Diya Patel");
  expect(screen.queryByText("Aarav Sharma")).toBeNull();
});

test("extra time moves the student's end time", async () => {
  await launchMonitor();

  await pressButton(/Aarav Sharma/);
  await pressButton("15 min", { role: "radio" });
  await pressButton("Give 15 extra minutes");

  expect(await screen.findByText("0/3 answered · Ends 10:45 am")).toBeOnTheScreen();
});

test("10 minutes whose response is lost and 10 more add up to 20", async () => {
  const { device } = await launchMonitor();
  device.dropNextResponse(/extra-time$/);
  await pressButton(/Aarav Sharma/);
  await pressButton("Give 10 extra minutes");
  await screen.findByText(/now has until 10:40/);

  await pressButton(/Aarav Sharma/);
  await pressButton("Give 10 extra minutes");

  expect(await screen.findByText("+20 min")).toBeOnTheScreen();
});

test("extra time past the closing time moves the close", async () => {
  await launchMonitor({ durationMin: 120 });

  await pressButton(/Aarav Sharma/);
  await pressButton("Give 10 min and move the close");

  expect(await screen.findByText("0/3 answered · Ends 12:10 pm")).toBeOnTheScreen();
});

test("a ticked report of late answers is accepted", async () => {
  const { server, device, student, attempt } = await launchMonitor();
  server.clock.advanceTime(31 * MINUTE_MS);
  await backend.reportLateSelections(student, attempt, [[0], [0]]).expect(201);
  await pressButton(/1 student is waiting/);

  await pressButton(/2 answers · 1 min late/, { role: "checkbox" });
  await pressButton("Accept (1)");
  await pressAlertButton(device, "Accept");

  expect(await screen.findByText("Score: 0 → 8")).toBeOnTheScreen();
});
