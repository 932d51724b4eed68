import { MINUTE_MS } from "@frontbench/shared/time.js";
import { screen } from "@testing-library/react-native";
import { backend, launchApp, pressAlertButton, pressButton, startSchool, typeText } from "../support/app.js";

describe("Courses", () => {
  async function openCourse() {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.admin, path: "/courses" });
    await pressButton(/Class 10/);
    return { ...school, device };
  }

  test("a subject's new name reaches its material", async () => {
    const school = await openCourse();
    const { id } = await backend.addMaterial(school, { subject: "Mathematics" });
    await typeText("Name of Mathematics", "Maths");

    await pressButton("Save");

    await screen.findByText("Physics, Maths");
    expect((await school.teacher.api.get(`/materials/${id}`)).body.subject).toBe("Maths");
  });

  test("giving a subject another's name asks before it joins them", async () => {
    const { device } = await openCourse();
    await typeText("Name of Mathematics", "Physics");
    await pressButton("Save");

    const { title } = await pressAlertButton(device, "Join");

    expect(title).toBe("Join Mathematics with Physics?");
    expect(await screen.findByText("Physics")).toBeOnTheScreen();
  });

  test("saving after a conflict keeps the subject that a colleague added", async () => {
    const { admin, course } = await openCourse();
    await pressButton("Remove Physics");
    await typeText("Add subjects", "Hindi");
    await admin.api.patch(`/courses/${course.id}`, { subjects: [...course.subjects, "Art"] }).expect(200);
    await pressButton("Save");
    await screen.findByText(/changed: Subjects\./);
    await screen.findByDisplayValue("Art");

    await pressButton("Save");

    expect(await screen.findByText("Mathematics, Art, Hindi")).toBeOnTheScreen();
  });
});

describe("New year", () => {
  async function openNewYear() {
    const school = await startSchool();
    await school.admin.api.post("/courses", { title: "Class 9", subjects: ["Science"] }).expect(201);
    const device = await launchApp(school, { user: school.admin, path: "/admin/batches" });
    await pressButton("New year");
    await screen.findByText("Goes to Class 9 B");
    return { ...school, device };
  }

  async function confirmNewYear(device) {
    await pressButton("Preview");
    await pressButton("Start the new year");
    await pressAlertButton(device, "Start the new year");
    await screen.findByText("The new year has started.");
  }

  async function addLateReport(school) {
    const schoolTest = await backend.createOpenTest(school, { durationMin: 30 });
    const attempt = await backend.startTestAttempt(school.student, schoolTest);
    school.server.clock.advanceTime(31 * MINUTE_MS);
    await backend.reportLateSelections(school.student, attempt, [[0]]).expect(201);
    return schoolTest;
  }

  test("the preview warns of undecided late answers", async () => {
    await addLateReport(await openNewYear());

    await pressButton("Preview");

    expect(await screen.findByText(/^The late answers of 1 student/)).toBeOnTheScreen();
  });

  test("an archived batch's late answers cannot be selected", async () => {
    const school = await startSchool();
    const { id } = await addLateReport(school);
    await backend.startNewYear(school).expect(201);

    await launchApp(school, { user: school.teacher, path: `/tests/${id}/late-answers` });

    await screen.findByText("Aarav Sharma");
    expect(screen.queryByRole("checkbox")).not.toBeOnTheScreen();
  });

  test("the suggested plan is applied once, although its response is lost", async () => {
    const { device, admin } = await openNewYear();
    device.dropNextResponse(/POST \/promotions$/);

    await confirmNewYear(device);

    expect(await backend.listBatchNames(admin)).toEqual(["Class 9 B"]);
  });

  test("only the batches and Home are fetched after the write", async () => {
    const { device } = await openNewYear();

    await confirmNewYear(device);

    await screen.findByText("Class 9 B");
    const laterRequests = device.requests.slice(device.requests.indexOf("POST /promotions") + 1);
    expect(laterRequests.sort()).toEqual(["GET /batches", "GET /home"]);
  });

  test("an open list of students stops offering reports when its batch is archived", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.admin, path: `/students?batchId=${school.batch.id}` });
    await pressButton("Filter by batch");

    await backend.startNewYear(school).expect(201);

    await pressButton("Class 10 A (archived)", { role: "radio" });
    expect(screen.queryByText("Reports for a whole batch")).not.toBeOnTheScreen();
  });

  test.each(["/students", "/tests/new"])("%s tells a teacher that no batch is left", async (path) => {
    const school = await startSchool();
    await backend.startNewYear(school).expect(201);

    await launchApp(school, { user: school.teacher, path });

    expect(await screen.findByText("No batches yet")).toBeOnTheScreen();
  });

  test("an unticked student repeats the class", async () => {
    const { device, students } = await openNewYear();
    await pressButton(/Finishes school/);
    await pressButton(/Diya Patel/, { role: "checkbox" });
    await pressButton("Done");

    await confirmNewYear(device);

    expect(await backend.listBatchNames(students[1])).toEqual(["Class 10 A"]);
  });

  test("a batch with no next course must be decided before the preview", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.admin, path: "/new-year" });
    await screen.findByText("Choose where 1 more batch goes.");
    expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();

    await pressButton(/Class 8 B/);
    await pressButton("No change", { role: "radio" });
    await pressButton("Done");

    expect(await screen.findByRole("button", { name: "Preview" })).toBeEnabled();
  });

  test("an archived batch shows its students without edit buttons", async () => {
    const school = await startSchool();
    await backend.startNewYear(school).expect(201);
    await launchApp(school, { user: school.admin, path: "/admin/batches" });

    await pressButton("Past batches");
    await pressButton(/Class 10 A/);
    await pressButton(/Students and teachers/);

    expect(await screen.findByText("Diya Patel")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Remove Diya Patel")).not.toBeOnTheScreen();
  });
});
