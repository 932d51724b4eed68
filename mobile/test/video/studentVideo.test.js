import { act, screen, waitFor } from "@testing-library/react-native";
import { backend, launchApp, openPath, pressButton, restartApp, startSchool } from "../support/app.js";
import { findPlayer, findPublisher, startStreamingSchool } from "../support/video.js";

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

  test("can play again after a call has paused the class", async () => {
    const { player } = await startWatching();
    act(() => player.pause());

    await pressButton("Play");

    await waitFor(() => expect(player.playing).toBe(true));
  });

  test("receives the teacher's audio when MediaMTX refuses the phone's video codecs", async () => {
    const { school, device } = await startWatching();
    const { mediaServer } = school.server;
    const { sendOffer } = mediaServer;
    mediaServer.sendOffer = async (request) =>
      request.offer.includes("m=video") ? { status: 400, body: "codecs not supported by client" } : sendOffer(request);
    await pressButton("Raise hand");
    await inviteStudent(school);

    await pressButton("Speak");

    await waitFor(() => expect(device.getPeerConnection("recvonly")?.kinds).toEqual(["audio"]));
  });

  describe("when the class ends", () => {
    async function watchUntilEnd() {
      const { school, device, player } = await startWatching();
      await act(async () => void (await school.endClass()));
      await screen.findByText("You are watching its last few seconds.");
      return { device, player };
    }

    test("keeps the player and its buffer", async () => {
      const { device, player } = await watchUntilEnd();

      expect(device.getPlayer()).toBe(player);
      expect(player.replaceAsync).toHaveBeenCalledTimes(1);
    });

    test.each([
      ["the buffer is empty", (player) => act(async () => player.emitEvent("statusChange", { status: "loading" }))],
      ["Skip is pressed", () => pressButton("Skip")],
    ])("releases the player when %s", async (_description, endPlayback) => {
      const { device, player } = await watchUntilEnd();

      await endPlayback(player);

      await waitFor(() => expect(device.getPlayer()).toBeUndefined());
    });
  });

  describe("the data saver", () => {
    async function chooseRendition(name) {
      await pressButton(/^Video quality/);
      await pressButton(name, { role: "radio" });
    }

    async function stallThreeTimes(player) {
      for (const status of ["loading", "readyToPlay", "loading", "readyToPlay", "loading"]) {
        await act(async () => player.emitEvent("statusChange", { status }));
      }
    }

    test("is offered with its cost", async () => {
      await startWatching();

      await pressButton("Video quality: Standard");

      expect(await screen.findByRole("radio", { name: /Data saver/ })).toHaveTextContent(/About 25 MB an hour/);
    });

    test("is remembered after a restart", async () => {
      const { school, device } = await startWatching();
      await chooseRendition(/Data saver/);

      await restartApp(device);
      await openPath(school.path);

      const { replaceAsync } = await findPlayer(device);
      expect(replaceAsync.mock.calls.map(([{ uri }]) => uri)).toEqual([expect.stringContaining("/data-saver/")]);
    });

    test("starts by itself after three stalls, and says so", async () => {
      const { player } = await startWatching();

      await stallThreeTimes(player);

      await screen.findByText("Your internet is slow, so Data saver is now on.");
      expect(player.source.uri).toContain("/data-saver/");
    });

    test("does not override a choice that the student made in this class", async () => {
      const { player } = await startWatching();
      await chooseRendition(/Standard/);

      await stallThreeTimes(player);

      expect(player.source.uri).not.toContain("/data-saver/");
    });

    test("gives a speaker only the teacher's audio", async () => {
      const { school, device } = await startWatching();
      await chooseRendition(/Data saver/);
      await pressButton("Raise hand");
      await inviteStudent(school);

      await pressButton("Speak");

      await waitFor(() => expect(device.getPeerConnection("recvonly")?.kinds).toEqual(["audio"]));
    });
  });
});
