import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { startLiveClass } from "../support/liveClass.js";
import { startLiveSession } from "../support/school.js";
import { startNewYear } from "../support/schoolChanges.js";

/** All three students attended a class of 10 A, in which Aarav asked a question. Then Aarav moved to 8 B. */
async function moveAfterClass(testContext) {
  const liveClass = await startLiveClass(testContext);
  const { server, admin, batch, otherBatch, student } = liveClass;
  await liveClass.studentClient.raiseHand("What is inertia?");
  server.clock.advanceTime(45 * MINUTE_MS);
  await liveClass.endClass();
  server.clock.advanceTime(MINUTE_MS);
  await admin.api.delete(`/batches/${batch.id}/members/${student.id}`).expect(204);
  await admin.api.post(`/batches/${otherBatch.id}/members`, { studentIds: [student.id] }).expect(204);
  server.clock.advanceTime(MINUTE_MS);
  return liveClass;
}

async function holdLaterClass(school) {
  const session = await startLiveSession(school, { title: "Optics" });
  await school.teacher.api.post(`/sessions/${session.id}/end`).expect(200);
  return session;
}

for (const userKey of ["student", "parent", "otherTeacher"]) {
  test(`after a move, ${userKey} reads the student's earlier attendance`, async (testContext) => {
    const school = await moveAfterClass(testContext);

    const { body } = await school[userKey].api.get(`/students/${school.student.id}/attendance`).expect(200);

    assert.deepEqual([body.presentCount, body.sessionCount], [1, 1]);
  });
}

test("a class held after a move does not count against the student", async (testContext) => {
  const school = await moveAfterClass(testContext);

  await holdLaterClass(school);

  assert.equal((await school.student.api.get(`/students/${school.student.id}/attendance`)).body.sessionCount, 1);
});

test("a move does not change a past register", async (testContext) => {
  const { teacher, session } = await moveAfterClass(testContext);

  const { body } = await teacher.api.get(`/sessions/${session.id}/attendance`);

  assert.deepEqual([body.presentCount, body.studentCount], [3, 3]);
});

test("a deactivation does not remove an absence from a past register", async (testContext) => {
  const school = await moveAfterClass(testContext);
  const session = await holdLaterClass(school);
  school.server.clock.advanceTime(MINUTE_MS);

  await school.admin.api.patch(`/users/${school.students[1].id}`, { isActive: false }).expect(200);

  assert.equal((await school.teacher.api.get(`/sessions/${session.id}/attendance`)).body.studentCount, 2);
});

test("a former member reads the own hands of an earlier class", async (testContext) => {
  const { student, getHands } = await moveAfterClass(testContext);

  assert.equal((await getHands(student, "dismissed"))[0].questionText, "What is inertia?");
});

for (const userKey of ["student", "parent"]) {
  test(`after a move, the schedule of ${userKey} has the earlier classes and no later one`, async (testContext) => {
    const school = await moveAfterClass(testContext);
    await holdLaterClass(school);

    const { items } = (await school[userKey].api.get("/sessions?period=past")).body;

    assert.deepEqual(
      items.map((session) => session.title),
      ["Laws of motion"],
    );
  });
}

test("a former member cannot read a later class", async (testContext) => {
  const school = await moveAfterClass(testContext);
  const session = await holdLaterClass(school);

  assert.equal((await school.student.api.get(`/sessions/${session.id}`)).status, 404);
});

test("an archived batch keeps the attendance of its last 30 days", async (testContext) => {
  const school = await moveAfterClass(testContext);
  await startNewYear(school).expect(201);
  school.server.clock.advanceTime(40 * DAY_MS);

  const [student] = (await school.teacher.api.get(`/batches/${school.batch.id}/attendance`)).body.items;

  assert.deepEqual([student.name, student.presentCount], ["Diya Patel", 1]);
});

test("an archived batch refuses a new class", async (testContext) => {
  const school = await moveAfterClass(testContext);

  await startNewYear(school).expect(201);

  assert.equal((await school.teacher.api.post("/sessions", school.session)).body.code, "BATCH_ARCHIVED");
});
