import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { getStudentClassFigures, listSubjectClassFigures } from "../../src/services/sessions/classFigures.service.js";
import { startLiveClass } from "../support/liveClass.js";
import { scheduleSession } from "../support/school.js";

/** One class is cancelled. In another, Aarav lowers a hand, asks a question and leaves at once. */
async function holdAndCancel(testContext) {
  const liveClass = await startLiveClass(testContext);
  const { server, teacher, studentClient } = liveClass;
  await teacher.api.post(`/sessions/${(await scheduleSession(liveClass)).id}/cancel`).expect(200);
  await studentClient.sendEvent("hand:lower", await studentClient.raiseHand());
  await studentClient.raiseHand("Why?");
  await studentClient.sendEvent("session:leave");
  server.clock.advanceTime(45 * MINUTE_MS);
  await liveClass.endClass();
  return liveClass;
}

test("a student's figures count held classes, and questions that were not withdrawn", async (testContext) => {
  const { server, student } = await holdAndCancel(testContext);

  assert.deepEqual(getStudentClassFigures(server.context, student.id, { minStartAt: 0 }), {
    heldCount: 1,
    presentCount: 0,
    partialCount: 1,
    questionCount: 1,
  });
});

test("a subject's figures count classes, attendance and the oldest unanswered hand", async (testContext) => {
  const { server, batch } = await holdAndCancel(testContext);

  assert.deepEqual(listSubjectClassFigures(server.context, { minStartAt: 0 }), [
    {
      batchId: batch.id,
      subject: null,
      heldCount: 1,
      notHeldCount: 1,
      presentCount: 2,
      expectedCount: 3,
      oldestUnansweredHandAt: Date.parse("2027-01-11T04:30:00.000Z"),
    },
  ]);
});

test("a subject has no oldest unanswered hand once it is cleared", async (testContext) => {
  const { server, teacher, getSummary } = await holdAndCancel(testContext);
  const [hand] = (await getSummary()).unansweredHands;

  await teacher.api.post("/unanswered-hands/clear", { handRaiseIds: [hand.id] }).expect(204);

  assert.equal(listSubjectClassFigures(server.context, { minStartAt: 0 })[0].oldestUnansweredHandAt, null);
});
