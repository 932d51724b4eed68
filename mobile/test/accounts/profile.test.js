import { screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  pressAlertButton,
  pressButton,
  restartApp,
  startSchool,
  typeText,
  waitForCachedText,
} from "../support/app.js";
import { createFakeDevice } from "../support/fakeDevice.js";

describe("Profile", () => {
  async function openProfile() {
    const school = await startSchool();
    return { ...school, device: await launchApp(school, { user: school.student, path: "/profile" }) };
  }

  test("a student saves a name and a photo", async () => {
    const { student } = await openProfile();
    await pressButton("Edit");
    await typeText("Full name", "Aarav K Sharma");
    await pressButton("Gallery");
    await screen.findByText("Remove photo");

    await pressButton("Save");

    await screen.findByText("Aarav K Sharma");
    expect((await student.api.get("/me")).body.photoUrl).toMatch(/^\/files\//);
  });

  test("a wrong current password is marked beside its field", async () => {
    const school = await startSchool();
    const user = await backend.enrolUser(school.server, {
      role: "teacher",
      email: "n@school.example",
      password: "old-password",
    });
    await launchApp(school, { user, path: "/profile" });
    await pressButton("Change password");
    await typeText("Current password", "wrong-password");
    await typeText("New password", "new-password");

    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent("This is not your current password.");
  });

  test("a deletion request shows its deadline", async () => {
    const { device } = await openProfile();

    await pressButton("Request data deletion");
    await pressAlertButton(device, "Send request");

    expect(await screen.findByText("The school will delete your data by 10 Feb 2027.")).toBeOnTheScreen();
  });

  test("choosing Hindi translates the screen", async () => {
    await openProfile();

    await pressButton("हिन्दी", { role: "radio" });

    expect(await screen.findByText("प्रोफ़ाइल")).toBeOnTheScreen();
  });

  test("signing out revokes the token", async () => {
    const { device, student } = await openProfile();

    await pressButton("Sign out");
    await pressAlertButton(device, "Sign out");

    await screen.findByRole("button", { name: "Send code" });
    await waitFor(() => student.api.get("/me").expect(401));
  });
});

test("a newly linked child appears on the parent's open Home", async () => {
  const school = await startSchool();
  const { admin, parent, otherStudent } = school;
  await launchApp(school, { user: parent });
  await screen.findByText("No upcoming sessions");

  await admin.api.post("/parent-links", { parentId: parent.id, studentId: otherStudent.id }).expect(201);

  expect(await screen.findByRole("radio", { name: /Ishita/ })).toBeOnTheScreen();
});

describe("language", () => {
  const TEACHER = { role: "teacher", name: "Smt Kiran Devi", email: "kiran@school.example", password: "correct horse" };

  async function openSignInWithHindiAccount() {
    const school = await startSchool();
    const teacher = await backend.enrolUser(school.server, TEACHER);
    await teacher.api.patch("/me", { language: "hi" }).expect(200);
    await launchApp(school);
    return teacher;
  }

  async function signInAsTeacher() {
    await pressButton("Use email and password");
    await typeText("Email", TEACHER.email);
    await typeText("Password", TEACHER.password);
    await pressButton("Sign in");
  }

  test("a second phone takes the account's language", async () => {
    const teacher = await openSignInWithHindiAccount();

    await signInAsTeacher();

    expect(await screen.findByText("नमस्ते, Kiran")).toBeOnTheScreen();
    expect((await teacher.api.get("/me")).body.language).toBe("hi");
  });

  test("a language chosen on the sign-in screen becomes the account's", async () => {
    const teacher = await openSignInWithHindiAccount();
    await pressButton("English", { role: "radio" });

    await signInAsTeacher();

    await waitFor(async () => expect((await teacher.api.get("/me")).body.language).toBe("en"));
  });
});

describe("drafts of a closed account", () => {
  const DRAFT_TEXT = "Why is the sky blue?";
  const readStorage = (device) => [...device.adapters.storage.values.values()].join();

  async function deactivateStudentWithDraft() {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.student, path: "/doubts/new" });
    await typeText(/Where are you stuck/, DRAFT_TEXT);
    await waitForCachedText(device, DRAFT_TEXT);
    await backend.setUserActive(school, school.student, false);
    await waitFor(() => expect(device.requests).toContain("GET /deleted-users"));
    return { ...school, device };
  }

  test("they stay on the phone after a deactivation", async () => {
    const { device } = await deactivateStudentWithDraft();

    await restartApp(device);

    expect(readStorage(device)).toContain(DRAFT_TEXT);
  });

  test("they leave the phone at the first start after a deletion", async () => {
    const { device, admin, student } = await deactivateStudentWithDraft();
    await admin.api.delete(`/users/${student.id}`).expect(204);

    await restartApp(device);

    await waitFor(() => expect(readStorage(device)).not.toContain(DRAFT_TEXT));
  });

  test.each([
    ["outbox", [{ id: "e1", files: [{ fileName: "outbox-e1-0.jpg" }] }], "outbox-e1-0.jpg"],
    ["testDraft:new", { questions: [{ storedImageName: "question-q1.jpg" }] }, "question-q1.jpg"],
    ["attempts", { a1: { id: "a1", storedImageQuestionIds: ["q1"] } }, "question-a1-q1"],
  ])("the files of release 0.1.0's %s record leave the phone too", async (key, value, fileName) => {
    const school = await startSchool();
    const device = createFakeDevice(school.server);
    const deleteStoredFile = jest.spyOn(device.adapters.files, "deleteStoredFile");
    await device.adapters.storage.setItem(`account:${school.student.id}:${key}`, JSON.stringify(value));
    await backend.deactivateAndDelete(school, school.student);

    await launchApp(school, { device });

    await waitFor(() => expect(deleteStoredFile.mock.calls).toEqual([[fileName]]));
  });
});
