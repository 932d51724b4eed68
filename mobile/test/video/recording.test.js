import fs from "node:fs";
import { act, screen } from "@testing-library/react-native";
import { backend, launchApp, openPath, pressAlertButton, pressButton, restartApp } from "../support/app.js";
import { findPlayer, startStreamingSchool, startVideoSchool } from "../support/video.js";

describe("a recording", () => {
  async function watchRecordingUntil(positionSeconds) {
    const school = await startStreamingSchool();
    await school.endClass();
    await school.server.runJobs();
    const path = `${school.path}/recording`;
    const device = await launchApp(school, { user: school.student, path });
    (await findPlayer(device)).emitEvent("timeUpdate", { currentTime: positionSeconds });
    return { school, device, path };
  }

  /** The question is 3 s into the recording. */
  async function recordAnsweredQuestion() {
    const school = await startStreamingSchool();
    const { server, session, teacher, student } = school;
    const hand = await (await backend.joinSession(server, student, session)).raiseHand("Why is g constant?");
    await (await backend.joinSession(server, teacher, session)).sendEvent("hand:answer", hand);
    await school.endClass();
    await server.runJobs();
    return { ...school, ...hand };
  }

  test.each([
    ["resumes at its last position", 754, 754],
    ["starts again when it was watched to the end", 2700, 0],
  ])("%s", async (_title, watchedSeconds, expectedSeconds) => {
    const { device, path } = await watchRecordingUntil(watchedSeconds);

    await restartApp(device);
    await openPath(path);

    expect((await findPlayer(device)).currentTime).toBe(expectedSeconds);
  });

  test("starts at the beginning for another account on the same phone", async () => {
    const { school, device, path } = await watchRecordingUntil(754);
    await screen.unmountAsync();

    await launchApp(school, { user: school.students[1], path, device });

    expect((await findPlayer(device)).currentTime).toBe(0);
  });

  test("says that it is being prepared", async () => {
    const school = await startStreamingSchool();
    await school.endClass();

    await launchApp(school, { user: school.student, path: `${school.path}/recording` });

    await screen.findByText("The recording is being prepared");
  });

  test("jumps to the student's answered question", async () => {
    const school = await recordAnsweredQuestion();
    const player = await findPlayer(
      await launchApp(school, { user: school.student, path: `${school.path}/recording` }),
    );

    await pressButton(/Jump to your question/);

    expect(player.currentTime).toBe(3);
  });

  test("can be uploaded by the teacher when none was made", async () => {
    const school = await startVideoSchool();
    await school.endClass();
    const device = await launchApp(school, { user: school.teacher, path: `${school.path}/recording` });
    await screen.findByText("This class has no recording");
    device.setNextDocument({ name: "lesson.mp4", mimeType: "video/mp4", bytes: backend.MP4_HEADER_BYTES });

    await pressButton("Upload a recording");

    expect((await findPlayer(device)).source.uri).toContain("/files/");
  });

  test("jumps to a question that was tapped while the video was loading", async () => {
    const school = await recordAnsweredQuestion();
    const device = await launchApp(school, { user: school.student });
    device.delayVideoLoading();
    await openPath(`${school.path}/recording`);
    await pressButton(/Jump to your question/);

    act(() => device.getPlayer().emitEvent("statusChange", { status: "readyToPlay" }));

    expect(device.getPlayer().currentTime).toBe(3);
  });

  test("opens at the question that its link names", async () => {
    const school = await recordAnsweredQuestion();
    const path = `${school.path}/recording?handRaiseId=${school.handRaiseId}`;

    const device = await launchApp(school, { user: school.student, path });

    expect((await findPlayer(device)).currentTime).toBe(3);
  });

  test("is not called missing on the class's screen", async () => {
    const school = await recordAnsweredQuestion();

    await launchApp(school, { user: school.student, path: school.path });

    await screen.findByRole("button", { name: "Watch recording" });
    expect(screen.queryByText(/no recording/)).toBeNull();
  });

  test("plays at the chosen speed", async () => {
    const { device } = await watchRecordingUntil(10);

    await pressButton("1.5×", { role: "radio" });

    expect(device.getPlayer()).toMatchObject({ playbackRate: 1.5, preservesPitch: true });
  });

  test("keeps playing while it is compacted", async () => {
    const school = await startStreamingSchool();
    const otherSession = await backend.startLiveSession(school);
    await school.endClass();
    await school.server.runJobs();
    fs.writeFileSync(`${school.server.config.dataDirectory}/recordings/${school.session.id}.mp4`, Buffer.alloc(2e6));
    const device = await launchApp(school, { user: school.student, path: `${school.path}/recording` });
    const player = await findPlayer(device);
    await screen.findByRole("button", { name: "Download (2 MB)" });
    await act(async () => device.setOnline(false));
    await school.teacher.api.post(`/sessions/${otherSession.id}/end`).expect(200);
    await school.server.runJobs();

    await act(async () => device.setOnline(true));

    await screen.findByRole("button", { name: "Download (0.1 MB)" });
    expect(player.replaceAsync).toHaveBeenCalledTimes(1);
  });

  test("is deleted by the teacher after a confirmation", async () => {
    const school = await recordAnsweredQuestion();
    const device = await launchApp(school, { user: school.teacher, path: `${school.path}/recording` });

    await pressButton("Delete recording");
    await pressAlertButton(device, "Delete");

    await screen.findByText("This class has no recording");
  });
});
