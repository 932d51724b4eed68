import { screen } from "@testing-library/react-native";
import { backend, launchApp, pressButton, startSchool } from "../support/app.js";

test("rank visibility: after a test closes, a student sees the rank and the average, and no other name", async () => {
  const school = await startSchool();
  const { attempts } = await backend.createClosedTest(school, ["AAB", "AAA", "AB-"]);

  await launchApp(school, { user: school.student, path: `/attempts/${attempts[0].id}/result` });

  expect(await screen.findByText("Rank 2 of 3")).toBeOnTheScreen();
  expect(screen.getByText("7.33")).toBeOnTheScreen();
  expect(screen.queryByText(/Diya|Kabir/)).toBeNull();
});

test("parent view: switching the child changes the scores", async () => {
  const school = await startSchool();
  const parent = await backend.enrolParent(school.server, { name: "Rekha Das" }, school.students.slice(0, 2));
  await backend.createClosedTest(school, ["AB-", "AAA"]);
  await launchApp(school, { user: parent, path: "/parent/performance" });
  await screen.findByText("3 / 12");

  await pressButton("Diya Patel", { role: "radio" });

  expect(await screen.findByText("12 / 12")).toBeOnTheScreen();
  expect(screen.queryByText("3 / 12")).toBeNull();
});
