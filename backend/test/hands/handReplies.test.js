import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { uploadImage } from "../support/files.js";
import { runJobsAfter, startLiveClass } from "../support/liveClass.js";
import { getInboxItems } from "../support/messaging.js";
import { enrolSubjectTeacher } from "../support/school.js";

function postReply(teacher, hands, fields = { text: "See page 4." }) {
  return teacher.api.post("/hand-replies", { handRaiseIds: hands.map((hand) => hand.handRaiseId), ...fields });
}

test("a photo that follows a hand keeps its text and position", async (testContext) => {
  const { teacher, student, studentClients, getHands } = await startLiveClass(testContext);
  const raisedHand = await studentClients[0].raiseHand("Is this right?");
  await studentClients[1].raiseHand();
  const imageUrl = await uploadImage(student);

  await studentClients[0].sendEvent("hand:edit", { ...raisedHand, imageUrl });

  const [hand] = await getHands(teacher);
  assert.deepEqual([hand.questionText, hand.imageUrl], ["Is this right?", imageUrl]);
});

test("editing the text keeps the photo", async (testContext) => {
  const { student, studentClient, getHands } = await startLiveClass(testContext);
  const imageUrl = await uploadImage(student);
  const hand = await studentClient.sendEvent("hand:raise", { imageUrl });

  await studentClient.sendEvent("hand:edit", { ...hand, questionText: "Is this right?" });

  assert.equal((await getHands(student))[0].imageUrl, imageUrl);
});

test("a photo that arrives after the class has ended makes the hand unanswered", async (testContext) => {
  const { teacher, student, session, studentClient, endClass } = await startLiveClass(testContext);
  const { handRaiseId } = await studentClient.raiseHand();
  await endClass();
  const imageUrl = await uploadImage(student);

  await student.api.put(`/sessions/${session.id}/hands/${handRaiseId}`, { imageUrl }).expect(200);

  assert.equal((await teacher.api.get("/unanswered-hands")).body.items[0].imageUrl, imageUrl);
});

test("a hand cannot carry a classmate's upload", async (testContext) => {
  const { students, studentClient } = await startLiveClass(testContext);
  const imageUrl = await uploadImage(students[1]);

  assert.equal(await studentClient.getErrorCode("hand:raise", { imageUrl }), "UPLOAD_NOT_FOUND");
});

for (const [elapsedMin, expectedNames] of [
  [9, ["Aarav Sharma"]],
  [10, []],
]) {
  test(`the queue has ${expectedNames.length} hands after ${elapsedMin} minutes in the camera`, async (testContext) => {
    const { server, studentClient, getQueueNames } = await startLiveClass(testContext);
    await studentClient.sendEvent("hand:hold", { ...(await studentClient.raiseHand()), isHeld: true });
    await studentClient.disconnectDevice();

    await runJobsAfter(server, elapsedMin * MINUTE_MS);

    assert.deepEqual(await getQueueNames(), expectedNames);
  });
}

test("Next skips a student who is taking a photo", async (testContext) => {
  const { teacherClient, studentClient, raiseAllHands } = await startLiveClass(testContext);
  const hands = await raiseAllHands();

  await studentClient.sendEvent("hand:hold", { ...hands[0], isHeld: true });

  const queue = await teacherClient.waitForQueue((payload) => payload.hands[0]?.isTakingPhoto);
  assert.equal(queue.nextHandRaiseId, hands[1].handRaiseId);
});

test("a reply during the class answers the hand and reaches the student", async (testContext) => {
  const { server, teacher, studentClient } = await startLiveClass(testContext);
  const imageUrl = await uploadImage(teacher);

  await postReply(teacher, [await studentClient.raiseHand("Why?")], { text: "See page 4.", imageUrl }).expect(201);

  assert.deepEqual((await studentClient.waitForHand((hand) => hand.state === "answered")).reply, {
    text: "See page 4.",
    imageUrl,
    teacherName: "Meera Iyer",
    repliedAt: server.clock.getTimestamp(),
  });
});

test("a teacher of another subject replies after the class", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  const hand = await liveClass.studentClient.raiseHand("Why?");
  await liveClass.endClass();

  await postReply(await enrolSubjectTeacher(liveClass, ["Mathematics"]), [hand]).expect(201);

  assert.equal((await liveClass.getHands(liveClass.student, "answered"))[0].reply.teacherName, "Vikram Rao");
});

test("a reply notifies the student, and not the parent", async (testContext) => {
  const { teacher, student, parent, studentClient } = await startLiveClass(testContext);

  await postReply(teacher, [await studentClient.raiseHand("Why?")]).expect(201);

  const inboxes = await Promise.all([student, parent].map((user) => getInboxItems(user, "hand_replied")));
  assert.deepEqual(
    inboxes.map((items) => items.length),
    [1, 0],
  );
});

test("a parent gets the count of the child's questions, and no question, photo or reply", async (testContext) => {
  const { server, teacher, student, parent, session, studentClient, endClass } = await startLiveClass(testContext);
  const parentClient = await server.connectSocket(parent);
  const question = { questionText: "Private question", imageUrl: await uploadImage(student) };
  const hand = await studentClient.sendEvent("hand:raise", question);
  await postReply(teacher, [hand], { text: "Private reply" }).expect(201);
  await endClass();
  const paths = [
    ...["", "/hands?state=all", "/summary", "/recording"].map((suffix) => `/sessions/${session.id}${suffix}`),
    ...["/attendance", "/performance", "/report"].map((suffix) => `/students/${student.id}${suffix}`),
    `/hands?ids=${hand.handRaiseId}`,
    `/home?studentId=${student.id}`,
    "/notifications",
  ];

  const responses = await Promise.all(paths.map((path) => parent.api.get(path)));

  const receivedText = JSON.stringify([responses.map(({ body }) => body), parentClient.frames]);
  assert.match(receivedText, /"questionCount":1/);
  assert.doesNotMatch(receivedText, /Private|\/files\//);
});

test("a reply to several hands shows each student only the own question", async (testContext) => {
  const { teacher, students, studentClients, getHands } = await startLiveClass(testContext);
  const hands = [await studentClients[0].raiseHand("Private question"), await studentClients[1].raiseHand("Why?")];

  await postReply(teacher, hands).expect(201);

  const receivedText = JSON.stringify([await getHands(students[1], "all"), studentClients[1].frames]);
  assert.match(receivedText, /See page 4/);
  assert.doesNotMatch(receivedText, /Private question|Aarav/);
});

test("a reply with no text and no photo marks the hands as answered aloud", async (testContext) => {
  const { teacher, raiseAllHands, getQueueNames } = await startLiveClass(testContext);
  const hands = await raiseAllHands();

  await postReply(teacher, [hands[0], hands[2]], {}).expect(201);

  assert.deepEqual(await getQueueNames(), ["Diya Patel"]);
});

test("a second reply to one hand is refused", async (testContext) => {
  const { teacher, studentClient } = await startLiveClass(testContext);
  const hand = await studentClient.raiseHand("Why?");
  await postReply(teacher, [hand]).expect(201);

  assert.equal((await postReply(teacher, [hand])).body.code, "HAND_ALREADY_REPLIED");
});

test("a reply to several hands skips the one that already has a reply", async (testContext) => {
  const { teacher, raiseAllHands } = await startLiveClass(testContext);
  const [firstHand, secondHand] = await raiseAllHands();
  await postReply(teacher, [firstHand]).expect(201);

  const response = await postReply(teacher, [firstHand, secondHand]).expect(201);

  assert.deepEqual(response.body.handRaiseIds, [secondHand.handRaiseId]);
});

test("a written reply does not count as a turn", async (testContext) => {
  const { teacher, studentClient, getHands } = await startLiveClass(testContext);
  await postReply(teacher, [await studentClient.raiseHand("Why?")]).expect(201);

  await studentClient.raiseHand();

  assert.equal((await getHands(teacher))[0].calledOnCount, 0);
});
