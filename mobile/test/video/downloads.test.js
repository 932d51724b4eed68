import { DAY_MS } from "@frontbench/shared/time.js";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressAlertButton,
  pressButton,
  restartApp,
  startSchool,
  waitForCachedText,
} from "../support/app.js";
import { createFakeDevice } from "../support/fakeDevice.js";
import { findPlayer, startStreamingSchool } from "../support/video.js";

const TITLE = "Refraction of light through spherical lenses, with solved examples, part 2";

async function openPdf(adapterOverrides) {
  const school = await startSchool();
  const { body: upload } = await backend.uploadFile(school.teacher, Buffer.alloc(400_000, "%PDF-1.4\n"), "notes.pdf");
  const material = await backend.addMaterial(school, { title: TITLE, kind: "pdf", fileUrl: upload.url });
  const device = createFakeDevice(school.server);
  Object.assign(device.adapters, adapterOverrides);
  await launchApp(school, { user: school.student, path: `/materials/${material.id}`, device });
  return { school, material, device };
}

/** Presses a button that starts a transfer, and resolves with its task. */
async function startTask(device, buttonName = /^Download \(/) {
  const taskCount = device.downloadTasks.length;
  await pressButton(buttonName);
  await waitFor(() => expect(device.downloadTasks).toHaveLength(taskCount + 1));
  return device.downloadTasks.at(-1);
}

async function downloadItem(device) {
  const task = await startTask(device);
  await act(task.finishTask);
  await screen.findByText("Saved on this phone");
  return task;
}

async function restartOffline(device) {
  await act(async () => device.setOnline(false));
  await restartApp(device);
}

describe("a download", () => {
  test("shows its size first, and then its progress", async () => {
    const { device } = await openPdf();
    const task = await startTask(device, "Download (0.4 MB)");

    act(() => task.reportProgress(100_000));

    await screen.findByText("0.1 MB of 0.4 MB");
  });

  test("leaves no file when it is cancelled", async () => {
    const { device } = await openPdf();
    const deleteStoredFile = jest.spyOn(device.adapters.files, "deleteStoredFile");
    const task = await startTask(device);

    await pressButton("Cancel");

    await waitFor(() => expect(deleteStoredFile).toHaveBeenCalledWith(task.fileName));
    expect(task.state).toBe("cancelled");
  });

  test("is retried with a new URL after a lost connection and two days", async () => {
    const { school, material, device } = await openPdf();
    const failedTask = await startTask(device);
    await act(async () => failedTask.failTask());
    school.server.clock.advanceTime(2 * DAY_MS);
    await restartApp(device);
    await openPath("/downloads");
    await waitForCachedText(device, (await school.student.api.get(`/materials/${material.id}`)).body.fileUrl);

    await act((await startTask(device, "Retry")).finishTask);

    await screen.findByText("0.4 MB used on this phone");
  });

  test("stops when its account signs out", async () => {
    const { device } = await openPdf();
    const task = await startTask(device);
    await openPath("/profile");

    await pressButton("Sign out");
    await pressAlertButton(device, "Sign out");

    await waitFor(() => expect(task.state).toBe("cancelled"));
  });

  test("is refused when the phone is nearly full", async () => {
    const { device } = await openPdf();
    device.adapters.getAvailableDiskSpace.mockReturnValue(50e6);

    await pressButton(/^Download/);

    await screen.findByText("This phone does not have enough free space.");
  });

  test("of a recording plays after an offline restart", async () => {
    const school = await startStreamingSchool();
    await school.endClass();
    await school.server.runJobs();
    const device = await launchApp(school, { user: school.student, path: `${school.path}/recording` });
    const { fileName } = await downloadItem(device);
    await restartOffline(device);

    await openPath(`${school.path}/recording`);

    expect((await findPlayer(device)).source.uri).toBe(`file:///documents/${fileName}`);
  });

  test("of a PDF opens from Downloads after an offline restart", async () => {
    const { device } = await openPdf();
    const { fileName } = await downloadItem(device);
    await restartOffline(device);

    await pressButton("Downloads");
    await pressButton(/^Refraction/);
    await pressButton("Open in a PDF app");

    expect(device.adapters.openPdfApp).toHaveBeenCalledWith(`file:///documents/${fileName}`);
  });

  test("is not listed for another account on the same phone", async () => {
    const { school, device } = await openPdf();
    await downloadItem(device);
    await screen.unmountAsync();

    await launchApp(school, { user: school.students[1], path: "/downloads", device });

    await screen.findByText("No downloads yet");
  });

  test("says that it is out of date after the material is replaced", async () => {
    const { school, material, device } = await openPdf();
    await downloadItem(device);
    await pressButton("Downloads");

    const changes = {
      subject: material.subject,
      title: TITLE,
      kind: "pdf",
      fileUrl: await backend.uploadPdf(school.teacher),
    };
    await act(async () => void (await school.teacher.api.put(`/materials/${material.id}`, changes).expect(200)));

    await screen.findByText("Your download is out of date. The new one is 0.1 MB.");
  });

  test("is deleted from Downloads", async () => {
    const { device } = await openPdf();
    await downloadItem(device);
    await pressButton("Downloads");

    await pressButton(/^Delete Refraction/);
    await pressAlertButton(device, "Delete");

    await screen.findByText("No downloads yet");
  });
});

describe("a PDF material", () => {
  test("shows its whole title", async () => {
    await openPdf();

    expect((await screen.findByText(TITLE)).props.numberOfLines).toBeUndefined();
  });

  test("opens in Android's PDF app when pdf.js fails", async () => {
    const { device } = await openPdf();
    fireEvent(await screen.findByTestId("web-view"), "message");
    await screen.findByText(/Some phones cannot show it here/);

    await pressButton("Open in a PDF app");

    await waitFor(() =>
      expect(device.adapters.openPdfApp).toHaveBeenCalledWith(expect.stringMatching(/^file:.+\.pdf$/)),
    );
  });

  test("is shown by the WebView itself on iOS", async () => {
    await openPdf({ canWebViewShowPdf: true });

    expect((await screen.findByTestId("web-view")).props.source.uri).toMatch(/^file:.+\.pdf$/);
  });
});
