import { act, screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressAlertButton,
  pressButton,
  restartApp,
  startSchool,
} from "../support/app.js";
import { createFakeDevice } from "../support/fakeDevice.js";
import { findPlayer, findPublisher, startStreamingSchool, startVideoSchool } from "../support/video.js";

describe("a teacher", () => {
  async function startPublishing() {
    const school = await startVideoSchool();
    const device = await launchApp(school, { user: school.teacher, path: school.path });
    await pressButton("Go on air");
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
    await pressButton("Go on air");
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

  test("is not on air after rejoining", async () => {
    const school = await startVideoSchool();

    const device = await launchApp(school, { user: school.teacher, path: school.path });

    await screen.findByText("Nobody is on air");
    expect(device.getOpenTrack("audio")).toBeUndefined();
  });

  test("keeps the camera and the microphone off after a restart", async () => {
    const { school, device } = await startPublishing();
    await pressButton("Turn my mic off");
    await pressButton("Turn camera off");
    await restartApp(device);
    await openPath(school.path);

    await pressButton("Go on air");

    await findPublisher(device, ["audio"]);
    expect(device.getOpenTrack("audio").enabled).toBe(false);
  });

  test("is told when the server has dropped the picture", async () => {
    const school = await startStreamingSchool();
    await launchApp(school, { user: school.teacher, path: school.path });

    await act(() => school.encodeSegments(4, { encodingMs: 2000 }));

    await screen.findByText("Server busy: the class gets sound only.");
  });
});

describe("a second teacher", () => {
  async function startWatching() {
    const school = await startStreamingSchool();
    const device = await launchApp(school, {
      user: await backend.enrolSubjectTeacher(school, null),
      path: school.path,
    });
    return { device, player: await findPlayer(device) };
  }

  test("stays off air when a colleague starts the class", async () => {
    const school = await startSchool(backend.createMediaOverrides());
    const path = `/sessions/${(await backend.scheduleSession(school)).id}`;
    const device = await launchApp(school, { user: await backend.enrolSubjectTeacher(school, null), path });
    await screen.findByTestId("stream-view");

    await act(async () => void (await school.teacher.api.post(`${path}/start`).expect(200)));

    await screen.findByText("Nobody is on air");
    expect(device.requests.join()).not.toContain("/media/whip");
    expect(device.getOpenTrack("video")).toBeUndefined();
  });

  test("plays the lesson with the microphone closed", async () => {
    const { device, player } = await startWatching();

    expect(player.source.uri).toMatch(/index\.m3u8$/);
    expect(device.getOpenTrack("audio")).toBeUndefined();
  });

  test("replaces the colleague after confirming", async () => {
    const { device } = await startWatching();

    await pressButton("Go on air");
    await pressAlertButton(device, "Go on air");

    await findPublisher(device);
  });
});

describe("Android's permission prompt", () => {
  test.each([
    ["before", ["grantPermission", "resumeApp"]],
    ["after", ["resumeApp", "grantPermission"]],
  ])("opens each device once when its result comes %s the app resumes", async (_order, eventNames) => {
    const school = await startSchool(backend.createMediaOverrides());
    const session = await backend.scheduleSession(school);
    const device = createFakeDevice(school.server);
    const events = { resumeApp: () => device.setAppState("active") };
    const permission = new Promise((resolve) => (events.grantPermission = resolve));
    const { getUserMedia } = device.adapters.mediaDevices;
    const promptAndOpen = jest.fn((constraints) => permission.then(() => getUserMedia(constraints)));
    device.adapters.mediaDevices.getUserMedia = promptAndOpen;
    await launchApp(school, { user: school.teacher, path: `/sessions/${session.id}`, device });
    await waitFor(() => expect(promptAndOpen).toHaveBeenCalledTimes(2));
    await act(async () => device.setAppState("background"));

    for (const eventName of eventNames) {
      await act(async () => events[eventName]());
    }

    await screen.findByTestId("stream-view");
    expect(promptAndOpen).toHaveBeenCalledTimes(2);
  });
});
