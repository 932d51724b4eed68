// A class of 60 with two teachers. Both teachers and two students use Chromium, and the other students use sockets.
// Each test continues from the screens that the last one left.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { updatePlannedEnd } from "../backend/src/db/queries/sessions/sessions.queries.js";
import { issueToken } from "../backend/src/services/accounts/tokens.service.js";
import { createUser } from "../backend/src/services/accounts/users.service.js";
import { publishChange } from "../backend/src/services/changes.service.js";
import { listHands } from "../backend/src/services/hands/handViews.service.js";
import { createBatch } from "../backend/src/services/school/batches.service.js";
import { createSession } from "../backend/src/services/sessions/scheduling.service.js";
import { createImage } from "../backend/test/support/files.js";
import { joinSession } from "../backend/test/support/liveClass.js";
import { connectTestSocket } from "../backend/test/support/testSocket.js";
import { typeText, waitForText } from "./support/journeys.js";
import { pressButton, startPreview } from "./support/preview.js";

const STUDENT_COUNT = 60;
const viewport = { width: 360, height: 640 };

const { backend, school, openPage, pageErrors, stopPreview } = await startPreview();
after(stopPreview);
const { context } = backend;
const getIds = (users) => users.map((user) => user.id);
const enrolUser = (role, name, index) => createUser(context, { role, name, phone: `+91${9200000000 + index}` });

const teachers = [await enrolUser("teacher", "Nandini Rao", 100), await enrolUser("teacher", "Suresh Pillai", 101)];
const students = await Promise.all(
  Array.from({ length: STUDENT_COUNT }, (_, index) => enrolUser("student", `Student ${index + 10}`, index)),
);
const batch = createBatch(context, {
  name: "Class 10 Z",
  courseId: school.courses.class10.id,
  teacherIds: getIds(teachers),
  studentIds: getIds(students),
});
const session = createSession(context, teachers[0], {
  batchId: batch.id,
  title: "Momentum",
  startAt: Date.now(),
  durationMin: 45,
});

const [leadPage, helperPage, photoPage, offlinePage] = await Promise.all(
  [...teachers, ...students.slice(0, 2)].map((user) => openPage({ user, viewport })),
);
const socketServer = { connectSocket: (user) => connectTestSocket(backend.url, issueToken(context, user.id)) };
const clients = await Promise.all(students.slice(2).map((student) => joinSession(socketServer, student, session)));

async function sendReply(page, text) {
  await typeText(page, "Your reply", text);
  await pressButton(page, "Send reply");
}

test("one teacher starts the class for both teachers and 60 students", async () => {
  await Promise.all([leadPage, helperPage, photoPage, offlinePage].map((page) => pressButton(page, "Join")));

  await pressButton(leadPage, "Start class");

  await waitForText(helperPage, "60 students in class");
  await waitForText(helperPage, "No hands raised");
});

test("a hand goes up before its photo, which the second teacher zooms inside the class", async () => {
  const [fileChooser] = await Promise.all([
    photoPage.waitForEvent("filechooser"),
    pressButton(photoPage, "Ask with a photo"),
  ]);
  await waitForText(helperPage, "Taking a photo");

  await fileChooser.setFiles({
    name: "work.jpg",
    mimeType: "image/jpeg",
    buffer: await createImage().jpeg().toBuffer(),
  });

  await pressButton(helperPage, "Photo from Student 10");
  await pressButton(helperPage, "Close");
});

test("the second teacher's written reply appears in the student's class", async () => {
  await pressButton(helperPage, "Asked with a photo");

  await sendReply(helperPage, "Check the sign in line 2.");

  await waitForText(photoPage, "Check the sign in line 2.");
});

test("with 58 hands, a speaker and both alerts, four rows of the queue are in full view", async () => {
  const hands = [];
  for (const [index, client] of clients.entries()) {
    hands.push(await client.raiseHand(`Could you explain step ${index + 1} again?`));
  }
  await pressButton(leadPage, "Next: Student 12");
  await clients[0].waitForHand((hand) => hand.speakerState);
  await clients[0].sendEvent("hand:accept", hands[0]);
  await clients[1].sendEvent("problem:report", { kind: "audio" });
  const plannedEndAt = Date.now() - 26 * MINUTE_MS;
  updatePlannedEnd(context.database, { sessionId: session.id, plannedEndAt, remindAt: null });
  publishChange(context, getIds(teachers), ["sessions"]);
  for (const text of ["Speaking", "1 can't hear", "Add 15 min"]) {
    await waitForText(leadPage, text);
  }

  const list = await leadPage.getByLabel("Raised hands").boundingBox();
  const fourthQuestion = await leadPage.getByText("Could you explain step 5 again?").boundingBox();

  assert.ok(fourthQuestion.y + fourthQuestion.height <= list.y + list.height, `the queue is ${list.height} px high`);
});

test("a show of hands names the one student who has not voted", async () => {
  await pressButton(leadPage, "Ask class");
  await pressButton(leadPage, "Yes / No");
  const { poll } = await clients[0].waitForEvent("poll:state");

  await Promise.all(clients.map((client) => client.sendEvent("poll:vote", { pollId: poll.id, optionIndex: 0 })));
  await pressButton(photoPage, "No", { role: "radio" });

  await waitForText(leadPage, "1 has not voted");
  await waitForText(leadPage, "Student 11");
  await pressButton(leadPage, "Close voting");
  await pressButton(leadPage, /^Close$/);
});

test("both teachers work one queue", async () => {
  await pressButton(leadPage, "Mark Student 12 answered");
  for (const name of ["Student 13", "Student 14"]) {
    await pressButton(leadPage, `Select ${name}`, { role: "checkbox" });
  }
  for (const name of ["Student 15", "Student 16"]) {
    await pressButton(helperPage, `Select ${name}`, { role: "checkbox" });
  }

  await Promise.all([pressButton(leadPage, "Answered aloud"), pressButton(helperPage, "Reply to 2")]);
  await sendReply(helperPage, "Momentum is mass times velocity.");

  await Promise.all([leadPage, helperPage].map((page) => waitForText(page, "53 hands")));
});

test("a question that was raised offline reaches the teacher's Home after the class", async () => {
  await offlinePage.context().setOffline(true);
  await waitForText(offlinePage, "Connecting to the class");
  await typeText(offlinePage, "Type your question (optional)", "Is momentum a vector?");
  await pressButton(offlinePage, "Raise hand");
  await pressButton(leadPage, /^End$/);
  await waitForText(helperPage, "Unanswered questions");
  await pressButton(helperPage, "Back");

  await offlinePage.context().setOffline(false);

  await waitForText(helperPage, "54 questions from class are waiting");
  await waitForText(offlinePage, "Waiting for a reply");
});

test("one reply after the class leaves all 60 students answered", async () => {
  await pressButton(helperPage, "54 questions from class are waiting");
  await pressButton(helperPage, "Select Student 17", { role: "checkbox" });
  await pressButton(helperPage, "Select all");
  await pressButton(helperPage, "Reply to 54");

  await sendReply(helperPage, "We will go through this tomorrow.");

  await waitForText(helperPage, "Every question has an answer");
  await waitForText(leadPage, "No question was left unanswered.");
  await waitForText(offlinePage, "We will go through this tomorrow.");
  const { hands } = listHands(context, teachers[0], session.id, { state: "answered" });
  assert.deepEqual(hands.map((hand) => hand.studentId).sort(), getIds(students).sort());
});

test("no screen threw an uncaught error", () => {
  assert.deepEqual(pageErrors, []);
});
