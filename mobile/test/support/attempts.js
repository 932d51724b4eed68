import { screen } from "@testing-library/react-native";
import { backend, launchApp, pressButton, startSchool } from "./app.js";

/** Starts the default three-question test from its overview screen. `attempt` is the server's copy. */
export async function launchAttempt({ school, testFields, ...launchOptions } = {}) {
  school ??= await startSchool();
  const schoolTest = await backend.createOpenTest(school, testFields);
  const device = await launchApp(school, { user: school.student, path: `/tests/${schoolTest.id}`, ...launchOptions });
  await pressButton("Start test");
  await screen.findByRole("timer");
  const { body: attempt } = await school.student.api.post(`/tests/${schoolTest.id}/attempts`).expect(200);
  return { ...school, schoolTest, device, attempt };
}

export function chooseOption(label) {
  return pressButton(label, { role: "radio" });
}

export async function submitTest() {
  await pressButton("Finish");
  await pressButton("Submit");
}
