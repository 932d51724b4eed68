import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { startLiveClass } from "../support/liveClass.js";
import { enrolSubjectTeacher } from "../support/school.js";
import { moveToSecondSection, setUserActive } from "../support/schoolChanges.js";

const getTexts = (hands) => hands.map((hand) => hand.questionText);

async function getUnansweredTexts(teacher, query = "") {
  return getTexts((await teacher.api.get(`/unanswered-hands${query}`).expect(200)).body.items);
}

function putQuestion({ student, session }, questionText, handRaiseId = randomUUID()) {
  return student.api.put(`/sessions/${session.id}/hands/${handRaiseId}`, { questionText });
}

test("the summary gives the median wait of the answered hands", async (testContext) => {
  const { server, teacherClient, raiseAllHands, endClass, getSummary } = await startLiveClass(testContext);
  const hands = await raiseAllHands();
  for (const [index, elapsedSeconds] of [10, 20, 300].entries()) {
    server.clock.advanceTime(elapsedSeconds * SECOND_MS);
    await teacherClient.sendEvent("hand:answer", hands[index]);
  }

  await endClass();

  assert.equal((await getSummary()).medianWaitMs, 30_000);
});

test("the summary's unanswered questions leave out replaced and lowered hands", async (testContext) => {
  const { studentClients, endClass, getSummary } = await startLiveClass(testContext);
  const [firstClient, secondClient] = studentClients;
  await firstClient.raiseHand("Replaced");
  await firstClient.raiseHand("Still waiting");
  await secondClient.sendEvent("hand:lower", await secondClient.raiseHand("Lowered"));

  await endClass();

  assert.deepEqual(getTexts((await getSummary()).unansweredHands), ["Still waiting"]);
});

for (const [laterText, expectedTexts] of [
  ["what is inertia?", []],
  ["What is mass?", ["What is inertia?"]],
]) {
  test(`answering "${laterText}" leaves ${expectedTexts.length} dismissed "What is inertia?" unanswered`, async (testContext) => {
    const { teacherClient, studentClient, endClass, getSummary } = await startLiveClass(testContext);
    await teacherClient.sendEvent("hand:dismiss", await studentClient.raiseHand("What is inertia?"));
    await teacherClient.sendEvent("hand:answer", await studentClient.raiseHand(laterText));

    await endClass();

    assert.deepEqual(getTexts((await getSummary()).unansweredHands), expectedTexts);
  });
}

test("a question that was dismissed twice is listed once", async (testContext) => {
  const { teacher, teacherClient, studentClient } = await startLiveClass(testContext);

  await teacherClient.sendEvent("hand:dismiss", await studentClient.raiseHand("Why?"));
  await teacherClient.sendEvent("hand:dismiss", await studentClient.raiseHand("Why?"));

  assert.deepEqual(await getUnansweredTexts(teacher), ["Why?"]);
});

/** A class has ended with a bare hand of Kabir, after the questions "First" and "Second". */
async function endWithQuestions(testContext) {
  const liveClass = await startLiveClass(testContext);
  const hands = [];
  for (const [index, text] of ["First", "Second", null].entries()) {
    hands.push(await liveClass.studentClients[index].raiseHand(text));
  }
  await liveClass.endClass();
  return { ...liveClass, hands };
}

test("the teacher's Home counts the unanswered hands that have a question", async (testContext) => {
  const { teacher } = await endWithQuestions(testContext);

  assert.equal((await teacher.api.get("/home")).body.unansweredHandCount, 2);
});

test("unanswered hands are paged oldest first", async (testContext) => {
  const { teacher } = await endWithQuestions(testContext);

  const firstPage = (await teacher.api.get("/unanswered-hands?limit=1")).body;

  const secondTexts = await getUnansweredTexts(teacher, `?cursor=${firstPage.nextCursor}`);
  assert.deepEqual([getTexts(firstPage.items), secondTexts], [["First"], ["Second"]]);
});

for (const path of ["/hand-replies", "/unanswered-hands/clear"]) {
  test(`POST ${path} removes a hand from the unanswered ones`, async (testContext) => {
    const { teacher, hands } = await endWithQuestions(testContext);

    await teacher.api.post(path, { handRaiseIds: [hands[0].handRaiseId], text: "See page 4." });

    assert.deepEqual(await getUnansweredTexts(teacher), ["Second"]);
  });
}

test("a teacher gets the unanswered hands of another subject only on request", async (testContext) => {
  const liveClass = await endWithQuestions(testContext);
  liveClass.server.database.runStatement("UPDATE sessions SET subject = 'Physics'");
  const colleague = await enrolSubjectTeacher(liveClass, ["Mathematics"]);

  const lists = [await getUnansweredTexts(colleague), await getUnansweredTexts(colleague, "?subjects=all")];

  assert.deepEqual(lists, [[], ["First", "Second"]]);
});

test("the question of a student who changed batch stays, and that of a deactivated one goes", async (testContext) => {
  const liveClass = await endWithQuestions(testContext);

  await moveToSecondSection(liveClass);
  await setUserActive(liveClass, liveClass.students[1], false);

  assert.deepEqual(await getUnansweredTexts(liveClass.teacher), ["First"]);
});

test("a question that arrives after the class has ended is kept for the teacher", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  await liveClass.endClass();

  await putQuestion(liveClass, "Raised offline").expect(200);

  assert.deepEqual(await getUnansweredTexts(liveClass.teacher), ["Raised offline"]);
});

test("a late question whose raise had already been answered stays answered", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  const hand = await liveClass.studentClient.sendEvent("hand:raise", {
    handRaiseId: randomUUID(),
    questionText: "Why?",
  });
  await liveClass.teacherClient.sendEvent("hand:answer", hand);

  await putQuestion(liveClass, "Why?", hand.handRaiseId).expect(200);

  assert.deepEqual(await getUnansweredTexts(liveClass.teacher), []);
});

test("a raise that arrives after its question was stored adds no hand", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  const handRaiseId = randomUUID();
  await putQuestion(liveClass, "Why?", handRaiseId).expect(200);

  await liveClass.studentClient.sendEvent("hand:raise", { handRaiseId, questionText: "Why?" });

  assert.deepEqual(await liveClass.getQueueNames(), []);
});

test("a student cannot change a classmate's question", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  const { handRaiseId } = await liveClass.studentClients[1].raiseHand("Why?");

  assert.equal((await putQuestion(liveClass, "Changed", handRaiseId)).status, 404);
});

test("a student cannot leave a sixth unanswered question in one class", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  for (const text of ["1", "2", "3", "4", "5"]) {
    await putQuestion(liveClass, text).expect(200);
  }

  assert.equal((await putQuestion(liveClass, "6")).body.code, "TOO_MANY_QUESTIONS");
});
