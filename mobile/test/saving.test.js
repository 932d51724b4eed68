// The save mechanism that every form shares, through the material form.

import { screen, waitFor } from "@testing-library/react-native";
import { backend, launchApp, openPath, pressAlertButton, pressButton, startSchool, typeText } from "./support/app.js";

async function openNewNote(school) {
  const path = `/materials/subject?courseId=${school.course.id}&subject=Physics`;
  const device = await launchApp(school, { user: school.teacher, path });
  await screen.findByText("No materials yet");
  await pressButton("Add material");
  await typeText("Title", "Power");
  await pressButton("Note", { role: "radio" });
  await typeText("Text of the note", "P = VI");
  return device;
}

async function listTitles({ teacher, course }) {
  return (await teacher.api.get(`/materials?courseId=${course.id}`)).body.items.map((material) => material.title);
}

/** The teacher types a new title, and a colleague then corrects the note's text. */
async function editBesideColleague(school) {
  const colleague = await backend.enrolSubjectTeacher(school, null, "Vikram Rao");
  const { id } = await backend.addMaterial(school, { noteText: "V = I/R" });
  await launchApp(school, { user: school.teacher, path: `/materials/${id}` });
  await pressButton("Edit material");
  await typeText("Title", "Resistance");
  await colleague.api.put(`/materials/${id}`, { noteText: "V = IR" }).expect(200);
  await pressButton("Save");
  return id;
}

describe("a lost response", () => {
  test("the form says that the change may have been saved while it cannot check", async () => {
    const device = await openNewNote(await startSchool());
    device.disconnectBeforeNextResponse(/POST \/materials/);

    await pressButton("Save");

    expect(await screen.findByText(/this may have been saved/)).toBeOnTheScreen();
  });

  test("the change is confirmed after the reconnect, and stored once", async () => {
    const school = await startSchool();
    const device = await openNewNote(school);
    device.disconnectBeforeNextResponse(/POST \/materials/);
    await pressButton("Save");
    await screen.findByText(/this may have been saved/);

    device.setOnline(true);

    expect(await screen.findByText("Your change was saved.")).toBeOnTheScreen();
    expect(await listTitles(school)).toEqual(["Power"]);
  });

  test("a request that never arrived can be saved again", async () => {
    const school = await startSchool();
    const device = await openNewNote(school);
    device.interceptNextRequest(/POST \/materials/, () => Promise.reject(new Error("request was lost")));
    await pressButton("Save");
    await screen.findByText(/Could not reach the school/);

    await pressButton("Save");

    await screen.findByRole("button", { name: /Power/ });
    expect(await listTitles(school)).toEqual(["Power"]);
  });
});

describe("leaving during a slow save", () => {
  test("a request that is still in transit is never applied", async () => {
    const school = await startSchool();
    const device = await openNewNote(school);
    const deliverRequest = device.holdNextRequest(/POST \/materials/);
    await pressButton("Save");
    await waitFor(() => expect(device.requests).toContain("POST /materials"));

    await pressButton("Back");
    await pressAlertButton(device, "Stop and leave");
    await screen.findByText("Your change was not saved. It was stopped.");
    await deliverRequest();

    expect(await listTitles(school)).toEqual([]);
  });

  test("a request that was already applied is reported as saved", async () => {
    const school = await startSchool();
    const device = await openNewNote(school);
    const releaseResponse = device.delayNextResponse(/POST \/materials/);
    await pressButton("Save");
    await waitFor(async () => expect(await listTitles(school)).toEqual(["Power"]));

    await pressButton("Back");
    await pressAlertButton(device, "Stop and leave");
    releaseResponse();

    expect(await screen.findByText("Your change was saved.")).toBeOnTheScreen();
  });
});

describe("a second editor", () => {
  test("a conflict names the editor and the field, and keeps the input", async () => {
    await editBesideColleague(await startSchool());

    expect(await screen.findByText(/Vikram Rao changed: Text of the note\./)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Resistance");
  });

  test("saving after a conflict keeps both edits", async () => {
    const school = await startSchool();
    const id = await editBesideColleague(school);
    await screen.findByDisplayValue("V = IR");

    await pressButton("Save");

    await screen.findByRole("button", { name: "Edit material" });
    const { body } = await school.teacher.api.get(`/materials/${id}`);
    expect(body).toMatchObject({ title: "Resistance", noteText: "V = IR", version: 3 });
  });
});

describe("requests", () => {
  test("a write refetches only the list and the counts that it changed", async () => {
    const device = await openNewNote(await startSchool());
    device.requests.length = 0;

    await pressButton("Save");

    await screen.findByRole("button", { name: /Power/ });
    const expectedRequests = ["GET /material-catalog", "GET /materials", "POST /materials"];
    await waitFor(() => expect(device.requests.toSorted()).toEqual(expectedRequests));
  });

  test("returning to Home within 30 seconds makes no request", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.student });
    await backend.addAssignment(school);
    await screen.findByText("1 to submit");
    await openPath("/materials");
    await screen.findByText("Physics");
    device.requests.length = 0;

    await pressButton("Back");

    await screen.findByText("1 to submit");
    expect(device.requests).not.toContain("GET /home");
  });
});

test("an app that the server refuses as outdated offers the update", async () => {
  const environment = { MIN_APP_VERSION: "99.0.0", APP_UPDATE_URL: "https://school.example/app" };
  const school = await startSchool({ environment });
  const device = await launchApp(school, { user: school.student });

  await pressButton("Get the update");

  expect(device.adapters.openUrl).toHaveBeenCalledWith("https://school.example/app");
});
