// A new school on the production entry point, set up from the screens. Each step continues from the last one.

import assert from "node:assert/strict";
import { test } from "node:test";
import { startMockHttpServer } from "../backend/test/support/mockHttpServer.js";
import { ADMIN_CREDENTIALS, startNewSchool } from "../backend/test/support/newSchool.js";
import { signInByEmail, signInByPhone, typeText, waitForText } from "./support/journeys.js";
import { pressButton, startFrontend } from "./support/preview.js";

const TEACHER_CREDENTIALS = { email: "meera@school.example", password: "battery staple" };

/** 1,500 students in classes 1 to 10, sections A to C. The first is in Class 1 A, and her mother has 9100000000. */
function createRosterFile() {
  const rows = Array.from({ length: 1500 }, (_value, index) => [
    String(index + 1).padStart(4, "0"),
    `Student ${index + 1}`,
    Math.floor(index / 150) + 1,
    "ABC"[index % 3],
    `Mother ${index + 1}`,
    9100000000 + index,
  ]);
  const lines = [
    "Adm No,Student name,Class,Section,Mother's name,Mother's mobile",
    ...rows.map((row) => row.join(",")),
  ];
  return { name: "roster.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

test("a school adopts the app", async (testContext) => {
  const smsGateway = await startMockHttpServer(testContext);
  const server = await startNewSchool(testContext, { SMS_GATEWAY_URL: smsGateway.url });
  const { openPage, pageErrors, stopFrontend } = await startFrontend(server.url);
  testContext.after(stopFrontend);
  const [adminPage, teacherPage, parentPage] = await Promise.all([openPage(), openPage(), openPage()]);
  const getLatestCode = () => /\d{6}/.exec(JSON.parse(smsGateway.requests.at(-1).body).text)[0];

  await testContext.test("the first admin is told to start with the roster", async () => {
    await signInByEmail(adminPage, ADMIN_CREDENTIALS);

    await waitForText(adminPage, "1. Import your students");
  });

  await testContext.test("the roster creates 1,500 students in 30 batches", async () => {
    await pressButton(adminPage, "Import your students");
    const [fileChooser] = await Promise.all([
      adminPage.waitForEvent("filechooser"),
      pressButton(adminPage, "Choose a file"),
    ]);
    await fileChooser.setFiles(createRosterFile());
    await pressButton(adminPage, /Import 1,?500 students/);
    await waitForText(adminPage, /The roster is imported/);
    await pressButton(adminPage, "Back");

    await adminPage.getByRole("button", { name: /Students: 1,?500/ }).waitFor();
    await adminPage.getByRole("button", { name: "Batches: 30" }).waitFor();
  });

  await testContext.test("the admin names the subjects of an imported course", async () => {
    await pressButton(adminPage, "Add your subjects");
    await pressButton(adminPage, /Class 1\b/);
    await pressButton(adminPage, "Remove General");
    await typeText(adminPage, "Add subjects", "English, Maths");
    await pressButton(adminPage, "Save");

    await adminPage.getByRole("button", { name: /Class 1\b.*English.*Maths/ }).waitFor();
  });

  await testContext.test("the admin enrols a teacher and adds her to a batch", async () => {
    await pressButton(adminPage, "Back");
    await pressButton(adminPage, "Enrol your teachers");
    await typeText(adminPage, "Full name", "Meera Iyer");
    await typeText(adminPage, "Email", TEACHER_CREDENTIALS.email);
    await typeText(adminPage, "Password", TEACHER_CREDENTIALS.password);
    await pressButton(adminPage, "Enrol");
    await pressButton(adminPage, "Add to batch");
    await pressButton(adminPage, "Class 1 A", { role: "radio" });

    await adminPage.getByRole("button", { name: "Remove Class 1 A" }).waitFor();
  });

  await testContext.test("the set-up steps count the batches that still have no teacher", async () => {
    await pressButton(adminPage, "Back");
    await adminPage.getByRole("button", { name: "Teachers: 1" }).waitFor();

    await waitForText(adminPage, "29 batches have no teacher yet.");
  });

  await testContext.test("the teacher count on Home opens the list of teachers", async () => {
    await pressButton(adminPage, "Teachers: 1");

    await waitForText(adminPage, "Meera Iyer");
    await adminPage.getByRole("radio", { name: "Teachers", checked: true }).waitFor();
  });

  await testContext.test("the admin adds a fee for a batch", async () => {
    await pressButton(adminPage, "Fees", { role: "tab" });
    await pressButton(adminPage, "Add fee");
    await pressButton(adminPage, /^Batch/);
    await pressButton(adminPage, "Class 1 A", { role: "radio" });
    await typeText(adminPage, "Fee name", "Term 1 tuition");
    await typeText(adminPage, "Amount in rupees", "5000");
    await pressButton(adminPage, "Add fee");

    await waitForText(adminPage, "Fee added for 50 students.");
  });

  await testContext.test("the teacher schedules a weekly class", async () => {
    await signInByEmail(teacherPage, TEACHER_CREDENTIALS);
    await pressButton(teacherPage, "Schedule a class");
    await typeText(teacherPage, "Topic", "Counting to 100");
    await pressButton(teacherPage, "Repeat every week", { role: "switch" });
    await pressButton(teacherPage, "Add to schedule");

    // The default start can pass while the form is open, so the first of the 13 classes may be left out.
    await waitForText(teacherPage, /^1[23] classes added$/);
  });

  await testContext.test("an imported parent signs in with the code that the SMS gateway received", async () => {
    await signInByPhone(parentPage, "9100000000", getLatestCode);
    await pressButton(parentPage, "Mother 1");

    await waitForText(parentPage, "Hello, Mother");
  });

  await testContext.test("the parent sees the class on Home", async () => {
    await waitForText(parentPage, "Counting to 100");
  });

  await testContext.test("the parent opens the fee from Home", async () => {
    await pressButton(parentPage, "₹5,000 due");

    await waitForText(parentPage, "Term 1 tuition");
  });

  await testContext.test("five taps move the whole school to the next year", async () => {
    await pressButton(adminPage, "Batches", { role: "tab" });
    await pressButton(adminPage, "New year");
    await pressButton(adminPage, "Preview");
    await pressButton(adminPage, "Start the new year");
    await waitForText(adminPage, "The new year has started.");

    await adminPage.getByRole("button", { name: /^Class 2 A.*50 students/ }).waitFor();
    await adminPage.getByRole("button", { name: /^Class 1 A/ }).waitFor({ state: "detached" });
  });

  await testContext.test("no screen threw an uncaught error", () => {
    assert.deepEqual(pageErrors, []);
  });
});
