import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  backend,
  launchApp,
  openPath,
  pressAlertButton,
  pressButton,
  restartApp,
  startSchool,
  typeText,
  waitForCachedText,
} from "../support/app.js";
import { sendChatText } from "../support/coursework.js";

const TWO_PAGES_OF_TEXTS = Array.from({ length: 55 }, (_, index) => `Message ${index + 1}`);

/** Opens the parent's app on a thread in which the teacher has sent `texts`. */
async function launchThread(texts = ["Message 1"]) {
  const school = await startSchool();
  const thread = await backend.openThread(school);
  const sendAsTeacher = (newTexts) => backend.sendTexts(school, school.teacher, thread, newTexts);
  sendAsTeacher(texts);
  const path = `/chat-threads/${thread.id}`;
  const device = await launchApp(school, { user: school.parent, path });
  await screen.findByText(texts.at(-1));
  const getStoredMessages = async () => (await school.teacher.api.get(`${path}/messages`)).body.items;
  return { ...school, path, device, sendAsTeacher, getStoredMessages };
}

/** Returns the texts in the list's data, which includes rows that are not rendered yet. */
function getListedTexts() {
  return screen.getByLabelText("Messages").props.data.map((message) => message.text);
}

test("a message that arrives in an open thread is marked as read", async () => {
  const { sendAsTeacher, getStoredMessages } = await launchThread();

  sendAsTeacher(["Message 2"]);

  await screen.findByText("Message 2");
  await waitFor(async () => expect((await getStoredMessages())[0].readAt).not.toBeNull());
});

test("a sent message changes from Sent to Read when the teacher reads it", async () => {
  const { teacher, path } = await launchThread();
  await sendChatText("Thank you");
  await screen.findByText("Sent");

  await teacher.api.post(`${path}/read`, { sequenceNumber: 2 }).expect(204);

  expect(await screen.findByText("Read")).toBeOnTheScreen();
});

test("sending a message empties the composer", async () => {
  await launchThread();

  await sendChatText("Thank you");

  await screen.findByText("Sent");
  expect(screen.getByLabelText("Write a message")).toHaveDisplayValue("");
});

test("a photo can be sent with no text", async () => {
  const { getStoredMessages } = await launchThread();

  await pressButton("Add a photo");
  await pressButton("Gallery");
  await pressButton("Send");

  await screen.findByText("Sent");
  expect((await getStoredMessages())[0]).toMatchObject({ text: null, imageUrl: expect.stringContaining("/files/") });
});

test("a reconnect delivers the queued message and the missed ones, each once", async () => {
  const { device, sendAsTeacher } = await launchThread();
  device.setOnline(false);
  await sendChatText("Queued reply");
  await screen.findByText("Waiting for network");
  sendAsTeacher(["Message 2", "Message 3"]);

  device.setOnline(true);

  await screen.findByText("Sent");
  expect(getListedTexts()).toEqual(["Queued reply", "Message 3", "Message 2", "Message 1"]);
});

test("scrolling up loads the older messages", async () => {
  await launchThread(TWO_PAGES_OF_TEXTS);

  fireEvent(screen.getByLabelText("Messages"), "endReached");

  await waitFor(() => expect(getListedTexts()).toEqual(TWO_PAGES_OF_TEXTS.toReversed()));
});

test("a message that arrives while older messages load loses neither", async () => {
  const { device, sendAsTeacher } = await launchThread(TWO_PAGES_OF_TEXTS);
  const releaseResponse = device.delayNextResponse(/GET .*\/messages/);
  fireEvent(screen.getByLabelText("Messages"), "endReached");

  sendAsTeacher(["Latest message"]);
  await screen.findByText("Latest message");
  releaseResponse();

  await waitFor(() => expect(getListedTexts()).toEqual(["Latest message", ...TWO_PAGES_OF_TEXTS.toReversed()]));
});

test("unsent text survives a restart", async () => {
  const { device, path } = await launchThread();
  await typeText("Write a message", "Half a sentence");
  await waitForCachedText(device, "Half a sentence");

  await restartApp(device);
  await openPath(path);

  expect(await screen.findByDisplayValue("Half a sentence")).toBeOnTheScreen();
});

test("a thread whose teacher has left the batch has no composer", async () => {
  const { admin, batch, teacher, device, path } = await launchThread();

  await admin.api.delete(`/batches/${batch.id}/members/${teacher.id}`).expect(204);
  await restartApp(device);
  await openPath(path);

  await screen.findByText(/This chat is closed/);
  expect(screen.queryByLabelText("Write a message")).toBeNull();
});

test("the teacher's list shows a new thread with its unread count", async () => {
  const school = await startSchool();
  await launchApp(school, { user: school.teacher, path: "/teacher/chat" });
  await screen.findByText("No chats yet");

  backend.sendTexts(school, school.parent, await backend.openThread(school), ["Hello", "Are you there?"]);

  expect(await screen.findByLabelText("2 unread")).toBeOnTheScreen();
});

test("a parent is led to an unread thread of the other child", async () => {
  const school = await startSchool();
  const parent = await backend.enrolParent(school.server, {}, [school.student, school.otherStudent]);
  const thread = await backend.openThread({ parent, teacher: school.otherTeacher, student: school.otherStudent });
  backend.sendTexts(school, school.otherTeacher, thread, ["Ishita did well"]);
  await launchApp(school, { user: parent, path: "/parent/chat" });
  await screen.findByText("New message about Ishita Bose");

  await pressButton("Show");

  expect(await screen.findByText("Ishita did well")).toBeOnTheScreen();
});

test("a parent sees each teacher's subjects", async () => {
  const school = await startSchool();
  await backend.enrolSubjectTeacher(school, ["Mathematics"], "Vikram Rao");
  await launchApp(school, { user: school.parent, path: "/parent/chat" });

  await pressButton("Message a teacher");

  expect(await screen.findByRole("button", { name: /Vikram Rao/ })).toHaveTextContent(/Mathematics/);
});

test("a teacher starts a chat with a parent from the student's page", async () => {
  const school = await startSchool();
  await launchApp(school, { user: school.teacher, path: `/students/${school.student.id}/performance` });

  await pressButton("Message a parent");
  await pressButton(/Sunita Sharma/);
  await sendChatText("Can we meet on Friday?");

  await screen.findByText("Sent");
  const { body } = await school.parent.api.get("/chat-threads");
  expect(body.items).toMatchObject([{ lastMessage: { text: "Can we meet on Friday?" } }]);
});

describe("a chat photo that cannot upload", () => {
  const failUpload = () => Promise.reject(new Error("connection was reset"));
  const stallUpload = (_file, _url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("aborted"))));

  async function sendPhotoAndText(uploadFile) {
    const school = await startSchool();
    const { id } = await backend.openThread(school);
    const device = await launchApp(school, { user: school.parent, path: `/chat-threads/${id}` });
    device.adapters.files.uploadFile = uploadFile;
    await pressButton("Add a photo");
    await pressButton("Gallery");
    await pressButton("Send");
    await screen.findByRole("button", { name: "Send", disabled: true });
    await sendChatText("Hello");
    return device;
  }

  test("does not block a later text", async () => {
    await sendPhotoAndText(failUpload);

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });

  test("says that the upload failed", async () => {
    await sendPhotoAndText(failUpload);

    expect(await screen.findByText(/The photo could not be uploaded/)).toBeOnTheScreen();
  });

  test("can be discarded during the upload", async () => {
    const device = await sendPhotoAndText(stallUpload);

    await pressButton("Discard");
    await pressAlertButton(device, "Discard");

    await screen.findByText("Sent");
    expect(screen.queryByRole("button", { name: "Photo" })).not.toBeOnTheScreen();
  });

  test("times out after 45 seconds without progress", async () => {
    const setTimeoutSpy = jest.spyOn(globalThis, "setTimeout");
    // Testing Library takes a mocked setTimeout for fake timers.
    setTimeoutSpy._isMockFunction = false;
    await sendPhotoAndText(stallUpload);
    const [onTimeout] = setTimeoutSpy.mock.calls.findLast(([, delayMs]) => delayMs === 45_000);
    setTimeoutSpy.mockRestore();

    onTimeout();

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });
});
