// A closed test's solutions are the answer key of its copy.

import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@frontbench/shared/time.js";
import {
  advanceToClosesAt,
  assertFields,
  createClosedTest,
  fetchPerformance,
  fetchStudentResult,
} from "../support/results.js";
import { startSchool } from "../support/school.js";
import { buildQuestion, buildTest } from "../support/tests.js";

const QUESTIONS = [buildQuestion({ text: "What is the net force?", explanation: "F = ma" })];

/** `school.student` missed the closed test, and the second student answered it wrongly. */
async function startSchoolWithClosedTest(testContext) {
  const school = await startSchool(testContext);
  return { ...school, closedTest: await createClosedTest(school, [null, "B"], { questions: QUESTIONS }) };
}

async function copyTest({ admin, batch }, sourceTest, batchId = batch.id) {
  return (await admin.api.post(`/tests/${sourceTest.id}/copy`, { batchId }).expect(201)).body;
}

async function publishCopy(school, sourceTest, fields = {}) {
  const { id } = await copyTest(school, sourceTest, fields.batchId);
  const closesAt = school.server.clock.getTimestamp(HOUR_MS);
  const changes = buildTest(school, { questions: QUESTIONS, closesAt, ...fields });
  await school.admin.api.put(`/tests/${id}`, changes).expect(200);
  return (await school.admin.api.post(`/tests/${id}/publish`).expect(200)).body;
}

async function fetchExplanation({ student, closedTest }, user = student) {
  return (await fetchStudentResult(user, student, closedTest)).review?.questions[0].explanation;
}

test("no family reads a closed test's questions while its copy is open", async (testContext) => {
  const school = await startSchoolWithClosedTest(testContext);
  const { student, students, parent, closedTest } = school;

  await publishCopy(school, closedTest);

  for (const [user, path] of [
    [student, `/students/${student.id}/results/${closedTest.id}`],
    [student, "/practice-questions"],
    [parent, `/students/${student.id}/missed-questions`],
    [students[1], `/attempts/${closedTest.attempts[1].id}/result`],
  ]) {
    assert.doesNotMatch((await user.api.get(path).expect(200)).text, /net force|F = ma/, path);
  }
});

test("a practice answer is refused while the test's copy is open", async (testContext) => {
  const school = await startSchoolWithClosedTest(testContext);

  const copy = await publishCopy(school, school.closedTest);

  for (const { questions } of [school.closedTest, copy]) {
    await school.student.api.post(`/practice-questions/${questions[0].id}/answers`, { answer: [0] }).expect(404);
  }
});

test("a withheld question stays a mistake, and is not counted as due", async (testContext) => {
  const school = await startSchoolWithClosedTest(testContext);

  await publishCopy(school, school.closedTest);

  assertFields(await fetchPerformance(school.student, school.student), {
    practice: { mistakeCount: 1, correctedCount: 0 },
    duePracticeCount: 0,
  });
  assert.equal((await school.student.api.get("/home")).body.duePracticeCount, 0);
});

test("the solutions return when the copy closes", async (testContext) => {
  const school = await startSchoolWithClosedTest(testContext);
  const copy = await publishCopy(school, school.closedTest);
  const { withheldUntil } = await fetchStudentResult(school.student, school.student, school.closedTest);

  advanceToClosesAt(school, copy);

  assert.deepEqual([withheldUntil, await fetchExplanation(school)], [copy.closesAt, "F = ma"]);
});

test("a copy of a deleted copy also withholds the solutions", async (testContext) => {
  const school = await startSchoolWithClosedTest(testContext);
  const draft = await copyTest(school, school.closedTest);

  await publishCopy(school, draft);
  await school.admin.api.delete(`/tests/${draft.id}`).expect(204);

  assert.equal(await fetchExplanation(school), undefined);
});

test("a teacher still reads the withheld solutions", async (testContext) => {
  const school = await startSchoolWithClosedTest(testContext);

  await publishCopy(school, school.closedTest);

  assert.equal(await fetchExplanation(school, school.teacher), "F = ma");
});

test("a draft, a copy with new questions and another batch's copy withhold nothing", async (testContext) => {
  const school = await startSchoolWithClosedTest(testContext);

  await copyTest(school, school.closedTest);
  await publishCopy(school, school.closedTest, { questions: [buildQuestion({ text: "What is the momentum?" })] });
  await publishCopy(school, school.closedTest, { batchId: school.otherBatch.id });

  assert.equal(await fetchExplanation(school), "F = ma");
});
