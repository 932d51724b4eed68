import { SECOND_MS } from "@frontbench/shared/time.js";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";
import { StudentVideo } from "../../src/components/video/StudentVideo.js";
import { launchApp, openPath, pressButton, restartApp, typeText, waitForCachedText } from "../support/app.js";
import { startLiveClass } from "../support/liveClass.js";

// The video has its own tests. Here it only reports the microphone's state.
jest.mock("../../src/components/video/StudentVideo.js", () => ({ StudentVideo: jest.fn(() => null) }));

const getVideoProps = () => StudentVideo.mock.lastCall[0];

describe("a student", () => {
  async function openClass() {
    const liveClass = await startLiveClass();
    const { school, joinAs } = liveClass;
    const teacherClient = await joinAs(school.teacher);
    const device = await launchApp(school, { user: school.student });
    await pressButton("Join");
    await screen.findByText("Have a question?");
    return { ...liveClass, teacherClient, device };
  }

  async function raiseHand(questionText = "") {
    const liveClass = await openClass();
    await typeText("Type your question (optional)", questionText);
    await pressButton("Raise hand");
    await screen.findByText("Lower hand");
    const { hands } = await liveClass.teacherClient.waitForQueue((queue) => queue.handCount === 1);
    return { ...liveClass, hand: { handRaiseId: hands[0].id } };
  }

  async function raiseHandOffline() {
    const liveClass = await openClass();
    await act(async () => liveClass.device.setOnline(false));
    await typeText("Type your question (optional)", "What is inertia?");
    await pressButton("Raise hand");
    await screen.findByText("Waiting for network");
    return liveClass;
  }

  async function acceptInvitation(microphoneState) {
    const liveClass = await raiseHand();
    await liveClass.teacherClient.sendEvent("hand:unmute", liveClass.hand);
    await pressButton("Speak");
    await screen.findByText("Turning on your microphone");
    await act(async () => getVideoProps().onMicrophoneStateChange(microphoneState));
    return liveClass;
  }

  test("edits the question without raising a new hand", async () => {
    const { teacherClient, hand } = await raiseHand();

    await typeText("Type your question (optional)", "What is inertia?");
    await pressButton("Send");

    const { hands } = await teacherClient.waitForQueue((queue) => queue.hands[0]?.questionText);
    expect(hands[0]).toMatchObject({ id: hand.handRaiseId, questionText: "What is inertia?" });
  });

  test("learns after being offline that the hand was answered", async () => {
    const { device, teacherClient, hand } = await raiseHand();
    await act(async () => device.setOnline(false));
    await teacherClient.sendEvent("hand:answer", hand);

    await act(async () => device.setOnline(true));

    expect(await screen.findByText("Your question was answered")).toBeOnTheScreen();
  });

  test("who raises a hand offline is queued when the network returns", async () => {
    const { device } = await raiseHandOffline();

    await act(async () => device.setOnline(true));

    expect(await screen.findByText("1st in line")).toBeOnTheScreen();
  });

  test("cannot raise a hand during a pause", async () => {
    const { teacherClient } = await openClass();

    await teacherClient.sendEvent("hand:pause", { isPaused: true });

    expect(await screen.findByRole("button", { name: "Hands are paused" })).toBeDisabled();
  });

  test("who presses Done after speaking is answered", async () => {
    await acceptInvitation("on");
    await screen.findByText("Microphone on");

    await pressButton("Done");

    expect(await screen.findByText("Your question was answered")).toBeOnTheScreen();
  });

  test("who is muted has the microphone closed", async () => {
    const { teacherClient, hand } = await acceptInvitation("on");

    await teacherClient.sendEvent("hand:mute", hand);

    await screen.findByText("Your teacher muted you");
    expect(getVideoProps().isSpeaking).toBe(false);
  });

  test("whose microphone is denied keeps the position", async () => {
    await acceptInvitation("denied");

    await screen.findByText("Microphone access is off. Type your question instead.");
    expect(screen.getByText("1st in line")).toBeOnTheScreen();
  });

  test("whose app restarts while speaking keeps the turn with the microphone off", async () => {
    const { device, path } = await acceptInvitation("on");

    await act(async () => device.setOnline(false));
    await restartApp(device);
    await act(async () => device.setOnline(true));
    await openPath(path);

    expect(await screen.findByText("The microphone is off on this phone.")).toBeOnTheScreen();
  });

  test("whose app restarts offline finds the hand on Home, and keeps its question", async () => {
    const { device, session } = await raiseHand("What is inertia?");
    await waitForCachedText(device, `"sessions","/sessions/${session.id}"`);
    await act(async () => device.setOnline(false));

    await restartApp(device);
    await pressButton(/Your hand is raised/);

    await screen.findByRole("button", { name: "Lower hand" });
    expect(screen.getByDisplayValue("What is inertia?")).toBeOnTheScreen();
  });

  test("whose hand closed while the app was offline no longer sees it on Home", async () => {
    const { device, teacherClient, hand } = await raiseHand();
    await act(async () => device.setOnline(false));
    await teacherClient.sendEvent("hand:dismiss", hand);
    await waitForCachedText(device, "nextSession");
    await restartApp(device);
    await screen.findByText("Your hand is raised");

    await act(async () => device.setOnline(true));

    await waitFor(() => expect(screen.queryByText("Your hand is raised")).not.toBeOnTheScreen());
  });

  test("who raises offline, restarts and returns to the class is queued", async () => {
    const { device, path } = await raiseHandOffline();
    await waitForCachedText(device, `"sessions","${path}"`);
    await restartApp(device);
    await openPath(path);
    await screen.findByDisplayValue("What is inertia?");

    await act(async () => device.setOnline(true));

    expect(await screen.findByText("1st in line")).toBeOnTheScreen();
  });

  test("who raises offline has the question delivered after the class and a restart", async () => {
    const { school, device, path } = await raiseHandOffline();
    await school.teacher.api.post(`${path}/end`).expect(200);

    await restartApp(device);
    await act(async () => device.setOnline(true));

    await waitFor(async () => {
      const { unansweredHands } = (await school.teacher.api.get(`${path}/summary`)).body;
      expect(unansweredHands.map((hand) => hand.questionText)).toEqual(["What is inertia?"]);
    });
  });

  test("is told when no teacher is in the class", async () => {
    const { teacherClient } = await raiseHand();

    await teacherClient.sendEvent("session:leave");

    expect(await screen.findByText("No teacher is in the class now. Your hand stays raised.")).toBeOnTheScreen();
  });

  test("who goes offline while speaking is told that the class may not hear", async () => {
    const { device } = await acceptInvitation("on");
    await screen.findByText("The whole class can hear you.");

    await act(async () => device.setOnline(false));

    expect(await screen.findByText("Your microphone is on, but the class may not hear you.")).toBeOnTheScreen();
  });

  test("is told of a missed invitation", async () => {
    const { school, teacherClient, hand } = await raiseHand();
    await teacherClient.sendEvent("hand:unmute", hand);

    school.server.clock.advanceTime(30 * SECOND_MS);
    await school.server.runJobs();

    expect(await screen.findByText("You missed your teacher's call")).toBeOnTheScreen();
  });

  test("gets the invitation outside a native Modal, which iOS may not show", async () => {
    const { school, teacherClient } = await openClass();

    await teacherClient.sendEvent("hand:invite", { studentId: school.student.id });

    await screen.findByText("Your teacher is calling on you");
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test("who raises with a photo is in the queue while the camera is open", async () => {
    const { device, teacherClient } = await openClass();
    device.adapters.imagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));

    await pressButton("Ask with a photo");

    await screen.findByText("1st in line");
    expect((await teacherClient.waitForQueue((queue) => queue.hands[0]?.isTakingPhoto)).handCount).toBe(1);
  });

  test("whose photo was taken offline sends it when the network returns", async () => {
    const { device, teacherClient, hand } = await raiseHand("Is this right?");
    await act(async () => device.setOnline(false));
    await pressButton("Add photo");
    await screen.findByText("Photo is waiting for network");

    await act(async () => device.setOnline(true));

    await screen.findByText("Photo sent");
    const { hands } = await teacherClient.waitForQueue((queue) => queue.hands[0]?.imageUrl);
    expect(hands[0]).toMatchObject({ id: hand.handRaiseId, questionText: "Is this right?" });
  });

  test("whose app is killed under the camera still sends the photo with the same hand", async () => {
    const { device, teacherClient, hand } = await raiseHand();
    device.adapters.imagePicker.getPendingResultAsync.mockImplementationOnce(device.pickPhoto);
    await act(async () => device.setOnline(false));

    await restartApp(device);
    await act(async () => device.setOnline(true));

    await screen.findByText("Photo sent");
    expect((await teacherClient.waitForQueue((queue) => queue.hands[0]?.imageUrl)).hands[0].id).toBe(hand.handRaiseId);
  });

  test.each(["live", "ended"])("reads the teacher's reply while the class is %s", async (status) => {
    const { school, path, hand } = await raiseHand("What is inertia?");
    if (status === "ended") {
      await school.teacher.api.post(`${path}/end`).expect(200);
      await screen.findByText("Waiting for a reply");
    }

    await school.teacher.api.post("/hand-replies", { handRaiseIds: [hand.handRaiseId], text: "See page 4." });

    expect(await screen.findByText("See page 4.")).toBeOnTheScreen();
  });

  test("who is moved to another batch leaves the class at once", async () => {
    const { school } = await raiseHand();
    const move = { fromBatchId: school.batch.id, toBatchId: school.otherBatch.id };

    await school.admin.api.post(`/students/${school.student.id}/move`, move).expect(204);

    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
  });

  test("whose photo is refused is told why, and can send it again", async () => {
    const { device } = await raiseHand();
    const refusal = { status: 413, body: JSON.stringify({ code: "FILE_TOO_LARGE" }) };
    jest.spyOn(device.adapters.files, "uploadFile").mockResolvedValueOnce(refusal);
    await pressButton("Add photo");
    await screen.findByText(/^Not sent/);

    await pressButton("Retry");

    expect(await screen.findByText("Photo sent")).toBeOnTheScreen();
  });

  test("reports with one tap that there is no sound", async () => {
    const { teacherClient } = await openClass();

    await pressButton("Can't hear", { role: "checkbox" });

    await screen.findByRole("checkbox", { name: "Can't hear", checked: true });
    expect((await teacherClient.waitForEvent("problem:counts", (counts) => counts.studentCount)).audioCount).toBe(1);
  });
});
