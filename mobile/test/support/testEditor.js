import { screen } from "@testing-library/react-native";
import { backend, launchApp, pressButton, startSchool, typeText } from "./app.js";

/** Opens the editor on a saved draft with the questions "First?" and "Second?", unless `fields` says otherwise. */
export async function openEditor(fields, school) {
  const testSchool = school ?? (await startSchool());
  const questions = ["First?", "Second?"].map((text) => backend.buildQuestion({ text }));
  const schoolTest = await backend.createOpenTest(testSchool, { published: false, questions, ...fields });
  const device = await launchApp(testSchool, { user: testSchool.teacher, path: `/tests/${schoolTest.id}/edit` });
  const fetchTest = async () => (await testSchool.teacher.api.get(`/tests/${schoolTest.id}`)).body;
  return { ...testSchool, schoolTest, device, fetchTest };
}

export async function saveDraft() {
  await pressButton("Save draft");
  await screen.findByText("Test saved");
}

export async function editFirstQuestion(text) {
  await pressButton(/First\?/);
  await typeText("Question", text);
}

export async function fetchTests(user) {
  return (await user.api.get("/tests")).body.items;
}
