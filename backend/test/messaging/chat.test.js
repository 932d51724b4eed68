import assert from "node:assert/strict";
import { test } from "node:test";
import { countUnreadChats } from "../../src/services/messaging/chatThreads.service.js";
import { uploadImage } from "../support/files.js";
import { getInboxItems, getPushes, openThread, sendTexts } from "../support/messaging.js";
import { enrolParent, startSchool } from "../support/school.js";

async function startChat(testContext) {
  const school = await startSchool(testContext);
  const thread = await openThread(school);
  const parentClient = await school.server.connectSocket(school.parent);
  const sendAsParent = (fields, requestId) =>
    parentClient.sendRequest("message:send", { threadId: thread.id, ...fields }, requestId);
  return { ...school, thread, parentClient, sendAsParent };
}

async function getMessagePage(user, thread, query = "") {
  return (await user.api.get(`/chat-threads/${thread.id}/messages?${query}`).expect(200)).body;
}

function getTexts(page) {
  return page.items.map((message) => message.text);
}

async function getThreads(user) {
  return (await user.api.get("/chat-threads").expect(200)).body.items;
}

test("a parent is offered only the teachers of the child's batches", async (testContext) => {
  const { parent, student } = await startSchool(testContext);

  const { body } = await parent.api.get(`/students/${student.id}/teachers`);

  assert.deepEqual(
    body.items.map((teacher) => teacher.name),
    ["Meera Iyer"],
  );
});

test("opening a thread again returns the same thread", async (testContext) => {
  const school = await startSchool(testContext);

  const [firstThread, secondThread] = await Promise.all([openThread(school), openThread(school)]);

  assert.equal(secondThread.id, firstThread.id);
});

test("a parent cannot open a thread with a teacher of another batch", async (testContext) => {
  const { parent, otherTeacher, student } = await startSchool(testContext);

  const response = await parent.api.post("/chat-threads", { teacherId: otherTeacher.id, studentId: student.id });

  assert.equal(response.status, 404);
});

test("a parent cannot open a thread about the child's classmate", async (testContext) => {
  const { parent, teacher, students } = await startSchool(testContext);

  const response = await parent.api.post("/chat-threads", { teacherId: teacher.id, studentId: students[1].id });

  assert.equal(response.status, 404);
});

test("the child's other parent cannot read a thread", async (testContext) => {
  const { server, student, teacher, thread } = await startChat(testContext);
  const secondParent = await enrolParent(server, {}, [student]);
  await getMessagePage(teacher, thread);

  assert.equal((await secondParent.api.get(`/chat-threads/${thread.id}/messages`)).status, 404);
});

test("the teacher receives a parent's message as message:new", async (testContext) => {
  const { server, teacher, sendAsParent } = await startChat(testContext);
  const teacherClient = await server.connectSocket(teacher);

  await sendAsParent({ text: "नमस्ते" });

  assert.equal((await teacherClient.waitForEvent("message:new")).text, "नमस्ते");
});

test("the teacher can download the image of a message", async (testContext) => {
  const { server, parent, teacher, thread, sendAsParent } = await startChat(testContext);

  await sendAsParent({ imageUrl: await uploadImage(parent) });

  const [message] = (await getMessagePage(teacher, thread)).items;
  assert.equal((await server.api.get(message.imageUrl)).type, "image/jpeg");
});

test("a message cannot hold another user's upload", async (testContext) => {
  const { otherParent, sendAsParent } = await startChat(testContext);

  const reply = await sendAsParent({ imageUrl: await uploadImage(otherParent) });

  assert.equal(reply.payload.code, "UPLOAD_NOT_FOUND");
});

for (const [description, text, expectedType] of [
  ["only spaces", "  ", "error"],
  ["4,000 Devanagari characters", "क".repeat(4000), "ack"],
  ["4,001 characters", "a".repeat(4001), "error"],
]) {
  test(`a message of ${description} is answered with ${expectedType}`, async (testContext) => {
    const { sendAsParent } = await startChat(testContext);

    assert.equal((await sendAsParent({ text })).type, expectedType);
  });
}

test("a message repeated under one requestId is stored once", async (testContext) => {
  const { parent, thread, sendAsParent } = await startChat(testContext);

  await sendAsParent({ text: "Hello" }, "request-1");
  await sendAsParent({ text: "Hello" }, "request-1");

  const { items } = await getMessagePage(parent, thread);
  assert.deepEqual(
    items.map((message) => message.requestId),
    ["request-1"],
  );
});

test("a message is refused once the teacher has left the batch", async (testContext) => {
  const { admin, batch, teacher, sendAsParent } = await startChat(testContext);

  await admin.api.delete(`/batches/${batch.id}/members/${teacher.id}`).expect(204);

  assert.equal((await sendAsParent({ text: "Hello" })).payload.code, "CHAT_CLOSED");
});

test("a message is refused once the parent is unlinked from the child", async (testContext) => {
  const { admin, parent, student, sendAsParent } = await startChat(testContext);

  await admin.api.delete(`/parent-links/${parent.id}/${student.id}`).expect(204);

  assert.equal((await sendAsParent({ text: "Hello" })).payload.code, "NOT_FOUND");
});

test("a teacher who has left the batch cannot read the thread", async (testContext) => {
  const { admin, batch, teacher, thread } = await startChat(testContext);
  await getMessagePage(teacher, thread);

  await admin.api.delete(`/batches/${batch.id}/members/${teacher.id}`).expect(204);

  assert.equal((await teacher.api.get(`/chat-threads/${thread.id}/messages`)).status, 404);
});

test("a message that arrives between two history pages causes no gap or duplicate", async (testContext) => {
  const chat = await startChat(testContext);
  sendTexts(chat, chat.parent, chat.thread, ["1", "2", "3"]);
  const firstPage = await getMessagePage(chat.teacher, chat.thread, "limit=2");

  await chat.sendAsParent({ text: "4" });

  const secondPage = await getMessagePage(chat.teacher, chat.thread, `limit=2&cursor=${firstPage.nextCursor}`);
  assert.deepEqual([getTexts(firstPage), getTexts(secondPage)], [["3", "2"], ["1"]]);
});

test("a teacher's list omits a thread with no message", async (testContext) => {
  const { teacher } = await startChat(testContext);

  assert.deepEqual(await getThreads(teacher), []);
});

test("threads are listed by their latest message", async (testContext) => {
  const chat = await startChat(testContext);
  const secondParent = await enrolParent(chat.server, {}, [chat.students[1]]);
  sendTexts(chat, secondParent, await openThread({ ...chat, parent: secondParent, student: chat.students[1] }), [
    "Earlier",
  ]);
  chat.server.clock.advanceTime(1);

  await chat.sendAsParent({ text: "Later" });

  const threads = await getThreads(chat.teacher);
  assert.deepEqual(
    threads.map((thread) => thread.lastMessage.text),
    ["Later", "Earlier"],
  );
});

test("a thread counts as unread only for the recipient", async (testContext) => {
  const { server, parent, teacher, sendAsParent } = await startChat(testContext);

  await sendAsParent({ text: "Hello" });

  assert.deepEqual([countUnreadChats(server.context, parent), countUnreadChats(server.context, teacher)], [0, 1]);
});

test("a read receipt leaves later messages unread", async (testContext) => {
  const chat = await startChat(testContext);
  sendTexts(chat, chat.parent, chat.thread, ["1", "2", "3"]);

  await chat.teacher.api.post(`/chat-threads/${chat.thread.id}/read`, { sequenceNumber: 2 }).expect(204);

  assert.equal((await getThreads(chat.teacher))[0].unreadCount, 1);
});

test("the sender receives a read receipt as message:read", async (testContext) => {
  const { teacher, thread, parentClient, sendAsParent } = await startChat(testContext);
  await sendAsParent({ text: "Hello" });

  await teacher.api.post(`/chat-threads/${thread.id}/read`, { sequenceNumber: 1 });

  assert.deepEqual(await parentClient.waitForEvent("message:read"), {
    threadId: thread.id,
    readerId: teacher.id,
    sequenceNumber: 1,
    readAt: "2027-01-11T04:30:00.000Z",
  });
});

test("the push for a message names the sender and the child, and omits the text", async (testContext) => {
  const chat = await startChat(testContext);
  await chat.sendAsParent({ text: "Call me on 9876543210" });

  await chat.server.runJobs();

  const [{ title, body }] = getPushes(chat, chat.teacher, "chat_message");
  assert.deepEqual([title, body], ["New message · Aarav Sharma", "From Sunita Sharma"]);
});

test("several messages in a thread make one inbox item", async (testContext) => {
  const chat = await startChat(testContext);

  sendTexts(chat, chat.parent, chat.thread, ["1", "2"]);

  assert.equal((await getInboxItems(chat.teacher, "chat_message")).length, 1);
});

test("reading a thread marks its inbox item as read", async (testContext) => {
  const { teacher, thread, sendAsParent } = await startChat(testContext);
  await sendAsParent({ text: "Hello" });

  await teacher.api.post(`/chat-threads/${thread.id}/read`, { sequenceNumber: 1 });

  assert.equal((await getInboxItems(teacher, "chat_message"))[0].readAt, "2027-01-11T04:30:00.000Z");
});
