import { MINUTE_MS } from "@frontbench/shared/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  pressButton,
  restartApp,
  startSchool,
  typeText,
  waitForCachedText,
} from "../support/app.js";

const TEACHER = { role: "teacher", name: "Nisha Rao", email: "nisha@school.example", password: "correct horse" };

async function requestCode(phone) {
  await typeText("Mobile number", phone);
  await pressButton("Send code");
}

async function submitLatestCode({ server }) {
  await screen.findByText("Enter the code");
  await typeText("6-digit code", server.smsGateway.getLatestCode());
  await pressButton("Sign in");
}

async function openEmailForm(school) {
  await backend.enrolUser(school.server, TEACHER);
  await launchApp(school);
  await pressButton("Use email and password");
  await typeText("Email", TEACHER.email);
}

test("an unknown number is told to ask the school", async () => {
  await launchApp(await startSchool());

  await requestCode("9876543210");

  expect(await screen.findByText("Ask your school to enrol you.")).toBeOnTheScreen();
});

test("a request that reaches the 15-second timeout can be retried", async () => {
  const school = await startSchool();
  const device = await launchApp(school);
  const timeouts = [];
  device.interceptNextRequest(/otp\/request/, async (_forwardRequest, config) => {
    timeouts.push(config.timeout);
    throw Object.assign(new Error("timeout exceeded"), { code: "ETIMEDOUT" });
  });

  await requestCode(school.student.phone);
  await screen.findByText("This is taking too long. Please try again.");
  await pressButton("Retry");

  expect(await screen.findByText("Enter the code")).toBeOnTheScreen();
  expect(timeouts).toEqual([15_000]);
});

test("a shared number opens the account that the user picks", async () => {
  const school = await startSchool();
  await backend.enrolUser(school.server, { role: "student", name: "Anaya Sharma", phone: school.student.phone });
  await launchApp(school);

  await requestCode(school.student.phone);
  await submitLatestCode(school);
  await pressButton("Anaya Sharma");

  expect(await screen.findByText("Hello, Anaya")).toBeOnTheScreen();
});

test("a teacher signs in with email and password", async () => {
  await openEmailForm(await startSchool());

  await typeText("Password", TEACHER.password);
  await pressButton("Sign in");

  expect(await screen.findByText("Hello, Nisha")).toBeOnTheScreen();
});

test("a forgotten password is reset with the mailed code", async () => {
  const school = await startSchool();
  await openEmailForm(school);

  await pressButton("Forgot password?");
  await pressButton("Send code");
  await typeText("New password", "another password");
  await typeText("Code from the email", school.server.mailer.getLatestCode());
  await pressButton("Save and sign in");

  expect(await screen.findByText("Hello, Nisha")).toBeOnTheScreen();
});

test("the language chosen before sign-in survives a restart", async () => {
  const device = await launchApp(await startSchool());

  await pressButton("हिन्दी", { role: "radio" });
  await restartApp(device);

  expect(await screen.findByLabelText("मोबाइल नंबर")).toBeOnTheScreen();
});

test("the app opens offline on its cached Home", async () => {
  const school = await startSchool();
  await backend.scheduleSession(school, { title: "Laws of motion" });
  const device = await launchApp(school, { user: school.student });
  await waitForCachedText(device, "Laws of motion");

  device.setOnline(false);
  await restartApp(device);

  expect(await screen.findByText("Laws of motion")).toBeOnTheScreen();
});

test("a revoked token returns the app to sign-in", async () => {
  const school = await startSchool();
  await launchApp(school, { user: school.student });
  await screen.findByText("No upcoming sessions");

  await school.student.api.post("/auth/logout").expect(204);

  expect(await screen.findByText("You were signed out. Please sign in again.")).toBeOnTheScreen();
});

test("a correct code whose response is lost works on Retry", async () => {
  const school = await startSchool();
  const device = await launchApp(school);
  device.dropNextResponse(/otp\/verify/);

  await requestCode(school.student.phone);
  await submitLatestCode(school);
  await pressButton("Retry");

  expect(await screen.findByText("Hello, Aarav")).toBeOnTheScreen();
});

/** Enters the code for a number that Aarav Sharma shares with a teacher. */
async function openAccountChoice() {
  const school = await startSchool();
  await backend.enrolUser(school.server, { ...TEACHER, password: undefined, phone: school.student.phone });
  const device = await launchApp(school);
  await requestCode(school.student.phone);
  await submitLatestCode(school);
  await screen.findByText("Who is signing in?");
  return { school, device };
}

test("an account choice whose response is lost works on a second tap", async () => {
  const { device } = await openAccountChoice();
  device.dropNextResponse(/otp\/verify/);

  await pressButton("Aarav Sharma");
  await waitFor(() => expect(screen.getByRole("button", { name: /Aarav Sharma/ })).toBeEnabled());
  await pressButton("Aarav Sharma");

  expect(await screen.findByText("Hello, Aarav")).toBeOnTheScreen();
});

test("a code that expires during the account choice leads back to asking for a new one", async () => {
  const { school } = await openAccountChoice();
  school.server.clock.advanceTime(5 * MINUTE_MS);

  await pressButton("Aarav Sharma");

  expect(await screen.findByText("This code no longer works. Ask for a new one.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Send a new code" })).toBeEnabled();
});

test("a teacher on a child's number is led to the email form", async () => {
  await openAccountChoice();

  await pressButton("Use email and password");

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});
