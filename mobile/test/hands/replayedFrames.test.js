import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchApp, pressButton } from "../support/app.js";
import { createFakeDevice } from "../support/fakeDevice.js";
import { installFakeSocket } from "../support/fakeSocket.js";
import { startLiveClass } from "../support/liveClass.js";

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
      imageUrl: null,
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
