// Takes every kind of queued write through each fault.

import { screen, waitFor } from "@testing-library/react-native";
import { QUEUED_WRITES } from "../../src/hooks/outbox/useOutbox.js";
import { backend, launchApp, openPath, pressButton, restartApp, startSchool } from "../support/app.js";
import { attachPhoto, sendChatText } from "../support/coursework.js";

const REFUSAL = { code: "FORBIDDEN" };

function createHttpFaults(pattern) {
  return {
    loseResponse: (device) => device.disconnectBeforeNextResponse(pattern),
    refuseRequest: (device) =>
      device.interceptNextRequest(pattern, () => ({ status: 403, headers: {}, data: JSON.stringify(REFUSAL) })),
  };
}

/** Passes the next socket's `message:send` frame to `handleFrame(frame, socket, forwardFrame)`. */
function interceptMessageFrame({ adapters }, handleFrame) {
  const { createSocket } = adapters;
  adapters.createSocket = (...parameters) => {
    adapters.createSocket = createSocket;
    const socket = createSocket(...parameters);
    const sendText = socket.send.bind(socket);
    socket.send = (text) => {
      if (text.includes("message:send")) {
        socket.send = sendText;
        handleFrame(JSON.parse(text), socket, () => sendText(text));
      } else {
        sendText(text);
      }
    };
    return socket;
  };
}

// `prepareScreen` returns the path of a screen that shows `loadedText`, and `queueWrite` starts from that screen.
// Without `queueWrite`, seeing the screen queues the write.
const CASES = [
  {
    type: "doubt",
    role: "student",
    prepareScreen: () => "/doubts/new",
    loadedText: "Physics",
    async queueWrite() {
      await attachPhoto();
      await pressButton("Physics", { role: "radio" });
      await pressButton("Post doubt");
    },
    countSql: "SELECT count(*) FROM doubts",
    ...createHttpFaults(/^POST \/doubts$/),
  },
  {
    type: "submission",
    role: "student",
    prepareScreen: async (school) => `/assignments/${(await backend.addAssignment(school)).id}`,
    loadedText: "Add your work",
    async queueWrite() {
      await pressButton("Add your work");
      await attachPhoto();
      await pressButton("Submit");
    },
    countSql: "SELECT count(*) FROM submissions",
    ...createHttpFaults(/^POST .*\/submissions$/),
  },
  {
    type: "message",
    role: "parent",
    prepareScreen: async (school) => `/chat-threads/${(await backend.openThread(school)).id}`,
    loadedText: "No messages yet",
    queueWrite: () => sendChatText("Hello"),
    countSql: "SELECT count(*) FROM messages",
    loseResponse: (device) =>
      interceptMessageFrame(device, (_frame, socket, forwardFrame) => {
        socket.onmessage = () => device.setOnline(false);
        forwardFrame();
      }),
    refuseRequest: (device) =>
      interceptMessageFrame(device, ({ requestId }, socket) =>
        socket.onmessage({ data: JSON.stringify({ type: "error", requestId, payload: REFUSAL }) }),
      ),
  },
  {
    type: "chatReceipt",
    role: "parent",
    async prepareScreen(school) {
      const thread = await backend.openThread(school);
      backend.sendTexts(school, school.teacher, thread, ["Hello"]);
      return `/chat-threads/${thread.id}`;
    },
    loadedText: "Hello",
    countSql: "SELECT count(read_at) FROM messages",
    ...createHttpFaults(/^POST \/chat-threads\/.*\/read$/),
  },
  {
    type: "announcementReceipt",
    role: "student",
    prepareScreen: async (school) => `/announcements/${(await backend.postAnnouncement(school)).id}`,
    loadedText: "Exam dates",
    countSql: "SELECT count(*) FROM announcement_reads JOIN users ON id = user_id WHERE role = 'student'",
    ...createHttpFaults(/^POST \/announcements\/.*\/read$/),
  },
  {
    type: "notificationReceipt",
    role: "student",
    prepareScreen: () => "/inbox",
    loadedText: "New course",
    queueWrite: () => pressButton(/New course/),
    countSql: "SELECT count(read_at) FROM notifications",
    ...createHttpFaults(/^POST \/notifications\/.*\/read$/),
  },
];

/** Loads the case's screen in the background, where nothing counts as read, and then queues its write offline. */
async function queueOffline({ type, role, prepareScreen, loadedText, queueWrite, countSql }) {
  const school = await startSchool();
  const path = await prepareScreen(school);
  const device = await launchApp(school, { user: school[role] });
  device.setAppState("background");
  await openPath(path);
  await screen.findByText(loadedText);
  device.setOnline(false);
  device.setAppState("active");
  await queueWrite?.();

  const readEntries = () => JSON.parse(device.adapters.storage.values.get(`account:${school[role].id}:outbox`)).value;
  const findEntry = () => readEntries().find((entry) => entry.type === type);
  await waitFor(() => expect(findEntry()).toBeDefined());
  return {
    device,
    findEntry,
    waitUntilRemoved: () => waitFor(() => expect(findEntry()).toBeUndefined()),
    countStoredWrites: () => school.server.database.getValue(countSql),
  };
}

test("each queued write has a case", () => {
  expect(CASES.map(({ type }) => type).sort()).toEqual(QUEUED_WRITES.map(({ type }) => type).sort());
});

test.each(CASES)("a $type queued offline is stored once after a restart and a lost response", async (writeCase) => {
  const { device, findEntry, waitUntilRemoved, countStoredWrites } = await queueOffline(writeCase);
  await restartApp(device);
  writeCase.loseResponse(device);
  device.setOnline(true);
  await waitFor(() => expect(countStoredWrites()).toBe(1));
  await screen.findByText(/No internet/);
  expect(findEntry()).toBeDefined();

  device.setOnline(true);

  await waitUntilRemoved();
  expect(countStoredWrites()).toBe(1);
});

const isReceipt = ({ type }) => type.endsWith("Receipt");

test.each(CASES.filter((writeCase) => !isReceipt(writeCase)))(
  "a refused $type shows the reason, and Retry sends it",
  async (writeCase) => {
    const { device, waitUntilRemoved, countStoredWrites } = await queueOffline(writeCase);
    writeCase.refuseRequest(device);
    device.setOnline(true);
    await screen.findByText("Your account cannot do this.");

    await pressButton("Retry");

    await waitUntilRemoved();
    expect(countStoredWrites()).toBe(1);
  },
);

test.each(CASES.filter(isReceipt))("a refused $type is dropped", async (writeCase) => {
  const { device, waitUntilRemoved, countStoredWrites } = await queueOffline(writeCase);
  await pressButton("Back");
  writeCase.refuseRequest(device);

  device.setOnline(true);

  await waitUntilRemoved();
  expect(countStoredWrites()).toBe(0);
});
