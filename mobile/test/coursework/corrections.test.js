// Edits, second editors, slow saves and refused files in assignments, grades, doubts and announcements.

import { DAY_MS } from "@frontbench/shared/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import { backend, launchApp, pressAlertButton, pressButton, startSchool, typeText } from "../support/app.js";
import { attachPhoto } from "../support/coursework.js";

/** Presses `submitLabel`, leaves while the request is in transit, and then lets the request arrive. */
async function leaveDuringSave(device, submitLabel, requestLine) {
  const deliverRequest = device.holdNextRequest(new RegExp(`^${requestLine}$`));
  await pressButton(submitLabel);
  await waitFor(() => expect(device.requests).toContain(requestLine));
  await pressButton("Back");
  await pressAlertButton(device, "Stop and leave");
  await screen.findByText("Your change was not saved. It was stopped.");
  await deliverRequest();
}

describe("assignments", () => {
  test("the title of an overdue assignment can be corrected", async () => {
    const school = await startSchool();
    const { id, dueAt } = await backend.addAssignment(school);
    school.server.clock.advanceTime(2 * DAY_MS);
    await launchApp(school, { user: school.teacher, path: `/assignments/${id}` });

    await pressButton("Edit assignment");
    await typeText("Title", "Lenses");
    await pressButton("Save");

    await screen.findByRole("button", { name: "Edit assignment" });
    expect((await school.student.api.get(`/assignments/${id}`)).body).toMatchObject({ title: "Lenses", dueAt });
  });

  test("an edit beside a colleague's says what the colleague changed", async () => {
    const school = await startSchool();
    const { id } = await backend.addAssignment(school);
    await launchApp(school, { user: school.teacher, path: `/assignments/${id}/edit` });
    await typeText("Title", "Lenses");
    await school.admin.api.patch(`/assignments/${id}`, { maxMarks: 20 }).expect(200);

    await pressButton("Save");

    expect(await screen.findByText(/Lata Menon changed: Maximum marks\./)).toBeOnTheScreen();
  });
});

describe("marks typed before a resubmission", () => {
  async function saveMarksAfterResubmission() {
    const school = await startSchool();
    const assignment = await backend.addAssignment(school);
    const path = `/submissions/${(await backend.submitPhoto(school.student, assignment)).id}`;
    const device = await launchApp(school, { user: school.teacher, path });
    await typeText("Marks out of 10", "4");
    device.setOnline(false);
    await screen.findByText(/No internet/);
    school.server.clock.advanceTime(2 * DAY_MS);
    await backend.submitPhoto(school.student, assignment);
    device.setOnline(true);
    await screen.findByText("Late");
    await pressButton("Save grade");
    await screen.findByText(/The student has just sent new work/);
    return async () => (await school.teacher.api.get(path)).body.marks;
  }

  test("are not saved on the new work", async () => {
    const getStoredMarks = await saveMarksAfterResubmission();

    expect(await getStoredMarks()).toBeNull();
  });

  test("are saved when the teacher saves again", async () => {
    const getStoredMarks = await saveMarksAfterResubmission();

    await pressButton("Save grade");

    await waitFor(async () => expect(await getStoredMarks()).toBe(4));
  });
});

describe("a typed doubt answer", () => {
  async function typeAnswer() {
    const school = await startSchool();
    const colleague = await backend.enrolSubjectTeacher(school, null);
    const path = `/doubts/${(await backend.postDoubt(school.student)).id}`;
    const device = await launchApp(school, { user: school.teacher, path });
    await typeText("Your answer", "Use F = ma.");
    return { ...school, colleague, path, device };
  }

  async function runWhileOffline(device, changeDoubt) {
    device.setOnline(false);
    await screen.findByText(/No internet/);
    await changeDoubt();
    device.setOnline(true);
  }

  test("stays when a colleague answers first", async () => {
    const { colleague, path, device } = await typeAnswer();

    await runWhileOffline(device, () => colleague.api.post(`${path}/answer`, { text: "See page 12." }).expect(200));

    await screen.findByText("See page 12.");
    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Use F = ma.");
  });

  test("is not sent to a follow-up that came after it was typed", async () => {
    const { colleague, student, path, device } = await typeAnswer();
    await runWhileOffline(device, async () => {
      await colleague.api.post(`${path}/answer`, { text: "See page 12." }).expect(200);
      await student.api.post(`${path}/reopen`, { text: "Which sign?" }).expect(200);
    });
    await screen.findByText("Which sign?");

    await pressButton("Send answer");

    await screen.findByText(/the student has asked again/);
    expect((await student.api.get(path)).body.status).toBe("open");
  });

  test("is never sent once the teacher stops a slow save", async () => {
    const { student, path, device } = await typeAnswer();

    await leaveDuringSave(device, "Send answer", `POST ${path}/answer`);

    expect((await student.api.get(path)).body.status).toBe("open");
  });
});

describe("announcements", () => {
  test("the author corrects the message", async () => {
    const school = await startSchool();
    const { id } = await backend.postAnnouncement(school);
    await launchApp(school, { user: school.teacher, path: `/announcements/${id}` });

    await pressButton("Edit announcement");
    await typeText("Message", "Exams begin on 3 March.");
    await pressButton("Save");

    await screen.findByText(/^Edited/);
    expect(screen.getByText("Exams begin on 3 March.")).toBeOnTheScreen();
  });

  test("the author withdraws one", async () => {
    const school = await startSchool();
    await backend.postAnnouncement(school);
    const device = await launchApp(school, { user: school.teacher, path: "/announcements" });
    await pressButton(/Exam dates/);

    await pressButton("Withdraw");
    await pressAlertButton(device, "Withdraw");

    expect(await screen.findByText("No announcements yet")).toBeOnTheScreen();
  });

  test("one is never posted once the author stops a slow save", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.teacher, path: "/announcements/new" });
    await typeText("Title", "Sports day");
    await typeText("Message", "On Friday.");

    await leaveDuringSave(device, "Post announcement", "POST /announcements");

    expect((await school.student.api.get("/announcements")).body.items).toEqual([]);
  });
});

describe("two photos and a PDF that cannot be used", () => {
  async function attachFiles(pdfBytes) {
    const school = await startSchool();
    const { id } = await backend.addAssignment(school);
    const device = await launchApp(school, { user: school.student, path: `/assignments/${id}` });
    device.setNextDocument({ name: "page 3.pdf", mimeType: "application/pdf", bytes: pdfBytes });
    await pressButton("Add your work");
    await attachPhoto(1);
    await attachPhoto(2);
    await pressButton("Attach a PDF");
  }

  test("an empty PDF is named and not attached", async () => {
    await attachFiles("");

    await screen.findByText("“page 3.pdf” is empty. Choose another file.");
    expect(screen.queryByText("page 3.pdf")).not.toBeOnTheScreen();
  });

  test("after the server refuses the PDF by name, the photos are submitted without it", async () => {
    await attachFiles("not a PDF");
    await screen.findByText("page 3.pdf");
    await pressButton("Submit");
    await screen.findByText(/“page 3.pdf” could not be uploaded/);

    await pressButton("Change files");
    await pressButton("Submit");

    await screen.findByText("Submitted");
    await screen.findByText("Submit again");
    expect(screen.getAllByRole("button", { name: /^Photo \d$/ })).toHaveLength(2);
  });
});
