import { screen, waitFor } from "@testing-library/react-native";
import { backend, launchApp, pressAlertButton, pressButton, startSchool, typeText } from "../support/app.js";

async function launchAsAdmin(getPath) {
  const school = await startSchool();
  return { ...school, device: await launchApp(school, { user: school.admin, path: getPath(school) }) };
}

async function chooseRoster(device, ...lines) {
  device.setNextDocument({ name: "roster.csv", mimeType: "text/csv", bytes: lines.join("\n") });
  await pressButton("Choose a file");
}

async function searchUsers(admin, search) {
  return (await admin.api.get("/users").query({ search })).body.items;
}

describe("People", () => {
  test("a search narrows the list", async () => {
    await launchAsAdmin(() => "/admin/people");
    await screen.findByText("Aarav Sharma");

    await typeText("Search", "patel");

    await waitFor(() => expect(screen.queryByText("Aarav Sharma")).not.toBeOnTheScreen());
    expect(screen.getByText("Diya Patel")).toBeOnTheScreen();
  });

  test("an invalid mobile number is marked beside its field", async () => {
    await launchAsAdmin(() => "/users/new");
    await typeText("Full name", "Riya Das");
    await typeText("Mobile number", "98765");

    await pressButton("Enrol");

    expect(await screen.findByRole("alert")).toHaveTextContent("This does not look right. Please check it.");
  });

  test("an admin enrols a teacher into a batch", async () => {
    const { admin, batch } = await launchAsAdmin(() => "/users/new?role=teacher");
    await typeText("Full name", "Nisha Rao");
    await typeText("Mobile number", "98765 43210");
    await pressButton("Enrol");

    await pressButton("Add to batch");
    await pressButton("Class 10 A", { role: "radio" });

    await screen.findByLabelText("Remove Class 10 A");
    const { teachers } = (await admin.api.get(`/batches/${batch.id}`)).body;
    expect(teachers.map((teacher) => teacher.name)).toEqual(["Meera Iyer", "Nisha Rao"]);
  });

  test("correcting a name does not sign the person out", async () => {
    const { student } = await launchAsAdmin((school) => `/users/${school.student.id}`);
    await pressButton("Edit");
    await typeText("Full name", "Aarav K Sharma");

    await pressButton("Save");

    await screen.findByRole("button", { name: "Link a parent" });
    expect((await student.api.get("/me").expect(200)).body.name).toBe("Aarav K Sharma");
  });

  test("changing a parent's number warns that a child keeps the old one", async () => {
    const school = await startSchool();
    await school.admin.api.patch(`/users/${school.student.id}`, { phone: school.parent.phone }).expect(200);
    await launchApp(school, { user: school.admin, path: `/users/${school.parent.id}/edit` });

    await typeText("Mobile number", "98765 43210");

    expect(await screen.findByText(/The old number stays on the account of Aarav Sharma/)).toBeOnTheScreen();
  });

  test("an admin links a second parent", async () => {
    await launchAsAdmin(({ student }) => `/users/${student.id}`);
    await pressButton("Link a parent");
    await pressButton(/Amit Bose/, { role: "checkbox" });

    await pressButton("Add 1 person");

    expect(await screen.findByLabelText("Remove Amit Bose")).toBeOnTheScreen();
  });

  test("an admin unlinks a child", async () => {
    const { device } = await launchAsAdmin(({ parent }) => `/users/${parent.id}`);

    await pressButton("Remove Aarav Sharma");
    await pressAlertButton(device, "Remove");

    expect(await screen.findByText("This parent sees nothing until a child is linked.")).toBeOnTheScreen();
  });

  test("the last admin is told why they cannot be deactivated", async () => {
    const { device } = await launchAsAdmin(({ admin }) => `/users/${admin.id}`);

    await pressButton("Deactivate account");
    await pressAlertButton(device, "Deactivate account");

    expect(await screen.findByText(/Enrol another admin first/)).toBeOnTheScreen();
  });

  test("a completed deletion request leaves the list", async () => {
    const school = await startSchool();
    await school.parent.api.put("/me/deletion-request").expect(200);
    const device = await launchApp(school, { user: school.admin, path: "/deletion-requests" });
    await pressButton(/30 days left/);

    await pressButton("Delete personal data");
    await pressAlertButton(device, "Delete");

    expect(await screen.findByText("No requests waiting")).toBeOnTheScreen();
  });
});

describe("Batches", () => {
  test("an admin creates a batch with a new course and a student", async () => {
    await launchAsAdmin(() => "/batches/new");
    await typeText("Batch name", "Class 9 A");
    await pressButton("New course");
    await typeText("Course name", "Class 9");
    await typeText("Subjects", "Maths, Hindi");
    await pressButton("Create course");
    await pressButton("Class 9", { role: "radio" });
    await pressButton("Create batch");

    await pressButton("Add students");
    await pressButton(/Diya Patel/, { role: "checkbox" });
    await pressButton("Add 1 person");

    expect(await screen.findByText("Students (1)")).toBeOnTheScreen();
  });

  test("Class 8 is listed before Class 10", async () => {
    await launchAsAdmin(() => "/admin/batches");

    const [firstBatchName] = await screen.findAllByText(/^Class \d+ [AB]$/);

    expect(firstBatchName).toHaveTextContent("Class 8 B");
  });

  test("a deleted batch leaves the list", async () => {
    const { device } = await launchAsAdmin(() => "/admin/batches");
    await pressButton(/Class 8 B/);
    await pressButton("Edit");

    await pressButton("Delete");
    await pressAlertButton(device, "Delete");

    await screen.findByText("Class 10 A");
    await waitFor(() => expect(screen.queryByText("Class 8 B")).not.toBeOnTheScreen());
  });
});

describe("Roster import", () => {
  test("the preview explains an error under its row number", async () => {
    const { device } = await launchAsAdmin(() => "/roster-import");
    await chooseRoster(device, "Name,Batch,Mobile", "Riya Das,9 A,9876543210", "Om Rao,9 A,9.87654E+09");

    await pressButton("Errors (1)", { role: "radio" });

    expect(await screen.findByText("Row 3")).toBeOnTheScreen();
    expect(screen.getByText(/Mobile: Excel shortened the number to 9.87654E\+09/)).toBeOnTheScreen();
  });

  test("students without a class are imported into the chosen batch", async () => {
    const { device, admin } = await launchAsAdmin(() => "/roster-import");
    await chooseRoster(device, "Name,Mobile", "Riya Das,9876543210");
    await pressButton("Class 8 B", { role: "radio" });

    await pressButton("Import 1 student");

    await screen.findByText(/The roster is imported/);
    expect(await searchUsers(admin, "Riya")).toMatchObject([{ name: "Riya Das", batchName: "Class 8 B" }]);
  });
});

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
