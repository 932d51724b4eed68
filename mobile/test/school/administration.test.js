import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { backend, launchApp, pressAlertButton, pressButton, startSchool, typeText } from "../support/app.js";

async function launchAsAdmin(getPath) {
  const school = await startSchool();
  return { ...school, device: await launchApp(school, { user: school.admin, path: getPath(school) }) };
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

  test("the admin is told that unlinking removes the number that a child signs in with", async () => {
    const school = await startSchool();
    await school.admin.api.patch(`/users/${school.student.id}`, { phone: school.parent.phone }).expect(200);
    const device = await launchApp(school, { user: school.admin, path: `/users/${school.student.id}` });

    await pressButton("Remove Sunita Sharma");
    const { message } = await pressAlertButton(device, "Remove");

    expect(message).toContain("Aarav Sharma signs in with this parent's mobile number.");
    expect(await screen.findByText(/Add a mobile number or an email/)).toBeOnTheScreen();
  });

  test("correcting a name does not undo another admin's new phone number", async () => {
    const { server, admin, student } = await launchAsAdmin((school) => `/users/${school.student.id}`);
    const colleague = await backend.enrolUser(server, { role: "admin", name: "Ravi Kumar" });
    await pressButton("Edit");
    await typeText("Full name", "Aarav K Sharma");
    await colleague.api.patch(`/users/${student.id}`, { phone: "9876543210" }).expect(200);
    await pressButton("Save");
    await screen.findByText(/Ravi Kumar changed: Mobile number\./);
    await screen.findByDisplayValue(/98765\s43210/);

    await pressButton("Save");

    await screen.findByRole("button", { name: "Link a parent" });
    const { body } = await admin.api.get(`/users/${student.id}`);
    expect(body).toMatchObject({ name: "Aarav K Sharma", phone: "+919876543210" });
  });

  test("a deletion whose response is lost is still confirmed", async () => {
    const school = await startSchool();
    await backend.setUserActive(school, school.student, false);
    const device = await launchApp(school, { user: school.admin, path: `/users/${school.student.id}` });
    device.dropNextResponse(/DELETE \/users/);

    await pressButton("Delete personal data");
    await pressAlertButton(device, "Delete");

    expect(await screen.findByText("The personal data is deleted.")).toBeOnTheScreen();
  });

  test("unpaid dues are shown before a student is deleted", async () => {
    const school = await startSchool();
    await backend.createStudentFee(school);
    await backend.setUserActive(school, school.student, false);

    await launchApp(school, { user: school.admin, path: `/users/${school.student.id}` });

    expect(await screen.findByText(/₹5,000/)).toBeOnTheScreen();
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

  test("an admin moves a student from the batch's list", async () => {
    const { student } = await launchAsAdmin(({ batch }) => `/batches/${batch.id}`);
    await pressButton("Move Aarav Sharma from Class 10 A");
    await pressButton("Class 8 B", { role: "radio" });

    await pressButton("Move");

    await screen.findByText("Students (2)");
    expect(await backend.listBatchNames(student)).toEqual(["Class 8 B"]);
  });

  test("a batch that shares its name is offered with its course", async () => {
    const school = await startSchool();
    const { admin, student, batch, otherBatch } = school;
    await admin.api.patch(`/batches/${otherBatch.id}`, { name: batch.name }).expect(200);

    await launchApp(school, { user: admin, path: `/users/${student.id}/move?fromBatchId=${batch.id}` });

    expect(await screen.findByRole("radio", { name: "Class 10 A · Class 8" })).toBeOnTheScreen();
  });

  test("an admin gives a teacher one subject", async () => {
    const { teacher } = await launchAsAdmin(({ batch }) => `/batches/${batch.id}`);
    await pressButton(/All subjects/);
    fireEvent(await screen.findByLabelText("All subjects"), "valueChange", false);
    await pressButton("Physics", { role: "checkbox" });

    await pressButton("Save");

    await screen.findByRole("button", { name: /Physics/ });
    expect((await teacher.api.get("/batches")).body.items[0].ownSubjects).toEqual(["Physics"]);
  });

  test("the set-up steps return when a batch has no active teacher", async () => {
    const school = await launchAsAdmin(() => "/admin");
    await screen.findByLabelText("Teachers: 2");
    expect(screen.queryByText("Set up your school")).not.toBeOnTheScreen();

    await backend.setUserActive(school, school.teacher, false);

    expect(await screen.findByText("1 batch has no teacher yet.")).toBeOnTheScreen();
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
