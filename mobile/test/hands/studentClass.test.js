import { MINUTE_MS } from "@frontbench/shared/time.js";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StudentVideo } from "../../src/components/video/StudentVideo.js";
import {
  backend,
  launchApp,
  openPath,
  pressAlertButton,
  pressButton,
  restartApp,
  startSchool,
  typeText,
} from "../support/app.js";
import { createFakeDevice } from "../support/fakeDevice.js";
import { installFakeSocket } from "../support/fakeSocket.js";

// The video has its own tests. Here it only reports the microphone's state.
jest.mock("../../src/components/video/StudentVideo.js", () => ({ StudentVideo: jest.fn(() => null) }));

const getVideoProps = () => StudentVideo.mock.lastCall[0];

async function startLiveClass() {
  const school = await startSchool();
  const session = await backend.startLiveSession(school);
  return {
    school,
    session,
    path: `/sessions/${session.id}`,
    joinAs: (user) => backend.joinSession(school.server, user, session),
  };
}

describe("a student", () => {
  async function openClass() {
    const liveClass = await startLiveClass();
    const { school, path, joinAs } = liveClass;
    const teacherClient = await joinAs(school.teacher);
    const device = await launchApp(school, { user: school.student, path });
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
    const { device } = await openClass();
    await act(async () => device.setOnline(false));
    await pressButton("Raise hand");
    await screen.findByText("Waiting for network");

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

  test("is offered to post an unanswered question as a doubt when the class ends", async () => {
    const { school, path } = await raiseHand("What is inertia?");

    await school.teacher.api.post(`${path}/end`).expect(200);

    expect(await screen.findByRole("button", { name: "Ask it as a doubt" })).toBeOnTheScreen();
  });
});

describe("a teacher", () => {
  /** Aarav and then Diya raised a hand 3 minutes ago. */
  async function openQueue() {
    const { school, path, joinAs } = await startLiveClass();
    const firstClient = await joinAs(school.students[0]);
    const firstHand = await firstClient.raiseHand("What is inertia?");
    const secondClient = await joinAs(school.students[1]);
    await secondClient.raiseHand();
    school.server.clock.advanceTime(3 * MINUTE_MS);
    const device = await launchApp(school, { user: school.teacher, path });
    await screen.findByText("Longest wait 3 min");
    return { device, firstClient, firstHand, secondClient };
  }

  test("invites the following student with Next", async () => {
    const { firstClient, firstHand, secondClient } = await openQueue();
    await pressButton("Unmute Aarav Sharma");
    await screen.findByText("Invited to speak…");
    await firstClient.sendEvent("hand:accept", firstHand);

    await pressButton("Next: Diya Patel");

    expect(await secondClient.waitForHand((hand) => hand.speakerState)).toMatchObject({
      speakerState: "invited",
      queuePosition: 1,
    });
  });

  test("dismisses one hand", async () => {
    const { firstClient } = await openQueue();

    await pressButton("Dismiss Aarav Sharma");

    expect((await firstClient.waitForHand((hand) => hand.closedAt)).dismissalReason).toBe("teacher");
  });

  test("dismisses all hands after confirming", async () => {
    const { device } = await openQueue();

    await pressButton("Dismiss all");
    await pressAlertButton(device, "Dismiss all");

    expect(await screen.findByText("No hands raised")).toBeOnTheScreen();
  });

  test("sees who is absent", async () => {
    await openQueue();

    await pressButton("Participants");
    await pressButton("Absent (1)", { role: "radio" });

    expect(await screen.findByText("Kabir Khan")).toBeOnTheScreen();
  });

  test("sees the unanswered questions after ending the class", async () => {
    const { device } = await openQueue();

    await pressButton("End");
    await pressAlertButton(device, "End class");

    await screen.findByText("Unanswered questions");
    expect(screen.getByText("What is inertia?")).toBeOnTheScreen();
  });
});

describe("with replayed frames", () => {
  async function openClass(userKey) {
    const { school, session, path } = await startLiveClass();
    const device = createFakeDevice(school.server);
    const socket = installFakeSocket(device);
    await launchApp(school, { user: school[userKey], path, device });
    await screen.findByText("0 students in class");

    const replayEvent = (type, payload) => socket.replayFrame(type, { sessionId: session.id, ...payload });
    function replayQueue(names) {
      const hands = names.map((name) => ({
        id: name,
        studentName: name,
        raisedAt: session.startAt,
        questionText: null,
        calledOnCount: 0,
      }));
      return replayEvent("hand:queue", { handCount: hands.length, hands, speaker: null, nextHandRaiseId: null });
    }
    return { device, socket, replayEvent, replayQueue };
  }

  test.each([
    [3, "3rd in line"],
    [12, "12th in line"],
  ])("position %i reads %s", async (queuePosition, expectedText) => {
    const { replayEvent } = await openClass("student");

    await replayEvent("hand:state", { hand: { id: "hand-1", state: "raised", queuePosition } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("a hand is not shown as raised before the server confirms it", async () => {
    await openClass("student");

    await pressButton("Raise hand");

    await screen.findByText("Sending…");
    expect(screen.queryByText(/in line/)).toBeNull();
  });

  test("an unacknowledged raise is resent under the same requestId", async () => {
    const { socket } = await openClass("student");
    await pressButton("Raise hand");
    await screen.findByText("Sending…");

    await socket.dropConnection();

    await waitFor(() => expect(socket.getSentFrames("hand:raise")).toHaveLength(2));
    const [firstFrame, secondFrame] = socket.getSentFrames("hand:raise");
    expect(secondFrame).toEqual(firstFrame);
  });

  test("sixty hands at once cause one vibration", async () => {
    const { device, replayQueue } = await openClass("teacher");

    for (const handCount of [1, 20, 60]) {
      await replayQueue(Array.from({ length: handCount }, (_, index) => `Student ${index}`));
    }

    expect(device.adapters.haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test("the row of a closed hand stays, disabled, until the finger lifts", async () => {
    const { replayQueue } = await openClass("teacher");
    await replayQueue(["Aarav", "Diya"]);
    fireEvent(screen.getByLabelText("Raised hands"), "touchStart", { nativeEvent: { touches: [{}] } });

    await replayQueue(["Diya"]);

    expect(screen.getByRole("button", { name: "Dismiss Aarav" })).toBeDisabled();
    fireEvent(screen.getByLabelText("Raised hands"), "touchEnd", { nativeEvent: { touches: [] } });
    await waitFor(() => expect(screen.queryByText("Aarav")).not.toBeOnTheScreen());
  });

  test("a new hand does not render the existing rows again", async () => {
    const { replayQueue } = await openClass("teacher");
    await replayQueue(["Aarav"]);
    const initialProps = screen.getByText("Aarav").props;

    await replayQueue(["Aarav", "Diya"]);

    expect(screen.getByText("Aarav").props).toBe(initialProps);
  });
});
