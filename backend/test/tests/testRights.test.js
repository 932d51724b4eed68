import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import {
  buildAnswers,
  completeAttempt,
  reportLateSelections,
  saveSelections,
  startTestAttempt,
} from "../support/attempts.js";
import { getInboxItems } from "../support/messaging.js";
import { createTestBatch, enrolSubjectTeacher, enrolUser, startSchool } from "../support/school.js";
import { buildQuestion, buildTest, createOpenTest } from "../support/tests.js";

/** Adds `secondBatch` of the same course, with its own `secondTeacher` and `secondStudent`. */
async function startSchoolWithSecondBatch(testContext) {
  const school = await startSchool(testContext);
  const { server, course } = school;
  const secondTeacher = await enrolUser(server, { role: "teacher" });
  const secondStudent = await enrolUser(server, { role: "student", name: "Tara Singh" });
  const secondBatch = createTestBatch(server, {
    name: "Class 10 B",
    course,
    teachers: [secondTeacher],
    students: [secondStudent],
  });
  return { ...school, secondTeacher, secondStudent, secondBatch };
}

async function listTestTitles(user, query = "") {
  return (await user.api.get(`/tests${query}`).expect(200)).body.items.map((item) => item.title).sort();
}

describe("a test for two batches", () => {
  async function startSharedTest(testContext) {
    const school = await startSchoolWithSecondBatch(testContext);
    const schoolTest = await createOpenTest(school, { additionalBatchIds: [school.secondBatch.id] });
    return { ...school, schoolTest, testPath: `/tests/${schoolTest.id}` };
  }

  test("is announced to the additional batch", async (testContext) => {
    const { secondStudent } = await startSharedTest(testContext);

    assert.equal((await getInboxItems(secondStudent, "test_published")).length, 1);
  });

  test("is taken by a student of the additional batch", async (testContext) => {
    const { secondStudent, schoolTest } = await startSharedTest(testContext);

    assert.equal((await completeAttempt(secondStudent, schoolTest, [[0]])).score, 4);
  });

  test("shows a teacher only the names of their own batch", async (testContext) => {
    const { secondTeacher, testPath } = await startSharedTest(testContext);

    const { items } = (await secondTeacher.api.get(`${testPath}/monitor`)).body;

    assert.deepEqual(
      items.map((item) => item.name),
      ["Tara Singh"],
    );
  });

  test("counts a student of both batches once", async (testContext) => {
    const school = await startSchool(testContext);
    const coachingBatch = createTestBatch(school.server, {
      ...school,
      name: "Coaching",
      teachers: [],
      students: [school.student],
    });

    assert.equal((await createOpenTest(school, { additionalBatchIds: [coachingBatch.id] })).studentCount, 3);
  });

  test("leaves extra time to the student's own teacher", async (testContext) => {
    const { teacher, secondTeacher, secondStudent, testPath } = await startSharedTest(testContext);
    const grant = { studentId: secondStudent.id, durationMin: 5 };
    await secondTeacher.api.post(`${testPath}/extra-time`, grant).expect(200);

    assert.equal((await teacher.api.post(`${testPath}/extra-time`, grant)).status, 404);
  });

  test("leaves late answers to the student's own teacher", async (testContext) => {
    const { server, teacher, secondTeacher, secondStudent, schoolTest, testPath } = await startSharedTest(testContext);
    const attempt = await startTestAttempt(secondStudent, schoolTest);
    server.clock.advanceTime(HOUR_MS);
    await reportLateSelections(secondStudent, attempt, [[0]]).expect(201);
    const decision = { attemptIds: [attempt.id], state: "accepted" };

    assert.equal((await teacher.api.post(`${testPath}/late-answers/decide`, decision)).status, 404);
    assert.equal((await secondTeacher.api.post(`${testPath}/late-answers/decide`, decision)).status, 200);
  });

  test("cannot lose a batch once a student has started", async (testContext) => {
    const { teacher, secondStudent, schoolTest, testPath } = await startSharedTest(testContext);
    await startTestAttempt(secondStudent, schoolTest);

    assert.equal((await teacher.api.put(testPath, { additionalBatchIds: [] })).body.code, "TEST_HAS_ATTEMPTS");
  });

  test("cannot include another teacher's batch of another course", async (testContext) => {
    const school = await startSchool(testContext);
    const body = buildTest(school, { additionalBatchIds: [school.otherBatch.id] });

    assert.equal((await school.teacher.api.post("/tests", body)).status, 404);
  });
});

describe("a Mathematics teacher", () => {
  async function startPhysicsTest(testContext, fields) {
    const school = await startSchool(testContext);
    const mathematicsTeacher = await enrolSubjectTeacher(school, ["Mathematics"]);
    const { id } = await createOpenTest(school, { title: "Optics", subject: "Physics", ...fields });
    return { ...school, mathematicsTeacher, api: mathematicsTeacher.api, testPath: `/tests/${id}` };
  }

  test("cannot create a Physics test", async (testContext) => {
    const school = await startPhysicsTest(testContext);

    assert.equal((await school.api.post("/tests", buildTest(school, { subject: "Physics" }))).status, 403);
  });

  test("cannot read a Physics draft", async (testContext) => {
    const { api, testPath } = await startPhysicsTest(testContext, { published: false });

    assert.equal((await api.get(testPath)).status, 404);
  });

  test("cannot rename a Physics test", async (testContext) => {
    const { api, testPath } = await startPhysicsTest(testContext);

    assert.equal((await api.put(testPath, { title: "Renamed" })).status, 403);
  });

  test("reads a Physics test's questions only after it closes", async (testContext) => {
    const { server, api, testPath } = await startPhysicsTest(testContext);
    assert.equal((await api.get(testPath).expect(200)).body.questions, undefined);

    server.clock.advanceTime(2 * HOUR_MS);

    assert.equal((await api.get(testPath)).body.questions.length, 3);
  });

  test("cannot copy an open Physics test to a batch in which they teach everything", async (testContext) => {
    const school = await startPhysicsTest(testContext);
    const ownBatch = createTestBatch(school.server, {
      ...school,
      name: "Class 10 C",
      teachers: [school.mathematicsTeacher],
    });

    assert.equal((await school.api.post(`${school.testPath}/copy`, { batchId: ownBatch.id })).status, 403);
  });

  test("edits a mixed draft that has a Mathematics question", async (testContext) => {
    const questions = [buildQuestion(), buildQuestion({ subject: "Mathematics" })];
    const { api, testPath } = await startPhysicsTest(testContext, { published: false, questions });

    assert.equal((await api.put(testPath, { title: "Renamed" })).status, 200);
  });

  test("lists their own subject by default, and all published tests on request", async (testContext) => {
    const school = await startPhysicsTest(testContext);
    await createOpenTest(school, { title: "Algebra", subject: "Mathematics" });
    await createOpenTest(school, { title: "Physics draft", published: false });

    assert.deepEqual(await listTestTitles(school.mathematicsTeacher), ["Algebra"]);
    assert.deepEqual(await listTestTitles(school.mathematicsTeacher, "?subjects=all"), ["Algebra", "Optics"]);
  });
});

describe("a student who has moved to another batch", () => {
  async function moveStudent({ server, admin, student, batch, secondBatch }) {
    server.clock.advanceTime(MINUTE_MS);
    await admin.api
      .post(`/students/${student.id}/move`, { fromBatchId: batch.id, toBatchId: secondBatch.id })
      .expect(204);
  }

  async function moveDuringAttempt(testContext, { isShared = false } = {}) {
    const school = await startSchoolWithSecondBatch(testContext);
    const schoolTest = await createOpenTest(school, { additionalBatchIds: isShared ? [school.secondBatch.id] : [] });
    const attempt = await startTestAttempt(school.student, schoolTest);
    await moveStudent(school);
    return { ...school, attempt };
  }

  test("cannot save to the open attempt", async (testContext) => {
    const { student, attempt } = await moveDuringAttempt(testContext);

    assert.equal((await saveSelections(student, attempt, [[0]])).body.code, "NOT_IN_BATCH");
  });

  test("cannot add answers with the submission", async (testContext) => {
    const { student, attempt } = await moveDuringAttempt(testContext);

    const { body } = await student.api.post(`/attempts/${attempt.id}/submit`, {
      answers: buildAnswers(attempt, [[0]]),
    });

    assert.equal(body.score, 0);
  });

  test("cannot report late answers", async (testContext) => {
    const { server, student, attempt } = await moveDuringAttempt(testContext);
    server.clock.advanceTime(HOUR_MS);

    assert.equal((await reportLateSelections(student, attempt, [[0]])).body.code, "NOT_IN_BATCH");
  });

  test("goes on saving when the new batch sits the same test", async (testContext) => {
    const { student, attempt } = await moveDuringAttempt(testContext, { isShared: true });

    assert.equal((await saveSelections(student, attempt, [[0]])).status, 200);
  });

  test("still lists the former batch's tests that closed before the move, and no later one", async (testContext) => {
    const school = await startSchoolWithSecondBatch(testContext);
    await createOpenTest(school, { title: "Before" });
    school.server.clock.advanceTime(2 * HOUR_MS);
    await createOpenTest(school, { title: "During" });

    await moveStudent(school);

    assert.deepEqual(await listTestTitles(school.student), ["Before"]);
  });
});

test("a test of an archived batch cannot be edited", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await createOpenTest(school);
  school.server.context.database.runStatement("UPDATE batches SET archived_at = 1 WHERE id = ?", school.batch.id);

  assert.equal((await school.teacher.api.put(`/tests/${id}`, { title: "Renamed" })).body.code, "BATCH_ARCHIVED");
});
