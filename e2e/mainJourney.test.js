// A student and a teacher of the seeded school, side by side. Each test continues from the screens that the last one left.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DEV_PASSWORD, LOGINS } from "../dev/logins.js";
import { signInByEmail, signInByPhone, typeText, waitForText } from "./support/journeys.js";
import { pressButton, startPreview } from "./support/preview.js";

const { backend, openPage, pageErrors, stopPreview } = await startPreview();
after(stopPreview);
const [studentPage, teacherPage] = await Promise.all([openPage(), openPage()]);

test("the student signs in with a phone code", async () => {
  await signInByPhone(studentPage, LOGINS.student.phone, backend.context.smsGateway.getLatestCode);

  await waitForText(studentPage, "Hello, Aarav");
});

test("the teacher signs in with an email and a password", async () => {
  await signInByEmail(teacherPage, { email: LOGINS.teacher.email, password: DEV_PASSWORD });

  await waitForText(teacherPage, "Hello, Meera");
});

test("a raised hand reaches the teacher with the student's name and question", async () => {
  await Promise.all([pressButton(studentPage, /Live/), pressButton(teacherPage, /Live/)]);

  await typeText(studentPage, "Type your question (optional)", "Why is the sky blue?");
  await pressButton(studentPage, "Raise hand");

  await waitForText(teacherPage, /Aarav Sharma/);
  await waitForText(teacherPage, /Why is the sky blue\?/);
});

test("dismissing the hand resets the student's button", async () => {
  await waitForText(studentPage, "Lower hand");

  await pressButton(teacherPage, "Dismiss Aarav Sharma");

  await waitForText(studentPage, "Your hand was lowered");
  await waitForText(studentPage, "Raise hand");
});

test("the student takes the open test and sees the score", async () => {
  await pressButton(studentPage, "Back");
  await pressButton(studentPage, "Light and electricity");
  await pressButton(studentPage, "Start test");

  await pressButton(studentPage, "C. 6 A", { role: "radio" });
  await pressButton(studentPage, "Finish");
  await pressButton(studentPage, "Submit");

  await waitForText(studentPage, "4 / 48");
  await waitForText(studentPage, "8.3%");
});

test("the result leads to a trend that includes the new score", async () => {
  await pressButton(studentPage, "See performance");

  await studentPage.getByRole("button", { name: "Light and electricity: 8.3%" }).waitFor();
});

test("no screen threw an uncaught error", () => {
  assert.deepEqual(pageErrors, []);
});
