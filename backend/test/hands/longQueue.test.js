// A queue that is longer than one step of a broadcast.

import assert from "node:assert/strict";
import { test } from "node:test";
import { raiseHand } from "../../src/services/hands/hands.service.js";
import { startLiveClass } from "../support/liveClass.js";
import { enrolUser } from "../support/school.js";

const CLASSMATE_COUNT = 205;

/** The hand of `student` is behind those of all classmates. */
async function fillQueue(testContext) {
  const liveClass = await startLiveClass(testContext);
  const { server, admin, batch, session } = liveClass;
  const classmates = await Promise.all(
    Array.from({ length: CLASSMATE_COUNT }, () => enrolUser(server, { role: "student" })),
  );
  await admin.api.post(`/batches/${batch.id}/members`, { studentIds: classmates.map(({ id }) => id) }).expect(204);
  const [firstHand] = classmates.map((user) =>
    raiseHand(server.context, { user, sendText() {} }, { sessionId: session.id }),
  );
  await liveClass.studentClient.raiseHand();
  return { ...liveClass, firstHand };
}

test("the last student of a long queue gets the new position", async (testContext) => {
  const { teacherClient, studentClient, firstHand } = await fillQueue(testContext);

  await teacherClient.sendEvent("hand:answer", firstHand);

  assert.equal((await studentClient.waitForHand((hand) => hand.queuePosition !== 206)).queuePosition, 205);
});

test("the last student of a long queue is told that all hands were dismissed", async (testContext) => {
  const { teacherClient, studentClient } = await fillQueue(testContext);

  await teacherClient.sendEvent("hand:dismissAll");

  assert.equal((await studentClient.waitForHand((hand) => hand.closedAt)).dismissalReason, "teacher");
});
