import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { createContext } from "../../src/createContext.js";
import { reconcilePresence } from "../../src/services/hands/presence.service.js";
import { joinSession, startLiveClass } from "../support/liveClass.js";
import { scheduleSession, startLiveSession, startSchool } from "../support/school.js";

function endSession({ teacher, session }) {
  return teacher.api.post(`/sessions/${session.id}/end`).expect(200);
}

async function getAttendance(student, user = student) {
  return (await user.api.get(`/students/${student.id}/attendance`).expect(200)).body;
}

async function getRegister({ admin, session }, presence = "all") {
  return (await admin.api.get(`/sessions/${session.id}/attendance?presence=${presence}`).expect(200)).body;
}

/** Holds a class that was planned for 45 minutes. Aarav leaves it after `attendedMs`; the others stay. */
async function holdClass(testContext, { attendedMs, heldMs }) {
  const liveClass = await startLiveClass(testContext);
  liveClass.server.clock.advanceTime(attendedMs);
  await liveClass.studentClient.sendEvent("session:leave");
  liveClass.server.clock.advanceTime(heldMs - attendedMs);
  await endSession(liveClass);
  return liveClass;
}

test("a session cannot be joined 11 minutes before its start", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await scheduleSession(school, { startAt: school.server.clock.getTimestamp(11 * MINUTE_MS) });
  const client = await school.server.connectSocket(school.student);

  const reply = await client.sendRequest("session:join", { sessionId: session.id });

  assert.equal(reply.payload.code, "SESSION_NOT_JOINABLE");
});

test("time on two devices at once counts once", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  await liveClass.joinAs(liveClass.student);
  liveClass.server.clock.advanceTime(10 * MINUTE_MS);

  await endSession(liveClass);

  assert.equal((await getAttendance(liveClass.student)).attendedMin, 10);
});

test("time between a disconnect and a rejoin does not count", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  const { clock } = liveClass.server;
  clock.advanceTime(10 * MINUTE_MS);
  await liveClass.studentClient.disconnectDevice();
  clock.advanceTime(20 * MINUTE_MS);
  await liveClass.joinAs(liveClass.student);
  clock.advanceTime(5 * MINUTE_MS);

  await endSession(liveClass);

  assert.equal((await getAttendance(liveClass.student)).attendedMin, 15);
});

test("time spent waiting for the teacher does not count", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await scheduleSession(school);
  await joinSession(school.server, school.student, session);
  school.server.clock.advanceTime(8 * MINUTE_MS);
  await school.teacher.api.post(`/sessions/${session.id}/start`).expect(200);
  school.server.clock.advanceTime(30 * MINUTE_MS);

  await endSession({ ...school, session });

  assert.equal((await getAttendance(school.student)).attendedMin, 30);
});

test("after a crash, attendance ends at the last presence check", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  const { server } = liveClass;
  server.clock.advanceTime(10 * MINUTE_MS);
  await server.runJobs();
  server.clock.advanceTime(20 * MINUTE_MS);

  // A new context has no connections, and no disconnect handler has run.
  reconcilePresence(createContext(server.context));
  await endSession(liveClass);

  assert.equal((await getAttendance(liveClass.student)).attendedMin, 10);
});

test("a session that never started counts against nobody", async (testContext) => {
  const school = await startSchool(testContext);
  await scheduleSession(school, { durationMin: 45 });

  school.server.clock.advanceTime(75 * MINUTE_MS);
  await school.server.runJobs();

  assert.equal((await getAttendance(school.student)).sessionCount, 0);
});

test("a session held before a student joined the batch does not count against that student", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  const { server, admin, batch, otherStudent } = liveClass;
  await endSession(liveClass);
  server.clock.advanceTime(MINUTE_MS);

  await admin.api.post(`/batches/${batch.id}/members`, { studentIds: [otherStudent.id] }).expect(204);

  assert.equal((await getAttendance(otherStudent)).sessionCount, 0);
});

test("a parent sees the child's absence", async (testContext) => {
  const school = await startSchool(testContext);
  await endSession({ ...school, session: await startLiveSession(school) });

  const { items } = await getAttendance(school.student, school.parent);

  assert.deepEqual([items[0].title, items[0].isPresent], ["Laws of motion", false]);
});

test("a student cannot read a classmate's attendance", async (testContext) => {
  const { students } = await startSchool(testContext);
  await getAttendance(students[0]);

  assert.equal((await students[1].api.get(`/students/${students[0].id}/attendance`)).status, 404);
});

test("the participant list shows a student who left as absent", async (testContext) => {
  const { teacher, session, studentClients } = await startLiveClass(testContext);
  await studentClients[1].sendEvent("session:leave");

  const response = await teacher.api.get(`/sessions/${session.id}/attendance?presence=absent`);

  assert.deepEqual(
    response.body.items.map((student) => student.name),
    ["Diya Patel"],
  );
});

test("batch attendance totals each student's sessions", async (testContext) => {
  const liveClass = await startLiveClass(testContext);
  await endSession(liveClass);
  await endSession({ ...liveClass, session: await startLiveSession(liveClass) });

  const [student] = (await liveClass.teacher.api.get(`/batches/${liveClass.batch.id}/attendance`)).body.items;

  assert.deepEqual([student.name, student.presentCount, student.sessionCount], ["Aarav Sharma", 1, 2]);
});

test("a one-second visit is partly attended", async (testContext) => {
  const { student } = await holdClass(testContext, { attendedMs: SECOND_MS, heldMs: 45 * MINUTE_MS });

  const { presentCount, partialCount, items } = await getAttendance(student);

  assert.deepEqual([presentCount, partialCount, items[0].isPresent, items[0].presence], [0, 1, false, "partial"]);
});

for (const [attendedMin, heldMin, expectedPresence] of [
  [9, 20, "partial"],
  [10, 20, "present"],
  [22, 70, "partial"],
  [23, 70, "present"],
]) {
  test(`${attendedMin} of ${heldMin} minutes of a 45-minute class is ${expectedPresence}`, async (testContext) => {
    const durations = { attendedMs: attendedMin * MINUTE_MS, heldMs: heldMin * MINUTE_MS };
    const { student } = await holdClass(testContext, durations);

    assert.equal((await getAttendance(student)).items[0].presence, expectedPresence);
  });
}

test("the register lists and counts those who partly attended", async (testContext) => {
  const liveClass = await holdClass(testContext, { attendedMs: MINUTE_MS, heldMs: 45 * MINUTE_MS });

  const { items, presentCount, partialCount } = await getRegister(liveClass, "partial");

  assert.deepEqual([items.map((student) => student.name), presentCount, partialCount], [["Aarav Sharma"], 2, 1]);
});

test("a join that is rolled back and sent again counts as attendance", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await startLiveSession(school);
  const { connection } = school.server.database;
  const client = await school.server.connectSocket(school.student);
  school.server.logger.level = "silent";
  connection.exec("CREATE TRIGGER fail BEFORE INSERT ON attendance_records BEGIN SELECT raise(ROLLBACK, 'full'); END");
  assert.equal((await client.sendRequest("session:join", { sessionId: session.id })).type, "error");
  connection.exec("DROP TRIGGER fail");

  await client.sendRequest("session:join", { sessionId: session.id });

  assert.equal((await getRegister({ ...school, session })).presentCount, 1);
});
