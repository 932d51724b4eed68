import { act, screen, waitFor } from "@testing-library/react-native";
import { backend, launchApp, openPath, pressButton, restartApp, startSchool } from "../support/app.js";
import { createFakeDevice } from "../support/fakeDevice.js";

async function startVideoSchool() {
  const school = await startSchool(backend.createMediaOverrides());
  const session = await backend.startLiveSession(school);
  return { ...school, ...backend.createStreamControls(school, session), session, path: `/sessions/${session.id}` };
}

/** Resolves with a school whose live class has three segments from the teacher's laptop. */
async function startStreamingSchool() {
  const school = await startVideoSchool();
  await school.publishFromLaptop();
  await school.encodeSegments(3);
  return school;
}

/** Resolves with the phone's WHIP connection once it sends exactly `kinds`. */
async function findPublisher(device, kinds = ["audio", "video"]) {
  await waitFor(() => expect(device.getPeerConnection("sendonly")?.kinds).toEqual(kinds));
  return device.getPeerConnection("sendonly");
}

async function findPlayer(device) {
  await waitFor(() => expect(device.getPlayer()?.play).toHaveBeenCalled());
  return device.getPlayer();
}

describe("a teacher", () => {
  async function startPublishing() {
    const school = await startVideoSchool();
    const device = await launchApp(school, { user: school.teacher, path: school.path });
    return { school, device, publisher: await findPublisher(device) };
  }

  test("publishes nothing until Start class", async () => {
    const school = await startSchool(backend.createMediaOverrides());
    const session = await backend.scheduleSession(school);
    const device = await launchApp(school, { user: school.teacher, path: `/sessions/${session.id}` });
    await screen.findByTestId("stream-view");
    expect(device.getPeerConnection("sendonly")).toBeUndefined();

    await pressButton("Start class");

    await findPublisher(device);
  });

  test("sends only audio while the camera is off", async () => {
    const { device } = await startPublishing();

    await pressButton("Turn camera off");

    await findPublisher(device, ["audio"]);
    expect(device.getOpenTrack("video")).toBeUndefined();
  });

  test("flips to the back camera", async () => {
    const { device } = await startPublishing();

    await pressButton("Flip camera");

    const { applyConstraints } = device.getOpenTrack("video");
    await waitFor(() =>
      expect(applyConstraints).toHaveBeenCalledWith(expect.objectContaining({ facingMode: "environment" })),
    );
  });

  test("stays muted after returning from the background", async () => {
    const { device } = await startPublishing();
    await pressButton("Turn my mic off");
    const firstTrack = device.getOpenTrack("audio");

    await act(async () => device.setAppState("background"));
    await act(async () => device.setAppState("active"));

    await findPublisher(device);
    expect(device.getOpenTrack("audio")).not.toBe(firstTrack);
    expect(device.getOpenTrack("audio").enabled).toBe(false);
  });

  test("keeps its microphone open while iOS reports the app as inactive", async () => {
    const { device } = await startPublishing();
    const firstTrack = device.getOpenTrack("audio");

    await act(async () => device.setAppState("inactive"));
    await act(async () => device.setAppState("active"));

    expect(device.getOpenTrack("audio")).toBe(firstTrack);
  });

  test("republishes after the connection drops", async () => {
    const { device, publisher } = await startPublishing();

    await act(async () => publisher.setConnectionState("disconnected"));

    expect(await findPublisher(device)).not.toBe(publisher);
  });

  test("republishes when the network returns", async () => {
    const { device, publisher } = await startPublishing();
    await act(async () => device.setOnline(false));
    await screen.findByText("No internet");

    await act(async () => device.setOnline(true));

    expect(await findPublisher(device)).not.toBe(publisher);
  });

  test("is led to Settings when the camera is denied", async () => {
    const school = await startVideoSchool();
    const device = createFakeDevice(school.server);
    device.deniedMediaPermissions.add("camera");
    await launchApp(school, { user: school.teacher, path: school.path, device });
    await screen.findByText("The class cannot see you. Allow the camera in Settings.");

    await pressButton("Settings");

    expect(device.adapters.openSettings).toHaveBeenCalled();
  });

  test("copies the RTMP address for OBS", async () => {
    const { device } = await startPublishing();

    await pressButton("Teach from a laptop");
    await pressButton("Copy address");

    await screen.findByText("Address copied");
    expect(device.adapters.clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^rtmp:.*token=/));
  });

  test("replaces a laptop's video only after choosing to", async () => {
    const school = await startStreamingSchool();
    const device = await launchApp(school, { user: school.teacher, path: school.path });
    await screen.findByText("The class is watching video from another device.");
    expect(device.getPeerConnection("sendonly")).toBeUndefined();

    await pressButton("Use this phone");

    await findPublisher(device);
  });
});

describe("a student in a live class", () => {
  async function startWatching() {
    const school = await startStreamingSchool();
    const device = await launchApp(school, { user: school.student, path: school.path });
    return { school, device, player: await findPlayer(device) };
  }

  async function inviteStudent({ server, teacher, session }) {
    const teacherClient = await backend.joinSession(server, teacher, session);
    const { hands } = await teacherClient.waitForQueue(({ handCount }) => handCount === 1);
    await act(() => teacherClient.sendEvent("hand:unmute", { handRaiseId: hands[0].id }));
    return () => act(() => teacherClient.sendEvent("hand:mute", { handRaiseId: hands[0].id }));
  }

  test("is told that hands work when the school has no video", async () => {
    const school = await startSchool();
    const session = await backend.startLiveSession(school);

    await launchApp(school, { user: school.student, path: `/sessions/${session.id}` });

    await screen.findByText("You can still raise your hand.");
  });

  test("is told when the teacher is reconnecting", async () => {
    const { school } = await startWatching();

    school.server.clock.advanceTime(6000);
    await act(() => school.server.runJobs());

    await screen.findByText("The teacher is reconnecting");
  });

  test("skips to 2 s behind the live edge after a stall", async () => {
    const { player } = await startWatching();

    player.emitEvent("timeUpdate", { currentTime: 10, bufferedPosition: 19 });

    expect(player.seekBy).toHaveBeenCalledWith(7);
  });

  test("loads the playlist again after a playback error", async () => {
    const { player } = await startWatching();

    act(() => player.emitEvent("statusChange", { status: "error" }));

    await waitFor(() => expect(player.replaceAsync).toHaveBeenCalledTimes(2));
  });

  test("leaves full screen when invited to speak", async () => {
    const { school } = await startWatching();
    await pressButton("Raise hand");
    await pressButton("Full screen");
    await screen.findByRole("button", { name: "Exit full screen" });

    await inviteStudent(school);

    await waitFor(() => expect(screen.queryByRole("button", { name: "Exit full screen" })).toBeNull());
  });

  test("has either the microphone or the player open, never both", async () => {
    const { school, device } = await startWatching();
    await pressButton("Raise hand");
    const muteStudent = await inviteStudent(school);

    await pressButton("Speak");
    await findPublisher(device, ["audio"]);
    expect(device.getPlayer()).toBeUndefined();

    await muteStudent();
    await findPlayer(device);
    expect(device.getOpenTrack("audio")).toBeUndefined();
  });
});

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
    const school = await startStreamingSchool();
    const { server, session, teacher, student } = school;
    const hand = await (await backend.joinSession(server, student, session)).raiseHand("Why is g constant?");
    await (await backend.joinSession(server, teacher, session)).sendEvent("hand:answer", hand);
    await school.endClass();
    await server.runJobs();
    const player = await findPlayer(await launchApp(school, { user: student, path: `${school.path}/recording` }));

    await pressButton(/Jump to your question/);

    expect(player.currentTime).toBe(3);
  });

  test("can be uploaded by the teacher when none was made", async () => {
    const school = await startVideoSchool();
    await school.endClass();
    const device = await launchApp(school, { user: school.teacher, path: `${school.path}/recording` });
    await screen.findByText("No recording was made");
    device.setNextDocument({ name: "lesson.mp4", mimeType: "video/mp4", bytes: backend.MP4_HEADER_BYTES });

    await pressButton("Upload a recording");

    expect((await findPlayer(device)).source.uri).toContain("/files/");
  });
});
