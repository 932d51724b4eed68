import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { fetchAttempt, startSchoolWithAttempt } from "../support/attempts.js";
import { uploadImage } from "../support/files.js";
import { getInboxItems } from "../support/messaging.js";
import { createTestBatch, startSchool } from "../support/school.js";
import { buildQuestion, buildTest, createOpenTest } from "../support/tests.js";

async function startSchoolWithTest(testContext, fields) {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school, fields);
  return { ...school, schoolTest, testPath: `/tests/${schoolTest.id}` };
}

test("fractional marks add up without floating-point residue", async (testContext) => {
  const questions = [buildQuestion({ marks: 0.1 }), buildQuestion({ marks: 0.2 })];

  assert.equal((await startSchoolWithTest(testContext, { questions })).schoolTest.totalMarks, 0.3);
});

test("isMultiSelect defaults to whether the answer key has several options", async (testContext) => {
  const questions = [buildQuestion(), buildQuestion({ correct: [0, 1] }), buildQuestion({ isMultiSelect: true })];

  const { schoolTest } = await startSchoolWithTest(testContext, { questions });

  assert.deepEqual(
    schoolTest.questions.map((question) => question.isMultiSelect),
    [false, true, true],
  );
});

for (const [description, fields, expectedPath] of [
  [
    "an answer key beyond the options",
    { questions: [buildQuestion(), buildQuestion({ correct: [4] })] },
    "questions.1.correct",
  ],
  ["301 questions", { questions: Array(301).fill(buildQuestion()) }, "questions"],
  ["no questions", { questions: [] }, "questions"],
  ["a closing time before its opening time", { closesAt: "2027-01-01T00:00:00.000Z" }, "closesAt"],
]) {
  test(`a published test with ${description} gets 400 for ${expectedPath}`, async (testContext) => {
    const school = await startSchool(testContext);

    const { body } = await school.teacher.api.post("/tests", buildTest(school, fields)).expect(400);

    assert.equal(body.details[0].path, expectedPath);
  });
}

test("a question cannot show another user's upload", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = [buildQuestion({ imageUrl: await uploadImage(school.student) })];

  const { body } = await school.teacher.api.post("/tests", buildTest(school, { questions }));

  assert.equal(body.code, "UPLOAD_NOT_FOUND");
});

test("a second editor keeps a question's image when saving the test", async (testContext) => {
  const school = await startSchool(testContext);
  const imageUrl = await uploadImage(school.teacher);
  const { id, questions } = await createOpenTest(school, { questions: [buildQuestion({ imageUrl })] });

  const { body } = await school.admin.api.put(`/tests/${id}`, { questions }).expect(200);

  assert.equal(body.questions[0].imageUrl, imageUrl);
});

test("questions are stored in the order of the update", async (testContext) => {
  const { teacher, schoolTest, testPath } = await startSchoolWithTest(testContext);

  const { body } = await teacher.api.put(testPath, { questions: schoolTest.questions.toReversed() });

  assert.deepEqual(
    body.questions.map((question) => question.text),
    ["Question 3", "Question 2", "Question 1"],
  );
});

test("an update keeps the fields that it omits", async (testContext) => {
  const { teacher, schoolTest, testPath } = await startSchoolWithTest(testContext);

  assert.deepEqual((await teacher.api.put(testPath, { title: "Friction" })).body, {
    ...schoolTest,
    title: "Friction",
    version: 2,
  });
});

test("a draft without questions keeps its default marks", async (testContext) => {
  const fields = { published: false, questions: [], defaultMarks: 2.5, defaultNegative: 0.5 };

  const { schoolTest } = await startSchoolWithTest(testContext, fields);

  assert.deepEqual([schoolTest.defaultMarks, schoolTest.defaultNegative], [2.5, 0.5]);
});

test("a draft cannot be moved to a batch that the teacher does not teach", async (testContext) => {
  const { teacher, otherBatch, testPath } = await startSchoolWithTest(testContext, { published: false });

  await teacher.api.put(testPath, { batchId: otherBatch.id }).expect(404);

  assert.equal((await teacher.api.get(testPath)).body.batchName, "Class 10 A");
});

for (const changes of [{ questions: [buildQuestion()] }, { durationMin: 60 }]) {
  test(`${Object.keys(changes)} cannot change after the first attempt starts`, async (testContext) => {
    const { teacher, schoolTest } = await startSchoolWithAttempt(testContext);

    const { body } = await teacher.api.put(`/tests/${schoolTest.id}`, changes).expect(409);

    assert.equal(body.code, "TEST_HAS_ATTEMPTS");
  });
}

test("an earlier closesAt shortens an attempt in progress", async (testContext) => {
  const { server, teacher, student, schoolTest, attempt } = await startSchoolWithAttempt(testContext);

  await teacher.api.put(`/tests/${schoolTest.id}`, { closesAt: server.clock.getTimestamp(10 * MINUTE_MS) });

  assert.equal((await fetchAttempt(student, attempt)).deadlineAt, "2027-01-11T04:40:00.000Z");
});

test("a later closesAt gives an attempt in progress its full duration", async (testContext) => {
  const { teacher, student, schoolTest, attempt } = await startSchoolWithAttempt(testContext, {
    closesAt: "2027-01-11T04:40:00.000Z",
    durationMin: 30,
  });

  await teacher.api.put(`/tests/${schoolTest.id}`, { closesAt: "2027-01-11T08:00:00.000Z" });

  assert.equal((await fetchAttempt(student, attempt)).deadlineAt, "2027-01-11T05:00:00.000Z");
});

test("closesAt cannot move once it has passed", async (testContext) => {
  const { server, teacher, testPath } = await startSchoolWithTest(testContext);
  server.clock.advanceTime(2 * HOUR_MS);

  const { body } = await teacher.api.put(testPath, { closesAt: server.clock.getTimestamp(HOUR_MS) }).expect(409);

  assert.equal(body.code, "TEST_CLOSED");
});

test("closesAt of an open test cannot move into the past", async (testContext) => {
  const { server, teacher, testPath } = await startSchoolWithTest(testContext);
  server.clock.advanceTime(HOUR_MS);

  const { body } = await teacher.api.put(testPath, { closesAt: server.clock.getTimestamp(-MINUTE_MS) }).expect(409);

  assert.equal(body.code, "TEST_WINDOW_PASSED");
});

test("moving a published test notifies the batch", async (testContext) => {
  const school = await startSchoolWithTest(testContext);

  await school.teacher.api.put(school.testPath, { opensAt: school.server.clock.getTimestamp(HOUR_MS) }).expect(200);

  assert.equal((await getInboxItems(school.student, "test_moved")).length, 1);
});

test("publishing twice notifies the batch once", async (testContext) => {
  const school = await startSchoolWithTest(testContext, { published: false });

  await school.teacher.api.post(`${school.testPath}/publish`).expect(200);
  await school.teacher.api.post(`${school.testPath}/publish`).expect(200);

  assert.equal((await getInboxItems(school.student, "test_published")).length, 1);
});

test("a draft without questions cannot be published", async (testContext) => {
  const { teacher, testPath } = await startSchoolWithTest(testContext, { published: false, questions: [] });

  assert.equal((await teacher.api.post(`${testPath}/publish`).expect(409)).body.code, "TEST_HAS_NO_QUESTIONS");
});

test("a draft whose window has passed cannot be published", async (testContext) => {
  const { server, teacher, testPath } = await startSchoolWithTest(testContext, { published: false });
  server.clock.advanceTime(2 * HOUR_MS);

  assert.equal((await teacher.api.post(`${testPath}/publish`).expect(409)).body.code, "TEST_WINDOW_PASSED");
});

test("a copy is a draft of the other batch with the same questions", async (testContext) => {
  const { server, course, teacher, schoolTest, testPath } = await startSchoolWithTest(testContext);
  const batch = createTestBatch(server, { name: "Class 10 B", course, teachers: [teacher], students: [] });
  const omitIds = (questions) => questions.map(({ id, ...question }) => question);

  const { body } = await teacher.api.post(`${testPath}/copy`, { batchId: batch.id }).expect(201);

  assert.deepEqual(
    [body.status, body.batchName, omitIds(body.questions)],
    ["draft", "Class 10 B", omitIds(schoolTest.questions)],
  );
});

test("a test cannot be copied to a batch that the teacher does not teach", async (testContext) => {
  const { teacher, otherBatch, testPath } = await startSchoolWithTest(testContext);

  assert.equal((await teacher.api.post(`${testPath}/copy`, { batchId: otherBatch.id })).status, 404);
});

test("a published test that nobody has started can be deleted", async (testContext) => {
  const { teacher, testPath } = await startSchoolWithTest(testContext);

  await teacher.api.delete(testPath).expect(204);

  assert.equal((await teacher.api.get(testPath)).status, 404);
});

test("a test with an attempt cannot be deleted", async (testContext) => {
  const { teacher, schoolTest } = await startSchoolWithAttempt(testContext);

  assert.equal((await teacher.api.delete(`/tests/${schoolTest.id}`).expect(409)).body.code, "TEST_HAS_ATTEMPTS");
});
