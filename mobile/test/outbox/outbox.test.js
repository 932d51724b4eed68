import { DAY_MS } from "@frontbench/shared/time.js";
import { cleanupAsync, screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressAlertButton,
  pressButton,
  startSchool,
  typeText,
  waitForCachedText,
} from "../support/app.js";
import { askDoubt, attachPhoto } from "../support/coursework.js";
import { createFakeDevice } from "../support/fakeDevice.js";

const POST_DOUBT = /^POST \/doubts$/;

/** Returns the texts of the doubts on the server, in order of arrival. */
function listStoredDoubtTexts({ server }) {
  return [...server.database.getValues("SELECT text FROM doubts ORDER BY rowid")];
}

function waitForEmptyOutbox() {
  return waitFor(() => expect(screen.queryAllByText("Discard").length).toBe(0));
}

function failNextRequest(device, pattern) {
  device.interceptNextRequest(pattern, () => Promise.reject(new Error("connection was reset")));
}

async function openDoubtsTab(school) {
  const device = await launchApp(school, { user: school.student, path: "/student/doubts" });
  await waitForCachedText(device, "Physics");
  return device;
}

/** Offline, queues a resubmission of work that the teacher then grades. */
async function queueStaleSubmission(school, device) {
  const assignment = await backend.addAssignment(school);
  const submission = await backend.submitPhoto(school.student, assignment);
  await openPath(`/assignments/${assignment.id}`);
  await pressButton("Submit again");
  await attachPhoto();
  device.setOnline(false);
  await pressButton("Submit");
  await screen.findByText("Waiting for network");
  await school.teacher.api.post(`/submissions/${submission.id}/grade`, { marks: 8 }).expect(200);
}

test("queued writes keep their order when the first one fails once", async () => {
  const school = await startSchool();
  const device = await openDoubtsTab(school);
  failNextRequest(device, POST_DOUBT);

  await askDoubt("First");
  await screen.findByText("Waiting for network");
  await askDoubt("Second");
  await waitForEmptyOutbox();

  expect(listStoredDoubtTexts(school)).toEqual(["First", "Second"]);
});

test("a waiting write is retried when the app returns to the foreground", async () => {
  const school = await startSchool();
  const device = await openDoubtsTab(school);
  failNextRequest(device, POST_DOUBT);
  await askDoubt("Why?");
  await screen.findByText("Waiting for network");

  device.setAppState("background");
  device.setAppState("active");

  expect(await screen.findByText("Open")).toBeOnTheScreen();
});

test("a waiting write is retried by the 30-second timer", async () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
  const device = await openDoubtsTab(await startSchool());
  const timerCalls = setIntervalSpy.mock.calls.filter(([, intervalMs]) => intervalMs === 30_000);
  setIntervalSpy.mockRestore();
  failNextRequest(device, POST_DOUBT);
  await askDoubt("Why?");
  await screen.findByText("Waiting for network");

  timerCalls.forEach(([onInterval]) => onInterval());

  expect(await screen.findByText("Open")).toBeOnTheScreen();
});

test("a write that causes three server errors stops blocking later writes", async () => {
  const school = await startSchool();
  const device = await openDoubtsTab(school);
  const serverErrorResponse = { status: 500, headers: {}, data: '{"code":"INTERNAL_ERROR"}' };

  // Each new write retries the first one.
  for (const text of ["First", "Second", "Third"]) {
    const failed = new Promise((resolve) => {
      device.interceptNextRequest(POST_DOUBT, () => {
        resolve();
        return serverErrorResponse;
      });
    });
    await askDoubt(text);
    await failed;
  }

  await waitFor(() => expect(listStoredDoubtTexts(school)).toEqual(["Second", "Third"]));
});

test("a queued write waits for its own account on a shared phone", async () => {
  const school = await startSchool();
  const device = await openDoubtsTab(school);
  device.setOnline(false);
  await askDoubt("Why?");
  await cleanupAsync();
  device.setOnline(true);

  await launchApp(school, { user: school.students[1], path: "/student/doubts", device });
  await screen.findByText("No doubts yet");
  expect(listStoredDoubtTexts(school)).toEqual([]);

  await cleanupAsync();
  await launchApp(school, { user: school.student, path: "/student/doubts", device });
  expect(await screen.findByText("Open")).toBeOnTheScreen();
});

test("a rejected write shows its reason until it is discarded", async () => {
  const school = await startSchool();
  const device = await launchApp(school, { user: school.student });
  await queueStaleSubmission(school, device);

  device.setOnline(true);

  expect(await screen.findByText("Your earlier work has been graded, so it cannot be replaced.")).toBeOnTheScreen();
  await pressButton("Discard");
  await pressAlertButton(device, "Discard");
  await waitForEmptyOutbox();
});

test("a rejected write does not block a later write", async () => {
  const school = await startSchool();
  const device = await openDoubtsTab(school);
  await queueStaleSubmission(school, device);
  await pressButton("Back");
  await askDoubt("Why?");

  device.setOnline(true);

  expect(await screen.findByText("Open")).toBeOnTheScreen();
});

test("Retry uploads a photo again after the server has deleted the first upload", async () => {
  const school = await startSchool();
  const device = await openDoubtsTab(school);
  device.interceptNextRequest(POST_DOUBT, async (forwardRequest) => {
    school.server.clock.advanceTime(30 * DAY_MS);
    await school.server.runJobs();
    return forwardRequest();
  });
  await askDoubt("Why?");
  await screen.findByText("Not sent");

  await pressButton("Retry");

  expect(await screen.findByText("Open")).toBeOnTheScreen();
});

describe("a doubt whose response was lost", () => {
  test("is listed once", async () => {
    const device = await openDoubtsTab(await startSchool());
    device.dropNextResponse(POST_DOUBT);

    await askDoubt("Why?");

    await screen.findByText("Open");
    expect(screen.getAllByText("Why?")).toHaveLength(1);
  });

  test("is not called unsent by Discard", async () => {
    const device = await openDoubtsTab(await startSchool());
    device.disconnectBeforeNextResponse(POST_DOUBT);
    await askDoubt("Why?");
    await screen.findByText("Waiting for network");

    await pressButton("Discard");

    expect((await pressAlertButton(device, "Cancel")).message).toMatch(/may already have reached the school/);
  });
});

test("a write that is sent while its Discard question is open is reported as sent", async () => {
  const device = await openDoubtsTab(await startSchool());
  device.setOnline(false);
  await askDoubt("Why?");
  await pressButton("Discard");
  device.setOnline(true);
  await screen.findByText("Open");

  await pressAlertButton(device, "Discard");

  expect(await screen.findByText(/It was being sent meanwhile/)).toBeOnTheScreen();
});

test("a draft that cannot be stored is reported", async () => {
  const school = await startSchool();
  const device = await launchApp(school, { user: school.student, path: "/doubts/new" });
  const { setItem } = device.adapters.storage;
  device.adapters.storage.setItem = (key, value) =>
    key.includes("draft:") ? Promise.reject(new Error("database or disk is full")) : setItem(key, value);

  await typeText("Where are you stuck? (optional)", "Why?");

  expect(await screen.findByText(/could not be kept on this phone/)).toBeOnTheScreen();
});

describe("what release 0.1.0 stored", () => {
  async function launchWithRecord(key, value, path) {
    const school = await startSchool();
    const device = createFakeDevice(school.server);
    const [photo] = (await device.pickPhoto()).assets;
    await device.adapters.files.storeFile(photo.uri, "outbox-entry-1-0.jpg");
    await device.adapters.storage.setItem(`account:${school.student.id}:${key}`, JSON.stringify(value));
    await launchApp(school, { user: school.student, path, device });
    return school;
  }

  const RELEASED_ENTRY = {
    id: "entry-1",
    type: "doubt",
    payload: { subject: "Physics", text: "Why?" },
    files: [{ fileName: "outbox-entry-1-0.jpg", mimeType: "image/jpeg", kind: "image", url: null }],
    createdAt: 1_799_641_800_000,
    errorCode: null,
    serverErrorCount: 0,
  };

  test("a waiting doubt is sent", async () => {
    const school = await launchWithRecord("outbox", [RELEASED_ENTRY], "/student/doubts");

    await screen.findByText("Open");
    expect(listStoredDoubtTexts(school)).toEqual(["Why?"]);
  });

  test("a refused doubt stays refused", async () => {
    await launchWithRecord("outbox", [{ ...RELEASED_ENTRY, errorCode: "IMAGE_TOO_LARGE" }], "/student/doubts");

    expect(await screen.findByText("Not sent")).toBeOnTheScreen();
  });

  test("a draft fills its form", async () => {
    await launchWithRecord("draft:/doubts/new", { subject: "Physics", text: "Why?", files: [] }, "/doubts/new");

    expect(await screen.findByDisplayValue("Why?")).toBeOnTheScreen();
  });
});
