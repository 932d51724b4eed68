import { DAY_MS } from "@frontbench/shared/time.js";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  pressAlertButton,
  pressButton,
  restartApp,
  startSchool,
  typeText,
} from "../support/app.js";
import { askDoubt, attachPhoto } from "../support/coursework.js";

const PDF_DOCUMENT = { name: "lenses.pdf", mimeType: "application/pdf", bytes: "%PDF-1.4\n%%EOF\n" };

describe("materials", () => {
  test("a PDF that a teacher adds opens in the PDF viewer", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.teacher, path: "/materials" });
    device.setNextDocument(PDF_DOCUMENT);

    await pressButton(/Physics/);
    await pressButton("Add material");
    await typeText("Title", "Lenses");
    await pressButton("Choose file");
    await screen.findByText("lenses.pdf");
    await pressButton("Save");
    await pressButton(/Lenses/);

    expect((await screen.findByTestId("web-view")).props.source.uri).toMatch(/\/pdf-viewer\/#%2Ffiles%2F.+\.pdf/);
  });

  test("a note can be saved after a missing PDF was reported", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.teacher, path: "/materials" });
    await pressButton(/Physics/);
    await pressButton("Add material");
    await typeText("Title", "Power");
    await pressButton("Save");
    await screen.findByRole("alert");

    await pressButton("Note", { role: "radio" });
    await typeText("Text of the note", "P = VI");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /Power/ })).toBeOnTheScreen();
  });

  test("a teacher replaces the text of a note", async () => {
    const school = await startSchool();
    const { id } = await backend.addMaterial(school, { noteText: "V = IR" });
    await launchApp(school, { user: school.teacher, path: `/materials/${id}` });

    await pressButton("Edit material");
    await typeText("Text of the note", "P = VI");
    await pressButton("Save");

    expect(await screen.findByText("P = VI")).toBeOnTheScreen();
  });

  test("a material that a teacher deletes leaves the list", async () => {
    const school = await startSchool();
    await backend.addMaterial(school, { title: "Motion" });
    const device = await launchApp(school, { user: school.teacher, path: "/materials" });
    await pressButton(/Physics/);
    await pressButton(/Motion/);

    await pressButton("Delete");
    await pressAlertButton(device, "Delete");

    expect(await screen.findByText("No materials yet")).toBeOnTheScreen();
  });

  test("only a material from the last 7 days is marked New", async () => {
    const school = await startSchool();
    await backend.addMaterial(school, { title: "Motion" });
    school.server.clock.advanceTime(7 * DAY_MS);
    await backend.addMaterial(school, { title: "Light" });
    await launchApp(school, { user: school.student, path: "/materials" });

    await pressButton(/Physics/);

    expect(await screen.findByRole("button", { name: /Light/ })).toHaveTextContent(/New/);
    expect(screen.getByRole("button", { name: /Motion/ })).not.toHaveTextContent(/New/);
  });

  test("a parent reaches Materials from Home", async () => {
    const school = await startSchool();
    await backend.addMaterial(school, { title: "Motion" });
    await launchApp(school, { user: school.parent });

    await pressButton(/Materials/);
    await pressButton(/Physics/);

    expect(await screen.findByText("Motion")).toBeOnTheScreen();
  });

  test("a long title is not truncated in the list", async () => {
    const school = await startSchool();
    const title = "Light: reflection and refraction, solved examples from the last ten board examinations, part 2";
    await backend.addMaterial(school, { title });
    const path = `/materials/subject?courseId=${school.course.id}&subject=Physics`;

    await launchApp(school, { user: school.student, path });

    expect(await screen.findByText(title)).not.toHaveProp("numberOfLines", 2);
  });
});

describe("assignments", () => {
  test("an assignment that a teacher sets is listed with no submissions", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.teacher, path: "/assignments" });

    await pressButton("New assignment");
    await typeText("Title", "Ray diagrams");
    await typeText("Instructions", "Draw all six cases.");
    await pressButton("Set assignment");

    expect(await screen.findByText("0 of 3 submitted")).toBeOnTheScreen();
  });

  test("a subject teacher's list shows a colleague's assignment only under All subjects", async () => {
    const school = await startSchool();
    await backend.addAssignment(school, { title: "Ray diagrams", subject: "Physics" });
    const mathematicsTeacher = await backend.enrolSubjectTeacher(school, ["Mathematics"]);
    await launchApp(school, { user: mathematicsTeacher, path: "/assignments" });
    await screen.findByText("No assignments yet");

    await pressButton("All subjects", { role: "radio" });

    expect(await screen.findByText("Ray diagrams")).toBeOnTheScreen();
  });

  test("work that was due before the student joined is not shown as overdue", async () => {
    const school = await startSchool();
    await backend.addAssignment(school, { dueAt: school.server.clock.getTimestamp(DAY_MS) });
    school.server.clock.advanceTime(2 * DAY_MS);
    await school.admin.api
      .post(`/batches/${school.batch.id}/members`, { studentIds: [school.otherStudent.id] })
      .expect(204);

    await launchApp(school, { user: school.otherStudent, path: "/assignments" });

    expect(await screen.findByText("Due before joining")).toBeOnTheScreen();
  });

  test("a submitted photo that fails to load says so, and loads again on a tap", async () => {
    const school = await startSchool();
    const { id } = await backend.submitPhoto(school.student, await backend.addAssignment(school));
    await launchApp(school, { user: school.teacher, path: `/submissions/${id}` });
    fireEvent(await screen.findByTestId("photo-preview"), "error", { nativeEvent: { error: "timeout" } });

    await pressButton(/Photo did not load/);

    expect(await screen.findByTestId("photo-preview")).toBeOnTheScreen();
  });

  test("no file can be attached after the fifth", async () => {
    const school = await startSchool();
    const { id } = await backend.addAssignment(school);
    const device = await launchApp(school, { user: school.student, path: `/assignments/${id}/submit` });
    device.setNextDocument(PDF_DOCUMENT);

    await pressButton("Attach a PDF");
    for (const number of [2, 3, 4, 5]) {
      await attachPhoto(number);
    }

    expect(screen.getAllByRole("button", { name: /Take photo|Gallery|Attach a PDF/, disabled: true })).toHaveLength(3);
  });

  test("a parent reads the child's assignment and has no submit button", async () => {
    const school = await startSchool();
    await backend.addAssignment(school, { title: "Ray diagrams", brief: "Draw all six cases." });
    await launchApp(school, { user: school.parent, path: "/assignments" });

    await pressButton(/Ray diagrams/);

    expect(await screen.findByText("Draw all six cases.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add your work" })).not.toBeOnTheScreen();
  });
});

describe("doubts", () => {
  test("the draft and the photo are restored after the app is killed while the camera is open", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.student, path: "/doubts/new" });
    const { imagePicker } = device.adapters;
    await pressButton("Physics", { role: "radio" });
    await typeText("Where are you stuck? (optional)", "Why is it inverted?");
    imagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    await pressButton("Take photo");

    imagePicker.getPendingResultAsync.mockImplementationOnce(device.pickPhoto);
    await restartApp(device);

    expect(await screen.findByDisplayValue("Why is it inverted?")).toBeOnTheScreen();
    expect(await screen.findByRole("radio", { name: "Physics" })).toBeChecked();
    expect(screen.getByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
  });

  test("the form is empty after a doubt is posted", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.student, path: "/student/doubts" });
    await askDoubt("Why?");

    await pressButton("Ask a doubt");

    expect(await screen.findByLabelText("Where are you stuck? (optional)")).toHaveDisplayValue("");
  });

  test("an answer appears on the student's open screen", async () => {
    const school = await startSchool();
    const { id } = await backend.postDoubt(school.student);
    await launchApp(school, { user: school.student, path: `/doubts/${id}` });
    await screen.findByText(/Sent to your teachers/);

    await school.teacher.api.post(`/doubts/${id}/answer`, { text: "Use the lens formula." }).expect(200);

    expect(await screen.findByText("Use the lens formula.")).toBeOnTheScreen();
  });

  test("an admin reads a batch's doubt and has no answer field", async () => {
    const school = await startSchool();
    await backend.postDoubt(school.student);
    await launchApp(school, { user: school.admin, path: `/doubts?batchId=${school.batch.id}` });

    await pressButton(/Aarav Sharma/);

    await screen.findByLabelText("Photo of the question");
    expect(screen.queryByLabelText("Your answer")).not.toBeOnTheScreen();
  });

  test("a teacher answers with text and a photo", async () => {
    const school = await startSchool();
    const { id } = await backend.postDoubt(school.student);
    await launchApp(school, { user: school.teacher, path: "/teacher/doubts" });

    await pressButton(/Aarav Sharma/);
    await typeText("Your answer", "Use the lens formula.");
    await attachPhoto();
    await pressButton("Send answer");

    await screen.findByText("No doubts are waiting");
    const { body } = await school.student.api.get(`/doubts/${id}`).expect(200);
    expect(body).toMatchObject({ answerText: "Use the lens formula.", answerImageUrl: expect.stringMatching(/\.jpg/) });
  });

  test("a student reopens an answered doubt", async () => {
    const school = await startSchool();
    const { id } = await backend.postAnsweredDoubt(school);
    await launchApp(school, { user: school.student, path: `/doubts/${id}` });

    await pressButton("Reopen");
    await typeText("What is still unclear? (optional)", "Which sign does u take?");
    await pressButton("Ask again");

    expect(await screen.findByText("Reopened")).toBeOnTheScreen();
  });

  test("a student closes an answered doubt", async () => {
    const school = await startSchool();
    const { id } = await backend.postAnsweredDoubt(school);
    const device = await launchApp(school, { user: school.student, path: `/doubts/${id}` });

    await pressButton("Close doubt");
    await pressAlertButton(device, "Close doubt");

    expect(await screen.findByText("Closed")).toBeOnTheScreen();
  });
});
